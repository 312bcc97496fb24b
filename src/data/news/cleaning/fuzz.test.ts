import * as fc from "fast-check";

import { articleOf, sentencesHeard } from "@/test/fixtures/stories";

import * as yielding from "../../time/yieldToUI";
import { MAX_HTML_LENGTH } from "./clean";

/** Far above what any input needs, and far below what one with quadratic cost would. */
const TIME_LIMIT_MS = 20_000;
jest.setTimeout(10 * TIME_LIMIT_MS);

async function cleanAndSpeak(html: string) {
  const start = performance.now();
  const { story, body } = await articleOf(html, { summaryHtml: "A summary." });
  const chunks = sentencesHeard({ story, body });
  expect(performance.now() - start).toBeLessThan(TIME_LIMIT_MS);
  return { html: body.html, chunks };
}

const NAMES = (
  "p a img script style svg math iframe table tr td h1 form noscript textarea title video br hr " +
  "x-y div ul ol li b s button pre code figcaption span"
).split(" ");
const attribute = fc.constantFrom(
  "",
  "",
  ' onload="x()"',
  ' href="javascript:x()"',
  " href='https://a.test/\"><b'",
  ' href="/budget/"',
  " href='#\"x'",
  " id='\"x'",
  ' src="/a.png" alt="<i>"',
  ' data-src="https://a.test/<b>"',
  ' style="color:red"',
  ...["share", "ad", "donate", "caption", "btn"].map((name) => ` class="${name}"`),
  "/",
);
const piece = fc.oneof(
  fc.tuple(fc.constantFrom(...NAMES), attribute).map(([name, rest]) => `<${name}${rest}>`),
  fc.constantFrom(...NAMES.map((name) => `</${name}>`)),
  fc.constantFrom(
    ...["<!--", "-->", "<![CDATA[", "&lt;script&gt;", '[vc_x title="<img src=x onerror=x>"]'],
    ...[
      "By Ann Lee",
      "Read more",
      "Related",
      "Photo by A",
      "https://a.test/<",
      " ",
      "Dr. Lee. It",
      "\ud83c",
    ],
  ),
  fc.string(),
);
const ALLOWED_TAG =
  /<(\/?)(p|a|img|div|span|table|tr|td|h[234]|[bh]r|[biusq]|[uo]l|li|pre|code|figcaption)(?: (?:href="(?:https:|#)[^"<>]*"|src="https:[^"<>]*"|(?:alt|class|id)="[^"<>]*"))*>/g;

test("any input gives balanced, allow-listed HTML and chunks that can be spoken", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 40, size: "max" }), async (pieces) => {
      const { html, chunks } = await cleanAndSpeak(pieces.join(""));
      const open: string[] = [];
      for (const [, slash, name] of html.matchAll(ALLOWED_TAG)) {
        if (slash) expect(open.pop()).toBe(name);
        else if (!["img", "br", "hr"].includes(name)) open.push(name);
      }
      expect(open).toEqual([]);
      expect(html.replace(ALLOWED_TAG, "")).not.toMatch(/[<>]/);
      expect(chunks.filter((chunk) => chunk.trim() === "")).toEqual([]);
    }),
    { seed: 1, numRuns: 1500 },
  );
});

test.each([
  '<a href="https://a.test/give">a</a>. ',
  '<a href="#n" id="n">1</a>',
  "Photo by A/",
  "Dr. A.",
  "(a.,",
  "[vc_x a=",
  "a<br>",
  '<ul class="share"><li>Related</ul>',
])("a story of nothing but %s, up to the limit, is read in time", async (unit) => {
  const { chunks } = await cleanAndSpeak(unit.repeat(MAX_HTML_LENGTH / unit.length));
  expect(chunks[0]).toBe("Budget");
});

test("a long story is cleaned in pieces, which leave no mark", async () => {
  const yieldToUI = jest.spyOn(yielding, "yieldToUI");
  const html = `<div>${"<p>Fish &amp; <b>chips</b></p>".repeat(5000)}</div>`;
  expect((await articleOf(html)).body.html).toBe(html);
  expect(yieldToUI.mock.calls.length).toBeGreaterThan(8);
});

test("so is one long run of text with no tags", async () => {
  const yieldToUI = jest.spyOn(yielding, "yieldToUI").mockClear();
  const { body } = await articleOf("Caf&eacute;s&hellip; ".repeat(5000));
  expect(yieldToUI.mock.calls.length).toBeGreaterThan(8);
  const text = "Cafés… ".repeat(5000).trim();
  expect(body).toMatchObject({ html: text, prose: text });
});
