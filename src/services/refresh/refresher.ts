import type { City } from "@/src/data/city/city";
import { remoteCalendar } from "@/src/data/events/calendarSource";
import { createGet, type Fetch, messageOf, SourceError } from "@/src/data/network/http";
import type { Database, Store } from "@/src/storage/database";

import { type Observable, observable } from "../app/observable";
import type { CalendarFactory } from "./calendarRefresh";
import { type Source, sourcesOf, type Topic } from "./sources";

export type RefresherOptions = {
  city: City;
  database: Database;
  fetch: Fetch;
  now: () => number;
  conditional?: boolean;
  openCalendar?: CalendarFactory;
  onProblem?: (source: Source, message: string) => void;
  onImageRefused?: (host: string) => void;
};

/** `unsaved` means that the source answered, but its data could not be stored. */
export type Failure = { message: string; unsaved: boolean };
export type SourceStatus = { source: Source; running: boolean; tried: boolean; failure?: Failure };

export type Refresher = {
  status: Observable<SourceStatus[]>;
  /** Fetches the `forced` topics, and any source that is due or failed last time. Never rejects. */
  refresh(forced?: Topic[]): Promise<void>;
};

/** The one way that data comes in. Each source runs alone, and one at a time. */
export function createRefresher(options: RefresherOptions): Refresher {
  const { city, database, fetch, now, conditional = true, onImageRefused } = options;
  const sources = sourcesOf(city, options.openCalendar ?? remoteCalendar);
  const untried = (): SourceStatus[] =>
    sources.map((source) => ({ source, running: false, tried: false }));
  const status = observable(untried());
  const runs = new Map<Source, { store: Store; done: Promise<void> }>();

  database.subscribe((key) => key === undefined && status.set(untried()));

  function report(source: Source, store: Store, change: Partial<SourceStatus>): void {
    if (store.signal.aborted) return;
    status.set(status.get().map((old) => (old.source === source ? { ...old, ...change } : old)));
  }

  async function run(source: Source, store: Store): Promise<void> {
    let failure: Failure | undefined;
    report(source, store, { running: true });
    try {
      const get = createGet(fetch, store.signal);
      const onProblem = (message: string): void => options.onProblem?.(source, message);
      await source.refresh({
        city,
        store,
        get,
        now: now(),
        conditional,
        onProblem,
        onImageRefused,
      });
    } catch (error) {
      failure = { message: messageOf(error), unsaved: !(error instanceof SourceError) };
    }
    if (runs.get(source)?.store === store) runs.delete(source);
    report(source, store, { running: false, tried: true, failure });
  }

  async function isDue(source: Source, store: Store): Promise<boolean> {
    if (status.get().some((one) => one.source === source && one.failure)) return true;
    const age = now() - Date.parse((await source.fetchedAt(store).catch(() => "")) ?? "");
    return !(age >= 0 && age < source.maxAgeMs);
  }

  async function refreshSource(source: Source, forced: boolean): Promise<void> {
    const store = database.open();
    const live = (): Promise<void> | undefined => {
      const current = runs.get(source);
      return current?.store.signal.aborted ? undefined : current?.done;
    };
    if (!live() && !forced && !(await isDue(source, store))) {
      return report(source, store, { tried: true });
    }
    const done = live() ?? run(source, store);
    if (!live()) runs.set(source, { store, done });
    return done;
  }

  return {
    status,
    async refresh(forced = []) {
      await Promise.all(
        sources.map((source) => refreshSource(source, forced.includes(source.topic))),
      );
    },
  };
}
