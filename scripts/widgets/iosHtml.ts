// Draws a SwiftUI tree as HTML: a model of SwiftUI's layout, for the few views that faces use.
import { glyphOf } from "@/constants/icons";
import type { Box } from "@/src/widgets/boxes";
import { CSS_WEIGHTS, type FaceIcon, type Weight } from "@/src/widgets/faces/face";

import { childrenOf, type IosNode, modifierOf } from "./iosRuntime";
import { card, div, icon, type Style, text } from "./page";

const TYPE_SIZES = ["large", "xLarge", "xxLarge", "xxxLarge", "accessibility1"];
/** Dynamic Type's size and leading for each style, at each of the sizes above. */
// prettier-ignore
const TYPE: Record<string, number[][]> = {
  caption2: [[11, 13], [13, 18], [15, 20], [17, 22], [20, 25]],
  caption: [[12, 16], [14, 19], [16, 21], [18, 23], [22, 28]],
  footnote: [[13, 18], [15, 20], [17, 22], [19, 24], [23, 29]],
  subheadline: [[15, 20], [17, 22], [19, 24], [21, 26], [25, 31]],
};
const LINE = 1.193;

/** SF Symbols exist only on Apple's systems, so the nearest Material icon stands in. */
const SYMBOLS: Record<string, FaceIcon> = {
  newspaper: "news",
  "chart.line.uptrend.xyaxis": "trending",
  calendar: "events",
  "building.columns": "meetings",
  "mappin.and.ellipse": "place",
  "play.circle.fill": "playCircle",
  "sun.max": "clear",
  "moon.stars": "clearNight",
  "cloud.sun": "partlyCloudy",
  "cloud.moon": "partlyCloudyNight",
  cloud: "overcast",
  "cloud.fog": "fog",
  "cloud.drizzle": "drizzle",
  "cloud.sleet": "freezing",
  "cloud.heavyrain": "rain",
  "cloud.rain": "showers",
  "cloud.snow": "snow",
  "cloud.bolt.rain": "thunder",
};
const ALIGN: Record<string, string> = { center: "center", trailing: "end", bottom: "end" };

function colorOf(node: IosNode): string | undefined {
  const paint = modifierOf(node, "foregroundStyle");
  if (!paint) return undefined;
  return (
    JSON.stringify(paint).match(/#[0-9a-f]{6}/i)?.[0] ??
    (JSON.stringify(paint).includes("secondary") ? "#ffffffa8" : "#fff")
  );
}

function draw(node: IosNode, inRow: boolean, typeSize: number, fills = false): string {
  const { props } = node;
  const frames = props.modifiers?.filter(({ $type }) => $type === "frame") ?? [];
  const { width, height, maxWidth, maxHeight } = Object.assign({}, ...frames);
  switch (node.type) {
    case "LinkView":
      return draw(childrenOf(node)[0], inRow, typeSize);
    case "SpacerView":
      return div("spacer", { flex: "1 0 0" });
    case "RoundedRectangleView":
      return div("bar", {
        width,
        height,
        background: colorOf(node),
        "border-radius": props.cornerRadius,
      });
    case "ImageView":
      return props.systemName
        ? icon(glyphOf(SYMBOLS[props.systemName] ?? "unknown"), width, colorOf(node))
        : div("photo", {
            width,
            height,
            "border-radius": modifierOf(node, "clipShape")?.cornerRadius,
          });
    case "TextView": {
      const font = modifierOf(node, "font");
      const [size, leading] = TYPE[font?.textStyle]?.[typeSize] ?? [font?.size, font?.size * LINE];
      return text(props.text, modifierOf(node, "lineLimit")?.limit ?? 99, {
        "font-size": size,
        "line-height": leading,
        "font-weight": CSS_WEIGHTS[font?.weight as Weight],
        // San Francisco's own tracking is this much tighter than Inter's.
        "letter-spacing": "-0.01em",
        "margin-block": (size * LINE - leading) / 2,
        "text-align": ALIGN[modifierOf(node, "multilineTextAlignment")?.alignment],
        "max-width": "100%",
        color: colorOf(node),
      });
    }
    case "HStackView":
    case "VStackView": {
      const isRow = node.type === "HStackView";
      const style: Style = {
        "flex-direction": isRow ? "row" : "column",
        "align-items": ALIGN[props.alignment] ?? "start",
        gap: props.spacing,
        width: width ?? (!!maxWidth && !inRow && "100%"),
        height: height ?? ((fills || !!maxHeight) && "100%"),
        flex: !!maxWidth && inRow && "1 1 0",
        padding: modifierOf(node, "padding")?.all,
      };
      const children = childrenOf(node).map((child) => draw(child, isRow, typeSize, !!maxHeight));
      return div("stack", style, children.join(""));
    }
    default:
      throw new Error(`No drawing for ${node.type}`);
  }
}

export function iosHtml(tree: IosNode, box: Box, tinted = false): string {
  const typeSize = Math.max(0, TYPE_SIZES.indexOf(modifierOf(tree, "dynamicTypeSize")?.max));
  const own = JSON.stringify(modifierOf(tree, "containerBackground")).match(/#[0-9a-f]{6}/i)?.[0];
  const style = {
    width: "100%",
    background: tinted ? "#0006" : own,
    filter: tinted && "grayscale(1)",
  };
  return card(box, "inter", div("ground", style, draw(tree, false, typeSize)));
}
