import type { City } from "@/src/data/city/city";
import type { Fetch } from "@/src/data/network/http";
import { type Story, trendingOf } from "@/src/data/news/story";
import { DEFAULT_SETTINGS } from "@/src/data/settings/settings";
import {
  createDatabase,
  type Database,
  type KeyValueStore,
  type Slot,
} from "@/src/storage/database";
import { memoryStore } from "@/src/storage/memoryStore";
import * as personal from "@/src/storage/personal";
import { bodySlot, newsSlot } from "@/src/storage/news";
import { readSaved } from "@/src/storage/saved";
import testCity from "@/test/city";
import { createProviders, NOW } from "@/test/fixtures/providers";
import firstRelease from "@/test/fixtures/storage-v1.json";

import { createArticleRepository, type ArticleRepository } from "../news/articleRepository";
import { createRefresher, type Failure } from "./refresher";

type Phone = {
  database: Database;
  articles: ArticleRepository;
  stories(): Promise<Story[]>;
  refresh(): Promise<Failure[]>;
};

function launch(disk: KeyValueStore, fetch: Fetch, city: City = testCity): Phone {
  const database = createDatabase(disk);
  const refresher = createRefresher({ city, database, fetch, now: () => NOW });
  return {
    database,
    articles: createArticleRepository(city, database, fetch, () => NOW),
    stories: async () => (await database.open().read(newsSlot(city))).stories,
    async refresh() {
      await refresher.refresh(["news", "events", "weather"]);
      return refresher.status.get().flatMap(({ failure }) => failure ?? []);
    },
  };
}

const feedCity: City = {
  ...testCity,
  newsroom: { ...testCity.newsroom, kind: "feed", url: "https://city.test/sample/feed" },
};
const offline: Fetch = () => Promise.reject(new TypeError("Network request failed"));
const savedRecords = (): Map<string, string> => new Map(Object.entries(firstRelease));
const personalData = (records: Map<string, string>): Promise<unknown[]> =>
  createDatabase(memoryStore(records))
    .open()
    .readMany(Object.values(personal) as Slot<unknown>[]);

describe("a newsroom", () => {
  test("gives the newest 200 and its ranking, and under 20 KB when nothing is new", async () => {
    const providers = createProviders(230);
    providers.ranking = [3, 229];
    const phone = launch(memoryStore(), providers.fetch);
    expect(await phone.refresh()).toEqual([]);
    const stories = await phone.stories();
    expect([stories.length, stories[0].id, stories[199].id]).toEqual([201, "230", "31"]);
    expect(trendingOf(stories, NOW).stories.map(({ id }) => id)).toEqual(["3", "229"]);
    expect(await phone.articles.savedBody("3")).not.toBeNull();

    providers.bytesSent = 0;
    await phone.refresh();
    expect(providers.bytesSent).toBeLessThan(20_000);
    expect(await phone.stories()).toEqual(stories);
  });

  test("corrects, withdraws and locks stories", async () => {
    const providers = createProviders(3);
    const phone = launch(memoryStore(), providers.fetch);
    await phone.refresh();
    expect(await phone.articles.searchSaved("corrected")).toEqual([]);
    providers.posts = [
      { id: 3, text: "Corrected.", revision: 1 },
      { id: 1, text: "", revision: 1, locked: true },
    ];
    await phone.refresh();
    expect(await phone.stories()).toMatchObject([{ id: "3" }]);
    expect(await phone.articles.searchSaved("corrected")).toHaveLength(1);
    expect(await phone.articles.savedBody("2")).toBeNull();
  });

  test("is searched by visible text, and its hits stay outside the saved stories", async () => {
    const phone = launch(memoryStore(), createProviders(1).fetch);
    expect(await phone.articles.searchNewsroom?.("lede")).toEqual([]);
    expect(await phone.articles.searchNewsroom?.("Town")).toHaveLength(1);
    expect((await phone.articles.article("1"))?.body.prose).toBe("Town news.");
    expect(await phone.stories()).toEqual([]);
  });
});

test("a feed merges: absence deletes nothing, a repeat counts once, and 304 changes nothing", async () => {
  const item = (name: string, day: number): string =>
    `<item><title>${name}${day}</title><link>/${name}</link><pubDate>${day} Jan 2027</pubDate></item>`;
  let items = item("a", 1);
  const fetch: Fetch = async (_url, { headers }) =>
    new Headers(headers).get("If-None-Match") === items
      ? new Response(null, { status: 304 })
      : new Response(`<rss>${items}</rss>`, { headers: { etag: items } });
  const phone = launch(memoryStore(), fetch, feedCity);
  await phone.refresh();
  items = item("b", 2) + item("b", 3);
  for (let round = 0; round < 2; round++) {
    await phone.refresh();
    expect(await phone.stories()).toMatchObject([{ title: "b3" }, { title: "a1" }]);
  }
});

const never = new Promise<never>(() => undefined);
const replying =
  (body: BodyInit, status = 200): Fetch =>
  async () =>
    new Response(body, { status });
const FAULTS: Record<string, Fetch> = {
  refused: offline,
  "stalled before the body": () => never,
  "stalled during the body": async () =>
    new Response(new ReadableStream({ start: (stream) => stream.enqueue(new Uint8Array(9)) })),
  async "cut off"(url, init) {
    const text = await (await createProviders(3).fetch(url, init)).text();
    return new Response(text.slice(0, text.length / 2));
  },
  empty: replying(""),
  "a login page": replying("<!doctype html><html><body>Sign in to Wi-Fi</body></html>"),
  "429": replying('{"error":true}', 429),
  "500": replying("[]", 500),
  oversized: async () =>
    new Response(new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(1 << 20)) })),
};

describe.each(["news", "feed", "government", "community", "school", "forecast"])(
  "when the %s source is",
  (name) => {
    const city = name === "feed" ? feedCity : testCity;
    afterEach(() => jest.useRealTimers());

    test.each(Object.entries(FAULTS))(
      "%s, it alone fails and saved data stays whole",
      async (_fault, broken) => {
        const records = new Map<string, string>();
        const { fetch } = createProviders(3);
        expect(await launch(memoryStore(records), fetch, city).refresh()).toEqual([]);
        const contents = (): unknown[] =>
          [...records].map(([key, text]) => [key, JSON.parse(text)]);
        const before = contents();

        jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
        const failing: Fetch = (url, init) =>
          (url.includes(`/sample/${name}`) ? broken : fetch)(url, init);
        const failures = launch(memoryStore(records), failing, city).refresh();
        await jest.advanceTimersByTimeAsync(11_000);
        expect(await failures).toMatchObject([{ cause: "source" }]);
        expect(contents()).toEqual(before);
      },
    );
  },
);

describe("storage", () => {
  // The fixture is never regenerated: it is what the first release left on residents' phones.
  test("from the first release still opens", async () => {
    const phone = launch(memoryStore(savedRecords()), offline);
    const store = phone.database.open();
    expect(await readSaved(store, testCity)).toMatchObject({
      news: { stories: [{ id: "2" }, { id: "1" }] },
      calendars: ["Council", "Fair", "Recess"].map((title) => ({ saved: { events: [{ title }] } })),
      weather: { current: { tempC: 3 } },
    });
    expect((await phone.articles.savedBody("1"))?.prose).toBe("Town news.");
    expect(await store.read(personal.settingsSlot)).toMatchObject({
      accent: "ie",
      notif: { briefing: true },
    });
    expect(await store.read(personal.favouritesSlot)).toMatchObject([{ restaurantId: "lotus" }]);
    expect(await store.read(personal.remindersSlot)).toMatchObject([{ title: "Council" }]);
    expect(await store.read(personal.reportsSlot)).toMatchObject([{ status: "handed_off" }]);
    expect(await store.read(personal.reportFormSlot)).toMatchObject({ description: "Half typed" });
  });

  test("killed between any two writes lists no story without its text", async () => {
    const moments: Map<string, string>[] = [];
    const records = savedRecords();
    const disk: KeyValueStore = {
      ...memoryStore(records),
      multiSet: async (pairs) =>
        pairs.forEach(([key, value]) => moments.push(new Map(records.set(key, value)))),
      multiRemove: async (keys) =>
        keys.forEach((key) => records.delete(key) && moments.push(new Map(records))),
    };
    const providers = createProviders(31);
    providers.posts.pop();
    await launch(disk, providers.fetch).refresh();
    expect(moments.length).toBeGreaterThan(30);

    for (const moment of moments) {
      const phone = launch(memoryStore(moment), providers.fetch);
      expect(
        (await phone.stories()).filter(({ id }) => !moment.has(bodySlot(testCity, id).key)),
      ).toEqual([]);
      expect(await personalData(moment)).toEqual(await personalData(savedRecords()));
      await phone.refresh();
      expect(await phone.stories()).toHaveLength(30);
    }
  });

  test.each(Object.keys(firstRelease))(
    "with %s corrupt loses nothing personal, and heals",
    async (key) => {
      for (const damage of ['{"cut', "7"]) {
        const records = savedRecords().set(key, damage);
        const phone = launch(memoryStore(records), createProviders(2).fetch);
        expect(await personalData(records)).toEqual(await personalData(savedRecords()));
        expect(await phone.stories()).toHaveLength(2);
        await phone.articles.savedBody("1");
        await phone.articles.savedBody("2");
        expect(await phone.refresh()).toEqual([]);
        expect(await phone.articles.searchSaved("town")).toHaveLength(2);
      }
    },
  );

  test("on a full disk gives up the cache rather than anything personal", async () => {
    const records = savedRecords();
    const sizeOf = (all: Map<string, string>): number => [...all.values()].join("").length;
    const room = sizeOf(records);
    const disk: KeyValueStore = {
      ...memoryStore(records),
      async multiSet(pairs) {
        if (sizeOf(new Map([...records, ...pairs])) > room) throw new Error("The disk is full");
        for (const [key, value] of pairs) records.set(key, value);
      },
    };
    const phone = launch(disk, createProviders(40).fetch);
    expect(await phone.refresh()).toMatchObject([{ cause: "storage" }]);
    expect(await phone.stories()).toHaveLength(2);
    expect(await personalData(records)).toEqual(await personalData(savedRecords()));

    const store = phone.database.open();
    await store.update(personal.favouritesSlot, (all) => [
      ...all,
      { ...all[0], restaurantId: "joes" },
    ]);
    expect(await store.read(personal.favouritesSlot)).toHaveLength(2);
    expect(await store.read(personal.reportsSlot)).toHaveLength(1);
  });

  test("takes no write from a refresh that was running when it was wiped", async () => {
    const records = savedRecords();
    const { fetch } = createProviders(30);
    let wiped: Promise<void> | undefined;
    const phone: Phone = launch(memoryStore(records), async (url, init) => {
      // Every source has started by the time the resident clears the data.
      await Promise.resolve();
      await (wiped ??= phone.database.wipe());
      return fetch(url, init);
    });
    expect(await phone.refresh()).toEqual([]);
    expect(records.size).toBe(0);
    expect(await phone.database.open().read(personal.settingsSlot)).toEqual(DEFAULT_SETTINGS);
    await phone.refresh();
    expect(await phone.stories()).toHaveLength(30);
  });
});
