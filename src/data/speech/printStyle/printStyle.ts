// Says print shorthand as a newsreader would. A form that could mean two things is left as written.
import { ABBREVIATIONS } from "./abbreviations";
import { DATE_RANGES, DATES } from "./dates";
import { MEASURES } from "./measures";
import { MONEY } from "./money";
import { NUMBER_PAIRS } from "./numberPairs";
import { OTHER_FORMS } from "./otherForms";
import { PARTY_LABELS } from "./parties";
import { PHONE_NUMBERS } from "./phoneNumbers";
import { applyRule } from "./rule";
import { STATE_FORMS } from "./states";
import { TIMES } from "./times";

/** In order: each rule sees what those before it have said. */
const RULES = [
  ...PHONE_NUMBERS,
  ...MONEY,
  ...MEASURES,
  ...PARTY_LABELS,
  ...STATE_FORMS,
  ...OTHER_FORMS,
  ...ABBREVIATIONS,
  ...DATES,
  ...DATE_RANGES,
  ...TIMES,
  ...NUMBER_PAIRS,
];

/** Most sentences have no digit, and so need only these. */
const RULES_FOR_WORDS = [
  ...PARTY_LABELS,
  ...STATE_FORMS,
  ...OTHER_FORMS,
  ...ABBREVIATIONS,
  ...DATE_RANGES,
];

export const sayPrintStyle = (sentence: string): string =>
  (/\d/.test(sentence) ? RULES : RULES_FOR_WORDS).reduce(applyRule, sentence);
