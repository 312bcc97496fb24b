import { decodeHTML, decodeHTMLStrict } from "entities/decode";

import { tidySpaces } from "./text";

// Only real tag names count as markup, so that "x < y" and "<name withheld>" stay as written.
const INLINE = "a|abbr|b|cite|code|del|em|font|i|img|ins|mark|q|s|small|span|strong|sub|sup|u|wbr";
const BLOCK =
  "blockquote|body|br|div|h[1-6]|hr|html|iframe|li|ol|p|table|tbody|td|th|tr|ul|figure|figcaption|thead|pre";
const TAG = new RegExp(`</?(?:(${BLOCK})|${INLINE})(?:\\s[^<>]*)?/?>`, "gi");
const NOT_TEXT_START = /<(script|style)\b[^<>]*>|<!--/gi;
const NOT_TEXT_ENDS: Record<string, RegExp> = {
  script: /<\/script>/gi,
  style: /<\/style>/gi,
  comment: /-->/g,
};

/** Hermes runs a lazy `.*?` to the end of the input each time, so each end is sought on its own. */
function withoutScripts(text: string): string {
  let kept = "";
  let from = 0;
  for (let start = NOT_TEXT_START.exec(text); start; start = NOT_TEXT_START.exec(text)) {
    kept += text.slice(from, start.index);
    const end = NOT_TEXT_ENDS[start[1]?.toLowerCase() ?? "comment"];
    end.lastIndex = NOT_TEXT_START.lastIndex;
    from = NOT_TEXT_START.lastIndex = end.test(text) ? end.lastIndex : text.length;
  }
  return kept + text.slice(from);
}

const withoutTags = (text: string): string =>
  text.includes("<")
    ? withoutScripts(text).replace(TAG, (_tag, block) => (block ? "\n" : ""))
    : text;

/** Providers escape some fields once and some twice, so both layers come off. */
function stripMarkup(markup: string): string {
  const once = withoutTags(markup);
  if (!once.includes("&")) return once;
  const twice = decodeHTML(once);
  // One escaped tag is a headline about markup; a pair or a break is markup escaped twice.
  return decodeHTMLStrict(/<\/[a-z]|<br/i.test(twice) ? withoutTags(twice) : twice);
}

/** A title, name or place as one line of plain text. */
export const plainLine = (markup: string): string => tidySpaces(stripMarkup(markup));

/** A description as plain text, a paragraph to a line. */
export const plainParagraphs = (markup: string): string =>
  stripMarkup(markup).split("\n").map(tidySpaces).filter(Boolean).join("\n");
