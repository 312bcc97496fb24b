import type { City } from "@/src/data/city/city";
import type { Get } from "@/src/data/network/http";
import type { Store } from "@/src/storage/database";

/** What one source's refresh works with. It throws to say that the source failed. */
export type Job = {
  city: City;
  store: Store;
  get: Get;
  now: number;
  /** Whether the request may carry conditional headers, which a browser's CORS check refuses. */
  conditional: boolean;
  /** Told of single items that were left out. */
  onProblem?: (message: string) => void;
  onImageRefused?: (host: string) => void;
};
