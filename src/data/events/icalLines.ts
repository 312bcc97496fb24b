// Reads single lines of an iCalendar file on demand. Parsing a whole file costs several times as
// much, since most of its events are far from today, and one sloppy line would fail all of it.
import ICAL from "ical.js";

import { MINUTE_MS, wallTime } from "../time/days";
import { fromWall, toWall } from "../time/zone";
import { ianaZoneFor } from "./zoneNames";

export type Line = { parameters: string; value: string };

/** Turns a clock reading into a moment and back. */
export type Zone = { fromWall: (wall: number) => number; toWall: (time: number) => number };

/** A clock reading and where it was taken. A plain date has `allDay` set. */
export type Stamp = { wall: number; zone: Zone; allDay: boolean };

const PARTS = /^((?:[^:"]|"[^"]*")*):(.*)/;
const DATE =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?|T?Z?)$/i;

/** Every line of one property in a block, unfolded. */
export function linesOf(block: string, name: string, limit = Infinity): Line[] {
  const lines: Line[] = [];
  const start = `\n${name}`;
  let at = block.indexOf(start);
  for (; at >= 0 && lines.length < limit; at = block.indexOf(start, at + 1)) {
    const from = at + start.length;
    if (block[from] !== ":" && block[from] !== ";") continue;
    let text = "";
    for (let piece = from; ;) {
      const found = block.indexOf("\n", piece);
      const end = found < 0 ? block.length : found;
      text += block.slice(piece, block[end - 1] === "\r" ? end - 1 : end);
      if (block[end + 1] !== " " && block[end + 1] !== "\t") break;
      piece = end + 2;
    }
    const parts = text[0] === ":" ? ["", "", text.slice(1)] : PARTS.exec(text);
    if (parts) lines.push({ parameters: parts[1], value: parts[2].trim() });
  }
  return lines;
}

export const lineOf = (block: string, name: string): Line | undefined => linesOf(block, name, 1)[0];

export function textOfLine(block: string, name: string): string {
  const value = lineOf(block, name)?.value ?? "";
  return value.includes("\\") ? value.replace(/\\([\\;,nN])/g, unescape) : value;
}

const unescape = (_pair: string, character: string): string =>
  character === "n" || character === "N" ? "\n" : character;

/** The text of each `BEGIN:<name>` to `END:<name>`, up to any alarm inside it. */
export function* blocksOf(text: string, name: string): Generator<string> {
  const [begin, end] = [`\nBEGIN:${name}`, `\nEND:${name}`];
  for (let at = text.indexOf(begin); at >= 0;) {
    const next = text.indexOf(begin, at + 1);
    const piece = text.slice(at, next < 0 ? undefined : next);
    const close = piece.indexOf(end);
    const block = close < 0 ? piece : piece.slice(0, close);
    yield block.includes("\nBEGIN:VALARM")
      ? block.replace(/\nBEGIN:VALARM[^]*?\nEND:VALARM[^\n]*/g, "")
      : block;
    at = next;
  }
}

export const namedZone = (name: string): Zone => ({
  fromWall: (wall) => fromWall(wall, name),
  toWall: (time) => toWall(time, name),
});

const fixedZone = (offset: number): Zone => ({
  fromWall: (wall) => wall - offset,
  toWall: (time) => time + offset,
});

const UTC = fixedZone(0);

function zoneOfOffset(text: string): Zone | undefined {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)/.exec(text) ?? [];
  return sign ? fixedZone(Number(`${sign}1`) * (+hours * 60 + +minutes) * MINUTE_MS) : undefined;
}

/** A wall time as ical.js holds one: with no zone. */
export function toFloating(wall: number): InstanceType<typeof ICAL.Time> {
  const date = new Date(wall);
  return ICAL.Time.fromData({
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  });
}

function embeddedZone(calendar: string, id: string): Zone | undefined {
  for (const block of blocksOf(calendar, "VTIMEZONE")) {
    if (textOfLine(block, "TZID") !== id) continue;
    try {
      const rules = new ICAL.Timezone(ICAL.Component.fromString(`${block.trim()}\nEND:VTIMEZONE`));
      const offset = (wall: number): number => rules.utcOffset(toFloating(wall)) * 1000;
      return {
        fromWall: (wall) => wall - offset(wall),
        toWall: (time) => time + offset(time + offset(time)),
      };
    } catch {
      return undefined;
    }
  }
  return undefined;
}

export type StampReader = (line: Line | undefined, floating?: Zone) => Stamp | undefined;

/** Reads a file's dates. Embedded zone rules are often incomplete, so a known name comes first. */
export function stampReader(calendar: string, cityZone: string): StampReader {
  const declared = ianaZoneFor(textOfLine(calendar, "X-WR-TIMEZONE"));
  const fileZone = namedZone(declared ?? cityZone);
  const zones = new Map<string, Zone | undefined>();

  function zoneOf(parameters: string): Zone | undefined {
    if (!zones.has(parameters)) {
      const id = /TZID=(?:"([^"]*)"|([^;]*))/i.exec(parameters)?.slice(1).join("");
      const iana = id && ianaZoneFor(id);
      const other = (name: string): Zone | undefined =>
        embeddedZone(calendar, name) ?? zoneOfOffset(name);
      zones.set(parameters, iana ? namedZone(iana) : id ? other(id) : undefined);
    }
    return zones.get(parameters);
  }

  return (line, floating = fileZone) => {
    const parts = line && DATE.exec(line.value);
    if (!parts) return undefined;
    const [, year, month, date, hour, minute = 0, second = 0, suffix] = parts;
    const wall = wallTime(+year, +month, +date, +(hour ?? 0), +minute, +second);
    if (Number.isNaN(wall)) return undefined;
    const zone = suffix ? (zoneOfOffset(suffix) ?? UTC) : (zoneOf(line.parameters) ?? floating);
    return { wall, zone, allDay: hour === undefined };
  };
}
