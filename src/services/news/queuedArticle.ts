import type { City } from "@/src/data/city/city";
import type { Article } from "@/src/data/news/story";
import { escapeHtml } from "@/src/data/text/text";
import { toIso } from "@/src/data/time/days";
import type { Store } from "@/src/storage/database";
import {
  playbackPositionSlot,
  queueProseSlot,
  type StoryProse,
} from "@/src/storage/playbackPosition";

function htmlOf({ prose, headings = [] }: StoryProse): string {
  const blocks = prose.split("\n").map((line, index) => {
    const tag = headings.includes(index) ? "h2" : "p";
    return `<${tag}>${escapeHtml(line)}</${tag}>`;
  });
  return blocks.join("");
}

/** A story that only the playlist holds, such as an old search hit, from its copy of the text. */
export async function readQueuedArticle(
  store: Store,
  city: City,
  id: string,
  now: number,
): Promise<Article | undefined> {
  const position = await store.read(playbackPositionSlot(city));
  // A queued story that is neither saved nor `unsaved` has been withdrawn.
  const queued = position?.queue.find((story) => story.id === id && story.unsaved);
  if (!queued) return undefined;
  const copy = (await store.read(queueProseSlot(city))).find((one) => one.id === id);
  if (!copy) return undefined;
  const fetchedAt = toIso(now);
  return {
    // A place saved by an earlier release has no address or date for its stories.
    story: { url: city.newsroom.url, excerpt: "", publishedAt: fetchedAt, fetchedAt, ...queued },
    body: { html: htmlOf(copy), prose: copy.prose, headings: copy.headings, aside: "" },
  };
}
