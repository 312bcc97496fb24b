// A story as it is being cleaned: the parts of its HTML, its lines and its pictures, in order.
// What turns out to be furniture is taken back from the end.
import { webAddress } from "../../network/address";
import { escapeAttribute, escapeHtml, hasWords } from "../../text/text";
import { isAddedLine, isFeedFooter, readMoreLink, type StoryIdentity } from "./boilerplate";
import { creditStart } from "./credits";
import { collapseSpaces, emptyLine, type Line, silence } from "./line";
import type { Attributes } from "./readHtml";
import type { Role } from "./roles";
import { BOLD, BORROWED, CAPTION, PREFORMATTED, type Style, UNSPOKEN } from "./style";
import { BREAK, type Part, RULE, SPACE } from "./writeHtml";

export type Picture = {
  source: string;
  alt: string;
  /** With its credit. */
  caption: string;
  attributes: Attributes;
  /** It links to another page, as an advertisement or a teaser does. */
  isBanner: boolean;
};

/** How far the draft had got when an element opened. */
export type Mark = { firstPart: number; firstLine: number; firstPicture: number };

const ADDRESS_OR_FILE = /^(?:https?:\/\/\S+|\S+\.(?:pdf|docx?|xlsx?|pptx?|jpe?g|png|mp[34]|zip))$/i;

const BUTTON_ROLES = new Set<Role>(["button", "appeal", "furniture"]);

export class Draft {
  /** Tags and text are added by index, which on Hermes costs far less than `push`. */
  readonly parts: Part[] = [];
  readonly lines: Line[] = [];
  readonly pictures: Picture[] = [];
  readonly removed: string[] = [];
  line = emptyLine(0);
  /** The last thing said was a link to the rest of the story. */
  leadsOn = false;
  /** The last picture or embed, while nothing but its caption has followed it. */
  private media?: { address: string; picture?: Picture };
  private wordsSinceMedia = false;

  constructor(private readonly story: StoryIdentity) {}

  addText(text: string, style: Style): void {
    const { line, parts } = this;
    const words = text.trim();
    if (words === "") {
      if (style & PREFORMATTED) parts.push(text);
      if (this.isLineEmpty()) return;
      if (!(style & PREFORMATTED)) parts.push(SPACE);
    } else {
      const isAddress = !(style & BORROWED) && words.startsWith("http") && !/\s/.test(words);
      parts[parts.length] = isAddress ? linkedAddress(text) : escapeHtml(text);
      line.isBold &&= (style & BOLD) !== 0;
      line.style = style;
      this.wordsSinceMedia = true;
    }
    if (style & UNSPOKEN) line.aside += text;
    else line.text += text;
    if (!(style & BORROWED)) line.ownText += text;
  }

  /** Keeps two unspoken pieces of one line from running together. */
  partAsides(): void {
    if (this.line.aside !== "") this.line.aside += " ";
  }

  addMedia(address: string, html: string, picture?: Picture): void {
    // A lazy loader repeats its picture for browsers that run no scripts.
    if (address === this.media?.address && !this.wordsSinceMedia) return;
    this.wordsSinceMedia = false;
    this.media = { address, picture };
    if (picture) this.pictures.push(picture);
    this.parts.push(html);
    this.line.hasMedia = true;
  }

  addBreak(): void {
    const afterBreak = !this.isLineEmpty();
    this.endLine();
    this.parts.push(BREAK);
    this.line.firstPart++;
    this.line.afterBreak = afterBreak;
  }

  addRule(): void {
    this.parts.push(RULE);
  }

  /** With `stop`, the last line since the mark ends a heading or a list item. */
  endLine(stop = false, since?: Mark): void {
    const { line, lines } = this;
    if (this.isLineEmpty() && line.links.length === 0) {
      line.firstPart = this.parts.length;
      line.afterBreak = false;
    } else {
      if (this.sift(line)) this.keep(line);
      else this.blank(line.firstPart);
      this.line = emptyLine(this.parts.length);
    }
    if (stop && since && lines.length > since.firstLine) lines[lines.length - 1].needsStop = true;
  }

  /** Takes back a whole block, just after it has closed. */
  takeBack({ firstPart, firstLine, firstPicture }: Mark): void {
    for (const { text, aside } of this.lines.splice(firstLine)) this.removed.push(text, aside);
    if (this.pictures.splice(firstPicture).length > 0) this.media = undefined;
    this.parts.length = firstPart;
    this.addBreak();
  }

  /** Takes back the last line, and leaves the tags around it. */
  takeBackLine(): void {
    const [line] = this.lines.splice(-1);
    this.removed.push(line.text);
    this.blank(line.firstPart, line.endPart);
  }

  private isLineEmpty(): boolean {
    const { text, aside, hasMedia } = this.line;
    return text === "" && aside === "" && !hasMedia;
  }

  private blank(firstPart: number, endPart = this.parts.length): void {
    for (let index = firstPart; index < endPart; index++) {
      if (typeof this.parts[index] === "string") this.parts[index] = "";
    }
  }

  /** Takes what the site added out of a finished line, and says whether anything is left. */
  private sift(line: Line): boolean {
    const onward = line.links.length > 0 && !line.hasMedia && readMoreLink(line, this.story);
    if (onward) {
      line.text = line.text.slice(0, onward.offset);
      line.links.pop();
      this.blank(onward.firstPart);
      this.leadsOn = true;
    }
    line.text = collapseSpaces(line.text);
    if (line.aside !== "") line.aside = collapseSpaces(line.aside);
    if (line.text === "") return line.aside !== "" || line.hasMedia;
    if (!line.hasMedia && isFeedFooter(line, this.story)) return false;
    if (!line.hasMedia && isAddedLine(line, this.story)) {
      this.removed.push(line.text);
      return false;
    }
    if (isUnspoken(line)) silence(line);
    else this.setCreditAside(line);
    if (!onward && line.text !== "") this.leadsOn = false;
    return true;
  }

  private setCreditAside(line: Line): void {
    const { text } = line;
    const start = creditStart(text, this.media !== undefined);
    if (start < 0) return;
    line.text = text.slice(start);
    silence(line);
    line.text = text.slice(0, start).trimEnd();
    if (start === 0) line.style |= CAPTION;
  }

  private keep(line: Line): void {
    line.endPart = this.parts.length;
    this.lines.push(line);
    const picture = this.media?.picture;
    if (line.text !== "" || (line.aside !== "" && !(line.style & CAPTION))) this.media = undefined;
    else if (picture && line.aside !== "") picture.caption += ` ${line.aside}`;
  }
}

/** WordPress leaves an embed that it could not fetch as a bare address. */
function linkedAddress(text: string): string {
  const href = webAddress(text);
  return href ? `<a href="${escapeAttribute(href)}">${escapeHtml(text)}</a>` : escapeHtml(text);
}

/** A line that is only a button, an address or a file's name, or a word processor's footnote. */
function isUnspoken({ text, ownText, links }: Line): boolean {
  if (!text.includes(" ") && ADDRESS_OR_FILE.test(text)) return true;
  if (links.length === 0) return false;
  const first = links[0];
  // Such a footnote starts with its number, which links back to the reference.
  if (first.isJump && first.offset === 0 && first.text === "") return /#[\w-]*ref/.test(first.href);
  return links.every(({ role }) => BUTTON_ROLES.has(role)) && !hasWords(ownText);
}
