import { tidySpaces } from "@/src/data/text/text";

const BRACKETED = /\([^()]*\)|\[[^[\]]*\]/g;
/** An address's first comma, or the street number that follows a name. */
const ADDRESS_START = /, | (?:- )?\d+ [A-Z]/g;

/**
 * Shorter ways to name a place: without its address, and then without what is in brackets too.
 * Brackets stay whole or go whole, so "Hall (ground floor, east)" is never cut at its comma.
 */
export function shorterPlaces(place: string): [venue: string, bareVenue: string] {
  if (!/[,\d([]/.test(place)) return [place, place];
  const masked = place.replace(BRACKETED, (bracketed) => "_".repeat(bracketed.length));
  // After one word, a number belongs to the name: "Room 204 West".
  const firstSpace = masked.indexOf(" ");
  const address = [...masked.matchAll(ADDRESS_START)].find(({ index }) => index !== firstSpace);
  const venue = place.slice(0, address?.index);
  return [venue, tidySpaces(venue.replace(BRACKETED, "")) || venue];
}
