import { weatherText } from "@/constants/strings/weather";

import type { Units } from "../city/city";
import type { DayForecast } from "./snapshot";

export type Sky = keyof typeof weatherText.skies;
export type SkyIcon = Exclude<Sky, "mainlyClear"> | "clearNight" | "partlyCloudyNight";

/** The last WMO code of each kind of weather. */
// prettier-ignore
const SKIES: [number, Sky][] = [
  [0, "clear"], [1, "mainlyClear"], [2, "partlyCloudy"], [3, "overcast"], [48, "fog"],
  [55, "drizzle"], [57, "freezing"], [65, "rain"], [67, "freezing"], [77, "snow"],
  [82, "showers"], [86, "snow"], [99, "thunder"],
];

export const skyOf = (code: number | null): Sky =>
  (code !== null && SKIES.find(([last]) => code <= last)?.[1]) || "unknown";

export const describeSky = (code: number | null): string => weatherText.skies[skyOf(code)];

export function skyIcon(code: number | null, night = false): SkyIcon {
  const sky = skyOf(code);
  if (sky === "clear" || sky === "mainlyClear") return night ? "clearNight" : "clear";
  return sky === "partlyCloudy" && night ? "partlyCloudyNight" : sky;
}

export const isSnowy = ({ snowCm, code }: DayForecast): boolean =>
  (snowCm ?? 0) > 0 || skyOf(code) === "snow";

export const MISSING = "–";

export function formatTemperature(celsius: number | null, units: Units): string {
  if (celsius === null) return MISSING;
  // Adding zero turns -0 into 0.
  return `${Math.round(units === "us" ? (celsius * 9) / 5 + 32 : celsius) + 0}°`;
}

export function formatWind(kph: number | null, units: Units): string {
  if (kph === null) return MISSING;
  return units === "us"
    ? weatherText.mph(Math.round(kph / 1.609344))
    : weatherText.kph(Math.round(kph));
}

export const formatChance = (percent: number | null): string =>
  percent === null ? MISSING : `${Math.round(percent)}%`;
