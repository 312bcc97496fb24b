import type { NativeSide } from "../nativeSide";
import { ExpoEmitter } from "./expoEmitter";

type Utterance = { id: string; text: string };

const START_MS = 100;
const MS_PER_CHARACTER = 60;
const voice = (identifier: string, language: string, more = {}): object => ({
  identifier,
  name: identifier,
  language,
  quality: "Default",
  ...more,
});

/** As each platform lists them: iOS calls a Premium voice's quality "Default". */
const VOICES = {
  ios: [
    voice("com.apple.voice.compact.fr-FR.Thomas", "fr-FR"),
    voice("com.apple.speech.synthesis.voice.Albert", "en-US"),
    voice("com.apple.voice.compact.en-US.Samantha", "en-US"),
    voice("com.apple.voice.enhanced.en-US.Evan", "en-US", { quality: "Enhanced" }),
    voice("com.apple.voice.premium.en-US.Zoe", "en-US"),
  ],
  android: [
    voice("fr-fr-x-frb-local", "fr-FR", { isDefault: false }),
    voice("en-us-x-iob-local", "en-US", { isDefault: false, quality: "Enhanced" }),
    voice("en-us-x-tpd-local", "en-US", { isDefault: true }),
  ],
};

/** An engine that queues what it is given, and takes as long to say it as a voice does. */
export function speech(native: NativeSide): object {
  const module = new ExpoEmitter();
  const queue: Utterance[] = [];

  function say(utterance: Utterance): void {
    const { id, text } = utterance;
    const unlessStopped = (delayMs: number, action: () => void): void =>
      native.post(() => queue[0] === utterance && action(), delayMs);
    unlessStopped(START_MS, () => {
      native.device.spoken.push(text);
      module.emit("Exponent.speakingStarted", { id });
    });
    unlessStopped(START_MS + text.length * MS_PER_CHARACTER, () => {
      queue.shift();
      if (queue[0]) say(queue[0]);
      module.emit("Exponent.speakingDone", { id });
    });
  }

  return Object.assign(module, {
    maxSpeechInputLength: 4000,
    getVoices: () => native.answer(VOICES[native.device.platform], 20),
    speak(id: string, text: string, options: { voice?: string }) {
      native.device.voiceId = options.voice;
      queue.push({ id, text });
      if (queue.length === 1) say(queue[0]);
      return native.answer();
    },
    stop() {
      // iOS can report an utterance that it was told to stop as done.
      const event = native.device.platform === "ios" ? "speakingDone" : "speakingStopped";
      for (const { id } of queue.splice(0)) {
        native.post(() => module.emit(`Exponent.${event}`, { id }), 20);
      }
      return native.answer();
    },
  });
}
