import { problemText } from "@/constants/strings/problems";

import { addressKey, domainOf, webAddress } from "../network/address";
import { type Reply, SourceError, xmlOf } from "../network/http";
import { plainLine } from "../text/plainText";
import { escapeHtml, joinParts } from "../text/text";
import { type Field, fieldOf, fieldText, readXmlItems } from "../text/xmlItems";
import { parseFeedDate } from "../time/feedDates";
import { yieldToUI } from "../time/yieldToUI";
import { joinAuthors } from "./bylines";
import type { Entry } from "./entry";
import { feedIdOf, postIdIn, withDistinctIds } from "./feedIds";
import { isIconOrTracker } from "./images";
import { choosePictures, platformCopies } from "./pictureSizes";

const PICTURE_FIELDS = new Set(["media:content", "media:thumbnail", "enclosure"]);
const AUTHOR_FIELDS = ["dc:creator", "author/name", "author"];
/** A description that is longer than this, and does not trail off, is the story itself. */
const SUMMARY_LENGTH = 600;
const TRAILS_OFF = /(?:…|\.\.\.)\]?$|\b(?:read more|continue reading)\b/i;
/** Enough for a screenful of whole stories. */
const FIRST_ENTRIES_BYTES = 64 * 1024;

export type Feed = {
  /** In the feed's own order and with its own dates. An item that is listed twice shares its id. */
  entries: Entry[];
  /** When the feed says that it was last built. */
  builtAt?: number;
  /** False when it was cut off before its root element closed. */
  isWhole: boolean;
};

/** What an item inherits from its feed. `sites` are the home pages that the feed belongs to. */
type FeedContext = {
  url: string;
  base: string;
  sites: string[];
  zone: string;
  isAtom: boolean;
  author?: string;
};

const paragraphsOf = (text: string): string =>
  text.includes("\n\n") ? `<p>${text.split(/\n\n+/).join("</p><p>")}</p>` : text;

/** Atom's and Media RSS's text is plain unless it says otherwise. RSS's own is HTML. */
function htmlOf(field: Field | undefined, { isAtom }: FeedContext): string {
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

/** RSS names a category in its text, and Atom in an attribute. */
const categoriesOf = (item: Field[]): string[] =>
  item
    .filter(({ name }) => name === "category" || name === "dc:subject")
    .map(({ text, attributes: { label, term } }) => plainLine(label ?? term ?? text));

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
    if (!url || isIconOrTracker(url, { width, height })) return [];
    const copies = platformCopies({ url, width: Number(width) || 0, height: Number(height) || 0 });
    return copies.map((copy) => ({ ...copy, field }));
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

function toEntry(item: Field[], feed: FeedContext): Entry {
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
  const guid = fieldText(item, "guid", "id") || undefined;
  return {
    id: feedIdOf(guid || link || title || summary || html),
    guid,
    postId: postIdIn(link, feed.sites) ?? postIdIn(guid, feed.sites),
    title,
    url,
    baseUrl: bodyBase === feed.url ? undefined : bodyBase,
    author: authorOf(item) ?? feed.author,
    published: parseFeedDate(date, feed.zone),
    categories: categoriesOf(item),
    html,
    summaryHtml: content ? summary : undefined,
    summaryOnly: (!content && !!link && isSummary(html)) || undefined,
    ...pictures,
    imageCaptionHtml: (lead && caption) || undefined,
  };
}

/** Reads an RSS or Atom feed, or the whole items of one that was cut off. */
export async function parseFeed(xml: string, url: string, zone: string): Promise<Feed> {
  const { items, feed: fields, complete } = await readXmlItems(xml);
  if (items.length === 0) {
    throw new SourceError(complete ? problemText.noStories : problemText.cutOff);
  }
  const [root] = fields;
  const isAtom = root.name === "feed";
  const base = baseOf(root, url);
  const sites = [domainOf(url), addressKey(linkOf(fields, base) ?? url)];
  const feed = { url, base, sites, zone, isAtom, author: isAtom ? authorOf(fields) : undefined };
  const entries: Entry[] = [];
  for (const item of items) {
    entries.push(toEntry(item, feed));
    await yieldToUI();
  }
  return {
    entries: withDistinctIds(entries),
    builtAt: parseFeedDate(fieldText(fields, "lastbuilddate", "updated"), zone),
    isWhole: complete,
  };
}

/** The entries without their post ids, until the refresh has moved to `parseFeed`. */
export const readFeed = async (xml: string, url: string, zone: string): Promise<Entry[]> =>
  (await parseFeed(xml, url, zone)).entries.map((entry) => ({ ...entry, postId: undefined }));

/**
 * The entries at the start of a long feed, to show while the rest is decoded and parsed. A short
 * feed gives none, since it is soon read whole. So does one that cannot be read from its start.
 */
export async function readFirstEntries(reply: Reply, url: string, zone: string): Promise<Entry[]> {
  if (reply.bytes.length <= FIRST_ENTRIES_BYTES) return [];
  const start = await xmlOf({ ...reply, bytes: reply.bytes.subarray(0, FIRST_ENTRIES_BYTES) });
  return parseFeed(start, url, zone).then(
    ({ entries }) => entries,
    () => [],
  );
}

/** WordPress lists a password-protected post in its feeds, with a form in place of its text. */
export const isLocked = ({ title, html }: Entry): boolean =>
  html.includes("post-password-form") ||
  (title.startsWith("Protected: ") && html.includes("protected post"));
