// expo-notifications: permission, the pending list, what is showing, and taps.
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
  shown: [] as Request[],
  tap(request: Request): void {
    const tap = (lastTap = { notification: { request } });
    listeners.forEach((listener) => listener(tap));
  },
  reset: (): void => void Object.assign(system, { granted: false, allows: true }),
};

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationHandler = (): void => undefined;
export const setNotificationChannelAsync = async (id: string) => channels.add(id);
export const getPermissionsAsync = async () => ({ granted: system.granted });
export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];
export const cancelScheduledNotificationAsync = async (id: string) => system.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.pending.clear();
export const dismissAllNotificationsAsync = async () => (system.shown = []);
export const getLastNotificationResponse = () => lastTap;
export const clearLastNotificationResponse = () => (lastTap = null);

export async function requestPermissionsAsync(): Promise<{ granted: boolean }> {
  // Android 13 shows no prompt until a channel exists.
  system.granted = system.allows && (Platform.OS === "ios" || channels.size > 0);
  return { granted: system.granted };
}

export async function scheduleNotificationAsync(request: Request): Promise<void> {
  const { date, channelId } = request.trigger;
  if (Platform.OS === "android" && !channels.has(channelId)) throw new Error("No such channel");
  if (date === undefined) system.shown.push(request);
  else if (date <= Date.now()) throw new Error("The date has passed");
  else if (system.pending.size < IOS_LIMIT) system.pending.set(request.identifier, request);
}

export function addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
