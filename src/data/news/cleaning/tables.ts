// A table that only lays out a page becomes plain blocks. Any other stays a table: one of data is
// not spoken, and one of sentences is spoken a row at a time.
import { endsInStop, type Line, makeUnspoken, withStop } from "./line";
import type { Attributes } from "./readHtml";
import { HEADING } from "./style";
import type { Tag } from "./writeHtml";

/** A table's own tag, or that of a row, cell or group of rows, with the index of its first line. */
type TablePart = { tag: Tag; attributes: Attributes; firstLine: number; inHead: boolean };

export type Table = {
  /** In the order in which they open, so the table's own is first. */
  parts: TablePart[];
  /** An editor made it with a table block. */
  isTableBlock: boolean;
  holdsTable: boolean;
  isUnspoken: boolean;
};

type Cell = {
  lines: Line[];
  text: string;
  /** It is a `th`, or inside `thead`. */
  isHeader: boolean;
  column: number;
  width: number;
};
type Row = Cell[];

/** Merged cells are followed only this far across, which bounds the time that a huge table takes. */
const MOST_COLUMNS = 50;
/** A cell that is merged across more columns than this is spoken with no heading. */
const MOST_HEADINGS = 3;
const LONGEST_HEADING = 200;
/** A cell this long is a sentence even without a stop. */
const LONG_CELL = 70;

const spanOf = (written: string | undefined): number => Math.max(Number(written) || 1, 1);

function rowsOf({ parts }: Table, lines: Line[]): Row[] {
  const rows: Row[] = [[]];
  /** For each column, the last row that a cell from above reaches down to. */
  const filledUntil: number[] = [];
  let column = 0;
  parts.forEach(({ tag: { name }, attributes, firstLine, inHead }, index) => {
    if (name === "tr") {
      rows.push([]);
      column = 0;
    } else if (name === "td" || name === "th") {
      while (column < MOST_COLUMNS && filledUntil[column] >= rows.length) column++;
      const own = lines.slice(firstLine, parts[index + 1]?.firstLine).filter(({ text }) => text);
      const text = own.map((line) => line.text).join(" ");
      const width = Math.min(spanOf(attributes.colspan), MOST_COLUMNS);
      rows[rows.length - 1].push({
        lines: own,
        text,
        isHeader: inHead || name === "th",
        column,
        width,
      });
      const lastRow = rows.length + spanOf(attributes.rowspan) - 1;
      for (const end = column + width; column < end; column++) filledUntil[column] = lastRow;
    }
  });
  return rows.filter((row) => row.length > 0);
}

/** "Jan. 4, 7 p.m." ends in a stop too, but has no ordinary word. */
const isSentence = ({ text }: { text: string }): boolean =>
  text.length > LONG_CELL ||
  (endsInStop(text) && text.split(" ", 4).length > 3 && / [a-z]{3}/.test(text));

/** Whether most of the text is headings and sentences, as in a newsletter. */
function isMostlyProse(rows: Row[]): boolean {
  let balance = 0;
  for (const line of rows.flat().flatMap((cell) => cell.lines)) {
    balance += line.style & HEADING || isSentence(line) ? line.text.length : -line.text.length;
  }
  return balance >= 0;
}

function isLayout(table: Table, rows: Row[], columns: number): boolean {
  const { role } = table.parts[0].attributes;
  if (role === "presentation" || role === "none") return true;
  if (table.isTableBlock || rows.some((row) => row.some((cell) => cell.isHeader))) return false;
  if (table.holdsTable || columns < 2) return true;
  const isRegular = rows.filter((row) => row.length === columns).length > 1;
  return !isRegular && !table.isUnspoken && isMostlyProse(rows);
}

/** Editors often write the header row without `th`, as bold text or plain labels. */
function isHeaderRow(row: Row, isFirst: boolean, sentenceColumns: Set<number>): boolean {
  const filled = row.filter(({ text }) => text !== "");
  if (filled.length === 0 || filled.some(({ text }) => text.length > LONGEST_HEADING)) return false;
  if (filled.some((cell) => cell.isHeader)) return filled.every((cell) => cell.isHeader);
  if (!isFirst) return false;
  if (filled.every(({ lines }) => lines.every((line) => line.isBold))) return true;
  // "Ann Lee, 54" above sentences is a label. Elsewhere a number is data, and so is a plain first
  // row of two columns, such as "Name" and "Ann Lee".
  const isLabel = ({ text, column }: Cell): boolean =>
    (sentenceColumns.has(column) && !/^\d/.test(text)) || (row.length > 2 && !/\d/.test(text));
  return filled.every((cell) => !isSentence(cell) && isLabel(cell));
}

/** "Incident: A bike was stolen." A cell that is merged across columns gets each one's heading. */
function cellAsSpoken({ lines, column, width }: Cell, headings: string[]): string {
  const above = width > MOST_HEADINGS ? [] : headings.slice(column, column + width);
  const heading = [...new Set(above)].filter(Boolean).join(", ");
  const label = heading && (/[:?]$/.test(heading) ? `${heading} ` : `${heading}: `);
  const sentences = lines.map(({ text }, index) =>
    lines[index + 1]?.afterBreak ? text : withStop(text),
  );
  return label + sentences.join(" ");
}

/** Moves all of a row's words into its first line, so that they are spoken as one paragraph. */
function joinRow(row: Row, headings: string[]): void {
  const filled = row.filter(({ text }) => text !== "");
  const text = filled.map((cell) => cellAsSpoken(cell, headings)).join(" ");
  filled
    .flatMap((cell) => cell.lines)
    .forEach((line, index) => {
      line.text = index === 0 ? text : "";
      line.style &= ~HEADING;
      line.isBold = false;
    });
}

function setSpokenText(rows: Row[], columns: number): void {
  // A row of one cell across the whole table is a title, and no column's heading.
  const isTitle = (row: Row): boolean => row.length === 1 && columns > 1;
  const first = rows.find((row) => !isTitle(row));
  const sentences = rows.flatMap((row) => (isTitle(row) ? [] : row.filter(isSentence)));
  const sentenceColumns = new Set(sentences.map(({ column }) => column));
  const headerRows = new Set(
    rows.filter((row) => !isTitle(row) && isHeaderRow(row, row === first, sentenceColumns)),
  );
  const bodyRows = rows.filter((row) => !isTitle(row) && !headerRows.has(row));
  const withSentences = bodyRows.filter((row) => row.some(isSentence)).length;
  const isSpoken = withSentences > 0 && withSentences >= bodyRows.length / 2;

  const headings: string[] = [];
  for (const row of rows) {
    const isHeader = headerRows.has(row);
    if (isSpoken && !isHeader) {
      joinRow(row, isTitle(row) ? [] : headings);
      continue;
    }
    for (const { lines, text, column, width } of row) {
      lines.forEach(makeUnspoken);
      if (isHeader)
        for (let index = column; index < column + width; index++) headings[index] = text;
    }
  }
}

export function flatten(tag: Tag): void {
  tag.name = "div";
  tag.attributes = "";
}

/** Decides how a table is shown and spoken, once it has closed. `lines` are the whole story's. */
export function finishTable(table: Table, lines: Line[]): void {
  const rows = rowsOf(table, lines);
  const columns = rows.reduce((most, row) => Math.max(most, row.length), 0);
  if (isLayout(table, rows, columns)) table.parts.forEach(({ tag }) => flatten(tag));
  else setSpokenText(rows, columns);
}
