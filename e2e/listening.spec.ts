import { expect } from "@playwright/test";

import { postsAt } from "../sample/posts";
import { button, enlargeText, firstLoad, said, test } from "./app";
import { editNewsroom, withContent } from "./newsroom";

const lastSpoken = (page) => page.evaluate(() => window.spoken.at(-1)?.text);

/** Ends what is being said, and gives the next words. */
async function hearOne(page) {
  await page.evaluate(() => window.voice.finish());
  await expect.poll(() => page.evaluate(() => window.voice.isSpeaking())).toBe(true);
  return lastSpoken(page);
}

async function startListening(page) {
  const stories = await firstLoad(page);
  await button(page, "Listen").click();
  await expect.poll(() => lastSpoken(page)).toBe(said(stories[0].title));
  return stories;
}

const openPlayer = (page) => page.getByRole("button", { name: /Open player$/ }).click();

test("the card says what a tap will do, and closing the page keeps the sentence", async ({
  page,
}) => {
  const card = button(page, "Listen");
  const stories = await firstLoad(page);
  await expect(card).toHaveAccessibleDescription(/^20 stories · \d+ min$/);
  await card.click();
  await expect(card).toHaveAccessibleDescription(/^Pause · 20 left · \d+ min$/);
  await hearOne(page);
  await button(page, "Skip forward").click();
  await expect.poll(() => lastSpoken(page)).toBe(said(stories[1].title));
  await hearOne(page);
  const sentence = await hearOne(page);

  await page.reload();
  await expect(card).toHaveAccessibleDescription(/^Resume · 19 left · \d+ min$/);
  await card.click();
  await expect.poll(() => lastSpoken(page)).toBe(sentence);
  await card.click();
  await expect(button(page, "Play")).toBeVisible();

  await openPlayer(page);
  await button(page, "Close").click();
  await expect(card).toHaveAccessibleDescription(/^19 unheard · \d+ min$/);
});

test("the player shows the date, what is next and the time left, and opens the reader", async ({
  page,
}) => {
  const stories = await startListening(page);
  await openPlayer(page);
  await expect(page.getByText(/^(Today .*|Yesterday) ·$/)).toBeVisible();
  await expect(page.getByText(`Next: ${stories[1].title}`)).toBeVisible();
  await expect(page.getByText(/^\d+ min left$/)).toBeVisible();
  await page.getByRole("link", { name: "Read this story" }).click();
  await expect(page.frameLocator("iframe").locator("h1")).toHaveText(stories[0].title);
  await openPlayer(page);
  await page.getByRole("link", { name: "Read this story" }).click();
  await button(page, "Back").click();
  await expect(button(page, "Listen")).toBeVisible();
});

test("the player follows the voice through 10,000 words, drawing only what is near", async ({
  page,
}) => {
  const sentences = Array.from(
    { length: 1000 },
    (_, place) => `Line ${place + 1} of a very long and entirely fictional story.`,
  );
  const html = sentences
    .map((text, place) => (place % 4 === 3 ? `${text}</p><p>` : `${text} `))
    .join("");
  (await editNewsroom(page)).edits.set(postsAt(0)[0].id, withContent(`<p>${html}</p>`));
  await startListening(page);
  await openPlayer(page);
  const marked = page.locator("[aria-current=true]");
  await page.getByText(sentences[2], { exact: true }).click();
  await expect.poll(() => lastSpoken(page)).toBe(sentences[2]);
  await expect(marked).toHaveText(sentences[2]);
  expect(await page.getByText(/^Line \d+ /).count()).toBeLessThan(100);

  const slider = page.getByRole("slider", { name: "Place in the story" });
  await slider.click();
  await expect.poll(() => lastSpoken(page)).toMatch(/^Line (49|50)\d /);
  await expect(marked).toHaveText(await lastSpoken(page));
  await expect(marked).toBeInViewport({ ratio: 1 });

  await marked.hover();
  await page.mouse.wheel(0, 900);
  await expect(marked).not.toBeInViewport();
  const next = await hearOne(page);
  await expect(page.getByText(next)).not.toBeInViewport();
  await slider.press("ArrowRight");
  await expect(marked).toBeInViewport({ ratio: 1, timeout: 2000 });
});

test("a list that has ended says Finished to a screen reader", async ({ page }) => {
  await startListening(page);
  for (let skips = 0; skips < 20; skips++) await button(page, "Skip forward").click();
  await expect.poll(() => lastSpoken(page)).toBe("That's all the news.");
  await page.evaluate(() => window.voice.finish());
  await page.getByRole("button", { name: /, Finished\. Open player$/ }).click();
  await expect(page.getByRole("img", { name: "Finished" })).toBeVisible();
  await expect(button(page, "Skip forward")).toBeDisabled();
});

test("with nothing playing, the player's Play is Listen", async ({ page }) => {
  const [story] = await firstLoad(page);
  await page.goto("/player");
  await expect(button(page, "Skip back")).toBeDisabled();
  await button(page, "Play").click();
  await expect.poll(() => lastSpoken(page)).toBe(said(story.title));
});

test("a browser that will not speak unasked asks for a tap", async ({ page }) => {
  const [story] = await firstLoad(page);
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "userActivation", { value: { hasBeenActive: false } });
    window.voice.error = "not-allowed";
    window.addEventListener("pointerdown", () => (window.voice.error = undefined), true);
  });
  await page.goto("/listen");
  await expect(page.getByRole("alert")).toHaveText("Your browser needs a tap before it can speak.");
  await button(page, "Start").click();
  await expect.poll(() => lastSpoken(page)).toBe(said(story.title));
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  test(`at 200% text on ${width} by ${height}, a long title and a dead voice move no button`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await enlargeText(page);
    await firstLoad(page);
    await page.route("**/sample/**", (route) => route.abort());
    await page.evaluate(() => {
      const key = Object.keys(localStorage).find((name) => /\/cache\/news\/[^#]*$/.test(name));
      const news = JSON.parse(localStorage[key]);
      news.stories[1].title = "A headline that runs on and on ".repeat(8);
      localStorage[key] = JSON.stringify(news);
    });
    await page.goto("/player");
    await button(page, "Play").click();
    const skip = button(page, "Skip forward");
    await expect(skip).toBeEnabled();
    const place = await skip.boundingBox();
    await skip.click();
    await expect(page.getByRole("heading", { name: /^A headline/ })).toBeInViewport();
    expect(await skip.boundingBox()).toEqual(place);

    await page.evaluate(() => (window.voice.error = "synthesis-failed"));
    await skip.click();
    await expect(button(page, "Retry")).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("alert")).toHaveText([/^The voice is not working/]);
    await expect(skip).toBeInViewport({ ratio: 1 });
    expect(await skip.boundingBox()).toEqual(place);

    await button(page, "Accent, speed and stories").click();
    await page.getByRole("radio", { name: "In brief" }).click();
    await button(page, "Cancel").click();
    await button(page, "Minimise player").click();
    await expect(button(page, "Retry")).toBeInViewport({ ratio: 1 });
    const banner = await page.getByText(/^The voice is not working/).boundingBox();
    expect(banner.height).toBeLessThan(height / 4);
  });
}
