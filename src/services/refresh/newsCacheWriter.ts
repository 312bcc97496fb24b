import { CLEANING_VERSION, recleanArticle, toArticles } from "@/src/data/news/article";
import type { ParseContext } from "@/src/data/news/entry";
import {
  type Article,
  type Body,
  excerptAsArticle,
  latestOf,
  newestFirst,
  RANKING_LIMIT,
  type Story,
  STORY_LIMIT,
  TRENDING_SPAN_MS,
  trimStories,
} from "@/src/data/news/story";
import { ownTimeOf, redate } from "@/src/data/news/storyDates";
import type { IncomingEntry } from "@/src/data/news/storyIdentity";
import { fingerprint } from "@/src/data/text/text";
import { toIso } from "@/src/data/time/days";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import { BODY_PREFIX } from "@/src/storage/database";
import { bodySlot, newsroomStateSlot, type NewsroomState, newsSlot } from "@/src/storage/news";

import { isFresh, type RefreshJob } from "./refreshJob";

const BODIES_PER_WRITE = 25;
const UNSHOWABLE_LIMIT = STORY_LIMIT + RANKING_LIMIT;

/** The saved stories, as one refresh changes them. */
export type NewsCacheWriter = {
  /** As the refresh before this one left it. */
  state: NewsroomState;
  /** Whether that refresh left nothing to do, so that an unchanged source need not be read. */
  wasUpToDate: boolean;
  /** Newest first, with any that this refresh has pushed past the limit: they may yet be kept. */
  stories(): Story[];
  /** Whether the story's body is on disk, and was cleaned by the present rules. */
  holds(story: Story): boolean;
  readBody(id: string): Promise<Body | null>;
  isUnshowable(sourceId: string, revision: string | undefined): boolean;
  markUnshowable(sourceId: string, revision: string | undefined): void;
  /**
   * Cleans and saves bodies and then the index, so that no listed story is ever without its text.
   * Gives back the entries that could not be cleaned.
   */
  save(entries: IncomingEntry[]): Promise<IncomingEntry[]>;
  remove(id: string): void;
  /** Replaces all ranks at once, most read first. */
  rank(ids: string[]): void;
  /** Cleans the saved text of each story that is not held, when its source is not to be had. */
  recleanRest(): Promise<void>;
  /** Keeps something for the next refresh, even if this one does not finish. */
  remember(changes: NewsroomState): Promise<void>;
  /** The last save of a successful refresh. It also removes the bodies that nothing lists. */
  finish(changes: NewsroomState): Promise<void>;
};

/** Tells news from the rest of a first load, and from old stories that fill a gap at the end. */
function arrivalTest(saved: Story[], isLoaded: boolean): (story: Story) => boolean {
  const latest = latestOf(saved);
  const edge = isLoaded ? latest[latest.length - 1] : latest[0];
  return (story) => !!edge && ownTimeOf(story) > ownTimeOf(edge);
}

export async function openNewsCacheWriter(job: RefreshJob): Promise<NewsCacheWriter> {
  const { store, city, now, onProblem, onImageRefused } = job;
  const { newsroom } = city;
  const [indexSlot, stateSlot] = [newsSlot(city), newsroomStateSlot(city)];
  const [before, state, keys] = await Promise.all([
    store.read(indexSlot),
    store.read(stateSlot),
    store.keys(),
  ]);
  const rules = fingerprint(
    JSON.stringify([CLEANING_VERSION, newsroom.imageHosts, newsroom.removeClasses]),
  );
  const stories = new Map(before.stories.map((story) => [story.id, redate(story, now)]));
  const context: ParseContext = { newsroom, now, known: stories, onProblem, onImageRefused };
  const bodyKeys = new Set(keys.filter((key) => key.startsWith(BODY_PREFIX)));
  const unshowable = new Set(state.unshowable);
  let { checkedAt, rankedAt } = before;
  let savedState = state;

  const listed = (): Story[] => trimStories([...stories.values()]);
  const holds = ({ id, cleanedWith }: Story): boolean =>
    cleanedWith === rules && bodyKeys.has(bodySlot(city, id).key);
  const unshowableKey = (id: string, revision = ""): string => `${id} ${revision} ${rules}`;
  const hasArrived = arrivalTest(listed(), !!state.loaded);

  async function writeIndex(): Promise<void> {
    await yieldToUI();
    await store.write(indexSlot, { stories: listed(), checkedAt, rankedAt });
  }

  async function writeState(changes: NewsroomState): Promise<void> {
    const next = { ...savedState, ...changes };
    if (JSON.stringify(next) !== JSON.stringify(savedState)) await store.write(stateSlot, next);
    savedState = next;
  }

  async function removeUnlistedBodies(): Promise<void> {
    const index = await store.read(indexSlot);
    const listedKeys = new Set(index.stories.map(({ id }) => bodySlot(city, id).key));
    const unlisted = [...bodyKeys].filter((key) => !listedKeys.has(key));
    if (unlisted.length > 0) await store.remove(unlisted);
  }

  async function writeArticles(articles: Article[]): Promise<void> {
    if (articles.length === 0) return;
    try {
      // If the app is killed from here on, the next refresh must not take the cache for whole.
      await writeState({ complete: false });
      for (let start = 0; start < articles.length; start += BODIES_PER_WRITE) {
        const batch = articles.slice(start, start + BODIES_PER_WRITE);
        for (const { story } of batch) bodyKeys.add(bodySlot(city, story.id).key);
        await store.writeMany(batch.map(({ story, body }) => [bodySlot(city, story.id), body]));
        for (const { story } of batch) stories.set(story.id, { ...story, cleanedWith: rules });
        await yieldToUI();
      }
      checkedAt = toIso(now);
      await writeIndex();
    } catch (error) {
      // On a full disk, bodies that did not reach the index must not keep their room.
      await removeUnlistedBodies();
      throw error;
    }
  }

  /** Keeps what the phone knows of a story and its source does not. */
  function withHistory(story: Story, postId: string | undefined): Story {
    const saved = stories.get(story.id);
    const arrivedAt = saved ? saved.arrivedAt : hasArrived(story) ? toIso(now) : undefined;
    const { trendingRank } = saved ?? {};
    return { ...story, arrivedAt, trendingRank, postId: postId ?? saved?.postId };
  }

  function rank(ids: string[]): void {
    const order = ids.filter((id) => stories.has(id));
    for (const [id, story] of stories) {
      stories.set(id, { ...story, trendingRank: order.indexOf(id) + 1 || undefined });
    }
  }

  // Before any request, so that a corrected clock mends the dates even offline.
  if (before.stories.some((story) => stories.get(story.id) !== story)) await writeIndex();

  return {
    state,
    wasUpToDate: !!state.complete && stories.size > 0 && listed().every(holds),
    stories: () => newestFirst([...stories.values()]),
    holds,
    readBody: (id) => store.read(bodySlot(city, id)),
    isUnshowable: (id, revision) => unshowable.has(unshowableKey(id, revision)),
    markUnshowable: (id, revision) => void unshowable.add(unshowableKey(id, revision)),
    remove: (id) => void stories.delete(id),

    async save(entries) {
      const postIds = new Map(entries.map(({ id, postId }) => [id, postId]));
      const articles = await toArticles(entries, context);
      await writeArticles(
        articles.map(({ story, body }) => ({
          story: withHistory(story, postIds.get(story.id)),
          body,
        })),
      );
      const savedIds = new Set(articles.map(({ story }) => story.id));
      return entries.filter(({ id }) => !savedIds.has(id));
    },

    rank(ids) {
      rank(ids);
      rankedAt = toIso(now);
    },

    async recleanRest() {
      const articles: Article[] = [];
      for (const story of listed().filter((one) => !holds(one))) {
        const body = await store.read(bodySlot(city, story.id));
        const saved = body ? { story, body } : excerptAsArticle(story);
        const cleaned = await recleanArticle(saved, context).catch(() => saved);
        // With no revision, it is replaced as soon as the newsroom offers it again.
        const merged = { ...saved.story, ...cleaned.story, revision: undefined };
        articles.push({ story: merged, body: cleaned.body });
      }
      await writeArticles(articles);
    },

    remember: writeState,

    async finish(changes) {
      // A ranking that cannot be read is kept, until it is no longer about this week.
      if (!isFresh(rankedAt, now, TRENDING_SPAN_MS)) rank([]);
      checkedAt = toIso(now);
      await writeIndex();
      await writeState({
        ...changes,
        loaded: state.loaded || (changes.complete && !changes.failedIds?.length),
        unshowable: [...unshowable].slice(-UNSHOWABLE_LIMIT),
      });
      await removeUnlistedBodies();
    },
  };
}
