import fc from "fast-check";

import city from "@/test/city";
import { granicusFile, icalFile } from "@/test/fakes/calendarFiles";
import { NOW } from "@/test/fakes/records";

import { createGet, SourceError } from "../network/http";
import { mergeCalendars } from "./agenda";
import { DAYS_KEPT, remoteCalendar } from "./calendarSource";
import { descriptionOf, eventSchema, windowAt } from "./event";
import { textRuns } from "./linkedText";
import { fullWhen } from "./when";

/** A hundred times what any input needs: only a hang passes it. */
const LIMIT_MS = 10_000;
const zone = city.timeZone;
const window = windowAt(NOW, zone, DAYS_KEPT);

const oneOf = (text: string) => fc.constantFrom(...text.split(" "));
const joined = (part, separator: string, maxLength: number) =>
  fc.array(part, { minLength: 1, maxLength }).map((parts) => parts.join(separator));
const concat = (...parts) =>
  fc
    .tuple(...parts.map((one) => (typeof one === "string" ? fc.constant(one) : one)))
    .map((all) => all.join(""));

const number = oneOf("0 1 2 -1 5 29 31 53 366 999999999 1e400 0.5 x");
const date = concat(
  oneOf("20270110 20270131 20270105 20261231 20240229 19691231 16010101 00000101 99991231 2027013"),
  oneOf(" T000000 T235959 T100000Z T240000 T100099 T1000+9999"),
);
const stamp = concat(
  oneOf(' ;VALUE=DATE ;TZID=Own ;TZID=Asia/Tokyo ;TZID=" ;RANGE=THISANDFUTURE'),
  ":",
  date,
);
const rulePart = fc.oneof(
  concat(
    oneOf("INTERVAL COUNT BYMONTH BYMONTHDAY BYYEARDAY BYWEEKNO BYSETPOS BYHOUR BYSECOND"),
    "=",
    joined(number, ",", 3),
  ),
  concat("BYDAY=", joined(concat(oneOf(" 1 -1 99"), oneOf("MO SU XX")), ",", 3)),
  concat("UNTIL=", date),
);
const rule = concat(
  "RRULE:FREQ=",
  oneOf("SECONDLY HOURLY DAILY WEEKLY MONTHLY YEARLY"),
  ";",
  joined(rulePart, ";", 3),
);
const prose = joined(
  fc.oneof(
    oneOf('<a\thref="/x"> </a> <br> \\n \\ &amp; &#xfdd0; &lt;a\t www.a.test ('),
    fc.string(),
  ),
  " ",
  8,
);
const line = fc.oneof(
  concat(oneOf("DTEND RDATE EXDATE RECURRENCE-ID"), stamp),
  rule,
  concat("DURATION:P", number, oneOf("D W")),
  concat(oneOf("UID SEQUENCE"), ":", number),
  concat(oneOf("SUMMARY DESCRIPTION LOCATION URL"), ":", prose),
  oneOf("STATUS:CANCELLED BEGIN:VALARM END:VALARM END:VEVENT"),
);
const ownZone = concat(
  "BEGIN:VTIMEZONE\nTZID:Own\nBEGIN:STANDARD\nTZOFFSETTO:",
  oneOf("-0500 +9999 x"),
  "\nDTSTART:",
  date,
  "\n",
  rule,
  "\nEND:STANDARD\nEND:VTIMEZONE",
);
const icalFiles = fc
  .tuple(fc.array(concat("DTSTART", stamp, "\n", joined(line, "\n", 5)), { maxLength: 5 }), ownZone)
  .map(([events, head]) => icalFile(events, head));

const side = concat(
  oneOf(" 01/11/2027 1/5/2027 02/30/2027 12/31/9999 01/01/0000"),
  " ",
  oneOf(" 7:00PM 12am 99:99pm"),
);
const granicusFiles = fc
  .tuple(fc.array(concat(oneOf("Board ( ) &amp;"), " (", joined(side, " - ", 3), ")")), prose)
  .map(([titles, description]) => granicusFile(titles, description));

test.each([
  ["iCalendar", city.calendars[1], icalFiles],
  ["Granicus", city.calendars[0], granicusFiles],
])(
  "any %s file gives events that can be saved and shown, or a plain refusal",
  async (_, calendar, files) => {
    let shown = 0;
    const property = fc.asyncProperty(files, async (file) => {
      const began = Date.now();
      const { events } = await remoteCalendar(
        calendar,
        createGet(async () => new Response(file)),
      )
        .load(window)
        .catch((error) => {
          expect(error).toBeInstanceOf(SourceError);
          return { events: [] };
        });
      expect(Date.now() - began).toBeLessThan(LIMIT_MS);
      expect(events.filter((event) => !eventSchema.safeParse(event).success)).toEqual([]);

      const listed = mergeCalendars([{ calendar, saved: { fetchedAt: "", events } }], zone);
      for (const event of listed.slice(0, 5)) {
        expect(event.start).toBeLessThan(Math.min(window.to, event.over));
        expect(fullWhen(event, NOW, { zone, phoneZone: zone, hour12: true })).not.toMatch(
          /NaN|undefined|-\d/,
        );
        expect(
          textRuns(descriptionOf(event))
            .map(({ text }) => text)
            .join(""),
        ).toBe(event.description);
        shown++;
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 300 });
    expect(shown).toBeGreaterThan(100);
  },
);
