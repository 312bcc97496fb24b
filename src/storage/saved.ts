import type { City } from "@/src/data/city/city";
import type { CalendarState } from "@/src/data/events/agenda";
import type { WeatherSnapshot } from "@/src/data/weather/snapshot";

import { readCalendars } from "./calendars";
import type { Store } from "./database";
import { newsSlot, type SavedNews } from "./news";
import { weatherSlot } from "./weather";

export type SavedSources = {
  news: SavedNews;
  calendars: CalendarState[];
  weather: WeatherSnapshot | null;
};

/** All that widgets and notifications are made from. */
export async function readSaved(store: Store, city: City): Promise<SavedSources> {
  const [news, calendars, weather] = await Promise.all([
    store.read(newsSlot(city)),
    readCalendars(store, city),
    store.read(weatherSlot(city)),
  ]);
  return { news, calendars, weather };
}
