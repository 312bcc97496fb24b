// What a WordPress site has published, and what it has withdrawn.
import { SourceError } from "@/src/data/network/http";
import { STORY_LIMIT, trimStories } from "@/src/data/news/story";
import { isFromApi, postIdOf } from "@/src/data/news/storyIdentity";
import { MAX_PAGE_SIZE, type PostHeads, type WordPress } from "@/src/data/news/wordpress";
import { slugOf } from "@/src/data/news/wordpressAddress";
import { hasStatus } from "@/src/data/news/wordpressErrors";
import type { PostHead } from "@/src/data/news/wordpressPost";

import type { NewsCache } from "./newsCache";
import type { PostUpdater } from "./wordpressPosts";

const MIN_PAGE_SIZE = MAX_PAGE_SIZE / 4;
/** Membership plugins hide rows that the total still counts. With more missing, a page was short. */
const HIDDEN_ROWS_ALLOWED = 5;

/** `error` is what ended the listing early. */
export type Listing = { heads: PostHead[]; isWhole: boolean; error?: SourceError };

/** The newest 200, of which `newest` is the start. A page that fails is asked for in halves. */
export async function listPosts(site: WordPress, newest: PostHeads): Promise<Listing> {
  const heads = new Map(newest.heads.map((head) => [head.id, head]));
  const expected = Math.min(newest.total || STORY_LIMIT, STORY_LIMIT);
  for (let read = 0, size = MAX_PAGE_SIZE; read < expected && heads.size < expected;) {
    try {
      const page = await site.heads(size, read / size + 1);
      for (const head of page.heads) heads.set(head.id, head);
      read += size;
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      // WordPress answers 400 past the last page.
      if (hasStatus(error, 400) && read > 0) break;
      size /= 2;
      if (size < MIN_PAGE_SIZE) return { heads: [...heads.values()], isWhole: false, error };
    }
  }
  const isWhole = !newest.total || expected - heads.size <= HIDDEN_ROWS_ALLOWED;
  return { heads: [...heads.values()], isWhole };
}

/** Returns the ids that are gone. Only an empty reply proves that: others may be cut short. */
async function findWithdrawnIds(
  site: WordPress,
  ids: string[],
  published: PostHead[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  if (ids.length <= MAX_PAGE_SIZE) {
    const { heads, total } = await site.headsByIds(ids);
    // A page cache may answer with any other page.
    if (!heads.every(({ id }) => ids.includes(id))) return [];
    published.push(...heads);
    const missing = ids.filter((id) => !heads.some((head) => head.id === id));
    if (heads.length > 0) return findWithdrawnIds(site, missing, published);
    if (!total) return ids;
    if (total >= ids.length) return [];
  }
  // Too many for one request, or a hidden post is counted among them.
  const half = Math.ceil(ids.length / 2);
  const gone = await findWithdrawnIds(site, ids.slice(0, half), published);
  return gone.concat(await findWithdrawnIds(site, ids.slice(half), published));
}

/** Looks up the saved stories that the listing lacks, and removes those that are gone. */
export async function dropWithdrawn(
  site: WordPress,
  cache: NewsCache,
  posts: PostUpdater,
  listed: PostHead[],
): Promise<void> {
  const listedIds = new Set(listed.map(({ id }) => id));
  const savedIds = trimStories(cache.stories()).flatMap((story) => postIdOf(story) ?? []);
  const unlistedIds = [...new Set(savedIds)].filter((id) => !listedIds.has(id));
  const published: PostHead[] = [];
  const gone = await findWithdrawnIds(site, unlistedIds, published);
  await posts.update(published);

  for (const story of trimStories(cache.stories())) {
    const postId = postIdOf(story) ?? "";
    // The feed gave this story and no post has matched it, so its post id may be wrong or missing.
    const slug = isFromApi(story) || posts.failures.has(postId) ? undefined : slugOf(story.url);
    if (slug) {
      const { heads, total } = await site.headsBySlug(slug);
      if (heads.length > 1 || total > heads.length) continue;
      // Either it is gone, or its post is already saved as another story.
      if (posts.outdated(heads).length === 0) cache.remove(story.id);
      await posts.update(heads);
    } else if (gone.includes(postId)) cache.remove(story.id);
  }
}
