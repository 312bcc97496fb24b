import fc from "fast-check";

import { EXAMPLE_CONTEXT } from "@/scripts/widgets/example";
import { type Story, trendingOf } from "@/src/data/news/story";
import { toIso } from "@/src/data/time/days";
import { NOW, story } from "@/test/fakes/records";

import { type Box, USUAL_BOXES, usualAndroidBoxes } from "./boxes";
import { faceOf } from "./faces";
import { contentOf, nodesOf } from "./faces/face";
import { selectWidgetData, thumbnailKey, thumbnailsNeeded } from "./select";

const newsOf = (stories: Story[]) => ({ stories, checkedAt: toIso(NOW) });
const select = (stories: Story[]) =>
  selectWidgetData({ news: newsOf(stories), calendars: [], weather: null }, "UTC", new Map());

function shown(kind: "latest" | "trending", stories: Story[], box: Box) {
  const current = select(stories)[kind];
  const face = faceOf(kind, current && { current, since: NOW }, {
    ...EXAMPLE_CONTEXT,
    now: NOW,
    box,
  });
  const labels = nodesOf(face.root).flatMap((node) => ("label" in node && node.label) || []);
  return { ...contentOf(face), labels };
}

describe("with a paid story at No. 1", () => {
  const pictured = (place: number, changes: Partial<Story>) =>
    story(place, { imageUrl: `large-${place}`, thumbnailUrl: `small-${place}`, ...changes });
  const stories = [
    pictured(1, { sponsored: true, trendingRank: 1 }),
    pictured(2, { trendingRank: 3 }),
    pictured(3, { trendingRank: 2, thumbnailUrl: undefined }),
  ];

  test("it is left off, and the others keep their numbers", () => {
    expect(select(stories).latest?.stories.map(({ id }) => id)).toEqual(["2", "3"]);
    expect(shown("trending", stories, USUAL_BOXES.medium).text.slice(2)).toEqual([
      "2",
      "Story 3",
      "3",
      "Story 2",
    ]);
    expect(shown("trending", stories, USUAL_BOXES.small).text).toContain("No. 2 this week");
  });

  test("each photo comes from the smallest picture that covers it", () => {
    expect(thumbnailsNeeded(newsOf(stories)).map(thumbnailKey)).toEqual([
      "wide large-2",
      "wide large-3",
      "square small-2",
      "square large-3",
    ]);
  });
});

test("whatever is ranked or paid for, the news widgets agree with their tab", () => {
  // The newsroom's ranks have gaps where a story was withdrawn. The tab numbers what is left.
  const drafts = fc.record({
    sponsored: fc.boolean(),
    trendingRank: fc.option(fc.integer({ min: 1, max: 20 }), { nil: undefined, freq: 2 }),
  });
  const boxes = fc.constantFrom(
    ...Object.values(USUAL_BOXES),
    ...Object.values(usualAndroidBoxes()),
  );
  fc.assert(
    fc.property(fc.array(drafts, { maxLength: 30, size: "medium" }), boxes, (changes, box) => {
      const stories = [story(0), ...changes.map((one, index) => story(index + 1, one))];
      const titlesIn = (text: string[]) => text.filter((one) => one.startsWith("Story "));
      const latest = titlesIn(shown("latest", stories, box).text);
      const unpaid = stories.filter(({ sponsored }) => !sponsored).map(({ title }) => title);
      expect(latest).toEqual(unpaid.slice(0, latest.length || 1));

      const tab = trendingOf(stories, NOW);
      const rows = tab.stories.flatMap(({ title, sponsored }, index) =>
        sponsored ? [] : { title, rank: index + 1 },
      );
      const { text, labels } = shown("trending", stories, box);
      const expected = rows.slice(0, titlesIn(text).length || 1);
      expect(titlesIn(text)).toEqual(expected.map(({ title }) => title));
      const ranks = tab.ranked ? expected.map(({ rank }) => rank) : [];
      const ranksIn = (words: string[]) =>
        words.flatMap((one) => one.match(/(?:^|No\. )(\d+)/)?.slice(1) ?? []).map(Number);
      expect({ seen: ranksIn(text), heard: ranksIn(labels) }).toEqual({
        seen: ranks,
        heard: ranks,
      });
    }),
    { seed: 20270111, numRuns: 200 },
  );
});
