// Reads a story's tags and text in order, with the little nesting that stories need. htmlparser2
// steps through every tag a character at a time, which on Hermes took longer than all the cleaning.
// Safety does not rest on this file: the reader's HTML is written afresh from an allow-list.
import { decodeHTML, decodeHTMLAttribute } from "entities/decode";

import { problemText } from "@/constants/strings/problems";

import { SourceError } from "../../network/http";
import { yieldToUI } from "../../time/yieldToUI";
import { ruleFor, type TagRule } from "./tags";

const MAX_DEPTH = 200;
const PIECE_LENGTH = 4096;
/** Old editors leave these open, and a browser looks past them for the paragraph to end. */
const FORMATTING = new Set(["b", "em", "font", "i", "span", "strong", "u"]);

/** The next attribute, if there is one. It matches wherever it is put, so it never backtracks. */
const ATTRIBUTE = /[\s/]*(?:([^\s/>][^\s/>=]*)(?:\s*=\s*(?:"([^"]*)"?|'([^']*)'?|([^\s>]*)))?)?/y;
const COMMENT_END = /--!?>/g;
const DECLARATION_END = />/g;

export type Attributes = Record<string, string | undefined>;

/** Each element that is opened is closed, innermost first. Entities are decoded. */
export type HtmlHandler = {
  open(rule: TagRule, attributes: Attributes): void;
  text(text: string): void;
  close(): void;
};

const isLetter = (character: string): boolean =>
  (character >= "a" && character <= "z") || (character >= "A" && character <= "Z");

class HtmlReader {
  position = 0;
  private readonly open: string[] = [];

  constructor(
    private readonly html: string,
    private readonly handler: HtmlHandler,
  ) {}

  /** Reads whole tags and runs of text, until it has passed `limit`. */
  readTo(limit: number): void {
    const { html } = this;
    while (this.position < limit) {
      const at = this.position;
      const next = html[at] === "<" ? html[at + 1] : "";
      if (isLetter(next)) this.readStartTag(at + 1);
      else if (next === "/" && isLetter(html[at + 2])) this.readEndTag(at + 2);
      else if (next === "!" && html.startsWith("<!--", at)) this.skipTo(COMMENT_END, at + 2);
      else if (next === "/" || next === "!" || next === "?") this.skipTo(DECLARATION_END, at);
      else this.readText(at);
    }
  }

  closeDownTo(depth: number): void {
    while (this.open.length > depth) {
      this.open.pop();
      this.handler.close();
    }
  }

  private skipTo(pattern: RegExp, from: number): void {
    pattern.lastIndex = from;
    this.position = pattern.test(this.html) ? pattern.lastIndex : this.html.length;
  }

  private readText(from: number): void {
    const end = this.html.indexOf("<", from + 1);
    this.position = end < 0 ? this.html.length : end;
    const text = this.html.slice(from, this.position);
    this.handler.text(text.includes("&") ? decodeHTML(text) : text);
  }

  private readName(from: number): TagRule {
    const { html } = this;
    let end = from + 1;
    while (html[end] > " " && html[end] !== ">" && html[end] !== "/") end++;
    this.position = end;
    return ruleFor(html.slice(from, end));
  }

  /** Reads to the end of the tag, and says whether it closed itself. */
  private readAttributes(attributes: Attributes): boolean {
    const { html } = this;
    while (this.position < html.length && html[this.position] !== ">") {
      ATTRIBUTE.lastIndex = this.position;
      const found = ATTRIBUTE.exec(html) ?? [];
      this.position = ATTRIBUTE.lastIndex;
      const name = found[1];
      if (!name) return html[this.position++ - 1] === "/";
      const value = found[2] ?? found[3] ?? found[4] ?? "";
      attributes[name < "a" ? name.toLowerCase() : name] ??= value.includes("&")
        ? decodeHTMLAttribute(value)
        : value;
    }
    this.position++;
    return false;
  }

  private readStartTag(from: number): void {
    const { open, handler } = this;
    const rule = this.readName(from);
    const attributes: Attributes = {};
    const selfClosing = this.readAttributes(attributes);
    // The input was cut off inside the tag.
    if (this.position > this.html.length) return;

    const { ends } = rule;
    for (let depth = open.length - 1; depth >= 0 && ends.length > 0; depth--) {
      if (ends.includes(open[depth])) this.closeDownTo(depth);
      else if (!FORMATTING.has(open[depth])) break;
    }
    if (open.length >= MAX_DEPTH) throw new SourceError(problemText.deepStory(MAX_DEPTH));
    handler.open(rule, attributes);
    if (selfClosing || rule.empty) return handler.close();
    open.push(rule.name);
    if (rule.rawText) this.skipTo(rule.rawText, this.position);
  }

  private readEndTag(from: number): void {
    const rule = this.readName(from);
    this.readAttributes({});
    const depth = this.open.lastIndexOf(rule.name);
    if (depth >= 0) return this.closeDownTo(depth);
    // As in a browser, these two part the text even when nothing was open.
    if (rule.name !== "p" && rule.name !== "br") return;
    this.handler.open(rule, {});
    this.handler.close();
  }
}

export async function readHtml(html: string, handler: HtmlHandler): Promise<void> {
  const reader = new HtmlReader(html, handler);
  while (reader.position < html.length) {
    if (reader.position > 0) await yieldToUI();
    reader.readTo(Math.min(reader.position + PIECE_LENGTH, html.length));
  }
  reader.closeDownTo(0);
}
