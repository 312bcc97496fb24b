/** Every record's key starts with this. A change to what is stored goes in `migrations.ts`. */
const FORMAT = "v1";

export const CACHE_PREFIX = `${FORMAT}/cache/`;
export const PERSONAL_PREFIX = `${FORMAT}/personal/`;
/** Followed by the city's key. */
export const INDEX_PREFIX = `${CACHE_PREFIX}news/`;
export const POSITION_PREFIX = `${CACHE_PREFIX}place/`;
/** Followed by the city's key, a slash and the story's id. */
export const BODY_PREFIX = `${CACHE_PREFIX}body/`;
/** Ends the key of a record's second copy. */
export const COPY_SUFFIX = "#copy";

export const isCacheKey = (key: string): boolean => key.startsWith(CACHE_PREFIX);
