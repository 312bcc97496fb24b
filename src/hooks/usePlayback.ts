import { playlist } from "@/src/services/listening/listening";
import type { Playback } from "@/src/services/listening/playback";

import { useObservable } from "./useObservable";

export const usePlayback = (): Playback => useObservable(playlist.playback);
