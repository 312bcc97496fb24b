// Groups a file's entries by UID, and applies their revisions, overrides and cancellations.
import { calendarProblemText } from "@/constants/strings/events";

import { SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { isCancelled } from "./cancelled";
import { blocksOf, lineOf, textOfLine, withoutAlarms } from "./icalLines";
import {
  type IcalEntry,
  type Instance,
  isCancelledEntry,
  lengthMsOf,
  type Override,
  seriesInstances,
} from "./icalSeries";
import { momentOf, type IcalTime, occurrenceMatcher, type TimeReader } from "./icalTimes";
import { NoEventsError } from "./occurrence";
import type { WallRange } from "./recurrence";

/** How many of a series' "this and all later" changes are applied. The latest are kept. */
const MAX_FUTURE_OVERRIDES = 50;

/** The entries that share a UID. Some calendars give one UID to several different events. */
export type UidGroup = {
  singles: IcalEntry[];
  series: IcalEntry[];
  overrides: Override[];
  /** The `SEQUENCE` of a cancellation that names no start, and so is of the whole UID. */
  cancelledSequence?: number;
};

export type OnSkip = (block: string, cause: string) => void;

const sequenceOf = (block: string): number => Number(lineOf(block, "SEQUENCE")?.value) || 0;

/** Most of a file is long past, so this reads as little as it can. */
function mayBeNear({ block, start }: IcalEntry, read: TimeReader, near: WallRange): boolean {
  if (start.wall >= near.from) return start.wall <= near.to;
  const end = read(lineOf(block, "DTEND"), start.zone);
  return end ? end.wall >= near.from : block.includes("\nDURATION");
}

export async function readUidGroups(
  text: string,
  read: TimeReader,
  near: WallRange,
  onSkip: OnSkip,
): Promise<Map<string, UidGroup>> {
  const groups = new Map<string, UidGroup>();
  let readable = 0;

  function groupOf(block: string): UidGroup {
    const uid = textOfLine(block, "UID") || textOfLine(block, "SUMMARY");
    const group = groups.get(uid) ?? { singles: [], series: [], overrides: [] };
    groups.set(uid, group);
    return group;
  }

  function add(whole: string): void {
    const given = read(lineOf(whole, "DTSTART"));
    // One search rules out RRULE, RDATE and RECURRENCE-ID together.
    const mayRecur = whole.includes("\nR");
    const replacesLine = mayRecur ? lineOf(whole, "RECURRENCE-ID") : undefined;
    const replaces = read(replacesLine, given?.zone);
    const start = given ?? replaces;
    if (!start) {
      if (isCancelledEntry(whole)) groupOf(whole).cancelledSequence = sequenceOf(whole);
      else onSkip(whole, calendarProblemText.noStart);
      return;
    }
    readable++;
    const isSeries = mayRecur && !replaces && !!(lineOf(whole, "RRULE") ?? lineOf(whole, "RDATE"));
    if (!replaces && !isSeries && !mayBeNear({ block: whole, start }, read, near)) return;

    const entry = { block: withoutAlarms(whole), start };
    const group = groupOf(entry.block);
    if (replaces) {
      const thisAndFuture = /THISANDFUTURE/i.test(replacesLine?.parameters ?? "");
      group.overrides.push({ entry, replaces, thisAndFuture });
    } else (isSeries ? group.series : group.singles).push(entry);
  }

  for (const block of blocksOf(text, "VEVENT")) {
    add(block);
    const yielding = yieldToUI();
    if (yielding) await yielding;
  }
  if (readable === 0) throw new NoEventsError();
  return groups;
}

const isCancellation = (block: string): boolean =>
  isCancelledEntry(block) || isCancelled({ title: textOfLine(block, "SUMMARY") });

/**
 * Keeps the duplicate entries with the highest `SEQUENCE`. Some calendars never raise it, so a
 * cancellation also wins over earlier entries with the same number.
 */
function latestCopies<T>(
  all: T[],
  entryOf: (one: T) => IcalEntry,
  keyOf: (one: T) => unknown,
): T[] {
  if (all.length < 2) return all;
  const latest = new Map<unknown, { sequence: number; copies: T[] }>();
  for (const one of all) {
    const { block } = entryOf(one);
    const sequence = sequenceOf(block);
    const best = latest.get(keyOf(one));
    if (best && sequence < best.sequence) continue;
    if (sequence === best?.sequence && !isCancellation(block)) best.copies.push(one);
    else latest.set(keyOf(one), { sequence, copies: [one] });
  }
  return [...latest.values()].flatMap(({ copies }) => copies);
}

/** A group's instances near the window, a list for each entry. One that passes a limit is skipped. */
export function* instancesOf(
  group: UidGroup,
  read: TimeReader,
  near: WallRange,
  onSkip: OnSkip,
): Generator<Instance[]> {
  const { cancelledSequence } = group;
  if (cancelledSequence !== undefined) {
    const isReinstated = ({ block }: IcalEntry): boolean => sequenceOf(block) > cancelledSequence;
    if (![...group.singles, ...group.series].some(isReinstated)) return;
  }
  // Single entries that start at different times are different events, whatever their UID.
  const singles = latestCopies(
    group.singles,
    (entry) => entry,
    ({ start }) => momentOf(start),
  );
  const series = latestCopies(
    group.series,
    (entry) => entry,
    () => "series",
  );
  const overrides = latestCopies(
    group.overrides,
    ({ entry }) => entry,
    ({ replaces }) => momentOf(replaces),
  );
  const thisAndFuture = overrides
    .filter((override) => override.thisAndFuture)
    .sort((a, b) => a.replaces.wall - b.replaces.wall)
    .slice(-MAX_FUTURE_OVERRIDES);

  let isReplaced: ((original: IcalTime) => boolean) | undefined;
  function isNotReplaced({ start, original = start }: Instance): boolean {
    isReplaced ??= occurrenceMatcher(
      overrides.map(({ replaces }) => replaces),
      original,
    );
    return !isReplaced(original);
  }
  const singleInstance = (entry: IcalEntry, original?: IcalTime): Instance[] =>
    isCancelledEntry(entry.block)
      ? []
      : [{ entry, start: entry.start, lengthMs: lengthMsOf(entry, read), original }];

  for (const entry of singles) yield singleInstance(entry).filter(isNotReplaced);
  for (const { entry, replaces } of overrides) {
    if (mayBeNear(entry, read, near)) yield singleInstance(entry, replaces);
  }
  for (const entry of series) {
    try {
      yield seriesInstances(entry, thisAndFuture, read, near).filter(isNotReplaced);
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      onSkip(entry.block, error.message);
    }
  }
}
