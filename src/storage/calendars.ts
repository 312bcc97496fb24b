import * as z from "zod/mini";

import type { Calendar, City } from "@/src/data/city/city";
import type { CalendarState, SavedCalendar } from "@/src/data/events/agenda";
import { eventSchema } from "@/src/data/events/event";
import { instant, listOf } from "@/src/data/validation/schemas";

import { cacheSlot, type Slot, type Store } from "./database";
import { sourceKey } from "./sourceKeys";

const calendarSchema = z.object({ fetchedAt: instant, events: listOf(eventSchema) });

export const calendarSlot = ({ url, source }: Calendar): Slot<SavedCalendar | null> =>
  cacheSlot<SavedCalendar | null>(`calendar/${sourceKey(url + source)}`, calendarSchema, null);

export async function readCalendars(store: Store, city: City): Promise<CalendarState[]> {
  const saved = await store.readMany(city.calendars.map(calendarSlot));
  return city.calendars.map((calendar, index) => ({ calendar, saved: saved[index] }));
}
