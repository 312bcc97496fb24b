// The forecast under the temperature: a strip of cells, and a row for each coming day.
import type { LayoutArea } from "../design";
import { type Child, column, icon, row, SPACER, type StackNode, textHeight } from "../face";
import { DETAIL_FONT, type Font, semiboldFont, unmeasuredText, widthOfText } from "../typography";
import type { Cell, ComingDay } from "./weatherWords";

const VALUE = semiboldFont(12);
/** "Sunrise" or "Sunset", in a temperature's place. */
const SUN_WORD = semiboldFont(DETAIL_FONT.size);
const LOW: Font = { ...DETAIL_FONT, size: 12 };
const BAR_HEIGHT = 4;
const LEAST_BAR_WIDTH = 40;

const widest = (texts: string[], font: Font, area: LayoutArea): number =>
  Math.max(0, ...texts.map((text) => widthOfText(unmeasuredText(text, font, area), area)));

export const cellOfDay = ({ name, icon, high, low, label }: ComingDay): Cell => ({
  name,
  icon,
  value: high,
  note: low,
  label,
});

/** As many of the cells as fit side by side. */
export function cellStrip(
  cells: Cell[],
  area: LayoutArea,
  hasNotes: boolean,
): StackNode | undefined {
  const valueFont = ({ value }: Cell): Font => (value.endsWith("°") ? VALUE : SUN_WORD);
  let cellWidth = 0;
  for (const cell of cells) {
    const nameWidth = widthOfText(unmeasuredText(cell.name, DETAIL_FONT, area), area) + 2;
    const valueWidth = widthOfText(unmeasuredText(cell.value, valueFont(cell), area), area);
    cellWidth = Math.max(cellWidth, nameWidth, valueWidth);
  }
  const columns = cells
    .slice(0, Math.floor(area.width / cellWidth))
    .map((cell) =>
      column(
        [
          unmeasuredText(cell.name, DETAIL_FONT, area),
          icon(cell.icon, 20 + area.extraPoints),
          unmeasuredText(cell.value, valueFont(cell), area),
          hasNotes && !!cell.note && unmeasuredText(cell.note, DETAIL_FONT, area),
        ],
        { grow: true, align: "center", gap: 1, label: cell.label },
      ),
    );
  return columns.length > 0 ? row(columns) : undefined;
}

/** Where a day's low and high lie among those of all the days shown. */
function rangeBar([low, high]: [number, number], shown: ComingDay[], width: number): StackNode {
  const all = shown.flatMap(({ range }) => range ?? []);
  const least = Math.min(...all);
  const perDegree = (width - BAR_HEIGHT) / Math.max(1, Math.max(...all) - least);
  const left = Math.floor((low - least) * perDegree);
  const length = BAR_HEIGHT + Math.floor(Math.max(0, high - low) * perDegree);
  const bar = { is: "bar", width: length, height: BAR_HEIGHT, tone: "weather" } as const;
  return row([bar], { width, height: BAR_HEIGHT, fill: "line", padding: [0, 0, 0, left] });
}

/** As many days as fit in `height`, with range bars where the room is wide enough. */
export function dayRows(
  days: ComingDay[],
  area: LayoutArea,
  height: number,
): StackNode | undefined {
  const iconSize = 18 + area.extraPoints;
  const leastHeight = Math.max(iconSize, textHeight(VALUE.size + area.extraPoints)) + 4;
  const shown = days.slice(0, Math.max(0, Math.floor(height / leastHeight)));
  if (shown.length === 0) return undefined;

  const isMedium = area.box.size === "medium";
  const nameOf = ({ name, date }: ComingDay): string => (isMedium ? `${name} ${date}` : name);
  const nameWidth = widest(shown.map(nameOf), VALUE, area) + (isMedium ? 10 : 3);
  const chances = shown.flatMap(({ chance }) => chance ?? []);
  const chanceWidth = widest(chances, DETAIL_FONT, area) + 6;
  const valueWidth =
    widest(
      shown.flatMap(({ high, low }) => [high, low]),
      VALUE,
      area,
    ) + 3;
  const spare = area.width - nameWidth - iconSize - 2 * valueWidth;
  const barWidth = spare - chanceWidth - 20;
  const hasBars = isMedium && barWidth >= LEAST_BAR_WIDTH;
  if (spare + valueWidth < 0) return undefined;

  const cell = (text: string | undefined, font: Font, width: number): StackNode =>
    column([!!text && unmeasuredText(text, font, area)], { width, align: "end" });
  const rowHeight = Math.floor(
    Math.min(area.box.height / 6 + area.extraPoints, height / shown.length),
  );
  const rows = shown.map((day) => {
    const [high, low] = [cell(day.high, VALUE, valueWidth), cell(day.low, LOW, valueWidth)];
    const bar = hasBars && day.range && rangeBar(day.range, shown, barWidth);
    const middle = column([bar], { width: barWidth + 14, padding: [0, 6, 0, 8] });
    const figures: Child[] = hasBars
      ? [cell(day.chance, DETAIL_FONT, chanceWidth), SPACER, low, middle, high]
      : [SPACER, high, spare >= 0 && low];
    const name = column([unmeasuredText(nameOf(day), VALUE, area)], { width: nameWidth });
    return row([name, !isMedium && SPACER, icon(day.icon, iconSize), ...figures], {
      height: rowHeight,
      align: "center",
      label: day.label,
    });
  });
  return column(rows);
}
