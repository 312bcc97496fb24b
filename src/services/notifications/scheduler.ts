import { requireOptionalNativeModule } from "expo";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import { notificationText } from "@/constants/strings/notifications";
import type { PlannedNotification } from "@/src/data/notifications/plannedNotification";

import type { PendingNotification, Scheduler } from "./types";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The app's own module, in modules/exact-alarms. Only Android has it. */
const exactAlarms = requireOptionalNativeModule<{
  isAllowed(): boolean;
  openSettings(): Promise<void>;
}>("ExactAlarms");

let channels: Promise<unknown> | undefined;

/** One Android channel per type. Android 13 shows its prompt only once a channel exists. */
const ensureChannels = (): Promise<unknown> =>
  (channels ??= Promise.all(
    Object.entries(notificationText.names).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      }),
    ),
  ).catch((error: unknown) => {
    // Not cached, so that the next notification tries again.
    channels = undefined;
    throw error;
  }));

async function scheduleWith(
  { id, title, body, link, at, channel }: PlannedNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await ensureChannels();
  const content = { title, body, sound: true, data: { link, at, channel } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

function linkOf(response: Notifications.NotificationResponse | null): string | undefined {
  const link = response?.notification.request.content.data?.link;
  return typeof link === "string" ? link : undefined;
}

export const scheduler: Scheduler = {
  delivers: true,
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async askPermission() {
    await ensureChannels();
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios })).granted;
  },

  openSettings: () => void Linking.openSettings(),
  isOnTime: () => exactAlarms?.isAllowed() ?? true,
  // Some phones lack the page, and have the switch in the app's own settings.
  openAlarmSettings: () => void exactAlarms?.openSettings().catch(scheduler.openSettings),

  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      ...(content.data as Omit<PendingNotification, "id">),
      id: identifier,
    })),

  schedule(notification) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    return scheduleWith(notification, {
      type,
      date: notification.at,
      channelId: notification.channel,
    });
  },

  showNow: (notification) => scheduleWith(notification, { channelId: notification.channel }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  lastTap: () => linkOf(Notifications.getLastNotificationResponse()),
  clearLastTap: () => Notifications.clearLastNotificationResponse(),

  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const link = linkOf(response);
      if (link) listener(link);
    });
    return () => subscription.remove();
  },
};
