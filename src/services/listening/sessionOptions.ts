import { Capability } from "react-native-track-player";

/** No Stop: for a track with no length, iOS may show it in place of Pause. */
export const REMOTE_COMMANDS = [
  Capability.Play,
  Capability.Pause,
  Capability.SkipToNext,
  Capability.SkipToPrevious,
];

/** Never on iOS, where a paused app is suspended and its lock screen controls cost nothing. */
export const RELEASE_AFTER_MS: Record<"paused" | "ended", number> | undefined = undefined;
