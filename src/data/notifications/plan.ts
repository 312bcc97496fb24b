import { notificationText } from "@/constants/strings/notifications";

import { isPending, type Reminder } from "../events/reminders";
import { paths } from "../links/appLinks";
import type { Settings } from "../settings/settings";
import { DAY_MS, dayToIso, HOUR_MS, weekdayOf } from "../time/days";
import { dayAt, fromWall } from "../time/zone";
import { announceable, type NotificationInputs, reminderBody, CONTENT_BY_TYPE } from "./content";
import { type PlannedNotification, SCHEDULE, type TimedType } from "./plannedNotification";

/** iOS keeps 64 and drops the rest. */
const MAX_PENDING = 60;
const DAYS_PLANNED = MAX_PENDING + 1;

function noticesOf(
  type: TimedType,
  inputs: NotificationInputs,
  now: number,
): PlannedNotification[] {
  const { phoneZone } = inputs.clock;
  const { hour, weekday } = SCHEDULE[type];
  const today = dayAt(now, phoneZone);
  const notifications: PlannedNotification[] = [];
  for (let day = today; day < today + DAYS_PLANNED; day++) {
    if (weekday !== undefined && weekdayOf(day) !== weekday) continue;
    const at = fromWall(day * DAY_MS + hour * HOUR_MS, phoneZone);
    if (at <= now) continue;
    // Far from the city, a morning on the phone can be the evening before at home.
    const cityDay = weekday === undefined ? dayAt(at, inputs.clock.zone) : day;
    const content = CONTENT_BY_TYPE[type](inputs, cityDay, at);
    const id = `${type}-${dayToIso(day)}`;
    if (content)
      notifications.push({
        ...content,
        id,
        channel: type,
        at,
        title: notificationText.names[type],
      });
    // A forecast further ahead is too unsure to warn of.
    if (type === "weatherAlert") break;
  }
  return notifications;
}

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
  const told = announceable(inputs);
  const notifications = (Object.keys(SCHEDULE) as TimedType[])
    .flatMap((type) => (toggles[type] ? noticesOf(type, told, now) : []))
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
