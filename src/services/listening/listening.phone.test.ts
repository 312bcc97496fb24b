// The voice and media session adapters, under each platform's quirks.
import { finished, saveStories, startFreshEachTest, wait } from "@/test/fakes/phone";

import { Platform } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { MINUTE_MS } from "@/src/data/time/days";
import { storyMarksSlot } from "@/src/storage/storyMarks";
import { story } from "@/test/fakes/records";
import { engine } from "@/test/fakes/speech";
import { player } from "@/test/fakes/trackPlayer";

import { city, database } from "../app/environment";
import { toast } from "../app/toast";
import {
  changeVoice,
  commands,
  listen,
  listenFrom,
  listenToLatest,
  playlist,
  previewVoice,
  registerListening,
} from "./listening";
import { installedAccents, loadVoices } from "./voice";

const isIos = Platform.OS === "ios";
const testOnAndroid = isIos ? test.skip : test;
const testOnIos = isIos ? test : test.skip;
const stories = [1, 2, 3, 4, 5, 6, 7].map((place) => story(place));
const state = () => playlist.playback.get().state;
const duck = (paused: boolean, permanent = false) =>
  player.emit("RemoteDuck", { paused, permanent });

/** Does each step, and lets the voice and the player answer. */
async function run(...steps: (() => unknown)[]): Promise<void> {
  for (const step of steps) {
    step();
    await wait(800);
  }
}
const listenToAll = () => listen("latest");

startFreshEachTest();
beforeAll(registerListening);
beforeEach(() => {
  player.inCall = false;
  return saveStories(stories);
});

test("speaks British at 1.25× from the first title, skips, and shows on the lock screen", async () => {
  engine.started = isIos;
  await run(() => changeVoice({ accent: "gb", speed: 1.25 }), listenToAll);
  const rate = isIos ? 1.08 : 1.25;
  expect(engine.said).toMatchObject([{ text: "Story 1", language: "en-GB", options: { rate } }]);
  await run(() => player.emit("RemoteNext"));
  expect(engine.saying()).toBe("Story 2");
  expect(player).toMatchObject({
    playing: true,
    tracks: [{ title: "Story 2", artist: "2/7 · The Test Courier", isLiveStream: true }],
  });
});

test.each([
  [2000, "Story 2"],
  [5000, "Story 2"],
  [5001, "Story 3"],
])("skip back after %i ms of story 3 starts %s", async (spoken, title) => {
  await run(listenToAll, playlist.next);
  playlist.next();
  // The fake voice takes 10 ms to start.
  await wait(10 + spoken);
  await run(playlist.previous);
  expect(engine.saying()).toBe(title);
});

test("a pause keeps the sentence, rests the player and is not counted as time spoken", async () => {
  await run(listenToAll, playlist.next, engine.finish, playlist.pause);
  expect([engine.saying(), player.playing, player.awake]).toEqual([undefined, false, false]);
  await wait(MINUTE_MS);
  await run(commands.play);
  expect(engine.saying()).toBe("Opening of 2.");
  await run(playlist.previous);
  expect(engine.saying()).toBe("Story 1");
});

test("a story spoken to its end is marked heard, and the next one follows", async () => {
  await run(listenToAll, engine.finish, engine.finish, engine.finish, engine.finish);
  expect([engine.saying(), player.tracks[0].title]).toEqual(["Story 2", "Story 2"]);
  expect((await database.open().read(storyMarksSlot(city))).heard).toEqual(["1"]);
});

test("a change of voice repeats the sentence, and a missing accent falls back", async () => {
  await run(listenToAll, engine.finish, () => changeVoice({ accent: "za" }));
  expect(engine.queue).toMatchObject([{ text: "Opening of 1.", language: "en-US" }]);
  await finished(loadVoices());
  expect(installedAccents.get()).toEqual(["us", "gb", "au"]);
});

test("a voice that speaks through a server is neither offered nor used", async () => {
  engine.moreVoices = [{ identifier: "online", language: "en-IE", localService: false }];
  await run(loadVoices, () => changeVoice({ accent: "ie" }), listenToAll);
  expect(installedAccents.get()).toEqual(["us", "gb", "au"]);
  expect(engine.queue).toMatchObject([{ text: "Story 1", language: "en-US" }]);
});

describe("the voice", () => {
  const british = (identifier: string, more = {}) => ({
    identifier,
    name: identifier,
    language: "en-GB",
    quality: "Default",
    ...more,
  });
  const ENHANCED = british("com.apple.voice.enhanced.en-GB.Daniel", { quality: "Enhanced" });
  const PREMIUM = british("com.apple.voice.premium.en-GB.Serena");
  const NOVELTY = ["com.apple.eloquence.en-IE.Flo", "com.apple.speech.synthesis.voice.Bubbles"].map(
    (id) => british(id, { language: "en-IE" }),
  );

  async function voiceUsed(voices: object[], accent = "gb"): Promise<string | undefined> {
    engine.moreVoices = voices;
    await run(() => changeVoice({ accent }), listenToAll);
    return engine.queue[0].options.voice;
  }

  testOnIos.each([
    ["Premium before Enhanced", [ENHANCED, PREMIUM], PREMIUM.identifier],
    ["Enhanced before compact", [british("a.compact.b"), ENHANCED], ENHANCED.identifier],
    ["not named when it is compact", [british("a.compact.b")], undefined],
  ])("is %s", async (_, voices, id) => {
    expect(await voiceUsed(voices)).toBe(id);
  });

  testOnIos("is never a novelty", async () => {
    await voiceUsed(NOVELTY, "ie");
    expect([engine.queue[0].language, installedAccents.get()]).toEqual([
      "en-US",
      ["us", "gb", "au"],
    ]);
  });

  testOnIos("that does not start gives way to the language, and costs no story", async () => {
    const gone = british("com.apple.voice.premium.en-GB.Malcolm");
    Object.assign(engine, { moreVoices: [gone], removedIds: [gone.identifier] });
    await run(() => changeVoice({ accent: "gb" }), listenToAll);
    await wait(8000);
    await run(engine.finish);
    expect(engine.said).toMatchObject([
      { text: "Story 1", language: "en-GB" },
      { text: "Opening of 1.", language: "en-GB" },
    ]);
  });

  testOnAndroid.each([
    [
      "the resident's own",
      [british("b", { quality: "Enhanced" }), british("c", { isDefault: true })],
      "c",
    ],
    [
      "the best, when theirs has another accent",
      [
        british("a"),
        british("b", { quality: "Enhanced" }),
        british("c", { isDefault: true, language: "en-IN" }),
      ],
      "b",
    ],
    ["the first by name", [british("b"), british("a"), british("c")], "a"],
  ])("is %s", async (_, voices, id) => {
    expect(await voiceUsed(voices)).toBe(id);
  });

  testOnAndroid("for a missing accent is the resident's own, if that is English", async () => {
    expect(await voiceUsed([british("own", { isDefault: true })], "za")).toBe("own");
  });
});

test("voices are listed once a story", async () => {
  await finished(loadVoices());
  engine.listings = 0;
  await run(listenToAll, ...Array(6).fill(engine.finish));
  expect([engine.saying(), engine.listings]).toEqual(["Ending of 2.", 2]);
});

testOnAndroid("an error has the voices listed again, which restarts the engine", async () => {
  await run(listenToAll, engine.finish, engine.finish);
  engine.finish();
  await wait(100);
  // The cue fails, after this story's listing.
  engine.failed = true;
  await wait(1000);
  expect([engine.saying(), toast.get()]).toEqual(["Story 2", undefined]);
});

test("three fast skips go exactly three stories on", async () => {
  await run(listenToAll, () => [1, 2, 3].forEach(playlist.next));
  expect(engine.queue).toMatchObject([{ text: "Story 4" }]);
});

test("a quick pause and play is not undone by the player's late echo", async () => {
  await run(listenToAll, () => [1, 2].forEach(commands.toggle));
  expect([state(), player.playing]).toEqual(["playing", true]);
});

test("a skip while paused stays paused", async () => {
  await run(listenToAll, playlist.pause, playlist.next);
  expect([state(), engine.saying()]).toEqual(["paused", undefined]);
  expect(player.tracks[0].title).toBe("Story 2");
});

test("speech stopped from outside pauses at that sentence, and is no failure", async () => {
  await run(listenToAll, engine.finish, engine.stopFromOutside);
  expect([state(), player.playing]).toEqual(["paused", false]);
  await wait(MINUTE_MS);
  expect(playlist.playback.get()).toMatchObject({ index: 0, problem: undefined });
  await run(commands.play);
  expect(engine.saying()).toBe("Opening of 1.");
});

describe("a call", () => {
  test.each([
    ["as this platform reports it", [player.startCall]],
    ["with the interruption first", [() => duck(true), player.stopOutput]],
    ["with the stopped output first", [player.stopOutput, () => duck(true)]],
    ["with the stopped voice first", [engine.stopFromOutside, () => duck(true)]],
  ])("pauses and then resumes, %s", async (_, steps) => {
    await run(listenToAll, ...steps);
    expect([state(), engine.saying()]).toEqual(["paused", undefined]);
    await wait(MINUTE_MS);
    await run(player.endCall);
    expect([engine.saying(), player.playing]).toEqual(["Story 1", true]);
  });

  test.each([
    ["the listener's pause", playlist.pause],
    ["unplugging", player.unplug],
    ["another app's audio", () => duck(true, true)],
    ["an interruption that never ended", () => duck(true)],
    ["the end of the list", () => [...stories, "its closing words"].forEach(playlist.next)],
  ])("does not resume what was silenced by %s", async (_, silence) => {
    await run(listenToAll, silence);
    await wait(MINUTE_MS);
    await run(player.startCall, player.endCall);
    expect([engine.saying(), player.playing]).toEqual([undefined, false]);
  });

  test("does not resume on the loudspeaker when the headphones went during it", async () => {
    await run(listenToAll, player.startCall);
    await wait(5000);
    await run(player.unplug, player.endCall);
    expect([state(), engine.saying()]).toEqual(["paused", undefined]);
  });

  test("that ends does not undo a permanent loss of the audio", async () => {
    await run(listenToAll, () => duck(true, true), player.endCall);
    expect([state(), engine.saying()]).toEqual(["paused", undefined]);
  });

  testOnAndroid("is not spoken over by Play, and resumes if it was the cause", async () => {
    await run(listenToAll, player.startCall, commands.play);
    expect([state(), engine.saying(), player.playing]).toEqual(["paused", undefined, false]);
    await run(player.endCall);
    expect(engine.saying()).toBe("Story 1");
  });

  testOnAndroid("is not spoken over by Listen", async () => {
    await run(player.startCall, listenToAll);
    expect([state(), engine.saying(), player.playing]).toEqual(["paused", undefined, false]);
  });
});

describe("the media session", () => {
  test.each([
    ["a pause", 30, playlist.pause, "paused"],
    ["the end", 5, () => [playlist.pause, playlist.next].forEach((step) => step()), "ended"],
  ])("is released on Android after %s, in %i minutes", async (_, minutes, silence, kept) => {
    await run(() => listenFrom(stories[6]), engine.finish);
    silence();
    await wait(minutes * MINUTE_MS - 1);
    expect([player.tracks.length, player.taskRunning]).toEqual([1, !isIos]);
    await wait(10);
    expect([player.tracks.length, player.taskRunning]).toEqual([isIos ? 1 : 0, false]);
    expect(state()).toBe(kept);
    await run(commands.play);
    expect(engine.saying()).toBe(kept === "paused" ? "Story 7" : "Story 1");
    expect(player).toMatchObject({ tracks: [{ title: engine.saying() }], taskRunning: !isIos });
  });

  test("is kept by a list that was resumed in time", async () => {
    await run(listenToAll, playlist.pause);
    await wait(30 * MINUTE_MS - 2000);
    await run(commands.play);
    await wait(5000);
    expect(player).toMatchObject({ playing: true, tracks: [{}], taskRunning: !isIos });
  });

  test("keeps its task when Listen comes straight after Close", async () => {
    await run(listenToAll, playlist.pause);
    const position = playlist.playback.get();
    await run(() => [playlist.close(), playlist.start(position)]);
    expect(player).toMatchObject({ playing: true, tracks: [{}], taskRunning: !isIos });
  });

  test("is released by Close", async () => {
    await run(listenToAll, playlist.close);
    expect(player).toMatchObject({ tracks: [], playing: false, awake: false, taskRunning: false });
  });

  test("is released by the system's Stop, after which the buttons still work", async () => {
    await run(listenToAll, engine.finish, () => player.emit("RemoteStop"));
    expect([state(), engine.saying(), player.tracks]).toEqual(["paused", undefined, []]);
    await run(commands.toggle);
    expect([engine.saying(), player.tracks[0].title]).toEqual(["Opening of 1.", "Story 1"]);
  });
});

test("a dead engine stops after three stories, and Retry misses none", async () => {
  engine.dead = true;
  await run(listenToAll);
  await wait(30_000);
  expect(playlist.playback.get()).toMatchObject({ state: "paused", problem: "voice", index: 0 });
  expect(player.playing).toBe(false);
  engine.dead = false;
  await run(commands.play);
  expect(engine.saying()).toBe("Story 1");
});

test("the listen link plays saved stories offline, and twice does not stack", async () => {
  await run(() => [listenToLatest(), listenToLatest()], listenToLatest);
  expect(engine.said).toMatchObject([{ text: "Story 1" }]);
});

test.each([
  ["its end", engine.finish],
  ["a skip", playlist.next],
  ["unplugging", player.unplug],
  ["a screen reader's words", engine.stopFromOutside],
])("a preview gives the session back after %s", async (_, end) => {
  await run(listenToAll, previewVoice);
  expect([engine.saying(), player.playing]).toEqual([listenText.previewWords(city.name), true]);
  await run(end);
  expect([state(), engine.saying(), player.playing]).toEqual(["paused", undefined, false]);
  expect(player.tracks[0].title).toMatch(/^Story/);
});
