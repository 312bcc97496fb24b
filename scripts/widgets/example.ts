// Fixed, fictional data for the pictures in Android's widget picker, the docs and the tests.
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/src/data/time/days";
import { dayAt, fromWall } from "@/src/data/time/zone";
import type { EventsData, WidgetEvent, WeatherData, WidgetData } from "@/src/widgets/data";
import type { WidgetContext } from "@/src/widgets/context";

const ZONE = "America/New_York";

export const EXAMPLE_NOW = Date.parse("2027-01-06T13:10:00-05:00");
export const EXAMPLE_CONTEXT: WidgetContext = {
  clock: { zone: ZONE, phoneZone: ZONE, hour12: true },
  units: "us",
  cityName: "Sample City",
  newsroomName: "The Sample Courier",
};

const HEADLINES = [
  "Council approves $4.2 million riverside greenway",
  "Mill Street bridge to close for six weeks of repairs",
  "Main library reopens with a rooftop reading garden",
  "Otters are back in Heron Pond after 40 years, a camera set up by seventh graders shows",
  "School Committee weighs later start times for both high schools",
  "Five places to skate outdoors this winter, and when the ice is safe",
  "New bus route links the North End and the station",
];

/** Days ahead, hour (none for all day), hours long, title, place. */
type Listing = [number, number | undefined, number | undefined, string, string];

const SCHOOL_HALL = "Auditorium";
const EVENTS: Listing[] = [
  [0, 10, 4, "Winter farmers market", "Town Green"],
  [0, 16, 1.5, "Teen chess club and open play", "Main Library"],
  [1, 19, undefined, "North High winter concert", SCHOOL_HALL],
  [2, undefined, undefined, "Coat drive", "Fire Station 2"],
  [3, 22, 4, "Night sky watch", "Reservoir Park"],
  [5, 9.5, 1, "Story time", "Main Library"],
  [9, 18, 2, "Community supper", "Grange Hall"],
  [10, 10, 3, "Repair Café", "Foundry Square"],
];
const MEETINGS: Listing[] = [
  [1, 19, undefined, "Zoning and Planning Committee", "Room 204"],
  [2, 9, 2, "Conservation Commission", "Online"],
  [5, 19.75, undefined, "City Council", "Council Chamber"],
  [6, 18, 1, "Board of Health", "Room 101"],
  [8, 18.5, undefined, "Planning Board", "Room 204"],
  [9, 19, undefined, "School Committee", "Education Center"],
  [13, 19, undefined, "Finance Committee", "Room 204"],
];

const wall = (day: number, hour: number): number => fromWall(day * DAY_MS + hour * HOUR_MS, ZONE);
const iso = (time: number): string => new Date(time).toISOString();

function calendar(listings: Listing[], fetchedAt: number): EventsData {
  const today = dayAt(fetchedAt, ZONE);
  const events = listings.map(([ahead, hour, hours, title, place]): WidgetEvent => {
    const firstDay = today + ahead;
    const allDay = hour === undefined;
    const start = wall(firstDay, hour ?? 0);
    const over = allDay ? wall(firstDay + 1, 0) : start + (hours ?? 1) * HOUR_MS;
    const lastDay = dayAt(over - 1, ZONE);
    const isSchool = place === SCHOOL_HALL || undefined;
    return {
      id: title,
      title,
      place,
      isSchool,
      allDay,
      hasEnd: !!hours,
      start,
      over,
      firstDay,
      lastDay,
    };
  });
  return { hasCalendars: true, fetchedAt, oldestAt: fetchedAt, coveredDay: today + 14, events };
}

function forecast(fetchedAt: number): WeatherData {
  const today = dayAt(fetchedAt, ZONE);
  const hourly = Array.from({ length: 7 * 24 }, (_, hour) => ({
    time: iso(wall(today, 0) + hour * HOUR_MS),
    tempC: 5 + 4 * Math.cos(((hour - 12) * Math.PI) / 12) - hour / 12,
    precipProb: [20, 60, 80, 70, 10][hour - 15] ?? 0,
    code: [3, 61, 63, 61, 1, 2, 1, 0, 0][hour - 15] ?? 2,
  }));
  const daily = [61, 3, 71, 0, 2, 3, 1].map((code, ahead) => ({
    date: iso((today + ahead) * DAY_MS).slice(0, 10),
    code,
    maxC: [9, 5, 1, 3, 7, 8, 4][ahead],
    minC: [-1, -2, -5, -7, -2, 1, -3][ahead],
    precipProb: code > 60 ? 80 : 5,
    precipSumMm: null,
    snowCm: null,
    sunrise: iso(wall(today + ahead, 7) + 12 * MINUTE_MS),
    sunset: iso(wall(today + ahead, 16) + 28 * MINUTE_MS),
  }));
  const current = { tempC: 7.8, code: 2, windKph: 14, feelsC: 5 };
  return { fetchedAt, snapshot: { fetchedAt: iso(fetchedAt), current, hourly, daily } };
}

export function exampleData(fetchedAt = EXAMPLE_NOW): WidgetData {
  const stories = HEADLINES.map((title, index) => ({
    id: `story-${index}`,
    title,
    at: fetchedAt - 210 * MINUTE_MS - index * DAY_MS,
    image: `${index}-square.jpg`,
    wideImage: `${index}-wide.jpg`,
  }));
  return {
    latest: { fetchedAt, ranked: false, stories },
    trending: {
      fetchedAt,
      ranked: true,
      stories: [3, 0, 2, 1, 5, 4, 6].map((story, index) => ({
        ...stories[story],
        rank: index + 1,
      })),
    },
    events: calendar(EVENTS, fetchedAt),
    meetings: calendar(MEETINGS, fetchedAt),
    weather: forecast(fetchedAt),
  };
}
