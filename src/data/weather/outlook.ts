import { type Day, HOUR_MS, parseDay } from "../time/days";
import { dayAt } from "../time/zone";
import { type DayForecast, REFRESH_AFTER_MS, type WeatherSnapshot } from "./snapshot";

export type Hour = {
  start: number;
  tempC: number | null;
  code: number | null;
  /** The chance of precipitation during the hour that begins at `start`. */
  chance: number | null;
  night: boolean;
};

/** A snapshot made ready for looking up by time and by date, never by position. */
export type Outlook = {
  fetchedAt: number;
  current: WeatherSnapshot["current"];
  hours: Hour[];
  days: Map<Day, DayForecast>;
};

export function outlookOf(snapshot: WeatherSnapshot, zone: string): Outlook {
  const days = new Map(snapshot.daily.map((day) => [parseDay(day.date), day]));
  const hours = snapshot.hourly.map(({ time, tempC, code }, row) => {
    const start = Date.parse(time);
    const { sunrise, sunset } = days.get(dayAt(start, zone)) ?? {};
    const middle = start + HOUR_MS / 2;
    const night =
      !!sunrise && !!sunset && (middle < Date.parse(sunrise) || middle > Date.parse(sunset));
    // The provider gives each probability for the hour before its time.
    return { start, tempC, code, night, chance: snapshot.hourly[row + 1]?.precipProb ?? null };
  });
  return { fetchedAt: Date.parse(snapshot.fetchedAt), current: snapshot.current, hours, days };
}

/** The hour that is under way, then those after it. */
export function hoursFrom({ hours }: Outlook, now: number, count: number): Hour[] {
  const first = hours.findIndex(({ start }) => start + HOUR_MS > now);
  return first < 0 || hours[first].start > now + HOUR_MS ? [] : hours.slice(first, first + count);
}

export type Conditions = WeatherSnapshot["current"] & { night: boolean; observed: boolean };

/** The provider's own reading while that is under an hour old, and then its forecast for this hour. */
export function conditionsAt(outlook: Outlook, now: number): Conditions | undefined {
  const [hour] = hoursFrom(outlook, now, 1);
  const night = hour?.night ?? false;
  if (now < outlook.fetchedAt + REFRESH_AFTER_MS && outlook.current.tempC !== null) {
    return { ...outlook.current, night, observed: true };
  }
  if (!hour) return undefined;
  return {
    tempC: hour.tempC,
    code: hour.code,
    feelsC: null,
    windKph: null,
    night,
    observed: false,
  };
}
