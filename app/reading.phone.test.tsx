import { launch, settle, startAppFreshEachTest, webView } from "@/test/fakes/app";
import { finished, saveStories, stalledFetch } from "@/test/fakes/phone";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AccessibilityInfo, Linking, Share } from "react-native";

import { palettes } from "@/constants/theme";
import { sampleFetch } from "@/sample/server";
import { STORY_START, toQueuedStory } from "@/src/data/listening/playbackPosition";
import { searchStories, searchTextOf } from "@/src/data/search/storySearch";
import { toIso } from "@/src/data/time/days";
import { clearAllData } from "@/src/services/app/clearAllData";
import { articleRepository, city, database, refresher } from "@/src/services/app/environment";
import { markStory } from "@/src/services/news/storyMarks";
import { openURL } from "@/src/services/platform/openUrl";
import { bodySlot, newsSlot } from "@/src/storage/news";
import { playbackPositionSlot, queueProseSlot } from "@/src/storage/playbackPosition";
import { storyMarksSlot } from "@/src/storage/storyMarks";
import { NOW, story } from "@/test/fakes/records";

jest.mock("@/src/services/platform/openUrl", () => ({ openURL: jest.fn(async () => true) }));

const OFFLINE = "Offline – showing saved stories";
const HIDDEN = { includeHiddenElements: true };
const arrivedAt = toIso(NOW);

async function press(control): Promise<void> {
  fireEvent.press(control);
  await settle();
}

/** Changes what the refresher says of the newsroom, as the end of a refresh does. */
async function reportNews(change): Promise<void> {
  const report = (status) => (status.source.topic === "news" ? { ...status, ...change } : status);
  act(() => refresher.status.set(refresher.status.get().map(report)));
  await settle();
}

async function finishNewsRefresh(): Promise<void> {
  await reportNews({ running: false, failure: undefined });
  act(() => refresher.lastRefreshed.set(refresher.status.get()[0].source));
  await settle();
}

async function search(query): Promise<void> {
  fireEvent.changeText(screen.getByPlaceholderText("Search stories"), query);
  await settle();
}

startAppFreshEachTest();
beforeEach(() => jest.mocked(openURL).mockClear());

describe("cards", () => {
  const card = (id) => screen.getByLabelText(new RegExp(`^Story ${id}\\.`));
  const nameOf = (id) => card(id).props.accessibilityLabel.replace(/\s/g, " ");
  const pictures = () => screen.UNSAFE_queryAllByType(Image);
  const addresses = () => pictures().map(({ props }) => props.source.uri);

  test("say New, Sponsored and Heard, headline first and with no excerpt", async () => {
    await saveStories([
      story(1, { arrivedAt, excerpt: "A long excerpt" }),
      story(2, { arrivedAt, sponsored: true }),
      story(3, { arrivedAt }),
      story(4),
    ]);
    await markStory("3", "heard");
    await launch("news");
    expect([1, 2, 3, 4].map(nameOf)).toEqual([
      "Story 1. New. Today 9:59 AM",
      "Story 2. New. Sponsored. Today 9:58 AM",
      "Story 3. Heard. Today 9:57 AM",
      "Story 4. Today 9:56 AM",
    ]);
    expect(screen.getByText("Sponsored")).toBeTruthy();
    expect(screen.getByText("Story 3")).toHaveStyle({ color: palettes.light.soft });
    expect(screen.getByText("Story 4")).toHaveStyle({ color: palettes.light.ink });
    expect(screen.getByText("The Test Courier (fictional)")).toBeTruthy();
  });

  test("name their section, under two lines of the excerpt", async () => {
    const changes = { arrivedAt, section: "City Hall", excerpt: "A long excerpt" };
    await saveStories([story(1), story(2, changes)]);
    await launch("news");
    expect(nameOf(2)).toBe("Story 2. New. City Hall. Today 9:58 AM");
    expect(screen.getByText("A long excerpt", HIDDEN).props.numberOfLines).toBe(2);
    await press(screen.getByText("City Hall"));
    expect(webView().page).toContain('<p class="byline">City Hall\u00a0· January');
  });

  test("an opened story is softer and no longer New, until all data is cleared", async () => {
    await saveStories([story(1, { arrivedAt })]);
    await launch("news");
    await press(card(1));
    await press(screen.getByLabelText("Back"));
    expect(nameOf(1)).toBe("Story 1. Today 9:59 AM");
    expect(screen.getByText("Story 1")).toHaveStyle({ color: palettes.light.soft });

    const { key } = storyMarksSlot(city);
    expect(await AsyncStorage.getAllKeys()).toContain(key);
    await act(() => finished(clearAllData()));
    expect((await AsyncStorage.getAllKeys()).filter((one) => one.includes("marks"))).toEqual([]);
  });

  test("fetch the smallest picture that covers them, and retry after a refresh", async () => {
    const pictured = (id) => story(id, { imageUrl: `${id}.jpg`, thumbnailUrl: `${id}-small.jpg` });
    await saveStories([pictured(1), pictured(2)]);
    await launch("news");
    expect(addresses()).toEqual(["1.jpg", "2-small.jpg"]);
    act(() => pictures().forEach(({ props }) => props.onError()));
    expect(addresses()).toEqual(["2.jpg"]);
    await reportNews({ running: true });
    expect(addresses()).toEqual(["2.jpg"]);
    await finishNewsRefresh();
    expect(addresses()).toEqual(["1.jpg", "2-small.jpg"]);
  });
});

describe("News", () => {
  test("an empty Trending offers nothing to listen to", async () => {
    await saveStories([story(1, { publishedAt: "2026-12-01T12:00:00.000Z" })]);
    await launch("news?list=trending");
    expect(screen.getByText("No stories from the past seven days")).toBeTruthy();
    expect(screen.queryByText("Listen")).toBeNull();
  });

  test("Trending numbers its stories only when the newsroom ranks them", async () => {
    await saveStories([story(1), story(2)]);
    await launch("news?list=trending");
    expect(screen.queryByText(/^No\. |Most read/)).toBeNull();
    await act(() => saveStories([story(1), story(2, { trendingRank: 1 })]));
    await settle();
    expect(screen.getByLabelText(/^Story 2\. No\. 1\. /)).toBeTruthy();
  });

  test("a card's size that is reported after the list has shrunk does no harm", async () => {
    await saveStories([story(1), story(2), story(3)]);
    await launch("news");
    const reports = screen.UNSAFE_root.findAll(
      ({ type, props }) =>
        type === "View" && props.onLayout && props.style?.position === "absolute",
    ).map(({ props }) => props.onLayout);
    expect(reports.length).toBeGreaterThanOrEqual(3);
    await act(() => saveStories([story(3)]));
    await settle();
    const layout = { x: 0, y: 0, width: 400, height: 150 };
    act(() => reports.forEach((report) => report({ nativeEvent: { layout } })));
    expect(screen.getByText("Story 3")).toBeTruthy();
  });

  test("the banner gives the true cause, and goes when it no longer holds", async () => {
    await saveStories([story(1)]);
    await launch("news");
    expect(screen.getByText(OFFLINE)).toBeTruthy();
    await reportNews({ failure: { cause: "storage", message: "Disk full" } });
    expect(screen.getByText(/Free some storage/)).toBeTruthy();
    await reportNews({ failure: { cause: "app", message: "No memory" } });
    expect(screen.getByText("News could not be updated: No memory")).toBeTruthy();
    await reportNews({ failure: undefined });
    expect(screen.queryByText(/could not be|Offline/)).toBeNull();
  });

  test("a banner is announced once, and not before its screen is in view", async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    const count = () => announce.mock.calls.filter(([text]) => text === OFFLINE).length;
    await saveStories([story(1)]);
    await launch("story/1");
    expect(count()).toBe(0);
    await press(screen.getByLabelText("Back"));
    await press(screen.getByText("Story 1"));
    await press(screen.getByLabelText("Back"));
    expect(count()).toBe(1);
  });

  test("Refresh shows its work even when the answer is instant", async () => {
    await saveStories([story(1)]);
    await launch("news");
    fireEvent.press(screen.getByLabelText("Refresh"));
    await act(() => jest.advanceTimersByTimeAsync(300));
    expect(screen.getByLabelText("Refresh")).toBeBusy();
    await settle();
    expect(screen.getByLabelText("Refresh")).not.toBeBusy();
  });
});

describe("Search", () => {
  test("says when only saved stories were searched, retries, and says when there are more", async () => {
    const searchArchive = jest.spyOn(articleRepository, "searchArchive");
    await saveStories([story(1)]);
    await launch("search");
    await search("story");
    expect(screen.getByText("Only saved stories were searched")).toBeTruthy();
    expect(screen.getByText("Story 1")).toBeTruthy();

    const older = { story: story(900), text: searchTextOf(story(900), null) };
    searchArchive.mockResolvedValueOnce({ hits: searchStories([older], "story"), more: true });
    await finishNewsRefresh();
    expect(screen.getAllByText(/^Story/).map(({ props }) => props.children)).toEqual([
      "Story 1",
      "Story 900",
    ]);
    expect(screen.getByText("2 stories")).toBeTruthy();
    expect(screen.getByText(/^The newsroom has more matches/)).toBeTruthy();

    searchArchive.mockResolvedValueOnce({ hits: [], more: false });
    await finishNewsRefresh();
    expect(screen.queryByText("Story 900")).toBeNull();
    expect(screen.getByText("1 story")).toBeTruthy();
  });

  test("headline matches come first under a count, and the rest show the match in bold", async () => {
    await saveStories([story(1), story(2, { title: "Endings", excerpt: "In short" })]);
    await launch("search");
    await search("endings");
    expect(screen.getByText("2 stories")).toBeTruthy();
    const hints = screen.getAllByTestId("story-card").map(({ props }) => props.accessibilityHint);
    expect(hints).toEqual(["In short", "Opening of 1. Ending of 1."]);
    expect(screen.getByText("Ending", HIDDEN)).toHaveStyle({ fontWeight: "700" });
    expect(screen.getByText("of 1.", HIDDEN)).not.toHaveStyle({ fontWeight: "700" });
  });

  test("a word that is only in the newsroom's markup gets one message", async () => {
    jest.spyOn(articleRepository, "searchArchive").mockResolvedValueOnce({ hits: [], more: true });
    await launch("search");
    await search("paragraph");
    expect(screen.getByText("No articles match")).toBeTruthy();
    expect(screen.queryByText(/more matches|stories/)).toBeNull();
  });

  test("an older hit opens at once while the link hangs", async () => {
    await launch("search");
    globalThis.fetch = sampleFetch(() => NOW);
    await search("greenway");
    await settle();
    globalThis.fetch = stalledFetch;
    await press(screen.getAllByTestId("story-card")[0]);
    expect(webView().page).toContain("This story is fictional");
  });

  test("the newsroom is asked once typing pauses, and never for one character", async () => {
    const searchArchive = jest.spyOn(articleRepository, "searchArchive").mockClear();
    await launch("search");
    const field = screen.getByPlaceholderText("Search stories");
    fireEvent.changeText(field, "l");
    await settle();
    expect(screen.getByText("Type at least 2 characters")).toBeTruthy();
    for (const typed of ["li", "lib", "libr"]) {
      fireEvent.changeText(field, typed);
      await act(() => jest.advanceTimersByTimeAsync(200));
    }
    await settle();
    expect(searchArchive.mock.calls).toEqual([["libr"]]);
  });

  test("No articles match waits for the newsroom's reply", async () => {
    let reply;
    const pending = new Promise((resolve) => (reply = resolve));
    jest.spyOn(articleRepository, "searchArchive").mockReturnValueOnce(pending);
    await saveStories([story(1)]);
    await launch("search");
    await search("zzqx");
    expect(screen.queryByText("No articles match")).toBeNull();
    reply({ hits: [], more: false });
    await settle();
    expect(screen.getByText("No articles match")).toBeTruthy();
  });
});

describe("the reader", () => {
  async function read(html, changes = {}): Promise<void> {
    await saveStories([story(1, changes), story(2)]);
    await database.open().write(bodySlot(city, "1"), { html, prose: "", aside: "" });
    await launch("story/1");
  }

  async function tap(text): Promise<void> {
    act(() => webView().tapLink(text));
    await settle();
  }

  async function save(stories, html): Promise<void> {
    await act(async () => {
      if (html) await database.open().write(bodySlot(city, "1"), { html, prose: "", aside: "" });
      await database.open().write(newsSlot(city), { stories });
    });
    await settle();
  }

  test("comes back at the same place when the system ends its process", async () => {
    await read("<p>The text</p>");
    for (const offset of [0, 900]) {
      act(() => webView().scrollTo(offset));
      act(() => webView().endProcess());
      expect(webView()).toMatchObject({ offset, page: expect.stringContaining("The text") });
    }
  });

  test("a correction shows at the same place, is shared, and outlasts the story's trimming", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await read("<p>The text</p>");
    act(() => webView().scrollTo(1234));
    await save([story(1, { title: "Put right", revision: "2" })], "<p>The correction</p>");
    const corrected = { offset: 1234, page: expect.stringContaining("The correction") };
    expect(webView()).toMatchObject(corrected);
    await press(screen.getByLabelText("Share"));
    expect(share.mock.calls[0][0].message).toContain("Put right");

    const article = jest.spyOn(articleRepository, "article");
    await save([story(2)]);
    await finishNewsRefresh();
    expect(webView()).toMatchObject(corrected);
    expect(article).not.toHaveBeenCalled();
  });

  test("a link to another story starts at its top", async () => {
    await read("<p>The text</p>");
    act(() => webView().scrollTo(1234));
    const [, openUrl] = jest.mocked(Linking.addEventListener).mock.calls.at(-1);
    act(() => openUrl({ url: "localnews://story/2" }));
    await settle();
    expect(webView()).toMatchObject({ offset: 0, page: expect.stringContaining("Story 2") });
  });

  test("a story opened by its post id is marked under the id that it is saved by", async () => {
    await saveStories([story(1, { id: "from-a-feed", postId: "4" })]);
    await launch("story/4");
    expect(await database.open().read(storyMarksSlot(city))).toMatchObject({
      opened: ["from-a-feed"],
    });
  });

  test("a story that only the playlist holds opens offline, and in full once reconnected", async () => {
    const queue = [{ ...toQueuedStory(story(1000)), unsaved: true }];
    const store = database.open();
    await store.write(playbackPositionSlot(city), { queue, index: 0, ...STORY_START });
    await store.write(queueProseSlot(city), [{ id: "1000", prose: "As it was spoken." }]);
    await launch("story/1000");
    expect(webView().page).toContain("<p>As it was spoken.</p>");
    globalThis.fetch = sampleFetch(() => NOW);
    await finishNewsRefresh();
    await settle();
    expect(webView().page).toContain("greenway");
  });

  test("a feed's story opens when the refresh brings it", async () => {
    await launch("story/from-a-feed");
    await act(() => saveStories([story(1, { id: "from-a-feed" })]));
    await settle();
    expect(webView().page).toContain("Opening of from-a-feed");
  });

  test("a footnote stays, other sites open outside, and other schemes do nothing", async () => {
    await read(
      '<a href="#note">Note</a><a href="https://else.test/?a&amp;b">Site</a><a href="intent://x">App</a>',
    );
    await tap("Note");
    expect(webView().url).toMatch(/^http.*#note$/);
    await tap("Site");
    await tap("App");
    expect(jest.mocked(openURL).mock.calls).toEqual([["https://else.test/?a&b"]]);
    expect(webView().page).toContain("Story 1");
  });

  test("a saved story opens in the app, and the full story outside it", async () => {
    await read('<a href="http://www.city.test/2/">Earlier</a>', { summaryOnly: true });
    await tap("Earlier");
    expect(webView().page).toContain("Story 2");
    await press(screen.getByLabelText("Back"));
    await tap("Read the full story at The Test Courier");
    expect(jest.mocked(openURL).mock.calls).toEqual([[story(1).url]]);
  });

  test("a story that could not be fetched loads once the newsroom answers", async () => {
    await launch("story/1000");
    expect(screen.getByText(/Connect and try again/)).toBeTruthy();
    globalThis.fetch = sampleFetch(() => NOW);
    await finishNewsRefresh();
    await settle();
    expect(webView().page).toContain("greenway");
  });

  test("a story is not called withdrawn while the newsroom is out of reach", async () => {
    await launch("story/from-a-feed");
    expect(screen.getByText(/Connect and try again/)).toBeTruthy();
    await reportNews({ failure: undefined });
    expect(screen.getByText("The newsroom no longer lists it.")).toBeTruthy();
  });
});
