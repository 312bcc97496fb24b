import { launch, settle, startAppFreshEachTest, webView } from "@/test/fakes/app";
import { saveStories } from "@/test/fakes/phone";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Alert, Platform, Settings, Share, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { story } from "@/test/fakes/records";
import { engine } from "@/test/fakes/speech";

jest.mock("@/src/components/more/PrivacyScreen", () => () => {
  throw new Error("A fault in one screen");
});

const FIRST = story(1);

async function coldStart(path: string): Promise<void> {
  await saveStories([FIRST, story(2)]);
  await launch(path);
}

startAppFreshEachTest();

test.each([
  ["news", "Latest"],
  ["news?list=trending", "Recent this week"],
  ["events?source=government", "This Week"],
  ["dining", "No restaurants are listed for Test City yet"],
  ["search", "Type at least 2 characters"],
  ["widgets", "To add a widget"],
])("%s opens from a cold start", async (path, text) => {
  await coldStart(path);
  expect(screen.getByText(text)).toBeTruthy();
});

test("the reader has no scripts or cookies, shares once, and Back leads to a tab", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await coldStart(`story/${FIRST.id}`);
  const { props, page } = webView();
  expect(props).toMatchObject({
    javaScriptEnabled: false,
    incognito: true,
    thirdPartyCookiesEnabled: false,
  });
  expect(page).toContain(FIRST.title);
  expect(props.onShouldStartLoadWithRequest({ url: "intent://elsewhere" })).toBe(false);
  fireEvent.press(screen.getByLabelText("Share"));
  expect(share).toHaveBeenCalledWith({ message: `${FIRST.title}\n${FIRST.url}` });
  fireEvent.press(screen.getByLabelText("Back"));
  await settle();
  expect(screen.getByText("Latest")).toBeTruthy();
});

test("the listen link speaks with no answer from the network", async () => {
  await coldStart("listen");
  expect(engine.said.map(({ text }) => text)).toEqual([FIRST.title]);
  expect(screen.getByText("Latest")).toBeTruthy();
});

test("iOS's shortcut starts listening from a cold start, and only while it is fresh", async () => {
  Settings.set({ listenRequestedAt: Date.now() - 60_000 });
  await coldStart("news");
  expect(engine.said).toEqual([]);
  screen.unmount();
  Settings.set({ listenRequestedAt: Date.now() });
  await coldStart("news");
  expect(engine.said).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});

test("Clear all data asks once, clears only when agreed, and forgets a tab's filter", async () => {
  const alert = jest.spyOn(Alert, "alert");
  async function press(element) {
    fireEvent.press(element);
    await settle();
  }
  async function doubleTapAndAnswer(style: string): Promise<string[]> {
    alert.mockClear();
    fireEvent.press(screen.getByLabelText("Clear all data"));
    await press(screen.getByLabelText("Clear all data"));
    expect(alert).toHaveBeenCalledTimes(1);
    await act(async () => alert.mock.calls[0][2].find((one) => one.style === style).onPress());
    await settle();
    return [...(await AsyncStorage.getAllKeys())];
  }
  await coldStart("events?range=tomorrow");
  await press(screen.getByText("More"));
  await press(screen.getByLabelText("About"));
  expect(await doubleTapAndAnswer("cancel")).not.toEqual([]);
  expect(await doubleTapAndAnswer("destructive")).toEqual([]);
  expect(screen.getByText("All data was cleared")).toBeTruthy();
  expect(screen.queryByText("Tomorrow", { includeHiddenElements: true })).toBeNull();
});

test("an error in one screen shows a way back", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await coldStart("privacy");
  fireEvent.press(screen.getByLabelText("Back to News"));
  await settle();
  expect(screen.getByText("Latest")).toBeTruthy();
});

describe("held sideways", () => {
  const INSETS = { top: 0, bottom: 0, left: 47, right: 59 };
  const upright = jest.mocked(useSafeAreaInsets).getMockImplementation();
  beforeAll(() => jest.mocked(useSafeAreaInsets).mockImplementation(() => INSETS));
  afterAll(() => jest.mocked(useSafeAreaInsets).mockImplementation(upright));

  function isInset(element): boolean {
    if (!element) return false;
    const { paddingLeft, paddingRight } = StyleSheet.flatten(element.props.style) ?? {};
    return (paddingLeft >= INSETS.left && paddingRight >= INSETS.right) || isInset(element.parent);
  }

  test.each([
    ["news", "Search"],
    ["story/1", "Open original"],
    ["report", "Submit"],
    ["listen", "Skip forward"],
  ])("on %s, %s is clear of the notch and the system's buttons", async (path, control) => {
    await coldStart(path);
    expect(isInset(screen.getByLabelText(control))).toBe(true);
  });
});
