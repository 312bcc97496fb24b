import { expect } from "@playwright/test";

import { postsAt } from "../sample/posts";
import { pageOpenedAt, readerPage } from "../src/data/news/readerPage";
import city from "../test/city";
import { story } from "../test/fakes/records";
import { button, firstLoad, test } from "./app";
import { editNewsroom, reconnect, withContent } from "./newsroom";

const POSTS = postsAt(Date.now());
const reader = (page) => page.locator("iframe:visible").contentFrame();
const card = (page, title) => page.getByRole("button", { name: title });

/** The cards that begin in view, from the top down, once the list has come to rest. */
async function cardsInView(page) {
  const read = () =>
    page
      .getByTestId("story-card")
      .filter({ visible: true })
      .evaluateAll((cards) =>
        cards
          .map((one) => ({ name: one.innerText, top: Math.round(one.getBoundingClientRect().top) }))
          .filter(({ top }) => top > 150 && top < innerHeight - 150)
          .sort((a, b) => a.top - b.top)
          .map(({ name, top }) => ({ title: name.split("\n")[0], top })),
      );
  let cards;
  await expect(async () => {
    cards = await read();
    await page.waitForTimeout(300);
    expect(cards).not.toEqual([]);
    expect(await read()).toEqual(cards);
  }).toPass();
  return cards;
}

async function scrollDown(page, distance = 2000) {
  await page.mouse.move(180, 500);
  await page.mouse.wheel(0, distance);
  return cardsInView(page);
}

const savedIds = (page) =>
  page.evaluate(() => {
    const index = Object.keys(localStorage).find((key) => key.includes("/cache/news/"));
    return JSON.parse(localStorage[index]).stories.map(({ id }) => Number(id));
  });

test("News holds its place on Back and as stories arrive, and its tab returns to the top", async ({
  page,
}) => {
  const newsroom = await editNewsroom(page);
  for (const { id } of POSTS.slice(0, 12)) newsroom.hidden.add(id);
  await firstLoad(page);
  const before = await scrollDown(page);
  await card(page, before[1].title).click();
  await expect(reader(page).locator("h1")).toContainText(before[1].title);
  await button(page, "Back").click();
  expect(await cardsInView(page)).toEqual(before);

  for (const { id } of POSTS.slice(1, 12)) newsroom.hidden.delete(id);
  await reconnect(page);
  await expect.poll(() => savedIds(page)).toContain(POSTS[11].id);
  expect(await cardsInView(page)).toEqual(before);

  await page.getByRole("tab", { name: "News" }).click();
  await expect(button(page, "Listen")).toBeInViewport();
  await cardsInView(page);

  // At the top, a new story is shown rather than scrolled past.
  newsroom.hidden.clear();
  await button(page, "Refresh").click();
  await expect(card(page, POSTS[0].title)).toHaveAccessibleName(/greenway New /);
  await expect(card(page, POSTS[0].title)).toBeInViewport();
  await expect(button(page, "Listen")).toBeInViewport();
});

test("Search holds its place on Back, and a new search starts at the top", async ({ page }) => {
  await firstLoad(page);
  await button(page, "Search").click();
  await page.getByRole("textbox").fill("fictional");
  await expect(page.getByText("Searching the newsroom…")).toBeHidden();
  const top = await cardsInView(page);
  const before = await scrollDown(page, 1500);
  await card(page, before[1].title).click();
  await expect(reader(page).locator("h1")).toBeVisible();
  await button(page, "Back").click();
  expect(await cardsInView(page)).toEqual(before);
  await page.getByRole("textbox").fill("fictiona");
  await expect(card(page, top[0].title)).toBeInViewport();
});

test("a hit that is corrected or withdrawn after the search opens as it now is", async ({
  page,
}) => {
  const newsroom = await editNewsroom(page);
  const stories = await firstLoad(page);
  const post = POSTS.at(-1);
  expect(stories.map(({ id }) => id)).not.toContain(`${post.id}`);
  await page.goto("/search");
  await page.getByRole("textbox").fill(post.title);
  const hit = card(page, post.title).last();
  await expect(page.getByText("Searching the newsroom…")).toBeHidden();
  await expect(hit).toBeVisible();

  newsroom.edits.set(post.id, withContent("<p>The corrected text.</p>"));
  await hit.click();
  await expect(reader(page).getByText("The corrected text.")).toBeVisible();
  await button(page, "Back").click();
  newsroom.hidden.add(post.id);
  await hit.click();
  await expect(page.getByText("This story is unavailable")).toBeVisible();
});

test("the reader keeps its place through dark mode and a correction", async ({ page }) => {
  const newsroom = await editNewsroom(page);
  const [post] = POSTS;
  const paragraphs = Array.from({ length: 40 }, (_, place) => `<p>Part ${place} of the story.</p>`);
  newsroom.edits.set(post.id, withContent(paragraphs.join("")));
  await firstLoad(page);
  await card(page, post.title).click();
  await expect(reader(page).locator("img")).toHaveJSProperty("complete", true);
  const middle = reader(page).getByText("Part 20 of");
  await middle.scrollIntoViewIfNeeded();
  const before = await middle.boundingBox();

  await page.emulateMedia({ colorScheme: "dark" });
  await expect(middle).toHaveCSS("color", "rgb(242, 243, 245)");
  expect(await middle.boundingBox()).toEqual(before);

  const corrected = withContent(paragraphs.join("").replace("20 of the", "20 of the corrected"));
  newsroom.edits.set(post.id, (row) => ({
    ...corrected(row),
    modified_gmt: "2099-01-01T00:00:00",
  }));
  await reconnect(page);
  await expect(middle).toContainText("corrected");
  expect(await middle.boundingBox()).toEqual(before);
});

test.describe("a phone's page, with scripts off", () => {
  test.use({ javaScriptEnabled: false });
  const pageOf = (html) =>
    readerPage(
      { story: story(1, { summaryOnly: true }), body: { html, prose: "", aside: "" } },
      "",
      city.newsroom,
      { fontScale: 1 },
    );

  test("opens at the place that it is given", async ({ page }) => {
    const { html, fragment } = pageOpenedAt(pageOf("<p>Text</p>".repeat(99)), 1234);
    await page.route("**/page", (route) => route.fulfill({ contentType: "text/html", body: html }));
    await page.goto(`/page${fragment}`);
    expect((await page.locator("h1").boundingBox()).y).toBe(-1234);
  });

  test("leaves space around a picture outside a figure, and above the full story", async ({
    page,
  }) => {
    await page.setContent(pageOf('<p>Before<img alt="A map">after</p>Loose words'));
    await expect(page.locator("img")).toHaveCSS("margin-top", "16px");
    await expect(page.locator("img")).toHaveCSS("margin-bottom", "16px");
    await expect(page.getByRole("link")).toHaveCSS("margin-top", "20px");
  });
});

test("pictures and a search that failed offline return with the connection", async ({ page }) => {
  const newsroom = await editNewsroom(page);
  await firstLoad(page);
  newsroom.isOffline = true;
  await page.reload();
  await expect(page.getByText("Offline – showing saved stories")).toBeVisible();
  const picture = card(page, POSTS[0].title).locator("img");
  await expect(picture).toHaveCount(0);
  await button(page, "Search").click();
  await page.getByRole("textbox").fill("library");
  await expect(page.getByText("Only saved stories were searched")).toBeVisible();

  newsroom.isOffline = false;
  await reconnect(page);
  await expect(page.getByText("Only saved stories were searched")).toBeHidden();
  await button(page, "Back").click();
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test("the reader's links move within the story, open saved stories, or leave", async ({
  page,
  baseURL,
}) => {
  const newsroom = await editNewsroom(page);
  const [post, other] = POSTS;
  newsroom.edits.set(
    post.id,
    withContent(`
      <p>The vote<sup><a href="#note">1</a></sup> follows
      <a href="${baseURL}/sample/news/${other.slug}/?utm_source=site">last week's report</a> and
      <a href="${baseURL}/sample/311">the city's page</a>.</p>
      <p><img src="${baseURL}/sample/gone.png" alt="A map of the route" width="900" height="600"></p>
      ${"<p>The council went on talking for some time about the route.</p>".repeat(30)}
      <ol><li id="note">The vote was not unanimous.</li></ol>`),
  );
  await firstLoad(page);
  await card(page, post.title).click();

  const missing = reader(page).getByAltText("A map of the route");
  await expect.poll(async () => (await missing.boundingBox())?.height).toBeLessThan(25);
  const shown = await missing.screenshot();
  await missing.evaluate((image) => (image.style.opacity = "0"));
  expect(shown.equals(await missing.screenshot()), "no broken icon is drawn").toBe(true);

  const opened = page.context().waitForEvent("page");
  await reader(page).getByRole("link", { name: "the city's page" }).click();
  await expect(await opened).toHaveURL(`${baseURL}/sample/311`);

  await reader(page).getByRole("link", { name: "last week's report" }).click();
  await expect(page).toHaveURL(`${baseURL}/story/${other.id}`);
  await button(page, "Back").click();

  await reader(page).getByRole("link", { name: "1", exact: true }).click();
  await expect(reader(page).getByText("The vote was not unanimous.")).toBeInViewport();
  await button(page, "Back").click();
  await expect(page).toHaveURL(`${baseURL}/news`);
});
