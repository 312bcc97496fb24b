// Faces as the iOS layout reads them. With their field names, 36 hours of weather would use up a
// timeline's room and leave none for the days after, so the commonest nodes are lists.
import type { Scheme } from "@/constants/theme";

import type { WidgetSize } from "../boxes";
import {
  type Backdrop,
  type FaceColors,
  faceColors,
  type FaceTone,
  ICON_COLORS,
} from "../faces/colors";
import {
  type BarNode,
  type Face,
  type FaceIcon,
  type FaceNode,
  type ImageNode,
  spokenFace,
  type StackNode,
  type Weight,
} from "../faces/face";

export type PackedOptions = Omit<StackNode, "is" | "children">;
export type PackedStack = [is: StackNode["is"], children: PackedNode[], options: PackedOptions];
export type PackedNode =
  | PackedStack
  | [
      is: "text" | "serif",
      text: string,
      size: number,
      weight: Weight,
      tone: FaceTone,
      lines: number,
    ]
  | [is: "icon", name: FaceIcon, size: number, tone: FaceTone]
  | [is: "image", node: ImageNode]
  | [is: "bar", node: BarNode]
  | [is: "spacer"];
export type PackedFace = { link: string; root: PackedStack; label?: string };

export type Faces = Record<WidgetSize, Face>;
type PackedFaces = Record<WidgetSize, PackedFace>;

export type PackedEntry = {
  faces: PackedFaces;
  /** For a tinted home screen, where the faces differ. */
  tinted?: PackedFaces;
  /** Only the tones that the faces use. */
  colors: Record<Scheme, FaceColors>;
  iconColors: typeof ICON_COLORS;
};

function pack(node: FaceNode, tones: Set<FaceTone>, hasLabels: boolean): PackedNode {
  if ("tone" in node) tones.add(node.tone);
  switch (node.is) {
    case "text":
      return [
        node.serif ? "serif" : "text",
        node.text,
        node.size,
        node.weight,
        node.tone,
        node.lines,
      ];
    case "icon":
      return [node.is, node.name, node.size, node.tone];
    case "image":
      return [node.is, node];
    case "bar":
      return [node.is, node];
    case "spacer":
      return [node.is];
    default: {
      if (node.fill) tones.add(node.fill);
      const children = node.children.map((child) => pack(child, tones, hasLabels));
      const options: Partial<StackNode> = { ...node };
      // JSON leaves out what is undefined.
      options.is = options.children = undefined;
      if (!hasLabels) options.label = undefined;
      return [node.is, children, options];
    }
  }
}

function colorsOf(backdrop: Backdrop, scheme: Scheme, used: Set<FaceTone>): FaceColors {
  const { background, tones } = faceColors(backdrop, scheme);
  const kept = {} as FaceColors["tones"];
  used.forEach((tone) => (kept[tone] = tones[tone]));
  return { background, tones: kept };
}

export function packFaces(faces: Faces, tinted?: Faces): string {
  const tones = new Set<FaceTone>();
  // A small widget is one stop for VoiceOver, and a medium one has a stop for each part.
  const both = ({ small, medium }: Faces): PackedFaces => ({
    small: {
      link: small.link,
      label: spokenFace(small),
      root: pack(small.root, tones, false) as PackedStack,
    },
    medium: { link: medium.link, root: pack(medium.root, tones, true) as PackedStack },
  });
  const packed = { faces: both(faces), tinted: tinted && both(tinted) };
  const { backdrop } = faces.medium;
  const colors = {
    light: colorsOf(backdrop, "light", tones),
    dark: colorsOf(backdrop, "dark", tones),
  };
  return JSON.stringify({ ...packed, colors, iconColors: ICON_COLORS } satisfies PackedEntry);
}
