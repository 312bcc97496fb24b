import type { FaceTone } from "./colors";
import type { Room } from "./design";
import type { TextNode, Weight } from "./face";
import { linesNeeded, type Typeface, TYPEFACES, widthOf, wordsFit } from "./measure";

/** `size` is at the default text size. */
export type Font = { size: number; weight: Weight; tone: FaceTone; serif?: true };

export const DETAIL: Font = { size: 11, weight: "regular", tone: "soft" };

export const strong = (size: number, tone: FaceTone = "ink"): Font => ({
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

function typefaceOf({ serif, weight }: Font, { box }: Room): Typeface {
  const isBold = weight === "semibold" || weight === "bold";
  return TYPEFACES[box.platform][serif ? "serif" : isBold ? "bold" : "regular"];
}

function textNode(text: string, font: Font, size: number, lines: number): TextNode {
  const node: TextNode = { is: "text", text, size, weight: font.weight, tone: font.tone, lines };
  if (font.serif) node.serif = true;
  return node;
}

/** One line that the caller has made room for. */
export const line = (text: string, font: Font, room: Room): TextNode =>
  textNode(text, font, font.size + room.step, 1);

/** A large figure, which keeps its size whatever the text size. */
export const figure = (text: string, font: Font): TextNode => textNode(text, font, font.size, 1);

export const widthOfText = (node: TextNode, room: Room): number =>
  widthOf(node.text, typefaceOf(node, room), node.size);

export const breaksWords = (node: TextNode, room: Room, width: number): boolean =>
  !wordsFit(node.text, typefaceOf(node, room), node.size, width);

/** On as many lines as it needs. */
export function wrapped(text: string, font: Font, room: Room, width = room.width): TextNode {
  const size = font.size + room.step;
  return textNode(text, font, size, linesNeeded(text, typefaceOf(font, room), size, width));
}

export const cutTo = (node: TextNode, lines: number): TextNode =>
  node.lines <= lines ? node : { ...node, lines, cut: true };

/** The first of these wordings that fits on one line. */
export function oneLine(
  wordings: string[],
  font: Font,
  room: Room,
  width = room.width,
): TextNode | undefined {
  const size = font.size + room.step;
  const typeface = typefaceOf(font, room);
  const text = wordings.find((wording) => widthOf(wording, typeface, size) <= width);
  return text ? textNode(text, font, size, 1) : undefined;
}

/**
 * Text that must be shown whole: on one line if a wording allows, else the last one wrapped. Where
 * that would break a word it is endlessly tall, so that the layout gives way to a smaller size.
 */
export function whole(wordings: string[], font: Font, room: Room, width = room.width): TextNode {
  const single = oneLine(wordings, font, room, width);
  if (single) return single;
  const node = wrapped(wordings[wordings.length - 1], font, room, width);
  return !room.isLast && breaksWords(node, room, width) ? { ...node, lines: Infinity } : node;
}
