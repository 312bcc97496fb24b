import type { City, Units } from "@/src/data/city/city";
import type { Clock } from "@/src/data/time/format";

/** All that a face depends on besides its data, the time and its box. */
export type WidgetContext = { clock: Clock; units: Units; cityName: string; newsroomName: string };

export const widgetContextOf = (city: City, clock: Clock): WidgetContext => ({
  clock,
  units: city.units,
  cityName: city.name,
  newsroomName: city.newsroom.name,
});
