import type { NotificationPlan } from "./planning";
import type { Scheduler } from "./types";

/**
 * What this process has scheduled, by id. The system's own list proves nothing: after a force-stop
 * Android still lists notifications whose alarms it has cancelled.
 */
const scheduled = new Map<string, string>();

/** Makes the system's pending notifications equal to the plan, touching only what differs. */
export async function reconcile(
  plan: NotificationPlan,
  scheduler: Scheduler,
  signal: AbortSignal,
): Promise<void> {
  const pending = await scheduler.pending();
  const pendingIds = new Set(pending.map(({ id }) => id));
  const plannedIds = new Set(plan.notifications.map(({ id }) => id));
  for (const one of pending) {
    if (!plannedIds.has(one.id) && !plan.isStillWanted(one)) await scheduler.cancel(one.id);
  }
  // Part of the version, so that allowing exact alarms schedules every notification again.
  const isOnTime = scheduler.isOnTime();
  for (const notification of plan.notifications) {
    if (signal.aborted) return;
    const version = JSON.stringify([notification, isOnTime]);
    if (pendingIds.has(notification.id) && scheduled.get(notification.id) === version) continue;
    await scheduler.schedule(notification).then(
      () => scheduled.set(notification.id, version),
      // iOS refuses a time that has just passed and keeps the older version, so that is cancelled.
      () => scheduler.cancel(notification.id),
    );
  }
}
