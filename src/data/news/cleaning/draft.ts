// A story as it is being cleaned: the parts of its HTML, its lines and its pictures, in order.
// A block is known to be furniture (a share bar, a list of links) only once it has closed, and is
// then removed from the end.
import { webAddress } from "../../network/address";
import { escapeAttribute, escapeHtml, hasWords } from "../../text/text";
import { isBoilerplateLine, isFeedFooter, readMoreLink, type StoryDetails } from "./boilerplate";
import { creditStart } from "./credits";
import { collapseSpaces, emptyLine, type Line, makeUnspoken } from "./line";
import type { Attributes } from "./readHtml";
import type { Role } from "./roles";
import {
  BOLD,
  HEADING,
  NESTED,
  LINK_OR_DATE,
  CAPTION,
  PREFORMATTED,
  type Style,
  UNSPOKEN,
} from "./style";
import { BREAK, type Part, RULE, SPACE } from "./writeHtml";

export type Picture = {
  source: string;
  alt: string;
  /** With its credit. */
  caption: string;
  attributes: Attributes;
  /** It links to another page, as an advertisement or a teaser does. */
  isBanner: boolean;
  /** The index of its `img` among the draft's parts. */
  part: number;
  /** The same for all the pictures of a gallery, since nothing is spoken between them. */
  spokenLinesBefore: number;
  captionLines: Line[];
};

/** How far the draft had got when an element opened. */
export type DraftPosition = { firstPart: number; firstLine: number; firstPicture: number };

const ADDRESS_OR_FILE = /^(?:https?:\/\/\S+|\S+\.(?:pdf|docx?|xlsx?|pptx?|jpe?g|png|mp[34]|zip))$/i;

const BUTTON_ROLES = new Set<Role>(["button", "appeal", "furniture"]);

export class Draft {
  /** Tags and text are added by index, which on Hermes costs far less than `push`. */
  readonly parts: Part[] = [];
  readonly lines: Line[] = [];
  readonly pictures: Picture[] = [];
  readonly removed: string[] = [];
  line = emptyLine(0);
  spokenLineCount = 0;
  /** The last thing said was a link to the rest of the story. */
  endsInReadMore = false;
  /** The last picture or embed, while nothing but its caption has followed it. */
  private media?: { address: string; picture?: Picture };
  private wordsSinceMedia = false;

  constructor(private readonly story: StoryDetails) {}

  addText(text: string, style: Style): void {
    const { line, parts } = this;
    const words = text.trim();
    if (words === "") {
      if (style & PREFORMATTED) parts.push(text);
      if (line.isEmpty) return;
      if (!(style & PREFORMATTED)) parts.push(SPACE);
    } else {
      const isAddress =
        !(style & LINK_OR_DATE) &&
        words[0] === "h" &&
        words.startsWith("http") &&
        !/\s/.test(words);
      parts[parts.length] = isAddress ? linkedAddress(text) : escapeHtml(text);
      line.isBold &&= (style & BOLD) !== 0;
      line.style = style;
      line.isEmpty = false;
      this.wordsSinceMedia = true;
    }
    if (style & UNSPOKEN) line.aside += text;
    else line.text += text;
    if (!(style & LINK_OR_DATE)) line.ownText += text;
  }

  /** Keeps two unspoken pieces of one line from running together. */
  separateAsides(): void {
    if (this.line.aside !== "") this.line.aside += " ";
  }

  addMedia(address: string, html: string, picture?: Picture): void {
    // A lazy loader repeats its picture for browsers that run no scripts.
    if (address === this.media?.address && !this.wordsSinceMedia) return;
    this.wordsSinceMedia = false;
    this.media = { address, picture };
    this.parts.push(html);
    if (picture) this.pictures.push(picture);
    // The link that stands for a picture or player must not run into the text after it.
    else this.parts.push(BREAK);
    this.line.hasMedia = true;
    this.line.isEmpty = false;
  }

  addBreak(): void {
    const afterBreak = !this.line.isEmpty;
    this.endLine();
    this.parts.push(BREAK);
    this.line.firstPart++;
    this.line.afterBreak = afterBreak;
  }

  addRule(): void {
    this.parts.push(RULE);
  }

  /** With `stop`, the last line since that position ends a heading or a list item. */
  endLine(stop = false, since?: DraftPosition): void {
    const { line, lines } = this;
    if (line.isEmpty && line.links.length === 0) {
      line.firstPart = this.parts.length;
      line.afterBreak = false;
    } else {
      if (this.removeBoilerplate(line)) this.keepLine(line);
      else this.eraseParts(line.firstPart);
      this.line = emptyLine(this.parts.length);
    }
    if (stop && since && lines.length > since.firstLine) lines[lines.length - 1].needsStop = true;
  }

  /** Removes a whole block, just after it has closed. */
  removeBlock({ firstPart, firstLine, firstPicture }: DraftPosition): void {
    for (const { text, aside } of this.lines.splice(firstLine)) this.removed.push(text, aside);
    if (this.pictures.splice(firstPicture).length > 0) this.media = undefined;
    this.parts.length = firstPart;
    this.addBreak();
  }

  /** Removes the last line, and leaves the tags around it. */
  removeLastLine(): void {
    const [line] = this.lines.splice(-1);
    this.removed.push(line.text);
    this.eraseParts(line.firstPart, line.endPart);
  }

  /** The indexes of the parts that hold a line's words. Those are escaped, so they have no "<". */
  textParts({ firstPart, endPart }: Line): number[] {
    const indexes: number[] = [];
    for (let index = firstPart; index < endPart; index++) {
      const part = this.parts[index];
      if (typeof part === "string" && part.trim() !== "" && !part.includes("<"))
        indexes.push(index);
    }
    return indexes;
  }

  /** Removes a kept line's words, and leaves its pictures. */
  eraseText(line: Line): void {
    for (const index of this.textParts(line)) this.parts[index] = "";
    line.text = line.aside = "";
  }

  private eraseParts(firstPart: number, endPart = this.parts.length): void {
    for (let index = firstPart; index < endPart; index++) {
      if (typeof this.parts[index] === "string") this.parts[index] = "";
    }
  }

  /** Takes what the site added out of a finished line, and says whether anything is left. */
  private removeBoilerplate(line: Line): boolean {
    const readMore = line.links.length > 0 && !line.hasMedia && readMoreLink(line, this.story);
    if (readMore) {
      line.text = line.text.slice(0, readMore.offset);
      line.links.pop();
      this.eraseParts(readMore.firstPart);
      this.endsInReadMore = true;
    }
    line.text = collapseSpaces(line.text);
    if (line.aside !== "") line.aside = collapseSpaces(line.aside);
    if (line.text === "") return line.aside !== "" || line.hasMedia;
    if (!line.hasMedia && isFeedFooter(line, this.story)) return false;
    if (!line.hasMedia && isBoilerplateLine(line, this.story)) {
      this.removed.push(line.text);
      return false;
    }
    if (isUnspoken(line)) makeUnspoken(line);
    else this.setCreditAside(line);
    if (!readMore && line.text !== "") this.endsInReadMore = false;
    return true;
  }

  private setCreditAside(line: Line): void {
    const { text } = line;
    const isPlainLine = !line.isBold && !(line.style & (HEADING | NESTED));
    const start = creditStart(text, this.media !== undefined && isPlainLine);
    if (start < 0) return;
    line.text = text.slice(start);
    makeUnspoken(line);
    line.text = text.slice(0, start).trimEnd();
    if (start === 0) line.style |= CAPTION;
  }

  private keepLine(line: Line): void {
    line.endPart = this.parts.length;
    this.lines.push(line);
    if (line.text !== "") this.spokenLineCount++;
    if (line.text !== "" || (line.aside !== "" && !(line.style & CAPTION))) this.media = undefined;
    else if (line.aside !== "") line.captionOf = this.media?.picture?.part ?? null;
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
  if (first.role === "content" && !first.isJump) return false;
  // Such a footnote starts with its number, which links back to the reference.
  if (first.isJump && first.offset === 0 && first.text === "") return /#[\w-]*ref/.test(first.href);
  return links.every(({ role }) => BUTTON_ROLES.has(role)) && !hasWords(ownText);
}
