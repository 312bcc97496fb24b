// A whole phone for tests of the services. Import it before them: it mocks their native modules.
import type { Story } from "@/src/data/news/story";
import { HOUR_MS, toIso } from "@/src/data/time/days";
import { clearAllData } from "@/src/services/app/clearAllData";
import { city, database } from "@/src/services/app/environment";
import { toast } from "@/src/services/app/toast";
import { bodySlot, newsSlot } from "@/src/storage/news";

import { disk } from "./files";
import { system } from "./notifications";
import { NOW } from "./records";
import { engine } from "./speech";

jest.mock("expo-widgets", () => jest.requireActual("./widgets"));
jest.mock("react-native-android-widget", () => ({
  ...jest.requireActual("react-native-android-widget"),
  ...jest.requireActual("./widgets"),
}));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("expo-file-system", () => jest.requireActual("./files"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./images"));
jest.mock("expo-image", () => ({
  Image: Object.assign(() => null, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }),
}));
jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: "America/New_York", uses24hourClock: false }],
}));

export const wait = (milliseconds = 100): Promise<void> =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** Runs the clock until the work has ended. */
export async function finished<T>(work: Promise<T>): Promise<T> {
  let done = false;
  const end = (): boolean => (done = true);
  work.then(end, end);
  while (!done) await wait(10);
  return work;
}

/** A network that never answers. */
export const stalledFetch = (): Promise<Response> => new Promise(() => undefined);

/** Each test starts freshly installed and offline, at `NOW`. */
export function startFreshEachTest(): void {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  beforeEach(async () => {
    globalThis.fetch = () => Promise.reject(new Error("Offline"));
    await finished(clearAllData());
    await wait();
    jest.setSystemTime(NOW);
    engine.reset();
    system.reset();
    disk.reset();
    toast.set(undefined);
  });
}

export async function saveStories(stories: Story[]): Promise<void> {
  const store = database.open();
  for (const { id } of stories) {
    const prose = `Opening of ${id}. Ending of ${id}.`;
    await store.write(bodySlot(city, id), { html: `<p>${prose}</p>`, prose, aside: "" });
  }
  await store.write(newsSlot(city), { stories, checkedAt: toIso(NOW - HOUR_MS) });
}
