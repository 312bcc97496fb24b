// What a newsroom's site adds around a story, told by class names and by the shape of a block.
import { withoutScheme } from "../network/address";
import type { Attributes } from "./images";

const words = (list: string): RegExp => new RegExp(`(?:^|[_-])(?:${list})(?:$|[_\\d-])`);

const CLUTTER = words(
  "ads?|advert\\w*|adsbygoogle|ad(?:unit|slot|rotate|box)|dfp|oas|outbrain|taboola|promo|" +
    "share|sharing|sharedaddy|sharethis|addtoany|addthis|feedflare|wpl-likebox|" +
    "social[_-](?:links?|icons?|buttons?|follow)|related|relatedposts|yarpp|crp|" +
    "donate|donations?|newspack-popup|newsletter[_-](?:form|box|cta)|signup|subscribe|mc4wp|" +
    "read-more|more-link|screen-reader-text|sr-only|visually-hidden|module-crunchbase|" +
    "wp-block-(?:search|latest-posts|latest-comments|loginout|comments|post-comments-form)",
);
const DISCLOSURE = words("corrections?|disclosures?|disclaimer|editors?[_-]note");
const UNSPOKEN = words("caption|credits?");
/** These describe a wrapper or a topic, as in "has-ads" and "tag-donations". */
const DESCRIBING = /^(?:has|is|no|with|category|tag)-/;
/** Elsewhere an id is usually an anchor made from a heading's own words. */
const NAMED_BY_ID = new Set(["div", "aside", "section", "ins"]);

export type Role = "clutter" | "unspoken" | "content";

const roles = new Map<string, Role>();

function roleOfNames(names: string): Role {
  let role = roles.get(names);
  if (role) return role;
  const tokens = names.toLowerCase().split(/\s+/);
  const any = (pattern: RegExp): boolean =>
    tokens.some((token) => pattern.test(token) && !DESCRIBING.test(token));
  role = any(CLUTTER) && !any(DISCLOSURE) ? "clutter" : any(UNSPOKEN) ? "unspoken" : "content";
  if (roles.size > 2000) roles.clear();
  roles.set(names, role);
  return role;
}

export function roleOf(tag: string, attributes: Attributes, removeClasses: string[]): Role {
  const { class: classes, id, style, hidden } = attributes;
  if (hidden !== undefined || (style && /display:\s*none/.test(style))) return "clutter";
  if (id && NAMED_BY_ID.has(tag) && roleOfNames(id) === "clutter") return "clutter";
  if (!classes) return "content";
  const removed =
    removeClasses.length > 0 && classes.split(/\s+/).some((name) => removeClasses.includes(name));
  return removed ? "clutter" : roleOfNames(classes);
}

export type Link = { href: string; text: string };
export type StoryIdentity = { url: string; title: string };

const FEED_FOOTER = /^The (?:post|article) .+ (?:appeared first|first appeared) on .+$/;
const ONWARD =
  /^\W*(?:continue reading|keep reading|read (?:more|on|the (?:full|rest) \w+)|permalink)\W*$/i;
const POINTER = /^\W*(?:related(?: \w+)?|read (?:more|also|next)|see also|also read)\s*:\W*$/i;
const BOX_TITLE =
  /^(?:related(?: (?:posts|stories|articles|coverage))?|(?:share|like) this(?: \w+)?|you (?:may|might) also like|advertisement)\W*$/i;
const APPEAL =
  /\b(?:support|donat\w+|contribut\w+|member|gift)\b.*\b(?:our|local|independent|nonprofit) (?:journalism|newsroom|news|reporting)\b|\b(?:our|local|independent|nonprofit) (?:journalism|newsroom|news|reporting)\b.*\b(?:support|donat\w+)\b|^donate(?: now| today)?\W*$/i;
const TO_THE_READER = /\b(?:please|consider|you|your)\b|^(?:support|donate|help)\b/i;
const CREDIT =
  /^[([]?(?:(?:featured |file |staff )?(?:photo(?:graph)?|image|illustration|video)s?(?: credits?| source)?(?::| by | courtesy | via )|credit:)/i;

const page = (address: string): string => withoutScheme(address).replace(/\/?(?:#more-\d+)?$/, "");

/** "Continue reading", which leads only to the story itself. */
export const isOnwardLink = ({ text }: Link): boolean => text.length < 40 && ONWARD.test(text);

/** The title of a box of links, such as "Related stories". The list under it goes too. */
export const isBoxTitle = (text: string): boolean => text.length < 40 && BOX_TITLE.test(text);

export const isCredit = (line: string): boolean => line.length < 160 && CREDIT.test(line);

/** A paragraph that the site added: a feed footer, a pointer to other stories, or an appeal. */
export function isAddedParagraph(text: string, links: Link[], story: StoryIdentity): boolean {
  if (text.length > 500) return false;
  if (text.startsWith("The ") && FEED_FOOTER.test(text)) return true;
  if (links.length === 0) return false;
  const [first, second] = links;
  const toItself = page(first.href) === page(story.url);
  // The footer has this shape in every language: the story's link, then the home page's.
  if (links.length === 2 && (toItself || first.text === story.title)) {
    return !page(second.href).includes("/") && text.length < first.text.length + 100;
  }
  if (toItself && text === first.text) return true;
  if (text.endsWith(first.text) && POINTER.test(text.slice(0, -first.text.length))) return true;
  const asksForMoney = links.some(({ href }) => /donat|support|member|give/.test(href));
  return asksForMoney && APPEAL.test(text) && TO_THE_READER.test(text);
}
