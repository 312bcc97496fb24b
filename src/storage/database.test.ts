import * as z from "zod/mini";

import city from "@/test/city";
import { story } from "@/test/fakes/records";
import firstRelease from "@/test/fixtures/storage-v1.json";

import { cacheSlot, createDatabase } from "./database";
import type { KeyValueStore } from "./keyValueStore";
import { PART_LENGTH } from "./largeValues";
import { memoryStore } from "./memoryStore";
import { newsSlot } from "./news";
import { favouritesSlot, reportsSlot, settingsSlot } from "./personal";

const released = () => new Map(Object.entries(firstRelease));
const open = (records: Map<string, string>) => createDatabase(androidStore(records)).open();

function edit(records: Map<string, string>, keys: string[], from: string, to: string) {
  for (const key of keys) {
    expect(records.get(key)).toContain(from);
    records.set(key, records.get(key)!.replace(from, to));
  }
  return records;
}
const bothCopies = ({ key }: { key: string }) => [key, `${key}#copy`];

/** Stores UTF-8, and fails a whole read for one row of over 2 MB. */
function androidStore(records: Map<string, string>): KeyValueStore {
  const disk = memoryStore(records);
  return {
    ...disk,
    multiSet: (pairs) =>
      disk.multiSet(pairs.map(([key, text]) => [key, Buffer.from(text).toString()])),
    async multiGet(keys) {
      if (keys.some((key) => Buffer.byteLength(records.get(key) ?? "") > 2 ** 21)) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return disk.multiGet(keys);
    },
  };
}

describe("a personal record", () => {
  test.each([
    ["pothole", "pothale"],
    ['"status"', '"statux"'],
  ])("with %s damaged is read from its copy, and mended by the next save", async (from, to) => {
    const records = edit(released(), [reportsSlot.key], from, to);
    const store = open(records);
    await store.update(reportsSlot, (all) => [{ ...all[0], id: "r2" }, ...all]);
    expect(await store.read(reportsSlot)).toMatchObject([{ id: "r2" }, { category: "pothole" }]);
    expect(records.get(reportsSlot.key)).not.toContain(to);
  });

  test("with a damaged setting takes its copy's, not the default", async () => {
    const store = open(edit(released(), [settingsSlot.key], '"ie"', '"ix"'));
    expect((await store.read(settingsSlot)).accent).toBe("ie");
  });

  test("killed between its two writes has the newer value", async () => {
    const store = open(edit(released(), [settingsSlot.key], '"ie"', '"gb"'));
    expect((await store.read(settingsSlot)).accent).toBe("gb");
  });

  test("keeps the entries and fields of a later release through every change", async () => {
    const records = released();
    const later = '{"id":"r0","category":"streetlight"}';
    edit(records, bothCopies(reportsSlot), "[{", `[${later},{"photo":"a.jpg",`);
    edit(records, bothCopies(settingsSlot), '"ie"', '"nz","font":"large"');
    edit(records, bothCopies(settingsSlot), '"briefing"', '"sports":true,"briefing"');
    const store = open(records);

    await store.update(reportsSlot, (all) =>
      all.map((one) => ({ ...one, status: "draft" as const })),
    );
    expect(JSON.parse(records.get(reportsSlot.key)!)).toMatchObject([
      { id: "r1", status: "draft", photo: "a.jpg" },
      JSON.parse(later),
    ]);
    await store.update(reportsSlot, () => []);
    expect(records.get(reportsSlot.key)).toBe(`[${later}]`);

    await store.update(settingsSlot, (old) => ({
      ...old,
      notif: { ...old.notif, briefing: false },
    }));
    expect(JSON.parse(records.get(settingsSlot.key)!)).toMatchObject({
      accent: "nz",
      font: "large",
      notif: { sports: true, briefing: false },
    });
  });

  test("loses a field that is cleared", async () => {
    const records = edit(released(), bothCopies(settingsSlot), "{", '{"pushToken":"secret",');
    await open(records).update(settingsSlot, (old) => ({ ...old, pushToken: undefined }));
    expect([...records.values()].join()).not.toContain("secret");
  });

  test("is not overwritten while the disk cannot be read", async () => {
    const records = released();
    await open(records).read(favouritesSlot);
    const before = new Map(records);
    const disk = memoryStore(records);
    const store = createDatabase({
      ...disk,
      multiGet: (keys) =>
        keys.includes(favouritesSlot.key)
          ? Promise.reject(new Error("Locked"))
          : disk.multiGet(keys),
    }).open();
    await expect(store.update(favouritesSlot, () => [])).rejects.toThrow("Locked");
    expect(records).toEqual(before);
  });
});

describe("a value over Android's 2 MB", () => {
  const slot = cacheSlot("calendar/large", z.string(), "");
  // The emoji straddles the end of the first part.
  const large = `${"語".repeat(PART_LENGTH - 2)}😀${"語".repeat(PART_LENGTH)}`;
  const sizeOf = (records: Map<string, string>) => [...records.values()].join("").length;

  test("reads back whole, and frees its room when replaced, removed or wiped", async () => {
    const records = new Map<string, string>();
    for (const free of [
      () => open(records).write(slot, "small"),
      () => open(records).remove([slot.key]),
      () => createDatabase(androidStore(records)).wipe(),
    ]) {
      await open(records).write(slot, large);
      await open(records).write(slot, `${large}!`);
      expect((await open(records).read(slot)) === `${large}!`).toBe(true);
      await free();
      expect(sizeOf(records)).toBeLessThan(20);
    }
  });

  test("is the old one or the new one, wherever its write is cut short", async () => {
    const records = new Map<string, string>();
    await open(records).write(slot, `a${large}a`);
    const moments: Map<string, string>[] = [];
    await createDatabase({
      ...memoryStore(records),
      multiSet: async (pairs) =>
        pairs.forEach(([key, text]) => moments.push(new Map(records.set(key, text)))),
    })
      .open()
      .write(slot, `b${large}b`);
    const values = await Promise.all(moments.map((moment) => open(moment).read(slot)));
    expect(values.map((value) => value[0] + value.slice(-1))).toEqual(["aa", "aa", "aa", "bb"]);
  });

  test("that the first release stored in one row costs nothing else", async () => {
    const records = released().set(slot.key, JSON.stringify(large));
    const other = cacheSlot("calendar/1vzcztl1enjaab", z.unknown(), "");
    expect(await open(records).readMany<unknown>([slot, other])).toMatchObject([
      "",
      { events: [{ title: "Fair" }] },
    ]);
  });
});

describe("migrations", () => {
  const launch = (records: Map<string, string>, steps: (() => Promise<void>)[]) =>
    createDatabase(memoryStore(records), steps);

  test("run once each, in order, before the first read", async () => {
    const records = released();
    const ran: string[] = [];
    const step = (name: string) => async () => {
      ran.push(name);
      edit(records, bothCopies(favouritesSlot), "lotus", `${name}-lotus`);
    };
    await launch(records, [step("a")])
      .open()
      .read(favouritesSlot);
    const steps = [step("a"), step("b"), step("c")];
    expect(await launch(records, steps).open().read(favouritesSlot)).toMatchObject([
      { restaurantId: "a-b-c-lotus" },
    ]);
    await launch(records, steps).open().read(favouritesSlot);
    expect(ran).toEqual(["a", "b", "c"]);
  });

  test("leave alone what a fresh or cleared app has written", async () => {
    const step = jest.fn(async () => undefined);
    const records = new Map<string, string>();
    await launch(records, [step]).open().write(favouritesSlot, []);
    const second = launch(records, [step]);
    await second.wipe();
    await second.open().write(favouritesSlot, []);
    await launch(records, [step]).open().read(favouritesSlot);
    expect(step).not.toHaveBeenCalled();
  });

  test("that fail block nothing, and are tried at the next launch", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const step = jest.fn(async () => undefined).mockRejectedValueOnce(new Error("Disk full"));
    const records = released();
    expect(await launch(records, [step]).open().read(favouritesSlot)).toHaveLength(1);
    await launch(records, [step]).open().read(favouritesSlot);
    expect(step).toHaveBeenCalledTimes(2);
  });
});

test("the story index is checked once for as long as its text stays the same", async () => {
  const rows = new Map();
  const store = createDatabase(memoryStore(rows)).open();
  const slot = newsSlot(city);
  await store.write(slot, { stories: [story(1)] });
  expect(await store.read(slot)).toBe(await store.read(slot));
  rows.set(slot.key, JSON.stringify({ stories: [story(2)] }));
  expect((await store.read(slot)).stories).toEqual([story(2)]);
});
