import type { City } from "@/src/data/city/city";
import type { SavedSources } from "@/src/storage/saved";
import { throttleUpdate } from "@/src/widgets/throttleUpdate";
import { USUAL_BOXES } from "@/src/widgets/boxes";
import type { WidgetData } from "@/src/widgets/data";
import { type WidgetContext, widgetContextOf } from "@/src/widgets/context";
import { byKind, type WidgetKind } from "@/src/widgets/kinds";
import { selectWidgetData, thumbnailKey, thumbnailsNeeded } from "@/src/widgets/select";
import { type TimelineEntry, timelineOf } from "@/src/widgets/timeline";

/** For a phone in the city, with a 12-hour clock. */
export const homeContextOf = (city: City): WidgetContext =>
  widgetContextOf(city, { zone: city.timeZone, phoneZone: city.timeZone, hour12: true });

/** As if every picture had loaded. None is fetched: the sheet draws a stand-in. */
export function widgetDataOf(saved: SavedSources, city: City): Partial<WidgetData> {
  const requests = thumbnailsNeeded(saved.news);
  const storyWith = (address: string): number =>
    saved.news.stories.findIndex((one) => [one.imageUrl, one.thumbnailUrl].includes(address));
  const thumbnails = new Map(
    requests.map((one) => [thumbnailKey(one), `${storyWith(one.address)}-${one.shape}.jpg`]),
  );
  return selectWidgetData(saved, city.timeZone, thumbnails);
}

/** What a first refresh at `now` would publish. */
export function firstTimelines(
  data: Partial<WidgetData>,
  now: number,
  context: WidgetContext,
): Record<WidgetKind, TimelineEntry[]> {
  const cache = throttleUpdate({}, data, now, context);
  return byKind((kind) => timelineOf(kind, cache[kind], now, USUAL_BOXES, context));
}
