import { finished, startFreshEachTest, wait } from "@/test/fakes/phone";

import { useIsFocused } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { clearAllData } from "@/src/services/app/clearAllData";
import { refresher } from "@/src/services/app/environment";
import { startForeground } from "@/src/services/app/lifecycle";
import { countSuccesses } from "@/test/fixtures/launch";
import { createProviders } from "@/test/fixtures/providers";

import { useRefresh } from "./useRefresh";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock("@/src/services/background/fetchTask", () => ({
  scheduleFetchTask: async () => undefined,
}));
jest.mock("@/src/services/platform/shortcut", () => ({ onShortcut: () => () => undefined }));

const settle = (): Promise<void> => act(() => wait(2000));

function serve(): ReturnType<typeof createProviders> {
  const providers = createProviders(2);
  globalThis.fetch = providers.fetch as typeof fetch;
  return providers;
}

startFreshEachTest();

test.each(["news", "events", "weather"] as const)(
  "after Clear all data, %s loads once its screen is in view",
  async (topic) => {
    serve();
    jest.mocked(useIsFocused).mockReturnValue(false);
    const successes = countSuccesses(refresher, topic);
    const { result, rerender } = renderHook(() => useRefresh(topic));
    await act(() => finished(clearAllData()));
    await settle();
    expect(successes()).toBe(0);

    jest.mocked(useIsFocused).mockReturnValue(true);
    rerender(undefined);
    await settle();
    expect(result.current).toMatchObject({ waiting: false, failed: [] });
    expect(successes()).toBeGreaterThan(0);
  },
);

test("a pull overrides Retry-After", async () => {
  const site = serve();
  site.intercept = () => new Response("", { status: 429, headers: { "retry-after": "3600" } });
  const { result } = renderHook(() => useRefresh("news"));
  await settle();
  expect(result.current.failed).toHaveLength(1);
  site.intercept = undefined;
  act(() => result.current.refresh());
  await settle();
  expect(result.current.failed).toEqual([]);
});

test("reconnecting refreshes even fresh news, and a mere change of network does not", async () => {
  serve();
  AppState.currentState = "active";
  const successes = countSuccesses(refresher, "news");
  const stop = startForeground();
  const [[listener]] = jest.mocked(addNetworkStateListener).mock.calls;
  const successesAfter = async (...connections: boolean[]): Promise<number> => {
    act(() => connections.forEach((isConnected) => listener({ isConnected })));
    await settle();
    return successes();
  };
  expect([
    await successesAfter(true),
    await successesAfter(true),
    await successesAfter(false, true),
  ]).toEqual([1, 1, 2]);
  stop();
});
