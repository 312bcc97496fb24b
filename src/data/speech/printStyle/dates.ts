// "Sat., Feb. 6" is "Saturday, February 6th", and "Sept. 27-Oct. 10" has "to" for its dash.
import { DATE_WORD, MONTH, rangeWord, sentenceGoesOn, WEEKDAY, wordBefore } from "./context";
import type { AbbreviationTable, Rule, Say } from "./rule";

const BESIDE_DATE_WORD = new RegExp(`\\b${DATE_WORD}\\.?(?: ?[-–/&] ?|, | and | or | to )$`);
const BEFORE_DATE = new RegExp(`^,? (?:${DATE_WORD}\\.? \\d|\\d+(?:[-–:/]\\d| ?[ap]\\.?m))`);
const AFTER_TIME_WORD = /(?:\b(?:on|every|next|this|last|through|until|noon)|[ap]\.?m\.?) $/i;

export const MONTHS_AND_DAYS: AbbreviationTable[] = [
  {
    words: {
      "Feb.": "February",
      "Apr.": "April",
      "Aug.": "August",
      "Sep.": "September",
      Sept: "September",
      "Oct.": "October",
      "Nov.": "November",
      "Dec.": "December",
      Tues: "Tuesday",
      "Thur.": "Thursday",
      Thurs: "Thursday",
      Fri: "Friday",
    },
  },
  {
    // Without their dots, these need a day or a year.
    words: {
      Feb: "February",
      Apr: "April",
      Aug: "August",
      Sep: "September",
      Oct: "October",
      Nov: "November",
      Dec: "December",
    },
    when: ({ after }) => /^ \d/.test(after),
  },
  {
    // These are also people's names.
    words: { "Jan.": "January", "Mar.": "March", "Jun.": "June", "Jul.": "July" },
    when: ({ before, after }) =>
      /^ ?\d+\b(?! (?:others|people|more|of them)\b)|^ \d+[a-z]/.test(after) ||
      sentenceGoesOn(after) ||
      BESIDE_DATE_WORD.test(before) ||
      /(?:\bmid-|\b(?:early|late|last|next) )$/.test(before),
  },
  {
    // These are also words or names, as in "She told the Sun."
    words: {
      "Mon.": "Monday",
      "Tue.": "Tuesday",
      "Wed.": "Wednesday",
      "Thu.": "Thursday",
      "Sat.": "Saturday",
      "Sun.": "Sunday",
    },
    when: ({ before, after }) =>
      (sentenceGoesOn(after) && !/\b[Tt]he $/.test(before)) ||
      BEFORE_DATE.test(after) ||
      BESIDE_DATE_WORD.test(before) ||
      AFTER_TIME_WORD.test(before),
    mayEndSentence: true,
  },
];

function ordinal(day: string): string {
  const number = Number(day);
  const isTeen = number > 10 && number < 14;
  return number + ((!isTeen && ["th", "st", "nd", "rd"][number % 10]) || "th");
}

const DAY = "(?:3[01]|[12]\\d|0?[1-9])(?:st|nd|rd|th)?";
/** As in "March 30 miles" in a headline, or the hour in "May 5 - 7 p.m." */
const NOT_A_DAY = "(?![\\w%]|-[a-z]|[:.,/]\\d| ?[ap]\\.?m\\b| (?:[Mm]iles|percent|million)\\b)";
/** As in "Dec. 5, 12 and 19 at noon", but not "Dec. 5 and 6 people came". */
const MORE_DAYS = `(?:, ${DAY})*,? (?:and|or|to|through|&) ${DAY}(?=$|[.,;)](?!\\d)| (?:at|in|on|from|for|with)\\b)`;
const IS_MONTH = new RegExp(`(?:^|[-–])${MONTH}$`);

const sayDays: Say = ([days, first, last], { before }) => {
  const month = wordBefore(before);
  if (!IS_MONTH.test(month)) return undefined;
  const beforeMonth = before.slice(0, -month.length - 1);
  // As in "In March 12 people died" and "It passed this May 7-2".
  if (/^(?:in|last)$/i.test(wordBefore(beforeMonth)) || parseInt(last) <= parseInt(first))
    return undefined;
  const said = last ? `${first} ${rangeWord(beforeMonth)} ${last}` : days;
  return said.replace(/\d+\b/g, ordinal);
};

/** These run once months and weekdays are in full. */
export const DATES: Rule[] = [
  {
    form: new RegExp(`\\b(${DAY})(?:(?:[-–]| [-–] )(${DAY})|(${MORE_DAYS}))?${NOT_A_DAY}`, "g"),
    say: sayDays,
  },
];

const STARTS_RANGE = new RegExp(`(?:${MONTH}(?: \\d+[a-z]*)?(?:,? \\d{4})?|${WEEKDAY}s?)$`);

const sayDateDash: Say = ([dash, month], { before }) => {
  const start = STARTS_RANGE.exec(before.slice(-26))?.[0];
  if (!start) return undefined;
  // "Saturday - May 5" is one date.
  const isOneDate = dash.length > 1 && /days?$/.test(start) === !!month;
  return isOneDate ? undefined : " to ";
};

export const DATE_RANGES: Rule[] = [
  {
    needs: ["-", "–"],
    form: new RegExp(`(?:[-–]| [-–] )(?=(${MONTH})\\b|${WEEKDAY})`, "g"),
    say: sayDateDash,
  },
];
