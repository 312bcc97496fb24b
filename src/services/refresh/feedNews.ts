import { xmlOf } from "@/src/data/network/http";
import { toArticles } from "@/src/data/news/article";
import { publishedTime } from "@/src/data/news/storyDates";
import { isLocked, readFeed } from "@/src/data/news/feed";
import { STORY_LIMIT } from "@/src/data/news/story";
import { toIso } from "@/src/data/time/days";

import type { Job } from "./job";
import { openNewsCacheWriter } from "./newsCacheWriter";

const FIRST_PAGE = 10;
const VALIDATORS = { etag: "If-None-Match", "last-modified": "If-Modified-Since" };

/** Merges a feed into the saved stories. A feed is short, so absence from it deletes nothing. */
export async function refreshFeed(job: Job): Promise<void> {
  const { city, get, now } = job;
  const cache = await openNewsCacheWriter(job);
  const { before, context } = cache;
  const checkedAt = toIso(now);

  // "Not modified" is no help when something saved needs fetching again.
  const whole = before.stories.length > 0 && before.stories.every(({ id }) => cache.holds(id));
  const reply = await get(city.newsroom.url, { headers: whole ? before.validators : undefined });
  if (reply.status === 304) return cache.finish({ checkedAt });

  const all = await readFeed(await xmlOf(reply), city.newsroom.url, city.timeZone);
  for (const { id } of all.filter(isLocked)) cache.stories.delete(id);
  // Of a story that is listed twice, the newer copy is kept.
  const seen = new Set<string>();
  const entries = all
    .filter((entry) => !isLocked(entry))
    .map((entry, place) => ({ entry, place, time: publishedTime(entry, context) }))
    .sort((a, b) => b.time - a.time || a.place - b.place)
    .filter(({ entry }) => !seen.has(entry.id) && seen.add(entry.id))
    .slice(0, STORY_LIMIT)
    .map(({ entry }) => entry);
  for (const batch of [entries.slice(0, FIRST_PAGE), entries.slice(FIRST_PAGE)]) {
    if (batch.length > 0) await cache.save(await toArticles(batch, context), { checkedAt });
  }

  const validators: Record<string, string> = {};
  for (const [given, sent] of Object.entries(VALIDATORS)) {
    const value = reply.headers.get(given);
    if (value) validators[sent] = value;
  }
  await cache.finish({ checkedAt, validators });
}
