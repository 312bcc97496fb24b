import { problemText } from "@/constants/strings/problems";
import type { Calendar, City } from "@/src/data/city";
import { type CalendarSource, DAYS_KEPT } from "@/src/data/events/calendarSource";
import { spanOf, windowAt } from "@/src/data/events/event";
import { type Get, jsonOf, SourceError } from "@/src/data/http";
import { MINUTE, toIso } from "@/src/data/time/days";
import { forecastUrl, readForecast } from "@/src/data/weather/openMeteo";
import { REFRESH_AFTER } from "@/src/data/weather/snapshot";
import type { Store } from "@/src/storage/database";
import { calendarSlot, newsSlot, weatherSlot } from "@/src/storage/sources";

import { refreshFeed } from "./feedNews";
import type { Job } from "./job";
import { refreshWordPress } from "./wordpressNews";

export type Topic = "news" | "events" | "weather";
export type CalendarFactory = (calendar: Calendar, get: Get) => CalendarSource;

export type Source = {
  /** Unique among the city's sources. */
  key: string;
  name: string;
  topic: Topic;
  /** How old its data may get before a refresh that nobody asked for fetches it again. */
  maxAge: number;
  fetchedAt(store: Store): Promise<string | undefined>;
  refresh(job: Job): Promise<void>;
};

function calendarSource(calendar: Calendar, open: CalendarFactory): Source {
  const slot = calendarSlot(calendar);
  return {
    key: slot.key,
    name: calendar.name,
    topic: "events",
    maxAge: 25 * MINUTE,
    fetchedAt: async (store) => (await store.read(slot))?.fetchedAt,
    async refresh({ city: { timeZone }, store, get, now, onProblem }) {
      const events = await open(calendar, get).load(windowAt(now, timeZone, DAYS_KEPT), onProblem);
      // The Events Calendar answers with nothing when it has no events, and so does a broken site.
      const saved = events ? undefined : await store.read(slot);
      if (saved?.events.some((event) => spanOf(event, timeZone).over > now)) {
        throw new SourceError(problemText.emptyCalendar);
      }
      await store.write(slot, { fetchedAt: toIso(now), events: events ?? [] });
    },
  };
}

export function sourcesOf(city: City, openCalendar: CalendarFactory): Source[] {
  const news: Source = {
    key: "news",
    name: city.newsroom.name,
    topic: "news",
    maxAge: 5 * MINUTE,
    fetchedAt: async (store) => (await store.read(newsSlot(city))).checkedAt,
    refresh: city.newsroom.kind === "wordpress" ? refreshWordPress : refreshFeed,
  };
  const weather: Source = {
    key: "weather",
    name: "Open-Meteo",
    topic: "weather",
    maxAge: REFRESH_AFTER,
    fetchedAt: async (store) => (await store.read(weatherSlot(city)))?.fetchedAt,
    async refresh({ store, get, now }) {
      await store.write(weatherSlot(city), readForecast(jsonOf(await get(forecastUrl(city))), now));
    },
  };
  return [news, ...city.calendars.map((one) => calendarSource(one, openCalendar)), weather];
}
