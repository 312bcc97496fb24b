import { eventText } from "@/constants/strings/events";
import { timeText } from "@/constants/strings/time";
import { joinParts } from "@/src/data/text/text";
import type { Day } from "@/src/data/time/days";
import { dayOfMonth, shortDate, shortWeekday } from "@/src/data/time/format";

import type { WidgetEvent } from "../../data";
import type { FaceTone } from "../colors";
import type { Room } from "../design";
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
  cutTo,
  DETAIL,
  figure,
  line,
  oneLine,
  strong,
  whole,
  widthOfText,
  wrapped,
} from "../typography";
import { WEEK_DAYS } from "./chooseEvents";
import { dayHeading, type When } from "./eventWords";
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
  when: When;
  /** For under a title that is shown whole, which may give the time itself. */
  whenUnderTitle: When;
  link: string;
  label: string;
};
export type AgendaStyle = { today: Day; tone: FaceTone };

/** How rows are told their day: by a date at the left, a heading above, or their own words. */
type DayStyle = "date" | "heading" | "words";

const dateWidth = ({ step }: Room): number => 29 + Math.ceil(2.6 * step);

function dayStyleOf(room: Room): DayStyle {
  const { size, redrawsOnTime, height } = room.box;
  if (size === "medium")
    return room.width - dateWidth(room) > 150 + 12 * room.step ? "date" : "words";
  return !redrawsOnTime && height > 170 ? "heading" : "words";
}

function dateColumn(day: Day | undefined, { today, tone }: AgendaStyle, room: Room): StackNode {
  const options = { width: dateWidth(room), align: "center" } as const;
  if (day === undefined) return column([], options);
  const isToday = day === today && room.box.redrawsOnTime;
  const name = day - today < WEEK_DAYS ? shortWeekday(day) : shortDate(day).slice(0, 3);
  const size = 15 + room.step;
  const number = isToday ? strong(size, tone) : { ...strong(size), weight: "regular" as const };
  return column(
    [
      line(name.toUpperCase(), strong(DETAIL.size, isToday ? tone : "soft"), room),
      figure(`${dayOfMonth(day)}`, number),
    ],
    options,
  );
}

/** The time is the point of a row, so it is the place that gives way. */
function detailOf(
  { place, isSchool }: WidgetEvent,
  when: When,
  tone: FaceTone,
  room: Room,
): FaceNode {
  const now = when.isNow ? line(timeText.now, strong(DETAIL.size, tone), room) : undefined;
  const left = textWidth(room) - (now ? widthOfText(now, room) + 3 : 0);
  const lead = now ? "· " : "";
  const wordings = dayStyleOf(room) === "words" ? when.withDay : when.underDay;
  const times = wordings.map((wording) => lead + wording);
  const after = (time: string | undefined, words: string): string =>
    time ? joinParts([time, words]) : lead + words;
  const { school } = eventText.sources;
  const all = isSchool
    ? [...(times.length > 0 ? times : [undefined]).map((one) => after(one, school)), ...times]
    : times;
  const time = (now || all.length === 0 ? oneLine : whole)(all, DETAIL, room, left);

  function withPlace(full: string): TextNode | undefined {
    const fitting = oneLine([after(time?.text, full)], DETAIL, room, left);
    if (fitting) return fitting;
    // An address gives way to its venue, and only a medium row cuts that.
    const shorter = shorterPlaces(full).map((one) => after(time?.text, one));
    const spare = left - (time ? widthOfText(time, room) : 0);
    const mayCut = room.box.size === "medium" && spare > LEAST_PLACE_WIDTH + 4 * room.step;
    const venue = oneLine(shorter, DETAIL, room, left);
    return venue ?? (mayCut ? cutTo(wrapped(shorter[1], DETAIL, room, left), 1) : undefined);
  }
  const detail = (place && withPlace(place)) || time;
  return now || !detail ? row([now, column([detail], { grow: true })], { gap: 3 }) : detail;
}

/** What is left of a row for its title and detail. */
function textWidth(room: Room): number {
  const dated = dayStyleOf(room) === "date" ? dateWidth(room) + BAR_GAP : 0;
  return room.width - dated - BAR_WIDTH - BAR_GAP;
}

type DetailFor = (event: WidgetEvent, when: When) => FaceNode;

/** These lines as rows, with spare lines going round the titles from the top. */
function agendaRows(
  shown: AgendaLine[],
  agenda: AgendaStyle,
  room: Room,
  size: number,
  detailFor: DetailFor,
): MeasuredRows | undefined {
  const style = dayStyleOf(room);
  const isSmall = room.box.size === "small";
  const width = textWidth(room);
  const titles = shown.map(({ event }) => wrapped(event.title, strong(size), room, width));
  const isSmallestText = room.isLast && size <= SIZE;
  if (!isSmallestText && titles.some((title) => breaksWords(title, room, width))) return undefined;

  function rowAt(index: number, titleLines: number): Row {
    const { event, when, whenUnderTitle, link, label } = shown[index];
    const isNewDay = when.day !== shown[index - 1]?.when.day;
    const title = cutTo(titles[index], titleLines);
    const detail = detailFor(event, title.cut ? when : whenUnderTitle);
    const date = style === "date" && dateColumn(isNewDay ? when.day : undefined, agenda, room);
    const tone = event.isSchool ? "weather" : agenda.tone;
    const bar = { is: "bar", width: BAR_WIDTH, tone } as const;
    let content = row([date, bar, column([title, detail], { grow: true })], { gap: BAR_GAP });
    if (style === "heading" && isNewDay) {
      const heading = whole([dayHeading(when.day), shortDate(when.day)], strong(DETAIL.size), room);
      content = column([heading, content], { gap: 3 });
    }
    return { content, label, link: isSmall ? undefined : link };
  }

  const gap = isSmall ? 6 : 4;
  const rows = shown.map((_, index) => rowAt(index, TITLE_LINES));
  let measured = measureRows(rows, room, gap);
  if (measured.spare < 0 && isSmallestText && shown.length === 1) {
    return { ...measureRows([rowAt(0, 1)], room, gap), spare: 0 };
  }
  for (let lines = TITLE_LINES + 1; lines <= MOST_TITLE_LINES; lines++) {
    titles.forEach((title, index) => {
      if (title.lines < lines || measured.spare <= 0) return;
      const longer = measured.rows.map((one, place) =>
        place === index ? rowAt(index, lines) : one,
      );
      measured = ifFits(measureRows(longer, room, gap)) ?? measured;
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
  room: Room,
): { node: StackNode; shown: AgendaLine[] } | undefined {
  // Rows are tried at several counts and sizes, and a row's detail is the same in all of them.
  const details = new Map<When, FaceNode>();
  const detailFor: DetailFor = (event, when) => {
    const detail = details.get(when) ?? detailOf(event, when, agenda.tone, room);
    details.set(when, detail);
    return detail;
  };
  const most = Math.min(lines.length, Math.floor(room.height / TARGET_HEIGHT));
  for (let count = Math.max(1, most); count > 0; count--) {
    const shown = lines.slice(0, count).sort(inTimeOrder);
    const rows = ifFits(agendaRows(shown, agenda, room, SIZE, detailFor));
    // A point smaller is worth a further row, but not one that is cut.
    const tight =
      !rows && count > 1 && ifFits(agendaRows(shown, agenda, room, SIZE - 1, detailFor));
    if (tight && countCutTitles(tight) === 0)
      return { node: spreadRows(tight, count < lines.length), shown };
    // A small face cuts titles to show two events, but not to show more.
    if (!rows || (room.box.size === "small" && count > 2 && countCutTitles(rows) > 0)) continue;
    // The largest text gives up some of its size before the only title is cut.
    if (count === 1 && room.step > 4 && countCutTitles(rows) > 0) return undefined;
    const hasMore = count < lines.length;
    const enlarged = enlargeRows(rows, hasMore && count === 1 ? 8 : 2, (points) => {
      const larger = agendaRows(shown, agenda, room, SIZE + points, detailFor);
      return larger && countCutTitles(larger) <= countCutTitles(rows) ? larger : undefined;
    });
    // Smaller text with another row is of more use than a box that is half empty.
    if (hasMore && !room.isLast && isSparse(enlarged, room)) return undefined;
    return { node: spreadRows(enlarged, hasMore), shown };
  }
  return undefined;
}
