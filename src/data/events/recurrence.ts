// Follows a repeat rule by testing the days that are asked about. A library's iterator searches for
// the next date instead, from the series' first: slow for an old series, endless for 30 February.
import { calendarProblemText } from "@/constants/strings/events";

import { SourceError } from "../network/http";
import { DAY_MS, type Day, HOUR_MS, MINUTE_MS, weekdayOf } from "../time/days";
import { type NthWeekday, PERIODS, type RepeatRule } from "./repeatRule";

export const MAX_OCCURRENCES = 500;
/** Days and times tried for one rule: enough to count a daily series through 50 years. */
const MAX_STEPS = 20_000;
/** One period of an hourly or faster rule counts as this many steps, since it is slower. */
const SHORT_PERIOD_STEPS = 10;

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

/** A month or a year: from the day `first` up to, but not including, `end`. */
type DaySpan = { first: Day; end: Day };
type Month = DaySpan & { number: number; year: DaySpan };

let lastMonth: Month | undefined;

/** Days are tried in order, so the month is nearly always the one that was last asked for. */
function monthOf(day: Day): Month {
  if (lastMonth && day >= lastMonth.first && day < lastMonth.end) return lastMonth;
  const month = monthAt(day * DAY_MS);
  const january = month - (month % 12);
  lastMonth = {
    first: firstDayOfMonth(month),
    end: firstDayOfMonth(month + 1),
    number: month - january + 1,
    year: { first: firstDayOfMonth(january), end: firstDayOfMonth(january + 12) },
  };
  return lastMonth;
}

/** Whether the day is in one of the `wanted` days or weeks of a span: 1 is its first, -1 its last. */
const isAtPosition = (wanted: number[], day: Day, { first, end }: DaySpan, unitDays = 1): boolean =>
  wanted.includes(Math.floor((day - first) / unitDays) + 1) ||
  wanted.includes(Math.floor((day - end) / unitDays));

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
  const isOfYear = rule.frequency === "YEARLY" && !rule.byMonth;
  return isAtPosition([nth], day, isOfYear ? monthOf(day).year : monthOf(day), 7);
}

function matchesDay(day: Day, rule: RepeatRule): boolean {
  const { byDay, byMonth, byMonthDay, byYearDay, byWeekNo } = rule;
  if (byMonth && !byMonth.includes(monthOf(day).number)) return false;
  if (byMonthDay && !isAtPosition(byMonthDay, day, monthOf(day))) return false;
  if (byYearDay && !isAtPosition(byYearDay, day, monthOf(day).year)) return false;
  if (byDay && !byDay.some((wanted) => isNthWeekday(day, wanted, rule))) return false;
  if (!byWeekNo) return true;
  // A week belongs to the year that holds its fourth day.
  const fourth = firstDayOfWeek(day, rule.weekStart) + 3;
  return isAtPosition(byWeekNo, fourth, monthOf(fourth).year, 7);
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
  const isShort = periods.beginningOf(1) - periods.beginningOf(0) < DAY_MS;
  const everyDay = isShort ? undefined : timesOfDay(rule, start, start);
  let steps = 0;

  function wallsIn(index: number): number[] {
    const [begins, ends] = [periods.beginningOf(index), periods.beginningOf(index + 1) - 1];
    const firstDay = Math.floor((bySetPos ? begins : Math.max(begins, earliest)) / DAY_MS);
    const lastDay = Math.floor((bySetPos ? ends : Math.min(ends, to)) / DAY_MS);
    const times = everyDay ?? timesOfDay(rule, start, begins);
    const walls: number[] = [];
    for (let day = firstDay; day <= lastDay; day++) {
      steps += Math.max(isShort ? SHORT_PERIOD_STEPS : 1, times.length);
      if (steps > MAX_STEPS) throw new SourceError(calendarProblemText.endlessRule);
      if (matchesDay(day, rule)) for (const time of times) walls.push(day * DAY_MS + time);
    }
    if (!bySetPos) return walls;
    return walls.filter((_, index) =>
      isAtPosition(bySetPos, index, { first: 0, end: walls.length }),
    );
  }

  const found: number[] = [];
  const lastIndex = periods.indexAt(to);
  let index = Math.ceil(periods.indexAt(earliest) / interval) * interval;
  for (let left = count; left > 0 && index <= lastIndex; index += interval) {
    for (const wall of wallsIn(index)) {
      if (wall < start || left === 0) continue;
      left--;
      if (wall >= from && wall <= to) found.push(wall);
    }
    if (found.length > MAX_OCCURRENCES) {
      throw new SourceError(calendarProblemText.manyOccurrences(MAX_OCCURRENCES));
    }
  }
  return found;
}
