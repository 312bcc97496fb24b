// What all five widgets have in common: their names, and the faces for no data and old data.
import { widgetText } from "@/constants/strings/widgets";
import { appLink, paths } from "@/src/data/links/appLinks";
import { type Day, DAY_MS } from "@/src/data/time/days";
import { formatTime, shortDate, shortWeekday } from "@/src/data/time/format";
import { dayAt, startOfDay } from "@/src/data/time/zone";

import type { Box } from "../boxes";
import type { WidgetContext } from "../context";
import type { WidgetKind } from "../kinds";
import type { FaceTone } from "./colors";
import type { Design, Layout } from "./design";
import { type Child, column, type FaceIcon, heightOf, icon, joinSentences, SPACER } from "./face";
import { type Heading, headingText } from "./list";
import { DETAIL_FONT, semiboldFont, uncutText } from "./typography";

export const STALE_AFTER_MS = DAY_MS;
export const EXPIRES_AFTER_MS = 7 * DAY_MS;
/** Any longer, and a weekday could be taken for this week's. */
const WEEKDAY_SPAN_DAYS = 6;

/** All that a face depends on besides its widget's data. */
export type FaceInputs = WidgetContext & {
  now: number;
  box: Box;
  /** Set when a timeline has no room for every change: the face must stay true until then. */
  until?: number;
};

/** One widget's rules. Each is a pure function of its data. */
export type Widget<Data> = {
  design(data: Data, inputs: FaceInputs): Design;
  /** Whether it has photos or a filled shape, which iOS's tinted home screen would whiten. */
  hasTintedFaces: boolean;
  /** From this moment the data is too old to show, and the face says "Open the app to update". */
  expiresAt(data: Data, context: WidgetContext): number;
  /** Every moment from `from` on at which the face may change, midnights aside. */
  changeTimes(data: Data, from: number): number[];
  /** The only days on whose start the face changes. Without this, every midnight is tried. */
  changingDays?(data: Data, zone: string): Day[];
  /**
   * Only for a widget that can change more often than a timeline has entries: the change times that
   * must get an entry. Its design must then stay true up to `inputs.until`.
   */
  requiredChangeTimes?(data: Data): number[];
};

export const HOME_LINKS: Record<WidgetKind, string> = {
  latest: appLink(paths.news),
  trending: appLink(paths.trending),
  events: appLink(paths.events("community")),
  meetings: appLink(paths.events("government")),
  weather: appLink(paths.weather),
};

const HEADING_STYLES: Record<WidgetKind, { icon: FaceIcon; tone: FaceTone }> = {
  latest: { icon: "news", tone: "news" },
  trending: { icon: "trending", tone: "trending" },
  events: { icon: "events", tone: "events" },
  meetings: { icon: "meetings", tone: "meetings" },
  weather: { icon: "partlyCloudy", tone: "ink" },
};

/** Latest is headed by whose news it is. A medium Trending keeps the room for its caption. */
export function headingOf(kind: WidgetKind, { newsroomName, box }: FaceInputs): Heading {
  const { tone } = HEADING_STYLES[kind];
  if (kind === "latest") return { names: [widgetText.masthead(newsroomName)], tone };
  const short = widgetText.shortNames[kind];
  const isLong = box.size === "medium" && kind !== "trending";
  return { names: isLong ? [widgetText.names[kind], short] : [short], tone };
}

/** "Updated Tue 9:40 AM", or "Updated Jan 6" once a weekday would be unclear. */
function updatedNote(fetchedAt: number, { now, clock, box }: FaceInputs): string[] {
  const day = dayAt(fetchedAt, clock.zone);
  const date = widgetText.updated(shortDate(day));
  if (dayAt(now, clock.zone) >= datedNoteDay(fetchedAt, clock.zone)) return [date];
  const full = widgetText.updated(`${shortWeekday(day)} ${formatTime(fetchedAt, clock)}`);
  return [full, box.redrawsOnTime ? widgetText.updated(shortWeekday(day)) : date];
}

/** The day from which the note on old data gives a date in place of a weekday. */
export const datedNoteDay = (fetchedAt: number, zone: string): Day =>
  dayAt(fetchedAt, zone) + WEEKDAY_SPAN_DAYS + 1;

export const staleNote = (
  fetchedAt: number,
  inputs: FaceInputs,
  afterMs = STALE_AFTER_MS,
): string[] | undefined =>
  inputs.now >= fetchedAt + afterMs ? updatedNote(fetchedAt, inputs) : undefined;

/** The midnights after `from` at which a weekday, a "Yesterday" or a count may change. */
export function midnights(from: number, zone: string): number[] {
  const today = dayAt(from, zone);
  return Array.from({ length: 9 }, (_, index) => startOfDay(today + index + 1, zone));
}

const messageLayout =
  (kind: WidgetKind, heading: Heading, message: string, note?: string[]): Layout =>
  (area) => {
    const { margin } = area;
    const name = headingText(heading, area);
    const words = [
      uncutText([message], semiboldFont(area.width > 200 ? 15 : 13), area),
      note && uncutText(note, DETAIL_FONT, area),
    ];
    const around = (parts: Child[]): ReturnType<typeof column> =>
      column([name, SPACER, column(parts, { gap: 4, align: "center" }), SPACER], {
        padding: [margin - 1, margin, margin, margin],
        label: joinSentences([message, note?.[0]]),
      });
    const picture = icon(HEADING_STYLES[kind].icon, area.height > 170 ? 40 : 30, heading.tone);
    const fitting = [around([picture, ...words]), around(words)].find(
      (root) => heightOf(root) + 4 <= area.height,
    );
    if (area.isSmallestText) return fitting ?? around(words);
    return name.cut ? undefined : fitting;
  };

/** A face that only says something: no data, nothing listed, or too old. */
export const messageDesign = (
  kind: WidgetKind,
  message: string,
  inputs: FaceInputs,
  note?: string[],
): Design => ({
  link: HOME_LINKS[kind],
  label: widgetText.names[kind],
  backdrop: kind === "weather" ? "day" : "card",
  layout: messageLayout(kind, headingOf(kind, inputs), message, note),
});

/** Its date is true for ever, so this face can end a timeline. */
export const expiredDesign = (kind: WidgetKind, fetchedAt: number, inputs: FaceInputs): Design =>
  messageDesign(kind, widgetText.update, inputs, [
    widgetText.updated(shortDate(dayAt(fetchedAt, inputs.clock.zone))),
  ]);
