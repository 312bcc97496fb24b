import { EXAMPLE_CONTEXT } from "@/scripts/widgets/example";
import type { CityEvent } from "@/src/data/events/event";
import { calendarsWith, event, NOW } from "@/test/fakes/records";

import { faceOf } from "..";
import { androidBox, type Box, iosBoxes, USUAL_BOXES } from "../../boxes";
import { selectWidgetData } from "../../select";
import { contentOf, nodesOf } from "../face";

const { small, medium } = USUAL_BOXES;
const TALL = androidBox(320, 220, 1);

const time = (date: number, clock: string) =>
  `2027-01-${`${date}`.padStart(2, "0")}T${clock}:00-05:00`;
const iso = (date: number, clock: string) => new Date(time(date, clock)).toISOString();

/** `NOW` is 10:00 on Wednesday the 6th. */
const on = (date: number, clock: string, title: string, changes?: Partial<CityEvent>) =>
  event(`${title} ${date}`, time(date, clock), { title, ...changes });

function shown(
  events: CityEvent[],
  box: Box = medium,
  now = NOW,
  calendars = calendarsWith(events),
  clock = EXAMPLE_CONTEXT.clock,
) {
  const saved = { news: { stories: [] }, calendars, weather: null };
  const kind = events[0].source === "government" ? "meetings" : "events";
  const current = selectWidgetData(saved, EXAMPLE_CONTEXT.clock.zone, new Map())[kind]!;
  const face = faceOf(kind, { current, since: NOW }, { ...EXAMPLE_CONTEXT, clock, now, box });
  const text = contentOf(face).text.map((one) => one.replaceAll("\u00a0", " "));
  return {
    text,
    titles: text.filter((one) => events.some(({ title }) => title === one)),
    links: contentOf(face).links.map((link) =>
      decodeURIComponent(link.slice("localnews://".length)),
    ),
    labels: nodesOf(face.root).flatMap((node) => node.label ?? []),
    bars: nodesOf(face.root).flatMap((node) => (node.is === "bar" ? node.tone : [])),
  };
}

describe("which events", () => {
  const dropIn = (dates: number[]) => dates.map((date) => on(date, "11:00", "Drop-in"));
  const oneOffs = [on(8, "19:00", "Concert"), on(9, "09:00", "Fair"), on(10, "14:00", "Walk")];

  test("one-off and weekly events take the rows before one that comes on four days of a week", () => {
    expect(shown([...dropIn([6, 7, 8, 12]), ...oneOffs]).titles).toEqual([
      "Concert",
      "Fair",
      "Walk",
    ]);
    for (const dates of [
      [6, 7, 8],
      [6, 7, 8, 13],
      [6, 13, 20, 27],
    ]) {
      expect(shown([...dropIn(dates), ...oneOffs]).titles).toEqual(["Drop-in", "Concert", "Fair"]);
    }
  });

  test("and before one that runs for over a week", () => {
    const run = (lastDate: number) => on(5, "09:00", "Exhibit", { endAt: iso(lastDate, "17:00") });
    expect(shown([run(12), ...oneOffs]).titles).toEqual(["Concert", "Fair", "Walk"]);
    expect(shown([run(11), ...oneOffs]).titles).toEqual(["Exhibit", "Concert", "Fair"]);
  });

  test("a standing item has one row when there is room, in its place by time", () => {
    const events = [...dropIn([6, 7, 8, 9, 10]), on(7, "12:00", "DROP-IN "), ...oneOffs];
    expect(shown(events, TALL).links.slice(2)).toEqual(
      ["Drop-in 6", "Concert 8", "Fair 9", "Walk 10"].map((id) => `event/${id}`),
    );
  });

  test("a cancelled event has no row and is not counted", () => {
    const { titles, text } = shown([on(6, "12:00", "CANCELLED: Choir"), on(6, "13:00", "Chess")]);
    expect([titles, text[1]]).toEqual([["Chess"], "1 today"]);
  });
});

test("the agenda gives each day's date once, and school events their own colour and word", () => {
  const events = [
    on(6, "09:00", "Market", { endAt: iso(6, "14:00"), location: "Town Green" }),
    on(6, "16:00", "Chess", { location: "Main Library, 330 Homer Street, Sample City, MA 02459" }),
    on(7, "19:00", "Concert", { source: "school", location: "Auditorium" }),
  ];
  expect(shown(events)).toMatchObject({
    // prettier-ignore
    text: [
      "COMMUNITY EVENTS", "2 today",
      "WED", "6", "Market", "Now", "· until 2 PM · Town Green",
      "Chess", "4 PM · Main Library",
      "THU", "7", "Concert", "Tomorrow 7 PM · School · Auditorium",
    ],
    bars: ["events", "events", "weather"],
  });
  expect(shown(events, androidBox(150, 220, 1)).text.slice(2, 5)).toEqual([
    "Wed Jan 6",
    "Market",
    "9 AM – 2 PM",
  ]);
});

test("a small face lists several events and opens their list, or else its only event", () => {
  const events = [on(6, "12:00", "Choir"), on(7, "13:00", "Chess")];
  expect(shown(events, small)).toMatchObject({
    text: ["EVENTS", "1 today", "Choir", "Today 12 PM", "Chess", "Tomorrow 1 PM"],
    links: ["events?source=community"],
  });
  expect(shown([events[0]], small).links).toEqual(["event/Choir 6"]);
});

test("an empty week lists the next meetings, and its header opens a range that holds them", () => {
  const meetings = [13, 14].map((date) =>
    on(date, "19:00", `Board ${date}`, { source: "government" }),
  );
  const range = "events?source=government&range=upcoming";
  expect(shown(meetings)).toMatchObject({
    // prettier-ignore
    text: [
      "GOVERNMENT MEETINGS", "No meetings this week",
      "JAN", "13", "Board 13", "Wed 7 PM", "JAN", "14", "Board 14", "Thu 7 PM",
    ],
    links: [range, range, "event/Board 13 13", "event/Board 14 14"],
  });
  const twoDaysOn = shown(meetings, medium, Date.parse(time(8, "00:00")));
  expect(twoDaysOn.links[1]).toBe("events?source=government");
});

test("with a calendar that never loaded, there is no count and no claim of an empty week", () => {
  for (const date of [6, 14]) {
    const events = [on(date, "19:00", "Concert")];
    const calendars = calendarsWith(events).map((one) =>
      one.calendar.source === "school" ? { ...one, saved: null } : one,
    );
    expect(shown(events, medium, NOW, calendars).text.join()).not.toMatch(/today|this week/);
  }
});

test.each([
  ["a run of days", { endAt: iso(10, "17:00") }, 7, ["Until Sun"]],
  ["a run on its last day", { endAt: iso(10, "17:00") }, 10, ["Until 5 PM"]],
  ["a run that ends at midnight", { endAt: iso(11, "00:00") }, 10, ["Until midnight"]],
  ["an evening that passes midnight", { endAt: iso(7, "02:00") }, 6, ["Now", "· until 2 AM"]],
  ["a placeholder end", { endAt: iso(6, "23:59") }, 6, ["Now"]],
  [
    "an all-day run",
    { allDay: true, startAt: "2027-01-06", endAt: "2027-01-11" },
    6,
    ["Until Sun"],
  ],
  ["an all-day event", { allDay: true, startAt: "2027-01-06" }, 6, ["All day"]],
])("while %s is on, its row says so", (_, changes, date, words) => {
  const { text } = shown(
    [on(6, "12:00", "Fair", changes)],
    medium,
    Date.parse(time(date, "12:30")),
  );
  expect(text.slice(text.indexOf("Fair") + 1)).toEqual(words);
});

test("calendars fetched while the phone's clock was ahead do not make this an empty week", () => {
  const events = [on(21, "19:00", "Concert")];
  const calendars = calendarsWith(events, Date.parse(time(20, "10:00")));
  expect(shown(events, medium, NOW, calendars).text).not.toContain("No events this week");
});

test("on Android, what began last night keeps a true date after midnight", () => {
  const at = Date.parse(time(7, "00:10"));
  const words = (changes = {}) =>
    shown([on(6, "23:30", "Vigil", changes)], TALL, at).text.slice(-4);
  expect(words()).toEqual(["WED", "6", "Vigil", "11:30 PM"]);
  expect(words({ endAt: iso(7, "02:00") })).toEqual(["THU", "7", "Vigil", "Until 2 AM"]);
});

test.each([
  ["Foundry Community Center 134 Commonwealth Avenue Sample City", "Foundry Community Center"],
  ["Municipal Office - 1840 Municipal Drive Lancaster PA 17601", "Municipal Office"],
  ["Room 204 West, 1000 Commonwealth Avenue, Sample City, MA 02459", "Room 204 West"],
  ["https://us02web.zoom.test/j/8123456789?pwd=c2VjcmV0", "us02web.zoom.test"],
  ["Online: https://meet.test/abc?pwd=c2VjcmV0", "Online: meet.test"],
  [
    "Library (ground floor, east), 330 Homer Street, Sample City, MA",
    "Library (ground floor, east)",
  ],
  ["Hall [Room 204 West], 1000 Commonwealth Avenue, Sample City", "Hall [Room 204 West]"],
  ["Wells Screening Room (ground floor, within Media Services)", "Wells Screening Room"],
  ["Annex (second floor, past the lifts and through the doors on the left)", "Annex"],
])("the place %s is shown as %s", (location, place) => {
  const { text, labels } = shown([on(6, "16:00", "Chess", { location })]);
  expect(text).toContain(`4 PM · ${place}`);
  expect(labels.join()).not.toContain("pwd");
});

describe("a title that holds its own time", () => {
  const detailOf = (title: string, changes = {}, box: Box = medium, now = NOW) =>
    shown([on(6, "14:00", title, { location: "Hall", ...changes })], box, now).text.at(-1);

  test.each([
    "Board - 2:00 pm",
    "Party 2-4PM",
    "2 to 4:30 p.m. Party",
    "Meet at 2pm for a walk",
    "Tour (14:00)",
  ])("%s is not followed by the time again", (title) => expect(detailOf(title)).toBe("Hall"));

  test.each(["Grades 2-4", "Room 2 meeting", "Doors at 1:30 PM", "Talk 2:30", "The 2 AM Club"])(
    "%s does not hold it",
    (title) => expect(detailOf(title)).toBe("2 PM · Hall"),
  );

  test("keeps its day and its Now, and is not called all day", () => {
    const title = "Party 2-4PM";
    const end = { endAt: iso(6, "16:00") };
    expect(detailOf(title, end, small)).toBe("Today · Hall");
    expect(detailOf(title, end, TALL)).toBe("Hall");
    expect(detailOf(title, end, medium, Date.parse(time(6, "14:30")))).toBe("· Hall");
    expect(detailOf(title, { allDay: true, startAt: "2027-01-06" })).toBe("Hall");
  });

  test("is followed by it on a phone in another zone, to name the city's", () => {
    const events = [on(6, "14:00", "Party 2PM")];
    const away = { ...EXAMPLE_CONTEXT.clock, phoneZone: "Asia/Tokyo" };
    expect(shown(events, medium, NOW, undefined, away).text.at(-1)).toBe("2 PM EST");
  });

  test("is followed by it when the title is cut", () => {
    expect(detailOf(`${"Long words ".repeat(40)}2 PM`)).toBe("2 PM · Hall");
  });
});

test.each([
  ["a small iPhone", iosBoxes(320, 568, 1).small, "4 this week"],
  ["large text", iosBoxes(390, 844, 1.3).small, "4 this week"],
  ["a narrow Android face", androidBox(130, 220, 1), "4 by Jan 12"],
])("small Meetings gives the week's count with %s", (_, box, count) => {
  const meetings = [7, 8, 11, 12, 13].map((date) =>
    on(date, "19:00", `Board ${date}`, { source: "government" }),
  );
  expect(shown(meetings, box).text[1]).toBe(count);
});

test("a stale face gives an event's hours instead of Now", () => {
  const events = [on(7, "09:00", "Market", { endAt: iso(7, "14:00") })];
  const at = (clock: string) => shown(events, medium, Date.parse(time(7, clock))).text.slice(5);
  expect([at("09:59"), at("10:00")]).toEqual([["Now", "· until 2 PM"], ["9 AM – 2 PM"]]);
});

test("one calendar that has not been read for a day makes the widget stale", () => {
  const events = [on(6, "19:00", "Concert")];
  const [cityHall, community] = calendarsWith(events);
  const school = calendarsWith(events, Date.parse(time(5, "09:40")))[2];
  expect(shown(events, medium, NOW, [cityHall, community, school]).text[1]).toBe(
    "Updated Tue 9:40 AM",
  );
});

test("a small face does not cut a title for the sake of a third event", () => {
  const titles = ["Zoning and Planning Committee", "Conservation Commission", "City Council"];
  const events = titles.map((title, index) => on(7 + index, "19:00", title));
  expect(shown(events, androidBox(150, 220, 1)).titles).toEqual(titles.slice(0, 2));
  expect(shown(events, androidBox(180, 220, 1)).titles).toEqual(titles);
});

test("an event leaves the rows and the count at the minute that it ends", () => {
  const events = [on(6, "11:00", "Choir"), on(6, "15:00", "Chess")];
  const at = (clock: string) => shown(events, medium, Date.parse(time(6, clock)));
  expect([at("11:59").titles, at("11:59").text[1]]).toEqual([["Choir", "Chess"], "2 today"]);
  expect([at("12:00").titles, at("12:00").text[1]]).toEqual([["Chess"], "1 today"]);
});

test("a calendar that is quiet for weeks still fills its rows, whatever repeats first", () => {
  const daily = [21, 22, 23, 24, 25, 26, 27, 28].map((date) => on(date, "09:00", "Camp"));
  expect(shown([...daily, on(30, "19:00", "Concert")]).titles).toEqual(["Camp", "Concert"]);
});
