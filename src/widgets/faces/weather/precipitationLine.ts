// The Weather widget's one useful line. Only the sky's code says that it is raining: a chance, however
// high, is "likely".
import { weatherText, weatherWidgetText as text } from "@/constants/strings/weather";
import { type Clock, formatTime } from "@/src/data/time/format";
import { isPrecipitating, precipitationOf, skyOf } from "@/src/data/weather/conditions";
import type { Hour } from "@/src/data/weather/outlook";

const LIKELY_PERCENT = 50;

const isLikely = ({ chance }: Hour): boolean => (chance ?? 0) >= LIKELY_PERCENT;
const isWet = (hour: Hour): boolean => isPrecipitating(hour.code) || isLikely(hour);

const nameOf = (hours: Hour[]): string =>
  hours.some(({ code }) => skyOf(code) === "thunder")
    ? text.storms
    : weatherText.skies[precipitationOf(hours)];

const startOf = ({ start }: Hour, clock: Clock): string => formatTime(start, clock, true);

/** "Rain until 5 PM", or "Rain, then snow at 3 PM". */
function fallingNow(hours: Hour[], clock: Clock): string {
  const what = nameOf([hours[0]]);
  const end = hours.findIndex((hour) =>
    isPrecipitating(hour.code) ? nameOf([hour]) !== what : !isLikely(hour),
  );
  const isCertain = hours
    .slice(0, end < 0 ? undefined : end)
    .every(({ code }) => isPrecipitating(code));
  const stretch = isCertain ? what : text.likely(what);
  if (end < 0) return text.forHours(stretch);
  const time = startOf(hours[end], clock);
  if (isWet(hours[end])) return text.turnsTo(what, nameOf([hours[end]]), time);
  return text.until(stretch, time);
}

/** `hours` begin with the one that is under way. Nothing if they are likely to stay dry. */
export function precipitationLine(hours: Hour[], clock: Clock): string | undefined {
  if (hours.length > 0 && isPrecipitating(hours[0].code)) return fallingNow(hours, clock);
  const first = hours.findIndex(isLikely);
  if (first < 0) return undefined;
  const end = hours.findIndex((hour, index) => index > first && !isWet(hour));
  const what = text.likely(nameOf(hours.slice(first, end < 0 ? undefined : end)));
  if (first > 0) return text.from(what, startOf(hours[first], clock));
  return end < 0 ? text.forHours(what) : text.until(what, startOf(hours[end], clock));
}
