import { version } from "@/package.json";
import { createGet, textOf } from "@/src/data/network/http";

import { fetchSource } from "../app/environment";
import { PICTURE_HEADERS } from "./network";

const ADDRESS = "https://city.test/source";

/** A phone's HTTP stack: it obeys `max-age`, ignores the `cache` option, and keeps cookies. */
function createSystemFetch(): { cache: Map<string, string>; received: Headers[] } {
  const cache = new Map<string, string>();
  const received: Headers[] = [];
  globalThis.fetch = async (url, init) => {
    const headers = new Headers(init?.headers);
    const rules = headers.get("cache-control") ?? "";
    const cached = cache.get(String(url));
    if (cached && !rules.includes("no-cache")) return new Response(cached);
    if (init?.credentials !== "omit") headers.set("cookie", "visitor=1");
    const body = `Edition ${received.push(headers)}`;
    if (!rules.includes("no-store")) cache.set(String(url), body);
    return new Response(body, { headers: { "cache-control": "max-age=604800" } });
  };
  return { cache, received };
}

test("a request is never answered from the system's cache, and leaves nothing in it", async () => {
  const { cache } = createSystemFetch();
  cache.set(ADDRESS, "Last week");
  const get = createGet(fetchSource);
  expect([textOf(await get(ADDRESS)), textOf(await get(`${ADDRESS}?search=rent`))]).toEqual([
    "Edition 1",
    "Edition 2",
  ]);
  expect([...cache.values()]).toEqual(["Last week"]);
});

test("a request carries its validators, and no cookie", async () => {
  const { received } = createSystemFetch();
  await createGet(fetchSource)(ADDRESS, { headers: { "If-None-Match": '"1"' } });
  expect([received[0].get("if-none-match"), received[0].get("cookie")]).toEqual(['"1"', null]);
});

test("requests for sources and pictures name the app and its version", async () => {
  const { received } = createSystemFetch();
  await createGet(fetchSource)(ADDRESS);
  for (const headers of [received[0], new Headers(PICTURE_HEADERS)]) {
    expect(headers.get("user-agent")).toBe(`LocalNewsCity/${version}`);
  }
});
