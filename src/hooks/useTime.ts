import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { type Day, MINUTE_MS } from "@/src/data/time/days";
import type { Clock } from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";
import { now, readClock } from "@/src/services/app/environment";
import { observable } from "@/src/services/app/observable";

export type Time = { now: number; today: Day; clock: Clock };

function readTime(): Time {
  const clock = readClock();
  return { now: now(), today: dayAt(now(), clock.zone), clock };
}

const time = observable(readTime());
let subscriberCount = 0;
let stopTicking: (() => void) | undefined;

/** One timer for all screens, on the minute, so that an open screen notices midnight. */
function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now() % MINUTE_MS));
    time.set(readTime());
  }
  const states = AppState.addEventListener("change", tick);
  tick();
  return () => {
    clearTimeout(timer);
    states.remove();
  };
}

function subscribe(listener: () => void): () => void {
  const unsubscribe = time.subscribe(listener);
  if (subscriberCount++ === 0) stopTicking = startTicking();
  return () => {
    unsubscribe();
    if (--subscriberCount === 0) stopTicking?.();
  };
}

export const useTime = (): Time => useSyncExternalStore(subscribe, time.get, time.get);
