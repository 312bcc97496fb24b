import { memoryStore } from "@/src/storage/memoryStore";
import city from "@/test/city";
import { launch } from "@/test/fixtures/launch";
import { NOW } from "@/test/fixtures/providers";

import { sampleFetch } from "./server";

test("the sample newsroom shows co-authors, captions, a paid story, a correction and a summary", async () => {
  const fetch = sampleFetch(() => NOW);
  const phone = launch(memoryStore(), fetch, { ...city, calendars: [] });
  expect(await phone.refresh()).toEqual([]);
  const stories = await phone.stories();
  expect(stories.filter(({ sponsored }) => sponsored)).toMatchObject([{ id: "994" }]);
  expect(stories.filter(({ summaryOnly }) => summaryOnly)).toMatchObject([{ id: "992" }]);
  expect(await phone.articles.article("997")).toMatchObject({
    story: { author: "Environment Desk and Schools Desk" },
    body: {
      html: expect.stringContaining("A class project"),
      imageCaption: expect.stringContaining("Heron Pond"),
    },
  });
  expect((await phone.articles.savedBody("994"))?.prose).toMatch(/^Sponsored.*Fable Bakery/);
  expect((await phone.articles.savedBody("993"))?.prose).toContain("It starts at 65");
  expect((await fetch(stories[0].thumbnailUrl ?? "", {})).headers.get("content-type")).toBe(
    "image/png",
  );
});
