import * as z from "zod/mini";

import type { City } from "@/src/data/city/city";
import { replyVersionSchema } from "@/src/data/network/conditional";
import { feedAgeSchema } from "@/src/data/news/feedAge";
import { unlistedStorySchema } from "@/src/data/news/feedListing";
import { siteListsSchema } from "@/src/data/news/siteLists";
import { type Body, bodySchema, storySchema } from "@/src/data/news/story";
import { listOfValid, optionalIfInvalid, timestampSchema } from "@/src/data/validation/schemas";

import { cacheSlot, type Slot } from "./database";
import { cityKey } from "./sourceKeys";

const newsSchema = z.object({
  /** Newest first. Their bodies are stored apart, so that launch reads none. */
  stories: listOfValid(storySchema),
  checkedAt: optionalIfInvalid(timestampSchema),
  rankedAt: optionalIfInvalid(timestampSchema),
  /** A story that arrives is "New" only if it was published after this time. */
  newsSince: optionalIfInvalid(z.number()),
});
export type SavedNews = z.infer<typeof newsSchema>;

const NO_NEWS: SavedNews = { stories: [] };

/** Written twice: without the index, no saved story could be found. */
export const newsSlot = (city: City): Slot<SavedNews> => ({
  ...cacheSlot(`news/${cityKey(city)}`, newsSchema, NO_NEWS),
  hasSecondCopy: true,
});

export const bodySlot = (city: City, id: string): Slot<Body | null> =>
  cacheSlot<Body | null>(`body/${cityKey(city)}/${id}`, bodySchema, null);

/** What tells a refresh that the newsroom has not changed: a feed's validators, or the API's token. */
const newsroomVersionSchema = z.object({
  at: timestampSchema,
  feed: optionalIfInvalid(replyVersionSchema),
  changeToken: optionalIfInvalid(z.string()),
  /** Set when something was missed: how many more refreshes retry before trusting the token. */
  retriesLeft: optionalIfInvalid(z.number()),
});
export type NewsroomVersion = z.infer<typeof newsroomVersionSchema>;

const newsroomStateSchema = z.object({
  /** The newsroom version that the saved stories match, and their hash at that time. */
  inStep: optionalIfInvalid(z.object({ stories: z.string(), with: newsroomVersionSchema })),
  /** Revisions of stories that cannot be shown, so that they are not fetched or cleaned again. */
  unshowable: optionalIfInvalid(z.array(z.string())),
  /** Posts that failed alone, longest ago first. They are fetched after the others. */
  failedIds: optionalIfInvalid(z.array(z.string())),
  lists: optionalIfInvalid(siteListsSchema),
  /** When the API began to refuse, and when it last did. */
  apiClosed: optionalIfInvalid(z.object({ since: z.number(), triedAt: z.number() })),
  feedAge: optionalIfInvalid(feedAgeSchema),
  /** Stories that the feed has dropped early, and whether their pages have answered since. */
  unlisted: optionalIfInvalid(listOfValid(unlistedStorySchema)),
});
export type NewsroomState = z.infer<typeof newsroomStateSchema>;

/** What one refresh leaves for the next. Losing it costs only requests. */
export const newsroomStateSlot = (city: City): Slot<NewsroomState> =>
  cacheSlot<NewsroomState>(`newsroom/${cityKey(city)}`, newsroomStateSchema, {});
