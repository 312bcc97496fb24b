import ICAL from "ical.js";

import { mergeCalendars } from "@/src/data/events/agenda";
import { calendarsWith, event } from "@/test/fakes/records";

import { addToCalendar } from "./calendar.web";

test.each(["\n", "\r", "\r\n"])(
  "%j in an event adds no line to its .ics file",
  async (lineBreak) => {
    const text = `a, b; c\\d${lineBreak}ATTENDEE:mailto:x@city.test`;
    const url = `https://city.test/${text}`;
    const descriptionLinks = [{ start: 0, end: 1, url }];
    const changes = { title: text, location: text, description: text, descriptionLinks, url };
    const [listed] = mergeCalendars(
      calendarsWith([event("a", "2027-01-07T19:00Z", changes)]),
      "UTC",
    );
    const link = { href: "", click: jest.fn() };
    globalThis.document = { createElement: () => link };
    await addToCalendar(listed);

    const file = decodeURIComponent(link.href.slice(link.href.indexOf(",") + 1));
    expect(file.split(/[\r\n]+/).filter((line) => line.startsWith("ATTENDEE"))).toEqual([]);
    const entry = new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent("vevent");
    expect(entry.getFirstPropertyValue("location")).toBe(text.replace(lineBreak, "\n"));
  },
);
