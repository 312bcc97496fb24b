import type { Role } from "./roles";
import type { TagRule } from "./tags";

/** What the elements around a piece of text say about it. */
export type Style = {
  unspoken: boolean;
  inCaption: boolean;
  inHeading: boolean;
  /** In a quotation, a list or a table, where a site adds nothing of its own. */
  nested: boolean;
  preformatted: boolean;
  bold: boolean;
  /** In a link or a date, which is all that a box of other stories holds. */
  borrowed: boolean;
};

export const PLAIN_STYLE: Style = {
  unspoken: false,
  inCaption: false,
  inHeading: false,
  nested: false,
  preformatted: false,
  bold: false,
  borrowed: false,
};

export function styleInside(outer: Style, rule: TagRule, role: Role, isLink: boolean): Style {
  const { name, as } = rule;
  const inCaption = outer.inCaption || role === "caption";
  const isCodeSample = outer.preformatted && name === "code";
  return {
    unspoken: outer.unspoken || inCaption || rule.unspoken || role === "unspoken" || isCodeSample,
    inCaption,
    inHeading: outer.inHeading || (rule.stop && as[0] === "h"),
    nested: outer.nested || name === "blockquote" || name === "li" || name === "table",
    preformatted: outer.preformatted || name === "pre",
    bold: outer.bold || name === "strong" || name === "b",
    borrowed: outer.borrowed || isLink || name === "time",
  };
}
