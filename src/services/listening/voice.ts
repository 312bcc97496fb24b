import * as Speech from "expo-speech";

import { withTimeout } from "@/src/data/time/withTimeout";
import { type Accent, ACCENTS } from "@/src/data/settings/settings";

import { observable } from "../app/observable";
import { bestVoice, voiceFor } from "./bestVoice";
import { needsTap } from "./needsTap";
import type { Utterance, Voice } from "./types";
import { voiceOptions } from "./voiceOptions";

const START_WITHIN_MS = 8000;
/** A browser with no voices never answers. */
const LIST_WAIT_MS = 5000;
const LIST_AGAIN_AFTER_MS = 250;
/** Several times slower than any voice, so that only a hung engine runs out of time. */
const MS_PER_CHARACTER = 250;
const END_GRACE_MS = 10_000;

/** The accents that have a voice, once the list has loaded. */
export const installedAccents = observable<Accent[] | undefined>(undefined);

let listedVoices: Speech.Voice[] = [];
/** Settles once `listedVoices` is fit to use. Absent when the voices must be listed again. */
let listing: Promise<void> | undefined;
/** Voices that were listed but did not start. Trying one again would cost seconds of silence. */
const silentVoiceIds = new Set<string>();
let speaking: Utterance | undefined;
let watchdog: ReturnType<typeof setTimeout> | undefined;

/** Android's first list can be empty while its engine starts, so it is then asked again. */
async function listVoices(): Promise<Speech.Voice[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  if (voices.length > 0) return voices;
  await new Promise((resolve) => setTimeout(resolve, LIST_AGAIN_AFTER_MS));
  return Speech.getAvailableVoicesAsync();
}

export async function loadVoices(): Promise<void> {
  const voices = await withTimeout(LIST_WAIT_MS, listVoices()).catch(() => undefined);
  if (!voices?.length) return;
  listedVoices = voices;
  const accents = ACCENTS.filter((accent) => bestVoice(voices, accent));
  if (accents.join() !== installedAccents.get()?.join()) installedAccents.set(accents);
}

/** Once a story: voices come and go, and asking is also what restarts Android's failed engine. */
const prepare = (): void => void (listing = loadVoices());

function stop(): void {
  clearTimeout(watchdog);
  if (!speaking) return;
  speaking = undefined;
  Speech.stop().catch(() => undefined);
}

async function speak(utterance: Utterance): Promise<void> {
  stop();
  speaking = utterance;
  const { text, accent, speed } = utterance;
  // iOS can report an utterance as done because it was stopped.
  const ifCurrent = (action: () => void) => (): void => void (speaking === utterance && action());
  const fail = ifCurrent(() => {
    stop();
    listing = undefined;
    utterance.onError(needsTap() ? "tap" : "voice");
  });
  // iOS reports no errors at all, so silence has to count as one.
  const expectWithin = (milliseconds: number, onSilence = fail): void => {
    clearTimeout(watchdog);
    watchdog = setTimeout(onSilence, milliseconds);
  };
  expectWithin(START_WITHIN_MS);

  // Waiting for the list also waits for Android's engine, whose `stop` misses what came earlier.
  await (listing ??= loadVoices());
  if (speaking !== utterance) return;
  const voice = voiceFor(listedVoices, accent);
  if (!voice && listedVoices.length > 0) return fail();
  const { preferred, fallback } = voiceOptions(voice, speed);
  const isSilent = !!voice && silentVoiceIds.has(voice.identifier);
  if (voice && fallback && !isSilent) {
    expectWithin(START_WITHIN_MS, () => {
      silentVoiceIds.add(voice.identifier);
      // As a copy, so that late callbacks from this attempt are ignored.
      void speak({ ...utterance });
    });
  }
  Speech.speak(text, {
    ...((isSilent && fallback) || preferred),
    onStart: ifCurrent(() => {
      expectWithin(END_GRACE_MS + (text.length * MS_PER_CHARACTER) / speed);
      utterance.onStart();
    }),
    onDone: ifCurrent(() => {
      clearTimeout(watchdog);
      speaking = undefined;
      utterance.onDone();
    }),
    onStopped: ifCurrent(() => {
      stop();
      utterance.onStopped();
    }),
    onError: fail,
  });
}

export const deviceVoice: Voice = { prepare, speak: (utterance) => void speak(utterance), stop };
