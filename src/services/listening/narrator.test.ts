import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { pass } from "@/test/fakes/listener";
import {
  app,
  changeSettings,
  listenUntil,
  newPhoneEachTest,
  relaunch,
  run,
  save,
  stories,
} from "@/test/fakes/listenerSteps";
import { NOW, story } from "@/test/fakes/records";

newPhoneEachTest();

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

  test("no cue follows a skip, and one too many does not cut the closing words short", async () => {
    await save([story(1, { summaryOnly: true }), story(2)]);
    await listenUntil("Story 1");
    await run(app.commands.next, app.commands.next, app.commands.next);
    expect(app.voice.said).toEqual(["Story 1", "Story 2", "That's all the news."]);
    expect([app.playback().state, app.saying()]).toEqual(["playing", "That's all the news."]);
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

test.each([
  ["replaced", "Ann spoke. Bo left. Nobody was charged. The end.", ["Nobody was charged."]],
  ["removed", "Ann spoke. Bo left. The end.", []],
  ["removed, and one added above", "Update. Ann spoke. Bo left. The end.", []],
  ["removed with the current one", "Ann spoke. The end.", []],
])("a sentence that is %s while its story plays is not spoken", async (_kind, text, added) => {
  await save([story(1)], { 1: "Ann spoke. Bo left. Lee was charged. He is in jail. The end." });
  await listenUntil("Bo left.");
  await save([story(1, { revision: "2" })], { 1: text });
  await app.hearUntil();
  expect(app.voice.said.slice(2, -1)).toEqual(["Bo left.", ...added, "The end."]);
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

test("the voice gets the words as said, and the place keeps them as written", async () => {
  await save([story(1, { title: "Gov. Reyes visits" })], { 1: "The board voted 8-0." });
  await listenUntil("The board voted 8 to 0.");
  expect(app.voice.said).toEqual(["Governor Reyes visits", "The board voted 8 to 0."]);
  expect(app.playback().sentenceText).toBe("The board voted 8-0.");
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
