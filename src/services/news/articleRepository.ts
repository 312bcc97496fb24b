import type { City } from "@/src/data/city/city";
import { createGet, type Fetch, FormatError, SourceError } from "@/src/data/network/http";
import { toArticles } from "@/src/data/news/article";
import { identifyPosts, type SiteLists } from "@/src/data/news/siteLists";
import { isOlderRevision } from "@/src/data/news/revisions";
import { type Article, type Body, excerptAsArticle, type Story } from "@/src/data/news/story";
import { isPostId, postIdOf } from "@/src/data/news/storyIdentity";
import { storyWithId } from "@/src/data/news/storyLinks";
import type { Posts } from "@/src/data/news/wordpress";
import { type SearchHit, searchStories, searchTextOf } from "@/src/data/search/storySearch";
import { stemmedQuery } from "@/src/data/search/wordForms";
import type { Database } from "@/src/storage/database";
import { bodySlot, newsroomStateSlot, newsSlot } from "@/src/storage/news";

import { type Archive, NEWSROOM_KINDS } from "../refresh/newsrooms";
import { readQueuedArticle } from "./queuedArticle";
import { createSavedSearch, type SavedSearch } from "./savedSearch";

const FETCHED_LIMIT = 200;

/** `more` says that the newsroom has more hits than were asked for. */
export type ArchiveHits = { hits: SearchHit[]; more: boolean };

export type ArticleRepository = SavedSearch & {
  /** A body from this phone alone, with no wait for the network. */
  savedBody(id: string): Promise<Body | null>;
  /**
   * A saved story, else one fetched by its id; `null` when the newsroom no longer has it. Before
   * the newsroom is asked, `showMeanwhile` is given whatever copy the phone has.
   */
  article(id: string, showMeanwhile?: (copy: Article) => void): Promise<Article | null>;
  /** The newsroom's own hits, held to the same rule as saved stories. Absent for a plain feed. */
  searchArchive?: (query: string) => Promise<ArchiveHits>;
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
  /**
   * Stories fetched by a search or a link, which stay outside the saved 200. Each is the newest
   * text that the app holds, since it is dropped when a refresh writes or removes the same story.
   */
  const fetchedArticles = new Map<string, Article>();
  const bodyPrefix = bodySlot(city, "").key;

  database.subscribe((key) => {
    if (key === undefined) fetchedArticles.clear();
    else if (key.startsWith(bodyPrefix)) fetchedArticles.delete(key.slice(bodyPrefix.length));
  });

  const savedStories = async (): Promise<Story[]> =>
    (await database.open().read(newsSlot(city))).stories;

  /** Caches a fetched story and returns the newest copy, or nothing if the saved one is newer. */
  function keepFetched({ story, body }: Article, saved: Story | undefined): Article | undefined {
    const earlier = fetchedArticles.get(story.id);
    if (isOlderRevision(story, earlier?.story ?? saved)) return earlier;
    const article = { story: { ...story, arrivedAt: saved?.arrivedAt }, body };
    fetchedArticles.delete(story.id);
    fetchedArticles.set(story.id, article);
    const [oldestId] = fetchedArticles.keys();
    if (fetchedArticles.size > FETCHED_LIMIT) fetchedArticles.delete(oldestId);
    return article;
  }

  async function fetchArticles(
    ask: (archive: Archive, lists: SiteLists) => Promise<Posts>,
  ): Promise<{ articles: Article[]; more: boolean }> {
    if (!openArchive) return { articles: [], more: false };
    const store = database.open();
    const { lists = {} } = await store.read(newsroomStateSlot(city));
    const archive = openArchive(newsroom.url, createGet(fetch, store.signal));
    const { entries, more } = await ask(archive, lists);
    const posts = identifyPosts(entries, await savedStories(), lists);
    const cleaned = await toArticles(posts, { newsroom, now: now() });
    // Read again, since a refresh may have saved a correction while these were cleaned.
    const saved = new Map((await savedStories()).map((story) => [story.id, story]));
    const articles = (store.signal.aborted ? [] : cleaned).flatMap(
      (article) => keepFetched(article, saved.get(article.story.id)) ?? [],
    );
    return { articles, more };
  }

  /** Has the next refresh fetch a story again. Its body is left alone: it may be written by now. */
  const refetchAtNextRefresh = (id: string): Promise<unknown> =>
    database.open().update(newsSlot(city), (news) => {
      if (!news.stories.some((story) => story.id === id && story.cleanedWith)) return news;
      const stories = news.stories.map((story) =>
        story.id === id ? { ...story, cleanedWith: undefined } : story,
      );
      return { ...news, stories };
    });

  async function readBody(id: string): Promise<Body | null> {
    const body = await database.open().read(bodySlot(city, id));
    if (!body) await refetchAtNextRefresh(id).catch(() => undefined);
    return body;
  }

  async function searchArchive(query: string): Promise<ArchiveHits> {
    const ask = (words: string): ReturnType<typeof fetchArticles> =>
      fetchArticles((archive, lists) => archive.search(words, lists));
    const typed = await ask(query);
    // A stem also finds unrelated words, which could crowd out the typed ones if it were sent alone.
    const stems = typed.more ? undefined : stemmedQuery(query);
    const stemmed = stems ? await ask(stems).catch(() => typed) : typed;
    const found = new Map(
      [...typed.articles, ...stemmed.articles].map((one) => [one.story.id, one]),
    );
    const stories = [...found.values()].map(({ story, body }) => ({
      story,
      text: searchTextOf(story, body),
    }));
    return { hits: searchStories(stories, query), more: stemmed.more };
  }

  return {
    ...createSavedSearch(city, database),
    searchArchive: openArchive ? searchArchive : undefined,
    savedBody: async (id) => fetchedArticles.get(id)?.body ?? readBody(id),

    async article(id, showMeanwhile) {
      const story = storyWithId(id, await savedStories());
      const storyId = story?.id ?? id;
      const fetched = fetchedArticles.get(storyId);
      if (story && fetched) return fetched;
      const body = story && (await readBody(storyId));
      if (story && body) return { story, body };

      // No refresh keeps these copies up to date, so the newsroom is asked when it can be.
      const summary = story && excerptAsArticle(story);
      const copy =
        fetched ?? summary ?? (await readQueuedArticle(database.open(), city, id, now()));
      const postId = story ? postIdOf(story) : id;
      if (!openArchive || !postId || !isPostId(postId)) return copy ?? null;
      if (copy) showMeanwhile?.(copy);
      try {
        const { articles } = await fetchArticles(async (archive, lists) => {
          const posts = await archive.postsByIds([postId], lists);
          // A broken reply is a failure to try again, and no sign that the story was withdrawn.
          if (posts.unreadable > 0) throw new FormatError("a whole post");
          return posts;
        });
        const found = articles.find((article) => article.story.id === storyId);
        if (!found) fetchedArticles.delete(storyId);
        return found ?? summary ?? null;
      } catch (error) {
        if (copy && error instanceof SourceError) return copy;
        throw error;
      }
    },
  };
}
