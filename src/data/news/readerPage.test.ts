import { palettes } from "@/constants/theme";
import city from "@/test/city";
import { story } from "@/test/fakes/records";

import { readerPage } from "./readerPage";

const PICTURE = "https://city.test/wp-content/uploads/bridge.jpg";

const page = (body = {}, changes = {}, newsroom = city.newsroom) =>
  readerPage(
    { story: story(1, changes), body: { html: "<p>Text</p>", prose: "Text", aside: "", ...body } },
    "City Desk",
    newsroom,
    { fontScale: 2 },
  );
const article = (...parts) => /<article>(.*)<\/article>/s.exec(page(...parts))[1];

test("the page may load the newsroom's pictures and nothing else", () => {
  const [, policy] = /"Content-Security-Policy" content="([^"]*)"/.exec(page());
  const rules = policy.split(";").map((rule) => rule.trim().split(" "));
  const { "img-src": pictures, ...rest } = Object.fromEntries(
    rules.map(([name, ...sources]) => [name, sources]),
  );
  expect(rest).toEqual({
    "default-src": ["'none'"],
    "style-src": ["'unsafe-inline'"],
    "font-src": ["data:"],
    "form-action": ["'none'"],
    "base-uri": ["'none'"],
  });
  expect(pictures).toContain("https://*.city.test:*");
  for (const source of pictures) {
    expect(source).toMatch(/^https:\/\/(\*\.)?[\w-]+(\.[\w-]+)+:\*$/);
  }
  expect(page()).toContain('<meta name="referrer" content="no-referrer">');
});

test("it holds both themes, and follows the text size", () => {
  const { light, dark } = palettes;
  expect(page()).toContain(`\n:root { --card: ${light.card}; --ink: ${light.ink};`);
  expect(page()).toContain(`(prefers-color-scheme: dark) { :root { --card: ${dark.card};`);
  expect(page()).toContain("font-size: 36px");
});

test("the lead picture has its caption and description, once", () => {
  const words = { imageCaption: "The bridge. Staff photo", imageAlt: "An iron bridge" };
  expect(article(words, { imageUrl: PICTURE })).toContain(
    `src="${PICTURE}" alt="An iron bridge"><figcaption>The bridge. Staff photo</figcaption>`,
  );
  const html = `<img src="${PICTURE.replace(".jpg", "-600x400.jpg")}" alt="">`;
  expect(article({ ...words, html }, { imageUrl: PICTURE })).not.toMatch(/hero|Staff photo/);
});

test("the sponsor and the subtitle come before the byline and the picture", () => {
  const html = '<p class="sponsored">Sponsored</p><p class="subtitle">Sub</p><p>Text</p>';
  expect(article({ html }, { imageUrl: PICTURE })).toMatch(
    /^<h1>.*<\/h1><p class="sponsored">Sponsored<\/p><p class="subtitle">Sub<\/p><p class="byline">.*<\/figure><p>Text<\/p>$/s,
  );
});

test("only a summary, or a story with no text, ends with the way to the full story", () => {
  const ending =
    /href="https:\/\/city.test\/1">Read the full story at The Test Courier<svg.*<\/a>$/;
  expect(article()).not.toContain("full story");
  expect(article({}, { summaryOnly: true })).toMatch(ending);
  expect(article({ html: "" }, { excerpt: "In short" })).toMatch(ending);
  expect(article({ html: "" }, { excerpt: "In short" })).toContain("<p>In short</p>");
});

test("a wide table can be scrolled from a keyboard", () => {
  expect(article({ html: '<div class="scroll"><table></table></div>' })).toContain('tabindex="0"');
});

test("whatever we write into the page stays text", () => {
  const text = '"><x-tag $& onload="';
  const html = page(
    { html: "", imageAlt: text, imageCaption: text },
    { title: text, excerpt: text, imageUrl: PICTURE + text, url: `https://city.test/${text}` },
    { ...city.newsroom, name: text },
  );
  expect(html).not.toContain("<x-tag");
  expect(html).not.toMatch(/<[^>]*"\s*onload=/);
});
