// Drupal cuts a summary at a set length, usually 200 or 600 characters. When its first sentence is
// longer than that, the cut can fall inside a word, and no ellipsis says so.
import type { Draft, DraftPosition } from "./draft";

/** A shorter line with no stop was written that way. Markup counts towards Drupal's length. */
const SHORTEST_CUT_LINE = 150;
/** Patterns see only this much of the text, since they are slow to find its end. */
const TAIL_LENGTH = 60;

const replaceEnd = (text: string, end: RegExp, replacement: string): string =>
  text.slice(0, -TAIL_LENGTH) + text.slice(-TAIL_LENGTH).replace(end, replacement);

const withoutLastWord = (text: string): string => replaceEnd(text.trimEnd(), /\S+$/, "").trimEnd();

const withEllipsis = (text: string): string =>
  /[.!?]$/.test(text.slice(-1)) ? text : replaceEnd(text.trimEnd(), /[,:]?$/, "…");

/** Puts an ellipsis in place of the last word of a body field that is one unfinished line. */
export function dropCutWord(draft: Draft, { firstLine }: DraftPosition): void {
  if (draft.lines.length !== firstLine + 1) return;
  const line = draft.lines[firstLine];
  if (line.aside !== "" || line.text.length < SHORTEST_CUT_LINE) return;
  if (!/ [^ ]*[A-Za-z0-9]$/.test(line.text.slice(-TAIL_LENGTH))) return;
  line.text = withEllipsis(withoutLastWord(line.text));

  const { parts } = draft;
  const [last, beforeLast = last] = draft.textParts(line).reverse();
  parts[last] = withoutLastWord(String(parts[last]));
  const end = parts[last] === "" ? beforeLast : last;
  parts[end] = withEllipsis(String(parts[end]));
}
