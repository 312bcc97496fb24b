// Compares what a feed lists with the saved stories.
import * as z from "zod/mini";

import type { Entry } from "./entry";
import type { Story } from "./story";
import { ownTimeOf } from "./storyDates";
import { type IdentifiedEntry, identifyEntries, isFromApi } from "./storyIdentity";

/** `answered` is whether its page has said that it is still there. */
export const unlistedStorySchema = z.object({
  id: z.string(),
  url: z.string(),
  answered: z.boolean(),
});
export type UnlistedStory = z.infer<typeof unlistedStorySchema>;

/** A page's entries, newest first. Of an item that is listed twice, the newer copy is kept. */
export function identifyPage(entries: Entry[], stories: Story[], now: number): IdentifiedEntry[] {
  const newestCopies = new Map<string, Entry>();
  for (const entry of entries) {
    const other = newestCopies.get(entry.id);
    const isNewest = !other || (entry.published ?? 0) > (other.published ?? 0);
    if (isNewest) newestCopies.set(entry.id, entry);
  }
  return identifyEntries([...newestCopies.values()], stories)
    .map((entry, place) => {
      const time = entry.published ?? (entry.saved ? ownTimeOf(entry.saved) : now);
      return { entry, place, time };
    })
    .sort((a, b) => b.time - a.time || a.place - b.place)
    .map(({ entry }) => entry);
}

/** The saved stories that a feed does not list, though it lists an older one. */
export function unlistedStories(
  entries: IdentifiedEntry[],
  stories: Story[],
  before: UnlistedStory[] = [],
): UnlistedStory[] {
  const listed = new Set(entries.map(({ id }) => id));
  const oldest = entries.reduce(
    (time, { published = time }) => Math.min(time, published),
    Infinity,
  );
  return stories
    .filter((story) => !listed.has(story.id) && !isFromApi(story) && ownTimeOf(story) > oldest)
    .map(({ id, url }) => before.find((one) => one.id === id) ?? { id, url, answered: false });
}
