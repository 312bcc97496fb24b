import type { ThumbnailStore } from "./publisher";

/** A browser's previews load each picture from its own address. */
export const thumbnailStore = (): ThumbnailStore => ({
  prepare: ({ address }) => Promise.resolve(address),
  keepOnly: () => undefined,
});
