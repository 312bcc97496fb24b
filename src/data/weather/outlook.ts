import { type Day, HOUR_MS, parseDay } from "../time/days";
import { dayAt } from "../time/zone";
import { isDry, skyOf } from "./conditions";
import {
  CURRENT_FOR_MS,
  type DayForecast,
  HOURLY_SPAN_MS,
  STALE_AFTER_MS,
  type WeatherSnapshot,
} from "./snapshot";

const LIGHT_SNOW_CODE = 71;

/** The hour that begins at `start`. */
export type Hour = {
  start: number;
  tempC: number | null;
  code: number | null;
  /** Of precipitation. */
  chance: number | null;
  night: boolean;
};

/** A snapshot made ready for looking up by time and by date, never by position. */
export type Outlook = {
  zone: string;
  fetchedAt: number;
  current: WeatherSnapshot["current"];
  hours: Hour[];
  days: Map<Day, DayForecast>;
};

function isNight(days: Outlook["days"], time: number, zone: string): boolean {
  const { sunrise, sunset } = days.get(dayAt(time, zone)) ?? {};
  return !!sunrise && !!sunset && (time < Date.parse(sunrise) || time >= Date.parse(sunset));
}

/** The provider's daily code is only the highest number among the day's hours. */
function codeOfDay({ code, snowCm }: DayForecast, hours: Hour[]): number | null {
  if (code === null) return null;
  if (isDry(code)) {
    const daylight = hours.flatMap((hour) =>
      hour.night || hour.code === null || !isDry(hour.code) ? [] : hour.code,
    );
    const count = (one: number): number => daylight.filter((other) => other === one).length;
    return [...new Set(daylight)].sort((a, b) => count(b) - count(a) || b - a)[0] ?? code;
  }
  if (["snow", "thunder"].includes(skyOf(code))) return code;
  const freezing = hours.find((hour) => skyOf(hour.code) === "freezing");
  return freezing?.code ?? ((snowCm ?? 0) > 0 ? LIGHT_SNOW_CODE : code);
}

export function outlookOf(snapshot: WeatherSnapshot, zone: string): Outlook {
  const days = new Map(snapshot.daily.map((day) => [parseDay(day.date), day]));
  const hours = snapshot.hourly.map(({ time, tempC }, row) => {
    const start = Date.parse(time);
    // The provider gives each code and probability for the hour before its time.
    const { code = null, precipProb: chance = null } = snapshot.hourly[row + 1] ?? {};
    return { start, tempC, code, chance, night: isNight(days, start, zone) };
  });
  for (const [day, forecast] of days) {
    const own = hours.filter(({ start }) => dayAt(start, zone) === day);
    days.set(day, { ...forecast, code: codeOfDay(forecast, own) });
  }
  const { fetchedAt, current } = snapshot;
  return { zone, fetchedAt: Date.parse(fetchedAt), current, hours, days };
}

/** Absolute, so that a forecast fetched while the phone's clock was ahead also counts as old. */
const ageMsOf = ({ fetchedAt }: Outlook, now: number): number => Math.abs(now - fetchedAt);

export const isStale = (outlook: Outlook, now: number): boolean =>
  ageMsOf(outlook, now) > STALE_AFTER_MS;

function forecastFrom(outlook: Outlook, now: number, count: number): Hour[] {
  const { hours } = outlook;
  const first = hours.findIndex(({ start }) => start + HOUR_MS > now);
  const isCovered = first >= 0 && hours[first].start <= now + HOUR_MS;
  return isCovered && ageMsOf(outlook, now) < HOURLY_SPAN_MS
    ? hours.slice(first, first + count)
    : [];
}

export type Conditions = WeatherSnapshot["current"] & { night: boolean; observed: boolean };

/** The provider's own reading while that is current, and then its forecast for this hour. */
export function conditionsAt(outlook: Outlook, now: number): Conditions | undefined {
  const night = isNight(outlook.days, now, outlook.zone);
  if (ageMsOf(outlook, now) < CURRENT_FOR_MS && outlook.current.tempC !== null) {
    return { ...outlook.current, night, observed: true };
  }
  const [hour] = forecastFrom(outlook, now, 1);
  if (!hour) return undefined;
  const { tempC, code } = hour;
  return { tempC, code, feelsC: null, windKph: null, night, observed: false };
}

/** The hour that is under way, which agrees with `conditionsAt`, then those after it. */
export function hoursFrom(outlook: Outlook, now: number, count: number): Hour[] {
  const [first, ...later] = forecastFrom(outlook, now, count);
  if (!first) return [];
  const { tempC, code, night } = conditionsAt(outlook, now) ?? first;
  return [{ ...first, tempC, code: code ?? first.code, night }, ...later];
}
