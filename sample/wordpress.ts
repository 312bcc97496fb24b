// The part of WordPress's REST API that the app uses, with WP Popular Posts and Newspack.
import { HOUR_MS, toIso } from "@/src/data/time/days";
import { toWall } from "@/src/data/time/zone";

import { PICTURE, SMALL_PICTURE } from "./landscape";
import { MOST_READ, type Post, postsAt } from "./posts";
import { json, type Reply, ZONE } from "./reply";

type Resource = Record<string, unknown>;

const stamp = (time: number): string => toIso(time).slice(0, 19);

const refusal = (code: string, message: string, status = 400): Reply =>
  json({ code, message, data: { status } }, status);

/** Each desk files its posts under a category of its own. */
const categoryOf = ({ desk, sponsor }: Post): string =>
  sponsor ? "Sponsored" : desk.replace(/ Desk$/, "");
const CATEGORIES = [...new Set(postsAt(0).map(categoryOf))];

function embedsOf({ picture }: Post, site: string): Record<string, Resource[]> {
  // The embed names whoever uploaded the post. The byline is in `authors`.
  const author = [{ id: 1, name: "Web Editor" }];
  if (picture === undefined) return { author };
  const source_url = `${site}/wp-content/uploads/landscape-${picture}.png`;
  const sizes = {
    medium: { ...SMALL_PICTURE, source_url: source_url.replace(/\.png$/, "-300x169.png") },
    full: { ...PICTURE, source_url },
  };
  const media = {
    id: picture,
    caption: { rendered: "<p>The hills above Heron Pond. (Sample Courier illustration)</p>\n" },
    alt_text: "Pines and hills, mirrored in a lake",
    media_details: { ...PICTURE, sizes },
    source_url,
  };
  return { author, "wp:featuredmedia": [media] };
}

/** As in WordPress, `meta.name` keeps that one key, and an empty `meta` is a list. */
function withFields(resource: Resource, query: URLSearchParams): Resource {
  const fields = query.get("_fields")?.split(",");
  if (!fields) return resource;
  const kept = Object.entries(resource).filter(([key]) => fields.includes(key));
  const meta = Object.entries(resource.meta ?? {}).filter(([key]) =>
    fields.includes(`meta.${key}`),
  );
  if (fields.some((name) => name.startsWith("meta."))) {
    kept.push(["meta", meta.length > 0 ? Object.fromEntries(meta) : []]);
  }
  return Object.fromEntries(kept);
}

/** What a paywall leaves of a post. */
const teaserOf = ({ lead }: Post, link: string): string =>
  `<p>${lead}</p>\n<p><a href="${link}">Continue reading</a></p>`;

/** A sponsor's or a correction's id is made from its post's. */
const NEWSPACK_LISTS: Partial<Record<string, (post: Post) => Resource | "" | undefined>> = {
  "/wp/v2/newspack_spnsrs_cpt": ({ id, sponsor }) =>
    sponsor && {
      id: id + 1000,
      title: { rendered: sponsor },
      categories: [],
      tags: [],
      meta: { newspack_sponsor_only_direct: false },
    },
  "/wp/v2/newspack_spnsrs_tax": ({ id, sponsor }) => sponsor && { id, name: sponsor },
  "/wp/v2/newspack_correction": ({ id, title, slug, correction, published }) =>
    correction && {
      id: id + 2000,
      slug: `correction-for-${slug}`,
      date_gmt: stamp(published + HOUR_MS),
      title: { rendered: `Correction for ${title}` },
      content: { rendered: `<p>${correction}</p>\n`, protected: false },
    },
};

function resourceOf(post: Post, site: string, query: URLSearchParams): Resource {
  const fields = query.get("_fields")?.split(",");
  const embed = query.get("_embed");
  // As in WordPress, an embed comes only when its link was kept.
  const linked = Object.entries(embedsOf(post, site)).filter(
    ([name]) => !fields || fields.includes("_links") || fields.includes(`_links.${name}`),
  );
  const embedded = linked.filter(
    ([name]) =>
      embed !== null && (["", "1", "true"].includes(embed) || embed.split(",").includes(name)),
  );
  const links = linked.map(([name, [{ id }]]) => {
    const href = `${site}/wp-json/wp/v2/${name === "author" ? "users" : "media"}/${id}`;
    return [name, [{ embeddable: true, href }]];
  });
  const link = `${site}/${post.slug}/`;
  const whole = {
    id: post.id,
    date: stamp(toWall(post.published, ZONE)),
    date_gmt: stamp(post.published),
    modified_gmt: stamp(post.published),
    slug: post.slug,
    status: "publish",
    link,
    title: { rendered: post.title },
    content: { rendered: post.isSummary ? teaserOf(post, link) : post.html, protected: false },
    excerpt: { rendered: `<p>${post.lead}</p>\n`, protected: false },
    categories: [CATEGORIES.indexOf(categoryOf(post)) + 1],
    tags: [],
    meta: { newspack_post_subtitle: post.subtitle ?? "" },
    newspack_spnsrs_tax: post.sponsor ? [post.id] : [],
    authors: [post.desk, post.coAuthor].filter(Boolean).map((display_name) => ({ display_name })),
  };
  return {
    ...withFields(whole, query),
    ...(links.length > 0 && { _links: Object.fromEntries(links) }),
    ...(embedded.length > 0 && { _embedded: Object.fromEntries(embedded) }),
  };
}

/** Like WordPress, this matches inside words and markup. */
function matching(posts: Post[], query: URLSearchParams): Post[] {
  const ids = query.get("include")?.split(",").filter(Boolean).map(Number) ?? [];
  const words = (query.get("search") ?? "").toLowerCase().split(/[\s,+]+/);
  const holds = (text: string): boolean => words.every((word) => text.toLowerCase().includes(word));
  const found = posts
    .filter(({ id }) => ids.length === 0 || ids.includes(id))
    .filter(({ slug }) => slug === (query.get("slug") ?? slug))
    .filter(({ title, html }) => holds(`${title} ${html}`));
  if (query.get("orderby") !== "relevance") return found;
  return found.sort((a, b) => Number(holds(b.title)) - Number(holds(a.title)));
}

function listPosts(posts: Post[], url: URL, site: string): Reply {
  const query = url.searchParams;
  const size = Number(query.get("per_page") ?? 10);
  const page = Number(query.get("page") ?? 1);
  const invalid = (name: string): Reply =>
    refusal("rest_invalid_param", `Invalid parameter(s): ${name}`);
  if (!Number.isInteger(size) || size < 1 || size > 100) return invalid("per_page");
  if (!Number.isInteger(page) || page < 1) return invalid("page");
  if (!/^[\d,]*$/.test(query.get("include") ?? "")) return invalid("include");
  if (query.get("orderby") === "relevance" && !query.get("search")) {
    return refusal(
      "rest_no_search_term_defined",
      "You need to define a search term to order by relevance.",
    );
  }
  const found = matching(posts, query);
  const pages = Math.ceil(found.length / size);
  if (page > pages && found.length > 0) {
    return refusal(
      "rest_post_invalid_page_number",
      "The page number requested is larger than the number of pages available.",
    );
  }
  const links = Object.entries({ prev: page - 1, next: page + 1 })
    .filter(([, number]) => number >= 1 && number <= pages)
    .map(([relation, number]) => {
      const other = new URL(url);
      other.searchParams.set("page", String(number));
      return `<${other.href}>; rel="${relation}"`;
    });
  const shown = found.slice((page - 1) * size, page * size);
  const answer = json(shown.map((post) => resourceOf(post, site, query)));
  answer.headers["X-WP-Total"] = String(found.length);
  answer.headers["X-WP-TotalPages"] = String(pages);
  if (links.length > 0) answer.headers.Link = links.join(", ");
  return answer;
}

export function restApi(route: string, url: URL, site: string, now: number): Reply {
  const posts = postsAt(now);
  const query = url.searchParams;
  if (route === "/wp/v2/posts") return listPosts(posts, url, site);
  if (/^\/wp\/v2\/posts\/\d+$/.test(route)) {
    const post = posts.find(({ id }) => route.endsWith(`/${id}`));
    if (post) return json(resourceOf(post, site, query));
    return refusal("rest_post_invalid_id", "Invalid post ID.", 404);
  }
  if (route === "/wordpress-popular-posts/v1/popular-posts") {
    const ranked = MOST_READ.slice(0, Number(query.get("limit") ?? 10));
    return json(ranked.map((place) => resourceOf(posts[place], site, query)));
  }
  if (route === "/wp/v2/categories") {
    return json(CATEGORIES.map((name, place) => ({ id: place + 1, name })));
  }
  const rowOf = NEWSPACK_LISTS[route];
  if (rowOf) {
    return json(
      posts.flatMap<Resource>((post) => rowOf(post) || []).map((row) => withFields(row, query)),
    );
  }
  return refusal("rest_no_route", "No route was found matching the URL and request method.", 404);
}
