// The two shapes that most faces share: a card about one thing, and a list under a header.
import type { Tone } from "@/constants/theme";

import {
  column,
  type FaceIcon,
  type FaceNode,
  heightOf,
  leadingOf,
  row,
  SPACER,
  type StackNode,
  type TextNode,
  textHeight,
} from "./face";
import { wordsFit } from "./measure";
import {
  CARD_TITLE,
  cuttable,
  DETAIL,
  fits,
  type Font,
  type Layout,
  oneLine,
  type Room,
  sizeOf,
  whole,
  widthOfNode,
} from "./typography";

const GAP = 4;

export type Heading = { icon: FaceIcon; tone: Tone; names: string[] };

/** The icon and the name in capitals; the name alone if both will not fit. */
export function header(
  { icon, tone, names }: Heading,
  room: Room,
  width = room.width,
): { node: StackNode; width: number } | undefined {
  const font: Font = { style: "caption2", weight: "bold", tone };
  const size = sizeOf(font, room) + 2;
  const beside = oneLine(names, font, room, width - size - GAP);
  const name = beside ?? oneLine(names, font, room, width);
  if (!name) return undefined;
  return {
    node: row([beside && { is: "icon", name: icon, size, tone }, name], {
      gap: GAP,
      align: "center",
    }),
    width: widthOfNode(name) + (beside ? size + GAP : 0),
  };
}

/** Each `string[]` is one line of text in several wordings, longest first. */
export type Card = {
  heading: Heading;
  /** In the accent colour, above the title. It is never dropped. */
  when?: string[];
  title: string;
  /** A message is shown whole, where a headline may be cut. */
  isMessage?: boolean;
  /** Under the title, and the first thing to be dropped. */
  place?: string;
  /** At the foot, and dropped from the last. */
  notes?: (string[] | { cut: string })[];
  /** At the very foot. It is never dropped. */
  stale?: string[];
};

export const cardLayout =
  (card: Card): Layout =>
  (room) => {
    const { width, height, last } = room;
    const font: Font = width < 110 ? { ...CARD_TITLE, style: "footnote" } : CARD_TITLE;
    const size = sizeOf(font, room);
    if (!last && !wordsFit(card.title, size, width)) return undefined;
    const title = card.isMessage
      ? whole([card.title], font, room)
      : cuttable(card.title, font, room, width, height > 150 ? 8 : 5);
    const accent: Font = { style: "footnote", weight: "semibold", tone: card.heading.tone };
    const when =
      card.when &&
      (oneLine(card.when, accent, room) ?? whole(card.when, { ...accent, style: "caption" }, room));
    const stale = card.stale && whole(card.stale, DETAIL, room);

    const sum = (...nodes: (FaceNode | undefined)[]): number =>
      nodes.reduce((total, node) => total + (node ? heightOf(node) + 1 : 0), 0);
    const linesOf = (least: number): number =>
      textHeight(size, card.isMessage ? title.lines : Math.min(title.lines, least));
    let spare = height - sum(when, stale) - 1;
    if (spare < linesOf(2) && !last) return undefined;

    // Each further part is added only while the title keeps enough lines to be understood.
    function add<T extends FaceNode>(node: T | undefined, keep: number, extra = 0): T | undefined {
      if (!node || spare - sum(node) - extra < linesOf(keep)) return undefined;
      spare -= sum(node) + extra;
      return node;
    }
    const top = add(header(card.heading, room)?.node, 2, 1);
    if (!top && !last) return undefined;
    const notes: TextNode[] = [];
    for (const note of card.notes ?? []) {
      const line =
        "cut" in note ? cuttable(note.cut, DETAIL, room, width, 1) : oneLine(note, DETAIL, room);
      if (!add(line, 3)) break;
      notes.push(line as TextNode);
    }
    const place = add(card.place ? cuttable(card.place, DETAIL, room, width, 1) : undefined, 3);
    const lines = 1 + Math.floor((spare - textHeight(size, 1)) / leadingOf(size));
    title.lines = Math.max(1, Math.min(title.lines, lines));

    // The header stands off from the rest as far as the title leaves room.
    const left = Math.max(0, spare - heightOf(title));
    const gap = top && column([], { width: 1, height: Math.min(3, left) });
    return column([top, gap, when, title, place, SPACER, ...notes, stale], { gap: 1 });
  };

export type ListFrame = {
  heading: Heading;
  link: string;
  label: string;
  caption?: string;
  /** A control at the right of the header. */
  action?: (room: Room) => { node: StackNode; width: number };
  stale?: string[];
};

/** A header, a body in whatever room is left, and the notes that the header had no room for. */
export const listLayout =
  (frame: ListFrame, body: Layout): Layout =>
  (room) => {
    const action = frame.action?.(room);
    const beside = room.width - (action ? action.width + 8 : 0);
    const top = header(frame.heading, room, beside);
    if (!top && !room.last) return undefined;
    const notes = [frame.caption ? [frame.caption] : undefined, frame.stale].filter((one) => !!one);
    const inHeader =
      notes[0] && oneLine(notes[0].slice(0, 2), DETAIL, room, beside - (top?.width ?? 0) - 12);
    const below = notes.slice(inHeader ? 1 : 0).map((note) => whole(note, DETAIL, room));
    const { link, label } = frame;
    const title = row([top?.node, SPACER, inHeader], { grow: true, align: "center", link, label });
    const head = row([title, action?.node], { gap: 8, align: "center" });

    const used = heightOf(head) + GAP + below.reduce((sum, note) => sum + heightOf(note) + GAP, 0);
    const content = body({ ...room, height: room.height - used });
    const root = content && column([head, content, ...below], { gap: GAP });
    return root && (room.last || fits(root, room)) ? root : undefined;
  };

/** Rows spread down the room. A short list keeps the spacing of a full one, and stays at the top. */
export function spread(rows: StackNode[], room: Room, options: { grow?: true } = {}): StackNode {
  const spare = room.height - rows.reduce((sum, one) => sum + heightOf(one), 0);
  const gap = Math.min(14, Math.floor(spare / Math.max(1, rows.length - 1)));
  return column(rows, { ...options, gap, height: room.height });
}

/** A tall Android widget has room for two more rows. */
export const rowLimit = (usual: number, room: Room): number => usual + (room.height > 135 ? 2 : 0);
