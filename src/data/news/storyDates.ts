// A story with a future date is shown with the time when it was first seen. Its own date is kept in
// `pendingDate`, since it may be the phone's clock that is wrong.
import { toIso } from "../time/days";
import type { Entry, ParseContext } from "./entry";
import type { Story } from "./story";

/** The story's own date, whether or not it has come. */
export const ownTimeOf = ({ pendingDate, publishedAt }: Story): number =>
  Date.parse(pendingDate ?? publishedAt);

export function datesOf(
  { id, published }: Entry,
  { now, savedStories }: ParseContext,
): Pick<Story, "publishedAt" | "pendingDate" | "fetchedAt"> {
  const fetchedAt = toIso(now);
  if (published !== undefined && published <= now) {
    return { publishedAt: toIso(published), fetchedAt };
  }
  const saved = savedStories?.get(id);
  return {
    publishedAt: saved?.publishedAt ?? fetchedAt,
    pendingDate: published === undefined ? saved?.pendingDate : toIso(published),
    fetchedAt,
  };
}

/** Applies the rule above to a saved story. One that needs no change is returned as it is. */
export function redate(story: Story, now: number): Story {
  const { pendingDate, publishedAt } = story;
  if (pendingDate && Date.parse(pendingDate) <= now) {
    return { ...story, publishedAt: pendingDate, pendingDate: undefined };
  }
  if (Date.parse(publishedAt) <= now) return story;
  return { ...story, publishedAt: toIso(now), pendingDate: pendingDate ?? publishedAt };
}

/** The time of the newest story, passing over any with a mistaken future date if it can. */
export function newestTimeOf(newestFirst: Story[]): number | undefined {
  const newest = newestFirst.find(({ pendingDate }) => !pendingDate) ?? newestFirst[0];
  return newest && ownTimeOf(newest);
}
