import type { Newsroom } from "@/src/data/city/city";
import type { Get } from "@/src/data/network/http";
import { type WordPress, wordPress } from "@/src/data/news/wordpress";

import { refreshFromFeed } from "./feedNews";
import type { NewsRefresh } from "./newsCache";
import { refreshWordPress } from "./wordpressNews";

/** The stories beyond the saved ones. */
export type Archive = Pick<WordPress, "postsByIds" | "search">;

type NewsroomKind = {
  refresh: NewsRefresh;
  /** `null` for a kind that cannot be searched or asked for one story. */
  openArchive: ((url: string, get: Get) => Archive) | null;
};

/** Every kind of newsroom. A new kind in the city's schema is a type error until it is here. */
export const NEWSROOM_KINDS: Record<Newsroom["kind"], NewsroomKind> = {
  wordpress: { refresh: refreshWordPress, openArchive: wordPress },
  feed: { refresh: refreshFromFeed, openArchive: null },
};
