// Draws the Android library's tree as HTML: a model of LinearLayout and TextView.
import { ICON_FONT } from "@/constants/icons";
import type { Box } from "@/src/widgets/boxes";

import type { AndroidNode } from "./androidRuntime";
import { card, div, icon, type Style, text } from "./page";

/** In ems of Roboto: its line, and what a TextView adds above and below. */
const ROBOTO = { line: 1.172, above: 0.128, below: 0.027 };
/** Android's gravity for one axis. The vertical one is four bits higher. */
const GRAVITY: Record<number, string> = { 1: "center", 5: "end" };

const length = (value?: number | string): Style[string] =>
  value === "match_parent" ? "100%" : value !== "wrap_content" && value;

function draw({ type, props, children = [] }: AndroidNode): string {
  const size = { width: length(props.width), height: length(props.height) };
  if (type === "ImageWidget") return div("photo", { ...size, "border-radius": props.radius });
  if (type === "TextWidget") {
    const { fontSize, lineHeight, margin, color } = props;
    if (props.fontFamily === ICON_FONT) return icon(props.text, fontSize, color);
    const half = (fontSize * ROBOTO.line - lineHeight) / 2;
    return text(props.text, props.maxLines, {
      ...size,
      "font-size": fontSize,
      "line-height": lineHeight,
      "font-weight": props.fontWeight,
      "text-align": props.textAlign,
      "margin-top": half + fontSize * ROBOTO.above + margin.top,
      "margin-bottom": half + fontSize * ROBOTO.below + margin.bottom,
      color,
    });
  }
  if (type !== "LinearLayoutWidget") throw new Error(`No drawing for ${type}`);
  const isRow = props.orientation === "HORIZONTAL";
  const style = {
    ...size,
    "flex-direction": isRow ? "row" : "column",
    "align-items": GRAVITY[(props.gravity >> (isRow ? 4 : 0)) & 7] ?? "start",
    flex: props.weight && `${props.weight} 0 0`,
    gap: props.separator?.size,
    padding: props.padding?.top,
    background: props.backgroundColor,
    "border-radius": props.borderRadius?.topLeft,
  };
  return div("stack", style, children.map(draw).join(""));
}

export const androidHtml = (tree: AndroidNode, box: Box): string => card(box, "roboto", draw(tree));
