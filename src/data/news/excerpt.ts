// The opening words on a story's card.
import { withoutDateline } from "../speech/printStyle/datelines";
import { shorten } from "../text/text";
import { withStop } from "./cleaning/line";

const EXCERPT_LENGTH = 200;
/** Room for the excerpt after any headings and notes. */
const OPENING_LENGTH = 2000;
const EDITORS_NOTE = /^\W?(?:correction|clarification|(?:editor['’]?s['’]? )?note):/i;
/** WordPress ends a summary in " […]". */
const SPACED_ELLIPSIS = / \[?(?:…|\.\.\.)\]?$/;

/** The story's own first words: no repeated title, heading, editor's note or dateline. */
export function excerptOf(
  title: string,
  { prose, headings }: { prose: string; headings: number[] },
): string {
  const lines = prose.slice(0, OPENING_LENGTH).split("\n");
  let excerpt = "";
  for (let index = 0; index < lines.length && excerpt.length <= EXCERPT_LENGTH; index++) {
    const line = lines[index];
    if (line === title || headings.includes(index) || EDITORS_NOTE.test(line)) continue;
    excerpt = excerpt ? `${withStop(excerpt)} ${withoutDateline(line)}` : withoutDateline(line);
  }
  const text = excerpt || lines[0];
  return text.length > EXCERPT_LENGTH
    ? shorten(text, EXCERPT_LENGTH).replace(/([.!?])…$/, "$1")
    : text.replace(SPACED_ELLIPSIS, "…");
}
