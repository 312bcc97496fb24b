// htmlparser2's tokenizer, with the little nesting that stories need. Its parser, which also
// follows SVG, MathML and templates, takes twice as long on a phone.
import { decodeHTML, decodeHTMLAttribute } from "entities/decode";
import { Tokenizer, type TokenizerCallbacks } from "htmlparser2";

import { problemText } from "@/constants/strings/problems";

import { SourceError } from "../../network/http";
import { yieldToUI } from "../../time/yieldToUI";
import { ruleFor, type TagRule } from "./tags";

const MAX_DEPTH = 200;
const PIECE_LENGTH = 8192;
/** Old editors leave these open, and a browser looks past them for the paragraph to end. */
const FORMATTING = new Set(["b", "em", "font", "i", "span", "strong", "u"]);

export type Attributes = Record<string, string | undefined>;

/** Shared by the many tags that have none, so that a handler can pass over them at a glance. */
export const NO_ATTRIBUTES: Attributes = Object.freeze({});

/** Each element that is opened is closed, innermost first. Entities are decoded. */
export type HtmlHandler = {
  open(rule: TagRule, attributes: Attributes): void;
  text(text: string): void;
  close(): void;
};

const ignore = (): void => undefined;

function callbacksFor(html: string, handler: HtmlHandler): TokenizerCallbacks {
  const open: string[] = [];
  let rule: TagRule;
  let attributes: Attributes;
  let name = "";
  let value = "";

  function closeDownTo(depth: number): void {
    while (open.length > depth) {
      open.pop();
      handler.close();
    }
  }

  function startElement(selfClosing: boolean): void {
    const { ends } = rule;
    for (let depth = open.length - 1; depth >= 0 && ends.length > 0; depth--) {
      if (ends.includes(open[depth])) closeDownTo(depth);
      else if (!FORMATTING.has(open[depth])) break;
    }
    if (open.length >= MAX_DEPTH) throw new SourceError(problemText.deepStory(MAX_DEPTH));
    handler.open(rule, attributes);
    if (selfClosing || rule.empty) handler.close();
    else open.push(rule.name);
  }

  return {
    onopentagname(start, end) {
      rule = ruleFor(html.slice(start, end));
      attributes = NO_ATTRIBUTES;
    },
    onattribname(start, end) {
      name = html.slice(start, end);
      if (name < "a") name = name.toLowerCase();
      value = "";
    },
    onattribdata(start, end) {
      value += html.slice(start, end);
    },
    onattribend() {
      if (attributes === NO_ATTRIBUTES) attributes = {};
      attributes[name] ??= value.includes("&") ? decodeHTMLAttribute(value) : value;
    },
    onopentagend: () => startElement(false),
    onselfclosingtag: () => startElement(true),
    onclosetag(start, end) {
      const written = html.slice(start, end);
      if (written === open[open.length - 1]) return closeDownTo(open.length - 1);
      const ended = ruleFor(written);
      const depth = open.lastIndexOf(ended.name);
      if (depth >= 0) return closeDownTo(depth);
      // As in a browser, these two part the text even when nothing was open.
      if (ended.name !== "p" && ended.name !== "br") return;
      handler.open(ended, NO_ATTRIBUTES);
      handler.close();
    },
    ontext(start, end) {
      const text = html.slice(start, end);
      handler.text(text.includes("&") ? decodeHTML(text) : text);
    },
    onend: () => closeDownTo(0),
    onattribentity: ignore,
    ontextentity: ignore,
    oncdata: ignore,
    oncomment: ignore,
    ondeclaration: ignore,
    onprocessinginstruction: ignore,
  };
}

export async function readHtml(html: string, handler: HtmlHandler): Promise<void> {
  // The tokenizer jumps from tag to tag when it need not look for entities on the way.
  const options = { decodeEntities: false, recognizeSelfClosing: true };
  const tokenizer = new Tokenizer(options, callbacksFor(html, handler));
  let start = 0;
  // A piece ends before a tag, so that no entity is cut in two.
  for (let end; (end = html.indexOf("<", start + PIECE_LENGTH)) >= 0; start = end) {
    tokenizer.write(html.slice(start, end));
    await yieldToUI();
  }
  tokenizer.write(html.slice(start));
  tokenizer.end();
}
