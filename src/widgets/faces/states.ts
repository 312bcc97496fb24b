import { widgetText } from "@/constants/strings/widgets";
import type { Units } from "@/src/data/city/city";
import { appLink, paths } from "@/src/data/links/appLinks";
import { joinParts } from "@/src/data/text/text";
import { DAY_MS } from "@/src/data/time/days";
import { type Clock, formatTime, shortDate, shortWeekday } from "@/src/data/time/format";
import { dayAt, startOfDay } from "@/src/data/time/zone";

import type { Box } from "../boxes";
import { byKind, type WidgetKind } from "../kinds";
import { type Card, cardLayout, type Heading } from "./card";
import type { Design } from "./typography";

export const STALE_AFTER_MS = DAY_MS;
export const EXPIRES_AFTER_MS = 7 * DAY_MS;
/** Any longer, and a weekday could be taken for this week's. */
const WEEKDAY_SPAN = 6;

/** All that a face depends on besides its data, the time and its box. */
export type WidgetContext = { clock: Clock; units: Units; cityName: string };
export type Scene = WidgetContext & { now: number; box: Box };

/** One widget's rules. Each is a pure function of its data. */
export type Widget<Data> = {
  design(data: Data, scene: Scene): Design;
  /** From this moment only "Open the app to update" is true. */
  expiresAt(data: Data, setting: WidgetContext): number;
  /** Every moment from `from` on at which the face may change, midnights aside. */
  moments(data: Data, from: number): number[];
};

export const HOME_LINKS: Record<WidgetKind, string> = {
  latest: appLink(paths.news),
  trending: appLink(paths.trending),
  events: appLink(paths.events("community")),
  meetings: appLink(paths.events("government")),
  weather: appLink(paths.weather),
};

const ICONS = {
  latest: "news",
  trending: "trending",
  events: "events",
  meetings: "meetings",
  weather: "place",
} as const;

export const HEADINGS = byKind((kind): Heading => ({
  icon: ICONS[kind],
  tone: kind === "latest" ? "news" : kind,
  names: [widgetText.shortNames[kind].toUpperCase()],
}));

/** With the widget's full name, where that says more than its short one. */
export const LONG_HEADINGS = byKind((kind) => ({
  ...HEADINGS[kind],
  names: [widgetText.names[kind].toUpperCase(), ...HEADINGS[kind].names],
}));

/** "Updated Tue 9:40 AM", or "Updated Jan 6" once a weekday would be unclear. */
export function updatedNote(fetchedAt: number, { now, clock, box }: Scene): string[] {
  const day = dayAt(fetchedAt, clock.zone);
  const date = widgetText.updated(shortDate(day));
  if (dayAt(now, clock.zone) - day > WEEKDAY_SPAN) return [date];
  const at = (shown: Clock): string =>
    widgetText.updated(`${shortWeekday(day)} ${formatTime(fetchedAt, shown)}`);
  return [at(clock), box.redrawsOnTime ? widgetText.updated(shortWeekday(day)) : date];
}

export const staleNote = (
  fetchedAt: number,
  scene: Scene,
  after = STALE_AFTER_MS,
): string[] | undefined =>
  scene.now >= fetchedAt + after ? updatedNote(fetchedAt, scene) : undefined;

/** The midnights after `from` at which a weekday, a "Yesterday" or a count may change. */
export function midnights(from: number, zone: string): number[] {
  const today = dayAt(from, zone);
  return Array.from({ length: 9 }, (_, index) => startOfDay(today + index + 1, zone));
}

export const sentence = (parts: (string | false | undefined)[]): string => joinParts(parts, ". ");

/** A face that only says something: no data, nothing listed, or too old. */
export function messageDesign(
  kind: WidgetKind,
  title: string,
  more: Pick<Card, "notes" | "stale"> = {},
): Design {
  const notes = (more.notes ?? []).map((note) => ("cut" in note ? note.cut : note[0]));
  return {
    link: HOME_LINKS[kind],
    label: sentence([widgetText.names[kind], title, ...notes, more.stale?.[0]]),
    layout: cardLayout({ heading: LONG_HEADINGS[kind], title, isMessage: true, ...more }),
  };
}

/** Its date is true for ever, so this face can end a timeline. */
export const expiredDesign = (
  kind: WidgetKind,
  fetchedAt: number,
  { clock }: WidgetContext,
): Design =>
  messageDesign(kind, widgetText.update, {
    notes: [[widgetText.updated(shortDate(dayAt(fetchedAt, clock.zone)))]],
  });
