import { problemText } from "@/constants/strings/problems";

import type { Calendar } from "../city/city";
import { type Get, SourceError, textOf, xmlOf } from "../network/http";
import { fingerprint, shorten } from "../text/text";
import { type CityEvent, type Window } from "./event";
import { readGranicus } from "./granicus";
import { type Occurrence, readIcal } from "./ical";

export const DAYS_KEPT = 35;
/** How many days after a fetch the provider is sure to have listed. */
export const DAYS_COVERED = { ical: DAYS_KEPT, granicus: 14 };
export const MAX_EVENTS = 5000;
const DESCRIPTION_LENGTH = 4000;
/** Shared by a calendar's descriptions, since Android cannot read back a record of over 2 MB. */
const DESCRIPTION_BUDGET = 400_000;

export type CalendarSource = {
  /** The events that touch the window, or `null` for a reply with nothing in it at all. */
  load(window: Window, onProblem?: (message: string) => void): Promise<CityEvent[] | null>;
};

/** The spec's local version: it gives these events, or fails with this error. */
export const fixtureCalendar = (outcome: CityEvent[] | Error): CalendarSource => ({
  load: () => (outcome instanceof Error ? Promise.reject(outcome) : Promise.resolve(outcome)),
});

function toEvents(occurrences: Occurrence[], calendar: Calendar): CityEvent[] {
  if (occurrences.length > MAX_EVENTS) throw new SourceError(problemText.manyEvents(MAX_EVENTS));
  const uses = new Map<string, number>();
  for (const { key } of occurrences) uses.set(key, (uses.get(key) ?? 0) + 1);
  const length = Math.min(DESCRIPTION_LENGTH, Math.floor(DESCRIPTION_BUDGET / occurrences.length));
  const scope = `${calendar.source} ${calendar.name}`;
  return occurrences.map(({ key, description, ...event }) => ({
    ...event,
    // Some calendars give several events the same id.
    id: fingerprint(`${scope} ${key}${uses.get(key) === 1 ? "" : event.startAt + event.title}`),
    description: shorten(description, length),
    source: calendar.source,
  }));
}

export const remoteCalendar = (calendar: Calendar, get: Get): CalendarSource => ({
  async load(window, onProblem) {
    const { kind, url } = calendar;
    const reply = await get(url);
    if (kind === "granicus") {
      return toEvents(await readGranicus(await xmlOf(reply), url, window, onProblem), calendar);
    }
    const text = textOf(reply);
    if (text.trim() === "") return null;
    return toEvents(await readIcal(text, url, window, onProblem), calendar);
  },
});
