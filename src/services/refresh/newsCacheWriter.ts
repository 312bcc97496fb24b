import type { ParseContext } from "@/src/data/news/entry";
import { type Article, type Story, trimStories } from "@/src/data/news/story";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import { BODY_PREFIX, bodySlot, newsSlot, type SavedNews } from "@/src/storage/news";

import type { Job } from "./job";

const BODIES_PER_WRITE = 25;

/** The saved stories, as one refresh changes them. */
export type NewsCacheWriter = {
  before: SavedNews;
  stories: Map<string, Story>;
  context: ParseContext;
  /** Whether the story's body is on disk, and was cleaned by the city's present rules. */
  holds(id: string): boolean;
  /** Saves bodies and then the index, so that no listed story is ever without its text. */
  save(articles: Article[], changes?: Partial<SavedNews>): Promise<void>;
  /** The last save of a successful refresh. It also removes the bodies that nothing lists. */
  finish(changes: Partial<SavedNews>): Promise<void>;
};

export async function openNewsCacheWriter(job: Job): Promise<NewsCacheWriter> {
  const { store, city, now, onProblem, onImageRefused } = job;
  const { newsroom } = city;
  const slot = newsSlot(city);
  const [before, keys] = await Promise.all([store.read(slot), store.keys()]);
  const rules = JSON.stringify([newsroom.imageHosts, newsroom.removeClasses]);
  const stories = new Map(before.stories.map((story) => [story.id, story]));
  const onDisk = new Set(keys.filter((key) => key.startsWith(BODY_PREFIX)));
  const usable = new Set(before.rules === rules ? onDisk : []);
  let saved = before;

  async function writeIndex(changes?: Partial<SavedNews>): Promise<void> {
    await yieldToUI();
    saved = { ...saved, ...changes, stories: trimStories([...stories.values()]) };
    await store.write(slot, saved);
  }

  async function sweep(): Promise<void> {
    const listed = new Set(saved.stories.map(({ id }) => bodySlot(city, id).key));
    await store.remove([...onDisk].filter((key) => !listed.has(key)));
  }

  async function save(articles: Article[], changes?: Partial<SavedNews>): Promise<void> {
    try {
      for (let start = 0; start < articles.length; start += BODIES_PER_WRITE) {
        const batch = articles.slice(start, start + BODIES_PER_WRITE);
        for (const { story } of batch) onDisk.add(bodySlot(city, story.id).key);
        await store.writeMany(batch.map(({ story, body }) => [bodySlot(city, story.id), body]));
        for (const { story } of batch) {
          stories.set(story.id, { ...story, trendingRank: stories.get(story.id)?.trendingRank });
          usable.add(bodySlot(city, story.id).key);
        }
        await yieldToUI();
      }
      await writeIndex(changes);
    } catch (error) {
      // On a full disk, bodies that did not reach the index must not keep their room.
      saved = await store.read(slot);
      await sweep();
      throw error;
    }
  }

  return {
    before,
    stories,
    context: { newsroom, now, known: stories, onProblem, onImageRefused },
    holds: (id) => stories.has(id) && usable.has(bodySlot(city, id).key),
    save,
    async finish(changes) {
      await save([], { ...changes, rules });
      await sweep();
    },
  };
}
