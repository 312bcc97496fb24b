import { decodeHTML, decodeHTMLAttribute } from "entities/decode";
import { type Handler, Parser } from "htmlparser2";

import { newsText } from "@/constants/strings/news";
import { problemText } from "@/constants/strings/problems";

import { domainOf, safeAddress, webAddress } from "../network/address";
import { SourceError } from "../network/http";
import { escapeAttribute, escapeHtml, tidy } from "../text/text";
import {
  isAddedParagraph,
  isBoxTitle,
  isCredit,
  isOnwardLink,
  type Link,
  roleOf,
  type StoryIdentity,
} from "./boilerplate";
import { type Attributes, type ImageGate, isTracker, pictureSource } from "./images";
import type { Body } from "./story";
import { EMBEDS, ruleFor, type TagRule } from "./tags";

export const MAX_HTML_LENGTH = 500_000;
export const MAX_DEPTH = 200;

export type CleanOptions = StoryIdentity & { gate: ImageGate; removeClasses: string[] };
export type Cleaned = Body & { firstImage?: string };

/** An open element, with how much had been written before it, so that it can be taken back. */
type Open = {
  tag: string;
  rule: TagRule;
  unspoken: boolean;
  href?: string;
  html: number;
  prose: number;
  aside: number;
  links: number;
  images: number;
  shown: number;
  line: number;
};

const decoded = (value = ""): string => (value.includes("&") ? decodeHTMLAttribute(value) : value);

/** Writes the reader's HTML and the story's text as the parser goes by, once. */
class Cleaner implements Partial<Handler> {
  readonly html: string[] = [];
  readonly prose: string[] = [];
  readonly aside: string[] = [];
  readonly images: string[] = [];
  private readonly links: Link[] = [];
  private readonly open: Open[] = [];
  private line = "";
  /** Counts visible things, to tell which elements ended up empty. */
  private shown = 0;
  /** How deep the parser is inside an element that is being left out. */
  private skipping = 0;
  private unspoken = false;
  private inLink = false;
  private afterBoxTitle = false;
  /** A player whose address is still to come, in a `source` inside it. */
  private player?: string;

  constructor(private readonly options: CleanOptions) {}

  onopentag(tag: string, attributes: Attributes): void {
    if (this.open.length + this.skipping >= MAX_DEPTH) {
      throw new SourceError(problemText.deepStory(MAX_DEPTH));
    }
    if (this.skipping > 0) {
      this.skipping++;
      if (tag === "source" && this.player) this.embed(this.player, attributes);
      return;
    }
    const rule = ruleFor(tag);
    const role = roleOf(tag, attributes, this.options.removeClasses);
    const listOfBox = this.afterBoxTitle && tag === "ul";
    if (rule.removed || role === "clutter" || listOfBox) {
      this.afterBoxTitle = false;
      this.skipping = 1;
    } else if (EMBEDS.has(tag)) {
      this.embed(tag, attributes);
      this.skipping = 1;
    } else {
      this.enter(tag, rule, attributes, role === "unspoken");
    }
  }

  ontext(raw: string): void {
    if (this.skipping === 0) this.write(raw.includes("&") ? decodeHTML(raw) : raw);
  }

  onclosetag(): void {
    if (this.skipping > 0) {
      if (--this.skipping === 0) this.player = undefined;
      return;
    }
    const element = this.open.pop();
    if (!element) return;
    const { tag, rule, href } = element;
    if (rule.block || element.unspoken !== this.unspoken) this.endLine(rule.stop);
    this.unspoken = element.unspoken;
    if (href) this.inLink = false;

    if (href ? this.endLink(element, href) : rule.block && this.isAdded(element)) {
      this.takeBack(element);
    } else if (!rule.as || (tag === "a" && !href)) {
      return;
    } else if (this.shown > element.shown || rule.cell) {
      this.html.push(tag === "table" ? "</table></div>" : `</${rule.as}>`);
    } else {
      // An empty element goes, but may have been all that parted two words.
      const parted = this.html.length > element.html + 1 || rule.block;
      this.html.length = element.html;
      if (parted) this.html.push(" ");
    }
  }

  onend(): void {
    this.endLine();
    // A removed footer leaves behind the breaks that set it apart.
    while (/^(?:<br>|<hr>|\s*)$/.test(this.html[this.html.length - 1] ?? "end")) this.html.pop();
  }

  private enter(tag: string, rule: TagRule, attributes: Attributes, unspoken: boolean): void {
    const silences = !this.unspoken && (unspoken || rule.unspoken);
    if (rule.block || silences) this.endLine(this.open[this.open.length - 1]?.rule.stop);
    const href =
      tag === "a" && !this.inLink
        ? safeAddress(decoded(attributes.href), this.options.url)
        : undefined;
    this.open.push({
      tag,
      rule,
      href,
      unspoken: this.unspoken,
      html: this.html.length,
      prose: this.prose.length,
      aside: this.aside.length,
      links: this.links.length,
      images: this.images.length,
      shown: this.shown,
      line: this.line.length,
    });
    if (silences) this.unspoken = true;

    if (href) {
      this.inLink = true;
      this.html.push(`<a href="${escapeAttribute(href)}">`);
    } else if (tag === "img") {
      this.image(attributes);
    } else if (tag === "br" || tag === "hr") {
      this.endLine();
      this.html.push(`<${tag}>`);
    } else if (rule.as && tag !== "a") {
      this.html.push(openingTag(rule.as, attributes, unspoken));
    }
  }

  private write(text: string): void {
    this.line += text;
    this.html.push(escapeHtml(text));
    if (text.trim() === "") return;
    this.shown++;
    this.afterBoxTitle = false;
  }

  private endLine(stop = false): void {
    if (this.line === "") return;
    const line = tidy(this.line);
    this.line = "";
    if (line === "") return;
    if (this.unspoken || isCredit(line)) this.aside.push(line);
    else this.prose.push(stop && !/[.!?:;…]["”’)]?$/.test(line) ? `${line}.` : line);
  }

  /** Notes a finished link, and says whether it should go. */
  private endLink(element: Open, href: string): boolean {
    const link = { href, text: this.line.slice(element.line).trim() };
    this.links.push(link);
    // Inside a sentence, "read more" is part of the story.
    const standsAlone = /(?:^|[.!?…\]])\s*$/;
    return isOnwardLink(link) && standsAlone.test(this.line.slice(0, element.line));
  }

  private isAdded({ tag, rule, prose, links, images }: Open): boolean {
    if (this.prose.length !== prose + 1 || this.images.length > images) return false;
    if (tag === "li" || (tag !== "p" && rule.as !== "div" && !rule.stop)) return false;
    const text = this.prose[prose];
    this.afterBoxTitle = isBoxTitle(text);
    return this.afterBoxTitle || isAddedParagraph(text, this.links.slice(links), this.options);
  }

  private takeBack(element: Open): void {
    this.html.length = element.html;
    this.prose.length = element.prose;
    this.aside.length = element.aside;
    this.links.length = element.links;
    this.images.length = element.images;
    this.shown = element.shown;
    this.line = this.line.slice(0, element.line);
  }

  private image(attributes: Attributes): void {
    const alt = tidy(decoded(attributes.alt));
    if (/\b(?:wp-smiley|emoji)\b/.test(attributes.class ?? "")) return this.write(alt);
    const source = pictureSource(attributes, (value) =>
      webAddress(decoded(value), this.options.url),
    );
    if (!source || isTracker(source, attributes)) return;
    const allowed = this.options.gate(source);
    if (!allowed) return this.linkTo(source, newsText.pictureLink(alt || domainOf(source)));
    // A lazy loader repeats its picture for browsers that run no scripts.
    if (allowed === this.images[this.images.length - 1]) return;
    this.images.push(allowed);
    this.shown++;
    this.html.push(`<img src="${escapeAttribute(allowed)}" alt="${escapeAttribute(alt)}">`);
  }

  private embed(tag: string, attributes: Attributes): void {
    const raw = attributes["data-src"] ?? attributes.src ?? attributes.data;
    const source = webAddress(decoded(raw), this.options.url);
    this.player = raw ? undefined : tag;
    // WordPress puts a plain link to the same page just before each of its own embeds.
    const linkedAlready = attributes.class?.includes("wp-embedded-content");
    if (!source || linkedAlready || isTracker(source, attributes)) return;
    this.linkTo(source, newsText.embedLink(tidy(decoded(attributes.title)) || domainOf(source)));
  }

  /** Stands in for something that the reader will not load. It is neither spoken nor searched. */
  private linkTo(address: string, label: string): void {
    const text = escapeHtml(label);
    const link = this.inLink ? text : `<a href="${escapeAttribute(address)}">${text}</a>`;
    if (this.html[this.html.length - 1] === ` ${link} `) return;
    this.shown++;
    this.html.push(` ${link} `);
  }
}

function openingTag(tag: string, attributes: Attributes, caption: boolean): string {
  if (tag === "table") return '<div class="scroll"><table>';
  const count = (name: string): string =>
    /^\d{1,3}$/.test(attributes[name] ?? "") ? ` ${name}="${attributes[name]}"` : "";
  if (tag === "td" || tag === "th") return `<${tag}${count("colspan")}${count("rowspan")}>`;
  if (tag === "ol") return `<ol${count("start")}>`;
  return caption && tag === "p" ? '<p class="caption">' : `<${tag}>`;
}

/** One pass over a story's HTML gives the reader's body, the searchable text and the spoken text. */
export function cleanHtml(html: string, options: CleanOptions): Cleaned {
  if (html.length > MAX_HTML_LENGTH) throw new SourceError(problemText.longStory(MAX_HTML_LENGTH));
  const cleaner = new Cleaner(options);
  // The parser jumps from tag to tag when it need not look for entities on the way.
  new Parser(cleaner, { decodeEntities: false }).end(html);
  return {
    html: cleaner.html.join("").trim(),
    prose: cleaner.prose.join("\n"),
    aside: cleaner.aside.join("\n"),
    firstImage: cleaner.images[0],
  };
}
