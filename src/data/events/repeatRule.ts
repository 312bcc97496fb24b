import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/days";

/** The length of each frequency's period. Months and years vary, so they are counted in months. */
export const PERIODS = {
  SECONDLY: { ms: 1000 },
  MINUTELY: { ms: MINUTE_MS },
  HOURLY: { ms: HOUR_MS },
  DAILY: { ms: DAY_MS },
  WEEKLY: { ms: 7 * DAY_MS },
  MONTHLY: { months: 1 },
  YEARLY: { months: 12 },
} as const;

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

/** "2TU" is the second Tuesday, "-1FR" the last Friday; with an `nth` of 0, every one. */
export type NthWeekday = { weekday: number; nth: number };

/** An `RRULE` of RFC 5545, but for its `UNTIL`. A negative number counts from the end. */
export type RepeatRule = {
  frequency: keyof typeof PERIODS;
  interval: number;
  count?: number;
  weekStart: number;
  byMonth?: number[];
  byWeekNo?: number[];
  byYearDay?: number[];
  byMonthDay?: number[];
  byDay?: NthWeekday[];
  byHour?: number[];
  byMinute?: number[];
  bySecond?: number[];
  bySetPos?: number[];
};

const isFrequency = (name: string): name is RepeatRule["frequency"] =>
  Object.keys(PERIODS).includes(name);

const itemsOf = (list: string): string[] => [...new Set(list.split(","))];

function parseWeekdays(list: string): NthWeekday[] {
  return itemsOf(list)
    .map((item) => ({ weekday: WEEKDAYS.indexOf(item.slice(-2)), nth: +item.slice(0, -2) }))
    .filter(({ weekday, nth }) => weekday >= 0 && Number.isInteger(nth) && Math.abs(nth) <= 53);
}

/** Nothing when the rule has no known frequency. Parts that make no sense are left out. */
export function parseRepeatRule(text: string): RepeatRule | undefined {
  const parts = new Map<string, string>();
  for (const part of text.toUpperCase().replace(/\s/g, "").split(";")) {
    const [name, value] = part.split("=");
    if (value) parts.set(name, value);
  }
  const frequency = parts.get("FREQ") ?? "";
  if (!isFrequency(frequency)) return undefined;

  function numbers(name: string, least: number, most: number): number[] | undefined {
    const list = parts.get(name);
    if (!list) return undefined;
    return [...new Set(itemsOf(list).map(Number))]
      .filter((value) => Number.isInteger(value) && value >= least && value <= most)
      .sort((a, b) => a - b);
  }
  const weekdays = parts.get("BYDAY");
  return {
    frequency,
    interval: numbers("INTERVAL", 1, Infinity)?.[0] ?? 1,
    count: numbers("COUNT", 1, Infinity)?.[0],
    weekStart: parseWeekdays(parts.get("WKST") ?? "")[0]?.weekday ?? 1,
    byMonth: numbers("BYMONTH", 1, 12),
    byWeekNo: numbers("BYWEEKNO", -53, 53),
    byYearDay: numbers("BYYEARDAY", -366, 366),
    byMonthDay: numbers("BYMONTHDAY", -31, 31),
    byDay: weekdays ? parseWeekdays(weekdays) : undefined,
    byHour: numbers("BYHOUR", 0, 23),
    byMinute: numbers("BYMINUTE", 0, 59),
    bySecond: numbers("BYSECOND", 0, 59),
    bySetPos: numbers("BYSETPOS", -366, 366),
  };
}

/** A rule's last date as written, since its meaning depends on the series' zone; or "". */
export const untilOf = (text: string): string => /UNTIL=([^;]*)/i.exec(text)?.[1].trim() ?? "";
