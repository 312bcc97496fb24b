// A report's location is one text: what the resident typed, then the phone's position.
import { reportText } from "@/constants/strings/reports";

import type { Units } from "../city/city";
import { tidySpaces } from "../text/text";
import type { ReportForm } from "./report";

/** Beyond this a crew could not find the spot. An approximate permission gives kilometres. */
const PRECISE_METRES = 100;
const METRES_PER_MILE = 1609.344;
const NO_POSITION = { positionText: undefined, lat: undefined, lon: undefined };

export type Position = { latitude: number; longitude: number; accuracy: number | null };
type Location = Pick<ReportForm, "location" | "positionText" | "lat" | "lon">;

export const isPrecise = ({ accuracy }: Position): boolean => (accuracy ?? 0) <= PRECISE_METRES;

/** With no more digits than its accuracy supports. */
function describePosition(position: Position, units: Units): string {
  const { latitude, longitude } = position;
  const written = (digits: number): string =>
    `${latitude.toFixed(digits)}, ${longitude.toFixed(digits)}`;
  if (isPrecise(position)) return written(5);
  const metres = position.accuracy ?? 0;
  const distance = Math.ceil((10 * metres) / (units === "us" ? METRES_PER_MILE : 1000)) / 10;
  return reportText.roughly[units](distance, written(metres < 1000 ? 3 : 2));
}

export const typedPlaceOf = ({ location, positionText = "" }: Location): string =>
  tidySpaces(location.replace(positionText, ""));

/** The typed place, and this position in place of any earlier one. */
export function withPosition(form: Location, position: Position, units: Units): Location {
  const place = typedPlaceOf(form);
  const described = describePosition(position, units);
  const positionText = place ? `(${described})` : described;
  return {
    ...NO_POSITION,
    ...(isPrecise(position) && { lat: position.latitude, lon: position.longitude }),
    positionText,
    location: `${place} ${positionText}`.trim(),
  };
}

/** An edit keeps the coordinates for as long as it leaves their text whole. */
export const editLocation = ({ positionText }: Location, location: string): Location =>
  positionText && location.includes(positionText) ? { location } : { ...NO_POSITION, location };
