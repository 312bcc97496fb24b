// Real feeds, calendars and forecasts. They are their publishers' and so are kept out of the
// repository: set CORPUS to a folder that holds them with their expected.json, more of the same in
// `more/`, and American local papers' feeds in `local/feeds/`.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { readIcal } from "@/src/data/events/ical";
import { type Reply, textOf, xmlOf } from "@/src/data/network/http";
import { toArticles } from "@/src/data/news/article";
import type { Entry } from "@/src/data/news/entry";
import { readFeed } from "@/src/data/news/feed";
import type { Article } from "@/src/data/news/story";
import { storyScript } from "@/src/data/speech/script";
import { toIso } from "@/src/data/time/days";
import { formatTime } from "@/src/data/time/format";
import { readForecast } from "@/src/data/weather/openMeteo";

import city from "./city";

type Item = {
  title: string;
  titleAlso?: string | string[];
  link: string;
  published: string | null;
};
type Listed = { title: string; start: string; allDay: boolean };
type Expected = {
  feeds: Record<string, { itemCount: number; itemCountAlso?: number | number[]; items: Item[] }>;
  calendars: Record<
    string,
    { window: { from: string; to: string }; occurrences: Listed[]; optionalOccurrences?: Listed[] }
  >;
};

const folder = process.env.CORPUS;
const zone = city.timeZone;
const ADDRESS = "https://city.test/source";
const MARKUP = /<(?:script|iframe|style|form|object|embed)\b|<[^>]*\s(?:style|on\w+)="/i;
const TRACKER =
  /(?:src|href)="[^"]*(?:feedburner\.com\/~|(?:pixel|stats|feeds)\.(?:wp|wordpress)\.com|doubleclick|cpx\.golem)/;
const BOILERPLATE =
  /appeared first on|proviene da|dök först upp|Continue reading|Share this|https?:\/\//;
const FURNITURE =
  /Permalink|Upload a file|Tweets by|Categories:|Read More|Like on Facebook|Article Image Alt Text/i;
const UNTIDY_BYLINE = /[|@]|^by\b|^admin$|\w\d$|[A-Z]{2} [A-Z]{2}/;
/** The local papers that give only summaries, and those that give only whole stories. */
const SUMMARIES = /avoyelles|franklin|reveille|^nola|pressherald|shreveport|advertiser|lens|uptown/;
const WHOLE_STORIES = /bizneworleans|heraldguide|louisianaweekly|loyola|vermillion|wbrz/;
/** Papers that keep pictures on a host of their own, which their city.json would name. */
const OWN_IMAGE_HOSTS = ["d23xispzx43ico.cloudfront.net", "dcer237tfveol.cloudfront.net"];

const reply = (path: string): Reply => ({
  status: 200,
  headers: new Headers(),
  bytes: new Uint8Array(readFileSync(join(folder ?? "", path))),
});
const entriesOf = async (path: string): Promise<Entry[]> =>
  readFeed(await xmlOf(reply(path)), ADDRESS, zone);
const spokenIn = ({ story, body }: Article): string[] =>
  storyScript(story, body, city).sentences.map(({ written }) => written);

if (!folder) {
  test.skip("the corpus, when CORPUS names its folder", () => undefined);
} else {
  const answersFor = <Kind extends keyof Expected>(
    kind: Kind,
  ): [string, Expected[Kind][string]][] =>
    ["", "more/"].flatMap((part) => {
      const expected = JSON.parse(textOf(reply(`${part}expected.json`)));
      return Object.keys(expected[kind]).map((name): [string, Expected[Kind][string]] => [
        `${part}${kind}/${name}`,
        expected[kind][name],
      ]);
    });

  describe.each(answersFor("feeds"))("%s", (name, answer) => {
    test("gives the expected items", async () => {
      const entries = await entriesOf(name);
      expect([answer.itemCount, answer.itemCountAlso].flat()).toContain(entries.length);
      answer.items.forEach((item, place) => {
        const { title, url, published } = entries[place];
        expect([item.title, item.titleAlso].flat()).toContain(title);
        expect([url, published ? toIso(published) : null]).toEqual([item.link, item.published]);
      });
    });

    test("leaves no script, frame, tracker or boilerplate", async () => {
      const context = { newsroom: city.newsroom, now: Date.now() };
      const articles = await toArticles(await entriesOf(name), context);
      expect(articles.length).toBeGreaterThan(0);
      for (const { story, body } of articles) {
        expect(MARKUP.exec(body.html)?.[0]).toBeUndefined();
        expect(TRACKER.exec(body.html)?.[0]).toBeUndefined();
        expect(spokenIn({ story, body }).filter((sentence) => BOILERPLATE.test(sentence))).toEqual(
          [],
        );
      }
    });
  });

  describe.each(readdirSync(join(folder, "local/feeds")))("the local paper %s", (name) => {
    const refusedHosts: string[] = [];
    let entries: Entry[];
    let articles: Article[];
    beforeAll(async () => {
      entries = await entriesOf(`local/feeds/${name}`);
      articles = await toArticles(entries, {
        newsroom: { ...city.newsroom, imageHosts: OWN_IMAGE_HOSTS },
        now: Date.now(),
        onImageRefused: (host) => refusedHosts.push(host),
      });
    });

    test("gives every item a dated card, with a tidy byline and section", () => {
      expect(articles).toHaveLength(
        textOf(reply(`local/feeds/${name}`)).split("<item>").length - 1,
      );
      for (const { story } of articles) {
        expect(story.publishedAt).toMatch(/^20(19|20|21)/);
        expect(story.url).not.toMatch(/feedproxy|rssfeeds/);
        expect(story.author ?? "").not.toMatch(UNTIDY_BYLINE);
        expect(story.section ?? "").not.toMatch(/^(News|Featured|Showcase|Advertiser.*)$/);
        expect(story.excerpt).toMatch(/^(?!By )./);
      }
    });

    test("loses no picture", () => {
      const hasPicture = ({ images, html }: Entry): boolean =>
        images.length > 0 || /<img\s(?![^>]*width="1")/.test(html);
      expect(articles.map(({ story }) => !!story.imageUrl)).toEqual(entries.map(hasPicture));
      expect(refusedHosts).toEqual([]);
    });

    test("says which stories are summaries, and which are paid", () => {
      articles.forEach(({ story }, place) => {
        if (SUMMARIES.test(name)) expect(story.summaryOnly).toBe(true);
        if (WHOLE_STORIES.test(name)) expect(story.summaryOnly).toBeUndefined();
        expect(!!story.sponsored).toBe(name === "uptownmessenger.xml" && place === 0);
      });
    });

    test("shows and speaks no furniture", () => {
      for (const article of articles) {
        const { html } = article.body;
        for (const pattern of [MARKUP, TRACKER, FURNITURE]) expect(html).not.toMatch(pattern);
        expect(spokenIn(article).join(" ")).not.toMatch(BOILERPLATE);
      }
    });
  });

  test.each(answersFor("calendars"))("%s gives the expected occurrences", async (name, answer) => {
    // The answers keep a title's "&amp;", which the app shows as plain text.
    const line = ({ start, allDay, title }: Listed): string =>
      `${start} ${allDay} ${title.replace(/&amp;/g, "&")}`;
    const window = {
      from: Date.parse(answer.window.from),
      to: Date.parse(answer.window.to),
      zone,
    };
    const found = await readIcal(textOf(reply(name)), ADDRESS, window);
    const optional = new Set(answer.optionalOccurrences?.map(line));
    const required = (all: Listed[]): string[] =>
      all
        .map(line)
        .filter((one) => !optional.has(one))
        .sort();
    expect(required(found.map((one) => ({ ...one, start: one.startAt })))).toEqual(
      required(answer.occurrences),
    );
  });

  test("the Toronto sunrise is an hour later on the clock after its change", () => {
    const json = JSON.parse(textOf(reply("weather/open-meteo-toronto-dst-imperial.json")));
    const clock = { zone: "America/Toronto", phoneZone: "America/Toronto", hour12: false };
    const sunrise = (date: string): string => {
      const day = readForecast(json, 0).daily.find((one) => one.date === date);
      return formatTime(Date.parse(day?.sunrise ?? ""), clock);
    };
    expect(sunrise("2026-03-07")).toMatch(/^06:4/);
    expect(sunrise("2026-03-08")).toMatch(/^07:4/);
  });
}
