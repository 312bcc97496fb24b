import { withQuery } from "../network/address";

/** A site's feed holds 10 stories a page, unless the site says otherwise. */
const MAX_FEED_PAGES = 40;

const siteRoot = (site: string): string => site.replace(/\/+$/, "");

export const apiUrl = (site: string, route: string): string => `${siteRoot(site)}/wp-json${route}`;

/** The feed's pages, in the one form of address that works whatever the site's permalinks. */
export const siteFeedUrls = (site: string): string[] =>
  Array.from({ length: MAX_FEED_PAGES }, (_, at) =>
    withQuery(`${siteRoot(site)}/`, at === 0 ? { feed: "rss2" } : { feed: "rss2", paged: at + 1 }),
  );

/** The end of a post's address, unless the site's permalinks are numbers or `?p=`. */
export function slugOf(url: string): string | undefined {
  const slug = /\/([\w%-]+)\/?(?:\?utm_[^/]*)?$/.exec(url)?.[1];
  return slug && /\D/.test(slug) ? slug : undefined;
}
