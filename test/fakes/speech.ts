// expo-speech, with each platform's quirks as docs/listening.md lists them.
import type { SpeechOptions, Voice } from "expo-speech";
import { Platform } from "react-native";

type Said = { text: string; options: SpeechOptions; language?: string };

const isIos = Platform.OS === "ios";
const VOICES = ["fr-FR", "en-US", "en-GB", "en-AU"].map(
  (language) =>
    ({ identifier: `voice-${language}`, name: language, language, quality: "Default" }) as Voice,
);

export const engine = {
  dead: false,
  /** When false the next list is empty, as Android's first can be. */
  started: true,
  said: [] as Said[],
  /** A real engine queues, so more than one entry means that two would be heard in a row. */
  queue: [] as Said[],
  saying: (): string | undefined => engine.queue[0]?.text,
  finish: (): void => void engine.queue.shift()?.options.onDone?.(),
  reset: (): void => void Object.assign(engine, { dead: false, said: [], queue: [] }),
};

export async function getAvailableVoicesAsync(): Promise<Voice[]> {
  const voices = engine.started ? VOICES : [];
  engine.started = true;
  return voices;
}

export function speak(text: string, options: SpeechOptions): void {
  const voice = VOICES.find(({ identifier }) => identifier === options.voice);
  // iOS gives no callback for a failure, or for a voice that it does not know.
  if (isIos && (engine.dead || (options.voice && !voice))) return;
  if (engine.dead) return void setTimeout(() => options.onError?.(new Error("No engine")), 10);
  // On Android the language selects no accent.
  const said = {
    text,
    options,
    language: voice?.language ?? (isIos ? options.language : undefined),
  };
  engine.said.push(said);
  engine.queue.push(said);
  setTimeout(() => options.onStart?.(), 10);
}

export async function stop(): Promise<void> {
  for (const { options } of engine.queue.splice(0)) {
    setTimeout(() => (isIos ? options.onDone : options.onStopped)?.(), 20);
  }
}
