import { shorten } from "../text/text";
import { fold } from "./search";
import type { SearchHit } from "./storySearch";
import { hasTerm, type Term } from "./terms";

/** About one line of a narrow card, so that the match is on the first or second. */
const CHARACTERS_BEFORE_MATCH = 20;
const SNIPPET_LENGTH = 120;

/** A word between the punctuation that opens and closes it. */
const PUNCTUATED_WORD = /^([("“‘'[]*)(.*?)([)"”’'\].,;:!?…]*)$/;

export type SnippetPart = { text: string; isMatch: boolean };

/** The text from a few words before `term` first appears. */
function textAround(visible: string, term: Term): string {
  const isMatch = (text: string): boolean => hasTerm(fold(text), term);
  const words = (visible.split("\n").find(isMatch) ?? "").split(" ");
  let start = Math.max(0, words.findIndex(isMatch));
  let room = CHARACTERS_BEFORE_MATCH;
  while (start > 0 && words[start - 1].length < room) room -= words[--start].length + 1;
  return (start > 0 ? "…" : "") + shorten(words.slice(start).join(" "), SNIPPET_LENGTH);
}

/** Why a story matched: the words around the first term that its headline lacks, if it lacks one. */
export function snippetOf({ text, terms }: SearchHit): SnippetPart[] | undefined {
  const missing = terms.find((term) => !hasTerm(text.foldedHeadline, term));
  if (!missing) return undefined;
  const parts: SnippetPart[] = [];
  let plain = "";
  for (const piece of textAround(text.visible, missing).split(/([ —…])/)) {
    const folded = fold(piece);
    if (terms.some((term) => hasTerm(folded, term))) {
      const [, opening = "", word = piece, closing = ""] = PUNCTUATED_WORD.exec(piece) ?? [];
      parts.push({ text: plain + opening, isMatch: false }, { text: word, isMatch: true });
      plain = closing;
    } else {
      plain += piece;
    }
  }
  return [...parts, { text: plain, isMatch: false }];
}
