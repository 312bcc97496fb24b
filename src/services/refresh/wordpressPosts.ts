import { problemText } from "@/constants/strings/problems";
import { SourceError } from "@/src/data/network/http";
import { correctionsOf, identifyPosts, listsDigest } from "@/src/data/news/siteLists";
import type { Story } from "@/src/data/news/story";
import { isFromApi, postIdOf } from "@/src/data/news/storyIdentity";
import type { WordPress } from "@/src/data/news/wordpress";
import type { PostHead } from "@/src/data/news/wordpressPost";

import type { NewsCache } from "./newsCache";
import { createBatchFetcher } from "./postBatches";
import { type RefreshJob, reportIfFailed } from "./refreshJob";

/** Brings saved stories up to the revisions that WordPress lists. */
export type PostUpdater = {
  /** Those of the heads whose posts are not saved as they now stand. */
  outdated(heads: PostHead[]): PostHead[];
  /** Fetches what is outdated, in order. Posts that failed in an earlier refresh come last. */
  update(heads: PostHead[]): Promise<void>;
  /** The posts that failed in this refresh. */
  failures: Map<string, SourceError>;
};

export const storiesByPostId = (cache: NewsCache): Map<string | undefined, Story> =>
  new Map(
    cache
      .stories()
      .filter(isFromApi)
      .map((story) => [postIdOf(story), story]),
  );

export function createPostUpdater(job: RefreshJob, site: WordPress, cache: NewsCache): PostUpdater {
  const { state } = cache;
  const { lists = {}, failedIds: failedBefore = [] } = state;
  const failures: PostUpdater["failures"] = new Map();
  /** The `modified_gmt` that each post was listed with. A post is asked for once in a refresh. */
  const requestedRevisions = new Map<string, string>();

  function outdated(heads: PostHead[]): PostHead[] {
    const saved = storiesByPostId(cache);
    const corrections = correctionsOf(lists, cache.stories());
    return heads.filter(({ id, modified_gmt = "" }) => {
      const story = saved.get(id);
      // A stale listing gives an earlier time than the saved one, which is no reason to fetch.
      const isCurrent =
        story?.revision &&
        story.revision >= modified_gmt &&
        story.revision.endsWith(listsDigest(lists, story.termIds, corrections.get(story.id))) &&
        cache.hasCurrentBody(story);
      return !isCurrent && !cache.isUnshowable(id, modified_gmt);
    });
  }

  function onFailure(id: string, error: SourceError): void {
    failures.set(id, error);
    state.failedIds = [...(state.failedIds ?? []).filter((other) => other !== id), id];
    job.onProblem?.(problemText.skipped(id, error.message));
  }

  async function fetchBatch(ids: string[]): Promise<void> {
    if (cache.isFull()) return;
    const reply = await site.postsByIds(ids, lists);
    // A page cache can answer with other posts, or with a copy from before the listed edit.
    const isAsListed = (id: string, modified = ""): boolean =>
      ids.includes(id) && modified >= (requestedRevisions.get(id) ?? "");
    const entries = reply.entries.filter(({ id, revision }) => isAsListed(id, revision));
    const locked = reply.locked.filter(({ id, modified_gmt }) => isAsListed(id, modified_gmt));
    const answered = [...entries, ...locked].map(({ id }) => id);
    const missing = new SourceError(problemText.postMissing);
    if (answered.length === 0) throw missing;

    const notCleaned = await cache.save(identifyPosts(entries, cache.stories(), lists));
    for (const { id } of locked) cache.remove(storiesByPostId(cache).get(id)?.id ?? id);
    const unshowable = [...locked.map(({ id }) => id), ...notCleaned.map(({ postId }) => postId)];
    for (const id of unshowable) if (id) cache.noteUnshowable(id, requestedRevisions.get(id));
    state.failedIds = state.failedIds?.filter((id) => !answered.includes(id));
    for (const id of ids) if (!answered.includes(id)) onFailure(id, missing);
  }

  const options = { fetchBatch, checkSite: () => site.heads(1), onPostFailure: onFailure };
  const fetchInBatches = createBatchFetcher(options);

  async function update(heads: PostHead[]): Promise<void> {
    const wanted = outdated(heads.filter(({ id }) => !requestedRevisions.has(id)));
    for (const { id, modified_gmt = "" } of wanted) requestedRevisions.set(id, modified_gmt);
    const ids = new Set(wanted.map(({ id }) => id));
    await fetchInBatches([...ids].filter((id) => !failedBefore.includes(id)));
    const retry = createBatchFetcher({ ...options, firstSize: 1 });
    await reportIfFailed(job, problemText.posts, retry(failedBefore.filter((id) => ids.has(id))));
  }

  return { outdated, update, failures };
}
