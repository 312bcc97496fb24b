import * as z from "zod/mini";

import { DAY_MS, HOUR_MS, toIso } from "../time/days";
import type { Clock } from "../time/format";
import { dayAt, fromWall } from "../time/zone";
import { timestampSchema } from "../validation/schemas";
import { type CalendarState, coversDays, type ListedEvent } from "./agenda";
import { isCancelled } from "./cancelled";
import { duplicateKey } from "./event";

const REMIND_BEFORE_MS = HOUR_MS;
const ALL_DAY_HOUR = 8;
/** Old reminders are dropped by count, not by age, since the phone's clock may be wrong. */
const PAST_REMINDERS_KEPT = 100;

/** The spec's EventReminder, with enough of its event to notify while the calendar is not at hand. */
export const reminderSchema = z.object({
  eventId: z.string(),
  notifyAt: timestampSchema,
  localNotificationId: z.string(),
  title: z.string(),
  startAt: timestampSchema,
  day: z.number(),
  location: z.optional(z.string()),
  allDay: z.boolean(),
  calendarName: z.string(),
  /** Its event is cancelled or no longer listed. It does not fire unless the event returns. */
  suspended: z.optional(z.boolean()),
  /** Its time had come before it was suspended. Whether the phone showed it cannot be known. */
  sent: z.optional(z.boolean()),
});

export type Reminder = z.infer<typeof reminderSchema>;

/** The calendars and their merged events, in which a reminder's event is looked up. */
export type Agenda = { calendars: CalendarState[]; events: ListedEvent[] };

/** An hour before the start, or on an all-day event's first morning by the phone's clock. */
const usualTime = (event: ListedEvent, phoneZone: string): number =>
  event.allDay
    ? fromWall(event.firstDay * DAY_MS + ALL_DAY_HOUR * HOUR_MS, phoneZone)
    : event.start - REMIND_BEFORE_MS;

/** When a reminder set now would fire; nothing if it is too late, or the event is cancelled. */
export function reminderTime(
  event: ListedEvent,
  now: number,
  phoneZone: string,
): number | undefined {
  if (isCancelled(event)) return undefined;
  const usual = usualTime(event, phoneZone);
  if (usual > now) return usual;
  return !event.allDay && event.start > now ? event.start : undefined;
}

export function reminderFor(event: ListedEvent, notifyAt: number): Reminder {
  const { id, title, startAt, firstDay, location, allDay, calendars } = event;
  return {
    eventId: id,
    notifyAt: toIso(notifyAt),
    localNotificationId: `reminder-${id}`,
    title,
    startAt,
    day: firstDay,
    location,
    allDay,
    calendarName: calendars[0].name,
    suspended: false,
  };
}

export const isPending = ({ suspended, notifyAt }: Reminder, now: number): boolean =>
  !suspended && Date.parse(notifyAt) > now;

const hasComeDue = (reminder: Reminder, now: number): boolean =>
  reminder.suspended ? !!reminder.sent : !isPending(reminder, now);

const suspend = (reminder: Reminder, now: number): Reminder => ({
  ...reminder,
  suspended: true,
  sent: hasComeDue(reminder, now),
});

/** Whether the event has started, going by the time saved in the reminder. */
const isPast = ({ allDay, day, startAt }: Reminder, now: number, zone: string): boolean =>
  allDay ? day < dayAt(now, zone) : Date.parse(startAt) <= now;

/** For an event whose id is gone: a duplicate of it that another calendar still lists. */
const findDuplicate = (reminder: Reminder, events: ListedEvent[]): ListedEvent | undefined =>
  events.find(
    (one) => one.startAt === reminder.startAt && duplicateKey(one) === duplicateKey(reminder),
  );

/** `listed` is the event that has the reminder's id, or had it before. */
function followEvent(
  reminder: Reminder,
  listed: ListedEvent | undefined,
  agenda: Agenda,
  now: number,
  { zone, phoneZone }: Clock,
): Reminder {
  // Even a past reminder follows its id: the event may be postponed, or its time was mistyped.
  if (!listed && isPast(reminder, now, zone)) return reminder;
  const event = listed ?? findDuplicate(reminder, agenda.events);
  if (!event) {
    const own = agenda.calendars.filter(({ calendar }) => calendar.name === reminder.calendarName);
    const isGone = coversDays(own, reminder.day, reminder.day, zone);
    return isGone ? suspend(reminder, now) : reminder;
  }
  if (isCancelled(event)) return suspend(reminder, now);

  const hasMoved = event.startAt !== reminder.startAt;
  // A former id was matched by title and may be wrong, so a sent reminder is not sent again.
  const isGuess = event.formerIds?.includes(reminder.eventId);
  if (hasMoved && isGuess && hasComeDue(reminder, now)) return reminder;
  // An all-day reminder is worked out again in case the phone has changed zone.
  const needsTime =
    hasMoved || ((reminder.suspended || event.allDay) && !hasComeDue(reminder, now));
  const notifyAt = needsTime
    ? (reminderTime(event, now, phoneZone) ?? usualTime(event, phoneZone))
    : Date.parse(reminder.notifyAt);
  return reminderFor(event, notifyAt);
}

/** Reminders move with their events, and are suspended while their calendars do not list them. */
export function followEvents(
  reminders: Reminder[],
  agenda: Agenda,
  now: number,
  clock: Clock,
): Reminder[] {
  if (reminders.length === 0) return reminders;
  const eventsById = new Map<string, ListedEvent>();
  for (const event of agenda.events) for (const id of event.ids) eventsById.set(id, event);
  const followed = reminders.map((reminder) =>
    followEvent(reminder, eventsById.get(reminder.eventId), agenda, now, clock),
  );
  const past = followed
    .filter((reminder) => isPast(reminder, now, clock.zone))
    .sort((a, b) => b.day - a.day);
  const forgotten = new Set(past.slice(PAST_REMINDERS_KEPT));
  // Two events can become one, when a calendar is corrected to agree with another.
  const byEvent = new Map(followed.map((reminder) => [reminder.eventId, reminder]));
  return [...byEvent.values()].filter((reminder) => !forgotten.has(reminder));
}

/**
 * `at` is when it fires, or would if turned on. "elapsed" is one whose time has passed before its
 * event began: notifications may have been off, so the app never says that it was sent.
 */
export type ReminderState =
  | { status: "off" | "on" | "elapsed"; at: number }
  | { status: "cancelled" }
  | { status: "tooLate" };

/** What Remind Me shows, given reminders that have followed their events. */
export function reminderState(
  event: ListedEvent,
  reminders: Reminder[],
  now: number,
  phoneZone: string,
): ReminderState {
  if (isCancelled(event)) return { status: "cancelled" };
  const reminder = reminders.find(
    ({ eventId, startAt, suspended }) =>
      !suspended && startAt === event.startAt && event.ids.includes(eventId),
  );
  if (reminder && isPending(reminder, now)) {
    return { status: "on", at: Date.parse(reminder.notifyAt) };
  }
  const at = reminderTime(event, now, phoneZone);
  return at === undefined ? { status: "tooLate" } : { status: reminder ? "elapsed" : "off", at };
}
