import { widgetText } from "@/constants/strings/widgets";
import { HOUR_MS, parseDay } from "@/src/data/time/days";
import { startOfDay } from "@/src/data/time/zone";
import { type Outlook, outlookOf } from "@/src/data/weather/outlook";
import { CURRENT_FOR_MS, HOURLY_SPAN_MS, STALE_AFTER_MS } from "@/src/data/weather/snapshot";

import type { WeatherData } from "../../data";
import { expiredDesign, HOME_LINKS, staleNote, type Widget } from "../states";
import { mediumWeather, smallWeather } from "./weatherLayouts";
import { weatherWords } from "./weatherWords";

const outlooks = new WeakMap<WeatherData, Outlook>();

function outlookFor(data: WeatherData, zone: string): Outlook {
  const outlook = outlooks.get(data) ?? outlookOf(data.snapshot, zone);
  outlooks.set(data, outlook);
  return outlook;
}

export const weatherWidget: Widget<WeatherData> = {
  hasTintedFaces: false,

  expiresAt: ({ snapshot: { daily } }, { clock }) =>
    startOfDay(Math.max(-1, ...daily.map(({ date }) => parseDay(date))) + 1, clock.zone),

  changeTimes: ({ fetchedAt, snapshot: { hourly, daily } }) => [
    fetchedAt + CURRENT_FOR_MS,
    fetchedAt + STALE_AFTER_MS,
    fetchedAt + HOURLY_SPAN_MS,
    ...[...hourly.map(({ time }) => time), ...daily.flatMap((day) => [day.sunrise, day.sunset])]
      .map((time) => Date.parse(time ?? ""))
      .concat(Date.parse(hourly[hourly.length - 1]?.time) + HOUR_MS)
      .filter((time) => time < fetchedAt + HOURLY_SPAN_MS),
  ],

  design(data, inputs) {
    const words = weatherWords(outlookFor(data, inputs.clock.zone), inputs);
    if (!words) return expiredDesign("weather", data.fetchedAt, inputs);
    const stale = staleNote(data.fetchedAt, inputs, STALE_AFTER_MS);
    return {
      link: HOME_LINKS.weather,
      label: widgetText.names.weather,
      backdrop: words.backdrop,
      layout: (inputs.box.size === "small" ? smallWeather : mediumWeather)(words, stale),
    };
  },
};
