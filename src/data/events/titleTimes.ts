import { DAY_MS, MINUTE_MS } from "../time/days";
import { toWall } from "../time/zone";
import type { ListedEvent } from "./agenda";

/** A number, then its minutes, its "am" or "pm", and whether it opens a range such as "2-4PM". */
const TIME_IN_TITLE =
  /\b(\d\d?)(?::(\d\d))?\s?(?:([ap])\.?m\b|(?=((?:[-–]|to)\s?\d\d?(?::\d\d)?\s?[ap]\.?m\b))|)/gi;
const HALF_DAY_MINUTES = 12 * 60;

/**
 * Whether the title gives the event's start, as "Board - 5:00 pm" and "Party 2-4PM" do. For an
 * all-day event any time counts, since "Open 5-8PM" is not all day.
 */
export function titleHoldsTime({ title, allDay, start }: ListedEvent, zone: string): boolean {
  if (!/\d/.test(title)) return false;
  const startMinutes = (toWall(start, zone) % DAY_MS) / MINUTE_MS;
  return [...title.matchAll(TIME_IN_TITLE)].some(([, hour, minute, half, rangeEnd]) => {
    if (!minute && !half && !rangeEnd) return false;
    if (allDay) return true;
    const minutes = (Number(hour) % 12) * 60 + Number(minute ?? 0);
    const isOtherHalf = !!half && /p/i.test(half) !== startMinutes >= HALF_DAY_MINUTES;
    return minutes === startMinutes % HALF_DAY_MINUTES && !isOtherHalf;
  });
}
