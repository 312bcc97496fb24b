import { problemText } from "@/constants/strings/problems";
import type { City } from "@/src/data/city/city";
import { type Get, SourceError } from "@/src/data/network/http";
import type { Store } from "@/src/storage/database";

/** What one source's refresh works with. It throws to say that the source failed. */
export type RefreshJob = {
  city: City;
  store: Store;
  get: Get;
  now: number;
  /** A background refresh, which skips some requests to save mobile data. */
  background: boolean;
  /** Told of single items that were left out. */
  onProblem?: (message: string) => void;
  onImageRefused?: (host: string) => void;
  /** Called once the newest stories are saved, to hide the Offline banner while the rest load. */
  onNewestSaved?: () => void;
};

export type DueCheck = Pick<RefreshJob, "store" | "now" | "background">;

export type Topic = "news" | "events" | "weather";

export type Source = {
  /** Unique among the city's sources. */
  key: string;
  name: string;
  topic: Topic;
  /** Whether a refresh that nobody asked for should fetch it. */
  isDue(check: DueCheck): Promise<boolean>;
  refresh(job: RefreshJob): Promise<void>;
};

/** A time in the future is never fresh: the phone's clock was wrong then, or is now. */
export function isFresh(fetchedAt: string | undefined, now: number, maxAgeMs: number): boolean {
  const ageMs = now - Date.parse(fetchedAt ?? "");
  return ageMs >= 0 && ageMs < maxAgeMs;
}

/** The phone would not save something, as when its disk is full. */
export class WriteError extends Error {}

/** For a request that the refresh can do without: a failure is reported and gives `undefined`. */
export const reportIfFailed = <T>(
  job: RefreshJob,
  name: string,
  work: Promise<T>,
): Promise<T | undefined> =>
  work.catch((error: unknown) => {
    if (!(error instanceof SourceError)) throw error;
    job.onProblem?.(problemText.partFailed(name, error.message));
    return undefined;
  });
