// Fits a widget's design to its box, by trying text sizes from the resident's downwards.
import type { Box } from "../boxes";
import type { Backdrop } from "./colors";
import type { Face, StackNode } from "./face";

/** Larger text adds the same points to every size, as Dynamic Type does. Past 10, nothing fits. */
const TEXT_SIZES = [
  { fontScale: 1.75, extraPoints: 10 },
  { fontScale: 1.5, extraPoints: 8 },
  { fontScale: 1.35, extraPoints: 6 },
  { fontScale: 1.2, extraPoints: 4 },
  { fontScale: 1.1, extraPoints: 2 },
  { fontScale: 0, extraPoints: 0 },
];

/** A box at one text size. `width` is inside the margins; `height` is what is left to the bottom edge. */
export type LayoutArea = {
  box: Box;
  margin: number;
  width: number;
  height: number;
  /** The blank that a header leaves under its words. */
  gapAbove?: number;
  /** What the resident's text size adds to every font's size. */
  extraPoints: number;
  /** No smaller text size is left to try. */
  isSmallestText: boolean;
};

/**
 * Lays out a face in an area, or returns nothing if it cannot fit. A `link` on the root replaces
 * the design's, for a face whose link depends on which rows fit.
 */
export type Layout = (area: LayoutArea) => StackNode | undefined;
/** A widget at one moment, before it is fitted to a box. `link` and `label` are as in `Face`. */
export type Design = { link: string; label: string; backdrop?: Backdrop; layout: Layout };

/** The design at the resident's text size, or at the largest size below it that fits the box. */
export function fitDesign({ link, label, backdrop = "card", layout }: Design, box: Box): Face {
  const { height } = box;
  const side = Math.min(box.width, height);
  const margin = side >= 155 ? 14 : side >= 130 ? 12 : 10;
  const width = box.width - 2 * margin;
  for (const { fontScale, extraPoints } of TEXT_SIZES) {
    if (box.fontScale < fontScale) continue;
    const isSmallestText = extraPoints === 0;
    const root = layout({ box, margin, width, height, extraPoints, isSmallestText });
    if (root)
      return { link: root.link ?? link, label, backdrop, root: { ...root, link: undefined } };
  }
  throw new Error("A design must give a layout at the last text size");
}
