import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { refresher } from "@/src/services/app/environment";
import type { SourceStatus } from "@/src/services/refresh/refresher";
import type { Topic } from "@/src/services/refresh/refreshJob";
import { refreshAll } from "@/src/services/refresh/publishing";

import { useObservable } from "./useObservable";

export type Refresh = {
  /** A source has yet to answer, or is being asked again. */
  waiting: boolean;
  /** The resident asked for this refresh, so a spinner is due. */
  pulled: boolean;
  failed: SourceStatus[];
  refresh: () => void;
};

/** A topic's refresh, for a screen that shows it. After Clear all data, showing it loads it. */
export function useRefresh(topic: Topic): Refresh {
  const statuses = useObservable(refresher.status).filter(({ source }) => source.topic === topic);
  const [pulls, setPulls] = useState(0);
  const running = statuses.some((status) => status.running);

  const needsLoading = useIsFocused() && statuses.some(({ cleared }) => cleared);
  useEffect(() => void (needsLoading && refreshAll()), [needsLoading]);

  return {
    waiting: running || statuses.some(({ tried }) => !tried),
    pulled: pulls > 0 && running,
    failed: statuses.filter(({ failure }) => failure),
    refresh() {
      setPulls((count) => count + 1);
      void refreshAll([topic], "pull").then(() => setPulls((count) => count - 1));
    },
  };
}
