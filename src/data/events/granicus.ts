import { calendarProblemText, eventText } from "@/constants/strings/events";
import { problemText } from "@/constants/strings/problems";

import { webAddress } from "../network/address";
import { SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { plainLine, plainParagraphs } from "../text/plainText";
import { DAY_MS, dayToIso, toIso, wallTime } from "../time/days";
import { hourOfDay } from "../time/feedDates";
import { fromWall } from "../time/zone";
import { fieldText, readXmlItems } from "../text/xmlItems";
import { type CalendarWindow, type EventTimes, overlapsWindow, spanOf } from "./event";
import { readLinkedText } from "./linkedText";
import { checkEventCount, NoEventsError, type Occurrence } from "./occurrence";

const DATE_AND_TIME =
  /^(?:(\d\d?)\/(\d\d?)\/(\d{4}))?\s*(?:(\d\d?)(?::(\d\d))?\s*([ap])\.?m\.?)?$/i;

function readDateAndTime(text: string): { date?: number; time?: number } {
  const [, month, date, year, hour, minute = 0, half] = DATE_AND_TIME.exec(text.trim()) ?? [];
  const midnight = year ? wallTime(+year, +month, +date) : NaN;
  return {
    date: Number.isNaN(midnight) ? undefined : midnight,
    time: hour ? wallTime(1970, 1, 1, hourOfDay(+hour, half), +minute) : undefined,
  };
}

/** Reads "01/12/2027 6:00 PM - 8:00 PM" or "01/04/2027 - 02/28/2027", on the city's clock. */
function readTimes(text: string, zone: string): EventTimes | undefined {
  const [from, to = {}] = text.split(/[-–]/).map(readDateAndTime);
  if (from.date === undefined || Number.isNaN(from.time)) return undefined;
  const lastDate = Math.max(from.date, to.date ?? 0);
  if (from.time === undefined) {
    const [startAt, endAt] = [dayToIso(from.date / DAY_MS), dayToIso(lastDate / DAY_MS + 1)];
    return { startAt, endAt, allDay: true };
  }
  const start = from.date + from.time;
  const given = lastDate + (to.time ?? (to.date ? DAY_MS : from.time));
  // "9:00 PM - 1:00 AM" ends the next day.
  const end = given < start ? given + DAY_MS : given;
  return {
    startAt: toIso(fromWall(start, zone)),
    endAt: end > start ? toIso(fromWall(end, zone)) : undefined,
    allDay: false,
  };
}

/** The events of a Granicus (govAccess) calendar feed, whose times are at the end of each title. */
export async function readGranicus(
  xml: string,
  feedUrl: string,
  window: CalendarWindow,
  onProblem?: (message: string) => void,
): Promise<Occurrence[]> {
  const { items, complete } = await readXmlItems(xml);
  if (!complete) throw new SourceError(problemText.cutOff);
  if (items.length === 0) throw new NoEventsError();
  const occurrences: Occurrence[] = [];
  let readable = 0;
  for (const item of items) {
    await yieldToUI();
    const heading = plainLine(fieldText(item, "title"));
    const bracket = heading.endsWith(")") ? heading.lastIndexOf("(") : -1;
    const name = heading.slice(0, bracket);
    const times = bracket < 0 ? undefined : readTimes(heading.slice(bracket + 1, -1), window.zone);
    if (!times) {
      onProblem?.(problemText.skipped(heading || problemText.unnamed, calendarProblemText.noStart));
      continue;
    }
    readable++;
    const { start, over } = spanOf(times, window.zone);
    if (!overlapsWindow(start, times.endAt ? over : start, window)) continue;
    const url = webAddress(fieldText(item, "link"), feedUrl);
    const description = readLinkedText(fieldText(item, "description"), feedUrl, plainParagraphs);
    occurrences.push({
      ...times,
      // The guid changes whenever the event is edited.
      key: url?.match(/\/Event\/(\d+)/i)?.[1] ?? url ?? name,
      title: name.trim() || eventText.untitled,
      description: description.text,
      descriptionLinks: description.links,
      url,
    });
    checkEventCount(occurrences.length);
  }
  if (readable === 0) throw new SourceError(calendarProblemText.notGranicus);
  return occurrences;
}
