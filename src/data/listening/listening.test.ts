import { NOW, story } from "@/test/fakes/records";

import { DAY_MS, HOUR_MS, toIso } from "../time/days";
import { chooseQueue, queueFrom } from "./chooseQueue";
import { minutesLeft } from "./minutesLeft";
import { nextCue } from "./nextCue";
import { locateSentence, passagesOf } from "./passages";
import { STORY_START, toQueuedStory } from "./playbackPosition";
import { findSentence } from "./sentencePosition";
import { updateQueue } from "./updateQueue";

const REPLAY = { isReplay: true };
const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, place) => from + place);
const stories = (ids: number[]) => ids.map((id) => story(id));
const at = (ids: number[], index: number, changes = {}) => ({
  ...STORY_START,
  queue: stories(ids).map(toQueuedStory),
  list: "latest",
  index,
  sentence: 2,
  playedAt: NOW,
  ...changes,
});

/** The queue's ids, with the current one in brackets. */
const drawn = ({ queue, index }) =>
  queue.map(({ id }, place) => (place === index ? `[${id}]` : id)).join(" ");

const segmentOf = (list, heard: number[], playlistLength: number, opened: string[] = []) => ({
  list: "latest",
  stories: list,
  marks: { heard: heard.map(String), opened },
  playlistLength,
  now: NOW,
});
const scriptOf = (written: string[]) => ({ sentences: written.map((one) => ({ written: one })) });

describe("Listen", () => {
  const playedAgo = (milliseconds: number) => ({ playedAt: NOW - milliseconds });

  test.each([
    ["nothing heard", [], undefined, "all", "[1] 2 3 4"],
    ["some heard", [1, 3], undefined, "unheard", "[2] 4"],
    ["the first stories all heard", [1, 2, 3, 4], undefined, "replay", "[1] 2 3 4"],
    ["a pause", [1], at([1, 2, 3], 1, playedAgo(12 * HOUR_MS - 1)), "resume", "1 [2] 3"],
    ["a pause of 12 hours", [1], at([1, 2, 3], 1, playedAgo(12 * HOUR_MS)), "unheard", "[2] 3 4"],
    ["a pause dated far ahead", [1], at([1, 2], 1, playedAgo(-DAY_MS)), "unheard", "[2] 3 4"],
    ["a pause in Trending", [], at([3, 2], 0, { list: "trending" }), "all", "[1] 2 3 4"],
    ["a pause in Listen from here", [], at([5, 6], 0, { list: undefined }), "resume", "[5] 6"],
    ["a pause in a story that was gone back to", [1], at([1, 2], 0), "resume", "[1] 2"],
    ["a pause in a replay", [1, 2, 3, 4], at([1, 2, 3], 1, REPLAY), "resume", "1 [2] 3"],
    ["news since that replay", [2, 3, 4], at([2, 3], 0, REPLAY), "unheard", "[1]"],
    ["a pause before the first load", [], at([], 0), "all", "[1] 2 3 4"],
  ])("with %s", (_, heard, paused, kind, queue) => {
    const choice = chooseQueue(segmentOf(stories(range(1, 6)), heard, 4), paused);
    expect([choice.kind, drawn(choice.position)]).toEqual([kind, queue]);
  });

  test("reaches below the top stories only for those marked New", () => {
    const arrived = [3, 4, 5].map((id) => story(id, { arrivedAt: toIso(NOW) }));
    const segment = segmentOf([...stories([1, 2]), ...arrived, story(6)], [1, 2, 3], 2, ["4"]);
    expect(drawn(chooseQueue(segment).position)).toBe("[5]");
  });
});

test.each([
  ["its own list", 5, [7, 5, 2], "[5] 2"],
  ["Latest", 2, [], "[2] 3 4"],
  ["Latest from the top, for a story in neither", 9, [], "[9] 1 2"],
])("Listen from here goes on with %s", (_, id, list, queue) => {
  expect(drawn(queueFrom(story(id), stories(list), stories(range(1, 6)), 3))).toBe(queue);
});

describe("a refresh", () => {
  const update = (position, saved: number[], heard: number[] = [], isSpeaking = true) =>
    updateQueue(position, stories(saved), segmentOf(stories(saved), heard, 5), isSpeaking);

  test.each([
    ["puts arrivals next", at([3, 4, 5], 1), range(1, 5), [3], "3 [4] 1 2 5"],
    ["cuts what is to come", at(range(3, 7), 0), range(1, 7), [], "[3] 1 2 4 5 6"],
    ["keeps what was played", at(range(3, 7), 4), range(1, 7), [4, 5, 6], "3 4 5 6 [7] 1 2"],
    ["grows a first load", at([1, 2], 0), range(1, 9), [], "[1] 2 3 4 5"],
    ["keeps batches in order", at([9, 1, 2], 0), range(1, 4).concat(9), [], "[9] 1 2 3 4"],
    ["adds nothing heard", at([2], 0), range(1, 3), [1, 3], "[2]"],
    ["adds nothing to a replay", at([1, 2], 0, REPLAY), range(1, 3), [1, 2], "[1] 2"],
    ["drops what was withdrawn", at(range(1, 4), 2), [2, 3], [], "2 [3]"],
    ["lets a withdrawn story finish", at([1, 2], 0), [2], [], "[1] 2"],
    [
      "keeps what was trimmed",
      at([201, 202], 0, { list: undefined }),
      range(1, 200),
      [],
      "[201] 202",
    ],
    [
      "tells withdrawn from trimmed",
      at([1, 7], 0, { list: undefined }),
      range(1, 201).filter((id) => id !== 7),
      [],
      "[1]",
    ],
    ["ignores an emptied cache", at([1, 2], 0), [], [], "[1] 2"],
  ])("%s", (_, position, saved, heard, queue) => {
    expect(drawn(update(position, saved, heard))).toBe(queue);
  });

  test("keeps a trimmed story even when a later withdrawal makes the index short", () => {
    const trimmed = update(at([201], 0, { list: undefined }), range(1, 200), [], false);
    expect(drawn(update(trimmed, range(2, 200), [], false))).toBe("[201]");
  });

  test("keeps an undated story of the first release's, which may have come from Search", () => {
    const position = { ...STORY_START, queue: [{ id: "9", title: "Found" }], index: 0 };
    expect(drawn(update(position, [1], [], false))).toBe("[9]");
  });

  test("moves a pause on from a withdrawn story, to the start of the next", () => {
    const position = update(at(range(1, 5), 0), range(2, 6), [], false);
    expect([drawn(position), position.sentence]).toEqual(["[2] 3 4 5 6", 0]);
  });
});

test.each([
  ["moved", ["Title", "New.", "One.", "The pool opens in May."], 3],
  ["reworded", ["Title", "The pool opens in June.", "One.", "Two."], 1],
  ["repeated", ["Title", "The pool opens in May.", "A.", "B.", "C.", "The pool opens in May."], 1],
  ["cut", ["Title", "The end is near.", "Two.", "Three."], 2],
  ["split in two", ["Title", "One.", "Two.", "The", "pool opens in May."], 3],
  ["cut with all after it", ["Title", "One."], 1],
  ["made the title", ["The pool opens in May.", "One.", "Two."], 2],
])("the listener's sentence is found when it was %s", (_, chunks, sentence) => {
  const position = at([1], 0, { sentence: 2, sentenceText: "The pool opens in May." });
  expect(findSentence(scriptOf(chunks), position)).toBe(sentence);
});

test.each([
  ["the whole list", {}, {}, 30],
  ["a faster voice", {}, { speed: 1.25 }, 24],
  ["what is left", { index: 1, progress: 0.5 }, {}, 15],
  ["a few words", { index: 2, progress: 0.999 }, {}, 1],
  ["In brief", {}, { inBrief: true }, 6],
  ["In brief, past the opening", { progress: 0.5 }, { inBrief: true }, 4],
  ["In brief, with this story in full", { progress: 0.5, playsInFull: true }, { inBrief: true }, 9],
])("the minutes for %s", (_, changes, settings, minutes) => {
  const queue = Array(3).fill({ id: "1", title: "", wordCount: 1650, briefWordCount: 330 });
  expect(minutesLeft({ ...at([], 0), queue, ...changes }, { speed: 1, ...settings })).toBe(minutes);
});

test("the minutes count the cues, which are much of a list of headlines", () => {
  const queue = Array(30).fill({ id: "1", title: "", wordCount: 11 });
  expect(minutesLeft({ ...at([], 0), queue }, { speed: 1 })).toBe(4);
});

test("the player's rows are paragraphs of at most ten sentences, without the title", () => {
  const sentences = [0, 1, 1, ...Array(12).fill(2)].map((paragraph) => ({
    paragraph,
    written: "Words.",
  }));
  const passages = passagesOf({ sentences });
  expect(passages.map((row) => [row.start, row.sentences.length])).toEqual([
    [1, 2],
    [3, 10],
    [13, 2],
  ]);
  expect([0, 3, 14].map((sentence) => locateSentence(passages, sentence))).toEqual([
    undefined,
    { row: 1, from: 0, to: 0.1 },
    { row: 2, from: 0.5, to: 1 },
  ]);
});

test.each([
  ["2027-01-20T00:00:00-05:00", "Next."],
  ["2027-01-19T23:59:00-05:00", "Next, from Tuesday."],
  ["2027-01-14T09:00:00-05:00", "Next, from Thursday."],
  ["2027-01-13T09:00:00-05:00", "Next, from January 13."],
  ["2026-12-30T09:00:00-05:00", "Next, from December 30, 2026."],
])("on Wednesday, January 20, a story of %s is cued as %j", (date, cue) => {
  const queued = { id: "1", title: "", publishedAt: toIso(Date.parse(date)) };
  expect(nextCue(queued, NOW + 14 * DAY_MS, "America/New_York")).toBe(cue);
});
