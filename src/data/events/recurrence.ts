import ICAL from "ical.js";

import { problemText } from "@/constants/strings/problems";

import { SourceError } from "../network/http";
import { DAY_MS } from "../time/days";
import { toFloating } from "./icalLines";

export const MAX_OCCURRENCES = 500;
const MAX_STEPS = 20_000;
const PERIODS: Record<string, number> = { DAILY: DAY_MS, WEEKLY: 7 * DAY_MS };
const MONTHS: Record<string, number> = { MONTHLY: 1, YEARLY: 12 };

/** A later start of the same series, a whole period or more before `from`. */
function jumpForward(start: number, from: number, frequency: string, interval: number): number {
  if (frequency in PERIODS) {
    const period = PERIODS[frequency] * interval;
    return start + Math.max(0, Math.floor((from - start) / period) - 1) * period;
  }
  const date = new Date(start);
  // Not every month has a 29th, so such a series is followed from its beginning.
  if (!(frequency in MONTHS) || date.getUTCDate() > 28) return start;
  const months = MONTHS[frequency] * interval;
  const periods = Math.max(0, Math.floor((from - start) / (months * 31 * DAY_MS)) - 1);
  return date.setUTCMonth(date.getUTCMonth() + periods * months);
}

/** The wall times from `from` to `to` that a repeat rule gives. The caller applies its `UNTIL`. */
export function repeats(ruleText: string, start: number, from: number, to: number): number[] {
  const parts = ruleText.toUpperCase().split(";");
  const rule = ICAL.Recur.fromString(
    parts.filter((part) => /^(?!UNTIL)\w+=./.test(part)).join(";"),
  );
  rule.until = toFloating(to);
  const first = rule.count ? start : jumpForward(start, from, rule.freq, rule.interval);
  const iterator = rule.iterator(toFloating(first));

  // ical.js searches for ever for a date that a rule can never give, such as 30 February.
  const matches = iterator.check_contracting_rules.bind(iterator);
  const lastYear = rule.until.year;
  let steps = 0;
  iterator.check_contracting_rules = (): boolean => {
    if (++steps > MAX_STEPS) throw new SourceError(problemText.endlessRule);
    return iterator.last.year > lastYear || matches();
  };

  const walls: number[] = [];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const wall = Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);
    if (wall >= from && wall <= to && walls.push(wall) > MAX_OCCURRENCES) {
      throw new SourceError(problemText.manyOccurrences(MAX_OCCURRENCES));
    }
  }
  return walls;
}
