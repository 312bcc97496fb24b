import { weatherWidgetText } from "@/constants/strings/weather";
import { joinParts } from "@/src/data/text/text";

import type { Layout, Room } from "../design";
import {
  type Child,
  column,
  heightOf,
  icon,
  type IconNode,
  LINE_HEIGHT,
  row,
  sentence,
  SPACER,
  type StackNode,
  type TextNode,
} from "../face";
import { DETAIL, figure, oneLine, strong, whole, widthOfText } from "../typography";
import { cellOfDay, cellStrip, dayRows } from "./forecastRows";
import type { WeatherWords } from "./weatherWords";

const LINE = strong(12);
const ICON_SHARE = 0.78;
const GAP = 6;
const MIN_FIGURE_SIZE = 26;
/** Boxes taller than this have room for the coming days. */
const TALL_HEIGHT = 170;

type TemperatureAndIcon = { temperature: TextNode; sky: IconNode; width: number };

/** The temperature and its icon, as large as the width and `maxSize` allow. */
function temperatureAndIcon(
  words: WeatherWords,
  room: Room,
  width: number,
  maxSize: number,
): TemperatureAndIcon {
  const at = (size: number): TextNode =>
    figure(words.figure, { size, weight: "light", tone: "ink" });
  const perPoint = widthOfText(at(100), room) / 100 + ICON_SHARE;
  const size = Math.floor(Math.min(maxSize, (width - GAP) / perPoint));
  const sky = icon(words.icon, Math.floor(size * ICON_SHARE));
  return { temperature: at(size), sky, width: Math.ceil(size * perPoint) + GAP };
}

const withMargins = (children: Child[], { margin }: Room, label?: string): StackNode =>
  column(children, { padding: [margin - 2, margin, margin - 2, margin], label });

const heightInside = ({ height, margin }: Room): number => height - 2 * (margin - 2);

export const smallWeather =
  (words: WeatherWords, stale?: string[]): Layout =>
  (room) => {
    const name = whole(words.names, LINE, room);
    const note = stale && whole(stale, DETAIL, room);
    const line = oneLine(words.line.slice(0, 1), LINE, room) ?? whole(words.line, strong(11), room);
    const highLow = words.highLow ? oneLine([words.highLow], DETAIL, room) : undefined;
    const label = sentence([words.label, stale?.[0]]);
    const choices = room.isLast
      ? [[line, highLow], [line], [highLow], []]
      : [[line, highLow], [line]];
    for (const lines of choices) {
      const foot = column([...lines, note], { gap: 1 });
      const free = heightInside(room) - heightOf(name) - heightOf(foot);
      const maxSize = Math.floor(Math.min(room.width > 150 ? 56 : 46, (free - 1) / LINE_HEIGHT));
      if (maxSize < MIN_FIGURE_SIZE && lines.length > 0) continue;
      const { temperature, sky } = temperatureAndIcon(words, room, room.width, maxSize);
      const figures = row([temperature, SPACER, sky], { align: "center" });
      const left = free - heightOf(figures) - 6;
      // One day alone would only crowd a small face.
      const hasRoom = left > (room.height > TALL_HEIGHT ? 0 : 44 + 2 * room.step);
      const days = hasRoom && dayRows(words.days(), room, left);
      if (days)
        return withMargins(
          [name, figures, foot, SPACER, days, left > heightOf(days) + 24 && SPACER],
          room,
          label,
        );
      if (left > room.height / 4 && !room.isLast) return undefined;
      return withMargins(
        [name, left > room.height / 5 && SPACER, figures, SPACER, foot],
        room,
        label,
      );
    }
    return undefined;
  };

/** The temperature at the left, and at the right the useful line, the day's figures and the credit. */
function summary(
  words: WeatherWords,
  stale: string[] | undefined,
  room: Room,
  maxSize: number,
  hasFigures: boolean,
): StackNode {
  const { temperature, sky, width } = temperatureAndIcon(words, room, room.width * 0.46, maxSize);
  const right = room.width - width - GAP;
  const { highLow = "", feels, names } = words;
  const named = oneLine([joinParts([names[names.length - 1], words.line[0]])], LINE, room, right);
  const useful = words.needsName ? named : undefined;
  const lines = useful ? [useful] : [whole(words.line, LINE, room, right)];
  if (words.needsName && !useful) lines.unshift(whole(names, LINE, room, right));

  const figures =
    hasFigures && oneLine([joinParts([feels, highLow]), highLow], DETAIL, room, right);
  const credit = joinParts([words.zone, weatherWidgetText.credit]);
  const together =
    stale &&
    oneLine(stale.map((note) => joinParts([note, credit])).slice(0, 1), DETAIL, room, right);
  const notes = together
    ? [together]
    : [stale && whole(stale, DETAIL, room, right), whole([credit], DETAIL, room, right)];
  return row(
    [temperature, sky, column([...lines, figures, ...notes], { grow: true, align: "end" })],
    {
      gap: GAP,
      align: "center",
      label: sentence([words.label, stale?.[0]]),
    },
  );
}

export const mediumWeather =
  (words: WeatherWords, stale?: string[]): Layout =>
  (room) => {
    const height = heightInside(room);
    const isDaily = words.hours.length === 0;
    const maxSize = room.height > 150 ? 46 : 38;
    const full = summary(words, stale, room, maxSize, true);

    if (isDaily && room.height > TALL_HEIGHT) {
      const days = dayRows(words.days(), room, height - heightOf(full) - 6);
      if (days) return withMargins([full, SPACER, days, SPACER], room);
    }
    const cells = isDaily ? words.days().map(cellOfDay) : words.hours;
    const attempts: [() => StackNode, boolean][] = [
      [() => full, true],
      [() => full, false],
      [() => summary(words, stale, room, 32, false), false],
    ];
    for (const [makeTop, hasNotes] of attempts) {
      const top = makeTop();
      const strip = cellStrip(cells, room, hasNotes);
      const free = strip ? height - heightOf(top) - heightOf(strip) : -1;
      if (free < 0) continue;
      const days = !isDaily && room.height > TALL_HEIGHT && dayRows(words.days(), room, free - 16);
      // A gap rather than spacers: iOS holds the views of 36 hours of these at once.
      if (!days)
        return {
          ...withMargins([top, strip], room),
          gap: Math.floor(free > 16 ? free * 0.65 : free),
        };
      const rule = { is: "bar", width: room.width, height: 1, tone: "line" } as const;
      const divider = column([rule], { padding: [5, 0, 2, 0] });
      return withMargins([top, SPACER, strip, SPACER, divider, days], room);
    }

    // With no room for the hours, smaller text that has them is of more use than a bare figure.
    if (!room.isLast && cells.length > 0) return undefined;
    const large = summary(words, stale, room, Math.min(72, height / LINE_HEIGHT - 1), true);
    const top = heightOf(large) <= height ? large : summary(words, stale, room, 32, false);
    return heightOf(top) <= height || room.isLast
      ? withMargins([SPACER, top, SPACER], room)
      : undefined;
  };
