import { type CalendarState, type ListedEvent, mergeCalendars } from "@/src/data/events/agenda";
import { city } from "@/src/services/app/environment";
import { calendarSlot } from "@/src/storage/calendars";

import { useAllStored } from "./useStored";

const CALENDARS = city.calendars.map(calendarSlot);

export function useEvents(): { calendars: CalendarState[]; events: ListedEvent[] } | undefined {
  const saved = useAllStored(CALENDARS);
  if (!saved) return undefined;
  const calendars = city.calendars.map((calendar, index) => ({ calendar, saved: saved[index] }));
  return { calendars, events: mergeCalendars(calendars, city.timeZone) };
}
