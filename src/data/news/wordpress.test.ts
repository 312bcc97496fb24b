import { createProviders, type Providers } from "@/test/fixtures/providers";

import { createGet } from "../network/http";
import { wordPress } from "./wordpress";

const open = (site: Providers) => wordPress("https://city.test/sample/news", createGet(site.fetch));

test("names a post's categories, from every page of the list", async () => {
  const site = createProviders(1);
  site.posts[0].fields = { categories: [150, 999, 2] };
  site.intercept = (url) => {
    if (!url.pathname.endsWith("/categories")) return false;
    const row =
      url.searchParams.get("page") === "1"
        ? { id: 2, name: "Arts &amp; Life" }
        : { id: 150, name: "Sponsored" };
    return Response.json([row], { headers: { "x-wp-total": "101" } });
  };
  const categories = await open(site).categories();
  const { entries } = await open(site).postsByIds(["1"], { categories });
  expect(entries[0].categories).toEqual(["Sponsored", "Arts & Life"]);
});

describe("Co-Authors Plus", () => {
  const isLookup = (url: URL) => url.pathname.endsWith("/coauthors");

  async function bylines(
    answer: (postId: string) => Response,
    fields: Record<number, object> = {},
  ) {
    const site = createProviders(8);
    for (const post of site.posts) {
      post.fields = { _embedded: { author: [{ name: "Uploader" }] }, ...fields[post.id] };
    }
    site.intercept = (url) => isLookup(url) && answer(url.searchParams.get("post_id")!);
    const { entries } = await open(site).postsByIds(["8", "7", "6"], {});
    return [entries.map(({ author }) => author), site.requests.filter(isLookup).length];
  }
  const twoDesks = (id: string) =>
    Response.json([{ display_name: "City Desk" }, { display_name: `Desk ${id}` }]);

  test("gives every author in the uploader's place, unless the post itself names them", async () => {
    expect(await bylines(twoDesks, { 6: { yoast_head_json: { author: "Guest Desk" } } })).toEqual([
      ["City Desk and Desk 8", "City Desk and Desk 7", "Guest Desk"],
      2,
    ]);
  });

  test("is asked once for posts with the same author terms", async () => {
    const terms = { coauthors: [3, 4] };
    expect((await bylines(twoDesks, { 8: terms, 7: terms, 6: terms }))[1]).toBe(1);
  });

  test("costs a site without it one request", async () => {
    const absent = () => new Response("{}", { status: 404 });
    expect(await bylines(absent)).toEqual([["Uploader", "Uploader", "Uploader"], 1]);
  });

  test("fails the posts while it is busy, rather than naming their uploader", async () => {
    await expect(bylines(() => new Response("", { status: 503 }))).rejects.toThrow("503");
  });
});
