import { STORY_LIMIT } from "@/src/data/news/story";
import { DAY_MS } from "@/src/data/time/days";

import { expect, test } from "./fixtures";
import { STORIES } from "./sampleNews";

const [first, second] = STORIES;
const FULL_TEXT = "This story is fictional";

test("a first launch loads the news, and a tap opens a story", async ({ phone }) => {
  phone.open();
  await phone.see(first.title);
  await phone.tap(second.title);
  await phone.see(FULL_TEXT);
  expect(phone.shows(second.opening)).toBe(true);
  expect(phone.shows(first.title)).toBe(false);
});

test("a refresh that was begun on screen finishes after the resident leaves", async ({ phone }) => {
  const oldest = STORIES[STORY_LIMIT - 1];
  phone.open();
  await phone.wait(150);
  phone.leave();
  expect(phone.shows(first.title)).toBe(false);
  await phone.wait(8000);

  phone.kill();
  phone.device.internet.online = false;
  phone.open(`localnews://story/${oldest.id}`);
  await phone.see(oldest.opening);
});

test("the next day's news is not taken from the phone's HTTP cache", async ({ phone }) => {
  await phone.loadOnce();
  phone.device.internet.corrections.set(first.title, "Council delays its vote");
  await phone.wait(DAY_MS);
  phone.open();
  await phone.see("Council delays its vote");
});

test("offline, saved stories show under the banner", async ({ phone }) => {
  await phone.loadOnce();
  phone.device.internet.online = false;
  phone.open();
  await phone.see(/^Offline/);
  await phone.see(first.title);
});
