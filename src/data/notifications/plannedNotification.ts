import type { NotificationType } from "../settings/settings";

export type Channel = NotificationType | "reminder";

/** One notification, as it is handed to the system. */
export type PlannedNotification = {
  id: string;
  channel: Channel;
  at: number;
  title: string;
  body: string;
  /** A path in the app, or a web address. */
  link: string;
};

export type TimedType = Exclude<NotificationType, "breaking">;

/** On the phone's clock. Without a weekday (0 is Sunday), every day. */
export const SCHEDULE: Record<TimedType, { hour: number; weekday?: number }> = {
  briefing: { hour: 7 },
  weatherAlert: { hour: 20 },
  meetings: { hour: 9, weekday: 1 },
  newsletter: { hour: 9, weekday: 3 },
  events: { hour: 9, weekday: 4 },
  trending: { hour: 9, weekday: 5 },
};
