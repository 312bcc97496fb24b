import type { City } from "@/src/data/city/city";
import { createGet, type Fetch } from "@/src/data/network/http";
import { toArticles } from "@/src/data/news/article";
import { type Article, newestFirst, type Story } from "@/src/data/news/story";
import { type Posts, type WordPress, wordPress } from "@/src/data/news/wordpress";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import { fold, matchesAll, queryWords } from "@/src/data/search/search";
import { escapeHtml } from "@/src/data/text/text";
import type { Database } from "@/src/storage/database";
import { bodySlot, newsSlot } from "@/src/storage/news";

const FETCHED_LIMIT = 200;
const BODIES_PER_READ = 25;

/** `more` says that the newsroom has more hits than were asked for. */
export type SearchHits = { stories: Story[]; more: boolean };

export type ArticleRepository = {
  /** A body from this phone alone, with no wait for the network. */
  savedBody(id: string): Promise<Article["body"] | null>;
  /** A saved story, else one fetched by its id; `null` when the newsroom no longer has it. */
  article(id: string): Promise<Article | null>;
  searchSaved(query: string): Promise<Story[]>;
  /** The newsroom's own hits, held to the same rule as saved stories. Absent for a plain feed. */
  searchArchive?: (query: string) => Promise<SearchHits>;
  searchNewsroom?: (query: string) => Promise<Story[]>;
};

export const searchableText = (title: string, body: Article["body"] | null): string =>
  fold(`${title}\n${body?.prose ?? ""}\n${body?.aside ?? ""}`);

/** Stories for the reader, the playlist and search. */
export function createArticleRepository(
  city: City,
  database: Database,
  fetch: Fetch,
  now: () => number,
): ArticleRepository {
  const { newsroom } = city;
  /** Stories fetched by a search or a link. They stay outside the saved 200. */
  const fetchedArticles = new Map<string, Article>();
  const searchTexts = new Map<string, string>();
  const bodyPrefix = bodySlot(city, "").key;

  database.subscribe((key) => {
    if (key?.startsWith(bodyPrefix)) searchTexts.delete(key.slice(bodyPrefix.length));
    if (key !== undefined) return;
    searchTexts.clear();
    fetchedArticles.clear();
  });

  async function fetchArticles(ask: (site: WordPress) => Promise<Posts>): Promise<Article[]> {
    const { signal } = database.open();
    const { entries } = await ask(wordPress(newsroom.url, createGet(fetch, signal)));
    const articles = await toArticles(entries, { newsroom, now: now() });
    for (const article of signal.aborted ? [] : articles) {
      fetchedArticles.delete(article.story.id);
      fetchedArticles.set(article.story.id, article);
    }
    for (const id of [...fetchedArticles.keys()].slice(0, -FETCHED_LIMIT))
      fetchedArticles.delete(id);
    return articles;
  }

  async function savedBody(id: string): Promise<Article["body"] | null> {
    const store = database.open();
    const body = await store.read(bodySlot(city, id));
    // With a damaged record out of the way, the next refresh fetches the story again.
    if (!body) await store.remove([bodySlot(city, id).key]).catch(() => undefined);
    return body ?? fetchedArticles.get(id)?.body ?? null;
  }

  const savedStories = async (): Promise<Story[]> =>
    (await database.open().read(newsSlot(city))).stories;

  async function searchArchive(query: string): Promise<SearchHits> {
    let more = false;
    const words = queryWords(query);
    if (words.length === 0) return { stories: [], more };
    // WordPress reads quotes and a leading hyphen as operators.
    const hits = await fetchArticles(async (site) => {
      const posts = await site.search(query.replace(/["“”]|(^|\s)-+/g, " ").trim());
      more = posts.more;
      return posts;
    });
    const matching = hits.filter(({ story, body }) =>
      matchesAll(searchableText(story.title, body), words),
    );
    return { stories: newestFirst(matching.map(({ story }) => story)), more };
  }

  return {
    savedBody,
    searchArchive: newsroom.kind === "wordpress" ? searchArchive : undefined,
    searchNewsroom:
      newsroom.kind === "wordpress"
        ? async (query) => (await searchArchive(query)).stories
        : undefined,

    async article(id) {
      const [stories, body] = await Promise.all([savedStories(), savedBody(id)]);
      const story = stories.find((one) => one.id === id) ?? fetchedArticles.get(id)?.story;
      if (story && body) return { story, body };
      const summary = story && {
        story,
        body: { html: `<p>${escapeHtml(story.excerpt)}</p>`, prose: story.excerpt, aside: "" },
      };
      if (newsroom.kind !== "wordpress" || !/^\d+$/.test(id)) return summary ?? null;
      try {
        const found = await fetchArticles((site) => site.byIds([id]));
        return found.find((article) => article.story.id === id) ?? summary ?? null;
      } catch (error) {
        if (summary) return summary;
        throw error;
      }
    },

    async searchSaved(query) {
      const words = queryWords(query);
      const stories = words.length > 0 ? await savedStories() : [];
      const unread = stories.filter(({ id }) => !searchTexts.has(id));
      for (let start = 0; start < unread.length; start += BODIES_PER_READ) {
        const batch = unread.slice(start, start + BODIES_PER_READ);
        const bodies = await database.open().readMany(batch.map(({ id }) => bodySlot(city, id)));
        batch.forEach(({ id, title }, at) =>
          searchTexts.set(id, searchableText(title, bodies[at])),
        );
        await yieldToUI();
      }
      return stories.filter(({ id }) => matchesAll(searchTexts.get(id) ?? "", words));
    },
  };
}
