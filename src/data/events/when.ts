// Formats an event's dates and hours for the screens.
import { eventText } from "@/constants/strings/events";

import { joinParts } from "../text/text";
import { DAY_MS, type Day } from "../time/days";
import {
  type Clock,
  formatTime,
  longWeekday,
  shortDate,
  shortWeekday,
  weekdayAndDate,
  weekdayAndLongDate,
} from "../time/format";
import { startOfDay } from "../time/zone";
import type { Span } from "./event";
import { hasEnded, type ListedEvent } from "./agenda";
import { isCancelled } from "./cancelled";

/** Shown as "through Sunday night", since "Sun 12:00 AM" reads as a day early. */
export const endsAtMidnight = (span: Pick<Span, "over" | "lastDay">, zone: string): boolean =>
  span.over === startOfDay(span.lastDay + 1, zone);

/** The event's hours on one of its days: "6:00 PM – 8:00 PM", "All day" or "Until 1:00 AM". */
export function hoursOn(event: ListedEvent, day: Day, clock: Clock): string {
  const { allDay, start, over, firstDay, lastDay } = event;
  if (!event.endAt && !allDay) return formatTime(start, clock);
  const { zone } = clock;
  const fillsDay = start <= startOfDay(day, zone) && over >= startOfDay(day + 1, zone);
  if (allDay || fillsDay) return eventText.allDay;
  if (day > firstDay) return eventText.until(formatTime(over, clock));

  const isThisWeek = lastDay - firstDay < 7;
  if (lastDay > firstDay && endsAtMidnight(event, zone)) {
    const night = isThisWeek ? eventText.night(longWeekday(lastDay)) : shortDate(lastDay);
    return eventText.through(formatTime(start, clock), night);
  }
  // The zone, if it is named at all, is named once.
  const from = formatTime(start, { ...clock, phoneZone: zone });
  if (over - start < DAY_MS) return `${from} – ${formatTime(over, clock)}`;
  const endDay = isThisWeek ? shortWeekday(lastDay) : `${shortDate(lastDay)},`;
  return `${from} – ${endDay} ${formatTime(over, clock)}`;
}

/** Its hours, with what is known by now: "Ended · 6:00 PM – 8:00 PM", or "Started 6:00 PM". */
export function hoursAsOf(event: ListedEvent, day: Day, now: number, clock: Clock): string {
  const hours = hoursOn(event, day, clock);
  // A cancelled event is never labelled "Started" or "Ended".
  if (isCancelled(event)) return hours;
  if (hasEnded(event, now, clock.zone)) return joinParts([eventText.ended, hours]);
  const isOpenEnded = !event.endAt && !event.allDay;
  return isOpenEnded && event.start <= now ? eventText.startedAt(hours) : hours;
}

/** The whole of when an event is, a line for each part. */
export function fullWhen(event: ListedEvent, now: number, clock: Clock): string {
  const { allDay, start, over, firstDay, lastDay } = event;
  if (firstDay === lastDay)
    return `${weekdayAndLongDate(firstDay)}\n${hoursAsOf(event, firstDay, now, clock)}`;
  if (allDay) {
    return `${weekdayAndDate(firstDay)} – ${weekdayAndDate(lastDay)}\n${eventText.allDay}`;
  }
  const side = (day: Day, time: number): string =>
    `${weekdayAndDate(day)}, ${formatTime(time, clock)}`;
  const end = endsAtMidnight(event, clock.zone)
    ? eventText.throughNightOf(longWeekday(lastDay), shortDate(lastDay))
    : eventText.until(side(lastDay, over));
  return `${side(firstDay, start)}\n${end}`;
}
