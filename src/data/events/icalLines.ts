// Reads single lines of an iCalendar file on demand. Parsing a whole file costs several times as
// much, since most of its events are far from today, and one sloppy line would fail all of it.
import { wallTime } from "../time/days";

export type IcalLine = { parameters: string; value: string };

const ESCAPE = /\\([\\;,nN])/g;
const DATE =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?|T?Z?)$/i;

/** The first colon that is not inside a quoted parameter. */
function colonOf(text: string): number {
  let colon = text.indexOf(":");
  if (colon <= 0) return colon;
  // Outlook leaves a zone such as "(UTC-05:00) Eastern Time" unquoted.
  const isInOffset = text[colon - 3] === "-" || text[colon - 3] === "+";
  if (isInOffset && /^:\d\d\D/.test(text.slice(colon))) colon = text.indexOf(":", colon + 1);
  let quote = text.indexOf('"');
  while (quote >= 0 && quote < colon) {
    const closing = text.indexOf('"', quote + 1);
    if (closing < 0) break;
    if (closing > colon) colon = text.indexOf(":", closing);
    quote = text.indexOf('"', closing + 1);
  }
  return colon;
}

/** The rest of the line whose name ends at `from`, unfolded. */
function lineAt(block: string, from: number): IcalLine {
  let text = "";
  for (let piece = from; ;) {
    const found = block.indexOf("\n", piece);
    const end = found < 0 ? block.length : found;
    text += block.slice(piece, block[end - 1] === "\r" ? end - 1 : end);
    if (block[end + 1] !== " " && block[end + 1] !== "\t") break;
    piece = end + 2;
  }
  const colon = colonOf(text);
  if (colon < 0) return { parameters: text, value: "" };
  return { parameters: text.slice(0, colon), value: text.slice(colon + 1).trim() };
}

/** Where the property's name next ends, or -1. */
function findName(block: string, name: string, from: number): number {
  const start = `\n${name}`;
  for (let at = block.indexOf(start, from); at >= 0; at = block.indexOf(start, at + 1)) {
    const next = block[at + start.length];
    if (next === ":" || next === ";") return at + start.length;
  }
  return -1;
}

export function lineOf(block: string, name: string): IcalLine | undefined {
  const at = findName(block, name, 0);
  return at < 0 ? undefined : lineAt(block, at);
}

export function linesOf(block: string, name: string): IcalLine[] {
  const lines: IcalLine[] = [];
  for (let at = findName(block, name, 0); at >= 0; at = findName(block, name, at)) {
    lines.push(lineAt(block, at));
  }
  return lines;
}

const unescape = (_pair: string, character: string): string =>
  character === "n" || character === "N" ? "\n" : character;

export const unescapeText = (value: string): string =>
  value.includes("\\") ? value.replace(ESCAPE, unescape) : value;

export const textOfLine = (block: string, name: string): string =>
  unescapeText(lineOf(block, name)?.value ?? "");

/** The text from each `BEGIN:<name>` to its end, or to the next one if the end is missing. */
export function blocksOf(text: string, name: string): string[] {
  const end = `\nEND:${name}`;
  return text
    .split(`\nBEGIN:${name}`)
    .slice(1)
    .map((piece) => {
      const close = piece.lastIndexOf(end);
      return close < 0 ? piece : piece.slice(0, close);
    });
}

/** An alarm has a description, a summary and a duration of its own. */
export function withoutAlarms(block: string): string {
  const [head, ...alarms] = block.split("\nBEGIN:VALARM");
  return head + alarms.map((alarm) => alarm.split("\nEND:VALARM")[1] ?? "").join("");
}

/** A date or a date and time, as a clock reading. `suffix` is its "Z" or its offset. */
type WallTime = { wall: number; allDay: boolean; suffix?: string };

/** The number made by two digits, or NaN. */
function twoDigitsAt(text: string, at: number): number {
  const tens = text.charCodeAt(at) - 48;
  const ones = text.charCodeAt(at + 1) - 48;
  return tens >= 0 && tens <= 9 && ones >= 0 && ones <= 9 ? tens * 10 + ones : NaN;
}

/** "20270110T093000", with or without "Z". Nearly every time is one, and on Hermes patterns are slow. */
function parseUsualTime(value: string): WallTime | undefined {
  const suffix = value.length === 16 ? value[15] : undefined;
  if (value[8] !== "T" || (value.length !== 15 && suffix !== "Z")) return undefined;
  const wall = wallTime(
    twoDigitsAt(value, 0) * 100 + twoDigitsAt(value, 2),
    twoDigitsAt(value, 4),
    twoDigitsAt(value, 6),
    twoDigitsAt(value, 9),
    twoDigitsAt(value, 11),
    twoDigitsAt(value, 13),
  );
  return Number.isNaN(wall) ? undefined : { wall, allDay: false, suffix };
}

function parseAnyTime(value: string): WallTime | undefined {
  const parts = DATE.exec(value);
  if (!parts) return undefined;
  const [hour, minute, second] = [+(parts[4] ?? 0), +(parts[5] ?? 0), +(parts[6] ?? 0)];
  const wall = wallTime(+parts[1], +parts[2], +parts[3], hour, minute, second);
  return Number.isNaN(wall) ? undefined : { wall, allDay: !parts[4], suffix: parts[7] };
}

export const parseWall = (value: string): WallTime | undefined =>
  parseUsualTime(value) ?? parseAnyTime(value);
