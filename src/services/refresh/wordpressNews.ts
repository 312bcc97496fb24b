import { problemText } from "@/constants/strings/problems";
import { messageOf } from "@/src/data/network/http";
import { toArticles } from "@/src/data/news/article";
import { TRENDING_SPAN_MS } from "@/src/data/news/story";
import { type Head, type Posts, wordPress } from "@/src/data/news/wordpress";
import { toIso } from "@/src/data/time/days";

import type { Job } from "./job";
import { openNewsCacheWriter } from "./newsCacheWriter";

const FIRST_PAGE = 10;
const BATCH = 50;

/** Lists ids and revisions, then fetches only the differences, saving each batch as it comes. */
export async function refreshWordPress(job: Job): Promise<void> {
  const { city, get, now, onProblem } = job;
  const site = wordPress(city.newsroom.url, get, onProblem);
  const cache = await openNewsCacheWriter(job);
  const { stories, before } = cache;
  const checkedAt = toIso(now);

  async function keep({ entries, lockedIds }: Posts): Promise<void> {
    for (const id of lockedIds) stories.delete(id);
    await cache.save(await toArticles(entries, cache.context), { checkedAt });
  }

  if (stories.size === 0) await keep(await site.newest(FIRST_PAGE));

  const [listing, ranking] = await Promise.all([
    site.listing(),
    site.ranking().catch((error: unknown) => {
      onProblem?.(problemText.ranking(messageOf(error)));
      return undefined;
    }),
  ]);

  const heads = new Map([...(ranking ?? []), ...listing.heads].map((head) => [head.id, head]));
  const unshown: Record<string, string> = {};
  const isCurrent = ({ id, modified_gmt: revision }: Head): boolean => {
    if (revision && before.unshown?.[id] === revision) unshown[id] = revision;
    return (
      id in unshown || (cache.holds(id) && (!revision || stories.get(id)?.revision === revision))
    );
  };
  // Newest first, so that a refresh which is cut short has saved what matters most.
  const wanted = [...new Set([...listing.heads, ...(ranking ?? [])].map(({ id }) => id))].filter(
    (id) => !isCurrent(heads.get(id) ?? { id }),
  );
  for (let start = 0; start < wanted.length; start += BATCH) {
    const posts = await site.byIds(wanted.slice(start, start + BATCH));
    for (const id of posts.lockedIds) unshown[id] = heads.get(id)?.modified_gmt ?? "";
    await keep(posts);
  }

  // A ranking that cannot be read is kept, until it is no longer about this week.
  const lapsed = !before.rankedAt || now - Date.parse(before.rankedAt) > TRENDING_SPAN_MS;
  const order = ranking?.map(({ id }) => id).filter((id) => stories.has(id));
  for (const [id, story] of stories) {
    const earlier = lapsed ? undefined : story.trendingRank;
    const trendingRank = order ? order.indexOf(id) + 1 || undefined : earlier;
    if (listing.complete && !heads.has(id) && !trendingRank) stories.delete(id);
    else stories.set(id, { ...story, trendingRank });
  }
  await cache.finish({ checkedAt, unshown, rankedAt: ranking ? checkedAt : before.rankedAt });
}
