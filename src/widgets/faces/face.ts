// A face is all that a renderer needs: it draws the tree and holds no rule about content.
import { joinParts } from "@/src/data/text/text";
import type { SkyIcon } from "@/src/data/weather/conditions";

import type { Backdrop, FaceTone, Gradient } from "./colors";

export type Weight = "light" | "regular" | "semibold" | "bold";
export type Align = "start" | "center" | "end";
export type FaceIcon =
  SkyIcon | "sunrise" | "sunset" | "news" | "trending" | "events" | "meetings" | "play";
export type Padding = [top: number, right: number, bottom: number, left: number];

/** Text that stands directly in a row is one whole line. Text that wraps or is cut is in a column. */
export type TextNode = {
  is: "text";
  text: string;
  /** In points, with the resident's text size already applied. */
  size: number;
  weight: Weight;
  tone: FaceTone;
  lines: number;
  serif?: true;
  /** It needs more than its lines, and ends in an ellipsis. Only a title, name or place may. */
  cut?: true;
};

/**
 * A stack fills the width of the column that holds it. `grow` takes the spare width of a row, or the
 * spare height of a column, where it must hold a spacer.
 */
export type StackNode = {
  is: "row" | "column";
  children: FaceNode[];
  gap?: number;
  /** Across the stack. */
  align?: Align;
  grow?: true;
  /** With the padding. */
  width?: number;
  height?: number;
  minHeight?: number;
  padding?: Padding;
  /** A capsule behind the children. It needs a `height`. */
  fill?: FaceTone;
  /** A translucent gradient behind the children. */
  shade?: Gradient;
  /** On a face's root only: a photo that covers the whole widget. */
  photoBehind?: ImageNode;
  link?: string;
  /** What a screen reader says in place of the children. */
  label?: string;
};

/** The file covers the box, and is cropped to it. `aspect` is the file's own width over height. */
export type ImageNode = {
  is: "image";
  file: string;
  aspect: number;
  width: number;
  height: number;
  radius: number;
  /** From edge to edge of the widget, which on iOS may be wider than its box. */
  isFullWidth?: true;
};

/** A capsule. Without a `height` it is as tall as its row. */
export type BarNode = { is: "bar"; width: number; height?: number; tone: FaceTone };
export type IconNode = { is: "icon"; name: FaceIcon; size: number; tone: FaceTone };
export type FaceNode = StackNode | TextNode | IconNode | ImageNode | BarNode | { is: "spacer" };

export type Face = {
  /** Where a tap outside any other link leads. */
  link: string;
  /** The widget's name. */
  label: string;
  backdrop: Backdrop;
  /** A column as large as the box. */
  root: StackNode;
};

export const CARD_RADIUS = 22;
/** In ems: the line of San Francisco and New York, which the other renderers copy. */
export const LINE_HEIGHT = 1.2;
export const CSS_WEIGHTS = { light: "300", regular: "400", semibold: "600", bold: "700" } as const;

export type Child = FaceNode | false | undefined;
type StackOptions = Omit<StackNode, "is" | "children">;

export const SPACER: FaceNode = { is: "spacer" };

const stack =
  (is: StackNode["is"]) =>
  (children: Child[], options?: StackOptions): StackNode => ({
    is,
    children: children.filter(Boolean) as FaceNode[],
    ...options,
  });

export const row = stack("row");
export const column = stack("column");

export const icon = (name: FaceIcon, size: number, tone: FaceTone = "ink"): IconNode => ({
  is: "icon",
  name,
  size,
  tone,
});

export const textHeight = (size: number, lines = 1): number => size * LINE_HEIGHT * lines;

/** The height that a node takes: its own, or its content's if that is more. */
export function heightOf(node: FaceNode): number {
  switch (node.is) {
    case "text":
      return textHeight(node.size, node.lines);
    case "icon":
      return node.size;
    case "image":
    case "bar":
      return node.height ?? 0;
    case "spacer":
      return 0;
    default: {
      // A timeline calls this thousands of times, and Hermes is slow at iterators and `Math.max`.
      const { children, padding } = node;
      const isRow = node.is === "row";
      let height = isRow || !children.length ? 0 : (node.gap ?? 0) * (children.length - 1);
      for (let index = 0; index < children.length; index++) {
        const own = heightOf(children[index]);
        if (!isRow) height += own;
        else if (own > height) height = own;
      }
      if (padding) height += padding[0] + padding[2];
      const least = node.height ?? node.minHeight ?? 0;
      return least > height ? least : height;
    }
  }
}

export function nodesOf(node: FaceNode, found: FaceNode[] = []): FaceNode[] {
  found.push(node);
  if (node.is !== "row" && node.is !== "column") return found;
  if (node.photoBehind) found.push(node.photoBehind);
  for (let index = 0; index < node.children.length; index++) nodesOf(node.children[index], found);
  return found;
}

export const joinSentences = (parts: (string | false | undefined)[]): string =>
  joinParts(parts, ". ");

/** The widget's name, then all that it says outside its links. */
export const spokenFace = ({ label, root }: Face): string =>
  joinSentences([
    label,
    ...nodesOf(root).map((node) => "label" in node && !node.link && node.label),
  ]);

/** A face's text and links in reading order. */
export function contentOf({ root, link }: Face): { text: string[]; links: string[] } {
  const nodes = nodesOf(root);
  return {
    text: nodes.flatMap((node) => (node.is === "text" ? node.text : [])),
    links: [link, ...nodes.flatMap((node) => ("link" in node && node.link) || [])],
  };
}
