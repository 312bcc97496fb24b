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

/** The attributes that the cleaner looks at. The rest are passed over unread. */
// prettier-ignore
const ATTRIBUTE_NAMES = [
  "id", "name", "class", "style", "role", "hidden", "aria-expanded", "aria-controls", "href",
  "src", "srcset", "data", "data-src", "data-srcset", "data-lazy-src", "data-lazy-srcset",
  "data-original", "data-pym-src", "data-id", "alt", "title", "width", "height",
  "type", "start", "reversed", "value", "colspan", "rowspan",
] as const;
type AttributeName = (typeof ATTRIBUTE_NAMES)[number];
const attributeNames = new Map<string, AttributeName>(ATTRIBUTE_NAMES.map((name) => [name, name]));

export type Attributes = Partial<Record<AttributeName, string>>;

/** Shared by all tags without attributes, so that a handler can skip them with one `===`. */
export const NO_ATTRIBUTES: Attributes = Object.freeze({});

/** Each element that is opened is closed, innermost first. Entities are decoded. */
export type HtmlHandler = {
  open(rule: TagRule, attributes: Attributes): void;
  text(text: string): void;
  close(): void;
};

/** The open elements are a chain, since `push` and `pop` are slow on Hermes. */
type OpenTag = { rule: TagRule; depth: number; parent: OpenTag | undefined };

const ignore = (): void => undefined;

function indexOrEnd(html: string, sought: string, from: number): number {
  const index = html.indexOf(sought, from);
  return index < 0 ? html.length : index;
}

/** WordPress writes every curly quote as an entity, and the decoder is slow on Hermes. */
const COMMON_ENTITIES = new Map(
  "amp nbsp quot hellip rsquo ldquo rdquo #039 #8211 #8212 #8216 #8217 #8220 #8221 #8230"
    .split(" ")
    .map((name) => [name, decodeHTML(`&${name};`)]),
);

function decodeText(text: string): string {
  const pieces = text.split("&");
  let decoded = pieces[0];
  for (let index = 1; index < pieces.length; index++) {
    const piece = pieces[index];
    const end = piece.indexOf(";");
    const common = end > 0 && COMMON_ENTITIES.get(piece.slice(0, end));
    decoded += common ? common + piece.slice(end + 1) : decodeHTML(`&${piece}`);
  }
  return decoded;
}

function callbacksFor(html: string, handler: HtmlHandler): TokenizerCallbacks {
  let innermost: OpenTag | undefined;
  let rule: TagRule;
  let attributes: Attributes;
  let name: AttributeName | undefined;
  let value = "";
  let valueHoldsEntity = false;

  let nextAmpersand = -1;

  /** One search for each "&" costs far less on Hermes than one in each piece of text. */
  function holdsEntity(start: number, end: number): boolean {
    if (nextAmpersand < start) nextAmpersand = indexOrEnd(html, "&", start);
    return nextAmpersand < end;
  }

  /** Closes the elements inside `outer`, or all of them. */
  function closeInside(outer: OpenTag | undefined): void {
    while (innermost && innermost !== outer) {
      innermost = innermost.parent;
      handler.close();
    }
  }

  function startElement(selfClosing: boolean): void {
    const { ends } = rule;
    for (let tag = innermost; tag && ends.length > 0; tag = tag.parent) {
      if (ends.includes(tag.rule.name)) closeInside(tag.parent);
      else if (!tag.rule.formatting) break;
    }
    const depth = innermost ? innermost.depth + 1 : 0;
    if (depth >= MAX_DEPTH) throw new SourceError(problemText.deepStory(MAX_DEPTH));
    handler.open(rule, attributes);
    if (selfClosing || rule.empty) handler.close();
    else innermost = { rule, depth, parent: innermost };
  }

  return {
    onopentagname(start, end) {
      rule = ruleFor(html.slice(start, end));
      attributes = NO_ATTRIBUTES;
    },
    onattribname(start, end) {
      const written = html.slice(start, end);
      name = attributeNames.get(written < "a" ? written.toLowerCase() : written);
      value = "";
      valueHoldsEntity = false;
    },
    onattribdata(start, end) {
      if (!name) return;
      value += html.slice(start, end);
      valueHoldsEntity ||= holdsEntity(start, end);
    },
    onattribend() {
      if (!name) return;
      if (attributes === NO_ATTRIBUTES) attributes = {};
      attributes[name] ??= valueHoldsEntity ? decodeHTMLAttribute(value) : value;
    },
    onopentagend: () => startElement(false),
    onselfclosingtag: () => startElement(true),
    onclosetag(start, end) {
      const written = html.slice(start, end);
      if (written === innermost?.rule.name) {
        innermost = innermost.parent;
        return handler.close();
      }
      const ended = ruleFor(written);
      for (let tag = innermost; tag; tag = tag.parent) {
        if (tag.rule.name === ended.name) return closeInside(tag.parent);
      }
      // As in a browser, a stray `</p>` or `</br>` still breaks the line.
      if (ended.name !== "p" && ended.name !== "br") return;
      handler.open(ended, NO_ATTRIBUTES);
      handler.close();
    },
    ontext(start, end) {
      const text = html.slice(start, end);
      handler.text(holdsEntity(start, end) ? decodeText(text) : text);
    },
    onend: () => closeInside(undefined),
    onattribentity: ignore,
    ontextentity: ignore,
    oncdata: ignore,
    oncomment: ignore,
    ondeclaration: ignore,
    onprocessinginstruction: ignore,
  };
}

/** A piece ends before a tag, or else at a space in a long run of text: never inside an entity. */
function pieceEnd(html: string, start: number): number {
  const from = start + PIECE_LENGTH;
  const tag = html.indexOf("<", from);
  const runEnd = tag < 0 ? html.length : tag;
  if (runEnd - from < PIECE_LENGTH) return tag;
  const space = html.indexOf(" ", from);
  return space >= 0 && space < runEnd ? space : tag;
}

export async function readHtml(html: string, handler: HtmlHandler): Promise<void> {
  // Most summaries are plain text, for which a tokenizer is not worth making.
  if (html.length < PIECE_LENGTH && !html.includes("<")) return handler.text(decodeHTML(html));
  // The tokenizer jumps from tag to tag when it need not look for entities on the way.
  const options = { decodeEntities: false, recognizeSelfClosing: true };
  const tokenizer = new Tokenizer(options, callbacksFor(html, handler));
  let start = 0;
  for (let end; (end = pieceEnd(html, start)) >= 0; start = end) {
    tokenizer.write(html.slice(start, end));
    await yieldToUI();
  }
  tokenizer.write(html.slice(start));
  tokenizer.end();
}
