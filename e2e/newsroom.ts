// Changes what the sample newsroom publishes, as the app in the page sees it.
import { sampleFetch } from "../sample/server";

async function everyPage(url, page = 1) {
  const address = new URL(url);
  address.searchParams.set("per_page", "100");
  address.searchParams.set("page", `${page}`);
  const response = await sampleFetch(Date.now)(address.href);
  const isLast = page >= Number(response.headers.get("X-WP-TotalPages"));
  return [...(await response.json()), ...(isLast ? [] : await everyPage(url, page + 1))];
}

/** Gives a newsroom whose `hidden` ids are not published, and whose `edits` change posts by id. */
export async function editNewsroom(page) {
  const newsroom = { hidden: new Set(), edits: new Map(), isOffline: false };
  await page.route("**/sample/**", async (route) => {
    if (newsroom.isOffline) return route.abort();
    const url = new URL(route.request().url());
    if (!/\/wp-json\/.*posts$/.test(url.pathname)) return route.continue();
    const size = Number(url.searchParams.get("per_page") ?? url.searchParams.get("limit") ?? 10);
    const start = size * (Number(url.searchParams.get("page") ?? 1) - 1);
    const posts = (await everyPage(url))
      .filter(({ id }) => !newsroom.hidden.has(id))
      .map((post) => newsroom.edits.get(post.id)?.(post) ?? post);
    const headers = {
      "X-WP-Total": `${posts.length}`,
      "X-WP-TotalPages": `${Math.ceil(posts.length / size)}`,
    };
    return route.fulfill({ headers, json: posts.slice(start, start + size) });
  });
  return newsroom;
}

/** An edit that gives a post this text. A listing, which has no text, is left as it is. */
export const withContent = (html) => (post) =>
  post.content ? { ...post, content: { ...post.content, rendered: html } } : post;

/** What the browser does when the connection returns. */
export async function reconnect(page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}
