// What listening needs from the platform. Each side has one small adapter.
import type { SpeechOptions } from "expo-speech";

import type { Accent, Speed } from "@/src/data/settings/settings";

export type VoiceChoice = { accent: Accent; speed: Speed };

/** How a platform is asked for a voice. `fallback` is used if `preferred` does not start. */
export type VoiceOptions = { preferred: SpeechOptions; fallback?: SpeechOptions };

/** `tap`: a browser that will not speak until the page has been touched. */
export type VoiceProblem = "voice" | "tap";

export type Utterance = VoiceChoice & {
  text: string;
  onStart(): void;
  onDone(): void;
  /** Something other than the app, such as a screen reader, cut it short. */
  onStopped(): void;
  onError(problem: VoiceProblem): void;
};

/** Speaks one utterance at a time. After `stop` or the next `speak`, the last one falls silent. */
export type Voice = {
  /** Called once a story, ahead of its first words, for what is too slow to do each sentence. */
  prepare(): void;
  speak(utterance: Utterance): void;
  stop(): void;
};

export type NowPlaying = { title: string; subtitle: string; artwork?: string };

/** The lock screen, the control centre and the car. No call ever rejects. */
export type MediaSession = {
  /** What to show while the session is held. It does not take the session. */
  show(story: NowPlaying): void;
  /** Takes the audio session, which must be held before the voice speaks. */
  play(): Promise<void>;
  pause(state: "paused" | "ended"): void;
  release(): void;
};

export type RemoteCommands = {
  play(): void;
  pause(): void;
  toggle(): void;
  next(): void;
  previous(): void;
  /** The system's Stop. */
  stop(): void;
  /** A call or another app has taken the audio for a while. */
  interrupted(): void;
  interruptionEnded(): void;
  /** The system stopped the sound: headphones were unplugged, or a call is about to be reported. */
  outputStopped(): void;
};
