import type { KeyValueStore } from "@/src/storage/keyValueStore";
import { memoryStore } from "@/src/storage/memoryStore";
import { bodySlot } from "@/src/storage/news";
import city from "@/test/city";
import { feedCity, launch, type Phone } from "@/test/fixtures/launch";
import { createProviders } from "@/test/fixtures/providers";

const archiveHits = async (phone: Phone, query: string): Promise<string[] | undefined> =>
  (await phone.articles.searchArchive?.(query))?.stories.map(({ id }) => id);

describe("the newsroom's search", () => {
  test("matches visible text, and its hits stay outside the saved stories", async () => {
    const phone = launch(memoryStore(), createProviders(1).fetch);
    expect([await archiveHits(phone, "lede"), await archiveHits(phone, "Town")]).toEqual([
      [],
      ["1"],
    ]);
    expect((await phone.articles.article("1"))?.body.prose).toBe("Town news.");
    expect(await phone.stories()).toEqual([]);
  });

  test.each([
    "Bridget’s",
    "bridget's",
    "aqueduct?",
    "“old aqueduct”",
    "-aqueduct",
    "O'Brien",
    "B&B",
    "$3.5",
  ])("finds %s", async (query) => {
    const site = createProviders(2);
    site.posts[1].text =
      "Bridget&#8217;s B&amp;B by the old aqueduct cost O&#8217;Brien $3.5 million.";
    expect(await archiveHits(launch(memoryStore(), site.fetch), query)).toEqual(["1"]);
  });

  test.each([
    [50, false],
    [51, true],
  ])("with %i hits says that there are more: %s", async (count, more) => {
    const { articles } = launch(memoryStore(), createProviders(count).fetch);
    expect(await articles.searchArchive?.("town")).toMatchObject({ more, stories: { length: 50 } });
  });

  test("is not offered by a feed", () => {
    expect(
      launch(memoryStore(), createProviders(1).fetch, feedCity).articles.searchArchive,
    ).toBeUndefined();
  });
});

test("saved stories are found by author and excerpt, and by their text as corrected", async () => {
  const site = createProviders(2);
  site.posts[0].fields = {
    authors: [{ display_name: "Harbor Desk" }],
    excerpt: { rendered: "<p>Ferries return.</p>" },
  };
  const phone = launch(memoryStore(), site.fetch);
  await phone.refresh();
  expect(await phone.articles.searchSaved("harbor ferries")).toMatchObject([{ id: "2" }]);
  site.posts[1] = { id: 1, text: "Corrected.", revision: 1 };
  await phone.refresh();
  expect(await phone.articles.searchSaved("corrected")).toMatchObject([{ id: "1" }]);
});

describe.each([true, false])("after a search showed it, a story (saved: %s)", (isSaved) => {
  async function afterChange(
    change: (site: ReturnType<typeof createProviders>) => unknown,
  ): Promise<Phone> {
    const site = createProviders(2);
    const phone = launch(memoryStore(), site.fetch);
    if (isSaved) await phone.refresh();
    expect(await archiveHits(phone, "town")).toEqual(["2", "1"]);
    change(site);
    if (isSaved) await phone.refresh();
    return phone;
  }

  test("gives its corrected text", async () => {
    const { articles } = await afterChange(
      (site) => (site.posts[1] = { id: 1, text: "Corrected.", revision: 1 }),
    );
    expect((await articles.article("1"))?.body.prose).toBe("Corrected.");
  });

  test("is unavailable once withdrawn", async () => {
    const { articles } = await afterChange((site) => site.posts.pop());
    if (!isSaved) await articles.article("1");
    expect([await articles.savedBody("1"), await articles.article("1")]).toEqual([null, null]);
  });

  test("still opens offline", async () => {
    const { articles } = await afterChange(
      (site) => (site.intercept = () => Promise.reject(new Error("Offline"))),
    );
    expect((await articles.article("1"))?.body.prose).toBe("Town news.");
  });
});

test("finding a body missing does not delete the one that a refresh writes meanwhile", async () => {
  const records = new Map<string, string>();
  const store = memoryStore(records);
  const { key } = bodySlot(city, "1");
  let duringRead: (() => Promise<unknown>) | undefined;
  const disk: KeyValueStore = {
    ...store,
    async multiGet(keys) {
      const values = await store.multiGet(keys);
      const work = keys.includes(key) ? duringRead : undefined;
      if (work) duringRead = undefined;
      await work?.();
      return values;
    },
  };
  const phone = launch(disk, createProviders(1).fetch);
  duringRead = () => phone.refresh();
  expect(await phone.articles.savedBody("1")).toBeNull();
  expect((await phone.articles.savedBody("1"))?.prose).toBe("Town news.");
});
