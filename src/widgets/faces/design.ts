import type { Box } from "../boxes";
import type { Backdrop } from "./colors";
import type { Face, StackNode } from "./face";

/** Larger text adds the same points to every size, as Dynamic Type does. Past 10, nothing fits. */
const STEPS = [
  { fontScale: 1.75, step: 10 },
  { fontScale: 1.5, step: 8 },
  { fontScale: 1.35, step: 6 },
  { fontScale: 1.2, step: 4 },
  { fontScale: 1.1, step: 2 },
  { fontScale: 0, step: 0 },
];

/** A box at one text size. `width` is inside the margins; `height` is what is left to the bottom edge. */
export type Room = {
  box: Box;
  margin: number;
  width: number;
  height: number;
  /** The blank that a header leaves under its words. */
  gapAbove?: number;
  step: number;
  /** No smaller text size is left to try. */
  isLast: boolean;
};

/**
 * Lays out a face in a room, or gives nothing if even its barest form would not fit. A `link` on
 * the root becomes the face's own, for a design whose link depends on what there was room for.
 */
export type Layout = (room: Room) => StackNode | undefined;
export type Design = { link: string; label: string; backdrop?: Backdrop; layout: Layout };

/** The design at the resident's text size, or at the largest size below it that fits the box. */
export function fitDesign({ link, label, backdrop = "card", layout }: Design, box: Box): Face {
  const { height } = box;
  const side = Math.min(box.width, height);
  const margin = side >= 155 ? 14 : side >= 130 ? 12 : 10;
  const width = box.width - 2 * margin;
  for (const { fontScale, step } of STEPS) {
    if (box.fontScale < fontScale) continue;
    const root = layout({ box, margin, width, height, step, isLast: step === 0 });
    if (root)
      return { link: root.link ?? link, label, backdrop, root: { ...root, link: undefined } };
  }
  throw new Error("A design must give a layout at the last text size");
}
