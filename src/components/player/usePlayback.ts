import { useObserved } from "@/src/hooks/useStored";
import { playlist } from "@/src/services/listening/listening";
import type { Playback } from "@/src/services/listening/playback";

export const usePlayback = (): Playback => useObserved(playlist.playback);
