// The shape that most faces share: a header, and rows that fill the rest of the box.
import type { FaceTone } from "./colors";
import type { Layout, Room } from "./design";
import {
  column,
  type FaceNode,
  heightOf,
  row,
  sentence,
  SPACER,
  type StackNode,
  type TextNode,
} from "./face";
import { cutTo, DETAIL, type Font, oneLine, whole, widthOfText, wrapped } from "./typography";

/** The least height of anything that can be tapped. */
export const TARGET_HEIGHT = 36;
const SIDE_GAP = 8;
/** Rows stand at most this much further apart than they must, unless the box would look empty. */
const EASY_GAP = 10;
/** How much of the bottom margin the last row may take, if that lets it in. */
const SQUEEZE = 4;

/** `names` go from longest to shortest. */
export type Heading = { names: string[]; tone: FaceTone };

export const headingFont = (tone: FaceTone): Font => ({ size: 11, weight: "bold", tone });

/** In capitals. A newsroom's long name is tried as it is written, and then cut. */
export function headingText({ names, tone }: Heading, room: Room, width = room.width): TextNode {
  const font = headingFont(tone);
  const shortest = names[names.length - 1];
  const wordings = [...names.map((name) => name.toUpperCase()), shortest];
  return oneLine(wordings, font, room, width) ?? cutTo(wrapped(shortest, font, room, width), 1);
}

export type Action = { node: StackNode; width: number; link: string; label: string };

export type Header = {
  heading: Heading;
  /** Absent on a small face, which is one target. */
  link?: string;
  /** What a screen reader calls the link. */
  name?: string;
  /** Never dropped: at the right of the heading, or else under it. Each has several wordings. */
  notices: (string[] | undefined)[];
  /** At the right of the heading, if that is free and wide enough. */
  caption?: string[];
  /** A control at the far right. */
  action?: (room: Room) => Action;
};

function headerRow(header: Header, room: Room): StackNode | undefined {
  const { heading, link, caption } = header;
  const action = header.action?.(room);
  const width = room.width - (action ? action.width + SIDE_GAP : 0);
  const notices = header.notices.filter((notice) => !!notice);

  // At the usual text size a notice is worth a line of its own, to be given in full.
  const beside = notices[0]?.slice(0, room.step > 0 ? undefined : 1) ?? caption ?? [];
  // The longest name that leaves room for the note, or else the longest that fits alone.
  const pairs = heading.names.map((_, index) => {
    const name = headingText({ ...heading, names: heading.names.slice(index) }, room, width);
    return {
      name,
      note: oneLine(beside, DETAIL, room, width - widthOfText(name, room) - SIDE_GAP),
    };
  });
  const { name, note } = pairs.find((pair) => pair.note) ?? pairs[0];
  if (name.cut && !room.isLast) return undefined;
  const under = notices.slice(note ? 1 : 0).map((notice) => whole(notice, DETAIL, room, width));
  const title = note ? row([name, SPACER, note], { align: "center" }) : name;

  const text = heightOf(column([title, ...under], { gap: 1 }));
  const inner = Math.max(text, action ? heightOf(action.node) : 0);
  const top = room.margin - (action ? 4 : 1);
  const height = Math.max(link ? TARGET_HEIGHT : 0, top + Math.round(inner) + 5);
  const label = sentence([header.name, ...notices.map(([words]) => words), caption?.[0]]);
  const words = column([title, ...under], {
    gap: 1,
    height,
    padding: [top + Math.floor((inner - text) / 2), 0, 0, 0],
    link,
    label,
  });
  if (!action) return words;
  const { node, ...target } = action;
  const button = column([node], { ...target, height, padding: [top, 0, 0, 0] });
  return row([{ ...words, grow: true }, button], { gap: SIDE_GAP });
}

/** A header, and a body in the height that is left. */
export const listLayout =
  (header: Header, body: Layout): Layout =>
  (room) => {
    const top = headerRow(header, room);
    const height = top ? room.height - heightOf(top) : 0;
    const content = height > 0 ? body({ ...room, height }) : undefined;
    return content && column([top, content], { padding: [0, room.margin, 0, room.margin] });
  };

/** Rounds up, but not for the last digit of a sum of fractions. */
const wholePoints = (height: number): number => Math.ceil(height - 0.01);

export type Row = { content: FaceNode; link?: string; label: string };

/** Rows with the least height that each needs, and what is then left over: under 0, they overflow. */
export type MeasuredRows = { rows: Row[]; heights: number[]; spare: number };

/** A row's height takes in the gap or the margin under it, so that a thumb can hit all of it. */
export function measureRows(rows: Row[], room: Room, gap: number): MeasuredRows {
  const bottom = room.margin - 2;
  let spare = room.height;
  const heights = rows.map(({ content, link }, index) => {
    const own = wholePoints(heightOf(content)) + (index === rows.length - 1 ? bottom : gap);
    const height = Math.max(own, link ? TARGET_HEIGHT : 0);
    spare -= height;
    return height;
  });
  if (spare >= 0 || spare < -SQUEEZE || heights[rows.length - 1] + spare < TARGET_HEIGHT)
    return { rows, heights, spare };
  heights[rows.length - 1] += spare;
  return { rows, heights, spare: 0 };
}

export const ifFits = (measured: MeasuredRows | undefined): MeasuredRows | undefined =>
  measured && measured.spare >= 0 ? measured : undefined;

/** Sets rows larger, a point at a time, while they would leave the box loose and still fit. */
export function enlargeRows(
  first: MeasuredRows,
  most: number,
  enlarged: (points: number) => MeasuredRows | undefined,
): MeasuredRows {
  let best = first;
  for (let points = 1; points <= most && best.spare > EASY_GAP * (best.rows.length + 1); points++) {
    best = ifFits(enlarged(points)) ?? best;
  }
  return best;
}

/** Whether these rows, spread out, would still leave a band of a quarter of the box empty. */
export const isSparse = ({ rows, spare }: MeasuredRows, { box, margin }: Room): boolean =>
  spare / (rows.length + 1) + margin > box.height / 4;

/** Rows spread down the room. A list with nothing more to show stays together, at the top. */
export function spreadRows({ rows, heights, spare }: MeasuredRows, hasMore: boolean): StackNode {
  const gaps = rows.length - 1;
  if (gaps === 0 && hasMore) {
    const [{ content, link, label }] = rows;
    const height = heights[0] + spare;
    const bottom = Math.min(2 * SQUEEZE, Math.floor(height - heightOf(content)));
    return column([SPACER, content, SPACER], { height, padding: [0, 0, bottom, 0], link, label });
  }
  // A small face's header is not a target, so it ends close under its words.
  const top = rows[0].link ? 0 : Math.min(3, spare);
  const free = Math.max(0, spare - top - 2);
  const eased = Math.min(EASY_GAP, Math.floor(free / Math.max(1, gaps)));
  const left = free - eased * gaps;
  const share = hasMore && left > gaps + 4 ? Math.ceil(left / (gaps + 2)) : 0;
  const targets = rows.map(({ content, link, label }, index) => {
    const height = heights[index] + (index < gaps ? eased + share : 0);
    // A row that is lower than a target stands in the middle of it.
    const above = link ? Math.floor((TARGET_HEIGHT - 6 - heightOf(content)) / 2) : 0;
    return column([content], {
      height,
      padding: above > 0 ? [above, 0, 0, 0] : undefined,
      link,
      label,
    });
  });
  return column(targets, top + share > 0 ? { padding: [top + share, 0, 0, 0] } : {});
}
