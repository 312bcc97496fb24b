import { expect } from "@playwright/test";

import { firstLoad, test } from "./app";

test("the widgets' previews and their text grow with the browser's text size", async ({ page }) => {
  async function measure() {
    await page.goto("/widgets");
    const preview = page.getByRole("img", { name: /^Latest Stories\. The Sample Courier/ }).first();
    const name = preview.getByText(/Sample Courier/i);
    await expect(name).toBeVisible();
    const cut = await page
      .locator("[role=img] [dir=auto]")
      .evaluateAll((texts) =>
        texts
          .filter(
            (text) => text.scrollWidth > text.clientWidth && !text.textContent.includes(" · "),
          )
          .map((text) => text.textContent),
      );
    // Only a row's place may be cut.
    expect(cut).toEqual([]);
    const size = await name.evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
    return { size, height: (await preview.boundingBox())!.height };
  }
  await firstLoad(page);
  const usual = await measure();
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  const large = await measure();
  expect(large.height).toBe(2 * usual.height);
  expect(large.size).toBeGreaterThan(1.8 * usual.size);
});

test("at 200% on 320 points, the two sizes are labelled and differ in width", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await firstLoad(page);
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  await page.goto("/widgets");
  await expect(page.getByText(/^(Small|Medium)$/)).toHaveCount(10);
  const [small, medium] = await page
    .getByRole("img", { name: /^Weather/ })
    .evaluateAll((previews) => previews.map((one) => one.getBoundingClientRect().width));
  expect([small, medium]).toEqual([192, 288]);
});
