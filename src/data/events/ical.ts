import ICAL from "ical.js";

import { eventText } from "@/constants/strings/events";
import { problemText } from "@/constants/strings/problems";

import { webAddress } from "../network/address";
import { messageOf, SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { plainLine, plainParagraphs } from "../text/plainText";
import { DAY_MS, dayToIso, toIso } from "../time/days";
import { type CityEvent, touches, type Window } from "./event";
import {
  blocksOf,
  lineOf,
  linesOf,
  namedZone,
  type Stamp,
  type StampReader,
  stampReader,
  textOfLine,
} from "./icalLines";
import { repeats } from "./recurrence";

/** An event as its calendar gives it. `key` stays the same when the event is moved. */
export type Occurrence = Omit<CityEvent, "id" | "source"> & { key: string };

/** More than any difference between two zones' clocks. */
const SLACK_MS = 2 * DAY_MS;

const momentOf = ({ wall, zone }: Stamp): number => zone.fromWall(wall);
const dayOf = ({ wall }: Stamp): number => Math.floor(wall / DAY_MS);

/** Exchange names an all-day occurrence by a midnight; others name a timed one by its date. */
const isSame = (a: Stamp, b: Stamp): boolean =>
  a.allDay || b.allDay ? dayOf(a) === dayOf(b) : momentOf(a) === momentOf(b);

const stampsOf = (block: string, name: string, read: StampReader, start: Stamp): Stamp[] =>
  linesOf(block, name).flatMap(({ parameters, value }) =>
    value
      .split(",")
      .flatMap((one) => read({ parameters, value: one.split("/")[0].trim() }, start.zone) ?? []),
  );

/** In wall time for an all-day event, so that a clock change does not shorten a day. */
function lengthOf(block: string, start: Stamp, read: StampReader): number {
  const end = read(lineOf(block, "DTEND"), start.zone);
  const duration = end ? undefined : lineOf(block, "DURATION")?.value;
  let length = 0;
  if (end) length = start.allDay ? end.wall - start.wall : momentOf(end) - momentOf(start);
  else if (duration && /^\+?P[\dTWDHMS]+$/.test(duration)) {
    length = ICAL.Duration.fromString(duration).toSeconds() * 1000;
  }
  return start.allDay ? Math.max(1, Math.ceil(length / DAY_MS)) * DAY_MS : Math.max(0, length);
}

/** The starts of a series near the window, less those that its `EXDATE`s take out. */
function startsOf(block: string, start: Stamp, read: StampReader, near: Window): Stamp[] {
  const rule = lineOf(block, "RRULE")?.value;
  const starts = [start, ...stampsOf(block, "RDATE", read, start)];
  if (rule && start.wall <= near.to) {
    const value = /UNTIL=([^;]+)/i.exec(rule)?.[1];
    const until = read(value ? { parameters: "", value } : undefined, start.zone);
    // A last date runs to its end, and a last moment is read on the series' own clock.
    const last = !until ? Infinity : until.allDay ? until.wall + DAY_MS - 1 : undefined;
    const to = Math.min(near.to, last ?? start.zone.toWall(momentOf(until ?? start)));
    for (const wall of to < near.from ? [] : repeats(rule, start.wall, near.from, to)) {
      starts.push({ ...start, wall });
    }
  }
  const wanted = starts.filter(({ wall }) => wall >= near.from && wall <= near.to);
  if (wanted.length === 0) return wanted;
  const taken = stampsOf(block, "EXDATE", read, start);
  return wanted.filter(
    (stamp) => !taken.some((other) => isSame(other, stamp)) && taken.push(stamp),
  );
}

const nameOf = (stamp: Stamp, allDay: boolean): string =>
  allDay ? `d${dayOf(stamp)}` : `t${momentOf(stamp)}`;

function detailsOf(block: string, base: string): Omit<Occurrence, "key" | "startAt" | "allDay"> {
  const description = plainParagraphs(textOfLine(block, "DESCRIPTION"));
  const bareLink = /^https?:\/\/\S+$/.test(description) ? description : undefined;
  return {
    title: plainLine(textOfLine(block, "SUMMARY")) || eventText.untitled,
    location: plainLine(textOfLine(block, "LOCATION")).replace(/^[-,\s]+/, "") || undefined,
    // CivicPlus gives the event's page as its description, and the whole feed as its address.
    description: bareLink ? "" : description,
    url: webAddress(bareLink ?? textOfLine(block, "URL"), base),
  };
}

type Found = { block: string; uid: string; start: Stamp; length: number; series: boolean };

/** Every occurrence in an iCalendar file that touches the window. */
export async function readIcal(
  text: string,
  url: string,
  window: Window,
  onProblem?: (message: string) => void,
): Promise<Occurrence[]> {
  if (!/^\s*BEGIN:VCALENDAR/.test(text.slice(0, 1000))) {
    throw new SourceError(problemText.notFormat("iCalendar"));
  }
  // Taken for whole, a file that was cut off would delete the events that it lacks.
  if (text.lastIndexOf("END:VCALENDAR") < Math.max(0, text.lastIndexOf("BEGIN:VEVENT"))) {
    throw new SourceError(problemText.cutOff);
  }
  const read = stampReader(text, window.zone);
  const cityZone = namedZone(window.zone);
  const found: (Found & { replaces?: Stamp })[] = [];
  const replaced = new Map<string, Stamp[]>();

  for (const block of blocksOf(text, "VEVENT")) {
    const rest = yieldToUI();
    if (rest) await rest;
    try {
      const start = read(lineOf(block, "DTSTART"));
      const replaces = read(lineOf(block, "RECURRENCE-ID"), start?.zone);
      const uid = (): string => textOfLine(block, "UID") || textOfLine(block, "SUMMARY");
      if (replaces) replaced.set(uid(), [...(replaced.get(uid()) ?? []), replaces]);
      const cancelled = (): boolean => /^cancel/i.test(textOfLine(block, "STATUS"));
      if (!start) {
        if (cancelled()) continue;
        throw new SourceError(problemText.noStart);
      }
      const series = !replaces && (block.includes("\nRRULE") || block.includes("\nRDATE"));
      if (!series && start.wall > window.to + SLACK_MS) continue;
      // Only an event that began lately, or ends late, is worth the cost of exact times.
      const end = series ? undefined : read(lineOf(block, "DTEND"), start.zone);
      if (end && Math.max(start.wall, end.wall) < window.from - SLACK_MS) continue;
      if (cancelled()) continue;

      const length = lengthOf(block, start, read);
      const near = { ...window, from: window.from - length - SLACK_MS, to: window.to + SLACK_MS };
      for (const stamp of series ? startsOf(block, start, read, near) : [start]) {
        const zone = stamp.allDay ? cityZone : stamp.zone;
        const begins = zone.fromWall(stamp.wall);
        const ends = stamp.allDay ? zone.fromWall(stamp.wall + length) : begins + length;
        if (!touches(begins, ends, window)) continue;
        found.push({ block, uid: uid(), start: stamp, length, series, replaces });
      }
    } catch (error) {
      const name = plainLine(textOfLine(block, "SUMMARY")) || problemText.unnamed;
      onProblem?.(problemText.skipped(name, messageOf(error)));
    }
  }

  const occurrences: Occurrence[] = [];
  const details = new Map<string, ReturnType<typeof detailsOf>>();
  for (const { block, uid, start, length, series, replaces } of found) {
    if (!replaces && replaced.get(uid)?.some((stamp) => isSame(stamp, start))) continue;
    const shared = details.get(block) ?? detailsOf(block, url);
    details.set(block, shared);
    const { allDay } = start;
    const original = replaces ?? (series ? start : undefined);
    const begins = allDay ? start.wall : momentOf(start);
    const write = (time: number): string => (allDay ? dayToIso(time / DAY_MS) : toIso(time));
    occurrences.push({
      ...shared,
      key: original ? `${uid} ${nameOf(original, allDay || original.allDay)}` : uid,
      startAt: write(begins),
      endAt: length > 0 ? write(begins + length) : undefined,
      allDay,
    });
    const rest = yieldToUI();
    if (rest) await rest;
  }
  return occurrences;
}
