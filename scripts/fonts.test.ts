import fs from "node:fs";
import path from "node:path";

import { glyphOf, ICONS } from "@/constants/icons";

import {
  FULL_HEADLINE_FONT,
  FULL_ICON_FONT,
  GLYPH_MAP,
  headlineFontFile,
  iconFontFile,
  usedGlyphs,
} from "./fonts";

const read = (file) => fs.readFileSync(path.join(__dirname, "..", file), "utf8");

test("the cut-down glyph map has every icon and no other", () => {
  const shipped = Object.values(usedGlyphs()).map((code) => String.fromCodePoint(code));
  expect(new Set(shipped)).toEqual(new Set(Object.keys(ICONS).map(glyphOf)));
});

test("the fonts are small", () => {
  expect(fs.statSync(iconFontFile()).size).toBeLessThan(30_000);
  expect(fs.statSync(headlineFontFile()).size).toBeLessThan(150_000);
});

test("the app imports them by the names that Metro replaces", () => {
  expect(read("constants/icons.ts")).toContain(`"${GLYPH_MAP}"`);
  expect(read("app/App.tsx")).toContain(`"${FULL_ICON_FONT}"`);
  expect(read("app/App.tsx")).toContain(`"${FULL_HEADLINE_FONT}"`);
});
