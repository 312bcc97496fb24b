import { notificationText } from "@/constants/strings/notifications";

import { isPending, type Reminder } from "../events/reminders";
import { paths } from "../links/appLinks";
import type { Settings } from "../settings/settings";
import { type Day, DAY_MS, dayToIso, HOUR_MS, weekdayOf } from "../time/days";
import type { Clock } from "../time/format";
import { dayAt, fromWall } from "../time/zone";
import {
  withoutSponsoredOrCancelled,
  type NotificationInputs,
  reminderBody,
  CONTENT_BY_TYPE,
} from "./content";
import { type PlannedNotification, SCHEDULE, type TimedType } from "./plannedNotification";

/** iOS keeps 64 and drops the rest. */
const MAX_PENDING = 60;
const DAYS_PLANNED = MAX_PENDING + 1;

/** `day` is the phone's, and `cityDay` is the day that the text is about. */
type Firing = { at: number; day: Day; cityDay: Day };

function firingsOf(type: TimedType, { zone, phoneZone }: Clock, now: number): Firing[] {
  const { hour, weekday } = SCHEDULE[type];
  const today = dayAt(now, phoneZone);
  const firings: Firing[] = [];
  for (let day = today; day < today + DAYS_PLANNED; day++) {
    if (weekday !== undefined && weekdayOf(day) !== weekday) continue;
    const at = fromWall(day * DAY_MS + hour * HOUR_MS, phoneZone);
    if (at <= now) continue;
    // Far from the city, a morning on the phone can be the evening before at home.
    firings.push({ at, day, cityDay: weekday === undefined ? dayAt(at, zone) : day });
    // A forecast further ahead is too unsure to warn of.
    if (type === "weatherAlert") break;
  }
  return firings;
}

/** The day that the next weather alert would warn of. */
export const weatherAlertDay = (clock: Clock, now: number): Day =>
  firingsOf("weatherAlert", clock, now)[0].cityDay + 1;

const notificationsOf = (
  type: TimedType,
  inputs: NotificationInputs,
  now: number,
): PlannedNotification[] =>
  firingsOf(type, inputs.clock, now).flatMap(({ at, day, cityDay }) => {
    const content = CONTENT_BY_TYPE[type](inputs, cityDay, at);
    const title = notificationText.names[type];
    return content ? { ...content, id: `${type}-${dayToIso(day)}`, channel: type, at, title } : [];
  });

/**
 * Everything that should be pending, soonest first. Each is a dated one-shot, since a repeating
 * trigger repeats its text. Under the cap, the coming week wins, then reminders, then the rest.
 */
export function planNotifications(
  toggles: Settings["notif"],
  reminders: Reminder[],
  inputs: NotificationInputs,
  now: number,
): PlannedNotification[] {
  const soonestFirst = (a: PlannedNotification, b: PlannedNotification): number => a.at - b.at;
  const filtered = withoutSponsoredOrCancelled(inputs);
  const notifications = (Object.keys(SCHEDULE) as TimedType[])
    .flatMap((type) => (toggles[type] ? notificationsOf(type, filtered, now) : []))
    .sort(soonestFirst);
  const reminded = reminders
    .filter((reminder) => isPending(reminder, now))
    .map((reminder): PlannedNotification => ({
      id: reminder.localNotificationId,
      channel: "reminder",
      at: Date.parse(reminder.notifyAt),
      title: reminder.title,
      body: reminderBody(reminder, inputs.clock),
      link: paths.event(reminder.eventId),
    }))
    .sort(soonestFirst);
  const thisWeek = notifications.filter(({ at }) => at <= now + 7 * DAY_MS);
  return [...thisWeek, ...reminded, ...notifications.slice(thisWeek.length)]
    .slice(0, MAX_PENDING)
    .sort(soonestFirst);
}
