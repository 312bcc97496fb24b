import { withQuery } from "../network/address";

const siteRoot = (site: string): string => site.replace(/\/+$/, "");

export const apiUrl = (site: string, route: string): string => `${siteRoot(site)}/wp-json${route}`;

/** The one form of the feed's address that works whatever the site's permalinks. */
export const siteFeedUrl = (site: string, page: number): string =>
  withQuery(`${siteRoot(site)}/`, page === 1 ? { feed: "rss2" } : { feed: "rss2", paged: page });

/** The end of a post's address, unless the site's permalinks are numbers or `?p=`. */
export function slugOf(url: string): string | undefined {
  const slug = /\/([\w%-]+)\/?(?:\?utm_[^/]*)?$/.exec(url)?.[1];
  return slug && /\D/.test(slug) ? slug : undefined;
}
