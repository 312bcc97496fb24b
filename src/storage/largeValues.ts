// Android cannot read back a row of over 2 MB, so a longer value is stored in parts. Its own row
// then lists their keys, and is written last: an interrupted write leaves the old value whole.
import type { KeyValueStore } from "./keyValueStore";

/** At three bytes a character, still under 2 MB. */
export const PART_LENGTH = 600_000;
const PARTS = "parts/";
/** Starts a row that lists its parts. No JSON starts with this. */
const PART_LIST_PREFIX = "@";

const isHighSurrogate = (code: number): boolean => code >= 0xd800 && code <= 0xdbff;

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PART_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end--;
    parts.push(text.slice(start, end));
  }
  return parts;
}

/** Writes and removals must be made one at a time. */
export function withLargeValues(disk: KeyValueStore): KeyValueStore {
  let partKeys: Set<string> | undefined;

  async function readPartKeys(): Promise<Set<string>> {
    partKeys ??= new Set((await disk.getAllKeys()).filter((key) => key.startsWith(PARTS)));
    return partKeys;
  }

  async function partsOf(keys: readonly string[]): Promise<string[]> {
    const all = [...(await readPartKeys())];
    return all.filter((part) => keys.includes(part.slice(PARTS.length, part.lastIndexOf("/"))));
  }

  async function removeRows(keys: string[]): Promise<void> {
    if (keys.length > 0) await disk.multiRemove(keys);
    for (const key of keys) partKeys?.delete(key);
  }

  async function join(text: string | null): Promise<string | null> {
    if (!text?.startsWith(PART_LIST_PREFIX)) return text;
    const keys = text.slice(PART_LIST_PREFIX.length).split("\n");
    const parts = new Map(await disk.multiGet(keys));
    return keys.every((key) => parts.get(key)) ? keys.map((key) => parts.get(key)).join("") : null;
  }

  return {
    getAllKeys: () => disk.getAllKeys(),

    async multiGet(keys) {
      const rows = await disk.multiGet(keys);
      return Promise.all(rows.map(async ([key, text]) => [key, await join(text)] as const));
    },

    async multiSet(pairs) {
      const replaced = await partsOf(pairs.map(([key]) => key));
      const taken = await readPartKeys();
      const rows = pairs.flatMap(([key, text]): [string, string][] => {
        if (text.length <= PART_LENGTH) return [[key, text]];
        let number = 0;
        const parts = split(text).map((part): [string, string] => {
          while (taken.has(`${PARTS}${key}/${number}`)) number++;
          const name = `${PARTS}${key}/${number}`;
          taken.add(name);
          return [name, part];
        });
        return [...parts, [key, PART_LIST_PREFIX + parts.map(([name]) => name).join("\n")]];
      });
      await disk.multiSet(rows);
      await removeRows(replaced);
    },

    multiRemove: async (keys) => removeRows([...keys, ...(await partsOf(keys))]),
  };
}
