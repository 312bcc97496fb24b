import { HOUR_MS } from "@/src/data/time/days";
import { NATIVE_NAMES } from "@/src/widgets/kinds";

import { expect, test } from "./fixtures";
import { STORIES } from "./sampleNews";

const CORRECTED = "Council delays its vote";

test("with no screen, the background task saves the news and updates a widget", async ({
  phone,
}) => {
  const { internet, widgets, tasks } = phone.device;
  widgets.set(NATIVE_NAMES.latest, "");
  await phone.loadOnce();
  expect(tasks.size).toBe(1);

  internet.corrections.set(STORIES[0].title, CORRECTED);
  await phone.wait(7 * HOUR_MS);
  await phone.runBackgroundTasks();
  // The system may end the process as soon as the task returns.
  phone.kill();
  expect(widgets.get(NATIVE_NAMES.latest)).toContain(CORRECTED);

  internet.online = false;
  phone.open();
  await phone.see(CORRECTED);
});

test("a process that began with no screen can be given one", async ({ phone }) => {
  await phone.loadOnce();
  await phone.runBackgroundTasks();
  phone.open(`localnews://story/${STORIES[1].id}`);
  await phone.see("This story is fictional");
  expect(phone.shows(STORIES[1].opening)).toBe(true);
});
