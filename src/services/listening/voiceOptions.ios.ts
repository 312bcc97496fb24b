import type { Voice } from "expo-speech";

import type { Speed } from "@/src/data/settings/settings";

import type { VoiceOptions } from "./types";

/** iOS's rate is not linear. These are estimates, still to be timed on a phone. */
const RATES: Record<Speed, number> = { 0.75: 0.8, 1: 1, 1.25: 1.08, 1.5: 1.17 };
const DOWNLOADED_VOICE = /\.(premium|enhanced)\./;

/**
 * The language alone gives the compact voice, so a downloaded one is named. If iOS has removed it
 * since, expo-speech throws and no callback follows, so the language alone is the fallback.
 */
export function voiceOptions(voice: Voice | undefined, speed: Speed): VoiceOptions {
  const language = voice?.language ?? "en-US";
  const compact = { language, rate: RATES[speed], useApplicationAudioSession: true };
  return voice && DOWNLOADED_VOICE.test(voice.identifier)
    ? { preferred: { ...compact, voice: voice.identifier }, fallback: compact }
    : { preferred: compact };
}
