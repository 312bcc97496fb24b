import { mergeCalendars } from "@/src/data/events/agenda";
import { fixtureCalendar, remoteCalendar } from "@/src/data/events/calendarSource";
import { reminderFor, reminderState, reminderTime } from "@/src/data/events/reminders";
import { createGet } from "@/src/data/network/http";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { calendarSlot } from "@/src/storage/calendars";
import { createDatabase } from "@/src/storage/database";
import { memoryStore } from "@/src/storage/memoryStore";
import { remindersSlot } from "@/src/storage/personal";
import { readSaved } from "@/src/storage/saved";
import city from "@/test/city";
import { icalFile } from "@/test/fakes/calendarFiles";
import { event, NOW } from "@/test/fakes/records";
import { createProviders } from "@/test/fixtures/providers";
import firstRelease from "@/test/fixtures/storage-v1.json";

import { makePlan } from "../notifications/planning";
import { calendarSource } from "./calendarRefresh";

const zone = city.timeZone;
const clock = { zone, phoneZone: zone, hour12: true };
const community = city.calendars[1];

/** A phone that is killed after every step, and the community calendar's site. */
function setUp(records = new Map<string, string>()) {
  const disk = memoryStore(records);
  const written: string[] = [];
  const open = () =>
    createDatabase({
      ...disk,
      multiSet: (pairs) => (written.push(...pairs.map(([key]) => key)), disk.multiSet(pairs)),
    }).open();

  const phone = {
    now: NOW,
    file: "",
    etag: undefined as string | undefined,
    statuses: [] as number[],
    eventWrites: () => written.filter((key) => key === calendarSlot(community).key).length,

    async fetch(_url, { headers }) {
      const { etag } = phone;
      const status = etag && new Headers(headers).get("If-None-Match") === etag ? 304 : 200;
      phone.statuses.push(status);
      return new Response(status === 304 ? null : phone.file, {
        status,
        headers: etag ? { etag } : {},
      });
    },
    job: (background = false) => ({
      city,
      store: open(),
      get: createGet(phone.fetch),
      now: phone.now,
      background,
    }),
    isDue: (background: boolean) =>
      calendarSource(community, remoteCalendar).isDue(phone.job(background)),

    /** Refreshes, then plans. Says whether the calendar was read. */
    async refresh(events?: string[], calendar = community, openCalendar = remoteCalendar) {
      if (events) phone.file = icalFile(events);
      const source = calendarSource(calendar, openCalendar);
      const succeeded = await source.refresh(phone.job()).then(
        () => true,
        () => false,
      );
      await phone.pending();
      return succeeded;
    },
    events: async () => mergeCalendars((await readSaved(open(), city)).calendars, zone),
    titles: async () => (await phone.events()).map(({ title }) => title),
    find: async (id: string) => (await phone.events()).find(({ ids }) => ids.includes(id)),

    async remind(place = 0) {
      const chosen = (await phone.events())[place];
      const reminder = reminderFor(chosen, reminderTime(chosen, phone.now, zone));
      await open().update(remindersSlot, (all) => [...all, reminder]);
      return chosen.id;
    },
    /** When the pending reminders fire, such as "01-12T18:00" on the city's clock. */
    async pending() {
      const plan = await makePlan(open(), await readSaved(open(), city), city, clock, phone.now);
      return plan.notifications
        .filter(({ channel }) => channel === "reminder")
        .map(({ at }) => toIso(at - 5 * HOUR_MS).slice(5, 16));
    },
    status: async () =>
      reminderState((await phone.events())[0], await open().read(remindersSlot), phone.now, zone)
        .status,
  };
  return phone;
}

const entry = (uid: string, start: string, more = "", title = "Board") =>
  `UID:${uid}\nSUMMARY:${title}\nDTSTART:2027${start}00\n${more}`;
const BOARD = entry("a", "0112T1900");
const FAIR = entry("f", "0130T1000", "", "Fair");
const LINK = "URL:https://city.test/board";
const at = (time: string) => Date.parse(`2027-${time}-05:00`);

async function withReminder(events: string[], place = 0) {
  const phone = setUp();
  await phone.refresh([...events, FAIR]);
  return Object.assign(phone, { id: await phone.remind(place) });
}

describe("fetching", () => {
  test("asks conditionally, writes no unchanged events, and reads afresh the next day", async () => {
    const phone = Object.assign(setUp(), { etag: '"1"' });
    await phone.refresh([BOARD, entry("b", "0211T1000", "", "Later")]);
    phone.now = at("01-06T23:30");
    await phone.refresh();
    expect([phone.statuses, phone.eventWrites()]).toEqual([[200, 304], 1]);
    const { calendars } = await readSaved(phone.job().store, city);
    expect(calendars[1].saved.fetchedAt).toBe(toIso(phone.now));

    phone.now = at("01-07T00:00");
    await phone.refresh();
    expect([phone.statuses[2], await phone.titles()]).toEqual([200, ["Board", "Later"]]);
  });

  test("a file that is only restamped and shuffled is not written again; an edited one is", async () => {
    const phone = setUp();
    const described = `${BOARD}DESCRIPTION:<a href="/join">Join</a>`;
    await phone.refresh([described, FAIR]);
    await phone.refresh([`${FAIR}DTSTAMP:20270106T150001Z`, described]);
    expect(phone.eventWrites()).toBe(1);
    await phone.refresh([described.replace("Join", "Watch"), FAIR]);
    expect((await phone.events())[0].description).toBe("Watch");
  });

  test("events that storage has lost are fetched whole at once", async () => {
    const records = new Map<string, string>();
    const phone = Object.assign(setUp(records), { etag: '"1"' });
    await phone.refresh([BOARD]);
    records.delete(calendarSlot(community).key);
    expect(await phone.isDue(true)).toBe(true);
    await phone.refresh();
    expect(await phone.titles()).toEqual(["Board"]);
  });

  test.each([
    ['"1"', true, 25],
    [undefined, false, 25],
    [undefined, true, 180],
  ])(
    "with the validator %s and background %s, it is due after %i minutes",
    async (etag, background, minutes) => {
      const phone = Object.assign(setUp(), { etag });
      await phone.refresh([BOARD]);
      phone.now = NOW + minutes * MINUTE_MS - 1;
      expect(await phone.isDue(background)).toBe(false);
      phone.now += 1;
      expect(await phone.isDue(background)).toBe(true);
    },
  );

  test("with no validator, the background fetches every three hours by day and not at night", async () => {
    const phone = setUp();
    const fetches = [];
    for (; phone.now < at("01-07T08:30"); phone.now += 30 * MINUTE_MS) {
      if (!(await phone.isDue(true))) continue;
      await phone.refresh([BOARD]);
      fetches.push(toIso(phone.now - 5 * HOUR_MS).slice(11, 16));
    }
    expect(fetches).toEqual(["10:00", "13:00", "16:00", "19:00", "05:00", "08:00"]);
  });

  test("a failure leaves the saved events in place", async () => {
    const phone = setUp();
    const refresh = (outcome) =>
      phone.refresh(undefined, community, () => fixtureCalendar(outcome));
    expect(await refresh([event("Fair", "2027-01-10T10:00-05:00")])).toBe(true);
    expect(await refresh(new Error("Down"))).toBe(false);
    expect(await phone.titles()).toEqual(["Fair"]);
  });

  test("long text is cut to what a phone can store, and only when it must be", async () => {
    const phone = setUp();
    const long = (uid: string, more = "") =>
      entry(uid, "0106T1900", `DESCRIPTION:${"word ".repeat(2000)}\n${more}`, uid.repeat(600));
    const lengths = async () => {
      const [{ title, description }] = await phone.events();
      return [title.length, description.length];
    };
    await phone.refresh([long("a"), entry("b", "0107T1900", "RRULE:FREQ=HOURLY;COUNT=400")]);
    expect(await lengths()).toEqual([500, 4000]);
    await phone.refresh([long("a", "RRULE:FREQ=HOURLY;COUNT=400")]);
    expect(await lengths()).toEqual([500, 1000]);
  });
});

describe("a reply with no events", () => {
  test("is a failure until it has lasted a day, and never costs a reminder", async () => {
    const phone = await withReminder([BOARD]);
    phone.now += 2 * DAY_MS;
    expect(await phone.refresh([])).toBe(false);
    phone.now += DAY_MS - 1;
    expect([await phone.refresh(), await phone.pending()]).toEqual([false, ["01-12T18:00"]]);
    phone.now += 1;
    expect([await phone.refresh(), await phone.titles(), await phone.pending()]).toEqual([
      true,
      [],
      [],
    ]);
    await phone.refresh([BOARD]);
    expect(await phone.pending()).toEqual(["01-12T18:00"]);
  });

  test("starts its day again after a good reply", async () => {
    const phone = await withReminder([BOARD]);
    await phone.refresh([]);
    await phone.refresh([BOARD, FAIR]);
    phone.now += DAY_MS;
    expect(await phone.refresh([])).toBe(false);
  });

  test("is an empty calendar when nothing ahead is saved", async () => {
    const phone = setUp();
    expect(await phone.refresh([])).toBe(true);
    await phone.refresh([BOARD]);
    phone.now = at("01-12T21:00");
    expect(await phone.refresh([])).toBe(true);
  });
});

describe("a reminder", () => {
  test("is an hour before, at the start when that is too late, and at 8:00 for all day", async () => {
    const phone = setUp();
    await phone.refresh([entry("s", "0106T1100"), "UID:d\nDTSTART:20270110", BOARD]);
    for (const place of [0, 1, 2]) await phone.remind(place);
    expect(await phone.pending()).toEqual(["01-06T11:00", "01-10T08:00", "01-12T18:00"]);
  });

  test.each([30, 400, -30])("is still set after the clock was %i days out", async (days) => {
    const december = entry("d", "1215T1900", LINK).replace("2027", "2026");
    const phone = await withReminder([entry("a", "0112T1900", LINK), december]);
    phone.now = NOW + days * DAY_MS;
    await phone.refresh();
    phone.now = NOW;
    expect(await phone.pending()).toEqual(["01-12T18:00"]);
    await phone.refresh();
    expect([await phone.pending(), await phone.status()]).toEqual([["01-12T18:00"], "on"]);
  });

  test.each([
    ["its id", entry("a", "0114T2000", "", "Renamed"), "01-14T19:00"],
    ["its title and link", entry("new", "0114T2000", LINK), "01-14T19:00"],
    ["its title and day", entry("new", "0112T2000", "", "BOARD"), "01-12T19:00"],
  ])("and an old link follow a moved event by %s", async (_, moved, time) => {
    const phone = await withReminder([entry("a", "0112T1900", LINK)]);
    for (let round = 0; round < 2; round++) {
      await phone.refresh([moved, FAIR]);
      expect(await phone.pending()).toEqual([time]);
      expect(await phone.find(phone.id)).toMatchObject({ start: at(time) + HOUR_MS });
      phone.now += DAY_MS;
    }
  });

  test("follows an event that was removed and later entered anew", async () => {
    const phone = await withReminder([BOARD]);
    await phone.refresh([FAIR]);
    await phone.refresh([entry("b", "0112T2000"), FAIR]);
    await phone.refresh([entry("c", "0112T2100"), FAIR]);
    expect(await phone.pending()).toEqual(["01-12T20:00"]);
    expect((await phone.find(phone.id)).start).toBe(at("01-12T21:00"));
  });

  test("follows its own occurrence when the whole series changes its hour", async () => {
    const phone = await withReminder([entry("a", "0112T1900", "RRULE:FREQ=WEEKLY")], 1);
    await phone.refresh([entry("a", "0112T2000", "RRULE:FREQ=WEEKLY")]);
    expect(await phone.pending()).toEqual(["01-19T19:00"]);
  });

  const monthly = (more = "") => entry("a", "0112T1900", `${LINK}\nRRULE:FREQ=MONTHLY\n${more}`);
  const own = entry("a", "0112T1900", LINK);
  const later = entry("b", "0119T1900", LINK);
  const sameDay = entry("b", "0112T2100");
  const nextMonth = entry("b", "0212T1900", LINK);

  test.each([
    ["another event with its link", [own], [entry("b", "0114T1900", LINK, "Gala")]],
    ["one of its title and link that was there before", [own, later], [later]],
    ["one of its title and day that was there before", [own, sameDay], [sameDay]],
    ["a further date under a shared link", [own, later], [later, entry("c", "0126T1900", LINK)]],
    ["one of its title on another day, with no link", [BOARD], [entry("b", "0114T1900")]],
    ["next month's, as that comes into view", [own, nextMonth], [nextMonth]],
    ["next month's occurrence", [monthly()], [monthly("EXDATE:20270112T190000")]],
    ["a date added to its series", [monthly()], [monthly("EXDATE:20270112\nRDATE:20270120")]],
  ])("of a cancelled event never moves to %s", async (_, before, after) => {
    const phone = await withReminder(before);
    for (const days of [0, 3]) {
      phone.now += days * DAY_MS;
      await phone.refresh([...after, FAIR]);
      expect([await phone.pending(), await phone.find(phone.id)]).toEqual([[], undefined]);
    }
  });

  test("that has fired moves with its id, but not with a title", async () => {
    for (const [uid, expected] of [
      ["a", ["01-12T20:00"]],
      ["new", []],
    ] as const) {
      const phone = await withReminder([BOARD]);
      phone.now = at("01-12T18:30");
      expect(await phone.status()).toBe("sent");
      await phone.refresh([entry(uid, "0112T2100")]);
      expect([await phone.pending(), await phone.status()]).toEqual([
        expected,
        uid === "a" ? "on" : "off",
      ]);
    }
  });

  test("is done with once its event's time has come", async () => {
    const phone = await withReminder([own]);
    phone.now = at("01-12T21:00");
    await phone.refresh([entry("b", "0119T1900", LINK)]);
    expect(await phone.find(phone.id)).toBeUndefined();
    await phone.refresh([entry("a", "0119T1900", LINK)]);
    expect([await phone.pending(), await phone.status()]).toEqual([[], "off"]);
  });

  test.each([
    ["absent", []],
    ["cancelled", [`${BOARD}STATUS:CANCELLED`]],
    ["called off in its title", [entry("a", "0112T1900", "", "Board – POSTPONED")]],
  ])("is silent while its event is %s, and revives with it", async (_, events) => {
    const phone = await withReminder([BOARD]);
    await phone.refresh([...events, FAIR]);
    expect(await phone.pending()).toEqual([]);
    await phone.job().store.remove([calendarSlot(community).key]);
    expect(await phone.pending()).toEqual([]);
    phone.now = at("01-12T18:30");
    await phone.refresh([BOARD]);
    expect(await phone.pending()).toEqual(["01-12T19:00"]);
  });

  test("stays while its calendar is not at hand, or a duplicate is still listed", async () => {
    const phone = await withReminder([BOARD]);
    await phone.job().store.remove([calendarSlot(community).key]);
    await phone.refresh([FAIR], city.calendars[2]);
    expect(await phone.pending()).toEqual(["01-12T18:00"]);
    await phone.refresh([BOARD], city.calendars[2]);
    await phone.refresh([FAIR]);
    expect(await phone.pending()).toEqual(["01-12T18:00"]);
  });

  test("is forgotten once a hundred later ones have passed", async () => {
    const phone = setUp();
    await phone.refresh([entry("a", "0106T2300", "RRULE:FREQ=HOURLY;COUNT=102")]);
    const reminders = (await phone.events()).map((one) => reminderFor(one, one.start));
    await phone.job().store.write(remindersSlot, reminders);
    phone.now = Date.parse(reminders[100].startAt);
    await phone.pending();
    expect(await phone.job().store.read(remindersSlot)).toEqual(reminders.slice(1));
  });

  test("and the event ids saved by the first release outlast a refresh", async () => {
    const phone = setUp(new Map(Object.entries(firstRelease)));
    const ids = async () => (await phone.events()).map((one) => one.ids);
    const before = await ids();
    phone.fetch = createProviders(0).fetch;
    for (const calendar of city.calendars)
      expect(await phone.refresh(undefined, calendar)).toBe(true);
    expect([await ids(), await phone.pending()]).toEqual([before, ["01-11T18:00"]]);
  });
});
