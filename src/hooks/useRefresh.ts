import { useState } from "react";

import { refresher } from "@/src/services/app/environment";
import type { SourceStatus } from "@/src/services/refresh/refresher";
import type { Topic } from "@/src/services/refresh/sources";
import { refreshAll } from "@/src/services/refresh/sync";

import { useObserved } from "./useStored";

export type Refresh = {
  /** A source has yet to answer, or is being asked again. */
  waiting: boolean;
  /** The resident asked for this refresh, so a spinner is due. */
  pulled: boolean;
  failed: SourceStatus[];
  /** Rises with each refresh that succeeds: the moment to try again whatever failed offline. */
  successCount: number;
  refresh: () => void;
};

export function useRefresh(topic: Topic): Refresh {
  const statuses = useObserved(refresher.status).filter(({ source }) => source.topic === topic);
  const [asked, setAsked] = useState(0);
  const running = statuses.some((status) => status.running);
  return {
    waiting: running || statuses.some(({ tried }) => !tried),
    pulled: asked > 0 && running,
    failed: statuses.filter(({ failure }) => failure),
    successCount: statuses.reduce((count, status) => count + status.successCount, 0),
    refresh() {
      setAsked((count) => count + 1);
      void refreshAll([topic]).then(() => setAsked((count) => count - 1));
    },
  };
}
