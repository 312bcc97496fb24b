import * as z from "zod/mini";

import { problemText } from "@/constants/strings/problems";

import { webAddress, withQuery } from "../network/address";
import { type Get, jsonOf, SourceError, StatusError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { plainLine } from "../text/plainText";
import { listOf, maybe } from "../validation/schemas";
import { parseFeedDate } from "../time/feedDates";
import type { Entry } from "./entry";
import { RANKING_LIMIT, STORY_LIMIT } from "./story";

const PAGE_SIZE = 100;
/** Matches in markup crowd the reply, so a search asks for more than it will show. */
const SEARCH_SIZE = 50;
// Without the two `_links` fields, WordPress leaves out what was to be embedded.
const WHOLE_POSTS = {
  _embed: "author,wp:featuredmedia",
  _fields:
    "id,date_gmt,modified_gmt,link,title,excerpt,content,_links.author,_links.wp:featuredmedia,_embedded",
};

const rendered = z.object({ rendered: z.string(), protected: maybe(z.boolean()) });
const size = maybe(z.object({ source_url: z.string() }));
const mediaSchema = z.object({
  source_url: z.string(),
  media_details: maybe(z.object({ sizes: z.object({ large: size, medium_large: size }) })),
});
const headSchema = z.object({
  id: z.pipe(z.union([z.number(), z.string()]), z.transform(String)),
  modified_gmt: maybe(z.string()),
});
const postSchema = z.extend(headSchema, {
  link: z.string(),
  date_gmt: maybe(z.string()),
  title: maybe(rendered),
  excerpt: maybe(rendered),
  content: rendered,
  // An embed can be absent, or an error object.
  _embedded: maybe(
    z.object({
      author: maybe(listOf(z.object({ name: z.string() }))),
      "wp:featuredmedia": maybe(listOf(mediaSchema)),
    }),
  ),
});

/** A post's id, and the time it last changed. */
export type Head = z.infer<typeof headSchema>;
export type Posts = { entries: Entry[]; lockedIds: string[]; more: boolean };

export type WordPress = {
  newest(count: number): Promise<Posts>;
  byIds(ids: string[]): Promise<Posts>;
  search(query: string): Promise<Posts>;
  /** The newest 200. Only a `complete` listing can show that a story was withdrawn. */
  listing(): Promise<{ heads: Head[]; complete: boolean }>;
  /** Most read first; empty when the site has no ranking. */
  ranking(): Promise<Head[]>;
};

function toEntry(post: z.infer<typeof postSchema>, url: string): Entry {
  const media = post._embedded?.["wp:featuredmedia"]?.[0];
  const sizes = media?.media_details?.sizes;
  const picture = webAddress((sizes?.large ?? sizes?.medium_large ?? media)?.source_url, url);
  return {
    id: post.id,
    title: plainLine(post.title?.rendered ?? ""),
    url,
    author: plainLine(post._embedded?.author?.[0]?.name ?? "") || undefined,
    published: parseFeedDate(post.date_gmt ?? "", "UTC"),
    html: post.content.rendered,
    summaryHtml: post.excerpt?.rendered,
    images: picture ? [picture] : [],
    revision: post.modified_gmt,
  };
}

export function wordPress(
  site: string,
  get: Get,
  onProblem?: (message: string) => void,
): WordPress {
  const api = `${site.replace(/\/+$/, "")}/wp-json`;
  type Query = Record<string, string | number>;

  async function list(route: string, query: Query): Promise<{ rows: unknown[]; total: number }> {
    const reply = await get(withQuery(api + route, query));
    await yieldToUI();
    const rows = jsonOf(reply);
    if (!Array.isArray(rows)) throw new SourceError(problemText.notFormat("a list of posts"));
    return { rows, total: Number(reply.headers.get("x-wp-total") ?? NaN) };
  }

  async function posts(query: Query): Promise<Posts> {
    const { rows, total } = await list("/wp/v2/posts", { ...query, ...WHOLE_POSTS });
    const found: Posts = { entries: [], lockedIds: [], more: total > rows.length };
    for (const row of rows) {
      const { data: post } = postSchema.safeParse(row);
      const url = webAddress(post?.link);
      if (post?.content.protected) found.lockedIds.push(post.id);
      else if (post && url) found.entries.push(toEntry(post, url));
      else {
        const name = headSchema.safeParse(row).data?.id ?? problemText.unnamed;
        onProblem?.(problemText.skipped(name, problemText.brokenPost));
      }
      await yieldToUI();
    }
    return found;
  }

  const headsOf = (rows: unknown[]): Head[] => listOf(headSchema).parse(rows);
  const hasStatus = (error: unknown, status: number): boolean =>
    error instanceof StatusError && error.status === status;

  return {
    newest: (count) => posts({ per_page: count }),
    byIds: (ids) => posts({ include: ids.join(","), per_page: ids.length }),
    search: (query) => posts({ search: query, orderby: "relevance", per_page: SEARCH_SIZE }),

    async listing() {
      const query = { per_page: PAGE_SIZE, _fields: "id,modified_gmt" };
      const first = await list("/wp/v2/posts", query);
      const pages = [first];
      if (first.rows.length === PAGE_SIZE && first.total !== PAGE_SIZE) {
        try {
          pages.push(await list("/wp/v2/posts", { ...query, page: 2 }));
        } catch (error) {
          // WordPress answers 400 past the last page.
          if (!hasStatus(error, 400)) throw error;
        }
      }
      const rows = pages.flatMap((page) => page.rows);
      const heads = headsOf(rows);
      if (heads.length === 0) throw new SourceError(problemText.noStories);
      // A post published or withdrawn between the two pages shifts the second one.
      const steady = pages.every(({ total }) => Object.is(total, first.total));
      const expected = Math.min(first.total || rows.length, STORY_LIMIT);
      return { heads, complete: steady && heads.length >= expected };
    },

    async ranking() {
      const query = { range: "last7days", limit: RANKING_LIMIT, _fields: "id,modified_gmt" };
      try {
        const { rows } = await list("/wordpress-popular-posts/v1/popular-posts", query);
        return headsOf(rows).slice(0, RANKING_LIMIT);
      } catch (error) {
        if (hasStatus(error, 404)) return [];
        throw error;
      }
    },
  };
}
