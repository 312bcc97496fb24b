// A box is the room that a widget has. These are its sizes on each platform.

export type WidgetSize = "small" | "medium";

export type Box = {
  size: WidgetSize;
  /** Whose fonts it is measured in. */
  platform: "ios" | "android" | "web";
  width: number;
  height: number;
  fontScale: number;
  /** Whether the platform redraws on time. Where it does not, a face never says "Today". */
  redrawsOnTime: boolean;
  /** iOS's tinted home screen whitens photos and filled shapes, so its faces have neither. */
  isTinted?: boolean;
};

export type Boxes = Record<WidgetSize, Box>;

/** From the least screen that has it: the side of a small widget and the width of a medium one. */
export const IPHONE_SIZES = [
  { screenWidth: 428, screenHeight: 900, side: 170, wide: 364 },
  { screenWidth: 390, screenHeight: 800, side: 158, wide: 338 },
  { screenWidth: 360, screenHeight: 730, side: 155, wide: 329 },
  { screenWidth: 375, screenHeight: 0, side: 148, wide: 321 },
  { screenWidth: 0, screenHeight: 0, side: 141, wide: 292 },
];

/** iOS does not tell a widget its size, so that is worked out from the screen's. */
export function iosBoxes(screenWidth: number, screenHeight: number, fontScale: number): Boxes {
  const { side, wide } =
    IPHONE_SIZES.find(
      (one) => screenWidth >= one.screenWidth && screenHeight >= one.screenHeight,
    ) ?? IPHONE_SIZES[IPHONE_SIZES.length - 1];
  const shared = { platform: "ios", height: side, fontScale, redrawsOnTime: true } as const;
  return {
    small: { ...shared, size: "small", width: side },
    medium: { ...shared, size: "medium", width: wide },
  };
}

/** The most common iPhone size, at the default text size. */
export const USUAL_BOXES = iosBoxes(390, 844, 1);

export const ANDROID_LIMITS = { small: 109, medium: 245, widest: 624, lowest: 115, tallest: 276 };

/** A launcher may ignore the least size. The face is then that of the least, and is cropped. */
export const androidBox = (width: number, height: number, fontScale: number): Box => ({
  size: width >= ANDROID_LIMITS.medium ? "medium" : "small",
  platform: "android",
  width: Math.max(width, ANDROID_LIMITS.small),
  height: Math.max(height, ANDROID_LIMITS.lowest),
  fontScale,
  redrawsOnTime: false,
});

/** Two cells by two, and four by two, on a common Android phone. */
export const usualAndroidBoxes = (fontScale = 1): Boxes => ({
  small: androidBox(150, 220, fontScale),
  medium: androidBox(320, 220, fontScale),
});
