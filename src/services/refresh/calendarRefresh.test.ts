import { fixtureCalendar, remoteCalendar } from "@/src/data/events/calendarSource";
import { windowAt } from "@/src/data/events/event";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { calendarSlot } from "@/src/storage/calendars";
import { readSaved } from "@/src/storage/saved";
import city from "@/test/city";
import {
  at,
  BOARD,
  community,
  entry,
  FAIR,
  setUpPhone,
  withReminder,
  zone,
} from "@/test/fakes/calendarPhone";
import { event, NOW } from "@/test/fakes/records";

describe("fetching", () => {
  test("asks conditionally, writes no unchanged events, and reads afresh the next day", async () => {
    const phone = Object.assign(setUpPhone(), { etag: '"1"' });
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
    const phone = setUpPhone();
    const described = `${BOARD}DESCRIPTION:<a href="/join">Join</a>`;
    await phone.refresh([described, FAIR]);
    await phone.refresh([`${FAIR}DTSTAMP:20270106T150001Z`, described]);
    expect(phone.eventWrites()).toBe(1);
    await phone.refresh([described.replace("Join", "Watch"), FAIR]);
    expect((await phone.events())[0].description).toBe("Watch");
  });

  test("events that storage has lost are fetched whole at once", async () => {
    const records = new Map<string, string>();
    const phone = Object.assign(setUpPhone(records), { etag: '"1"' });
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
      const phone = Object.assign(setUpPhone(), { etag });
      await phone.refresh([BOARD]);
      phone.now = NOW + minutes * MINUTE_MS - 1;
      expect(await phone.isDue(background)).toBe(false);
      phone.now += 1;
      expect(await phone.isDue(background)).toBe(true);
    },
  );

  test("with no validator, the background fetches every three hours by day and not at night", async () => {
    const phone = setUpPhone();
    const fetches = [];
    for (; phone.now < at("01-07T08:30"); phone.now += 30 * MINUTE_MS) {
      if (!(await phone.isDue(true))) continue;
      await phone.refresh([BOARD]);
      fetches.push(toIso(phone.now - 5 * HOUR_MS).slice(11, 16));
    }
    expect(fetches).toEqual(["10:00", "13:00", "16:00", "19:00", "05:00", "08:00"]);
  });

  test("a calendar gets 10 seconds of silence and 60 in all", async () => {
    const get = jest.fn().mockRejectedValue(new Error("Down"));
    await expect(remoteCalendar(community, get).load(windowAt(NOW, zone, 35))).rejects.toThrow();
    expect(get.mock.calls[0][1].timeLimit).toEqual({ silenceMs: 10_000, totalMs: 60_000 });
  });

  test("events that share the provider's id get ids of their own", async () => {
    const phone = setUpPhone();
    await phone.refresh([BOARD, entry("a", "0112T2100")]);
    expect(new Set((await phone.events()).map(({ id }) => id)).size).toBe(2);
  });

  test("an event that has passed is remembered for eight days", async () => {
    const phone = setUpPhone();
    await phone.refresh([BOARD, FAIR]);
    const remembered = async (time: string) => {
      phone.now = at(time);
      await phone.refresh();
      return (await phone.job().store.read(calendarSlot(community))).unlisted.length;
    };
    expect([await remembered("01-20T12:00"), await remembered("01-21T12:00")]).toEqual([1, 0]);
  });

  test("a failure leaves the saved events in place", async () => {
    const phone = setUpPhone();
    const refresh = (outcome) =>
      phone.refresh(undefined, community, () => fixtureCalendar(outcome));
    expect(await refresh([event("Fair", "2027-01-10T10:00-05:00")])).toBe(true);
    expect(await refresh(new Error("Down"))).toBe(false);
    expect(await phone.titles()).toEqual(["Fair"]);
  });

  test("long text is cut to what a phone can store, and only when it must be", async () => {
    const phone = setUpPhone();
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

  test("starts its day again when the clock is set back", async () => {
    const phone = await withReminder([BOARD]);
    for (const [days, isBelieved] of [
      [20, false],
      [0, false],
      [1, true],
    ] as const) {
      phone.now = NOW + days * DAY_MS;
      expect(await phone.refresh([])).toBe(isBelieved);
    }
  });

  test("is an empty calendar when nothing ahead is saved", async () => {
    const phone = setUpPhone();
    expect(await phone.refresh([])).toBe(true);
    await phone.refresh([BOARD]);
    phone.now = at("01-12T21:00");
    expect(await phone.refresh([])).toBe(true);
  });
});
