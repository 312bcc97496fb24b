import { database } from "@/src/services/app/environment";
import { observable } from "@/src/services/app/observable";

import { useObserved } from "./useObserved";

const clearCount = observable(0);

database.subscribe((key) => {
  if (key === undefined) clearCount.set(clearCount.get() + 1);
});

/** Changes with each Clear all data. As a key, it makes a screen forget its filters and typing. */
export const useClearCount = (): number => useObserved(clearCount);
