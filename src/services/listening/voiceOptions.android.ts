import type { Voice } from "expo-speech";

import type { Speed } from "@/src/data/settings/settings";

import type { VoiceOptions } from "./types";

/** "en-GB" selects no accent here, so the voice is named. The rate sticks, so it is always given. */
export const voiceOptions = (voice: Voice | undefined, speed: Speed): VoiceOptions => ({
  preferred: { voice: voice?.identifier, language: "en", rate: speed },
});
