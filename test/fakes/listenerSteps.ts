// What a listener does in a test, on the phone that `newPhoneEachTest` provides.
import type { Story } from "@/src/data/news/story";
import { HOUR_MS } from "@/src/data/time/days";
import { bodySlot, newsSlot } from "@/src/storage/news";
import { settingsSlot } from "@/src/storage/personal";

import city from "../city";
import { createProviders } from "../fixtures/providers";
import { type App, fakeClockEachTest, launch, offline, pass, type Phone } from "./listener";
import { story } from "./records";

export let phone: Phone;
export let app: App;

export const stories = (count: number, from = 1) =>
  Array.from({ length: count }, (_, place) => story(from + place));
export const ids = () => app.playback().queue.map(({ id }) => id);
export const count = () => `${app.playback().index + 1}/${app.playback().queue.length}`;

/** As a refresh does: bodies, then the index. */
export async function save(list: Story[], prose: Record<string, string> = {}): Promise<void> {
  const store = app.database.open();
  for (const { id } of list) {
    const text = prose[id] ?? `Opening of ${id}. Ending of ${id}.`;
    await store.write(bodySlot(city, id), { html: "", prose: text, aside: "" });
  }
  await store.write(newsSlot(city), { stories: list });
  await pass();
}

export async function changeSettings(change: object): Promise<void> {
  await app.database.open().update(settingsSlot, (settings) => ({ ...settings, ...change }));
  await pass();
}

export async function relaunch(afterMs = 0, options = {}): Promise<void> {
  await pass();
  app.kill();
  await pass(afterMs);
  app = launch(phone, options);
  await pass();
}

export async function run(...steps: (() => unknown)[]): Promise<void> {
  for (const step of steps) {
    step();
    await pass();
  }
}

export async function listenUntil(words?: string): Promise<void> {
  await app.listen("latest");
  await app.hearUntil(words);
}

export async function hearEverything(): Promise<ReturnType<typeof createProviders>> {
  const newsroom = createProviders(2);
  phone.fetch = newsroom.fetch;
  await app.refresh();
  await listenUntil();
  await relaunch(HOUR_MS);
  return newsroom;
}

export function newPhoneEachTest(): void {
  fakeClockEachTest();
  beforeEach(() => {
    phone = { disk: new Map(), fetch: offline };
    app = launch(phone);
  });
}
