import { eventText } from "@/constants/strings/events";

import type { Day } from "../time/days";
import { type Clock, formatTime, spokenDate, weekdayAndDate } from "../time/format";
import type { ListedEvent } from "./agenda";

/** The event's hours on one of its days: "6:00 PM – 8:00 PM", "All day" or "Until 1:00 AM". */
export function hoursOn(event: ListedEvent, day: Day, clock: Clock): string {
  const { allDay, start, over, firstDay, lastDay } = event;
  if (allDay || (day > firstDay && day < lastDay)) return eventText.allDay;
  if (day > firstDay) return eventText.until(formatTime(over, clock));
  if (!event.endAt || day < lastDay) return formatTime(start, clock);
  return `${formatTime(start, { ...clock, phoneZone: clock.zone })} – ${formatTime(over, clock)}`;
}

/** The whole of when an event is, a line for each part. */
export function fullWhen(event: ListedEvent, clock: Clock): string {
  const { allDay, start, over, firstDay, lastDay } = event;
  if (firstDay === lastDay) return `${spokenDate(firstDay)}\n${hoursOn(event, firstDay, clock)}`;
  if (allDay)
    return `${weekdayAndDate(firstDay)} – ${weekdayAndDate(lastDay)}\n${eventText.allDay}`;
  const side = (day: Day, time: number): string =>
    `${weekdayAndDate(day)}, ${formatTime(time, clock)}`;
  return `${side(firstDay, start)} –\n${side(lastDay, over)}`;
}
