import { widgetText } from "@/constants/strings/widgets";
import { joinParts } from "@/src/data/text/text";
import { parseDay } from "@/src/data/time/days";
import { zoneLabel } from "@/src/data/time/format";
import { startOfDay } from "@/src/data/time/zone";
import { type Outlook, outlookOf } from "@/src/data/weather/outlook";
import { REFRESH_AFTER_MS, STALE_AFTER_MS } from "@/src/data/weather/snapshot";

import type { WeatherData } from "../data";
import { header } from "./card";
import {
  column,
  type FaceNode,
  heightOf,
  row,
  SPACER,
  type StackNode,
  type TextNode,
} from "./face";
import { widthOf } from "./measure";
import { expiredDesign, HEADINGS, HOME_LINKS, sentence, staleNote, type Widget } from "./states";
import {
  DETAIL,
  figure,
  fits,
  type Font,
  type Layout,
  oneLine,
  type Room,
  sizeOf,
  whole,
} from "./typography";
import { HOURLY_SPAN_MS, type Period, type WeatherWords, weatherWords } from "./weatherWords";

const LINE: Font = { style: "caption", weight: "semibold", tone: "ink" };
const LEAST_FIGURE = 24;

const outlooks = new WeakMap<WeatherData, Outlook>();

function outlookFor(data: WeatherData, zone: string): Outlook {
  const outlook = outlooks.get(data) ?? outlookOf(data.snapshot, zone);
  outlooks.set(data, outlook);
  return outlook;
}

/** The temperature and its icon, as large as the width and `most` allow. */
function reading(words: WeatherWords, width: number, most: number): [TextNode, FaceNode, number] {
  const perPoint = widthOf(words.figure, 100) / 100 + 0.72;
  const size = Math.floor(Math.min(most, (width - 6) / perPoint));
  const icon = {
    is: "icon",
    name: words.icon,
    size: Math.floor(size * 0.72),
    tone: "weather",
  } as const;
  return [figure(words.figure, size, "light", "ink"), icon, Math.ceil(size * perPoint) + 6];
}

const headingOf = ({ names }: WeatherWords): typeof HEADINGS.weather => ({
  ...HEADINGS.weather,
  names: names.map((name) => name.toUpperCase()),
});

const smallLayout =
  (words: WeatherWords, stale?: string[]): Layout =>
  (room) => {
    const top = header(headingOf(words), room)?.node ?? whole(words.names, DETAIL, room);
    const note = stale && whole(stale, DETAIL, room);
    const line = whole(words.line, LINE, room);
    const highLow = words.highLow ? oneLine([words.highLow], DETAIL, room) : undefined;
    for (const lines of [[line, highLow], [line], [highLow], []]) {
      const used = heightOf(column([top, ...lines, note]));
      const most = Math.min(room.height > 170 ? 64 : 44, Math.floor((room.height - used) / 1.2));
      if (most < LEAST_FIGURE && !(room.last && lines.length === 0)) continue;
      if (!room.last && !lines.includes(line) && !lines.includes(highLow)) return undefined;
      const [temperature, icon] = reading(words, room.width, most);
      const main = row([temperature, SPACER, icon], { align: "center" });
      return column([top, main, SPACER, ...lines, note]);
    }
    return undefined;
  };

/** As many of the periods as fit side by side. */
function strip(periods: Period[], room: Room, notes: boolean): StackNode | undefined {
  const widest = Math.max(...periods.map(({ name }) => widthOf(name, sizeOf(DETAIL, room))), 30);
  const shown = periods.slice(0, Math.floor(room.width / (widest + 2)));
  const wet: Font = { ...DETAIL, tone: "weather" };
  const columns = shown.map(({ name, icon, temperature, note }) =>
    column(
      [
        whole([name], DETAIL, room),
        { is: "icon", name: icon, size: 18 + room.step, tone: "weather" },
        whole([temperature], LINE, room),
        notes && !!note && whole([note], note.endsWith("%") ? wet : DETAIL, room),
      ],
      { grow: true, align: "center", gap: 2, label: joinParts([name, temperature, note], ", ") },
    ),
  );
  return columns.length > 0 ? row(columns) : undefined;
}

const mediumLayout =
  (words: WeatherWords, zone: string, named: boolean, stale?: string[]): Layout =>
  (room) => {
    const most = room.height > 170 ? 56 : 40;
    const [temperature, icon, width] = reading(words, room.width * 0.44, most);
    const right = room.width - width - 8;
    const name = named ? header(headingOf(words), room, width)?.node : undefined;
    if (named && !name && !room.last) return undefined;
    const left = column([name, row([icon, temperature], { gap: 6, align: "center" })], {
      width,
      label: words.spoken,
    });

    const { highLow, feels } = words;
    const line = whole(words.line, LINE, room, right);
    const figures = oneLine([joinParts([feels, highLow]), highLow ?? ""], DETAIL, room, right);
    const credit = joinParts([zone, widgetText.credit]);
    const together = stale && oneLine([joinParts([stale[0], credit])], DETAIL, room, right);
    const small = together
      ? [together]
      : [stale && whole(stale, DETAIL, room, right), whole([credit], DETAIL, room, right)];
    const top = (...lines: (TextNode | undefined)[]): StackNode =>
      row([left, column([...lines, ...small], { grow: true, align: "end" })], {
        gap: 8,
        align: "center",
      });

    const attempts = [
      () => [top(line, figures), SPACER, strip(words.periods, room, true)],
      () => [top(line, figures), SPACER, strip(words.periods, room, false)],
      () => [top(line), SPACER, strip(words.periods, room, false)],
      () => [SPACER, top(line, figures), SPACER],
      () => [SPACER, top(line), SPACER],
    ];
    for (const attempt of attempts) {
      const root = column(attempt());
      if (fits(root, room)) return root;
    }
    return room.last ? column([top()]) : undefined;
  };

export const weatherWidget: Widget<WeatherData> = {
  expiresAt: ({ snapshot: { daily } }, { clock }) =>
    startOfDay(Math.max(-1, ...daily.map(({ date }) => parseDay(date))) + 1, clock.zone),

  moments: ({ fetchedAt, snapshot }) => [
    fetchedAt + REFRESH_AFTER_MS,
    fetchedAt + STALE_AFTER_MS,
    fetchedAt + HOURLY_SPAN_MS,
    ...snapshot.hourly
      .flatMap(({ time }) => [Date.parse(time), Date.parse(time) + REFRESH_AFTER_MS])
      .filter((time) => time < fetchedAt + HOURLY_SPAN_MS),
  ],

  design(data, scene) {
    const { now, clock, box } = scene;
    const words = weatherWords(outlookFor(data, clock.zone), scene);
    if (!words) return expiredDesign("weather", data.fetchedAt, scene);
    const stale = staleNote(data.fetchedAt, scene, STALE_AFTER_MS);
    const byHour = now < data.fetchedAt + HOURLY_SPAN_MS;
    const zone = byHour ? zoneLabel(now, clock) : "";
    return {
      link: HOME_LINKS.weather,
      label: sentence([widgetText.names.weather, words.spoken, stale?.[0]]),
      layout:
        box.size === "small"
          ? smallLayout(words, stale)
          : mediumLayout(words, zone, !box.redrawsOnTime || !byHour, stale),
    };
  },
};
