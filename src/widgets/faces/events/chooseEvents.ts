// Chooses a widget's events. "Standing" ones (on most days, or over a week long) come last, since
// they would fill the same rows every day.
import { titleKey } from "@/src/data/events/event";
import type { Day } from "@/src/data/time/days";

import type { WidgetEvent } from "../../data";

export const WEEK_DAYS = 7;
const STANDING_DAYS_A_WEEK = 4;

type Candidate = { event: WidgetEvent; title: string; isStanding: boolean };

const runsOverAWeek = ({ firstDay, lastDay }: WidgetEvent): boolean =>
  lastDay - firstDay >= WEEK_DAYS;

/** `days` are distinct and in order. */
const comesMostDays = (days: Day[]): boolean =>
  days.some((day, index) => days[index + STANDING_DAYS_A_WEEK - 1] - day < WEEK_DAYS);

const candidatesByList = new WeakMap<WidgetEvent[], Candidate[]>();

function candidatesOf(events: WidgetEvent[]): Candidate[] {
  const known = candidatesByList.get(events);
  if (known) return known;
  const titles = events.map(({ title }) => titleKey(title));
  const days = new Map<string, Set<Day>>();
  titles.forEach((title, index) => {
    days.set(title, (days.get(title) ?? new Set<Day>()).add(events[index].firstDay));
  });
  const daily = new Set([...days].flatMap(([title, on]) => (comesMostDays([...on]) ? title : [])));
  const candidates = events.map((event, index) => {
    const title = titles[index];
    return { event, title, isStanding: daily.has(title) || runsOverAWeek(event) };
  });
  candidatesByList.set(events, candidates);
  return candidates;
}

/**
 * Up to `most` events that are unfinished at `time`, one per title, in the order in which they
 * deserve a row: one-off and weekly ones, soonest first, and then standing ones. `events` are in
 * order of start.
 */
export function chooseEvents(events: WidgetEvent[], time: number, most: number): WidgetEvent[] {
  const chosen = new Map<string, WidgetEvent>();
  for (const wantsStanding of [false, true]) {
    for (const { event, title, isStanding } of candidatesOf(events)) {
      if (chosen.size === most) break;
      if (isStanding === wantsStanding && event.over > time && !chosen.has(title)) {
        chosen.set(title, event);
      }
    }
  }
  return [...chosen.values()];
}

/** The moments from `from` to `to` at which one of the first `most` chosen events ends. */
export function rowEndings(
  events: WidgetEvent[],
  from: number,
  to: number,
  most: number,
): number[] {
  const nextAfter = (time: number): number =>
    Math.min(...chooseEvents(events, time, most).map(({ over }) => over));
  const endings: number[] = [];
  for (let time = nextAfter(from); time < to; time = nextAfter(time)) endings.push(time);
  return endings;
}
