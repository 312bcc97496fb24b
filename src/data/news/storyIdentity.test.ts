import { toIso } from "../time/days";
import type { Entry } from "./entry";
import type { Story } from "./story";
import { identifyEntries } from "./storyIdentity";

const TIME = Date.parse("2027-01-05T12:00:00Z");
const URL = "https://paper.test/news/pool-opens";
const TEXT = "The pool opens on Friday, the parks department said, after two years of repairs.";

const saved = (fields: Partial<Story> = {}): Story => ({
  id: "first",
  title: "Pool opens",
  url: URL,
  publishedAt: toIso(TIME),
  fetchedAt: toIso(TIME),
  excerpt: TEXT,
  ...fields,
});
/** Has nothing in common with the saved story but `fields`. */
const entry = (fields: Partial<Entry>): Entry => ({
  id: "other",
  title: "Budget passes",
  url: "https://paper.test/budget",
  published: TIME + 1000,
  html: "<p>The council voted.</p>",
  images: [],
  ...fields,
});
const idsOf = (entries: Entry[], stories = [saved()]) =>
  identifyEntries(entries, stories).map(({ id }) => id);

const title = "Pool opens";
const published = TIME;
const html = `<figure>The pool.</figure><p>${TEXT.replace("Friday", "<b>Friday</b>")} More.</p>`;

test.each<[string, Partial<Entry>]>([
  ["its guid", { id: "first" }],
  ["its address, less tracking, and its time", { url: `${URL}/?utm_source=rss`, published }],
  ["its address and opening words", { url: URL, html }],
  ["its address and title, and no date", { url: URL, title, published: undefined }],
  [
    "its time and title, as when a feed changes its paths or its links' query",
    { published, title },
  ],
  ["its time and opening words, as when the slug is the guid", { published, html }],
  ["its time and its summary's opening words", { published, summaryHtml: TEXT }],
  ["its title and opening words, and no date", { title, html, published: undefined }],
])("an entry is the saved story when it has %s", (_name, fields) => {
  expect(idsOf([entry(fields)])).toEqual(["first"]);
});

test.each<[string, Partial<Entry>]>([
  ["its time", { published }],
  ["its title", { title }],
  ["its title and opening words, on another day", { title, html }],
  ["its address and title, as another edition does", { url: URL, title }],
])("an entry is another story when it has only %s", (_name, fields) => {
  expect(idsOf([entry(fields)])).toEqual(["other"]);
});

test("a story that the reply lists is not also its namesake of the same time", () => {
  const namesake = entry({ published, title });
  expect(idsOf([namesake, entry({ id: "first" })])).toEqual(["other", "first"]);
});

test("an address that two entries or two stories share proves nothing", () => {
  const one = entry({ url: URL, published });
  expect(idsOf([one, { ...one, id: "third" }])).toEqual(["other", "third"]);
  expect(idsOf([one], [saved(), saved({ id: "second" })])).toEqual(["other"]);
});

test("a story is found by the guid that it was last given, and its first one is free", () => {
  const stories = [saved({ feedId: "later" })];
  const [later, reused] = idsOf([entry({ id: "later" }), entry({ id: "first" })], stories);
  expect([later, reused === "first"]).toEqual(["first", false]);
});

test("the API's post ids settle it, and a feed's need something else to agree", () => {
  const stories = [saved({ id: "4", postId: "4" })];
  expect(idsOf([entry({ id: "4", postId: "4" })], stories)).toEqual(["4"]);
  expect(idsOf([entry({ id: "5", postId: "5", url: URL, title, published })], stories)).toEqual([
    "5",
  ]);
  expect(idsOf([entry({ postId: "4" })], stories)).toEqual(["other"]);
  for (const agreeing of [{ published }, { title }, { url: URL }, { html }]) {
    expect(idsOf([entry({ postId: "4", ...agreeing })], stories)).toEqual(["4"]);
  }
});

test("an unchanged story is not taken by an entry with a wrong post id", () => {
  const stories = [saved({ postId: "4", feedId: "first" })];
  const posts = [
    entry({ id: "4", postId: "4", published }),
    entry({ id: "9", postId: "9", url: URL, title, published }),
  ];
  expect(idsOf(posts, stories)).toEqual(["4", "first"]);
});

test("a new story is saved under its post id, unless another has that", () => {
  const entries = [entry({ postId: "4" }), entry({ id: "third", postId: "4" })];
  expect(idsOf(entries)).toEqual(["4", "third"]);
});

test("a post is the story that the API gave before, and not the feed's double of it", () => {
  const double = saved({ id: "double", feedId: "double" });
  const post = entry({ id: "4", postId: "4", url: URL, title, published });
  expect(idsOf([post], [double, saved({ id: "4", title: "Pool may open" })])).toEqual(["4"]);
});
