import { trendingOf } from "@/src/data/news/story";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { memoryStore } from "@/src/storage/memoryStore";
import { BODY_PREFIX } from "@/src/storage/keys";
import { launch, type Phone, runClock } from "@/test/fixtures/launch";
import {
  asksWholePosts,
  createProviders,
  idsAskedFor,
  NOW,
  type Providers,
  publishedOf,
} from "@/test/fixtures/providers";
import firstRelease from "@/test/fixtures/storage-v1.json";

const status = (code: number): Response => new Response("{}", { status: code });
const disconnected = (): Promise<Response> =>
  Promise.reject(new TypeError("Network request failed"));
const newestIds = (top: number, count: number): string[] =>
  Array.from({ length: count }, (_, place) => `${top - place}`);
const isListing = (url: URL): boolean => url.searchParams.has("page");
const wholePostsAsked = (site: Providers): number[] =>
  site.requests.filter(asksWholePosts).flatMap(idsAskedFor);
const proseOf = async (phone: Phone, id: string): Promise<string | undefined> =>
  (await phone.articles.savedBody(id))?.prose;
const publish = (site: Providers, id: number): number =>
  site.posts.unshift({ id, text: "Just in.", revision: 0 });
const withdraw = (site: Providers, id: number): unknown =>
  (site.posts = site.posts.filter((post) => post.id !== id));
const arrivals = async (phone: Phone): Promise<string[]> =>
  (await phone.stories()).filter(({ arrivedAt }) => arrivedAt).map(({ id }) => id);

function setUp(count: number): { site: Providers; phone: Phone } {
  const site = createProviders(count);
  return { site, phone: launch(memoryStore(), site.fetch) };
}

/** After a first load, with the request log emptied. */
async function loaded(
  count: number,
  prepare?: (site: Providers) => unknown,
): Promise<ReturnType<typeof setUp>> {
  const { site, phone } = setUp(count);
  prepare?.(site);
  expect(await phone.refresh()).toEqual([]);
  Object.assign(site, { requests: [], bytesSent: 0 });
  phone.writes.length = 0;
  return { site, phone };
}

test("keeps the newest 200 and the ranking, and fetches no post again when nothing is new", async () => {
  const { site, phone } = await loaded(230, (site) => (site.ranking = [3, 229]));
  const stories = await phone.stories();
  expect(stories.map(({ id }) => id)).toEqual([...newestIds(230, 200), "3"]);
  expect(trendingOf(stories, NOW).stories.map(({ id }) => id)).toEqual(["3", "229"]);
  expect(await proseOf(phone, "3")).toBe("Town news.");

  await phone.refresh();
  expect(wholePostsAsked(site)).toEqual([]);
  expect(await phone.stories()).toEqual(stories);
  const postRequests = site.requests.filter(({ pathname }) => pathname.endsWith("/posts"));
  expect(
    postRequests.filter(({ searchParams }) => searchParams.get("ignore_sticky") !== "true"),
  ).toEqual([]);
});

test("corrects, withdraws and locks stories", async () => {
  const { site, phone } = await loaded(3);
  site.posts = [
    { id: 3, text: "Corrected.", revision: 1 },
    { id: 1, text: "", revision: 1, locked: true },
  ];
  await phone.refresh();
  expect(await phone.ids()).toEqual(["3"]);
  expect(await proseOf(phone, "3")).toBe("Corrected.");
  expect(await phone.articles.savedBody("2")).toBeNull();
});

test("corrects a trending story that is older than the 200", async () => {
  const { site, phone } = await loaded(201, (site) => (site.ranking = [1]));
  site.posts[200] = { id: 1, text: "Corrected.", revision: 1 };
  await phone.refresh();
  expect(await proseOf(phone, "1")).toBe("Corrected.");
});

test("a new post at a withdrawn one's address is a new story", async () => {
  const { site, phone } = await loaded(2);
  site.posts[0] = {
    id: 3,
    text: "Again.",
    revision: 0,
    fields: { link: "https://city.test/story-2/" },
  };
  await phone.refresh();
  expect(await phone.ids()).toEqual(["3", "1"]);
});

describe("a slow or stumbling host", () => {
  test("that takes 250 ms a row gives every story, newest first, and the first in seconds", async () => {
    const { site, phone } = setUp(200);
    site.intercept = async (_url, usual) => {
      const rows: unknown[] = await usual().json();
      await new Promise((resolve) => setTimeout(resolve, 250 * (rows.length ?? 0)));
      return usual();
    };
    const saves: [number, string[]][] = [];
    phone.database.subscribe(
      (key) =>
        key?.includes("/news/") && void phone.ids().then((ids) => saves.push([Date.now(), ids])),
    );
    expect((await runClock(() => phone.refresh())).result).toEqual([]);
    expect(await phone.ids()).toEqual(newestIds(200, 200));
    expect(saves[0][0]).toBeLessThan(5000);
    for (const [, ids] of saves) expect(ids).toEqual(newestIds(200, ids.length));
  });

  test.each([60, 43, 1])(
    "whose post %i answers 500 gives the rest, and that one later",
    async (bad) => {
      const { site, phone } = setUp(60);
      site.intercept = (url) =>
        asksWholePosts(url) && idsAskedFor(url).includes(bad) && status(500);
      expect(await phone.refresh()).toEqual([]);
      expect(await phone.ids()).toEqual(newestIds(60, 60).filter((id) => id !== `${bad}`));
      expect(site.requests.length).toBeLessThan(45);

      site.requests = [];
      publish(site, 61);
      expect(await phone.refresh()).toEqual([]);
      expect(site.requests.filter(asksWholePosts).map(idsAskedFor)).toEqual([[61], [bad]]);
      site.intercept = undefined;
      await phone.refresh();
      expect(await phone.ids()).toEqual(newestIds(61, 61));
    },
  );

  test("that renders no post is a failure after a few requests, and recovers", async () => {
    const { site, phone } = setUp(60);
    site.intercept = (url) => asksWholePosts(url) && status(500);
    expect(await phone.refresh()).toMatchObject([{ cause: "source" }]);
    expect(site.requests.length).toBeLessThan(25);
    site.intercept = undefined;
    expect(await phone.refresh()).toEqual([]);
    expect(await phone.ids()).toEqual(newestIds(60, 60));
  });

  test("that goes away once the newest are saved is not called offline, nor asked on and on", async () => {
    const { site, phone } = setUp(60);
    site.intercept = () => wholePostsAsked(site).length > 5 && disconnected();
    expect(await phone.refresh()).toEqual([]);
    expect(await phone.ids()).toEqual(newestIds(60, 5));
    expect(site.requests.filter(asksWholePosts)).toHaveLength(2);
  });

  test("whose listing fails is not called offline when nothing is new, but is when something is", async () => {
    const { site, phone } = await loaded(30);
    site.intercept = (url) => url.searchParams.get("per_page") !== "10" && disconnected();
    expect(await phone.refresh()).toEqual([]);
    publish(site, 31);
    expect(await phone.refresh()).toMatchObject([{ cause: "source" }]);
  });
});

describe("a story that is missing from the listing", () => {
  const rows = async (
    reply: Response,
    pick: (all: unknown[]) => unknown[],
    total?: number,
  ): Promise<Response> =>
    new Response(JSON.stringify(pick(await reply.json())), {
      headers: total ? { "x-wp-total": `${total}` } : {},
    });
  const withPage = (url: URL, page: number): URL =>
    new URL(url.href.replace(/([?&]page=)\d+/, `$1${page}`));
  const isHeads = (url: URL): boolean => url.pathname.endsWith("/posts") && !asksWholePosts(url);

  test.each<[string, Providers["intercept"]]>([
    [
      "has three rows",
      (url, usual) => isListing(url) && rows(usual(), (all) => all.slice(0, 3), 3),
    ],
    [
      "and every other reply has three rows",
      (url, usual) => isHeads(url) && rows(usual(), (all) => all.slice(0, 3)),
    ],
    ["gives page 1 for page 2", (url, usual) => isListing(url) && usual(withPage(url, 1))],
    [
      "is the answer to every question",
      (url, usual) => isHeads(url) && usual(new URL(`${url.origin}${url.pathname}?per_page=100`)),
    ],
    [
      "is five posts stale",
      (url, usual) =>
        isListing(url) &&
        rows(usual(), (all) => all.slice(withPage(url, 1).href === url.href ? 5 : 0)),
    ],
    [
      "fails on its second page",
      (url) => isListing(url) && withPage(url, 1).href !== url.href && status(500),
    ],
    [
      "is short, and asking by id fails",
      (url, usual) =>
        isHeads(url) && (isListing(url) ? rows(usual(), (all) => all.slice(0, 3)) : status(500)),
    ],
    [
      "is short, and asking by id gives a total but no rows",
      (url, usual) =>
        isHeads(url) && rows(usual(), (all) => all.slice(0, isListing(url) ? 3 : 0), 100),
    ],
  ])("stays when the listing %s", async (_name, intercept) => {
    const { site, phone } = await loaded(120);
    site.intercept = intercept;
    expect(await phone.refresh()).toEqual([]);
    expect(await phone.ids()).toEqual(newestIds(120, 120));
  });

  test.each([3, 203])(
    "goes from Trending once withdrawn, though the ranking fails (post %i)",
    async (id) => {
      const { site, phone } = await loaded(205, (site) => (site.ranking = [id, 2, 100]));
      withdraw(site, id);
      site.intercept = (url) => url.pathname.endsWith("popular-posts") && status(500);
      expect(await phone.refresh()).toEqual([]);
      expect(trendingOf(await phone.stories(), NOW).stories.map((story) => story.id)).toEqual([
        "2",
        "100",
      ]);
      expect(await phone.articles.article(`${id}`)).toBeNull();

      phone.now += 8 * DAY_MS;
      await phone.refresh();
      expect(trendingOf(await phone.stories(), phone.now).ranked).toBe(false);
    },
  );
});

test("a post that is too long or locked is not fetched again until it changes", async () => {
  const { site, phone } = await loaded(4, (site) => {
    site.posts[0].text = "word ".repeat(500_000);
    site.posts[1].locked = true;
    withdraw(site, 2);
  });
  await phone.refresh();
  expect([await phone.ids(), wholePostsAsked(site)]).toEqual([["1"], []]);
  site.posts[0] = { id: 4, text: "Cut down.", revision: 1 };
  await phone.refresh();
  expect([await phone.ids(), wholePostsAsked(site)]).toEqual([["4", "1"], [4]]);
});

describe("a row that is hidden, though the total counts it,", () => {
  const hide = (site: Providers, ...hidden: number[]): unknown =>
    (site.intercept = async (url, usual) => {
      const reply = usual();
      if (!reply.ok) return reply;
      const rows: { id: number }[] = await reply.json();
      const shown = JSON.stringify(rows.filter(({ id }) => !hidden.includes(id)));
      return new Response(shown, { headers: reply.headers });
    });

  test.each([229, 180])("costs that story alone (post %i), and no idle requests", async (id) => {
    const { site, phone } = await loaded(230, (site) => hide(site, id));
    expect(await phone.ids()).toEqual(newestIds(230, 200).filter((one) => one !== `${id}`));
    phone.now += 30 * MINUTE_MS;
    await phone.refresh("background");
    expect(site.requests).toHaveLength(1);
  });

  test("costs no other story, even when the newest ten are all hidden", async () => {
    const { phone } = await loaded(15, (site) => hide(site, ...newestIds(15, 10).map(Number)));
    expect(await phone.ids()).toEqual(newestIds(5, 5));
  });

  test("does not keep another story from being withdrawn", async () => {
    const { site, phone } = await loaded(5);
    hide(site, 4);
    withdraw(site, 2);
    await phone.refresh();
    expect(await phone.ids()).toEqual(["5", "4", "3", "1"]);
  });
});

describe.each<[string, (row: Record<string, unknown>) => unknown[]]>([
  ["a cached listing", () => [1, 2].map((id) => ({ id, modified_gmt: "2027-01-06T15:00:00" }))],
  ["no rows", () => []],
  ["null content", (row) => [{ ...row, content: null }]],
  [
    "an old copy",
    (row) => [{ ...row, modified_gmt: "2027-01-01T00:00:00", content: { rendered: "Old." } }],
  ],
  [
    "an old locked copy",
    (row) => [
      { ...row, modified_gmt: "2027-01-01T00:00:00", content: { rendered: "", protected: true } },
    ],
  ],
])("a post whose request gets %s", (_name, spoil) => {
  async function spoilt(): Promise<ReturnType<typeof setUp>> {
    const { site, phone } = await loaded(12);
    publish(site, 13);
    site.posts[12] = { id: 1, text: "Corrected.", revision: 1 };
    site.intercept = async (url, usual) =>
      asksWholePosts(url) ? Response.json((await usual().json()).flatMap(spoil)) : usual();
    await phone.refresh();
    expect([await phone.ids(), await proseOf(phone, "1")]).toEqual([
      newestIds(12, 12),
      "Town news.",
    ]);
    return { site, phone };
  }

  test("comes at the next wake", async () => {
    const { site, phone } = await spoilt();
    site.intercept = undefined;
    phone.now += 30 * MINUTE_MS;
    await phone.refresh("background");
    expect([await phone.ids(), await proseOf(phone, "1")]).toEqual([
      newestIds(13, 13),
      "Corrected.",
    ]);
  });

  test("every time is tried at three wakes, after which they are idle again", async () => {
    const { site, phone } = await spoilt();
    const areIdle: boolean[] = [];
    for (let wake = 0; wake < 5; wake++) {
      site.requests = [];
      phone.now += 30 * MINUTE_MS;
      await phone.refresh("background");
      areIdle.push(site.requests.length === 1);
    }
    expect(areIdle).toEqual([false, false, false, true, true]);
  });
});

test("a post that comes with no text is shown, and asked for once more", async () => {
  const { site, phone } = await loaded(2);
  const fields = { content: { rendered: "" } };
  site.posts.unshift(...[4, 3].map((id) => ({ id, text: "Just in.", revision: 0, fields })));
  await phone.refresh();
  expect(await phone.ids()).toEqual(newestIds(4, 4));
  site.posts[0].fields = {};
  phone.now += 30 * MINUTE_MS;
  await phone.refresh("background");
  expect(await proseOf(phone, "4")).toBe("Just in.");
  site.requests = [];
  await phone.refresh();
  expect(wholePostsAsked(site)).toEqual([]);
});

test("a stale listing and a stale post undo no correction", async () => {
  const { site, phone } = await loaded(
    2,
    (site) => (site.posts[0] = { id: 2, text: "Right.", revision: 1 }),
  );
  site.posts[0] = { id: 2, text: "Wrong.", revision: 0 };
  await phone.refresh();
  expect(await proseOf(phone, "2")).toBe("Right.");
});

test("the Offline banner goes once the newest stories prove unchanged", async () => {
  const { site, phone } = await loaded(40);
  site.intercept = disconnected;
  await phone.refresh();
  let failure: unknown = "The listing was not asked for";
  site.intercept = (url) => {
    if (url.pathname.endsWith("popular-posts")) failure = phone.refresher.status.get()[0].failure;
    return undefined;
  };
  await phone.refresh("reconnect");
  expect(failure).toBeUndefined();
});

test("a malformed post among good ones is reported, and asked for after the others", async () => {
  const { site, phone } = await loaded(3, (site) => (site.posts[0].fields = { content: null }));
  expect(phone.problems).toContainEqual(expect.stringContaining('Skipped "3"'));
  site.posts[2].revision = 1;
  await phone.refresh();
  expect(wholePostsAsked(site)).toEqual([1, 3]);
});

test("on a slow link, the Offline banner goes with the first stories", async () => {
  const { site, phone } = setUp(40);
  site.intercept = disconnected;
  await phone.refresh();
  const isOffline = new Map<number, boolean>();
  const note = (url: URL): undefined =>
    void isOffline.set(idsAskedFor(url)[0], !!phone.refresher.status.get()[0].failure);
  site.intercept = note;
  await phone.refresh("reconnect");
  expect([isOffline.get(40), isOffline.get(35)]).toEqual([true, false]);
});

describe("a story's arrival", () => {
  test("is recorded for all the news of two refreshes that were cut short", async () => {
    const { site, phone } = setUp(40);
    site.intercept = () => wholePostsAsked(site).length > 5 && disconnected();
    await phone.refresh();
    for (let id = 41; id <= 49; id++) publish(site, id);
    site.requests = [];
    await phone.refresh();
    expect(await arrivals(phone)).toEqual(newestIds(49, 5));
    site.intercept = undefined;
    await phone.refresh();
    expect([(await phone.ids()).length, await arrivals(phone)]).toEqual([49, newestIds(49, 9)]);
  });

  test("is recorded during a first load that began with a post dated in the future", async () => {
    const { site, phone } = setUp(20);
    site.posts[0].fields = { date_gmt: "2030-01-01T00:00:00" };
    site.intercept = () => wholePostsAsked(site).length > 5 && disconnected();
    await phone.refresh();
    site.intercept = undefined;
    publish(site, 21);
    await phone.refresh();
    expect(await arrivals(phone)).toEqual(["21"]);
  });

  test("is recorded for a backdated story once a post that failed has been withdrawn", async () => {
    const { site, phone } = await loaded(20, (site) => {
      withdraw(site, 10);
      site.intercept = (url) => idsAskedFor(url).includes(5) && status(500);
    });
    withdraw(site, 5);
    await phone.refresh();
    site.posts.splice(10, 0, { id: 10, text: "Backdated.", revision: 0 });
    await phone.refresh();
    expect(await arrivals(phone)).toEqual(["10"]);
  });

  test("is not recorded for the rest of a first load, but is for news that comes meanwhile", async () => {
    const { site, phone } = setUp(40);
    site.intercept = (url) =>
      idsAskedFor(url).includes(38)
        ? status(500)
        : wholePostsAsked(site).includes(25) && disconnected();
    await phone.refresh();
    site.intercept = undefined;
    publish(site, 41);
    await phone.refresh();
    expect([(await phone.ids()).length, await arrivals(phone)]).toEqual([41, ["41"]]);
  });

  test("is not recorded for a post that failed during the first load", async () => {
    const { site, phone } = await loaded(30, (site) => {
      site.intercept = (url) => idsAskedFor(url).includes(15) && status(500);
    });
    site.intercept = undefined;
    await phone.refresh();
    expect([(await phone.ids()).length, await arrivals(phone)]).toEqual([30, []]);
  });

  test("is recorded for a backdated story, not for backfill or an old trending one, and survives a correction", async () => {
    const { site, phone } = await loaded(210, (site) => withdraw(site, 205));
    site.posts.splice(5, 0, { id: 205, text: "Dated yesterday.", revision: 0 });
    withdraw(site, 100);
    withdraw(site, 101);
    site.ranking = [2];
    await phone.refresh();
    expect(await phone.ids()).toEqual(expect.arrayContaining(["9", "2"]));
    site.posts[5].revision = site.posts[0].revision = 1;
    phone.now += HOUR_MS;
    await phone.refresh();
    expect((await phone.stories()).filter(({ arrivedAt }) => arrivedAt)).toMatchObject([
      { id: "205", arrivedAt: toIso(NOW) },
    ]);
  });
});

describe("the phone's clock", () => {
  const dates = async (phone: Phone): Promise<number[]> =>
    (await phone.stories()).map(({ publishedAt }) => Date.parse(publishedAt));

  test("a year back on the first load leaves true dates once it is corrected, even offline", async () => {
    const { site, phone } = setUp(12);
    phone.now -= 365 * DAY_MS;
    await phone.refresh();
    expect([await phone.ids(), new Set(await dates(phone))]).toEqual([
      newestIds(12, 12),
      new Set([phone.now]),
    ]);
    phone.now = NOW;
    site.intercept = disconnected;
    await phone.refresh();
    expect(await dates(phone)).toEqual(newestIds(12, 12).map(Number).map(publishedOf));
  });

  test("set back does not sort a new story out of a full cache", async () => {
    const { site, phone } = await loaded(200);
    publish(site, 201);
    phone.now -= 365 * DAY_MS;
    await phone.refresh();
    expect((await phone.ids())[0]).toBe("201");
    phone.now = NOW;
    await phone.refresh();
    expect(await dates(phone)).toEqual(newestIds(201, 200).map(Number).map(publishedOf));
  });
});

describe("in the background", () => {
  async function halfHourLater(phone: Phone): Promise<void> {
    phone.now += 30 * MINUTE_MS;
    expect(await phone.refresh("background")).toEqual([]);
  }

  test("an idle refresh is one small request, with the ranking read every six hours", async () => {
    const { site, phone } = await loaded(30);
    site.ranking = [7];
    Object.assign(site, { requests: [], bytesSent: 0 });
    for (let round = 0; round < 11; round++) await halfHourLater(phone);
    expect(site.requests).toHaveLength(11);
    expect(site.bytesSent / 11).toBeLessThan(400);
    await halfHourLater(phone);
    expect(trendingOf(await phone.stories(), NOW).stories).toMatchObject([{ id: "7" }]);
  });

  test("a new, corrected or withdrawn story is still found at once", async () => {
    const { site, phone } = await loaded(30);
    await halfHourLater(phone);
    publish(site, 31);
    await halfHourLater(phone);
    expect(await phone.ids()).toContain("31");
    site.posts[20] = { id: 11, text: "Corrected.", revision: 1 };
    await halfHourLater(phone);
    expect(await proseOf(phone, "11")).toBe("Corrected.");
    withdraw(site, 2);
    await halfHourLater(phone);
    expect(await phone.ids()).not.toContain("2");
  });

  test("a refresh on screen that finds nothing leaves the next wake idle", async () => {
    const { site, phone } = await loaded(30);
    await halfHourLater(phone);
    await phone.refresh();
    site.requests = [];
    await halfHourLater(phone);
    expect(site.requests).toHaveLength(1);
  });

  test("a story that was fetched on screen and then withdrawn goes, though the site is as it was", async () => {
    const { site, phone } = await loaded(30);
    await halfHourLater(phone);
    publish(site, 31);
    await phone.refresh();
    withdraw(site, 31);
    await halfHourLater(phone);
    expect(await phone.ids()).not.toContain("31");
  });

  test.each<[string, Providers["intercept"]]>([
    ["failed", (url) => asksWholePosts(url) && status(500)],
    [
      "was missing from a stale listing",
      (url) => isListing(url) && createProviders(30).fetch(url.href, {}),
    ],
  ])("a new story that %s comes at the next wake", async (_, intercept) => {
    const { site, phone } = await loaded(30);
    publish(site, 31);
    site.intercept = intercept;
    await halfHourLater(phone);
    await halfHourLater(phone);
    site.intercept = undefined;
    await halfHourLater(phone);
    expect(await phone.ids()).toContain("31");
  });

  test("a correction to an older story that a stale listing hid comes at the next wake", async () => {
    const { site, phone } = await loaded(30);
    site.posts[20] = { id: 10, text: "Corrected.", revision: 1 };
    site.intercept = (url) => isListing(url) && createProviders(30).fetch(url.href, {});
    await halfHourLater(phone);
    site.intercept = undefined;
    await halfHourLater(phone);
    expect(await proseOf(phone, "10")).toBe("Corrected.");
  });

  test("an older post that keeps failing does not make every wake a whole refresh", async () => {
    const { site, phone } = setUp(30);
    site.intercept = (url) => idsAskedFor(url).includes(5) && status(500);
    await halfHourLater(phone);
    site.requests = [];
    await halfHourLater(phone);
    expect(site.requests).toHaveLength(1);
  });

  test("a short listing is not taken for the whole", async () => {
    const { site, phone } = setUp(30);
    site.intercept = (url, usual) => usual(new URL(url.href.replace("per_page=100", "per_page=3")));
    await halfHourLater(phone);
    site.intercept = undefined;
    await halfHourLater(phone);
    expect(await phone.ids()).toHaveLength(30);
  });

  test("a load that was cut short goes on, though the site has not changed", async () => {
    const { site, phone } = setUp(30);
    site.intercept = (url) =>
      isListing(url) && url.searchParams.get("per_page") !== "10" && status(500);
    await halfHourLater(phone);
    site.intercept = undefined;
    await halfHourLater(phone);
    expect(await phone.ids()).toHaveLength(30);
  });
});

test.each([503, 403])("categories that answer %i label posts at the next wake", async (code) => {
  const { site, phone } = await loaded(2, (site) => {
    site.posts[0].fields = { categories: [7] };
    site.posts[1].fields = { categories: [8] };
    site.lists.categories = [
      { id: 7, name: "Sponsored" },
      { id: 8, name: "Schools" },
    ];
    site.intercept = (url) => url.pathname.endsWith("/categories") && status(code);
  });
  site.intercept = undefined;
  phone.now += 30 * MINUTE_MS;
  await phone.refresh("background");
  expect(await phone.stories()).toMatchObject([{ sponsored: true }, { section: "Schools" }]);
});

describe("Newspack", () => {
  const sponsor = (name: string, fields: object): Record<string, unknown> => ({
    title: { rendered: name },
    categories: [],
    tags: [],
    meta: [],
    ...fields,
  });
  const correction = (headline: string, text: string, after: number): Record<string, unknown> => ({
    title: { rendered: `Correction for ${headline}` },
    content: { rendered: `<p>${text}</p>` },
    date_gmt: toIso(publishedOf(after) + MINUTE_MS).slice(0, 19),
  });
  const sponsored = async (phone: Phone): Promise<string[]> =>
    (await phone.stories()).filter((story) => story.sponsored).map(({ id }) => id);

  test("marks paid stories, by name, also when a section's sponsor comes later or its list fails", async () => {
    const { site, phone } = await loaded(4, (site) => {
      site.posts[0].fields = { newspack_spnsrs_tax: [50] };
      site.posts[1].fields = { categories: [7] };
      site.posts[2].fields = { tags: [8] };
      site.lists.newspack_spnsrs_tax = [{ id: 50, name: "Mill &amp; Co" }];
      site.lists.newspack_spnsrs_cpt = [
        sponsor("Mill &#038; Co", {
          categories: [7],
          meta: { newspack_sponsor_only_direct: true },
        }),
      ];
    });
    expect(await sponsored(phone)).toEqual(["4"]);
    expect(await proseOf(phone, "4")).toMatch(/^Sponsored.*Mill & Co/);

    site.lists.newspack_spnsrs_cpt.push(sponsor("River Bank", { tags: [8] }));
    await phone.refresh();
    expect(await sponsored(phone)).toEqual(["4", "2"]);

    site.intercept = (url) => url.pathname.includes("spnsrs") && status(403);
    site.posts.unshift({ id: 5, text: "Rates fall.", revision: 0, fields: { tags: [8] } });
    expect(await phone.refresh()).toEqual([]);
    expect(await sponsored(phone)).toEqual(["5", "4", "2"]);
  });

  test("tells underwriting from advertising, by the sponsor's scope or the post's own", async () => {
    const scope = (value: string): object => ({
      meta: { newspack_sponsor_sponsorship_scope: value },
    });
    const { phone } = await loaded(4, (site) => {
      site.lists.newspack_spnsrs_cpt = [
        sponsor("Schools Fund", { categories: [7], ...scope("underwritten") }),
        sponsor("River Bank", { tags: [8], ...scope("") }),
      ];
      site.posts[0].fields = { categories: [7], ...scope("inherit") };
      site.posts[1].fields = { categories: [7], ...scope("native") };
      site.posts[2].fields = { tags: [8], ...scope("underwritten") };
      site.posts[3].fields = { categories: [7], tags: [8] };
    });
    expect(await sponsored(phone)).toEqual(["3", "1"]);
    expect(await proseOf(phone, "1")).not.toContain("Schools Fund");
  });

  test("while the sponsors' request times out, shows no paid post as news, and the names follow", async () => {
    const { site, phone } = setUp(2);
    site.posts[0].fields = { categories: [1], newspack_spnsrs_tax: [50] };
    site.posts[1].fields = { categories: [7], newspack_spnsrs_tax: [] };
    site.lists.newspack_spnsrs_tax = [{ id: 50, name: "Mill Co" }];
    site.lists.newspack_spnsrs_cpt = [
      sponsor("Mill Co", {}),
      sponsor("River Bank", { categories: [7] }),
    ];
    site.intercept = (url) => url.pathname.includes("spnsrs") && new Promise(() => undefined);
    await runClock(() => phone.refresh());
    expect([await phone.ids(), await sponsored(phone)]).toEqual([["2"], ["2"]]);
    site.intercept = undefined;
    phone.now += 30 * MINUTE_MS;
    await phone.refresh("background");
    expect(await proseOf(phone, "2")).toMatch(/^Sponsored.*Mill Co/);
    expect(await proseOf(phone, "1")).toMatch(/^Sponsored.*River Bank/);
  });

  test("shows the news of a site that refuses its list of sponsors", async () => {
    const { site, phone } = await loaded(1, (site) => {
      site.posts[0].fields = { categories: [7], newspack_spnsrs_tax: [] };
      site.intercept = (url) => url.pathname.includes("spnsrs") && status(403);
    });
    for (let wake = 0; wake < 2; wake++) {
      site.requests = [];
      phone.now += 30 * MINUTE_MS;
      await phone.refresh("background");
    }
    expect([await phone.ids(), site.requests.length]).toEqual([["1"], 1]);
  });

  test("after one refusal of the sponsors, labels a new sponsor's post at the next wake", async () => {
    const { site, phone } = await loaded(1);
    site.lists.newspack_spnsrs_cpt = [sponsor("River Bank", { tags: [8] })];
    site.posts.unshift({ id: 2, text: "Rates fall.", revision: 0, fields: { tags: [8] } });
    site.intercept = (url) => url.pathname.includes("spnsrs") && status(403);
    await phone.refresh();
    site.intercept = undefined;
    phone.now += 30 * MINUTE_MS;
    await phone.refresh("background");
    expect(await sponsored(phone)).toEqual(["2"]);
  });

  test("a new sponsor costs only its own posts", async () => {
    const { site, phone } = await loaded(3, (site) => (site.posts[1].fields = { tags: [8] }));
    site.lists.newspack_spnsrs_cpt = [sponsor("River Bank", { tags: [8] })];
    await phone.refresh();
    expect(wholePostsAsked(site)).toEqual([2]);
  });

  test("gives no story an old namesake's correction, and finds a retitled one by its slug", async () => {
    const { phone } = await loaded(3, (site) => {
      site.posts[0].title = "Election results";
      Object.assign(site.posts[1], { title: "Pool stays open", slug: "pool-closes" });
      Object.assign(site.posts[2], { title: "Ward", slug: "ward" });
      site.lists.newspack_correction = [
        correction("Election results", "Old.", -17_000),
        { ...correction("Pool closes!!", "Open.", 2), slug: "correction-for-pool-closes-2" },
        { ...correction("Pool may close", "Really.", 2), slug: "correction-for-pool-closes" },
        { ...correction("Ward 2", "Other.", 2), slug: "correction-for-ward-2" },
      ];
    });
    expect([await proseOf(phone, "3"), await proseOf(phone, "1")]).toEqual([
      "Town news.",
      "Town news.",
    ]);
    expect(await proseOf(phone, "2")).toMatch(/Really[^]*Open/);
  });

  test.each(["police-log", "police-log-jan-3"])(
    "gives a correction to the story at %s, and not to a later one with its headline",
    async (slug) => {
      const { phone } = await loaded(2, (site) => {
        Object.assign(site.posts[0], { title: "Police log", slug: "police-log-jan-10" });
        Object.assign(site.posts[1], { title: "Police log", slug });
        site.lists.newspack_correction = [
          { ...correction("Police log", "No arrest.", 2), slug: `correction-for-${slug}` },
        ];
      });
      expect(await proseOf(phone, "2")).toBe("Town news.");
      expect(await proseOf(phone, "1")).toContain("No arrest.");
    },
  );

  test("adds a correction to the one story that it is for, and fetches no other", async () => {
    const { site, phone } = await loaded(4, (site) => {
      site.posts[0].title = "Mayor&#8217;s plan &#8211; at last";
      for (const post of site.posts.slice(1)) post.title = "Police log";
    });
    site.lists.newspack_correction = [
      correction("Mayor's plan - at last", "It costs less.", 4),
      correction("Police log", "It was Elm Street.", 2),
    ];
    await phone.refresh();
    await phone.refresh();
    expect(wholePostsAsked(site)).toEqual([4, 2]);
    expect(await proseOf(phone, "4")).toContain("It costs less.");
    expect(await proseOf(phone, "2")).toContain("It was Elm Street.");
  });
});

describe("the site's feed", () => {
  const isApi = (url: URL): boolean => url.pathname.includes("wp-json");
  const closeApi = (site: Providers): unknown =>
    (site.intercept = (url) => isApi(url) && status(401));
  const titles = async (phone: Phone): Promise<string[]> =>
    (await phone.stories()).map(({ title }) => title.slice("Story ".length));
  const spoilt = async (reply: Response): Promise<Response> =>
    new Response(`<b>Notice</b>: ${await reply.text()}`);

  test.each<[string, NonNullable<Providers["intercept"]>]>([
    ["closed", () => status(403)],
    ["missing", () => new Response("<html>Not found</html>", { status: 404 })],
    ["spoilt by a PHP notice", (_url, usual) => spoilt(usual())],
    ["spoilt only in whole posts", (url, usual) => asksWholePosts(url) && spoilt(usual())],
  ])("stands in for an API that is %s", async (_name, broken) => {
    const { phone } = await loaded(
      25,
      (site) => (site.intercept = (url, usual) => isApi(url) && broken(url, usual)),
    );
    expect(await titles(phone)).toEqual(newestIds(25, 25));
  });

  test("is all that the background asks for, for as long again as the API has been closed", async () => {
    const { site, phone } = await loaded(3, closeApi);
    const hoursOfTries: number[] = [];
    for (let hour = 1; hour <= 20; hour++) {
      site.requests = [];
      phone.now += HOUR_MS;
      await phone.refresh("background");
      if (site.requests.some(isApi)) hoursOfTries.push(hour);
      else expect(site.requests).toHaveLength(1);
    }
    expect(hoursOfTries).toEqual([1, 2, 4, 8, 14, 20]);
  });

  test("does not count two refusals as a closed API when it answered between them", async () => {
    const { site, phone } = await loaded(3, closeApi);
    for (const isClosed of [false, true, false]) {
      site.intercept = (url) => isClosed && isApi(url) && status(403);
      site.requests = [];
      phone.now += HOUR_MS;
      await phone.refresh("background");
      expect(site.requests.some(isApi)).toBe(true);
    }
  });

  test("leaves it to the API to withdraw a story that the API gave", async () => {
    const { site, phone } = await loaded(3);
    closeApi(site);
    withdraw(site, 2);
    await phone.refresh();
    expect(await phone.ids()).toEqual(["3", "2", "1"]);
  });

  test.each<[string, Providers["intercept"]]>([
    ["its post fails", (url) => idsAskedFor(url).includes(3) && asksWholePosts(url) && status(500)],
    [
      "a cached page answers for its slug",
      (url, usual) => {
        const older = url.href.replace(
          /[?&](slug|page|include)=[^&]*/,
          (pair) => `${pair[0]}include=1,2`,
        );
        return usual(new URL(older));
      },
    ],
  ])("keeps a story that it gave, whose slug has changed, when %s", async (_name, intercept) => {
    const { site, phone } = await loaded(3, closeApi);
    site.posts[0].slug = "edited";
    site.intercept = intercept;
    await phone.refresh();
    expect(await phone.ids()).toEqual(["3", "2", "1"]);
  });

  test("stands in for one refusal only: a paid post is labelled at the next wake", async () => {
    const { site, phone } = await loaded(2, (site) => {
      site.posts[0].fields = {
        newspack_spnsrs_tax: [50],
        meta: { newspack_post_subtitle: "Deck" },
      };
    });
    const before = await phone.articles.article("2");
    closeApi(site);
    phone.now += 30 * MINUTE_MS;
    await phone.refresh("background");
    expect(await phone.articles.article("2")).toEqual(before);

    site.intercept = undefined;
    site.posts.unshift({ id: 3, text: "Buy.", revision: 1, fields: { newspack_spnsrs_tax: [50] } });
    phone.now += 30 * MINUTE_MS;
    await phone.refresh("background");
    expect(await phone.stories()).toMatchObject([{ sponsored: true }, { sponsored: true }, {}]);
  });

  describe.each([0, 5000, 1])("whose guids are the post ids plus %i", (guidOffset) => {
    test.each(["feed", "API"])(
      "has one card for an edited headline and slug, %s first",
      async (first) => {
        const { site, phone } = await loaded(3, (site) => {
          site.guidOffset = guidOffset;
          site.posts.forEach((post) => (post.text = `About ${post.id}.`));
          if (first === "feed") closeApi(site);
        });
        const ids = await phone.ids();
        Object.assign(site.posts[0], { title: "Story 3, edited", slug: "edited", revision: 1 });
        if (first === "feed") site.intercept = undefined;
        else closeApi(site);
        await phone.refresh();
        expect(await phone.ids()).toEqual(ids);
        site.intercept = undefined;
        await phone.refresh();
        expect([await phone.ids(), await titles(phone)]).toEqual([ids, ["3, edited", "2", "1"]]);
      },
    );
  });

  test("gives a story its post id, so that a short link finds it", async () => {
    const { phone } = await loaded(4, closeApi);
    expect((await phone.stories()).map(({ postId }) => postId)).toEqual(newestIds(4, 4));
    expect((await phone.articles.article("4"))?.story.title).toBe("Story 4");
  });

  test("can double a story that was changed in every way, until the API returns", async () => {
    const { site, phone } = await loaded(2);
    const fields = { date_gmt: toIso(NOW).slice(0, 19) };
    site.posts[0] = { id: 2, title: "Story new", slug: "new", text: "New.", revision: 1, fields };
    closeApi(site);
    await phone.refresh();
    expect(await titles(phone)).toEqual(["new", "2", "1"]);
    site.intercept = undefined;
    await phone.refresh();
    expect([await phone.ids(), await titles(phone)]).toEqual([
      ["2", "1"],
      ["new", "1"],
    ]);
  });

  test("fills the gap left by an app that was killed between two pages", async () => {
    const records = new Map<string, string>();
    const site = createProviders(3);
    closeApi(site);
    const first = launch(memoryStore(records), site.fetch);
    await first.refresh();
    for (let id = 4; id <= 25; id++) publish(site, id);
    let atKill = records;
    site.intercept = (url) => {
      if (url.searchParams.get("paged") === "2") atKill = new Map(records);
      return isApi(url) && status(401);
    };
    await first.refresh();
    const second = launch(memoryStore(atKill), site.fetch);
    await second.refresh();
    expect(await titles(second)).toEqual(newestIds(25, 25));
  });

  test("takes no post for a namesake of the same second on an earlier page", async () => {
    const { phone } = await loaded(11, (site) => {
      closeApi(site);
      const fields = { date_gmt: "2026-12-01T00:00:00" };
      for (const post of site.posts) Object.assign(post, { title: "Obituary", fields });
    });
    expect(await phone.ids()).toHaveLength(11);
  });

  test("is not read on and on when every page is the first", async () => {
    const { site, phone } = setUp(30);
    site.intercept = (url, usual) =>
      isApi(url) ? status(401) : usual(new URL(url.href.replace(/&paged=\d+/, "")));
    await phone.refresh();
    expect(site.requests.filter((url) => !isApi(url))).toHaveLength(2);
  });

  test("does not replace a whole story with its summary", async () => {
    const { site, phone } = await loaded(1, (site) => (site.posts[0].text = "The whole story."));
    site.posts[0].text = "A summary.";
    site.intercept = async (url, usual) =>
      isApi(url)
        ? status(401)
        : new Response((await usual().text()).replaceAll("content:encoded", "description"));
    await phone.refresh();
    expect(await proseOf(phone, "1")).toBe("The whole story.");
  });

  test("does not stand in for a site that is down or busy", async () => {
    for (const code of [429, 500]) {
      const { site, phone } = setUp(3);
      site.intercept = (url) => isApi(url) && status(code);
      expect([await phone.refresh(), await phone.ids()]).toMatchObject([[{ cause: "source" }], []]);
    }
  });

  test("supplies a new post whose JSON alone is spoilt", async () => {
    const { site, phone } = await loaded(12);
    publish(site, 13);
    site.intercept = (url, usual) =>
      asksWholePosts(url) && idsAskedFor(url).includes(13) && spoilt(usual());
    await phone.refresh();
    expect(await titles(phone)).toEqual(newestIds(13, 13));
    expect(phone.writes.filter((key) => key.startsWith(BODY_PREFIX))).toHaveLength(1);
  });

  test("is read to 200 stories, goes on after a break, and then only as far as what is saved", async () => {
    const { site, phone } = setUp(230);
    site.intercept = (url) =>
      isApi(url) ? status(401) : url.searchParams.get("paged") === "3" && disconnected();
    expect([await phone.refresh(), await titles(phone)]).toEqual([[], newestIds(230, 20)]);
    closeApi(site);
    await phone.refresh();
    expect([await titles(phone), await arrivals(phone)]).toEqual([newestIds(230, 200), []]);
    for (let id = 231; id <= 242; id++) publish(site, id);
    site.requests = [];
    await phone.refresh();
    expect(await titles(phone)).toEqual(newestIds(242, 200));
    expect(site.requests.filter((url) => !isApi(url))).toHaveLength(2);
  });

  test("and the API take turns without doubling a story or changing an id", async () => {
    const { site, phone } = await loaded(3, (site) => {
      const picture = {
        source_url: "https://city.test/a.jpg",
        caption: { rendered: "<p>The dam.</p>" },
      };
      site.posts[0].fields = {
        newspack_spnsrs_tax: [1],
        _embedded: { "wp:featuredmedia": [picture] },
      };
    });
    closeApi(site);
    site.posts[0].text = "Corrected.";
    for (const id of [4, 5, 6]) publish(site, id);
    await phone.refresh();
    const ids = await phone.ids();
    expect([await titles(phone), ids.slice(3)]).toEqual([newestIds(6, 6), ["3", "2", "1"]]);
    expect(await phone.articles.article("3")).toMatchObject({
      story: { sponsored: true, imageUrl: "https://city.test/a.jpg" },
      body: { imageCaption: "The dam.", prose: expect.stringContaining("Town news.") },
    });

    site.intercept = undefined;
    site.posts[0].title = "Story 6, retitled";
    site.posts[1].fields = { link: "https://city.test/moved/" };
    withdraw(site, 4);
    site.ranking = [6];
    await phone.refresh();
    expect(await phone.ids()).toEqual(ids.filter((id) => id !== ids[2]));
    expect(trendingOf(await phone.stories(), NOW).stories).toMatchObject([
      { id: ids[0], title: "Story 6, retitled" },
    ]);
    expect(await arrivals(phone)).toEqual(ids.slice(0, 2));
    expect((await phone.articles.article("6"))?.story.id).toBe(ids[0]);
    expect((await phone.articles.searchArchive?.("retitled"))?.hits).toMatchObject([
      { story: { id: ids[0] } },
    ]);

    site.requests = [];
    withdraw(site, 6);
    await phone.refresh();
    expect([await phone.ids(), wholePostsAsked(site)]).toEqual([[ids[1], "3", "2", "1"], []]);
  });

  test("and the API double no story that is pushed out of the 200 and let in again", async () => {
    const { site, phone } = setUp(200);
    site.intercept = (url) => url.pathname.includes("wp-json") && status(403);
    await phone.refresh();
    const kept = (await phone.ids()).slice(2);
    site.intercept = undefined;
    for (const id of [199, 200]) withdraw(site, id);
    for (const id of [201, 202]) publish(site, id);
    await phone.refresh();
    expect(await phone.ids()).toEqual(["202", "201", ...kept]);
  });

  test("keeps a story that it gave when the API returns with a stale listing", async () => {
    const { site, phone } = await loaded(3, (site) => (site.guidOffset = 5000) && closeApi(site));
    const ids = await phone.ids();
    site.intercept = async (url, usual) =>
      isListing(url) ? new Response(JSON.stringify((await usual().json()).slice(1))) : usual();
    await phone.refresh();
    expect(await phone.ids()).toEqual(ids);
  });
});

test("stories cleaned by the last release stay readable, and are cleaned again at the next refresh", async () => {
  const site = createProviders(2);
  const phone = launch(memoryStore(new Map(Object.entries(firstRelease))), site.fetch);
  site.intercept = disconnected;
  await phone.refresh();
  expect(await proseOf(phone, "1")).toBe("Town news.");
  site.intercept = undefined;
  await phone.refresh();
  expect(wholePostsAsked(site)).toEqual([2, 1]);
  expect(await phone.stories()).toMatchObject([{ wordCount: 4 }, { wordCount: 4 }]);
  expect(await arrivals(phone)).toEqual([]);
});
