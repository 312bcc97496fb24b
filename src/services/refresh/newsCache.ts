// The saved stories during one refresh: what each kind of newsroom reads from and writes to.
import { CLEANING_VERSION, toArticles } from "@/src/data/news/article";
import {
  latestOf,
  newestFirst,
  RANKING_LIMIT,
  type Story,
  STORY_LIMIT,
  TRENDING_SPAN_MS,
  trimStories,
} from "@/src/data/news/story";
import { newestTimeOf, ownTimeOf, redate } from "@/src/data/news/storyDates";
import type { IdentifiedEntry } from "@/src/data/news/storyIdentity";
import { fingerprint } from "@/src/data/text/text";
import { toIso } from "@/src/data/time/days";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import type { Slot } from "@/src/storage/database";
import { BODY_PREFIX } from "@/src/storage/keys";
import {
  bodySlot,
  type NewsroomState,
  newsroomStateSlot,
  type NewsroomVersion,
  newsSlot,
  type SavedNews,
} from "@/src/storage/news";

import { isFresh, type RefreshJob, WriteError } from "./refreshJob";

const UNSHOWABLE_LIMIT = STORY_LIMIT + RANKING_LIMIT;
/** With this many newer stories saved, a full disk is not worth a banner. */
const ENOUGH_STORIES = 10;

type BodyRecord = [Slot<unknown>, unknown];

/** The saved stories, as one refresh changes them. */
export type NewsCache = {
  /** The version of the newsroom that the stories matched when this refresh began, if any. */
  syncedVersion?: NewsroomVersion;
  /** Changes to it are saved for the next refresh, even if this one fails. */
  state: NewsroomState;
  /** Newest first, with any that this refresh has pushed past the limit: they may yet be ranked. */
  stories(): Story[];
  /** Whether the story's body is on disk, and was cleaned by the present rules. */
  hasCurrentBody(story: Story): boolean;
  /** A revision that is locked or cannot be cleaned is noted, so that it is not tried again. */
  noteUnshowable(sourceId: string, revision?: string): void;
  isUnshowable(sourceId: string, revision?: string): boolean;
  /** Cleans and saves entries, and gives back those that could not be cleaned. */
  save(entries: IdentifiedEntry[]): Promise<IdentifiedEntry[]>;
  /** Whether the disk has had no room for some older stories, which `save` then left out. */
  isFull(): boolean;
  remove(id: string): void;
  /** Replaces all ranks at once, most read first. */
  rank(ids: string[]): void;
};

/** Fills the cache from one kind of newsroom. Returns its version if nothing was missed. */
export type NewsRefresh = (
  job: RefreshJob,
  cache: NewsCache,
) => Promise<NewsroomVersion | undefined>;

/** Opens the cache for `refresh`, and afterwards saves its state and removes unlisted bodies. */
export async function refreshNews(job: RefreshJob, refresh: NewsRefresh): Promise<void> {
  const { store, city, now, onProblem, onImageRefused } = job;
  const { newsroom } = city;
  const readBodyKeys = async (): Promise<Set<string>> =>
    new Set((await store.keys()).filter((key) => key.startsWith(BODY_PREFIX)));
  let [index, state, bodyKeys] = await Promise.all([
    store.read(newsSlot(city)),
    // Copied, because it is changed in place and may be the slot's own empty value.
    store.read(newsroomStateSlot(city)).then((saved) => ({ ...saved })),
    readBodyKeys(),
  ]);
  let savedState = JSON.stringify(state);
  let isFull = false;
  const checkedAt = toIso(now);
  const { imageHosts, removeClasses, sponsoredCategories } = newsroom;
  /** Identifies the cleaning rules, so that a change of them cleans every story again. */
  const rulesId = fingerprint(
    JSON.stringify([CLEANING_VERSION, imageHosts, removeClasses, sponsoredCategories]),
  );
  let stories = new Map(index.stories.map((story) => [story.id, redate(story, now)]));
  /** Only stories published after this time are labelled "New". Older ones are backlog. */
  const newsSince = index.newsSince ?? newestTimeOf(index.stories);
  /** So is one older than all that are saved, such as a story that made room on a full disk. */
  const oldestTime = Math.min(...latestOf(index.stories).map(ownTimeOf));

  const listed = (): Story[] => trimStories([...stories.values()]);
  const bodyKeyOf = (id: string): string => bodySlot(city, id).key;
  const hasCurrentBody = ({ id, cleanedWith }: Story): boolean =>
    cleanedWith === rulesId && bodyKeys.has(bodyKeyOf(id));
  const unshowableKey = (id: string, revision = ""): string => `${id} ${revision} ${rulesId}`;
  /** A hash of the stories. It changes when one is written, lost or due to be cleaned again. */
  const digestStories = (): string =>
    fingerprint(
      rulesId + listed().map((story) => hasCurrentBody(story) && story.id + story.revision),
    );

  /** Bodies go before the index, so that no listed story is ever without its text. */
  async function write(changes: Partial<SavedNews>, bodies: BodyRecord[] = []): Promise<void> {
    await yieldToUI();
    const next = { ...index, ...changes, stories: listed() };
    await store.writeMany([...bodies, [newsSlot(city), next]]);
    index = next;
    const expected = new Set([...bodyKeys, ...bodies.map(([{ key }]) => key)]);
    bodyKeys = await readBodyKeys();
    // On a full disk, the database has dropped the oldest stories to make room.
    for (const id of stories.keys()) {
      if (expected.has(bodyKeyOf(id)) && !bodyKeys.has(bodyKeyOf(id))) stories.delete(id);
    }
  }

  async function writeState(): Promise<void> {
    if (JSON.stringify(state) !== savedState) await store.write(newsroomStateSlot(city), state);
    savedState = JSON.stringify(state);
  }

  async function save(entries: IdentifiedEntry[]): Promise<IdentifiedEntry[]> {
    const before = stories;
    const context = { newsroom, now, savedStories: before, onProblem, onImageRefused };
    const articles = await toArticles(entries, context);
    if (articles.length === 0) return entries;
    await writeState();
    const notCleaned = new Map(entries.map((entry) => [entry.id, entry]));
    stories = new Map(before);
    for (const { story } of articles) {
      const { postId, feedId, termIds, saved } = notCleaned.get(story.id) ?? {};
      const time = ownTimeOf(story);
      const isNews = !saved && time > (newsSince ?? Infinity) && time >= oldestTime;
      const arrivedAt = isNews ? checkedAt : saved?.arrivedAt;
      const history = { arrivedAt, trendingRank: saved?.trendingRank, cleanedWith: rulesId };
      stories.set(story.id, { ...story, ...history, postId, feedId, termIds });
      notCleaned.delete(story.id);
    }
    const bodies = articles.map(({ story, body }): BodyRecord => [bodySlot(city, story.id), body]);
    try {
      await write({ checkedAt, newsSince: newsSince ?? newestTimeOf(listed()) }, bodies);
      job.onNewestSaved?.();
    } catch (error) {
      const newest = listed().slice(0, ENOUGH_STORIES);
      const lacksNewest = newest.some((story) => story !== before.get(story.id));
      if (lacksNewest || !(error instanceof WriteError)) throw error;
      isFull = true;
      stories = before;
    }
    return [...notCleaned.values()];
  }

  function rank(ids: string[], rankedAt?: string): void {
    const order = ids.filter((id) => stories.has(id));
    for (const [id, story] of stories) {
      stories.set(id, { ...story, trendingRank: order.indexOf(id) + 1 || undefined });
    }
    index = { ...index, rankedAt };
  }

  // Before any request, so that a corrected clock mends the dates even offline.
  if (index.stories.some((story) => stories.get(story.id) !== story)) await write({});
  try {
    const refreshedVersion = await refresh(job, {
      syncedVersion: state.inStep?.stories === digestStories() ? state.inStep.with : undefined,
      state,
      stories: () => newestFirst([...stories.values()]),
      hasCurrentBody,
      noteUnshowable(id, revision) {
        const keys = [...(state.unshowable ?? []), unshowableKey(id, revision)];
        state.unshowable = keys.slice(-UNSHOWABLE_LIMIT);
      },
      isUnshowable: (id, revision) => !!state.unshowable?.includes(unshowableKey(id, revision)),
      save,
      isFull: () => isFull,
      remove: (id) => void stories.delete(id),
      rank: (ids) => rank(ids, checkedAt),
    });
    const version = isFull ? undefined : refreshedVersion;
    // A ranking that cannot be read is kept, until it is no longer about this week.
    if (!isFresh(index.rankedAt, now, TRENDING_SPAN_MS)) rank([]);
    // Once every story is loaded, move `newsSince` back to the oldest, so that a backdated story
    // that arrives later is still labelled "New".
    const isLoaded = version && version.retriesLeft === undefined && !state.failedIds?.length;
    const oldest = isLoaded ? latestOf(listed()).pop() : undefined;
    await write({ checkedAt, ...(oldest && { newsSince: ownTimeOf(oldest) - 1 }) });
    state.inStep = version && { stories: digestStories(), with: version };
  } finally {
    const listedKeys = new Set(index.stories.map(({ id }) => bodyKeyOf(id)));
    const unlisted = [...(await readBodyKeys())].filter((key) => !listedKeys.has(key));
    if (unlisted.length > 0) await store.remove(unlisted);
    await writeState();
  }
}
