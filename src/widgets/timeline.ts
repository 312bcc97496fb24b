import type { Boxes } from "./boxes";
import type { WidgetData, WidgetRecord } from "./data";
import { dataAt, faceOf, WIDGETS } from "./faces";
import type { Face } from "./faces/face";
import { expiredDesign, midnights, type WidgetContext } from "./faces/states";
import { fitDesign } from "./faces/typography";
import type { WidgetKind } from "./kinds";
import { packFaces } from "./packFaces";

/** With the copy of the last one that the iOS adapter adds, this is 60. */
export const MAX_ENTRIES = 59;
/** Leaves room, under 200 KB a widget, for what the iOS adapter adds to each entry. */
const MAX_LENGTH = 160_000;

export type Faces = { small: Face; medium: Face };
export type Entry = Faces & { at: number; json: string };

function momentsOf<Kind extends WidgetKind>(
  kind: Kind,
  record: WidgetRecord<WidgetData[Kind]> | undefined,
  now: number,
  setting: WidgetContext,
): number[] {
  const widget = WIDGETS[kind];
  const all = [record?.current, record?.pending?.data].flatMap((data) =>
    data ? [widget.expiresAt(data, setting), ...widget.moments(data, now)] : [],
  );
  all.push(record?.pending?.at ?? now, ...midnights(now, setting.clock.zone));
  const later = all.filter((time) => time > now && time < Infinity);
  return [now, ...new Set(later.sort((a, b) => a - b))];
}

/** An entry for now and for each later moment at which a face changes. The last is true for ever. */
export function timelineOf<Kind extends WidgetKind>(
  kind: Kind,
  record: WidgetRecord<WidgetData[Kind]> | undefined,
  now: number,
  boxes: Boxes,
  setting: WidgetContext,
): Entry[] {
  const entryOf = (at: number, faces: Faces): Entry => ({ at, ...faces, json: packFaces(faces) });
  const entries: Entry[] = [];
  let length = 0;
  for (const at of momentsOf(kind, record, now, setting)) {
    const entry = entryOf(at, {
      small: faceOf(kind, record, { ...setting, now: at, box: boxes.small }),
      medium: faceOf(kind, record, { ...setting, now: at, box: boxes.medium }),
    });
    if (entry.json === entries[entries.length - 1]?.json) continue;
    length += entry.json.length;
    if (entries.length < MAX_ENTRIES && (length < MAX_LENGTH || entries.length < 2)) {
      entries.push(entry);
      continue;
    }
    // There is more to say than fits, so the last entry owns up rather than going false.
    const last = entries[entries.length - 1].at;
    const design = expiredDesign(kind, dataAt(record, last)?.fetchedAt ?? now, setting);
    const faces = {
      small: fitDesign(design, boxes.small),
      medium: fitDesign(design, boxes.medium),
    };
    return [...entries.slice(0, -1), entryOf(last, faces)];
  }
  return entries;
}
