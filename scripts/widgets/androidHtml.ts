// Draws the Android library's tree as HTML: a model of its two layouts, TextView and ImageView.
import type { Box } from "@/src/widgets/boxes";

import type { AndroidNode } from "./androidRuntime";
import { card, div, photo, pixels, type Style, text } from "./page";

/** In ems, from each font's `head` table: a TextView's first and last lines reach this far. */
const ROBOTO = { top: 1.056, bottom: 0.271, ascent: 0.928, descent: 0.244 };
const SOURCE_SERIF = { top: 1.025, bottom: 0.318, ascent: 1.036, descent: 0.335 };
/** Android's gravity for one axis. The vertical one is four bits higher. */
const GRAVITY: Record<number, string> = { 1: "center", 5: "end" };

/** Android puts the alpha first. */
const color = (argb?: string): string | undefined =>
  argb?.length === 9 ? `#${argb.slice(3)}${argb.slice(1, 3)}` : argb;

function sizeOf({ width, height }: AndroidNode["props"]): Style {
  return {
    width: width === "match_parent" ? "100%" : width !== "wrap_content" && width,
    height: typeof height === "number" && height,
    "align-self": height === "match_parent" && "stretch",
  };
}

function drawText({ props }: AndroidNode): string {
  const { fontSize, lineHeight, margin, fontFamily } = props;
  const { top, bottom, ascent, descent } = fontFamily ? SOURCE_SERIF : ROBOTO;
  // CSS shares a line's spare height between its top and bottom; a TextView does not.
  const half = (lineHeight - fontSize * (ascent + descent)) / 2;
  return text(props.text, props.maxLines, {
    ...sizeOf(props),
    "font-family": fontFamily,
    "font-size": fontSize,
    "line-height": lineHeight,
    "font-weight": props.fontWeight,
    "text-align": props.textAlign,
    "margin-top": fontSize * (top - ascent) - half + margin.top,
    "margin-bottom": fontSize * (bottom - descent) - half + margin.bottom,
    color: color(props.color),
  });
}

function draw(node: AndroidNode): string {
  const { type, props, children = [] } = node;
  if (type === "ImageWidget") return photo(props.image.uri, sizeOf(props));
  if (type === "SvgWidget") return div("icon", sizeOf(props), props.svgString);
  if (type === "TextWidget") return drawText(node);
  const isOverlap = type === "FrameLayoutWidget";
  if (!isOverlap && type !== "LinearLayoutWidget") throw new Error(`No drawing for ${type}`);
  const isRow = props.orientation === "HORIZONTAL";
  const { padding, backgroundGradient: gradient, backgroundColor } = props;
  const style = {
    ...sizeOf(props),
    "flex-direction": isRow ? "row" : "column",
    "align-items": GRAVITY[(props.gravity >> (isRow ? 4 : 0)) & 7] ?? "start",
    flex: props.weight && `${props.weight} 0 0`,
    gap: props.separator?.size,
    padding: padding && pixels(padding.top, padding.right, padding.bottom, padding.left),
    background: gradient
      ? `linear-gradient(${color(gradient.from)},${color(gradient.to)})`
      : color(backgroundColor),
    "border-radius": props.borderRadius?.topLeft,
    overflow: props.overflow,
  };
  const kind = `${isOverlap ? "overlap" : "stack"}${props.clickAction ? " link" : ""}${backgroundColor ? " shape" : ""}`;
  return div(kind, style, children.map(draw).join(""));
}

export const androidHtml = (tree: AndroidNode, box: Box): string => card(box, "roboto", draw(tree));
