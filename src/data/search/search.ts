import type { Body, Story } from "../news/story";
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

/** All of a story that a resident can see. */
export const searchTextOf = (story: Story, body: Body | null): string =>
  fold(
    [story.title, story.author, story.excerpt, body?.imageCaption, body?.prose, body?.aside].join(
      "\n",
    ),
  );

/** Letters and digits of scripts that put spaces between their words. */
const isWordCode = (code: number): boolean =>
  (code >= 97 && code <= 122) || (code >= 48 && code <= 57) || (code >= 0xc0 && code < 0x2000);

export const queryWords = (query: string): string[] =>
  foldCharacters(query)
    .split(/[\s,;]+/)
    .map((word) => word.replace(/^[!-/:-@[-`{-~]+|[!-/:-@[-`{-~]+$|'/g, ""))
    .filter(Boolean);

function startsAWord(text: string, word: string): boolean {
  let at = text.indexOf(word);
  while (at > 0 && isWordCode(text.charCodeAt(at - 1))) at = text.indexOf(word, at + 1);
  return at >= 0;
}

/** Whether each of the query's words starts a word of the folded text. */
export const matchesAll = (foldedText: string, words: string[]): boolean =>
  words.every((word) => startsAWord(foldedText, word));
