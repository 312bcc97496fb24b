// The place that opens a story, as in "MILLBROOK, Mass. (AP) — The council met."
import { stateNamed } from "./states";

export type Dateline = {
  /** In ordinary capitals. Empty when only an agency is named. */
  place: string;
  /** The sentence after the dash. */
  rest: string;
};

const PLACE = "[A-ZÀ-Þ][A-Za-zÀ-ÿ.’'-]*(?: [A-ZÀ-Þ][A-Za-zÀ-ÿ.’'-]*){0,4}";
const AGENCY =
  "\\((?:[A-Z]{2,}[^()\\d]{0,25}|Reuters|[A-Z][\\w ]{0,25} (?:News|Service|Press|Wire))\\)";
/** A hyphen with no space before it joins words, and a small letter after the dash goes on with a sentence. */
const DATELINE = new RegExp(
  `^(?:(${PLACE})(?:, (${PLACE}))?)?( ?${AGENCY})?(?: ?(?:[—–―]|--)| -|-(?= )) ?(?![ a-z-])`,
);
/** As in "UPDATE (AP) —". */
const LABEL = /^(?:UPDATED?|CORRECTION|BREAKING|EDITOR|NOTE|OPINION|VIDEO|WATCH)\b/;

const inOrdinaryCapitals = (place: string): string =>
  place.replace(/[A-ZÀ-Þ]{2,}/g, (word) => word[0] + word.slice(1).toLowerCase());

const isState = (region: string): boolean =>
  /^D\.?C\.?$/.test(region) ||
  !!(stateNamed(region.replace(". ", ".")) ?? stateNamed(inOrdinaryCapitals(region)));

/** Capitals alone, as in "NAACP —", may not be a place, so they count only for the city itself. */
export function findDateline(sentence: string, cityName: string): Dateline | undefined {
  const match = DATELINE.exec(sentence);
  if (!match) return undefined;
  const [whole, place = "", region, agency] = match;
  const isInCapitals = /[A-ZÀ-Þ]{2}\.?$/.test(place);
  // "Ann Field, Ohio —" may start an item in a list of people.
  const hasState = !!region && isState(region) && (isInCapitals || region.endsWith("."));
  const isCity = !region && isInCapitals && isSamePlace(place, cityName);
  if (LABEL.test(place) || !(hasState || isCity || (agency && (isInCapitals || !place))))
    return undefined;
  return { place: inOrdinaryCapitals(place), rest: sentence.slice(whole.length) };
}

export const isSamePlace = (place: string, cityName: string): boolean =>
  place.toLowerCase() === cityName.split(",")[0].toLowerCase();
