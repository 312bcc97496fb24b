import * as z from "zod/mini";

import type { City } from "@/src/data/city";

import { cacheSlot, type Slot } from "./database";
import { cityKey } from "./sources";

const placeSchema = z.object({
  queue: z.array(z.object({ id: z.string(), title: z.string(), imageUrl: z.optional(z.string()) })),
  index: z.number(),
  sentence: z.number(),
  positionSec: z.number(),
  /** How much of the story has been heard, from 0 to 1. */
  progress: z.number(),
});

/** Where the listener is, saved at each sentence since the process can end without warning. */
export type Place = z.infer<typeof placeSchema>;

export const placeSlot = (city: City): Slot<Place | null> =>
  cacheSlot<Place | null>(`place/${cityKey(city)}`, placeSchema, null);
