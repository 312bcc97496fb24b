// Writes the reader's HTML from what the cleaner kept. Elements that ended up empty are left out.
import { escapeAttribute } from "../../text/text";
import { yieldToUI } from "../../time/yieldToUI";
import type { Link } from "./line";
import type { Attributes } from "./readHtml";
import type { TagRule } from "./tags";

export type Tag = {
  /** Empty for a wrapper, which is written only when a link jumps to it. */
  name: string;
  /** Ready to write, each with its leading space. */
  attributes: string;
  rule: TagRule;
  id: string;
  /** One that jumps within the story gets its `href` last, when the story's ids are known. */
  link: Link | null;
};

/** A string is ready to write. A tag comes twice: where it opens, and where it closes. */
export type Part = string | Tag;

/** These are written only between two things that are shown. */
export const SPACE = " ";
export const BREAK = "<br>";
export const RULE = "<hr>";

const LIST_TYPES: Partial<Record<string, string>> = {
  "lower-alpha": "a",
  "upper-alpha": "A",
  "lower-latin": "a",
  "upper-latin": "A",
  "lower-roman": "i",
  "upper-roman": "I",
};

const attributeIfValid = (name: string, value: string | undefined, form = /^-?\d{1,6}$/): string =>
  value && form.test(value) ? ` ${name}="${value}"` : "";

/** The allow-list of attributes, apart from addresses, ids and treatments. */
export function keptAttributes(name: string, attributes: Attributes): string {
  if (name === "li") return attributeIfValid("value", attributes.value);
  if (name === "td" || name === "th") {
    return (
      attributeIfValid("colspan", attributes.colspan) +
      attributeIfValid("rowspan", attributes.rowspan)
    );
  }
  if (name !== "ol") return "";
  const style = /list-style(?:-type)?:\s*(\w+-\w+)/.exec(attributes.style ?? "")?.[1] ?? "";
  const type = attributeIfValid("type", LIST_TYPES[style] ?? attributes.type, /^[aAiI]$/);
  return (
    type +
    attributeIfValid("start", attributes.start) +
    ("reversed" in attributes ? " reversed" : "")
  );
}

function idOf(fragment: string): string {
  try {
    return decodeURIComponent(fragment);
  } catch {
    return fragment;
  }
}

/** Gives each link its address and each target its id. No other id is written. */
function linkJumpsToTargets(parts: Part[]): void {
  const tags = new Set(parts.filter((part) => typeof part !== "string"));
  const targets = new Map<string, Tag>();
  for (const tag of tags) if (tag.id && !targets.has(tag.id)) targets.set(tag.id, tag);
  const reached = new Map<string, Tag>();
  for (const tag of tags) {
    if (!tag.link?.isJump) continue;
    const fragment = tag.link.href.slice(tag.link.href.indexOf("#") + 1);
    const id = idOf(fragment);
    const target = targets.get(id);
    if (target) reached.set(id, target);
    const href = target ? `#${fragment}` : tag.link.href;
    tag.attributes = ` href="${escapeAttribute(href)}"${tag.attributes}`;
  }
  for (const [id, target] of reached) {
    target.name ||= "span";
    target.attributes += ` id="${escapeAttribute(id)}"`;
  }
}

/** An empty cell keeps a table's columns in line, and an empty target keeps its link working. */
const staysWhenEmpty = ({ name, attributes, id }: Tag): boolean =>
  name === "td" || name === "th" || (id !== "" && attributes.includes(' id="'));

class HtmlWriter {
  private html = "";
  /** The first `depth` of these are open. `push` and `pop` are slow on Hermes. */
  private readonly open: Tag[] = [];
  private depth = 0;
  /** How many of the open tags are written. The rest wait for something to show. */
  private written = 0;
  /** The space, break or rule to write before the next content. */
  private gap = "";
  private inLine = false;

  addAll(parts: Part[], start: number, end: number): void {
    const { open } = this;
    for (let index = start; index < end; index++) {
      const part = parts[index];
      if (typeof part !== "string") {
        if (this.depth > 0 && part === open[this.depth - 1]) this.close(part);
        else open[this.depth++] = part;
      } else if (part === SPACE) {
        if (this.inLine) this.gap ||= SPACE;
      } else if (part === BREAK) {
        this.addBreak();
      } else if (part === RULE) {
        if (this.html !== "") this.gap = RULE;
        this.inLine = false;
      } else if (part !== "") {
        this.show(part);
      }
    }
  }

  private addBreak(): void {
    if (this.inLine) this.gap = this.gap.startsWith(BREAK) ? BREAK + BREAK : BREAK;
  }

  finish(): string {
    return this.html.trim();
  }

  private show(content: string): void {
    let opening = "";
    while (this.written < this.depth) {
      const { name, attributes, rule } = this.open[this.written++];
      if (rule.block && this.gap !== RULE) this.gap = "";
      if (name === "table") opening += '<div class="scroll">';
      if (name) opening += `<${name}${attributes}>`;
    }
    this.html += this.gap + opening + content;
    this.gap = "";
    this.inLine = true;
  }

  private close(tag: Tag): void {
    if (this.written < this.depth && staysWhenEmpty(tag)) this.show("");
    this.depth--;
    if (this.written <= this.depth) {
      // An empty block is dropped, but still leaves a line break.
      if (tag.rule.block) this.addBreak();
      return;
    }
    this.written--;
    const { name } = tag;
    if (name) this.html += name === "table" ? "</table></div>" : `</${name}>`;
    if (!tag.rule.block) return;
    this.gap = "";
    this.inLine = false;
  }
}

const PARTS_AT_A_TIME = 2000;

export async function writeHtml(parts: Part[], hasJumps: boolean): Promise<string> {
  if (hasJumps) linkJumpsToTargets(parts);
  const writer = new HtmlWriter();
  for (let start = 0; start < parts.length; start += PARTS_AT_A_TIME) {
    if (start > 0) await yieldToUI();
    writer.addAll(parts, start, Math.min(start + PARTS_AT_A_TIME, parts.length));
  }
  return writer.finish();
}
