import { FormatError } from "../network/http";
import { readXml, type XmlAttributes } from "./readXml";
import { escapeAttribute, escapeHtml } from "./text";

/** PHP's warnings can come before the root, as HTML. It is looked for this far in. */
const PREAMBLE_LENGTH = 65_536;
const ROOT = /<(?:rss|feed|rdf:rdf)[\s>]/i;
/** Their children are fields of the item itself. Markup inside any other field is its content. */
const GROUPS = new Set(["author", "media:group", "media:content", "media:group/media:content"]);
/** What is kept of the feed's own fields, which are children of the root or of RSS's channel. */
const FEED_FIELDS = new Set(["author", "link", "lastbuilddate", "updated", "generator"]);

/** An element of an item. A group's children are named by their path, and `text` is trimmed. */
export type Field = { name: string; attributes: XmlAttributes; text: string };

export type XmlItems = {
  /** Each item's fields. The first is the item's own element, which has no text. */
  items: Field[][];
  /** The root element, then the feed's own fields. */
  feed: Field[];
  complete: boolean;
};

const tagOf = (name: string, attributes: XmlAttributes): string =>
  `<${name}${Object.entries(attributes)
    .map(([key, value = ""]) => ` ${key}="${escapeAttribute(value)}"`)
    .join("")}>`;

/** The fields of each whole item in an RSS or Atom document, even one that was cut off. */
export async function readXmlItems(xml: string): Promise<XmlItems> {
  const rootAt = xml.slice(0, PREAMBLE_LENGTH).search(ROOT);
  if (rootAt < 0) throw new FormatError("RSS or Atom");
  const items: Field[][] = [];
  const feed: Field[] = [];
  const open: Field[] = [];
  /** The last of `open`. Reading before an array's start is slow on Hermes. */
  const openField = (): Field | undefined => (open.length > 0 ? open[open.length - 1] : undefined);
  let item: Field[] | undefined;
  let inner = 0;

  const complete = await readXml(xml, rootAt, {
    open(name, attributes, depth) {
      const field = openField();
      if (depth === 1) {
        feed.push({ name, attributes, text: "" });
      } else if ((name === "item" || name === "entry") && inner === 0) {
        item = [{ name, attributes, text: "" }];
        open.length = 0;
      } else if (field && !GROUPS.has(field.name)) {
        inner++;
        field.text += tagOf(name, attributes);
      } else if (item || field || (depth <= 3 && FEED_FIELDS.has(name))) {
        open.push({ name: field ? `${field.name}/${name}` : name, attributes, text: "" });
        (item ?? feed).push(open[open.length - 1]);
      }
    },
    text(text) {
      const field = openField();
      if (field) field.text += field.attributes.type === "xhtml" ? escapeHtml(text) : text;
    },
    close(name) {
      if (inner > 0) {
        inner--;
        if (name !== "br") open[open.length - 1].text += `</${name}>`;
        return;
      }
      const field = open.pop();
      if (field) {
        field.text = field.text.trim();
      } else if (item) {
        items.push(item);
        item = undefined;
      }
    },
  });
  return { items, feed, complete };
}

/** The first of the named fields that holds any text, in the order asked for. */
export function fieldOf(item: Field[], ...names: string[]): Field | undefined {
  for (const name of names) {
    for (let index = 0; index < item.length; index++) {
      const field = item[index];
      if (field.name === name && field.text !== "") return field;
    }
  }
  return undefined;
}

export const fieldText = (item: Field[], ...names: string[]): string =>
  fieldOf(item, ...names)?.text ?? "";
