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
  /** Android's engine stays failed after an error, until the voices are listed again. */
  failed: false,
  listings: 0,
  /** Listed after the usual four. */
  moreVoices: [] as Voice[],
  /** Still listed, but no longer on the phone. */
  removedIds: [] as string[],
  said: [] as Said[],
  /** A real engine queues, so more than one entry means that two would be heard in a row. */
  queue: [] as Said[],
  saying: (): string | undefined => engine.queue[0]?.text,
  finish: (): void => void engine.queue.shift()?.options.onDone?.(),
  /** As a screen reader does when it has something to say: `onStopped` is the only report. */
  stopFromOutside: (): void =>
    engine.queue.splice(0).forEach(({ options }) => options.onStopped?.()),
  reset: (): void =>
    void Object.assign(engine, {
      dead: false,
      failed: false,
      listings: 0,
      moreVoices: [],
      removedIds: [],
      said: [],
      queue: [],
    }),
};

export async function getAvailableVoicesAsync(): Promise<Voice[]> {
  const voices = engine.started ? [...VOICES, ...engine.moreVoices] : [];
  Object.assign(engine, { started: true, failed: false, listings: engine.listings + 1 });
  return voices;
}

export function speak(text: string, options: SpeechOptions): void {
  const voice = [...VOICES, ...engine.moreVoices].find(
    ({ identifier }) => identifier === options.voice && !engine.removedIds.includes(identifier),
  );
  // iOS gives no callback for a failure, or for a voice that it does not know.
  if (isIos && (engine.dead || (options.voice && !voice))) return;
  engine.failed ||= engine.dead;
  if (engine.failed) return void setTimeout(() => options.onError?.(new Error("No engine")), 10);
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

/** The report comes late, and iOS gives either of two. */
export async function stop(): Promise<void> {
  for (const { options } of engine.queue.splice(0)) {
    const report = isIos && engine.said.length % 2 === 1 ? options.onDone : options.onStopped;
    setTimeout(() => report?.(), 20);
  }
}
