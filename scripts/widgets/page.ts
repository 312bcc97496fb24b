// What the two HTML drawings share: the page, its stand-in fonts and pictures, and a few elements.
import { readFileSync } from "node:fs";
import path from "node:path";

import { HEADLINE_FONT } from "@/constants/theme";
import { landscape } from "@/sample/landscape";
import { escapeAttribute, escapeHtml } from "@/src/data/text/text";
import type { Box } from "@/src/widgets/boxes";
import { CARD_RADIUS, CSS_WEIGHTS } from "@/src/widgets/faces/face";

import { headlineFontFile } from "../fonts";
import { ROOT } from "./root";

export type Style = Record<string, string | number | undefined | false>;

const PHOTO_COUNT = 7;

/** Numbers are pixels. */
export function div(kind: string, style: Style, content = ""): string {
  const rules = Object.entries(style)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([name, value]) => `${name}:${typeof value === "number" ? `${value}px` : value}`);
  return `<div class="${kind}" style="${escapeAttribute(rules.join(";"))}">${content}</div>`;
}

export const text = (words: string, lines: number, style: Style): string =>
  div(
    lines === 1 ? "text single" : "text",
    { ...style, "-webkit-line-clamp": `${lines}` },
    escapeHtml(words),
  );

/** No picture is fetched. The number in a file's name chooses one of the sample city's drawings. */
export const photo = (file: string, style: Style): string =>
  div(`photo photo-${Number(file.match(/(\d+)\D*$/)?.[1] ?? 0) % PHOTO_COUNT}`, style);

export const pixels = (...lengths: number[]): string => lengths.map((one) => `${one}px`).join(" ");

export const card = ({ width, height }: Box, font: string, content: string): string =>
  div("card", { width, height, "font-family": `${font},sans-serif` }, content);

function fontFace(family: string, weight: string, file: string): string {
  const data = readFileSync(path.resolve(ROOT, "node_modules", file)).toString("base64");
  return `@font-face{font-family:${family};font-weight:${weight};src:url(data:font/woff2;base64,${data})}`;
}

const fontsource = (family: string, name: string, weight: string): string =>
  fontFace(family, weight, `@fontsource/${name}/files/${name}-latin-${weight}-normal.woff2`);

const photoRules = (): string[] =>
  Array.from({ length: PHOTO_COUNT }, (_, index) => {
    const data = landscape(index).toString("base64");
    return `.photo-${index}{background:url(data:image/png;base64,${data}) center/cover}`;
  });

/** Inter stands in for San Francisco, and Source Serif for New York. Measuring needs no photos. */
export function pageOf(body: string, hasPhotos = true): string {
  const fonts = [
    ...["inter", "roboto"].flatMap((name) =>
      Object.values(CSS_WEIGHTS).map((weight) => fontsource(name, name, weight)),
    ),
    ...["600", "700"].map((weight) => fontsource("newYork", "source-serif-4", weight)),
    fontFace(HEADLINE_FONT, "700", headlineFontFile()),
  ];
  return `<!doctype html><meta charset="utf-8"><style>
    ${fonts.join("")}${hasPhotos ? photoRules().join("") : ""}
    div { box-sizing: border-box; flex: none; min-width: 0; }
    body { margin: 0; width: max-content; text-rendering: geometricPrecision; }
    .card { border-radius: ${CARD_RADIUS}px; overflow: hidden; display: flex; }
    .stack { display: flex; }
    .overlap { display: grid; grid-template: 100% / 100%; width: 100%; height: 100%; }
    .overlap > * { grid-area: 1/1; }
    .text { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; overflow-wrap: break-word; }
    .single { display: block; white-space: nowrap; text-overflow: ellipsis; }
    .icon svg { display: block; width: 100%; height: 100%; }
  </style><body>${body}</body>`;
}

/** Runs in the browser. Fonts load only on first use, which is too late for measuring. */
export const LOAD_FONTS =
  "Promise.all([...document.fonts].map((font) => font.load())).then(() => true)";
