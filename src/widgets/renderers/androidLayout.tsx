// The library calls these elements as plain functions, so React Compiler must leave them alone.
"use no memo";

import type { ReactElement } from "react";
import {
  FlexWidget,
  type FlexWidgetStyle,
  ImageWidget,
  type ImageWidgetSource,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from "react-native-android-widget";

import { HEADLINE_FONT, type Scheme } from "@/constants/theme";

import { faceColors, type Gradient } from "../faces/colors";
import {
  CARD_RADIUS,
  column,
  CSS_WEIGHTS,
  type Face,
  type FaceNode,
  type ImageNode,
  LINE_HEIGHT,
  row,
  spokenFace,
  type StackNode,
  type TextNode,
} from "../faces/face";
import { ALIGN_ITEMS, type Resources, TEXT_ALIGN } from "./flexStyles";
import { iconSvg } from "./iconSvg";

/** In ems: how far a TextView reaches above its first line and below its last, which is taken back. */
const FONT_PADDING = { sans: { top: 0.106, bottom: 0.021 }, serif: { top: 0.075, bottom: 0.068 } };

const linkProps = (uri?: string): object =>
  uri ? { clickAction: "OPEN_URI", clickActionData: { uri } } : {};

const verticalGradient = ([from, to]: Gradient): FlexWidgetStyle => ({
  backgroundGradient: { from, to, orientation: "TOP_BOTTOM" },
});

function drawImage(
  { file, aspect, width, height, radius }: ImageNode,
  folder: string,
): ReactElement {
  // The library stretches the file to this size before it crops, so it must be of the file's shape.
  const imageWidth = Math.max(width, height * aspect);
  // Local files work, though the type leaves them out.
  const image = (folder + file) as ImageWidgetSource;
  // The image's own radius would be cropped away with its sides.
  return (
    <FlexWidget style={{ width, height, borderRadius: radius, overflow: "hidden" }}>
      <ImageWidget
        image={image}
        imageWidth={imageWidth}
        imageHeight={imageWidth / aspect}
        resizeMode="cover"
        style={{ width, height }}
      />
    </FlexWidget>
  );
}

function drawText(node: TextNode, parent: StackNode, { tones }: Resources): ReactElement {
  const inRow = parent.is === "row";
  const padding = FONT_PADDING[node.serif ? "serif" : "sans"];
  return (
    <TextWidget
      text={node.text}
      maxLines={node.lines}
      truncate="END"
      // The face has already applied the system's text size.
      allowFontScaling={false}
      style={{
        width: inRow ? "wrap_content" : "match_parent",
        marginTop: -node.size * padding.top,
        marginBottom: -node.size * padding.bottom,
        fontSize: node.size,
        lineHeight: node.size * LINE_HEIGHT,
        fontFamily: node.serif && HEADLINE_FONT,
        fontWeight: CSS_WEIGHTS[node.serif ? "bold" : node.weight],
        color: tones[node.tone],
        textAlign: inRow ? "left" : TEXT_ALIGN[parent.align ?? "start"],
      }}
    />
  );
}

function stackStyle({ is, gap, align = "start", padding }: StackNode): FlexWidgetStyle {
  const [paddingTop, paddingRight, paddingBottom, paddingLeft] = padding ?? [];
  const inside = padding && { paddingTop, paddingRight, paddingBottom, paddingLeft };
  return { flexDirection: is, flexGap: gap, alignItems: ALIGN_ITEMS[align], ...inside };
}

function draw(node: FaceNode, parent: StackNode, resources: Resources): ReactElement {
  const { tones } = resources;
  switch (node.is) {
    case "spacer":
      return <FlexWidget style={{ flex: 1, width: 0, height: 0 }} />;
    case "bar": {
      const { width, height } = node;
      const paint = {
        backgroundColor: tones[node.tone],
        borderRadius: Math.min(width, height ?? width) / 2,
      };
      return <FlexWidget style={{ width, height: height ?? "match_parent", ...paint }} />;
    }
    case "image":
      return drawImage(node, resources.folder);
    case "icon": {
      const style = { width: node.size, height: node.size };
      return <SvgWidget svg={iconSvg(node.name, tones[node.tone])} style={style} />;
    }
    case "text":
      return drawText(node, parent, resources);
    default: {
      const { grow, width, height, minHeight, fill, shade, link, label } = node;
      if (minHeight) {
        // The library has no least height, so the stack stands beside an empty one of that height.
        const inner = { ...node, minHeight: undefined, link: undefined, grow: true } as const;
        const beside = column([], { width: 0, height: minHeight });
        return draw(row([beside, inner], { link, label }), parent, resources);
      }
      const fills = parent.is === "row" ? "wrap_content" : "match_parent";
      const style: FlexWidgetStyle = {
        ...stackStyle(node),
        ...(fill && { backgroundColor: tones[fill], borderRadius: (height ?? 0) / 2 }),
        ...(shade && verticalGradient(shade)),
        width: width ?? fills,
        height: height ?? "wrap_content",
        ...(grow && { flex: 1, [parent.is === "row" ? "width" : "height"]: 0 }),
      };
      return (
        <FlexWidget {...linkProps(link)} accessibilityLabel={link && label} style={style}>
          {node.children.map((child) => draw(child, node, resources))}
        </FlexWidget>
      );
    }
  }
}

/** Draws any face for Android, in both themes. `folder` is where the thumbnails are. */
export function androidLayout(face: Face, folder: string): Record<Scheme, ReactElement> {
  function themed(scheme: Scheme): ReactElement {
    const { background, tones } = faceColors(face.backdrop, scheme);
    const { root } = face;
    const card = {
      width: "match_parent",
      height: "match_parent",
      borderRadius: CARD_RADIUS,
    } as const;
    // TalkBack hears only links, so this one says all that is outside the others. It is not the
    // outermost element, whose label the library would set on two views, to be heard twice.
    const content = (
      <FlexWidget
        {...linkProps(face.link)}
        accessibilityLabel={spokenFace(face)}
        style={{ ...stackStyle(root), ...card }}
      >
        {root.children.map((child) => draw(child, root, { tones, folder }))}
      </FlexWidget>
    );
    return (
      <OverlapWidget style={{ ...card, ...verticalGradient(background), overflow: "hidden" }}>
        {root.photoBehind ? [drawImage(root.photoBehind, folder), content] : content}
      </OverlapWidget>
    );
  }
  return { light: themed("light"), dark: themed("dark") };
}
