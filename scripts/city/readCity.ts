import { startSample } from "@/sample/server";
import { type City, servedFrom } from "@/src/data/city/city";
import { createGet } from "@/src/data/network/http";
import { createRefresher } from "@/src/services/refresh/refresher";
import { createDatabase, type Database } from "@/src/storage/database";
import { memoryStore } from "@/src/storage/memoryStore";
import { readSaved, type SavedSources } from "@/src/storage/saved";

import { calendarAdvice, newsroomAdvice, releaseAdvice } from "./advice";
import { fetchAsApp } from "./fetchAsApp";
import { loadCity } from "./loadCity";

/** `failed` means the source could not be read; otherwise one of its items was skipped. */
export type Problem = { source: string; message: string; failed: boolean };

export type Advice = { source: string; message: string };

export type CityReport = {
  city: City;
  database: Database;
  saved: SavedSources;
  problems: Problem[];
  advice: Advice[];
  refusedHosts: string[];
};

export const RELEASE = "Release";

const needsSample = ({ newsroom, calendars, weatherUrl }: City): boolean =>
  [newsroom.url, weatherUrl, ...calendars.map(({ url }) => url)].some((url) => url.startsWith("/"));

async function adviceFor(
  city: City,
  saved: SavedSources,
  problems: Problem[],
  now: number,
): Promise<Advice[]> {
  const get = createGet(fetchAsApp);
  const about = async (source: string, messages: Promise<string[]> | string[]): Promise<Advice[]> =>
    (await messages).map((message) => ({ source, message }));
  const { name } = city.newsroom;
  const failed = problems.some((problem) => problem.source === name && problem.failed);
  const all = await Promise.all([
    about(name, newsroomAdvice(city, saved.news.stories, failed, get)),
    ...saved.calendars.map((state) =>
      about(state.calendar.name, calendarAdvice(state, city, now, get)),
    ),
    about(RELEASE, releaseAdvice(city)),
  ]);
  return all.flat();
}

/** What a first refresh at `now` would leave on a phone. */
export async function readCity(now: number, loaded = loadCity()): Promise<CityReport> {
  const sample = needsSample(loaded) ? await startSample({ now: () => now }) : undefined;
  try {
    const city = sample ? servedFrom(sample.origin, loaded) : loaded;
    const database = createDatabase(memoryStore());
    const problems: Problem[] = [];
    const refused = new Set<string>();
    const refresher = createRefresher({
      city,
      database,
      fetch: fetchAsApp,
      now: () => now,
      onProblem: ({ name }, message) => problems.push({ source: name, message, failed: false }),
      onImageRefused: (host) => refused.add(host),
    });
    await refresher.refresh();
    for (const { source, failure } of refresher.status.get()) {
      if (failure) problems.push({ source: source.name, message: failure.message, failed: true });
    }
    const saved = await readSaved(database.open(), city);
    const advice = await adviceFor(city, saved, problems, now);
    return { city, database, saved, problems, advice, refusedHosts: [...refused].sort() };
  } finally {
    await sample?.close();
  }
}
