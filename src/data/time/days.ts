import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

export const MINUTE_MS = millisecondsInMinute;
export const HOUR_MS = millisecondsInHour;
export const DAY_MS = millisecondsInDay;

/** A calendar day with no zone, counted from 1 January 1970: the next day is always `day + 1`. */
export type Day = number;

export const toIso = (time: number): string => new Date(time).toISOString();

/** From "2027-01-06". */
export const parseDay = (date: string): Day => Date.parse(`${date}T00:00:00Z`) / DAY_MS;

/** To "2027-01-06". */
export const dayToIso = (day: Day): string => toIso(day * DAY_MS).slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => (((day + 4) % 7) + 7) % 7;

/** A clock reading as if it were UTC, or NaN when no such date or time exists. */
export function wallTime(
  year: number,
  month: number,
  date: number,
  hour = 0,
  minute = 0,
  second = 0,
): number {
  const midnight = Date.UTC(year, month - 1, date);
  const isDate = month >= 1 && month <= 12 && date >= 1 && midnight < Date.UTC(year, month);
  return isDate && hour <= 24 && minute < 60
    ? midnight + hour * HOUR_MS + minute * MINUTE_MS + second * 1000
    : NaN;
}
