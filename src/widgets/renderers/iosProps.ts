import { type Palette, palettes, type Scheme } from "@/constants/theme";
import { DAY_MS } from "@/src/data/time/days";

import type { Entry, Faces } from "../timeline";

/** Raise it, here and in the layout, when a face's shape changes: an upgrade can mix the two. */
const VERSION = 1;
const FAR_FUTURE_MS = 3650 * DAY_MS;

/** UserDefaults cannot hold `null`, so everything travels in one JSON string. */
export type IosProps = { version?: number; json?: string };
export type IosPayload = { faces: Faces; palettes: Record<Scheme, Palette>; folder: string };

/** The entries as expo-widgets takes them. `folder` is where the thumbnails are. */
export function iosTimeline(entries: Entry[], folder: string): { date: Date; props: IosProps }[] {
  const shared = JSON.stringify({ palettes, folder }).slice(1);
  const last = entries[entries.length - 1];
  // A timeline that has run out keeps asking to be reloaded.
  return [...entries, { ...last, at: last.at + FAR_FUTURE_MS }].map(({ at, json }) => ({
    date: new Date(at),
    props: { version: VERSION, json: `{"faces":${json},${shared}` },
  }));
}
