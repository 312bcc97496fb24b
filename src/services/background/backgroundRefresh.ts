import { AppState } from "react-native";

import { withTimeout } from "@/src/data/time/withTimeout";
import { newsSlot } from "@/src/storage/news";

import { city, database, refresher } from "../app/environment";
import { announceNewestStory } from "../notifications/breaking";
import { enqueue, publishSaved } from "../refresh/publishing";

export const TASK_NAME = "refresh-city";
export const TASK_INTERVAL_MINUTES = 30;

/** Both systems allow 30 seconds, and thumbnails and publishing need some of them. */
const PATIENCE_MS = 20_000;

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
  const hasEnded = await withTimeout(PATIENCE_MS, refreshing);
  await publish();
  if (hasEnded) return;
  // The process may outlive the wake. A resident who has opened the app by then needs no telling.
  void refreshing.then(() => (AppState.currentState === "active" ? undefined : publish()));
}

/** Shared by both entry points: Android ends a cold-started runtime soon after either returns. */
export const refreshInBackground = (): Promise<void> =>
  (running ??= run().finally(() => (running = undefined)));
