import type { City } from "@/src/data/city";
import { mergeCalendars } from "@/src/data/events/agenda";
import { followEvents } from "@/src/data/events/reminders";
import type { Known } from "@/src/data/notifications/content";
import type { Notice } from "@/src/data/notifications/notice";
import { planNotices } from "@/src/data/notifications/plan";
import { pace } from "@/src/data/pace";
import { fingerprint } from "@/src/data/text";
import { HOUR, parseDay } from "@/src/data/time/days";
import type { Clock } from "@/src/data/time/format";
import type { Store } from "@/src/storage/database";
import { remindersSlot, settingsSlot } from "@/src/storage/personal";
import type { Saved } from "@/src/storage/sources";

import type { Pending, Scheduler } from "./ports";

/** Android's alarms are inexact, so one that is a little overdue may still be delivered. */
const LATE_DELIVERY = HOUR;

export type Plan = { notices: Notice[]; isStillWanted(pending: Pending): boolean };

/** Moves the saved reminders with their events, and works out what should be pending. */
export async function makePlan(
  store: Store,
  { news, calendars, weather }: Saved,
  city: City,
  clock: Clock,
  now: number,
): Promise<Plan> {
  const events = mergeCalendars(calendars, clock.zone);
  await pace();
  const { notif } = await store.read(settingsSlot);
  const reminders = await store.update(remindersSlot, (before) => {
    const after = followEvents(before, events, calendars, now, clock.phoneZone);
    const mark = (list: typeof before): string =>
      JSON.stringify(
        list.map((reminder) =>
          Object.entries(reminder)
            .filter(([, v]) => v)
            .sort(),
        ),
      );
    return mark(after) === mark(before) ? before : after;
  });
  const known: Known = {
    city,
    clock,
    calendars,
    events,
    stories: news.stories,
    newsCheckedAt: news.checkedAt ? Date.parse(news.checkedAt) : undefined,
    forecasts: new Map(weather?.daily.map((day) => [parseDay(day.date), day])),
  };
  return {
    notices: planNotices(notif, reminders, known, now),
    isStillWanted: ({ id, at = 0, channel }) =>
      at <= now &&
      at > now - LATE_DELIVERY &&
      (channel === "reminder"
        ? reminders.some(({ localNotificationId }) => localNotificationId === id)
        : !!channel && notif[channel]),
  };
}

/** Makes the system's pending notifications equal to the plan, touching only what differs. */
export async function reconcile(
  plan: Plan,
  scheduler: Scheduler,
  abandoned: AbortSignal,
): Promise<void> {
  const marked = plan.notices.map((notice) => ({
    notice,
    mark: fingerprint(JSON.stringify(notice)),
  }));
  const wanted = new Map(marked.map((one) => [one.notice.id, one]));
  for (const pending of await scheduler.pending()) {
    const planned = wanted.get(pending.id);
    if (planned && planned.mark === pending.mark) wanted.delete(pending.id);
    else if (planned || !plan.isStillWanted(pending)) await scheduler.cancel(pending.id);
  }
  for (const { notice, mark } of wanted.values()) {
    // One whose moment passed just now is refused, and must not cost the others theirs.
    if (!abandoned.aborted) await scheduler.schedule(notice, mark).catch(() => undefined);
  }
}
