import * as z from "zod/mini";

import { cacheSlot, type Slot } from "./database";
import { sourceKey } from "./sourceKeys";

const retryAfterSchema = z.object({ since: z.number(), until: z.number() });
export type RetryAfter = z.infer<typeof retryAfterSchema>;

/** A source's `Retry-After`. It is stored because each background refresh may be a new process. */
export const retryAfterSlot = (source: string): Slot<RetryAfter | null> =>
  cacheSlot<RetryAfter | null>(`retry-after/${sourceKey(source)}`, retryAfterSchema, null);
