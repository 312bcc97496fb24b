import { useEffect, useEffectEvent } from "react";

import { refresher } from "@/src/services/app/environment";

const successCount = (): number =>
  refresher.status.get().find(({ source }) => source.topic === "news")?.successCount ?? 0;

/** Calls back whenever the newsroom has just answered: the moment to retry what failed offline. */
export function onNewsRefreshed(listener: () => void): () => void {
  let last = successCount();
  return refresher.status.subscribe(() => {
    const hasRisen = successCount() > last;
    last = successCount();
    if (hasRisen) listener();
  });
}

export function useNewsRefreshed(listener: () => void): void {
  const onRefreshed = useEffectEvent(listener);
  useEffect(() => onNewsRefreshed(() => onRefreshed()), []);
}
