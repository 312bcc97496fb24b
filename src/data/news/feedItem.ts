// Reads one item of an RSS or Atom feed.
import { addressKey, domainOf, webAddress } from "../network/address";
import { plainLine } from "../text/plainText";
import { escapeHtml, joinParts } from "../text/text";
import { type Field, fieldOf, fieldText } from "../text/xmlItems";
import { parseFeedDate } from "../time/feedDates";
import { joinAuthors } from "./bylines";
import type { Entry } from "./entry";
import { feedIdOf, postIdIn } from "./feedIds";
import { isSummary } from "./feedSummaries";
import { isIconOrTracker } from "./images";
import { isPictureFile } from "./pictureIdentity";
import { choosePictures, platformCopies } from "./pictureSizes";

const PICTURE_FIELDS = new Set(["media:content", "media:thumbnail", "enclosure"]);
const DATE_FIELDS = ["pubdate", "published", "dc:date", "updated"];
const AUTHOR_FIELDS = ["dc:creator", "author/name", "author"];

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
  return type.includes("html") ? field.text : paragraphsOf(escapeHtml(field.text));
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

/** FeedBlitz and FeedBurner put their own redirect in the link. The guid confirms where it leads. */
const originalLinkOf = (item: Field[], guid: string | undefined): string | undefined =>
  guid === fieldText(item, "feedburner:origlink") ? webAddress(guid) : undefined;

function authorOf(fields: Field[]): string | undefined {
  let author: string | undefined;
  for (const name of AUTHOR_FIELDS) {
    author ??= joinAuthors(fields.filter((field) => field.name === name).map(({ text }) => text));
  }
  return author;
}

function dateOf(item: Field[], zone: string): number | undefined {
  let date: number | undefined;
  for (const name of DATE_FIELDS) date ??= parseFeedDate(fieldText(item, name), zone);
  return date;
}

/** RSS names a category in its text, and Atom in an attribute. */
const categoriesOf = (item: Field[]): string[] =>
  item
    .filter(({ name }) => name === "category" || name === "dc:subject")
    .map(({ text, attributes: { label, term } }) => plainLine(label ?? term ?? text));

/** With no type, an enclosure is as likely to be a podcast, and Media RSS's elements a picture. */
function isPicture({ name, attributes }: Field): boolean {
  if (!PICTURE_FIELDS.has(name.slice(name.lastIndexOf("/") + 1))) return false;
  const { type, medium, url = "" } = attributes;
  const kind = type || medium || (name === "enclosure" ? "" : "image");
  return kind.startsWith("image") || isPictureFile(url);
}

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

export function feedContextOf(fields: Field[], url: string, zone: string): FeedContext {
  const [root] = fields;
  const isAtom = root.name === "feed";
  const base = baseOf(root, url);
  const sites = [domainOf(url), addressKey(linkOf(fields, base) ?? url)];
  return { url, base, sites, zone, isAtom, author: isAtom ? authorOf(fields) : undefined };
}

export function entryOfItem(item: Field[], feed: FeedContext): Entry {
  const base = baseOf(item[0], feed.base);
  const link = linkOf(item, base);
  const guid = fieldText(item, "guid", "id") || undefined;
  const url = originalLinkOf(item, guid) ?? link ?? feed.url;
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
  return {
    id: feedIdOf(guid || link || title || summary || html),
    guid,
    postId: postIdIn(link, feed.sites) ?? postIdIn(guid, feed.sites),
    title,
    url,
    baseUrl: bodyBase === feed.url ? undefined : bodyBase,
    author: authorOf(item) ?? feed.author,
    published: dateOf(item, feed.zone),
    categories: categoriesOf(item),
    html,
    summaryHtml: content ? summary : undefined,
    summaryOnly: (!content && !!link && isSummary(html)) || undefined,
    ...pictures,
    imageCaptionHtml: (lead && caption) || undefined,
  };
}
