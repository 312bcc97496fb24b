import type { Fetch } from "@/src/data/network/http";
import { DAY_MS, MINUTE_MS } from "@/src/data/time/days";
import type { KeyValueStore } from "@/src/storage/keyValueStore";
import { memoryStore } from "@/src/storage/memoryStore";
import { countSuccesses, launch, runClock } from "@/test/fixtures/launch";
import { createProviders, NOW } from "@/test/fixtures/providers";

import type { Trigger } from "./refresher";

const busy = (headers: Record<string, string>): Response =>
  new Response("", { status: 429, headers });

describe("Retry-After", () => {
  const httpDate = (time: number): string => new Date(time).toUTCString();

  test.each([
    ["in seconds", { "retry-after": "3600" }, 60],
    [
      "as a date on the server's clock",
      { "retry-after": httpDate(60 * MINUTE_MS), date: httpDate(0) },
      60,
    ],
    ["of a year, for a day", { "retry-after": "31536000" }, 24 * 60],
  ])("%s holds back refreshes, across launches", async (_name, headers, minutes) => {
    const records = new Map<string, string>();
    const site = createProviders(3);
    site.intercept = () => busy(headers);
    await launch(memoryStore(records), site.fetch).refresh();
    Object.assign(site, { intercept: undefined, requests: [] });

    const phone = launch(memoryStore(records), site.fetch);
    phone.now += (minutes - 1) * MINUTE_MS;
    for (const trigger of ["routine", "reconnect", "background"] as const) {
      expect(await phone.refresh(trigger)).toMatchObject([{ cause: "source" }]);
    }
    expect(site.requests).toEqual([]);
    phone.now += MINUTE_MS;
    expect(await phone.refresh()).toEqual([]);
  });

  test("gives way to a pull on its own topic, whose success ends it", async () => {
    const site = createProviders(3);
    const phone = launch(memoryStore(), site.fetch);
    site.intercept = () => busy({ "retry-after": "3600" });
    await phone.refresh();
    site.intercept = undefined;
    await phone.refresher.refresh(["events"], "pull");
    expect(await phone.ids()).toEqual([]);
    expect([await phone.refresh("pull"), await phone.refresh()]).toEqual([[], []]);
  });

  test("that was noted on a clock a year ahead does not outlast the clock's correction", async () => {
    const site = createProviders(3);
    const phone = launch(memoryStore(), site.fetch);
    site.intercept = () => busy({ "retry-after": "60" });
    phone.now += 365 * DAY_MS;
    await phone.refresh();
    site.intercept = undefined;
    phone.now = NOW;
    expect(await phone.refresh()).toEqual([]);
  });

  test("ends the requests of the refresh that met it", async () => {
    const site = createProviders(30);
    site.intercept = (url) => url.searchParams.has("include") && busy({ "retry-after": "60" });
    await launch(memoryStore(), site.fetch).refresh();
    expect(site.requests.findIndex((url) => url.searchParams.has("include"))).toBe(
      site.requests.length - 1,
    );
  });
});

test.each<[Trigger, Trigger, number]>([
  ["routine", "reconnect", 1],
  ["routine", "pull", 1],
  ["background", "routine", 1],
  ["routine", "routine", 0],
])(
  "while a %s refresh hangs, a forced %s one gives %i success",
  async (first, second, successCount) => {
    const site = createProviders(3);
    let isOnline = false;
    const fetch: Fetch = (url, init) =>
      isOnline ? site.fetch(url, init) : new Promise(() => undefined);
    const { refresher } = launch(memoryStore(), fetch);
    const successes = countSuccesses(refresher, "news");
    await runClock(async () => {
      void refresher.refresh(["news"], first);
      await new Promise((resolve) => setTimeout(resolve, 2000));
      isOnline = true;
      await Promise.all([refresher.refresh(["news"], second), refresher.refresh(["news"], second)]);
    });
    const [news] = refresher.status.get();
    expect([news.running, successes(), !!news.failure]).toEqual([
      false,
      successCount,
      !successCount,
    ]);
  },
);

test.each([
  ["multiSet", "storage"],
  ["getAllKeys", "app"],
] as const)(
  "a disk whose %s fails is reported as %s, with its own words",
  async (method, cause) => {
    const disk: KeyValueStore = memoryStore();
    const phone = launch(
      new Proxy(disk, {
        get:
          (_, name: keyof KeyValueStore) =>
          (...all: [never]) =>
            disk[name](...all),
      }),
      createProviders(3).fetch,
    );
    await phone.stories();
    disk[method] = () => Promise.reject(new Error("Disk I/O error"));
    expect((await phone.refresh())[0]).toEqual({ cause, message: "Disk I/O error" });
  },
);

test("news is due after five minutes, or when the clock has gone back", async () => {
  const site = createProviders(3);
  const phone = launch(memoryStore(), site.fetch);
  const fetchesAt = async (minutes: number): Promise<boolean> => {
    site.requests = [];
    phone.now = NOW + minutes * MINUTE_MS;
    await phone.refresher.refresh();
    return site.requests.length > 0;
  };
  expect([await fetchesAt(0), await fetchesAt(4), await fetchesAt(5), await fetchesAt(4)]).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test("a network event, which phones also send at launch, repeats only the refreshes that fail", async () => {
  const site = createProviders(3);
  const asked: string[] = [];
  const { refresher } = launch(memoryStore(), async (url, init) => {
    const isFirst = !asked.includes(url);
    asked.push(url);
    await new Promise((resolve) => setTimeout(resolve, 1000));
    if (isFirst && url.includes("school")) throw new TypeError("Network request failed");
    return site.fetch(url, init);
  });
  await runClock(() =>
    Promise.all([refresher.refresh(["events"]), refresher.refresh([], "reconnect")]),
  );
  const count = (name: string): number => asked.filter((url) => url.includes(name)).length;
  expect([count("community"), count("school")]).toEqual([1, 2]);
  expect(refresher.status.get().filter(({ failure }) => failure)).toEqual([]);
});

test.each(["fails", "succeeds"])(
  "a refresh that was left hours ago, and %s on the resident's return, is followed by another",
  async (outcome) => {
    const site = createProviders(3);
    const phone = launch(memoryStore(), site.fetch);
    const successes = countSuccesses(phone.refresher, "news");
    const asleep = new Promise<() => void>((onAsleep) => {
      site.intercept = (url, usual) => {
        if (url.searchParams.get("per_page") !== "10") return undefined;
        site.intercept = undefined;
        const reply = outcome === "fails" ? new Response("", { status: 504 }) : usual();
        return new Promise((resolve) => onAsleep(() => resolve(reply)));
      };
    });
    void phone.refresher.refresh();
    const wake = await asleep;
    phone.now += 180 * MINUTE_MS;
    const returning = phone.refresher.refresh();
    wake();
    await returning;
    const [news] = phone.refresher.status.get();
    expect([news.failure, successes()]).toEqual([undefined, outcome === "fails" ? 1 : 2]);
  },
);

test("a pull that waits its turn still overrides Retry-After, whatever is asked after it", async () => {
  const site = createProviders(3);
  const phone = launch(memoryStore(), site.fetch);
  site.intercept = () => busy({ "retry-after": "3600" });
  await phone.refresh();
  site.intercept = undefined;
  const triggers = ["routine", "pull", "reconnect"] as const;
  await Promise.all(triggers.map((trigger) => phone.refresher.refresh(["news"], trigger)));
  expect(await phone.ids()).toHaveLength(3);
});
