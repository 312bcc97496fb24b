import { problemText } from "@/constants/strings/problems";
import type { Calendar } from "@/src/data/city/city";
import { type CalendarSource, DAYS_KEPT } from "@/src/data/events/calendarSource";
import { spanOf, windowAt } from "@/src/data/events/event";
import { type Get, SourceError } from "@/src/data/network/http";
import { MINUTE_MS, toIso } from "@/src/data/time/days";
import { calendarSlot } from "@/src/storage/calendars";

import type { Source } from "./sources";

export type CalendarFactory = (calendar: Calendar, get: Get) => CalendarSource;

export function calendarSource(calendar: Calendar, open: CalendarFactory): Source {
  const slot = calendarSlot(calendar);
  return {
    key: slot.key,
    name: calendar.name,
    topic: "events",
    maxAgeMs: 25 * MINUTE_MS,
    fetchedAt: async (store) => (await store.read(slot))?.fetchedAt,
    async refresh({ city: { timeZone }, store, get, now, onProblem }) {
      const events = await open(calendar, get).load(windowAt(now, timeZone, DAYS_KEPT), onProblem);
      // The Events Calendar answers with nothing when it has no events, and so does a broken site.
      const saved = events ? undefined : await store.read(slot);
      if (saved?.events.some((event) => spanOf(event, timeZone).over > now)) {
        throw new SourceError(problemText.emptyCalendar);
      }
      await store.write(slot, { fetchedAt: toIso(now), events: events ?? [] });
    },
  };
}
