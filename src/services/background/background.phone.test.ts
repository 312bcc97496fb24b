import { finished, saveStories, stalledFetch, startFreshEachTest, wait } from "@/test/fakes/phone";

import AsyncStorage from "@react-native-async-storage/async-storage";
import * as BackgroundFetch from "expo-background-fetch";
import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { NATIVE_NAMES } from "@/src/widgets/kinds";
import { system } from "@/test/fakes/notifications";
import { NOW, story } from "@/test/fakes/records";
import { engine } from "@/test/fakes/speech";
import { player } from "@/test/fakes/trackPlayer";
import { launcher } from "@/test/fakes/widgets";

import { clearAllData } from "../app/clearAllData";
import { listenToLatest } from "../listening/listening";
import { registerBreakingNews } from "../notifications/breaking";
import { setNotification } from "../notifications/notificationSettings";
import { refreshAll } from "../refresh/publishing";
import { refreshInBackground } from "./backgroundRefresh";
import { defineFetchTask, scheduleFetchTask } from "./fetchTask";
import { registerWidgetTask } from "./widgetTask";

jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => false,
}));
jest.mock("expo-background-fetch", () => ({
  BackgroundFetchResult: { NewData: 2, Failed: 3 },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const post = (id: number, at: number) => ({
  id,
  date_gmt: toIso(at).slice(0, 19),
  modified_gmt: toIso(at).slice(0, 19),
  link: `https://city.test/${id}`,
  title: { rendered: `Headline ${id}` },
  excerpt: { rendered: "" },
  content: { rendered: `<p>The text of story ${id}.</p>` },
});

/** A newsroom with these posts and no ranking. Every other source is down. */
function serve(posts: ReturnType<typeof post>[], delay = 0): void {
  globalThis.fetch = async (url) => {
    await new Promise((resolve) => setTimeout(resolve, delay));
    const route = /wp\/v2\/(posts|categories)/.exec(String(url))?.[1];
    const ok = route !== undefined;
    const parts = [new TextEncoder().encode(JSON.stringify(route === "posts" ? posts : []))];
    const read = async () => ({ done: parts.length === 0, value: parts.pop() });
    const body = { getReader: () => ({ read }) };
    return { ok, status: ok ? 200 : 404, headers: new Map(), body } as unknown as Response;
  };
}

async function stallEverything(): Promise<void> {
  globalThis.fetch = stalledFetch;
  await saveStories([story(1, { imageUrl: "https://city.test/1.jpg" })]);
}

const old = post(1, NOW - HOUR_MS);
const onWidgets = () => [...launcher.faces.values()].join();

const runTask = (): Promise<unknown> => jest.mocked(defineTask).mock.calls[0][1]({} as never);

/** What the system calls when no screen is mounted. */
const wake = (): Promise<unknown> =>
  Platform.OS === "ios"
    ? runTask()
    : launcher.handler!({
        widgetAction: "WIDGET_UPDATE",
        widgetInfo: { widgetName: NATIVE_NAMES.latest },
      });

startFreshEachTest();
afterEach(() => void (AppState.currentState = "background"));
beforeAll(() =>
  [defineFetchTask, registerWidgetTask, registerBreakingNews].forEach((start) => start()),
);

test("the task runs every 30 minutes: by background fetch on iOS, by WorkManager on Android", async () => {
  await scheduleFetchTask();
  const [name] = jest.mocked(defineTask).mock.calls[0];
  const registered = [BackgroundFetch, BackgroundTask].map(
    ({ registerTaskAsync }) => jest.mocked(registerTaskAsync).mock.calls,
  );
  expect(registered).toEqual(
    Platform.OS === "ios"
      ? [[[name, { minimumInterval: 1800 }]], []]
      : [[], [[name, { minimumInterval: 30 }]]],
  );
  serve([old]);
  expect(await finished(runTask())).toBe(
    Platform.OS === "ios"
      ? BackgroundFetch.BackgroundFetchResult.NewData
      : BackgroundTask.BackgroundTaskResult.Success,
  );
  expect(onWidgets()).toContain("Headline 1");
});

test("a wake with no screen fetches the news and publishes the widgets", async () => {
  serve([old]);
  await finished(wake());
  expect(launcher.faces.get(NATIVE_NAMES.latest)).toContain("Headline 1");
});

test.each([
  ["every source and picture stalls", stallEverything],
  ["every request takes 9 seconds", () => serve([old], 9000)],
])("a wake ends inside 30 seconds when %s", async (_, slowDown) => {
  await slowDown();
  await finished(wake());
  expect(Date.now() - NOW).toBeLessThan(30_000);
  expect(launcher.faces.get(NATIVE_NAMES.latest)).toMatch(/(Story|Headline) 1/);
});

test.each(["before", "after"])(
  "news that comes %s the resident leaves is published, though a calendar hangs",
  async (order) => {
    await finished(setNotification("briefing", true));
    serve([old]);
    const newsroom = globalThis.fetch;
    globalThis.fetch = (url) => (String(url).includes(".ics") ? stalledFetch() : newsroom(url));
    const listen = jest.mocked(AppState.addEventListener);
    listen.mockClear();
    AppState.currentState = "active";
    const refreshing = refreshAll();
    if (order === "before") await wait(1000);
    AppState.currentState = "background";
    for (const [, listener] of listen.mock.calls) listener("background");
    // In steps, since publishing yields through a queue that the fake clock does not run.
    for (let step = 0; step < 10; step++) await wait(100);
    const briefings = [...system.pending.values()].map(({ content }) => content.body).join();
    expect([onWidgets(), briefings]).toEqual(Array(2).fill(expect.stringContaining("Headline 1")));
    await finished(refreshing);
  },
);

test.each([
  ["background", ["Headline 2"]],
  ["active", []],
] as const)(
  "with the app %s, a story that comes after the wake's end announces %j",
  async (state, announced) => {
    await finished(setNotification("breaking", true));
    serve([old]);
    await finished(refreshInBackground());
    await wait(30 * MINUTE_MS);
    serve([post(2, Date.now()), old], 9000);
    await finished(refreshInBackground());
    expect(system.shown).toEqual([]);
    AppState.currentState = state;
    await finished(new Promise((resolve) => setTimeout(resolve, MINUTE_MS)));
    expect(system.shown.map(({ content }) => content.body)).toEqual(announced);
  },
);

test("Breaking News announces a new story once, and no backlog", async () => {
  const backlog = post(2, NOW - MINUTE_MS);
  const fresh = post(3, NOW + MINUTE_MS);
  await finished(setNotification("breaking", true));
  // The story is withdrawn and comes back, which must not announce it again.
  for (const posts of [
    [old],
    [backlog, old],
    [fresh, backlog, old],
    [backlog, old],
    [fresh, backlog, old],
  ]) {
    serve(posts);
    await finished(refreshInBackground());
    await wait(30 * MINUTE_MS);
  }
  expect(system.shown.map(({ content }) => content.body)).toEqual(["Headline 3"]);
});

test.each([0, 1500, 2500, 3500])(
  "Clear all data, %i ms into a refresh, leaves nothing",
  async (delay) => {
    serve([old]);
    await finished(refreshAll());
    await finished(setNotification("briefing", true));
    await finished(listenToLatest());
    await wait();
    expect([engine.saying(), system.pending.size]).toEqual(["Headline 1", 60]);
    expect(onWidgets()).toContain("Headline 1");

    serve([post(2, NOW), old], 1000);
    const refreshing = refreshAll(["news"]);
    await wait(delay);
    await finished(Promise.all([clearAllData(), refreshing]));
    await wait(MINUTE_MS);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect([system.pending.size, engine.queue, player.tracks]).toEqual([0, [], []]);
    expect(onWidgets()).not.toContain("Headline");
  },
);
