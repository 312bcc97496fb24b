// Finds each capitalised word in the tables of abbreviations. The first table whose condition holds wins.
import { stopAfter } from "./context";
import { MONTHS_AND_DAYS } from "./dates";
import { OTHER_ABBREVIATIONS } from "./otherForms";
import { type AbbreviationTable, type Context, type Rule, type Say } from "./rule";
import { STATE_ABBREVIATIONS } from "./states";
import { STREETS } from "./streets";
import { NAME_SUFFIXES, TITLES } from "./titles";

type Meaning = Omit<AbbreviationTable, "words"> & { said: string };

/** As in "GOV. CHO". Alone, "the VA." and "the SAT." are not abbreviations of ours. */
const isAmongCapitals = ({ before, after }: Context): boolean =>
  /[A-Z]{3},? $/.test(before) || /^ [A-Z]{3}/.test(after);

function meaningsIn(tables: AbbreviationTable[]): Map<string, Meaning[]> {
  const meanings = new Map<string, Meaning[]>();
  const add = (spelling: string, meaning: Meaning): void => {
    meanings.set(spelling, [...(meanings.get(spelling) ?? []), meaning]);
  };
  for (const { words, when, mayEndSentence } of tables) {
    const whenInCapitals = (context: Context): boolean =>
      isAmongCapitals(context) && (when?.(context) ?? true);
    for (const [word, said] of Object.entries(words)) {
      const dotted = word.endsWith(".") ? word : `${word}.`;
      for (const spelling of new Set([word, dotted])) add(spelling, { said, when, mayEndSentence });
      add(dotted.toUpperCase(), { said, when: whenInCapitals, mayEndSentence });
    }
  }
  return meanings;
}

const MEANINGS = meaningsIn([
  ...MONTHS_AND_DAYS,
  ...STATE_ABBREVIATIONS,
  ...TITLES,
  ...NAME_SUFFIXES,
  ...STREETS,
  ...OTHER_ABBREVIATIONS,
]);

/** Takes the word with its dot. */
export const isKnownAbbreviation = (word: string): boolean => MEANINGS.has(word);

const sayAbbreviation: Say = ([word], context) => {
  const meaning = MEANINGS.get(word)?.find(({ when }) => when?.(context) ?? true);
  // Part of a longer word or an address, as in "Dept.gov".
  if (!meaning || /^[A-Za-zÀ-ÿ]/.test(context.after)) return undefined;
  const space = /^\d/.test(context.after) ? " " : "";
  return meaning.said + space + stopAfter(word, context.after, meaning.mayEndSentence);
};

export const ABBREVIATIONS: Rule[] = [
  {
    form: /\b[A-Z](?:\.[A-Z])*[A-Za-z]{0,5}(?:\.|\b)/g,
    say: sayAbbreviation,
  },
];
