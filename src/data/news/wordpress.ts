// A client for WordPress's REST API.
import * as z from "zod/mini";

import { problemText } from "@/constants/strings/problems";

import { webAddress, withQuery } from "../network/address";
import { FormatError, type Get, jsonOf } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { listOfValid } from "../validation/schemas";
import { createCoAuthorLookup } from "./coAuthors";
import type { Entry } from "./entry";
import {
  type Correction,
  needsSponsorList,
  readCorrections,
  readSponsors,
  type Sponsor,
} from "./newspack";
import { readCategories, type SiteLists } from "./siteLists";
import { RANKING_LIMIT } from "./story";
import { apiUrl } from "./wordpressAddress";
import { hasStatus, isApiClosed } from "./wordpressErrors";
import {
  entryOfPost,
  HEAD_QUERY,
  type Post,
  type PostHead,
  postHeadSchema,
  postSchema,
  WHOLE_POST_QUERY,
} from "./wordpressPost";

export const MAX_PAGE_SIZE = 100;
/** Matches in markup crowd the reply, so a search asks for more than it will show. */
const SEARCH_SIZE = 50;
/** More than one, since a post with a mistaken future date would always come first. */
const LAST_EDITED_SIZE = 5;
const MAX_CATEGORY_PAGES = 10;

const coAuthorRows = listOfValid(z.object({ display_name: z.string() }));

type Query = Record<string, string | number>;
/** `total` counts the matches on every page, and is NaN when the site does not say. */
type Rows = { rows: unknown[]; total: number };

export type PostHeads = { heads: PostHead[]; total: number };
export type Posts = {
  entries: Entry[];
  /** Posts that have been given a password. */
  locked: PostHead[];
  /** How many rows could not be read. */
  unreadable: number;
  /** The site has more matches than were asked for. */
  more: boolean;
};

export type WordPress = {
  /** A few hundred bytes that differ whenever a post was published, edited or withdrawn. */
  lastEdited(): Promise<PostHeads>;
  /** One page of the published posts, newest first. Pages count from 1. */
  heads(size: number, page?: number): Promise<PostHeads>;
  headsByIds(ids: string[]): Promise<PostHeads>;
  headsBySlug(slug: string): Promise<PostHeads>;
  postsByIds(ids: string[], lists: SiteLists): Promise<Posts>;
  search(query: string, lists: SiteLists): Promise<Posts>;
  /** Most read first. This and the next two are empty on a site without their plugin. */
  ranking(): Promise<PostHead[]>;
  sponsors(): Promise<Sponsor[]>;
  corrections(): Promise<Correction[]>;
  categories(): Promise<NonNullable<SiteLists["categories"]>>;
};

function emptyIfClosed(error: unknown): never[] {
  if (isApiClosed(error)) return [];
  throw error;
}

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
    const reply = await get(withQuery(apiUrl(site, route), query));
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

  async function heads(query: Query): Promise<PostHeads> {
    const { rows, total } = await listPosts({ ...query, ...HEAD_QUERY });
    return { heads: listOfValid(postHeadSchema).parse(rows), total };
  }

  async function fetchSponsors(): Promise<Sponsor[]> {
    const rows = await listOfPlugin("/wp/v2/newspack_spnsrs_cpt", {
      per_page: MAX_PAGE_SIZE,
      _fields:
        "title,categories,tags,meta.newspack_sponsor_only_direct,meta.newspack_sponsor_sponsorship_scope",
    });
    if (rows.length === 0) return [];
    const termQuery = { per_page: MAX_PAGE_SIZE, _fields: "id,name" };
    return readSponsors(rows, await listOfPlugin("/wp/v2/newspack_spnsrs_tax", termQuery));
  }

  let sponsorsRequest: Promise<Sponsor[]> | undefined;
  const sponsors = (): Promise<Sponsor[]> => (sponsorsRequest ??= fetchSponsors());

  const coAuthors = createCoAuthorLookup(async (id) => {
    const { rows } = await list("/coauthors/v1/coauthors", {
      post_id: id,
      _fields: "display_name",
    });
    return coAuthorRows.parse(rows).map(({ display_name }) => display_name);
  });

  async function posts(query: Query, lists: SiteLists): Promise<Posts> {
    const { rows, total } = await listPosts({ ...query, ...WHOLE_POST_QUERY });
    const more = Number.isNaN(total) ? rows.length === query.per_page : total > rows.length;
    const locked: PostHead[] = [];
    const open: { post: Post; url: string }[] = [];
    for (const row of rows) {
      const { data: post } = postSchema.safeParse(row);
      const url = webAddress(post?.link);
      if (post?.content.protected) locked.push(post);
      else if (post && url) open.push({ post, url });
      else {
        const id = postHeadSchema.safeParse(row).data?.id;
        onProblem?.(problemText.skipped(id ?? problemText.unnamed, problemText.brokenPost));
      }
      await yieldToUI();
    }
    // These posts may be advertisements, so they are not saved until the sponsors have loaded.
    if (!lists.sponsors && open.some(({ post }) => needsSponsorList(post))) {
      lists = { ...lists, sponsors: await sponsors().catch(emptyIfClosed) };
    }
    const authors = await coAuthors.namesOf(open.map(({ post }) => post));
    const entries: Entry[] = [];
    for (const [index, { post, url }] of open.entries()) {
      entries.push(entryOfPost(post, url, lists, authors[index]));
      await yieldToUI();
    }
    return { entries, locked, unreadable: rows.length - open.length - locked.length, more };
  }

  const byIds = (ids: string[]): Query => ({ include: ids.join(","), per_page: ids.length });

  return {
    lastEdited: () => heads({ orderby: "modified", per_page: LAST_EDITED_SIZE }),
    heads: (size, page = 1) => heads({ per_page: size, page }),
    headsByIds: (ids) => heads(byIds(ids)),
    headsBySlug: (slug) => heads({ slug }),
    sponsors,

    postsByIds(ids, lists) {
      coAuthors.prefetch(ids[0]);
      return posts(byIds(ids), lists);
    },

    async search(query, lists) {
      const search = searchTermsOf(query);
      if (!search) return { entries: [], locked: [], unreadable: 0, more: false };
      return posts({ search, orderby: "relevance", per_page: SEARCH_SIZE }, lists);
    },

    async ranking() {
      const query = { range: "last7days", limit: RANKING_LIMIT, ...HEAD_QUERY };
      const rows = await listOfPlugin("/wordpress-popular-posts/v1/popular-posts", query);
      return listOfValid(postHeadSchema).parse(rows).slice(0, RANKING_LIMIT);
    },

    async categories() {
      const page = (number: number): Promise<Rows> =>
        list("/wp/v2/categories", { per_page: MAX_PAGE_SIZE, page: number, _fields: "id,name" });
      const first = await page(1);
      const count = Math.min(Math.ceil(first.total / MAX_PAGE_SIZE), MAX_CATEGORY_PAGES);
      const later = await Promise.all(Array.from({ length: count - 1 }, (_, at) => page(at + 2)));
      return readCategories([first, ...later].flatMap(({ rows }) => rows));
    },

    async corrections() {
      const query = { per_page: MAX_PAGE_SIZE, _fields: "title,slug,content,date_gmt" };
      return readCorrections(await listOfPlugin("/wp/v2/newspack_correction", query));
    },
  };
}
