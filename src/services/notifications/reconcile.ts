import { fingerprint } from "@/src/data/text/text";

import type { Plan } from "./planning";
import type { Scheduler } from "./ports";

/** Makes the system's pending notifications equal to the plan, touching only what differs. */
export async function reconcile(
  plan: Plan,
  scheduler: Scheduler,
  signal: AbortSignal,
): Promise<void> {
  const marked = plan.notifications.map((notice) => ({
    notice,
    mark: fingerprint(JSON.stringify(notice)),
  }));
  const wanted = new Map(marked.map((one) => [one.notice.id, one]));
  for (const pending of await scheduler.pending()) {
    const planned = wanted.get(pending.id);
    if (planned && planned.mark === pending.mark) wanted.delete(pending.id);
    else if (planned || !plan.isStillWanted(pending)) await scheduler.cancel(pending.id);
  }
  for (const { notice, mark } of wanted.values()) {
    // One whose moment passed just now is refused, and must not cost the others theirs.
    if (!signal.aborted) await scheduler.schedule(notice, mark).catch(() => undefined);
  }
}
