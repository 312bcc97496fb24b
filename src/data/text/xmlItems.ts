import { decodeHTMLStrict } from "entities/decode";
import { Parser } from "htmlparser2";

import { problemText } from "@/constants/strings/problems";

import { FormatError, SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { escapeAttribute, escapeHtml } from "./text";

const PIECE_LENGTH = 16_384;
const MAX_DEPTH = 1000;
/** PHP's warnings can come before the root, as HTML. It is looked for this far in. */
const PREAMBLE_LENGTH = 65_536;
const ROOT = /<(?:rss|feed|rdf:rdf)[\s>]/i;
/** Their children are fields of the item itself. Markup inside any other field is its content. */
const GROUPS = new Set(["author", "media:group", "media:content", "media:group/media:content"]);
const CDATA_START = "<![CDATA[";
const CDATA_END = "]]>";

type Attributes = Record<string, string | undefined>;
export type Field = { name: string; attributes: Attributes; text: string };

export type XmlItems = {
  /** Each item's fields. The first is the item's own element, which has no text. */
  items: Field[][];
  /** The root element, then its `author` fields, which an Atom entry inherits. */
  feed: Field[];
  complete: boolean;
};

// Real feeds hold HTML's entities as well as XML's five.
const decode = (text: string): string => (text.includes("&") ? decodeHTMLStrict(text) : text);

const tagOf = (name: string, attributes: Record<string, string>): string =>
  `<${name}${Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${escapeAttribute(value)}"`)
    .join("")}>`;

/** The fields of each whole item in an RSS or Atom document, even one that was cut off. */
export async function readXmlItems(xml: string): Promise<XmlItems> {
  const rootAt = xml.slice(0, PREAMBLE_LENGTH).search(ROOT);
  if (rootAt < 0) throw new FormatError("RSS or Atom");
  const items: Field[][] = [];
  const feed: Field[] = [];
  const open: Field[] = [];
  let item: Field[] | undefined;
  let complete = false;
  let depth = 0;
  let inner = 0;

  function addText(raw: string, isCdata: boolean): void {
    const field = open[open.length - 1];
    if (!field) return;
    const text = isCdata ? raw : decode(raw);
    field.text += field.attributes.type === "xhtml" ? escapeHtml(text) : text;
  }

  // Text is decoded only at its end, since an entity can straddle two pieces.
  let pending = "";
  function flush(): void {
    if (pending) addText(pending, false);
    pending = "";
  }

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (++depth > MAX_DEPTH) throw new SourceError(problemText.deepStory(MAX_DEPTH));
        flush();
        const field = open[open.length - 1];
        for (const key in attributes) attributes[key] = decode(attributes[key]);
        if (depth === 1) {
          feed.push({ name, attributes, text: "" });
        } else if ((name === "item" || name === "entry") && inner === 0) {
          item = [{ name, attributes, text: "" }];
          open.length = 0;
        } else if (field && !GROUPS.has(field.name)) {
          inner++;
          field.text += tagOf(name, attributes);
        } else if (item || field || (name === "author" && depth === 2)) {
          open.push({ name: field ? `${field.name}/${name}` : name, attributes, text: "" });
          (item ?? feed).push(open[open.length - 1]);
        }
      },
      ontext(text) {
        if (open.length > 0) pending += text;
      },
      onclosetag(name) {
        flush();
        if (--depth === 0) complete = true;
        if (inner > 0) {
          inner--;
          if (name !== "br") open[open.length - 1].text += `</${name}>`;
        } else if (!open.pop() && item) {
          items.push(item);
          item = undefined;
        }
      },
    },
    { xmlMode: true, decodeEntities: false, lowerCaseTags: true },
  );

  // Most of a feed is CDATA. It is passed over with `indexOf`, which on Hermes is many times faster
  // than the parser's walk. The parser is never ended: that would accept an item that was cut off.
  const skipped = /<!\[CDATA\[|<!--/g;
  for (let at = rootAt; at < xml.length && !complete;) {
    skipped.lastIndex = at;
    const found = skipped.exec(xml);
    const stop = found?.index ?? xml.length;
    for (; at < stop; at += PIECE_LENGTH) {
      parser.write(xml.slice(at, Math.min(at + PIECE_LENGTH, stop)));
      await yieldToUI();
    }
    if (!found) break;
    const isCdata = found[0] === CDATA_START;
    const closer = isCdata ? CDATA_END : "-->";
    const end = xml.indexOf(closer, stop + found[0].length);
    if (end < 0) break;
    flush();
    if (isCdata) addText(xml.slice(stop + CDATA_START.length, end), true);
    at = end + closer.length;
  }
  return { items, feed, complete };
}

/** The first of the named fields that holds any text, in the order asked for. */
export function fieldOf(item: Field[], ...names: string[]): Field | undefined {
  for (const name of names) {
    const found = item.find((field) => field.name === name && field.text.trim() !== "");
    if (found) return found;
  }
  return undefined;
}

export const fieldText = (item: Field[], ...names: string[]): string =>
  fieldOf(item, ...names)?.text.trim() ?? "";
