import { weatherText } from "@/constants/strings/weather";

import type { Units } from "../city/city";
import type { DayForecast } from "./snapshot";

export type Sky = keyof typeof weatherText.skies;
export type SkyIcon = Exclude<Sky, "mainlyClear"> | "clearNight" | "partlyCloudyNight";

/** The last WMO code of each kind of weather. */
// prettier-ignore
const LAST_CODES: [number, Sky][] = [
  [0, "clear"], [1, "mainlyClear"], [2, "partlyCloudy"], [3, "overcast"], [48, "fog"],
  [55, "drizzle"], [57, "freezing"], [65, "rain"], [67, "freezing"], [77, "snow"],
  [82, "showers"], [86, "snow"], [99, "thunder"],
];
/** A widget's timeline asks thousands of times. */
const SKY_BY_CODE = Array.from(
  { length: 100 },
  (_, code) => LAST_CODES.find(([last]) => code <= last)?.[1],
);

export const skyOf = (code: number | null): Sky => SKY_BY_CODE[code ?? -1] ?? "unknown";

export function describeSky(code: number | null, night = false): string {
  const sky = skyOf(code);
  const isSunny = !night && (sky === "clear" || sky === "mainlyClear");
  return isSunny ? weatherText.sunnySkies[sky] : weatherText.skies[sky];
}

/** Clear, cloudy or foggy: every later code is for something that falls. */
export const isDry = (code: number): boolean => code <= 48;

export function skyIcon(code: number | null, night = false): SkyIcon {
  const sky = skyOf(code);
  if (sky === "clear" || sky === "mainlyClear") return night ? "clearNight" : "clear";
  return sky === "partlyCloudy" && night ? "partlyCloudyNight" : sky;
}

export type Precipitation = "rain" | "snow" | "freezing";
type Period = { code: number | null; tempC: number | null };

/** Whether the code says that rain, snow or the like is coming down. */
export const isPrecipitating = (code: number | null): boolean => code !== null && !isDry(code);

/** Freezing rain needs its own code. With a dry code, the temperature picks rain or snow. */
function precipitationIn({ code, tempC }: Period): Precipitation {
  const sky = skyOf(code);
  if (sky === "snow" || sky === "freezing") return sky;
  return !isPrecipitating(code) && tempC !== null && tempC <= 0 ? "snow" : "rain";
}

/** What falls in these hours: the most hazardous kind that a code names, else that of most hours. */
export function precipitationOf(hours: Period[]): Precipitation {
  const named = hours.filter(({ code }) => isPrecipitating(code)).map(precipitationIn);
  if (named.length > 0) {
    return (["freezing", "snow"] as const).find((kind) => named.includes(kind)) ?? "rain";
  }
  const snowy = hours.filter((hour) => precipitationIn(hour) === "snow");
  return snowy.length >= hours.length / 2 ? "snow" : "rain";
}

export const precipitationOfDay = ({ code, maxC, snowCm }: DayForecast): Precipitation =>
  (snowCm ?? 0) > 0 ? "snow" : precipitationIn({ code, tempC: maxC });

export const MISSING_VALUE = "–";

export function formatTemperature(celsius: number | null, units: Units): string {
  if (celsius === null) return MISSING_VALUE;
  // Adding zero turns -0 into 0.
  return `${Math.round(units === "us" ? (celsius * 9) / 5 + 32 : celsius) + 0}°`;
}

export function formatWind(kph: number | null, units: Units): string {
  if (kph === null) return MISSING_VALUE;
  return units === "us"
    ? weatherText.mph(Math.round(kph / 1.609344))
    : weatherText.kph(Math.round(kph));
}

export const formatChance = (percent: number | null): string =>
  percent === null ? MISSING_VALUE : `${Math.round(percent)}%`;
