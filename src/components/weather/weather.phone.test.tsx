import { finished, startFreshEachTest, wait } from "@/test/fakes/phone";

import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { sampleFetch } from "@/sample/server";
import { HOUR_MS, MINUTE_MS } from "@/src/data/time/days";
import { refresher } from "@/src/services/app/environment";
import { startForeground } from "@/src/services/app/lifecycle";
import { renderScreen } from "@/test/renderScreen";

import WeatherChip from "./WeatherChip";
import WeatherScreen from "./WeatherScreen";

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock("@/src/services/background/fetchTask", () => ({ scheduleFetchTask: async () => {} }));
jest.mock("@/src/services/platform/shortcut", () => ({ onShortcut: () => () => {} }));

let forecastsFetched = 0;

startFreshEachTest();
beforeEach(() => {
  forecastsFetched = 0;
  globalThis.fetch = async (url) => {
    if (!String(url).includes("latitude=")) throw new Error("Offline");
    forecastsFetched++;
    return sampleFetch(Date.now)("https://city.test/sample/forecast?forecast_days=8", {});
  };
});

test.each([
  [5.9, true, false],
  [6.1, true, true],
  [37, false, true],
  [7 * 24, false, true],
])("%s hours on, the chip has a figure: %s, and is marked: %s", async (hours, figure, marked) => {
  await finished(refresher.refresh());
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  await renderScreen(WeatherChip);
  expect(!!screen.queryByText(/°/)).toBe(figure);
  expect(!!screen.queryByText("Stale")).toBe(marked);
  expect(!!screen.queryByLabelText(/stale/)).toBe(marked);
});

test.each([
  [0, "7 days"],
  [6, "2 days"],
])("%i days on, the forecast's heading is %s", async (days, heading) => {
  await finished(refresher.refresh());
  jest.setSystemTime(Date.now() + days * 24 * HOUR_MS);
  await renderScreen(WeatherScreen);
  expect(screen.getByText(heading)).toBeTruthy();
});

test("left open online, Weather is fetched hourly and keeps feels-like and wind", async () => {
  await finished(refresher.refresh());
  // So that the app's regular look falls just short of the hour.
  await wait(9 * MINUTE_MS);
  AppState.currentState = "active";
  const stop = startForeground();
  await renderScreen(WeatherScreen);
  for (let minutes = 0; minutes < 90; minutes += 5) {
    await act(() => wait(5 * MINUTE_MS));
    expect(screen.getByText(/Feels like .* Wind/)).toBeTruthy();
  }
  stop();
  expect(forecastsFetched).toBe(2);
});
