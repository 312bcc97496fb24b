// Stored records with sensible defaults, so that a test names only what it is about.
import type { CalendarState } from "@/src/data/events/agenda";
import type { CityEvent } from "@/src/data/events/event";
import type { Story } from "@/src/data/news/story";
import { toIso } from "@/src/data/time/days";
import type { DayForecast, WeatherSnapshot } from "@/src/data/weather/snapshot";

import city from "../city";

/** Wednesday, 10:00 in the test city. */
export const NOW = Date.parse("2027-01-06T10:00:00-05:00");

export const story = (place: number, changes?: Partial<Story>): Story => ({
  id: String(place),
  title: `Story ${place}`,
  url: `https://city.test/${place}`,
  excerpt: "",
  publishedAt: toIso(NOW - place * 60_000),
  fetchedAt: toIso(NOW),
  ...changes,
});

export const event = (id: string, start: string, changes?: Partial<CityEvent>): CityEvent => ({
  id,
  title: id,
  startAt: toIso(Date.parse(start)),
  allDay: false,
  description: "",
  source: "community",
  ...changes,
});

export const calendarsWith = (events: CityEvent[], fetchedAt = NOW): CalendarState[] =>
  city.calendars.map((calendar) => ({
    calendar,
    saved: {
      fetchedAt: toIso(fetchedAt),
      events: events.filter(({ source }) => source === calendar.source),
    },
  }));

export const forecast = (date: string, changes?: Partial<DayForecast>): DayForecast => ({
  date,
  code: 3,
  maxC: 10,
  minC: 0,
  precipProb: 10,
  precipSumMm: 0,
  snowCm: 0,
  sunrise: null,
  sunset: null,
  ...changes,
});

export const weatherWith = (daily: DayForecast[]): WeatherSnapshot => ({
  fetchedAt: toIso(NOW),
  current: { tempC: 5, code: 3, windKph: 10, feelsC: 3 },
  hourly: [],
  daily,
});
