import { DAY_MS, toIso } from "../time/days";
import { type Story, trendingOf } from "./story";

const NOW = Date.parse("2027-01-06T15:00:00Z");
const daysOld = (days: number): Story => ({
  id: `${days}`,
  title: "",
  url: "",
  excerpt: "",
  publishedAt: toIso(NOW - days * DAY_MS),
  fetchedAt: toIso(NOW),
});

test("with no ranking, Trending is the past seven days' stories, 20 at most", () => {
  expect(trendingOf([0, 6.99, 7.01].map(daysOld), NOW)).toEqual({
    ranked: false,
    stories: [0, 6.99].map(daysOld),
  });
  expect(trendingOf(Array(25).fill(daysOld(1)), NOW).stories).toHaveLength(20);
});
