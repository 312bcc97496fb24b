// The one path from the city's sources to the widgets and the system's notifications.
import PQueue from "p-queue";

import type { Notice } from "@/src/data/notifications/notice";
import { within } from "@/src/data/pace";
import type { Store } from "@/src/storage/database";
import { readSaved, type Saved } from "@/src/storage/sources";
import type { Setting } from "@/src/widgets/faces/states";
import { homeScreen } from "@/src/widgets/homeScreen";
import type { WidgetKind } from "@/src/widgets/kinds";
import { createPublisher } from "@/src/widgets/publisher";
import { thumbnailStore } from "@/src/widgets/thumbnails";

import { city, database, now, readClock, refresher, request } from "./environment";
import { syncPushToken } from "./notifications/breaking";
import { makePlan, reconcile } from "./notifications/planning";
import { scheduler } from "./notifications/scheduler";
import { observable } from "./observable";
import type { Topic } from "./refresh/sources";

/** What is pending, for the screens that show it. */
export const plannedNotices = observable<Notice[]>([]);

export const widgetSetting = (): Setting => ({
  clock: readClock(),
  units: city.units,
  cityName: city.name,
});

const publisher = createPublisher({
  city,
  host: homeScreen,
  thumbnails: thumbnailStore(homeScreen.folder),
  fetch: request,
  now,
  setting: widgetSetting,
});

const queue = new PQueue({ concurrency: 1 });

/** Publishing and rescheduling take turns. What fails is done again at the next launch or refresh. */
export const inTurn = (store: Store, work: () => Promise<void>): Promise<void> =>
  queue
    .add(() => (store.abandoned.aborted ? Promise.resolve() : work()))
    .catch((error: unknown) => {
      if (!store.abandoned.aborted) console.warn(error);
    });

async function replan(store: Store, saved: Saved): Promise<void> {
  const plan = await makePlan(store, saved, city, readClock(), now());
  plannedNotices.set(plan.notices);
  await reconcile(plan, scheduler, store.abandoned);
  await syncPushToken(store);
}

export function reschedule(): Promise<void> {
  const store = database.open();
  return inTurn(store, async () => replan(store, await readSaved(store, city)));
}

export function republishWidgets(kinds?: WidgetKind[]): Promise<void> {
  const store = database.open();
  return inTurn(store, () => publisher.republish(store, kinds));
}

/**
 * Refreshes the `forced` topics and whatever is due, then brings widgets and notifications up to
 * date. After `patience` milliseconds it goes on with the sources that have answered.
 */
export async function refreshAll(forced?: Topic[], patience?: number): Promise<void> {
  const store = database.open();
  const refreshing = refresher.refresh(forced);
  await (patience ? within(patience, refreshing) : refreshing);
  const thumbnails = await publisher.prepareThumbnails(store).catch(() => new Map());
  let saved: Promise<Saved> | undefined;
  const read = (): Promise<Saved> => (saved ??= readSaved(store, city));
  await Promise.all([
    inTurn(store, async () => publisher.update(store, await read(), thumbnails)),
    inTurn(store, async () => replan(store, await read())),
  ]);
}
