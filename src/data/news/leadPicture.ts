import { plainLine } from "../text/plainText";
import { shorten, tidy } from "../text/text";
import type { CleanOptions } from "./cleaning/clean";
import type { Picture } from "./cleaning/draft";
import type { Entry } from "./entry";
import { isSamePicture, isTracker, thumbnailSource } from "./images";

const CAPTION_LENGTH = 1000;

export type LeadPicture = {
  imageUrl?: string;
  thumbnailUrl?: string;
  imageCaption?: string;
  imageAlt?: string;
};

/** The entry's best picture that may be loaded, else the body's first, with what is said about it. */
export function leadPicture(entry: Entry, pictures: Picture[], options: CleanOptions): LeadPicture {
  const allowed = (address?: string): string | undefined =>
    address && !isTracker(address) ? options.gate(address) : undefined;
  const best = allowed(entry.images[0]);
  let featured = best;
  for (const image of entry.images.slice(1)) featured ??= allowed(image);

  const imageUrl = featured ?? pictures[0]?.source;
  if (!imageUrl) return {};
  const inBody = featured
    ? pictures.find(({ source }) => isSamePicture(source, imageUrl))
    : pictures[0];
  // The entry's caption and thumbnail are its best picture's, and no other's.
  const { thumbnail, imageCaptionHtml = "", imageAlt = "" }: Partial<Entry> = best ? entry : {};
  const caption = plainLine(imageCaptionHtml) || tidy(inBody?.caption ?? "");
  return {
    imageUrl,
    thumbnailUrl:
      allowed(thumbnail) ?? allowed(inBody && thumbnailSource(inBody.attributes, options.baseUrl)),
    imageCaption: shorten(caption, CAPTION_LENGTH) || undefined,
    imageAlt: tidy(imageAlt) || inBody?.alt || undefined,
  };
}
