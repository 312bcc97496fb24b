// The fixture was written by release 1.1.0's own code, and is never regenerated.
import type { City } from "@/src/data/city/city";
import type { Fetch } from "@/src/data/network/http";
import { memoryStore } from "@/src/storage/memoryStore";
import { storyMarksSlot } from "@/src/storage/storyMarks";
import testCity from "@/test/city";
import { feedCity, launch } from "@/test/fixtures/launch";
import released from "@/test/fixtures/news-1.1.0.json";
import { createProviders } from "@/test/fixtures/providers";

/** Opens the records and refreshes. Gives each story's title, and whether it is heard. */
async function upgrade(records: Record<string, string>, city: City, fetch: Fetch) {
  const phone = launch(memoryStore(new Map(Object.entries(records))), fetch, city);
  const { heard } = await phone.database.open().read(storyMarksSlot(city));
  expect(await phone.ids()).toEqual(heard);
  for (const id of heard) expect(await phone.articles.savedBody(id)).not.toBeNull();
  await phone.refresher.refresh(["news"]);
  return (await phone.stories()).map(({ id, title }) => [title, heard.includes(id)]);
}

// Story 1 came from the API, story 2 from the site's feed and then the API, story 3 from the feed.
test.each(["open", "closed"])("WordPress's stories keep their marks, its API %s", async (api) => {
  const site = createProviders(3);
  Object.assign(site.posts[0], { title: "Story 3, edited", slug: "edited" });
  site.intercept = (url) =>
    api === "closed" && url.pathname.includes("wp-json") && new Response("", { status: 403 });
  expect(await upgrade(released.wordpress, testCity, site.fetch)).toEqual([
    ["Story 3, edited", true],
    ["Story 2", true],
    ["Story 1", true],
  ]);
});

test("a feed's stories keep their marks, and one that 1.1.0 lost appears", async () => {
  expect(
    await upgrade(released.feed, feedCity, async () => new Response(released.feedXml)),
  ).toEqual([
    ["Pool opens", true],
    ["Road closed", true],
    ["Bins late", false],
  ]);
});
