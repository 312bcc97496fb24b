// How typed words are compared with a story's text.
import { foldCharacters } from "../text/foldCharacters";

export const QUERY_LENGTH = { min: 2, max: 100 };

/**
 * Text as it is searched. Apostrophes go, so that "O’Brien" is "obrien". What follows one is added
 * at the end when it may be a word of its own, so that "brien" is found too.
 */
export function fold(text: string): string {
  const parts = foldCharacters(text).split("'");
  const tails = parts
    .slice(1)
    .map((part) => /^[a-z]{3,}/.exec(part.slice(0, QUERY_LENGTH.max))?.[0]);
  return [parts.join(""), ...tails.filter(Boolean)].join("\n");
}

/** Letters and digits of scripts that put spaces between their words. */
const isWordCode = (code: number): boolean =>
  (code >= 97 && code <= 122) || (code >= 48 && code <= 57) || (code >= 0xc0 && code < 0x2000);

/** The words of folded text: the runs of characters that `isWordCode` accepts. */
export const wordsOf = (foldedText: string): string[] =>
  foldedText.match(/[a-z0-9\xc0-\u1fff]+/g) ?? [];

export const queryWords = (query: string): string[] =>
  foldCharacters(query)
    .split(/[\s,;]+/)
    .map((word) => word.replace(/^[!-/:-@[-`{-~]+|[!-/:-@[-`{-~]+$|'/g, ""))
    .filter(Boolean);

/** Where `word` next starts a word of the folded text, or -1. */
export function findWordStart(foldedText: string, word: string, from: number): number {
  let at = foldedText.indexOf(word, from);
  while (at > 0 && isWordCode(foldedText.charCodeAt(at - 1))) at = foldedText.indexOf(word, at + 1);
  return at;
}

/** Whether the folded text has this whole word, or its possessive, which is folded to an "s". */
export function hasWholeWord(foldedText: string, word: string): boolean {
  let at = findWordStart(foldedText, word, 0);
  while (at >= 0) {
    const end = at + word.length;
    if (!isWordCode(foldedText.charCodeAt(foldedText[end] === "s" ? end + 1 : end))) return true;
    at = findWordStart(foldedText, word, end);
  }
  return false;
}
