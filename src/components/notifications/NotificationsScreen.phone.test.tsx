import { startFreshEachTest, wait } from "@/test/fakes/phone";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { city } from "@/src/services/app/environment";
import { system } from "@/test/fakes/notifications";
import { renderScreen } from "@/test/renderScreen";

import NotificationsScreen from "./NotificationsScreen";

const pass = (milliseconds) => act(() => wait(milliseconds));
const dueText = () => screen.queryByText(/^Next:|^None due|forecast(…| yet)/)?.props.children;

/** Open-Meteo's reply, with a chance for each day from today. Other sources hang. */
function serveForecast(chances, delayMs = 0) {
  const each = (value) => chances.map(() => value);
  const reply = {
    utc_offset_seconds: -18_000,
    current: { temperature_2m: 5, apparent_temperature: 3, weather_code: 3, wind_speed_10m: 9 },
    hourly: { time: [], temperature_2m: [], weather_code: [], precipitation_probability: [] },
    daily: {
      time: chances.map((_chance, index) => `2027-01-0${6 + index}`),
      weather_code: each(61),
      temperature_2m_max: each(10),
      temperature_2m_min: each(4),
      precipitation_probability_max: chances,
    },
  };
  globalThis.fetch = (url) =>
    new Promise((resolve) => {
      if (!String(url).startsWith(city.weatherUrl)) return;
      setTimeout(() => resolve(new Response(JSON.stringify(reply))), delayMs);
    });
}

async function turnOnWeatherAlerts() {
  await renderScreen(NotificationsScreen);
  fireEvent(screen.getByLabelText("Weather Alerts"), "valueChange", true);
  await pass(500);
}

startFreshEachTest();

test("after Clear all data, Weather Alerts loads a forecast and never says None due", async () => {
  serveForecast([0, 90], 2000);
  await turnOnWeatherAlerts();
  expect(dueText()).toBe("Checking the forecast…");
  // The forecast is in, but the plan waits for the other sources.
  await pass(3000);
  expect(dueText()).toBeUndefined();
  await pass(60_000);
  expect(dueText()).toMatch(/^Next: .*8:00/);
  expect([...system.pending.values()].map(({ content }) => content.body)).toEqual([
    expect.stringMatching(/^Rain is expected tomorrow.*90%/),
  ]);
});

test.each([
  ["says that tomorrow is dry", [90, 49], "None due"],
  ["ends today", [10], "No forecast yet – connect to load one"],
  ["has no chance for tomorrow", [10, null], "No forecast yet – connect to load one"],
  ["cannot be loaded", undefined, "No forecast yet – connect to load one"],
])("when the forecast %s", async (_case, chances, text) => {
  if (chances) serveForecast(chances);
  await turnOnWeatherAlerts();
  await pass(60_000);
  expect([dueText(), system.pending.size]).toEqual([text, 0]);
});
