import { readFileSync } from "node:fs";

import { createGet } from "@/src/data/network/http";
import city from "@/test/city";

import { newsroomAdvice } from "./advice";
import { PLATFORMS } from "./platforms";

const SITE = "https://paper.test";
const FEED = "<rss><channel><item><title>Fair</title></item></channel></rss>";

function adviceFor(pages: Record<string, string>, path = "") {
  const get = createGet(async (url) => {
    const page = pages[url.slice(SITE.length) || "/"];
    return new Response(page, { status: page ? 200 : 404 });
  });
  const newsroom = { ...city.newsroom, kind: "feed" as const, url: SITE + path };
  return newsroomAdvice({ ...city, newsroom }, [], true, get);
}
const feedAt = (path: string) => `"kind": "feed", "url": "${SITE}${path}"`;

test.each([
  [
    "BLOX",
    '<img src="https://bloximages.chicago2.vip.townnews.com/a.jpg">',
    "/search/?f=rss&t=article&l=100&s=start_time&sd=desc",
  ],
  ["Arc XP", '<div id="fusion-app">', "/arc/outboundfeeds/rss/?outputType=xml"],
  ["Ghost", '<meta name="generator" content="Ghost 5.9">', "/rss/"],
  ["Substack", '<script src="https://substackcdn.com/a.js"></script>', "/feed"],
  [
    "Squarespace",
    '<!-- This is Squarespace. --><a href="/about">A</a><a href="/town">B</a>',
    "/town?format=rss",
  ],
  ["Wix", '<meta name="generator" content="Wix.com Website Builder">', "/blog-feed.xml"],
  ["NPR's station platform", '<img src="https://npr.brightspotcdn.com/a">', "/news.rss"],
  ["Village Media", '<img src="https://www.vmcdn.ca/a.jpg">', "/rss"],
  ["Drupal", '<meta name="Generator" content="Drupal 7">', "/rss.xml"],
  ["WordPress", '<img src="/wp-content/a.jpg"><img src="//substackcdn.com/a">', "/?feed=rss2"],
])("recognises %s and gives its feed's address", async (name, home, path) => {
  expect(await adviceFor({ "/": home, [path]: FEED })).toEqual([
    `The site runs on ${name}.`,
    `Write instead: ${feedAt(path)}`,
  ]);
});

test("finds the feed from an address that has gone, and from a site in a folder", async () => {
  const home = '<meta name="generator" content="Ghost 5.9">';
  expect(await adviceFor({ "/": home, "/rss/": FEED }, "/old.xml")).toContain(
    `Write instead: ${feedAt("/rss/")}`,
  );
  expect(await adviceFor({ "/news/": home, "/news/rss/": FEED }, "/news/")).toContain(
    `Write instead: ${feedAt("/news/rss/")}`,
  );
});

test("offers the feeds that the page links to after the platform's own, each once", async () => {
  const home = '<img src="//vmcdn.ca/a"><a href="/sports/rss">A</a><a href="/rss">B</a>';
  expect((await adviceFor({ "/": home, "/rss": FEED, "/sports/rss": FEED })).slice(1)).toEqual([
    `Write instead: ${feedAt("/rss")}`,
    `Or: ${feedAt("/sports/rss")}`,
  ]);
});

test.each([
  ["www.gannett-cdn.com", "Gannett", "Gannett is reported to have withdrawn its feeds. "],
  ["alpha.creativecirclecdn.com", "Creative Circle", ""],
  ["static.wixstatic.com", "Wix", "Its feed is usually at /blog-feed.xml. "],
])("gives no address that did not answer, for pictures on %s", async (host, name, hint) => {
  expect(await adviceFor({ "/": `<img src="https://${host}/a.jpg">` })).toEqual([
    `The site runs on ${name}.`,
    `No feed answered. ${hint}Ask the newsroom for its address.`,
  ]);
});

test("docs/city.md lists every platform with its feed's address", () => {
  const rows = readFileSync("docs/city.md", "utf8").split("\n");
  for (const { name, feedPath = "" } of PLATFORMS) {
    expect(rows.find((row) => row.startsWith(`| ${name} `))).toContain(feedPath);
  }
});
