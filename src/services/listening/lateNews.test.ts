import { listenText } from "@/constants/strings/listening";
import { toIso } from "@/src/data/time/days";
import { pass, stalled } from "@/test/fakes/listener";
import {
  app,
  changeSettings,
  count,
  hearEverything,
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

  test("after the end are played after Skip back, and withdrawn ones are not", async () => {
    await save(stories(3));
    await listenUntil();
    await save([...arrivals(1), story(1), story(3)]);
    await run(app.commands.previous, app.commands.previous);
    await app.hearUntil();
    expect([ids(), app.voice.said.at(-2)]).toEqual([["1", "3", "0"], "Ending of 0."]);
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
    phone.fetch = stalled;
    await relaunch(0, { restores: false });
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

describe("the link's wait", () => {
  test("leaves nothing to resume if the app is killed", async () => {
    await hearEverything();
    phone.fetch = stalled;
    await app.listenToLatest();
    await pass(1000);
    await relaunch(1000);
    expect(app.playback().state).toBe("idle");
  });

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
