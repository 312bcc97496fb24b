// What the weather widget says at a given moment, before any layout.
import { weatherText } from "@/constants/strings/weather";
import { widgetText } from "@/constants/strings/widgets";
import { joinParts } from "@/src/data/text/text";
import { type Day, HOUR_MS } from "@/src/data/time/days";
import { dayOfMonth, formatHour, formatTime, shortWeekday } from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";
import {
  describeSky,
  formatChance,
  formatTemperature,
  type Sky,
  type SkyIcon,
  skyIcon,
  skyOf,
} from "@/src/data/weather/conditions";
import { conditionsAt, type Hour, hoursFrom, type Outlook } from "@/src/data/weather/outlook";
import type { DayForecast } from "@/src/data/weather/snapshot";

import type { Scene } from "./states";

/** After this long, single hours are too unsure to show. */
export const HOURLY_SPAN_MS = 36 * HOUR_MS;
const LIKELY = 50;
const WORTH_SHOWING = 20;
const HOURS_SCANNED = 12;
const COLUMNS = 6;

export type Period = { name: string; icon: SkyIcon; temperature: string; note?: string };

export type WeatherWords = {
  /** Wordings for what the figure is: the city's weather now, a forecast, or that of a named time. */
  names: string[];
  figure: string;
  icon: SkyIcon;
  line: string[];
  highLow?: string;
  feels?: string;
  periods: Period[];
  spoken: string;
};

const isWet = ({ chance }: Hour): boolean => (chance ?? 0) >= LIKELY;

function wetName(hours: Hour[]): string {
  const has = (sky: Sky): boolean => hours.some(({ code }) => skyOf(code) === sky);
  if (has("thunder")) return widgetText.storms;
  return weatherText.skies[has("freezing") ? "freezing" : has("snow") ? "snow" : "rain"];
}

/** The one thing worth knowing about the next hours. */
function usefulLine(hours: Hour[], code: number | null, { clock }: Scene): string[] {
  const first = hours.findIndex(isWet);
  if (first < 0) return [describeSky(code)];
  const dry = hours.findIndex((hour, index) => index > first && !isWet(hour));
  const what = wetName(hours.slice(first, dry < 0 ? undefined : dry + 1));
  const at = (index: number): string => formatTime(hours[index].start, clock, true);
  if (first > 0) return widgetText.likelyFrom(what, at(first));
  return dry < 0 ? widgetText.wetForHours(what) : widgetText.wetUntil(what, at(dry));
}

const chanceNote = (chance: number | null): string | undefined =>
  (chance ?? 0) >= WORTH_SHOWING ? formatChance(chance) : undefined;

export function weatherWords(outlook: Outlook, scene: Scene): WeatherWords | undefined {
  const { now, clock, box, units } = scene;
  const { degrees, range } = weatherText.spoken;
  const today = dayAt(now, clock.zone);
  const forecast = outlook.days.get(today);
  const temperature = (celsius: number | null): string => formatTemperature(celsius, units);
  const [high, low] = [forecast?.maxC ?? null, forecast?.minC ?? null].map(temperature);
  const highLow = forecast && widgetText.highLow(high, low);
  const spokenRange = forecast && range(degrees(high), degrees(low));
  const conditions = now < outlook.fetchedAt + HOURLY_SPAN_MS && conditionsAt(outlook, now);

  if (conditions) {
    const hours = hoursFrom(outlook, now, HOURS_SCANNED);
    const { tempC, feelsC, code, night, observed } = conditions;
    const hour = `${shortWeekday(today)} ${formatTime(hours[0]?.start ?? now, clock, true)}`;
    const current = observed
      ? [scene.cityName, widgetText.shortNames.weather]
      : [widgetText.forecast];
    const names = box.redrawsOnTime ? current : [hour];
    const line = usefulLine(hours, code, scene);
    return {
      names,
      figure: temperature(tempC),
      icon: skyIcon(code, night),
      line,
      highLow,
      feels: feelsC === null ? undefined : widgetText.feels(temperature(feelsC)),
      periods: hours.slice(0, box.size === "small" ? 0 : COLUMNS).map((one, index) => ({
        name: formatHour(one.start, clock),
        // The first column is this hour, and must not contradict the figure above it.
        icon: skyIcon(index === 0 ? code : one.code, one.night),
        temperature: temperature(index === 0 ? tempC : one.tempC),
        note: chanceNote(one.chance),
      })),
      spoken: joinParts(
        [
          names[0],
          degrees(temperature(tempC)),
          ...new Set([describeSky(code), line[0]]),
          spokenRange,
        ],
        ", ",
      ),
    };
  }

  if (!forecast) return undefined;
  const sky = describeSky(forecast.code);
  const chance = chanceNote(forecast.precipProb);
  const days = Array.from({ length: COLUMNS }, (_, ahead) => today + ahead + 1);
  const period = (day: Day, { code, maxC, minC }: DayForecast): Period => ({
    name: shortWeekday(day),
    icon: skyIcon(code),
    temperature: temperature(maxC),
    note: temperature(minC),
  });
  const name = `${shortWeekday(today)} ${dayOfMonth(today)}`;
  return {
    names: [`${widgetText.forecast} ${name}`, name],
    // Never one figure, which would read as the temperature now.
    figure: `${high}/${low}`,
    icon: skyIcon(forecast.code),
    line: [joinParts([sky, chance]), sky],
    periods: days.flatMap((day) => {
      const one = outlook.days.get(day);
      return one ? period(day, one) : [];
    }),
    spoken: joinParts([`${widgetText.forecast} ${name}`, sky, spokenRange], ", "),
  };
}
