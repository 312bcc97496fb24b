// Groups a file's entries by UID, and works out which of them stand: revisions and overrides win.
import { calendarProblemText } from "@/constants/strings/events";

import { SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { blocksOf, lineOf, textOfLine, withoutAlarms } from "./icalLines";
import {
  type IcalEntry,
  type Instance,
  isCancelledEntry,
  lengthOf,
  type Override,
  seriesInstances,
} from "./icalSeries";
import { momentOf, type Stamp, stampMatcher, type StampReader } from "./icalStamps";
import { NoEventsError } from "./occurrence";
import type { WallRange } from "./recurrence";

/** Of one series' changes "to this and all later", the latest so many are followed. */
const MAX_ONWARD = 50;

/** The entries that share a UID. Some calendars give one UID to several different events. */
export type Family = { singles: IcalEntry[]; series: IcalEntry[]; overrides: Override[] };

export type OnSkip = (block: string, cause: string) => void;

/** Most of a file is long past, so this reads as little as it can. */
function mayBeNear({ block, start }: IcalEntry, read: StampReader, near: WallRange): boolean {
  if (start.wall >= near.from) return start.wall <= near.to;
  const end = read(lineOf(block, "DTEND"), start.zone);
  return end ? end.wall >= near.from : block.includes("\nDURATION");
}

export async function readFamilies(
  text: string,
  read: StampReader,
  near: WallRange,
  onSkip: OnSkip,
): Promise<Map<string, Family>> {
  const families = new Map<string, Family>();
  let readable = 0;

  function familyOf(block: string): Family {
    const uid = textOfLine(block, "UID") || textOfLine(block, "SUMMARY");
    const family = families.get(uid) ?? { singles: [], series: [], overrides: [] };
    families.set(uid, family);
    return family;
  }

  function add(whole: string): void {
    const given = read(lineOf(whole, "DTSTART"));
    // One search rules out RRULE, RDATE and RECURRENCE-ID together.
    const mayRecur = whole.includes("\nR");
    const replacesLine = mayRecur ? lineOf(whole, "RECURRENCE-ID") : undefined;
    const replaces = read(replacesLine, given?.zone);
    const start = given ?? replaces;
    if (!start) {
      if (!isCancelledEntry(whole)) onSkip(whole, calendarProblemText.noStart);
      return;
    }
    readable++;
    const isSeries = mayRecur && !replaces && !!(lineOf(whole, "RRULE") ?? lineOf(whole, "RDATE"));
    if (!replaces && !isSeries && !mayBeNear({ block: whole, start }, read, near)) return;

    const entry = { block: withoutAlarms(whole), start };
    const family = familyOf(entry.block);
    if (replaces) {
      const onward = /THISANDFUTURE/i.test(replacesLine?.parameters ?? "");
      family.overrides.push({ entry, replaces, onward });
    } else (isSeries ? family.series : family.singles).push(entry);
  }

  for (const block of blocksOf(text, "VEVENT")) {
    add(block);
    const rest = yieldToUI();
    if (rest) await rest;
  }
  if (readable === 0) throw new NoEventsError();
  return families;
}

const sequenceOf = ({ block }: IcalEntry): number => Number(lineOf(block, "SEQUENCE")?.value) || 0;

/** Of the copies of one thing, those with the highest `SEQUENCE`. */
function latestCopies<T>(
  all: T[],
  entryOf: (one: T) => IcalEntry,
  keyOf: (one: T) => unknown,
): T[] {
  if (all.length < 2) return all;
  const copies = all.map((one) => ({ one, key: keyOf(one), sequence: sequenceOf(entryOf(one)) }));
  const highest = new Map<unknown, number>();
  for (const { key, sequence } of copies)
    highest.set(key, Math.max(sequence, highest.get(key) ?? 0));
  return copies
    .filter(({ key, sequence }) => sequence >= (highest.get(key) ?? 0))
    .map(({ one }) => one);
}

/** A family's instances near the window, a list for each entry. One that passes a limit is skipped. */
export function* instancesOf(
  family: Family,
  read: StampReader,
  near: WallRange,
  onSkip: OnSkip,
): Generator<Instance[]> {
  const series = latestCopies(
    family.series,
    (entry) => entry,
    () => "series",
  );
  const overrides = latestCopies(
    family.overrides,
    ({ entry }) => entry,
    ({ replaces }) => momentOf(replaces),
  );
  const onward = overrides
    .filter((override) => override.onward)
    .sort((a, b) => a.replaces.wall - b.replaces.wall)
    .slice(-MAX_ONWARD);

  let isReplaced: ((original: Stamp) => boolean) | undefined;
  function stands({ start, original = start }: Instance): boolean {
    isReplaced ??= stampMatcher(
      overrides.map(({ replaces }) => replaces),
      original,
    );
    return !isReplaced(original);
  }
  const alone = (entry: IcalEntry, original?: Stamp): Instance[] =>
    isCancelledEntry(entry.block)
      ? []
      : [{ entry, start: entry.start, lengthMs: lengthOf(entry, read), original }];

  for (const entry of family.singles) yield alone(entry).filter(stands);
  for (const { entry, replaces } of overrides) {
    if (mayBeNear(entry, read, near)) yield alone(entry, replaces);
  }
  for (const entry of series) {
    try {
      yield seriesInstances(entry, onward, read, near).filter(stands);
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      onSkip(entry.block, error.message);
    }
  }
}
