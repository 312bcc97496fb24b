// What the city's sources last gave. Keys hold the source's address, so that a change of city
// or of address never shows another source's data.
import * as z from "zod/mini";

import { withoutScheme } from "@/src/data/address";
import type { Calendar, City } from "@/src/data/city";
import type { CalendarState, SavedCalendar } from "@/src/data/events/agenda";
import { eventSchema } from "@/src/data/events/event";
import { type Body, bodySchema, storySchema } from "@/src/data/news/story";
import { instant, listOf, maybe } from "@/src/data/schemas";
import { fingerprint } from "@/src/data/text";
import { forecastUrl } from "@/src/data/weather/openMeteo";
import { weatherSchema, type WeatherSnapshot } from "@/src/data/weather/snapshot";

import { cacheSlot, FORMAT, type Slot, type Store } from "./database";

const newsSchema = z.object({
  /** Newest first. Their bodies are stored apart, so that launch reads none. */
  stories: listOf(storySchema),
  checkedAt: maybe(instant),
  rankedAt: maybe(instant),
  /** The city's cleaning options when these were cleaned. */
  rules: maybe(z.string()),
  /** Revisions of posts that cannot be shown, so that they are not fetched again. */
  unshown: maybe(z.record(z.string(), z.string())),
  /** Conditional request headers for a feed. */
  validators: maybe(z.record(z.string(), z.string())),
});
export type SavedNews = z.infer<typeof newsSchema>;

const calendarSchema = z.object({ fetchedAt: instant, events: listOf(eventSchema) });
const NO_NEWS: SavedNews = { stories: [] };

const names = new Map<string, string>();

function nameOf(address: string): string {
  const name = names.get(address) ?? fingerprint(withoutScheme(address));
  names.set(address, name);
  return name;
}

/** Tells this city's records from those of a city that the app was built for before. */
export const cityKey = ({ newsroom }: City): string => nameOf(newsroom.url);

/** Written twice: without the index, no saved story could be found. */
export const newsSlot = (city: City): Slot<SavedNews> => ({
  ...cacheSlot(`news/${cityKey(city)}`, newsSchema, NO_NEWS),
  twice: true,
});

export const BODY_PREFIX = `${FORMAT}/cache/body/`;

export const bodySlot = (city: City, id: string): Slot<Body | null> =>
  cacheSlot<Body | null>(`body/${cityKey(city)}/${id}`, bodySchema, null);

export const calendarSlot = ({ url, source }: Calendar): Slot<SavedCalendar | null> =>
  cacheSlot<SavedCalendar | null>(`calendar/${nameOf(url + source)}`, calendarSchema, null);

export const weatherSlot = (city: City): Slot<WeatherSnapshot | null> =>
  cacheSlot<WeatherSnapshot | null>(`weather/${nameOf(forecastUrl(city))}`, weatherSchema, null);

export async function readCalendars(store: Store, city: City): Promise<CalendarState[]> {
  const saved = await store.readMany(city.calendars.map(calendarSlot));
  return city.calendars.map((calendar, index) => ({ calendar, saved: saved[index] }));
}

export type Saved = {
  news: SavedNews;
  calendars: CalendarState[];
  weather: WeatherSnapshot | null;
};

/** All that widgets and notifications are made from. */
export async function readSaved(store: Store, city: City): Promise<Saved> {
  const [news, calendars, weather] = await Promise.all([
    store.read(newsSlot(city)),
    readCalendars(store, city),
    store.read(weatherSlot(city)),
  ]);
  return { news, calendars, weather };
}
