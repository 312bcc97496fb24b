// Hermes parses far fewer spellings than Node does, so `new Date(text)` is never used on feeds.
import { tidySpaces } from "../text/text";
import { HOUR_MS, MINUTE_MS, wallTime } from "./days";
import { fromWall } from "./zone";

/** An earlier date is a system's way of saying that it has none: 1970, or WordPress's year -0001. */
const FIRST_YEAR = 1990;
/** No spelling is longer, and on longer text the patterns would be slow to give up. */
const MAX_LENGTH = 100;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");

// prettier-ignore
const NAMED_OFFSETS = new Map(Object.entries({
  z: 0, ut: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2, akst: -9, akdt: -8, hst: -10,
  est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7,
}));
// prettier-ignore
const NAMED_ZONES = new Map(Object.entries({
  et: "America/New_York", ct: "America/Chicago", mt: "America/Denver", pt: "America/Los_Angeles",
}));

/** These put the clock after the date, with minutes and without full stops, in this order. */
const RESPELLINGS = [
  { from: /([ap])\.m\.?/, to: "$1m" },
  { from: /\bnoon\b/, to: "12 pm" },
  { from: /(^| )(\d\d?) ?([ap]m)\b/, to: "$1$2:00 $3" },
  // AP's "2:30 pm et jan. 5, 2027".
  { from: /^(\d\d?:\d\d ?[ap]m(?: [ecmp][sd]?t)?),? (.*)$/, to: "$2 $1" },
  // Unix's "tue jan 5 14:30:00 est 2027".
  { from: /^(\w+ \w+ \d\d?) (\d\d?:.*) (\d{4})$/, to: "$1 $3 $2" },
];

const WEEKDAY = "^(?:[a-z]+[,. ]+)?";
const DAY = "(\\d\\d?)(?:st|nd|rd|th)?";
const MONTH_NAME = "([a-z]{3})[a-z.]*";
const YEAR = "(\\d{4}|\\d\\d)\\b";
/** Each spelling of a date, and which of its groups hold the year, the month and the day. */
const DATES: [RegExp, number[]][] = [
  [new RegExp(`${WEEKDAY}${DAY}[ -]+${MONTH_NAME}[, -]+${YEAR}`), [3, 2, 1]],
  [/^(\d{4})[-/](\d\d)[-/](\d\d)/, [1, 2, 3]],
  [new RegExp(`${WEEKDAY}${MONTH_NAME} ${DAY}[, ]+(\\d{4})\\b`), [3, 1, 2]],
  // Drupal's, which is American: the month comes first.
  [new RegExp(`${WEEKDAY}(\\d\\d?)/(\\d\\d?)/${YEAR}`), [3, 1, 2]],
];
const CLOCK = /^(?:\D*?(\d\d?):(\d\d)(?::(\d\d))?(?:[.,]\d+)? ?(?:([ap])m\b)?)? ?(.*)$/;
const UNIX_TIME = /^([1-9]\d{9})(?:\d{3})?$/;

/** The hour of a 24-hour clock. `half` is "a" or "p" when the clock has 12 hours. */
export const hourOfDay = (hour: number, half?: string): number =>
  half ? (hour % 12) + (half.toLowerCase() === "p" ? 12 : 0) : hour;

const yearOf = (digits: string): number =>
  digits.length > 2 ? +digits : +digits + (+digits < 50 ? 2000 : 1900);

function applyOffset(wall: number, suffix: string, zone: string): number {
  const digits = /([+-])(\d\d?):?(\d\d)?\b/.exec(suffix);
  if (digits)
    return wall - Number(`${digits[1]}1`) * (+digits[2] * HOUR_MS + +(digits[3] ?? 0) * MINUTE_MS);
  const hours = NAMED_OFFSETS.get(suffix);
  return hours === undefined
    ? fromWall(wall, NAMED_ZONES.get(suffix) ?? zone)
    : wall - hours * HOUR_MS;
}

/** Most dates need none, and on Hermes `test` is far cheaper than `replace`. */
const respell = (value: string): string =>
  RESPELLINGS.reduce(
    (spelt, { from, to }) => (from.test(spelt) ? spelt.replace(from, to) : spelt),
    value,
  );

function readSpelling(value: string, zone: string): number | undefined {
  for (const [pattern, groups] of DATES) {
    const date = pattern.exec(value);
    if (!date) continue;
    const [year, month, day] = groups.map((group) => date[group]);
    const [, hour = 0, minute = 0, second = 0, half, suffix = ""] =
      CLOCK.exec(value.slice(date[0].length)) ?? [];
    const wall = wallTime(
      yearOf(year),
      +month || MONTHS.indexOf(month) + 1,
      +day,
      hourOfDay(+hour, half),
      +minute,
      +second,
    );
    const isDate = yearOf(year) >= FIRST_YEAR && !Number.isNaN(wall);
    return isDate ? applyOffset(wall, suffix, zone) : undefined;
  }
  return undefined;
}

/** Reads ISO 8601, RFC 822, AP's, Drupal's and Unix's dates. With no offset, `zone` applies. */
export function parseFeedDate(text: string, zone: string): number | undefined {
  const value = tidySpaces(text).toLowerCase();
  if (value.length > MAX_LENGTH) return undefined;
  const seconds = UNIX_TIME.exec(value)?.[1];
  if (seconds) return +seconds * 1000;
  return readSpelling(respell(value), zone);
}
