import { startSample } from "@/sample/server";
import testCity from "@/test/city";

import { relayMiddleware } from "./relay";

const seen: { url?: string; cookie?: string }[] = [];
let servers: Awaited<ReturnType<typeof startSample>>[];
let source: string;
let other: string;
let relay: string;

const ask = (url: string) =>
  fetch(`${relay}/relay?url=${encodeURIComponent(url)}`, { headers: { cookie: "a=1" } });

beforeAll(async () => {
  const site = () =>
    startSample({
      fallback({ url, headers }, response) {
        seen.push({ url, cookie: headers.cookie });
        const location = { "/moved.ics": "/a.ics?id=1", "/away.ics": `${other}/private` }[url!];
        if (location) response.writeHead(302, { location }).end();
        else response.writeHead(200, { "set-cookie": "b=2", "x-wp-total": "7" }).end(url);
      },
    });
  servers = [await site(), await site()];
  [source, other] = servers.map(({ origin }) => origin);
  const middleware = relayMiddleware({
    ...testCity,
    newsroom: { ...testCity.newsroom, kind: "wordpress", url: `${source}/news` },
    calendars: ["/a.ics?id=1", "/moved.ics", "/away.ics"].map((path) => ({
      ...testCity.calendars[0],
      url: source + path,
    })),
  });
  servers.push(
    await startSample({
      fallback: (request, response) => middleware(request, response, jest.fn()),
    }),
  );
  relay = servers[2].origin;
});
beforeEach(() => void (seen.length = 0));
afterAll(() => Promise.all(servers.map((server) => server.close())));

test.each(["/a.ics?id=1", "/news/wp-json/wp/v2/posts?page=2", "/news/?feed=rss2"])(
  "relays %s, with no cookie either way",
  async (path) => {
    const reply = await ask(source + path);
    expect(await reply.text()).toBe(path);
    expect([reply.headers.get("x-wp-total"), reply.headers.get("set-cookie")]).toEqual(["7", null]);
    expect(seen).toEqual([{ url: path }]);
  },
);

test("refuses every other address", async () => {
  const paths = ["/a.ics?id=2", "/news/wp-admin/", "/news/wp-json/../../private", "/newsletter/"];
  for (const url of [...paths.map((path) => source + path), `${other}/a.ics?id=1`, "a.ics", ""]) {
    expect((await ask(url)).status).toBe(403);
  }
  expect(seen).toEqual([]);
});

test("follows a redirect within the site, but not to another plain host", async () => {
  expect(await (await ask(`${source}/moved.ics`)).text()).toBe("/a.ics?id=1");
  await expect(ask(`${source}/away.ics`)).rejects.toThrow();
  expect(seen.map(({ url }) => url)).not.toContain("/private");
});
