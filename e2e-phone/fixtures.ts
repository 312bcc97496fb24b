import { test as base, expect } from "@playwright/test";

import type { Platform } from "./phone/device";
import { Phone } from "./phone/phone";

export type Options = { platform: Platform };

/** Each test gets a phone with the app freshly installed. Anything that the app reports fails it. */
export const test = base.extend<Options & { phone: Phone }>({
  platform: ["ios", { option: true }],
  phone: async ({ platform }, provide) => {
    const phone = new Phone(platform);
    await provide(phone);
    expect(phone.device.reports, "errors and warnings from the app").toEqual([]);
  },
});

export { expect };
