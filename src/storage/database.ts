import PQueue from "p-queue";
import type * as z from "zod/mini";

import { retryMakingRoom } from "./fullDisk";
import { CACHE_PREFIX, COPY_SUFFIX, INDEX_PREFIX, isCacheKey, PERSONAL_PREFIX } from "./keys";
import type { KeyValueStore } from "./keyValueStore";
import { withLargeValues } from "./largeValues";
import { migrate, MIGRATED_KEY, MIGRATIONS } from "./migrations";
import { countUnknown, keepUnknown } from "./unknownData";

/** A stored record, declared once. `empty` is what a missing or unreadable one reads as. */
export type Slot<T> = {
  key: string;
  schema: z.ZodMiniType<T>;
  empty: T;
  /** It is also written under a second key, so that damage to one copy loses nothing. */
  hasSecondCopy?: boolean;
  /** For a personal list, the field that tells its entries apart. */
  idField?: string;
};

/** Can be fetched again, so it gives way when the disk is full. */
export const cacheSlot = <T>(name: string, schema: z.ZodMiniType<T>, empty: T): Slot<T> => ({
  key: CACHE_PREFIX + name,
  schema,
  empty,
});

/** The resident's own, so it is written twice: damage to one record loses nothing. */
export const personalSlot = <T>(
  name: string,
  schema: z.ZodMiniType<T>,
  empty: T,
  idField?: string,
): Slot<T> => ({
  key: PERSONAL_PREFIX + name,
  schema,
  empty,
  hasSecondCopy: true,
  idField,
});

/** Storage as one task sees it. After Clear all data, that task's writes are refused. */
export type Store = {
  /** Aborted by a wipe. */
  signal: AbortSignal;
  read<T>(slot: Slot<T>): Promise<T>;
  readMany<T>(slots: Slot<T>[]): Promise<T[]>;
  write<T>(slot: Slot<T>, value: T): Promise<void>;
  writeMany<T>(records: [Slot<T>, T][]): Promise<void>;
  /** Reads, changes and writes with nothing in between. Returning the same value writes nothing. */
  update<T>(slot: Slot<T>, change: (value: T) => T): Promise<T>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
};

export type Database = {
  open(): Store;
  /** Abandons all work that is under way, then removes everything. */
  wipe(): Promise<void>;
  /** Tells of each key that changed, or of a wipe with no key. */
  subscribe(listener: (key?: string) => void): () => void;
};

type Decoded<T> = { stored: unknown; value: T };

function decode<T>(slot: Slot<T>, text: string | null | undefined): Decoded<T> | undefined {
  try {
    const stored: unknown = JSON.parse(text ?? "");
    const parsed = slot.schema.safeParse(stored);
    return parsed.success ? { stored, value: parsed.data } : undefined;
  } catch {
    return undefined;
  }
}

export function createDatabase(rows: KeyValueStore, migrations = MIGRATIONS): Database {
  const disk = withLargeValues(rows);
  const writes = new PQueue({ concurrency: 1 });
  const listeners = new Set<(key?: string) => void>();
  const notifyListeners = (key?: string): void => listeners.forEach((listener) => listener(key));
  let wipeController = new AbortController();
  /** On an empty disk, the first write also records that there is nothing to migrate. */
  let isEmpty = false;
  let migrating: Promise<void> | undefined;

  /** One that fails, as on a full disk, is tried again at the next launch. */
  const migrated = (): Promise<void> =>
    (migrating ??= migrate(disk, migrations).then((empty) => void (isEmpty = empty), console.warn));

  /** The first copy is written first, so it wins unless more of it is unreadable. */
  async function readPersonal<T>(slot: Slot<T>): Promise<Decoded<T> | undefined> {
    const texts = new Map(await disk.multiGet([slot.key, slot.key + COPY_SUFFIX]));
    const first = decode(slot, texts.get(slot.key));
    if (texts.get(slot.key) === texts.get(slot.key + COPY_SUFFIX)) return first;
    const copy = decode(slot, texts.get(slot.key + COPY_SUFFIX));
    if (!first || !copy) return first ?? copy;
    const unreadableCount = ({ stored, value }: Decoded<T>): number => countUnknown(stored, value);
    return unreadableCount(copy) < unreadableCount(first) ? copy : first;
  }

  /**
   * The story index is read by the screens, Listen, the widgets and the notifications, and checking
   * it takes milliseconds. So while its text is the same they share one value, which none may change.
   */
  let lastIndex: { key: string; text: unknown; decoded: Decoded<unknown> | undefined } | undefined;

  function decodeCached<T>(slot: Slot<T>, text: string | null | undefined): Decoded<T> | undefined {
    const { key } = slot;
    if (!key.startsWith(INDEX_PREFIX)) return decode(slot, text);
    if (lastIndex?.key !== key || lastIndex.text !== text) {
      lastIndex = { key, text, decoded: decode(slot, text) };
    }
    return lastIndex.decoded as Decoded<T> | undefined;
  }

  async function readMany<T>(slots: Slot<T>[]): Promise<T[]> {
    await migrated();
    const cacheKeys = slots.map(({ key }) => key).filter(isCacheKey);
    const texts = new Map(cacheKeys.length > 0 ? await disk.multiGet(cacheKeys) : []);
    const values: T[] = [];
    for (const slot of slots) {
      let found = isCacheKey(slot.key)
        ? decodeCached(slot, texts.get(slot.key))
        : await readPersonal(slot);
      if (!found && slot.hasSecondCopy && isCacheKey(slot.key)) {
        found = decode(slot, (await disk.multiGet([slot.key + COPY_SUFFIX]))[0]?.[1]);
      }
      values.push(found ? found.value : slot.empty);
    }
    return values;
  }

  const read = async <T>(slot: Slot<T>): Promise<T> => (await readMany([slot]))[0];

  async function encode<T>(slot: Slot<T>, value: T): Promise<string> {
    const before = isCacheKey(slot.key) ? undefined : await readPersonal(slot);
    return JSON.stringify(
      before ? keepUnknown(before.stored, before.value, value, slot.idField) : value,
    );
  }

  async function put<T>(records: [Slot<T>, T][]): Promise<void> {
    if (records.length === 0) return;
    const pairs: [string, string][] = isEmpty ? [[MIGRATED_KEY, String(migrations.length)]] : [];
    for (const [slot, value] of records) {
      const text = await encode(slot, value);
      pairs.push([slot.key, text]);
      if (slot.hasSecondCopy) pairs.push([slot.key + COPY_SUFFIX, text]);
    }
    try {
      await disk.multiSet(pairs);
    } catch (error) {
      const changed = await retryMakingRoom(disk, pairs);
      if (!changed) throw error;
      changed.forEach((key) => notifyListeners(key));
    }
    isEmpty = false;
    for (const [{ key }] of records) notifyListeners(key);
  }

  return {
    open() {
      const signal = wipeController.signal;
      const enqueue = <T>(work: () => Promise<T>): Promise<T> =>
        writes.add(async () => {
          await migrated();
          if (signal.aborted) throw new Error("The data was cleared while this was under way");
          return work();
        });
      return {
        signal,
        read,
        readMany,
        write: (slot, value) => enqueue(() => put([[slot, value]])),
        writeMany: (records) => enqueue(() => put(records)),
        update: (slot, change) =>
          enqueue(async () => {
            const before = await read(slot);
            const after = change(before);
            if (after !== before) await put([[slot, after]]);
            return after;
          }),
        remove: (keys) =>
          enqueue(async () => {
            await disk.multiRemove(keys);
            keys.forEach(notifyListeners);
          }),
        keys: () => migrated().then(disk.getAllKeys),
      };
    },

    async wipe() {
      wipeController.abort();
      wipeController = new AbortController();
      await writes.add(async () => {
        await migrated();
        await disk.multiRemove(await disk.getAllKeys());
        isEmpty = true;
        lastIndex = undefined;
      });
      notifyListeners();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
