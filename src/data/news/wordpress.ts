import { problemText } from "@/constants/strings/problems";

import { webAddress, withQuery } from "../network/address";
import { FormatError, type Get, jsonOf, StatusError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { listOf } from "../validation/schemas";
import type { Entry } from "./entry";
import { type Correction, readCorrections, readSponsors, type Sponsor } from "./newspack";
import { RANKING_LIMIT } from "./story";
import {
  entryOfPost,
  type Head,
  HEAD_QUERY,
  headSchema,
  postSchema,
  WHOLE_POST_QUERY,
} from "./wordpressPost";

export const MAX_PAGE_SIZE = 100;
/** Matches in markup crowd the reply, so a search asks for more than it will show. */
const SEARCH_SIZE = 50;
/** More than one, since a post with a mistaken future date would always come first. */
const CHANGE_MARK_SIZE = 5;

type Query = Record<string, string | number>;
/** `total` counts the matches on every page, and is NaN when the site does not say. */
type Rows = { rows: unknown[]; total: number };

export type Heads = { heads: Head[]; total: number };
export type Posts = {
  entries: Entry[];
  lockedIds: string[];
  malformedIds: string[];
  /** The site has more matches than were asked for. */
  more: boolean;
};

export type WordPress = {
  /** A few hundred bytes that differ whenever a post was published, edited or withdrawn. */
  changeMark(): Promise<Heads>;
  /** One page of the published posts, newest first. Pages count from 1. */
  heads(size: number, page?: number): Promise<Heads>;
  headsByIds(ids: string[]): Promise<Heads>;
  headsBySlug(slug: string): Promise<Heads>;
  postsByIds(ids: string[], sponsors: Sponsor[]): Promise<Posts>;
  search(query: string, sponsors: Sponsor[]): Promise<Posts>;
  /** Most read first. This and the next two are empty on a site without their plugin. */
  ranking(): Promise<Head[]>;
  sponsors(): Promise<Sponsor[]>;
  corrections(): Promise<Correction[]>;
};

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof StatusError && statuses.includes(error.status);

/** Whether the site answered, but not as an open API does. */
export const isApiClosed = (error: unknown): boolean =>
  error instanceof FormatError || hasStatus(error, 400, 401, 403, 404, 405, 406, 410);

const siteRoot = (site: string): string => site.replace(/\/+$/, "");

/** The one form of the feed's address that works whatever the site's permalinks. */
export const siteFeedUrl = (site: string, page: number): string =>
  withQuery(`${siteRoot(site)}/`, page === 1 ? { feed: "rss2" } : { feed: "rss2", paged: page });

/**
 * WordPress matches the punctuation that was stored, which is not the punctuation shown, and reads
 * quotes and hyphens as operators. So it is sent bare words, and of "O’Brien’s" only "Brien".
 */
function searchTermsOf(query: string): string {
  const longestPart = (word: string): string =>
    word.split(/['‘’ʼ]/).reduce((best, part) => (part.length > best.length ? part : best));
  return query
    .split(/[\0-&(-/:-@[-`{-\xbf\u2010-\u2017\u201a-\u2026]+/)
    .map(longestPart)
    .filter(Boolean)
    .join(" ");
}

export function wordPress(
  site: string,
  get: Get,
  onProblem?: (message: string) => void,
): WordPress {
  async function list(route: string, query: Query): Promise<Rows> {
    const reply = await get(withQuery(`${siteRoot(site)}/wp-json${route}`, query));
    await yieldToUI();
    const rows = jsonOf(reply);
    if (!Array.isArray(rows)) throw new FormatError("a list of posts");
    return { rows, total: Number(reply.headers.get("x-wp-total") ?? NaN) };
  }

  const listPosts = (query: Query): Promise<Rows> =>
    list("/wp/v2/posts", { ...query, ignore_sticky: "true" });

  async function listOfPlugin(route: string, query: Query): Promise<unknown[]> {
    try {
      return (await list(route, query)).rows;
    } catch (error) {
      if (hasStatus(error, 404)) return [];
      throw error;
    }
  }

  async function heads(query: Query): Promise<Heads> {
    const { rows, total } = await listPosts({ ...query, ...HEAD_QUERY });
    return { heads: listOf(headSchema).parse(rows), total };
  }

  async function posts(query: Query, sponsors: Sponsor[]): Promise<Posts> {
    const { rows, total } = await listPosts({ ...query, ...WHOLE_POST_QUERY });
    const more = Number.isNaN(total) ? rows.length === query.per_page : total > rows.length;
    const found: Posts = { entries: [], lockedIds: [], malformedIds: [], more };
    for (const row of rows) {
      const { data: post } = postSchema.safeParse(row);
      const url = webAddress(post?.link);
      if (post?.content.protected) found.lockedIds.push(post.id);
      else if (post && url) found.entries.push(entryOfPost(post, url, sponsors));
      else {
        const id = headSchema.safeParse(row).data?.id;
        if (id) found.malformedIds.push(id);
        onProblem?.(problemText.skipped(id ?? problemText.unnamed, problemText.brokenPost));
      }
      await yieldToUI();
    }
    return found;
  }

  const byIds = (ids: string[]): Query => ({ include: ids.join(","), per_page: ids.length });

  return {
    changeMark: () => heads({ orderby: "modified", per_page: CHANGE_MARK_SIZE }),
    heads: (size, page = 1) => heads({ per_page: size, page }),
    headsByIds: (ids) => heads(byIds(ids)),
    headsBySlug: (slug) => heads({ slug }),
    postsByIds: (ids, sponsors) => posts(byIds(ids), sponsors),

    async search(query, sponsors) {
      const search = searchTermsOf(query);
      if (!search) return { entries: [], lockedIds: [], malformedIds: [], more: false };
      return posts({ search, orderby: "relevance", per_page: SEARCH_SIZE }, sponsors);
    },

    async ranking() {
      const query = { range: "last7days", limit: RANKING_LIMIT, ...HEAD_QUERY };
      const rows = await listOfPlugin("/wordpress-popular-posts/v1/popular-posts", query);
      return listOf(headSchema).parse(rows).slice(0, RANKING_LIMIT);
    },

    async sponsors() {
      const rows = await listOfPlugin("/wp/v2/newspack_spnsrs_cpt", {
        per_page: MAX_PAGE_SIZE,
        _fields: "title,categories,tags,meta.newspack_sponsor_only_direct",
      });
      if (rows.length === 0) return [];
      const termQuery = { per_page: MAX_PAGE_SIZE, _fields: "id,name" };
      return readSponsors(rows, await listOfPlugin("/wp/v2/newspack_spnsrs_tax", termQuery));
    },

    async corrections() {
      const query = { per_page: MAX_PAGE_SIZE, _fields: "title,content,date_gmt" };
      return readCorrections(await listOfPlugin("/wp/v2/newspack_correction", query));
    },
  };
}
