// Changes what the sample newsroom publishes, as the app in the page sees it.

/** Gives a newsroom whose `hidden` ids are not published, and whose `edits` change posts by id. */
export async function editNewsroom(page) {
  const newsroom = { hidden: new Set(), edits: new Map(), isOffline: false };
  await page.route("**/sample/**", async (route) => {
    if (newsroom.isOffline) return route.abort();
    if (!route.request().url().includes("/wp-json/")) return route.continue();
    const response = await route.fetch();
    const posts = await response.json();
    if (!Array.isArray(posts)) return route.fulfill({ response });
    const json = posts
      .filter(({ id }) => !newsroom.hidden.has(id))
      .map((post) => newsroom.edits.get(post.id)?.(post) ?? post);
    return route.fulfill({ response, json });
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
