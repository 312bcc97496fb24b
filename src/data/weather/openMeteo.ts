import * as z from "zod/mini";

import { problemText } from "@/constants/strings/problems";

import { withQuery } from "../network/address";
import type { City } from "../city/city";
import { SourceError } from "../network/http";
import { optionalIfInvalid } from "../validation/schemas";
import { toIso } from "../time/days";
import type { WeatherSnapshot } from "./snapshot";

export const OPEN_METEO_SITE = "https://open-meteo.com/";

/** Always for the city's own position: the phone's is never sent. */
export const forecastUrl = ({ weatherUrl, position }: City): string =>
  withQuery(weatherUrl, {
    latitude: position.lat,
    longitude: position.lon,
    timezone: "auto",
    forecast_days: 8,
    current: "temperature_2m,apparent_temperature,weather_code,wind_speed_10m",
    hourly: "temperature_2m,precipitation_probability,weather_code",
    daily:
      "weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max," +
      "precipitation_sum,snowfall_sum,sunrise,sunset",
  });

const columns = z.catchall(
  z.object({ time: z.array(z.string()) }),
  optionalIfInvalid(z.array(z.unknown())),
);
const replySchema = z.object({
  utc_offset_seconds: z.number(),
  current: optionalIfInvalid(z.record(z.string(), z.unknown())),
  hourly: columns,
  daily: columns,
});

const LOCAL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;

const numberOf = (value: unknown): number | null => (typeof value === "number" ? value : null);

export function readForecast(json: unknown, now: number): WeatherSnapshot {
  const { data } = replySchema.safeParse(json);
  if (!data || data.daily.time.length === 0) {
    throw new SourceError(problemText.notFormat("a forecast"));
  }
  const { current = {}, hourly, daily } = data;
  // The whole reply uses the one offset in force at the request, even across a clock change.
  const momentOf = (local: unknown): string | null => {
    // Some engines find a date in any text, even "null:00Z".
    if (typeof local !== "string" || !LOCAL_TIME.test(local)) return null;
    const time = Date.parse(`${local}:00Z`) - data.utc_offset_seconds * 1000;
    return Number.isNaN(time) ? null : toIso(time);
  };
  return {
    fetchedAt: toIso(now),
    current: {
      tempC: numberOf(current.temperature_2m),
      code: numberOf(current.weather_code),
      windKph: numberOf(current.wind_speed_10m),
      feelsC: numberOf(current.apparent_temperature),
    },
    hourly: hourly.time.flatMap((local, row) => {
      const time = momentOf(local);
      if (!time) return [];
      return {
        time,
        tempC: numberOf(hourly.temperature_2m?.[row]),
        precipProb: numberOf(hourly.precipitation_probability?.[row]),
        code: numberOf(hourly.weather_code?.[row]),
      };
    }),
    daily: daily.time.flatMap((date, row) => {
      if (!momentOf(`${date}T00:00`)) return [];
      return {
        date,
        code: numberOf(daily.weather_code?.[row]),
        maxC: numberOf(daily.temperature_2m_max?.[row]),
        minC: numberOf(daily.temperature_2m_min?.[row]),
        precipProb: numberOf(daily.precipitation_probability_max?.[row]),
        precipSumMm: numberOf(daily.precipitation_sum?.[row]),
        snowCm: numberOf(daily.snowfall_sum?.[row]),
        sunrise: momentOf(daily.sunrise?.[row]),
        sunset: momentOf(daily.sunset?.[row]),
      };
    }),
  };
}
