// Merges the saved calendars into one list, and filters and groups it by day.
import type { Calendar } from "../city/city";
import type { Day } from "../time/days";
import { dayAt } from "../time/zone";
import { CALENDAR_KINDS, DAYS_KEPT } from "./calendarSource";
import {
  type CityEvent,
  duplicateKey,
  type EventSource,
  idsOf,
  type Span,
  spanOf,
  withoutPlaceholders,
} from "./event";
import type { CalendarEvents } from "./movedEvents";

/** School events are listed under Community. */
export type EventGroup = "government" | "community";
const groupOf = (source: EventSource): EventGroup =>
  source === "government" ? "government" : "community";

export type SavedCalendar = CalendarEvents & { fetchedAt: string };
export type CalendarState = { calendar: Calendar; saved: SavedCalendar | null };

/** One event, with every id, source and calendar that it was found under. */
export type ListedEvent = CityEvent &
  Span & { ids: string[]; sources: EventSource[]; calendars: Calendar[] };

/** The first calendar's event, with what it lacks taken from its duplicate. */
function combine(first: CityEvent, second: CityEvent): CityEvent {
  const { location, locationLinks } = first.location ? first : second;
  const { description, descriptionLinks } = first.description ? first : second;
  const [endAt, url] = [first.endAt ?? second.endAt, first.url ?? second.url];
  const formerIds = [...(first.formerIds ?? []), ...(second.formerIds ?? [])];
  return {
    ...first,
    endAt,
    url,
    location,
    locationLinks,
    description,
    descriptionLinks,
    formerIds,
  };
}

const withItem = <T>(list: T[] = [], item: T): T[] =>
  list.includes(item) ? list : [...list, item];

/** All calendars as one list in order of start, deduplicated on title and start. */
export function mergeCalendars(states: CalendarState[], zone: string): ListedEvent[] {
  const merged = new Map<string, ListedEvent>();
  for (const { calendar, saved } of states) {
    for (const given of saved?.events ?? []) {
      const event = withoutPlaceholders(given, zone);
      const key = duplicateKey(event);
      const duplicate = merged.get(key);
      const best = duplicate ? combine(duplicate, event) : event;
      const ids = duplicate?.ids ?? [];
      ids.push(...idsOf(event));
      merged.set(key, {
        ...best,
        ...spanOf(best, zone),
        ids,
        sources: withItem(duplicate?.sources, event.source),
        calendars: withItem(duplicate?.calendars, calendar),
      });
    }
  }
  return [...merged.values()].sort((a, b) => a.start - b.start || (a.title < b.title ? -1 : 1));
}

export const inGroup = (event: ListedEvent, group?: EventGroup): boolean =>
  !group || event.sources.some((source) => groupOf(source) === group);

export const calendarsOf = (states: CalendarState[], group?: EventGroup): CalendarState[] =>
  states.filter(({ calendar }) => !group || groupOf(calendar.source) === group);

export const overlapsDays = (span: Span, first: Day, last: Day): boolean =>
  span.firstDay <= last && span.lastDay >= first;

const fetchedDay = ({ fetchedAt }: SavedCalendar, zone: string): Day =>
  dayAt(Date.parse(fetchedAt), zone);

/** The last day for which every one of these calendars is known; -1 if one was never loaded. */
export const lastCoveredDay = (states: CalendarState[], zone: string): Day =>
  Math.min(
    Number.MAX_SAFE_INTEGER,
    ...states.map(({ calendar, saved }) =>
      saved ? fetchedDay(saved, zone) + CALENDAR_KINDS[calendar.kind].daysCovered : -1,
    ),
  );

/** Whether all these days are known. A fetch says nothing of the days before it. */
export const coversDays = (states: CalendarState[], first: Day, last: Day, zone: string): boolean =>
  states.every(({ saved }) => saved && fetchedDay(saved, zone) <= first) &&
  lastCoveredDay(states, zone) >= last;

/** Each range's first and last day, counted from today. */
export const RANGES = {
  today: [0, 0],
  tomorrow: [1, 1],
  week: [0, 6],
  upcoming: [0, DAYS_KEPT],
} as const;
export type EventRange = keyof typeof RANGES;

/** A meeting with no end time may still be going, so it has not ended until its day has. */
export const hasEnded = (event: ListedEvent, now: number, zone: string): boolean =>
  event.over <= now && (!!event.endAt || dayAt(now, zone) > event.lastDay);

/** Each day of the range that has events: all-day ones first, and those that have ended last. */
export function groupByDay(
  events: ListedEvent[],
  range: EventRange,
  now: number,
  zone: string,
): { day: Day; events: ListedEvent[] }[] {
  const rank = (event: ListedEvent): number =>
    hasEnded(event, now, zone) ? 2 : event.allDay ? 0 : 1;
  const today = dayAt(now, zone);
  const days = [];
  for (let day = today + RANGES[range][0]; day <= today + RANGES[range][1]; day++) {
    const dayEvents = events.filter((event) => overlapsDays(event, day, day));
    if (dayEvents.length > 0)
      days.push({ day, events: dayEvents.sort((a, b) => rank(a) - rank(b)) });
  }
  return days;
}
