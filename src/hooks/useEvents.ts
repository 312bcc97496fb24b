import {
  type CalendarState,
  calendarsOf,
  coversDays,
  type EventGroup,
  groupByDay,
  inGroup,
  type ListedEvent,
  mergeCalendars,
  type EventRange,
  RANGES,
} from "@/src/data/events/agenda";
import {
  type Agenda,
  followEvents,
  type ReminderState,
  reminderState,
} from "@/src/data/events/reminders";
import type { Day } from "@/src/data/time/days";
import { city } from "@/src/services/app/environment";
import { permissionRefused, setReminder } from "@/src/services/notifications/notificationSettings";
import { calendarSlot } from "@/src/storage/calendars";
import { remindersSlot } from "@/src/storage/personal";

import { useObservable } from "./useObservable";
import { type Refresh, useRefresh } from "./useRefresh";
import { useAllStored, useStored } from "./useStored";
import { useTime } from "./useTime";

const CALENDARS = city.calendars.map(calendarSlot);

/** `undefined` until storage has been read. */
function useAgenda(): Agenda | undefined {
  const saved = useAllStored(CALENDARS);
  if (!saved) return undefined;
  const calendars = city.calendars.map((calendar, index) => ({ calendar, saved: saved[index] }));
  return { calendars, events: mergeCalendars(calendars, city.timeZone) };
}

const failedOf = (calendars: CalendarState[], { failed }: Refresh): CalendarState[] =>
  calendars.filter(({ calendar }) =>
    failed.some(({ source }) => source.key === calendarSlot(calendar).key),
  );

export type EventList = {
  days: { day: Day; events: ListedEvent[] }[];
  /** Every calendar concerned is known for the whole range, so an empty list is truly empty. */
  isComplete: boolean;
  isLoading: boolean;
  /** The names of the calendars that failed, with and without saved events to show. */
  notUpdated: string[];
  neverLoaded: string[];
  refresh: Refresh;
};

export function useEvents(range: EventRange, group?: EventGroup): EventList {
  const agenda = useAgenda();
  const refresh = useRefresh("events");
  const { now, today } = useTime();
  const calendars = calendarsOf(agenda?.calendars ?? [], group);
  const events = agenda?.events.filter((event) => inGroup(event, group)) ?? [];
  const [first, last] = RANGES[range];
  // Some providers never list as far as Upcoming reaches, and that is no failure.
  const lastNeeded = Math.min(last, RANGES.week[1]);
  const isComplete = coversDays(calendars, today + first, today + lastNeeded, city.timeZone);
  const failed = failedOf(calendars, refresh);
  return {
    days: groupByDay(events, range, now, city.timeZone),
    isComplete,
    isLoading: !agenda || (!isComplete && refresh.waiting),
    notUpdated: failed.flatMap(({ calendar, saved }) => (saved ? calendar.name : [])),
    neverLoaded: failed.flatMap(({ calendar, saved }) => (saved ? [] : calendar.name)),
    refresh,
  };
}

export type EventLookup =
  | { status: "found"; event: ListedEvent }
  | { status: "loading" | "unlisted" | "failed"; refresh: Refresh };

export function useEvent(id: string): EventLookup {
  const agenda = useAgenda();
  const refresh = useRefresh("events");
  if (!agenda) return { status: "loading", refresh };
  const { calendars, events } = agenda;
  const event = events.find(({ ids }) => ids.includes(id));
  if (event) return { status: "found", event };

  const wasListed = calendars.some(({ saved }) =>
    saved?.unlisted?.some(({ ids }) => ids.includes(id)),
  );
  if (wasListed) return { status: "unlisted", refresh };
  if (refresh.waiting) return { status: "loading", refresh };
  // The event is not saved. That is a load failure only if every calendar failed, or one that
  // failed has never loaded. Otherwise the event is no longer listed.
  const failed = failedOf(calendars, refresh);
  const nothingAnswered = failed.length > 0 && failed.length === calendars.length;
  const isUnknown = nothingAnswered || failed.some(({ saved }) => !saved);
  return { status: isUnknown ? "failed" : "unlisted", refresh };
}

export type EventReminder = {
  state: ReminderState;
  isRefused: boolean;
  set: (on: boolean) => void;
};

export function useReminder(event: ListedEvent): EventReminder {
  const saved = useStored(remindersSlot) ?? [];
  const { now, clock } = useTime();
  // What is saved catches up with a moved event only once every source has answered.
  const reminders = followEvents(saved, { calendars: [], events: [event] }, now, clock);
  return {
    state: reminderState(event, reminders, now, clock.phoneZone),
    isRefused: useObservable(permissionRefused),
    set: (on) => void setReminder(event, on),
  };
}
