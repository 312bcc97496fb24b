import * as z from "zod/mini";

import { webAddress } from "../network/address";
import { plainLine } from "../text/plainText";
import { parseFeedDate } from "../time/feedDates";
import { listOfValid, optionalIfInvalid } from "../validation/schemas";
import { joinAuthors } from "./bylines";
import type { Entry } from "./entry";
import { fundersOf, fundingSchema } from "./newspack";
import { choosePictures } from "./pictureSizes";
import { categoryNames, type SiteLists } from "./siteLists";

/** A site without the plugin that a field comes from just leaves it out. */
export const WHOLE_POST_QUERY = {
  _embed: "author,wp:featuredmedia",
  _fields: [
    "id,date_gmt,modified_gmt,link,title,excerpt,content,categories,tags,newspack_spnsrs_tax",
    "meta._newspack_byline,meta._newspack_byline_active,meta.newspack_post_subtitle",
    "meta.newspack_sponsor_sponsorship_scope,newspack_byline_sponsors",
    "meta.newspack_post_featured_image_caption,meta.newspack_post_featured_image_caption_enabled",
    "meta.newspack_featured_image_position,authors,coauthors,yoast_head_json.author",
    // Without these two `_links`, WordPress leaves out what was to be embedded.
    "_links.author,_links.wp:featuredmedia,_embedded",
  ].join(","),
};
export const HEAD_QUERY = { _fields: "id,modified_gmt" };

const text = optionalIfInvalid(z.string());
const rendered = z.object({ rendered: z.string(), protected: optionalIfInvalid(z.boolean()) });
const pixels = z.catch(z.coerce.number(), 0);
const dimensions = { width: pixels, height: pixels };
const mediaSchema = z.object({
  source_url: z.string(),
  alt_text: text,
  caption: optionalIfInvalid(rendered),
  media_details: optionalIfInvalid(
    z.object({
      ...dimensions,
      sizes: optionalIfInvalid(
        z.record(
          z.string(),
          optionalIfInvalid(z.object({ source_url: z.string(), ...dimensions })),
        ),
      ),
    }),
  ),
});

export const postHeadSchema = z.object({
  id: z.pipe(z.union([z.number(), z.string()]), z.transform(String)),
  modified_gmt: text,
});

export const postSchema = z.extend(postHeadSchema, {
  ...fundingSchema.shape,
  link: z.string(),
  date_gmt: text,
  title: optionalIfInvalid(rendered),
  excerpt: optionalIfInvalid(rendered),
  content: rendered,
  meta: optionalIfInvalid(
    z.object({
      _newspack_byline: text,
      _newspack_byline_active: optionalIfInvalid(z.boolean()),
      newspack_post_subtitle: text,
      newspack_sponsor_sponsorship_scope: text,
      newspack_post_featured_image_caption: text,
      newspack_post_featured_image_caption_enabled: optionalIfInvalid(z.boolean()),
      newspack_featured_image_position: text,
    }),
  ),
  authors: optionalIfInvalid(listOfValid(z.object({ display_name: z.string() }))),
  /** Co-Authors Plus's terms, one for each author, on sites that show them. */
  coauthors: optionalIfInvalid(z.array(z.number())),
  yoast_head_json: optionalIfInvalid(z.object({ author: text })),
  // An embed can be absent, or an error object.
  _embedded: optionalIfInvalid(
    z.object({
      author: optionalIfInvalid(listOfValid(z.object({ name: z.string() }))),
      "wp:featuredmedia": optionalIfInvalid(listOfValid(mediaSchema)),
    }),
  ),
});

/** A post without its content: only its id and the time it last changed. */
export type PostHead = z.infer<typeof postHeadSchema>;
export type Post = z.infer<typeof postSchema>;

/** The byline that a plugin has put in the post itself. */
export function pluginBylineOf({ meta, authors = [], yoast_head_json }: Post): string | undefined {
  const custom = (meta?._newspack_byline_active && meta._newspack_byline) || "";
  return (
    joinAuthors([custom.replace(/\[Author id=\d+\]|\[\/Author\]/g, "")]) ??
    joinAuthors(authors.map(({ display_name }) => display_name)) ??
    joinAuthors([yoast_head_json?.author ?? ""])
  );
}

/** The embed comes last, because it names whoever uploaded the story. */
function bylineOf(post: Post, coAuthors: string[]): string | undefined {
  // The site's own page shows an advertisement's sponsor in place of its author.
  if (post.newspack_byline_sponsors?.show_authors === false) return undefined;
  const uploaders = post._embedded?.author?.map(({ name }) => name) ?? [];
  return pluginBylineOf(post) ?? joinAuthors(coAuthors.length > 0 ? coAuthors : uploaders);
}

function pictureOf(
  { meta, _embedded }: Post,
  base: string,
): Pick<Entry, "images"> & Partial<Entry> {
  const media = _embedded?.["wp:featuredmedia"]?.[0];
  if (!media || meta?.newspack_featured_image_position === "hidden") return { images: [] };
  const { width = 0, height = 0, sizes = {} } = media.media_details ?? {};
  const copies = [{ source_url: media.source_url, width, height }, ...Object.values(sizes)];
  const { images, thumbnail } = choosePictures(
    copies.flatMap((copy) => {
      const url = webAddress(copy?.source_url, base);
      return copy && url ? [{ url, width: copy.width, height: copy.height }] : [];
    }),
  );
  const ownCaption =
    meta?.newspack_post_featured_image_caption_enabled &&
    meta.newspack_post_featured_image_caption?.trim();
  return {
    images: images.slice(0, 1),
    thumbnail,
    imageCaptionHtml: ownCaption || media.caption?.rendered || undefined,
    imageAlt: plainLine(media.alt_text ?? "") || undefined,
  };
}

export const entryOfPost = (
  post: Post,
  url: string,
  lists: SiteLists,
  coAuthors: string[] = [],
): Entry => ({
  id: post.id,
  postId: post.id,
  title: plainLine(post.title?.rendered ?? ""),
  subtitle: plainLine(post.meta?.newspack_post_subtitle ?? "") || undefined,
  url,
  author: bylineOf(post, coAuthors),
  ...fundersOf(post, lists.sponsors),
  categories: categoryNames(post.categories, lists),
  termIds: [...post.categories, ...post.tags, ...(post.newspack_spnsrs_tax ?? [])],
  published: parseFeedDate(post.date_gmt ?? "", "UTC"),
  html: post.content.rendered,
  summaryHtml: post.excerpt?.rendered,
  ...pictureOf(post, url),
  revision: post.modified_gmt,
});
