import { problemText } from "@/constants/strings/problems";

import { webAddress, withoutScheme } from "../network/address";
import { SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { plainLine } from "../text/plainText";
import { escapeHtml, fingerprint } from "../text/text";
import { parseFeedDate } from "../time/feedDates";
import { type Field, fieldOf, fieldText, readXmlItems } from "../text/xmlItems";
import type { Entry } from "./entry";

const PICTURE_FIELD = /(?:^|\/)(?:media:content|media:thumbnail|enclosure)$/;

/** Atom can say that a field is plain text. Everything else is taken for HTML. */
function htmlOf(field: Field | undefined): string {
  if (!field) return "";
  return field.attributes.type === "text" ? escapeHtml(field.text) : field.text.trim();
}

function linkOf(item: Field[], feedUrl: string): string | undefined {
  const atom = item.find(
    ({ name, attributes: { href, rel = "alternate" } }) =>
      name === "link" && href && rel === "alternate",
  );
  return (
    webAddress(atom?.attributes.href ?? fieldText(item, "link"), feedUrl) ??
    webAddress(fieldText(item, "guid", "id"))
  );
}

/** The item's pictures, widest first. */
const picturesOf = (item: Field[], base: string): string[] =>
  item
    .filter(({ name }) => PICTURE_FIELD.test(name))
    .filter(({ attributes: { type, medium } }) => (type ?? medium ?? "image").startsWith("image"))
    .sort((a, b) => (Number(b.attributes.width) || 0) - (Number(a.attributes.width) || 0))
    .flatMap(({ attributes }) => webAddress(attributes.url, base) ?? []);

function toEntry(item: Field[], feedUrl: string, zone: string): Entry {
  const link = linkOf(item, feedUrl);
  const url = link ?? feedUrl;
  const title = plainLine(htmlOf(fieldOf(item, "title")));
  const content = htmlOf(fieldOf(item, "content:encoded", "content"));
  const summary = htmlOf(fieldOf(item, "description", "summary"));
  // RSS writes an author as "desk@example.org (City Desk)".
  const author = plainLine(fieldText(item, "dc:creator", "author/name", "author"));
  const date = fieldText(item, "pubdate", "published", "dc:date", "updated");
  return {
    // Without the scheme, a site's move to HTTPS doubles nothing.
    id: fingerprint(withoutScheme(fieldText(item, "guid", "id") || link || title || summary)),
    title,
    url,
    author: author.replace(/^\S+@\S+(?: \((.*)\))?$/, "$1") || undefined,
    published: parseFeedDate(date, zone),
    html: content || summary,
    summaryHtml: content ? summary : undefined,
    images: picturesOf(item, url),
  };
}

/** The items of an RSS or Atom feed, in its own order and with its own dates. A repeat shares its id. */
export async function readFeed(xml: string, feedUrl: string, zone: string): Promise<Entry[]> {
  const { items, complete } = await readXmlItems(xml);
  if (items.length === 0) {
    throw new SourceError(complete ? problemText.noStories : problemText.cutOff);
  }
  const entries: Entry[] = [];
  const firsts = new Map<string, Entry>();
  for (const item of items) {
    const entry = toEntry(item, feedUrl, zone);
    const namesake = firsts.get(entry.id);
    // Some feeds give different stories the same guid.
    if (namesake && withoutScheme(namesake.url) !== withoutScheme(entry.url)) {
      entry.id = fingerprint(withoutScheme(entry.url));
    }
    if (!namesake) firsts.set(entry.id, entry);
    entries.push(entry);
    await yieldToUI();
  }
  return entries;
}

/** WordPress lists a password-protected post in its feeds, with a form in place of its text. */
export const isLocked = ({ title, html }: Entry): boolean =>
  html.includes("post-password-form") ||
  (title.startsWith("Protected: ") && html.includes("protected post"));
