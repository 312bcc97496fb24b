import { toIso } from "../time/days";
import type { Entry, ParseContext } from "./entry";
import type { Story } from "./story";

export function publishedTime({ id, published }: Entry, { now, known }: ParseContext): number {
  if (published !== undefined && published <= now) return published;
  const saved = known?.get(id);
  return saved ? Date.parse(saved.publishedAt) : now;
}

export const datesOf = (
  entry: Entry,
  context: ParseContext,
): Pick<Story, "publishedAt" | "fetchedAt"> => ({
  publishedAt: toIso(publishedTime(entry, context)),
  fetchedAt: toIso(context.now),
});
