import { problemText } from "@/constants/strings/problems";

import { addressKey, webAddress, withoutScheme } from "../network/address";
import { SourceError } from "../network/http";
import { plainLine } from "../text/plainText";
import { escapeHtml, fingerprint, joinParts } from "../text/text";
import { type Field, fieldOf, fieldText, readXmlItems } from "../text/xmlItems";
import { parseFeedDate } from "../time/feedDates";
import { yieldToUI } from "../time/yieldToUI";
import { joinAuthors } from "./bylines";
import type { Entry } from "./entry";
import { choosePictures } from "./pictureSizes";

const PICTURE_FIELDS = new Set(["media:content", "media:thumbnail", "enclosure"]);
const AUTHOR_FIELDS = ["dc:creator", "author/name", "author"];
/** A description that is longer than this, and does not trail off, is the story itself. */
const SUMMARY_LENGTH = 600;
const TRAILS_OFF = /(?:…|\.\.\.)\]?$|\b(?:read more|continue reading)\b/i;

/** What an item inherits from its feed. */
type Feed = { url: string; base: string; zone: string; isAtom: boolean; author?: string };

const paragraphsOf = (text: string): string =>
  text.includes("\n\n") ? `<p>${text.split(/\n\n+/).join("</p><p>")}</p>` : text;

/** Atom's and Media RSS's text is plain unless it says otherwise. RSS's own is HTML. */
function htmlOf(field: Field | undefined, { isAtom }: Feed): string {
  if (!field) return "";
  const isPlainByDefault = field.name.includes("media:") || (isAtom && !field.name.includes(":"));
  const { type = isPlainByDefault ? "text" : "html" } = field.attributes;
  const text = field.text.trim();
  return type.includes("html") ? text : paragraphsOf(escapeHtml(text));
}

const baseOf = (field: Field | undefined, outer: string): string =>
  webAddress(field?.attributes["xml:base"], outer) ?? outer;

function linkOf(item: Field[], base: string): string | undefined {
  const atom = item.find(
    ({ name, attributes: { href, rel = "alternate" } }) =>
      name === "link" && href && rel === "alternate",
  );
  return (
    webAddress(atom?.attributes.href ?? fieldText(item, "link"), baseOf(atom, base)) ??
    webAddress(fieldText(item, "guid", "id"))
  );
}

function authorOf(fields: Field[]): string | undefined {
  let author: string | undefined;
  for (const name of AUTHOR_FIELDS) {
    author ??= joinAuthors(fields.filter((field) => field.name === name).map(({ text }) => text));
  }
  return author;
}

const isPicture = ({ name, attributes }: Field): boolean =>
  PICTURE_FIELDS.has(name.slice(name.lastIndexOf("/") + 1)) &&
  (attributes.type ?? attributes.medium ?? "image").startsWith("image");

/** Media RSS puts a picture's details inside it, or else beside it for all of the item's pictures. */
function mediaField(item: Field[], name: string, picture?: Field): Field | undefined {
  const after = picture ? item.slice(item.indexOf(picture) + 1) : [];
  const end = after.findIndex((field) => !field.name.startsWith(`${picture?.name}/`));
  const children = end < 0 ? after : after.slice(0, end);
  return (
    fieldOf(children, `${picture?.name}/${name}`) ?? fieldOf(item, name, `media:group/${name}`)
  );
}

function picturesOf(
  item: Field[],
  base: string,
): Pick<Entry, "images" | "thumbnail"> & { lead?: Field } {
  const sizes = item.filter(isPicture).flatMap((field) => {
    const { url: address, width, height } = field.attributes;
    const url = webAddress(address, base);
    return url ? [{ field, url, width: Number(width) || 0, height: Number(height) || 0 }] : [];
  });
  const chosen = choosePictures(sizes);
  return { ...chosen, lead: sizes.find(({ url }) => url === chosen.images[0])?.field };
}

function isSummary(html: string): boolean {
  // Markup can be most of a short description, but not of one ten times too long.
  const text = plainLine(
    html.length > 10 * SUMMARY_LENGTH ? html.slice(-10 * SUMMARY_LENGTH) : html,
  );
  return text.length <= SUMMARY_LENGTH || TRAILS_OFF.test(text.slice(-30));
}

function toEntry(item: Field[], feed: Feed): Entry {
  const base = baseOf(item[0], feed.base);
  const link = linkOf(item, base);
  const url = link ?? feed.url;
  const title = plainLine(htmlOf(fieldOf(item, "title"), feed));
  const contentField = fieldOf(item, "content:encoded", "content");
  const summaryField = fieldOf(item, "description", "summary");
  const content = htmlOf(contentField, feed);
  const summary = htmlOf(summaryField, feed);
  const bodyBase = baseOf(contentField ?? summaryField, base);
  const { lead, ...pictures } = picturesOf(item, base === feed.url ? url : base);
  const description = htmlOf(mediaField(item, "media:description", lead), feed);
  const credit = htmlOf(mediaField(item, "media:credit", lead), feed);
  const html = content || summary || description;
  const caption = joinParts([html !== description && description, credit && `(${credit})`], " ");
  const date = fieldText(item, "pubdate", "published", "dc:date", "updated");
  return {
    // Without the scheme, a site's move to HTTPS doubles nothing.
    id: fingerprint(
      withoutScheme(fieldText(item, "guid", "id") || link || title || summary || html),
    ),
    title,
    url,
    baseUrl: bodyBase === feed.url ? undefined : bodyBase,
    author: authorOf(item) ?? feed.author,
    published: parseFeedDate(date, feed.zone),
    html,
    summaryHtml: content ? summary : undefined,
    summaryOnly: (!content && !!link && isSummary(html)) || undefined,
    ...pictures,
    imageCaptionHtml: (lead && caption) || undefined,
  };
}

/** Some feeds give different stories one guid. Those go by their addresses instead. */
function tellNamesakesApart(entries: Entry[]): Entry[] {
  const firstUrls = new Map<string, string>();
  const shared = new Set<string>();
  for (const { id, url } of entries) {
    const first = firstUrls.get(id);
    if (first === undefined) firstUrls.set(id, url);
    else if (addressKey(first) !== addressKey(url)) shared.add(id);
  }
  return entries.map((entry) =>
    shared.has(entry.id) ? { ...entry, id: fingerprint(withoutScheme(entry.url)) } : entry,
  );
}

/** The items of an RSS or Atom feed, in its own order and with its own dates. A repeat shares its id. */
export async function readFeed(xml: string, url: string, zone: string): Promise<Entry[]> {
  const { items, feed: fields, complete } = await readXmlItems(xml);
  if (items.length === 0) {
    throw new SourceError(complete ? problemText.noStories : problemText.cutOff);
  }
  const [root] = fields;
  const isAtom = root.name === "feed";
  const feed = { url, base: baseOf(root, url), zone, isAtom, author: authorOf(fields) };
  const entries: Entry[] = [];
  for (const item of items) {
    entries.push(toEntry(item, feed));
    await yieldToUI();
  }
  return tellNamesakesApart(entries);
}

/** WordPress lists a password-protected post in its feeds, with a form in place of its text. */
export const isLocked = ({ title, html }: Entry): boolean =>
  html.includes("post-password-form") ||
  (title.startsWith("Protected: ") && html.includes("protected post"));
