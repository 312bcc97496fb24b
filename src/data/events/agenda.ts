import type { Calendar } from "../city/city";
import { tidy } from "../text/text";
import type { Day } from "../time/days";
import { dayAt } from "../time/zone";
import { DAYS_COVERED } from "./calendarSource";
import { type CityEvent, type EventSource, type Span, spanOf } from "./event";

/** School events are listed under Community. */
export type EventGroup = "government" | "community";
export const groupOf = (source: EventSource): EventGroup =>
  source === "government" ? "government" : "community";

export type SavedCalendar = { fetchedAt: string; events: CityEvent[] };
export type CalendarState = { calendar: Calendar; saved: SavedCalendar | null };

/** One event, with every id and source that it was found under. */
export type ListedEvent = CityEvent &
  Span & { ids: string[]; sources: EventSource[]; calendarName: string };

export const titleKey = (title: string): string => tidy(title).toLowerCase();

/** All calendars as one list in order of start, deduplicated on title and start. */
export function mergeCalendars(states: CalendarState[], zone: string): ListedEvent[] {
  const merged = new Map<string, ListedEvent>();
  for (const { calendar, saved } of states) {
    for (const event of saved?.events ?? []) {
      const key = `${event.startAt} ${event.title.replace(/\s/g, "").toLowerCase()}`;
      const twin = merged.get(key);
      const best = twin && {
        ...twin,
        endAt: twin.endAt ?? event.endAt,
        location: twin.location ?? event.location,
        description: twin.description || event.description,
        url: twin.url ?? event.url,
      };
      merged.set(key, {
        calendarName: calendar.name,
        ...(best ?? event),
        ...spanOf(best ?? event, zone),
        ids: [...(twin?.ids ?? []), event.id],
        sources: [...new Set([...(twin?.sources ?? []), event.source])],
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

/** The last day for which every one of these calendars is known; -1 if one was never loaded. */
export const lastCoveredDay = (states: CalendarState[], zone: string): Day =>
  Math.min(
    Number.MAX_SAFE_INTEGER,
    ...states.map(({ calendar, saved }) =>
      saved ? dayAt(Date.parse(saved.fetchedAt), zone) + DAYS_COVERED[calendar.kind] : -1,
    ),
  );

export const RANGES = { today: [0, 0], tomorrow: [1, 1], week: [0, 6] } as const;
export type Range = keyof typeof RANGES;

/** Each day of the range that has events, with its all-day ones first. */
export function groupByDay(
  events: ListedEvent[],
  today: Day,
  range: Range,
): { day: Day; events: ListedEvent[] }[] {
  const days = [];
  for (let day = today + RANGES[range][0]; day <= today + RANGES[range][1]; day++) {
    const those = events.filter((event) => overlapsDays(event, day, day));
    const ordered = [...those.filter((e) => e.allDay), ...those.filter((e) => !e.allDay)];
    if (ordered.length > 0) days.push({ day, events: ordered });
  }
  return days;
}
