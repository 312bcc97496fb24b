// What an element's class, id and visibility say about it.
import { KNOWN_BLOCKS, type Treatment } from "./knownBlocks";
import { type Attributes, NO_ATTRIBUTES } from "./readHtml";
import type { TagRule } from "./tags";

/** A word such as "share" inside a class name is only a hint. The element's content decides. */
type Hint = "furniture" | "appeal" | "readMore" | "button";
export type Role = Treatment | Hint | "content";

const anyWord = (words: string): RegExp => new RegExp(`(?:^|[\\s_#-])(?:${words})(?![a-z])`);

const HINTS: [Hint, RegExp][] = [
  ["readMore", anyWord("read-?more|more-link")],
  ["appeal", anyWord("donate|donations?|membership|newsletter|sign-?up|subscribe|cta|appeal")],
  ["furniture", anyWord("ads?|advert[a-z]*|dfp|promo|share|sharing|social|related")],
  ["button", anyWord("btn|button")],
];
const DISCLOSURE = anyWord("corrections?|disclosures?|disclaimer|editors?[_-]note");
/** These describe a wrapper or a topic, as in "has-ads" and "tag-donations". */
const DESCRIBING = /^(?:has|is|no|with|category|tag)-|-enabled$/;
/** Hidden only until it is tapped, which the reader cannot do. */
const FOLDED = /accordion|answer|collaps|more|panel|region|spoiler|\btab(?!le)|toggle|until-found/;

const wholeNames = new Map<string, Treatment>();
const prefixes: [string, Treatment][] = [];
for (const [, treatment, names] of KNOWN_BLOCKS) {
  for (const name of names.split(/\s+/)) {
    if (name.endsWith("*")) prefixes.push([name.slice(0, -1), treatment]);
    else wholeNames.set(name, treatment);
  }
}

const treatmentOf = (name: string): Treatment | undefined =>
  wholeNames.get(name) ?? prefixes.find(([prefix]) => name.startsWith(prefix))?.[1];

function findRole(names: string): Role {
  if (DISCLOSURE.test(names)) return "content";
  const each = names.split(/\s+/);
  const known = each.map(treatmentOf).filter(Boolean);
  if (known.length > 0) return known.includes("removed") ? "removed" : (known[0] ?? "content");
  const naming = each.filter((name) => !DESCRIBING.test(name)).join(" ");
  return HINTS.find(([, words]) => words.test(naming))?.[0] ?? "content";
}

const ROLE_CACHE_SIZE = 2000;
/** A site repeats the same few classes in every story. */
const roleCache = new Map<string, Role>();

function roleOfNames(names: string): Role {
  let role = roleCache.get(names);
  if (!role) {
    if (roleCache.size >= ROLE_CACHE_SIZE) roleCache.clear();
    role = findRole(names.toLowerCase());
    roleCache.set(names, role);
  }
  return role;
}

function isHidden(attributes: Attributes): boolean {
  const { hidden, style } = attributes;
  if (hidden === undefined && !(style?.includes("none") && /display:\s*none/.test(style))) {
    return false;
  }
  return !FOLDED.test(`${hidden} ${attributes.role} ${attributes.id} ${attributes.class}`);
}

/** Accordions and tabs keep their headings in a button. */
const isHeadingButton = (attributes: Attributes): boolean =>
  "aria-expanded" in attributes ||
  "aria-controls" in attributes ||
  /accordion|\btabs?(?![a-z])/.test(`${attributes.role} ${attributes.class}`);

export function roleOf(
  rule: TagRule,
  attributes: Attributes,
  inHeading: boolean,
  removeClasses: string[],
): Role {
  const isCaption = rule.name === "figcaption" || rule.name === "caption";
  if (attributes === NO_ATTRIBUTES && rule.name !== "button")
    return isCaption ? "caption" : "content";
  const classes = attributes.class;
  if (isHidden(attributes)) return "removed";
  if (classes && removeClasses.length > 0) {
    if (classes.split(/\s+/).some((name) => removeClasses.includes(name))) return "removed";
  }
  if (rule.name === "button" && !inHeading && !isHeadingButton(attributes)) return "removed";
  if (isCaption) return "caption";
  const byClass = classes ? roleOfNames(classes) : "content";
  // On other tags an id is an anchor, usually made from a heading's own words.
  if (rule.outputTag !== "div" || !attributes.id) return byClass;
  const byId = roleOfNames(`#${attributes.id}`);
  return byClass === "content" || byId === "removed" ? byId : byClass;
}
