// The place that opens a story, as in "MILLBROOK, Mass. (AP) — The council met."
import { anyOf } from "./rule";
import { stateNamed } from "./states";

export type Dateline = {
  /** Empty when only an agency is named. */
  place: string;
  /** The text after the dash. */
  rest: string;
};

const PLACE = "[A-ZÀ-Þ][A-Za-zÀ-ÿ.’'-]*(?: [A-ZÀ-Þ][A-Za-zÀ-ÿ.’'-]*){0,4}";
const AGENCY =
  "\\((?:[A-Z]{2,}[^()\\d]{0,25}|Reuters|press release|[A-Z][\\w ]{0,25} (?:News|Service|Press|Wire|Newswire))\\)";
/** A hyphen with no space by it joins words, and a small letter after the dash goes on with a sentence. */
const DATELINE = new RegExp(
  `^(?:(${PLACE})(?:, ${PLACE} County)?(?:, (${PLACE}))?)?( ?${AGENCY})?(?: ?(?:[—–―]|--)| -|-(?= )) ?(?![ -]|[a-z](?![A-Z]))`,
);
/** Capitals before a dash that are not a place. */
const LABEL = new RegExp(
  `\\b${anyOf(
    "UPDATED? CORRECTION CLARIFICATION BREAKING DEVELOPING EXCLUSIVE EDITOR NOTE OPINION ANALYSIS " +
      "VIDEO WATCH LISTEN PHOTOS? RELATED WARNING ALERT REMINDER CANCELL?ED POSTPONED CLOSED FREE " +
      "WHAT WHEN WHERE COST TICKETS GO \\w+DAY",
  )}\\b`,
);

const inOrdinaryCapitals = (place: string): string =>
  place.replace(/[A-ZÀ-Þ]{2,}/g, (word) => word[0] + word.slice(1).toLowerCase());

const isState = (region: string): boolean =>
  /^D\.?C\.?$/.test(region) ||
  !!(stateNamed(region.replace(". ", ".")) ?? stateNamed(inOrdinaryCapitals(region)));

export function findDateline(line: string): Dateline | undefined {
  const match = DATELINE.exec(line);
  if (!match) return undefined;
  const [whole, place = "", region, agency] = match;
  const rest = line.slice(whole.length);
  // A prefix keeps its small letter, as in "McALLEN".
  const isInCapitals = /[A-ZÀ-Þ]{2}/.test(place) && !/[a-z](?![A-Z])/.test(place);
  if (LABEL.test(place)) return undefined;
  // With no state or agency it may be an acronym, such as "NAACP", so its capitals are kept.
  if (!region && !agency) return isInCapitals ? { place, rest } : undefined;
  // "Ann Field, Ohio —" may start an item in a list of people.
  const isSure = agency
    ? isInCapitals || !place || !!region
    : isState(region) && (isInCapitals || region.endsWith("."));
  return isSure ? { place: inOrdinaryCapitals(place), rest } : undefined;
}

/** For an excerpt. A short word in capitals, such as "FEMA", is more likely a name, and stays. */
export function withoutDateline(line: string): string {
  const dateline = findDateline(line);
  return dateline && !/^[A-Z]{2,4}$/.test(dateline.place) ? dateline.rest : line;
}
