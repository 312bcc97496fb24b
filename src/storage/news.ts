import * as z from "zod/mini";

import type { City } from "@/src/data/city/city";
import { type Body, bodySchema, storySchema } from "@/src/data/news/story";
import { instant, listOf, maybe } from "@/src/data/validation/schemas";

import { cacheSlot, FORMAT, type Slot } from "./database";
import { cityKey } from "./sourceKeys";

const newsSchema = z.object({
  /** Newest first. Their bodies are stored apart, so that launch reads none. */
  stories: listOf(storySchema),
  checkedAt: maybe(instant),
  rankedAt: maybe(instant),
  /** The city's cleaning options when these were cleaned. */
  rules: maybe(z.string()),
  /** Revisions of posts that cannot be shown, so that they are not fetched again. */
  unshown: maybe(z.record(z.string(), z.string())),
  /** Conditional request headers for a feed. */
  validators: maybe(z.record(z.string(), z.string())),
});
export type SavedNews = z.infer<typeof newsSchema>;

const NO_NEWS: SavedNews = { stories: [] };

/** Written twice: without the index, no saved story could be found. */
export const newsSlot = (city: City): Slot<SavedNews> => ({
  ...cacheSlot(`news/${cityKey(city)}`, newsSchema, NO_NEWS),
  twice: true,
});

export const BODY_PREFIX = `${FORMAT}/cache/body/`;

export const bodySlot = (city: City, id: string): Slot<Body | null> =>
  cacheSlot<Body | null>(`body/${cityKey(city)}/${id}`, bodySchema, null);
