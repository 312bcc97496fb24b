import { newsSlot } from "@/src/storage/sources";

import { city, database } from "../environment";
import { sendNewest } from "../notifications/breaking";
import { inTurn, refreshAll } from "../sync";

/** Both systems allow 30 seconds, and thumbnails and publishing need some of them. */
const PATIENCE = 20_000;

let running: Promise<void> | undefined;

async function run(): Promise<void> {
  const store = database.open();
  const slot = newsSlot(city);
  const before = await store.read(slot);
  await refreshAll([], PATIENCE);
  const after = await store.read(slot);
  await inTurn(store, () => sendNewest(store, before.stories, after.stories));
}

/** Shared by both entry points: Android ends a cold-started runtime soon after either returns. */
export const refreshInBackground = (): Promise<void> =>
  (running ??= run().finally(() => (running = undefined)));
