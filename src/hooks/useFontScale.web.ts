export const SYSTEM_SCALES_TEXT = false;

let scale: number | undefined;

/** Follows the browser's own text size, which sizes in pixels would ignore. */
const browserScale = (): number =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);

export const useFontScale = (): number => browserScale();
