import { cuisinesOf } from "@/src/data/dining/restaurant";
import { type CalendarState, mergeCalendars } from "@/src/data/events/agenda";
import { trendingOf } from "@/src/data/news/story";
import { toIso } from "@/src/data/time/days";
import { toWall } from "@/src/data/time/zone";
import { describeSky, formatTemperature } from "@/src/data/weather/conditions";

import { type CityReport, RELEASE } from "./readCity";

const count = (things: unknown[], one: string, many = `${one}s`): string =>
  `${things.length} ${things.length === 1 ? one : many}`;

const cityTime = (time: number, zone: string): string =>
  toIso(toWall(time, zone)).slice(0, 16).replace("T", " ");

function newsLines({ city, saved, refusedHosts }: CityReport, now: number): string[] {
  const { stories } = saved.news;
  if (stories.length === 0) return [];
  const trending = trendingOf(stories, now);
  const [{ title, publishedAt }] = stories;
  const sections = [...new Set(stories.flatMap(({ section }) => section ?? []))];
  const paid = stories.filter(({ sponsored }) => sponsored);
  return [
    `${count(stories, "story", "stories")}, ${stories.filter((one) => one.imageUrl).length} with a picture, ${paid.length} sponsored`,
    `Sections: ${sections.join(", ") || "none"}`,
    `Newest: ${title} (${cityTime(Date.parse(publishedAt), city.timeZone)})`,
    trending.ranked
      ? `Trending: ${trending.stories.length} ranked by the newsroom`
      : `Trending: the past week's newest ${trending.stories.length}`,
    ...refusedHosts.map(
      (host) =>
        `Pictures from ${host} are turned away. To show them, add it to newsroom.imageHosts.`,
    ),
  ];
}

function calendarLines(state: CalendarState, zone: string, now: number): string[] {
  if (!state.saved) return [];
  const events = mergeCalendars([state], zone);
  const next = events.find(({ over }) => over > now);
  if (!next) return [count(events, "event")];
  const when = next.allDay ? `${next.startAt}, all day` : cityTime(next.start, zone);
  return [count(events, "event"), `Next: ${next.title} (${when})`];
}

function weatherLines({ city, saved: { weather } }: CityReport): string[] {
  if (!weather) return [];
  const { tempC, code } = weather.current;
  return [
    `Now: ${formatTemperature(tempC, city.units)}, ${describeSky(code)}`,
    `${count(weather.daily, "day")} of forecast`,
  ];
}

function verdictOf({ problems, advice }: CityReport): string {
  const failures = problems.filter(({ failed }) => failed);
  if (failures.length > 0) {
    return `${count(failures, "source")} failed. docs/city.md says how to find each address.`;
  }
  return advice.length > 0
    ? "No source failed, but see the advice above."
    : "Every source answered.";
}

/** Source by source, what residents would get and what to fix. */
export function summaryOf(report: CityReport, now: number): string {
  const { city, saved, problems, advice } = report;
  const { restaurants, timeZone } = city;
  const section = (name: string, address: string, lines: string[]): string => {
    const own = problems.filter(({ source }) => source === name);
    const notes = own.map(({ failed, message }) => `${failed ? "FAILED" : "Note"}: ${message}`);
    const fixes = advice.filter(({ source }) => source === name).map(({ message }) => message);
    return [`${name} (${address})`, ...lines, ...notes, ...fixes].join("\n  ");
  };
  return [
    `${city.name}${city.fictional ? " (fictional)" : ""} at ${cityTime(now, timeZone)}, ${timeZone}`,
    section(city.newsroom.name, city.newsroom.url, newsLines(report, now)),
    ...saved.calendars.map((state) =>
      section(state.calendar.name, state.calendar.url, calendarLines(state, timeZone, now)),
    ),
    section("Open-Meteo", city.weatherUrl, weatherLines(report)),
    section("Dining", "restaurants.csv", [
      `${count(restaurants, "restaurant")}, ${count(cuisinesOf(restaurants), "cuisine")}`,
    ]),
    ...advice.filter(({ source }) => source === RELEASE).map(({ message }) => message),
    verdictOf(report),
  ].join("\n\n");
}
