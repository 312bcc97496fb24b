import type { City } from "@/src/data/city/city";
import { remoteCalendar } from "@/src/data/events/calendarSource";
import { createGet, DEFAULT_TIME_LIMIT, type Fetch } from "@/src/data/network/http";
import type { Database, Store } from "@/src/storage/database";

import { type Observable, observable } from "../app/observable";
import type { CalendarFactory } from "./calendarRefresh";
import { type Failure, runSource } from "./runSource";
import { type Source, sourcesOf, type Topic } from "./sources";

export type { Failure };

export type RefresherOptions = {
  city: City;
  database: Database;
  fetch: Fetch;
  now: () => number;
  openCalendar?: CalendarFactory;
  onProblem?: (source: Source, message: string) => void;
  onImageRefused?: (host: string) => void;
};

/**
 * Why a refresh was asked for. After a `pull` or a `reconnect`, a refresh that is under way is
 * followed by another, if it is forced or fails. Only a `pull` overrides `Retry-After`.
 * `background` spends less data.
 */
export type Trigger = "routine" | "pull" | "reconnect" | "background";

export type SourceStatus = {
  source: Source;
  running: boolean;
  tried: boolean;
  /** Its data was wiped, and nothing has asked for it since. */
  cleared: boolean;
  successCount: number;
  failure?: Failure;
};

export type Refresher = {
  status: Observable<SourceStatus[]>;
  /** Fetches the `forced` topics, and any source that is due or failed last time. Never rejects. */
  refresh(forced?: Topic[], trigger?: Trigger): Promise<void>;
};

/** One source's refresh. */
type Run = {
  store: Store;
  trigger: Trigger;
  startedAt: number;
  /** The refresh that is to follow it. */
  next?: Trigger;
  /** The one that follows only if this one fails, or leaves the source due. */
  retry?: Trigger;
  done?: Promise<void>;
};

/** Notes what follows a refresh that began too early for this request, or is the frugal kind. */
function joinRun(run: Run, trigger: Trigger, forced: boolean, now: number): void {
  // One that has outlasted a request may have slept off screen, and lost its connection there.
  const mayHaveSlept = Math.abs(now - run.startedAt) > DEFAULT_TIME_LIMIT.totalMs;
  if (trigger === "reconnect" || mayHaveSlept) run.retry = trigger;
  const isEnough = trigger === "routine" ? run.trigger !== "background" : trigger === "background";
  if (forced && !isEnough && run.next !== "pull") run.next = trigger;
}

/** The one way that data comes in. Each source runs alone, and one at a time. */
export function createRefresher(options: RefresherOptions): Refresher {
  const { city, database, fetch, now, onImageRefused } = options;
  const sources = sourcesOf(city, options.openCalendar ?? remoteCalendar);
  const untried = (cleared: boolean): SourceStatus[] =>
    sources.map((source) => ({ source, running: false, tried: false, cleared, successCount: 0 }));
  const status = observable(untried(false));
  const runs = new Map<Source, Run>();

  database.subscribe((key) => key === undefined && status.set(untried(true)));

  const statusOf = (source: Source): SourceStatus => status.get()[sources.indexOf(source)];

  function report(source: Source, store: Store, change: Partial<SourceStatus>): void {
    if (store.signal.aborted) return;
    status.set(status.get().map((old) => (old.source === source ? { ...old, ...change } : old)));
  }

  function liveRun(source: Source): Run | undefined {
    const run = runs.get(source);
    return run?.store.signal.aborted ? undefined : run;
  }

  async function perform(source: Source, run: Run): Promise<void> {
    const { store } = run;
    const get = createGet(fetch, store.signal);
    const onProblem = (message: string): void => options.onProblem?.(source, message);
    report(source, store, { running: true, cleared: false });
    for (let running = true; running;) {
      const background = run.trigger === "background";
      run.startedAt = now();
      const job = { city, store, get, now: run.startedAt, background, onProblem, onImageRefused };
      const failure = await runSource(source, job, { pulled: run.trigger === "pull", clock: now });
      const isRetried = run.retry && (failure || (await isDue(source, store, run.retry)));
      const next = run.next ?? (isRetried ? run.retry : undefined);
      running = !!next && !store.signal.aborted;
      run.trigger = next ?? run.trigger;
      run.next = run.retry = undefined;
      if (!running && runs.get(source) === run) runs.delete(source);
      const successCount = statusOf(source).successCount + (failure ? 0 : 1);
      report(source, store, { running, tried: true, failure, successCount });
    }
  }

  function isDue(source: Source, store: Store, trigger: Trigger): Promise<boolean> {
    const check = { store, now: now(), background: trigger === "background" };
    return source.isDue(check).catch(() => true);
  }

  async function refreshSource(source: Source, forced: boolean, asked: Trigger): Promise<void> {
    // A pull is for one topic. The others come along only as they would at any other time.
    const trigger = asked === "pull" && !forced ? "routine" : asked;
    const store = database.open();
    const wanted =
      forced ||
      liveRun(source) ||
      statusOf(source).failure ||
      (await isDue(source, store, trigger));
    const running = liveRun(source);
    if (running) {
      joinRun(running, trigger, forced, now());
      return running.done;
    }
    if (!wanted || store.signal.aborted)
      return report(source, store, { tried: true, cleared: false });
    const run: Run = { store, trigger, startedAt: now() };
    runs.set(source, run);
    run.done = perform(source, run);
    return run.done;
  }

  return {
    status,
    async refresh(forced = [], trigger = "routine") {
      await Promise.all(
        sources.map((source) => refreshSource(source, forced.includes(source.topic), trigger)),
      );
    },
  };
}
