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

  test("no cue follows a skip, even past the last story", async () => {
    await save([story(1, { summaryOnly: true }), story(2)]);
    await listenUntil("Story 1");
    await run(app.commands.next, app.commands.next);
    expect([app.voice.said, app.playback().state]).toEqual([["Story 1", "Story 2"], "ended"]);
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
    expect(app.saying()).toBe("There is more on the website.");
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
    await run(() => [app.commands.next(), app.commands.play()]);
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
    expect([app.voice.said, count()]).toEqual([said, "2/20"]);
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

  test("a shorter playlist length applies to a paused list", async () => {
    await save(stories(20));
    await listenUntil("Story 1");
    await run(app.commands.pause, () =>
      app.database.open().write(settingsSlot, { ...DEFAULT_SETTINGS, playlistLength: 10 }),
    );
    expect(count()).toBe("1/10");
  });

  test("withdrawing the only paused story dismisses the player", async () => {
    await save(stories(2));
    await app.listenFrom(story(2));
    await run(app.commands.pause, () => save(stories(1)));
    expect(app.playback().state).toBe("idle");
  });

  test("a preview outlasts the withdrawal of the paused story", async () => {
    await save(stories(2));
    await app.listenFrom(story(2));
    await run(
      () => app.playlist.preview("A sample", jest.fn()),
      () => save(stories(1)),
    );
    expect([app.playback().state, app.saying()]).toEqual(["idle", "A sample"]);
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
    await app.hearOne();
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
    expect(app.playback().heldFor).toBe("refresh");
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

  test("names the story of a paused second hearing after saying that nothing is new", async () => {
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
