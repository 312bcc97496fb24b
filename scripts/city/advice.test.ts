import { startSample } from "@/sample/server";
import type { Calendar, City, Newsroom } from "@/src/data/city/city";
import testCity from "@/test/city";

import { releaseAdvice } from "./advice";
import { findSources } from "./findSources";
import { readCity } from "./readCity";
import { summaryOf } from "./summary";

const NOW = Date.parse("2027-01-06T15:00:00Z");
const feedOf = (description: string) =>
  `<rss><channel><item><title>Fair</title><link>https://city.test/1</link>${description}</item></channel></rss>`;
const PAGES: Record<string, string> = {
  "/story": '<link rel="https://api.w.org/" href="/sample/news/wp-json/">',
  "/blog": '<link rel="alternate" type="application/rss+xml" href="/full.xml"><a href="/gone.ics">',
  "/full.xml": feedOf("<description>The fair opens at noon.</description>"),
  "/paid.xml": feedOf("<category>Advertorial</category><category>Arts</category>"),
  "/titles.xml": feedOf(""),
  "/events": '<a href="/sample/community.ics">Subscribe</a><a href="/full.xml" type="rss">',
  "/old.ics":
    "BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nSUMMARY:Fair\nDTSTART:20200101T100000Z\nEND:VEVENT\nEND:VCALENDAR",
};

let server: Awaited<ReturnType<typeof startSample>>;
beforeAll(async () => {
  server = await startSample({
    now: () => NOW,
    fallback({ url = "", headers }, response) {
      const isApp = /^LocalNewsCity\/\d/.test(headers["user-agent"] ?? "");
      response.writeHead(isApp ? (url in PAGES ? 200 : 404) : 403).end(PAGES[url]);
    },
  });
});
afterAll(() => server.close());

/** What `npm run city` prints, with this server's origin left out. */
async function report(newsroom: [Newsroom["kind"], string], calendar?: [Calendar["kind"], string]) {
  const source = <Kind>([kind, path]: [Kind, string]) => ({ kind, url: server.origin + path });
  const city: City = {
    ...testCity,
    newsroom: { ...testCity.newsroom, ...source(newsroom) },
    calendars: calendar ? [{ ...testCity.calendars[0], ...source(calendar) }] : [],
    weatherUrl: `${server.origin}/sample/forecast`,
  };
  return summaryOf(await readCity(NOW, city), NOW).replaceAll(server.origin, "");
}
const instead = (kind: string, url: string) => `Write instead: "kind": "${kind}", "url": "${url}"`;

test.each([
  ["wordpress", "/sample/news/feed/", instead("wordpress", "/sample/news")],
  ["wordpress", "/sample/news/wp-json/wp/v2/posts", instead("wordpress", "/sample/news")],
  ["wordpress", "/story", instead("wordpress", "/sample/news")],
  ["feed", "/sample/news", instead("wordpress", "/sample/news")],
  ["wordpress", "/full.xml", instead("feed", "/full.xml")],
  ["wordpress", "/blog", instead("feed", "/full.xml")],
  ["feed", "/blog", instead("feed", "/full.xml")],
  ["feed", "/sample/community.ics", "This is a calendar"],
  ["feed", "/titles.xml", "1 of 1 stories have no text"],
  ["feed", "/paid.xml", "1 story, 0 with a picture, 1 sponsored\n  Sections: Arts"],
  ["feed", "/full.xml", "WP Popular Posts"],
] as const)("a newsroom of kind %s at %s is told: %s", async (kind, path, advice) => {
  expect(await report([kind, path])).toContain(advice);
});

test.each([
  ["ical", "/events", instead("ical", "/sample/community.ics")],
  ["granicus", "/sample/community.ics", instead("ical", "/sample/community.ics")],
  ["ical", "/sample/government.rss", instead("granicus", "/sample/government.rss")],
  ["granicus", "/full.xml", "gives no event times"],
  ["ical", "/old.ics", "It has nothing ahead"],
] as const)("a calendar of kind %s at %s is told: %s", async (kind, path, advice) => {
  const printed = await report(["feed", "/full.xml"], [kind, path]);
  expect(printed).toContain(advice);
  expect(printed).not.toMatch(/Or:|Every source answered/);
});

test("right addresses get no advice", async () => {
  const printed = await report(["wordpress", "/sample/news/"], ["ical", "/sample/community.ics"]);
  expect(printed).not.toMatch(/instead|ranking|FAILED|nothing ahead|no text/);
});

test.each([
  "https://calendar.google.com/calendar/embed?src=fair%40group.calendar.google.com&ctz=UTC",
  `https://calendar.google.com/calendar/u/0?cid=${btoa("fair@group.calendar.google.com")}`,
])("%s becomes an iCalendar address with no request", async (link) => {
  const get = jest.fn();
  expect(await findSources(link, get)).toEqual([
    {
      kind: "ical",
      url: "https://calendar.google.com/calendar/ical/fair%40group.calendar.google.com/public/basic.ics",
    },
  ]);
  expect(get).not.toHaveBeenCalled();
});

test("a real city is told what its release lacks", () => {
  const city = { ...testCity, fictional: false, appId: "org.example.news", contact: "a@city.test" };
  expect(releaseAdvice(city)).toEqual(['Before a release, add "privacyUrl" to city.json.']);
  expect(releaseAdvice({ ...city, privacyUrl: "https://city.test/privacy" })).toEqual([]);
});
