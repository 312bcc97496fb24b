import type { Box, Boxes } from "./boxes";
import type { WidgetContext } from "./context";
import type { WidgetData, WidgetRecord } from "./data";
import { dataAt, faceOf, WIDGETS } from "./faces";
import { fitDesign } from "./faces/design";
import type { Face } from "./faces/face";
import { expiredDesign, midnights } from "./faces/states";
import type { WidgetKind } from "./kinds";
import { type Faces, packFaces } from "./renderers/packFaces";

/** With the copy of the last one that the iOS adapter adds, this is 60. */
const MAX_ENTRIES = 59;
/** Under 200 KB a widget, with room for wide characters and for what the adapter adds. */
const MAX_CHARACTERS = 160_000;
/** The widgets with photos or a pill, whose faces differ on a tinted home screen. */
const TINTED_KINDS: WidgetKind[] = ["latest", "trending"];

export type TimelineEntry = Faces & { at: number; json: string };

function momentsOf<Kind extends WidgetKind>(
  kind: Kind,
  record: WidgetRecord<WidgetData[Kind]> | undefined,
  now: number,
  context: WidgetContext,
): number[] {
  const widget = WIDGETS[kind];
  const all = [record?.current, record?.pending?.data].flatMap((data) =>
    data ? [widget.expiresAt(data, context), ...widget.moments(data, now)] : [],
  );
  all.push(record?.pending?.at ?? now, ...midnights(now, context.clock.zone));
  const later = all.filter((time) => time > now && time < Infinity);
  return [now, ...new Set(later.sort((a, b) => a - b))];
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
    if (!TINTED_KINDS.includes(kind)) return { at, ...faces, json: packFaces(faces) };
    const [small, medium] = [boxes.small, boxes.medium].map((box) =>
      faceIn({ ...box, isTinted: true }),
    );
    return { at, ...faces, json: packFaces(faces, { small, medium }) };
  }

  const entries: TimelineEntry[] = [];
  let characters = 0;
  for (const at of momentsOf(kind, record, now, context)) {
    const entry = entryOf(at, (box) => faceOf(kind, record, { ...context, now: at, box }));
    if (entry.json === entries[entries.length - 1]?.json) continue;
    characters += entry.json.length;
    if (entries.length < MAX_ENTRIES && (characters < MAX_CHARACTERS || entries.length < 2)) {
      entries.push(entry);
      continue;
    }
    // There is more to say than fits, so the last entry owns up rather than going false.
    const last = entries[entries.length - 1].at;
    const fetchedAt = dataAt(record, last)?.fetchedAt ?? now;
    const expired = (box: Box): Face =>
      fitDesign(expiredDesign(kind, fetchedAt, { ...context, now: last, box }), box);
    return [...entries.slice(0, -1), entryOf(last, expired)];
  }
  return entries;
}
