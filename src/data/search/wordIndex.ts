import { findWordStart, wordsOf } from "./search";
import type { Term } from "./terms";

/** Finds what `hasTerm` would, without reading every text. */
export type WordIndex<T> = {
  add(item: T, foldedText: string): void;
  /** `undefined` for a term with punctuation inside, such as "3.5", which is not one word. */
  itemsWith(term: Term): Set<T> | undefined;
};

export function createWordIndex<T>(): WordIndex<T> {
  const itemsByWord = new Map<string, T[]>();
  /** Every word once, each followed by a space. */
  let vocabulary = "";

  function wordsStartingWith(typed: string): string[] {
    const words: string[] = [];
    let start = findWordStart(vocabulary, typed, 0);
    while (start >= 0) {
      const end = vocabulary.indexOf(" ", start);
      words.push(vocabulary.slice(start, end));
      start = findWordStart(vocabulary, typed, end);
    }
    return words;
  }

  return {
    add(item, foldedText) {
      for (const word of wordsOf(foldedText)) {
        const items = itemsByWord.get(word);
        if (!items) {
          itemsByWord.set(word, [item]);
          vocabulary += `${word} `;
        } else if (items[items.length - 1] !== item) {
          items.push(item);
        }
      }
    },

    itemsWith({ typed, otherForms }) {
      if (wordsOf(typed)[0] !== typed) return undefined;
      const possessives = otherForms.map((form) => `${form}s`);
      const words = [...wordsStartingWith(typed), ...otherForms, ...possessives];
      return new Set(words.flatMap((word) => itemsByWord.get(word) ?? []));
    },
  };
}
