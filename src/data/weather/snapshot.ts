import * as z from "zod/mini";

import { instant } from "../validation/schemas";
import { HOUR_MS, MINUTE_MS } from "../time/days";

export const REFRESH_AFTER_MS = HOUR_MS;
/** The provider's own reading outlasts the wait for its refresh, so an open screen keeps it. */
export const CURRENT_FOR_MS = REFRESH_AFTER_MS + 15 * MINUTE_MS;
export const STALE_AFTER_MS = 6 * HOUR_MS;
/** After this long, single hours are too unsure to show. */
export const HOURLY_SPAN_MS = 36 * HOUR_MS;

/** The provider can leave out any value, and a missing one must never read as zero. */
const reading = z.nullable(z.number());

/** The spec's WeatherSnapshot: metric, with ISO times. */
export const weatherSchema = z.object({
  fetchedAt: instant,
  current: z.object({ tempC: reading, code: reading, windKph: reading, feelsC: reading }),
  hourly: z.array(z.object({ time: instant, tempC: reading, precipProb: reading, code: reading })),
  daily: z.array(
    z.object({
      date: instant,
      code: reading,
      maxC: reading,
      minC: reading,
      precipProb: reading,
      precipSumMm: reading,
      snowCm: reading,
      sunrise: z.nullable(instant),
      sunset: z.nullable(instant),
    }),
  ),
});

export type WeatherSnapshot = z.infer<typeof weatherSchema>;
export type DayForecast = WeatherSnapshot["daily"][number];
