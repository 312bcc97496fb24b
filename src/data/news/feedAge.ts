// A page cache can serve an old copy of a feed, which would undo its corrections.
import * as z from "zod/mini";

import { DAY_MS } from "../time/days";
import { parseFeedDate } from "../time/feedDates";
import type { Feed } from "./feed";

export const feedAgeSchema = z.object({
  modifiedAt: z.optional(z.number()),
  builtAt: z.optional(z.number()),
});
export type FeedAge = z.infer<typeof feedAgeSchema>;

/** A date in the future is ignored, or every later copy would look older. A day allows for zones. */
export function feedAgeOf({ builtAt }: Feed, headers: Headers, now: number): FeedAge {
  const ifPast = (time = Infinity): number | undefined => (time < now + DAY_MS ? time : undefined);
  const modifiedAt = parseFeedDate(headers.get("last-modified") ?? "", "UTC");
  return { modifiedAt: ifPast(modifiedAt), builtAt: ifPast(builtAt) };
}

/** A cache stamps `Last-Modified` on old copies too, so the feed's own date is compared first. */
export function isOlderCopy(copy: FeedAge = {}, last: FeedAge = {}): boolean {
  const changeIn = (date: keyof FeedAge): number => (copy[date] ?? NaN) - (last[date] ?? NaN);
  return (changeIn("builtAt") || changeIn("modifiedAt")) < 0;
}
