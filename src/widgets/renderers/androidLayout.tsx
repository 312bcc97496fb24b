// The library calls these elements as plain functions, so React Compiler must leave them alone.
"use no memo";

import type { ReactElement } from "react";
import {
  FlexWidget,
  ImageWidget,
  type ImageWidgetSource,
  TextWidget,
} from "react-native-android-widget";

import { glyphOf, ICON_FONT } from "@/constants/icons";
import { type Palette, palettes } from "@/constants/theme";

import {
  BAR_WIDTH,
  CSS_WEIGHTS,
  type Face,
  type FaceNode,
  IMAGE_RADIUS,
  leadingOf,
  type StackNode,
} from "../faces/face";

const CARD_RADIUS = 22;
/** A TextView keeps this much of an em free above its first line, and a little below its last. */
const FONT_PADDING = { top: 0.13, bottom: 0.02 };
const ACROSS = { start: "flex-start", center: "center", end: "flex-end" } as const;
const TEXT_ALIGN = { start: "left", center: "center", end: "right" } as const;

const opens = (uri?: string): object =>
  uri ? { clickAction: "OPEN_URI", clickActionData: { uri } } : {};

function draw(node: FaceNode, parent: StackNode, colors: Palette, folder: string): ReactElement {
  const inRow = parent.is === "row";
  switch (node.is) {
    case "spacer":
      return <FlexWidget style={{ flex: 1, width: 0, height: 0 }} />;
    case "bar": {
      const look = { backgroundColor: colors[node.tone], borderRadius: BAR_WIDTH / 2 };
      return <FlexWidget style={{ width: BAR_WIDTH, height: node.height, ...look }} />;
    }
    case "image": {
      const { size } = node;
      // Local files work, though the type leaves them out.
      const image = (folder + node.file) as ImageWidgetSource;
      const sizes = { imageWidth: size, imageHeight: size, style: { width: size, height: size } };
      return <ImageWidget image={image} radius={IMAGE_RADIUS} {...sizes} />;
    }
    case "icon": {
      // IconWidget would scale with the system's text size, which the face has already applied.
      const { size } = node;
      const font = { fontFamily: ICON_FONT, fontSize: size, color: colors[node.tone] };
      const style = { ...font, width: size, height: size };
      return <TextWidget text={glyphOf(node.name)} allowFontScaling={false} style={style} />;
    }
    case "text":
      return (
        <TextWidget
          text={node.text}
          maxLines={node.lines}
          truncate="END"
          allowFontScaling={false}
          style={{
            width: inRow ? "wrap_content" : "match_parent",
            marginTop: -node.size * FONT_PADDING.top,
            marginBottom: -node.size * FONT_PADDING.bottom,
            fontSize: node.size,
            lineHeight: leadingOf(node.size),
            fontWeight: CSS_WEIGHTS[node.weight],
            color: colors[node.tone],
            textAlign: inRow ? "left" : TEXT_ALIGN[parent.align ?? "start"],
          }}
        />
      );
    default:
      return (
        <FlexWidget
          {...opens(node.link)}
          accessibilityLabel={node.link && node.label}
          style={{
            flexDirection: node.is,
            flexGap: node.gap,
            alignItems: ACROSS[node.align ?? "start"],
            flex: node.grow && 1,
            width: node.grow ? 0 : (node.width ?? (inRow ? "wrap_content" : "match_parent")),
            height: node.height ?? "wrap_content",
          }}
        >
          {node.children.map((child) => draw(child, node, colors, folder))}
        </FlexWidget>
      );
  }
}

/** Draws any face for Android, in both themes. `folder` is where the thumbnails are. */
export function androidLayout(face: Face, folder: string): Record<"light" | "dark", ReactElement> {
  const themed = (colors: Palette): ReactElement => (
    <FlexWidget
      {...opens(face.link)}
      accessibilityLabel={face.label}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: face.padding,
        flexGap: face.root.gap,
        backgroundColor: colors.card,
        borderRadius: CARD_RADIUS,
      }}
    >
      {face.root.children.map((child) => draw(child, face.root, colors, folder))}
    </FlexWidget>
  );
  return { light: themed(palettes.light), dark: themed(palettes.dark) };
}
