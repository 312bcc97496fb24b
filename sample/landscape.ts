// The stories' pictures: hills, pines and a lake, drawn from a number.
import { encodePng } from "./png";

type Colour = number[];

export const PICTURE = { width: 960, height: 540 };
/** WordPress's "medium" copy. */
export const SMALL_PICTURE = { width: 300, height: 169 };

/** Top of the sky, horizon, nearest hill. */
const PALETTES = [
  [0x4f9bd1, 0xfdf0cf, 0x14503c],
  [0x5b5ea6, 0xffc48c, 0x2f2148],
  [0x8fb4cf, 0xf3f1ea, 0x24425c],
  [0x2f8f9d, 0xe6f5d0, 0x0f3d3e],
  [0xe58f65, 0xffe9b8, 0x6b2d22],
  [0x18254f, 0xd98ba0, 0x10162f],
  [0x7cc0d8, 0xfff6d8, 0x46601f],
].map((palette) => palette.map((hex) => [hex >> 16, (hex >> 8) & 255, hex & 255]));
const SUN = [255, 250, 228];
const RIDGES = 4;

const drawn = new Map<number, { whole: Buffer; small: Buffer }>();

/** Moves `colour` towards `to`. In place, because the server waits while a picture is drawn. */
function blend(colour: Colour, to: Colour, amount: number): Colour {
  if (amount <= 0) return colour;
  const part = amount < 1 ? amount : 1;
  for (let at = 0; at < 3; at++) colour[at] += (to[at] - colour[at]) * part;
  return colour;
}

const chance = (seed: number): number => Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;

function ridgeLine(seed: number, ridge: number, shore: number): number[] {
  const phase = chance(seed * 7 + ridge) * 60;
  return Array.from({ length: PICTURE.width }, (_, x) => {
    const swell =
      Math.sin(x / 170 + phase) + Math.sin(x / 67 + phase * 2) / 3 + Math.sin(x / 23 + phase) / 14;
    const tree = chance(Math.floor(x / 20) + phase);
    const pine =
      ridge === RIDGES - 1 && tree > 0.35 ? (1 - Math.abs((x % 20) - 10) / 10) * tree * 52 : 0;
    return shore - (RIDGES - ridge) * 46 + 14 + swell * (44 - ridge * 9) - pine;
  });
}

function draw(seed: number): Buffer {
  const { width, height } = PICTURE;
  const [sky, horizon, land] = PALETTES[seed % PALETTES.length];
  const shore = Math.round(height * (0.68 + chance(seed) * 0.12));
  const sun = { x: width * (0.25 + chance(seed + 0.5) / 2), y: shore - 250 };
  const ridges = Array.from({ length: RIDGES }, (_, ridge) => ({
    line: ridgeLine(seed, ridge, shore),
    colour: blend(blend([...horizon], sky, 0.45), land, (ridge + 1) / RIDGES),
  }));
  const pixels = Buffer.alloc(width * height * 3);

  const colour = [...sky];

  for (let y = 0; y < shore; y++) {
    const air = blend([...sky], horizon, y / (shore - 130));
    for (let x = 0; x < width; x++) {
      const distance = Math.sqrt((x - sun.x) * (x - sun.x) + (y - sun.y) * (y - sun.y));
      blend(colour, air, 1);
      blend(colour, SUN, Math.max(42 - distance, 0.4 - distance / 450));
      for (const ridge of ridges) blend(colour, ridge.colour, (y - ridge.line[x]) / 2);
      for (let at = 0; at < 3; at++) pixels[(y * width + x) * 3 + at] = colour[at];
    }
  }
  // The lake mirrors what is above it, rippled and tinted by the sky.
  for (let depth = 0; shore + depth < height; depth++) {
    const ripple = Math.round(Math.sin(depth / 1.7) * (1 + depth / 25));
    const mirrored = Math.max(0, shore - 1 - Math.round(depth * 1.6));
    for (let x = 0; x < width; x++) {
      const from = (mirrored * width + Math.min(width - 1, Math.max(0, x + ripple))) * 3;
      const to = ((shore + depth) * width + x) * 3;
      for (let at = 0; at < 3; at++) pixels[to + at] = pixels[from + at] * 0.65 + sky[at] * 0.35;
    }
  }
  return pixels;
}

/** By the nearest pixel, which is enough for hills. */
function shrink(pixels: Buffer): Buffer {
  const { width, height } = SMALL_PICTURE;
  const scale = PICTURE.width / width;
  const small = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = (Math.floor(y * scale) * PICTURE.width + Math.floor(x * scale)) * 3;
      pixels.copy(small, (y * width + x) * 3, from, from + 3);
    }
  }
  return small;
}

const encodeCopies = (pixels: Buffer): { whole: Buffer; small: Buffer } => ({
  whole: encodePng(pixels, PICTURE.width, PICTURE.height),
  small: encodePng(shrink(pixels), SMALL_PICTURE.width, SMALL_PICTURE.height),
});

export function landscape(seed: number, copy: "whole" | "small" = "whole"): Buffer {
  const copies = drawn.get(seed) ?? encodeCopies(draw(seed));
  drawn.set(seed, copies);
  return copies[copy];
}
