// Works out what a volunteer meant by an address: what it really is, or what its page links to.
import { Parser } from "htmlparser2";

import type { Calendar, Newsroom } from "@/src/data/city/city";
import { type Get, textOf } from "@/src/data/network/http";

import { type Platform, PLATFORMS } from "./platforms";

export type FoundSource = { kind: Newsroom["kind"] | Calendar["kind"]; url: string };

const MAX_LINKS_TRIED = 10;
const WORDPRESS_API = "https://api.w.org/";
const SOURCE_TYPE = /rss|atom|calendar/i;
const SOURCE_LINK = /^webcals?:|\.ics\b|ical|\/RssFeed\/|\/(feed|rss)(\.xml|\/)?$/i;
const GRANICUS_TITLE = /\(\d\d?\/\d\d?\/\d{4}[^<]*\)\s*(\]\]>)?<\/title>/;

/** A WordPress site's own address, from that of its feed, API or dashboard. */
export const wordPressSite = (url: string): string =>
  url.replace(/[?#].*/, "").replace(/(\/index\.php)?(\/(feed|wp-json|wp-admin)(\/.*)?)?\/?$/, "");

/** An embed names its calendars in `src`, and a share link in `cid`, often in base64. */
function googleCalendars(url: string): FoundSource[] {
  const { hostname, pathname, searchParams } = new URL(url);
  if (!/^(calendar|www)\.google\.com$/.test(hostname) || !pathname.startsWith("/calendar"))
    return [];
  return [...searchParams.getAll("src"), ...searchParams.getAll("cid")].map((name) => {
    const id = name.includes("@") ? name : Buffer.from(name, "base64").toString();
    const path = `calendar/ical/${encodeURIComponent(id)}/public/basic.ics`;
    return { kind: "ical", url: `https://calendar.google.com/${path}` };
  });
}

function kindOf(text: string): FoundSource["kind"] | undefined {
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return "ical";
  if (!/<(rss|feed|rdf:RDF)[\s>]/.test(text)) return undefined;
  return GRANICUS_TITLE.test(text) ? "granicus" : "feed";
}

/** WordPress sites that a page names, its likely feeds and calendars, and its site's top pages. */
type Links = { sites: string[]; sources: string[]; topPages: string[] };

function linksIn(html: string, base: string): Links {
  const sites: string[] = [];
  const sources = new Set<string>();
  const topPages = new Set<string>();
  new Parser({
    onopentag(tag, { href, src, rel, type = "" }) {
      const written = tag === "iframe" ? src : href;
      if (!written || !URL.canParse(written, base)) return;
      const url = new URL(written.replace(/^webcals?:/i, "https:"), base).href;
      if (!url.startsWith("http") || url.includes("/comments/feed")) return;
      const isSource = SOURCE_TYPE.test(type) || SOURCE_LINK.test(written);
      if (rel === WORDPRESS_API) sites.push(wordPressSite(url));
      else if (isSource || googleCalendars(url).length > 0) sources.add(url);
      else if (tag === "a" && /^\/[\w-]+\/?$/.test(written)) topPages.add(url);
    },
  }).end(html);
  const first = (urls: Set<string>): string[] => [...urls].slice(0, MAX_LINKS_TRIED);
  return { sites, sources: first(sources), topPages: first(topPages) };
}

const readText = (url: string, get: Get): Promise<string> => get(url).then(textOf, () => "");

async function identify(url: string, read: () => Promise<string>): Promise<FoundSource[]> {
  const google = googleCalendars(url);
  if (google.length > 0) return google;
  const kind = kindOf(await read());
  return kind ? [{ kind, url }] : [];
}

/** The feeds and calendars at this address, or else those that its page links to. */
export async function findSources(url: string, get: Get): Promise<FoundSource[]> {
  let page = "";
  const own = await identify(url, async () => (page = await readText(url, get)));
  if (own.length > 0) return own;
  const { sources } = linksIn(page, url);
  const linked = sources.map((link) => identify(link, () => readText(link, get)));
  return (await Promise.all(linked)).flat();
}

/** Where a platform would keep the feed: under this page, or else under the site's home page. */
function feedAddresses(
  { feedPath, isFeedPerPage }: Platform,
  url: string,
  topPages: string[],
): string[] {
  if (!feedPath) return [];
  const { origin, pathname } = new URL(url);
  const pages = [origin + pathname, origin, ...(isFeedPerPage ? topPages : [])];
  const separator = isFeedPerPage ? "" : "/";
  return [...new Set(pages.map((page) => page.replace(/\/$/, "") + separator + feedPath))];
}

/** The publishing platform of the site at this address, and its feed if that answers. */
export async function findPlatform(
  url: string,
  get: Get,
): Promise<{ platform: Platform; feedUrl?: string } | undefined> {
  const { origin } = new URL(url);
  // A feed's former address may answer with an error, where the home page still tells.
  const page = (await readText(url, get)) || (await readText(origin, get));
  const { topPages } = linksIn(page, url);
  const platforms = PLATFORMS.filter(({ signature }) => signature.test(page));
  for (const platform of platforms) {
    for (const feedUrl of feedAddresses(platform, url, topPages)) {
      if (kindOf(await readText(feedUrl, get)) === "feed") return { platform, feedUrl };
    }
  }
  return platforms[0] && { platform: platforms[0] };
}

/** The site behind this address, if WordPress's API answers there. */
export async function findWordPress(url: string, get: Get): Promise<string | undefined> {
  const answers = async (site: string): Promise<boolean> =>
    /^\s*\[/.test(await readText(`${site}/wp-json/wp/v2/posts?per_page=1&_fields=id`, get));
  if (await answers(wordPressSite(url))) return wordPressSite(url);
  const [named] = linksIn(await readText(url, get), url).sites;
  return named && (await answers(named)) ? named : undefined;
}
