import { listenText } from "@/constants/strings/listening";
import type { Story } from "@/src/data/news/story";
import { DEFAULT_SETTINGS } from "@/src/data/settings/settings";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { bodySlot, newsSlot } from "@/src/storage/news";
import { settingsSlot } from "@/src/storage/personal";
import { playbackPositionSlot } from "@/src/storage/playbackPosition";
import city from "@/test/city";
import {
  type App,
  launch,
  offline,
  pass,
  type Phone,
  stalled,
  fakeClockEachTest,
} from "@/test/fakes/listener";
import { NOW, story } from "@/test/fakes/records";
import { createProviders } from "@/test/fixtures/providers";

import { toast } from "../app/toast";

let phone: Phone;
let app: App;

const stories = (count: number, from = 1) =>
  Array.from({ length: count }, (_, place) => story(from + place));
const ids = () => app.playback().queue.map(({ id }) => id);
const count = () => `${app.playback().index + 1}/${app.playback().queue.length}`;

/** As a refresh does: bodies, then the index. */
async function save(list: Story[], prose: Record<string, string> = {}): Promise<void> {
  const store = app.database.open();
  for (const { id } of list) {
    const text = prose[id] ?? `Opening of ${id}. Ending of ${id}.`;
    await store.write(bodySlot(city, id), { html: "", prose: text, aside: "" });
  }
  await store.write(newsSlot(city), { stories: list });
  await pass();
}

async function changeSettings(change: object): Promise<void> {
  await app.database.open().update(settingsSlot, (settings) => ({ ...settings, ...change }));
  await pass();
}

async function relaunch(afterMs = 0): Promise<void> {
  await pass();
  app.kill();
  await pass(afterMs);
  app = launch(phone);
  await pass();
}

async function run(...steps: (() => unknown)[]): Promise<void> {
  for (const step of steps) {
    step();
    await pass();
  }
}

async function listenUntil(words?: string): Promise<void> {
  await app.listen("latest");
  await app.hearUntil(words);
}

async function hearEverything(): Promise<ReturnType<typeof createProviders>> {
  const newsroom = createProviders(2);
  phone.fetch = newsroom.fetch;
  await app.refresh();
  await listenUntil();
  await relaunch(HOUR_MS);
  return newsroom;
}

fakeClockEachTest();
beforeEach(() => {
  phone = { disk: new Map(), fetch: offline };
  app = launch(phone);
});

describe("like radio", () => {
  test("cues join the stories, say how old they are, and end the list", async () => {
    const monday = { publishedAt: toIso(NOW - 2 * DAY_MS) };
    await save([story(1, { summaryOnly: true }), story(2), story(3, monday)], { 2: "" });
    await listenUntil();
    expect(app.voice.said.join(" | ")).toBe(
      "Story 1 | Opening of 1. | Ending of 1. | There is more on the website. | Next. | Story 2 | " +
        "Next, from Monday. | Story 3 | Opening of 3. | Ending of 3. | That's all the news.",
    );
    expect([app.playback().state, app.session.playing]).toEqual(["ended", false]);
    expect(await app.heard()).toEqual(["1", "2", "3"]);
  });

  test("a silence follows the title, and the story", async () => {
    await save(stories(2));
    await listenUntil("Story 1");
    await run(app.voice.current.onDone);
    await pass(499);
    expect(app.voice.said).toEqual(["Story 1"]);
    await pass(1);
    await app.hearUntil("Ending of 1.");
    await run(app.voice.current.onDone);
    await pass(699);
    expect(app.voice.said.at(-1)).toBe("Ending of 1.");
  });

  test("no cue follows a skip, and a second skip cuts the closing words short", async () => {
    await save([story(1, { summaryOnly: true }), story(2)]);
    await listenUntil("Story 1");
    await run(app.commands.next, app.commands.next, app.commands.next);
    expect(app.voice.said).toEqual(["Story 1", "Story 2", "That's all the news."]);
    expect([app.playback().state, app.saying()]).toEqual(["ended", undefined]);
  });

  test.each([
    [5 * MINUTE_MS, ["Ending of 1."]],
    [5 * MINUTE_MS + 1, ["Story 1", "Ending of 1."]],
  ])("after a pause of %i ms it says %j", async (pauseMs, said) => {
    await save(stories(2));
    await listenUntil("Ending of 1.");
    await pass(10 * MINUTE_MS);
    app.commands.pause();
    await relaunch(pauseMs);
    app.commands.play();
    await app.hearUntil("Ending of 1.");
    expect(app.voice.said).toEqual(said);
  });

  test.each([
    ["pause", () => run(app.commands.pause)],
    ["kill", () => relaunch()],
  ])("a %s during the cues leaves nothing of the story to resume", async (_, silence) => {
    await save([story(1, { summaryOnly: true }), story(2)]);
    await listenUntil("There is more on the website.");
    await silence();
    await run(app.commands.play);
    expect(app.saying()).toBe("Story 2");
    await app.hearUntil("That's all the news.");
    await silence();
    expect(["ended", "idle"]).toContain(app.playback().state);
  });

  test("a change of voice during the cues does not go back into the story", async () => {
    await save([story(1, { summaryOnly: true })]);
    await listenUntil("There is more on the website.");
    await run(app.playlist.restartSentence);
    expect(app.saying()).toBe("That's all the news.");
  });

  test("skip back after the end plays the last story again", async () => {
    await save(stories(2));
    await listenUntil();
    await run(app.commands.previous);
    expect(app.saying()).toBe("Story 2");
  });

  test("the cue is not counted in the five seconds", async () => {
    await save(stories(2));
    await listenUntil("Next.");
    await app.hearOne(6000);
    await run(app.commands.previous);
    expect(app.saying()).toBe("Story 1");
  });
});

describe("what is played", () => {
  test.each([10, 20, 30])("is at most the playlist length of %i", async (playlistLength) => {
    await app.database.open().write(settingsSlot, { ...DEFAULT_SETTINGS, playlistLength });
    await save(stories(40));
    await listenUntil("Story 1");
    expect(count()).toBe(`1/${playlistLength}`);
    await app.listenFrom(story(3));
    expect([ids()[0], count()]).toEqual(["3", `1/${playlistLength}`]);
  });

  test("a story is heard once skipped after its title, and not before", async () => {
    await save(stories(3));
    await listenUntil("Story 1");
    await run(app.commands.next);
    await app.hearUntil("Opening of 2.");
    await run(app.commands.next, app.commands.next);
    expect(await app.heard()).toEqual(["2"]);
  });

  test("Play after the end does what Listen does, even at once", async () => {
    await save(stories(2));
    await listenUntil("Story 1");
    await run(app.commands.next);
    await app.hearUntil("Opening of 2.");
    await run(() => [app.commands.pause(), app.commands.next(), app.commands.play()]);
    expect([app.saying(), count()]).toEqual(["Story 1", "1/1"]);
  });

  test("Trending plays in rank order, takes in no arrivals, and plays again after its end", async () => {
    const ranked = [story(1), story(2, { trendingRank: 2 }), story(3, { trendingRank: 1 })];
    await save(ranked);
    await app.listen("trending");
    await save([story(0), ...ranked]);
    expect(ids()).toEqual(["3", "2"]);
    await app.hearUntil();
    await run(app.commands.play);
    expect(ids()).toEqual(["3", "2"]);
  });

  test("arrivals come next, without a break in the sentence", async () => {
    await save(stories(20));
    await listenUntil("Opening of 2.");
    const said = [...app.voice.said];
    await save([...stories(2, -1), ...stories(20)]);
    expect([app.voice.said, count()]).toEqual([said, "2/22"]);
    expect(ids().slice(0, 5)).toEqual(["1", "2", "-1", "0", "3"]);
  });

  test("a story that arrives during the last words is still played", async () => {
    await save(stories(1));
    await listenUntil("That's all the news.");
    await save(stories(2, 0));
    await app.hearUntil("Story 0");
    expect([app.saying(), count()]).toEqual(["Story 0", "2/2"]);
  });

  test("a story saved while Listen is reading the index is not missed", async () => {
    await save(stories(1));
    const open = app.database.open;
    jest.spyOn(app.database, "open").mockImplementation(() => ({
      ...open(),
      async read(slot) {
        const value = await open().read(slot);
        if (value?.stories?.length === 1) await save(stories(2));
        return value;
      },
    }));
    await listenUntil("Opening of 1.");
    expect(count()).toBe("1/2");
  });

  test("a shorter playlist length cuts what a paused list has still to come", async () => {
    await save(stories(20));
    await listenUntil("Story 1");
    await run(app.commands.pause, () =>
      app.database.open().write(settingsSlot, { ...DEFAULT_SETTINGS, playlistLength: 10 }),
    );
    expect(count()).toBe("1/11");
  });

  test("withdrawing the only paused story dismisses the player", async () => {
    await save(stories(2));
    await app.listenFrom(story(2));
    await run(app.commands.pause, () => save(stories(1)));
    expect(app.playback().state).toBe("idle");
  });

  test("nothing starts if the data is cleared while Listen is reading it", async () => {
    await save(stories(2));
    await Promise.all([app.listenFrom(story(1)), app.database.wipe()]);
    await pass();
    expect([app.voice.said, phone.disk.size]).toEqual([[], 0]);
  });
});

describe("after the app is killed", () => {
  test("the same sentence is there, paused, and no body was read", async () => {
    await save(stories(3));
    await listenUntil("Ending of 2.");
    await relaunch();
    expect([app.playback().state, count(), app.session.playing]).toEqual(["paused", "2/3", false]);
    expect(app.keysRead.filter((key) => /body|prose/.test(key))).toEqual([]);
    await run(app.commands.play);
    expect(app.voice.said).toEqual(["Ending of 2."]);
  });

  test("a corrected story keeps its sentence, under its new title", async () => {
    await save(stories(2));
    await listenUntil("Ending of 1.");
    await run(app.commands.pause);
    const corrected = [story(1, { title: "Corrected" }), story(2)];
    await save(corrected, { 1: "A note. Another. A third. Opening of 1. Ending of 1." });
    await relaunch(HOUR_MS);
    app.commands.play();
    await app.hearUntil("Next.");
    expect(app.voice.said).toEqual(["Corrected", "Ending of 1.", "Next."]);
  });

  test("a story from Search carries on offline", async () => {
    const newsroom = createProviders(1);
    newsroom.posts[0].text = "An old story. Its second sentence.";
    phone.fetch = newsroom.fetch;
    await save(stories(2, 5));
    const { story: found } = await app.articleRepository.article("1");
    await app.listenFrom(found, [found]);
    await app.hearUntil("Its second sentence.");
    phone.fetch = offline;
    await relaunch();
    await run(app.commands.play);
    expect(app.voice.said).toEqual(["Its second sentence."]);
  });

  test("stories that a refresh has trimmed carry on too", async () => {
    await save(stories(2));
    await app.listenFrom(story(1));
    await app.hearUntil("Ending of 1.");
    await relaunch();
    await save(stories(200, -200));
    await app.database.open().remove(["1", "2"].map((id) => bodySlot(city, id).key));
    app.commands.play();
    await app.hearUntil("Ending of 2.");
    expect(app.voice.said).toEqual([
      "Ending of 1.",
      "Next.",
      "Story 2",
      "Opening of 2.",
      "Ending of 2.",
    ]);
  });

  test("a place saved by 1.1.0 resumes at its sentence, and has its minutes", async () => {
    // As that release wrote them, with the sentence as its voice was given it.
    const [first, second] = [1, 2].map((id) => ({ ...story(id), wordCount: 16 }));
    const prose =
      "MILLBROOK, Mass. — It opens Jan. 5.\nSee https://city.test/pool for hours. Bring a towel.";
    const place = {
      queue: [first, second].map(({ id, title, publishedAt }) => ({ id, title, publishedAt })),
      list: "latest",
      index: 0,
      sentence: 2,
      sentenceText: "See city.test for hours.",
      positionSec: 4,
      progress: 0.5,
      playedAt: NOW,
    };
    phone.disk.set("migrated", "1");
    phone.disk.set(newsSlot(city).key, JSON.stringify({ stories: [first, second] }));
    phone.disk.set(bodySlot(city, "1").key, JSON.stringify({ html: "", prose, aside: "" }));
    phone.disk.set(playbackPositionSlot(city).key, JSON.stringify(place));
    await relaunch();
    await run(() => app.listen("latest"));
    expect([app.saying(), count()]).toEqual(["See city.test for hours.", "1/2"]);
    expect(app.playback().queue).toMatchObject([{ briefWordCount: 16 }, { briefWordCount: 2 }]);
  });

  test("a place in the first release's format resumes, after its title", async () => {
    await save(stories(2));
    const queue = [1, 2].map((id) => ({ id: `${id}`, title: `Story ${id}` }));
    const place = { queue, index: 1, sentence: 2, positionSec: 4, progress: 0.5 };
    phone.disk.set(playbackPositionSlot(city).key, JSON.stringify(place));
    await relaunch();
    app.commands.play();
    await app.hearUntil();
    expect(app.voice.said).toEqual(["Story 2", "Ending of 2.", "That's all the news."]);
  });

  test("Close has left nothing behind", async () => {
    await save(stories(2));
    const keys = [...phone.disk.keys()];
    await listenUntil("Opening of 1.");
    await run(app.playlist.close);
    expect([...phone.disk.keys()]).toEqual(keys);
  });
});

describe("a failure", () => {
  const unloadable = story(99);

  test("of one story skips it with a toast, and it is not heard", async () => {
    await save(stories(2));
    await listenUntil("Opening of 1.");
    await run(() => app.voice.current.onError("voice"));
    expect([toast.get(), app.saying(), await app.heard()]).toEqual([
      listenText.skipped,
      "Story 2",
      [],
    ]);
  });

  test.each([
    [20, 19],
    [20, 5],
    [1, 1],
  ])("of the voice in a list of %i, on story %i, keeps the place for Retry", async (length, at) => {
    await save(stories(length));
    await listenUntil(`Opening of ${at}.`);
    app.voice.problem = "voice";
    await app.hearOne();
    expect(app.playback()).toMatchObject({ state: "paused", problem: "voice", index: at - 1 });
    expect([toast.get(), (await app.heard()).length]).toEqual([undefined, at - 1]);
    await relaunch();
    await run(app.commands.play);
    expect([app.saying(), app.playback().problem]).toEqual([`Ending of ${at}.`, undefined]);
  });

  test.each([
    [2, "playing"],
    [3, "paused"],
  ])("to load %i bodies in a row leaves the list %s", async (failing, state) => {
    await save(stories(1));
    const list = [...stories(failing, 97), story(1)];
    await app.listenFrom(list[0], list);
    await app.hearUntil("Opening of 1.");
    expect(app.playback().state).toBe(state);
  });

  test("is forgotten once a later story has spoken", async () => {
    await save(stories(5));
    await listenUntil("Story 1");
    for (const id of [1, 2, 3]) {
      await app.hearUntil(`Ending of ${id}.`);
      await run(() => app.voice.current.onError("voice"));
    }
    expect(app.saying()).toBe("Story 4");
  });

  test("is forgotten after a story that is only a title", async () => {
    await save(stories(3), { 2: "" });
    await listenUntil("Story 1");
    await run(() => app.voice.current.onError("voice"));
    await app.hearUntil("Story 3");
    await run(() => app.voice.current.onError("voice"));
    expect([app.playback().problem, count()]).toEqual(["voice", "3/3"]);
  });

  test("to load the last story says so, and keeps the place", async () => {
    await app.listenFrom(unloadable, [unloadable]);
    await app.hearUntil();
    expect(app.playback()).toMatchObject({ state: "paused", problem: "text" });
  });

  test("that is then skipped is still not heard", async () => {
    await save(stories(1));
    await listenUntil("Opening of 1.");
    await run(() => app.voice.current.onError("voice"), app.commands.next);
    expect([app.playback().state, await app.heard()]).toEqual(["ended", []]);
  });

  test("for want of a tap asks for one, and skips nothing", async () => {
    await save(stories(5));
    app.voice.problem = "tap";
    const indexes = new Set();
    app.playlist.playback.subscribe(() => indexes.add(app.playback().index));
    await run(app.listenToLatest);
    expect([app.playback().problem, ...indexes]).toEqual(["tap", 0]);
  });
});

describe("Listen with everything heard, on a slow network", () => {
  /** Gives a function that lets the newsroom answer. */
  async function holdBack(published: number[]): Promise<() => Promise<void>> {
    const newsroom = await hearEverything();
    newsroom.posts.unshift(...published.map((id) => ({ id, text: "Fresh.", revision: 0 })));
    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    phone.fetch = (...request) => answered.then(() => newsroom.fetch(...request));
    return () => run(answer, pass, pass);
  }

  async function listenAgain(published: number[]): Promise<() => Promise<void>> {
    const answer = await holdBack(published);
    await listenUntil("Story 2");
    expect([app.voice.said, count()]).toEqual([["Story 2"], "1/2"]);
    return answer;
  }

  test("speaks at once, and gives way to the news that it finds", async () => {
    const answer = await listenAgain([3]);
    await answer();
    await app.hearUntil();
    expect([app.voice.said.join(" | "), count()]).toEqual([
      "Story 2 | Here is what's new. | Story 3 | Fresh. | That's all the news.",
      "1/1",
    ]);
  });

  test("from the link gives way to news that comes after the five seconds", async () => {
    const answer = await holdBack([3]);
    await run(app.listenToLatest);
    await pass(5000);
    await app.hearUntil("Story 2");
    await answer();
    await app.hearUntil("Story 3");
    expect([app.voice.said.slice(1), count()]).toEqual([
      ["Story 2", "Here is what's new.", "Story 3"],
      "1/1",
    ]);
  });

  test("carries on unbroken when it finds none", async () => {
    const answer = await listenAgain([]);
    await answer();
    expect([app.voice.said, count()]).toEqual([["Story 2"], "1/2"]);
  });

  test("gives way once, however often it was tapped", async () => {
    const answer = await listenAgain([3]);
    await run(app.commands.pause, () => app.listen("latest"));
    await answer();
    await app.hearUntil("Story 3");
    expect(app.voice.said.slice(2)).toEqual(["Here is what's new.", "Story 3"]);
  });

  test.each([
    ["a pause", () => app.commands.pause(), undefined],
    ["Close", () => app.playlist.close(), undefined],
    ["Listen from here", () => app.listenFrom(story(1)), "Story 1"],
  ])("does not overrule %s", async (_, command, saying) => {
    const answer = await listenAgain([3]);
    await run(command);
    await answer();
    expect([(await app.saved()).length, app.saying()]).toEqual([3, saying]);
  });
});

describe("the listen link", () => {
  test("on a fresh install starts with the first stories, and grows to the playlist length", async () => {
    phone.fetch = createProviders(60).fetch;
    await app.listenToLatest();
    await app.refresh();
    expect([app.voice.said, count()]).toEqual([["Story 60"], "1/20"]);
  });

  test("with nothing saved waits past five seconds, and says when there is nothing", async () => {
    let refuse;
    const refusal = new Promise((_, reject) => (refuse = reject));
    phone.fetch = () => refusal;
    await run(app.listenToLatest);
    await pass(6000);
    expect(app.playback().state).toBe("waiting");
    await run(() => refuse(new Error("Offline")));
    expect([toast.get(), app.session.playing]).toEqual([listenText.nothingToPlay, false]);
  });

  test("resumes a recent pause from a cold start, with no wait for the network", async () => {
    await save(stories(3));
    await listenUntil("Ending of 2.");
    app.kill();
    phone.fetch = stalled;
    app = launch(phone, { restores: false });
    await run(app.listenToLatest);
    expect([app.voice.said, count()]).toEqual([["Ending of 2."], "2/3"]);
  });

  test("with nothing unheard plays what the refresh brings", async () => {
    const newsroom = await hearEverything();
    newsroom.posts.unshift({ id: 3, text: "Fresh.", revision: 0 });
    await app.listenToLatest();
    await pass();
    expect([app.voice.said, count()]).toEqual([["Story 3"], "1/1"]);
  });

  test("starts with the first news, while the refresh goes on", async () => {
    phone.fetch = stalled;
    await run(app.listenToLatest, () => save(stories(1)));
    expect(app.voice.said).toEqual(["Story 1"]);
  });

  test("names the story of a paused replay after saying that nothing is new", async () => {
    await save(stories(1));
    await listenUntil();
    await listenUntil("Ending of 1.");
    await relaunch();
    await app.listenToLatest();
    await app.hearUntil("Ending of 1.");
    expect(app.voice.said.slice(1)).toEqual(["Story 1", "Ending of 1."]);
  });

  test("holds the session for five seconds at most, then says that nothing is new", async () => {
    await hearEverything();
    phone.fetch = stalled;
    await run(app.listenToLatest, app.listenToLatest);
    await pass(4999);
    expect([app.voice.said, app.session.playing]).toEqual([[], true]);
    await pass(1);
    await app.hearOne();
    expect(app.voice.said).toEqual(["Nothing new. Here is the latest again.", "Story 2"]);
  });

  test("stays silent if it is paused while it waits", async () => {
    await hearEverything();
    phone.fetch = stalled;
    await run(app.listenToLatest, app.commands.toggle);
    await pass(5000);
    expect([app.voice.said, app.session.playing]).toEqual([[], false]);
  });
});

describe("the card", () => {
  test("resumes a story that was skipped and gone back to", async () => {
    await save(stories(3));
    await listenUntil("Opening of 1.");
    await run(app.commands.next, app.commands.previous);
    await app.hearUntil("Ending of 1.");
    await run(app.commands.pause, () => app.listen("latest"));
    expect([app.saying(), count()]).toEqual(["Ending of 1.", "1/3"]);
  });

  test.each(["latest", "trending"])("of %s resumes Listen from here", async (list) => {
    await save(stories(3));
    await app.listenFrom(story(2));
    await app.hearUntil("Ending of 2.");
    await run(app.commands.pause, () => app.listen(list));
    expect([app.saying(), count()]).toEqual(["Ending of 2.", "1/2"]);
  });

  test("of one segment takes over from the other, and leaves its own playing", async () => {
    await save([story(1), story(2, { trendingRank: 1 })]);
    await listenUntil("Opening of 1.");
    await run(() => app.listen("latest"));
    expect(app.voice.said).toEqual(["Story 1", "Opening of 1."]);
    await run(() => app.listen("trending"));
    expect(app.saying()).toBe("Story 2");
    await run(app.listenToLatest);
    expect(app.saying()).toBe("Story 1");
  });
});

describe("stories that arrive", () => {
  const arrivals = (length: number) =>
    stories(length, 1 - length).map((one) => ({ ...one, arrivedAt: toIso(NOW) }));
  const WHAT_IS_NEW =
    "Here is what's new. | Story -1 | Opening of -1. | Ending of -1. | Next. | " +
    "Story 0 | Opening of 0. | Ending of 0. | That's all the news.";

  async function replayUntil(words: string): Promise<void> {
    await save(stories(7));
    await listenUntil();
    await listenUntil(words);
  }

  async function hearTheRest(): Promise<string> {
    const before = app.voice.said.length;
    await app.hearUntil();
    return app.voice.said.slice(before).join(" | ");
  }

  test("during a replay are played at the sentence's end, and alone", async () => {
    await replayUntil("Opening of 2.");
    await save([...arrivals(2), ...stories(7)]);
    expect(app.saying()).toBe("Opening of 2.");
    expect([await hearTheRest(), count()]).toEqual([WHAT_IS_NEW, "2/2"]);
  });

  test("during a replay's closing words are still played", async () => {
    await replayUntil("That's all the news.");
    await save([...arrivals(2), ...stories(7)]);
    expect(await hearTheRest()).toBe(WHAT_IS_NEW);
  });

  test.each([
    ["Play", () => app.commands.play()],
    ["the card", () => app.listen("latest")],
    ["the link", () => app.listenToLatest()],
  ])("while a replay is paused are played by %s, after a kill too", async (_, resume) => {
    await replayUntil("Opening of 2.");
    await run(app.commands.pause);
    await save([...arrivals(2), ...stories(7)]);
    await relaunch();
    void resume();
    expect(await hearTheRest()).toBe(WHAT_IS_NEW);
  });

  test("never run the position backwards, or bring back a skipped story", async () => {
    await changeSettings({ playlistLength: 10 });
    await save(stories(30));
    await listenUntil("Story 1");
    await run(app.commands.next);
    await app.hearUntil("Opening of 9.");
    await save([...arrivals(3), ...stories(30)]);
    expect([count(), ids().slice(8)]).toEqual(["9/13", ["9", "-2", "-1", "0", "10"]]);
    expect(await hearTheRest()).not.toContain("Story 1 |");
  });

  test("past the playlist length are counted at the end, and make the next list", async () => {
    await changeSettings({ playlistLength: 10 });
    await save(stories(1));
    await listenUntil("Opening of 1.");
    await save([...arrivals(12), story(1)]);
    await app.hearUntil("Story -5");
    await save([...arrivals(12), story(1)]);
    expect(count()).toBe("8/11");
    await app.hearUntil();
    expect(app.voice.said.at(-1)).toBe("There are 2 more stories.");
    await run(app.commands.play);
    expect(ids()).toEqual(["-1", "0"]);
  });

  test("before Listen do not stretch its list at the next refresh", async () => {
    await changeSettings({ playlistLength: 10 });
    await save(arrivals(12));
    await listenUntil("Opening of -10.");
    await save(arrivals(12));
    expect(count()).toBe("2/10");
  });
});

describe("the link's wait", () => {
  test("goes on after an interruption", async () => {
    await hearEverything();
    phone.fetch = stalled;
    await run(app.listenToLatest, app.commands.interrupted);
    await pass(500);
    expect(app.session.playing).toBe(false);
    await run(app.commands.interruptionEnded);
    await pass(5000);
    expect(app.voice.said).toEqual(["Nothing new. Here is the latest again."]);
  });

  test("for a first load goes on after an interruption", async () => {
    phone.fetch = stalled;
    await run(app.listenToLatest, app.commands.interrupted, app.commands.interruptionEnded);
    await save(stories(2));
    expect(app.voice.said).toEqual(["Story 1"]);
  });

  test.each([
    ["is reported", () => app.refresh()],
    ["goes unreported", () => undefined],
  ])("outlasts a failed first load, when the network's return %s", async (_, reconnect) => {
    await run(app.listenToLatest);
    await pass(3000);
    phone.fetch = createProviders(20).fetch;
    await run(reconnect);
    await pass(2000);
    await app.refresh();
    expect([app.voice.said, toast.get()]).toEqual([["Story 20"], undefined]);
  });
});

test("skip forward on the last story says the closing words, and no other cue", async () => {
  await save([story(1, { summaryOnly: true })]);
  await listenUntil("Opening of 1.");
  await run(app.commands.next);
  await app.hearUntil();
  expect([app.voice.said.slice(2), app.playback().state]).toEqual([
    ["That's all the news."],
    "ended",
  ]);
});

test("only a trip's first summary says that there is more on the website", async () => {
  await save([1, 2, 3].map((place) => story(place, { summaryOnly: true })));
  const timesSaid = () => app.voice.said.filter((words) => words.includes("website")).length;
  await listenUntil("Opening of 2.");
  await run(app.commands.pause, () => app.listen("latest"));
  await app.hearUntil("Opening of 3.");
  expect(timesSaid()).toBe(1);
  await run(app.commands.pause, () => pass(HOUR_MS), pass, app.commands.play);
  await app.hearUntil();
  expect(timesSaid()).toBe(2);
});

describe("moving within a story", () => {
  const prose = { 2: "One. Two.\nThree. Four.\nFive." };
  const seek = async (sentence: number) =>
    app.playlist.seek(await app.readScript(story(2)), sentence);

  beforeEach(() => save(stories(3), prose));

  test("goes to the sentence's start, and keeps playing", async () => {
    await listenUntil("One.");
    await run(() => seek(4));
    await app.hearUntil("Next.");
    expect(app.voice.said.slice(-4)).toEqual(["One.", "Four.", "Five.", "Next."]);
  });

  test("keeps paused, and is the place after a kill", async () => {
    await listenUntil("Five.");
    await run(app.commands.pause, () => seek(2));
    expect([app.playback().state, app.saying()]).toEqual(["paused", undefined]);
    await relaunch();
    await run(app.commands.play);
    expect(app.saying()).toBe("Two.");
  });

  test.each([
    [0, "Story 1"],
    [1, "Story 1"],
    [2, "Story 2"],
  ])("to sentence %i makes Skip back start %s", async (sentence, title) => {
    await listenUntil("Four.");
    await pass(6000);
    await run(() => seek(sentence), app.commands.previous);
    expect(app.saying()).toBe(title);
  });

  test("after the end plays from there", async () => {
    await save(stories(2), prose);
    await listenUntil();
    await run(() => seek(5));
    expect(app.saying()).toBe("Five.");
  });

  test("there is a breath between paragraphs, and none within one", async () => {
    await listenUntil("One.");
    await run(app.voice.current.onDone);
    expect(app.voice.said.at(-1)).toBe("Two.");
    await run(app.voice.current.onDone);
    expect(app.voice.said.at(-1)).toBe("Two.");
  });

  describe("In brief", () => {
    beforeEach(() => changeSettings({ inBrief: true }));

    test("plays the opening, and the story is then heard", async () => {
      await listenUntil("Story 3");
      expect(app.voice.said.slice(-5)).toEqual(["One.", "Two.", "Three.", "Next.", "Story 3"]);
      expect(await app.heard()).toEqual(["1", "2"]);
    });

    test.each([
      [3, ["Three.", "Next."]],
      [4, ["Four.", "Five.", "Next."]],
    ])("a move to sentence %i is followed by %j", async (sentence, said) => {
      await listenUntil("One.");
      await run(() => seek(sentence));
      await relaunch();
      app.commands.play();
      await app.hearUntil("Next.");
      expect([app.voice.said, app.playback().playsInFull]).toEqual([said, undefined]);
    });

    test("a change applies to the current story, without repeating the sentence", async () => {
      await listenUntil("Three.");
      await changeSettings({ inBrief: false });
      await app.hearOne();
      await changeSettings({ inBrief: true });
      await app.hearOne();
      expect(app.voice.said.slice(-4)).toEqual(["Two.", "Three.", "Four.", "Next."]);
    });

    test("turned on during a pause past the opening, still says the paused sentence", async () => {
      await changeSettings({ inBrief: false });
      await listenUntil("Four.");
      await run(app.commands.pause, () => changeSettings({ inBrief: true }), app.commands.play);
      await app.hearOne();
      expect(app.voice.said.slice(-3)).toEqual(["Four.", "Four.", "Next."]);
    });

    test("turned off and on again, ends a story that was moved on in", async () => {
      await listenUntil("One.");
      await run(() => seek(4));
      await changeSettings({ inBrief: false });
      await changeSettings({ inBrief: true });
      await app.hearOne();
      expect(app.saying()).toBe("Next.");
    });
  });
});

test("the message that there is nothing to play goes when stories arrive", async () => {
  await run(() => app.listen("latest"));
  expect(toast.get()).toBe(listenText.nothingToPlay);
  await save(stories(1));
  expect(toast.get()).toBeUndefined();
});

test("the voice gets the words as said, and the place keeps them as written", async () => {
  await save([story(1, { title: "Gov. Reyes visits" })], { 1: "The board voted 8-0." });
  await listenUntil("The board voted 8 to 0.");
  expect(app.voice.said).toEqual(["Governor Reyes visits", "The board voted 8 to 0."]);
  expect(app.playback().sentenceText).toBe("The board voted 8-0.");
});

