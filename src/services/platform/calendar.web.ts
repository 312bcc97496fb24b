import ICAL from "ical.js";

import type { ListedEvent } from "@/src/data/events/agenda";
import { plainDetails } from "@/src/data/events/event";
import { dayToIso } from "@/src/data/time/days";

/** A browser has no calendar form, so it saves the event as a file that calendar apps open. */
export async function addToCalendar(event: ListedEvent): Promise<void> {
  const moment = (time: number): unknown => ICAL.Time.fromJSDate(new Date(time), true);
  const date = (day: number): unknown => ICAL.Time.fromDateString(dayToIso(day));
  const entry = new ICAL.Component("vevent");
  const properties = {
    uid: event.id,
    dtstamp: moment(Date.now()),
    dtstart: event.allDay ? date(event.firstDay) : moment(event.start),
    dtend: event.allDay ? date(event.lastDay + 1) : moment(event.over),
    summary: event.title,
    ...plainDetails(event),
    // ical.js escapes nothing in an address.
    url: event.url?.replace(/\s/g, encodeURIComponent),
  };
  for (const [name, value] of Object.entries(properties)) {
    // ical.js escapes "\n" but not "\r", which some calendar apps also take for the end of a line.
    const safe = typeof value === "string" ? value.replace(/\r\n?/g, "\n") : value;
    if (safe) entry.addPropertyWithValue(name, safe);
  }
  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Local News City//EN");
  calendar.addSubcomponent(entry);
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendar.toString())}`;
  Object.assign(document.createElement("a"), { href, download: "event.ics" }).click();
}
