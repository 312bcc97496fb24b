import { useEffect, useEffectEvent } from "react";

import { refresher } from "@/src/services/app/environment";

/** Calls back whenever the newsroom has just answered: the moment to retry what failed offline. */
export const onNewsRefreshed = (listener: () => void): (() => void) =>
  refresher.lastRefreshed.subscribe(() => {
    if (refresher.lastRefreshed.get()?.topic === "news") listener();
  });

export function useNewsRefreshed(listener: () => void): void {
  const onRefreshed = useEffectEvent(listener);
  useEffect(() => onNewsRefreshed(() => onRefreshed()), []);
}
