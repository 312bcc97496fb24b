import { plainLine } from "../text/plainText";
import { shorten, tidySpaces } from "../text/text";
import type { CleanOptions } from "./cleaning/cleaner";
import type { Picture } from "./cleaning/draft";
import type { FeaturedPicture } from "./cleaning/pictures";
import type { Entry } from "./entry";
import { type ImageFilter, isIconOrTracker, thumbnailSource } from "./images";

const CAPTION_LENGTH = 1000;

export type LeadPicture = {
  imageUrl?: string;
  thumbnailUrl?: string;
  imageCaption?: string;
  imageAlt?: string;
};

const allowedAddress = (
  address: string | undefined,
  filterImage: ImageFilter,
): string | undefined => (address && !isIconOrTracker(address) ? filterImage(address) : undefined);

/** The best picture that the newsroom gave beside the body, of those that may be loaded. */
export function featuredPicture(
  entry: Entry,
  filterImage: ImageFilter,
): FeaturedPicture | undefined {
  for (const [index, address] of entry.images.entries()) {
    const source = allowedAddress(address, filterImage);
    if (!source) continue;
    // The entry's caption and thumbnail are its best picture's, and no other's.
    if (index > 0) return { source, caption: "", alt: "" };
    return {
      source,
      caption: shorten(plainLine(entry.imageCaptionHtml ?? ""), CAPTION_LENGTH),
      alt: tidySpaces(entry.imageAlt ?? ""),
      thumbnail: allowedAddress(entry.thumbnail, filterImage),
    };
  }
  return undefined;
}

/** The featured picture, with whatever it lacks taken from the body's copy; else that copy. */
export function leadPicture(
  inBody: Picture | undefined,
  { featured, filterImage, baseUrl }: CleanOptions,
): LeadPicture {
  return {
    imageUrl: (featured ?? inBody)?.source,
    thumbnailUrl:
      featured?.thumbnail ??
      allowedAddress(inBody && thumbnailSource(inBody.attributes, baseUrl), filterImage),
    imageCaption: featured?.caption || shorten(inBody?.caption ?? "", CAPTION_LENGTH) || undefined,
    imageAlt: featured?.alt || inBody?.alt || undefined,
  };
}
