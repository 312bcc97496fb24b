// Receives a story's tags and text from `readHtml`, and adds what the reader keeps to a `Draft`.
import { newsText } from "@/constants/strings/news";

import { domainOf, hostOf, safeAddress, webAddress } from "../../network/address";
import { escapeAttribute, escapeHtml, tidySpaces } from "../../text/text";
import { type ImageFilter, isIconOrTracker, pictureSource } from "../images";
import { isPictureFile } from "../pictureIdentity";
import {
  hasOwnProse,
  isAppealBox,
  isShareLink,
  isStoryList,
  leadsToStory,
  type StoryDetails,
} from "./boilerplate";
import { chartAddress } from "./charts";
import { dropCutWord } from "./cutWord";
import { Draft, type DraftPosition } from "./draft";
import { type Link } from "./line";
import { type FeaturedPicture, pictureHtml } from "./pictures";
import { type Attributes, type HtmlHandler, NO_ATTRIBUTES } from "./readHtml";
import { type Role, roleOf } from "./roles";
import { LINK_OR_DATE, CAPTION, HEADING, PLAIN, PREFORMATTED, type Style, UNSPOKEN } from "./style";
import { finishTable, flatten, type Table } from "./tables";
import { ruleFor, type TagRule } from "./tags";
import { keptAttributes, SPACE, type Tag } from "./writeHtml";

export type CleanOptions = StoryDetails & {
  /** What relative addresses are resolved against. */
  baseUrl: string;
  filterImage: ImageFilter;
  removeClasses: string[];
  featured?: FeaturedPicture;
};

/** An element whose end tag is still to come. */
type OpenElement = Tag &
  DraftPosition & { role: Role; style: Style; parent: OpenElement | undefined };

/** Most links need no resolving or escaping, and on Hermes one test costs half as much as those. */
const PLAIN_LINK = /^https?:\/\/[a-z0-9.-]+\/[(-;?-~%=]*$/;
const FOOTNOTE_NUMBER = /^\s*(?:\[?(?:\d{1,3}|[ivx]{1,4}|[*†‡]{1,3})\]?|↩.?)\s*$/;

/** What the Drupal sites of many weeklies write on every picture. */
const PLACEHOLDER_ALT = "Article Image Alt Text";

export class Cleaner implements HtmlHandler {
  readonly draft: Draft;
  hasJumps = false;
  isPaywalled = false;
  private innermost: OpenElement | undefined;
  private readonly openTables: Table[] = [];
  /** For each open element that is being left out, whether it holds words and not code. */
  private readonly skipped: boolean[] = [];
  private style: Style = PLAIN;
  private link: Link | undefined;
  /** A player whose address is still to come, in a `source` inside it. */
  private awaitsSource = false;
  /** The host of the last chart that became a link. */
  private chartHost = "";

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
    if (role === "paywall") this.isPaywalled = true;
    if (role === "removed" || role === "paywall") {
      this.awaitsSource = false;
      if (rule.block) draft.addBreak();
      skipped.push(holdsWords);
    } else if (rule.embed) {
      this.addEmbed(attributes);
      skipped.push(holdsWords);
    } else {
      this.enter(effectiveRule(rule, attributes, inHeading), role, attributes);
      if (rule.box && attributes !== NO_ATTRIBUTES) this.addChart(attributes);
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
    if (rule.box) return this.endBox(element);
    const table = rule.name === "table" && this.openTables.pop();
    if (table) finishTable(table, draft.lines);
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
    if (!rule.empty) element.name = rule.outputTag;
    if (attributes !== NO_ATTRIBUTES) {
      if (name !== "a") element.attributes = keptAttributes(rule.outputTag, attributes);
      element.id = attributes.id ?? (name === "a" ? attributes.name : undefined) ?? "";
    }
    if (name === "a") this.startLink(element, attributes.href);
    else if (name === "table") this.startTable(element, attributes);
    else if (rule.tablePart) this.addToTable(element, attributes);
    if (role !== "content") applyTreatment(element);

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

  private linkAddress(raw: string): string | undefined {
    const { url, baseUrl } = this.options;
    const written = raw.trim();
    if (written === "#") return undefined;
    return safeAddress(written[0] === "#" ? url.split("#", 1)[0] + written : written, baseUrl);
  }

  private startLink(element: OpenElement, raw = ""): void {
    const { draft, options } = this;
    const { parent } = element;
    const isPlain = PLAIN_LINK.test(raw);
    const href = !this.link && (isPlain ? raw : this.linkAddress(raw));
    if (!href) {
      element.name = "";
      return;
    }
    if (element.role === "button") draft.addText(SPACE, this.style);
    const link: Link = {
      href,
      text: "",
      role: parent?.role === "readMore" ? parent.role : element.role,
      isJump: !isPlain && href.includes("#") && leadsToStory(href, options),
      offset: draft.line.text.length,
      firstPart: draft.parts.length,
    };
    if (link.isJump) this.hasJumps = true;
    else element.attributes = ` href="${isPlain ? href : escapeAttribute(href)}"`;
    this.link = element.link = link;
    element.style |= LINK_OR_DATE;
    draft.line.links.push(link);
  }

  private startTable(element: OpenElement, attributes: Attributes): void {
    const { openTables } = this;
    if (openTables.length > 0) openTables[openTables.length - 1].holdsTable = true;
    openTables.push({
      parts: [],
      isTableBlock: element.role === "table" || element.parent?.role === "table",
      holdsTable: false,
      isUnspoken: (element.style & UNSPOKEN) !== 0,
    });
    this.addToTable(element, attributes);
  }

  private addToTable(tag: OpenElement, attributes: Attributes): void {
    const table: Table | undefined = this.openTables[this.openTables.length - 1];
    const inHead = tag.parent?.parent?.name === "thead";
    if (table) table.parts.push({ tag, attributes, firstLine: tag.firstLine, inHead });
    else flatten(tag);
  }

  private endBox(box: OpenElement): void {
    const { role, rule } = box;
    if (role === "content" && rule.name !== "ul") return;
    const { draft, options } = this;
    const { firstLine, firstPicture } = box;
    if (role === "furniture" || role === "appeal") {
      const lines = draft.lines.slice(firstLine);
      const hasOwnPicture = draft.pictures.slice(firstPicture).some(({ isBanner }) => !isBanner);
      const isEmpty = !hasOwnPicture && !lines.some(hasOwnProse);
      if (isEmpty || (role === "appeal" && isAppealBox(lines, options))) draft.removeBlock(box);
    } else if (role === "trimmed") {
      dropCutWord(draft, box);
    } else if (rule.name === "ul" && firstLine > 0 && draft.lines.length > firstLine) {
      if (!isStoryList(draft.lines, firstLine - 1, options)) return;
      draft.removeBlock(box);
      draft.removeLastLine();
    }
  }

  private addPicture(attributes: Attributes): void {
    const { draft, options, link } = this;
    if (isEmoji(attributes)) return this.text(tidySpaces(attributes.alt ?? ""));
    const address = pictureSource(attributes, options.baseUrl);
    if (!address || isIconOrTracker(address, attributes) || (link && isShareLink(link))) return;
    const alt = attributes.alt === PLACEHOLDER_ALT ? "" : tidySpaces(attributes.alt ?? "");
    const source = options.filterImage(address);
    // A chart's box holds a picture of it for browsers that run no scripts.
    if (!source && this.chartHost === hostOf(address)) return;
    if (!source) return this.addMediaLink(address, newsText.pictureLink(alt || domainOf(address)));
    draft.addMedia(source, pictureHtml(source, alt), {
      source,
      alt,
      caption: "",
      captionLines: [],
      attributes,
      isBanner: link !== undefined && !isPictureFile(link.href),
      part: draft.parts.length,
      spokenLinesBefore: draft.spokenLineCount,
    });
  }

  private addChart(attributes: Attributes): void {
    const address = chartAddress(attributes);
    if (!address) return;
    this.chartHost = hostOf(address);
    this.addMediaLink(address, newsText.embedLink(domainOf(address)));
  }

  private addEmbed(attributes: Attributes): void {
    const written = attributes["data-src"] ?? attributes.src ?? attributes.data;
    const address = webAddress(written, this.options.baseUrl);
    this.awaitsSource = !written;
    // WordPress puts a plain link to the same page just before each of its own embeds.
    const linkedAlready = attributes.class?.includes("wp-embedded-content");
    if (!address || linkedAlready || isIconOrTracker(address, attributes)) return;
    this.addMediaLink(
      address,
      newsText.embedLink(tidySpaces(attributes.title ?? "") || domainOf(address)),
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

/** Treats a tab's or accordion's button as a heading, and a struck-out span as `<s>`. */
function effectiveRule(rule: TagRule, attributes: Attributes, inHeading: boolean): TagRule {
  if (rule.name === "button" && !inHeading) return ruleFor("summary");
  return rule.name === "span" && attributes.style?.includes("line-through") ? ruleFor("s") : rule;
}

const isEmoji = ({ class: classes = "" }: Attributes): boolean =>
  (classes.includes("emoji") || classes.includes("smiley")) &&
  /\b(?:wp-smiley|emoji)\b/.test(classes);

/** The treatments that have a class in the reader's styles, and what each does to the text. */
const TREATMENT_STYLES: Partial<Record<Role, Style>> = {
  unspoken: UNSPOKEN,
  caption: UNSPOKEN | CAPTION,
  subtitle: HEADING,
  verse: PLAIN,
};

function applyTreatment(element: OpenElement): void {
  const { role, rule } = element;
  const style = TREATMENT_STYLES[role];
  if (style === undefined) return;
  element.style |= style;
  if (rule.empty || rule.name === "figcaption" || rule.name === "caption") return;
  // Drupal's captions are in a `blockquote`, which the reader would draw as a quotation.
  if (role === "caption" && rule.name === "blockquote") element.name = "div";
  element.name ||= "span";
  element.attributes += ` class="${role}"`;
}
