import type { KeyValueStore } from "./keyValueStore";

/** Storage that lasts as long as the process, for the commands, the benchmark and tests. */
export const memoryStore = (records = new Map<string, string>()): KeyValueStore => ({
  getAllKeys: async () => [...records.keys()],
  multiGet: async (keys) => keys.map((key) => [key, records.get(key) ?? null]),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => records.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => records.delete(key)),
});
