import { reminderFor, reminderTime } from "@/src/data/events/reminders";
import { ALL_OFF, DEFAULT_SETTINGS } from "@/src/data/settings/settings";
import { DAY_MS, HOUR_MS, toIso } from "@/src/data/time/days";
import { calendarSlot } from "@/src/storage/calendars";
import { remindersSlot, settingsSlot } from "@/src/storage/personal";
import { weatherSlot } from "@/src/storage/weather";
import city from "@/test/city";
import {
  at,
  BOARD,
  community,
  entry,
  FAIR,
  LINK,
  setUpPhone,
  withReminder,
  zone,
} from "@/test/fakes/calendarPhone";
import { forecast, NOW, weatherWith } from "@/test/fakes/records";
import { createProviders } from "@/test/fixtures/providers";
import firstRelease from "@/test/fixtures/storage-v1.json";

describe("a reminder", () => {
  test("is an hour before, at the start when that is too late, and at 8:00 for all day", async () => {
    const phone = setUpPhone();
    await phone.refresh([entry("s", "0106T1100"), "UID:d\nDTSTART:20270110", BOARD]);
    for (const place of [0, 1, 2]) await phone.remind(place);
    expect(await phone.pending()).toEqual(["01-06T11:00", "01-10T08:00", "01-12T18:00"]);
  });

  test("for all day keeps 8:00 on the phone's clock when that changes zone, on the day too", async () => {
    const phone = await withReminder(["UID:d\nDTSTART:20270110"]);
    phone.now = at("01-10T06:00");
    phone.zone = "America/Los_Angeles";
    expect(await phone.pending()).toEqual(["01-10T11:00"]);
  });

  test("cannot be set for an event whose title calls it off", async () => {
    const phone = setUpPhone();
    await phone.refresh([entry("a", "0112T1900", "", "Cancelled: Board")]);
    expect(reminderTime((await phone.events())[0], NOW, zone)).toBeUndefined();
  });

  test("that the system is late with is still wanted, unless its event is called off", async () => {
    const phone = await withReminder([BOARD]);
    const late = { id: `reminder-${phone.id}`, at: at("01-12T18:00"), channel: "reminder" };
    phone.now = at("01-12T18:05");
    expect((await phone.plan()).isStillWanted(late)).toBe(true);
    await phone.refresh([FAIR]);
    expect((await phone.plan()).isStillWanted(late)).toBe(false);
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
  const sharingId = entry("a", "0112T2100");
  const nextMonth = entry("b", "0212T1900", LINK);

  test.each([
    ["another event with its link", [own], [entry("b", "0114T1900", LINK, "Gala")]],
    ["one of its title and link that was there before", [own, later], [later]],
    ["one of its title and day that was there before", [own, sameDay], [sameDay]],
    ["a further date under a shared link", [own, later], [later, entry("c", "0126T1900", LINK)]],
    ["one that replaces two under their link", [own, later], [entry("c", "0126T1900", LINK)]],
    ["a later showing that shared its id", [BOARD, sharingId], [sharingId]],
    ["a later showing, when every id is new", [BOARD, sameDay], [entry("new", "0112T2100")]],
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
      expect(await phone.status()).toBe("elapsed");
      await phone.refresh([entry(uid, "0112T2100")]);
      expect([await phone.pending(), await phone.status()]).toEqual([
        expected,
        uid === "a" ? "on" : "off",
      ]);
    }
  });

  test.each([
    ["returns", BOARD, "elapsed"],
    ["seems to return under a new id", entry("new", "0112T2100"), "off"],
  ])("that has fired does not fire again when its event goes and %s", async (_, event, status) => {
    const phone = await withReminder([BOARD]);
    phone.now = at("01-12T18:30");
    await phone.refresh([FAIR]);
    await phone.refresh([FAIR]);
    await phone.refresh([event, FAIR]);
    expect([await phone.pending(), await phone.status()]).toEqual([[], status]);
  });

  test("is not passed on by title once its event's time has come", async () => {
    for (const time of ["01-12T19:10", "01-12T21:00"]) {
      const phone = await withReminder([own]);
      phone.now = at(time);
      await phone.refresh([entry("b", "0119T1900", LINK)]);
      expect([await phone.pending(), await phone.status()]).toEqual([[], "off"]);
    }
  });

  test("nor by title in another calendar that lists the same event", async () => {
    const phone = setUpPhone();
    const [school, moved] = [city.calendars[2], entry("new", "0112T2100")];
    await phone.refresh([BOARD], school);
    await phone.remind();
    phone.now = at("01-12T18:30");
    await phone.refresh([moved]);
    await phone.refresh([moved], school);
    expect(await phone.pending()).toEqual([]);
  });

  test.each([
    ["listed at 7 AM for an hour", "01-12T10:00", [entry("a", "0112T0700")], "0112", "01-12T18:00"],
    ["listed a week early", "01-12T10:00", [entry("a", "0105T1900")], "0112", "01-12T18:00"],
    ["postponed after its start", "01-12T19:10", [BOARD], "0119", "01-19T18:00"],
    ["called off, and given a date later", "01-14T09:00", [], "0119", "01-19T18:00"],
  ])("is set again for a meeting that was %s", async (_, time, meanwhile, date, expected) => {
    const phone = await withReminder([BOARD]);
    phone.now = at(time);
    await phone.refresh([...meanwhile, FAIR]);
    expect(await phone.pending()).toEqual([]);
    phone.now += HOUR_MS;
    await phone.refresh([entry("a", `${date}T1900`), FAIR]);
    expect([await phone.pending(), await phone.status()]).toEqual([[expected], "on"]);
  });

  test("is too late for an event that has moved into the past", async () => {
    const phone = await withReminder([BOARD]);
    phone.now = at("01-12T10:00");
    await phone.refresh([entry("a", "0112T0930"), FAIR]);
    expect([await phone.pending(), await phone.status()]).toEqual([[], "tooLate"]);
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
    const phone = setUpPhone();
    await phone.refresh([entry("a", "0106T2300", "RRULE:FREQ=HOURLY;COUNT=102")]);
    const reminders = (await phone.events()).map((one) => reminderFor(one, one.start));
    await phone.job().store.write(remindersSlot, reminders);
    phone.now = Date.parse(reminders[100].startAt);
    await phone.pending();
    expect(await phone.job().store.read(remindersSlot)).toEqual(reminders.slice(1));
  });

  test("and the event ids saved by the first release outlast a refresh", async () => {
    const phone = setUpPhone(new Map(Object.entries(firstRelease)));
    const ids = async () => (await phone.events()).map((one) => one.ids);
    const before = await ids();
    phone.fetch = createProviders(0).fetch;
    for (const calendar of city.calendars)
      expect(await phone.refresh(undefined, calendar)).toBe(true);
    expect([await ids(), await phone.pending()]).toEqual([before, ["01-11T18:00"]]);
  });
});

test("the weather alert names freezing rain that only the hours show", async () => {
  const phone = setUpPhone();
  const { store } = phone.job();
  const hourly = ["06", "07"].map((hour) => ({
    time: toIso(at(`01-07T${hour}:00`)),
    tempC: -1,
    precipProb: 90,
    code: 66,
  }));
  const weather = weatherWith([forecast("2027-01-07", { code: 80, precipProb: 90 })]);
  await store.write(weatherSlot(city), { ...weather, hourly });
  await store.write(settingsSlot, {
    ...DEFAULT_SETTINGS,
    notif: { ...ALL_OFF, weatherAlert: true },
  });
  expect((await phone.plan()).notifications[0].body).toMatch(/^Freezing rain/);
});
