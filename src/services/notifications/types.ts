import type { Channel, PlannedNotification } from "@/src/data/notifications/plannedNotification";

/** A notification that the system holds. */
export type PendingNotification = { id: string; at?: number; channel?: Channel };

/** The system's notifications. */
export type Scheduler = {
  /** False in a browser, which only keeps the plan. */
  delivers: boolean;
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, if it still will. */
  askPermission(): Promise<boolean>;
  openSettings(): void;
  /** False while Android lacks the permission for exact alarms, and may be an hour late. */
  isOnTime(): boolean;
  openAlarmSettings(): void;
  pending(): Promise<PendingNotification[]>;
  /** Replaces a pending one with the same id. */
  schedule(notification: PlannedNotification): Promise<void>;
  showNow(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels what is pending and dismisses what is showing. */
  clear(): Promise<void>;
  /** The link of the notification that was last tapped, until `clearLastTap`. */
  lastTap(): string | undefined;
  clearLastTap(): void;
  onTap(listener: (link: string) => void): () => void;
};

export type PushMessage = { articleId: string; title: string };

/** The spec's interface for Breaking News. */
export type PushService = {
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => Promise<void>): () => void;
  unregister(): Promise<void>;
};
