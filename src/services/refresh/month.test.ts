// A month of a newsroom that stumbles, on a phone that is killed between any two writes.
import type { Fetch } from "@/src/data/network/http";
import { withMark } from "@/src/data/news/storyMarks";
import { HOUR_MS, toIso } from "@/src/data/time/days";
import { BODY_PREFIX } from "@/src/storage/keys";
import { memoryStore } from "@/src/storage/memoryStore";
import { bodySlot } from "@/src/storage/news";
import { storyMarksSlot } from "@/src/storage/storyMarks";
import { feedCity, launch } from "@/test/fixtures/launch";
import { createProviders, NOW, type Post } from "@/test/fixtures/providers";
import testCity from "@/test/city";

const STEP_HOURS = 6;
/** In month 21, a stale reply denies a story that only the feed had given. */
const SEEDS = [2, 21];

const numberIn = (title: string): number => Number(/\d+/.exec(title)?.[0]);
const copyOf = (posts: Post[]): Post[] => posts.map((post) => ({ ...post }));

/** With no guid but its link, which holds the slug and a query that changes at every edit. */
const feedOf = (posts: Post[], hour: number): string =>
  `<rss><channel><lastBuildDate>${toIso(NOW + hour * HOUR_MS)}</lastBuildDate>${posts
    .map(
      ({ id, title, slug, text, fields }) =>
        `<item><title>${title}</title><link>https://city.test/${slug}/?t=${hour}</link>` +
        `<pubDate>${fields?.date_gmt}Z</pubDate><description>Story ${id}, in the words that it always opens with, for a line or so. ${text}</description></item>`,
    )
    .join("")}</channel></rss>`;

describe.each(["wordpress", "feed"])("a %s newsroom", (kind) => {
  const city = { ...(kind === "feed" ? feedCity : testCity), calendars: [] };

  test.each(SEEDS)("ends month %i with each story once, and its marks", async (seed) => {
    let random = seed * 7919;
    const chance = (): number => (random = (random * 48_271) % 2_147_483_647) / 2_147_483_647;
    const pick = <T>(all: T[]): T => all[Math.floor(chance() * all.length)];

    const site = createProviders(0);
    const stale = createProviders(0);
    site.guidOffset = stale.guidOffset = seed % 2 ? 0 : 3;
    let [hour, staleHour, lastId, fault] = [0, 0, 0, ""];
    function publish(): void {
      const id = ++lastId;
      const fields = { date_gmt: toIso(NOW + (hour - 1) * HOUR_MS + id * 1000).slice(0, 19) };
      const text = `About ${id}.`;
      site.posts.unshift({
        id,
        title: `Story ${id}`,
        slug: `s-${id}`,
        text,
        revision: hour,
        fields,
      });
    }
    const fetch: Fetch = async (url, init) => {
      const isStale = fault === "stale" || (fault === "flaky" && chance() < 0.2);
      if (fault === "flaky" && chance() < 0.2) throw new TypeError("Network request failed");
      if (fault === "403" && /wp-json|sample\/feed/.test(url))
        return new Response("", { status: 403 });
      if (url !== feedCity.newsroom.url)
        return (isStale && !init.method ? stale : site).fetch(url, init);
      return new Response(isStale ? feedOf(stale.posts, staleHour) : feedOf(site.posts, hour));
    };

    let records = new Map<string, string>();
    const heard = new Map<number, string>();
    async function wake(isKilled: boolean) {
      const moments: Map<string, string>[] = [];
      const disk = memoryStore(records);
      const multiSet = async (pairs: [string, string][]) =>
        pairs.forEach(
          ([key, value]) => records.set(key, value) && isKilled && moments.push(new Map(records)),
        );
      const phone = launch({ ...disk, multiSet }, fetch, city);
      phone.now = NOW + hour * HOUR_MS;
      await phone.refresh(chance() < 0.7 ? "background" : "routine");
      records = pick(moments) ?? records;
      return launch(memoryStore(records), fetch, city);
    }

    for (let count = 0; count < 15; count++) publish();
    for (hour = STEP_HOURS; hour <= 30 * 24; hour += STEP_HOURS) {
      if (chance() < 0.3) [stale.posts, staleHour] = [copyOf(site.posts), hour - STEP_HOURS];
      if (chance() < 0.4) publish();
      const post = pick(site.posts.slice(0, 12));
      const edit = chance();
      if (edit < 0.1) site.posts = site.posts.filter((other) => other !== post);
      else if (edit < 0.3)
        Object.assign(post, {
          title: `Story ${post.id}, at ${hour}`,
          slug: `s-${post.id}-at-${hour}`,
          revision: hour,
        });
      else if (edit < 0.5)
        Object.assign(post, { text: `About ${post.id}, corrected at ${hour}.`, revision: hour });

      fault = pick(["", "", "403", "stale", "flaky"]);
      const phone = await wake(chance() < 0.3);
      const stories = await phone.stories();
      expect(new Set(stories.map(({ title }) => numberIn(title))).size).toBe(stories.length);
      const story = pick(stories);
      if (!story) continue;
      await phone.database
        .open()
        .update(storyMarksSlot(city), (marks) => withMark(marks, "heard", story.id, stories));
      heard.set(numberIn(story.title), story.id);
    }

    fault = "";
    const phone = await wake(false);
    const stories = await phone.stories();
    expect(stories.map(({ title }) => title)).toEqual(site.posts.map(({ title }) => title));
    const store = phone.database.open();
    const bodies = await store.readMany(stories.map(({ id }) => bodySlot(city, id)));
    site.posts.forEach(({ text }, place) => expect(bodies[place]?.prose).toContain(text));
    expect([...records.keys()].filter((key) => key.startsWith(BODY_PREFIX))).toHaveLength(
      stories.length,
    );
    const marks = await store.read(storyMarksSlot(city));
    expect(
      stories.filter(({ id }) => marks.heard.includes(id)).map(({ title }) => numberIn(title)),
    ).toEqual(site.posts.map(({ id }) => id).filter((id) => heard.has(id)));
  });
});
