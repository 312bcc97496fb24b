import type { Voice } from "expo-speech";

import type { Speed } from "@/src/data/settings/settings";

import type { VoiceOptions } from "./types";

/** A browser takes a voice's id and a plain multiplier. */
export const voiceOptions = (voice: Voice | undefined, speed: Speed): VoiceOptions => ({
  preferred: { voice: voice?.identifier, language: voice?.language ?? "en-US", rate: speed },
});
