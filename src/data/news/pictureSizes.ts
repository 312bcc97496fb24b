import type { Entry } from "./entry";

/** A card's square and a phone's width, at two pixels to the point. */
const THUMBNAIL_PIXELS = 168;
const LEAD_PIXELS = 720;
/** A picture whose height is not given is taken for 16:9, the flattest that is usual. */
const FLATTEST_RATIO = 16 / 9;

/** One copy of a picture. A side that is not known is 0. */
export type PictureSize = { url: string; width: number; height: number };

const coversThumbnail = ({ width, height }: PictureSize): boolean =>
  Math.min(width, height || width / FLATTEST_RATIO) >= THUMBNAIL_PIXELS;

/** Whether a copy shows the whole picture. Themes also make square and portrait crops. */
const isUncropped = (copy: PictureSize, whole: PictureSize): boolean =>
  !copy.height ||
  !whole.height ||
  Math.abs((copy.width * whole.height) / (copy.height * whole.width) - 1) < 0.05;

/** The smallest copy that covers the lead card, then the others, and the smallest for a thumbnail. */
export function choosePictures(sizes: PictureSize[]): Pick<Entry, "images" | "thumbnail"> {
  const widestFirst = sizes
    .map((size, place) => ({ size, place }))
    .sort((a, b) => b.size.width - a.size.width || a.place - b.place)
    .map(({ size }) => size);
  const [widest] = widestFirst;
  if (!widest) return { images: [] };
  const lead =
    widestFirst.filter((size) => size.width >= LEAD_PIXELS && isUncropped(size, widest)).pop() ??
    widest;
  const thumbnail = widestFirst.filter(coversThumbnail).pop();
  return {
    images: [lead, ...widestFirst.filter((size) => size !== lead)].map(({ url }) => url),
    thumbnail: thumbnail && thumbnail.width < lead.width ? thumbnail.url : undefined,
  };
}
