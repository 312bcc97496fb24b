import { icalFile } from "@/test/fakes/calendarFiles";
import { NOW } from "@/test/fakes/records";

import { CALENDAR_KINDS } from "./calendarSource";
import { windowAt } from "./event";
import { readIcal } from "./ical";
import { NoEventsError } from "./occurrence";

const window = windowAt(NOW, "America/New_York", 35);
const URL = "https://city.test/calendar";
const OTHER = "UID:other\nDTSTART:20270120";

const read = (events: string[], head = "", onProblem?: (message: string) => void) =>
  readIcal(icalFile(events, head), URL, window, onProblem);

/** "01-10T15:00" in UTC, or "01-10" for all day. */
const short = (time?: string) => time?.slice(5, 16);
const starts = async (events: string[], head?: string) =>
  (await read(events, head)).map(({ startAt }) => short(startAt)).sort();

const zone = (id: string, standardRule: string, daylightRule: string) =>
  `BEGIN:VTIMEZONE\nTZID:${id}
BEGIN:STANDARD\nDTSTART:16010101T020000\nTZOFFSETTO:+0100\nRRULE:${standardRule}\nEND:STANDARD
BEGIN:DAYLIGHT\nDTSTART:16010101T010000\nTZOFFSETTO:+0200\nRRULE:${daylightRule}\nEND:DAYLIGHT
END:VTIMEZONE`;
const OCTOBER = "FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU";

describe("zones", () => {
  test.each([
    ["the city's for a floating time", "", ":20270110T100000", "01-10T15:00"],
    ["the file's", "X-WR-TIMEZONE:America/Chicago", ":20270110T100000", "01-10T16:00"],
    ["a Windows name", "", ";TZID=Pacific Standard Time:20270110T100000", "01-10T18:00"],
    ["an Outlook name", "", ';TZID="(UTC-06:00) Central Time":20270110T100000', "01-10T16:00"],
    ["that name unquoted", "", ";TZID=(UTC-06:00) Central Time:20270110T100000", "01-10T16:00"],
    ["an offset", "", ":2027-01-10T10:00:00-03:00", "01-10T13:00"],
    [
      "the IANA zone, whatever the file says of it",
      zone("America/Denver", OCTOBER, OCTOBER),
      ";TZID=America/Denver:20270110T100000",
      "01-10T17:00",
    ],
  ])("reads %s", async (_name, head, start, expected) => {
    expect(await starts([`DTSTART${start}`], head)).toEqual([expected]);
  });

  test("a zone of the file's own changes its clock by its rules", async () => {
    const head = zone("Custom", OCTOBER, "FREQ=YEARLY;BYMONTH=1;BYDAY=3SU");
    const series = "DTSTART;TZID=Custom:20270116T100000\nRRULE:FREQ=DAILY;COUNT=2";
    expect(await starts([series], head)).toEqual(["01-16T09:00", "01-17T08:00"]);
  });

  test.each([
    "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=SECONDLY",
    "FREQ=YEARLY;BYDAY=MO,TU,WE,TH,FR,SA,SU",
    "FREQ=YEARLY;BYMONTH=1;INTERVAL=999999999",
    "FREQ=YEARLY;BYMONTH=12;BYDAY=1SU;UNTIL=20101231T000000Z",
  ])("summer time by %s does not apply, and costs no event", async (rule) => {
    const head = zone("Custom", OCTOBER, rule);
    expect(await starts(["DTSTART;TZID=Custom:20270110T100000"], head)).toEqual(["01-10T09:00"]);
  });
});

describe("a series", () => {
  test.each([
    ["begun long ago", "DTSTART:19600115\nRRULE:FREQ=MONTHLY", ["01-15"]],
    ["begun on a 29th", "DTSTART:19900129\nRRULE:FREQ=MONTHLY", ["01-29"]],
    ["on the last day kept", "DTSTART:20270210\nRRULE:FREQ=DAILY", ["02-10"]],
    ["under way since last week", "DTSTART:20261228\nDTEND:20270110\nRRULE:FREQ=YEARLY", ["12-28"]],
    ["with a huge interval", "DTSTART:20270112\nRRULE:FREQ=WEEKLY;INTERVAL=999999999", ["01-12"]],
    ["with a sloppy rule", "DTSTART:20270203\nRRULE:freq=weekly; interval=0;", ["02-03", "02-10"]],
    ["with an unreadable rule", "DTSTART:20270112\nRRULE:FREQ=OFTEN", ["01-12"]],
    [
      "with a midnight for an exception",
      "DTSTART:20270110\nRRULE:FREQ=DAILY;COUNT=2\nEXDATE;TZID=Europe/Paris:20270110T000000",
      ["01-11"],
    ],
    [
      "with a date for an exception",
      "DTSTART:20270110T100000\nRRULE:FREQ=DAILY;COUNT=2\nEXDATE:20270110",
      ["01-11T15:00"],
    ],
    [
      "with an exception in another zone",
      "DTSTART:20270110T220000\nRRULE:FREQ=DAILY;COUNT=2\nEXDATE:20270111T030000Z",
      ["01-12T03:00"],
    ],
    [
      "with added dates",
      "DTSTART:20260110T100000\nRDATE:20270111,20270112T160000Z/PT1H\nRDATE:20270111T100000",
      ["01-11T15:00", "01-12T16:00"],
    ],
    [
      "until a UTC midnight",
      "DTSTART:20270119\nRRULE:FREQ=DAILY;UNTIL=20270120T000000Z",
      ["01-19", "01-20"],
    ],
    [
      "until the city's last second",
      "DTSTART:20270119\nRRULE:FREQ=DAILY;UNTIL=20270121T045959Z",
      ["01-19", "01-20"],
    ],
    [
      "until a date",
      "DTSTART:20270119T180000\nRRULE:FREQ=DAILY;UNTIL=20270120",
      ["01-19T23:00", "01-20T23:00"],
    ],
    [
      "until a moment",
      "DTSTART:20270119T180000\nRRULE:FREQ=DAILY;UNTIL=20270120T225959Z",
      ["01-19T23:00"],
    ],
  ])("%s", async (_name, lines, expected) => {
    expect(await starts([lines])).toEqual(expected);
  });

  const BOARD = "UID:a\nSUMMARY:Board\nDTSTART:20270107T180000\nRRULE:FREQ=WEEKLY;COUNT=4";
  const change = (from: string, lines: string, range = "") =>
    `UID:a\nRECURRENCE-ID${range}:${from}T180000\n${lines}`;
  const onward = (from: string, lines: string) => change(from, lines, ";RANGE=THISANDFUTURE");

  test("gives way to its revision, wherever that comes in the file", async () => {
    const revised = "UID:a\nSEQUENCE:10\nDTSTART:20270108T090000\nRRULE:FREQ=DAILY;COUNT=1";
    const first = `${BOARD}\nSEQUENCE:9`;
    expect(await starts([first, revised])).toEqual(["01-08T14:00"]);
    expect(await starts([revised, first])).toEqual(["01-08T14:00"]);
    expect(await starts([first, `${revised}\nSTATUS:CANCELLED`])).toEqual([]);
  });

  test("takes the latest change to an occurrence, and loses a cancelled one", async () => {
    const events = [
      change("20270114", "SEQUENCE:2\nDTSTART:20270116T100000"),
      change("20270114", "SEQUENCE:1\nDTSTART:20270115T100000"),
      change("20270121", "STATUS:CANCELLED"),
      change("20270128", "DTSTART:20280101T100000"),
      BOARD,
    ];
    expect(await starts(events)).toEqual(["01-07T23:00", "01-16T15:00"]);
  });

  test("moves from one occurrence onward, and every occurrence keeps its key", async () => {
    const moved = onward("20270114", "SUMMARY:New\nDTSTART:20270115T170000\nDURATION:PT1H");
    const exception = change("20270121", "SUMMARY:Once\nDTSTART:20270123T100000");
    const after = (await read([BOARD, moved, exception])).sort((a, b) => (a.key < b.key ? -1 : 1));
    expect(after.map(({ key }) => key)).toEqual((await read([BOARD])).map(({ key }) => key));
    expect(after.map(({ title, startAt, endAt }) => [title, short(startAt), short(endAt)])).toEqual(
      [
        ["Board", "01-07T23:00", undefined],
        ["New", "01-15T22:00", "01-15T23:00"],
        ["Once", "01-23T15:00", undefined],
        ["New", "01-29T22:00", "01-29T23:00"],
      ],
    );
  });

  test("is cancelled from one occurrence onward, or moved into view", async () => {
    expect(await starts([BOARD, onward("20270114", "STATUS:CANCELLED")])).toEqual(["01-07T23:00"]);
    const old = BOARD.replace("20270107", "20261001");
    const events = [old, onward("20261015", "DTSTART:20270114T180000")];
    expect(await starts(events)).toEqual(["01-14T23:00", "01-21T23:00"]);
  });

  test("kept east of UTC reads both ways of writing its last day", async () => {
    for (const until of ["20270120T235959Z", "20270119T230000Z"]) {
      const series = `DTSTART:20270119\nRRULE:FREQ=DAILY;UNTIL=${until}`;
      expect(await starts([series], "X-WR-TIMEZONE:Europe/Berlin")).toEqual(["01-19", "01-20"]);
    }
  });

  test("of one date, with no rule, is still replaced by its change", async () => {
    const events = [
      "UID:a\nDTSTART:20270114T180000",
      change("20270114", "DTSTART:20270115T180000"),
    ];
    expect(await starts(events)).toEqual(["01-15T23:00"]);
  });

  test("has the keys that saved reminders and links were made from", async () => {
    const events = [BOARD.replace("4", "1"), "UID:b\nDTSTART:20270110\nRDATE:20270110", OTHER];
    expect((await read(events)).map(({ key, recurring }) => [key, recurring])).toEqual([
      ["a t1799362800000", true],
      ["b d20828", true],
      ["other", undefined],
    ]);
  });
});

describe("an event", () => {
  test.each([
    ["DTSTART:20270110", "01-11"],
    ["DTSTART:20270110\nDURATION:P1W", "01-17"],
    ["DTSTART:20270110T100000\nDURATION:P1DT1H30M", "01-11T16:30"],
    ["DTSTART:20261201T100000\nDURATION:P40D", "01-10T15:00"],
    ["DTSTART:20261031T100000\nDURATION:P70D", "01-09T15:00"],
    ["DTSTART:20200110T100000\nDTEND:20270110T100000", "01-10T15:00"],
    ["DTSTART:20270110T100000\nDTEND:20270110T090000", undefined],
    ["DTSTART:20270110T100000\nDTEND:later", undefined],
    ["DTSTART:20270110T100000\nDURATION:P99999999999D", undefined],
    ["DTSTART:20270110T100000\nBEGIN:VALARM\nDURATION:PT5M\nEND:VALARM", undefined],
  ])("with %j ends at %s", async (lines, end) => {
    expect((await read([lines])).map(({ endAt }) => short(endAt))).toEqual([end]);
  });

  test("stays beside a different one with its UID, and goes when cancelled", async () => {
    const events = ["20270109", "20270110\nSEQUENCE:3", "20270111\nSTATUS:Cancelled"];
    expect(await starts(events.map((rest) => `UID:a\nDTSTART:${rest}`))).toEqual([
      "01-09",
      "01-10",
    ]);
  });

  const FIRST = "SUMMARY:Board\nDTSTART:20270110\nSEQUENCE:1";
  const copy = (sequence: number, more: string) =>
    `DTSTART:20270110\nSEQUENCE:${sequence}\n${more}`;

  test.each([
    ["a cancelled copy", [FIRST, copy(2, "STATUS:CANCELLED")], []],
    ["one that comes first in the file", [copy(2, "STATUS:CANCELLED"), FIRST], []],
    ["one with the same number", [FIRST, copy(1, "STATUS:CANCELLED")], []],
    ["one with no start", [FIRST, "SEQUENCE:1\nSTATUS:CANCELLED"], []],
    [
      "its series' cancellation",
      [`${FIRST}\nRRULE:FREQ=DAILY`, "SEQUENCE:2\nSTATUS:CANCELLED"],
      [],
    ],
    ["a new title", [FIRST, copy(1, "SUMMARY:Postponed: Board")], ["Postponed: Board"]],
    ["an older cancellation", [FIRST, copy(0, "STATUS:CANCELLED")], ["Board"]],
    ["an older one with no start", [FIRST, "STATUS:CANCELLED"], ["Board"]],
    ["a cancellation that is taken back", [copy(1, "STATUS:CANCELLED"), FIRST], ["Board"]],
    ["another event at its time", [FIRST, copy(1, "SUMMARY:Choir")], ["Board", "Choir"]],
  ])("that shares its UID with %s leaves %j", async (_, events, titles) => {
    const found = await read(events.map((lines) => `UID:a\n${lines}`));
    expect(found.map(({ title }) => title)).toEqual(titles);
  });

  test.each(["\r\n ", "\n\t"])("is whole wherever %j folds its bytes", async (fold) => {
    const title = "Mayor’s café ¿🎉";
    const [head, tail] = icalFile(["UID:a\nDTSTART:20270110\nSUMMARY:@"]).split("@");
    const bytes = [...Buffer.from(title)].flatMap((byte) => [byte, ...Buffer.from(fold)]);
    const file = Buffer.concat([Buffer.from(head), Buffer.from(bytes), Buffer.from(tail)]);
    const text = await CALENDAR_KINDS.ical.decode({ bytes: file });
    expect(await readIcal(text, URL, window)).toMatchObject([{ title }]);
  });

  test("has plain text, with its links beside it", async () => {
    const lines = [
      "DTSTART:20270110",
      "SUMMARY:Tea \\- and\n  cake &amp\\; jam",
      'LOCATION: - <a href="/map">Hall</a>\\, 1 Elm St',
      'DESCRIPTION;ALTREP="cid:1":Free\\\\, 6\\\\-8.<br><a href="https://meet.test/1">Join</a>',
    ];
    expect(await read([lines.join("\n")])).toMatchObject([
      {
        title: "Tea - and cake & jam",
        location: "Hall, 1 Elm St",
        locationLinks: [{ start: 0, end: 4, url: "https://city.test/map" }],
        description: "Free, 6-8.\nJoin",
        descriptionLinks: [{ start: 11, end: 15, url: "https://meet.test/1" }],
      },
    ]);
  });

  test("takes a description that is only an address for its page", async () => {
    const lines = "DTSTART:20270110\nDESCRIPTION: https://city.test/7\nURL:/feed";
    expect(await read([lines])).toMatchObject([{ description: "", url: "https://city.test/7" }]);
  });
});

describe("limits", () => {
  const dates = Array.from(
    { length: 501 },
    (_, n) => `2027011${n % 10}T10${10 + (n % 49)}${10 + (n % 11)}`,
  );

  test.each([
    ["DTSTART:soon", "no readable start"],
    ["DTSTART:20270230", "no readable start"],
    ["DTSTART:20270110T100000\nRRULE:FREQ=SECONDLY", "more than 500 times"],
    [`DTSTART:20270110T100000\nRDATE:${dates}`, "more than 500 times"],
    ["DTSTART:19700110T100000\nRRULE:FREQ=MINUTELY;COUNT=99999999", "too long to follow"],
  ])("entry %# alone is skipped, and named", async (lines, cause) => {
    const onProblem = jest.fn();
    expect(await read([`SUMMARY:Odd\n${lines}`, OTHER], "", onProblem)).toHaveLength(1);
    expect(onProblem.mock.calls).toEqual([[expect.stringMatching(`"Odd".*${cause}`)]]);
  });

  test.each(["DAILY", "WEEKLY", "MONTHLY", "YEARLY"])(
    "a %s 30 February never comes",
    async (how) => {
      const never = `DTSTART:20200110\nRRULE:FREQ=${how};BYMONTH=2;BYMONTHDAY=30`;
      expect(await starts([never, OTHER])).toEqual(["01-20"]);
    },
  );

  test("too many events are refused before the remaining series are followed", async () => {
    const daily = Array.from(
      { length: 139 },
      (_, n) => `UID:${n}\nDTSTART:20200101\nRRULE:FREQ=DAILY`,
    );
    const endless = "UID:last\nDTSTART:20270110T100000\nRRULE:FREQ=SECONDLY";
    const onProblem = jest.fn();
    await expect(read([...daily, endless], "", onProblem)).rejects.toThrow("more than 5000 events");
    expect(onProblem).not.toHaveBeenCalled();
    expect(await read(daily.slice(1))).toHaveLength(138 * 36);
  });

  test("a file with no readable event is told from one with none ahead", async () => {
    for (const text of ["", icalFile([]), icalFile(["DTSTART:soon"])]) {
      await expect(readIcal(text, URL, window)).rejects.toThrow(NoEventsError);
    }
    expect(await read(["DTSTART:20200110"])).toEqual([]);
  });

  test.each([
    ["<html>Sign in</html>", "not iCalendar"],
    [icalFile([OTHER, OTHER]).slice(0, -30), "cut off"],
  ])("reply %# is refused", (text, cause) =>
    expect(readIcal(text, URL, window)).rejects.toThrow(cause),
  );
});
