// A resident's phone for tests of listening: the real services over a disk that outlives the
// process, with a voice that the test moves on by hand. Needs `fakeClockEachTest`.
import type { City } from "@/src/data/city/city";
import type { Fetch } from "@/src/data/network/http";
import { withMark } from "@/src/data/news/storyMarks";
import { toast } from "@/src/services/app/toast";
import { createListeningService } from "@/src/services/listening/listeningService";
import { isSpeaking } from "@/src/services/listening/playback";
import type { Utterance, VoiceProblem } from "@/src/services/listening/types";
import { createArticleRepository } from "@/src/services/news/articleRepository";
import { createRefresher } from "@/src/services/refresh/refresher";
import { createDatabase } from "@/src/storage/database";
import type { KeyValueStore } from "@/src/storage/keyValueStore";
import { memoryStore } from "@/src/storage/memoryStore";
import { newsSlot } from "@/src/storage/news";
import { storyMarksSlot } from "@/src/storage/storyMarks";

import testCity from "../city";
import { NOW } from "./records";

const MS_PER_WORD = 350;
const now = () => Date.now();

export function fakeClockEachTest(): void {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  beforeEach(() => {
    jest.clearAllTimers();
    jest.setSystemTime(NOW);
    toast.set(undefined);
  });
}

/** Lets the disk answer, and then lets time pass. */
export async function pass(milliseconds = 0): Promise<void> {
  await new Promise(setImmediate);
  jest.advanceTimersByTime(milliseconds);
  await new Promise(setImmediate);
}

export type Phone = { disk: Map<string, string>; fetch: Fetch; city?: City };
export type App = ReturnType<typeof launch>;

export const offline: Fetch = () => Promise.reject(new Error("Offline"));
export const stalled: Fetch = () => new Promise(() => undefined);

/** Starts a process. `kill` ends it without warning: nothing more is written or said. */
export function launch(phone: Phone, { restores = true } = {}) {
  const { city = testCity } = phone;
  let isAlive = true;
  const keysRead: string[] = [];
  const memory = memoryStore(phone.disk);
  const disk: KeyValueStore = {
    ...memory,
    multiGet: (keys) => (keysRead.push(...keys), memory.multiGet(keys)),
    multiSet: async (pairs) => (isAlive ? memory.multiSet(pairs) : undefined),
    multiRemove: async (keys) => (isAlive ? memory.multiRemove(keys) : undefined),
  };
  const database = createDatabase(disk);
  const fetch: Fetch = (url, init) => phone.fetch(url, init);
  const refresher = createRefresher({ city, database, fetch, now });
  const articleRepository = createArticleRepository(city, database, fetch, now);
  const saved = async () => (await database.open().read(newsSlot(city))).stories;

  const voice = {
    said: [] as string[],
    current: undefined as Utterance | undefined,
    problem: undefined as VoiceProblem | undefined,
    prepare() {},
    stop: () => void (voice.current = undefined),
    speak(utterance: Utterance) {
      voice.current = utterance;
      queueMicrotask(() => {
        if (voice.current !== utterance || !isAlive) return;
        if (voice.problem) return utterance.onError(voice.problem);
        voice.said.push(utterance.text);
        utterance.onStart();
      });
    },
  };
  const session = {
    playing: false,
    show() {},
    play: async () => void (session.playing = true),
    pause: () => void (session.playing = false),
    release: () => void (session.playing = false),
  };
  const service = createListeningService({
    city,
    voice,
    session,
    database,
    articleRepository,
    refresher,
    now,
    async markHeard(id) {
      const stories = await saved();
      await database
        .open()
        .update(storyMarksSlot(city), (marks) => withMark(marks, "heard", id, stories));
    },
  });
  const playback = service.playlist.playback.get;
  if (restores) void service.restorePosition();

  /** Lets the voice end what it is saying, and waits for its next words or for the end. */
  async function hearOne(milliseconds?: number): Promise<void> {
    const utterance = voice.current;
    if (utterance) {
      jest.advanceTimersByTime(milliseconds ?? utterance.text.split(" ").length * MS_PER_WORD);
      voice.current = undefined;
      utterance.onDone();
    }
    await pass();
    for (let waits = 0; waits < 30 && !voice.current && isSpeaking(playback()); waits++)
      await pass(100);
  }

  return {
    ...service,
    database,
    articleRepository,
    voice,
    session,
    keysRead,
    playback,
    saved,
    hearOne,
    saying: () => voice.current?.text,
    heard: async () => (await database.open().read(storyMarksSlot(city))).heard,
    async refresh() {
      await refresher.refresh(["news"]);
      await pass();
    },
    /** With no words given, to the end of the list. */
    async hearUntil(words?: string) {
      await pass();
      while (isSpeaking(playback()) && (!words || voice.current?.text !== words)) await hearOne();
    },
    kill() {
      isAlive = false;
      // This also sets the clock back.
      const time = now();
      jest.clearAllTimers();
      jest.setSystemTime(time);
    },
  };
}
