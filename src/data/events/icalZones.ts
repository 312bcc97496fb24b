import { DAY_MS, MINUTE_MS } from "../time/days";
import { fromWall, toWall } from "../time/zone";
import { blocksOf, linesOf, parseWall, textOfLine } from "./icalLines";
import { expandRule } from "./recurrence";
import { parseRepeatRule, type RepeatRule, untilOf } from "./repeatRule";
import { ianaZoneFor } from "./zoneNames";

const YEAR_MS = 366 * DAY_MS;
/** Limits the `STANDARD` and `DAYLIGHT` blocks that are read. A real zone's history has fewer. */
const MAX_OBSERVANCES = 50;
const CHANGES_KEPT = 12;

/** Turns a clock reading into a moment and back. */
export type Zone = { fromWall: (wall: number) => number; toWall: (time: number) => number };

/** One `STANDARD` or `DAYLIGHT` block: when the clocks change to an offset. */
type Observance = { offset: number; onsets: number[]; rule?: RepeatRule; until: number };
type Change = { wall: number; offset: number };

export const namedZone = (name: string): Zone => ({
  fromWall: (wall) => fromWall(wall, name),
  toWall: (time) => toWall(time, name),
});

export const fixedZone = (offset: number): Zone => ({
  fromWall: (wall) => wall - offset,
  toWall: (time) => time + offset,
});

/** From text that holds "-0500" or "-05:00". */
export function parseOffset(text: string): number | undefined {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)/.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (+hours * 60 + +minutes) * MINUTE_MS : undefined;
}

function readObservance(block: string): Observance[] {
  const offset = parseOffset(textOfLine(block, "TZOFFSETTO"));
  const onsets = [...linesOf(block, "DTSTART"), ...linesOf(block, "RDATE")].flatMap(({ value }) =>
    value.split(",").flatMap((date) => parseWall(date)?.wall ?? []),
  );
  if (offset === undefined || onsets.length === 0) return [];
  const rule = textOfLine(block, "RRULE");
  const until = parseWall(untilOf(rule))?.wall ?? Infinity;
  return [{ offset, onsets, rule: parseRepeatRule(rule), until }];
}

/** What the rule gives in the last two years that it runs before `end`. */
function repeatedOnsets({ onsets, rule, until }: Observance, end: number): number[] {
  if (rule?.frequency !== "YEARLY") return [];
  // `UNTIL` is in UTC, which is less than a day from any clock.
  const to = Math.min(end, until + DAY_MS);
  try {
    return expandRule(rule, onsets[0], { from: to - 2 * YEAR_MS, to });
  } catch {
    // The rule passed the limits of `expandRule`, which no real zone does, so it is ignored.
    return [];
  }
}

function embeddedZone(block: string): Zone | undefined {
  const observances = ["STANDARD", "DAYLIGHT"].flatMap((name) =>
    blocksOf(block, name).slice(-MAX_OBSERVANCES).flatMap(readObservance),
  );
  if (observances.length === 0) return undefined;

  /** The last few changes before `end`, latest first. */
  const clockChangesBefore = (end: number): Change[] =>
    observances
      .flatMap((observance) =>
        [...observance.onsets, ...repeatedOnsets(observance, end)]
          .filter((wall) => wall < end)
          .map((wall) => ({ wall, offset: observance.offset })),
      )
      .sort((a, b) => b.wall - a.wall)
      .slice(0, CHANGES_KEPT);

  const changesByYear = new Map<number, Change[]>();
  function offsetAt(wall: number): number {
    const year = Math.floor(wall / YEAR_MS);
    const changes = changesByYear.get(year) ?? clockChangesBefore((year + 1) * YEAR_MS);
    changesByYear.set(year, changes);
    return (changes.find((change) => change.wall <= wall) ?? observances[0]).offset;
  }
  return {
    fromWall: (wall) => wall - offsetAt(wall),
    toWall: (time) => time + offsetAt(time + offsetAt(time)),
  };
}

/** Finds a file's zones by `TZID`. Its own rules are often incomplete, so a known name comes first. */
export function zoneFinder(calendar: string): (id: string) => Zone | undefined {
  let embedded: Map<string, string> | undefined;
  return (id) => {
    const iana = ianaZoneFor(id);
    if (iana) return namedZone(iana);
    embedded ??= new Map(
      blocksOf(calendar, "VTIMEZONE").map((block) => [textOfLine(block, "TZID"), block]),
    );
    const offset = parseOffset(id);
    const fixed = offset === undefined ? undefined : fixedZone(offset);
    return embeddedZone(embedded.get(id) ?? "") ?? fixed;
  };
}
