import type { Calendar } from "@/src/data/city/city";
import { coversDays, type SavedCalendar } from "@/src/data/events/agenda";
import {
  type CalendarReply,
  type CalendarSource,
  DAYS_KEPT,
} from "@/src/data/events/calendarSource";
import { type CityEvent, eventSchema, spanOf, windowAt } from "@/src/data/events/event";
import { carryOverIds } from "@/src/data/events/movedEvents";
import { NoEventsError } from "@/src/data/events/occurrence";
import { hasValidator } from "@/src/data/network/conditional";
import type { Get } from "@/src/data/network/http";
import { DAY_MS, type Day, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { dayAt, toWall } from "@/src/data/time/zone";
import { type CalendarCheck, calendarCheckSlot, calendarSlot } from "@/src/storage/calendars";

import { type DueCheck, isFresh, type RefreshJob, type Source } from "./refreshJob";

/** Under the half hour between background runs, so that each of them finds it due. */
const MAX_AGE_MS = 25 * MINUTE_MS;
/** With no validator every fetch is of the whole file, so the background makes about six a day. */
const UNVALIDATED_MAX_AGE_MS = 3 * HOUR_MS;
const NIGHT = { fromHour: 22, toHour: 5 };
const EMPTY_ACCEPTED_AFTER_MS = DAY_MS;

export type CalendarFactory = (calendar: Calendar, get: Get) => CalendarSource;

type Stored = { saved: SavedCalendar | null; check: CalendarCheck };

async function readStored(calendar: Calendar, store: RefreshJob["store"]): Promise<Stored> {
  const [saved, check] = await Promise.all([
    store.read(calendarSlot(calendar)),
    store.read(calendarCheckSlot(calendar)),
  ]);
  return { saved, check };
}

async function isDue(calendar: Calendar, { store, now, background }: DueCheck): Promise<boolean> {
  const { saved, check } = await readStored(calendar, store);
  const maxAgeMs = (background && check.backgroundMaxAgeMs) || MAX_AGE_MS;
  return !saved || !isFresh(check.checkedAt, now, maxAgeMs);
}

/** A fetch that would fall in the city's night waits for the morning. */
function unvalidatedMaxAgeMs(now: number, zone: string): number {
  const wall = toWall(now + UNVALIDATED_MAX_AGE_MS, zone);
  const untilMorningMs = DAY_MS - ((wall - NIGHT.toHour * HOUR_MS) % DAY_MS);
  const isNight = untilMorningMs <= (24 - NIGHT.fromHour + NIGHT.toHour) * HOUR_MS;
  return UNVALIDATED_MAX_AGE_MS + (isNight ? untilMorningMs : 0);
}

/** A broken site can look like an empty calendar, so saved future events are kept for a day. */
async function acceptEmptyReply(
  calendar: Calendar,
  { saved, check }: Stored,
  { store, now, city }: RefreshJob,
): Promise<boolean> {
  if (!saved?.events.some((event) => spanOf(event, city.timeZone).over > now)) return true;
  const emptyForMs = now - Date.parse(check.emptySince ?? "");
  if (emptyForMs >= 0) return emptyForMs >= EMPTY_ACCEPTED_AFTER_MS;
  await store.write(calendarCheckSlot(calendar), { ...check, emptySince: toIso(now) });
  return false;
}

/** Compared as they would be read back, which puts their fields in one order. */
const areSame = (a: CityEvent[], b: CityEvent[]): boolean =>
  a.length === b.length &&
  a.every((event, index) => JSON.stringify(event) === JSON.stringify(eventSchema.parse(b[index])));

async function refreshCalendar(
  calendar: Calendar,
  source: CalendarSource,
  job: RefreshJob,
): Promise<void> {
  const { store, now, onProblem } = job;
  const zone = job.city.timeZone;
  const stored = await readStored(calendar, store);
  const { saved, check } = stored;
  // The window moves at midnight, so even an unchanged file is read again each day.
  const wasReadToday = !!saved && dayAt(Date.parse(saved.fetchedAt), zone) === dayAt(now, zone);

  const { events, version } = await source
    .load(windowAt(now, zone, DAYS_KEPT), wasReadToday ? check.version : undefined, onProblem)
    .catch(async (error: unknown): Promise<CalendarReply> => {
      if (!(error instanceof NoEventsError)) throw error;
      const isEmpty = await acceptEmptyReply(calendar, stored, job);
      if (!isEmpty) throw error;
      return { events: [] };
    });

  if (events) {
    const fetched = { fetchedAt: toIso(now), events };
    const both = [saved, fetched].map((one) => ({ calendar, saved: one }));
    const isKnownDay = (day: Day): boolean => coversDays(both, day, day, zone);
    const next = carryOverIds(saved ?? { events: [] }, events, { isKnownDay, now, zone });
    if (!wasReadToday || !areSame(saved.events, next.events)) {
      await store.write(calendarSlot(calendar), { ...fetched, ...next });
    }
  }
  await store.write(calendarCheckSlot(calendar), {
    checkedAt: toIso(now),
    version,
    backgroundMaxAgeMs: hasValidator(version) ? undefined : unvalidatedMaxAgeMs(now, zone),
  });
}

export const calendarSource = (calendar: Calendar, open: CalendarFactory): Source => ({
  key: calendarSlot(calendar).key,
  name: calendar.name,
  topic: "events",
  isDue: (check) => isDue(calendar, check),
  refresh: (job) => refreshCalendar(calendar, open(calendar, job.get), job),
});
