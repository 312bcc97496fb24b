import fc from "fast-check";
import ICAL from "ical.js";

import { DAY_MS, toIso } from "../time/days";
import { expandRule } from "./recurrence";
import { parseRepeatRule } from "./repeatRule";

const expand = (rule: string, start: number, from: number, to: number) =>
  expandRule(parseRepeatRule(rule)!, start, { from, to });

test.each([
  ["FREQ=MONTHLY;BYDAY=2TU", "2020-01-14", "01-12 02-09 03-09"],
  ["FREQ=MONTHLY;BYDAY=-1FR,5SA", "2020-01-31", "01-29 01-30 02-26 03-26"],
  ["FREQ=MONTHLY", "2020-01-31", "01-31 03-31"],
  ["FREQ=MONTHLY;BYMONTHDAY=-1", "2020-01-31", "01-31 02-28 03-31"],
  ["FREQ=MONTHLY;INTERVAL=2", "2026-10-05", "02-05"],
  ["FREQ=MONTHLY;COUNT=14", "2026-01-05", "01-05 02-05"],
  ["FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1,-1;BYMONTH=2", "2020-02-03", "02-01 02-26"],
  ["FREQ=MONTHLY;BYDAY=WE;BYMONTH=11,3,1;BYSETPOS=1", "2026-03-04", "01-06 03-03"],
  ["FREQ=YEARLY", "2024-02-29", ""],
  ["FREQ=YEARLY", "1950-02-14", "02-14"],
  ["FREQ=YEARLY;BYMONTH=1;BYDAY=3MO", "2000-01-17", "01-18"],
  ["FREQ=YEARLY;BYDAY=10MO", "2026-03-09", "03-08"],
  ["FREQ=YEARLY;BYWEEKNO=2", "2026-01-07", "01-13"],
  ["FREQ=YEARLY;BYYEARDAY=32,-306", "2026-02-01", "02-01 03-01"],
  ["FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU", "2027-01-05", "01-05 01-10 01-19 01-24"],
  ["FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU;WKST=SU", "2027-01-05", "01-05 01-17 01-19 01-31"],
  ["FREQ=HOURLY;INTERVAL=12;COUNT=3;BYHOUR=12", "2027-01-05", "01-05 01-06 01-07"],
])("%s from %s gives, in early 2027: %s", (rule, start, expected) => {
  const walls = expand(rule, Date.parse(start), Date.UTC(2027, 0), Date.UTC(2027, 2, 31));
  expect(walls.map((wall) => toIso(wall).slice(5, 10)).join(" ")).toBe(expected);
});

test.each([
  ["FREQ=DAILY;BYHOUR=14,9;BYMINUTE=0,45", "09:45 14:00 14:45"],
  ["FREQ=MINUTELY;INTERVAL=20;COUNT=3", "09:30 09:50 10:10"],
])("%s gives the times %s", (rule, expected) => {
  const start = Date.UTC(2027, 0, 5, 9, 30);
  const walls = expand(rule, start, 0, Date.UTC(2027, 0, 6));
  expect(walls.map((wall) => toIso(wall).slice(11, 16)).join(" ")).toBe(expected);
});

test("the rules that calendars commonly write give what ical.js gives", () => {
  const weekdays = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
  const common = fc.record({
    day: fc.integer({ min: 19_800, max: 20_850 }),
    form: fc.integer({ min: 0, max: 5 }),
    interval: fc.integer({ min: 1, max: 3 }),
    count: fc.option(fc.integer({ min: 1, max: 60 })),
    also: fc.constantFrom(...weekdays),
  });
  const [from, to] = [Date.UTC(2027, 0), Date.UTC(2027, 3)];
  const property = fc.property(common, ({ day, form, interval, count, also }) => {
    const date = new Date(day * DAY_MS + DAY_MS / 2);
    const weekday = weekdays[date.getUTCDay()];
    const pattern = [
      "DAILY",
      "WEEKLY",
      `WEEKLY;BYDAY=${[...new Set([weekday, also])]}`,
      "MONTHLY",
      `MONTHLY;BYDAY=${Math.ceil(date.getUTCDate() / 7)}${weekday}`,
      `YEARLY;BYMONTH=${date.getUTCMonth() + 1};BYDAY=${Math.ceil(date.getUTCDate() / 7)}${weekday}`,
    ][form];
    const rule = `FREQ=${pattern};INTERVAL=${interval}${count ? `;COUNT=${count}` : ""}`;
    const iterator = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromJSDate(date, true));
    const expected = [];
    for (let next = iterator.next(); next && +next.toJSDate() <= to; next = iterator.next()) {
      if (+next.toJSDate() >= from) expected.push(+next.toJSDate());
    }
    expect(expand(rule, +date, from, to)).toEqual(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});
