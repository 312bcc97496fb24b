import { expect } from "@playwright/test";

import { button, enlargeText, firstLoad, test } from "./app";

test.use({ viewport: { width: 375, height: 667 } });

const openTab = (page, name) => page.getByRole("tab", { name }).click();
const radio = (page, name) => page.getByRole("radio", { name });

test("after Clear all data the tabs load again, with no filter left", async ({ page }) => {
  const [story] = await firstLoad(page);
  await radio(page, "Trending").click();
  await openTab(page, "Events");
  await radio(page, "Tomorrow").click();
  await openTab(page, "Dining");
  await page.getByRole("textbox").fill("thai");
  await openTab(page, "More");
  await button(page, "About").click();
  await button(page, "Clear all data").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Clear all data" }).click();
  await expect(page.getByText("All data was cleared")).toBeVisible();
  await button(page, "Back").click();

  await openTab(page, "Dining");
  await expect(page.getByRole("textbox")).toHaveValue("");
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await openTab(page, "Weather");
  await expect(page.getByText(/^Feels like/)).toBeVisible();
  await openTab(page, "Events");
  await expect(radio(page, "This Week")).toBeChecked();
  await expect(page.getByRole("heading", { name: /day, / }).first()).toBeVisible();
  await openTab(page, "News");
  await expect(radio(page, "Latest")).toBeChecked();
  await expect(page.getByText(story.title)).toBeVisible();
});

test("311's four categories stand two by two, and a long location shows whole", async ({
  page,
}) => {
  await page.goto("/report");
  const [trash, other] = [radio(page, "Missed trash"), radio(page, "Other")];
  const { y, width } = await trash.boundingBox();
  expect(await other.boundingBox()).toMatchObject({ y, width });

  const location = page.getByRole("textbox", { name: "Location" });
  await location.fill("Elm St, outside the library ".repeat(5));
  expect(await location.evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(0);
});

test("at 200% text a spin's pick comes into view, and a tap beside a switch counts", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page);
  await page.goto("/dining");
  await button(page, "Spin").evaluate((spin) => spin.scrollIntoView({ block: "end" }));
  await button(page, "Spin").click();
  await expect.soft(page.getByText(/^Spin picked/)).toBeInViewport({ ratio: 0.95 });

  const favourites = page.getByRole("switch", { name: "Favourites" });
  await favourites.evaluate((control) => control.scrollIntoView({ block: "center" }));
  const { x, y, width } = await favourites.boundingBox();
  await page.mouse.click(x + width / 2, y - 12);
  await expect(favourites).toBeChecked();
});

test("at 200% text a spin with no match scrolls to its message, above the mini-bar", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page);
  await firstLoad(page);
  await page.getByRole("button", { name: /^Listen/ }).click();
  await openTab(page, "Dining");
  const message = page.getByText("No restaurants match these filters");
  await page.getByRole("textbox").fill("zzqx");
  await expect(message).toBeAttached();
  await expect(page.getByRole("textbox")).toBeInViewport({ ratio: 1 });
  await button(page, "Spin").evaluate((spin) => spin.scrollIntoView({ block: "end" }));
  await button(page, "Spin").click();
  await expect(message).toBeInViewport({ ratio: 0.95 });
});
