import { sayText } from "@/src/data/speech/script";
import { MINUTE_MS } from "@/src/data/time/days";
import city from "@/test/city";

import { expect, test } from "./fixtures";
import type { Phone } from "./phone/phone";
import { STORIES } from "./sampleNews";

const [first, second, third] = STORIES;
const said = (written: string): string => sayText(written, city);

async function tapListen(phone: Phone): Promise<void> {
  phone.open();
  await phone.see(first.title);
  await phone.tap(/^Listen$/);
  await phone.hear(first.title);
}

test("with the screen off, one story runs into the next, and Next skips", async ({ phone }) => {
  await tapListen(phone);
  phone.leave();
  await phone.hear(first.opening);
  expect(phone.device.nowPlaying?.title).toBe(first.title);

  await phone.hear(second.title, 5 * MINUTE_MS);
  expect(phone.device.nowPlaying?.title).toBe(second.title);

  phone.pressRemote("next");
  await phone.hear(third.title);
  expect(phone.device.nowPlaying?.title).toBe(third.title);
  expect(phone.device.spoken.join()).not.toContain(said(second.opening));
});

test("the remote pauses the voice, and resumes it", async ({ phone }) => {
  const { spoken } = phone.device;
  await tapListen(phone);
  phone.leave();
  phone.pressRemote("pause");
  const before = spoken.length;
  await phone.wait(MINUTE_MS);
  expect(spoken).toHaveLength(before);
  phone.pressRemote("play");
  await phone.hear(first.opening, MINUTE_MS);
});

test("the listen link speaks on a first launch in the best voice, and the player seeks", async ({
  phone,
}) => {
  const { device } = phone;
  phone.open("localnews://listen");
  await phone.hear(first.title);
  expect(device.voiceId).toBe(
    device.platform === "ios" ? "com.apple.voice.premium.en-US.Zoe" : "en-us-x-tpd-local",
  );

  await phone.tap(/Open player$/);
  await phone.see(first.opening);
  await phone.slideTo(3);
  await phone.wait(200);
  expect(device.spoken).toHaveLength(2);
  expect(device.spoken[1]).not.toContain(said(first.opening));
  await phone.slideTo(1);
  await phone.hear(first.opening, 500);
});
