// Whatever a source sends, a reader gives stories or a `SourceError`, and does not hang.
import fc from "fast-check";

import { addressKey } from "../network/address";
import { createGet, SourceError } from "../network/http";
import { fold, queryWords } from "../search/search";
import { parseFeedDate } from "../time/feedDates";
import { joinAuthors } from "./bylines";
import { readFeed } from "./feed";
import { wordPress } from "./wordpress";

const SITE = "https://city.test";
/** Each input takes milliseconds. One that took quadratic time would take minutes. */
const INPUT_LIMIT_MS = 10_000;
const SETTINGS = { seed: 9, numRuns: 200 };

async function expectToCope(read: () => unknown): Promise<void> {
  const start = Date.now();
  try {
    await read();
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
  }
  expect(Date.now() - start).toBeLessThan(INPUT_LIMIT_MS);
}

const TAGS =
  "item entry title link guid author name description content pubDate media:content media:group media:credit".split(
    " ",
  );
// prettier-ignore
const SCRAPS = [
  "<![CDATA[", "]]>", "<!--", "-->", "&", "&amp;", "&#x110000;", "<", ">", " ", "\n", "@", "(", "'", "…", ".", "/", "1", "a", "a@",
  "1 Jan 2027", "\ud83d", '<link href="//"/>', '<content type="xhtml" xml:base="::">', '<media:content url="/a" width="-1"/>',
];
const scrap = fc.constantFrom(...SCRAPS, ...TAGS.flatMap((tag) => [`<${tag}>`, `</${tag}>`]));

test("feeds of random scraps", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom("<rss><item>", "<feed><entry>"),
      fc.array(scrap, { maxLength: 60, size: "max" }),
      (start, scraps) =>
        expectToCope(() => readFeed(`${start}${scraps.join("")}</item></entry>`, SITE, "UTC")),
    ),
    SETTINGS,
  ));

test("WordPress replies whose fields hold anything", () => {
  const text = fc.array(scrap).map((scraps) => scraps.join(""));
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), text, fc.record({ rendered: text }));
  const names =
    "id link date_gmt title excerpt content meta authors yoast_head_json categories newspack_spnsrs_tax _embedded".split(
      " ",
    );
  const row = fc
    .dictionary(fc.constantFrom(...names), value, { maxKeys: 4 })
    .map((fields) => ({ id: 1, link: SITE, content: { rendered: "" }, ...fields }));
  return fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(row, value), { maxLength: 3 }), (rows) => {
      const site = wordPress(
        SITE,
        createGet(async () => new Response(JSON.stringify(rows))),
      );
      return expectToCope(() =>
        Promise.all([
          site.postsByIds(["1"], {}),
          site.heads(1),
          site.sponsors(),
          site.categories(),
          site.corrections(),
        ]),
      );
    }),
    SETTINGS,
  );
});

test.each([...SCRAPS, "a@a.", "jan ", "1 ", ", ", "<a@"])(
  "a field of 300,000 characters of %j",
  async (piece) => {
    const long = `a${piece.repeat(300_000 / piece.length)}!`;
    await expectToCope(() => [
      joinAuthors([long]),
      joinAuthors([`a@b.c (${long}`]),
      addressKey(long),
    ]);
    await expectToCope(() => [
      parseFeedDate(long, "UTC"),
      parseFeedDate(`1 Jan 2027 ${long}\n.`, "UTC"),
    ]);
    await expectToCope(() => [fold(long), queryWords(long.slice(0, 100))]);
    await expectToCope(() =>
      readFeed(`<rss><item><link>/a</link><description>${long}</description></item>`, SITE, "UTC"),
    );
  },
);
