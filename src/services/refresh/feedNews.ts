import { problemText } from "@/constants/strings/problems";
import { getIfChanged, type ReplyVersion } from "@/src/data/network/conditional";
import { ConnectionError, type Reply, serverTimeOf, xmlOf } from "@/src/data/network/http";
import type { Entry } from "@/src/data/news/entry";
import { isLocked, readFeed } from "@/src/data/news/feed";
import { type Story, STORY_LIMIT } from "@/src/data/news/story";
import { ownTimeOf } from "@/src/data/news/storyDates";
import { feedFinder, type StoryFinder } from "@/src/data/news/storyIdentity";
import { fingerprint } from "@/src/data/text/text";
import { DAY_MS } from "@/src/data/time/days";
import { yieldToUI } from "@/src/data/time/yieldToUI";

import type { RefreshJob } from "./refreshJob";
import { type NewsCacheWriter, openNewsCacheWriter } from "./newsCacheWriter";

const FIRST_BATCH_SIZE = 10;

/** `entries` is absent when the feed has not changed, and `version` when it was cut short. */
export type FeedPage = { entries?: Entry[]; version?: ReplyVersion; serverTime?: number };

/** Reads a feed, or as much of it as arrived before it stalled. */
export async function fetchFeed(
  job: RefreshJob,
  url: string,
  known?: ReplyVersion,
): Promise<FeedPage> {
  const read = async (reply: Reply): Promise<FeedPage> => ({
    entries: await readFeed(await xmlOf(reply), url, job.city.timeZone),
    serverTime: serverTimeOf(reply.headers),
  });
  try {
    const { reply, version } = await getIfChanged(job.get, url, known);
    return reply ? { ...(await read(reply)), version } : { version };
  } catch (error) {
    if (!(error instanceof ConnectionError) || !error.partial) throw error;
    const page = await read(error.partial).catch(() => Promise.reject(error));
    job.onProblem?.(problemText.incomplete(error.message));
    return page;
  }
}

type MergeOptions = {
  find: StoryFinder;
  /** What to save for a new or changed entry. Nothing leaves the saved story as it is. */
  revise?: (entry: Entry, saved: Story | undefined) => Promise<Entry | undefined>;
};

/** Saves a feed's new and changed stories, newest first. Absence from a feed deletes nothing. */
export async function mergeFeed(
  { now }: RefreshJob,
  cache: NewsCacheWriter,
  { entries = [], serverTime = now }: FeedPage,
  { find, revise = async (entry) => entry }: MergeOptions,
): Promise<void> {
  // An undated story is dated when first seen: by the server's clock if the phone's is far out.
  const firstSeen = Math.abs(serverTime - now) > DAY_MS ? serverTime : undefined;
  const newestFirst = entries
    .map((entry, place) => {
      const saved = find(entry);
      return { entry, saved, place, time: entry.published ?? (saved ? ownTimeOf(saved) : now) };
    })
    .sort((a, b) => b.time - a.time || a.place - b.place);

  const seen = new Set<string>();
  const changed: Entry[] = [];
  for (const { entry, saved } of newestFirst) {
    const id = saved?.id ?? entry.id;
    if (isLocked(entry)) cache.remove(id);
    // Of a story that is listed twice, the newer copy is kept.
    if (isLocked(entry) || seen.has(id) || seen.size === STORY_LIMIT) continue;
    seen.add(id);
    await yieldToUI();
    const revision = fingerprint(JSON.stringify(entry));
    if (saved?.revision === revision && cache.holds(saved)) continue;
    if (cache.isUnshowable(id, revision)) continue;
    const published = entry.published ?? (saved ? undefined : firstSeen);
    const revised = await revise({ ...entry, id, revision, published }, saved);
    if (revised) changed.push(revised);
    if (seen.size === FIRST_BATCH_SIZE) await saveChanged();
  }
  await saveChanged();

  async function saveChanged(): Promise<void> {
    for (const { id, revision } of await cache.save(changed.splice(0))) {
      cache.markUnshowable(id, revision);
    }
  }
}

export async function refreshFeed(job: RefreshJob): Promise<void> {
  const cache = await openNewsCacheWriter(job);
  const known = cache.wasUpToDate ? cache.state.feedVersion : undefined;
  const page = await fetchFeed(job, job.city.newsroom.url, known);
  await mergeFeed(job, cache, page, { find: feedFinder(cache.stories()) });
  await cache.recleanRest();
  await cache.finish({ feedVersion: page.version, complete: !!page.version });
}
