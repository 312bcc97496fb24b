// What a row says about an event's time. Each list of wordings goes from longest to shortest.
import { timeText } from "@/constants/strings/time";
import { widgetText } from "@/constants/strings/widgets";
import { joinParts } from "@/src/data/text/text";
import { type Day, DAY_MS } from "@/src/data/time/days";
import {
  formatHour,
  formatTime,
  nearDay,
  shortDate,
  shortWeekday,
  weekdayAndDate,
} from "@/src/data/time/format";
import { startOfDay } from "@/src/data/time/zone";

import type { WidgetEvent } from "../../data";
import type { Scene } from "../states";
import { WEEK_DAYS } from "./chooseEvents";

export type When = {
  /** The day that it is listed under. */
  day: Day;
  /** It is under way, and its wordings follow the word "Now". */
  isNow: boolean;
  /** For a row whose day is given beside it or over it. */
  underDay: string[];
  /** For a row that stands alone. */
  withDay: string[];
};

const capitalised = (words: string): string => words[0].toUpperCase() + words.slice(1);

/** "Thu Jan 14" */
export const dayHeading = (day: Day): string => `${shortWeekday(day)} ${shortDate(day)}`;

/** Where redrawing can be hours late, only a date is sure to stay true. */
function dayNames(day: Day, today: Day, { box }: Scene): string[] {
  if (day - today >= WEEK_DAYS || !box.redrawsOnTime) return [dayHeading(day), shortDate(day)];
  const near = nearDay(day, today);
  return day === today + 1 ? [timeText.tomorrow, shortWeekday(day)] : [near ?? shortWeekday(day)];
}

function endTime({ over, lastDay }: WidgetEvent, { clock }: Scene): string {
  const isMidnight = over === startOfDay(lastDay + 1, clock.zone);
  return isMidnight ? widgetText.midnight : formatTime(over, clock, true);
}

/** "10 AM – 2 PM", or "4 – 5:30 PM" within one half of the day. */
function timeSpan(event: WidgetEvent, scene: Scene): string {
  const start = formatHour(event.start, scene.clock);
  const [hour, half] = start.split("\u00a0");
  const end = endTime(event, scene);
  const isSameHalf = end.split("\u00a0")[1] === half && event.lastDay === event.firstDay;
  return widgetText.span(isSameHalf ? hour : start, end);
}

export function whenOf(event: WidgetEvent, today: Day, scene: Scene): When {
  const { now, clock, box } = scene;
  const { allDay, hasEnd, start, over, firstDay, lastDay } = event;
  const day = Math.max(firstDay, today);
  const isRun = allDay ? lastDay > firstDay : over - start > DAY_MS;
  const lastName = lastDay - today >= WEEK_DAYS ? shortDate(lastDay) : shortWeekday(lastDay);
  const untilDay = isRun && lastDay > day && widgetText.until(lastName);
  const hasBegun = box.redrawsOnTime ? start <= now : firstDay < today;

  if (hasBegun && (untilDay || !allDay)) {
    const until = untilDay || widgetText.until(endTime(event, scene));
    const isNow = box.redrawsOnTime && !isRun;
    const wordings = !isNow ? [capitalised(until)] : hasEnd ? [until] : [];
    if (isNow || hasEnd || untilDay) return { day, isNow, underDay: wordings, withDay: wordings };
  }

  const time = allDay ? widgetText.allDay : formatTime(start, clock, true);
  // Where "Now" cannot be said, the end tells whether it is still on.
  const span = !box.redrawsOnTime && hasEnd && !allDay && !isRun ? [timeSpan(event, scene)] : [];
  const times = untilDay ? (allDay ? [untilDay] : [joinParts([time, untilDay]), time]) : [time];
  const names = dayNames(day, today, scene);
  const after = (name: string, words: string): string =>
    joinParts([name, words], /\d$/.test(name) || allDay ? " · " : " ");
  const withDay = [...span, ...times].flatMap((words) => names.map((name) => after(name, words)));
  if (allDay) withDay.push(names[names.length - 1]);

  // The date beside a row is a weekday and number this week, and a month and number after that.
  const isLater = day - today >= WEEK_DAYS && box.size === "medium";
  const isTomorrow = day === today + 1 && box.redrawsOnTime;
  const prefix = isLater ? shortWeekday(day) : isTomorrow && timeText.tomorrow;
  const plain = [...span, ...times].map(capitalised);
  const prefixed = prefix ? [...span, ...times].map((words) => after(prefix, words)) : [];
  return { day, isNow: false, underDay: [...prefixed, ...plain], withDay };
}

/** As a screen reader says it. */
export function spokenWhen({ day, isNow, underDay, withDay }: When, { box }: Scene): string {
  if (isNow) return joinParts([timeText.now, withDay[0]], ", ");
  const isUndated = !box.redrawsOnTime && withDay === underDay;
  return isUndated ? `${weekdayAndDate(day)}, ${withDay[0]}` : withDay[0];
}
