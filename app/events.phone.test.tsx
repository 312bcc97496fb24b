import { finished, startFreshEachTest, wait } from "@/test/fakes/phone";

import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";

import { queryClient } from "@/src/hooks/queryClient";
import { permissionRefused } from "@/src/services/notifications/notificationSettings";
import { openURL } from "@/src/services/platform/openUrl";
import { refreshAll } from "@/src/services/refresh/publishing";
import { granicusFile, icalFile } from "@/test/fakes/calendarFiles";
import { system } from "@/test/fakes/notifications";

import { linking } from "./linking";
import { Navigation } from "./navigators";

jest.mock("react-native/Libraries/Settings/Settings", () => ({ default: {} }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("@/src/services/platform/openUrl", () => ({ openURL: jest.fn(async () => true) }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const entry = (title: string, start: string, more = "") =>
  `UID:${title}${start}\nSUMMARY:${title}\nDTSTART:2027${start}00\n${more}`;
const PAST = entry("Past", "0101T1000");

/** What each calendar's site answers. One with no file fails. */
let files: Record<string, string | undefined>;
let linkListeners: ((event: { url: string }) => void)[];

const settle = async () => {
  for (let round = 0; round < 3; round++) await act(() => wait(200));
};
const setTime = (time: string) => jest.setSystemTime(Date.parse(`2027-${time}-05:00`));
const shown = (text: string | RegExp) => screen.queryByText(text) !== null;
const remindMe = () => screen.getByLabelText("Remind Me");

async function refresh(changes: typeof files = {}) {
  Object.assign(files, changes);
  await act(() => finished(refreshAll(["events"])));
  await settle();
}

async function open(path: string, changes: typeof files) {
  await refresh(changes);
  render(
    <QueryClientProvider client={queryClient}>
      <Navigation linking={linking} />
    </QueryClientProvider>,
  );
  await settle();
  await follow(path);
}

async function follow(path: string) {
  act(() => linkListeners.at(-1)({ url: `localnews://${path}` }));
  await settle();
}

async function press(text: string | RegExp) {
  fireEvent.press(screen.getAllByText(text)[0]);
  await settle();
}

async function toggleReminder(on: boolean) {
  fireEvent(remindMe(), "valueChange", on);
  await settle();
}

async function passTimeTo(time: string) {
  setTime(time);
  await act(() => wait(60_000));
}

startFreshEachTest();
beforeEach(() => {
  files = {
    government: granicusFile(["Council (01/11/2027 7:00 PM)", "Zoning (01/19/2027 7:00 PM)"]),
    community: icalFile([PAST]),
    school: icalFile([PAST]),
  };
  globalThis.fetch = async (url: string) => {
    const file = files[/(\w+)\.\w+$/.exec(url)?.[1]];
    return new Response(file, { status: file ? 200 : 500 });
  };
  AppState.currentState = "active";
  permissionRefused.set(false);
  linkListeners = [];
  jest.spyOn(Linking, "addEventListener").mockImplementation((_type, listener) => {
    linkListeners.push(listener);
    return { remove: jest.fn() };
  });
});
afterEach(() => queryClient.clear());

test("a widget's link shows its events whatever the tab was left on, each time", async () => {
  await open("events", { community: icalFile([entry("Fair", "0107T1000")]) });
  for (let round = 0; round < 2; round++) {
    await press("Community");
    await press("Today");
    expect(shown("No events in this range")).toBe(true);
    await follow("events?source=government");
    expect(["Council", "Fair", "Zoning", "Upcoming"].filter(shown)).toEqual(["Council"]);
  }
  await follow("events?source=government&range=upcoming");
  expect(["Council", "Zoning", "Upcoming"].every(shown)).toBe(true);
  await refresh({ government: granicusFile(["Council (01/04/2027 7:00 PM)"]) });
  expect(shown("No events in this range")).toBe(true);
  await follow("events");
  expect(["Council", "Fair", "Zoning"].filter(shown)).toEqual(["Fair"]);
});

test("late in the evening, finished events come last, and one with no end has only started", async () => {
  setTime("01-06T21:30");
  const events = [
    entry("Talk", "0106T1800", "DURATION:PT2H"),
    entry("Dance", "0106T2100", "DURATION:PT4H"),
    entry("Board", "0106T1830"),
  ];
  await open("events?range=today", { community: icalFile(events) });
  const cards = screen.getAllByLabelText(/^(Talk|Dance|Board)\./);
  expect(cards.map(({ props }) => props.accessibilityLabel.replace(/\s/g, " "))).toEqual([
    "Board. Started 6:30 PM. Community",
    "Dance. 9:00 PM – 1:00 AM. Community",
    "Talk. Ended · 6:00 PM – 8:00 PM. Community",
  ]);
});

test("a calendar that never loaded is told from one that is out of date", async () => {
  await open("events", { school: undefined });
  expect(shown("Could not load Schools – its events are missing")).toBe(true);
  await press("Community");
  expect(["Events could not be loaded", "No events in this range"].map(shown)).toEqual([
    true,
    false,
  ]);
  files.school = icalFile([PAST]);
  await press("Retry");
  expect(shown("No events in this range")).toBe(true);
  await refresh({ school: undefined });
  expect(shown("Could not update Schools – showing saved events")).toBe(true);
  await press("Government");
  expect(shown(/Could not/)).toBe(false);
});

test("an event in two calendars shows both, and its links open", async () => {
  const more = 'DESCRIPTION:<a href="https://meet.test/1">Join</a>\nLOCATION:www.city.test/hall';
  await open("events", { school: icalFile([entry("Council", "0111T1900", more)]) });
  await press("Government, School · city.test");
  expect(shown("Government · City Hall School · Schools")).toBe(true);
  for (const link of screen.getAllByRole("link")) fireEvent.press(link);
  expect(openURL.mock.calls).toEqual([["https://www.city.test/hall"], ["https://meet.test/1"]]);
  const order = screen.getAllByText(/^(Details|Remind Me)$/).map(({ children }) => children[0]);
  expect(order).toEqual(["Remind Me", "Details"]);
});

test("Remind Me says whether it is off, refused, or on, and never that it was sent", async () => {
  await open("events", { community: icalFile([entry("Fair", "0107T1700")]) });
  await press("Fair");
  expect(shown("Off. Turn on to be reminded tomorrow at 4:00 PM")).toBe(true);
  system.allows = false;
  await toggleReminder(true);
  expect(shown("No reminder can be sent until notifications are allowed")).toBe(true);
  expect(system.pending.size).toBe(0);
  system.allows = system.granted = true;
  await toggleReminder(true);
  expect(shown("On. You will be reminded tomorrow at 4:00 PM")).toBe(true);
  await passTimeTo("01-07T16:10");
  expect(
    shown("The reminder’s time has passed. Turn on to be reminded when it starts, at 5:00 PM"),
  ).toBe(true);
  await toggleReminder(true);
  expect(shown("On. You will be reminded when it starts, at 5:00 PM")).toBe(true);
});

test.each([
  ["DURATION:PT1H", "Ended · 5:00 PM – 6:00 PM", "This event is over"],
  ["", "Started 5:00 PM", "This event has already started"],
])("65 minutes into an event with a reminder and %j, its screen says %s", async (end, ...words) => {
  await open("events", { community: icalFile([entry("Fair", "0106T1700", end)]) });
  await press("Fair");
  await toggleReminder(true);
  await passTimeTo("01-06T18:04");
  expect([`Wednesday, January 6 ${words[0]}`, words[1]].map(shown)).toEqual([true, true]);
  expect(shown(/sent/)).toBe(false);
});

test.each([
  ["Talk", "0106T1030", "Off. Turn on to be reminded when it starts, at 10:30 AM"],
  ["Talk", "0106T0930", "This event has already started"],
  ["Cancelled: Talk", "0107T1000", "This event is cancelled or postponed"],
])("Remind Me for %s at %s says: %s", async (title, start, words) => {
  await open("events", { community: icalFile([entry(title, start)]) });
  await press(title);
  expect(shown(words)).toBe(true);
  const { disabled, enabled } = remindMe().props;
  expect(disabled || enabled === false).toBe(!words.startsWith("Off"));
});

test("an open event follows its move, and is no longer listed once past, though another calendar fails", async () => {
  await open("events", { community: icalFile([entry("Fair", "0107T1700")]), school: undefined });
  await press("Fair");
  await refresh({ community: icalFile([entry("Fair", "0107T1800")]) });
  expect(shown(/Thursday, January 7\s6:00/)).toBe(true);
  setTime("01-08T09:00");
  await refresh();
  expect(shown("This event is no longer listed")).toBe(true);
});

test("an unknown event offers Retry only while a calendar has never loaded, or none answers", async () => {
  await open("event/unknown", { school: undefined });
  files.school = icalFile([PAST]);
  await press("Retry");
  await refresh({ school: undefined });
  expect(shown("This event is no longer listed")).toBe(true);
  await refresh({ government: undefined, community: undefined });
  expect(["Events could not be loaded", "Retry"].every(shown)).toBe(true);
});
