import PQueue from "p-queue";
import type * as z from "zod/mini";

import type { KeyValueStore } from "./keyValueStore";
import { withLargeValues } from "./largeValues";
import { migrate, MIGRATED_KEY, MIGRATIONS } from "./migrations";
import { countUnknown, keepUnknown } from "./unknownData";

/** Every record's key starts with this. A change to what is stored goes in `migrations.ts`. */
const FORMAT = "v1";
const CACHE = `${FORMAT}/cache/`;
export const BODY_PREFIX = `${CACHE}body/`;
const COPY = "#copy";
const BODIES_DROPPED_AT_ONCE = 10;

/** A stored record, declared once. `empty` is what a missing or unreadable one reads as. */
export type Slot<T> = {
  key: string;
  schema: z.ZodMiniType<T>;
  empty: T;
  twice?: boolean;
  /** For a personal list, the field that tells its entries apart. */
  idField?: string;
};

/** Can be fetched again, so it gives way when the disk is full. */
export const cacheSlot = <T>(name: string, schema: z.ZodMiniType<T>, empty: T): Slot<T> => ({
  key: CACHE + name,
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
  key: `${FORMAT}/personal/${name}`,
  schema,
  empty,
  twice: true,
  idField,
});

/** One piece of work's access to storage. After a wipe its writes are refused. */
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

const isCache = (key: string): boolean => key.startsWith(CACHE);

/** WordPress numbers its posts in order, so these are usually the oldest. */
const lowestIdFirst = (a: string, b: string): number => a.length - b.length || (a < b ? -1 : 1);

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
  const announce = (key?: string): void => listeners.forEach((listener) => listener(key));
  let wipeController = new AbortController();
  /** On an empty disk, the first write also records that there is nothing to migrate. */
  let isEmpty = false;
  let migrating: Promise<void> | undefined;

  /** One that fails, as on a full disk, is tried again at the next launch. */
  const migrated = (): Promise<void> =>
    (migrating ??= migrate(disk, migrations).then((empty) => void (isEmpty = empty), console.warn));

  /** The first copy is written first, so it wins unless more of it is unreadable. */
  async function readPersonal<T>(slot: Slot<T>): Promise<Decoded<T> | undefined> {
    const texts = new Map(await disk.multiGet([slot.key, slot.key + COPY]));
    const first = decode(slot, texts.get(slot.key));
    if (texts.get(slot.key) === texts.get(slot.key + COPY)) return first;
    const copy = decode(slot, texts.get(slot.key + COPY));
    if (!first || !copy) return first ?? copy;
    const damageTo = ({ stored, value }: Decoded<T>): number => countUnknown(stored, value);
    return damageTo(copy) < damageTo(first) ? copy : first;
  }

  async function readMany<T>(slots: Slot<T>[]): Promise<T[]> {
    await migrated();
    const cacheKeys = slots.map(({ key }) => key).filter(isCache);
    const texts = new Map(cacheKeys.length > 0 ? await disk.multiGet(cacheKeys) : []);
    const values: T[] = [];
    for (const slot of slots) {
      let found = isCache(slot.key) ? decode(slot, texts.get(slot.key)) : await readPersonal(slot);
      if (!found && slot.twice && isCache(slot.key)) {
        found = decode(slot, (await disk.multiGet([slot.key + COPY]))[0]?.[1]);
      }
      values.push(found ? found.value : slot.empty);
    }
    return values;
  }

  const read = async <T>(slot: Slot<T>): Promise<T> => (await readMany([slot]))[0];

  async function encode<T>(slot: Slot<T>, value: T): Promise<string> {
    const before = isCache(slot.key) ? undefined : await readPersonal(slot);
    return JSON.stringify(
      before ? keepUnknown(before.stored, before.value, value, slot.idField) : value,
    );
  }

  /** On a full disk the cache gives way a little at a time: old bodies first, and the rest last. */
  async function setMakingRoom(pairs: [string, string][]): Promise<void> {
    try {
      await disk.multiSet(pairs);
    } catch (error) {
      const cached = (await disk.getAllKeys()).filter(isCache);
      if (cached.length === 0) throw error;
      const bodies = cached.filter((key) => key.startsWith(BODY_PREFIX)).sort(lowestIdFirst);
      const dropped = bodies.length > 0 ? bodies.slice(0, BODIES_DROPPED_AT_ONCE) : cached;
      await disk.multiRemove(dropped);
      dropped.forEach(announce);
      await setMakingRoom(pairs);
    }
  }

  async function put<T>(records: [Slot<T>, T][]): Promise<void> {
    if (records.length === 0) return;
    const pairs: [string, string][] = isEmpty ? [[MIGRATED_KEY, String(migrations.length)]] : [];
    for (const [slot, value] of records) {
      const text = await encode(slot, value);
      pairs.push([slot.key, text]);
      if (slot.twice) pairs.push([slot.key + COPY, text]);
    }
    await (isCache(records[0][0].key) ? disk.multiSet(pairs) : setMakingRoom(pairs));
    isEmpty = false;
    for (const [{ key }] of records) announce(key);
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
            keys.forEach(announce);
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
      });
      announce();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
