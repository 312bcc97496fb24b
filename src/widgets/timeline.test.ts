import fc from "fast-check";

import { EXAMPLE_NOW, EXAMPLE_CONTEXT, exampleData } from "@/scripts/widgets/example";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { calendarsWith, event } from "@/test/fakes/records";

import { androidBox, USUAL_BOXES } from "./boxes";
import type { WidgetData } from "./data";
import { faceOf } from "./faces";
import { contentOf, type Face, nodesOf, type StackNode } from "./faces/face";
import type { WidgetContext } from "./context";
import { WIDGET_KINDS, type WidgetKind } from "./kinds";
import { iosTimeline } from "./renderers/iosProps";
import { selectWidgetData } from "./select";
import { type TimelineEntry, timelineOf } from "./timeline";

const RUNS = { seed: 20270106, numRuns: 30 };
/** A plain week, and the days before each clock change. */
const STARTS = ["2027-01-06T05:00Z", "2027-03-10T05:00Z", "2027-11-03T04:00Z"].map(Date.parse);

const minutes = (most: number): fc.Arbitrary<number> =>
  fc.noBias(fc.integer({ min: 0, max: most / MINUTE_MS })).map((count) => count * MINUTE_MS);

const refreshes = fc
  .tuple(
    fc.constantFrom(...STARTS),
    minutes(4 * DAY_MS),
    fc.constantFrom("America/New_York", "America/Los_Angeles", "Asia/Tokyo"),
    fc.boolean(),
    fc.array(fc.oneof(minutes(8 * DAY_MS), minutes(2 * DAY_MS)), { minLength: 20, maxLength: 20 }),
  )
  .map(([start, offset, phoneZone, hour12, waits]) => ({
    now: start + offset,
    context: { ...EXAMPLE_CONTEXT, clock: { ...EXAMPLE_CONTEXT.clock, phoneZone, hour12 } },
    times: waits.map((wait) => start + offset + wait),
  }));

const publish = (
  kind: WidgetKind,
  data: WidgetData,
  now: number,
  context: WidgetContext,
): TimelineEntry[] =>
  timelineOf(kind, { current: data[kind], since: now }, now, USUAL_BOXES, context);
const inForce = (entries: TimelineEntry[], time: number): TimelineEntry =>
  entries.filter(({ at }) => at <= time).at(-1)!;
const textOf = (face: Face): string[] => contentOf(face).text;

// Intl, rather than the app's own date code, says what day it is in the city.
const dates = new Intl.DateTimeFormat("en-CA", { timeZone: EXAMPLE_CONTEXT.clock.zone });
const cityDate = (time: number): string => dates.format(time);
const daysBetween = (from: number, to: number): number =>
  (Date.parse(cityDate(to)) - Date.parse(cityDate(from))) / DAY_MS;
const fahrenheit = (celsius: number | null): string => `${Math.round((celsius! * 9) / 5 + 32)}°`;

test.each(WIDGET_KINDS)(
  "%s: for 8 days, the entry in force is the face for that moment",
  (kind) => {
    fc.assert(
      fc.property(refreshes, ({ now, context, times }) => {
        const data = exampleData(now);
        const entries = publish(kind, data, now, context);
        expect(entries[0].at).toBe(now);
        for (const time of [...times, now + 400 * DAY_MS]) {
          for (const box of Object.values(USUAL_BOXES)) {
            const face = faceOf(
              kind,
              { current: data[kind], since: now },
              { ...context, now: time, box },
            );
            expect(JSON.stringify(inForce(entries, time)[box.size])).toBe(JSON.stringify(face));
          }
        }
      }),
      RUNS,
    );
  },
);

/** The example's events as the city's calendars would have saved them, all in one list. */
function selectedAt(now: number): WidgetData {
  const example = exampleData(now);
  const saved = (["events", "meetings"] as const).flatMap((kind) =>
    example[kind].events.map(({ title, start, over, hasEnd, allDay, isSchool }) =>
      event(title, toIso(start), {
        ...(allDay ? { allDay, startAt: cityDate(start) } : hasEnd && { endAt: toIso(over) }),
        source: kind === "meetings" ? "government" : isSchool ? "school" : "community",
      }),
    ),
  );
  const all = { news: { stories: [] }, calendars: calendarsWith(saved, now), weather: null };
  const { events, meetings } = selectWidgetData(all, EXAMPLE_CONTEXT.clock.zone, new Map());
  return { ...example, events: events!, meetings: meetings! };
}

test.each(["events", "meetings"] as const)(
  "%s: only its own events, none finished, and no wrong day",
  (kind) => {
    let rows = 0;
    fc.assert(
      fc.property(refreshes, ({ now, context, times }) => {
        const own = exampleData(now)[kind].events;
        const entries = publish(kind, selectedAt(now), now, context);
        for (const time of times) {
          const { small, medium } = inForce(entries, time);
          const parts = [small, medium].flatMap(({ root }) => nodesOf(root));
          const labelled = parts.filter((node): node is StackNode => "label" in node);
          // Only an event's row has the coloured bar.
          for (const row of labelled.filter(
            (one) => one.label && nodesOf(one).some(({ is }) => is === "bar"),
          )) {
            rows++;
            const shown = own.find(({ title }) => row.label!.startsWith(`${title}. `));
            expect(shown?.over).toBeGreaterThan(time);
            const days = daysBetween(time, shown!.start);
            const running = !shown!.allDay && shown!.start <= time && time < now + DAY_MS;
            expect(/\. Now\b/.test(row.label!)).toBe(running);
            expect(/\. Today\b/.test(row.label!)).toBe(!running && days === 0);
            expect(/\. Tomorrow\b/.test(row.label!)).toBe(days === 1);
            const date = textOf({ ...medium, root: row }).find((text) => /^\d+$/.test(text));
            const day = cityDate(Math.max(time, shown!.start));
            if (date) expect(Number(date)).toBe(Number(day.slice(-2)));
          }
        }
      }),
      RUNS,
    );
    expect(rows).toBeGreaterThan(500);
  },
);

test("weather: the figure is that of the hour, then of the day, and then is withdrawn", () => {
  fc.assert(
    fc.property(refreshes, ({ now, context, times }) => {
      const data = exampleData(now);
      const { current, hourly, daily } = data.weather.snapshot;
      const entries = publish("weather", data, now, context);
      for (const time of times) {
        const hour = hourly.find((one) => Date.parse(one.time) + HOUR_MS > time);
        const day = daily.find(({ date }) => date === cityDate(time));
        let expected = "Open the app to update";
        if (day) expected = `${fahrenheit(day.maxC)}/${fahrenheit(day.minC)}`;
        if (time < now + 36 * HOUR_MS) expected = fahrenheit(hour!.tempC);
        if (time < now + 75 * MINUTE_MS) expected = fahrenheit(current.tempC);
        const { small, medium } = inForce(entries, time);
        expect(textOf(small)).toContain(expected);
        // The figure, and the first of the hours under it.
        const figures = textOf(medium).filter((text) => /^-?\d+°$/.test(text));
        if (time < now + 36 * HOUR_MS) expect(figures.slice(0, 2)).toEqual([expected, expected]);
      }
    }),
    RUNS,
  );
});

test("Android's faces use no word that goes false while a redraw is late", () => {
  fc.assert(
    fc.property(refreshes, fc.constantFrom(...WIDGET_KINDS), ({ now, context, times }, kind) => {
      const record = { current: exampleData(now)[kind], since: now };
      for (const time of [now, ...times]) {
        for (const box of [androidBox(158, 158, 1), androidBox(400, 276, 1)]) {
          const face = faceOf(kind, record, { ...context, now: time, box });
          expect(JSON.stringify(face)).not.toMatch(/\b(now|today|tomorrow|yesterday)\b/i);
        }
      }
    }),
    RUNS,
  );
});

test("a calendar too busy for one timeline ends by asking for the app", () => {
  const data = exampleData();
  const [model] = data.events.events;
  data.events.events = Array.from({ length: 200 }, (_, index) => {
    const start = EXAMPLE_NOW + index * 2 * MINUTE_MS;
    return { ...model, id: `${index}`, title: `Event ${index}`, start, over: start + MINUTE_MS };
  });
  const entries = publish("events", data, EXAMPLE_NOW, EXAMPLE_CONTEXT);
  const published = iosTimeline(entries, "file:///widgets/");
  expect(published.length).toBeLessThanOrEqual(60);
  expect(Buffer.byteLength(published.map(({ props }) => props.json).join(""))).toBeLessThan(
    200_000,
  );
  expect(textOf(entries.at(-1)!.small)).toContain("Open the app to update");
});

test("the wordiest forecast, wet every hour, still lasts to its final day", () => {
  const data = exampleData();
  for (const hour of data.weather.snapshot.hourly)
    Object.assign(hour, { precipProb: 100, code: 67 });
  const clock = { ...EXAMPLE_CONTEXT.clock, phoneZone: "Asia/Tokyo" };
  const entries = publish("weather", data, EXAMPLE_NOW, { ...EXAMPLE_CONTEXT, clock });
  expect(cityDate(entries.at(-1)!.at)).toBe("2027-01-13");
});
