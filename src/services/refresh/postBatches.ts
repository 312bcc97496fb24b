import { SourceError } from "@/src/data/network/http";

/** Few enough to arrive in seconds on the slowest link. */
const FIRST_BATCH_SIZE = 5;
/** A batch is saved in one write, which must not hold up the screen. */
const MAX_BATCH_SIZE = 25;
const MAX_POST_FAILURES_IN_A_ROW = 5;

type BatchOptions = {
  fetchBatch(ids: string[]): Promise<void>;
  /** Throws when the site no longer answers even the smallest request. */
  checkSite(): Promise<unknown>;
  onPostFailure(id: string, error: SourceError): void;
  firstSize?: number;
};

/**
 * Fetches ids in order, in batches as large as the host and the link can carry. A batch that fails
 * is halved, down to the one post that is at fault. The size is remembered from call to call.
 */
export function createBatchFetcher(options: BatchOptions): (ids: string[]) => Promise<void> {
  let size = options.firstSize ?? FIRST_BATCH_SIZE;
  let hasFailed = false;
  let postFailures = 0;

  return async (ids) => {
    for (let start = 0; start < ids.length;) {
      const batch = ids.slice(start, start + size);
      try {
        await options.fetchBatch(batch);
        start += batch.length;
        postFailures = 0;
        if (batch.length === size) size = Math.min(hasFailed ? size + 1 : size * 2, MAX_BATCH_SIZE);
      } catch (error) {
        if (!(error instanceof SourceError)) throw error;
        await options.checkSite();
        hasFailed = true;
        size = Math.ceil(batch.length / 2);
        if (batch.length > 1) continue;
        options.onPostFailure(batch[0], error);
        start++;
        if (++postFailures === MAX_POST_FAILURES_IN_A_ROW) throw error;
      }
    }
  };
}
