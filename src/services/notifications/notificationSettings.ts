// What the resident asks for: toggles and reminders, both behind the system's permission.
import type { ListedEvent } from "@/src/data/events/agenda";
import { isPending, reminderFor, reminderTime } from "@/src/data/events/reminders";
import { ALL_OFF, type NotificationType } from "@/src/data/settings/settings";
import { remindersSlot, settingsSlot } from "@/src/storage/personal";

import { database, now, readClock } from "../app/environment";
import { observable } from "../app/observable";
import { reschedule } from "../refresh/publishing";
import { toastIfNotSaved } from "../app/toast";
import { scheduler } from "./scheduler";

/** True while the banner that links to the system's settings should show. */
export const permissionRefused = observable(false);

async function turnAllOff(): Promise<void> {
  await database
    .open()
    .update(settingsSlot, (settings) =>
      Object.values(settings.notif).includes(true) ? { ...settings, notif: ALL_OFF } : settings,
    );
}

async function getPermission(): Promise<boolean> {
  const allowed = (await scheduler.isAllowed()) || (await scheduler.askPermission());
  permissionRefused.set(!allowed);
  if (!allowed) await turnAllOff();
  return allowed;
}

/** On return to the app: permission may have been taken away, or given, in the meantime. */
export async function checkPermission(): Promise<void> {
  if (await scheduler.isAllowed()) return permissionRefused.set(false);
  const store = database.open();
  const [{ notif }, reminders] = await Promise.all([
    store.read(settingsSlot),
    store.read(remindersSlot),
  ]);
  const isWanted =
    Object.values(notif).includes(true) || reminders.some((reminder) => isPending(reminder, now()));
  if (!isWanted) return;
  permissionRefused.set(true);
  await turnAllOff();
}

export async function setNotification(type: NotificationType, on: boolean): Promise<void> {
  const store = database.open();
  const save = async (): Promise<void> => {
    if (on && !(await getPermission())) return;
    await store.update(settingsSlot, (settings) => ({
      ...settings,
      notif: { ...settings.notif, [type]: on },
      breakingSince: type === "breaking" ? now() : settings.breakingSince,
    }));
  };
  await toastIfNotSaved(save());
  await reschedule();
}

export async function setReminder(event: ListedEvent, on: boolean): Promise<void> {
  const store = database.open();
  const save = async (): Promise<void> => {
    if (on && !(await getPermission())) return;
    const notifyAt = on && reminderTime(event, now(), readClock().phoneZone);
    await store.update(remindersSlot, (reminders) => [
      ...reminders.filter(({ eventId }) => !event.ids.includes(eventId)),
      ...(notifyAt ? [reminderFor(event, notifyAt)] : []),
    ]);
  };
  await toastIfNotSaved(save());
  await reschedule();
}
