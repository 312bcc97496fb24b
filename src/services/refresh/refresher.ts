import type { City } from "@/src/data/city/city";
import { remoteCalendar } from "@/src/data/events/calendarSource";
import { createGet, DEFAULT_TIME_LIMIT, type Fetch } from "@/src/data/network/http";
import type { Database, Store } from "@/src/storage/database";

import { type Observable, observable } from "../app/observable";
import type { CalendarFactory } from "./calendarRefresh";
import type { Source, Topic } from "./refreshJob";
import { type Failure, runSource } from "./runSource";
import { sourcesOf } from "./sources";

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

/** Why a refresh was asked for. Only a `pull` overrides `Retry-After`; `background` spends less data. */
export type Trigger = "routine" | "pull" | "reconnect" | "background";

export type SourceStatus = {
  source: Source;
  running: boolean;
  tried: boolean;
  /** Its data was wiped, and nothing has asked for it since. */
  cleared: boolean;
  failure?: Failure;
};

export type Refresher = {
  status: Observable<SourceStatus[]>;
  /** Set to a source each time that its refresh has succeeded. */
  lastRefreshed: Observable<Source | undefined>;
  /** Fetches the `forced` topics, and any source that is due or failed last time. Never rejects. */
  refresh(forced?: Topic[], trigger?: Trigger): Promise<void>;
};

/** A request that is not `forced` fetches only a source that is due, or failed last time. */
type RunRequest = { trigger: Trigger; forced: boolean };

/** One source's refresh, and the one request that waits for it to end. */
type Run = RunRequest & {
  store: Store;
  startedAt: number;
  queued?: RunRequest;
  done?: Promise<void>;
};

/** The refresh to queue when `request` arrives during `run`, or nothing if `run` satisfies it. */
function followUp(run: Run, request: RunRequest, now: number): RunRequest | undefined {
  const { trigger, forced } = request;
  // A pull or a reconnection needs a new fetch. A routine request does too if the run is a
  // background one, which skips some data.
  const isSatisfied =
    trigger === "routine" ? run.trigger !== "background" : trigger === "background";
  if (forced && !isSatisfied) return request;
  // A run older than the request time limit may have been suspended and lost its connection.
  const mayHaveSlept = Math.abs(now - run.startedAt) > DEFAULT_TIME_LIMIT.totalMs;
  return trigger === "reconnect" || mayHaveSlept ? { trigger, forced: false } : undefined;
}

const urgencyOf = (request?: RunRequest): number =>
  request ? 1 + Number(request.forced) + Number(request.trigger === "pull") : 0;

/** Refreshes every source. Sources are independent, and each has one refresh running at a time. */
export function createRefresher(options: RefresherOptions): Refresher {
  const { city, database, fetch, now, onImageRefused } = options;
  const sources = sourcesOf(city, options.openCalendar ?? remoteCalendar);
  const untried = (cleared: boolean): SourceStatus[] =>
    sources.map((source) => ({ source, running: false, tried: false, cleared }));
  const status = observable(untried(false));
  const lastRefreshed = observable<Source | undefined>(undefined);
  const runs = new Map<Source, Run>();

  database.subscribe((key) => {
    if (key === undefined) status.set(untried(true));
  });

  function report(source: Source, store: Store, change: Partial<SourceStatus>): void {
    if (store.signal.aborted) return;
    status.set(status.get().map((old) => (old.source === source ? { ...old, ...change } : old)));
  }

  function liveRun(source: Source): Run | undefined {
    const run = runs.get(source);
    return run?.store.signal.aborted ? undefined : run;
  }

  function isDue(source: Source, store: Store, { trigger }: RunRequest): Promise<boolean> {
    const check = { store, now: now(), background: trigger === "background" };
    return source.isDue(check).catch(() => true);
  }

  async function executeRun(source: Source, run: Run): Promise<void> {
    const { store } = run;
    const job = {
      city,
      store,
      get: createGet(fetch, store.signal),
      now: run.startedAt,
      background: run.trigger === "background",
      onProblem: (message: string) => options.onProblem?.(source, message),
      onImageRefused,
      onNewestSaved: () => report(source, store, { failure: undefined }),
    };
    report(source, store, { running: true, cleared: false });
    const failure = await runSource(source, job, { pulled: run.trigger === "pull", clock: now });
    const isStillDue = run.queued && (failure || (await isDue(source, store, run.queued)));
    if (store.signal.aborted) return;
    const next = isStillDue || run.queued?.forced ? run.queued : undefined;
    runs.delete(source);
    const following = next && start(source, store, next);
    report(source, store, { running: !!next, tried: true, failure });
    if (!failure) lastRefreshed.set(source);
    return following;
  }

  function start(source: Source, store: Store, request: RunRequest): Promise<void> {
    const run: Run = { ...request, store, startedAt: now() };
    runs.set(source, run);
    return (run.done = executeRun(source, run));
  }

  async function refreshSource(source: Source, request: RunRequest): Promise<void> {
    const store = database.open();
    const { failure } = status.get()[sources.indexOf(source)];
    const isWanted =
      request.forced || liveRun(source) || failure || (await isDue(source, store, request));
    const run = liveRun(source);
    if (run) {
      const next = followUp(run, request, now());
      if (urgencyOf(next) >= urgencyOf(run.queued)) run.queued = next;
      return run.done;
    }
    if (isWanted && !store.signal.aborted) return start(source, store, request);
    report(source, store, { tried: true, cleared: false });
  }

  return {
    status,
    lastRefreshed,
    async refresh(topics = [], asked = "routine") {
      const refreshes = sources.map((source) => {
        const forced = topics.includes(source.topic);
        // A pull applies to one topic. Other sources get a routine refresh.
        const trigger = asked === "pull" && !forced ? "routine" : asked;
        return refreshSource(source, { trigger, forced });
      });
      await Promise.all(refreshes);
    },
  };
}
