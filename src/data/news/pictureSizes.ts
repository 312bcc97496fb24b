import type { Entry } from "./entry";

/** A card's square and a phone's width, at two pixels to the point. */
const THUMBNAIL_PIXELS = 168;
export const LEAD_PIXELS = 720;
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

/** The size that BLOX's own pages ask for. */
const BLOX_LEAD_PIXELS = 750;
const BLOX_SIZE = /^(https?:\/\/[^/]+\.townnews\.com\/.*[?&]resize=)(\d+)(?:%2C|,)(\d+)(.*)$/;
const GHOST_ORIGINAL = /^(.*\/content\/images)(\/\d{4}\/\d\d\/[^/]+\.(?:jpe?g|png|webp))$/i;
const SQUARESPACE_SIZE = /^(https?:\/\/[^/]+\.squarespace(?:-cdn)?\.com\/.*[?&]format=)\d+w$/;
/** WordPress's square thumbnail. A file named for a larger or oblong size may be the original. */
const WORDPRESS_THUMBNAIL = /^(.*\/uploads\/.*)-(1?\d\d)x\2(\.\w+)$/;
/** An original whose size is not given is taken to be larger than any copy. */
const ORIGINAL_PIXELS = 10_000;

/**
 * The picture and the other sizes that its platform serves. Feeds name one size only: BLOX's is too
 * small for the lead card, and Ghost's and Squarespace's are far too large for a thumbnail.
 */
export function platformCopies(picture: PictureSize): PictureSize[] {
  const { url } = picture;
  const copy = (address: string, width: number, height = 0): PictureSize => ({
    url: address,
    width,
    height,
  });
  const blox = BLOX_SIZE.exec(url);
  if (blox) {
    const [, start, width, height, end] = blox;
    const scaled = (newWidth: number): PictureSize => {
      const newHeight = Math.round((newWidth * +height) / +width);
      return copy(`${start}${newWidth}%2C${newHeight}${end}`, newWidth, newHeight);
    };
    return [copy(url, +width, +height), scaled(BLOX_LEAD_PIXELS)];
  }
  const ghost = GHOST_ORIGINAL.exec(url);
  if (ghost) return [copy(url, ORIGINAL_PIXELS), copy(`${ghost[1]}/size/w600${ghost[2]}`, 600)];
  const squarespace = SQUARESPACE_SIZE.exec(url);
  if (squarespace) return [copy(url, ORIGINAL_PIXELS), copy(`${squarespace[1]}300w`, 300)];
  const wordPress = WORDPRESS_THUMBNAIL.exec(url);
  if (wordPress)
    return [
      copy(wordPress[1] + wordPress[3], ORIGINAL_PIXELS),
      copy(url, THUMBNAIL_PIXELS, THUMBNAIL_PIXELS),
    ];
  return [picture];
}
