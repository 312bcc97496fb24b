// htmlparser2's tokenizer, with XML's nesting. Its parser also follows HTML's, which costs time.
import { decodeHTMLStrict } from "entities/decode";
import { Tokenizer, type TokenizerCallbacks } from "htmlparser2";

import { problemText } from "@/constants/strings/problems";

import { SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";

const PIECE_LENGTH = 16_384;
const MAX_DEPTH = 1000;
const CDATA = { opener: "<![CDATA[", closer: "]]>" };
const COMMENT = { opener: "<!--", closer: "-->" };

export type XmlAttributes = Record<string, string | undefined>;

/** Tag names are in lower case, entities are decoded, and the root's depth is 1. */
export type XmlHandler = {
  open(name: string, attributes: XmlAttributes, depth: number): void;
  text(text: string): void;
  close(name: string): void;
};

type OpenTag = { name: string; depth: number; parent: OpenTag | undefined };

const ignore = (): void => undefined;

// Real feeds hold HTML's entities as well as XML's five.
const decode = (text: string): string => (text.includes("&") ? decodeHTMLStrict(text) : text);

/** Where the next CDATA section or comment starts, or else the text's end. */
function nextSection(xml: string, from: number): number {
  for (let at = xml.indexOf("<!", from); at >= 0; at = xml.indexOf("<!", at + 1)) {
    if (xml.startsWith(CDATA.opener, at) || xml.startsWith(COMMENT.opener, at)) return at;
  }
  return xml.length;
}

/** Reads from the root at `rootAt`, and says whether it ended. What was cut off is never closed. */
export async function readXml(xml: string, rootAt: number, handler: XmlHandler): Promise<boolean> {
  /** How much of the text the tokenizer was not given, and so does not count. */
  let passedOver = rootAt;
  let innermost: OpenTag | undefined;
  let complete = false;
  let tagName = "";
  let attributes: XmlAttributes;
  let name = "";
  let value = "";
  /** Text is decoded only at its end, since an entity can straddle two pieces. */
  let pending = "";

  const slice = (start: number, end: number): string =>
    xml.slice(start + passedOver, end + passedOver);

  function endText(): void {
    if (pending) handler.text(decode(pending));
    pending = "";
  }

  function startElement(): void {
    const depth = (innermost?.depth ?? 0) + 1;
    if (depth > MAX_DEPTH) throw new SourceError(problemText.deepStory(MAX_DEPTH));
    endText();
    handler.open(tagName, attributes, depth);
    innermost = { name: tagName, depth, parent: innermost };
  }

  /** Also ends those left open inside it. An end tag that matches nothing is ignored. */
  function endElement(ended: string): void {
    let tag = innermost;
    while (tag && tag.name !== ended) tag = tag.parent;
    if (!tag) return;
    endText();
    while (innermost && innermost !== tag.parent) {
      handler.close(innermost.name);
      innermost = innermost.parent;
    }
    if (!innermost) complete = true;
  }

  const callbacks: TokenizerCallbacks = {
    onopentagname(start, end) {
      tagName = slice(start, end).toLowerCase();
      attributes = {};
    },
    onattribname(start, end) {
      name = slice(start, end);
      value = "";
    },
    onattribdata(start, end) {
      value += slice(start, end);
    },
    onattribend() {
      attributes[name] ??= decode(value);
    },
    onopentagend: startElement,
    onselfclosingtag() {
      startElement();
      endElement(tagName);
    },
    onclosetag: (start, end) => endElement(slice(start, end).toLowerCase()),
    ontext(start, end) {
      pending += slice(start, end);
    },
    onattribentity: ignore,
    ontextentity: ignore,
    oncdata: ignore,
    oncomment: ignore,
    ondeclaration: ignore,
    onprocessinginstruction: ignore,
    onend: ignore,
  };
  const tokenizer = new Tokenizer({ xmlMode: true, decodeEntities: false }, callbacks);

  // Most of a feed is CDATA. It is passed over with `indexOf`, which on Hermes is many times faster
  // than the tokenizer's walk.
  let yieldedAt = rootAt;
  for (let at = rootAt; at < xml.length && !complete;) {
    const stop = nextSection(xml, at);
    for (; at < stop; at += PIECE_LENGTH) {
      const pieceEnd = Math.min(at + PIECE_LENGTH, stop);
      tokenizer.write(xml.slice(at, pieceEnd));
      if (pieceEnd - yieldedAt < PIECE_LENGTH) continue;
      yieldedAt = pieceEnd;
      await yieldToUI();
    }
    const section = xml.startsWith(CDATA.opener, stop) ? CDATA : COMMENT;
    const start = stop + section.opener.length;
    const end = xml.indexOf(section.closer, start);
    if (end < 0) break;
    endText();
    if (section === CDATA) handler.text(xml.slice(start, end));
    at = end + section.closer.length;
    passedOver += at - stop;
  }
  return complete;
}
