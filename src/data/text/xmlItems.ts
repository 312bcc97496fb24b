import { decodeHTMLStrict } from "entities/decode";
import { Parser } from "htmlparser2";

import { problemText } from "@/constants/strings/problems";

import { SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { escapeAttribute, escapeHtml } from "./text";

const PIECE_LENGTH = 32_768;
const MAX_DEPTH = 1000;
const ROOTS = new Set(["rss", "feed", "rdf:rdf"]);
/** Their children are fields of the item itself. Markup inside any other field is its content. */
const GROUPS = new Set(["author", "media:group", "media:content"]);

export type Field = { name: string; attributes: Record<string, string | undefined>; text: string };
export type XmlItems = { items: Field[][]; complete: boolean };

// Real feeds hold HTML's entities as well as XML's five.
const decode = (text: string): string => (text.includes("&") ? decodeHTMLStrict(text) : text);

/** The fields of each whole item in an RSS or Atom document, even one that was cut off. */
export async function readXmlItems(xml: string): Promise<XmlItems> {
  const items: Field[][] = [];
  const open: Field[] = [];
  let item: Field[] | undefined;
  let root: string | undefined;
  let complete = false;
  let depth = 0;
  let inner = 0;
  let inCdata = false;
  let pending = "";

  // Text is decoded only at its end, since an entity can straddle two pieces.
  const flush = (): void => {
    const field = open[open.length - 1];
    if (field && pending) {
      const text = inCdata ? pending : decode(pending);
      field.text += field.attributes.type === "xhtml" ? escapeHtml(text) : text;
    }
    pending = "";
  };

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (++depth > MAX_DEPTH) throw new SourceError(problemText.deepStory(MAX_DEPTH));
        root ??= name;
        flush();
        const field = open[open.length - 1];
        for (const key in attributes) attributes[key] = decode(attributes[key]);
        if ((name === "item" || name === "entry") && inner === 0) {
          item = [];
          open.length = 0;
        } else if (field && !GROUPS.has(field.name)) {
          inner++;
          const pairs = Object.entries(attributes);
          field.text += `<${name}${pairs.map(([k, v]) => ` ${k}="${escapeAttribute(v)}"`).join("")}>`;
        } else if (item) {
          open.push({ name: field ? `${field.name}/${name}` : name, attributes, text: "" });
          item.push(open[open.length - 1]);
        }
      },
      ontext(text) {
        if (item) pending += text;
      },
      oncdatastart() {
        flush();
        inCdata = true;
      },
      oncdataend() {
        flush();
        inCdata = false;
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

  // The parser is never ended: that would close, and so accept, an item that was cut off.
  for (let start = 0; start < xml.length && (!root || ROOTS.has(root)); start += PIECE_LENGTH) {
    parser.write(xml.slice(start, start + PIECE_LENGTH));
    await yieldToUI();
  }
  if (!root || !ROOTS.has(root)) throw new SourceError(problemText.notFormat("RSS or Atom"));
  return { items, complete };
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
