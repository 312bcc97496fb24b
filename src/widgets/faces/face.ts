// A face is all that a renderer needs: it draws the tree and holds no rule about content.
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { SkyIcon } from "@/src/data/weather/conditions";

export type Weight = "light" | "regular" | "semibold" | "bold";
export type Align = "start" | "center" | "end";
export type FaceIcon =
  SkyIcon | Extract<IconName, "news" | "trending" | "events" | "meetings" | "place" | "playCircle">;

/** Named as iOS names them, so that Dynamic Type gives the sizes that a face budgets for. */
export type TextStyle = "caption2" | "caption" | "footnote" | "subheadline";

export type TextNode = {
  is: "text";
  text: string;
  /** In points, already scaled. */
  size: number;
  /** Absent for a large figure, which keeps its size. */
  style?: TextStyle;
  weight: Weight;
  tone: Tone;
  lines: number;
  /** A title or a place may end in an ellipsis. All other text is whole. */
  mayCut?: true;
};

/** A row fills the width of the column that holds it. In a row, only `grow` takes spare width. */
export type StackNode = {
  is: "row" | "column";
  children: FaceNode[];
  gap?: number;
  /** Across the stack. */
  align?: Align;
  grow?: true;
  width?: number;
  height?: number;
  link?: string;
  /** What a screen reader says in place of the children. */
  label?: string;
};

export type FaceNode =
  | StackNode
  | TextNode
  | { is: "icon"; name: FaceIcon; size: number; tone: Tone }
  | { is: "image"; file: string; size: number }
  | { is: "bar"; height: number; tone: Tone }
  | { is: "spacer" };

export type Face = {
  /** Where a tap outside any row leads. */
  link: string;
  label: string;
  padding: number;
  /** How many points larger than usual the text is. */
  step: number;
  root: StackNode;
};

export const BAR_WIDTH = 3;
export const IMAGE_RADIUS = 8;
export const CSS_WEIGHTS = { light: "300", regular: "400", semibold: "600", bold: "700" } as const;

type Child = FaceNode | false | undefined;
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

/** The distance between lines: that of iOS's text styles, which the other renderers copy. */
export const leadingOf = (size: number): number => size + (size > 21 ? 6 : 5);

export const textHeight = (size: number, lines: number): number =>
  Math.ceil(size * 1.2) + (lines - 1) * leadingOf(size);

export function heightOf(node: FaceNode): number {
  switch (node.is) {
    case "text":
      return textHeight(node.size, node.lines);
    case "icon":
    case "image":
      return node.size;
    case "bar":
      return node.height;
    case "spacer":
      return 0;
    case "row":
      return node.children.reduce(
        (most, child) => Math.max(most, heightOf(child)),
        node.height ?? 0,
      );
    case "column": {
      const gaps = (node.gap ?? 0) * Math.max(0, node.children.length - 1);
      const content = node.children.reduce((sum, child) => sum + heightOf(child), gaps);
      return Math.max(content, node.height ?? 0);
    }
  }
}

export function nodesOf(node: FaceNode): FaceNode[] {
  return "children" in node ? [node, ...node.children.flatMap(nodesOf)] : [node];
}

/** A face's text and links in reading order. */
export function contentOf({ root, link }: Face): { text: string[]; links: string[] } {
  const nodes = nodesOf(root);
  return {
    text: nodes.flatMap((node) => (node.is === "text" ? node.text : [])),
    links: [link, ...nodes.flatMap((node) => ("link" in node && node.link) || [])],
  };
}
