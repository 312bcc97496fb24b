import { Capability } from "react-native-track-player";

import { MINUTE_MS } from "@/src/data/time/days";

export const REMOTE_COMMANDS = [
  Capability.Play,
  Capability.Pause,
  Capability.SkipToNext,
  Capability.SkipToPrevious,
  Capability.Stop,
];

/** A silent session still holds the foreground service, so it is given up after a while. */
export const RELEASE_AFTER_MS = { paused: 30 * MINUTE_MS, ended: 5 * MINUTE_MS };
