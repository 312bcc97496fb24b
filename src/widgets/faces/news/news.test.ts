import { FEATURES } from "@/sample/features";
import { EXAMPLE_CONTEXT, EXAMPLE_NOW, exampleData } from "@/scripts/widgets/example";
import { DAY_MS } from "@/src/data/time/days";
import { dayAt, startOfDay } from "@/src/data/time/zone";

import { faceOf, WIDGETS } from "..";
import { androidBox, type Box, iosBoxes, USUAL_BOXES, usualAndroidBoxes } from "../../boxes";
import { contentOf, heightOf, nodesOf, type StackNode } from "../face";

const { small, medium } = USUAL_BOXES;
const LONG =
  "School Committee weighs later start times for both high schools after a year of debate";
const SHORT = Array<string>(7).fill("Otters are back in Heron Pond after 40 years");
const ENDLESS = `${LONG}, and ${LONG}, and ${LONG}, and ${LONG}`;

function shown(kind: "latest" | "trending", box: Box, titles: string[] = [], age = 0) {
  const current = exampleData()[kind];
  titles.forEach((title, index) => (current.stories[index].title = title));
  const inputs = { ...EXAMPLE_CONTEXT, now: EXAMPLE_NOW + age, box };
  const face = faceOf(kind, { current, since: EXAMPLE_NOW }, inputs);
  const nodes = nodesOf(face.root);
  return {
    nodes,
    isPhotoBehind: !!face.root.photoBehind,
    links: contentOf(face).links,
    text: contentOf(face).text.map((text) => text.replaceAll("\u00a0", " ")),
    photos: nodes.flatMap((node) => (node.is === "image" ? node.file : [])),
    headlines: nodes
      .filter((node) => node.is === "text")
      .filter(({ serif, text }) => serif && text.length > 1),
  };
}

test("small Latest is the newest headline under its photo, with whose news it is and when", () => {
  expect(shown("latest", small)).toMatchObject({
    text: ["Council approves $4.2 million riverside greenway", "Sample Courier", "9:40 AM"],
    photos: ["0-wide.jpg"],
    links: ["localnews://story/story-0"],
  });
});

test("a long headline goes over its photo, then loses its time, then the name, and only then is cut", () => {
  expect(shown("latest", small, [LONG]).text).toEqual([LONG, "Sample Courier", "9:40 AM"]);
  expect(shown("trending", small, [LONG]).text).toEqual([LONG, "Trending", "· No. 1"]);
  const words = ENDLESS.split(" ");
  const stagesIn = (box: Box) => {
    const stages = words.map((_, index) => {
      const title = words.slice(0, index + 1).join(" ");
      const { text, photos, isPhotoBehind, headlines } = shown("latest", box, [title]);
      const photo = isPhotoBehind ? "behind" : photos.length > 0 ? "above" : "none";
      return `${photo}, ${text.length} texts${headlines[0].cut ? ", cut" : ""}`;
    });
    return [...new Set(stages)];
  };
  // Beside the name, the time takes no line of its own.
  expect(stagesIn(small)).toEqual([
    "above, 3 texts",
    "behind, 3 texts",
    "behind, 1 texts",
    "behind, 1 texts, cut",
  ]);
  expect(stagesIn({ ...small, isTinted: true })).toEqual([
    "none, 3 texts",
    "none, 2 texts",
    "none, 1 texts",
    "none, 1 texts, cut",
  ]);
});

test.each([
  ["the usual iPhone", USUAL_BOXES],
  ["the smallest iPhone", iosBoxes(0, 0, 1)],
  ["Android", usualAndroidBoxes()],
  ["Android with large text", usualAndroidBoxes(1.3)],
])("on %s, the sample city's headlines are whole, with the first one's photo", (_, boxes) => {
  const titles = FEATURES.map(({ title }) => title);
  for (const [kind, photo] of [
    ["latest", /^0-/],
    ["trending", /^3-/],
  ] as const) {
    for (const box of Object.values(boxes)) {
      titles.forEach((_, index) => {
        const { photos, headlines } = shown(kind, box, titles.slice(index, index + 7));
        expect(photos[0]).toMatch(photo);
        expect(headlines.filter(({ cut }) => cut)).toEqual([]);
      });
    }
  }
});

test("the largest text gives up some size before a medium face loses its photo or cuts a headline", () => {
  const { headlines, photos } = shown("latest", iosBoxes(390, 844, 2).medium, [LONG]);
  expect([headlines[0].cut, photos]).toEqual([undefined, ["0-wide.jpg"]]);
  expect(headlines[0].size).toBeGreaterThanOrEqual(18);
});

test.each([1.35, 2])("at %f× text the small headline is whole, and larger", (scale) => {
  const [headline] = shown("latest", iosBoxes(390, 844, scale).small).headlines;
  expect(headline.cut).toBeUndefined();
  expect(headline.size).toBeGreaterThanOrEqual(19);
});

test("old news says so, however long the headline", () => {
  for (const box of [small, medium]) {
    expect(shown("latest", box, [ENDLESS], 2 * DAY_MS).text).toContain("Updated Wed 1:10 PM");
  }
});

test("a story's time becomes Yesterday and then a date, and after a day the face gives its age", () => {
  const foot = (age: number) => shown("latest", medium, [], age).text;
  expect([0, DAY_MS - 1].map((age) => foot(age)[3])).toEqual(["9:40 AM", "Yesterday"]);
  expect(foot(DAY_MS)).toContain("Updated Wed 1:10 PM");
  expect(foot(7 * DAY_MS)).toEqual(expect.arrayContaining(["Jan 6", "Updated Jan 6"]));
});

test("without a ranking Trending has no numerals, and its stories leave after seven days", () => {
  const current = { ...exampleData().trending, ranked: false };
  const textAt = (now: number) =>
    contentOf(faceOf("trending", { current, since: now }, { ...EXAMPLE_CONTEXT, now, box: medium }))
      .text;
  const [first, second] = current.stories;
  expect(textAt(EXAMPLE_NOW).slice(0, 4)).toEqual([
    "TRENDING",
    "Recent this week",
    first.title,
    second.title,
  ]);
  expect(textAt(first.at + 7 * DAY_MS - 1)).toContain(first.title);
  expect(textAt(first.at + 7 * DAY_MS)).not.toContain(first.title);
});

test("medium Latest has Listen and stories with thumbnails, each a target a thumb can hit", () => {
  const { text, photos, links, nodes } = shown("latest", medium, SHORT);
  expect(text.slice(0, 2)).toEqual(["SAMPLE COURIER", "Listen"]);
  expect(photos).toEqual(["0-square.jpg", "1-square.jpg"]);
  expect(links.slice(1).map((link) => link.slice(12))).toEqual([
    "news",
    "listen",
    "story/story-0",
    "story/story-1",
  ]);
  const targets = nodes.filter((node) => "link" in node && node.link);
  expect(Math.min(...targets.map(heightOf))).toBeGreaterThanOrEqual(36);
  expect(shown("latest", androidBox(320, 220, 1), SHORT).photos).toHaveLength(3);
});

test("a medium face gives up a row rather than cut a headline", () => {
  for (const kind of ["latest", "trending"] as const) {
    const { headlines } = shown(kind, medium, [`${LONG}, and ${LONG}`, `${LONG}, and ${LONG}`]);
    expect(headlines.map(({ cut }) => !!cut)).toEqual([false]);
    expect(shown(kind, medium, [ENDLESS]).headlines.map(({ cut }) => cut)).toEqual([true]);
  }
});

test("Trending ranks its headlines, and gives up a row before the first one's photo", () => {
  const { text, photos, nodes } = shown("trending", medium, SHORT);
  expect(text.filter((one) => one.length === 1)).toEqual(["1", "2", "3"]);
  expect(photos).toEqual(["3-wide.jpg"]);
  const targets = nodes.filter((node) => "link" in node && node.link);
  expect(Math.min(...targets.map(heightOf))).toBeGreaterThanOrEqual(36);
  const longer = shown("trending", medium, Array(3).fill(LONG.slice(0, 70)));
  expect([longer.headlines.length, longer.photos]).toEqual([2, ["3-wide.jpg"]]);
  expect(shown("trending", androidBox(320, 220, 1), SHORT).headlines).toHaveLength(4);
});

test("a ranking that was stored without its ranks claims no number", () => {
  const { stories, ...rest } = exampleData().trending;
  const current = { ...rest, stories: stories.map((story) => ({ ...story, rank: undefined })) };
  for (const box of [small, medium]) {
    const inputs = { ...EXAMPLE_CONTEXT, now: EXAMPLE_NOW, box };
    const { text } = contentOf(faceOf("trending", { current, since: EXAMPLE_NOW }, inputs));
    expect(text).toEqual(expect.arrayContaining([stories[0].title, "Most read this week"]));
    expect(text.filter((one) => /^(No\. )?\d/.test(one))).toEqual([]);
  }
});

test("a rank of two digits has room for both", () => {
  const widthFor = (rank: number) => {
    const { stories, ...rest } = exampleData().trending;
    const current = { ...rest, stories: [{ ...stories[0], rank }, stories[1]] };
    const inputs = { ...EXAMPLE_CONTEXT, now: EXAMPLE_NOW, box: medium };
    const { root } = faceOf("trending", { current, since: EXAMPLE_NOW }, inputs);
    const nodes = nodesOf(root);
    const numeral = nodes.findIndex((node) => node.is === "text" && node.text === `${rank}`);
    return (nodes[numeral - 1] as StackNode).width!;
  };
  expect(widthFor(12) - widthFor(2)).toBeGreaterThanOrEqual(10);
});

test.each([
  ["latest", [0, 1, 2, 7]],
  ["trending", [7]],
] as const)("%s names exactly the midnights at which its face changes", (kind, expected) => {
  const { zone } = EXAMPLE_CONTEXT.clock;
  const all = exampleData()[kind];
  const current = { ...all, stories: all.stories.slice(0, 1) };
  const faceAt = (now: number) =>
    JSON.stringify(faceOf(kind, { current, since: 0 }, { ...EXAMPLE_CONTEXT, now, box: medium }));
  const today = dayAt(EXAMPLE_NOW, zone);
  // From before the story's own day, which a phone whose clock is behind would show.
  const changing = Array.from({ length: 14 }, (_, index) => today - 2 + index).filter(
    (day) => faceAt(startOfDay(day, zone) - 1) !== faceAt(startOfDay(day, zone)),
  );
  expect(changing.map((day) => day - today)).toEqual(expected);
  expect(WIDGETS[kind].changingDays!(current, zone).sort()).toEqual(changing);
});

test.each([
  [280, 44],
  [320, 90],
])("on Android at %i points, Trending's photo is %i wide", (width, expected) => {
  const { nodes } = shown("trending", androidBox(width, 220, 1), [LONG, LONG, LONG, LONG]);
  expect(nodes.find(({ is }) => is === "image")).toMatchObject({ width: expected });
});

test("the newsroom's name takes a second line rather than be cut", () => {
  const { nodes } = shown("latest", androidBox(150, 276, 2), ["Snow day"]);
  const name = nodes.find((node) => node.is === "text" && node.text === "Sample Courier");
  expect(name).toMatchObject({ lines: 2 });
  expect(name).not.toHaveProperty("cut");
});
