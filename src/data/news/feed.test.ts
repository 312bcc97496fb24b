import { parseFeedDate } from "../time/feedDates";
import type { Entry } from "./entry";
import { parseFeed, readFeed, readFirstEntries } from "./feed";

const zone = "America/New_York";
const read = (items: string): Promise<Entry[]> =>
  readFeed(`<rss><channel>${items}`, "https://city.test/feed", zone);

test.each([
  ["Mayor&#8217;s &eacute;clair", "Mayor’s éclair"],
  ["Parks &amp;amp; Rec", "Parks & Rec"],
  ["<![CDATA[<em>Big</em>  win]]>", "Big win"],
  ["&amp;lt;b&amp;gt;Big&amp;lt;/b&amp;gt; win", "Big win"],
  ["3 &lt; 4", "3 < 4"],
])("reads the title %s as plain text", async (written, title) => {
  expect(await read(`<item><title>${written}</title></item>`)).toMatchObject([{ title }]);
});

test("keeps the whole items of a feed that was cut off", async () => {
  expect(await read("<item><title>A</title></item><item><title>B")).toMatchObject([{ title: "A" }]);
});

test.each([
  [
    "<rss><channel><lastBuildDate>6 Jan 2027 15:30 GMT</lastBuildDate><item/></channel></rss>",
    true,
  ],
  ["<feed><updated>2027-01-06T15:30Z</updated><entry><updated>2020-01-01</updated></entry>", false],
])("says when %s was built, and whether it is whole", async (xml, isWhole) => {
  expect(await parseFeed(xml, "https://city.test/feed", zone)).toMatchObject({
    builtAt: Date.parse("2027-01-06T15:30:00Z"),
    isWhole,
  });
});

test.each([
  ["a long feed", 10_000, 20, 6],
  ["a short feed", 10_000, 6, 0],
  ["a feed that opens with a huge item", 100_000, 2, 0],
])("reads only the first entries of %s", async (_name, length, count, expected) => {
  const items = Array.from(
    { length: count },
    (_, index) =>
      `<item><guid>${index}</guid><description>${"a".repeat(length)}</description></item>`,
  ).join("");
  const bytes = new TextEncoder().encode(`<rss><channel>${items}</channel></rss>`);
  const reply = { status: 200, headers: new Headers(), bytes };
  expect(await readFirstEntries(reply, "https://city.test/feed", zone)).toEqual(
    (await read(items)).slice(0, expected),
  );
});

test("gives a story the same id after a move to HTTPS", async () => {
  const items = ["http", "https"].map(
    (scheme) => `<item><link>${scheme}://city.test/a</link></item>`,
  );
  const [before, after] = await read(items.join(""));
  expect(after.id).toBe(before.id);
});

test.each([
  "Wed, 06 Jan 2027 15:30:00 GMT",
  "Wed, 06 Jan 2027 15:30 Z",
  "6 Jan 27 10:30:00 EST",
  "06 Jan 2027 21:00:00 +0530",
  "January 6, 2027 10:30 AM",
  "2027-01-06T07:30:00.000-08:00",
  "2027-01-06 10:30",
])("reads the date %s", (text) => {
  expect(parseFeedDate(text, zone)).toBe(Date.parse("2027-01-06T15:30:00Z"));
});

test.each(["", "soon", "31 Feb 2027", "2027-13-01"])("finds no date in %j", (text) => {
  expect(parseFeedDate(text, zone)).toBeUndefined();
});

const readAtom = (body: string, rootAttributes = ""): Promise<Entry[]> =>
  readFeed(`<feed ${rootAttributes}>${body}</feed>`, "https://city.test/feed", zone);

test("reads past a PHP warning, a comment, and CDATA that holds markup or ends in a bracket", async () => {
  const xml =
    '<br />\n<b>Warning</b>: Undefined index in <b>feed.php</b><br />\n<?xml version="1.0"?><rss><channel>' +
    "<!-- <item><title>Hidden</title></item> <![CDATA[ --><item><title>A &amp; <![CDATA[B [sic]]]></title>" +
    "<description><![CDATA[<!-- </item> --><p>Text</p>]]></description></item></channel></rss>";
  expect(await readFeed(xml, "https://city.test/feed", zone)).toMatchObject([
    { title: "A & B [sic]", html: "<!-- </item> --><p>Text</p>" },
  ]);
});

test.each([
  [
    "<dc:creator>City Desk</dc:creator><dc:creator>Arts Desk</dc:creator>",
    "City Desk and Arts Desk",
  ],
  [
    "<author>a@city.test (A)</author><author>B &lt;b@city.test&gt;</author><author>By C</author>",
    "A, B and C",
  ],
  ["<author>web@city.test (Uploader)</author><dc:creator>City Desk</dc:creator>", "City Desk"],
  ["<author>City Desk (Millbrook)</author>", "City Desk (Millbrook)"],
  ["<author>desk@city.test</author>", undefined],
])("reads the byline %s", async (fields, author) => {
  expect((await read(`<item><title>A</title>${fields}</item>`))[0].author).toBe(author);
});

test("an Atom entry inherits its feed's author and base address", async () => {
  const entries = await readAtom(
    '<entry xml:base="2027/"><link href="a"/><content type="html" xml:base="/files/">A</content></entry>' +
      '<entry><link href="b"/><author><name>Arts Desk</name><email>a@city.test</email></author></entry>' +
      "<author><name>City Desk</name></author>",
    'xml:base="https://news.test/blog/"',
  );
  expect(entries).toMatchObject([
    {
      url: "https://news.test/blog/2027/a",
      baseUrl: "https://news.test/files/",
      author: "City Desk",
    },
    { url: "https://news.test/blog/b", author: "Arts Desk" },
  ]);
});

test.each([
  [
    "<content>Use &lt;b&gt; tags.\n\nThen stop.</content>",
    "<p>Use &lt;b&gt; tags.</p><p>Then stop.</p>",
  ],
  ['<summary type="html">&lt;b&gt;Bold&lt;/b&gt;</summary>', "<b>Bold</b>"],
  ['<content type="xhtml"><div>A &lt; <b>B</b></div></content>', "<div>A &lt; <b>B</b></div>"],
  ["<media:group><media:description>1 &lt; 2</media:description></media:group>", "1 &lt; 2"],
])("reads the Atom body %j", async (field, html) => {
  expect(await readAtom(`<entry>${field}</entry>`)).toMatchObject([{ html }]);
});

test("takes the smallest pictures that cover a card, with the lead's own caption", async () => {
  const picture = (width: number, inside = ""): string =>
    `<media:content url="/${width}.jpg" width="${width}">${inside}</media:content>`;
  const details =
    "<media:description>The dam.</media:description><media:credit>Photo Desk</media:credit>";
  const pictures =
    picture(140) +
    picture(2000, "<media:credit>Other</media:credit>") +
    picture(800, details) +
    picture(460);
  const [entry] = await read(`<item><description>Text.</description>${pictures}</item>`);
  expect([entry.images[0], entry.thumbnail, entry.imageCaptionHtml]).toEqual([
    "https://city.test/800.jpg",
    "https://city.test/460.jpg",
    "The dam. (Photo Desk)",
  ]);
});

test.each([
  ["a short description", "<description>The pool opens.</description>", true],
  ["a long one that trails off", `<description>${"Word ".repeat(200)}[…]</description>`, true],
  ["a long one", `<description>${"Word ".repeat(200)}ends.</description>`, undefined],
  ["short content", "<content:encoded>The pool opens.</content:encoded>", undefined],
])("tells whether %s is only a summary", async (_name, field, summaryOnly) => {
  expect((await read(`<item><link>/a</link>${field}</item>`))[0].summaryOnly).toBe(summaryOnly);
});
