import { expect, test } from "@playwright/test";
import fc from "fast-check";

import { cleanHtml } from "../src/data/news/cleaning/clean";

const TAGS = (
  "a strong em b i u s sub sup code mark small cite q abbr del p blockquote ul ol dl figure thead " +
  "tbody tfoot tr h2 h3 h4 h5 h6 li dt dd figcaption caption table pre td th div span img br hr"
).split(" ");
const ATTRIBUTES = ["href", "src", "alt", "class", "colspan", "rowspan", "start", "id"];

const name = fc.constantFrom(
  ...TAGS,
  "script",
  "style",
  "svg",
  "math",
  "noscript",
  "iframe",
  "form",
  "textarea",
  "base",
  "meta",
);
const attribute = fc.constantFrom(
  "",
  ' href="javascript:run()"',
  ' href="/story"',
  ` href='#"note'`,
  ` id='"note'`,
  ' onerror="run()"',
  ' style="color:red"',
  ` src='https://news.test/a.png" onload="run()'`,
  ' src="https://other.test/a.png"',
  ' alt="</noscript><script>"',
);
const piece = fc.oneof(
  fc.tuple(name, attribute, attribute).map(([tag, first, second]) => `<${tag}${first}${second}>`),
  name.map((tag) => `</${tag}>`),
  fc.constantFrom("words ", "<", ">", '"', "&lt;script&gt;", "<!--", "-->", "<![CDATA[", "]]>"),
);

test("parsed again by a browser, the cleaner's output holds nothing outside the allow-list", async ({
  page,
}) => {
  const filterImage = (address) => (address.startsWith("https://news.test/") ? address : undefined);
  const url = "https://news.test/one";
  const options = {
    url,
    baseUrl: url,
    title: "One",
    newsroomName: "News",
    filterImage,
    removeClasses: [],
  };
  const samples = fc.sample(fc.array(piece, { maxLength: 30, size: "max" }), {
    seed: 7,
    numRuns: 3000,
  });
  const bodies = [];
  for (const pieces of samples) bodies.push((await cleanHtml(pieces.join(""), options)).html);
  const elements = await page.evaluate(
    (all) =>
      all.flatMap((html) =>
        [
          ...new DOMParser()
            .parseFromString(`<body>${html}`, "text/html")
            .body.querySelectorAll("*"),
        ].map((element) => ({
          tag: element.localName,
          names: element.getAttributeNames(),
          address: element.getAttribute("href") ?? element.getAttribute("src"),
        })),
      ),
    bodies,
  );
  expect(elements.length).toBeGreaterThan(3000);
  const strays = elements.filter(
    ({ tag, names, address }) =>
      !TAGS.includes(tag) ||
      names.some((one) => !ATTRIBUTES.includes(one)) ||
      (address !== null && !/^(?:https:\/\/|#)/.test(address)),
  );
  expect(strays).toEqual([]);
});
