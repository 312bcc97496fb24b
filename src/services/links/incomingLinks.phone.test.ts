import { AppState, Linking, Platform } from "react-native";

import { system } from "@/test/fakes/notifications";

import { onLink, openingLink } from "./incomingLinks";

/** Set by the system each time it opens a link in the app. */
let mockLastUrl: string | null = null;

jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockLastUrl,
  clearInitialURL: () => (mockLastUrl = null),
}));
jest.mock("./externalLinks", () => ({ openLink: jest.fn() }));

const listeners = { url: new Set(), change: new Set() };
function addEventListener(event, listener) {
  listeners[event].add(listener);
  return { remove: () => listeners[event].delete(listener) };
}
Object.assign(Linking, { addEventListener });
Object.assign(AppState, { addEventListener });

const reactNativeKnows = (url: string | null) =>
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);

function setAppState(state) {
  AppState.currentState = state;
  listeners.change.forEach((listener) => listener(state));
}

function openUrl(url) {
  mockLastUrl = url;
  listeners.url.forEach((listener) => listener({ url }));
}

const WAYS_IN = {
  link: () => openUrl("localnews://weather"),
  notification: () => system.tap({ content: { data: { link: "weather" } } }),
};

let opened;
let unsubscribe;
beforeEach(() => {
  reactNativeKnows(null);
  setAppState("background");
  opened = jest.fn();
  unsubscribe = onLink(opened);
});
afterEach(() => unsubscribe());

test("a link opens the first screen, though JavaScript was started in the background", async () => {
  mockLastUrl = "localnews://story/2";
  // On iOS React Native knows only the options of the background launch. Android asks its activity.
  reactNativeKnows(Platform.OS === "ios" ? null : mockLastUrl);
  expect(await openingLink()).toBe("localnews://story/2");
});

test("a screen that the system rebuilds does not replay the link that opened the app", async () => {
  mockLastUrl = "localnews://listen";
  // iOS keeps its launch options for good. On Android, MainActivity drops a replayed link.
  reactNativeKnows(Platform.OS === "ios" ? mockLastUrl : null);
  await openingLink();
  expect(await openingLink()).toBeNull();
});

describe.each(Object.entries(WAYS_IN))("a %s", (_name, arrive) => {
  test.each(["active", "background"])("handled in the %s state is not replayed", async (state) => {
    setAppState(state);
    arrive();
    expect(opened.mock.calls).toEqual([["localnews://weather"]]);
    if (state !== "active") setAppState("active");
    expect(await openingLink()).toBeNull();
  });

  if (Platform.OS === "ios") {
    test("heard by a discarded scene's navigator still opens the new scene", async () => {
      arrive();
      setAppState("inactive");
      unsubscribe();
      setAppState("active");
      expect(await openingLink()).toBe("localnews://weather");
    });
  }
});

test("becoming active leaves a tap that no navigator has heard", async () => {
  unsubscribe();
  WAYS_IN.notification();
  unsubscribe = onLink(opened);
  setAppState("active");
  expect(await openingLink()).toBe("localnews://weather");
});

test("a tap on Android's media notification opens the player", () => {
  openUrl("trackplayer://notification.click");
  expect(opened).toHaveBeenCalledWith("localnews://player");
});
