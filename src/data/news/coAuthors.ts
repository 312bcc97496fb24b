// Co-Authors Plus names a post's authors only when it is asked about that post.
import { hasStatus, isApiClosed } from "./wordpressErrors";
import { pluginBylineOf, type Post } from "./wordpressPost";

const REQUESTS_AT_ONCE = 4;

export type CoAuthorLookup = {
  /** Finds out whether the site has the plugin, while the first posts are still on their way. */
  prefetch(postId: string): void;
  /** Each post's authors. The list is empty for a post that names them itself. */
  namesOf(posts: Post[]): Promise<string[][]>;
};

export function createCoAuthorLookup(ask: (postId: string) => Promise<string[]>): CoAuthorLookup {
  /** By post id, and by author terms, so that posts with the same authors share a request. */
  const namesByKey = new Map<string, string[]>();
  let hasPlugin = true;
  let firstLookup: Promise<unknown> | undefined;

  async function lookUp(id: string, terms: number[] = []): Promise<string[]> {
    const key = terms.length > 0 ? `terms ${terms.join()}` : id;
    try {
      if (hasPlugin)
        namesByKey.set(key, namesByKey.get(key) ?? namesByKey.get(id) ?? (await ask(id)));
    } catch (error) {
      // With no answer, the post fails and is tried again, rather than naming its uploader.
      if (!isApiClosed(error) && !hasStatus(error, 500)) throw error;
      hasPlugin = namesByKey.size > 0;
    }
    return namesByKey.get(key) ?? [];
  }

  return {
    prefetch(postId) {
      firstLookup ??= lookUp(postId).catch(() => undefined);
    },

    async namesOf(posts) {
      const unnamed = posts.filter((post) => !pluginBylineOf(post));
      const names = new Map<Post, string[]>();
      if (unnamed.length > 0) await firstLookup;
      while (unnamed.length > 0) {
        const asked = unnamed.splice(0, names.size === 0 ? 1 : REQUESTS_AT_ONCE);
        await Promise.all(
          asked.map(async (post) => names.set(post, await lookUp(post.id, post.coauthors))),
        );
      }
      return posts.map((post) => names.get(post) ?? []);
    },
  };
}
