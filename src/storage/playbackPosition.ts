import * as z from "zod/mini";

import type { City } from "@/src/data/city/city";

import { cacheSlot, type Slot } from "./database";
import { cityKey } from "./sourceKeys";

const playbackPositionSchema = z.object({
  queue: z.array(z.object({ id: z.string(), title: z.string(), imageUrl: z.optional(z.string()) })),
  index: z.number(),
  sentence: z.number(),
  positionSec: z.number(),
  /** How much of the story has been heard, from 0 to 1. */
  progress: z.number(),
});

/** Where the listener is, saved at each sentence since the process can end without warning. */
export type PlaybackPosition = z.infer<typeof playbackPositionSchema>;

export const playbackPositionSlot = (city: City): Slot<PlaybackPosition | null> =>
  cacheSlot<PlaybackPosition | null>(`place/${cityKey(city)}`, playbackPositionSchema, null);
