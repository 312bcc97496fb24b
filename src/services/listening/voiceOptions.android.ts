import type { SpeechOptions, Voice } from "expo-speech";

import type { Speed } from "@/src/data/settings/settings";

/** Ids change with the engine, and asking for the list is also what restarts a failed one. */
export const LIST_IS_STEADY = false;

/** "en-GB" selects no accent here, so the voice is named. The rate sticks, so it is always given. */
export const voiceOptions = (voice: Voice | undefined, speed: Speed): SpeechOptions => ({
  voice: voice?.identifier,
  language: "en",
  rate: speed,
});
