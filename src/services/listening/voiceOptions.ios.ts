import type { SpeechOptions, Voice } from "expo-speech";

import type { Speed } from "@/src/data/settings/settings";

/** The list is slow to get, and changes only while the resident is away in Settings. */
export const LIST_IS_STEADY = true;

/** iOS's rate is not linear. These are estimates, still to be timed on a phone. */
const RATES: Record<Speed, number> = { 0.75: 0.8, 1: 1, 1.25: 1.08, 1.5: 1.17 };

/** Only the language: an id that iOS does not know throws, and no callback follows. */
export const voiceOptions = (voice: Voice | undefined, speed: Speed): SpeechOptions => ({
  language: voice?.language ?? "en-US",
  rate: RATES[speed],
  useApplicationAudioSession: true,
});
