// Makes the text nodes of a face, measured for its area.
import type { FaceTone } from "./colors";
import type { LayoutArea } from "./design";
import type { TextNode, Weight } from "./face";
import { linesNeeded, type Typeface, TYPEFACES, widthOf, wordsFit } from "./measure";

/** `size` is at the default text size. */
export type Font = { size: number; weight: Weight; tone: FaceTone; serif?: true };

export const DETAIL_FONT: Font = { size: 11, weight: "regular", tone: "soft" };

export const semiboldFont = (size: number, tone: FaceTone = "ink"): Font => ({
  size,
  weight: "semibold",
  tone,
});

export const headlineFont = (size: number): Font => ({
  size,
  weight: "semibold",
  tone: "ink",
  serif: true,
});

function typefaceOf({ serif, weight }: Font, { box }: LayoutArea): Typeface {
  const isBold = weight === "semibold" || weight === "bold";
  return TYPEFACES[box.platform][serif ? "serif" : isBold ? "bold" : "regular"];
}

function textNode(text: string, font: Font, size: number, lines: number): TextNode {
  const node: TextNode = { is: "text", text, size, weight: font.weight, tone: font.tone, lines };
  if (font.serif) node.serif = true;
  return node;
}

/** One line that the caller has made room for. */
export const unmeasuredText = (text: string, font: Font, area: LayoutArea): TextNode =>
  textNode(text, font, font.size + area.extraPoints, 1);

/** A large figure, which keeps its size whatever the text size. */
export const fixedSizeText = (text: string, font: Font): TextNode =>
  textNode(text, font, font.size, 1);

export const widthOfText = (node: TextNode, area: LayoutArea): number =>
  widthOf(node.text, typefaceOf(node, area), node.size);

export const breaksWords = (node: TextNode, area: LayoutArea, width: number): boolean =>
  !wordsFit(node.text, typefaceOf(node, area), node.size, width);

/** On as many lines as it needs. */
export function wrappedText(
  text: string,
  font: Font,
  area: LayoutArea,
  width = area.width,
): TextNode {
  const size = font.size + area.extraPoints;
  return textNode(text, font, size, linesNeeded(text, typefaceOf(font, area), size, width));
}

export const limitLines = (node: TextNode, lines: number): TextNode =>
  node.lines <= lines ? node : { ...node, lines, cut: true };

/** The first of these wordings that fits on one line. */
export function oneLineText(
  wordings: string[],
  font: Font,
  area: LayoutArea,
  width = area.width,
): TextNode | undefined {
  const size = font.size + area.extraPoints;
  const typeface = typefaceOf(font, area);
  const text = wordings.find((wording) => widthOf(wording, typeface, size) <= width);
  return text ? textNode(text, font, size, 1) : undefined;
}

/**
 * Text that must be shown whole: on one line if a wording fits, else the last one wrapped. If that
 * would break a word, `lines` is `Infinity`, so that the layout fails and a smaller size is tried.
 */
export function uncutText(
  wordings: string[],
  font: Font,
  area: LayoutArea,
  width = area.width,
): TextNode {
  const single = oneLineText(wordings, font, area, width);
  if (single) return single;
  const node = wrappedText(wordings[wordings.length - 1], font, area, width);
  return !area.isSmallestText && breaksWords(node, area, width)
    ? { ...node, lines: Infinity }
    : node;
}
