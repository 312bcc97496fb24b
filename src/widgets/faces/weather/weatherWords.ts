// What the weather widget says at a given moment, before any layout.
import { weatherText, weatherWidgetText } from "@/constants/strings/weather";
import { widgetText } from "@/constants/strings/widgets";
import { joinParts } from "@/src/data/text/text";
import type { Day } from "@/src/data/time/days";
import {
  dayOfMonth,
  formatHour,
  formatTime,
  longWeekday,
  shortWeekday,
  zoneLabel,
} from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";
import {
  describeSky,
  formatChance,
  formatTemperature,
  skyIcon,
} from "@/src/data/weather/conditions";
import {
  type Conditions,
  conditionsAt,
  type Hour,
  hoursFrom,
  type Outlook,
} from "@/src/data/weather/outlook";
import type { DayForecast } from "@/src/data/weather/snapshot";

import type { Backdrop } from "../colors";
import type { FaceIcon } from "../face";
import type { FaceInputs } from "../states";
import { precipitationLine } from "./precipitationLine";

const WORTH_SHOWING_PERCENT = 20;
const HOURS_SCANNED = 12;
const CELLS = 6;
const DAYS_AHEAD = 6;
const OVERCAST_CODE = 3;

/** An hour, a sunrise or sunset, or a day, in a strip of them. */
export type Cell = { name: string; icon: FaceIcon; value: string; note?: string; label: string };

export type ComingDay = {
  name: string;
  date: number;
  icon: FaceIcon;
  chance?: string;
  high: string;
  low: string;
  /** In Celsius, for its bar. */
  range?: [low: number, high: number];
  label: string;
};

export type WeatherWords = {
  /** Wordings for what the figure is: the city's weather now, a forecast, or that of a named time. */
  names: string[];
  /** Without its name, the figure could be taken for the temperature now. */
  needsName: boolean;
  figure: string;
  icon: FaceIcon;
  backdrop: Backdrop;
  /** Wordings of what is most worth knowing: coming rain, or else the sky. */
  line: string[];
  highLow?: string;
  feels?: string;
  /** Of the hours, when it is not the phone's. */
  zone: string;
  hours: Cell[];
  /** A function, since most faces have no room for them. */
  days(): ComingDay[];
  label: string;
};

const { degrees, range } = weatherText.spoken;
const spoken = (parts: (string | undefined)[]): string => joinParts(parts, ", ");

const chanceNote = (chance: number | null): string | undefined =>
  (chance ?? 0) >= WORTH_SHOWING_PERCENT ? formatChance(chance) : undefined;

const backdropOf = (code: number | null, night = false): Backdrop =>
  night ? "night" : (code ?? 0) >= OVERCAST_CODE ? "overcast" : "day";

/** The hour under way and those after it, with a sunrise or sunset that falls among them. */
function hourCells(outlook: Outlook, hours: Hour[], { now, clock, units }: FaceInputs): Cell[] {
  const shown = hours.slice(0, CELLS);
  const cells = shown.map(({ start, code, night, tempC, chance }): Cell => {
    const name = formatHour(start, clock);
    const value = formatTemperature(tempC, units);
    const note = chanceNote(chance);
    const label = spoken([
      name,
      degrees(value),
      describeSky(code, night),
      note && weatherWidgetText.chance(note),
    ]);
    return { name, icon: skyIcon(code, night), value, note, label };
  });
  const today = dayAt(now, clock.zone);
  for (const day of [today, today + 1]) {
    for (const kind of ["sunrise", "sunset"] as const) {
      const time = Date.parse(outlook.days.get(day)?.[kind] ?? "");
      const place = time > now ? shown.findIndex(({ start }) => start > time) : -1;
      if (place < 1) continue;
      const full = formatTime(time, { ...clock, phoneZone: clock.zone });
      const value = weatherText[kind];
      // The hours on either side say whether it is morning or evening.
      const cell = {
        name: full.split("\u00a0")[0],
        icon: kind,
        value,
        label: spoken([value, full]),
      };
      return [...cells.slice(0, place), cell, ...cells.slice(place, CELLS - 1)];
    }
  }
  return cells;
}

function comingDays(outlook: Outlook, today: Day, { units }: FaceInputs): ComingDay[] {
  return Array.from({ length: DAYS_AHEAD }, (_, index) => today + index + 1).flatMap((day) => {
    const forecast = outlook.days.get(day);
    if (!forecast) return [];
    const { code, maxC, minC } = forecast;
    const [high, low] = [maxC, minC].map((celsius) => formatTemperature(celsius, units));
    const chance = chanceNote(forecast.precipProb);
    const temperatures = range(degrees(high), degrees(low));
    return {
      name: shortWeekday(day),
      date: dayOfMonth(day),
      icon: skyIcon(code),
      chance,
      high,
      low,
      range: minC === null || maxC === null ? undefined : [minC, maxC],
      label: spoken([
        longWeekday(day),
        describeSky(code),
        temperatures,
        chance && weatherWidgetText.chance(chance),
      ]),
    };
  });
}

type DayWords = Pick<WeatherWords, "days"> & { today: Day; high: string; low: string };

function hourlyWords(
  outlook: Outlook,
  { tempC, feelsC, code, night, observed }: Conditions,
  { today, high, low, days }: DayWords,
  inputs: FaceInputs,
): WeatherWords {
  const { now, clock, box, units } = inputs;
  const hours = hoursFrom(outlook, now, HOURS_SCANNED);
  const hour = `${shortWeekday(today)} ${formatTime(hours[0]?.start ?? now, clock, true)}`;
  const current = observed
    ? [inputs.cityName, widgetText.shortNames.weather]
    : [weatherWidgetText.forecast];
  const names = box.redrawsOnTime ? current : [hour];
  const sky = describeSky(code, night);
  const line = [precipitationLine(hours, clock) ?? sky];
  const figure = formatTemperature(tempC, units);
  const hasRange = outlook.days.has(today);
  return {
    names,
    needsName: !box.redrawsOnTime,
    figure,
    icon: skyIcon(code, night),
    backdrop: backdropOf(code, night),
    line,
    highLow: hasRange ? weatherWidgetText.highLow(high, low) : undefined,
    feels: feelsC === null ? undefined : weatherWidgetText.feels(formatTemperature(feelsC, units)),
    zone: zoneLabel(now, clock),
    hours: box.size === "small" ? [] : hourCells(outlook, hours, inputs),
    days,
    label: spoken([
      names[0],
      degrees(figure),
      ...new Set([sky, line[0]]),
      hasRange ? range(degrees(high), degrees(low)) : undefined,
    ]),
  };
}

function dailyWords({ code, precipProb }: DayForecast, dayWords: DayWords): WeatherWords {
  const { today, high, low, days } = dayWords;
  const sky = describeSky(code);
  const date = `${shortWeekday(today)} ${dayOfMonth(today)}`;
  const names = [`${weatherWidgetText.forecast} ${date}`, date];
  return {
    names,
    needsName: true,
    // Never one figure, which would read as the temperature now.
    figure: `${high}/${low}`,
    icon: skyIcon(code),
    backdrop: backdropOf(code),
    line: [joinParts([sky, chanceNote(precipProb)]), sky],
    zone: "",
    hours: [],
    days,
    label: spoken([names[0], sky, range(degrees(high), degrees(low))]),
  };
}

export function weatherWords(outlook: Outlook, inputs: FaceInputs): WeatherWords | undefined {
  const today = dayAt(inputs.now, inputs.clock.zone);
  const forecast = outlook.days.get(today);
  const dayWords = {
    today,
    high: formatTemperature(forecast?.maxC ?? null, inputs.units),
    low: formatTemperature(forecast?.minC ?? null, inputs.units),
    days: () => comingDays(outlook, today, inputs),
  };
  const conditions = conditionsAt(outlook, inputs.now);
  if (conditions) return hourlyWords(outlook, conditions, dayWords, inputs);
  return forecast && dailyWords(forecast, dayWords);
}
