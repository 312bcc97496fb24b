// Says print shorthand as a newsreader would. A form that could mean two things is left as written.
import { ABBREVIATIONS } from "./abbreviations";
import { DATE_RANGES, DATES } from "./dates";
import { MEASURES } from "./measures";
import { MONEY } from "./money";
import { NUMBER_PAIRS } from "./numberPairs";
import { OTHER_FORMS } from "./otherForms";
import { PARTY_LABELS } from "./parties";
import { PHONE_NUMBERS } from "./phoneNumbers";
import { applyRule, type Rule } from "./rule";
import { STATE_FORMS } from "./states";
import { TIMES } from "./times";

/** In order: each rule sees what those before it have said. */
const KINDS: { rules: Rule[]; needsDigit: boolean }[] = [
  { rules: PHONE_NUMBERS, needsDigit: true },
  { rules: MONEY, needsDigit: true },
  { rules: MEASURES, needsDigit: true },
  { rules: PARTY_LABELS, needsDigit: false },
  { rules: STATE_FORMS, needsDigit: false },
  { rules: OTHER_FORMS, needsDigit: false },
  { rules: ABBREVIATIONS, needsDigit: false },
  { rules: DATES, needsDigit: true },
  { rules: DATE_RANGES, needsDigit: false },
  { rules: TIMES, needsDigit: true },
  { rules: NUMBER_PAIRS, needsDigit: true },
];

export function sayPrintStyle(sentence: string): string {
  const hasDigit = /\d/.test(sentence);
  let said = sentence;
  for (const { rules, needsDigit } of KINDS) {
    if (hasDigit || !needsDigit) said = rules.reduce(applyRule, said);
  }
  return said;
}
