import { decodeHTML, decodeHTMLStrict } from "entities/decode";

import { tidy } from "./text";

// Only real tag names count as markup, so that "x < y" and "<name withheld>" stay as written.
const INLINE = "a|abbr|b|cite|code|del|em|font|i|img|ins|mark|q|s|small|span|strong|sub|sup|u|wbr";
const BLOCK = "blockquote|body|br|div|h[1-6]|hr|html|iframe|li|ol|p|table|tbody|td|th|tr|ul|figure";
const TAG = new RegExp(`</?(?:(${BLOCK})|${INLINE})(?:\\s[^<>]*)?/?>`, "gi");
const NOT_TEXT = /<(script|style)\b[^<>]*>[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)/gi;

const withoutTags = (text: string): string =>
  text.includes("<")
    ? text.replace(NOT_TEXT, "").replace(TAG, (_tag, block) => (block ? "\n" : ""))
    : text;

/** Providers escape some fields once and some twice, so both layers come off. */
function unwrap(markup: string): string {
  const once = withoutTags(markup);
  if (!once.includes("&")) return once;
  const twice = decodeHTML(once);
  // One escaped tag is a headline about markup; a pair or a break is markup escaped twice.
  return decodeHTMLStrict(/<\/[a-z]|<br/i.test(twice) ? withoutTags(twice) : twice);
}

/** A title, name or place as one line of plain text. */
export const plainLine = (markup: string): string => tidy(unwrap(markup));

/** A description as plain text, a paragraph to a line. */
export const plainParagraphs = (markup: string): string =>
  unwrap(markup).split("\n").map(tidy).filter(Boolean).join("\n");
