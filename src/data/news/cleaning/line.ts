import { sentencesOf } from "../../text/sentences";
import type { Role } from "./roles";
import { HEADING, NESTED, PLAIN, type Style } from "./style";

export type Link = {
  href: string;
  text: string;
  role: Role;
  /** It leads to a place in the story itself. */
  isJump: boolean;
  /** Where it starts in its line's text, and among the parts of the reader's HTML. */
  offset: number;
  firstPart: number;
};

/** The text between two breaks or block tags. */
export type Line = {
  /** What is spoken. */
  text: string;
  /** What is only shown. */
  aside: string;
  /** All that is neither a link nor a date. */
  ownText: string;
  links: Link[];
  firstPart: number;
  endPart: number;
  /** It holds a picture, or the link that stands in for an embed. */
  hasMedia: boolean;
  /** No words or media have been added to it. */
  isEmpty: boolean;
  /** The style of its last words. */
  style: Style;
  /** All of its words are bold. */
  isBold: boolean;
  /** It ends a heading or a list item. */
  needsStop: boolean;
  /** Only a `<br>` separates it from the line before. */
  afterBreak: boolean;
  /** For a caption or credit, the index of its picture among the parts. */
  captionOf: number | null;
};

export const emptyLine = (firstPart: number): Line => ({
  text: "",
  aside: "",
  ownText: "",
  hasMedia: false,
  isEmpty: true,
  isBold: true,
  needsStop: false,
  afterBreak: false,
  captionOf: null,
  style: PLAIN,
  links: [],
  firstPart,
  endPart: firstPart,
});

/** `tidy` for the white space of HTML alone. On Hermes it takes a fifth of the time. */
export function collapseSpaces(text: string): string {
  let even = text.trim();
  if (even.includes("\n")) even = even.replaceAll("\n", " ");
  if (even.includes("\u00a0")) even = even.replaceAll("\u00a0", " ");
  if (even.includes("\t")) even = even.replaceAll("\t", " ");
  if (even.includes("\r")) even = even.replaceAll("\r", " ");
  while (even.includes("  ")) even = even.replaceAll("  ", " ");
  return even;
}

/** Keeps a line shown and searched, but no longer spoken. */
export function makeUnspoken(line: Line): void {
  if (line.text !== "") line.aside = line.aside ? `${line.text} ${line.aside}` : line.text;
  line.text = "";
}

export const endsInStop = (text: string): boolean => /[.!?:;,…]["”’)\]]*$/.test(text.slice(-4));

export const withStop = (text: string): string => (endsInStop(text) ? text : `${text}.`);

/** A bullet or a label, as in "When: Friday". */
const ITEM_START = /^(?:[•·*–-] |\d{1,2}[.)] |[A-Z][\w ]{0,20}: )/;

const LONGEST_PLAIN_SUBHEAD = 40;
/** Text that was pasted from an e-mail or a PDF has a break at least this often. */
const LONGEST_WRAPPED_LINE = 100;

/** Most `<br>`s fall inside a sentence, so lines are joined unless the break is clearly meant. */
function continuesParagraph(before: Line, line: Line): boolean {
  if (!line.afterBreak || before.text === "" || ITEM_START.test(line.text.slice(0, 24))) {
    return false;
  }
  if (sentencesOf(`${before.text.slice(-20)} ${line.text.slice(0, 2)}`).length > 1) return false;
  const isSubhead =
    (before.isBold && !line.isBold) ||
    (before.text.length < LONGEST_PLAIN_SUBHEAD && line.text.length > LONGEST_WRAPPED_LINE);
  return !isSubhead || /^[a-z]/.test(line.text[0]);
}

const LONGEST_BOLD_HEADING = 80;

/** Editors often make a heading by setting a short line in bold. */
const isHeading = ({ style, isBold, text }: Line): boolean =>
  (style & HEADING) !== 0 ||
  (isBold && !(style & NESTED) && text.length <= LONGEST_BOLD_HEADING && !endsInStop(text));

/** The spoken and the unspoken text, each a paragraph to a line, and which spoken lines are headings. */
export function textOf(lines: Line[]): { prose: string; aside: string; headings: number[] } {
  let prose = "";
  let lineNumber = 0;
  const aside: string[] = [];
  const headings: number[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    if (line.aside !== "") aside.push(line.aside);
    if (line.text === "") continue;
    const continues = prose !== "" && continuesParagraph(lines[index - 1], line);
    if (prose !== "") prose += continues ? " " : "\n";
    if (!continues && isHeading(line)) headings.push(lineNumber);
    // A bold name that runs on into its sentence was no heading after all.
    if (continues && !isHeading(line) && headings[headings.length - 1] === lineNumber - 1) {
      headings.pop();
    }
    if (!continues) lineNumber++;
    prose += line.needsStop ? withStop(line.text) : line.text;
  }
  return { prose, aside: aside.join("\n"), headings };
}
