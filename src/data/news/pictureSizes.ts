import type { Entry } from "./entry";

/** A card's square and a phone's width, at two pixels to the point. */
const THUMBNAIL_PIXELS = 168;
export const LEAD_PIXELS = 720;
/** A picture whose height is not given is taken for 16:9, the flattest that is usual. */
const FLATTEST_RATIO = 16 / 9;

/** One copy of a picture. A side that is not known is 0. */
export type PictureSize = { url: string; width: number; height: number };

/** Feeds state a thumbnail's size more often than the picture's own. */
const likelyWidth = ({ width }: PictureSize): number => width || LEAD_PIXELS - 1;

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
    .sort((a, b) => likelyWidth(b.size) - likelyWidth(a.size) || a.place - b.place)
    .map(({ size }) => size);
  const [widest] = widestFirst;
  if (!widest) return { images: [] };
  const lead =
    widestFirst.filter((size) => size.width >= LEAD_PIXELS && isUncropped(size, widest)).pop() ??
    widest;
  const thumbnail = widestFirst.filter(coversThumbnail).pop();
  return {
    images: [lead, ...widestFirst.filter((size) => size !== lead)].map(({ url }) => url),
    thumbnail: thumbnail && thumbnail.width < likelyWidth(lead) ? thumbnail.url : undefined,
  };
}

/** An original whose size is not given is taken to be larger than any copy. */
const ORIGINAL_PIXELS = 10_000;

const copyAt = (url: string, width: number, height = 0): PictureSize => ({ url, width, height });

type PlatformPictures = {
  /** In every such address. On Hermes it is far cheaper to look for than the pattern. */
  substring: string;
  pattern: RegExp;
  copiesOf(parts: string[]): PictureSize[];
};

const PLATFORM_PICTURES: PlatformPictures[] = [
  // BLOX names a copy that is too small for the lead card.
  {
    substring: ".townnews.com/",
    pattern: /^(https?:\/\/[^/]+\.townnews\.com\/.*[?&]resize=)([1-9]\d*)(?:%2C|,)(\d+)(.*)$/,
    copiesOf: ([url, start, width, height, end]) => {
      const leadHeight = Math.round((750 * +height) / +width);
      return [
        copyAt(url, +width, +height),
        copyAt(`${start}750%2C${leadHeight}${end}`, 750, leadHeight),
      ];
    },
  },
  // WordPress names its square thumbnail. Other sizes are not touched: they may be the original's
  // name.
  {
    substring: "/uploads/",
    pattern: /^(.*)-(1?\d\d)x\2(\.\w+)$/,
    copiesOf: ([url, name, , ending]) => [
      copyAt(name + ending, ORIGINAL_PIXELS),
      copyAt(url, THUMBNAIL_PIXELS, THUMBNAIL_PIXELS),
    ],
  },
  // Ghost, Squarespace and Gannett name a copy that is far too large for a thumbnail.
  {
    substring: "/content/images/",
    pattern: /^(.*\/content\/images)(?:\/size\/w\d{4})?(\/\d{4}\/\d\d\/[^/]+\.(?:jpe?g|png|webp))$/,
    copiesOf: ([url, folder, file]) => [
      copyAt(url, ORIGINAL_PIXELS),
      copyAt(`${folder}/size/w600${file}`, 600),
    ],
  },
  {
    substring: ".squarespace",
    pattern: /^(https?:\/\/[^/]+\.squarespace(?:-cdn)?\.com\/.*[?&]format=)\d+w$/,
    copiesOf: ([url, start]) => [copyAt(url, ORIGINAL_PIXELS), copyAt(`${start}300w`, 300)],
  },
  {
    substring: ".gannett-cdn.com/",
    pattern: /^https?:\/\/www\.gannett-cdn\.com\/[^?]+$/,
    copiesOf: ([url]) => [copyAt(url, ORIGINAL_PIXELS), copyAt(`${url}?width=300`, 300)],
  },
];

/** A feed names one size of a picture. This gives it with the others that its platform serves. */
export function platformCopies(picture: PictureSize): PictureSize[] {
  for (const { substring, pattern, copiesOf } of PLATFORM_PICTURES) {
    const parts = picture.url.includes(substring) && pattern.exec(picture.url);
    if (parts) return copiesOf(parts);
  }
  return [picture];
}
