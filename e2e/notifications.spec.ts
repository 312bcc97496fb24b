import { expect } from "@playwright/test";

import { button, test } from "./app";

test.use({ viewport: { width: 375, height: 667 } });

test("denying permission on the last toggle shows the banner in view", async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(Notification, "permission", { value: "default" });
    Notification.requestPermission = async () => "denied";
  });
  await page.goto("/notifications");
  const toggle = page.getByRole("switch", { name: "Breaking News" });
  await toggle.click();
  await expect(button(page, "Open settings")).toBeInViewport({ ratio: 1 });
  await expect(toggle).not.toBeChecked();
});
