import type { Fetch } from "@/src/data/network/http";
import { DAY_MS, HOUR_MS, toIso } from "@/src/data/time/days";
import { memoryStore } from "@/src/storage/memoryStore";
import { BODY_PREFIX } from "@/src/storage/keys";
import { feedCity, launch, type Phone, runClock } from "@/test/fixtures/launch";
import { NOW } from "@/test/fixtures/providers";

let mockCleaningVersion = 1;
jest.mock("@/src/data/news/article", () =>
  Object.defineProperty({ ...jest.requireActual("@/src/data/news/article") }, "CLEANING_VERSION", {
    get: () => mockCleaningVersion,
  }),
);

const city = { ...feedCity, calendars: [] };

const item = (name: string, day?: number, text = "Town news.", guid = name): string =>
  `<item><title>${name}</title><link>/${name}</link><guid>${guid}</guid>${day ? `<pubDate>${day} Jan 2027</pubDate>` : ""}` +
  `<content:encoded><![CDATA[<p>${text}</p>]]></content:encoded></item>`;

type Feed = {
  items: string;
  hasEtag: boolean;
  modified?: string;
  stalls: boolean;
  statuses: number[];
  /** What any other address answers, and the stories' pages that were asked for. */
  pageStatus: number;
  pagesAsked: string[];
  fetch: Fetch;
};

function createFeed(items: string): Feed {
  const feed: Feed = {
    items,
    hasEtag: true,
    stalls: false,
    statuses: [],
    pageStatus: 404,
    pagesAsked: [],
    async fetch(url, { method, headers }) {
      const { pathname } = new URL(url);
      if (!pathname.startsWith("/sample/")) feed.pagesAsked.push(`${method} ${url}`);
      if (url !== city.newsroom.url) return new Response(null, { status: feed.pageStatus });
      const etag = `"${encodeURIComponent(feed.items)}"`;
      const status = new Headers(headers).get("If-None-Match") === etag ? 304 : 200;
      feed.statuses.push(status);
      const bytes = new TextEncoder().encode(`<rss><channel>${feed.items}</channel></rss>`);
      const body = feed.stalls
        ? new ReadableStream({ start: (stream) => stream.enqueue(bytes.subarray(0, -40)) })
        : bytes;
      const date = new Date(NOW).toUTCString();
      return new Response(status === 304 ? null : body, {
        status,
        headers: { date, "last-modified": feed.modified ?? "", ...(feed.hasEtag && { etag }) },
      });
    },
  };
  return feed;
}

const titles = async (phone: Phone): Promise<string[]> =>
  (await phone.stories()).map(({ title }) => title);

/** Refreshes, and gives the number of bodies written. */
async function refresh(phone: Phone): Promise<number> {
  phone.writes.length = 0;
  await phone.refresher.refresh(["news"]);
  expect(phone.refresher.status.get()[0].failure).toBeUndefined();
  return phone.writes.filter((key) => key.startsWith(BODY_PREFIX)).length;
}

test("merges: absence deletes nothing, a repeat counts once, and 304 changes nothing", async () => {
  const feed = createFeed(item("a", 1));
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  feed.items = item("b", 2, "Older.") + item("b", 3, "Newer.");
  expect([await refresh(phone), await refresh(phone)]).toEqual([1, 0]);
  expect(feed.statuses).toEqual([200, 200, 304]);
  const stories = await phone.stories();
  expect(stories).toMatchObject([{ excerpt: "Newer.", arrivedAt: toIso(NOW) }, { title: "a" }]);
  expect(stories[1].arrivedAt).toBeUndefined();
});

test("with no validator, writes only the stories that changed", async () => {
  const feed = createFeed(item("b", 2) + item("a", 1));
  feed.hasEtag = false;
  const phone = launch(memoryStore(), feed.fetch, city);
  expect([await refresh(phone), await refresh(phone)]).toEqual([2, 0]);
  feed.items = item("b", 2) + item("a", 1, "Corrected.");
  expect(await refresh(phone)).toBe(1);
  expect(await phone.stories()).toMatchObject([{ title: "b" }, { excerpt: "Corrected." }]);
});

test("keeps the whole items of a feed that stalls, and gets the rest next time as no news", async () => {
  const feed = createFeed(item("c", 3) + item("b", 2) + item("a", 1));
  const phone = launch(memoryStore(), feed.fetch, city);
  feed.stalls = true;
  await runClock(() => refresh(phone));
  expect(await titles(phone)).toEqual(["c", "b"]);
  feed.stalls = false;
  await refresh(phone);
  expect(await titles(phone)).toEqual(["c", "b", "a"]);
  expect((await phone.stories()).filter(({ arrivedAt }) => arrivedAt)).toEqual([]);
});

test("under new rules, leaves alone a story that has left the feed, and then asks conditionally", async () => {
  const records = new Map<string, string>();
  const feed = createFeed(item("a", 1));
  await refresh(launch(memoryStore(records), feed.fetch, city));
  feed.items = item("b", 2);
  await refresh(launch(memoryStore(records), feed.fetch, city));

  const newRules = { ...city, newsroom: { ...city.newsroom, sponsoredCategories: ["Promo"] } };
  const phone = launch(memoryStore(records), feed.fetch, newRules);
  feed.statuses = [];
  expect([await refresh(phone), await refresh(phone), feed.statuses]).toEqual([1, 0, [200, 304]]);
  expect((await phone.articles.savedBody((await phone.ids())[1]))?.prose).toBe("Town news.");
});

test("fetches again a body that was lost, though the feed has not changed", async () => {
  const phone = launch(memoryStore(), createFeed(item("a", 1)).fetch, city);
  await refresh(phone);
  await phone.database.open().remove(phone.writes.filter((key) => key.startsWith(BODY_PREFIX)));
  expect(await refresh(phone)).toBe(1);
});

test("a story of the same date as all the saved ones is new", async () => {
  const feed = createFeed(item("a", 1));
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  feed.items = item("b", 1) + feed.items;
  await refresh(phone);
  expect((await phone.stories()).filter(({ arrivedAt }) => arrivedAt)).toMatchObject([
    { title: "b" },
  ]);
});

test("an old copy that a cache has stamped as just modified is still old", async () => {
  const copy = (text: string, day: number): string =>
    `<lastBuildDate>${day} Jan 2027</lastBuildDate>${item("a", 1, text)}`;
  const feed = Object.assign(createFeed(copy("Right.", 3)), { modified: "3 Jan 2027" });
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  Object.assign(feed, { items: copy("Wrong.", 2), modified: "4 Jan 2027" });
  expect(await refresh(phone)).toBe(0);
});

test("killed after saving an edit that the newsroom then undoes, reads the feed again", async () => {
  const records = new Map<string, string>();
  const feed = createFeed(item("a", 1, "First."));
  const phone = launch(memoryStore(records), feed.fetch, city);
  await refresh(phone);
  const [stateKey, state] = [...records].find(([key]) => key.includes("/newsroom/"))!;
  feed.items = item("a", 1, "Edited.");
  await refresh(phone);
  records.set(stateKey, state);
  feed.items = item("a", 1, "First.");
  await refresh(phone);
  expect(await phone.stories()).toMatchObject([{ excerpt: "First." }]);
});

test("keeps no validators of a feed whose root never closed", async () => {
  const feed = createFeed(item("b", 2) + "<![CDATA[" + item("a", 1).replace("]]>", ""));
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  await refresh(phone);
  expect([await titles(phone), feed.statuses]).toEqual([["b"], [200, 200]]);
});

test("shows a long feed's first stories before the rest, and none of them as new", async () => {
  const days = [1, 2, 3, 4, 5, 6];
  const feed = createFeed(days.map((day) => item(`${day}`, day, "word ".repeat(5000))).join(""));
  feed.hasEtag = false;
  const phone = launch(memoryStore(), feed.fetch, city);
  const shown: Promise<string[]>[] = [];
  phone.database.subscribe((key) => key?.includes("/news/") && shown.push(titles(phone)));
  await refresh(phone);
  expect(await shown[0]).toEqual(["2", "1"]);
  expect((await phone.stories()).map(({ arrivedAt }) => arrivedAt)).toEqual(
    days.map(() => undefined),
  );
});

test("three items with no guid that share a link and a date are three stories, and stay so", async () => {
  const brief = (name: string): string => item(name, 1, name, "").replace(`/${name}<`, "/briefs<");
  const feed = createFeed(brief("a"));
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  const [id] = await phone.ids();
  for (const names of ["cba", "d"]) {
    feed.items = [...names].map(brief).join("");
    await refresh(phone);
  }
  expect((await titles(phone)).sort()).toEqual(["a", "b", "c", "d"]);
  expect(await phone.stories()).toContainEqual(expect.objectContaining({ id, title: "a" }));
});

describe("a story that the feed drops while it lists an older one", () => {
  async function dropped(pageStatus: number): Promise<{ feed: Feed; phone: Phone }> {
    const feed = createFeed(
      item("c", 3) +
        item("b", 2).replace("/b", "http://city.test/b") +
        item("a", 1) +
        item("old", 1),
    );
    const phone = launch(memoryStore(), feed.fetch, city);
    await refresh(phone);
    Object.assign(feed, { items: item("c", 3) + item("a", 1), pageStatus });
    await refresh(phone);
    return { feed, phone };
  }

  test.each([404, 410])("goes when its page answers %i", async (status) => {
    const { feed, phone } = await dropped(status);
    await refresh(phone);
    expect([await titles(phone), feed.pagesAsked]).toEqual([
      ["c", "a", "old"],
      ["HEAD https://city.test/b"],
    ]);
  });

  test.each([200, 403])(
    "stays, and is not asked for again, when its page answers %i",
    async (status) => {
      const { feed, phone } = await dropped(status);
      feed.items = item("d", 4) + feed.items;
      await refresh(phone);
      expect([(await titles(phone)).length, feed.pagesAsked]).toEqual([
        5,
        ["HEAD https://city.test/b"],
      ]);
    },
  );

  test("is asked for again when its page was out of order, though the feed has not changed", async () => {
    const { feed, phone } = await dropped(503);
    expect(await titles(phone)).toContain("b");
    feed.pageStatus = 404;
    await refresh(phone);
    expect(await titles(phone)).not.toContain("b");
  });
});

describe.each<[string, (feed: Feed, items: string, date: string) => unknown]>([
  [
    "build date",
    (feed, items, date) => (feed.items = `<lastBuildDate>${date}</lastBuildDate>${items}`),
  ],
  ["Last-Modified", (feed, items, modified) => Object.assign(feed, { items, modified })],
])("a copy of the feed with an earlier %s", (_name, serve) => {
  async function afterCopies(...copies: [items: string, date: string][]): Promise<string[]> {
    const feed = createFeed("");
    const phone = launch(memoryStore(), feed.fetch, city);
    for (const [items, date] of copies) {
      serve(feed, items, date);
      await refresh(phone);
    }
    return (await phone.stories()).map(({ excerpt }) => excerpt);
  }

  test("undoes no correction", async () => {
    const right = item("a", 1, "Right.");
    const wrong = item("a", 1, "Wrong.");
    expect(await afterCopies([right, "5 Jan 2027"], [wrong, "4 Jan 2027"])).toEqual(["Right."]);
  });

  test("is believed after a date that was in the future", async () => {
    const [wrong, right] = [item("a", 1, "Wrong."), item("a", 1, "Right.")];
    expect(await afterCopies([wrong, "5 Jan 2028"], [right, "4 Jan 2027"])).toEqual(["Right."]);
  });

  test("still lets the newest story be retracted, which is what turns WordPress's dates back", async () => {
    const both = item("b", 2, "False.") + item("a", 1);
    expect(await afterCopies([both, "2 Jan 2027"], [item("a", 1), "1 Jan 2027"])).toEqual([
      "Town news.",
    ]);
  });
});

test("keeps a story's id when its guid changes or a later story takes the same one", async () => {
  const feed = createFeed(item("a", 1, "Text.", "same"));
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  const [id] = await phone.ids();
  for (const guid of ["same", "other"]) {
    feed.items = item("b", 2, "Text.", "same") + item("a", 1, "Text.", guid);
    await refresh(phone);
    expect(await phone.stories()).toMatchObject([{ title: "b" }, { title: "a", id }]);
  }
});

test("cleans every story again when the cleaning rules change", async () => {
  const phone = launch(memoryStore(), createFeed(item("b", 2) + item("a", 1)).fetch, city);
  await refresh(phone);
  mockCleaningVersion++;
  expect([await refresh(phone), await refresh(phone)]).toEqual([2, 0]);
});

test("removes a story that has been given a password", async () => {
  const feed = createFeed(item("b", 2) + item("a", 1));
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  feed.items = item("b", 2, '<form class="post-password-form"></form>') + item("a", 1);
  await refresh(phone);
  expect(await titles(phone)).toEqual(["a"]);
});

test("does not try again to clean a story that it refused", async () => {
  const feed = createFeed(item("deep", 1, "<div>".repeat(5000)) + item("a", 1));
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  feed.items = item("b", 2) + feed.items;
  await refresh(phone);
  expect(await titles(phone)).toEqual(["b", "a"]);
  expect(phone.problems).toEqual([expect.stringContaining("deep")]);
});

test("keeps apart two editions that share a title and an address", async () => {
  const feed = createFeed(item("log", 1, "Monday.", "1"));
  const phone = launch(memoryStore(), feed.fetch, city);
  await refresh(phone);
  feed.items = item("log", 2, "Tuesday.", "2");
  await refresh(phone);
  expect(await phone.stories()).toMatchObject([{ excerpt: "Tuesday." }, { excerpt: "Monday." }]);
});

describe("a story with no usable date", () => {
  const dates = async (phone: Phone): Promise<string[]> =>
    (await phone.stories()).map(({ publishedAt }) => publishedAt);

  test("is dated when first seen, through corrections, until its own date comes", async () => {
    const feed = createFeed(item("future", 9) + item("undated"));
    const phone = launch(memoryStore(), feed.fetch, city);
    await refresh(phone);
    phone.now += HOUR_MS;
    feed.items = item("future", 9, "Edited.") + item("undated", undefined, "Edited.");
    await refresh(phone);
    expect(await dates(phone)).toEqual([toIso(NOW), toIso(NOW)]);
    phone.now += 4 * DAY_MS;
    await refresh(phone);
    expect(await dates(phone)).toEqual(["2027-01-09T05:00:00.000Z", toIso(NOW)]);
  });

  test.each([-365, 365])("is not left misdated by a clock %i days out", async (days) => {
    const phone = launch(memoryStore(), createFeed(item("undated")).fetch, city);
    phone.now += days * DAY_MS;
    await refresh(phone);
    for (const daysLater of [0, 366]) {
      phone.now = NOW + daysLater * DAY_MS;
      await refresh(phone);
      expect(await dates(phone)).toEqual([toIso(NOW)]);
    }
  });
});
