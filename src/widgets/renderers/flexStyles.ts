// What the Android layout and the in-app preview share, since both draw with flexbox.
import type { FaceColors } from "../faces/colors";

export const ALIGN_ITEMS = { start: "flex-start", center: "center", end: "flex-end" } as const;
export const TEXT_ALIGN = { start: "left", center: "center", end: "right" } as const;

/** `folder` is where the thumbnails are. */
export type Resources = { tones: FaceColors["tones"]; folder: string };
