import type { Entry } from "./entry";
import { parseFeed, readFeed, readFirstEntries } from "./feed";

const zone = "America/New_York";
const entriesOf = (xml: string): Promise<Entry[]> => readFeed(xml, "https://city.test/feed", zone);
const read = (items: string): Promise<Entry[]> => entriesOf(`<rss><channel>${items}`);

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

const readAtom = (body: string, rootAttributes = ""): Promise<Entry[]> =>
  entriesOf(`<feed ${rootAttributes}>${body}</feed>`);

test("reads past a PHP warning, a comment, and CDATA that holds markup or ends in a bracket", async () => {
  const xml =
    '<br />\n<b>Warning</b>: Undefined index in <b>feed.php</b><br />\n<?xml version="1.0"?><rss><channel>' +
    "<!-- <item><title>Hidden</title></item> <![CDATA[ --><item><title>A &amp; <![CDATA[B [sic]]]></title>" +
    "<description><![CDATA[<!-- </item> --><p>Text</p>]]></description></item></channel></rss>";
  expect(await entriesOf(xml)).toMatchObject([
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
])("tells whether %s is only a summary", async (_name, field, summaryOnly) => {
  expect((await read(`<item><link>/a</link>${field}</item>`))[0].summaryOnly).toBe(summaryOnly);
});

test.each([
  ["a sentence or two", "<p>The dam holds.</p><p>Crews went home.</p>", true],
  ["three paragraphs", "<p>The dam holds.</p><p>Crews left.</p><p>Roads are open.</p>", undefined],
  ["a long paragraph", `<p>${"Word ".repeat(130)}ends.</p>`, undefined],
])("tells whether short content is a summary, beside content of %s", async (_name, html, is) => {
  const item = (path: string, content: string) =>
    `<item><link>/${path}</link><content:encoded><![CDATA[${content}]]></content:encoded></item>`;
  const entries = await read(item("a", "The pool opens.") + item("b", html));
  expect(entries.map(({ summaryOnly }) => summaryOnly)).toEqual([is, is]);
});

test.each([
  ["https://city.test/a", "https://city.test/a"],
  ["https://city.test/?p=1", "https://feeds.test/~/1"],
])("behind a feed service, the story whose guid is %s is at %s", async (guid, url) => {
  const original = "<feedburner:origLink>https://city.test/a</feedburner:origLink>";
  expect(
    await read(`<item><link>https://feeds.test/~/1</link><guid>${guid}</guid>${original}</item>`),
  ).toMatchObject([{ url }]);
});

test("a link with a line break in it gives way to the guid", async () => {
  expect(
    await read(
      "<item><link>https://city.test/a&#10;b</link><guid>https://city.test/1</guid></item>",
    ),
  ).toMatchObject([{ url: "https://city.test/1" }]);
});

test("lists categories as plain text, in the feed's order", async () => {
  const [entry] = await read(
    '<item><category><![CDATA[Parks &amp; Rec]]></category><category term="k12" label="Schools"/>' +
      '<category term="Roads"/><dc:subject>Arts</dc:subject></item>',
  );
  expect(entry.categories).toEqual(["Parks & Rec", "Schools", "Roads", "Arts"]);
});

test("passes over an author's avatar, and asks BLOX for a picture that fills the lead card", async () => {
  const picture = "https://bloximages.chicago2.vip.townnews.com/city.test/1.image.jpg?resize=";
  const [entry] = await read(
    '<item><media:content url="https://1.gravatar.com/a" medium="image" width="2000"/>' +
      `<enclosure url="${picture}300%2C200" type="image/jpeg"/></item>`,
  );
  expect([entry.images[0], entry.thumbnail]).toEqual([
    `${picture}750%2C500`,
    `${picture}300%2C200`,
  ]);
});

test("takes the first date that is a date", async () => {
  const [entry] = await read(
    "<item><pubDate>1 Jan 1970</pubDate><updated>2027-01-07</updated><dc:date>2027-01-06</dc:date></item>",
  );
  expect(entry.published).toBe(Date.parse("2027-01-06T05:00:00Z"));
});

test.each([
  [120, undefined],
  [400, "https://city.test/small.jpg"],
])("a picture of no stated size leads, beside a thumbnail %d wide", async (width, thumbnail) => {
  const [entry] = await read(
    `<item><media:thumbnail url="/small.jpg" width="${width}"/><media:content url="/a.jpg"/></item>`,
  );
  expect([entry.images[0], entry.thumbnail]).toEqual(["https://city.test/a.jpg", thumbnail]);
});

test.each([
  ['<enclosure url="/a.jpg" type="application/octet-stream"/>', 1],
  ['<media:content url="/picture?id=1" type="" medium="image"/>', 1],
  ['<media:thumbnail url="/picture?id=1"/>', 1],
  ['<media:content url="/film?id=1" medium="video"/>', 0],
  ['<enclosure url="/a.mp3"/>', 0],
])("%s gives %d pictures", async (field, count) => {
  expect((await read(`<item>${field}</item>`))[0].images).toHaveLength(count);
});
