// The fonts that a build ships, cut down to the characters that the app draws with them.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

import { ICON_FONT, ICONS } from "../constants/icons";
import { generateFile } from "./generatedFiles";

// As the app imports them. metro.config.js puts the cut-down copies in their place.
const ICON_LIBRARY = "@expo/vector-icons/build/vendor/react-native-vector-icons";
export const GLYPH_MAP = `${ICON_LIBRARY}/glyphmaps/${ICON_FONT}.json`;
export const FULL_ICON_FONT = `${ICON_LIBRARY}/Fonts/${ICON_FONT}.ttf`;
export const FULL_HEADLINE_FONT =
  "@expo-google-fonts/source-serif-4/700Bold/SourceSerif4_700Bold.ttf";
export const FULL_PROSE_FONT =
  "@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf";

/** Latin letters and accents, punctuation and signs. The system's face draws any other script. */
const SERIF_RANGES = [
  [0x20, 0x36f],
  [0x1e00, 0x1eff],
  [0x2000, 0x2212],
];

const SUBSETTER = path.join(__dirname, "subsetFont.mjs");

const installed = (file: string): string => path.join(__dirname, "..", "node_modules", file);

/** In a process of its own, because the library is asynchronous and Expo's config cannot wait. */
function subsetFile(font: string, codePoints: number[]): string {
  const source = installed(font);
  const input = String.fromCodePoint(...codePoints);
  const inputs = [input, fs.readFileSync(source, "latin1"), fs.readFileSync(SUBSETTER)].join();
  return generateFile(path.basename(font), inputs, (file) =>
    execFileSync(process.execPath, [SUBSETTER, source, file], { input }),
  );
}

export const usedGlyphs = (): Record<string, number> =>
  Object.fromEntries(Object.values(ICONS).map((name) => [name, glyphMap[name]]));

export const iconFontFile = (): string => subsetFile(FULL_ICON_FONT, Object.values(usedGlyphs()));

const serifFontFile = (font: string): string =>
  subsetFile(
    font,
    SERIF_RANGES.flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
    ),
  );

export const headlineFontFile = (): string => serifFontFile(FULL_HEADLINE_FONT);
export const proseFontFile = (): string => serifFontFile(FULL_PROSE_FONT);

function readerFont(style: string): string {
  const file = installed(`@fontsource/source-serif-4/files/source-serif-4-latin-${style}.woff2`);
  return `data:font/woff2;base64,${fs.readFileSync(file, "base64")}`;
}

/** The reader's page can load no file, so its faces are written into it. */
export const readerFonts = (): Record<string, string> => ({
  regular: readerFont("400-normal"),
  italic: readerFont("400-italic"),
  bold: readerFont("700-normal"),
});
