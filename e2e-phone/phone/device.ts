// What outlives the app's process.
import { type Internet, createInternet } from "./internet";

export type Platform = "ios" | "android";

type PendingNotification = {
  identifier: string;
  content: { title?: string };
  trigger: { timestamp?: number } | null;
};

export type Device = {
  platform: Platform;
  /** Moves only when a test waits. */
  now: number;
  internet: Internet;
  storage: Map<string, string>;
  files: Map<string, Uint8Array>;
  /** The names of the background tasks that the app has registered. */
  tasks: Set<string>;
  /** What each widget was last given to draw, as JSON, by its native name. */
  widgets: Map<string, string>;
  allowsNotifications: boolean;
  notifications: Map<string, PendingNotification>;
  /** The notification that started the app, until the app clears it. */
  tappedNotification?: PendingNotification;
  /** The utterances that the voice has begun, in order. */
  spoken: string[];
  /** The id of the voice that was last named, if any. */
  voiceId?: string;
  /** What the lock screen shows. */
  nowPlaying?: { title?: string };
  /** Every error and warning that the app has reported. */
  reports: string[];
};

export function createDevice(platform: Platform): Device {
  const device: Device = {
    platform,
    now: Date.parse("2027-01-06T14:00:00Z"),
    internet: createInternet(() => device.now),
    storage: new Map(),
    files: new Map(),
    tasks: new Set(),
    widgets: new Map(),
    allowsNotifications: false,
    notifications: new Map(),
    spoken: [],
    reports: [],
  };
  return device;
}
