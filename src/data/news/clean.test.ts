import * as fc from "fast-check";

import city from "@/test/city";

import { toArticle, toArticles } from "./article";
import type { Entry } from "./entry";
import type { Article } from "./story";

const now = Date.parse("2027-01-06T15:00:00Z");
const reading = {
  newsroom: { ...city.newsroom, imageHosts: ["cdn.test"], removeClasses: ["house"] },
  now,
};
const entry = (html: string, more?: Partial<Entry>): Entry => ({
  id: "1",
  title: "Budget",
  url: "https://city.test/budget/",
  html,
  images: [],
  ...more,
});
const article = (html: string, more?: Partial<Entry>): Article =>
  toArticle(entry(html, more), reading);
const clean = (html: string): string => article(html).body.html;

describe("cleaning", () => {
  test.each([
    "<script>track()</script><style>p{}</style>",
    "<form><input><button>Join</button></form>",
    '<div class="ad-slot">Buy</div>',
    '<div class="sharedaddy"><a href="/x">Tweet</a></div>',
    '<br> <hr><div class="feedflare">Email</div>',
    '<div class="house">Ours</div>',
    '<h3>Related stories</h3><ul><li><a href="/x">Other</a></li></ul>',
    '<p>Please <a href="/donate">support</a> our journalism.</p>',
    '<p>The post <a href="/budget/">Budget</a> appeared first on <a href="/">Courier</a>.</p>',
    '<p><a href="/budget/">Continue reading</a></p>',
    '<img src="https://city.test/a.gif" width="1" height="1">',
    '<img src="https://pixel.wp.com/b.gif">',
  ])("removes %s", (added) => {
    expect(article(`<p>Story.</p>${added}`).body).toEqual({
      html: "<p>Story.</p>",
      prose: "Story.",
      aside: "",
    });
  });

  test.each([
    "<h2>Votes</h2><ul><li>Yes</li></ul><blockquote><p>No.</p></blockquote>",
    "<p>Correction: the vote was 5 to 4.</p>",
    "<p>Sponsored by the bakery.</p>",
    "<p>Type &lt;b&gt; for bold.</p>",
  ])("keeps %s", (html) => expect(clean(html)).toBe(html));

  test("makes addresses absolute, drops styling and turns embeds into links", () => {
    expect(clean('<a style="color:red" onclick="x()" href="/a">A</a>')).toBe(
      '<a href="https://city.test/a">A</a>',
    );
    expect(clean('<a href="javascript:x()">A</a>')).toBe("A");
    expect(clean('<iframe src="https://video.test/1"></iframe>')).toMatch(
      /^<a href="https:\/\/video.test\/1">/,
    );
  });

  test("speaks prose, with a stop after headings and items, and only searches the rest", () => {
    const { body } = article(
      "<h2>Votes</h2><ul><li>Yes</li></ul><figcaption>Hall</figcaption><p>Photo by Ann</p><table><tr><td>9</td></tr></table>",
    );
    expect([body.prose, body.aside]).toEqual(["Votes.\nYes.", "Hall\nPhoto by Ann\n9"]);
  });

  test("writes only allow-listed tags and attributes, whatever it is given", () => {
    const names =
      "p a img script style svg math iframe table td h1 form noscript textarea title video br x-y".split(
        " ",
      );
    const attribute = fc.constantFrom(
      "",
      ' onload="x()"',
      ' href="javascript:x()"',
      " href='https://a.test/\"><b'",
      ' src="/a.png" alt="<i>"',
      ' style="color:red"',
      "/",
    );
    const piece = fc.oneof(
      fc.tuple(fc.constantFrom(...names), attribute).map(([name, rest]) => `<${name}${rest}>`),
      fc.constantFrom(
        ...names.map((name) => `</${name}>`),
        "<!--",
        "-->",
        "<![CDATA[",
        "&lt;script&gt;",
      ),
      fc.string(),
    );
    const allowed =
      /<\/?(?:p|a|img|div|table|td|h2|br|[biusq])(?: (?:(?:href|src)="https:[^"<>]*"|(?:alt|class)="[^"<>]*"))*>/g;
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 40, size: "max" }), (pieces) => {
        expect(clean(pieces.join("")).replace(allowed, "")).not.toMatch(/[<>]/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("images", () => {
  test.each(["city.test", "img.city.test", "i1.wp.com", "a.files.wordpress.com", "cdn.test"])(
    "load over HTTPS from %s",
    (host) => {
      expect(article(`<img src="http://${host}/a.jpg">`).story.imageUrl).toBe(
        `https://${host}/a.jpg`,
      );
    },
  );

  test.each(["other.test", "notcity.test", "city.test.other.test", "city.test@other.test"])(
    "are not loaded from %s",
    (host) => {
      const address = `https://${host}/a.jpg`;
      const { story, body } = article(`<img src="${address}">`, { images: [address] });
      expect(story.imageUrl).toBeUndefined();
      expect(body.html).not.toContain("<img");
    },
  );

  test("appear once when lazy-loaded", () => {
    expect(
      clean(
        '<img src="data:," data-src="/a.jpg" alt="Hall"><noscript><img src="/a.jpg"></noscript>',
      ),
    ).toBe('<img src="https://city.test/a.jpg" alt="Hall">');
  });
});

describe("stories", () => {
  test("are titled from their opening words and dated when first seen", () => {
    const { story } = article("<p>The pool reopens.</p>", { title: "", published: now + 1 });
    expect(story).toMatchObject({
      title: "The pool reopens.",
      publishedAt: "2027-01-06T15:00:00.000Z",
    });
    const later = { ...reading, now: now + 5000, known: new Map([["1", story]]) };
    expect(toArticle(entry("x"), later).story.publishedAt).toBe(story.publishedAt);
  });

  test("count the words that are spoken, title included", () => {
    const { story } = article(
      "<p>The pool reopens.</p><figcaption>A pool</figcaption><p>Soon.</p>",
    );
    expect(story.wordCount).toBe(5);
  });

  test("that cannot be read are dropped alone", async () => {
    const entries = [entry("<div>".repeat(5000)), entry("x".repeat(600_000)), entry("Fine")];
    expect((await toArticles(entries, reading)).map(({ body }) => body.prose)).toEqual(["Fine"]);
  });
});
