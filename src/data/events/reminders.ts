import * as z from "zod/mini";

import { instant } from "../validation/schemas";
import { DAY_MS, HOUR_MS, toIso } from "../time/days";
import { fromWall } from "../time/zone";
import { type CalendarState, type ListedEvent, titleKey } from "./agenda";

const LEAD_MS = HOUR_MS;
const ALL_DAY_HOUR = 8;

/** The spec's EventReminder, with enough of its event to find that again if its id changes. */
export const reminderSchema = z.object({
  eventId: z.string(),
  notifyAt: instant,
  localNotificationId: z.string(),
  title: z.string(),
  startAt: instant,
  day: z.number(),
  url: z.optional(z.string()),
  location: z.optional(z.string()),
  allDay: z.boolean(),
  calendarName: z.string(),
});

export type Reminder = z.infer<typeof reminderSchema>;

/** When a reminder set now would fire, on the phone's clock; nothing if it is too late. */
export function reminderTime(
  event: ListedEvent,
  now: number,
  phoneZone: string,
): number | undefined {
  const early = event.allDay
    ? fromWall(event.firstDay * DAY_MS + ALL_DAY_HOUR * HOUR_MS, phoneZone)
    : event.start - LEAD_MS;
  if (early > now) return early;
  return !event.allDay && event.start > now ? event.start : undefined;
}

export function reminderFor(event: ListedEvent, notifyAt: number): Reminder {
  const { id, title, startAt, firstDay, url, location, allDay, calendarName } = event;
  const kept = { title, startAt, day: firstDay, url, location, allDay, calendarName };
  return { ...kept, eventId: id, notifyAt: toIso(notifyAt), localNotificationId: `reminder-${id}` };
}

/** By id, else by a link that is this event's alone, else by title and day. */
function findAgain(reminder: Reminder, events: ListedEvent[]): ListedEvent | undefined {
  const byId = events.find(({ ids }) => ids.includes(reminder.eventId));
  if (byId) return byId;
  const byLink = events.filter(({ url }) => url && url === reminder.url);
  if (byLink.length === 1) return byLink[0];
  const key = titleKey(reminder.title);
  return events.find(({ title, firstDay }) => firstDay === reminder.day && titleKey(title) === key);
}

/** Reminders move with their events, and go when their own calendar no longer lists them. */
export function followEvents(
  reminders: Reminder[],
  events: ListedEvent[],
  calendars: CalendarState[],
  now: number,
  phoneZone: string,
): Reminder[] {
  const followed = new Map<string, Reminder>();
  for (const reminder of reminders) {
    const event = findAgain(reminder, events);
    const fired = Date.parse(reminder.notifyAt) <= now;
    if (event) {
      const moved = event.startAt !== reminder.startAt;
      // An all-day reminder is worked out again in case the phone has changed zone.
      const again = moved || (event.allDay && !fired);
      const notifyAt = again ? reminderTime(event, now, phoneZone) : Date.parse(reminder.notifyAt);
      if (notifyAt && event.over > now) followed.set(event.id, reminderFor(event, notifyAt));
    } else if (!fired) {
      const unread = calendars.some(
        ({ calendar, saved }) => calendar.name === reminder.calendarName && !saved,
      );
      if (unread) followed.set(reminder.eventId, reminder);
    }
  }
  return [...followed.values()];
}
