import { mergeCalendars } from "@/src/data/events/agenda";
import { remoteCalendar } from "@/src/data/events/calendarSource";
import { reminderFor, reminderState, reminderTime } from "@/src/data/events/reminders";
import { createGet } from "@/src/data/network/http";
import { HOUR_MS, toIso } from "@/src/data/time/days";
import { makePlan } from "@/src/services/notifications/planning";
import { calendarSource } from "@/src/services/refresh/calendarRefresh";
import { calendarSlot } from "@/src/storage/calendars";
import { createDatabase } from "@/src/storage/database";
import { memoryStore } from "@/src/storage/memoryStore";
import { remindersSlot } from "@/src/storage/personal";
import { readSaved } from "@/src/storage/saved";

import city from "../city";
import { icalFile } from "./calendarFiles";
import { NOW } from "./records";

export const zone = city.timeZone;
export const community = city.calendars[1];

/** A phone that is killed after every step, and the community calendar's site. */
export function setUpPhone(records = new Map<string, string>()) {
  const disk = memoryStore(records);
  const written: string[] = [];
  const open = () =>
    createDatabase({
      ...disk,
      multiSet: (pairs) => (written.push(...pairs.map(([key]) => key)), disk.multiSet(pairs)),
    }).open();

  const phone = {
    now: NOW,
    zone,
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
    plan: async () =>
      makePlan(
        open(),
        await readSaved(open(), city),
        city,
        { zone, phoneZone: phone.zone, hour12: true },
        phone.now,
      ),
    /** When the pending reminders fire, such as "01-12T18:00" on the city's clock. */
    async pending() {
      const plan = await phone.plan();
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

export const entry = (uid: string, start: string, more = "", title = "Board") =>
  `UID:${uid}\nSUMMARY:${title}\nDTSTART:2027${start}00\n${more}`;
export const BOARD = entry("a", "0112T1900");
export const FAIR = entry("f", "0130T1000", "", "Fair");
export const LINK = "URL:https://city.test/board";
export const at = (time: string) => Date.parse(`2027-${time}-05:00`);

export async function withReminder(events: string[], place = 0) {
  const phone = setUpPhone();
  await phone.refresh([...events, FAIR]);
  return Object.assign(phone, { id: await phone.remind(place) });
}
