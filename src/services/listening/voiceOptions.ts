import type { SpeechOptions, Voice } from "expo-speech";

import type { Speed } from "@/src/data/settings/settings";

/** A browser takes a voice's id and a plain multiplier. Its list can change at any time. */
export const LIST_IS_STEADY = false;

export const voiceOptions = (voice: Voice | undefined, speed: Speed): SpeechOptions => ({
  voice: voice?.identifier,
  language: voice?.language ?? "en-US",
  rate: speed,
});
