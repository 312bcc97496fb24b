import fc from "fast-check";

import {
  EXAMPLE_NOW as NOW,
  EXAMPLE_CONTEXT as CONTEXT,
  exampleData,
} from "@/scripts/widgets/example";
import { DAY_MS, MINUTE_MS } from "@/src/data/time/days";

import { throttleUpdate } from "./throttleUpdate";
import { USUAL_BOXES } from "./boxes";
import type { WidgetCache } from "./data";
import { dataAt } from "./faces";
import { contentOf } from "./faces/face";
import { timelineOf } from "./timeline";

const first = throttleUpdate({}, exampleData(NOW), NOW, CONTEXT);

test("the first data shows at once, and the same data again is no refresh", () => {
  expect(dataAt(first.latest, NOW)?.fetchedAt).toBe(NOW);
  expect(throttleUpdate(first, exampleData(NOW), NOW + 40 * MINUTE_MS, CONTEXT)).toBe(first);
});

test("data that comes sooner takes over at 30 minutes, without the app", () => {
  const { latest } = exampleData(NOW + 5 * MINUTE_MS);
  latest.stories[0].title = "Breaking";
  const cache = throttleUpdate(first, { latest }, NOW + 5 * MINUTE_MS, CONTEXT);
  const entries = timelineOf("latest", cache.latest, NOW + 5 * MINUTE_MS, USUAL_BOXES, CONTEXT);
  const shown = entries.find(({ small }) => contentOf(small).text.includes("Breaking"));
  expect(shown?.at).toBe(NOW + 30 * MINUTE_MS);
  expect(cache.weather).toBe(first.weather);
});

test("leaving the expired face is immediate", () => {
  const expired = throttleUpdate({}, exampleData(NOW - 9 * DAY_MS), NOW, CONTEXT);
  const cache = throttleUpdate(expired, exampleData(NOW), NOW + MINUTE_MS, CONTEXT);
  expect(dataAt(cache.events, NOW + MINUTE_MS)?.fetchedAt).toBe(NOW);
});

test("whenever refreshes come, changes are 30 minutes apart and the last is never dropped", () => {
  const { latest } = exampleData();
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(200), { minLength: 1, maxLength: 25 }), (refreshes) => {
      let cache: WidgetCache = {};
      let shown: number | undefined;
      let changedAt = -Infinity;
      for (let minute = 0; minute <= 230; minute++) {
        const now = NOW + minute * MINUTE_MS;
        if (refreshes.includes(minute)) {
          cache = throttleUpdate(cache, { latest: { ...latest, fetchedAt: now } }, now, CONTEXT);
        }
        const fetchedAt = dataAt(cache.latest, now)?.fetchedAt;
        if (fetchedAt === shown) continue;
        expect(minute - changedAt).toBeGreaterThanOrEqual(30);
        [shown, changedAt] = [fetchedAt, minute];
      }
      expect(shown).toBe(NOW + Math.max(...refreshes) * MINUTE_MS);
    }),
    { seed: 20270106, numRuns: 200 },
  );
});

/** The fetch that an Android widget shows after each of the system's own updates. */
function androidRedraws(times: number[], start: WidgetCache = {}): (number | undefined)[] {
  let cache = start;
  return times.map((now) => {
    cache = throttleUpdate(cache, { latest: exampleData(now).latest }, now, CONTEXT, true);
    return dataAt(cache.latest, now)?.fetchedAt;
  });
}

test("each of Android's half-hourly updates shows its own fetch, though it comes a little early", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 12 }), (seconds) => {
      const times = seconds.map((off, index) => NOW + index * 30 * MINUTE_MS + off * 1000);
      expect(androidRedraws(times)).toEqual(times);
    }),
    { seed: 20270106, numRuns: 50 },
  );
});

test("an Android update soon after the app was open waits, and later ones do not stay a fetch behind", () => {
  const times = [10, 40, 70].map((minutes) => NOW + minutes * MINUTE_MS);
  expect(androidRedraws(times, first)).toEqual([NOW, times[1], times[2]]);
});

test("a refresh in the app gets no such slack", () => {
  const now = NOW + 29 * MINUTE_MS;
  const cache = throttleUpdate(first, exampleData(now), now, CONTEXT);
  expect(dataAt(cache.latest, now)?.fetchedAt).toBe(NOW);
});
