import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, Text, View, type ViewStyle } from "react-native";

import { HEADLINE_FONT, type Scheme } from "@/constants/theme";

import type { Box } from "../boxes";
import { type Color, faceColors, type Gradient } from "../faces/colors";
import {
  CARD_RADIUS,
  CSS_WEIGHTS,
  type Face,
  type FaceNode,
  joinSentences,
  LINE_HEIGHT,
  nodesOf,
  type StackNode,
} from "../faces/face";
import { ALIGN_ITEMS, type Resources, TEXT_ALIGN } from "./flexStyles";
import { iconSvg, svgUri } from "./iconSvg";

type PartProps = { node: FaceNode; parent: StackNode; resources: Resources };

function stackStyle(node: StackNode): ViewStyle {
  const { is, gap, width, height, minHeight, padding, align = "start" } = node;
  const [paddingTop, paddingRight, paddingBottom, paddingLeft] = padding ?? [];
  const alignItems = is === "column" && align === "start" ? "stretch" : ALIGN_ITEMS[align];
  const inside = { paddingTop, paddingRight, paddingBottom, paddingLeft };
  return { flexDirection: is, gap, width, height, minHeight, alignItems, ...inside };
}

/** The phones' SVG decoders need a colour's opacity given apart from it. */
const gradientStop = (color: Color, offset: number): string =>
  `<stop offset="${offset}" stop-color="${color.slice(0, 7)}" stop-opacity="${parseInt(color.slice(7) || "FF", 16) / 255}"/>`;

const gradientSvg = ([from, to]: Gradient): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 64 64" preserveAspectRatio="none"><linearGradient id="sky" x2="0" y2="1">${gradientStop(from, 0)}${gradientStop(to, 1)}</linearGradient><rect width="64" height="64" fill="url(#sky)"/></svg>`;

const GradientFill = ({ colors }: { colors: Gradient }): ReactElement => (
  <Image
    source={svgUri(gradientSvg(colors))}
    accessibilityLabel=""
    contentFit="fill"
    style={StyleSheet.absoluteFill}
  />
);

const Part = ({ node, parent, resources }: PartProps): ReactElement => {
  const { tones, folder } = resources;
  switch (node.is) {
    case "spacer":
      return <View style={styles.grow} />;
    case "bar": {
      const { width, height, tone } = node;
      const bar = { width, height, backgroundColor: tones[tone] };
      return <View style={[styles.capsule, bar, !height && styles.stretch]} />;
    }
    case "image": {
      const { file, width, height, radius } = node;
      return (
        <Image
          source={folder + file}
          accessibilityLabel=""
          style={{ width, height, borderRadius: radius }}
        />
      );
    }
    case "icon": {
      const source = svgUri(iconSvg(node.name, tones[node.tone]));
      return (
        <Image
          source={source}
          accessibilityLabel=""
          style={{ width: node.size, height: node.size }}
        />
      );
    }
    case "text":
      return (
        <Text
          allowFontScaling={false}
          numberOfLines={node.lines}
          style={{
            ...(node.serif
              ? { fontFamily: HEADLINE_FONT }
              : { fontWeight: CSS_WEIGHTS[node.weight] }),
            fontSize: node.size,
            lineHeight: node.size * LINE_HEIGHT,
            color: tones[node.tone],
            textAlign: parent.is === "row" ? "left" : TEXT_ALIGN[parent.align ?? "start"],
          }}
        >
          {node.text}
        </Text>
      );
    default: {
      const fill = node.fill && [styles.capsule, { backgroundColor: tones[node.fill] }];
      return (
        <View testID={node.link} style={[stackStyle(node), node.grow && styles.grow, fill]}>
          {node.shade && <GradientFill colors={node.shade} />}
          {node.children.map((child, index) => (
            <Part key={index} node={child} parent={node} resources={resources} />
          ))}
        </View>
      );
    }
  }
};

type Props = { face: Face; box: Box; scheme: Scheme; folder: string };

/** Draws any face inside the app, as one picture. */
const FacePreview = ({ face, box, scheme, folder }: Props): ReactElement => {
  const { root, backdrop } = face;
  const { background, tones } = faceColors(backdrop, scheme);
  const card = { width: box.width, height: box.height, backgroundColor: background[0] };
  const labels = nodesOf(root).map((node) => "label" in node && node.label);
  return (
    <View
      accessible
      role="img"
      aria-label={joinSentences([...new Set([face.label, ...labels])])}
      testID={face.link}
      style={[styles.card, card]}
    >
      {backdrop !== "card" && <GradientFill colors={background} />}
      {root.photoBehind && (
        <Image
          source={folder + root.photoBehind.file}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[stackStyle(root), styles.grow]}>
        {root.children.map((child, index) => (
          <Part key={index} node={child} parent={root} resources={{ tones, folder }} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: "hidden" },
  grow: { flex: 1, minWidth: 0 },
  stretch: { alignSelf: "stretch" },
  capsule: { borderRadius: 999 },
});

export default FacePreview;
