import { finished, startFreshEachTest } from "@/test/fakes/phone";

import { Platform } from "react-native";

import { mergeCalendars } from "@/src/data/events/agenda";
import type { CityEvent } from "@/src/data/events/event";
import { ALL_OFF } from "@/src/data/settings/settings";
import { HOUR_MS, toIso } from "@/src/data/time/days";
import { settingsSlot } from "@/src/storage/personal";
import { calendarSlot } from "@/src/storage/calendars";
import { weatherSlot } from "@/src/storage/weather";
import { system } from "@/test/fakes/notifications";
import { calendarsWith, event, forecast, NOW, story, weatherWith } from "@/test/fakes/records";

import { city, database } from "../app/environment";
import { openingLink } from "../links/incomingLinks";
import { plannedNotifications, refreshAll, reschedule } from "../refresh/publishing";
import { registerBreakingNews, announceNewestStory } from "./breaking";
import {
  checkPermission,
  permissionRefused,
  setNotification,
  setReminder,
} from "./notificationSettings";
import { localPush } from "./localPush";
import { reconcile } from "./reconcile";
import { scheduler } from "./scheduler";

const settings = () => database.open().read(settingsSlot);
const pendingTimes = () => [...system.pending.values()].map(({ trigger }) => trigger.date);

const notice = (id, at) => ({ id, at, channel: "reminder", title: id, body: "", link: "events" });
const planOf = (notifications) => ({ notifications, isStillWanted: () => false });
const { signal } = new AbortController();

async function saveEvents(...events: CityEvent[]) {
  const calendars = calendarsWith(events);
  await database
    .open()
    .writeMany(calendars.map(({ calendar, saved }) => [calendarSlot(calendar), saved]));
  await finished(reschedule());
  return mergeCalendars(calendars, city.timeZone)[0];
}

startFreshEachTest();
beforeAll(registerBreakingNews);

test("a reminder is pending 60 minutes ahead, survives a failed refresh and follows its event", async () => {
  const fair = await saveEvents(event("Fair", "2027-01-07T19:00-05:00"));
  await finished(setReminder(fair, true));
  await finished(refreshAll(["events"]));
  expect(pendingTimes()).toEqual([fair.start - HOUR_MS]);
  await saveEvents(event("Fair", "2027-01-07T21:00-05:00"));
  expect(pendingTimes()).toEqual([fair.start + HOUR_MS]);
  await saveEvents();
  expect(pendingTimes()).toEqual([]);
});

test("a reminder set under an hour ahead fires at the start, unless it is turned off", async () => {
  const talk = await saveEvents(event("Talk", "2027-01-06T10:30-05:00"));
  await finished(setReminder(talk, true));
  expect(pendingTimes()).toEqual([talk.start]);
  await finished(setReminder(talk, false));
  expect(pendingTimes()).toEqual([]);
});

test("denying permission leaves the toggle off and raises the banner", async () => {
  system.allows = false;
  await finished(setNotification("briefing", true));
  expect([(await settings()).notif, permissionRefused.get(), pendingTimes()]).toEqual([
    ALL_OFF,
    true,
    [],
  ]);
});

test("permission revoked later turns the toggles off on return", async () => {
  await finished(setNotification("briefing", true));
  expect(system.pending.size).toBe(60);
  system.granted = false;
  await finished(checkPermission().then(reschedule));
  expect([(await settings()).notif, permissionRefused.get(), pendingTimes()]).toEqual([
    ALL_OFF,
    true,
    [],
  ]);
});

test("70% tomorrow schedules the 20:00 alert, and 10% cancels it", async () => {
  const predict = (precipProb: number) =>
    database.open().write(weatherSlot(city), weatherWith([forecast("2027-01-07", { precipProb })]));
  await predict(70);
  await finished(setNotification("weatherAlert", true));
  expect(pendingTimes()).toEqual([Date.parse("2027-01-06T20:00-05:00")]);
  await predict(10);
  await finished(reschedule());
  expect(pendingTimes()).toEqual([]);
});

test("an unchanged plan touches nothing", async () => {
  await finished(setNotification("briefing", true));
  const schedule = jest.spyOn(scheduler, "schedule");
  await finished(reschedule());
  expect(schedule).not.toHaveBeenCalled();
});

test("alarms that a force-stop cancelled are set again by the next process", async () => {
  await finished(setNotification("briefing", true));
  system.forceStop();
  let restarted;
  jest.isolateModules(() => (restarted = jest.requireActual("./reconcile")));
  await restarted.reconcile(planOf(plannedNotifications.get()), scheduler, signal);
  expect(system.alarms.size).toBe(60);
});

test("a notification that the system no longer lists is scheduled again", async () => {
  await finished(setNotification("briefing", true));
  await scheduler.clear();
  await finished(reschedule());
  expect(system.alarms.size).toBe(60);
});

test("allowing exact alarms makes the pending ones exact on return", async () => {
  const kinds = () => [...new Set(system.alarms.values())];
  await finished(setNotification("briefing", true));
  expect(kinds()).toEqual([Platform.OS === "android" ? "inexact" : "exact"]);
  system.allowsExactAlarms = true;
  await finished(reschedule());
  expect([kinds(), system.alarms.size]).toEqual([["exact"], 60]);
});

test("one that has moved into the past leaves no alarm behind, and costs the others nothing", async () => {
  await reconcile(planOf([notice("a", NOW + HOUR_MS)]), scheduler, signal);
  await reconcile(planOf([notice("a", NOW - 1), notice("b", NOW + HOUR_MS)]), scheduler, signal);
  expect([...system.alarms.keys()]).toEqual(["b"]);
});

test("new words replace the old, at the same time", async () => {
  const first = notice("a", NOW + HOUR_MS);
  await reconcile(planOf([first]), scheduler, signal);
  await reconcile(planOf([{ ...first, body: "Moved to Room 2" }]), scheduler, signal);
  expect(system.pending.get("a").content.body).toBe("Moved to Room 2");
});

test("one that is overdue but still wanted keeps its alarm", async () => {
  await reconcile(planOf([notice("a", NOW + 1), notice("b", NOW + 1)]), scheduler, signal);
  await reconcile({ notifications: [], isStillWanted: ({ id }) => id === "a" }, scheduler, signal);
  expect([...system.alarms.keys()]).toEqual(["a"]);
});

test("nothing is scheduled once Clear all data has begun", async () => {
  const clearing = new AbortController();
  clearing.abort();
  await reconcile(planOf([notice("a", NOW + HOUR_MS)]), scheduler, clearing.signal);
  expect(system.alarms.size).toBe(0);
});

const arrived = (id, hours, more = {}) => {
  const time = toIso(NOW + hours * HOUR_MS);
  return story(id, { publishedAt: time, arrivedAt: time, ...more });
};

test("Breaking News announces nothing from a first load, or its remainder", async () => {
  await finished(setNotification("breaking", true));
  const loaded = arrived(2, 1, { arrivedAt: undefined });
  await announceNewestStory(database.open(), [], [loaded]);
  await announceNewestStory(database.open(), [story(1)], [loaded, story(1)]);
  expect(system.shown).toEqual([]);
});

test("Breaking News that was turned on while the clock was ahead works once it is right", async () => {
  jest.setSystemTime(NOW + 30 * 24 * HOUR_MS);
  await finished(setNotification("breaking", true));
  jest.setSystemTime(NOW);
  await announceNewestStory(database.open(), [story(1)], [arrived(2, 0), story(1)]);
  expect(system.shown).toHaveLength(1);
});

test("Breaking News passes over a sponsored story, and tells of the news that came with it", async () => {
  const [advert, news, old] = [arrived(3, 2, { sponsored: true }), arrived(2, 1), arrived(1, -1)];
  await finished(setNotification("breaking", true));
  await announceNewestStory(database.open(), [old], [advert, old]);
  expect(system.shown).toEqual([]);
  await announceNewestStory(database.open(), [old], [advert, news, old]);
  expect(system.shown.map(({ content }) => content.body)).toEqual([news.title]);
});

test("Breaking News shows each story once, opens it on a tap, and erases its token when off", async () => {
  const send = (articleId: string) => localPush.emit({ articleId, title: `Story ${articleId}` });
  await finished(setNotification("breaking", true));
  for (const id of ["1", "1", "2", "1"]) await send(id);
  expect(system.shown.map(({ content }) => content.body)).toEqual(["Story 1", "Story 2"]);
  system.tap(system.shown[1]);
  expect(await openingLink()).toBe("localnews://story/2");
  expect(scheduler.lastTap()).toBeUndefined();
  await finished(setNotification("breaking", false));
  await send("3");
  expect([system.shown.length, (await settings()).pushToken]).toEqual([2, undefined]);
});

test("Breaking News remembers the last story and the 50 before it", async () => {
  const send = (number) => localPush.emit({ articleId: `${number}`, title: `Story ${number}` });
  await finished(setNotification("breaking", true));
  for (let number = 0; number <= 51; number++) await send(number);
  await send(1);
  await send(0);
  expect(system.shown.slice(52).map(({ content }) => content.body)).toEqual(["Story 0"]);
});
