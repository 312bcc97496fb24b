import testCity from "@/test/city";
import { launch } from "@/test/fixtures/launch";
import { asksWholePosts, createProviders } from "@/test/fixtures/providers";

import { BODY_PREFIX } from "./keys";
import type { KeyValueStore } from "./keyValueStore";
import { memoryStore } from "./memoryStore";
import { bodySlot } from "./news";
import { playbackPositionSlot, queueProseSlot } from "./playbackPosition";
import { storyMarksSlot } from "./storyMarks";

const city = { ...testCity, calendars: [] };
const TEXT = "A sentence of the town's news. ".repeat(60);
const marksSlot = storyMarksSlot(city);
const sizeOf = (records: Map<string, string>) => [...records].flat().join("").length;

/** 40 stories that a feed with no post ids gave first, so that their ids are in no order. */
async function loaded() {
  const records = new Map<string, string>();
  const site = createProviders(40);
  site.posts.forEach((post) => (post.text = TEXT));
  site.guidOffset = NaN;
  const limits = { room: Infinity, refuses: (_key: string) => false };
  const disk: KeyValueStore = {
    ...memoryStore(records),
    async multiSet(pairs) {
      const isFull = sizeOf(new Map([...records, ...pairs])) > limits.room;
      if (isFull || pairs.some(([key]) => limits.refuses(key))) throw new Error("Not written");
      for (const [key, value] of pairs) records.set(key, value);
    },
  };
  const phone = launch(disk, site.fetch, city);
  site.intercept = (url) => url.pathname.includes("wp-json") && new Response("", { status: 403 });
  await phone.refresh();
  site.intercept = undefined;
  await phone.refresh();
  const store = phone.database.open();
  await store.write(marksSlot, { heard: ["1"], opened: [] });
  records.set(playbackPositionSlot(city).key, "{}");

  /** The stories' numbers, having checked that each has its body and that no other body is left. */
  async function numbers(): Promise<number[]> {
    const stories = await phone.stories();
    expect([...records.keys()].filter((key) => key.startsWith(BODY_PREFIX)).sort()).toEqual(
      stories.map(({ id }) => bodySlot(city, id).key).sort(),
    );
    return stories.map(({ title }) => Number(title.slice("Story ".length)));
  }
  return { records, site, limits, phone, store, numbers };
}

const downFrom = (top: number, count: number) => Array.from({ length: count }, (_, at) => top - at);

test("with 2 KB free, the oldest stories make room for three new ones, until there is more", async () => {
  const { records, site, limits, phone, numbers } = await loaded();
  limits.room = sizeOf(records) + 2048;
  for (const id of [41, 42, 43]) site.posts.unshift({ id, text: TEXT, revision: 0 });
  for (let round = 0; round < 2; round++) {
    expect(await phone.refresh()).toEqual([]);
    expect(await numbers()).toEqual(downFrom(43, 40));
  }
  site.posts.shift();
  await phone.refresh();
  expect((await numbers())[0]).toBe(42);

  limits.room = Infinity;
  phone.now += 60 * 60 * 1000;
  await phone.refresh("background");
  expect(await numbers()).toEqual(downFrom(42, 42));
  const arrivals = (await phone.stories()).filter(({ arrivedAt }) => arrivedAt);
  expect(arrivals.map(({ id }) => id)).toEqual(["42", "41"]);
});

test("on a full disk, a mark costs the oldest story alone", async () => {
  const { records, limits, store, numbers } = await loaded();
  limits.room = sizeOf(records);
  await store.write(marksSlot, { heard: ["1"], opened: ["2"] });
  expect(await numbers()).toEqual(downFrom(40, 39));
});

test("the last ten stories give way to personal data, but not to other cached data", async () => {
  const { records, limits, store, numbers } = await loaded();
  limits.room = sizeOf(records);
  const asLargeAs = (stories: number) => "x".repeat(stories * 2 * TEXT.length);
  await expect(
    store.write(queueProseSlot(city), [{ id: "1", prose: asLargeAs(36) }]),
  ).rejects.toThrow();
  expect(await numbers()).toHaveLength(40);
  await store.write(marksSlot, { heard: [asLargeAs(18)], opened: [] });
  expect([await numbers(), records.get(playbackPositionSlot(city).key)]).toEqual([[], "{}"]);
});

test.each<[string, (key: string) => boolean]>([
  ["every write", () => true],
  ["the marks' write", (key) => key === marksSlot.key],
])("when %s keeps failing, a mark alone is lost", async (_name, refuses) => {
  const { records, limits, store } = await loaded();
  const before = new Map(records);
  limits.refuses = refuses;
  await expect(store.write(marksSlot, { heard: ["1"], opened: ["2"] })).rejects.toThrow(
    "Not written",
  );
  expect(records).toEqual(before);
});

test("once a batch of old stories has found no room, no more are downloaded", async () => {
  const { records, site, limits, phone, store, numbers } = await loaded();
  limits.room = sizeOf(records);
  await store.write(marksSlot, { heard: ["x".repeat(8 * TEXT.length)], opened: [] });
  limits.room = sizeOf(records);
  site.requests = [];
  expect(await phone.refresh()).toEqual([]);
  expect([(await numbers()).length < 30, site.requests.filter(asksWholePosts).length]).toEqual([
    true,
    1,
  ]);
});
