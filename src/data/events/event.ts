import * as z from "zod/mini";

import { timestampSchema } from "../validation/schemas";
import { DAY_MS, type Day, dayToIso, HOUR_MS, MINUTE_MS, parseDay } from "../time/days";
import { dayAt, startOfDay, toWall } from "../time/zone";
import { type LinkedText, linkSchema, withAddresses } from "./linkedText";

export const EVENT_SOURCES = ["government", "community", "school"] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

/** The spec's Event. An all-day one has plain dates, and its end is the day after its last. */
export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  startAt: timestampSchema,
  endAt: z.optional(timestampSchema),
  allDay: z.boolean(),
  location: z.optional(z.string()),
  description: z.string(),
  source: z.enum(EVENT_SOURCES),
  url: z.optional(z.string()),
  locationLinks: z.optional(z.array(linkSchema)),
  descriptionLinks: z.optional(z.array(linkSchema)),
  /** One occurrence of a series. */
  recurring: z.optional(z.boolean()),
  /** The ids that it had before its calendar gave it a new one, latest first. */
  formerIds: z.optional(z.array(z.string())),
});

export type CityEvent = z.infer<typeof eventSchema>;
export type EventTimes = Pick<CityEvent, "startAt" | "endAt" | "allDay">;

/** From `from` up to, but not including, `to`. */
export type CalendarWindow = { from: number; to: number; zone: string };

/** Today and the `daysAhead` days after it, on the city's clock. */
export function windowAt(now: number, zone: string, daysAhead: number): CalendarWindow {
  const today = dayAt(now, zone);
  return { from: startOfDay(today, zone), to: startOfDay(today + daysAhead + 1, zone), zone };
}

/** An occurrence of no length is in the window when it starts there. */
export const overlapsWindow = (start: number, end: number, { from, to }: CalendarWindow): boolean =>
  start < to && (end > from || start >= from);

/** An event's times as numbers. `over` is its end, or an hour after its start if it has none. */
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

/** Some calendars write "all day" as midnight to 23:59, and "no end" as 23:59 on the same day. */
export function withoutPlaceholders<T extends EventTimes>(event: T, zone: string): T {
  if (event.allDay || !event.endAt) return event;
  const end = toWall(Date.parse(event.endAt), zone);
  if (end % DAY_MS < DAY_MS - MINUTE_MS) return event;
  const start = toWall(Date.parse(event.startAt), zone);
  const [firstDay, lastDay] = [Math.floor(start / DAY_MS), Math.floor(end / DAY_MS)];
  if (start === firstDay * DAY_MS) {
    return { ...event, allDay: true, startAt: dayToIso(firstDay), endAt: dayToIso(lastDay + 1) };
  }
  return firstDay === lastDay ? { ...event, endAt: undefined } : event;
}

export const idsOf = ({ id, formerIds = [] }: CityEvent): string[] => [id, ...formerIds];

/** Titles are compared without regard to case or spacing. */
export const titleKey = (title: string): string => title.replace(/\s/g, "").toLowerCase();

/** Events with the same key are duplicates. */
export const duplicateKey = ({ startAt, title }: Pick<CityEvent, "startAt" | "title">): string =>
  `${startAt} ${titleKey(title)}`;

export const placeOf = ({ location = "", locationLinks }: CityEvent): LinkedText => ({
  text: location,
  links: locationLinks,
});

export const descriptionOf = ({ description, descriptionLinks }: CityEvent): LinkedText => ({
  text: description,
  links: descriptionLinks,
});

/** For a calendar app, which takes plain text. */
export const plainDetails = (event: CityEvent): { location: string; description: string } => ({
  location: withAddresses(placeOf(event)),
  description: withAddresses(descriptionOf(event)),
});
