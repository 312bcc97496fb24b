import type { City } from "@/src/data/city/city";
import { createGet, type Fetch, type Get } from "@/src/data/network/http";
import { withTimeout } from "@/src/data/time/withTimeout";
import { yieldToUI } from "@/src/data/time/yieldToUI";
import type { Store } from "@/src/storage/database";
import { newsSlot } from "@/src/storage/news";
import type { Saved } from "@/src/storage/saved";

import { throttleUpdate } from "./throttleUpdate";
import { type WidgetCache, widgetSlot } from "./data";
import type { WidgetContext } from "./faces/states";
import type { WidgetHost } from "./host";
import { WIDGET_KINDS, type WidgetKind } from "./kinds";
import { selectWidgetData, type Thumbnails } from "./select";

const THUMBNAIL_WAIT_MS = 4000;
/** The most rows that Latest Stories shows. */
const THUMBNAIL_COUNT = 4;

export type ThumbnailStore = {
  /** Gives the name of the picture's thumbnail, making it first if need be. */
  prepare(address: string, get: Get, signal: AbortSignal): Promise<string | undefined>;
  keepOnly(names: Set<string>): void;
};

export type PublisherOptions = {
  city: City;
  host: Pick<WidgetHost, "publish">;
  thumbnails: ThumbnailStore;
  fetch: Fetch;
  now: () => number;
  setting: () => WidgetContext;
};

export type Publisher = {
  /** Makes the thumbnails that the newest stories need. One that fails or is slow is left out. */
  prepareThumbnails(store: Store): Promise<Thumbnails>;
  /** Offers the saved data to the shared cache under the 30-minute rule, and publishes any change. */
  update(store: Store, saved: Saved, thumbnails: Thumbnails): Promise<void>;
  /** Publishes the shared cache as it is. With none, that resets the widgets. */
  republish(store: Store, kinds?: readonly WidgetKind[]): Promise<void>;
};

export function createPublisher(options: PublisherOptions): Publisher {
  const { city, host, thumbnails, fetch, now, setting } = options;
  const slot = widgetSlot(city);
  /** The latest thumbnails, which may not have reached the shared cache yet. */
  let prepared: { names: string[]; signal: AbortSignal } | undefined;

  async function publish(cache: WidgetCache, kinds: readonly WidgetKind[]): Promise<void> {
    await host.publish(kinds, cache, now(), setting());
    if (!kinds.includes("latest")) return;
    // Only now: until the new faces are out, the old ones still need their pictures.
    const stories = [cache.latest?.current, cache.latest?.pending?.data].flatMap(
      (data) => data?.stories ?? [],
    );
    const coming = prepared?.signal.aborted ? [] : (prepared?.names ?? []);
    thumbnails.keepOnly(new Set([...stories.flatMap(({ image }) => image ?? []), ...coming]));
  }

  return {
    async prepareThumbnails(store) {
      const { stories } = await store.read(newsSlot(city));
      const get = createGet(fetch, store.signal);
      const addresses = stories.slice(0, THUMBNAIL_COUNT).flatMap(({ imageUrl }) => imageUrl ?? []);
      const ready: Thumbnails = new Map();
      const names: string[] = [];
      prepared = { names, signal: store.signal };
      const work = [...new Set(addresses)].map(async (address) => {
        const name = await thumbnails.prepare(address, get, store.signal);
        if (!name) return;
        names.push(name);
        ready.set(address, name);
      });
      await withTimeout(THUMBNAIL_WAIT_MS, Promise.allSettled(work));
      return new Map(ready);
    },

    async update(store, saved, ready) {
      const fresh = selectWidgetData(saved, city.timeZone, ready);
      await yieldToUI();
      let changed: WidgetKind[] = [];
      const cache = await store.update(slot, (before) => {
        const after = throttleUpdate(before, fresh, now(), setting());
        changed = WIDGET_KINDS.filter((kind) => after[kind] !== before[kind]);
        return after;
      });
      if (changed.length > 0) await publish(cache, changed);
    },

    republish: async (store, kinds = WIDGET_KINDS) => publish(await store.read(slot), kinds),
  };
}
