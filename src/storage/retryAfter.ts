import * as z from "zod/mini";

import { cacheSlot, type Slot } from "./database";
import { sourceKey } from "./sourceKeys";

const waitSchema = z.object({ since: z.number(), until: z.number() });
export type Wait = z.infer<typeof waitSchema>;

/** A source's `Retry-After`. It is stored because each background refresh may be a new process. */
export const retryAfterSlot = (source: string): Slot<Wait | null> =>
  cacheSlot<Wait | null>(`retry-after/${sourceKey(source)}`, waitSchema, null);
