import type { City } from "@/src/data/city/city";
import { createGet, type Fetch, type Get } from "@/src/data/network/http";
import { withTimeout } from "@/src/data/time/withTimeout";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import type { Store } from "@/src/storage/database";
import { newsSlot } from "@/src/storage/news";
import type { SavedSources } from "@/src/storage/saved";

import type { WidgetContext } from "./context";
import { type WidgetCache, widgetSlot } from "./data";
import type { WidgetHost } from "./host";
import { WIDGET_KINDS, type WidgetKind } from "./kinds";
import {
  selectWidgetData,
  thumbnailKey,
  type ThumbnailRequest,
  type Thumbnails,
  thumbnailsNeeded,
} from "./select";
import { throttleUpdate } from "./throttleUpdate";

const THUMBNAIL_WAIT_MS = 4000;

export type ThumbnailStore = {
  /** Gives the name of the picture's thumbnail, making it first if need be. */
  prepare(request: ThumbnailRequest, get: Get, signal: AbortSignal): Promise<string | undefined>;
  keepOnly(names: Set<string>): void;
};

export type PublisherOptions = {
  city: City;
  host: Pick<WidgetHost, "publish" | "hasTimeline">;
  thumbnails: ThumbnailStore;
  fetch: Fetch;
  now: () => number;
  context: () => WidgetContext;
};

export type Publisher = {
  /** Makes the thumbnails that the newest stories need. One that fails or is slow is left out. */
  prepareThumbnails(store: Store): Promise<Thumbnails>;
  /** Offers the saved data to the shared cache under the 30-minute rule, and publishes any change. */
  update(
    store: Store,
    saved: SavedSources,
    thumbnails: Thumbnails,
    isBackground: boolean,
  ): Promise<void>;
  /** Publishes the shared cache as it is. With none, that resets the widgets. */
  republish(store: Store, kinds?: readonly WidgetKind[]): Promise<void>;
};

export function createPublisher(options: PublisherOptions): Publisher {
  const { city, host, thumbnails, fetch, now, context } = options;
  const slot = widgetSlot(city);
  /** The latest thumbnails, which may not have reached the shared cache yet. */
  let prepared: { names: string[]; signal: AbortSignal } | undefined;

  /** All widgets at first: after an upgrade they hold faces that the new layout cannot draw. */
  const unpublished = new Set(WIDGET_KINDS);

  async function publish(cache: WidgetCache, kinds: readonly WidgetKind[]): Promise<void> {
    await host.publish(kinds, cache, now(), context());
    for (const kind of kinds) unpublished.delete(kind);
    // Old thumbnails are deleted only after both news widgets have stopped showing them.
    if (unpublished.has("latest") || unpublished.has("trending")) return;
    const files = [cache.latest, cache.trending]
      .flatMap((record) => [record?.current, record?.pending?.data])
      .flatMap((data) => data?.stories ?? [])
      .flatMap(({ image, wideImage }) => [image, wideImage].flatMap((file) => file ?? []));
    const aboutToShow = prepared?.signal.aborted ? [] : (prepared?.names ?? []);
    thumbnails.keepOnly(new Set([...files, ...aboutToShow]));
  }

  return {
    async prepareThumbnails(store) {
      const requests = thumbnailsNeeded(await store.read(newsSlot(city)));
      const download = createGet(fetch, store.signal);
      // A lead story's two shapes may be cut from one picture.
      const replies = new Map<string, ReturnType<Get>>();
      const get: Get = (address) => {
        const reply = replies.get(address) ?? download(address);
        replies.set(address, reply);
        return reply;
      };
      const ready: Thumbnails = new Map();
      const names: string[] = [];
      prepared = { names, signal: store.signal };
      const work = requests.map(async (request) => {
        const name = await thumbnails.prepare(request, get, store.signal);
        if (!name) return;
        names.push(name);
        ready.set(thumbnailKey(request), name);
      });
      await withTimeout(THUMBNAIL_WAIT_MS, Promise.allSettled(work));
      return new Map(ready);
    },

    async update(store, saved, ready, isBackground) {
      const fresh = selectWidgetData(saved, city.timeZone, ready);
      await yieldToUI();
      const isSystemRedraw = isBackground && !host.hasTimeline;
      const cache = await store.update(slot, (before) => {
        const after = throttleUpdate(before, fresh, now(), context(), isSystemRedraw);
        for (const kind of WIDGET_KINDS) if (after[kind] !== before[kind]) unpublished.add(kind);
        return after;
      });
      if (unpublished.size > 0) await publish(cache, [...unpublished]);
    },

    republish: async (store, kinds = WIDGET_KINDS) => publish(await store.read(slot), kinds),
  };
}
