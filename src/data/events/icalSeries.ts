// When an entry happens: its length, and for a series its rule, added dates and exceptions.
import { calendarProblemText } from "@/constants/strings/events";

import { SourceError } from "../network/http";
import { DAY_MS } from "../time/days";
import { lineOf, linesOf, textOfLine } from "./icalLines";
import { dateOf, momentOf, type IcalTime, occurrenceMatcher, type TimeReader } from "./icalTimes";
import { expandRule, MAX_OCCURRENCES, type WallRange } from "./recurrence";
import { parseRepeatRule, untilOf } from "./repeatRule";

/** More than any difference between two zones' clocks. */
export const ZONE_MARGIN_MS = 2 * DAY_MS;
const LAST_WALL = Date.UTC(9999, 11, 30);
const DURATION = /^\+?P(?:(\d+)W)?(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/i;

/** One `VEVENT` that has a start. */
export type IcalEntry = { block: string; start: IcalTime };

/** One time that an entry happens. `original` is its place in a series, wherever it has moved. */
export type Instance = { entry: IcalEntry; start: IcalTime; lengthMs: number; original?: IcalTime };

/** An entry that takes the place of an occurrence, or with `thisAndFuture` of all later ones too. */
export type Override = { entry: IcalEntry; replaces: IcalTime; thisAndFuture: boolean };

export const isCancelledEntry = (block: string): boolean =>
  /^cancel/i.test(textOfLine(block, "STATUS"));

/** Across a daylight saving change a day may be 23 or 25 hours. An invalid `DURATION` gives 0. */
function durationMsOf({ block, start }: IcalEntry): number {
  const parts = DURATION.exec(lineOf(block, "DURATION")?.value ?? "");
  if (!parts) return 0;
  const [weeks, days, hours, minutes, seconds] = parts.slice(1).map((part) => +(part ?? 0));
  const wall = start.wall + (weeks * 7 + days) * DAY_MS;
  const restMs = ((hours * 60 + minutes) * 60 + seconds) * 1000;
  return wall + restMs > LAST_WALL ? 0 : msBetween(start, { ...start, wall }) + restMs;
}

/** For an all-day start it is measured on the clock, so that every day has 24 hours. */
const msBetween = (start: IcalTime, end: IcalTime): number =>
  start.allDay ? end.wall - start.wall : momentOf(end) - momentOf(start);

export function lengthMsOf(entry: IcalEntry, read: TimeReader): number {
  const { block, start } = entry;
  const end = read(lineOf(block, "DTEND"), start.zone);
  const lengthMs = end
    ? msBetween(start, { ...end, wall: Math.min(end.wall, LAST_WALL) })
    : durationMsOf(entry);
  return start.allDay ? Math.max(1, Math.ceil(lengthMs / DAY_MS)) * DAY_MS : Math.max(0, lengthMs);
}

/** A time as a reading of the series' own clock. A plain date takes the series' time of day. */
function wallInSeries(time: IcalTime, start: IcalTime): number {
  if (!time.allDay && !start.allDay) return start.zone.toWall(momentOf(time));
  return start.wall + (dateOf(time, start.zone) - Math.floor(start.wall / DAY_MS)) * DAY_MS;
}

function ruleWalls({ block, start }: IcalEntry, read: TimeReader, range: WallRange): number[] {
  const text = lineOf(block, "RRULE")?.value ?? "";
  const until = read({ parameters: "", value: untilOf(text) }, start.zone);
  // Most series in a file ended long ago, and the rest of their rules need not be read.
  const rule =
    until && until.wall < range.from - ZONE_MARGIN_MS ? undefined : parseRepeatRule(text);
  if (!rule) return [];
  if (!until || until.wall > range.to + ZONE_MARGIN_MS) return expandRule(rule, start.wall, range);
  const last = until.allDay ? until.wall + DAY_MS - 1 : wallInSeries(until, start);
  return expandRule(rule, start.wall, { ...range, to: Math.min(range.to, last) });
}

/** The dates in a series' `RDATE` or `EXDATE` lines that are near the range. */
function listedTimes(
  series: IcalEntry,
  name: string,
  read: TimeReader,
  range: WallRange,
): IcalTime[] {
  const [from, to] = [range.from - ZONE_MARGIN_MS, range.to + ZONE_MARGIN_MS];
  const [firstYear, lastYear] = [from, to].map((wall) => new Date(wall).getUTCFullYear());
  const times: IcalTime[] = [];
  for (const { parameters, value } of linesOf(series.block, name)) {
    for (const item of value.split(",")) {
      // A list can run to thousands, and most of it is ruled out by its year.
      const year = parseInt(item.trim().slice(0, 4), 10);
      if (year < firstYear || year > lastYear) continue;
      const time = read({ parameters, value: item.split("/")[0].trim() }, series.start.zone);
      if (time && time.wall >= from && time.wall <= to) times.push(time);
    }
  }
  return times;
}

/** The starts of a series within the range, less those that its `EXDATE`s take out. */
function startsOf(series: IcalEntry, read: TimeReader, range: WallRange): IcalTime[] {
  const { start } = series;
  const added = listedTimes(series, "RDATE", read, range).map((one) => wallInSeries(one, start));
  const walls = [...new Set([start.wall, ...added, ...ruleWalls(series, read, range)])].filter(
    (wall) => wall >= range.from && wall <= range.to,
  );
  if (walls.length === 0) return [];
  if (walls.length > MAX_OCCURRENCES) {
    throw new SourceError(calendarProblemText.manyOccurrences(MAX_OCCURRENCES));
  }
  const isExcluded = occurrenceMatcher(listedTimes(series, "EXDATE", read, range), start);
  return walls.map((wall) => ({ ...start, wall })).filter((time) => !isExcluded(time));
}

/** A series' instances near the range. Each change "to this and all later" begins a new stretch. */
export function seriesInstances(
  series: IcalEntry,
  thisAndFuture: Override[],
  read: TimeReader,
  near: WallRange,
): Instance[] {
  const stretches = [
    { entry: series, from: -Infinity, shiftMs: 0 },
    ...thisAndFuture.map(({ entry, replaces }) => {
      const from = wallInSeries(replaces, series.start);
      const isSameKind = entry.start.allDay === series.start.allDay;
      const moved = isSameKind ? wallInSeries(entry.start, series.start) : entry.start.wall;
      return { entry, from, shiftMs: moved - from };
    }),
  ].sort((a, b) => a.from - b.from);

  return stretches.flatMap(({ entry, from, shiftMs }, index) => {
    if (isCancelledEntry(entry.block)) return [];
    const lengthMs = lengthMsOf(entry, read);
    const range = {
      from: Math.max(from, near.from - lengthMs - shiftMs),
      to: Math.min((stretches[index + 1]?.from ?? Infinity) - 1, near.to - shiftMs, LAST_WALL),
    };
    if (range.from > range.to) return [];
    const { allDay } = entry.start;
    const { zone } = series.start.allDay ? entry.start : series.start;
    return startsOf(series, read, range).map((original) => {
      const start = { wall: original.wall + shiftMs, zone, allDay };
      return { entry, start, lengthMs, original };
    });
  });
}
