// What the two HTML drawings share: the page, its stand-in fonts and a few elements.
import { readFileSync } from "node:fs";
import path from "node:path";

import { ICON_FONT } from "@/constants/icons";
import type { Box } from "@/src/widgets/boxes";
import { CSS_WEIGHTS } from "@/src/widgets/faces/face";

import { ROOT } from "./root";

export type Style = Record<string, string | number | undefined | false>;

const ICONS = `@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/${ICON_FONT}.ttf`;

/** Numbers are pixels. */
export function div(kind: string, style: Style, content = ""): string {
  const rules = Object.entries(style)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([name, value]) => `${name}:${typeof value === "number" ? `${value}px` : value}`);
  return `<div class="${kind}" style="${rules.join(";")}">${content}</div>`;
}

export const text = (words: string, lines: number, style: Style): string =>
  div(
    "text",
    { ...style, "-webkit-line-clamp": `${lines}` },
    words.replace(/[&<]/g, (mark) => `&#${mark.charCodeAt(0)};`),
  );

export const icon = (glyph: string, size: number, color?: string): string =>
  div("icon", { width: size, height: size, font: `${size}px/1 ${ICON_FONT}`, color }, glyph);

export const card = ({ width, height }: Box, font: string, content: string): string =>
  div("card", { width, height, "font-family": `${font},sans-serif` }, content);

function fontFace(family: string, weight: string, file: string): string {
  const data = readFileSync(path.join(ROOT, "node_modules", file)).toString("base64");
  return `@font-face{font-family:${family};font-weight:${weight};src:url(data:font/woff2;base64,${data})}`;
}

/** Inter stands in for San Francisco, and is a little wider. */
export function pageOf(body: string): string {
  const fonts = ["inter", "roboto"].flatMap((name) =>
    Object.values(CSS_WEIGHTS).map((weight) =>
      fontFace(name, weight, `@fontsource/${name}/files/${name}-latin-${weight}-normal.woff2`),
    ),
  );
  return `<!doctype html><meta charset="utf-8"><style>
    ${fonts.join("")}${fontFace(ICON_FONT, "400", ICONS)}
    div { box-sizing: border-box; flex: none; min-width: 0; }
    body { margin: 0; width: max-content; text-rendering: geometricPrecision; }
    .card { border-radius: 22px; overflow: hidden; display: flex; }
    .stack { display: flex; }
    .text { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; overflow-wrap: break-word; }
    .photo { background: radial-gradient(circle at 70% 28%, #fffc 10%, #0000 11%),
      linear-gradient(160deg, #0000 55%, #0003 56%), linear-gradient(#86b1d9, #c9a56d); }
  </style><body>${body}</body>`;
}

/** Runs in the browser. Fonts load only on first use, which is too late for measuring. */
export const LOAD_FONTS =
  "Promise.all([...document.fonts].map((font) => font.load())).then(() => true)";
