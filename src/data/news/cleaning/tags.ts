// The reader's allow-list. A tag that is not named here is dropped and its content kept.
import {
  BOLD,
  LINK_OR_DATE,
  HEADING,
  NESTED,
  PLAIN,
  PREFORMATTED,
  type Style,
  UNSPOKEN,
} from "./style";

export type TagRule = {
  name: string;
  /** The tag to write in the reader's HTML. Empty to drop the tag and keep its content. */
  outputTag: string;
  /** It ends a line of text. */
  block: boolean;
  /** It has no content and no end tag. */
  empty: boolean;
  /** Its text needs a spoken full stop. */
  stop: boolean;
  /** A hint in its class or id, such as "share", applies to all of its content. */
  box: boolean;
  tablePart: boolean;
  /** An inline tag that is often left unclosed. A new block closes it along with its paragraph. */
  formatting: boolean;
  style: Style;
  /** It goes with all that it holds, none of which is a story's words. */
  removed: boolean;
  /** A player or frame, which becomes a link to what it would have shown. */
  embed: boolean;
  /** The elements that it ends, when their end tags were left out. */
  ends: string[];
};

const wrapper = (name: string): TagRule => ({
  name,
  outputTag: "",
  block: false,
  empty: false,
  stop: false,
  box: false,
  tablePart: false,
  formatting: false,
  style: PLAIN,
  removed: false,
  embed: false,
  ends: [],
});

const rules = new Map<string, TagRule>();

function define(names: string, rule: Partial<TagRule> = {}): void {
  for (const name of names.split(" ")) rules.set(name, { ...wrapper(name), ...rule });
}

/** Tags that are written as they are, unless `outputTag` says otherwise. */
function allow(names: string, rule: Partial<TagRule> = {}): void {
  for (const name of names.split(" ")) define(name, { outputTag: name, ...rule });
}

const BLOCK = { block: true, ends: ["p"] };
const TITLE = { block: true, stop: true, style: HEADING, ends: "p h1 h2 h3 h4 h5 h6".split(" ") };
const BOX = { ...BLOCK, box: true };
const TABLE_PART = { block: true, tablePart: true };
const IN_CELL = ["p", "td", "th"];

allow("strong b", { formatting: true, style: BOLD });
allow("em i u", { formatting: true });
allow("sub sup code mark small cite q abbr");
allow("a", { ends: ["a"] });
allow("s del", { style: UNSPOKEN });
allow("strike", { outputTag: "s", style: UNSPOKEN });
allow("p ul ol figure", BOX);
allow("dl figcaption", BLOCK);
allow("blockquote table", { ...BLOCK, style: NESTED });
allow("pre", { ...BLOCK, style: PREFORMATTED });
allow("h2 h3 h4 h5 h6", TITLE);
// The story's title is the page's only first-level heading.
allow("h1", { ...TITLE, outputTag: "h2" });
allow("summary legend", { ...TITLE, outputTag: "h4" });
allow("li", { ...BOX, stop: true, style: NESTED, ends: ["p", "li"] });
allow("dt dd", { block: true, stop: true, ends: ["p", "dt", "dd"] });
allow("caption", { ...TABLE_PART, ends: ["p"] });
allow("td th", { ...TABLE_PART, ends: IN_CELL });
allow("tr", { ...TABLE_PART, ends: [...IN_CELL, "tr"] });
allow("thead tbody tfoot", { ...TABLE_PART, ends: [...IN_CELL, "tr", "thead", "tbody", "tfoot"] });
allow("div section article aside header footer main center address details fieldset", {
  ...BOX,
  outputTag: "div",
});
allow("br", { empty: true });
allow("hr", { ...BLOCK, empty: true });
define("span font", { formatting: true });
define("ins button");
define("time", { style: LINK_OR_DATE });
define("noscript rt", { style: UNSPOKEN });
define("img area base col input link meta param source track wbr", { empty: true });
define("iframe video audio object", { embed: true });
define("embed", { embed: true, empty: true });
define("form nav dialog", { ...BLOCK, removed: true });
define("script style select textarea svg template canvas head title map noembed noframes", {
  removed: true,
});

export function ruleFor(name: string): TagRule {
  return rules.get(name) ?? rules.get(name.toLowerCase()) ?? wrapper(name.toLowerCase());
}
