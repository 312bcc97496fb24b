import { AppState } from "react-native";

import { withTimeout } from "@/src/data/time/withTimeout";
import { newsSlot } from "@/src/storage/news";

import { city, database, refresher } from "../app/environment";
import { announceNewestStory } from "../notifications/breaking";
import { enqueue, publishSaved } from "../refresh/publishing";

export const TASK_NAME = "refresh-city";
export const TASK_INTERVAL_MINUTES = 30;

/** Both systems allow 30 seconds, and thumbnails and publishing need some of them. */
const REFRESH_WAIT_MS = 20_000;

let running: Promise<void> | undefined;

async function run(): Promise<void> {
  const store = database.open();
  const slot = newsSlot(city);
  const before = await store.read(slot);
  async function publish(): Promise<void> {
    await publishSaved(store, true);
    await enqueue(store, async () =>
      announceNewestStory(store, before.stories, (await store.read(slot)).stories),
    );
  }

  const refreshing = refresher.refresh([], "background").then(() => true);
  const hasEnded = await withTimeout(REFRESH_WAIT_MS, refreshing);
  await publish();
  if (hasEnded) return;
  // If the process outlives the task, a late result is published too. Not once the app is open,
  // where Breaking News would announce what the resident can see.
  void refreshing.then(() => (AppState.currentState === "active" ? undefined : publish()));
}

/**
 * The periodic task and Android's widget task wait for one shared run, since Android ends a
 * cold-started runtime soon after either returns.
 */
export const refreshInBackground = (): Promise<void> =>
  (running ??= run().finally(() => (running = undefined)));
