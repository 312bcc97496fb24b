import * as z from "zod/mini";

import type { City } from "@/src/data/city/city";
import { replyVersionSchema } from "@/src/data/network/conditional";
import { newspackSchema } from "@/src/data/news/newspack";
import { type Body, bodySchema, storySchema } from "@/src/data/news/story";
import { instant, listOf, maybe } from "@/src/data/validation/schemas";

import { cacheSlot, type Slot } from "./database";
import { cityKey } from "./sourceKeys";

const newsSchema = z.object({
  /** Newest first. Their bodies are stored apart, so that launch reads none. */
  stories: listOf(storySchema),
  checkedAt: maybe(instant),
  rankedAt: maybe(instant),
});
export type SavedNews = z.infer<typeof newsSchema>;

const NO_NEWS: SavedNews = { stories: [] };

/** Written twice: without the index, no saved story could be found. */
export const newsSlot = (city: City): Slot<SavedNews> => ({
  ...cacheSlot(`news/${cityKey(city)}`, newsSchema, NO_NEWS),
  twice: true,
});

export const bodySlot = (city: City, id: string): Slot<Body | null> =>
  cacheSlot<Body | null>(`body/${cityKey(city)}/${id}`, bodySchema, null);

const newsroomStateSchema = z.object({
  /** Some refresh has fetched all that the newsroom listed, so the first load is over. */
  loaded: maybe(z.boolean()),
  /** The last refresh left nothing to fetch. */
  complete: maybe(z.boolean()),
  /** Revisions of stories that cannot be shown, so that they are not fetched or cleaned again. */
  unshowable: maybe(z.array(z.string())),
  /** Posts that failed when asked for alone. */
  failedIds: maybe(z.array(z.string())),
  feedVersion: maybe(replyVersionSchema),
  /** WordPress's change mark, and when its whole listing was last read. */
  changeMark: maybe(z.string()),
  listedAt: maybe(instant),
  /** When the API was last found closed, until it next answers. */
  apiClosedAt: maybe(instant),
  newspack: maybe(newspackSchema),
});
export type NewsroomState = z.infer<typeof newsroomStateSchema>;

/** What one refresh leaves for the next. Losing it costs only requests. */
export const newsroomStateSlot = (city: City): Slot<NewsroomState> =>
  cacheSlot<NewsroomState>(`newsroom/${cityKey(city)}`, newsroomStateSchema, {});
