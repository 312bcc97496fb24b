// The Events and Meetings timelines, held against the rules that the Events tab lists by.
import fc from "fast-check";

import { EXAMPLE_CONTEXT } from "@/scripts/widgets/example";
import { childrenOf, type IosNode, renderIos } from "@/scripts/widgets/iosRuntime";
import { groupByDay, hasEnded, inGroup, mergeCalendars } from "@/src/data/events/agenda";
import { isCancelled } from "@/src/data/events/cancelled";
import type { CityEvent } from "@/src/data/events/event";
import { DAY_MS, dayToIso, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { dayAt, startOfDay } from "@/src/data/time/zone";
import { calendarsWith, event, NOW } from "@/test/fakes/records";

import { iosBoxes, USUAL_BOXES } from "../../boxes";
import { iosTimeline } from "../../renderers/iosProps";
import { selectEventsData } from "../../selectEvents";
import { timelineOf } from "../../timeline";
import { contentOf, nodesOf } from "../face";

const { zone } = EXAMPLE_CONTEXT.clock;
const GROUPS = { events: "community", meetings: "government" } as const;
const WEEK_MS = 7 * DAY_MS;

const dataOf = (kind: keyof typeof GROUPS, events: CityEvent[], now: number) =>
  selectEventsData(calendarsWith(events, now), GROUPS[kind], zone)!;

function publish(kind: keyof typeof GROUPS, events: CityEvent[], now: number, boxes = USUAL_BOXES) {
  const record = { current: dataOf(kind, events, now), since: now };
  return timelineOf(kind, record, now, boxes, EXAMPLE_CONTEXT);
}

function mediumAt(entries: ReturnType<typeof publish>, time: number) {
  const { medium } = entries.findLast(({ at }) => at <= time)!;
  const rows = nodesOf(medium.root)
    .filter((node) => node.link?.includes("event/"))
    .map(({ link, label }) => ({ id: link.split("/").at(-1), saysNow: /\. Now\b/.test(label) }));
  return { rows, ids: rows.map(({ id }) => id), text: contentOf(medium).text.join("\n") };
}

const viewsIn = (node: IosNode): number =>
  childrenOf(node).reduce((count, child) => count + viewsIn(child), 1);

function expectWithinLimits(entries: ReturnType<typeof publish>) {
  const published = iosTimeline(entries, "file:///widgets/");
  const views = published.reduce((sum, { props }) => sum + viewsIn(renderIos(props, "medium")), 0);
  expect(published.length).toBeLessThanOrEqual(60);
  expect(views).toBeLessThanOrEqual(1755);
}

const whole = (max: number) => fc.noBias(fc.nat(max));
const listing = fc.record({
  startMinutes: whole(9 * 24 * 4).map((quarters) => quarters * 15),
  length: fc.constantFrom("none", "all day", 30, 60, 150, 600),
  source: fc.constantFrom("government", "community", "community", "school"),
  title: fc.constantFrom("Fair", "Fair", "Fair", "Fair", "Cancelled: Fair"),
});

test.each(["events", "meetings"] as const)("%s shows what its tab has on, for a week", (kind) => {
  let rowsSeen = 0;
  const calendars = whole(130).chain((length) =>
    fc.array(listing, { minLength: length, maxLength: length }),
  );
  // A plain week, and the days before each clock change.
  const days = fc.constantFrom("2027-01-06", "2027-03-10", "2027-11-03").map(Date.parse);
  const property = fc.property(calendars, days, whole(24 * 60), (listings, midnight, minutes) => {
    const now = midnight + minutes * MINUTE_MS;
    const events = listings.map(({ startMinutes, length, source, title }, index) => {
      const start = midnight + startMinutes * MINUTE_MS;
      return event(`e${index}`, toIso(start), {
        source,
        title: `${title} no. ${index}`,
        ...(length === "all day" && { allDay: true, startAt: dayToIso(dayAt(start, zone)) }),
        ...(length > 0 && { endAt: toIso(start + length * MINUTE_MS) }),
      });
    });
    const tab = mergeCalendars(calendarsWith(events, now), zone).filter(
      (one) => inGroup(one, GROUPS[kind]) && !isCancelled(one),
    );
    const entries = publish(kind, events, now);
    expectWithinLimits(entries);

    const edges = entries.flatMap(({ at }) => [at - 1, at]);
    for (const time of edges.filter((one) => one >= now && one < now + WEEK_MS)) {
      // The widget drops an event with no end after an hour, where the tab says "Started".
      const on = tab.filter((one) => !hasEnded(one, time, zone) && one.over > time);
      const { rows, ids, text } = mediumAt(entries, time);
      rowsSeen += rows.length;
      expect(ids.filter((id) => !on.some((one) => one.id === id))).toEqual([]);
      const started = on.filter((one) => !one.allDay && one.start <= time).map(({ id }) => id);
      expect(rows.filter(({ id, saysNow }) => saysNow && !started.includes(id))).toEqual([]);
      if (on.length > 3) expect(rows).not.toEqual([]);

      const [, count, range] = /^(\d+) (today|this week)$/m.exec(text) ?? [];
      const listed = (days) =>
        new Set(groupByDay(on, days, time, zone).flatMap((day) => day.events));
      if (count) expect(Number(count)).toBe(listed(range === "today" ? "today" : "week").size);
      if (/^No \w+ this week/m.test(text)) expect(listed("week").size).toBe(0);
      if (time < now + 12 * HOUR_MS) expect(ids).toEqual(on.slice(0, 3).map(({ id }) => id));
    }
  });
  fc.assert(property, { seed: 17, numRuns: 12 });
  expect(rowsSeen).toBeGreaterThan(1000);
});

/** From 8 AM each day, evenly spread over twelve hours, and none ending as another starts. */
const everyDay = (
  perDay: number,
  titleOf = (day: number, place: number) => `Talk ${day}.${place}`,
) =>
  Array.from({ length: 10 * perDay }, (_, index) => {
    const [day, place] = [Math.floor(index / perDay), index % perDay];
    const start = startOfDay(dayAt(NOW, zone) + day, zone) + (8 + (place * 12) / perDay) * HOUR_MS;
    const endAt = toIso(start + 10 * MINUTE_MS);
    return event(`e${index}`, toIso(start), {
      title: titleOf(day, place),
      endAt,
      location: "Hall",
    });
  });

test.each([
  [4, USUAL_BOXES],
  [8, iosBoxes(320, 568, 1)],
  [12, USUAL_BOXES],
  [12, iosBoxes(430, 932, 1)],
  [60, USUAL_BOXES],
])("with %i events a day the timeline is true for seven days", (perDay, boxes) => {
  const events = everyDay(perDay);
  const entries = publish("events", events, NOW, boxes);
  expectWithinLimits(entries);
  expect(entries.at(-1).at).toBe(NOW + WEEK_MS);
  for (let time = NOW + 5 * MINUTE_MS; time < NOW + WEEK_MS; time += HOUR_MS) {
    const coming = events.filter(({ endAt }) => Date.parse(endAt) > time).map(({ id }) => id);
    const { ids, text } = mediumAt(entries, time);
    const skipped = coming.indexOf(ids[0]);
    expect(ids).toEqual(coming.slice(skipped, skipped + Math.max(2, ids.length)));
    // A later face may pass over the next few events, but never half a day of them.
    const isExact = perDay <= 12 && time < NOW + DAY_MS;
    expect(skipped).toBeLessThan(isExact ? 1 : perDay * (perDay <= 12 ? 0.5 : 1));
    const tonight = startOfDay(dayAt(time, zone) + 1, zone);
    const left = events.filter(
      ({ endAt }) => Date.parse(endAt) > time && Date.parse(endAt) < tonight,
    );
    expect([undefined, `${left.length} today`]).toContain(/\d+ today/.exec(text)?.[0]);
    if (isExact) expect(/^Now$/m.test(text)).toBe(events.some((one) => isOn(one, time)));
  }
});

const isOn = ({ startAt, endAt }: CityEvent, time: number) =>
  Date.parse(startAt) <= time && time < Date.parse(endAt);

test("among standing items, a one-off keeps its row until it ends, with its hours for Now", () => {
  const concerts = [7, 8, 9, 10, 11, 12, 13].map((date) => {
    const start = Date.parse(`2027-01-${`${date}`.padStart(2, "0")}T19:00-05:00`);
    return event(`Concert${date}`, toIso(start), { endAt: toIso(start + 2 * HOUR_MS) });
  });
  const entries = publish(
    "events",
    [...everyDay(12, (_, place) => `Club ${place}`), ...concerts],
    NOW,
  );
  const at = (time: string) => mediumAt(entries, Date.parse(`2027-01-08T${time}-05:00`));
  expect([at("20:59").ids[0], at("21:00").ids[0]]).toEqual(["Concert8", "Concert9"]);
  expect(at("20:59").text.replaceAll("\u00a0", " ")).toContain("7 – 9 PM");
});

test("a busy timeline hands over to pending data on time, and lasts its week", () => {
  const at = NOW + 20 * MINUTE_MS;
  const current = dataOf("events", everyDay(12), NOW);
  const data = dataOf(
    "events",
    everyDay(12, (day, place) => `New ${day}.${place}`),
    at,
  );
  const record = { current, since: NOW, pending: { data, at } };
  const entries = timelineOf("events", record, NOW, USUAL_BOXES, EXAMPLE_CONTEXT);
  expectWithinLimits(entries);
  expect([at - 1, at].map((time) => mediumAt(entries, time).text.includes("New"))).toEqual([
    false,
    true,
  ]);
  expect(entries.at(-1).at).toBe(at + WEEK_MS);
});
