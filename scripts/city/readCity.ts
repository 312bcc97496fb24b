import { startSample } from "@/sample/server";
import { type City, servedFrom } from "@/src/data/city/city";
import { createRefresher } from "@/src/services/refresh/refresher";
import { createDatabase, type Database } from "@/src/storage/database";
import { memoryStore } from "@/src/storage/memoryStore";
import { readSaved, type Saved } from "@/src/storage/saved";

import { loadCity } from "./loadCity";

/** `failed` means the source could not be read; otherwise one of its items was skipped. */
export type Problem = { source: string; message: string; failed: boolean };

export type CityReading = {
  city: City;
  database: Database;
  saved: Saved;
  problems: Problem[];
  refusedHosts: string[];
};

const needsSample = ({ newsroom, calendars, weatherUrl }: City): boolean =>
  [newsroom.url, weatherUrl, ...calendars.map(({ url }) => url)].some((url) => url.startsWith("/"));

/** What a first refresh at `now` would leave on a phone. */
export async function readCity(now: number): Promise<CityReading> {
  const loaded = loadCity();
  const sample = needsSample(loaded) ? await startSample({ now: () => now }) : undefined;
  try {
    const city = sample ? servedFrom(sample.origin, loaded) : loaded;
    const database = createDatabase(memoryStore());
    const problems: Problem[] = [];
    const refused = new Set<string>();
    const refresher = createRefresher({
      city,
      database,
      fetch,
      now: () => now,
      onProblem: ({ name }, message) => problems.push({ source: name, message, failed: false }),
      onImageRefused: (host) => refused.add(host),
    });
    await refresher.refresh();
    for (const { source, failure } of refresher.status.get()) {
      if (failure) problems.push({ source: source.name, message: failure.message, failed: true });
    }
    const saved = await readSaved(database.open(), city);
    return { city, database, saved, problems, refusedHosts: [...refused].sort() };
  } finally {
    await sample?.close();
  }
}
