export const ICON_FONT = "MaterialCommunityIcons";

/** Code points in the icon font, with its own names. Its full table would add 200 KB to the app. */
const CODES = {
  news: 0xf1004, // newspaper-variant-outline
  calendar: 0xf0e18, // calendar-month-outline
  dining: 0xf0a70, // silverware-fork-knife
  more: 0xf01d8, // dots-horizontal
  search: 0xf0349, // magnify
  back: 0xf004d, // arrow-left
  down: 0xf0140, // chevron-down
  close: 0xf0156, // close
  play: 0xf040a, // play
  pause: 0xf03e4, // pause
  skipBack: 0xf04ae, // skip-previous
  skipForward: 0xf04ad, // skip-next
  playCircle: 0xf040c, // play-circle
  headphones: 0xf02cb, // headphones
  share: 0xf1514, // share-variant-outline
  external: 0xf03cc, // open-in-new
  offline: 0xf0164, // cloud-off-outline
  alert: 0xf05d6, // alert-circle-outline
  bell: 0xf009c, // bell-outline
  widgets: 0xf1355, // widgets-outline
  info: 0xf02fd, // information-outline
  privacy: 0xf0cc8, // shield-check-outline
  check: 0xf012c, // check
  heart: 0xf02d1, // heart
  heartOutline: 0xf02d5, // heart-outline
  dice: 0xf114e, // dice-5-outline
  website: 0xf059f, // web
  order: 0xf11d5, // shopping-outline
  directions: 0xf01d0, // directions
  locate: 0xf01a4, // crosshairs-gps
  trash: 0xf0a7a, // trash-can-outline
  calendarAdd: 0xf00f3, // calendar-plus
  add: 0xf0415, // plus
  refresh: 0xf0450, // refresh
  speaker: 0xf057e, // volume-high
  trending: 0xf0535, // trending-up
  events: 0xf09d3, // calendar-star
  meetings: 0xf0e80, // bank-outline
  place: 0xf07d9, // map-marker-outline
  sunrise: 0xf059c, // weather-sunset-up
  sunset: 0xf059b, // weather-sunset-down
  clear: 0xf0599, // weather-sunny
  clearNight: 0xf0594, // weather-night
  partlyCloudy: 0xf0595, // weather-partly-cloudy
  partlyCloudyNight: 0xf0f31, // weather-night-partly-cloudy
  overcast: 0xf0590, // weather-cloudy
  fog: 0xf0591, // weather-fog
  drizzle: 0xf0597, // weather-rainy
  freezing: 0xf067f, // weather-snowy-rainy
  rain: 0xf0596, // weather-pouring
  showers: 0xf0597, // weather-rainy
  snow: 0xf0598, // weather-snowy
  thunder: 0xf067e, // weather-lightning-rainy
  unknown: 0xf050f, // thermometer
};

export type IconName = keyof typeof CODES;

export const glyphOf = (name: IconName): string => String.fromCodePoint(CODES[name]);
