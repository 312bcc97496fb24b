import { Linking, Platform } from "react-native";

import { onLink, openingLink } from "./incomingLinks";

/** Set by the system each time it opens a link in the app. */
let mockLastUrl: string | null = null;

jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockLastUrl,
  clearInitialURL: () => (mockLastUrl = null),
}));
jest.mock("./externalLinks", () => ({ openLink: jest.fn() }));

const reactNativeKnows = (url: string | null) =>
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);

test("a link opens the first screen, though JavaScript was started in the background", async () => {
  mockLastUrl = "localnews://story/2";
  // On iOS React Native knows only the options of the background launch. Android asks its activity.
  reactNativeKnows(Platform.OS === "ios" ? null : mockLastUrl);
  expect(await openingLink()).toBe("localnews://story/2");
});

test("a screen that the system rebuilds replays no earlier link", async () => {
  mockLastUrl = "localnews://listen";
  // iOS keeps its launch options for good. On Android, MainActivity drops a replayed link.
  reactNativeKnows(Platform.OS === "ios" ? mockLastUrl : null);
  await openingLink();
  expect(await openingLink()).toBeNull();

  const opened = jest.fn();
  const listen = jest.spyOn(Linking, "addEventListener");
  onLink(opened);
  mockLastUrl = "localnews://weather";
  listen.mock.calls[0][1]({ url: mockLastUrl });
  expect([opened.mock.calls, await openingLink()]).toEqual([[["localnews://weather"]], null]);
});

test("a tap on Android's media notification opens the player", () => {
  const opened = jest.fn();
  const listen = jest.spyOn(Linking, "addEventListener").mockClear();
  onLink(opened);
  listen.mock.calls[0][1]({ url: "trackplayer://notification.click" });
  expect(opened).toHaveBeenCalledWith("localnews://player");
});
