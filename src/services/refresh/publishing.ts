// The one path from the city's sources to the widgets and the system's notifications.
import PQueue from "p-queue";
import { AppState } from "react-native";

import type { PlannedNotification } from "@/src/data/notifications/plannedNotification";
import type { Store } from "@/src/storage/database";
import { readSaved, type SavedSources } from "@/src/storage/saved";
import { widgetContextOf } from "@/src/widgets/context";
import { homeScreen } from "@/src/widgets/homeScreen";
import type { WidgetKind } from "@/src/widgets/kinds";
import { createPublisher } from "@/src/widgets/publisher";
import { thumbnailStore } from "@/src/widgets/thumbnails";

import { city, database, fetchSource, now, readClock, refresher } from "../app/environment";
import { syncPushToken } from "../notifications/breaking";
import { makePlan } from "../notifications/planning";
import { reconcile } from "../notifications/reconcile";
import { scheduler } from "../notifications/scheduler";
import { observable } from "../app/observable";
import type { Topic } from "./refreshJob";

/** What is pending, for the screens that show it. */
export const plannedNotifications = observable<PlannedNotification[]>([]);

const publisher = createPublisher({
  city,
  host: homeScreen,
  thumbnails: thumbnailStore(homeScreen.folder),
  fetch: fetchSource,
  now,
  context: () => widgetContextOf(city, readClock()),
});

const queue = new PQueue({ concurrency: 1 });

/** Publishing and rescheduling take turns. What fails is done again at the next launch or refresh. */
export const enqueue = (store: Store, work: () => Promise<void>): Promise<void> =>
  queue
    .add(() => (store.signal.aborted ? Promise.resolve() : work()))
    .catch((error: unknown) => {
      if (!store.signal.aborted) console.warn(error);
    });

async function replan(store: Store, saved: SavedSources): Promise<void> {
  const plan = await makePlan(store, saved, city, readClock(), now());
  plannedNotifications.set(plan.notifications);
  await reconcile(plan, scheduler, store.signal);
  await syncPushToken(store);
}

export function reschedule(): Promise<void> {
  const store = database.open();
  return enqueue(store, async () => replan(store, await readSaved(store, city)));
}

export function republishWidgets(kinds?: WidgetKind[]): Promise<void> {
  const store = database.open();
  return enqueue(store, () => publisher.republish(store, kinds));
}

/** Brings widgets and notifications up to date with what is saved. Never rejects. */
export async function publishSaved(store: Store, isBackground: boolean): Promise<void> {
  const thumbnails = await publisher.prepareThumbnails(store).catch(() => new Map());
  let saved: Promise<SavedSources> | undefined;
  const read = (): Promise<SavedSources> => (saved ??= readSaved(store, city));
  await Promise.all([
    enqueue(store, async () => publisher.update(store, await read(), thumbnails, isBackground)),
    enqueue(store, async () => replan(store, await read())),
  ]);
}

/**
 * In the background a hung source may never time out: Android stops timers, and iOS suspends the
 * app. So this publishes on leaving, and as each source answers. Returns a function that stops it.
 */
function publishWhileAway(store: Store): () => void {
  function publishIfAway(): void {
    if (AppState.currentState !== "background") return;
    // Notifications go first, since publishing waits for thumbnails, which can hang too.
    void reschedule();
    void publishSaved(store, false);
  }
  const states = AppState.addEventListener("change", publishIfAway);
  const unsubscribe = refresher.status.subscribe(publishIfAway);
  return () => {
    states.remove();
    unsubscribe();
  };
}

/** Refreshes the `forced` topics and whatever is due, then publishes. */
export async function refreshAll(forced?: Topic[], trigger?: "pull" | "reconnect"): Promise<void> {
  const store = database.open();
  const stopPublishing = publishWhileAway(store);
  await refresher.refresh(forced, trigger);
  await publishSaved(store, false);
  stopPublishing();
}
