/** In pixels: three times the points drawn. The iOS extension loads each whole, in about 30 MB. */
export const THUMBNAIL_SIZES = {
  square: { width: 168, height: 168 },
  wide: { width: 498, height: 332 },
};

export type ThumbnailShape = keyof typeof THUMBNAIL_SIZES;
