import { findWordStart, hasWholeWord, queryWords } from "./search";
import { otherForms } from "./wordForms";

/** One word of a query for stories. */
export type Term = {
  typed: string;
  /** Its plurals and singulars. They must be whole words, so that "taxes" does not find "taxi". */
  otherForms: string[];
};

export const termsOf = (query: string): Term[] =>
  queryWords(query).map((typed) => ({ typed, otherForms: otherForms(typed) }));

export const hasTerm = (foldedText: string, { typed, otherForms }: Term): boolean =>
  findWordStart(foldedText, typed, 0) >= 0 ||
  otherForms.some((form) => hasWholeWord(foldedText, form));
