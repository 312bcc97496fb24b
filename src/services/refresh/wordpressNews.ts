import { problemText } from "@/constants/strings/problems";
import { FormatError, SourceError } from "@/src/data/network/http";
import { type Newspack, NO_NEWSPACK } from "@/src/data/news/newspack";
import { trimStories } from "@/src/data/news/story";
import { postIdOf } from "@/src/data/news/storyIdentity";
import { type Heads, isApiClosed, type WordPress, wordPress } from "@/src/data/news/wordpress";
import type { Head } from "@/src/data/news/wordpressPost";
import { HOUR_MS, toIso } from "@/src/data/time/days";

import { isFresh, type RefreshJob } from "./refreshJob";
import { type NewsCacheWriter, openNewsCacheWriter } from "./newsCacheWriter";
import { addFromSiteFeed, refreshFromSiteFeed } from "./siteFeedNews";
import { findWithdrawn, listPosts } from "./wordpressListing";
import { createPostUpdater, type PostUpdater } from "./wordpressPosts";

const NEWEST_COUNT = 10;
/** The change mark misses a new ranking, sponsor or correction, so it is trusted only this long. */
const CHANGE_MARK_TRUST_MS = 6 * HOUR_MS;
/** How long background refreshes go straight to the feed. Each refusal can be a whole web page. */
const CLOSED_API_REST_MS = 6 * HOUR_MS;

type Refresh = { job: RefreshJob; site: WordPress; cache: NewsCacheWriter };

/** For a part that the news can do without: its failure is reported, and gives nothing. */
async function optional<T>(
  job: RefreshJob,
  name: string,
  work: Promise<T>,
): Promise<T | undefined> {
  try {
    return await work;
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    job.onProblem?.(problemText.partFailed(name, error.message));
    return undefined;
  }
}

/** The newest heads, with what must be known before any story is cleaned. */
async function fetchOpening({ job, site, cache }: Refresh): Promise<[Heads, Newspack]> {
  const saved = cache.state.newspack ?? NO_NEWSPACK;
  const [sponsors, corrections] = [site.sponsors(), site.corrections()];
  // When the site is down these fail too, unread: one error says it all.
  void Promise.allSettled([sponsors, corrections]);
  const newest = await site.heads(NEWEST_COUNT);
  if (newest.heads.length === 0) throw new SourceError(problemText.noStories);
  return [
    newest,
    {
      sponsors: (await optional(job, problemText.sponsors, sponsors)) ?? saved.sponsors,
      corrections: (await optional(job, problemText.corrections, corrections)) ?? saved.corrections,
    },
  ];
}

/** All that follows the newest stories. Says whether the whole listing is now saved. */
async function fetchRest(
  { job, site, cache }: Refresh,
  posts: PostUpdater,
  newest: Heads,
): Promise<boolean> {
  const [listing, ranking] = await Promise.all([
    listPosts(site, newest),
    optional(job, problemText.ranking, site.ranking()),
  ]);
  const listed = new Set(listing.heads.map(({ id }) => id));
  const heads: Head[] = [...listing.heads, ...(ranking ?? []).filter(({ id }) => !listed.has(id))];
  function applyRanking(): void {
    const ids = new Map(cache.stories().map((story) => [postIdOf(story), story.id]));
    if (ranking) cache.rank(ranking.map(({ id }) => ids.get(id) ?? id));
  }

  try {
    await posts.update(heads);
    if (listing.error) throw listing.error;
    applyRanking();
    const unlisted = trimStories(cache.stories()).filter(
      (story) => !listed.has(postIdOf(story) ?? ""),
    );
    const { heads: stillPublished, withdrawn } = await findWithdrawn(site, unlisted);
    for (const { id } of withdrawn) cache.remove(id);
    await posts.update(stillPublished);
    await posts.retryFailed([...heads, ...stillPublished]);
  } finally {
    applyRanking();
  }
  return (
    listing.complete && posts.outdated(listing.heads).every(({ id }) => posts.failures.has(id))
  );
}

/** The change mark that the saved stories now match, if any. Without one, the next wake lists all. */
function markToKeep(
  oldMark: string | undefined,
  mark: Heads | undefined,
  newest: Heads,
  posts: PostUpdater,
): string | undefined {
  // An older post that fails can wait, and is not worth a listing at every wake.
  if (newest.heads.some(({ id }) => posts.failures.has(id))) return undefined;
  // Withdrawing a story that came since the old mark would bring the site back to that mark.
  if (!mark) return posts.savedAny() ? undefined : oldMark;
  // A page cache can serve the listing as it was before the mark.
  return Object.is(mark.total, newest.total) ? JSON.stringify(mark) : undefined;
}

/** Lists ids and revisions, then fetches only the differences, saving each batch as it comes. */
async function refreshFromApi(refresh: Refresh): Promise<void> {
  const { job, site, cache } = refresh;
  const { state } = cache;
  // Only a background refresh makes do with the mark, so only it needs one.
  const marking = job.background ? site.changeMark() : undefined;
  const isTrusted = cache.wasUpToDate && isFresh(state.listedAt, job.now, CHANGE_MARK_TRUST_MS);
  if (job.background && isTrusted) {
    if (JSON.stringify(await marking) === state.changeMark) return cache.finish({});
    // If the system ends this wake early, the next one need not wait for the mark.
    await cache.remember({ complete: false });
  }

  const [mark, [newest, newspack]] = await Promise.all([marking, fetchOpening(refresh)]);
  await cache.remember({ newspack, apiClosedAt: undefined });
  const posts = createPostUpdater(job, site, cache, newspack);
  const failedIds = (): string[] => [...posts.failures.keys()];
  let complete = false;
  try {
    await posts.update(newest.heads);
    complete = await fetchRest(refresh, posts, newest);
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    // With the newest stories in hand the refresh has succeeded, and the rest comes next time.
    if (!posts.savedAny() && posts.outdated(newest.heads.slice(0, 1)).length > 0) {
      await cache.remember({ failedIds: failedIds() });
      throw error;
    }
    job.onProblem?.(problemText.incomplete(error.message));
  }
  // A PHP notice that spoils the JSON of one post leaves the feed readable.
  if (newest.heads.some(({ id }) => posts.failures.get(id) instanceof FormatError)) {
    await optional(job, problemText.feed, addFromSiteFeed(job, cache));
  }
  if (cache.stories().length === 0) throw new SourceError(problemText.noReadableStories);
  if (complete) await cache.recleanRest();
  const changeMark = markToKeep(state.changeMark, mark, newest, posts);
  const listedAt = toIso(job.now);
  await cache.finish({ complete, changeMark, listedAt, failedIds: failedIds() });
}

export async function refreshWordPress(job: RefreshJob): Promise<void> {
  const site = wordPress(job.city.newsroom.url, job.get, job.onProblem);
  const cache = await openNewsCacheWriter(job);
  if (job.background && isFresh(cache.state.apiClosedAt, job.now, CLOSED_API_REST_MS)) {
    return refreshFromSiteFeed(job, cache);
  }
  try {
    await refreshFromApi({ job, site, cache });
  } catch (apiError) {
    if (!(apiError instanceof SourceError) || !isApiClosed(apiError)) throw apiError;
    await refreshFromSiteFeed(job, cache).catch((error: unknown) => {
      throw error instanceof SourceError ? apiError : error;
    });
    await cache.remember({ apiClosedAt: toIso(job.now) });
    job.onProblem?.(problemText.feedStandsIn(apiError.message));
  }
}
