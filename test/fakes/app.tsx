// The whole app on a phone, for tests of its screens. Import it before anything of the app's.
import { startFreshEachTest, wait } from "./phone";

import { act, render, screen } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { AppState, Linking } from "react-native";

import App from "@/app/App";
import { queryClient } from "@/src/hooks/queryClient";

jest.mock("react-native/Libraries/Settings/Settings", () => {
  const values = {};
  const get = (key) => values[key];
  const set = (changes) => Object.assign(values, changes);
  return { default: { get, set, watchKeys: jest.fn(), clearWatch: jest.fn() } };
});
jest.mock("expo-font", () => ({ useFonts: () => [true] }));
jest.mock("expo-linking", () => ({ getLinkingURL: jest.fn(), clearInitialURL: jest.fn() }));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ isTaskRegisteredAsync: async () => true }));
jest.mock("expo-background-fetch", () => ({}));
jest.mock("react-native-webview", () => jest.requireActual("./webView"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Nothing is laid out under Jest, and a list with no size draws no cards.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(600),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(150),
  };
});

export async function settle(): Promise<void> {
  for (let round = 0; round < 4; round++) await act(() => wait(200));
}

/** Starts the app by a link. */
export async function launch(path: string): Promise<void> {
  AppState.currentState = "active";
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`localnews://${path}`);
  jest.mocked(getLinkingURL).mockReturnValue(`localnews://${path}`);
  render(<App />);
  await settle();
}

/** The web view of the screen on top. */
export const webView = () => screen.getAllByTestId("web-view").at(-1).props.webView;

export function startAppFreshEachTest(): void {
  startFreshEachTest();
  afterEach(() => queryClient.clear());
}
