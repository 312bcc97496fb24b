import type { City } from "@/src/data/city/city";
import { mergeCalendars } from "@/src/data/events/agenda";
import { followEvents } from "@/src/data/events/reminders";
import type { NotificationInputs } from "@/src/data/notifications/content";
import type { PlannedNotification } from "@/src/data/notifications/plannedNotification";
import { planNotifications } from "@/src/data/notifications/plan";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import { HOUR_MS } from "@/src/data/time/days";
import type { Clock } from "@/src/data/time/format";
import { outlookOf } from "@/src/data/weather/outlook";
import type { Store } from "@/src/storage/database";
import { remindersSlot, settingsSlot } from "@/src/storage/personal";
import type { SavedSources } from "@/src/storage/saved";

import type { PendingNotification } from "./types";

/** Android's alarms are inexact, so one that is a little overdue may still be delivered. */
const LATE_DELIVERY_MS = HOUR_MS;

export type NotificationPlan = {
  notifications: PlannedNotification[];
  /** True for one that is due but not yet delivered, which must not be cancelled. */
  isStillWanted(pending: PendingNotification): boolean;
};

/** Moves the saved reminders with their events, and works out what should be pending. */
export async function makePlan(
  store: Store,
  { news, calendars, weather }: SavedSources,
  city: City,
  clock: Clock,
  now: number,
): Promise<NotificationPlan> {
  const events = mergeCalendars(calendars, clock.zone);
  await yieldToUI();
  const { notif } = await store.read(settingsSlot);
  const reminders = await store.update(remindersSlot, (before) => {
    const after = followEvents(before, { calendars, events }, now, clock);
    return JSON.stringify(after) === JSON.stringify(before) ? before : after;
  });
  const inputs: NotificationInputs = {
    city,
    clock,
    calendars,
    events,
    stories: news.stories,
    newsCheckedAt: news.checkedAt ? Date.parse(news.checkedAt) : undefined,
    forecasts: weather ? outlookOf(weather, clock.zone).days : new Map(),
  };
  return {
    notifications: planNotifications(notif, reminders, inputs, now),
    isStillWanted: ({ id, at = 0, channel }) =>
      at <= now &&
      at > now - LATE_DELIVERY_MS &&
      (channel === "reminder"
        ? reminders.some((reminder) => reminder.localNotificationId === id && !reminder.suspended)
        : !!channel && notif[channel]),
  };
}
