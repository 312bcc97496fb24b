// Decides when each entry of a timeline gives way to the next. A busy calendar changes more often
// than a timeline has entries, so its later faces each stand for a few hours.
import { DAY_MS } from "@/src/data/time/days";
import { startOfDay } from "@/src/data/time/zone";

import type { WidgetContext } from "./context";
import type { WidgetData, WidgetRecord } from "./data";
import { WIDGETS } from "./faces";
import { midnights } from "./faces/states";
import type { WidgetKind } from "./kinds";

/** Entries reserved for after the first day: about three a day for the rest of the week. */
const LATER_ENTRIES = 18;

/** `next` is `Infinity` for the last entry. One that `skipsChanges` must stay true until then. */
export type Step = { next: number; skipsChanges: boolean };
/** The step from an entry at `at`, when the timeline has room for `entriesLeft` after it. */
export type StepFrom = (at: number, entriesLeft: number) => Step;

const after = (changeTimes: number[], time: number): number[] =>
  changeTimes.filter((one) => one > time);

/** Reserves an entry for each required time, and spreads the rest evenly over the other changes. */
function nextWhenCrowded(changes: number[], required: number[], entriesLeft: number): number {
  const [nextRequired = Infinity] = required;
  const near = changes.filter((time) => time < nextRequired);
  const spare = entriesLeft - required.length;
  const share = Math.ceil((spare * near.length) / (changes.length - required.length));
  return share > 0 ? near[Math.ceil(near.length / share) - 1] : nextRequired;
}

export function stepsOf<Kind extends WidgetKind>(
  kind: Kind,
  record: WidgetRecord<WidgetData[Kind]> | undefined,
  now: number,
  context: WidgetContext,
): StepFrom {
  type Data = WidgetData[Kind];
  const { changeTimes, changingDays, expiresAt, requiredChangeTimes } = WIDGETS[kind];
  const { zone } = context.clock;
  const pendingAt = record?.pending?.at ?? Infinity;
  const periods = [
    { data: record?.current, from: now, to: pendingAt },
    { data: record?.pending?.data, from: Math.max(now, pendingAt), to: Infinity },
  ];

  /** In order, from the current data and then the pending data, each while it is shown. */
  function collect(momentsOf: (data: Data, from: number) => number[]): number[] {
    const all = periods.flatMap(({ data, from, to }) => {
      if (!data) return [];
      const end = Math.min(to, expiresAt(data, context));
      return momentsOf(data, from).filter((time) => time > from && time <= end);
    });
    return [...new Set([...all, pendingAt])].sort((a, b) => a - b).filter(Number.isFinite);
  }
  const expiryAndMidnights = (data: Data): number[] => [
    expiresAt(data, context),
    ...(changingDays?.(data, zone).map((day) => startOfDay(day, zone)) ?? midnights(now, zone)),
  ];

  const changes = collect((data, from) => [
    ...expiryAndMidnights(data),
    ...changeTimes(data, from),
  ]);
  const required = collect((data) => [
    ...expiryAndMidnights(data),
    ...(requiredChangeTimes?.(data) ?? []),
  ]);

  return (at, entriesLeft) => {
    const ahead = after(changes, at);
    const isFirstDay = at < now + DAY_MS && entriesLeft > LATER_ENTRIES;
    if (!requiredChangeTimes || isFirstDay || ahead.length <= entriesLeft) {
      return { next: ahead[0] ?? Infinity, skipsChanges: false };
    }
    return { next: nextWhenCrowded(ahead, after(required, at), entriesLeft), skipsChanges: true };
  };
}
