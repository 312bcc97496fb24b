import { listenText } from "@/constants/strings/listening";
import { DEFAULT_SETTINGS } from "@/src/data/settings/settings";
import { HOUR_MS } from "@/src/data/time/days";
import { bodySlot, newsSlot } from "@/src/storage/news";
import { settingsSlot } from "@/src/storage/personal";
import { playbackPositionSlot } from "@/src/storage/playbackPosition";
import city from "@/test/city";
import { offline, pass } from "@/test/fakes/listener";
import {
  app,
  count,
  ids,
  listenUntil,
  newPhoneEachTest,
  phone,
  relaunch,
  run,
  save,
  stories,
} from "@/test/fakes/listenerSteps";
import { NOW, story } from "@/test/fakes/records";
import { createProviders } from "@/test/fixtures/providers";

import { toast } from "../app/toast";

newPhoneEachTest();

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

test("the message that there is nothing to play goes when stories arrive", async () => {
  await run(() => app.listen("latest"));
  expect(toast.get()).toBe(listenText.nothingToPlay);
  await save(stories(1));
  expect(toast.get()).toBeUndefined();
});
