import * as Location from "expo-location";

import { reportText } from "@/constants/strings/reports";
import { describePosition, type Located } from "@/src/data/reports/position";
import { withTimeout } from "@/src/data/time/withTimeout";

import { city } from "../app/environment";

const LOCATION_WAIT_MS = 15_000;

/** Coordinates only: turning them into an address would send them to a geocoding service. */
export async function locate(): Promise<Located> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { warning: reportText.locationDenied };
    const position = await withTimeout(
      LOCATION_WAIT_MS,
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    );
    if (position) return describePosition(position.coords, city.units);
  } catch {
    // Location services are off, or the phone has no fix.
  }
  return { warning: reportText.locationFailed };
}
