import type { Box, Boxes } from "./boxes";
import type { WidgetContext } from "./context";
import type { WidgetData, WidgetRecord } from "./data";
import { dataAt, faceOf, WIDGETS } from "./faces";
import { fitDesign } from "./faces/design";
import { type Face, nodesOf } from "./faces/face";
import { expiredDesign } from "./faces/states";
import type { WidgetKind } from "./kinds";
import { type Faces, packFaces } from "./renderers/packFaces";
import { stepsOf } from "./timelineSteps";

/** With the copy of the last one that the iOS adapter adds, this is 60. */
const MAX_ENTRIES = 59;
/** Under 200 KB a widget, with room for wide characters and for what the adapter adds. */
const MAX_CHARACTERS = 160_000;
/** The extension draws every entry ahead of time, under one memory limit. */
const MAX_VIEWS = 1755;

export type TimelineEntry = Faces & { at: number; json: string };

/** A link is a view of its own around its stack. */
const viewsIn = ({ root }: Face): number =>
  nodesOf(root).reduce((views, node) => views + ("link" in node && node.link ? 2 : 1), 0);

/** How many more entries fit, if each is as large as the largest so far. */
function entriesLeft(sizes: number[], limit: number): number {
  const used = sizes.reduce((sum, size) => sum + size, 0);
  return Math.floor((limit - used) / Math.max(1, ...sizes));
}

/** An entry for now and for each later moment at which a face changes. The last is true for ever. */
export function timelineOf<Kind extends WidgetKind>(
  kind: Kind,
  record: WidgetRecord<WidgetData[Kind]> | undefined,
  now: number,
  boxes: Boxes,
  context: WidgetContext,
): TimelineEntry[] {
  function entryOf(at: number, faceIn: (box: Box) => Face): TimelineEntry {
    const faces = { small: faceIn(boxes.small), medium: faceIn(boxes.medium) };
    if (!WIDGETS[kind].hasTintedFaces) return { at, ...faces, json: packFaces(faces) };
    const [small, medium] = [boxes.small, boxes.medium].map((box) =>
      faceIn({ ...box, isTinted: true }),
    );
    return { at, ...faces, json: packFaces(faces, { small, medium }) };
  }

  const stepFrom = stepsOf(kind, record, now, context);
  const entries: TimelineEntry[] = [];
  const views: number[] = [];
  const lengths: number[] = [];
  let characters = 0;
  for (let at = now; at < Infinity;) {
    const left = Math.min(
      MAX_ENTRIES - entries.length,
      entriesLeft(views, MAX_VIEWS),
      entriesLeft(lengths, MAX_CHARACTERS),
    );
    const { next, skipsChanges } = stepFrom(at, left - 1);
    const inputs = { ...context, now: at, until: skipsChanges ? next : undefined };
    const entry = entryOf(at, (box) => faceOf(kind, record, { ...inputs, box }));
    at = next;
    if (entry.json === entries[entries.length - 1]?.json) continue;
    characters += entry.json.length;
    if (entries.length < MAX_ENTRIES && (characters < MAX_CHARACTERS || entries.length < 2)) {
      entries.push(entry);
      if (WIDGETS[kind].requiredChangeTimes) views.push(viewsIn(entry.medium));
      lengths.push(entry.json.length);
      continue;
    }
    // The timeline is full. iOS shows the last entry for ever, so it must be the expired face.
    const last = entries[entries.length - 1].at;
    const fetchedAt = dataAt(record, last)?.fetchedAt ?? now;
    const expired = (box: Box): Face =>
      fitDesign(expiredDesign(kind, fetchedAt, { ...context, now: last, box }), box);
    return [...entries.slice(0, -1), entryOf(last, expired)];
  }
  return entries;
}
