import type { City } from "@/src/data/city/city";
import {
  type SearchableStory,
  type SearchHit,
  searchStories,
  searchTextOf,
} from "@/src/data/search/storySearch";
import { createWordIndex, type WordIndex } from "@/src/data/search/wordIndex";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import type { Database } from "@/src/storage/database";
import { bodySlot, newsSlot } from "@/src/storage/news";

const BODIES_PER_READ = 25;

export type SavedSearch = {
  /** Headline matches first, and each part newest first. */
  searchSaved(query: string): Promise<SearchHit[]>;
  /** Indexes the saved stories, a little at a time. Until it has finished, a search scans them. */
  prepareSearch(): Promise<void>;
};

/** The saved stories at one moment, and their index once `prepareSearch` has finished it. */
type Snapshot = { stories: Promise<SearchableStory[]>; index?: WordIndex<SearchableStory> };

/** Searches the saved stories, whose text it keeps in memory until they change. */
export function createSavedSearch(city: City, database: Database): SavedSearch {
  const news = newsSlot(city);
  const bodyPrefix = bodySlot(city, "").key;
  const byId = new Map<string, SearchableStory>();
  let current: Snapshot | undefined;

  database.subscribe((key) => {
    if (key === undefined) byId.clear();
    else if (key.startsWith(bodyPrefix)) byId.delete(key.slice(bodyPrefix.length));
    else if (key !== news.key) return;
    current = undefined;
  });

  async function readStories(): Promise<SearchableStory[]> {
    const store = database.open();
    const { stories } = await store.read(news);
    // A body is saved before its story, so text that was read in between has the old headline.
    const changed = stories.filter(({ id, fetchedAt, revision }) => {
      const known = byId.get(id)?.story;
      return known?.fetchedAt !== fetchedAt || known.revision !== revision;
    });
    for (let start = 0; start < changed.length; start += BODIES_PER_READ) {
      const batch = changed.slice(start, start + BODIES_PER_READ);
      const bodies = await store.readMany(batch.map(({ id }) => bodySlot(city, id)));
      batch.forEach((story, at) =>
        byId.set(story.id, { story, text: searchTextOf(story, bodies[at]) }),
      );
      await yieldToUI();
    }
    return stories.map((story) => ({
      story,
      text: byId.get(story.id)?.text ?? searchTextOf(story, null),
    }));
  }

  const currentSnapshot = (): Snapshot =>
    (current ??= {
      stories: readStories().catch((error: unknown) => {
        current = undefined;
        throw error;
      }),
    });

  return {
    async searchSaved(query) {
      const snapshot = currentSnapshot();
      return searchStories(await snapshot.stories, query, snapshot.index);
    },

    async prepareSearch() {
      const snapshot = currentSnapshot();
      const index = createWordIndex<SearchableStory>();
      for (const story of await snapshot.stories) {
        await yieldToUI();
        if (snapshot !== current || snapshot.index) return;
        index.add(story, story.text.folded);
      }
      snapshot.index = index;
    },
  };
}
