// expo-notifications: permission, the pending list and its alarms, what is showing, and taps.
import { Platform } from "react-native";

type Request = {
  identifier: string;
  content: { title: string; body: string; data: Record<string, unknown> };
  trigger: { date?: number; channelId: string };
};
type Tap = { notification: { request: Request } };

const IOS_LIMIT = 64;
const channels = new Set<string>();
const listeners = new Set<(tap: Tap) => void>();
let lastTap: Tap | null = null;

export const system = {
  granted: false,
  /** What the resident answers to the prompt. */
  allows: true,
  pending: new Map<string, Request>(),
  /** What will really fire, by identifier. On Android the list above can outlive its alarms. */
  alarms: new Map<string, "exact" | "inexact">(),
  /** Android 14 installs an app without this permission. */
  allowsExactAlarms: false,
  alarmSettingsOpened: 0,
  shown: [] as Request[],
  forceStop(): void {
    if (Platform.OS === "android") system.alarms.clear();
  },
  tap(request: Request): void {
    const tap = (lastTap = { notification: { request } });
    listeners.forEach((listener) => listener(tap));
  },
  reset(): void {
    Object.assign(system, {
      granted: false,
      allows: true,
      allowsExactAlarms: false,
      alarmSettingsOpened: 0,
    });
  },
};

// The app's own module, in modules/exact-alarms.
if (Platform.OS === "android") {
  Object.assign(globalThis.expo.modules, {
    ExactAlarms: {
      isAllowed: () => system.allowsExactAlarms,
      openSettings: async () => void system.alarmSettingsOpened++,
    },
  });
}

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationHandler = (): void => undefined;
export const setNotificationChannelAsync = async (id: string) => channels.add(id);
export const getPermissionsAsync = async () => ({ granted: system.granted });
export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];
export const dismissAllNotificationsAsync = async () => (system.shown = []);
export const getLastNotificationResponse = () => lastTap;
export const clearLastNotificationResponse = () => (lastTap = null);

export async function cancelScheduledNotificationAsync(id: string): Promise<void> {
  system.pending.delete(id);
  system.alarms.delete(id);
}

export async function cancelAllScheduledNotificationsAsync(): Promise<void> {
  system.pending.clear();
  system.alarms.clear();
}

export async function requestPermissionsAsync(): Promise<{ granted: boolean }> {
  // Android 13 shows no prompt until a channel exists.
  system.granted = system.allows && (Platform.OS === "ios" || channels.size > 0);
  return { granted: system.granted };
}

export async function scheduleNotificationAsync(request: Request): Promise<void> {
  const { date, channelId } = request.trigger;
  if (Platform.OS === "android" && !channels.has(channelId)) throw new Error("No such channel");
  if (date === undefined) return void system.shown.push(request);
  const { identifier } = request;
  const isIos = Platform.OS === "ios";
  if (date <= Date.now()) {
    if (isIos) throw new Error("The date has passed");
    // Android says nothing, and drops whatever had this identifier.
    return cancelScheduledNotificationAsync(identifier);
  }
  if (isIos && system.pending.size >= IOS_LIMIT && !system.pending.has(identifier)) return;
  system.pending.set(identifier, request);
  system.alarms.set(identifier, isIos || system.allowsExactAlarms ? "exact" : "inexact");
}

export function addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
