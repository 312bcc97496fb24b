import * as z from "zod/mini";

import { webAddress } from "../network/address";
import { plainLine } from "../text/plainText";
import { parseFeedDate } from "../time/feedDates";
import { listOf, maybe } from "../validation/schemas";
import { joinAuthors } from "./bylines";
import type { Entry } from "./entry";
import { postTermsShape, type Sponsor, sponsorsOf } from "./newspack";
import { choosePictures } from "./pictureSizes";

/** A site without the plugin that a field comes from just leaves it out. */
export const WHOLE_POST_QUERY = {
  _embed: "author,wp:featuredmedia",
  _fields: [
    "id,date_gmt,modified_gmt,link,title,excerpt,content,categories,tags,newspack_spnsrs_tax",
    "meta._newspack_byline,meta._newspack_byline_active,meta.newspack_post_subtitle",
    "authors,yoast_head_json.author",
    // Without these two `_links`, WordPress leaves out what was to be embedded.
    "_links.author,_links.wp:featuredmedia,_embedded",
  ].join(","),
};
export const HEAD_QUERY = { _fields: "id,modified_gmt" };

const text = maybe(z.string());
const rendered = z.object({ rendered: z.string(), protected: maybe(z.boolean()) });
const pixels = z.catch(z.coerce.number(), 0);
const dimensions = { width: pixels, height: pixels };
const mediaSchema = z.object({
  source_url: z.string(),
  alt_text: text,
  caption: maybe(rendered),
  media_details: maybe(
    z.object({
      ...dimensions,
      sizes: maybe(
        z.record(z.string(), maybe(z.object({ source_url: z.string(), ...dimensions }))),
      ),
    }),
  ),
});

export const headSchema = z.object({
  id: z.pipe(z.union([z.number(), z.string()]), z.transform(String)),
  modified_gmt: text,
});

export const postSchema = z.extend(headSchema, {
  ...postTermsShape,
  link: z.string(),
  date_gmt: text,
  title: maybe(rendered),
  excerpt: maybe(rendered),
  content: rendered,
  meta: maybe(
    z.object({
      _newspack_byline: text,
      _newspack_byline_active: maybe(z.boolean()),
      newspack_post_subtitle: text,
    }),
  ),
  authors: maybe(listOf(z.object({ display_name: z.string() }))),
  yoast_head_json: maybe(z.object({ author: text })),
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
type Post = z.infer<typeof postSchema>;

/** The embed comes last, because it names whoever uploaded the story. */
function bylineOf({ meta, authors = [], yoast_head_json, _embedded }: Post): string | undefined {
  const custom = (meta?._newspack_byline_active && meta._newspack_byline) || "";
  return (
    joinAuthors([custom.replace(/\[Author id=\d+\]|\[\/Author\]/g, "")]) ??
    joinAuthors(authors.map(({ display_name }) => display_name)) ??
    joinAuthors([yoast_head_json?.author ?? ""]) ??
    joinAuthors(_embedded?.author?.map(({ name }) => name) ?? [])
  );
}

function pictureOf({ _embedded }: Post, base: string): Pick<Entry, "images"> & Partial<Entry> {
  const media = _embedded?.["wp:featuredmedia"]?.[0];
  if (!media) return { images: [] };
  const { width = 0, height = 0, sizes = {} } = media.media_details ?? {};
  const copies = [{ source_url: media.source_url, width, height }, ...Object.values(sizes)];
  const { images, thumbnail } = choosePictures(
    copies.flatMap((copy) => {
      const url = webAddress(copy?.source_url, base);
      return copy && url ? [{ url, width: copy.width, height: copy.height }] : [];
    }),
  );
  return {
    images: images.slice(0, 1),
    thumbnail,
    imageCaptionHtml: media.caption?.rendered || undefined,
    imageAlt: plainLine(media.alt_text ?? "") || undefined,
  };
}

export const entryOfPost = (post: Post, url: string, sponsors: Sponsor[]): Entry => ({
  id: post.id,
  title: plainLine(post.title?.rendered ?? ""),
  subtitle: plainLine(post.meta?.newspack_post_subtitle ?? "") || undefined,
  url,
  author: bylineOf(post),
  sponsors: sponsorsOf(post, sponsors),
  published: parseFeedDate(post.date_gmt ?? "", "UTC"),
  html: post.content.rendered,
  summaryHtml: post.excerpt?.rendered,
  ...pictureOf(post, url),
  revision: post.modified_gmt,
});
