import { saveStories, startFreshEachTest, wait } from "@/test/fakes/phone";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Linking, Platform, Settings, Share } from "react-native";

import { queryClient } from "@/src/hooks/queryClient";
import { story } from "@/test/fakes/records";
import { engine } from "@/test/fakes/speech";

import App from "./App";

jest.mock("react-native/Libraries/Settings/Settings", () => {
  const values = {};
  const get = (key) => values[key];
  const set = (changes) => Object.assign(values, changes);
  return { default: { get, set, watchKeys: jest.fn(), clearWatch: jest.fn() } };
});
jest.mock("expo-font", () => ({ useFonts: () => [true] }));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ isTaskRegisteredAsync: async () => true }));
jest.mock("expo-background-fetch", () => ({}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@/src/components/more/PrivacyScreen", () => () => {
  throw new Error("A fault in one screen");
});

const FIRST = story(1);
const settle = async () => {
  for (let round = 0; round < 4; round++) await act(() => wait(200));
};

async function coldStart(path: string): Promise<void> {
  await saveStories([FIRST, story(2)]);
  AppState.currentState = "active";
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`localnews://${path}`);
  render(<App />);
  await settle();
}

startFreshEachTest();
afterEach(() => queryClient.clear());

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

test("the reader runs no scripts, shares once, and Back leads to a tab", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await coldStart(`story/${FIRST.id}`);
  const { props } = screen.UNSAFE_getByType("WebView");
  expect(props.javaScriptEnabled).toBe(false);
  expect(props.source.html).toContain(FIRST.title);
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

test("an error in one screen shows a way back", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await coldStart("privacy");
  fireEvent.press(screen.getByLabelText("Back to News"));
  await settle();
  expect(screen.getByText("Latest")).toBeTruthy();
});
