import { notificationText } from "@/constants/strings/notifications";
import { paths } from "@/src/data/links/appLinks";
import { latestOf, type Story } from "@/src/data/news/story";
import type { Store } from "@/src/storage/database";
import { settingsSlot } from "@/src/storage/personal";

import { database, now } from "../app/environment";
import { localPush } from "./localPush";
import { scheduler } from "./scheduler";
import type { PushMessage, PushService } from "./types";

const IDS_REMEMBERED = 50;

/** A real sender would be plugged in here. */
export const pushService: PushService = localPush;

async function announce({ articleId, title }: PushMessage): Promise<void> {
  const store = database.open();
  let isNew = false;
  await store.update(settingsSlot, (settings) => {
    const { notif, pushToken, lastBreakingId, earlierBreakingIds } = settings;
    const seen = [...(lastBreakingId ? [lastBreakingId] : []), ...earlierBreakingIds];
    isNew = notif.breaking && !!pushToken && !seen.includes(articleId);
    if (!isNew) return settings;
    return {
      ...settings,
      lastBreakingId: articleId,
      earlierBreakingIds: seen.slice(0, IDS_REMEMBERED),
    };
  });
  if (!isNew || store.signal.aborted) return;
  await scheduler.showNow({
    id: `breaking-${articleId}`,
    channel: "breaking",
    at: now(),
    title: notificationText.names.breaking,
    body: title,
    link: paths.story(articleId),
  });
}

/** Called at the entry file's module scope, since messages come with no screen mounted. */
export const registerBreakingNews = (): void => void pushService.onMessage(announce);

/** Registers or unregisters to match the toggle. After a failure the next launch tries again. */
export async function syncPushToken(store: Store): Promise<void> {
  const { notif, pushToken } = await store.read(settingsSlot);
  if (notif.breaking === !!pushToken) return;
  const request = notif.breaking ? pushService.register() : pushService.unregister();
  const token = (await request.catch(() => null)) ?? undefined;
  await store.update(settingsSlot, (settings) => ({ ...settings, pushToken: token }));
}

/** Stands in for a push server: sends a background refresh's newest unsponsored story. */
export async function announceNewestStory(
  store: Store,
  before: Story[],
  after: Story[],
): Promise<void> {
  const { breakingSince = 0 } = await store.read(settingsSlot);
  const newest = latestOf(after).find(({ sponsored }) => !sponsored);
  if (!newest?.arrivedAt || before.some(({ id }) => id === newest.id)) return;
  // Stories from before the toggle was turned on are skipped. If that time is in the future, the
  // phone's clock was wrong then, so it is ignored.
  const isBacklog = Date.parse(newest.publishedAt) < breakingSince && breakingSince <= now();
  if (!isBacklog) await localPush.emit({ articleId: newest.id, title: newest.title });
}
