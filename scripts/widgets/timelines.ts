import type { City } from "@/src/data/city/city";
import type { Saved } from "@/src/storage/saved";
import { throttleUpdate } from "@/src/widgets/throttleUpdate";
import { USUAL_BOXES } from "@/src/widgets/boxes";
import type { WidgetData } from "@/src/widgets/data";
import type { WidgetContext } from "@/src/widgets/faces/states";
import { byKind, type WidgetKind } from "@/src/widgets/kinds";
import { selectWidgetData } from "@/src/widgets/select";
import { type Entry, timelineOf } from "@/src/widgets/timeline";

export const settingOf = ({ timeZone, units, name }: City): WidgetContext => ({
  clock: { zone: timeZone, phoneZone: timeZone, hour12: true },
  units,
  cityName: name,
});

/** As if every picture had loaded. None is fetched: the sheet draws a stand-in. */
export function widgetDataOf(saved: Saved, city: City): Partial<WidgetData> {
  const pictures = saved.news.stories.flatMap(({ imageUrl }) => imageUrl ?? []);
  const thumbnails = new Map(pictures.map((address) => [address, "thumbnail.jpg"]));
  return selectWidgetData(saved, city.timeZone, thumbnails);
}

/** What a first refresh at `now` would publish. */
export function firstTimelines(
  data: Partial<WidgetData>,
  now: number,
  setting: WidgetContext,
): Record<WidgetKind, Entry[]> {
  const cache = throttleUpdate({}, data, now, setting);
  return byKind((kind) => timelineOf(kind, cache[kind], now, USUAL_BOXES, setting));
}
