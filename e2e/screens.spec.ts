import { expect } from "@playwright/test";
import axe from "axe-core";

import { firstLoad, test } from "./app";

// prettier-ignore
const SCREENS = [
  "news", "player", "events", "weather", "dining", "more", "search", "report", "notifications",
  "listening", "widgets", "about", "privacy",
];
const GROUNDS = { light: "rgb(238, 239, 242)", dark: "rgb(17, 18, 22)" };

for (const colorScheme of ["light", "dark"]) {
  test(`12: every screen is accessible and private, ${colorScheme}`, async ({ page, baseURL }) => {
    const origins = new Set();
    page.on(
      "request",
      (request) => request.url().startsWith("http") && origins.add(new URL(request.url()).origin),
    );
    await page.emulateMedia({ colorScheme });
    const [story] = await firstLoad(page);
    await page.getByRole("button", { name: "Listen", exact: true }).click();
    await expect(page.getByText("1/20")).toBeVisible();
    for (const screen of [...SCREENS, `story/${story.id}`]) {
      await page.goto(`/${screen}`);
      await expect(page.getByRole("button", { name: "Play", exact: true })).toBeVisible();
      await expect(page.locator("body")).toHaveCSS("background-color", GROUNDS[colorScheme]);
      await page.waitForTimeout(300);
      await page.screenshot({
        path: `test-results/screens/${colorScheme}-${screen.split("/")[0]}.png`,
      });
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect.soft(serious.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html}`)).toEqual([]);
    }
    expect([...origins]).toEqual([baseURL]);
  });
}

test("at 200% text on a 320-point screen, no text runs off the side", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  await firstLoad(page);
  await page.getByRole("button", { name: "Listen", exact: true }).click();
  await expect(page.getByText("1/20")).toBeVisible();
  for (const screen of SCREENS) {
    await page.goto(`/${screen}`);
    await expect(page.getByRole("button", { name: "Play", exact: true })).toBeVisible();
    await page.waitForTimeout(300);
    await page.screenshot({ path: `test-results/screens/large-${screen}.png` });
    const cut = await page.evaluate(() => {
      const scrollsSideways = (node) =>
        !!node &&
        (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));
      return [...document.querySelectorAll("[dir=auto]")]
        .filter(
          (text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text),
        )
        .map((text) => text.textContent);
    });
    expect.soft(cut, screen).toEqual([]);
  }
});
