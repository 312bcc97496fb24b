import { playlist } from "@/src/services/listening/listening";
import type { Playback } from "@/src/services/listening/playback";

import { useObserved } from "./useObserved";

export const usePlayback = (): Playback => useObserved(playlist.playback);
