import { tzName } from "@date-fns/tz/tzName";

import { timeText } from "@/constants/strings/time";

import { DAY_MS, type Day, weekdayOf } from "./days";
import { dayAt, offsetAt, toWall } from "./zone";

/** Times are told on the city's clock, in the phone's 12 or 24-hour style. */
export type Clock = { zone: string; phoneZone: string; hour12: boolean };

const NO_BREAK = "\u00a0";
const zoneNames = new Map<string, string>();

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** The city's zone, such as "EST", when the phone is at another offset; else "". */
export function zoneLabel(time: number, { zone, phoneZone }: Clock): string {
  const offset = offsetAt(time, zone);
  if (offset === offsetAt(time, phoneZone)) return "";
  const key = zone + offset;
  let name = zoneNames.get(key);
  if (!name) zoneNames.set(key, (name = tzName(zone, new Date(time), "short")));
  return name;
}

function clockText(time: number, clock: Clock, dropZeroMinutes: boolean): string {
  const wall = new Date(toWall(time, clock.zone));
  const [hour, minute] = [wall.getUTCHours(), wall.getUTCMinutes()];
  if (!clock.hour12) return `${twoDigits(hour)}:${twoDigits(minute)}`;
  const minutes = dropZeroMinutes && minute === 0 ? "" : `:${twoDigits(minute)}`;
  return `${hour % 12 || 12}${minutes}${NO_BREAK}${hour < 12 ? timeText.am : timeText.pm}`;
}

/** "9:40 AM", with the zone when it is not the phone's. `brief` makes "4:00 PM" into "4 PM". */
export function formatTime(time: number, clock: Clock, brief = false): string {
  const label = zoneLabel(time, clock);
  return clockText(time, clock, brief) + (label && NO_BREAK + label);
}

/** "3 PM", for a row of hours whose zone is given once. */
export const formatHour = (time: number, clock: Clock): string => clockText(time, clock, true);

export const longWeekday = (day: Day): string => timeText.weekdays[weekdayOf(day)];
export const shortWeekday = (day: Day): string => longWeekday(day).slice(0, 3);
export const dayOfMonth = (day: Day): number => new Date(day * DAY_MS).getUTCDate();
const monthName = (day: Day): string => timeText.months[new Date(day * DAY_MS).getUTCMonth()];
const yearOf = (day: Day): number => new Date(day * DAY_MS).getUTCFullYear();

/** "Jan 6" */
export const shortDate = (day: Day): string =>
  monthName(day).slice(0, 3) + NO_BREAK + dayOfMonth(day);

/** "Wed, Jan 6" */
export const weekdayAndDate = (day: Day): string => `${shortWeekday(day)}, ${shortDate(day)}`;

/** "Wednesday, January 6" */
export const weekdayAndLongDate = (day: Day): string =>
  `${longWeekday(day)}, ${monthName(day)} ${dayOfMonth(day)}`;

/** "January 6, 2027" */
export const longDate = (day: Day): string =>
  `${monthName(day)} ${dayOfMonth(day)}, ${yearOf(day)}`;

/** "Today", "Tomorrow" or "Yesterday", when the day is one of them. */
export const relativeDayName = (day: Day, today: Day): string | undefined =>
  [timeText.yesterday, timeText.today, timeText.tomorrow][day - today + 1];

/** "Today 9:40 AM", "Yesterday", "Jan 4", or "Dec 30, 2026" from another year. */
export function formatAge(time: number, now: number, clock: Clock): string {
  const day = dayAt(time, clock.zone);
  const today = dayAt(now, clock.zone);
  if (day === today) return `${timeText.today} ${formatTime(time, clock)}`;
  const year = yearOf(day) === yearOf(today) ? "" : `, ${yearOf(day)}`;
  return relativeDayName(day, today) ?? shortDate(day) + year;
}

/** "Today 9:40 AM" or "Mon, Jan 4, 9:40 AM". */
export function formatMoment(time: number, now: number, clock: Clock): string {
  const day = dayAt(time, clock.zone);
  const name = relativeDayName(day, dayAt(now, clock.zone)) ?? `${weekdayAndDate(day)},`;
  return `${name} ${formatTime(time, clock)}`;
}
