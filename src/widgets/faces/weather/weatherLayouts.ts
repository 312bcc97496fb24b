import { weatherWidgetText } from "@/constants/strings/weather";
import { joinParts } from "@/src/data/text/text";

import type { Layout, LayoutArea } from "../design";
import {
  type Child,
  column,
  heightOf,
  icon,
  type IconNode,
  joinSentences,
  LINE_HEIGHT,
  row,
  SPACER,
  type StackNode,
  type TextNode,
} from "../face";
import {
  DETAIL_FONT,
  fixedSizeText,
  oneLineText,
  semiboldFont,
  uncutText,
  widthOfText,
} from "../typography";
import { cellOfDay, cellStrip, dayRows } from "./forecastRows";
import type { WeatherWords } from "./weatherWords";

const LINE = semiboldFont(12);
const ICON_SHARE = 0.78;
const GAP = 6;
const MIN_FIGURE_SIZE = 26;
/** Boxes taller than this have room for the coming days. */
const TALL_HEIGHT = 170;

type TemperatureAndIcon = { temperature: TextNode; sky: IconNode; width: number };

/** The temperature and its icon, as large as the width and `maxSize` allow. */
function temperatureAndIcon(
  words: WeatherWords,
  area: LayoutArea,
  width: number,
  maxSize: number,
): TemperatureAndIcon {
  const at = (size: number): TextNode =>
    fixedSizeText(words.figure, { size, weight: "light", tone: "ink" });
  const perPoint = widthOfText(at(100), area) / 100 + ICON_SHARE;
  const size = Math.floor(Math.min(maxSize, (width - GAP) / perPoint));
  const sky = icon(words.icon, Math.floor(size * ICON_SHARE));
  return { temperature: at(size), sky, width: Math.ceil(size * perPoint) + GAP };
}

const withMargins = (children: Child[], { margin }: LayoutArea, label?: string): StackNode =>
  column(children, { padding: [margin - 2, margin, margin - 2, margin], label });

const heightInside = ({ height, margin }: LayoutArea): number => height - 2 * (margin - 2);

export const smallWeather =
  (words: WeatherWords, stale?: string[]): Layout =>
  (area) => {
    const name = uncutText(words.names, LINE, area);
    const note = stale && uncutText(stale, DETAIL_FONT, area);
    const line =
      oneLineText(words.line.slice(0, 1), LINE, area) ??
      uncutText(words.line, semiboldFont(11), area);
    const highLow = words.highLow ? oneLineText([words.highLow], DETAIL_FONT, area) : undefined;
    const label = joinSentences([words.label, stale?.[0]]);
    const choices = area.isSmallestText
      ? [[line, highLow], [line], [highLow], []]
      : [[line, highLow], [line]];
    for (const lines of choices) {
      const foot = column([...lines, note], { gap: 1 });
      const free = heightInside(area) - heightOf(name) - heightOf(foot);
      const maxSize = Math.floor(Math.min(area.width > 150 ? 56 : 46, (free - 1) / LINE_HEIGHT));
      if (maxSize < MIN_FIGURE_SIZE && lines.length > 0) continue;
      const { temperature, sky } = temperatureAndIcon(words, area, area.width, maxSize);
      const figures = row([temperature, SPACER, sky], { align: "center" });
      const left = free - heightOf(figures) - 6;
      // One day alone would only crowd a small face.
      const hasRoom = left > (area.height > TALL_HEIGHT ? 0 : 44 + 2 * area.extraPoints);
      const days = hasRoom && dayRows(words.days(), area, left);
      if (days)
        return withMargins(
          [name, figures, foot, SPACER, days, left > heightOf(days) + 24 && SPACER],
          area,
          label,
        );
      if (left > area.height / 4 && !area.isSmallestText) return undefined;
      return withMargins(
        [name, left > area.height / 5 && SPACER, figures, SPACER, foot],
        area,
        label,
      );
    }
    return undefined;
  };

/** The temperature at the left, and at the right the useful line, the day's figures and the credit. */
function summary(
  words: WeatherWords,
  stale: string[] | undefined,
  area: LayoutArea,
  maxSize: number,
  hasFigures: boolean,
): StackNode {
  const { temperature, sky, width } = temperatureAndIcon(words, area, area.width * 0.46, maxSize);
  const right = area.width - width - GAP;
  const { highLow = "", feels, names } = words;
  const named = oneLineText(
    [joinParts([names[names.length - 1], words.line[0]])],
    LINE,
    area,
    right,
  );
  const useful = words.needsName ? named : undefined;
  const lines = useful ? [useful] : [uncutText(words.line, LINE, area, right)];
  if (words.needsName && !useful) lines.unshift(uncutText(names, LINE, area, right));

  const figures =
    hasFigures && oneLineText([joinParts([feels, highLow]), highLow], DETAIL_FONT, area, right);
  const credit = joinParts([words.zone, weatherWidgetText.credit]);
  const together =
    stale &&
    oneLineText(
      stale.map((note) => joinParts([note, credit])).slice(0, 1),
      DETAIL_FONT,
      area,
      right,
    );
  const notes = together
    ? [together]
    : [
        stale && uncutText(stale, DETAIL_FONT, area, right),
        uncutText([credit], DETAIL_FONT, area, right),
      ];
  return row(
    [temperature, sky, column([...lines, figures, ...notes], { grow: true, align: "end" })],
    {
      gap: GAP,
      align: "center",
      label: joinSentences([words.label, stale?.[0]]),
    },
  );
}

export const mediumWeather =
  (words: WeatherWords, stale?: string[]): Layout =>
  (area) => {
    const height = heightInside(area);
    const isDaily = words.hours.length === 0;
    const maxSize = area.height > 150 ? 46 : 38;
    const full = summary(words, stale, area, maxSize, true);

    if (isDaily && area.height > TALL_HEIGHT) {
      const days = dayRows(words.days(), area, height - heightOf(full) - 6);
      if (days) return withMargins([full, SPACER, days, SPACER], area);
    }
    const cells = isDaily ? words.days().map(cellOfDay) : words.hours;
    const attempts: [() => StackNode, boolean][] = [
      [() => full, true],
      [() => full, false],
      [() => summary(words, stale, area, 32, false), false],
    ];
    for (const [makeTop, hasNotes] of attempts) {
      const top = makeTop();
      const strip = cellStrip(cells, area, hasNotes);
      const free = strip ? height - heightOf(top) - heightOf(strip) : -1;
      if (free < 0) continue;
      const days = !isDaily && area.height > TALL_HEIGHT && dayRows(words.days(), area, free - 16);
      // Uses `gap`, not spacers, to save views: iOS keeps all 36 hourly faces in memory at once.
      if (!days)
        return {
          ...withMargins([top, strip], area),
          gap: Math.floor(free > 16 ? free * 0.65 : free),
        };
      const rule = { is: "bar", width: area.width, height: 1, tone: "line" } as const;
      const divider = column([rule], { padding: [5, 0, 2, 0] });
      return withMargins([top, SPACER, strip, SPACER, divider, days], area);
    }

    // The hours do not fit, so fail and let a smaller text size try.
    if (!area.isSmallestText && cells.length > 0) return undefined;
    const large = summary(words, stale, area, Math.min(72, height / LINE_HEIGHT - 1), true);
    const top = heightOf(large) <= height ? large : summary(words, stale, area, 32, false);
    return heightOf(top) <= height || area.isSmallestText
      ? withMargins([SPACER, top, SPACER], area)
      : undefined;
  };
