import { expect } from "@playwright/test";
import { decodeHTML } from "entities";

import { postsAt } from "../sample/posts";
import { button, firstLoad, said, test } from "./app";

const lastSpoken = (page) => expect.poll(() => page.evaluate(() => window.spoken.at(-1)));
const stored = (page, name) =>
  page.evaluate((key) => JSON.parse(localStorage[key] ?? "[]"), `v1/personal/${name}`);
const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();
const answerPrompt = (page, answer) =>
  page.addInitScript((permission) => {
    window.Notification = { permission, requestPermission: async () => permission };
  }, answer);

test("1, 2: stories load, notifications are off, and saved stories open offline", async ({
  page,
}) => {
  const [story] = await firstLoad(page);
  await page.route("**/sample/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Offline – showing saved stories")).toBeVisible();
  await page.getByText(story.title).click();
  await expect(page.frameLocator("iframe").locator("h1")).toHaveText(story.title);
  await page.goto("/notifications");
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(7);
});

test("a first launch with no network offers a retry", async ({ page }) => {
  await page.route("**/sample/**", (route) => route.abort());
  await page.goto("/");
  await expect(page.getByText("No stories yet – connect to load news")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(button(page, "Listen")).toBeVisible();
});

test("3, 4: Listen speaks in the chosen voice and skips", async ({ page }) => {
  const stories = await firstLoad(page);
  await page.goto("/listening");
  await expect(page.getByText("Irish (not installed)")).toBeVisible();
  await choose(page, "British");
  await choose(page, "1.25×");
  await button(page, "Back").click();
  await button(page, "Listen").click();
  await lastSpoken(page).toEqual({ text: said(stories[0].title), voice: "en-GB", rate: 1.25 });
  await button(page, "Skip forward").click();
  await lastSpoken(page).toMatchObject({ text: said(stories[1].title) });
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe(stories[1].title);
  await button(page, "Skip forward").click();
  await lastSpoken(page).toMatchObject({ text: said(stories[2].title) });
  await page.waitForTimeout(2000);
  await button(page, "Skip back").click();
  await lastSpoken(page).toMatchObject({ text: said(stories[1].title) });
  await page.reload();
  await expect(page.getByText("2/20")).toBeVisible();
});

test("with saved stories, launch reads no body and Listen needs no answer", async ({ page }) => {
  const [story] = await firstLoad(page);
  await page.route("**/sample/**", () => {});
  await page.addInitScript(() => {
    const read = Storage.prototype.getItem;
    window.keysRead = [];
    Storage.prototype.getItem = function (key) {
      window.keysRead.push(key);
      return read.call(this, key);
    };
  });
  await page.reload();
  await expect(page.getByText(story.title)).toBeVisible();
  expect(
    await page.evaluate(() => window.keysRead.filter((key) => key.includes("/body/"))),
  ).toEqual([]);
  await page.goto("/listen");
  await lastSpoken(page).toMatchObject({ text: said(story.title) });
  await expect(page.getByRole("tab", { name: "News" })).toBeVisible();
});

test("5: search lists only matches", async ({ page }) => {
  // Tall enough for the list to draw every hit.
  await page.setViewportSize({ width: 375, height: 4000 });
  const stories = await firstLoad(page);
  const matching = postsAt(Date.now()).filter(({ title, html }) =>
    /\blibrary/i.test(`${title} ${html.replace(/<[^>]*>/g, " ")}`),
  );
  const titles = matching.map(({ title }) => decodeHTML(title));
  expect(titles.length).toBeLessThan(stories.length / 2);
  await button(page, "Search").click();
  await page.getByRole("textbox").fill("library");
  await expect(page.getByText(`${titles.length} stories`, { exact: true })).toBeVisible();
  const cards = page.getByTestId("story-card").filter({ visible: true });
  await expect(cards).toHaveCount(titles.length);
  const names = await cards.allInnerTexts();
  expect(names.filter((name) => !titles.some((title) => name.startsWith(title)))).toEqual([]);
  await page.getByRole("textbox").fill("zzqx");
  await expect(page.getByText("No articles match")).toBeVisible();
  await expect(cards).toHaveCount(0);
});

test("6: Tomorrow lists one day, and a reminder is set an hour ahead", async ({ page }) => {
  await answerPrompt(page, "granted");
  await page.goto("/events");
  await choose(page, "Tomorrow");
  await expect(page.getByRole("heading", { name: /day, / })).toHaveCount(1);
  await page
    .getByRole("button", { name: /\d\s[AP]M/ })
    .first()
    .click();
  await page.getByRole("switch", { name: "Remind Me" }).click();
  await expect(page.getByRole("switch", { name: "Remind Me" })).toBeChecked();
  const [{ startAt, notifyAt }] = await stored(page, "reminders");
  expect(Date.parse(startAt) - Date.parse(notifyAt)).toBe(3_600_000);
});

test("7: a denied permission turns the toggle back off", async ({ page }) => {
  await answerPrompt(page, "denied");
  await page.goto("/notifications");
  await page.getByRole("switch", { name: "Morning Briefing" }).click();
  await expect(button(page, "Open settings")).toBeVisible();
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(7);
});

test("9: Spin with a village and a cuisine that match nothing", async ({ page }) => {
  const filter = async (name, value) => {
    await page.getByRole("button", { name: `${name}: ` }).click();
    await choose(page, value);
  };
  await page.goto("/dining");
  await filter("Village", "Millbrook");
  await filter("Cuisine", "Italian");
  await expect(page.getByText("2 restaurants", { exact: true })).toBeVisible();
  await filter("Cuisine", "Thai");
  await button(page, "Spin").click();
  await expect(page.getByText("No restaurants match these filters")).toBeVisible();
  await expect(page.getByText(/^Spin picked/)).toHaveCount(0);
});

test("10: a favourite is kept across a relaunch, and can be removed", async ({ page }) => {
  await page.goto("/dining");
  await button(page, "Spin").click();
  const name = (await page.getByText(/^Spin picked/).textContent()).replace("Spin picked ", "");
  await page.getByRole("button", { name }).first().click();
  await page.getByRole("switch", { name: "Favourite", exact: true }).click();
  await expect(page.getByRole("switch", { name: "Favourite", exact: true })).toBeChecked();
  await page.goto("/dining");
  await page.getByRole("switch", { name: "Favourites" }).click();
  await expect(page.getByText("1 restaurant", { exact: true })).toBeVisible();
  await page.getByRole("button", { name }).click();
  await page.getByRole("switch", { name: "Favourite", exact: true }).click();
  await button(page, "Back").click();
  await expect(page.getByText("No restaurants match these filters")).toBeVisible();
});

test("a report whose tab the browser blocks stays a draft", async ({ page }) => {
  await page.addInitScript(() => void (window.open = () => null));
  await page.goto("/report");
  await page.getByRole("textbox", { name: "Description" }).fill("A deep hole by the kerb");
  await page.getByRole("textbox", { name: "Location" }).fill("1 Mill Street");
  await button(page, "Submit").click();
  await expect(page.getByText("could not be opened")).toBeVisible();
  expect(await stored(page, "reports")).toMatchObject([{ status: "draft" }]);
});

test("11: a report is checked, handed off and saved, then all data is cleared", async ({
  page,
}) => {
  await page.goto("/report");
  await page.getByRole("textbox", { name: "Description" }).fill("Short");
  await button(page, "Submit").click();
  await expect(page.getByText("at least 10 characters")).toBeVisible();
  await page.getByRole("textbox", { name: "Description" }).fill("A deep hole & <more>");
  await page.getByRole("textbox", { name: "Location" }).fill("1 Mill Street");
  const opened = page.context().waitForEvent("page");
  await button(page, "Submit").click();
  await expect((await opened).locator("html")).toContainText("A deep hole & <more>");
  await expect.poll(() => stored(page, "reports")).toMatchObject([{ status: "handed_off" }]);
  await page.goto("/about");
  await button(page, "Clear all data").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Clear all data" }).click();
  await expect(page.getByText("All data was cleared")).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test("a double tap never passes a confirmation, even where it lands on the answer", async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await firstLoad(page);
  await page.goto("/about");
  const question = page.getByRole("alertdialog");
  await button(page, "Clear all data").evaluate(async (control) => {
    control.click();
    await new Promise((resolve) => setTimeout(resolve));
    control.click();
    document.querySelector("dialog button:last-child").click();
  });
  await expect(question).toHaveCount(1);
  await question.getByRole("button", { name: "Cancel" }).click();
  await expect(question).toHaveCount(0);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).toContain("/cache/news/");
});

test("links to what is gone say so, and Back leads to a tab", async ({ page }) => {
  await page.goto("/story/99999999");
  await expect(page.getByText("This story is unavailable")).toBeVisible();
  await page.goto("/event/gone");
  await expect(page.getByText("This event is no longer listed")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "News" })).toBeVisible();
});

for (const [chance, expected] of [
  [70, /^Next: /],
  [10, "None due"],
]) {
  test(`8: the weather alert when tomorrow's chance is ${chance}%`, async ({ page }) => {
    await answerPrompt(page, "granted");
    await page.route("**/sample/forecast*", async (route) => {
      const json = await (await route.fetch()).json();
      json.daily.precipitation_probability_max.fill(chance);
      json.daily.snowfall_sum.fill(0);
      await route.fulfill({ json });
    });
    await firstLoad(page);
    await page.goto("/notifications");
    await page.getByRole("switch", { name: "Weather Alerts" }).click();
    await expect(page.getByText(expected)).toBeVisible();
  });
}
