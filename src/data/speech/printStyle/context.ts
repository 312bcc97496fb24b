// What the words around a form show about it. Several kinds of form ask the same questions.
import { anyOf, type Context } from "./rule";

export const MONTH = anyOf(
  "January February March April May June July August September October November December",
);
export const WEEKDAY = anyOf("Monday Tuesday Wednesday Thursday Friday Saturday Sunday");
/** A month or a weekday, in full or abbreviated. */
export const DATE_WORD = `(?:${MONTH}|${WEEKDAY}s?|${anyOf(
  "Jan Feb Mar Apr Jun Jul Aug Sept? Oct Nov Dec Mon Tues? Wed Thur?s? Fri Sat Sun",
)})`;
/** A number with any commas and decimals. */
export const NUMBER = "\\d+(?:,\\d{3})*(?:\\.\\d+)?";

/** Words that are neither a name nor a thing, even when they are capitalised. */
const SMALL_WORD = anyOf(
  "a an the this that these those each every all both some any no its his her their our my your " +
    "he she it they we you who which what when where while if unless because since although though " +
    "and or but nor so yet than then as not also only just even still now here there however " +
    "meanwhile yes well oh thanks hello sorry please ask meet visit said says former " +
    "about above across after against along amid among around at before behind below between beyond " +
    "by despite down during for from in inside into like near of off on onto out outside over past " +
    "per plus through throughout to toward towards under until up upon versus via with within without " +
    "is are was were be been being has have had will would can could may might must should do does did " +
    "today tonight tomorrow yesterday last next earlier later",
);
const IS_SMALL_WORD = new RegExp(`^${SMALL_WORD}$`, "i");
const IS_DATE_WORD = new RegExp(`^${DATE_WORD}\\.?$`);

/** The word that ends one space before the form, with its punctuation, or else "". */
export function wordBefore(before: string): string {
  if (!before.endsWith(" ")) return "";
  const word = before.slice(before.lastIndexOf(" ", before.length - 2) + 1, -1);
  return word.replace(/^.*[(“"—/]/, "");
}

/** The word that starts one space after the form, without its punctuation, or else "". */
export const wordAfter = (after: string): string => /^ ([\wÀ-ÿ][\wÀ-ÿ’'-]*)/.exec(after)?.[1] ?? "";

/** Whether a word could be, or end, the name of a person or a place. */
export const isName = (word: string): boolean =>
  /^[A-ZÀ-Þ][A-Za-zÀ-ÿ’'.-]*$/.test(word) && !IS_SMALL_WORD.test(word) && !IS_DATE_WORD.test(word);

/** As in "Erie, " before "Pa.". */
export function followsNameAndComma(before: string): boolean {
  const word = wordBefore(before);
  return word.endsWith(",") && isName(word.slice(0, -1));
}

/** As in "Bo Marsh (" before "R-Ohio". */
export const followsNameAndBracket = (before: string): boolean =>
  before.endsWith("(") && isName(wordBefore(before.slice(0, -1)));

/** As in " Reyes", " “Bo” Marsh" or " de Soto". */
export const precedesName = (after: string): boolean =>
  /^\]? [“"‘'[]?(?:[A-ZÀ-Þ]|(?:de|del|da|di|van|von|al|el)(?: la| der)?[ -][A-Z])/.test(after);

/** The sentence goes on after the dot, so the dot belongs to an abbreviation. */
export const sentenceGoesOn = (after: string): boolean => /^(?:[,;:/–-]|['’]s| [a-z&])/.test(after);

/** Capitalised words that usually carry on a sentence after an address or a time. */
const MID_SENTENCE_CAPITAL = new RegExp(
  `^ (?:${DATE_WORD}|[ECMP][SD]?T|[NS]\\.?[EW]|${anyOf(
    "Eastern Central Mountain Pacific Christmas Thanksgiving Election New " +
      "North South East West N S E W Suite Ste Apt Unit Room Extension Ext " +
      "Bridge Station School Elementary Park Garage Corridor Market Church Exit Fire " +
      "Day Center High Memorial Library Boulevard Blvd Drive Avenue Ave Street Way Highway Parkway",
  )})\\b`,
);
export const capitalContinuesSentence = (after: string): boolean =>
  MID_SENTENCE_CAPITAL.test(after);

/** The stop to keep when a form that ends in a dot is said in full: "." or "". */
export function stopAfter(form: string, after: string, mayEndSentence = false): string {
  if (!form.endsWith(".")) return "";
  const endsText = /^["”’')\]]*$/.test(after);
  // In a headline every long word has a capital, so one there starts no sentence.
  const startsAnother =
    mayEndSentence &&
    /^["”’]? [“"]?[A-Z].* (?!the |and |for )[a-z]{3}/.test(after) &&
    !capitalContinuesSentence(after);
  return endsText || startsAnother ? "." : "";
}

/** Words that follow an amount without being what it describes, as in "$5 apiece" and "$5 raised". */
const NOT_DESCRIBED = new RegExp(
  `^(?:\\d+|[a-z]+[^e]ed|[a-z]{3,}ly|[a-z]*wide|${anyOf(
    "more less apiece total worth back ago away apart short higher lower cheaper extra alone instead " +
      "overall year-over-year upfront cash round one two three four five ten several again " +
      "spent paid lost won given sent left set went came due goes covers includes remains including",
  )})$`,
  "i",
);
const ADJECTIVE = `(?:[a-z]+(?:ed|ing|al|ly)|[a-z]+-[a-z-]+|new|full|extra|entire|first|flat|record|recent|current)`;
const AFTER_DETERMINER = new RegExp(
  `(?:\\b${anyOf("an? the this its his her their our another each every two three four five")}|\\w['’]s|s['’])(?: ${ADJECTIVE},?){0,3} $`,
  "i",
);

/** The next word, if an amount could describe it, or else "". */
export function possibleNoun(after: string): string {
  const next = wordAfter(
    after.replace(/^ (?:proposed|planned|revised|amended|projected)(?= )/, ""),
  );
  return IS_SMALL_WORD.test(next) || IS_DATE_WORD.test(next) || NOT_DESCRIBED.test(next)
    ? ""
    : next;
}

/** Whether an amount describes the next word, which makes its unit singular: "a 5 dollar fee". */
export const describesNextWord = ({ before, after }: Context): boolean =>
  /^-(?!plus)[a-z]/.test(after) ||
  /^(?:an?|An?)$/.test(wordBefore(before)) ||
  (possibleNoun(after) !== "" && AFTER_DETERMINER.test(before));

/** The word that stands for a range's dash. */
export const rangeWord = (before: string): string => (/\bbetween $/i.test(before) ? "and" : "to");
