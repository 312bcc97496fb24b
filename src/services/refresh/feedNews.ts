// An RSS or Atom newsroom, or a WordPress site's own feed while it stands in for the API.
import { problemText } from "@/constants/strings/problems";
import { getIfChanged, type ReplyVersion } from "@/src/data/network/conditional";
import {
  ConnectionError,
  type Get,
  type Reply,
  serverTimeOf,
  xmlOf,
} from "@/src/data/network/http";
import type { Entry } from "@/src/data/news/entry";
import { isLocked, parseFeed, readFirstEntries } from "@/src/data/news/feed";
import { type FeedAge, feedAgeOf, isOlderCopy } from "@/src/data/news/feedAge";
import { identifyPage, unlistedStories } from "@/src/data/news/feedListing";
import { STORY_LIMIT } from "@/src/data/news/story";
import { type IdentifiedEntry, isFromApi } from "@/src/data/news/storyIdentity";
import { hasStatus } from "@/src/data/news/wordpressErrors";
import { fingerprint } from "@/src/data/text/text";
import { DAY_MS, toIso } from "@/src/data/time/days";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import type { NewsroomVersion } from "@/src/storage/news";

import type { NewsCache } from "./newsCache";
import { type RefreshJob, reportIfFailed } from "./refreshJob";
import { dropRetracted } from "./retractions";

const FIRST_BATCH_SIZE = 5;
const BATCH_SIZE = 25;

/** A feed that has not changed has no `entries`. One that was cut short has no `version`. */
type FeedPage = { entries: Entry[]; age?: FeedAge; serverTime?: number; version?: ReplyVersion };

/** Reads a feed, or as much of it as arrived before it stalled. */
async function fetchPage(
  job: RefreshJob,
  url: string,
  savedVersion?: ReplyVersion,
): Promise<FeedPage> {
  async function read(reply: Reply, version?: ReplyVersion): Promise<FeedPage> {
    const feed = await parseFeed(await xmlOf(reply), url, job.city.timeZone);
    const serverTime = serverTimeOf(reply.headers);
    const age = feedAgeOf(feed, reply.headers, serverTime ?? job.now);
    return { entries: feed.entries, age, serverTime, version: feed.isWhole ? version : undefined };
  }
  try {
    const { reply, version } = await getIfChanged(job.get, url, savedVersion);
    return reply ? await read(reply, version) : { entries: [], version };
  } catch (error) {
    if (!(error instanceof ConnectionError) || !error.partial) throw error;
    const page = await read(error.partial).catch(() => Promise.reject(error));
    job.onProblem?.(problemText.incomplete(error.message));
    return page;
  }
}

/** Saves the new and changed entries. What WordPress's API gave is fuller, and is left as it is. */
async function saveChanged(
  { now }: RefreshJob,
  cache: NewsCache,
  entries: IdentifiedEntry[],
  serverTime = now,
): Promise<void> {
  // An undated story is dated when first seen: by the server's clock if the phone's is far out.
  const firstSeen = Math.abs(serverTime - now) > DAY_MS ? serverTime : undefined;
  const changed: IdentifiedEntry[] = [];
  async function flush(): Promise<void> {
    for (const { id, revision } of await cache.save(changed.splice(0))) {
      cache.noteUnshowable(id, revision);
    }
  }
  for (const [index, { saved, ...entry }] of entries.slice(0, STORY_LIMIT).entries()) {
    if (index === FIRST_BATCH_SIZE || changed.length === BATCH_SIZE) await flush();
    if (saved && isFromApi(saved)) continue;
    await yieldToUI();
    const revision = fingerprint(JSON.stringify(entry));
    if (saved?.revision === revision && cache.hasCurrentBody(saved)) continue;
    const published = entry.published ?? (saved ? undefined : firstSeen);
    if (isLocked(entry)) cache.remove(entry.id);
    else if (!cache.isUnshowable(entry.id, revision)) {
      changed.push({ ...entry, saved, revision, published });
    }
  }
  await flush();
}

/** Whether later pages can be skipped: this one is empty, or ends with a story already saved. */
const isCaughtUp = ({ syncedVersion }: NewsCache, entries: IdentifiedEntry[]): boolean =>
  entries.length === 0 || !!(syncedVersion && entries[entries.length - 1].saved);

/** Past the last page, WordPress answers 404. */
const endOfFeed = (error: unknown): Promise<never> | undefined =>
  hasStatus(error, 404) ? undefined : Promise.reject(error);

/** Reads on until it meets the saved stories or has 200. Says whether it got that far. */
async function readLaterPages(
  job: RefreshJob,
  cache: NewsCache,
  firstPage: Entry[],
  urls: string[],
): Promise<boolean> {
  const listed = [...firstPage];
  for (const url of urls) {
    const earlier = new Set<string | undefined>(listed.map(({ id }) => id));
    const page = await fetchPage(job, url).catch(endOfFeed);
    if (!page) break;
    // The pages count as one reply, so that no item is taken for a story of an earlier page.
    listed.push(...page.entries);
    const all = identifyPage(listed, cache.stories(), job.now);
    const entries = all.filter(({ feedId }) => !earlier.has(feedId));
    await saveChanged(job, cache, entries, page.serverTime);
    if (!page.version) return false;
    if (isCaughtUp(cache, entries) || all.length >= STORY_LIMIT) break;
  }
  return true;
}

export async function refreshFromFeed(
  job: RefreshJob,
  cache: NewsCache,
  [url, ...laterPages]: string[] = [job.city.newsroom.url],
): Promise<NewsroomVersion | undefined> {
  const { state, syncedVersion } = cache;
  const isFirstLoad = cache.stories().length === 0;

  /** On a first load, a long feed's first cards need not wait for the rest to be parsed. */
  const getAndShowFirst: Get = async (...request) => {
    const reply = await job.get(...request);
    const entries = await readFirstEntries(reply, url, job.city.timeZone);
    const first = identifyPage(entries, [], job.now).slice(0, FIRST_BATCH_SIZE);
    await saveChanged(job, cache, first, serverTimeOf(reply.headers));
    return reply;
  };

  const get = isFirstLoad ? getAndShowFirst : job.get;
  const page = await fetchPage({ ...job, get }, url, syncedVersion?.feed);
  const entries = identifyPage(page.entries, cache.stories(), job.now);
  const unlisted = unlistedStories(entries, cache.stories(), state.unlisted);
  if (!isFirstLoad && isOlderCopy(page.age, state.feedAge)) {
    // WordPress's dates also go back when its newest post is retracted, so that post's page decides.
    await dropRetracted(job, cache, unlisted);
    return syncedVersion;
  }
  if (entries.length > 0) Object.assign(state, { feedAge: page.age, unlisted });
  await saveChanged(job, cache, entries, page.serverTime);
  const isWhole =
    isCaughtUp(cache, entries) ||
    (await reportIfFailed(
      job,
      problemText.feed,
      readLaterPages(job, cache, page.entries, laterPages),
    ));
  await dropRetracted(job, cache, state.unlisted ?? []);
  return isWhole && page.version ? { at: toIso(job.now), feed: page.version } : undefined;
}
