import { reportText } from "@/constants/strings/reports";

import type { Units } from "../city/city";
import type { ReportForm } from "./report";

/** Beyond this a crew could not find the spot. An approximate permission gives kilometres. */
const PRECISE_METRES = 100;
const METRES_PER_MILE = 1609.344;

export type Position = { latitude: number; longitude: number; accuracy: number | null };
export type Located = { found?: Pick<ReportForm, "location" | "lat" | "lon">; warning?: string };

/** A position as a report's location, with no more digits than it can vouch for. */
export function describePosition(position: Position, units: Units): Located {
  const { latitude: lat, longitude: lon } = position;
  const metres = position.accuracy ?? 0;
  const written = (digits: number): string => `${lat.toFixed(digits)}, ${lon.toFixed(digits)}`;
  if (metres <= PRECISE_METRES) return { found: { lat, lon, location: written(5) } };
  const distance = Math.ceil((10 * metres) / (units === "us" ? METRES_PER_MILE : 1000)) / 10;
  const location = reportText.roughly[units](distance, written(metres < 1000 ? 3 : 2));
  return { found: { lat: undefined, lon: undefined, location }, warning: reportText.locationRough };
}
