import { notificationText } from "@/constants/strings/notifications";

import { showToast } from "../app/toast";
import type { Scheduler } from "./types";

const hasPermissions = "Notification" in window;
const nothing = (): Promise<void> => Promise.resolve();

/** A page cannot schedule anything, so only the permission is real. Screens show the plan. */
export const scheduler: Scheduler = {
  delivers: false,
  isAllowed: async () => !hasPermissions || Notification.permission === "granted",
  askPermission: async () =>
    !hasPermissions || (await Notification.requestPermission()) === "granted",
  openSettings: () => showToast(notificationText.browserSettings),
  isOnTime: () => true,
  openAlarmSettings: () => undefined,
  pending: async () => [],
  schedule: nothing,
  showNow: nothing,
  cancel: nothing,
  clear: nothing,
  lastTap: () => undefined,
  clearLastTap: () => undefined,
  onTap: () => () => undefined,
};
