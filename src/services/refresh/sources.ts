import type { City } from "@/src/data/city/city";
import { jsonOf } from "@/src/data/network/http";
import { MINUTE_MS } from "@/src/data/time/days";
import { forecastUrl, readForecast } from "@/src/data/weather/openMeteo";
import { REFRESH_AFTER_MS } from "@/src/data/weather/snapshot";
import { newsSlot } from "@/src/storage/news";
import { weatherSlot } from "@/src/storage/weather";

import { type CalendarFactory, calendarSource } from "./calendarRefresh";
import { isFresh, type Source } from "./refreshJob";
import { refreshNews } from "./newsCache";
import { NEWSROOM_KINDS } from "./newsrooms";

const NEWS_MAX_AGE_MS = 5 * MINUTE_MS;

export function sourcesOf(city: City, openCalendar: CalendarFactory): Source[] {
  const news: Source = {
    key: "news",
    name: city.newsroom.name,
    topic: "news",
    isDue: async ({ store, now }) =>
      !isFresh((await store.read(newsSlot(city))).checkedAt, now, NEWS_MAX_AGE_MS),
    refresh: (job) => refreshNews(job, NEWSROOM_KINDS[city.newsroom.kind].refresh),
  };
  const weather: Source = {
    key: "weather",
    name: "Open-Meteo",
    topic: "weather",
    isDue: async ({ store, now }) =>
      !isFresh((await store.read(weatherSlot(city)))?.fetchedAt, now, REFRESH_AFTER_MS),
    async refresh({ store, get, now }) {
      await store.write(weatherSlot(city), readForecast(jsonOf(await get(forecastUrl(city))), now));
    },
  };
  return [news, ...city.calendars.map((one) => calendarSource(one, openCalendar)), weather];
}
