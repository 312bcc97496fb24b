// What every kind of calendar's reader gives, and how it refuses.
import { calendarProblemText } from "@/constants/strings/events";

import { SourceError } from "../network/http";
import type { CityEvent } from "./event";

export const MAX_EVENTS = 5000;

/** An event as its calendar gives it. `key` stays the same when the event is moved. */
export type Occurrence = Omit<CityEvent, "id" | "source" | "formerIds"> & { key: string };

/** The reply has no readable event on any date: the calendar is empty, or its site is broken. */
export class NoEventsError extends SourceError {
  constructor() {
    super(calendarProblemText.noEvents);
  }
}

export function checkEventCount(count: number): void {
  if (count > MAX_EVENTS) throw new SourceError(calendarProblemText.manyEvents(MAX_EVENTS));
}
