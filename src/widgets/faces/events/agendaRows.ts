import { eventText } from "@/constants/strings/events";
import { timeText } from "@/constants/strings/time";
import { joinParts } from "@/src/data/text/text";
import type { Day } from "@/src/data/time/days";
import { dayOfMonth, shortDate, shortWeekday } from "@/src/data/time/format";

import type { WidgetEvent } from "../../data";
import type { FaceTone } from "../colors";
import type { LayoutArea } from "../design";
import { column, type FaceNode, nodesOf, row, type StackNode, type TextNode } from "../face";
import {
  enlargeRows,
  ifFits,
  isSparse,
  type MeasuredRows,
  measureRows,
  type Row,
  spreadRows,
  TARGET_HEIGHT,
} from "../list";
import {
  breaksWords,
  DETAIL_FONT,
  fixedSizeText,
  limitLines,
  oneLineText,
  semiboldFont,
  uncutText,
  unmeasuredText,
  widthOfText,
  wrappedText,
} from "../typography";
import { WEEK_DAYS } from "./chooseEvents";
import { dayHeading, type WhenWords } from "./eventWords";
import { shorterPlaces } from "./places";

const SIZE = 13;
const BAR_WIDTH = 3;
/** On either side of the bar. */
const BAR_GAP = 7;
/** A title has this many lines, if it needs them, before another row is added. */
const TITLE_LINES = 2;
const MOST_TITLE_LINES = 6;
const LEAST_PLACE_WIDTH = 44;

export type AgendaLine = {
  event: WidgetEvent;
  when: WhenWords;
  /** For under a title that is shown whole, which may give the time itself. */
  whenUnderTitle: WhenWords;
  link: string;
  label: string;
};
export type AgendaStyle = { today: Day; tone: FaceTone };

/** How a row shows its day: a date at the left, a heading above, or in its own words. */
type DayStyle = "date" | "heading" | "words";

/** Wide enough for "MON" in the widest font, which is a browser's. */
const dateWidth = ({ extraPoints }: LayoutArea): number => 30 + Math.ceil(2.6 * extraPoints);

function dayStyleOf(area: LayoutArea): DayStyle {
  const { size, redrawsOnTime, height } = area.box;
  if (size === "medium")
    return area.width - dateWidth(area) > 150 + 12 * area.extraPoints ? "date" : "words";
  return !redrawsOnTime && height > 170 ? "heading" : "words";
}

function dateColumn(
  day: Day | undefined,
  { today, tone }: AgendaStyle,
  area: LayoutArea,
): StackNode {
  const options = { width: dateWidth(area), align: "center" } as const;
  if (day === undefined) return column([], options);
  const isToday = day === today && area.box.redrawsOnTime;
  const name = day - today < WEEK_DAYS ? shortWeekday(day) : shortDate(day).slice(0, 3);
  const size = 15 + area.extraPoints;
  const number = isToday
    ? semiboldFont(size, tone)
    : { ...semiboldFont(size), weight: "regular" as const };
  return column(
    [
      unmeasuredText(
        name.toUpperCase(),
        semiboldFont(DETAIL_FONT.size, isToday ? tone : "soft"),
        area,
      ),
      fixedSizeText(`${dayOfMonth(day)}`, number),
    ],
    options,
  );
}

/** The line under a title. If it is too long, the place is cut or dropped, never the time. */
function detailOf(
  { place, isSchool }: WidgetEvent,
  when: WhenWords,
  tone: FaceTone,
  area: LayoutArea,
): FaceNode {
  const now = when.isNow
    ? unmeasuredText(timeText.now, semiboldFont(DETAIL_FONT.size, tone), area)
    : undefined;
  const left = textWidth(area) - (now ? widthOfText(now, area) + 3 : 0);
  const lead = now ? "· " : "";
  const wordings = dayStyleOf(area) === "words" ? when.withDay : when.underDay;
  const times = wordings.map((wording) => lead + wording);
  const after = (time: string | undefined, words: string): string =>
    time ? joinParts([time, words]) : lead + words;
  const { school } = eventText.sources;
  const all = isSchool
    ? [...(times.length > 0 ? times : [undefined]).map((one) => after(one, school)), ...times]
    : times;
  const time = (now || all.length === 0 ? oneLineText : uncutText)(all, DETAIL_FONT, area, left);

  function withPlace(full: string): TextNode | undefined {
    const fitting = oneLineText([after(time?.text, full)], DETAIL_FONT, area, left);
    if (fitting) return fitting;
    // Try the venue without its address. Only a medium widget may cut that with an ellipsis.
    const shorter = shorterPlaces(full).map((one) => after(time?.text, one));
    const spare = left - (time ? widthOfText(time, area) : 0);
    const mayCut = area.box.size === "medium" && spare > LEAST_PLACE_WIDTH + 4 * area.extraPoints;
    const venue = oneLineText(shorter, DETAIL_FONT, area, left);
    return (
      venue ??
      (mayCut ? limitLines(wrappedText(shorter[1], DETAIL_FONT, area, left), 1) : undefined)
    );
  }
  const detail = (place && withPlace(place)) || time;
  return now || !detail ? row([now, column([detail], { grow: true })], { gap: 3 }) : detail;
}

/** What is left of a row for its title and detail. */
function textWidth(area: LayoutArea): number {
  const dated = dayStyleOf(area) === "date" ? dateWidth(area) + BAR_GAP : 0;
  return area.width - dated - BAR_WIDTH - BAR_GAP;
}

type DetailFor = (event: WidgetEvent, when: WhenWords) => FaceNode;

/** Builds the rows. Spare height gives cut titles one more line each, from the top. */
function agendaRows(
  shown: AgendaLine[],
  agenda: AgendaStyle,
  area: LayoutArea,
  size: number,
  detailFor: DetailFor,
): MeasuredRows | undefined {
  const style = dayStyleOf(area);
  const isSmall = area.box.size === "small";
  const width = textWidth(area);
  const titles = shown.map(({ event }) =>
    wrappedText(event.title, semiboldFont(size), area, width),
  );
  const isSmallestText = area.isSmallestText && size <= SIZE;
  if (!isSmallestText && titles.some((title) => breaksWords(title, area, width))) return undefined;

  function rowAt(index: number, titleLines: number): Row {
    const { event, when, whenUnderTitle, link, label } = shown[index];
    const isNewDay = when.day !== shown[index - 1]?.when.day;
    const title = limitLines(titles[index], titleLines);
    const detail = detailFor(event, title.cut ? when : whenUnderTitle);
    const date = style === "date" && dateColumn(isNewDay ? when.day : undefined, agenda, area);
    const tone = event.isSchool ? "weather" : agenda.tone;
    const bar = { is: "bar", width: BAR_WIDTH, tone } as const;
    let content = row([date, bar, column([title, detail], { grow: true })], { gap: BAR_GAP });
    if (style === "heading" && isNewDay) {
      const heading = uncutText(
        [dayHeading(when.day), shortDate(when.day)],
        semiboldFont(DETAIL_FONT.size),
        area,
      );
      content = column([heading, content], { gap: 3 });
    }
    return { content, label, link: isSmall ? undefined : link };
  }

  const gap = isSmall ? 6 : 4;
  const rows = shown.map((_, index) => rowAt(index, TITLE_LINES));
  let measured = measureRows(rows, area, gap);
  if (measured.spare < 0 && isSmallestText && shown.length === 1) {
    return { ...measureRows([rowAt(0, 1)], area, gap), spare: 0 };
  }
  for (let lines = TITLE_LINES + 1; lines <= MOST_TITLE_LINES; lines++) {
    titles.forEach((title, index) => {
      if (title.lines < lines || measured.spare <= 0) return;
      const longer = measured.rows.map((one, place) =>
        place === index ? rowAt(index, lines) : one,
      );
      measured = ifFits(measureRows(longer, area, gap)) ?? measured;
    });
  }
  return measured;
}

const countCutTitles = ({ rows }: MeasuredRows): number =>
  rows
    .flatMap(({ content }) => nodesOf(content))
    .filter((node) => "cut" in node && node.weight === "semibold").length;

const inTimeOrder = (a: AgendaLine, b: AgendaLine): number =>
  a.when.day - b.when.day || a.event.start - b.event.start;

/** As many of `lines` as fit, which come in the order that they deserve a row. */
export function agendaBody(
  lines: AgendaLine[],
  agenda: AgendaStyle,
  area: LayoutArea,
): { node: StackNode; shown: AgendaLine[] } | undefined {
  // Rows are tried at several counts and sizes, and a row's detail is the same in all of them.
  const details = new Map<WhenWords, FaceNode>();
  const detailFor: DetailFor = (event, when) => {
    const detail = details.get(when) ?? detailOf(event, when, agenda.tone, area);
    details.set(when, detail);
    return detail;
  };
  const most = Math.min(lines.length, Math.floor(area.height / TARGET_HEIGHT));
  for (let count = Math.max(1, most); count > 0; count--) {
    const shown = lines.slice(0, count).sort(inTimeOrder);
    const rows = ifFits(agendaRows(shown, agenda, area, SIZE, detailFor));
    // Try one point smaller to fit this many rows, unless that cuts a title.
    const tight =
      !rows && count > 1 && ifFits(agendaRows(shown, agenda, area, SIZE - 1, detailFor));
    if (tight && countCutTitles(tight) === 0)
      return { node: spreadRows(tight, count < lines.length), shown };
    // A small face cuts titles to show two events, but not to show more.
    if (!rows || (area.box.size === "small" && count > 2 && countCutTitles(rows) > 0)) continue;
    // At large text sizes, fail so that a smaller size is tried before the only title is cut.
    if (count === 1 && area.extraPoints > 4 && countCutTitles(rows) > 0) return undefined;
    const hasMore = count < lines.length;
    const enlarged = enlargeRows(rows, hasMore && count === 1 ? 8 : 2, (points) => {
      const larger = agendaRows(shown, agenda, area, SIZE + points, detailFor);
      return larger && countCutTitles(larger) <= countCutTitles(rows) ? larger : undefined;
    });
    // If the box would be half empty, fail so that a smaller size with more rows is tried.
    if (hasMore && !area.isSmallestText && isSparse(enlarged, area)) return undefined;
    return { node: spreadRows(enlarged, hasMore), shown };
  }
  return undefined;
}
