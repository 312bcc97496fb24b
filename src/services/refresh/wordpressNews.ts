// Refreshes the news from a WordPress site's API, or from its feed while the API is closed.
import { problemText } from "@/constants/strings/problems";
import { FormatError, SourceError } from "@/src/data/network/http";
import { type PostHeads, type WordPress, wordPress } from "@/src/data/news/wordpress";
import { siteFeedUrls } from "@/src/data/news/wordpressAddress";
import { isApiClosed } from "@/src/data/news/wordpressErrors";
import type { PostHead } from "@/src/data/news/wordpressPost";
import { HOUR_MS, toIso } from "@/src/data/time/days";

import { refreshFromFeed } from "./feedNews";
import type { NewsCache, NewsRefresh } from "./newsCache";
import { isFresh, type RefreshJob, reportIfFailed } from "./refreshJob";
import { dropWithdrawn, listPosts } from "./wordpressListing";
import { createPostUpdater, type PostUpdater, storiesByPostId } from "./wordpressPosts";

const NEWEST_COUNT = 10;
/** The change token misses a new ranking, sponsor or correction, so it is trusted only this long. */
const TOKEN_TRUST_MS = 6 * HOUR_MS;
/** How many background refreshes retry what was missed. The limit is for a lasting fault. */
const RETRIES = 3;
const MAX_API_BACKOFF_MS = 6 * HOUR_MS;

/** The newest heads, and the lists that must be known before any story is cleaned. */
async function fetchNewestAndLists(
  job: RefreshJob,
  site: WordPress,
  { state, syncedVersion }: NewsCache,
): Promise<{ newest: PostHeads; hasLists: boolean }> {
  const lists = Promise.allSettled([site.sponsors(), site.corrections(), site.categories()]);
  const newest = await site.heads(NEWEST_COUNT);
  if (newest.heads.length === 0 && !newest.total) throw new SourceError(problemText.noStories);
  let hasLists = true;
  function orLastCopy<T>(name: string, list: PromiseSettledResult<T>, lastCopy?: T): T | undefined {
    if (list.status === "fulfilled") return list.value;
    if (!(list.reason instanceof SourceError)) throw list.reason;
    job.onProblem?.(problemText.partFailed(name, list.reason.message));
    // A refused list counts as loaded if no earlier refresh got it either: retrying would not help.
    hasLists &&= isApiClosed(list.reason) && !!syncedVersion && !lastCopy;
    return lastCopy;
  }
  const [sponsors, corrections, categories] = await lists;
  state.lists = {
    sponsors: orLastCopy(problemText.sponsors, sponsors, state.lists?.sponsors),
    corrections: orLastCopy(problemText.corrections, corrections, state.lists?.corrections),
    categories: orLastCopy(problemText.categories, categories, state.lists?.categories),
  };
  return { newest, hasLists };
}

/** Fetches older and ranked posts, and drops withdrawn ones. Returns the listing if complete. */
async function fetchOlderPosts(
  job: RefreshJob,
  site: WordPress,
  cache: NewsCache,
  posts: PostUpdater,
  newest: PostHeads,
): Promise<PostHead[] | undefined> {
  const [listing, ranking] = await Promise.all([
    listPosts(site, newest),
    reportIfFailed(job, problemText.ranking, site.ranking()),
  ]);
  try {
    await posts.update(listing.heads);
    await posts.update(ranking ?? []);
  } finally {
    const saved = storiesByPostId(cache);
    if (ranking) cache.rank(ranking.map(({ id }) => saved.get(id)?.id ?? id));
  }
  if (listing.error) throw listing.error;
  await dropWithdrawn(site, cache, posts, listing.heads);
  cache.state.failedIds = cache.state.failedIds?.filter((id) => posts.failures.has(id));
  return listing.isWhole ? listing.heads : undefined;
}

/** Lists ids and revisions, then fetches only the differences, saving each batch as it comes. */
const refreshFromApi: NewsRefresh = async (job, cache) => {
  const site = wordPress(job.city.newsroom.url, job.get, job.onProblem);
  const editsRequest = site.lastEdited();
  // If the next request fails, this is never awaited, and would be an unhandled rejection.
  editsRequest.catch(() => undefined);
  const { syncedVersion: before } = cache;
  const isTrusted = isFresh(before?.at, job.now, TOKEN_TRUST_MS) && !before?.retriesLeft;
  if (job.background && isTrusted && JSON.stringify(await editsRequest) === before?.changeToken) {
    return before;
  }

  const { newest, hasLists } = await fetchNewestAndLists(job, site, cache);
  const posts = createPostUpdater(job, site, cache);
  const outdatedCount = posts.outdated(newest.heads).length;
  let listed: PostHead[] | undefined;
  try {
    await posts.update(newest.heads);
    if (outdatedCount === 0) job.onNewestSaved?.();
    listed = await fetchOlderPosts(job, site, cache, posts, newest);
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    // With the newest stories in hand the refresh has succeeded, and the rest comes next time.
    const lacking = posts.outdated(newest.heads);
    if (lacking.length === outdatedCount && lacking[0] === newest.heads[0]) throw error;
    job.onProblem?.(problemText.incomplete(error.message));
    return undefined;
  }
  // A PHP notice that spoils the JSON of one post leaves the feed readable.
  if (newest.heads.some(({ id }) => posts.failures.get(id) instanceof FormatError)) {
    const firstPage = siteFeedUrls(job.city.newsroom.url).slice(0, 1);
    await reportIfFailed(job, problemText.feed, refreshFromFeed(job, cache, firstPage));
  }
  if (cache.stories().length === 0) throw new SourceError(problemText.noReadableStories);

  const edits = await reportIfFailed(job, problemText.posts, editsRequest);
  if (!edits) return undefined;
  // A page cache can serve a listing from before the last edit, so the newest and last edited posts
  // must all be saved. An old post that failed does not count.
  const listedEdits = edits.heads.filter(({ id }) => listed?.some((head) => head.id === id));
  const isComplete =
    hasLists &&
    listed &&
    Object.is(edits.total, newest.total) &&
    posts.outdated([...newest.heads, ...listedEdits]).length === 0;
  const changeToken = JSON.stringify(edits);
  const retries = changeToken === before?.changeToken ? before.retriesLeft : undefined;
  const retriesLeft = retries === undefined ? RETRIES : Math.max(retries - 1, 0);
  return { at: toIso(job.now), changeToken, retriesLeft: isComplete ? undefined : retriesLeft };
};

export const refreshWordPress: NewsRefresh = async (job, cache) => {
  const pages = siteFeedUrls(job.city.newsroom.url);
  // A closed API can answer with a large web page, so background refreshes back off: they wait as
  // long as it has been closed so far, which after the first refusal is not at all.
  const { since = job.now, triedAt = job.now } = cache.state.apiClosed ?? {};
  const backoffMs = Math.min(triedAt - since, MAX_API_BACKOFF_MS);
  if (job.background && isFresh(toIso(triedAt), job.now, backoffMs))
    return refreshFromFeed(job, cache, pages);
  try {
    const version = await refreshFromApi(job, cache);
    cache.state.apiClosed = undefined;
    return version;
  } catch (apiError) {
    if (!(apiError instanceof SourceError) || !isApiClosed(apiError)) throw apiError;
    const version = await refreshFromFeed(job, cache, pages).catch((error: unknown) => {
      throw error instanceof SourceError ? apiError : error;
    });
    cache.state.apiClosed = { since, triedAt: job.now };
    job.onProblem?.(problemText.feedStandsIn(apiError.message));
    return version;
  }
};
