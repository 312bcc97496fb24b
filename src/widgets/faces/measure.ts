// No platform lets a widget measure its text, so widths are estimated, and on the generous side.

/** Hundredths of an em, from space to "~", in Inter Semibold: wider than San Francisco or Roboto. */
// prettier-ignore
const WIDTHS = [
  28, 32, 52, 64, 65, 100, 66, 33, 37, 37, 54, 67, 32, 47, 32, 38, 66, 46, 62, 64, 67, 61, 64, 58,
  64, 64, 32, 33, 67, 67, 67, 54, 100, 73, 66, 74, 72, 61, 59, 75, 75, 28, 58, 70, 57, 92, 76, 77,
  65, 77, 65, 65, 66, 74, 73, 102, 72, 71, 65, 37, 38, 37, 48, 47, 35, 57, 62, 58, 62, 59, 39, 63,
  61, 26, 26, 57, 26, 90, 61, 61, 62, 62, 40, 55, 35, 61, 59, 84, 57, 59, 57, 45, 36, 45, 67,
];
const MARKS: Record<string, number> = { "\u00a0": 28, "’": 29, "‘": 29, "·": 32, "°": 46, "–": 50 };
const SPACE = WIDTHS[0] / 100;

type Measured = { words: number[]; total: number };

const measured = new Map<string, Measured>();

function measure(text: string): Measured {
  let found = measured.get(text);
  if (found) return found;
  const words = text.split(" ").map((word) => {
    let width = 0;
    for (let index = 0; index < word.length; index++) {
      const code = word.charCodeAt(index);
      width += WIDTHS[code - 32] ?? MARKS[word[index]] ?? (code < 0x2e80 ? 70 : 100);
    }
    return width / 100;
  });
  found = { words, total: words.reduce((sum, word) => sum + word + SPACE, -SPACE) };
  if (measured.size > 2000) measured.clear();
  measured.set(text, found);
  return found;
}

export const widthOf = (text: string, size: number): number =>
  Math.ceil(measure(text).total * size);

/** Whether the text can be wrapped without breaking inside a word. */
export const wordsFit = (text: string, size: number, width: number): boolean =>
  measure(text).words.every((word) => word * size <= width);

export function linesNeeded(text: string, size: number, width: number): number {
  const room = Math.max(1, width / size);
  const { words, total } = measure(text);
  if (total <= room) return 1;
  let lines = 1;
  let used = -SPACE;
  for (const word of words) {
    if (used > 0 && used + SPACE + word > room) {
      lines++;
      used = -SPACE;
    }
    for (used += SPACE + word; used > room; used -= room) lines++;
  }
  return lines;
}
