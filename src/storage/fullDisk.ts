// On a full disk the oldest stories make room. A write can also fail for other reasons, and no
// platform says which, so whatever is removed is put back unless the write then succeeds.
import * as z from "zod/mini";

import { BODY_PREFIX, COPY_SUFFIX, INDEX_PREFIX, isCacheKey, POSITION_PREFIX } from "./keys";
import type { KeyValueStore } from "./keyValueStore";

/** These stay, however large a calendar is. Only personal data or a newer story displaces them. */
const STORIES_KEPT = 10;

type Row = [key: string, text: string];
type Index = { key: string; news: z.infer<typeof indexSchema> };

const indexSchema = z.looseObject({ stories: z.array(z.looseObject({ id: z.string() })) });

const sizeOf = (rows: Row[]): number =>
  rows.reduce((size, [key, text]) => size + key.length + text.length, 0);

const bodyKeyOf = (index: Index, id: string): string =>
  `${BODY_PREFIX}${index.key.slice(INDEX_PREFIX.length)}/${id}`;

async function readRows(disk: KeyValueStore, keys: string[]): Promise<Row[]> {
  return (await disk.multiGet(keys)).map(([key, text]) => [key, text ?? ""]);
}

/** The story indexes among the rows. There are several once the app was built for another city. */
function indexesIn(rows: Row[]): Index[] {
  return [...new Map(rows)].flatMap(([key, text]) => {
    if (!key.startsWith(INDEX_PREFIX) || key.endsWith(COPY_SUFFIX)) return [];
    try {
      return [{ key, news: indexSchema.parse(JSON.parse(text)) }];
    } catch {
      return [];
    }
  });
}

/** Both copies of an index, less the stories whose bodies are `removed`. */
function rowsOf(index: Index, removed: string[]): Row[] {
  const stories = index.news.stories.filter(({ id }) => !removed.includes(bodyKeyOf(index, id)));
  const text = JSON.stringify({ ...index.news, stories });
  return [index.key, index.key + COPY_SUFFIX].map((key) => [key, text]);
}

/** The stored keys that may make room for the `written` ones, in the order that they go. */
function evictableKeys(stored: readonly string[], indexes: Index[], written: string[]): string[] {
  const isPersonal = written.some((key) => !isCacheKey(key));
  const listed = indexes.flatMap((index) =>
    index.news.stories.map(({ id }) => bodyKeyOf(index, id)),
  );
  const newestWritten = listed.findIndex((key) => written.includes(key));
  const kept = isPersonal ? 0 : newestWritten < 0 ? STORIES_KEPT : newestWritten;
  const unlisted = stored.filter((key) => key.startsWith(BODY_PREFIX) && !listed.includes(key));
  const otherSources = stored.filter(
    (key) =>
      isCacheKey(key) &&
      ![BODY_PREFIX, INDEX_PREFIX, POSITION_PREFIX].some((prefix) => key.startsWith(prefix)),
  );
  return [...unlisted, ...listed.slice(kept).reverse(), ...(isPersonal ? otherSources : [])].filter(
    (key) => stored.includes(key) && !written.includes(key),
  );
}

/** Tries a failed write again while making room. Gives the other keys that changed, if it worked. */
export async function retryMakingRoom(
  disk: KeyValueStore,
  rows: Row[],
): Promise<string[] | undefined> {
  const stored = await disk.getAllKeys();
  const written = rows.map(([key]) => key);
  const indexKeys = stored.filter((key) => key.startsWith(INDEX_PREFIX));
  const indexes = indexesIn([...(await readRows(disk, indexKeys)), ...rows]);
  const evictable = evictableKeys(stored, indexes, written);
  const removed: Row[] = [];

  while (removed.length < evictable.length && sizeOf(removed) < sizeOf(rows)) {
    // One story, then two, then four.
    const keys = evictable.slice(0, 2 * removed.length + 1);
    const next = await readRows(disk, keys.slice(removed.length));
    // First test the disk by rewriting a record. If that fails, removed records could not be
    // restored.
    if (removed.length === 0) await disk.multiSet(next);
    await disk.multiRemove(next.map(([key]) => key));
    removed.push(...next);
    const shortened = new Map(indexes.flatMap((index) => rowsOf(index, keys)));
    try {
      await disk.multiSet(rows.map(([key, text]) => [key, shortened.get(key) ?? text]));
    } catch {
      continue;
    }
    const rest = [...shortened].filter(([key]) => !written.includes(key));
    // If this fails, cards without bodies show their excerpts. The write itself has succeeded.
    if (rest.length > 0) await disk.multiSet(rest).catch(console.warn);
    return [...keys, ...rest.map(([key]) => key)];
  }
  if (removed.length > 0) await disk.multiSet(removed);
  return undefined;
}
