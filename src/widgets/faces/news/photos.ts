import type { Headline } from "../../data";
import { THUMBNAIL_SIZES, type ThumbnailShape } from "../../thumbnailSizes";
import type { LayoutArea } from "../design";
import type { ImageNode } from "../face";

const PHOTO_RADIUS = 8;

/** The story's picture in this shape, if it has one and the home screen shows pictures. */
export function photoOf(
  story: Headline,
  shape: ThumbnailShape,
  area: LayoutArea,
  { width, height }: { width: number; height: number },
  radius = PHOTO_RADIUS,
): ImageNode | undefined {
  const file = shape === "wide" ? story.wideImage : story.image;
  if (!file || area.box.isTinted) return undefined;
  const aspect = THUMBNAIL_SIZES[shape].width / THUMBNAIL_SIZES[shape].height;
  return { is: "image", file, aspect, width, height, radius };
}
