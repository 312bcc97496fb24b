// The shape that most faces share: a header, and rows that fill the rest of the box.
import type { FaceTone } from "./colors";
import type { Layout, LayoutArea } from "./design";
import {
  column,
  heightOf,
  joinSentences,
  type Padding,
  row,
  SPACER,
  type StackNode,
  type TextNode,
} from "./face";
import {
  DETAIL_FONT,
  type Font,
  limitLines,
  oneLineText,
  uncutText,
  widthOfText,
  wrappedText,
} from "./typography";

/** The least height of anything that can be tapped. */
export const TARGET_HEIGHT = 36;
const SIDE_GAP = 8;
/** With more than this to spare around each row, a list looks loose, and is set larger. */
const LOOSE_GAP = 10;
/** The gap between the rows of a list that is too short to fill its box. */
const WIDEST_GAP = 15;
/** How much of the bottom margin the last row may take, if that lets it in. */
const MARGIN_ALLOWANCE = 4;

/** `names` go from longest to shortest. */
export type Heading = { names: string[]; tone: FaceTone };

export const headingFont = (tone: FaceTone): Font => ({ size: 11, weight: "bold", tone });

/** In capitals. A newsroom's long name is tried as it is written, and then cut. */
export function headingText(
  { names, tone }: Heading,
  area: LayoutArea,
  width = area.width,
): TextNode {
  const font = headingFont(tone);
  const shortest = names[names.length - 1];
  const wordings = [...names.map((name) => name.toUpperCase()), shortest];
  return (
    oneLineText(wordings, font, area, width) ??
    limitLines(wrappedText(shortest, font, area, width), 1)
  );
}

export type HeaderButton = { node: StackNode; width: number; link: string; label: string };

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
  button?: (area: LayoutArea) => HeaderButton;
};

function headerRow(
  header: Header,
  area: LayoutArea,
): { node: StackNode; gapUnder: number } | undefined {
  const { heading, link, caption } = header;
  const button = header.button?.(area);
  const width = area.width - (button ? button.width + SIDE_GAP : 0);
  const notices = header.notices.filter((notice) => !!notice);

  // At the default text size only a notice's full wording is tried here. If that is too wide, it
  // goes under the heading.
  const beside = notices[0]?.slice(0, area.extraPoints > 0 ? undefined : 1) ?? caption ?? [];
  // The longest name that leaves room for the note, or else the longest that fits alone.
  const pairs = heading.names.map((_, index) => {
    const name = headingText({ ...heading, names: heading.names.slice(index) }, area, width);
    return {
      name,
      note: oneLineText(beside, DETAIL_FONT, area, width - widthOfText(name, area) - SIDE_GAP),
    };
  });
  const { name, note } = pairs.find((pair) => pair.note) ?? pairs[0];
  if (name.cut && !area.isSmallestText) return undefined;
  const under = notices
    .slice(note ? 1 : 0)
    .map((notice) => uncutText(notice, DETAIL_FONT, area, width));
  const title = note ? row([name, SPACER, note], { align: "center" }) : name;

  const text = heightOf(column([title, ...under], { gap: 1 }));
  const inner = Math.max(text, button ? heightOf(button.node) : 0);
  const top = area.margin - (button ? 4 : 1);
  const height = Math.max(link ? TARGET_HEIGHT : 0, top + Math.round(inner) + 5);
  const label = joinSentences([
    header.name,
    ...notices.map((wordings) => wordings[0]),
    caption?.[0],
  ]);
  const words = column([title, ...under], {
    gap: 1,
    height,
    padding: [top + Math.floor((inner - text) / 2), 0, 0, 0],
    link,
    label,
  });
  const gapUnder = height - top - Math.round(inner);
  if (!button) return { node: words, gapUnder };
  const { node, ...target } = button;
  const side = column([node], { ...target, height, padding: [top, 0, 0, 0] });
  return { node: row([{ ...words, grow: true }, side], { gap: SIDE_GAP }), gapUnder };
}

/** A header, and a body in the height that is left. */
export const listLayout =
  (header: Header, body: Layout): Layout =>
  (area) => {
    const top = headerRow(header, area);
    if (!top) return undefined;
    const height = area.height - heightOf(top.node);
    const content = height > 0 ? body({ ...area, height, gapAbove: top.gapUnder }) : undefined;
    return content && column([top.node, content], { padding: [0, area.margin, 0, area.margin] });
  };

/** Rounds up, ignoring floating-point error. */
const wholePoints = (height: number): number => Math.ceil(height - 0.01);

export type Row = { content: StackNode; link?: string; label: string };

/** Rows with the least height that each needs, and what is then left over: under 0, they overflow. */
export type MeasuredRows = { rows: Row[]; heights: number[]; spare: number; gapAbove: number };

/** A row's height takes in the gap or the margin under it, so that a thumb can hit all of it. */
export function measureRows(rows: Row[], area: LayoutArea, gap: number): MeasuredRows {
  const bottom = area.margin - 2;
  const { gapAbove = 0 } = area;
  let spare = area.height;
  const heights = rows.map(({ content, link }, index) => {
    const own = wholePoints(heightOf(content)) + (index === rows.length - 1 ? bottom : gap);
    const height = Math.max(own, link ? TARGET_HEIGHT : 0);
    spare -= height;
    return height;
  });
  if (spare >= 0 || spare < -MARGIN_ALLOWANCE || heights[rows.length - 1] + spare < TARGET_HEIGHT)
    return { rows, heights, spare, gapAbove };
  heights[rows.length - 1] += spare;
  return { rows, heights, spare: 0, gapAbove };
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
  for (
    let points = 1;
    points <= most && best.spare > LOOSE_GAP * (best.rows.length + 1);
    points++
  ) {
    const larger = ifFits(enlarged(points));
    if (!larger) break;
    best = larger;
  }
  return best;
}

/** Whether these rows, spread out, would still leave a band of a quarter of the box empty. */
export const isSparse = ({ rows, spare }: MeasuredRows, { box, margin }: LayoutArea): boolean =>
  spare / (rows.length + 1) + margin > box.height / 4;

/**
 * Rows spread down the area, with even gaps. A list with nothing more to show stays together, at the
 * top. No row has a fixed height: a title often takes a line less than was estimated, which would
 * leave a hole under that row alone.
 */
export function spreadRows(measured: MeasuredRows, hasMore: boolean): StackNode {
  const { rows, heights, spare, gapAbove } = measured;
  const last = rows.length - 1;
  const height = heights.reduce((sum, one) => sum + one, spare);
  if (last === 0 && hasMore) {
    const [{ content, link, label }] = rows;
    const bottom = Math.min(2 * MARGIN_ALLOWANCE, Math.floor(height - heightOf(content)));
    return column([SPACER, content, SPACER], { height, padding: [0, 0, bottom, 0], link, label });
  }
  const under = rows.map(({ content }, index) => heights[index] - wholePoints(heightOf(content)));
  // The narrowest gaps widen first, the one under the header among them.
  const shortfall = (gap: number): number =>
    [gapAbove, ...under.slice(0, last)].reduce((sum, one) => sum + Math.max(0, gap - one), 0);
  let gap = WIDEST_GAP;
  while (gap > 0 && shortfall(gap) > spare) gap--;
  const children = rows.flatMap(({ content, link, label }, index) => {
    // A row that is lower than a target stands in the middle of it.
    const above = link ? Math.max(0, Math.floor((TARGET_HEIGHT - 6 - heightOf(content)) / 2)) : 0;
    const below = (index < last ? Math.max(gap, under[index]) : under[index]) - above;
    const padding: Padding = [above, 0, below, 0];
    const minHeight = link ? TARGET_HEIGHT : undefined;
    return [hasMore && SPACER, { ...content, padding, minHeight, link, label }];
  });
  const bottomShare = Math.floor((spare - shortfall(gap)) / (rows.length + 1));
  return column(children, { height, padding: [Math.max(0, gap - gapAbove), 0, bottomShare, 0] });
}
