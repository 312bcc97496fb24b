// The native half of expo-notifications. The resident allows them when asked.
import type { Modules, NativeSide } from "../nativeSide";

export function notificationModules(native: NativeSide): Modules {
  const { device } = native;
  const { notifications } = device;
  const permission = (): Promise<unknown> =>
    native.answer({
      status: device.allowsNotifications ? "granted" : "undetermined",
      granted: device.allowsNotifications,
      canAskAgain: true,
    });

  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync() {
        device.allowsNotifications = true;
        return permission();
      },
    },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: () => native.answer([...notifications.values()]),
      cancelScheduledNotificationAsync: (id: string) => native.answer(notifications.delete(id)),
      scheduleNotificationAsync(identifier: string, content: object, trigger: object | null) {
        notifications.set(identifier, { identifier, content, trigger });
        return native.answer(identifier);
      },
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () =>
        device.tappedNotification && { notification: { request: device.tappedNotification } },
      clearLastNotificationResponse: () => (device.tappedNotification = undefined),
    },
  };
}
