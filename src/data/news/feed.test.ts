import { parseFeedDate } from "../time/feedDates";
import type { Entry } from "./entry";
import { readFeed } from "./feed";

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
