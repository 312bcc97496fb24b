const light = {
  page: "#EEEFF2",
  card: "#FFFFFF",
  ink: "#16181D",
  soft: "#565B66",
  line: "#DDDFE5",
  /** A segmented control's background, and its chosen segment, which is lighter in both themes. */
  track: "#DDDFE5",
  selected: "#FFFFFF",
  news: "#3F51A3",
  trending: "#A8420C",
  events: "#186B4A",
  meetings: "#7A3E8F",
  weather: "#14669B",
} as const;

export type Tone = keyof typeof light;
export type Palette = Record<Tone, `#${string}`>;
export type Scheme = "light" | "dark";

export const palettes: Record<Scheme, Palette> = {
  light,
  dark: {
    page: "#111216",
    card: "#1D1F25",
    ink: "#F2F3F5",
    soft: "#AEB3BE",
    line: "#33363E",
    track: "#1D1F25",
    selected: "#474B57",
    news: "#A9B8F5",
    trending: "#FFB287",
    events: "#7FD8AE",
    meetings: "#DDB0EE",
    weather: "#8CCBF5",
  },
};

/** The player, the mini-bar and the Listen card look the same in both themes. */
export const brand = {
  fill: "#3F51A3",
  ink: "#FFFFFF",
  faint: "#8591C5",
  /** In the player: the colour of other sentences, and the background of the one being spoken. */
  soft: "#D4D9F2",
  highlight: "#28346E",
} as const;

export const RADIUS = 12;
export const GUTTER = 16;
export const GAP = 12;
export const TOUCH_TARGET = 48;
/** Past this text size, words take the whole width and whatever was beside them moves under. */
export const LARGE_TEXT_SCALE = 1.3;
/** Caps headlines and their excerpts, so that a long word still fits a small phone. */
export const HEADLINE_MAX_SCALE = 1.7;
/** Lines stay readable on a tablet or in a browser window. */
export const COLUMN_WIDTH = 680;

export const HEADLINE_FONT = "SourceSerif4_700Bold";
export const PROSE_FONT = "SourceSerif4_400Regular";

export const textStyles = {
  title: { fontFamily: HEADLINE_FONT, fontSize: 30, lineHeight: 38 },
  lead: { fontFamily: HEADLINE_FONT, fontSize: 22, lineHeight: 27 },
  headline: { fontFamily: HEADLINE_FONT, fontSize: 18, lineHeight: 23 },
  prose: { fontFamily: PROSE_FONT, fontSize: 19, lineHeight: 30 },
  figure: { fontSize: 64, lineHeight: 74, fontWeight: "300" },
  action: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  row: { fontSize: 19, lineHeight: 25, fontWeight: "500" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 23 },
  detail: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
} as const;
