import * as z from "zod/mini";

import { instant } from "../validation/schemas";
import { type Day, HOUR_MS, parseDay } from "../time/days";
import { dayAt, startOfDay } from "../time/zone";

export const EVENT_SOURCES = ["government", "community", "school"] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

/** The spec's Event. An all-day one has plain dates, and its end is the day after its last. */
export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  startAt: instant,
  endAt: z.optional(instant),
  allDay: z.boolean(),
  location: z.optional(z.string()),
  description: z.string(),
  source: z.enum(EVENT_SOURCES),
  url: z.optional(z.string()),
});

export type CityEvent = z.infer<typeof eventSchema>;
export type EventTimes = Pick<CityEvent, "startAt" | "endAt" | "allDay">;

/** From `from` up to, but not including, `to`. */
export type Window = { from: number; to: number; zone: string };

/** Today and the `daysAhead` days after it, on the city's clock. */
export function windowAt(now: number, zone: string, daysAhead: number): Window {
  const today = dayAt(now, zone);
  return { from: startOfDay(today, zone), to: startOfDay(today + daysAhead + 1, zone), zone };
}

/** An occurrence of no length is in the window when it starts there. */
export const touches = (start: number, end: number, { from, to }: Window): boolean =>
  start < to && (end > from || start >= from);

/** When an event is, worked out once. Without an end it is `over` an hour after its start. */
export type Span = { start: number; over: number; firstDay: Day; lastDay: Day };

export function spanOf({ startAt, endAt, allDay }: EventTimes, zone: string): Span {
  if (allDay) {
    const firstDay = parseDay(startAt);
    const lastDay = Math.max(firstDay, endAt ? parseDay(endAt) - 1 : firstDay);
    const [start, over] = [startOfDay(firstDay, zone), startOfDay(lastDay + 1, zone)];
    return { start, over, firstDay, lastDay };
  }
  const start = Date.parse(startAt);
  const end = endAt ? Date.parse(endAt) : undefined;
  return {
    start,
    over: end ?? start + HOUR_MS,
    firstDay: dayAt(start, zone),
    // Ending at midnight does not touch the next day.
    lastDay: dayAt(end ? end - 1 : start, zone),
  };
}
