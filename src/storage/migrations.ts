import { addWordCounts } from "./addWordCounts";
import type { KeyValueStore } from "./keyValueStore";

/** Brings stored data one step up to date. It can be cut short, so it must be safe to run twice. */
export type Migration = (disk: KeyValueStore) => Promise<void>;

/** Holds how many of the migrations the stored data has been through. */
export const MIGRATED_KEY = "migrated";

/** A large calendar could be saved as one row that Android refuses to read. */
async function dropUnreadableRows(disk: KeyValueStore): Promise<void> {
  const keys = await disk.getAllKeys();
  for (const key of keys.filter((one) => /^v1\/cache\/(calendar|widgets)\//.test(one))) {
    await disk.multiGet([key]).catch(() => disk.multiRemove([key]));
  }
}

/** In order. Add to the end, and never change one that has been released. */
export const MIGRATIONS: Migration[] = [dropUnreadableRows, addWordCounts];

/** Runs the migrations that are still to do. Gives whether the disk was empty. */
export async function migrate(disk: KeyValueStore, migrations: Migration[]): Promise<boolean> {
  const [[, count]] = await disk.multiGet([MIGRATED_KEY]);
  if (count === null && (await disk.getAllKeys()).length === 0) return true;
  for (let done = Number(count) || 0; done < migrations.length; done++) {
    await migrations[done](disk);
    await disk.multiSet([[MIGRATED_KEY, String(done + 1)]]);
  }
  return false;
}
