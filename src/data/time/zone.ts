// Converts between moments and a time zone's clock readings ("wall" times).
import { tzOffset } from "@date-fns/tz/tzOffset";

import { DAY_MS, type Day, MINUTE_MS } from "./days";

/** No zone changes its clocks twice within this span. */
const SPAN_MS = 14 * DAY_MS;

type Span = { before: number; changesAt: number; after: number };

const spansByZone = new Map<string, Map<number, Span>>();

const systemOffsetAt = (zone: string, time: number): number =>
  tzOffset(zone, new Date(time)) * MINUTE_MS;

/** Finds the minute at which the offset changes, if it does, by binary search. */
function measureSpan(zone: string, start: number): Span {
  let low = start;
  let high = start + SPAN_MS;
  const before = systemOffsetAt(zone, low);
  const after = systemOffsetAt(zone, high);
  while (before !== after && high - low > MINUTE_MS) {
    const middle = low + Math.floor((high - low) / 2 / MINUTE_MS) * MINUTE_MS;
    if (systemOffsetAt(zone, middle) === before) low = middle;
    else high = middle;
  }
  return { before, changesAt: high, after };
}

/** Milliseconds ahead of UTC. Cached, because on Hermes each `Intl` call goes to the system. */
export function offsetAt(time: number, zone: string): number {
  let spans = spansByZone.get(zone);
  if (!spans) spansByZone.set(zone, (spans = new Map()));
  const index = Math.floor(time / SPAN_MS);
  let span = spans.get(index);
  if (!span) spans.set(index, (span = measureSpan(zone, index * SPAN_MS)));
  return time < span.changesAt ? span.before : span.after;
}

/** `tzOffset` alone would take any text that holds "-05:00" for a zone. */
export const isIanaZone = (name: string): boolean =>
  /^[a-z]\w*(\/[\w+-]+)*$/i.test(name) && !Number.isNaN(systemOffsetAt(name, 0));

/** What the zone's clocks read at `time`, as if it were UTC. */
export const toWall = (time: number, zone: string): number => time + offsetAt(time, zone);

/**
 * Undoes `toWall`. As in RFC 5545, a time that a clock change repeats is its first occurrence, and
 * one that it skips moves forward.
 */
export function fromWall(wall: number, zone: string): number {
  const earlier = wall - offsetAt(wall - DAY_MS, zone);
  if (toWall(earlier, zone) === wall) return earlier;
  const later = wall - offsetAt(wall + DAY_MS, zone);
  return toWall(later, zone) === wall ? later : earlier;
}

export const dayAt = (time: number, zone: string): Day => Math.floor(toWall(time, zone) / DAY_MS);

export const startOfDay = (day: Day, zone: string): number => fromWall(day * DAY_MS, zone);
