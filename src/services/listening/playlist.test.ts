import fc from "fast-check";

import { cueText } from "@/constants/strings/listening";
import { STORY_START } from "@/src/data/listening/playbackPosition";
import { storyScript } from "@/src/data/speech/script";
import city from "@/test/city";

import { isSpeaking } from "./playback";
import { createPlaylist } from "./playlist";
import { remoteCommands } from "./remote";
import type { Utterance } from "./types";

const QUEUE = ["a", "b", "c", "d"].map((id) => ({ id, title: id }));
const REMOTE = ["play", "pause", "next", "previous", "stop"] as const;
const SYSTEM = ["interrupted", "interruptionEnded", "outputStopped"] as const;
const CALLBACKS = ["onStart", "onDone", "onDone", "onError", "onStopped"] as const;
const OTHERS = ["start", "close", "restartSentence", "preview", "seek", "wait"] as const;

const scriptOf = (id) => storyScript({ title: id }, { prose: `${id} body` }, city);

const step = fc.record({
  action: fc.constantFrom(...REMOTE, ...SYSTEM, ...CALLBACKS, ...CALLBACKS, ...OTHERS),
  /** How many utterances ago a callback's utterance was. */
  age: fc.constantFrom(0, 0, 1, 2),
  rest: fc.constantFrom(undefined, 0, 1000, 6000),
});

function rig() {
  const heard: Utterance[] = [];
  const phone = { speaking: undefined as Utterance | undefined, playing: false };
  const playlist = createPlaylist({
    voice: {
      prepare: () => undefined,
      speak: (utterance) => heard.unshift((phone.speaking = utterance)),
      stop: () => (phone.speaking = undefined),
    },
    session: {
      show: () => undefined,
      play: async () => void (phone.playing = true),
      pause: () => (phone.playing = false),
      release: () => (phone.playing = false),
    },
    city,
    isInBrief: () => false,
    countMoreStories: () => 0,
    now: () => Date.now(),
    readVoice: async () => ({ accent: "us", speed: 1 }),
    readScript: async ({ id }) => (id === "c" ? Promise.reject(new Error("Gone")) : scriptOf(id)),
    onHeard: () => undefined,
    onStopped: () => playlist.pause(),
    onSkipped: () => undefined,
  });
  return { heard, phone, playlist };
}

test("any order of commands and late callbacks leaves voice, session and state agreed", async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: "max" }),
    async (steps) => {
      const { heard, phone, playlist } = rig();
      const commands = {
        ...remoteCommands(
          playlist,
          { play: playlist.resume, toggle: playlist.pause, listenToLatest: playlist.resume },
          () => Date.now(),
        ),
        start: () => playlist.start({ ...STORY_START, queue: QUEUE, index: 0 }),
        wait: () => playlist.wait({ ...STORY_START, queue: QUEUE, index: 0 }),
        seek: () => playlist.seek(scriptOf(QUEUE[playlist.playback.get().index].id), 1),
        close: playlist.close,
        restartSentence: playlist.restartSentence,
        preview: () => playlist.preview("sample", () => undefined),
      };
      commands.start();
      for (const { action, age, rest } of steps) {
        if (action.startsWith("on")) {
          const before = playlist.playback.get();
          const isLate = heard[age] !== phone.speaking;
          if (!isLate && action !== "onStart") phone.speaking = undefined;
          heard[age]?.[action]("voice");
          if (isLate) expect(playlist.playback.get()).toBe(before);
        } else void commands[action]();
        if (rest !== undefined) await jest.advanceTimersByTimeAsync(rest);
      }
      await jest.advanceTimersByTimeAsync(2000);

      const playback = playlist.playback.get();
      const { state, queue, index } = playback;
      expect(state === "idle" || index in queue).toBe(true);
      expect(phone.playing).toBe(!!phone.speaking || state === "waiting");
      const id = queue[index]?.id;
      const fitting = isSpeaking(playback)
        ? [id, `${id} body`, cueText.next, cueText.end]
        : [undefined, "sample"];
      expect(fitting).toContain(phone.speaking?.text);
    },
  );
  await fc.assert(property, { seed: 57, numRuns: 200 });
});
