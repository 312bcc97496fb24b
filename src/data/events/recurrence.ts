// Follows a repeat rule by testing the days that are asked about. A library's iterator searches for
// the next date instead, from the series' first: slow for an old series, endless for 30 February.
import { calendarProblemText } from "@/constants/strings/events";

import { SourceError } from "../network/http";
import { DAY_MS, type Day, HOUR_MS, MINUTE_MS, weekdayOf } from "../time/days";
import { type NthWeekday, PERIODS, type RepeatRule } from "./repeatRule";

export const MAX_OCCURRENCES = 500;
/** Days and times tried for one rule: enough to count a daily series through 25 years. */
const MAX_STEPS = 20_000;

/** Wall times, from `from` to `to` inclusive. */
export type WallRange = { from: number; to: number };

/** Months counted from the year 0, so that the next is always `month + 1`. */
function monthAt(wall: number): number {
  const date = new Date(wall);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

const firstDayOfMonth = (month: number): Day =>
  Date.UTC(Math.floor(month / 12), month % 12) / DAY_MS;

const firstDayOfWeek = (day: Day, weekStart: number): Day =>
  day - ((weekdayOf(day) - weekStart + 7) % 7);

/** A day's place in its month or year, from 1 at the start and from -1 at the end. */
function placesOf(day: Day, months: 1 | 12): [fromStart: number, fromEnd: number] {
  const first = Math.floor(monthAt(day * DAY_MS) / months) * months;
  return [day - firstDayOfMonth(first) + 1, day - firstDayOfMonth(first + months)];
}

const weeksOf = ([fromStart, fromEnd]: number[]): number[] => [
  Math.ceil(fromStart / 7),
  Math.floor(fromEnd / 7),
];

const hasAny = (wanted: number[], places: number[]): boolean =>
  places.some((place) => wanted.includes(place));

/** What a rule leaves unsaid comes from its start: "monthly" means on that day of the month. */
function withDefaults(rule: RepeatRule, start: number): RepeatRule {
  if (rule.byDay || rule.byMonthDay || rule.byYearDay) return rule;
  const date = new Date(start);
  if (rule.frequency === "WEEKLY" || rule.byWeekNo) {
    return { ...rule, byDay: [{ weekday: date.getUTCDay(), nth: 0 }] };
  }
  const byMonthDay = [date.getUTCDate()];
  if (rule.frequency === "MONTHLY") return { ...rule, byMonthDay };
  if (rule.frequency !== "YEARLY") return rule;
  return { ...rule, byMonthDay, byMonth: rule.byMonth ?? [date.getUTCMonth() + 1] };
}

function isNthWeekday(day: Day, { weekday, nth }: NthWeekday, rule: RepeatRule): boolean {
  if (weekday !== weekdayOf(day)) return false;
  if (nth === 0 || "ms" in PERIODS[rule.frequency]) return true;
  const months = rule.frequency === "YEARLY" && !rule.byMonth ? 12 : 1;
  return weeksOf(placesOf(day, months)).includes(nth);
}

function matchesDay(day: Day, rule: RepeatRule): boolean {
  const { byDay, byMonth, byMonthDay, byYearDay, byWeekNo, weekStart } = rule;
  return (
    (!byDay || byDay.some((wanted) => isNthWeekday(day, wanted, rule))) &&
    (!byMonth || byMonth.includes((monthAt(day * DAY_MS) % 12) + 1)) &&
    (!byMonthDay || hasAny(byMonthDay, placesOf(day, 1))) &&
    (!byYearDay || hasAny(byYearDay, placesOf(day, 12))) &&
    // A week belongs to the year that holds its fourth day.
    (!byWeekNo || hasAny(byWeekNo, weeksOf(placesOf(firstDayOfWeek(day, weekStart) + 3, 12))))
  );
}

/** The times of day in the period that begins at `wall`, as milliseconds after midnight. */
function timesOfDay(rule: RepeatRule, start: number, wall: number): number[] {
  const period = PERIODS[rule.frequency];
  function values(wanted: number[] | undefined, unitMs: number, units: number): number[] {
    const isSetByPeriod = "ms" in period && period.ms <= unitMs;
    const own = ((Math.floor((isSetByPeriod ? wall : start) / unitMs) % units) + units) % units;
    const chosen = isSetByPeriod ? wanted?.filter((value) => value === own) : wanted;
    return (chosen ?? [own]).map((value) => value * unitMs);
  }
  const minutes = values(rule.byMinute, MINUTE_MS, 60);
  const seconds = values(rule.bySecond, 1000, 60);
  return values(rule.byHour, HOUR_MS, 24).flatMap((hour) =>
    minutes.flatMap((minute) => seconds.map((second) => hour + minute + second)),
  );
}

/** Numbers the rule's weeks, months or other periods, with 0 for the one that holds its start. */
type Periods = { indexAt(wall: number): number; beginningOf(index: number): number };

function periodsOf({ frequency, weekStart }: RepeatRule, start: number): Periods {
  const period = PERIODS[frequency];
  if ("months" in period) {
    const first = Math.floor(monthAt(start) / period.months);
    return {
      indexAt: (wall) => Math.floor(monthAt(wall) / period.months) - first,
      beginningOf: (index) => firstDayOfMonth((first + index) * period.months) * DAY_MS,
    };
  }
  const origin =
    frequency === "WEEKLY"
      ? firstDayOfWeek(Math.floor(start / DAY_MS), weekStart) * DAY_MS
      : Math.floor(start / period.ms) * period.ms;
  return {
    indexAt: (wall) => Math.floor((wall - origin) / period.ms),
    beginningOf: (index) => origin + index * period.ms,
  };
}

/** The wall times in the range that a rule gives. The caller applies its `UNTIL`. */
export function expandRule(given: RepeatRule, start: number, { from, to }: WallRange): number[] {
  const rule = withDefaults(given, start);
  const { interval, bySetPos, count = Infinity } = rule;
  const periods = periodsOf(rule, start);
  // Only a series that ends after so many times has to be counted from its beginning.
  const earliest = rule.count ? start : Math.max(start, from);
  if (earliest > to) return [];
  let steps = 0;

  function wallsIn(index: number): number[] {
    const [begins, ends] = [periods.beginningOf(index), periods.beginningOf(index + 1) - 1];
    const firstDay = Math.floor((bySetPos ? begins : Math.max(begins, earliest)) / DAY_MS);
    const lastDay = Math.floor((bySetPos ? ends : Math.min(ends, to)) / DAY_MS);
    const times = timesOfDay(rule, start, begins);
    const walls: number[] = [];
    for (let day = firstDay; day <= lastDay; day++) {
      steps += Math.max(1, times.length);
      if (steps > MAX_STEPS) throw new SourceError(calendarProblemText.endlessRule);
      if (matchesDay(day, rule)) for (const time of times) walls.push(day * DAY_MS + time);
    }
    if (!bySetPos) return walls;
    return walls.filter((_, place) => hasAny(bySetPos, [place + 1, place - walls.length]));
  }

  const found: number[] = [];
  const lastIndex = periods.indexAt(to);
  let index = Math.ceil(periods.indexAt(earliest) / interval) * interval;
  for (let left = count; left > 0 && index <= lastIndex; index += interval) {
    const walls = wallsIn(index)
      .filter((wall) => wall >= start)
      .slice(0, left);
    left -= walls.length;
    for (const wall of walls) if (wall >= from && wall <= to) found.push(wall);
    if (found.length > MAX_OCCURRENCES) {
      throw new SourceError(calendarProblemText.manyOccurrences(MAX_OCCURRENCES));
    }
  }
  return found;
}
