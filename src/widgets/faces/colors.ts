import { brand, palettes, type Scheme, type Tone } from "@/constants/theme";

export type Color = `#${string}`;
export type FaceTone = Exclude<Tone, "page" | "card"> | "pill" | "onPill";
export type Backdrop = "card" | keyof typeof SKIES;

/** `background` is a gradient, from top to bottom. */
export type FaceColors = { background: [Color, Color]; tones: Record<FaceTone, Color> };

const WHITE = "#FFFFFF";

const SKIES = {
  day: ["#1B62AE", "#2A73BD"],
  overcast: ["#46566B", "#5B6B80"],
  night: ["#121B3A", "#2A3765"],
} satisfies Record<string, [Color, Color]>;

/** The colours that weather icons have besides their tone. */
export const ICON_COLORS = { sun: "#FFD54A", water: "#9FDCFF" } as const;

/** A sky is the same in both themes. Anything softer than white would be too faint by day. */
export function faceColors(backdrop: Backdrop, scheme: Scheme): FaceColors {
  const { card, page: _, ...palette } = palettes[scheme];
  const tones = { ...palette, pill: brand.fill, onPill: brand.ink };
  if (backdrop === "card") return { background: [card, card], tones };
  return {
    background: SKIES[backdrop],
    tones: { ...tones, ink: WHITE, soft: WHITE, line: "#FFFFFF33", weather: "#BFE6FF" },
  };
}
