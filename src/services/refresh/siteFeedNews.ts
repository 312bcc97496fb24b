// A WordPress site's own feed, standing in for its API.
import { problemText } from "@/constants/strings/problems";
import { SourceError } from "@/src/data/network/http";
import type { Entry } from "@/src/data/news/entry";
import { assignCorrections } from "@/src/data/news/newspack";
import { type Story, STORY_LIMIT } from "@/src/data/news/story";
import { headlinesOf, postIdOf, siteFeedFinder } from "@/src/data/news/storyIdentity";
import { hasStatus, siteFeedUrl } from "@/src/data/news/wordpress";
import { escapeHtml } from "@/src/data/text/text";

import { type FeedPage, fetchFeed, mergeFeed } from "./feedNews";
import type { RefreshJob } from "./refreshJob";
import type { NewsCacheWriter } from "./newsCacheWriter";

/** A feed holds 10 stories unless the site says otherwise. */
const MAX_PAGES = 40;

/** The feed has no lead pictures, sponsors or corrections, so those the API gave are carried over. */
async function withSavedDetails(
  cache: NewsCacheWriter,
  entry: Entry,
  saved?: Story,
): Promise<Entry> {
  if (!saved || !postIdOf(saved)) return entry;
  const body = await cache.readBody(saved.id);
  const corrections = cache.state.newspack?.corrections ?? [];
  return {
    ...entry,
    author: saved.author ?? entry.author,
    sponsors: saved.sponsored ? [] : undefined,
    correctionsHtml: assignCorrections(corrections, headlinesOf(cache.stories())).get(saved.id),
    ...(saved.imageUrl && {
      images: [saved.imageUrl],
      thumbnail: saved.thumbnailUrl,
      imageCaptionHtml: body?.imageCaption && escapeHtml(body.imageCaption),
      imageAlt: body?.imageAlt,
    }),
  };
}

/** Adds the newest stories that are not saved, and changes no other. */
export async function addFromSiteFeed(job: RefreshJob, cache: NewsCacheWriter): Promise<void> {
  await mergeFeed(job, cache, await fetchFeed(job, siteFeedUrl(job.city.newsroom.url, 1)), {
    find: siteFeedFinder(cache.stories()),
    revise: async (entry, saved) => (saved && postIdOf(saved) ? undefined : entry),
  });
}

/** Reads page after page, until it meets the saved stories or has 200. */
export async function refreshFromSiteFeed(job: RefreshJob, cache: NewsCacheWriter): Promise<void> {
  const { url } = job.city.newsroom;
  const seen = new Set<string>();

  /** Merges one page, and says whether the next is needed. */
  async function merge(page: FeedPage): Promise<boolean> {
    const { entries = [] } = page;
    const find = siteFeedFinder(cache.stories());
    const last = entries[entries.length - 1];
    // A cache that ignores `paged` gives the first page again.
    if (!last || seen.has(last.id)) return false;
    const isCaughtUp = cache.wasUpToDate && !!find(last);
    for (const { id } of entries) seen.add(id);
    await mergeFeed(job, cache, page, {
      find,
      // The feed of a site that gives it only summaries must not replace whole stories.
      revise: async (entry, saved) =>
        saved && entry.summaryOnly && !saved.summaryOnly
          ? undefined
          : withSavedDetails(cache, entry, saved),
    });
    return !isCaughtUp && seen.size < STORY_LIMIT;
  }

  const known = cache.wasUpToDate ? cache.state.feedVersion : undefined;
  const first = await fetchFeed(job, siteFeedUrl(url, 1), known);
  let complete = !!first.version;
  try {
    let needsMore = await merge(first);
    for (let number = 2; needsMore && number <= MAX_PAGES; number++) {
      const page = await fetchFeed(job, siteFeedUrl(url, number));
      complete &&= !!page.version;
      needsMore = await merge(page);
    }
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    // Past the last page, WordPress answers 404.
    if (!hasStatus(error, 404)) {
      complete = false;
      job.onProblem?.(problemText.incomplete(error.message));
    }
  }
  if (complete) await cache.recleanRest();
  await cache.finish({ feedVersion: first.version, complete });
}
