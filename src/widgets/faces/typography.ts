import type { Tone } from "@/constants/theme";

import type { Box } from "../boxes";
import {
  type Face,
  heightOf,
  type StackNode,
  type TextNode,
  type TextStyle,
  type Weight,
} from "./face";
import { linesNeeded, widthOf, wordsFit } from "./measure";

const SIZES: Record<TextStyle, number> = {
  caption2: 11,
  caption: 12,
  footnote: 13,
  subheadline: 15,
};

/** Dynamic Type adds the same points to each small style. Past the first of these, nothing fits. */
const STEPS = [
  { fontScale: 1.75, step: 10 },
  { fontScale: 1.35, step: 6 },
  { fontScale: 1.2, step: 4 },
  { fontScale: 1.1, step: 2 },
  { fontScale: 0, step: 0 },
];

/** The room inside a box's padding, at one text size. `last` says that no smaller one is left. */
export type Room = { width: number; height: number; step: number; last: boolean };

export type Font = { style: TextStyle; weight: Weight; tone: Tone };

export const DETAIL: Font = { style: "caption2", weight: "regular", tone: "soft" };
export const ROW_TITLE: Font = { style: "footnote", weight: "semibold", tone: "ink" };
export const CARD_TITLE: Font = { style: "subheadline", weight: "semibold", tone: "ink" };

export const sizeOf = (font: Font, { step }: Room): number => SIZES[font.style] + step;

function node(text: string, font: Font, room: Room, lines: number): TextNode {
  const { style, weight, tone } = font;
  return { is: "text", text, size: sizeOf(font, room), style, weight, tone, lines };
}

/** A title or a place, cut off after `most` lines. */
export function cuttable(
  text: string,
  font: Font,
  room: Room,
  width: number,
  most: number,
): TextNode {
  const made = node(text, font, room, Math.min(most, linesNeeded(text, sizeOf(font, room), width)));
  made.mayCut = true;
  return made;
}

/** The first of these wordings that fits on one line. */
export function oneLine(
  wordings: string[],
  font: Font,
  room: Room,
  width = room.width,
): TextNode | undefined {
  const size = sizeOf(font, room);
  const text = wordings.find((wording) => widthOf(wording, size) <= width);
  return text ? node(text, font, room, 1) : undefined;
}

/** Text that must be shown whole: on one line if a wording allows, else the last one wrapped. */
export function whole(wordings: string[], font: Font, room: Room, width = room.width): TextNode {
  const single = oneLine(wordings, font, room, width);
  if (single) return single;
  const text = wordings[wordings.length - 1];
  const size = sizeOf(font, room);
  const fits = room.last || wordsFit(text, size, width);
  return node(text, font, room, fits ? linesNeeded(text, size, width) : Infinity);
}

export const figure = (text: string, size: number, weight: Weight, tone: Tone): TextNode => ({
  is: "text",
  text,
  size,
  weight,
  tone,
  lines: 1,
});

export const widthOfNode = ({ text, size }: TextNode): number => widthOf(text, size);

export const fits = (root: StackNode, room: Room): boolean => heightOf(root) <= room.height;

/** Lays out a face in a room, or gives nothing if even its barest form would not fit. */
export type Layout = (room: Room) => StackNode | undefined;
export type Design = { link: string; label: string; layout: Layout };

/** The design at the resident's text size, or at the largest size below it that fits the box. */
export function fitDesign({ link, label, layout }: Design, box: Box): Face {
  const side = Math.min(box.width, box.height);
  const padding = side >= 155 ? 14 : side >= 141 ? 12 : 10;
  const [width, height] = [box.width - 2 * padding, box.height - 2 * padding];
  for (const { fontScale, step } of STEPS) {
    const root = box.fontScale >= fontScale && layout({ width, height, step, last: step === 0 });
    if (root) return { link, label, padding, step, root };
  }
  throw new Error("A design must give a layout at the last text size");
}
