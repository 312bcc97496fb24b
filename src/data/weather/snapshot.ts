import * as z from "zod/mini";

import { timestampSchema } from "../validation/schemas";
import { HOUR_MS, MINUTE_MS } from "../time/days";

export const REFRESH_AFTER_MS = HOUR_MS;
/** A little longer than the refresh interval, so that an open screen never loses "current". */
export const CURRENT_FOR_MS = REFRESH_AFTER_MS + 15 * MINUTE_MS;
export const STALE_AFTER_MS = 6 * HOUR_MS;
/** After this long, single hours are too unsure to show. */
export const HOURLY_SPAN_MS = 36 * HOUR_MS;

/** The provider can leave out any value, and a missing one must never read as zero. */
const measurement = z.nullable(z.number());

/** The spec's WeatherSnapshot: metric, with ISO times. */
export const weatherSchema = z.object({
  fetchedAt: timestampSchema,
  current: z.object({
    tempC: measurement,
    code: measurement,
    windKph: measurement,
    feelsC: measurement,
  }),
  hourly: z.array(
    z.object({
      time: timestampSchema,
      tempC: measurement,
      precipProb: measurement,
      code: measurement,
    }),
  ),
  daily: z.array(
    z.object({
      date: timestampSchema,
      code: measurement,
      maxC: measurement,
      minC: measurement,
      precipProb: measurement,
      precipSumMm: measurement,
      snowCm: measurement,
      sunrise: z.nullable(timestampSchema),
      sunset: z.nullable(timestampSchema),
    }),
  ),
});

export type WeatherSnapshot = z.infer<typeof weatherSchema>;
export type DayForecast = WeatherSnapshot["daily"][number];
