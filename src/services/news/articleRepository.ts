import type { City } from "@/src/data/city/city";
import { createGet, type Fetch, SourceError } from "@/src/data/network/http";
import { toArticles } from "@/src/data/news/article";
import { NO_NEWSPACK, type Sponsor } from "@/src/data/news/newspack";
import {
  type Article,
  type Body,
  excerptAsArticle,
  newestFirst,
  type Story,
} from "@/src/data/news/story";
import { identifyPosts, isPostId, postIdOf } from "@/src/data/news/storyIdentity";
import type { Posts } from "@/src/data/news/wordpress";
import { matchesAll, queryWords, searchTextOf } from "@/src/data/search/search";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import type { Database } from "@/src/storage/database";
import { bodySlot, newsroomStateSlot, newsSlot } from "@/src/storage/news";

import { type Archive, NEWSROOM_KINDS } from "../refresh/newsrooms";

const FETCHED_LIMIT = 200;
const BODIES_PER_READ = 25;

/** `more` says that the newsroom has more hits than were asked for. */
export type SearchHits = { stories: Story[]; more: boolean };

export type ArticleRepository = {
  /** A body from this phone alone, with no wait for the network. */
  savedBody(id: string): Promise<Body | null>;
  /** A saved story, else one fetched by its id; `null` when the newsroom no longer has it. */
  article(id: string): Promise<Article | null>;
  searchSaved(query: string): Promise<Story[]>;
  /** The newsroom's own hits, held to the same rule as saved stories. Absent for a plain feed. */
  searchArchive?: (query: string) => Promise<SearchHits>;
};

/** Stories for the reader, the playlist and search. */
export function createArticleRepository(
  city: City,
  database: Database,
  fetch: Fetch,
  now: () => number,
): ArticleRepository {
  const { newsroom } = city;
  const { openArchive } = NEWSROOM_KINDS[newsroom.kind];
  /** Stories fetched by a search or a link. They stay outside the saved 200. */
  const fetchedArticles = new Map<string, Article>();
  /** With the story that each was made from, since a body is saved before its story. */
  const searchTexts = new Map<string, { story: Story; text: string }>();
  const bodyPrefix = bodySlot(city, "").key;

  database.subscribe((key) => {
    for (const copies of [fetchedArticles, searchTexts]) {
      if (key === undefined) copies.clear();
      else if (key.startsWith(bodyPrefix)) copies.delete(key.slice(bodyPrefix.length));
    }
  });

  const savedStories = async (): Promise<Story[]> =>
    (await database.open().read(newsSlot(city))).stories;

  async function fetchArticles(
    ask: (archive: Archive, sponsors: Sponsor[]) => Promise<Posts>,
  ): Promise<{ articles: Article[]; more: boolean }> {
    if (!openArchive) return { articles: [], more: false };
    const store = database.open();
    const { newspack = NO_NEWSPACK } = await store.read(newsroomStateSlot(city));
    const archive = openArchive(newsroom.url, createGet(fetch, store.signal));
    const { entries, more } = await ask(archive, newspack.sponsors);
    const posts = identifyPosts(entries, await savedStories(), newspack.corrections);
    const articles = await toArticles(posts, { newsroom, now: now() });
    for (const article of store.signal.aborted ? [] : articles) {
      fetchedArticles.delete(article.story.id);
      fetchedArticles.set(article.story.id, article);
    }
    for (const id of [...fetchedArticles.keys()].slice(0, -FETCHED_LIMIT)) {
      fetchedArticles.delete(id);
    }
    return { articles, more };
  }

  /** Has the next refresh fetch a story again. Its body is left alone: it may be written by now. */
  const markDamaged = (id: string): Promise<unknown> =>
    database.open().update(newsSlot(city), (news) => {
      if (!news.stories.some((story) => story.id === id && story.cleanedWith)) return news;
      const stories = news.stories.map((story) =>
        story.id === id ? { ...story, cleanedWith: undefined } : story,
      );
      return { ...news, stories };
    });

  async function readBody(id: string): Promise<Body | null> {
    const body = await database.open().read(bodySlot(city, id));
    if (!body) await markDamaged(id).catch(() => undefined);
    return body;
  }

  async function searchArchive(query: string): Promise<SearchHits> {
    const words = queryWords(query);
    if (words.length === 0) return { stories: [], more: false };
    const { articles, more } = await fetchArticles((archive, sponsors) =>
      archive.search(query, sponsors),
    );
    const hits = articles.filter(({ story, body }) => matchesAll(searchTextOf(story, body), words));
    return { stories: newestFirst(hits.map(({ story }) => story)), more };
  }

  return {
    savedBody: async (id) => (await readBody(id)) ?? fetchedArticles.get(id)?.body ?? null,
    searchArchive: openArchive ? searchArchive : undefined,

    async article(id) {
      const story = (await savedStories()).find((one) => one.id === id || one.postId === id);
      const body = story && (await readBody(story.id));
      if (story && body) return { story, body };
      const summary = story && excerptAsArticle(story);
      const postId = story ? postIdOf(story) : id;
      if (!postId || !isPostId(postId)) return summary ?? null;
      // What a search fetched may have been corrected or withdrawn since, so it is only a fallback.
      const storyId = story?.id ?? id;
      const earlier = fetchedArticles.get(storyId);
      try {
        const { articles } = await fetchArticles((archive, sponsors) =>
          archive.postsByIds([postId], sponsors),
        );
        const found = articles.find((article) => article.story.id === storyId);
        if (!found) fetchedArticles.delete(storyId);
        return found ?? summary ?? null;
      } catch (error) {
        const fallback = earlier ?? summary;
        if (fallback && error instanceof SourceError) return fallback;
        throw error;
      }
    },

    async searchSaved(query) {
      const words = queryWords(query);
      const stories = words.length > 0 ? await savedStories() : [];
      const unread = stories.filter(({ id, fetchedAt, revision }) => {
        const known = searchTexts.get(id)?.story;
        return known?.fetchedAt !== fetchedAt || known.revision !== revision;
      });
      for (let start = 0; start < unread.length; start += BODIES_PER_READ) {
        const batch = unread.slice(start, start + BODIES_PER_READ);
        const bodies = await database.open().readMany(batch.map(({ id }) => bodySlot(city, id)));
        batch.forEach((story, at) =>
          searchTexts.set(story.id, { story, text: searchTextOf(story, bodies[at]) }),
        );
        await yieldToUI();
      }
      return stories.filter(({ id }) => matchesAll(searchTexts.get(id)?.text ?? "", words));
    },
  };
}
