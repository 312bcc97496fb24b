import { EXAMPLE_CONTEXT, EXAMPLE_NOW, exampleData } from "@/scripts/widgets/example";
import { DAY_MS, toIso } from "@/src/data/time/days";
import { story } from "@/test/fakes/records";

import { faceOf } from "..";
import { androidBox, type Box, iosBoxes, USUAL_BOXES } from "../../boxes";
import { selectWidgetData, thumbnailKey, thumbnailsNeeded } from "../../select";
import { contentOf, heightOf, nodesOf } from "../face";

const { small, medium } = USUAL_BOXES;
const LONG =
  "School Committee weighs later start times for both high schools after a year of debate";
const ENDLESS = `${LONG}, and ${LONG}, and ${LONG}, and ${LONG}`;

function shown(kind: "latest" | "trending", box: Box, titles: string[] = [], age = 0) {
  const current = exampleData()[kind];
  titles.forEach((title, index) => (current.stories[index].title = title));
  const scene = { ...EXAMPLE_CONTEXT, now: EXAMPLE_NOW + age, box };
  const face = faceOf(kind, { current, since: EXAMPLE_NOW }, scene);
  const nodes = nodesOf(face.root);
  return {
    nodes,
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

test("a long headline takes the photo's room, then the time's, then the name's, and only then is cut", () => {
  expect(shown("latest", small, [LONG])).toMatchObject({
    text: ["SAMPLE COURIER", LONG, "9:40 AM"],
    photos: [],
  });
  const words = ENDLESS.split(" ");
  const stages = words.map((_, index) => {
    const { text, photos, headlines } = shown("latest", small, [
      words.slice(0, index + 1).join(" "),
    ]);
    return `${photos.length} photo, ${text.length} texts${headlines[0].cut ? ", cut" : ""}`;
  });
  expect([...new Set(stages)]).toEqual([
    "1 photo, 3 texts",
    "0 photo, 3 texts",
    "0 photo, 2 texts",
    "0 photo, 1 texts",
    "0 photo, 1 texts, cut",
  ]);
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
  const { text, photos, links, nodes } = shown("latest", medium);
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
  expect(shown("latest", androidBox(320, 220, 1)).photos).toHaveLength(3);
});

test("a medium face gives up a row rather than cut a headline", () => {
  for (const kind of ["latest", "trending"] as const) {
    const { headlines } = shown(kind, medium, [`${LONG}, and ${LONG}`, `${LONG}, and ${LONG}`]);
    expect(headlines.map(({ cut }) => !!cut)).toEqual([false]);
    expect(shown(kind, medium, [ENDLESS]).headlines.map(({ cut }) => cut)).toEqual([true]);
  }
});

test("Trending ranks its headlines, with the first one's photo while they all stay whole", () => {
  const { text, photos, nodes } = shown("trending", medium);
  expect(text.filter((one) => one.length === 1)).toEqual(["1", "2", "3"]);
  expect(photos).toEqual(["3-wide.jpg"]);
  const targets = nodes.filter((node) => "link" in node && node.link);
  expect(Math.min(...targets.map(heightOf))).toBeGreaterThanOrEqual(36);
  const longer = shown("trending", medium, Array(3).fill(LONG.slice(0, 70)));
  expect([longer.headlines.length, longer.photos]).toEqual([3, []]);
  expect(shown("trending", androidBox(320, 220, 1)).headlines).toHaveLength(4);
});

describe("from the saved stories", () => {
  const pictured = (place: number, changes = {}) =>
    story(place, {
      imageUrl: `large-${place}`,
      thumbnailUrl: `small-${place}`,
      trendingRank: 4 - place,
      ...changes,
    });
  const stories = [
    pictured(1, { sponsored: true, trendingRank: 1 }),
    pictured(2, { trendingRank: 3 }),
    pictured(3, { trendingRank: 2, thumbnailUrl: undefined }),
  ];
  const news = { stories, checkedAt: toIso(EXAMPLE_NOW) };

  test("a sponsored story is left off", () => {
    const data = selectWidgetData({ news, calendars: [], weather: null }, "UTC", new Map());
    expect(data.latest?.stories.map(({ id }) => id)).toEqual(["2", "3"]);
    expect(data.trending?.stories.map(({ id }) => id)).toEqual(["3", "2"]);
  });

  test("each photo comes from the smallest picture that covers it", () => {
    expect(thumbnailsNeeded(news).map(thumbnailKey)).toEqual([
      "wide large-2",
      "wide large-3",
      "square small-2",
      "square large-3",
    ]);
  });
});
