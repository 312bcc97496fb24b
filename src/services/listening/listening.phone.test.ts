import { finished, saveStories, startFreshEachTest, wait } from "@/test/fakes/phone";

import { Platform } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { playbackPositionSlot } from "@/src/storage/playbackPosition";
import { story } from "@/test/fakes/records";
import { engine } from "@/test/fakes/speech";
import { player } from "@/test/fakes/trackPlayer";

import { city, database } from "../app/environment";
import { toast } from "../app/toast";
import {
  changeVoice,
  listenFrom,
  listenTo,
  listenToLatest,
  playlist,
  previewVoice,
  registerListening,
  restorePosition,
} from "./listening";
import { installedAccents, loadVoices } from "./voice";

const stories = [1, 2, 3, 4, 5, 6, 7].map((place) => story(place));
const state = () => playlist.playback.get().state;
const duck = (paused: boolean, permanent = false) =>
  player.emit("RemoteDuck", { paused, permanent });

/** Does each step, and lets the voice and the player answer. */
async function run(...steps: (() => unknown)[]): Promise<void> {
  for (const step of steps) {
    step();
    await wait();
  }
}
const listen = () => listenTo(stories);

startFreshEachTest();
beforeAll(registerListening);
beforeEach(() => saveStories(stories));

test("speaks British at 1.25× from the first title, skips, and shows on the lock screen", async () => {
  engine.started = Platform.OS === "ios";
  await run(() => changeVoice({ accent: "gb", speed: 1.25 }), listen);
  await wait(500);
  const rate = Platform.OS === "ios" ? 1.08 : 1.25;
  expect(engine.said).toMatchObject([{ text: "Story 1", language: "en-GB", options: { rate } }]);
  await run(() => player.emit("RemoteNext"));
  expect(engine.saying()).toBe("Story 2");
  expect(player).toMatchObject({
    playing: true,
    tracks: [{ title: "Story 2", artist: "2/7 · The Test Courier" }],
  });
});

test.each([
  [2000, "Story 2"],
  [5000, "Story 2"],
  [5001, "Story 3"],
])("skip back after %i ms of story 3 starts %s", async (spoken, title) => {
  await run(listen, playlist.next);
  playlist.next();
  // The fake voice takes 10 ms to start.
  await wait(10 + spoken);
  await run(playlist.previous);
  expect(engine.saying()).toBe(title);
});

test("a pause keeps the sentence, rests the player and is not counted as time spoken", async () => {
  await run(listen, playlist.next, engine.finish, playlist.pause);
  expect([engine.saying(), player.playing, player.awake]).toEqual([undefined, false, false]);
  await wait(60_000);
  await run(playlist.play);
  expect(engine.saying()).toBe("Opening of 2.");
  await run(playlist.previous, playlist.previous);
  expect(engine.saying()).toBe("Story 1");
});

test("a change of voice repeats the sentence, and a missing accent falls back", async () => {
  await run(listen, engine.finish, () => changeVoice({ accent: "za" }));
  expect(engine.queue).toMatchObject([{ text: "Opening of 1.", language: "en-US" }]);
  await finished(loadVoices());
  expect(installedAccents.get()).toEqual(["us", "gb", "au"]);
});

test("three fast skips go exactly three stories on", async () => {
  await run(listen, () => [1, 2, 3].forEach(playlist.next));
  expect(engine.queue).toMatchObject([{ text: "Story 4" }]);
});

test("a quick pause and play is not undone by the player's late echo", async () => {
  await run(listen, () => [1, 2].forEach(playlist.toggle));
  expect([state(), player.playing]).toEqual(["playing", true]);
});

test("reads on after a gap, ends after the last story, and then starts again", async () => {
  await run(() => listenFrom(stories[5]), engine.finish, engine.finish, engine.finish);
  expect(engine.saying()).toBeUndefined();
  await wait(1000);
  expect(engine.saying()).toBe("Story 7");
  await run(playlist.next);
  expect([state(), player.playing]).toEqual(["ended", false]);
  await run(playlist.play);
  expect(engine.saying()).toBe("Story 6");
});

test("a skip while paused stays paused", async () => {
  await run(listen, playlist.pause, playlist.next);
  expect([state(), engine.saying(), player.tracks[0].title]).toEqual([
    "paused",
    undefined,
    "Story 2",
  ]);
});

test.each([
  ["the interruption alone", [() => duck(true)]],
  ["the interruption first", [() => duck(true), player.stopOutput]],
  ["the stopped output first", [player.stopOutput, () => duck(true)]],
])("a call pauses and then resumes, with %s", async (_, steps) => {
  await run(listen, ...steps);
  expect([state(), engine.saying()]).toEqual(["paused", undefined]);
  await wait(60_000);
  await run(() => duck(false));
  expect([engine.saying(), player.playing]).toEqual(["Story 1", true]);
});

test.each([
  ["the listener's pause", playlist.pause],
  ["unplugging", player.stopOutput],
  ["another app's audio", () => duck(true, true)],
  ["an interruption that never ended", () => duck(true)],
])("a later call does not resume after %s", async (_, pause) => {
  await run(listen, pause);
  await wait(60_000);
  await run(
    () => duck(true),
    () => duck(false),
  );
  expect([state(), engine.saying()]).toEqual(["paused", undefined]);
});

test("unplugging during a call cancels the resume", async () => {
  await run(listen, () => duck(true));
  await wait(5000);
  await run(player.stopOutput, () => duck(false));
  expect(state()).toBe("paused");
});

test("a dead engine stops after three stories, and Retry misses none", async () => {
  engine.dead = true;
  await run(listen);
  while (state() !== "paused") await wait();
  expect(playlist.playback.get()).toMatchObject({ engineDead: true, index: 0 });
  expect(player.playing).toBe(false);
  engine.dead = false;
  await run(playlist.play);
  expect(engine.saying()).toBe("Story 1");
});

test("a story that cannot be read is skipped with a toast", async () => {
  await run(() => listenTo([story(99), ...stories]), engine.finish);
  expect([toast.get(), engine.saying()]).toEqual([listenText.skipped, "Story 1"]);
});

test("Close releases the session, and a saved place comes back paused", async () => {
  await run(listen, playlist.next, engine.finish);
  const place = await database.open().read(playbackPositionSlot(city));
  await run(playlist.close);
  expect(player).toMatchObject({ tracks: [], playing: false, awake: false });
  await database.open().write(playbackPositionSlot(city), place);
  await restorePosition();
  expect(state()).toBe("paused");
  await run(playlist.play);
  expect([engine.saying(), player.tracks[0].title]).toEqual(["Opening of 2.", "Story 2"]);
});

test("the listen link plays saved stories offline, and twice does not stack", async () => {
  await run(() => [listenToLatest(), listenToLatest()], listenToLatest);
  expect(engine.said).toMatchObject([{ text: "Story 1" }]);
});

test.each([
  ["its end", engine.finish],
  ["a skip", playlist.next],
  ["unplugging", player.stopOutput],
])("a preview gives the session back after %s", async (_, end) => {
  await run(listen);
  const preview = previewVoice();
  await wait();
  expect([engine.saying(), player.playing]).toEqual([listenText.previewWords(city.name), true]);
  await run(end);
  await preview;
  expect([state(), engine.saying(), player.playing]).toEqual(["paused", undefined, false]);
});
