import { problemText } from "@/constants/strings/problems";
import type { SourceError } from "@/src/data/network/http";
import { assignCorrections, type Newspack } from "@/src/data/news/newspack";
import type { Story } from "@/src/data/news/story";
import { headlinesOf, identifyPosts, postIdOf } from "@/src/data/news/storyIdentity";
import type { WordPress } from "@/src/data/news/wordpress";
import type { Head } from "@/src/data/news/wordpressPost";
import { fingerprint } from "@/src/data/text/text";

import type { RefreshJob } from "./refreshJob";
import type { NewsCacheWriter } from "./newsCacheWriter";
import { createBatchFetcher } from "./postBatches";

/** Brings saved stories up to the revisions that WordPress lists. */
export type PostUpdater = {
  /** Those of the heads whose posts are not saved as they now stand. */
  outdated(heads: Head[]): Head[];
  /** Fetches what is outdated, in order, except the posts that failed in an earlier refresh. */
  update(heads: Head[]): Promise<void>;
  /** Tries those again, starting with one at a time. */
  retryFailed(heads: Head[]): Promise<void>;
  /** The posts that failed alone, longest ago first, with this refresh's errors. */
  failures: Map<string, SourceError | undefined>;
  savedAny(): boolean;
};

export function createPostUpdater(
  job: RefreshJob,
  site: WordPress,
  cache: NewsCacheWriter,
  { sponsors, corrections }: Newspack,
): PostUpdater {
  const failures: PostUpdater["failures"] = new Map(
    cache.state.failedIds?.map((id) => [id, undefined]),
  );
  const asked = new Map<string, Head>();
  const sectionSponsors = sponsors.filter((one) => one.categories.length + one.tags.length > 0);
  let savedAny = false;

  /** A new sponsor of a section, or a correction, changes a story but not its `modified_gmt`. */
  const revisionOf = (modified = "", correctionsHtml: string[] = []): string =>
    sectionSponsors.length + correctionsHtml.length === 0
      ? modified
      : `${modified} ${fingerprint(JSON.stringify([sectionSponsors, correctionsHtml]))}`;

  function outdated(heads: Head[]): Head[] {
    const stories = cache.stories();
    const byPostId = new Map(stories.map((story) => [postIdOf(story), story]));
    const assigned = assignCorrections(corrections, headlinesOf(stories));
    const isCurrent = (story: Story | undefined, modified: string | undefined): boolean =>
      !!story &&
      cache.holds(story) &&
      (!modified || story.revision === revisionOf(modified, assigned.get(story.id)));
    return heads.filter(
      ({ id, modified_gmt }) =>
        !isCurrent(byPostId.get(id), modified_gmt) && !cache.isUnshowable(id, modified_gmt),
    );
  }

  async function fetchBatch(ids: string[]): Promise<void> {
    const { entries, lockedIds, malformedIds } = await site.postsByIds(ids, sponsors);
    const stories = cache.stories();
    for (const story of stories) {
      if (lockedIds.includes(postIdOf(story) ?? "")) cache.remove(story.id);
    }
    const refused = await cache.save(
      identifyPosts(entries, stories, corrections).map((entry) => ({
        ...entry,
        revision: revisionOf(entry.revision, entry.correctionsHtml),
      })),
    );
    const refusedIds = refused.map(({ id, postId }) => postId ?? id);
    for (const id of [...lockedIds, ...malformedIds, ...refusedIds]) {
      cache.markUnshowable(id, asked.get(id)?.modified_gmt);
    }
    for (const id of ids) failures.delete(id);
    savedAny ||= entries.length > refused.length;
  }

  const batchOptions = {
    fetchBatch,
    checkSite: () => site.heads(1),
    onLoneFailure(id: string, error: SourceError): void {
      failures.delete(id);
      failures.set(id, error);
      job.onProblem?.(problemText.skipped(id, error.message));
    },
  };
  const fetchInBatches = createBatchFetcher(batchOptions);

  /** Each post is asked for once in a refresh, even if the reply then lacks it. */
  function takeUnasked(heads: Head[]): string[] {
    const unasked = new Map(heads.filter(({ id }) => !asked.has(id)).map((one) => [one.id, one]));
    for (const [id, head] of unasked) asked.set(id, head);
    return [...unasked.keys()];
  }

  return {
    outdated,
    failures,
    savedAny: () => savedAny,
    update: (heads) =>
      fetchInBatches(takeUnasked(outdated(heads).filter(({ id }) => !failures.has(id)))),

    async retryFailed(heads) {
      const wanted = new Map(outdated(heads).map((head) => [head.id, head]));
      for (const id of failures.keys()) if (!wanted.has(id)) failures.delete(id);
      const ids = takeUnasked([...failures.keys()].flatMap((id) => wanted.get(id) ?? []));
      await createBatchFetcher({ ...batchOptions, firstSize: 1 })(ids);
    },
  };
}
