// What a row says about an event's time. Each list of wordings goes from longest to shortest.
import { eventWidgetText } from "@/constants/strings/events";
import { timeText } from "@/constants/strings/time";
import { endsAtMidnight } from "@/src/data/events/when";
import { joinParts } from "@/src/data/text/text";
import { type Day, DAY_MS } from "@/src/data/time/days";
import {
  formatHour,
  formatTime,
  relativeDayName,
  shortDate,
  shortWeekday,
} from "@/src/data/time/format";

import type { WidgetEvent } from "../../data";
import type { FaceInputs } from "../states";
import { WEEK_DAYS } from "./chooseEvents";

export type WhenWords = {
  /** The day that it is listed under. */
  day: Day;
  /** It is under way, and its wordings follow the word "Now". */
  isNow: boolean;
  /** For a row whose day is given beside it or over it. */
  underDay: string[];
  /** For a row that stands alone. */
  withDay: string[];
};

export type WhenOptions = {
  /** The face is redrawn as each event starts. Any other gives an event's hours instead of "Now". */
  saysNow: boolean;
  /** False under a title that gives the clock times itself. */
  givesTimes: boolean;
};

const isMultiDay = ({ allDay, firstDay, lastDay, start, over }: WidgetEvent): boolean =>
  allDay ? lastDay > firstDay : over - start > DAY_MS;

const capitalised = (words: string): string => words[0].toUpperCase() + words.slice(1);

/** "Thu Jan 14" */
export const dayHeading = (day: Day): string => `${shortWeekday(day)} ${shortDate(day)}`;

/** Where redrawing can be hours late, only a date is sure to stay true. */
function dayNames(day: Day, today: Day, { box }: FaceInputs): string[] {
  if (day - today >= WEEK_DAYS || !box.redrawsOnTime) return [dayHeading(day), shortDate(day)];
  const near = relativeDayName(day, today);
  return day === today + 1 ? [timeText.tomorrow, shortWeekday(day)] : [near ?? shortWeekday(day)];
}

const endTime = (event: WidgetEvent, { clock }: FaceInputs): string =>
  endsAtMidnight(event, clock.zone)
    ? eventWidgetText.midnight
    : formatTime(event.over, clock, true);

/** "10 AM – 2 PM", or "4 – 5:30 PM" within one half of the day. */
function timeSpan(event: WidgetEvent, inputs: FaceInputs): string {
  const start = formatHour(event.start, inputs.clock);
  const [hour, half] = start.split("\u00a0");
  const end = endTime(event, inputs);
  const isSameHalf = end.split("\u00a0")[1] === half && event.lastDay === event.firstDay;
  return eventWidgetText.span(isSameHalf ? hour : start, end);
}

/** "until Sun", for a run of days that goes on past `day`. */
function untilLastDay(event: WidgetEvent, day: Day, today: Day): string | undefined {
  const { lastDay } = event;
  if (!isMultiDay(event) || lastDay <= day) return undefined;
  return eventWidgetText.until(
    lastDay - today >= WEEK_DAYS ? shortDate(lastDay) : shortWeekday(lastDay),
  );
}

/** An event that has begun shows its end. One that lasts several days never says "Now". */
function whenBegun(
  event: WidgetEvent,
  today: Day,
  inputs: FaceInputs,
  { saysNow, givesTimes }: WhenOptions,
): WhenWords {
  const { redrawsOnTime } = inputs.box;
  const until = untilLastDay(event, today, today) ?? eventWidgetText.until(endTime(event, inputs));
  if (saysNow && !isMultiDay(event)) {
    const wordings = event.hasEnd && givesTimes ? [until] : [];
    return { day: today, isNow: true, underDay: wordings, withDay: wordings };
  }
  const underDay = [capitalised(until)];
  const dated = redrawsOnTime
    ? []
    : dayNames(today, today, inputs).map((name) => joinParts([name, until]));
  return { day: today, isNow: false, underDay, withDay: [...dated, ...underDay] };
}

function whenComing(
  event: WidgetEvent,
  day: Day,
  today: Day,
  inputs: FaceInputs,
  { saysNow, givesTimes }: WhenOptions,
): WhenWords {
  const { clock, box } = inputs;
  const { allDay, hasEnd, start } = event;
  const time = allDay ? eventWidgetText.allDay : formatTime(start, clock, true);
  const until = untilLastDay(event, day, today);
  // Where "Now" cannot be said, the end tells whether it is still on.
  const needsEnd = !box.redrawsOnTime || (!saysNow && day === today);
  let times = [time];
  if (!givesTimes) times = [until ?? ""];
  else if (until) times = allDay ? [until] : [joinParts([time, until]), time];
  else if (needsEnd && hasEnd && !allDay) times = [timeSpan(event, inputs), time];

  const after = (name: string, words: string): string =>
    words ? name + (allDay || /\d$/.test(name) ? " · " : " ") + words : name;
  const names = dayNames(day, today, inputs);
  const withDay = times.flatMap((words) => names.map((name) => after(name, words)));
  if (allDay) withDay.push(names[names.length - 1]);

  // The date beside a row is a weekday and number this week, and a month and number after that.
  const isLater = day - today >= WEEK_DAYS && box.size === "medium";
  const isTomorrow = day === today + 1 && box.redrawsOnTime;
  const prefix = isLater ? shortWeekday(day) : isTomorrow && timeText.tomorrow;
  const prefixed = prefix ? times.map((words) => after(prefix, words)) : [];
  const underDay = [...prefixed, ...times.filter(Boolean).map(capitalised)];
  return { day, isNow: false, underDay, withDay };
}

export function whenOf(
  event: WidgetEvent,
  today: Day,
  inputs: FaceInputs,
  options: WhenOptions,
): WhenWords {
  const { allDay, hasEnd, start, firstDay, lastDay } = event;
  const hasBegun = options.saysNow ? start <= inputs.now : firstDay < today && hasEnd;
  if (hasBegun && (!allDay || lastDay > today)) return whenBegun(event, today, inputs, options);
  return whenComing(event, allDay ? Math.max(firstDay, today) : firstDay, today, inputs, options);
}

/** As a screen reader says it. */
export const spokenWhen = ({ isNow, withDay }: WhenWords): string =>
  joinParts([isNow && timeText.now, withDay[0]], ", ");
