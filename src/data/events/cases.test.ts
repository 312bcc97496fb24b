// Small calendars with their right answers, kept beside the corpus: see test/corpus.test.ts.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import city from "@/test/city";
import { icalFile } from "@/test/fakes/calendarFiles";
import { NOW } from "@/test/fakes/records";

import { createGet } from "../network/http";
import { mergeCalendars } from "./agenda";
import { DAYS_KEPT, remoteCalendar } from "./calendarSource";
import { windowAt } from "./event";

const folder = process.env.CORPUS;
const calendar = city.calendars[1];

if (!folder) {
  test.skip("the calendar cases, when CORPUS names its folder", () => undefined);
} else {
  const cases = JSON.parse(readFileSync(join(folder, "../cases/events.json"), "utf8"));

  test.each(cases)("$name", async ({ events: given, starts, ends, includes = [] }) => {
    const file = icalFile(given.map((lines) => lines.join("\n")));
    const source = remoteCalendar(
      calendar,
      createGet(async () => new Response(file)),
    );
    const { events } = await source.load(windowAt(NOW, city.timeZone, DAYS_KEPT));
    const listed = mergeCalendars([{ calendar, saved: { fetchedAt: "", events } }], city.timeZone);

    const found = listed.map(({ startAt }) => startAt);
    expect(found).toEqual(starts ?? expect.arrayContaining(includes));
    if (ends) expect(listed.map(({ endAt }) => endAt ?? null)).toEqual(ends);
  });
}
