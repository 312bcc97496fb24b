import Papa from "papaparse";

const DELIMITERS = [",", ";", "\t", "|"];
/** Too many other headings, such as "Late night", start as these columns do. */
const SPELT_OUT: Partial<Record<string, string>> = { lat: "latitude", lon: "longitude" };

/** `number` is the row's number in a spreadsheet. `surplus` is what lies past the last column. */
export type Row<Column extends string> = {
  number: number;
  cells: Record<Column, string>;
  surplus?: string;
};

const clean = (cell = ""): string =>
  cell
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
const columnKey = (heading: string): string => heading.toLowerCase().replace(/[^a-z]/g, "");

/** "cuisine" for "cuisines", "long" for "longitude", "websiteurl" for "website". */
const isNear = (written: string, column: string): boolean =>
  Math.min(written.length, column.length) >= 3 &&
  (written.startsWith(column) || column.startsWith(written));

/** The rows under the header, wherever a spreadsheet put it and whatever it separated cells with. */
export function readTable<Column extends string>(
  text: string,
  required: readonly Column[],
  optional: readonly Column[],
): Row<Column>[] {
  const columns = [...required, ...optional];
  const known = (cells: string[]): Column[] =>
    columns.filter((column) => cells.map(columnKey).includes(columnKey(column)));
  const isHeader = (cells: string[]): boolean => known(cells).length >= 2;

  // A title row misleads the parser's own guess, so the header decides the delimiter.
  const evened = text.replace(/\r\n?/g, "\n");
  const table = DELIMITERS.map((delimiter) => Papa.parse<string[]>(evened, { delimiter })).find(
    ({ data }) => data.some(isHeader),
  );
  if (!table) throw new Error(`row 1: no header found. It should read ${required.join(",")}`);
  const [fault] = table.errors;
  if (fault) throw new Error(`row ${(fault.row ?? 0) + 1}: a quotation mark is not closed`);

  const top = table.data.findIndex(isHeader);
  const header = table.data[top].map(columnKey);
  const missing = required.filter((column) => !header.includes(columnKey(column)));
  if (missing.length > 0) throw new Error(`row ${top + 1}: no column named ${missing.join(", ")}`);
  // A misspelt optional column would otherwise be dropped in silence.
  for (const column of optional.filter((one) => !header.includes(columnKey(one)))) {
    const near = header.findIndex((key) => isNear(key, SPELT_OUT[column] ?? columnKey(column)));
    if (near >= 0) {
      throw new Error(`row ${top + 1}: rename the column "${table.data[top][near]}" to ${column}`);
    }
  }
  const twice = columns.find((one) => header.filter((key) => key === columnKey(one)).length > 1);
  if (twice) throw new Error(`row ${top + 1}: two columns are named ${twice}`);

  return table.data.flatMap((written, index) => {
    const row = written.map((cell) => clean(cell));
    if (index <= top || row.every((cell) => cell === "") || isHeader(row)) return [];
    const cells = columns.map((column) => [column, row[header.indexOf(columnKey(column))] ?? ""]);
    return {
      number: index + 1,
      cells: Object.fromEntries(cells) as Record<Column, string>,
      surplus: row.slice(header.length).find(Boolean),
    };
  });
}
