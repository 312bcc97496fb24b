import { STORY_START, toQueuedStory } from "@/src/data/listening/playbackPosition";
import type { KeyValueStore } from "@/src/storage/keyValueStore";
import { memoryStore } from "@/src/storage/memoryStore";
import { bodySlot, newsSlot } from "@/src/storage/news";
import { playbackPositionSlot, queueProseSlot } from "@/src/storage/playbackPosition";
import city from "@/test/city";
import { story } from "@/test/fakes/records";
import { feedCity, launch, type Phone } from "@/test/fixtures/launch";
import { createProviders } from "@/test/fixtures/providers";

const archiveHits = async (phone: Phone, query: string): Promise<string[] | undefined> =>
  (await phone.articles.searchArchive?.(query))?.hits.map(({ story }) => story.id);

const savedHits = async (phone: Phone, query: string): Promise<string[]> =>
  (await phone.articles.searchSaved(query)).map(({ story }) => story.id);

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
    expect(await articles.searchArchive?.("town")).toMatchObject({ more, hits: { length: 50 } });
  });

  describe("for a plural or a singular", () => {
    function newsroomOf(count: number, text: string) {
      const site = createProviders(count);
      for (const post of site.posts) post.text = text;
      site.posts[count - 2].text = "The library opens.";
      site.posts[count - 1].text = "Two libraries close.";
      const asked = () => site.requests.map(({ searchParams }) => searchParams.get("search"));
      return { site, asked, phone: launch(memoryStore(), site.fetch) };
    }

    test.each(["library", "libraries"])("%s finds both", async (query) => {
      const { phone } = newsroomOf(3, "A librarian.");
      expect((await archiveHits(phone, query))?.sort()).toEqual(["1", "2"]);
    });

    test("keeps the typed word's hits when its stem is crowded out, or fails", async () => {
      const { site, phone } = newsroomOf(60, "A librarian.");
      expect(await phone.articles.searchArchive?.("library")).toMatchObject({
        hits: [{ story: { id: "2" } }],
        more: true,
      });
      site.intercept = (url) =>
        url.searchParams.get("search") === "librar" && Promise.reject(new Error("Offline"));
      expect(await archiveHits(phone, "library")).toEqual(["2"]);
    });

    test("asks once when the typed word fills the reply, or finds every form", async () => {
      const { phone, asked } = newsroomOf(60, "A library.");
      await archiveHits(phone, "library");
      await archiveHits(phone, "open");
      expect(asked().filter(Boolean)).toEqual(["library", "open"]);
    });
  });

  test("keeps the text of its last 200 hits, until all data is cleared", async () => {
    const site = createProviders(250);
    for (const post of site.posts) post.text = `Ward${Math.ceil(post.id / 50)}.`;
    const phone = launch(memoryStore(), site.fetch);
    for (const ward of [1, 2, 3, 4, 5]) await archiveHits(phone, `ward${ward}`);
    const prose = async (id) => (await phone.articles.savedBody(id))?.prose;
    expect([await prose("1"), await prose("100")]).toEqual([undefined, "Ward2."]);
    await phone.database.wipe();
    expect(await prose("100")).toBeUndefined();
  });

  test("is not offered by a feed", () => {
    expect(
      launch(memoryStore(), createProviders(1).fetch, feedCity).articles.searchArchive,
    ).toBeUndefined();
  });
});

test("saved stories are found by author, and by their text as corrected", async () => {
  const site = createProviders(2);
  site.posts[0].fields = {
    authors: [{ display_name: "Harbor Desk" }],
  };
  const phone = launch(memoryStore(), site.fetch);
  await phone.refresh();
  expect(await savedHits(phone, "harbor town")).toEqual(["2"]);
  await phone.articles.prepareSearch();
  site.posts[1] = { id: 1, text: "Corrected.", revision: 1 };
  await phone.refresh();
  expect(await savedHits(phone, "corrected")).toEqual(["1"]);
  await phone.articles.prepareSearch();
  expect([await savedHits(phone, "corrected"), await savedHits(phone, "town")]).toEqual([
    ["1"],
    ["2"],
  ]);
  await phone.database.wipe();
  expect(await savedHits(phone, "town")).toEqual([]);
});

test("a search between the saving of a body and of its story does not keep the old headline", async () => {
  const phone = launch(memoryStore(), createProviders(0).fetch);
  const store = phone.database.open();
  await store.write(newsSlot(city), { stories: [story(1)] });
  await store.write(bodySlot(city, "1"), { html: "", prose: "Corrected.", aside: "" });
  expect(await savedHits(phone, "corrected")).toEqual(["1"]);
  await store.write(newsSlot(city), { stories: [story(1, { title: "Recount", revision: "2" })] });
  expect(await savedHits(phone, "recount")).toEqual(["1"]);
});

test("a keystroke reads nothing from storage, unless the last reading failed", async () => {
  const disk = memoryStore();
  const phone = launch(disk, createProviders(2).fetch);
  await phone.refresh();
  const read = jest.spyOn(disk, "multiGet").mockRejectedValueOnce(new Error("Busy"));
  await expect(savedHits(phone, "to")).rejects.toThrow("Busy");
  expect(await savedHits(phone, "tow")).toEqual(["2", "1"]);
  read.mockClear();
  expect(await savedHits(phone, "town")).toEqual(["2", "1"]);
  expect(read).not.toHaveBeenCalled();
});

describe("a saved story that the newsroom has corrected since", () => {
  async function afterSearch(revision: number) {
    const site = createProviders(2);
    const phone = launch(memoryStore(), site.fetch);
    await phone.refresh();
    site.posts.unshift({ id: 3, text: "The vote was close.", revision: 1 });
    await phone.refresh();
    site.posts[0] = { id: 3, text: "The vote was unanimous.", revision };
    const found = await phone.articles.searchArchive?.("unanimous");
    const proses = async () => [
      (await phone.articles.article("3"))?.body.prose,
      (await phone.articles.savedBody("3"))?.prose,
    ];
    return { site, phone, hits: found?.hits, proses };
  }

  test("is read and spoken as a search found it, and is still New", async () => {
    const { site, hits, proses } = await afterSearch(2);
    expect(hits).toMatchObject([{ story: { id: "3", arrivedAt: expect.any(String) } }]);
    site.requests.length = 0;
    expect(await proses()).toEqual(Array(2).fill("The vote was unanimous."));
    expect(site.requests).toEqual([]);
  });

  test("gives way to the correction that a refresh saves next", async () => {
    const { site, phone, proses } = await afterSearch(2);
    site.posts[0] = { id: 3, text: "There was no vote.", revision: 3 };
    await phone.refresh();
    expect(await proses()).toEqual(Array(2).fill("There was no vote."));
  });

  test("is not undone by a stale reply to a search", async () => {
    const stale = await afterSearch(0);
    expect([stale.hits, await stale.proses()]).toEqual([[], Array(2).fill("The vote was close.")]);
    const { site, phone, proses } = await afterSearch(2);
    site.posts[0] = { id: 3, text: "The vote was close.", revision: 1 };
    await archiveHits(phone, "vote");
    expect(await proses()).toEqual(Array(2).fill("The vote was unanimous."));
  });
});

describe("a story that only the playlist holds, offline after a relaunch", () => {
  async function open(unsaved: boolean, ofCity = city) {
    const phone = launch(memoryStore(), () => Promise.reject(new Error("Offline")), ofCity);
    const queue = [{ ...toQueuedStory(story(7, { section: "Roads" })), unsaved }];
    const store = phone.database.open();
    await store.write(playbackPositionSlot(ofCity), { queue, index: 0, ...STORY_START });
    await store.write(queueProseSlot(ofCity), [
      { id: "7", prose: "A <b> tag.\nThe end", headings: [1] },
    ]);
    return phone.articles.article("7");
  }

  test.each([city, feedCity])("shows its text from a $newsroom.kind newsroom", async (ofCity) => {
    expect(await open(true, ofCity)).toMatchObject({
      story: {
        title: "Story 7",
        section: "Roads",
        url: story(7).url,
        publishedAt: story(7).publishedAt,
      },
      body: { html: "<p>A &lt;b&gt; tag.</p><h2>The end</h2>" },
    });
  });

  test("is not shown once a refresh has withdrawn it", async () => {
    expect(await open(false, feedCity)).toBeNull();
  });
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

  test("is not taken for withdrawn when one reply lacks its text", async () => {
    const { articles } = await afterChange((site) => (site.posts[1].fields = { content: null }));
    expect((await articles.article("1"))?.body.prose).toBe("Town news.");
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
