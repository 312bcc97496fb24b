// Fetches one calendar and turns it into events, whichever kind it is.
import type { Calendar } from "../city/city";
import { getIfChanged, type ReplyVersion } from "../network/conditional";
import { CALENDAR_TIME_LIMIT, type Get, type Reply, xmlOf } from "../network/http";
import { fingerprint, shorten } from "../text/text";
import { yieldToUI } from "../time/yieldToUI";
import { type CityEvent, descriptionOf, placeOf, type CalendarWindow } from "./event";
import { readGranicus } from "./granicus";
import { readIcal } from "./ical";
import { icalTextOf } from "./icalText";
import { shortenLinkedText } from "./linkedText";
import type { Occurrence } from "./occurrence";

export const DAYS_KEPT = 35;
const MAX_LINE_LENGTH = 500;
const MAX_ADDRESS_LENGTH = 2000;
const MAX_DESCRIPTION_LENGTH = 4000;
/** Characters for all of a calendar's descriptions, since its record is always read whole. */
const DESCRIPTION_BUDGET = 400_000;

type OnProblem = (message: string) => void;

type CalendarKind = {
  /** How many days after a fetch the provider is sure to have listed. */
  daysCovered: number;
  decode(reply: Reply): string | Promise<string>;
  read(
    text: string,
    url: string,
    window: CalendarWindow,
    onProblem?: OnProblem,
  ): Promise<Occurrence[]>;
};

export const CALENDAR_KINDS: Record<Calendar["kind"], CalendarKind> = {
  ical: { daysCovered: DAYS_KEPT, decode: icalTextOf, read: readIcal },
  granicus: { daysCovered: 14, decode: xmlOf, read: readGranicus },
};

/** There are no `events` when the calendar is still the `savedVersion` version. */
export type CalendarReply = { events?: CityEvent[]; version?: ReplyVersion };

export type CalendarSource = {
  /** The events that touch the window. Throws `NoEventsError` when there are none on any date. */
  load(
    window: CalendarWindow,
    savedVersion?: ReplyVersion,
    onProblem?: OnProblem,
  ): Promise<CalendarReply>;
};

/** The spec's stand-in for a calendar: it returns these events, or fails with this error. */
export const fixtureCalendar = (outcome: CityEvent[] | Error): CalendarSource => ({
  load: () =>
    outcome instanceof Error ? Promise.reject(outcome) : Promise.resolve({ events: outcome }),
});

function descriptionLimit(occurrences: Occurrence[]): number {
  const total = occurrences.reduce(
    (sum, { description }) => sum + Math.min(description.length, MAX_DESCRIPTION_LENGTH),
    0,
  );
  const share = Math.floor(DESCRIPTION_BUDGET / occurrences.length);
  return total <= DESCRIPTION_BUDGET ? MAX_DESCRIPTION_LENGTH : share;
}

function shortened(event: CityEvent, limit: number): CityEvent {
  const { title, url } = event;
  const place = shortenLinkedText(placeOf(event), MAX_LINE_LENGTH);
  const about = shortenLinkedText(descriptionOf(event), limit);
  return {
    ...event,
    title: shorten(title, MAX_LINE_LENGTH),
    url: url && url.length <= MAX_ADDRESS_LENGTH ? url : undefined,
    location: place.text || undefined,
    locationLinks: place.links,
    description: about.text,
    descriptionLinks: about.links,
  };
}

async function toEvents(occurrences: Occurrence[], calendar: Calendar): Promise<CityEvent[]> {
  const uses = new Map<string, number>();
  for (const { key } of occurrences) uses.set(key, (uses.get(key) ?? 0) + 1);
  const limit = descriptionLimit(occurrences);
  const { source, name } = calendar;
  const events: CityEvent[] = [];
  for (const { key, ...event } of occurrences) {
    // Some calendars give several events the same id.
    const idSuffix = uses.get(key) === 1 ? "" : event.startAt + event.title;
    const id = fingerprint(`${source} ${name} ${key}${idSuffix}`);
    events.push(shortened({ ...event, id, source }, limit));
    const yielding = yieldToUI();
    if (yielding) await yielding;
  }
  return events;
}

export const remoteCalendar = (calendar: Calendar, get: Get): CalendarSource => ({
  async load(window, savedVersion, onProblem) {
    const { decode, read } = CALENDAR_KINDS[calendar.kind];
    const { reply, version } = await getIfChanged(
      get,
      calendar.url,
      savedVersion,
      CALENDAR_TIME_LIMIT,
    );
    if (!reply) return { version };
    const occurrences = await read(await decode(reply), calendar.url, window, onProblem);
    return { version, events: await toEvents(occurrences, calendar) };
  },
});
