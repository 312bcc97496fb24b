import city from "@/test/city";
import { calendarsWith, event, forecast, NOW, story } from "@/test/fakes/records";

import { mergeCalendars } from "../events/agenda";
import type { CityEvent } from "../events/event";
import { type Reminder, reminderFor } from "../events/reminders";
import { paths } from "../links/appLinks";
import { ALL_OFF, NOTIFICATION_TYPES, type NotificationType } from "../settings/settings";
import { DAY_MS, HOUR_MS, parseDay, toIso } from "../time/days";
import type { DayForecast } from "../weather/snapshot";
import type { NotificationInputs } from "./content";
import { planNotifications } from "./plan";

const zone = city.timeZone;
const clock = { zone, phoneZone: zone, hour12: true };
const NOTHING: NotificationInputs = {
  city,
  clock,
  stories: [],
  calendars: [],
  events: [],
  forecasts: new Map(),
};

function withEvents(events: CityEvent[]): Pick<NotificationInputs, "calendars" | "events"> {
  const calendars = calendarsWith(events);
  return { calendars, events: mergeCalendars(calendars, zone) };
}

const withWeather = (...days: DayForecast[]) => ({
  forecasts: new Map(days.map((day) => [parseDay(day.date), day])),
});

function plan(
  types: NotificationType[],
  inputs: Partial<NotificationInputs> = {},
  now = NOW,
  reminders: Reminder[] = [],
) {
  const toggles = { ...ALL_OFF, ...Object.fromEntries(types.map((type) => [type, true])) };
  return planNotifications(toggles, reminders, { ...NOTHING, ...inputs }, now);
}

test.each([
  ["briefing", "2027-01-07T07:00-05:00", "Good morning"],
  ["meetings", "2027-01-11T09:00-05:00", "See this week’s city meetings"],
  ["newsletter", "2027-01-13T09:00-05:00", "Catch up on the week with The Test Courier"],
  ["events", "2027-01-07T09:00-05:00", "See what is on this weekend"],
  ["trending", "2027-01-08T09:00-05:00", "Catch up on this week’s stories"],
] as const)("with no data, %s fires at %s in general words", (type, at, body) => {
  expect(plan([type])[0]).toMatchObject({ at: Date.parse(at), body, channel: type });
});

test("each briefing has its own day, and a headline only while that is fresh", () => {
  const [first, second] = plan(["briefing"], {
    stories: [story(1)],
    newsCheckedAt: NOW,
    ...withEvents([event("Fair", "2027-01-07T12:00-05:00")]),
    ...withWeather(forecast("2027-01-07"), forecast("2027-01-08", { precipProb: 80, snowCm: 2 })),
  });
  expect(first.body).toBe("Today: 50°/32°, 10% rain · Story 1 · 1 event today");
  expect(second.body).toBe("Today: 50°/32°, 80% snow · No events today");
});

test.each([
  [{ precipProb: 50 }, 1],
  [{ precipProb: 49 }, 0],
  [{ precipProb: null }, 0],
  [{ precipProb: 10, snowCm: 0.5 }, 1],
])("tomorrow's %j gives %i weather alerts", (tomorrow, count) => {
  const inputs = withWeather(
    forecast("2027-01-07", tomorrow),
    forecast("2027-01-08", { precipProb: 90 }),
  );
  expect(plan(["weatherAlert"], inputs)).toHaveLength(count);
});

test("after 20:00 the alert is the next evening's, for the day after that", () => {
  const inputs = withWeather(forecast("2027-01-08", { precipProb: 90 }));
  expect(plan(["weatherAlert"], inputs, Date.parse("2027-01-06T20:00-05:00"))).toMatchObject([
    {
      at: Date.parse("2027-01-07T20:00-05:00"),
      body: "Rain is expected tomorrow: 50°/32°, 90% rain",
    },
  ]);
});

test("the weekend runs from Friday 17:00 to Sunday night", () => {
  const inputs = withEvents([
    event("Lunch", "2027-01-08T16:00-05:00"),
    event("Concert", "2027-01-08T17:00-05:00"),
    event("Play", "2027-01-10T23:00-05:00", { source: "school" }),
    event("Council", "2027-01-09T10:00-05:00", { source: "government" }),
    event("Monday", "2027-01-11T00:00-05:00"),
  ]);
  expect(plan(["events"], inputs)[0].body).toBe("2 events this weekend: Concert · Play");
});

test("the meetings notice is about the week that it fires in", () => {
  const source = "government";
  const inputs = withEvents([
    event("Zoning", "2027-01-07T19:00-05:00", { source }),
    event("Breakfast", "2027-01-11T07:00-05:00", { source }),
    event("Council", "2027-01-12T19:00-05:00", { source }),
  ]);
  expect(plan(["meetings"], inputs)[0].body).toBe("1 meeting this week: Council");
});

test("the newsletter notice opens the newsletter, or else News", () => {
  const newsletterUrl = "https://city.test/newsletter";
  const withNewsletter = { ...city, newsroom: { ...city.newsroom, newsletterUrl } };
  expect(plan(["newsletter"], { city: withNewsletter })[0].link).toBe(newsletterUrl);
  expect(plan(["newsletter"])[0].link).toBe(paths.news);
});

test("only a ranked story is called most read", () => {
  const now = NOW + DAY_MS;
  const bodyOf = (trendingRank?: number) =>
    plan(["trending"], { stories: [story(1, { trendingRank })], newsCheckedAt: now }, now)[0].body;
  expect([bodyOf(1), bodyOf()]).toEqual([
    "Most read this week: Story 1",
    "Recent this week: Story 1",
  ]);
});

test.each([
  ["2027-03-13T00:00-05:00", ["2027-03-13T07:00-05:00", "2027-03-14T07:00-04:00"]],
  ["2027-11-06T00:00-04:00", ["2027-11-06T07:00-04:00", "2027-11-07T07:00-05:00"]],
])("the briefing stays at 7:00 across the clock change after %s", (now, times) => {
  const notices = plan(["briefing"], {}, Date.parse(now)).slice(0, 2);
  expect(notices.map(({ at }) => at)).toEqual(times.map(Date.parse));
});

test("far from the city, the briefing keeps the phone's clock and the city's day", () => {
  const inputs = {
    clock: { ...clock, phoneZone: "Asia/Tokyo" },
    ...withWeather(forecast("2027-01-06")),
  };
  expect(plan(["briefing"], inputs)[0]).toMatchObject({
    at: Date.parse("2027-01-07T07:00+09:00"),
    body: "Today: 50°/32°, 10% rain",
  });
});

test("with 100 reminders, the week's notices come first and then the soonest reminders", () => {
  const { events } = withEvents(
    Array.from({ length: 100 }, (_, n) => event(`e${n}`, toIso(NOW + (n + 2) * HOUR_MS))),
  );
  const reminders = events.map((one) => reminderFor(one, one.start - HOUR_MS)).reverse();
  const notices = plan(NOTIFICATION_TYPES, {}, NOW, reminders);
  expect(new Set(notices.map(({ id }) => id)).size).toBe(60);
  expect(notices.filter(({ channel }) => channel === "briefing")).toHaveLength(7);
  expect(notices.filter(({ channel }) => channel === "reminder").map(({ title }) => title)).toEqual(
    events.slice(0, 49).map(({ title }) => title),
  );
});

test.each([
  [{ precipProb: 80, code: 66 }, "Freezing rain is expected tomorrow: 50°/32°, 80% freezing rain"],
  [{ precipProb: 80, maxC: -25, minC: -30 }, "Snow is expected tomorrow: -13°/-22°, 80% snow"],
])("tomorrow's %j is not called rain", (tomorrow, body) => {
  expect(plan(["weatherAlert"], withWeather(forecast("2027-01-07", tomorrow)))[0].body).toBe(body);
});

test("no notification names or counts a paid story or a cancelled event", () => {
  const now = NOW + DAY_MS - 2 * HOUR_MS;
  const inputs = {
    stories: [story(1, { sponsored: true, trendingRank: 1 }), story(2, { trendingRank: 2 })],
    newsCheckedAt: now + 2 * HOUR_MS,
    ...withEvents([
      event("Concert", "2027-01-08T19:00-05:00"),
      event("CANCELLED: Play", "2027-01-08T20:00-05:00"),
      event("Council (postponed)", "2027-01-12T19:00-05:00", { source: "government" }),
    ]),
  };
  const types = ["briefing", "events", "trending", "meetings"] as const;
  expect(types.map((type) => plan([type], inputs, now)[0].body)).toEqual([
    "Story 2 · 1 event today",
    "1 event this weekend: Concert",
    "Most read this week: Story 2",
    "No meetings this week",
  ]);
});

test("what was fetched while the clock was ahead says nothing of today", () => {
  const ahead = NOW + 30 * DAY_MS;
  const inputs = { stories: [story(1)], newsCheckedAt: ahead, calendars: calendarsWith([], ahead) };
  expect(plan(["briefing"], inputs)[0].body).toBe("Good morning");
});

test("a reminder gives the start as a clock time, and the place", () => {
  const [fair] = withEvents([event("Fair", "2027-01-07T19:00-05:00", { location: "Hall" })]).events;
  expect(plan([], {}, NOW, [reminderFor(fair, fair.start - HOUR_MS)])).toMatchObject([
    { title: "Fair", body: "Starts at 7:00\u00a0PM · Hall", link: "event/Fair" },
  ]);
});
