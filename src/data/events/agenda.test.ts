import city from "@/test/city";
import { calendarsWith, event, NOW } from "@/test/fakes/records";

import { DAY_MS, parseDay, toIso } from "../time/days";
import {
  coversDays,
  groupByDay,
  hasEnded,
  inGroup,
  mergeCalendars,
  type EventRange,
} from "./agenda";
import type { CityEvent } from "./event";
import { fullWhen, hoursAsOf, hoursOn } from "./when";

const zone = city.timeZone;
const clock = { zone, phoneZone: zone, hour12: true };
const TODAY = parseDay("2027-01-06");

const merge = (...events: CityEvent[]) => mergeCalendars(calendarsWith(events), zone);
/** From times such as "01-06T19:00" on the city's winter clock. */
const timed = (id: string, start: string, end?: string, changes?: Partial<CityEvent>) =>
  event(id, `2027-${start}-05:00`, {
    endAt: end && toIso(Date.parse(`2027-${end}-05:00`)),
    ...changes,
  });
const listed = (events: CityEvent[], range: EventRange, now = NOW) =>
  groupByDay(merge(...events), range, now, zone).map((day) => day.events.map(({ id }) => id));

test("a duplicate is listed once, with both sources and the details of either", () => {
  const links = [{ start: 0, end: 4, url: "https://city.test/join" }];
  const merged = merge(
    timed("a", "01-07T19:00", undefined, { title: "Town Meeting", source: "government" }),
    timed("b", "01-07T19:00", "01-07T21:00", {
      title: "town  meeting",
      source: "school",
      description: "Join",
      descriptionLinks: links,
    }),
  );
  expect(merged).toMatchObject([
    {
      ids: ["a", "b"],
      sources: ["government", "school"],
      calendars: [{ name: "City Hall" }, { name: "Schools" }],
      over: Date.parse("2027-01-07T21:00-05:00"),
      descriptionLinks: links,
    },
  ]);
  expect([inGroup(merged[0], "government"), inGroup(merged[0], "community")]).toEqual([true, true]);
});

test.each([
  ["01-18T00:00", "01-18T23:59:59", { allDay: true, startAt: "2027-01-18", endAt: "2027-01-19" }],
  ["01-18T00:00", "01-19T23:59", { allDay: true, startAt: "2027-01-18", endAt: "2027-01-20" }],
  ["01-18T17:00", "01-18T23:59", { allDay: false, endAt: undefined }],
  ["01-18T17:00", "01-18T23:58", { allDay: false, endAt: "2027-01-19T04:58:00.000Z" }],
  ["01-18T17:00", "01-19T23:59", { allDay: false, endAt: "2027-01-20T04:59:00.000Z" }],
])("saved times of %s to %s are read as %j", (start, end, expected) => {
  expect(merge(timed("a", start, end))).toMatchObject([{ id: "a", ...expected }]);
});

test("all-day events come first and finished ones last, and midnight ends a day", () => {
  const events = [
    timed("breakfast", "01-06T08:00", "01-06T10:00"),
    timed("market", "01-06T09:00", "01-06T13:00"),
    timed("dance", "01-06T20:00", "01-07T00:00"),
    timed("vigil", "01-05T20:00", "01-06T11:00"),
    event("fair", "2027-01-06", { allDay: true, startAt: "2027-01-06", endAt: "2027-01-08" }),
  ];
  expect(listed(events, "week")).toEqual([
    ["fair", "vigil", "market", "dance", "breakfast"],
    ["fair"],
  ]);
});

test.each([
  ["01-06T18:00", "01-06T23:59", false],
  ["01-06T18:00", "01-07T00:00", true],
  ["01-06T23:30", "01-07T00:29", false],
  ["01-06T23:30", "01-07T00:30", true],
])("an event from %s with no end is known to be over at %s: %s", (start, time, expected) => {
  const [one] = merge(timed("a", start));
  expect(hasEnded(one, Date.parse(`2027-${time}-05:00`), zone)).toBe(expected);
});

test.each([
  ["today", [0]],
  ["tomorrow", [1]],
  ["week", [0, 1, 2, 3, 4, 5, 6]],
] as const)("%s holds the days %j, across a clock change too", (range, days) => {
  const now = Date.parse("2027-03-10T23:30-05:00");
  const events = Array.from({ length: 10 }, (_, n) =>
    timed(`${n - 1}`, `03-${`0${n + 9}`.slice(-2)}T12:00`),
  );
  expect(listed(events, range, now)).toEqual(days.map((day) => [`${day}`]));
});

test("a fetch covers its own day and its provider's days ahead, and none before", () => {
  const [granicus, ical] = calendarsWith([]);
  const covers = (state, day: number) => coversDays([state], TODAY + day, TODAY + day, zone);
  expect([-1, 0, 14, 15].map((day) => covers(granicus, day))).toEqual([false, true, true, false]);
  expect([35, 36].map((day) => covers(ical, day))).toEqual([true, false]);
  expect(covers(calendarsWith([], NOW + 30 * DAY_MS)[1], 0)).toBe(false);
  expect(covers({ ...ical, saved: null }, 0)).toBe(false);
});

describe("an event's hours", () => {
  const plain = (text: string) => text.replace(/\u00a0/g, " ");

  test.each([
    ["01-08T18:00", undefined, ["6:00 PM"]],
    ["01-08T21:00", "01-09T00:00", ["9:00 PM – 12:00 AM"]],
    ["01-08T21:00", "01-09T01:00", ["9:00 PM – 1:00 AM", "Until 1:00 AM"]],
    ["01-08T10:00", "01-10T16:00", ["10:00 AM – Sun 4:00 PM", "All day", "Until 4:00 PM"]],
    ["01-08T10:00", "01-11T00:00", ["10:00 AM through Sunday night", "All day", "All day"]],
    ["01-08T00:00", "01-09T00:00", ["All day"]],
  ])("%s to %s reads %j on its days", (start, end, expected) => {
    const [one] = merge(timed("a", start, end));
    const days = Array.from({ length: one.lastDay - one.firstDay + 1 }, (_, n) => one.firstDay + n);
    expect(days.map((day) => plain(hoursOn(one, day, clock)))).toEqual(expected);
  });

  test.each([
    ["Board", undefined, "Started 9:00 AM"],
    ["Board", "01-06T09:30", "Ended · 9:00 AM – 9:30 AM"],
    ["Board - cancelled", undefined, "9:00 AM"],
    ["Board - cancelled", "01-06T09:30", "9:00 AM – 9:30 AM"],
  ])("at 10:00, %s until %s reads %s", (title, end, expected) => {
    const [one] = merge(timed(title, "01-06T09:00", end));
    expect(plain(hoursAsOf(one, TODAY, NOW, clock))).toBe(expected);
  });

  test("an end a week or more away is a date, and another zone is named once", () => {
    const [one] = merge(timed("a", "01-08T10:00", "01-15T16:00"));
    const away = { ...clock, phoneZone: "Europe/Paris" };
    expect(plain(hoursOn(one, one.firstDay, away))).toBe("10:00 AM – Jan 15, 4:00 PM EST");
  });

  test.each([
    ["01-08T12:00", "Friday, January 8\n10:00 AM – 12:00 PM"],
    ["01-09T01:00", "Fri, Jan 8, 10:00 AM\nUntil Sat, Jan 9, 1:00 AM"],
    ["01-11T00:00", "Fri, Jan 8, 10:00 AM\nThrough Sunday night, Jan 10"],
  ])("in full, Friday 10:00 to %s reads %j", (end, expected) => {
    expect(plain(fullWhen(merge(timed("a", "01-08T10:00", end))[0], NOW, clock))).toBe(expected);
  });
});
