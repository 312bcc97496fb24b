import { newsSlot } from "@/src/storage/news";

import { city, database } from "../app/environment";
import { sendNewest } from "../notifications/breaking";
import { enqueue, refreshAll } from "../refresh/sync";

export const TASK_NAME = "refresh-city";
export const TASK_INTERVAL_MINUTES = 30;

/** Both systems allow 30 seconds, and thumbnails and publishing need some of them. */
const PATIENCE_MS = 20_000;

let running: Promise<void> | undefined;

async function run(): Promise<void> {
  const store = database.open();
  const slot = newsSlot(city);
  const before = await store.read(slot);
  await refreshAll([], { trigger: "background", patienceMs: PATIENCE_MS });
  const after = await store.read(slot);
  await enqueue(store, () => sendNewest(store, before.stories, after.stories));
}

/** Shared by both entry points: Android ends a cold-started runtime soon after either returns. */
export const refreshInBackground = (): Promise<void> =>
  (running ??= run().finally(() => (running = undefined)));
