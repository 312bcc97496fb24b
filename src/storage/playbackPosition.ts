import * as z from "zod/mini";

import type { City } from "@/src/data/city/city";
import {
  type PlaybackPosition,
  playbackPositionSchema,
} from "@/src/data/listening/playbackPosition";

import { cacheSlot, type Slot } from "./database";
import { cityKey } from "./sourceKeys";

const queueProseSchema = z.array(
  z.object({ id: z.string(), prose: z.string(), headings: z.optional(z.array(z.number())) }),
);
export type StoryProse = z.infer<typeof queueProseSchema>[number];

export const playbackPositionSlot = (city: City): Slot<PlaybackPosition | null> =>
  cacheSlot<PlaybackPosition | null>(`place/${cityKey(city)}`, playbackPositionSchema, null);

/** The queue's own copy of its text, for stories that came from Search or are trimmed later. */
export const queueProseSlot = (city: City): Slot<StoryProse[]> =>
  cacheSlot(`queue-prose/${cityKey(city)}`, queueProseSchema, []);
