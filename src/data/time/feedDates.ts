import { tidy } from "../text/text";
import { HOUR_MS, MINUTE_MS, wallTime } from "./days";
import { fromWall } from "./zone";

// Hermes parses far fewer spellings than Node does, so `new Date(text)` is never used on feeds.
const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:[t ](\d\d):(\d\d)(?::(\d\d))?(?:[.,]\d+)?)?\s*(.*)$/;
const DAY_FIRST = /^(?:[a-z]+[,.\s]+)?(\d\d?)[\s-]+([a-z]{3})[a-z.]*[,\s-]+(\d{4}|\d\d)\b(.*)$/;
const MONTH_FIRST = /^(?:[a-z]+[,.\s]+)?([a-z]{3})[a-z.]*\s+(\d\d?)[,\s]+(\d{4})\b(.*)$/;
const TIME = /^[,\s-]*(?:(\d\d?):(\d\d)(?::(\d\d))?\s*(?:([ap])m\b)?)?\s*(.*)$/;
/** No spelling is longer, and on longer text the patterns would be slow to give up. */
const MAX_LENGTH = 100;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");

// prettier-ignore
const NAMED_OFFSETS = new Map(Object.entries({
  z: 0, ut: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2,
  est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7,
}));

/** The hour of a 24-hour clock. `half` is "a" or "p" when the clock has 12 hours. */
export const hourOfDay = (hour: number, half?: string): number =>
  half ? (hour % 12) + (half.toLowerCase() === "p" ? 12 : 0) : hour;

function applyOffset(wall: number, suffix: string, zone: string): number | undefined {
  if (Number.isNaN(wall)) return undefined;
  const digits = /([+-])(\d\d?):?(\d\d)?\b/.exec(suffix);
  if (digits)
    return wall - Number(`${digits[1]}1`) * (+digits[2] * HOUR_MS + +(digits[3] ?? 0) * MINUTE_MS);
  const hours = NAMED_OFFSETS.get(suffix);
  return hours === undefined ? fromWall(wall, zone) : wall - hours * HOUR_MS;
}

/** Reads ISO 8601 and RFC 822 dates as feeds spell them. With no offset, `zone` applies. */
export function parseFeedDate(text: string, zone: string): number | undefined {
  const value = tidy(text).toLowerCase();
  if (value.length > MAX_LENGTH) return undefined;
  const iso = ISO.exec(value);
  if (iso) {
    const [year, month, date, hour, minute, second] = iso.slice(1, 7).map((part) => +(part ?? 0));
    return applyOffset(wallTime(year, month, date, hour, minute, second), iso[7], zone);
  }
  const dayFirst = DAY_FIRST.exec(value);
  const match = dayFirst ?? MONTH_FIRST.exec(value);
  const time = match && TIME.exec(match[4]);
  if (!match || !time) return undefined;
  const [date, month] = dayFirst ? [match[1], match[2]] : [match[2], match[1]];
  const year = +match[3] < 100 ? +match[3] + (+match[3] < 70 ? 2000 : 1900) : +match[3];
  const hour = hourOfDay(+(time[1] ?? 0), time[4]);
  const [minute, second] = [+(time[2] ?? 0), +(time[3] ?? 0)];
  const wall = wallTime(year, MONTHS.indexOf(month) + 1, +date, hour, minute, second);
  return applyOffset(wall, time[5], zone);
}
