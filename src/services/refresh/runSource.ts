import { problemText } from "@/constants/strings/problems";
import { type Get, messageOf, SourceError, StatusError } from "@/src/data/network/http";
import { DAY_MS, MINUTE_MS } from "@/src/data/time/days";
import type { Store } from "@/src/storage/database";
import { retryAfterSlot } from "@/src/storage/retryAfter";

import { type RefreshJob, type Source, WriteError } from "./refreshJob";

const MAX_RETRY_AFTER_MS = DAY_MS;

/**
 * `source`: it could not be reached or read. `storage`: it answered, but the phone would not save
 * the answer. `app`: anything else, which only `message` can explain.
 */
export type Failure = { cause: "source" | "storage" | "app"; message: string };

/** Gives failed writes their own kind of error, so that no other is blamed on a full disk. */
function withWriteErrors(store: Store): Store {
  const rethrow = (error: unknown): never => {
    throw new WriteError(messageOf(error));
  };
  return {
    ...store,
    write: (slot, value) => store.write(slot, value).catch(rethrow),
    writeMany: (records) => store.writeMany(records).catch(rethrow),
    update: (slot, change) => store.update(slot, change).catch(rethrow),
  };
}

function failureOf(error: unknown): Failure {
  const message = messageOf(error);
  if (error instanceof SourceError) return { cause: "source", message };
  return { cause: error instanceof WriteError ? "storage" : "app", message };
}

/** Refreshes one source, unless its `Retry-After` still runs and this is no pull. Never rejects. */
export async function runSource(
  source: Source,
  job: RefreshJob,
  { pulled, clock }: { pulled: boolean; clock: () => number },
): Promise<Failure | undefined> {
  const { now } = job;
  const store = withWriteErrors(job.store);
  const slot = retryAfterSlot(source.key);
  let refusal: StatusError | undefined;

  // After a `Retry-After`, the remaining requests of this refresh are not sent.
  const get: Get = async (url, options) => {
    if (refusal) throw refusal;
    try {
      return await job.get(url, options);
    } catch (error) {
      if (error instanceof StatusError && (error.retryAfterMs ?? 0) > 0) {
        refusal = error;
        const since = clock();
        const until = since + Math.min(error.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
        await store.write(slot, { since, until });
      }
      throw error;
    }
  };

  try {
    const retryAfter = await store.read(slot);
    if (retryAfter && !pulled && retryAfter.since <= now && now < retryAfter.until) {
      throw new SourceError(
        problemText.askedToWait(Math.ceil((retryAfter.until - now) / MINUTE_MS)),
      );
    }
    await source.refresh({ ...job, store, get });
    if (retryAfter && !refusal) await store.remove([slot.key]);
    return undefined;
  } catch (error) {
    return failureOf(error);
  }
}
