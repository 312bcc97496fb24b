import type { City } from "@/src/data/city/city";
import { forecastUrl } from "@/src/data/weather/openMeteo";
import { weatherSchema, type WeatherSnapshot } from "@/src/data/weather/snapshot";

import { cacheSlot, type Slot } from "./database";
import { sourceKey } from "./sourceKeys";

export const weatherSlot = (city: City): Slot<WeatherSnapshot | null> =>
  cacheSlot<WeatherSnapshot | null>(`weather/${sourceKey(forecastUrl(city))}`, weatherSchema, null);
