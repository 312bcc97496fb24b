import PQueue from "p-queue";
import type * as z from "zod/mini";

/** Every key starts with its format's version, so that a later release can tell what to migrate. */
export const FORMAT = "v1";
const CACHE = `${FORMAT}/cache/`;
const COPY = "#copy";

/** The part of AsyncStorage that the app uses. */
export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** A stored record, declared once. `empty` is what a missing or unreadable one reads as. */
export type Slot<T> = { key: string; schema: z.ZodMiniType<T>; empty: T; twice?: boolean };

/** Can be fetched again, so it gives way when the disk is full. */
export const cacheSlot = <T>(name: string, schema: z.ZodMiniType<T>, empty: T): Slot<T> => ({
  key: CACHE + name,
  schema,
  empty,
});

/** The resident's own, so it is written twice: damage to one record loses nothing. */
export const personalSlot = <T>(name: string, schema: z.ZodMiniType<T>, empty: T): Slot<T> => ({
  key: `${FORMAT}/personal/${name}`,
  schema,
  empty,
  twice: true,
});

/** One piece of work's access to storage. After a wipe its writes are refused. */
export type Store = {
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

function decode<T>(slot: Slot<T>, text: string | null | undefined): T | undefined {
  try {
    return text ? slot.schema.safeParse(JSON.parse(text)).data : undefined;
  } catch {
    return undefined;
  }
}

export function createDatabase(disk: KeyValueStore): Database {
  const writes = new PQueue({ concurrency: 1 });
  const listeners = new Set<(key?: string) => void>();
  const announce = (key?: string): void => listeners.forEach((listener) => listener(key));
  let era = new AbortController();

  async function readMany<T>(slots: Slot<T>[]): Promise<T[]> {
    if (slots.length === 0) return [];
    const texts = new Map(await disk.multiGet(slots.map(({ key }) => key)));
    const values: T[] = [];
    for (const slot of slots) {
      let value = decode(slot, texts.get(slot.key));
      if (value === undefined && slot.twice) {
        value = decode(slot, (await disk.multiGet([slot.key + COPY]))[0]?.[1]);
      }
      values.push(value ?? slot.empty);
    }
    return values;
  }

  const read = async <T>(slot: Slot<T>): Promise<T> => (await readMany([slot]))[0];

  async function put<T>(records: [Slot<T>, T][]): Promise<void> {
    if (records.length === 0) return;
    const pairs = records.flatMap(([{ key, twice }, value]) => {
      const text = JSON.stringify(value);
      return (twice ? [key, key + COPY] : [key]).map((name): [string, string] => [name, text]);
    });
    try {
      await disk.multiSet(pairs);
    } catch (error) {
      if (records[0][0].key.startsWith(CACHE)) throw error;
      const cached = (await disk.getAllKeys()).filter((key) => key.startsWith(CACHE));
      await disk.multiRemove(cached);
      cached.forEach(announce);
      await disk.multiSet(pairs);
    }
    for (const [{ key }] of records) announce(key);
  }

  return {
    open() {
      const signal = era.signal;
      const enqueue = <T>(work: () => Promise<T>): Promise<T> =>
        writes.add(() => {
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
            if (keys.length > 0) await disk.multiRemove(keys);
            keys.forEach(announce);
          }),
        keys: () => disk.getAllKeys(),
      };
    },

    async wipe() {
      era.abort();
      era = new AbortController();
      await writes.add(async () => {
        const keys = await disk.getAllKeys();
        if (keys.length > 0) await disk.multiRemove(keys);
      });
      announce();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
