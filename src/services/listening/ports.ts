// What the playlist needs from the platform. Each side has one small adapter.
import type { Accent, Speed } from "@/src/data/settings/settings";

export type VoiceChoice = { accent: Accent; speed: Speed };

export type Utterance = VoiceChoice & {
  text: string;
  onStart(): void;
  onDone(): void;
  onError(): void;
};

/** Speaks one utterance at a time. After `stop` or the next `speak`, the last one falls silent. */
export type Voice = { speak(utterance: Utterance): void; stop(): void };

export type NowPlaying = { title: string; subtitle: string; artwork?: string };

/** The lock screen, the control centre and the car. No call ever rejects. */
export type MediaSession = {
  /** Shows the story from its beginning. */
  show(story: NowPlaying): void;
  /** Takes the audio session, which must be held before the voice speaks. */
  play(): Promise<void>;
  pause(): void;
  release(): void;
};

export type RemoteCommands = {
  play(): void;
  pause(): void;
  toggle(): void;
  next(): void;
  previous(): void;
  close(): void;
  /** A call or another app has taken the audio for a while. */
  interrupted(): void;
  interruptionEnded(): void;
  /** The system stopped the output: headphones were unplugged, or a call is about to be reported. */
  outputStopped(): void;
};
