import type { ReactElement } from "react";
import { Image, StyleSheet, Text, View } from "react-native";

import { glyphOf, ICON_FONT } from "@/constants/icons";
import type { Palette } from "@/constants/theme";

import type { Box } from "../boxes";
import {
  BAR_WIDTH,
  CSS_WEIGHTS,
  type Face,
  type FaceNode,
  IMAGE_RADIUS,
  leadingOf,
  type StackNode,
  textHeight,
} from "../faces/face";

const ACROSS = { start: "flex-start", center: "center", end: "flex-end" } as const;
const TEXT_ALIGN = { start: "left", center: "center", end: "right" } as const;

type Look = { colors: Palette; folder: string };

const Part = ({
  node,
  parent,
  look,
}: {
  node: FaceNode;
  parent: StackNode;
  look: Look;
}): ReactElement => {
  const { colors, folder } = look;
  switch (node.is) {
    case "spacer":
      return <View style={styles.grow} />;
    case "bar":
      return (
        <View style={[styles.bar, { height: node.height, backgroundColor: colors[node.tone] }]} />
      );
    case "image": {
      const size = { width: node.size, height: node.size, borderRadius: IMAGE_RADIUS };
      return <Image source={{ uri: folder + node.file }} style={size} />;
    }
    case "icon": {
      const font = { fontSize: node.size, lineHeight: node.size, color: colors[node.tone] };
      return (
        <Text allowFontScaling={false} style={[styles.icon, font]}>
          {glyphOf(node.name)}
        </Text>
      );
    }
    case "text":
      return (
        <Text
          allowFontScaling={false}
          numberOfLines={node.lines}
          style={{
            fontSize: node.size,
            lineHeight: node.style ? leadingOf(node.size) : textHeight(node.size, 1),
            marginVertical: node.style ? (textHeight(node.size, 1) - leadingOf(node.size)) / 2 : 0,
            fontWeight: CSS_WEIGHTS[node.weight],
            color: colors[node.tone],
            textAlign: parent.is === "row" ? "left" : TEXT_ALIGN[parent.align ?? "start"],
          }}
        >
          {node.text}
        </Text>
      );
    default: {
      const { is, gap, width, height, grow, align = "start" } = node;
      const layout = { flexDirection: is, gap, width, height, alignItems: ACROSS[align] };
      const stretches = is === "column" && align === "start";
      return (
        <View testID={node.link} style={[layout, grow && styles.grow, stretches && styles.stretch]}>
          {node.children.map((child, index) => (
            <Part key={index} node={child} parent={node} look={look} />
          ))}
        </View>
      );
    }
  }
};

/** Draws any face inside the app, as one picture. */
const FacePreview = ({ face, box, ...look }: { face: Face; box: Box } & Look): ReactElement => {
  const { root, padding } = face;
  const card = { width: box.width, height: box.height, backgroundColor: look.colors.card };
  return (
    <View
      accessible
      role="img"
      aria-label={face.label}
      testID={face.link}
      style={[styles.card, card, { padding, gap: root.gap }]}
    >
      {root.children.map((child, index) => (
        <Part key={index} node={child} parent={root} look={look} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: 22, overflow: "hidden" },
  grow: { flex: 1, minWidth: 0 },
  stretch: { alignItems: "stretch" },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
  icon: { fontFamily: ICON_FONT },
});

export default FacePreview;
