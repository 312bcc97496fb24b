// The reader's allow-list. A tag that is not named here is dropped and its content kept.

export type TagRule = {
  /** What is written in its place; nothing for a wrapper. */
  as?: string;
  /** It ends a line of text. */
  block?: boolean;
  /** Its text is shown and searched, but not spoken. */
  unspoken?: boolean;
  /** Its text needs a spoken full stop. */
  stop?: boolean;
  /** It stays even when empty, to keep a table's columns in line. */
  cell?: boolean;
  /** It goes with all that it holds. */
  removed?: boolean;
};

const rules = new Map<string, TagRule>();

function allow(names: string, rule: TagRule = {}): void {
  for (const name of names.split(" ")) rules.set(name, { as: name, ...rule });
}

allow("a strong em b i u s sub sup code mark small cite q abbr del");
allow("p blockquote ul ol dl figure thead tbody tfoot tr", { block: true });
allow("h2 h3 h4 h5 h6 li dt dd", { block: true, stop: true });
// The story's title is the page's only first-level heading.
allow("h1", { as: "h2", block: true, stop: true });
allow("summary", { as: "h4", block: true, stop: true });
allow("figcaption caption table pre", { block: true, unspoken: true });
allow("td th", { block: true, cell: true });
allow("div section article aside header footer main center address details", {
  as: "div",
  block: true,
});
allow(
  "script style form button select textarea label nav svg template canvas dialog head title map " +
    "applet noembed noframes xmp plaintext",
  { as: undefined, removed: true },
);

const WRAPPER: TagRule = {};

export const ruleFor = (tag: string): TagRule => rules.get(tag) ?? WRAPPER;

/** Players and frames, which become a link to what they would have shown. */
export const EMBEDS = new Set(["iframe", "video", "audio", "embed", "object"]);
