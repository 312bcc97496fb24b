export const weatherText = {
  skies: {
    clear: "Clear",
    mainlyClear: "Mainly clear",
    partlyCloudy: "Partly cloudy",
    overcast: "Overcast",
    fog: "Fog",
    drizzle: "Drizzle",
    freezing: "Freezing rain",
    rain: "Rain",
    showers: "Showers",
    snow: "Snow",
    thunder: "Thunderstorms",
    unknown: "Conditions unknown",
  },
  sunnySkies: { clear: "Sunny", mainlyClear: "Mostly sunny" },
  mph: (speed: number): string => `${speed} mph`,
  kph: (speed: number): string => `${speed} km/h`,
  feelsLike: "Feels like",
  wind: "Wind",
  sunrise: "Sunrise",
  sunset: "Sunset",
  forecastForNow: "Forecast for this hour",
  hourly: "Next 24 hours",
  daily: (count: number): string => (count === 1 ? "1 day" : `${count} days`),
  timesIn: (zone: string): string => `Times in ${zone}`,
  lastUpdated: (when: string): string => `Last updated ${when}`,
  stale: "Stale – showing the saved forecast",
  staleLabel: "Stale",
  notLoaded: "No forecast yet – connect to load weather",
  ranOut: "The saved forecast has run out – connect to update it",
  credit: "Weather data by Open-Meteo.com",
  spoken: {
    degrees: (temperature: string): string =>
      temperature.includes("°")
        ? temperature.replace("-", "minus ").replace("°", " degrees")
        : "unknown",
    chance: (percent: number | null): string =>
      percent === null ? "" : `${Math.round(percent)} percent chance of precipitation`,
    range: (high: string, low: string): string => `high ${high}, low ${low}`,
    outOfDate: "stale forecast",
    chip: (words: string): string => `Weather: ${words}`,
  },
};

/** What the Weather widget says. */
export const weatherWidgetText = {
  forecast: "Forecast",
  storms: "Storms",
  chance: (percent: string): string => `${percent} chance`,
  highLow: (high: string, low: string): string => `H\u00a0${high} L\u00a0${low}`,
  feels: (temperature: string): string => `Feels ${temperature}`,
  likely: (what: string): string => `${what} likely`,
  from: (what: string, hour: string): string => `${what} from ${hour}`,
  until: (what: string, hour: string): string => `${what} until ${hour}`,
  forHours: (what: string): string => `${what} for hours`,
  turnsTo: (what: string, next: string, hour: string): string =>
    `${what}, then ${next.toLowerCase()} at ${hour}`,
  credit: "Open-Meteo.com",
};
