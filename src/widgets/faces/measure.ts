// No platform lets a widget measure its text, so widths are estimated, and on the generous side.
import type { Box } from "../boxes";
import { INTER, INTER_BOLD, PUNCTUATION, ROBOTO, ROBOTO_BOLD, SOURCE_SERIF } from "./fontWidths";

/** In ems. New York is wider than San Francisco, so it counts as Source Serif spaced out by this. */
export const NEW_YORK_TRACKING = 0.02;
const MOST_CACHED_TEXTS = 2000;

/** In ems. */
type Measured = { words: number[]; total: number; widestWord: number };
export type Typeface = { space: number; measure(text: string): Measured };

/** `tracking` is added to every letter, as a margin for kerning, rounding and a maker's own font. */
function typeface(advances: number[], tracking: number): Typeface {
  const cache = new Map<string, Measured>();
  const space = advances[0] / 100 + tracking;

  function widthOfWord(word: string): number {
    let width = 0;
    for (let index = 0; index < word.length; index++) {
      const code = word.charCodeAt(index);
      const symbol = code < 127 ? -1 : PUNCTUATION.indexOf(word[index]);
      const known = symbol < 0 ? code < 127 && advances[code - 32] : advances[95 + symbol];
      width += known || (code < 0x2e80 ? 72 : 100);
    }
    return width / 100 + word.length * tracking;
  }

  function measure(text: string): Measured {
    const known = cache.get(text);
    if (known) return known;
    const words = text.split(" ").map(widthOfWord);
    const total = words.reduce((sum, word) => sum + word + space, -space);
    const measured = { words, total, widestWord: Math.max(...words) };
    if (cache.size > MOST_CACHED_TEXTS) cache.clear();
    cache.set(text, measured);
    return measured;
  }

  return { space, measure };
}

export const TYPEFACES: Record<Box["platform"], Record<"regular" | "bold" | "serif", Typeface>> = {
  ios: {
    regular: typeface(INTER, 0),
    bold: typeface(INTER_BOLD, 0),
    serif: typeface(SOURCE_SERIF, NEW_YORK_TRACKING + 0.005),
  },
  android: {
    regular: typeface(ROBOTO, 0.02),
    bold: typeface(ROBOTO_BOLD, 0.02),
    serif: typeface(SOURCE_SERIF, 0.008),
  },
  // A browser's system font may be as wide as DejaVu Sans.
  web: {
    regular: typeface(INTER, 0.035),
    bold: typeface(INTER_BOLD, 0.085),
    serif: typeface(SOURCE_SERIF, 0),
  },
};

export const widthOf = (text: string, face: Typeface, size: number): number =>
  Math.ceil(face.measure(text).total * size);

/** Whether the text can be wrapped without breaking inside a word. */
export const wordsFit = (text: string, face: Typeface, size: number, width: number): boolean =>
  face.measure(text).widestWord * size <= width;

export function linesNeeded(text: string, face: Typeface, size: number, width: number): number {
  const lineWidth = Math.max(1, width / size);
  const { words, total } = face.measure(text);
  if (total <= lineWidth) return 1;
  const { space } = face;
  let lines = 1;
  let used = -space;
  for (const word of words) {
    if (used > 0 && used + space + word > lineWidth) {
      lines++;
      used = -space;
    }
    // A word that is broken between letters leaves up to a letter of each line unused.
    for (used += space + word; used > lineWidth; used -= Math.max(1, lineWidth - 1)) lines++;
  }
  return lines;
}
