import type { Restaurant } from "@/src/data/dining/restaurant";
import { mergeCalendars } from "@/src/data/events/agenda";
import type { CityEvent } from "@/src/data/events/event";
import { type Story, trendingOf } from "@/src/data/news/story";
import { storyScript } from "@/src/data/speech/script";
import type { WeatherSnapshot } from "@/src/data/weather/snapshot";
import { bodySlot } from "@/src/storage/news";

import type { Advice, CityReport, Problem } from "./readCity";

export type CityResult = {
  articles: (Story & { bodyHtml: string; sentences: string[]; speech: string[] })[];
  trending: string[];
  events: CityEvent[];
  weather: WeatherSnapshot | null;
  restaurants: Restaurant[];
  problems: Problem[];
  advice: Advice[];
  refusedHosts: string[];
};

/** What `npm run city -- --json` prints. */
export async function resultOf(report: CityReport, now: number): Promise<CityResult> {
  const { city, database, saved, problems, advice, refusedHosts } = report;
  const { stories } = saved.news;
  const bodies = await database.open().readMany(stories.map(({ id }) => bodySlot(city, id)));
  return {
    articles: stories.map((story, place) => {
      const { sentences } = storyScript(story, bodies[place] ?? { prose: "" }, city);
      return {
        ...story,
        bodyHtml: bodies[place]?.html ?? "",
        sentences: sentences.map(({ written }) => written),
        speech: sentences.map(({ said }) => said),
      };
    }),
    trending: trendingOf(stories, now).stories.map(({ id }) => id),
    events: mergeCalendars(saved.calendars, city.timeZone).map(
      ({ id, title, startAt, endAt, allDay, location, description, source, url }) => ({
        id,
        title,
        startAt,
        endAt,
        allDay,
        location,
        description,
        source,
        url,
      }),
    ),
    weather: saved.weather,
    restaurants: city.restaurants,
    problems,
    advice,
    refusedHosts,
  };
}
