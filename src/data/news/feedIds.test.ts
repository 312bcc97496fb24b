import { readFeed } from "./feed";

const read = (...items: string[]) =>
  readFeed(
    `<rss><channel><link>https://www.paper.test/news/</link><item>${items.join("</item><item>")}</item>`,
    "https://city.test/feed",
    "UTC",
  );
const countIds = async (...items: string[]) =>
  new Set((await read(...items)).map(({ id }) => id)).size;

const link = (path: string) => `<link>https://city.test/${path}</link>`;
const day = (date: number) => `<pubDate>${date} Jan 2027</pubDate>`;
const title = (text: string) => `<title>${text}</title>`;

test("gives the ids that saved stories have", async () => {
  const entries = await read(
    `<guid>https://city.test/?p=4</guid>${link("a")}`,
    link("b"),
    title("Pool opens"),
    `<guid>same</guid>${link("c")}`,
    `<guid>same</guid>${link("d")}`,
  );
  expect(entries.map(({ id, guid }) => [id, guid])).toEqual([
    ["gyptgq6uvlln", "https://city.test/?p=4"],
    ["1xaohop14eswh9", undefined],
    ["1s73apj1jngqsi", undefined],
    ["17ticyk144tasa", undefined],
    ["1d7r5cv12qvabf", undefined],
  ]);
});

test.each([
  ["titles", ["A", "B", "C"].map((text) => link("a") + day(5) + title(text))],
  ["dates", [5, 6, 7].map((date) => link("a") + day(date) + title("Police log"))],
  ["texts", ["A", "B", "C"].map((text) => `${link("a")}<description>${text}</description>`)],
])("items with one link, no guid and three %s are three stories", async (_name, items) => {
  expect(await countIds(...items)).toBe(3);
});

test("an item keeps its id as others that share its link come and go", async () => {
  const [a, b, c] = ["A", "B", "C"].map((text) => link("a") + day(5) + title(text));
  expect((await read(a, b))[0].id).toBe((await read(c, a))[1].id);
});

test.each([
  ["no guid", link("a") + title("A"), link("a") + title("A")],
  ["a guid", `<guid>1</guid>${link("a")}${title("A")}`, `<guid>1</guid>${link("a/")}${title("B")}`],
])("an item with %s that is listed twice is one story", async (_name, first, second) => {
  expect(await countIds(first, second)).toBe(1);
});

test.each([
  [`<guid>http://www.city.test/?p=4</guid>${link("a")}`, "4"],
  ["<guid>https://paper.test/news/?post_type=obituary&#038;p=4</guid>", "4"],
  [`<guid>https://city.test/?p=9</guid>${link("?p=4&amp;utm_source=rss")}`, "4"],
  [`<guid>https://former.test/?p=4</guid>${link("a")}`, undefined],
  [link("archive?p=4"), undefined],
])("finds the post's id in %s", async (item, postId) => {
  expect((await read(item))[0].postId).toBe(postId);
});

test("stories that share a guid or a link do not share its post id", async () => {
  const guid = "<guid>https://city.test/?p=4</guid>";
  const entries = await read(
    ...[guid + link("a"), guid + link("b")],
    ...[link("?p=5") + title("A"), link("?p=5") + title("B")],
  );
  expect(entries.filter(({ postId }) => postId)).toEqual([]);
});
