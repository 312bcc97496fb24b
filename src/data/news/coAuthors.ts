import PQueue from "p-queue";

import { hasStatus, isApiClosed } from "./wordpressErrors";
import { pluginBylineOf, type Post } from "./wordpressPost";

const REQUESTS_AT_ONCE = 4;

/**
 * Co-Authors Plus names a post's authors only when asked about that post. The first answer shows
 * whether the site has the plugin, and posts with the same author terms share one.
 */
export function createCoAuthorLookup(
  ask: (postId: string) => Promise<string[]>,
): (post: Post) => Promise<string[]> {
  const queue = new PQueue({ concurrency: 1 });
  const names = new Map<string, string[]>();
  let hasPlugin = true;

  async function lookUp({ id, coauthors }: Post): Promise<string[]> {
    const key = coauthors?.length ? `terms ${coauthors.join()}` : id;
    try {
      if (hasPlugin && !names.has(key)) names.set(key, await ask(id));
    } catch (error) {
      // With no answer, the post fails and is tried again, rather than naming its uploader.
      if (!isApiClosed(error) && !hasStatus(error, 500)) {
        queue.clear();
        throw error;
      }
      hasPlugin = names.size > 0;
    }
    queue.concurrency = REQUESTS_AT_ONCE;
    return names.get(key) ?? [];
  }
  return async (post) => (pluginBylineOf(post) ? [] : queue.add(() => lookUp(post)));
}
