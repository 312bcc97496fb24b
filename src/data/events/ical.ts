import { eventText } from "@/constants/strings/events";
import { problemText } from "@/constants/strings/problems";

import { webAddress } from "../network/address";
import { SourceError } from "../network/http";
import { plainLine, plainParagraphs } from "../text/plainText";
import { DAY_MS, dayToIso, toIso } from "../time/days";
import { yieldToUI } from "../time/yieldToUI";
import { fromWall } from "../time/zone";
import { type CalendarWindow, overlapsWindow } from "./event";
import { instancesOf, type OnSkip, readUidGroups } from "./icalEntries";
import { lineOf, textOfLine, unescapeText } from "./icalLines";
import { type IcalEntry, type Instance, ZONE_MARGIN_MS } from "./icalSeries";
import { dateOf, momentOf, timeReader } from "./icalTimes";
import { readLinkedText } from "./linkedText";
import { checkEventCount, NoEventsError, type Occurrence } from "./occurrence";

/** Meetup writes Markdown, and escapes its punctuation once more than iCalendar does. */
const ESCAPED_PUNCTUATION = /\\([-,.:;!?'"()[\]{}*_+#|&~`>])/g;

type Details = Omit<Occurrence, "key" | "startAt" | "endAt" | "allDay">;

function unescapeValue(value = ""): string {
  const text = unescapeText(value);
  return text.includes("\\") ? text.replace(ESCAPED_PUNCTUATION, "$1") : text;
}

const titleOf = (block: string): string =>
  plainLine(unescapeValue(lineOf(block, "SUMMARY")?.value));

/** CivicPlus writes " - 1 Main Street" for a place with no name. */
const plainPlace = (markup: string): string => plainLine(markup).replace(/^[-,\s]+/, "");

function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? compute(key);
    values.set(key, value);
    return value;
  };
}

/** Many calendars write out each date of a series in full, so the same text is cleaned only once. */
function detailsReader(base: string): (entry: IcalEntry) => Details {
  const readPlace = memoize((value?: string) =>
    readLinkedText(unescapeValue(value), base, plainPlace),
  );
  const readDescription = memoize((value?: string) =>
    readLinkedText(unescapeValue(value), base, plainParagraphs),
  );
  return memoize(({ block }: IcalEntry): Details => {
    const location = readPlace(lineOf(block, "LOCATION")?.value);
    const description = readDescription(lineOf(block, "DESCRIPTION")?.value);
    // CivicPlus gives the event's page as its description, and the whole feed as its address.
    const isBareLink = /^https?:\/\/\S+$/.test(description.text);
    return {
      title: titleOf(block) || eventText.untitled,
      location: location.text || undefined,
      locationLinks: location.links,
      description: isBareLink ? "" : description.text,
      descriptionLinks: isBareLink ? undefined : description.links,
      url: webAddress(isBareLink ? description.text : textOfLine(block, "URL"), base),
    };
  });
}

/** An all-day instance runs between the city's midnights. */
function isInWindow({ start, lengthMs }: Instance, window: CalendarWindow): boolean {
  if (!start.allDay) return overlapsWindow(momentOf(start), momentOf(start) + lengthMs, window);
  const { zone } = window;
  return overlapsWindow(fromWall(start.wall, zone), fromWall(start.wall + lengthMs, zone), window);
}

/** Event ids are made from this, so reminders and links depend on its staying as it is. */
function keyOf(uid: string, { start, original }: Instance): string {
  if (!original) return uid;
  const isDate = start.allDay || original.allDay;
  return `${uid} ${isDate ? `d${dateOf(original, start.zone)}` : `t${momentOf(original)}`}`;
}

function toOccurrence(uid: string, instance: Instance, details: Details): Occurrence {
  const { start, lengthMs, original } = instance;
  const begins = start.allDay ? start.wall : momentOf(start);
  const write = (time: number): string => (start.allDay ? dayToIso(time / DAY_MS) : toIso(time));
  return {
    ...details,
    key: keyOf(uid, instance),
    startAt: write(begins),
    endAt: lengthMs > 0 ? write(begins + lengthMs) : undefined,
    allDay: start.allDay,
    recurring: original && true,
  };
}

function checkIsWhole(text: string): void {
  if (!/^\s*BEGIN:VCALENDAR/.test(text.slice(0, 1000))) {
    // The Events Calendar answers with nothing at all when it has no events.
    if (text.trim() === "") throw new NoEventsError();
    throw new SourceError(problemText.notFormat("iCalendar"));
  }
  // A file that was cut off is refused, since saving it would delete the events that it lacks.
  if (text.lastIndexOf("END:VCALENDAR") < Math.max(0, text.lastIndexOf("BEGIN:VEVENT"))) {
    throw new SourceError(problemText.cutOff);
  }
}

/** Every occurrence in an iCalendar file that touches the window. */
export async function readIcal(
  text: string,
  url: string,
  window: CalendarWindow,
  onProblem?: (message: string) => void,
): Promise<Occurrence[]> {
  checkIsWhole(text);
  const read = timeReader(text, window.zone);
  const near = { from: window.from - ZONE_MARGIN_MS, to: window.to + ZONE_MARGIN_MS };
  const onSkip: OnSkip = (block, cause) =>
    onProblem?.(problemText.skipped(titleOf(block) || problemText.unnamed, cause));

  const occurrences: Occurrence[] = [];
  const detailsOf = detailsReader(url);
  for (const [uid, group] of await readUidGroups(text, read, near, onSkip)) {
    for (const instances of instancesOf(group, read, near, onSkip)) {
      for (const instance of instances.filter((one) => isInWindow(one, window))) {
        occurrences.push(toOccurrence(uid, instance, detailsOf(instance.entry)));
      }
      checkEventCount(occurrences.length);
      const yielding = yieldToUI();
      if (yielding) await yielding;
    }
  }
  return occurrences;
}
