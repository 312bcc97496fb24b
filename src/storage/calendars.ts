import * as z from "zod/mini";

import type { Calendar, City } from "@/src/data/city/city";
import type { CalendarState, SavedCalendar } from "@/src/data/events/agenda";
import { eventSchema } from "@/src/data/events/event";
import { unlistedSchema } from "@/src/data/events/movedEvents";
import { replyVersionSchema } from "@/src/data/network/conditional";
import { dayAt } from "@/src/data/time/zone";
import { listOfValid, optionalIfInvalid, timestampSchema } from "@/src/data/validation/schemas";

import { cacheSlot, type Slot, type Store } from "./database";
import { sourceKey } from "./sourceKeys";

const calendarSchema = z.object({
  fetchedAt: timestampSchema,
  events: listOfValid(eventSchema),
  unlisted: optionalIfInvalid(listOfValid(unlistedSchema)),
});

/** Kept apart from the events, so that a refresh which finds no change writes only this. */
const checkSchema = z.object({
  checkedAt: optionalIfInvalid(timestampSchema),
  version: optionalIfInvalid(replyVersionSchema),
  /** How long after `checkedAt` the background leaves it alone, if longer than usual. */
  backgroundMaxAgeMs: optionalIfInvalid(z.number()),
  /** When the calendar began to answer with no events. */
  emptySince: optionalIfInvalid(timestampSchema),
});
export type CalendarCheck = z.infer<typeof checkSchema>;

const keyOf = ({ url, source }: Calendar): string => sourceKey(url + source);

export const calendarSlot = (calendar: Calendar): Slot<SavedCalendar | null> =>
  cacheSlot<SavedCalendar | null>(`calendar/${keyOf(calendar)}`, calendarSchema, null);

export const calendarCheckSlot = (calendar: Calendar): Slot<CalendarCheck> =>
  cacheSlot<CalendarCheck>(`calendar-check/${keyOf(calendar)}`, checkSchema, {});

/** A check later on the day of the fetch found the same events, so they are as fresh as it is. */
function asOfCheck(
  saved: SavedCalendar,
  { checkedAt }: CalendarCheck,
  zone: string,
): SavedCalendar {
  if (!checkedAt || checkedAt < saved.fetchedAt) return saved;
  const isSameDay = dayAt(Date.parse(checkedAt), zone) === dayAt(Date.parse(saved.fetchedAt), zone);
  return isSameDay ? { ...saved, fetchedAt: checkedAt } : saved;
}

export async function readCalendars(store: Store, city: City): Promise<CalendarState[]> {
  const [records, checks] = await Promise.all([
    store.readMany(city.calendars.map(calendarSlot)),
    store.readMany(city.calendars.map(calendarCheckSlot)),
  ]);
  return city.calendars.map((calendar, index) => {
    const saved = records[index];
    return { calendar, saved: saved && asOfCheck(saved, checks[index], city.timeZone) };
  });
}
