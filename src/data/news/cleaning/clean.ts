// Turns a story's HTML into the reader's body, the spoken text and the rest of the visible text.
import { newsText } from "@/constants/strings/news";
import { problemText } from "@/constants/strings/problems";

import { domainOf, safeAddress, webAddress } from "../../network/address";
import { SourceError } from "../../network/http";
import { escapeAttribute, escapeHtml, tidy } from "../../text/text";
import { type ImageGate, isPictureFile, isTracker, pictureSource } from "../images";
import {
  hasOwnProse,
  isAppealBox,
  isStoryList,
  leadsToStory,
  type StoryDetails,
} from "./boilerplate";
import { Draft, type DraftPosition, type Picture } from "./draft";
import { type Link, readsAsProse, makeUnspoken, textOf } from "./line";
import { type Attributes, type HtmlHandler, NO_ATTRIBUTES, readHtml } from "./readHtml";
import { type Role, roleOf } from "./roles";
import { withoutShortcodes } from "./shortcodes";
import { LINK_OR_DATE, CAPTION, HEADING, PLAIN, PREFORMATTED, type Style, UNSPOKEN } from "./style";
import { ruleFor, type TagRule } from "./tags";
import { keptAttributes, SPACE, type Tag, writeHtml } from "./writeHtml";

export const MAX_HTML_LENGTH = 500_000;

export type CleanOptions = StoryDetails & {
  /** What relative addresses are resolved against. */
  baseUrl: string;
  gate: ImageGate;
  removeClasses: string[];
};

export type Cleaned = {
  html: string;
  prose: string;
  aside: string;
  headings: number[];
  pictures: Picture[];
  /** The pieces of text that were taken out, apart from a feed's footer. */
  removed: string[];
  /** It ended with a "read more" link to the story itself. */
  endsInReadMore: boolean;
};

/** An element whose end tag is still to come. */
type OpenElement = Tag &
  DraftPosition & { role: Role; style: Style; parent: OpenElement | undefined };

const FOOTNOTE_NUMBER = /^\s*(?:\[?(?:\d{1,3}|[ivx]{1,4}|[*†‡]{1,3})\]?|↩.?)\s*$/;

class Cleaner implements HtmlHandler {
  readonly draft: Draft;
  hasJumps = false;
  private innermost: OpenElement | undefined;
  /** The tags of each open table. */
  private readonly tables: Tag[][] = [];
  /** For each open element that is being left out, whether it holds words and not code. */
  private readonly skipped: boolean[] = [];
  private style: Style = PLAIN;
  private link: Link | undefined;
  /** A player whose address is still to come, in a `source` inside it. */
  private awaitsSource = false;

  constructor(private readonly options: CleanOptions) {
    this.draft = new Draft(options);
  }

  open(rule: TagRule, attributes: Attributes): void {
    const { skipped, draft } = this;
    const holdsWords = rule.block || !(rule.removed || rule.embed);
    if (skipped.length > 0) {
      if (this.awaitsSource && rule.name === "source") this.addEmbed(attributes);
      skipped.push(holdsWords && skipped[skipped.length - 1]);
      return;
    }
    const inHeading = (this.style & HEADING) !== 0;
    const role = rule.removed
      ? "removed"
      : roleOf(rule, attributes, inHeading, this.options.removeClasses);
    if (role === "removed" || rule.embed) {
      this.awaitsSource = false;
      if (role !== "removed") this.addEmbed(attributes);
      else if (rule.block) draft.addBreak();
      skipped.push(holdsWords);
    } else {
      this.enter(effectiveRule(rule, attributes, inHeading), role, attributes);
    }
  }

  text(text: string): void {
    const { skipped, draft, link, style } = this;
    if (skipped.length > 0) {
      // What is hidden inside a link is its label for screen readers.
      if (skipped[skipped.length - 1] && !link) draft.removed.push(text);
    } else if (link?.isJump && text.length < 12 && FOOTNOTE_NUMBER.test(text)) {
      draft.addText(text, style | UNSPOKEN);
    } else {
      if (link && !(style & UNSPOKEN)) link.text += text;
      draft.addText(text, style);
    }
  }

  close(): void {
    const { skipped, draft, innermost: element } = this;
    if (skipped.length > 0) {
      skipped.pop();
      return;
    }
    if (!element) return;
    const { rule, parent } = element;
    this.innermost = parent;
    this.style = parent?.style ?? PLAIN;
    if (element.link) this.link = undefined;
    if (element.name || element.id) draft.parts[draft.parts.length] = element;
    if (!rule.block) return;
    draft.endLine(rule.stop, element);
    if (rule.name === "table") this.endTable(element);
    else if (rule.box) this.endBox(element);
  }

  private enter(rule: TagRule, role: Role, attributes: Attributes): void {
    const { draft, innermost: parent, style: outerStyle } = this;
    const { parts } = draft;
    const { name } = rule;
    if (rule.block) draft.endLine(parent?.rule.stop, parent);
    const element: OpenElement = {
      // Hermes builds a literal faster when it starts with constants.
      name: "",
      attributes: "",
      id: "",
      link: null,
      firstPart: parts.length,
      firstLine: draft.lines.length,
      firstPicture: draft.pictures.length,
      rule,
      role,
      style: outerStyle | rule.style,
      parent,
    };
    if (!rule.empty) element.name = rule.as;
    if (attributes !== NO_ATTRIBUTES) {
      element.attributes = keptAttributes(rule.as, attributes);
      element.id = attributes.id ?? (name === "a" ? attributes.name : undefined) ?? "";
    }
    if (name === "a") this.startLink(element, attributes.href);
    else if (name === "table") this.startTable(element, attributes);
    else if (rule.tablePart) this.joinTable(element);
    if (role === "caption" || role === "unspoken" || role === "verse") applyTreatment(element);

    if (outerStyle & PREFORMATTED && name === "code") element.style |= UNSPOKEN;
    const { style } = element;
    if (style & ~outerStyle & UNSPOKEN) draft.separateAsides();
    this.style = style;
    this.innermost = element;
    if (element.name || element.id) parts[parts.length] = element;

    if (!rule.empty) return;
    if (name === "img") this.addPicture(attributes);
    else if (name === "br") draft.addBreak();
    else if (name === "hr") draft.addRule();
  }

  private startLink(element: OpenElement, raw: string | undefined): void {
    const { draft, options } = this;
    const { parent } = element;
    const written = raw?.trim() ?? "";
    const address = written[0] === "#" ? options.url.split("#", 1)[0] + written : written;
    const href = this.link || written === "#" ? undefined : safeAddress(address, options.baseUrl);
    if (!href) {
      element.name = "";
      return;
    }
    if (element.role === "button") draft.addText(SPACE, this.style);
    const link: Link = {
      href,
      text: "",
      role: parent?.role === "readMore" ? parent.role : element.role,
      isJump: href.includes("#") && leadsToStory(href, options),
      offset: draft.line.text.length,
      firstPart: draft.parts.length,
    };
    if (link.isJump) this.hasJumps = true;
    else element.attributes = ` href="${escapeAttribute(href)}"`;
    this.link = element.link = link;
    element.style |= LINK_OR_DATE;
    draft.line.links.push(link);
  }

  private startTable(table: OpenElement, { role }: Attributes): void {
    if (role === "presentation" || role === "none") table.name = "div";
    this.tables.push([table]);
  }

  private joinTable(element: OpenElement): void {
    if (this.tables.length > 0) this.tables[this.tables.length - 1].push(element);
    else flatten(element);
  }

  /** A table of data is shown but not spoken. One that only lays out a page becomes plain blocks. */
  private endTable(table: OpenElement): void {
    const tags = this.tables.pop() ?? [];
    const lines = this.draft.lines.slice(table.firstLine);
    const count = (name: string): number => tags.filter((tag) => tag.name === name).length;
    const hasHeaders = count("th") > 0;
    const isOneColumn = !hasHeaders && count("td") <= count("tr");
    const isLayout =
      table.name === "div" ||
      isOneColumn ||
      (!(table.style & UNSPOKEN) && readsAsProse(lines, hasHeaders));
    if (isLayout) tags.forEach(flatten);
    else lines.forEach(makeUnspoken);
  }

  private endBox(box: OpenElement): void {
    const { draft, options } = this;
    const { role, rule, firstLine, firstPicture } = box;
    if (role === "furniture" || role === "appeal") {
      const lines = draft.lines.slice(firstLine);
      const hasOwnPicture = draft.pictures.slice(firstPicture).some(({ isBanner }) => !isBanner);
      const isEmpty = !hasOwnPicture && !lines.some(hasOwnProse);
      if (isEmpty || (role === "appeal" && isAppealBox(lines, options))) draft.removeBlock(box);
    } else if (rule.name === "ul" && firstLine > 0 && draft.lines.length > firstLine) {
      if (!isStoryList(draft.lines, firstLine - 1, options)) return;
      draft.removeBlock(box);
      draft.removeLastLine();
    }
  }

  private addPicture(attributes: Attributes): void {
    const { draft, options, link } = this;
    if (isEmoji(attributes)) return this.text(tidy(attributes.alt ?? ""));
    const address = pictureSource(attributes, options.baseUrl);
    if (!address || isTracker(address, attributes)) return;
    const alt = tidy(attributes.alt ?? "");
    const source = options.gate(address);
    if (!source) return this.addMediaLink(address, newsText.pictureLink(alt || domainOf(address)));
    const isBanner = link !== undefined && !isPictureFile(link.href);
    const html = `<img src="${escapeAttribute(source)}" alt="${escapeAttribute(alt)}">`;
    draft.addMedia(source, html, { source, alt, attributes, isBanner, caption: "" });
  }

  private addEmbed(attributes: Attributes): void {
    const written = attributes["data-src"] ?? attributes.src ?? attributes.data;
    const address = webAddress(written, this.options.baseUrl);
    this.awaitsSource = !written;
    // WordPress puts a plain link to the same page just before each of its own embeds.
    const linkedAlready = attributes.class?.includes("wp-embedded-content");
    if (!address || linkedAlready || isTracker(address, attributes)) return;
    this.addMediaLink(
      address,
      newsText.embedLink(tidy(attributes.title ?? "") || domainOf(address)),
    );
  }

  /** A link to something that the reader will not load. It is neither spoken nor searched. */
  private addMediaLink(address: string, label: string): void {
    const text = escapeHtml(label);
    const html = this.link
      ? ` <span class="unspoken">${text}</span> `
      : ` <a href="${escapeAttribute(address)}" class="unspoken">${text}</a> `;
    this.draft.addMedia(address, html);
  }
}

/** Two tags are used for what they are not: a button as a tab's heading, a span to strike out. */
function effectiveRule(rule: TagRule, attributes: Attributes, inHeading: boolean): TagRule {
  if (rule.name === "button" && !inHeading) return ruleFor("summary");
  return rule.name === "span" && attributes.style?.includes("line-through") ? ruleFor("s") : rule;
}

const isEmoji = ({ class: classes = "" }: Attributes): boolean =>
  (classes.includes("emoji") || classes.includes("smiley")) &&
  /\b(?:wp-smiley|emoji)\b/.test(classes);

function flatten(tag: Tag): void {
  tag.name = "div";
  tag.attributes = "";
}

function applyTreatment(element: OpenElement): void {
  if (element.role !== "verse") element.style |= UNSPOKEN;
  if (element.role === "caption") element.style |= CAPTION;
  if (element.rule.empty || element.name === "figcaption" || element.name === "caption") return;
  // The class styles the element, and gives it the same treatment if it is cleaned again.
  element.name ||= "span";
  element.attributes += ` class="${element.role}"`;
}

export async function cleanHtml(html: string, options: CleanOptions): Promise<Cleaned> {
  if (html.length > MAX_HTML_LENGTH) throw new SourceError(problemText.longStory(MAX_HTML_LENGTH));
  const cleaner = new Cleaner(options);
  await readHtml(withoutShortcodes(html), cleaner);
  const { draft, hasJumps } = cleaner;
  draft.endLine();
  const { parts, lines, pictures, removed, endsInReadMore } = draft;
  return {
    html: await writeHtml(parts, hasJumps),
    ...textOf(lines),
    pictures,
    removed,
    endsInReadMore,
  };
}
