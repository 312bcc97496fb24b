// The colours of widget faces, on a card or on a sky.
import { brand, palettes, type Scheme, type Tone } from "@/constants/theme";

export type Color = `#${string}`;
export type FaceTone = Exclude<Tone, "page" | "card"> | "pill" | "onPill" | "onPhoto";
/** From top to bottom. */
export type Gradient = [Color, Color];
export type Backdrop = "card" | keyof typeof SKIES;

export type FaceColors = { background: Gradient; tones: Record<FaceTone, Color> };

const WHITE = "#FFFFFF";

const SKIES = {
  day: ["#1B62AE", "#2A73BD"],
  overcast: ["#46566B", "#5B6B80"],
  night: ["#121B3A", "#2A3765"],
} satisfies Record<string, Gradient>;

/** Darkens a photo above the words, and behind them by enough for 4.5:1 on a white picture. */
export const PHOTO_SHADES = {
  above: ["#00000000", "#00000094"],
  behind: ["#00000094", "#000000D1"],
} satisfies Record<string, Gradient>;

/** The colours that weather icons have besides their tone. */
export const ICON_COLORS = { sun: "#FFD54A", water: "#9FDCFF" } as const;

function cardColors(scheme: Scheme): FaceColors {
  const { card, page: _, ...palette } = palettes[scheme];
  const tones = { ...palette, pill: brand.fill, onPill: brand.ink, onPhoto: WHITE } as const;
  return { background: [card, card], tones };
}

const CARDS = { light: cardColors("light"), dark: cardColors("dark") };

/** Anything softer than white would be too faint by day. */
const SKY_TONES: FaceColors["tones"] = {
  ...CARDS.dark.tones,
  ink: WHITE,
  soft: WHITE,
  line: "#FFFFFF33",
  weather: "#BFE6FF",
};

/** A sky is the same in both themes. */
export const faceColors = (backdrop: Backdrop, scheme: Scheme): FaceColors =>
  backdrop === "card" ? CARDS[scheme] : { background: SKIES[backdrop], tones: SKY_TONES };
