import type { Fetch } from "@/src/data/network/http";
import { DEFAULT_SETTINGS } from "@/src/data/settings/settings";
import { createDatabase, type Slot } from "@/src/storage/database";
import type { KeyValueStore } from "@/src/storage/keyValueStore";
import { memoryStore } from "@/src/storage/memoryStore";
import * as personal from "@/src/storage/personal";
import { bodySlot } from "@/src/storage/news";
import { readSaved } from "@/src/storage/saved";
import testCity from "@/test/city";
import { feedCity, launch, type Phone, runClock } from "@/test/fixtures/launch";
import { createProviders } from "@/test/fixtures/providers";
import firstRelease from "@/test/fixtures/storage-v1.json";

const offline: Fetch = () => Promise.reject(new TypeError("Network request failed"));
const savedRecords = (): Map<string, string> => new Map(Object.entries(firstRelease));
const personalData = (records: Map<string, string>): Promise<unknown[]> =>
  createDatabase(memoryStore(records))
    .open()
    .readMany(Object.values(personal) as Slot<unknown>[]);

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
    return new Response(text.slice(0, Math.min(text.length / 2, 100)));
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

    test.each(Object.entries(FAULTS))(
      "%s, it alone fails and saved data stays whole",
      async (_fault, broken) => {
        const records = new Map<string, string>();
        const { fetch } = createProviders(3);
        expect(await launch(memoryStore(records), fetch, city).refresh()).toEqual([]);
        const contents = (): unknown[] =>
          // A calendar notes since when it has been empty.
          [...records]
            .filter(([key]) => !key.includes("/calendar-check/"))
            .map(([key, text]) => [key, JSON.parse(text)]);
        const before = contents();

        const failing: Fetch = (url, init) =>
          (url.includes(`/sample/${name}`) ? broken : fetch)(url, init);
        const phone = launch(memoryStore(records), failing, city);
        const { result, elapsedMs } = await runClock(() => phone.refresh());
        expect(elapsedMs).toBeLessThan(11_000);
        expect(result).toMatchObject([{ cause: "source" }]);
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
    const personalBefore = await personalData(records);
    const room = sizeOf(records);
    const disk: KeyValueStore = {
      ...memoryStore(records),
      async multiSet(pairs) {
        if (sizeOf(new Map([...records, ...pairs])) > room) throw new Error("The disk is full");
        for (const [key, value] of pairs) records.set(key, value);
      },
    };
    const phone = launch(disk, createProviders(40).fetch);
    const failures = await phone.refresh();
    expect(new Set(failures.map(({ cause }) => cause))).toEqual(new Set(["storage"]));
    expect(await phone.stories()).toHaveLength(2);
    expect(await personalData(records)).toEqual(personalBefore);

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
