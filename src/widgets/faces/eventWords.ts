import { timeText } from "@/constants/strings/time";
import { widgetText } from "@/constants/strings/widgets";
import type { Day } from "@/src/data/time/days";
import { dayOfMonth, formatTime, nearDay, shortDate, shortWeekday } from "@/src/data/time/format";

import type { WidgetEvent } from "../data";
import type { Scene } from "./states";

const WEEK = 7;

/** Exhibits and the like, which would otherwise hold the first row for weeks. */
export const isLongRun = ({ firstDay, lastDay }: WidgetEvent): boolean =>
  lastDay - firstDay >= WEEK;

/** Today's timed events, today's all-day ones, later days, and last the long runs. */
export function inWidgetOrder(events: WidgetEvent[], today: Day): WidgetEvent[] {
  const groups: WidgetEvent[][] = [[], [], [], []];
  for (const event of events) {
    groups[isLongRun(event) ? 3 : event.firstDay > today ? 2 : event.allDay ? 1 : 0].push(event);
  }
  return groups[0].concat(groups[1], groups[2], groups[3]);
}

/** `lead` is shown in the accent colour. Each list of wordings goes from longest to shortest. */
export type When = { lead?: string; wordings: string[] };

/** Names for a day. Where redrawing can be hours late, only a date is sure to stay true. */
function dayNames(day: Day, today: Day, redrawsOnTime: boolean): string[] {
  if (day - today >= WEEK) return [shortDate(day)];
  if (!redrawsOnTime) return [`${shortWeekday(day)}\u00a0${dayOfMonth(day)}`];
  const near = nearDay(day, today);
  return near && day > today ? [near, shortWeekday(day)] : [near ?? shortWeekday(day)];
}

export function whenOf(event: WidgetEvent, today: Day, { now, clock, box }: Scene): When {
  const { redrawsOnTime } = box;
  const names = (day: Day): string[] => dayNames(day, today, redrawsOnTime);
  const lastName = (): string => names(event.lastDay)[names(event.lastDay).length - 1];

  if (event.allDay) {
    const begun = event.firstDay <= today;
    if (event.lastDay === Math.max(event.firstDay, today)) {
      const days = names(event.lastDay);
      return { wordings: [...days.map((name) => `${name}, ${widgetText.allDay}`), days[0]] };
    }
    const until = widgetText.until(lastName());
    if (begun) return { wordings: [until[0].toUpperCase() + until.slice(1)] };
    const days = names(event.firstDay);
    return { wordings: [`${days[0]}, ${until}`, days[0]] };
  }

  if (redrawsOnTime && event.start <= now) {
    const day = event.lastDay > today ? `${lastName()} ` : "";
    const ends = [false, true].map((brief) => day + formatTime(event.over, clock, brief));
    return { lead: timeText.now, wordings: event.hasEnd ? ends.map(widgetText.until) : [] };
  }

  const days = event.firstDay < today ? [shortDate(event.firstDay)] : names(event.firstDay);
  const comma = /\d$/.test(days[0]) ? "," : "";
  const at = (name: string, brief: boolean): string =>
    `${name}${comma} ${formatTime(event.start, clock, brief)}`;
  return { wordings: [at(days[0], false), ...days.map((name) => at(name, true))] };
}

/** The same on one line of one colour. */
export const plainWhen = ({ lead, wordings }: When): string[] =>
  lead ? [...wordings.map((rest) => `${lead} · ${rest}`), lead] : wordings;
