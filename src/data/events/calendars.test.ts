import city from "@/test/city";

import { parseDay } from "../time/days";
import { type CalendarState, groupByDay, inGroup, mergeCalendars } from "./agenda";
import { type CityEvent, windowAt } from "./event";
import { readGranicus } from "./granicus";
import { type Occurrence, readIcal } from "./ical";
import { followEvents, reminderFor, reminderTime } from "./reminders";

const zone = city.timeZone;
const now = Date.parse("2027-01-06T15:00:00Z");
const window = windowAt(now, zone, 35);
const url = "https://city.test/calendar";

describe("Granicus", () => {
  const feed = (title: string): string =>
    `<rss><channel><item><title>${title}</title><link>/Home/Components/Calendar/Event/38021/</link><description>A &amp;amp; B</description></item></channel></rss>`;

  test.each([
    ["Finance", "01/11/2027 7:00 PM", "2027-01-12T00:00:00.000Z", undefined],
    [
      "Article VII (Signs)",
      "01/12/2027 6:00 PM - 8:00 PM",
      "2027-01-12T23:00:00.000Z",
      "2027-01-13T01:00:00.000Z",
    ],
    ["Art Show", "01/04/2027 - 02/28/2027", "2027-01-04", "2027-03-01"],
  ])("reads %s (%s)", async (title, when, startAt, endAt) => {
    expect(await readGranicus(feed(`${title} (${when})`), url, window)).toMatchObject([
      { key: "38021", title, startAt, endAt, description: "A & B" },
    ]);
  });
});

describe("iCalendar", () => {
  const read = (events: string[], head = "", onProblem?: () => void): Promise<Occurrence[]> => {
    const blocks = events.map((lines) => `BEGIN:VEVENT\nUID:1\n${lines}\nEND:VEVENT\n`);
    return readIcal(
      `BEGIN:VCALENDAR\n${head}${blocks.join("")}END:VCALENDAR`,
      url,
      window,
      onProblem,
    );
  };

  test.each([
    ["a floating time", "", "DTSTART:20270110T100000", ["2027-01-10T15:00:00.000Z"]],
    [
      "the file's zone",
      "X-WR-TIMEZONE:America/Chicago\n",
      "DTSTART:20270110T100000",
      ["2027-01-10T16:00:00.000Z"],
    ],
    [
      "a Windows zone",
      "",
      "DTSTART;TZID=Pacific Standard Time:20270110T100000",
      ["2027-01-10T18:00:00.000Z"],
    ],
    ["an unmarked date", "", "DTSTART:20270110", ["2027-01-10"]],
    [
      "a midnight exception",
      "",
      "DTSTART:20270110\nRRULE:FREQ=DAILY;COUNT=2\nEXDATE:20270110T000000",
      ["2027-01-11"],
    ],
    ["an old series", "", "DTSTART:19900115\nRRULE:FREQ=MONTHLY", ["2027-01-15"]],
    ["the last day kept", "", "DTSTART:20270210\nRRULE:FREQ=DAILY", ["2027-02-10"]],
    ["a cancelled event", "", "DTSTART:20270110\nSTATUS:CANCELLED", []],
  ])("reads %s", async (_name, head, lines, starts) => {
    expect((await read([lines], head)).map(({ startAt }) => startAt)).toEqual(starts);
  });

  test.each([
    "DTSTART:soon",
    "DTSTART:20270110T100000\nRRULE:FREQ=SECONDLY",
    "DTSTART:19700110T100000\nRRULE:FREQ=SECONDLY",
  ])("names and skips %j alone", async (lines) => {
    const onProblem = jest.fn();
    expect(await read([lines, "DTSTART:20270110"], "", onProblem)).toHaveLength(1);
    expect(onProblem).toHaveBeenCalledTimes(1);
  });

  test.each(["DAILY", "WEEKLY", "MONTHLY", "YEARLY"])(
    "gives up on a %s 30 February",
    async (frequency) => {
      const never = `DTSTART:20200110T100000\nRRULE:FREQ=${frequency};BYMONTH=2;BYMONTHDAY=30`;
      expect(await read([never, "DTSTART:20270110"])).toHaveLength(1);
    },
  );

  test("a moved occurrence keeps its key", async () => {
    const series = "DTSTART:20270110T100000\nRRULE:FREQ=WEEKLY;COUNT=1";
    const [{ key }] = await read([series]);
    expect(
      await read([series, "RECURRENCE-ID:20270110T100000\nDTSTART:20270111T100000"]),
    ).toMatchObject([{ key, startAt: "2027-01-11T15:00:00.000Z" }]);
  });
});

describe("the agenda", () => {
  const event = (more?: Partial<CityEvent>): CityEvent => ({
    id: "a",
    title: "Town Meeting",
    startAt: "2027-01-07T00:00:00.000Z",
    allDay: false,
    description: "",
    source: "government",
    ...more,
  });
  const states = (...events: CityEvent[]): CalendarState[] => [
    { calendar: city.calendars[0], saved: { fetchedAt: "2027-01-06", events } },
  ];

  test("lists a duplicate once, under each of its sources", () => {
    const merged = mergeCalendars(
      states(event(), event({ id: "b", title: "town  meeting", source: "school" })),
      zone,
    );
    expect(merged.map((one) => [inGroup(one, "government"), inGroup(one, "community")])).toEqual([
      [true, true],
    ]);
  });

  test("puts all-day events first, and ends a day at midnight", () => {
    const fair = event({ id: "fair", allDay: true, startAt: "2027-01-06", endAt: "2027-01-08" });
    const merged = mergeCalendars(states(event({ endAt: "2027-01-07T05:00:00.000Z" }), fair), zone);
    const days = groupByDay(merged, parseDay("2027-01-06"), "week");
    expect(days.map(({ events }) => events.map(({ id }) => id))).toEqual([["fair", "a"], ["fair"]]);
  });

  test("reminds an hour before, at the start when that is too late, and not after", () => {
    const [listed] = mergeCalendars(states(event()), zone);
    const times = [now, listed.start - 1, listed.start].map((at) => reminderTime(listed, at, zone));
    expect(times).toEqual([listed.start - 3_600_000, listed.start, undefined]);
  });

  test("moves a reminder with its event, and drops it only when the calendar was read", () => {
    const reminder = reminderFor(mergeCalendars(states(event()), zone)[0], now + 1);
    const follow = (all: CalendarState[]): string[] =>
      followEvents([reminder], mergeCalendars(all, zone), all, now, zone).map(
        ({ notifyAt }) => notifyAt,
      );
    expect(follow(states(event({ id: "new", startAt: "2027-01-07T02:00:00.000Z" })))).toEqual([
      "2027-01-07T01:00:00.000Z",
    ]);
    expect(follow(states())).toEqual([]);
    expect(follow([{ calendar: city.calendars[0], saved: null }])).toEqual([reminder.notifyAt]);
  });
});
