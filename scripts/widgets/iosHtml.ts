// Draws a SwiftUI tree as HTML: a model of SwiftUI's layout, for the few views that faces use.
import type { Box } from "@/src/widgets/boxes";
import { CSS_WEIGHTS, type FaceIcon, type Weight } from "@/src/widgets/faces/face";
import { NEW_YORK_TRACKING } from "@/src/widgets/faces/measure";
import { iconSvg, svgUri } from "@/src/widgets/renderers/iconSvg";

import { childrenOf, type IosNode, type Modifier, modifierOf } from "./iosRuntime";
import { card, div, photo, pixels, type Style, text } from "./page";

/** In ems, for San Francisco and New York alike. */
const LINE = 1.193;

/** SF Symbols exist only on Apple's systems, so the outline of our own drawing stands in. */
const SYMBOLS: Record<string, FaceIcon> = {
  newspaper: "news",
  "chart.line.uptrend.xyaxis": "trending",
  calendar: "events",
  "building.columns": "meetings",
  "play.fill": "play",
  "sun.max.fill": "clear",
  "moon.fill": "clearNight",
  "cloud.sun.fill": "partlyCloudy",
  "cloud.moon.fill": "partlyCloudyNight",
  "cloud.fill": "overcast",
  "cloud.fog.fill": "fog",
  "cloud.drizzle.fill": "drizzle",
  "cloud.sleet.fill": "freezing",
  "cloud.heavyrain.fill": "rain",
  "cloud.rain.fill": "showers",
  "cloud.snow.fill": "snow",
  "cloud.bolt.fill": "thunder",
  "sunrise.fill": "sunrise",
  "sunset.fill": "sunset",
  "thermometer.medium": "unknown",
};
const ALIGN: Record<string, string> = { center: "center", trailing: "end", bottom: "end" };
const TINTS: Record<string, string> = {
  primary: "#fff",
  secondary: "#ffffffb8",
  tertiary: "#fff4",
};

/** A SwiftUI shape style as CSS. */
function paintOf(modifier?: Modifier): string | undefined {
  const style = modifier?.style;
  if (style?.type !== "linearGradient") return style && (style.color ?? TINTS[style.hierarchical]);
  const { colors, startPoint: from, endPoint: to } = style;
  const angle = Math.atan2(to.x - from.x, from.y - to.y);
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  const stop = ({ x, y }: typeof from): string =>
    `${50 + (100 * ((x - 0.5) * sin - (y - 0.5) * cos)) / (Math.abs(sin) + Math.abs(cos))}%`;
  return `linear-gradient(${angle}rad,${colors[0]} ${stop(from)},${colors[1]} ${stop(to)})`;
}

function drawText(node: IosNode): string {
  const { size, weight, design } = modifierOf(node, "font")!;
  const isSerif = design === "serif";
  return text(node.props.text, modifierOf(node, "lineLimit")?.limit ?? 99, {
    "font-family": isSerif && "newYork",
    "font-size": size,
    "line-height": size * LINE,
    "font-weight": CSS_WEIGHTS[weight as Weight],
    // San Francisco's own tracking is this much tighter than Inter's.
    "letter-spacing": `${isSerif ? NEW_YORK_TRACKING : -0.01}em`,
    "text-align": ALIGN[modifierOf(node, "multilineTextAlignment")?.alignment],
    "max-width": !modifierOf(node, "fixedSize")?.horizontal && "100%",
    color: paintOf(modifierOf(node, "foregroundStyle")),
  });
}

const isSpacer = ({ type }: IosNode): boolean => type === "SpacerView";

function draw(node: IosNode, inRow: boolean, kind = "stack"): string {
  const { props } = node;
  const frames = props.modifiers?.filter(({ $type }) => $type === "frame") ?? [];
  const { width, height, maxWidth, minHeight, maxHeight } = Object.assign({}, ...frames);
  const flexibleHeight = maxHeight === minHeight ? maxHeight : !!maxHeight && "100%";
  const ink = paintOf(modifierOf(node, "foregroundStyle"));
  const fill = modifierOf(node, "background");
  switch (node.type) {
    case "LinkView":
      return draw(childrenOf(node)[0], inRow, "stack link");
    case "SpacerView":
      return div("spacer", { flex: "1 0 0" });
    case "CapsuleView": {
      const stretch = { "align-self": !height && "stretch" };
      return div("shape", { width, height, ...stretch, background: ink, "border-radius": 99 });
    }
    case "ImageView": {
      const radius = modifierOf(node, "clipShape")?.cornerRadius;
      const area = { width: width ?? "100%", height: height ?? flexibleHeight };
      if (props.uiImage) return photo(props.uiImage, { ...area, "border-radius": radius });
      const { x, y } = modifierOf(node, "offset") ?? ({} as Modifier);
      const mask = `url(${svgUri(iconSvg(SYMBOLS[props.systemName], "#000"))}) center/contain`;
      const translate = x !== undefined && pixels(x, y);
      return div("icon", { width, height, mask, background: ink, translate, "grid-area": "1/1" });
    }
    case "ZStackView": {
      const layers = childrenOf(node).map((child) => draw(child, false));
      if (!width) return div("overlap", { background: paintOf(fill) }, layers.join(""));
      return div(
        "layers",
        { width, height, display: "grid", "place-items": "center" },
        layers.join(""),
      );
    }
    case "TextView":
      return drawText(node);
    case "HStackView":
    case "VStackView": {
      const isRow = node.type === "HStackView";
      const inset = modifierOf(node, "padding");
      const isStretchy = !isRow && !height && childrenOf(node).some(isSpacer);
      const style: Style = {
        "flex-direction": isRow ? "row" : "column",
        "align-items": ALIGN[props.alignment] ?? "start",
        gap: props.spacing,
        width: width ?? (!!maxWidth && !inRow && "100%"),
        height: height ?? flexibleHeight,
        "min-height": minHeight,
        flex: inRow ? !!maxWidth && "1 1 0" : isStretchy && "1 0 auto",
        padding:
          inset && (inset.all ?? pixels(inset.top, inset.trailing, inset.bottom, inset.leading)),
        background: paintOf(fill),
        "border-radius": fill?.shape === "capsule" && 99,
      };
      const children = childrenOf(node).map((child) => draw(child, isRow));
      return div(fill?.shape ? `${kind} shape` : kind, style, children.join(""));
    }
    default:
      throw new Error(`No drawing for ${node.type}`);
  }
}

export function iosHtml(tree: IosNode, box: Box): string {
  // A tinted home screen replaces the container's background with its own.
  const background = box.isTinted ? "#0006" : paintOf(modifierOf(tree, "containerBackground"));
  return card(box, "inter", div("ground", { width: "100%", background }, draw(tree, false)));
}
