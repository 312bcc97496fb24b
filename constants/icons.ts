import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

export const ICON_FONT = "MaterialCommunityIcons";

/**
 * What each icon is for, and its name in Material Community Icons. A build ships only these
 * (scripts/fonts.ts), so restart `npm start` after adding one.
 */
export const ICONS = {
  news: "newspaper-variant-outline",
  calendar: "calendar-month-outline",
  dining: "silverware-fork-knife",
  more: "dots-horizontal",
  search: "magnify",
  back: "arrow-left",
  down: "chevron-down",
  close: "close",
  play: "play",
  pause: "pause",
  skipBack: "skip-previous",
  skipForward: "skip-next",
  dot: "circle",
  headphones: "headphones",
  share: "share-variant-outline",
  external: "open-in-new",
  alert: "alert-circle-outline",
  bell: "bell-outline",
  widgets: "widgets-outline",
  info: "information-outline",
  privacy: "shield-check-outline",
  check: "check",
  dice: "dice-5-outline",
  website: "web",
  order: "shopping-outline",
  directions: "directions",
  locate: "crosshairs-gps",
  trash: "trash-can-outline",
  calendarAdd: "calendar-plus",
  add: "plus",
  refresh: "refresh",
  choices: "tune-variant",
  speaker: "volume-high",
  clear: "weather-sunny",
  clearNight: "weather-night",
  partlyCloudy: "weather-partly-cloudy",
  partlyCloudyNight: "weather-night-partly-cloudy",
  overcast: "weather-cloudy",
  fog: "weather-fog",
  drizzle: "weather-rainy",
  freezing: "weather-snowy-rainy",
  rain: "weather-pouring",
  showers: "weather-rainy",
  snow: "weather-snowy",
  thunder: "weather-lightning-rainy",
  unknown: "thermometer",
} as const satisfies Record<string, keyof typeof glyphMap>;

export type IconName = keyof typeof ICONS;

export const glyphOf = (name: IconName): string => String.fromCodePoint(glyphMap[ICONS[name]]);
