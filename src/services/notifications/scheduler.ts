import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import { notificationText } from "@/constants/strings/notifications";
import type { PlannedNotification } from "@/src/data/notifications/plannedNotification";

import type { Pending, Scheduler } from "./ports";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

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
    // One failure must not cost every later notification.
    channels = undefined;
    throw error;
  }));

async function hand(
  { id, title, body, link, at, channel }: PlannedNotification,
  trigger: Notifications.NotificationTriggerInput,
  mark?: string,
): Promise<void> {
  await ensureChannels();
  const content = { title, body, sound: true, data: { link, at, channel, mark: mark ?? "" } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

function linkOf(response: Notifications.NotificationResponse | null): string | undefined {
  if (!response) return undefined;
  // Otherwise the next cold start would open it again.
  Notifications.clearLastNotificationResponse();
  const link = response.notification.request.content.data?.link;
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

  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      ...(content.data as Omit<Pending, "id">),
      id: identifier,
    })),

  schedule(notice, mark) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    return hand(notice, { type, date: notice.at, channelId: notice.channel }, mark);
  },

  showNow: (notice) => hand(notice, { channelId: notice.channel }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  takeOpeningTap: () => linkOf(Notifications.getLastNotificationResponse()),

  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const link = linkOf(response);
      if (link) listener(link);
    });
    return () => subscription.remove();
  },
};
