import { identifyEntries } from "@/src/data/news/storyIdentity";
import { BODY_PREFIX } from "@/src/storage/keys";
import { memoryStore } from "@/src/storage/memoryStore";
import city from "@/test/city";
import { launch } from "@/test/fixtures/launch";
import { NOW, publishedOf } from "@/test/fixtures/providers";

import { refreshNews } from "./newsCache";

test.each(["ends", "fails"])(
  "a new kind of source that %s leaves 200 stories and 200 bodies",
  async (how) => {
    const records = new Map<string, string>();
    const phone = launch(memoryStore(records), jest.fn());
    const job = { city, store: phone.database.open(), get: jest.fn(), now: NOW, background: false };
    const entries = Array.from({ length: 210 }, (_, id) => ({
      id: `${id}`,
      title: `Story ${id}`,
      url: `https://city.test/${id}`,
      published: publishedOf(id),
      html: "<p>News.</p>",
      images: [],
    }));
    for (let round = 0; round < 2; round++) {
      await refreshNews(job, async (_job, cache) => {
        await cache.save(identifyEntries(entries, cache.stories()));
        if (how === "fails") throw new Error("Cut short");
        return undefined;
      }).catch((error) => expect(error.message).toBe("Cut short"));
    }
    expect(await phone.ids()).toEqual(
      entries
        .slice(10)
        .map(({ id }) => id)
        .reverse(),
    );
    expect([...records.keys()].filter((key) => key.startsWith(BODY_PREFIX))).toHaveLength(200);
  },
);
