import { DAY_MS } from "@/src/data/time/days";

import type { TimelineEntry } from "../timeline";

/** An upgrade pairs the new layout with old props. If it cannot draw them, raise this in both. */
const VERSION = 2;
const FAR_FUTURE_MS = 3650 * DAY_MS;

/** UserDefaults cannot hold `null`, so the faces travel as one JSON string. */
export type IosProps = { version?: number; json?: string; folder?: string };

/** The entries as expo-widgets takes them. `folder` is where the thumbnails are. */
export function iosTimeline(
  entries: Pick<TimelineEntry, "at" | "json">[],
  folder: string,
): { date: Date; props: IosProps }[] {
  const last = entries[entries.length - 1];
  // A timeline that has run out keeps asking to be reloaded.
  return [...entries, { ...last, at: last.at + FAR_FUTURE_MS }].map(({ at, json }) => ({
    date: new Date(at),
    props: { version: VERSION, json, folder },
  }));
}
