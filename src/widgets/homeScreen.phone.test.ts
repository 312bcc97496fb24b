import { finished, saveStories, startFreshEachTest, wait } from "@/test/fakes/phone";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { PixelRatio, Platform } from "react-native";

import { EXAMPLE_CONTEXT, EXAMPLE_NOW } from "@/scripts/widgets/example";
import { HOUR_MS, MINUTE_MS } from "@/src/data/time/days";
import { city, database } from "@/src/services/app/environment";
import { refreshInBackground } from "@/src/services/background/backgroundRefresh";
import { refreshAll, republishWidgets } from "@/src/services/refresh/publishing";
import { readSaved } from "@/src/storage/saved";
import { disk } from "@/test/fakes/files";
import { pictureBytes, pictureSize, unreleased } from "@/test/fakes/images";
import { story } from "@/test/fakes/records";
import { launcher } from "@/test/fakes/widgets";
import lastRelease from "@/test/fixtures/widgets-v1.json";

import { widgetSlot } from "./data";
import { homeScreen } from "./homeScreen";
import type { WidgetHost } from "./host";
import { NATIVE_NAMES, WIDGET_KINDS } from "./kinds";
import { createPublisher } from "./publisher";
import { thumbnailStore } from "./thumbnails";

const androidTest = Platform.OS === "android" ? test : test.skip;
const latest = () => launcher.faces.get(NATIVE_NAMES.latest)!;
const pictures = () =>
  [...disk.files.keys()]
    .map((uri) => [uri.startsWith(homeScreen.folder), ...Object.values(pictureSize(uri))])
    .sort();

/** Serves each picture at the size in its name, and nothing else. Gives the addresses asked for. */
function servePictures(): string[] {
  const asked: string[] = [];
  globalThis.fetch = async (address) => {
    if (!String(address).endsWith(".jpg")) throw new Error("Offline");
    asked.push(String(address));
    const [width, height] = (
      String(address)
        .match(/(\d+)x(\d+)/)
        ?.slice(1) ?? []
    ).map(Number);
    const parts = [pictureBytes(width, height)];
    const read = async () => ({ done: parts.length === 0, value: parts.pop() });
    const body = { getReader: () => ({ read }) };
    return { ok: true, status: 200, headers: new Map(), body } as unknown as Response;
  };
  return asked;
}

async function publishStory(place: number, picture: string, refresh = () => refreshAll()) {
  await saveStories([story(place, { imageUrl: `https://city.test/${picture}.jpg` })]);
  await finished(refresh());
}

/** As a new process has it: it has published nothing, and made no thumbnails. */
const newPublisher = (publish: WidgetHost["publish"]) =>
  createPublisher({
    city,
    host: { publish, hasTimeline: true },
    thumbnails: thumbnailStore(homeScreen.folder),
    fetch,
    now: Date.now,
    context: () => EXAMPLE_CONTEXT,
  });

startFreshEachTest();

describe("thumbnails", () => {
  test.each([
    [
      "a large picture",
      "2000x1333",
      [
        [168, 168],
        [498, 332],
      ],
    ],
    [
      "a tall one",
      "601x1999",
      [
        [168, 168],
        [498, 332],
      ],
    ],
    [
      "a small one, which is not enlarged,",
      "300x150",
      [
        [150, 150],
        [225, 150],
      ],
    ],
    ["an icon", "40x40", []],
    ["a file that is no picture", "broken", []],
  ])(
    "%s is fetched once, cropped to its shapes, and leaves nothing behind",
    async (_, name, sizes) => {
      const asked = servePictures();
      await publishStory(1, name);
      expect(pictures()).toEqual(sizes.map((size) => [true, ...size]));
      expect([asked.length, unreleased.size]).toEqual([1, 0]);
      expect(latest()).toContain("Story 1");
      expect(latest().includes(".jpg")).toBe(sizes.length > 0);
    },
  );

  test("a full disk costs the photo and not the story", async () => {
    servePictures();
    disk.full = true;
    await publishStory(1, "960x540");
    expect([latest().includes("Story 1"), latest().includes(".jpg")]).toEqual([true, false]);
  });

  test("a picture is kept while a widget shows it or waits to, and is then deleted", async () => {
    const asked = servePictures();
    await publishStory(1, "960x540");
    const first = [...disk.files.keys()];
    await wait(10 * MINUTE_MS);
    await publishStory(2, "961x540");
    expect(disk.files.size).toBe(4);
    await wait(HOUR_MS);
    await publishStory(3, "961x540");
    expect(first.filter((uri) => disk.files.has(uri))).toEqual([]);
    expect([disk.files.size, asked.length]).toEqual([2, 2]);
  });

  test("the next process keeps every picture that either widget shows or waits to", async () => {
    servePictures();
    for (const batch of [10, 20]) {
      const stories = [1, 2].map((place) =>
        story(batch + place, {
          imageUrl: `https://city.test/${900 + batch + place}x540.jpg`,
          trendingRank: 3 - place,
        }),
      );
      await saveStories(stories);
      await finished(refreshAll());
    }
    // Of each batch: two squares, and each widget's wide picture.
    const files = [...disk.files.keys()];
    expect(files).toHaveLength(8);
    await finished(newPublisher(async () => undefined).republish(database.open()));
    expect([...disk.files.keys()]).toEqual(files);
  });

  test("no picture is deleted until both news widgets have their new faces", async () => {
    servePictures();
    await publishStory(1, "960x540");
    const store = database.open();
    await store.write(widgetSlot(city), {});
    const publisher = newPublisher(async () => undefined);
    const left = [];
    for (const kind of ["weather", "latest", "trending"] as const) {
      await finished(publisher.republish(store, [kind]));
      left.push(disk.files.size);
    }
    expect(left).toEqual([2, 2, 0]);
  });

  test("a redraw between making the pictures and using them does not delete them", async () => {
    servePictures();
    await saveStories([story(1, { imageUrl: "https://city.test/960x540.jpg" })]);
    const store = database.open();
    const publisher = newPublisher(async () => undefined);
    await finished(publisher.prepareThumbnails(store));
    await finished(publisher.republish(store));
    expect(disk.files.size).toBe(2);
  });

  test("a picture that arrives after Clear all data is not kept", async () => {
    const controller = new AbortController();
    const get = async () => {
      controller.abort();
      return { status: 200, headers: new Headers(), bytes: pictureBytes(960, 540) };
    };
    const request = { address: "https://city.test/1.jpg", shape: "wide" } as const;
    await thumbnailStore(homeScreen.folder).prepare(request, get, controller.signal);
    expect(disk.files.size).toBe(0);
  });
});

describe("after an upgrade", () => {
  test("the last release's shared cache fills all five widgets, offline", async () => {
    jest.setSystemTime(EXAMPLE_NOW + MINUTE_MS);
    await AsyncStorage.setItem(widgetSlot(city).key, JSON.stringify(lastRelease));
    await finished(republishWidgets());
    const { trending, events, meetings } = lastRelease;
    const kinds = ["latest", "trending", "events", "meetings", "weather"] as const;
    expect(kinds.map((kind) => launcher.faces.get(NATIVE_NAMES[kind]))).toEqual(
      [
        lastRelease.latest.current.stories[0].title,
        trending.current.stories[0].title,
        events.current.events[0].title,
        meetings.current.events[0].title,
        "Open-Meteo.com",
      ].map((words) => expect.stringContaining(words)),
    );
    expect(latest()).toContain(lastRelease.latest.current.stories[0].image);
  });

  test("the first update publishes every widget, though its data is unchanged", async () => {
    const publish = jest.fn(async (_kinds: readonly string[]) => undefined);
    const publisher = newPublisher(publish);
    const store = database.open();
    const saved = await readSaved(store, city);
    await finished(publisher.update(store, saved, new Map(), true));
    await finished(publisher.update(store, saved, new Map(), true));
    expect(publish.mock.calls.map(([kinds]) => kinds)).toEqual([WIDGET_KINDS]);
  });
});

test("a background update a few seconds early is drawn on Android, and waits in iOS's timeline", async () => {
  await publishStory(1, "none", refreshInBackground);
  await wait(30 * MINUTE_MS - 10_000);
  await publishStory(2, "none", refreshInBackground);
  expect([latest().includes("Story 1"), latest().includes("Story 2")]).toEqual([
    Platform.OS === "ios",
    true,
  ]);
});

describe("Android's size", () => {
  const { screen, placed, resizeRatio } = launcher;
  afterEach(() => Object.assign(launcher, { screen, placed, resizeRatio }));

  androidTest.each([
    ["an upright phone", 411, false, 3],
    ["a phone that is playing a video sideways", 411, true, 3],
    ["a tablet on its side", 800, true, 2],
  ])(
    "on %s, the face is drawn for the home screen's shape",
    async (_, smallestWidth, isLandscape, rows) => {
      launcher.screen = { smallestWidth, isLandscape };
      jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
      const title = "Council approves a riverside greenway after a long debate about its cost";
      await saveStories([1, 2, 3, 4].map((place) => story(place, { title })));
      await finished(refreshAll());
      expect(new Set(latest().match(/story\/\d/g)).size).toBe(rows);
    },
  );

  androidTest("on a launcher that shrinks widgets, no text ends up under 11 points", async () => {
    launcher.resizeRatio = 0.83;
    jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
    await publishStory(1, "none");
    const sizes = [...latest().matchAll(/"fontSize":([\d.]+)/g)].map(([, size]) => Number(size));
    expect(Math.min(...sizes) * 0.83).toBeCloseTo(12.45);
  });

  androidTest("nothing is drawn until the launcher reports one", async () => {
    launcher.placed = { minWidth: 0, maxWidth: 0, minHeight: 0, maxHeight: 0 };
    launcher.faces.clear();
    await finished(republishWidgets());
    expect(launcher.faces.size).toBe(0);
  });
});
