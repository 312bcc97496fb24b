// A forecast in Open-Meteo's format: seasonal, with rain tomorrow afternoon and into the next day.
import { DAY_MS, dayToIso, HOUR_MS, MINUTE_MS, toIso } from "@/src/data/time/days";
import { dayAt, offsetAt } from "@/src/data/time/zone";

import { json, type Reply, ZONE } from "./reply";

const DRY_CODES = [1, 3, 3, 0, 2, 0, 3, 1];
/** In hours from today's midnight. */
const RAIN = { from: 38, to: 57 };

const tenth = (value: number): number => Math.round(value * 10) / 10;
const local = (wall: number): string => toIso(wall).slice(0, 16);
/** -1 in midwinter and 1 in midsummer. */
const season = (day: number, lag = 0): number =>
  -Math.cos(((day + 10 - lag) / 365.25) * 2 * Math.PI);

function hourAt(today: number, hour: number): { temp: number; chance: number; code: number } {
  const ahead = Math.floor(hour / 24);
  const wet = hour >= RAIN.from && hour <= RAIN.to;
  const swing = Math.cos(((hour - 15) / 24) * 2 * Math.PI) * (wet ? 2 : 4);
  const temp = 13 + 9 * season(today, 30) + 2 * Math.sin(hour / 28) + swing;
  const dryCode = DRY_CODES[ahead % DRY_CODES.length];
  if (!wet) return { temp: tenth(temp), chance: dryCode * 5, code: dryCode };
  const strength = Math.sin(((hour - RAIN.from) / (RAIN.to - RAIN.from)) * Math.PI);
  return {
    temp: tenth(temp),
    chance: Math.round(60 + 30 * strength),
    code: strength > 0.7 ? 63 : 61,
  };
}

export function forecast(query: URLSearchParams, now: number): Reply {
  const length = Number(query.get("forecast_days") ?? 7);
  if (!Number.isInteger(length) || length < 1 || length > 16) {
    return json({ error: true, reason: "Forecast days is invalid." }, 400);
  }
  const today = dayAt(now, ZONE);
  const offset = offsetAt(now, ZONE);
  const hours = Array.from({ length: length * 24 }, (_, hour) => hourAt(today, hour));
  const days = Array.from({ length }, (_, ahead) => hours.slice(ahead * 24, (ahead + 1) * 24));
  const current = hours[Math.floor((now + offset - today * DAY_MS) / HOUR_MS)];
  const highest = (key: keyof typeof current): number[] =>
    days.map((day) => Math.max(...day.map((hour) => hour[key])));
  const sun = (side: -1 | 1): string[] =>
    days.map((_, ahead) => {
      const noon = (today + ahead) * DAY_MS + 16.75 * HOUR_MS + offset;
      return local(noon + side * (6.1 + 1.55 * season(today + ahead)) * HOUR_MS);
    });
  return json({
    latitude: Number(query.get("latitude")),
    longitude: Number(query.get("longitude")),
    utc_offset_seconds: offset / 1000,
    timezone: ZONE,
    current: {
      time: local(now + offset - (now % (15 * MINUTE_MS))),
      interval: 900,
      temperature_2m: current.temp,
      apparent_temperature: tenth(current.temp - 2.1),
      weather_code: current.code,
      wind_speed_10m: 12.6,
    },
    hourly: {
      time: hours.map((_, hour) => local(today * DAY_MS + hour * HOUR_MS)),
      temperature_2m: hours.map(({ temp }) => temp),
      precipitation_probability: hours.map(({ chance }) => chance),
      weather_code: hours.map(({ code }) => code),
    },
    daily: {
      time: days.map((_, ahead) => dayToIso(today + ahead)),
      weather_code: highest("code"),
      temperature_2m_max: highest("temp"),
      temperature_2m_min: days.map((day) => Math.min(...day.map(({ temp }) => temp))),
      precipitation_probability_max: highest("chance"),
      precipitation_sum: days.map((day) => tenth(day.filter(({ code }) => code > 60).length * 1.3)),
      snowfall_sum: days.map(() => 0),
      sunrise: sun(-1),
      sunset: sun(1),
    },
  });
}
