import { expect } from "@playwright/test";
import axe from "axe-core";

import { button, enlargeText, firstLoad, test } from "./app";

// prettier-ignore
const SCREENS = [
  "news", "player", "events", "weather", "dining", "more", "search", "report", "notifications",
  "listening", "widgets", "about", "privacy",
];
const GROUNDS = { light: "rgb(238, 239, 242)", dark: "rgb(17, 18, 22)" };

async function seriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html.slice(0, 120)}`));
}

/** Loads the city and starts Listen, so that the mini-bar is on every screen. Gives their paths. */
async function everyScreen(page) {
  const [story] = await firstLoad(page);
  await button(page, "Listen").click();
  await expect(page.getByText("1/20")).toBeVisible();
  const paths = [...SCREENS, `story/${story.id}`];
  for (const [tab, card, detail] of [
    ["Events", /\d\s[AP]M/, /\/event\//],
    ["Dining", /^Daydream/, /\/restaurant\//],
  ]) {
    await page.getByRole("tab", { name: tab }).click();
    await page.getByRole("button", { name: card }).first().click();
    await expect(page).toHaveURL(detail);
    paths.push(new URL(page.url()).pathname.slice(1));
    await button(page, "Back").click();
  }
  return paths;
}

async function visit(page, path, look) {
  await page.goto(`/${path}`);
  await expect(button(page, "Play")).toBeVisible();
  await page.waitForTimeout(300);
  await page.screenshot({ path: `test-results/screens/${look}-${path.split("/")[0]}.png` });
}

for (const colorScheme of ["light", "dark"]) {
  test(`12: every screen is accessible and private, ${colorScheme}`, async ({ page, baseURL }) => {
    const origins = new Set();
    page.on(
      "request",
      (request) => request.url().startsWith("http") && origins.add(new URL(request.url()).origin),
    );
    await page.emulateMedia({ colorScheme });
    for (const screen of await everyScreen(page)) {
      await visit(page, screen, colorScheme);
      await expect(page.locator("body")).toHaveCSS("background-color", GROUNDS[colorScheme]);
      expect.soft(await seriousViolations(page), screen).toEqual([]);
    }
    expect([...origins]).toEqual([baseURL]);
  });

  test(`the reader's own page is accessible, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    const stories = await firstLoad(page);
    const paid = stories.find(({ sponsored }) => sponsored);
    const summary = stories.find(({ summaryOnly }) => summaryOnly);
    // The reader's frame runs no scripts, so its page is scanned in a window of its own.
    const copy = await page.context().newPage();
    for (const { id, title } of [...stories.slice(0, 3), paid, summary]) {
      await page.goto(`/story/${id}`);
      await copy.goto("about:blank");
      await copy.setContent(await page.locator("iframe").getAttribute("srcdoc"));
      await expect(copy.locator("h1")).toHaveText(title);
      expect.soft(await seriousViolations(copy), title).toEqual([]);
    }
  });
}

const cutPlaceholders = (page) =>
  page.locator("input[placeholder]").evaluateAll((fields) =>
    fields
      .filter((field) => {
        field.value = field.placeholder;
        return field.scrollWidth > field.clientWidth;
      })
      .map((field) => field.placeholder),
  );

test("at 200% text on a 320-point screen, no text runs off the side", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  for (const screen of await everyScreen(page)) {
    await visit(page, screen, "large");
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
    expect.soft(await cutPlaceholders(page), screen).toEqual([]);
  }
  await visit(page, "news", "large");
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 700);
  const thumbnail = page.getByTestId("story-card").nth(1).locator("img");
  expect((await thumbnail.boundingBox()).width).toBeLessThan(100);
  await page.goto("/weather");
  for (const name of ["News", "Events", "Weather", "Dining", "More"]) {
    const label = page.getByRole("tab", { name }).getByText(name);
    expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth), name).toBe(0);
  }
});
