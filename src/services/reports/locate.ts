import * as Location from "expo-location";

import { reportText } from "@/constants/strings/reports";
import type { Position } from "@/src/data/reports/position";
import { withTimeout } from "@/src/data/time/withTimeout";

const LOCATION_WAIT_MS = 15_000;

/** Coordinates only: turning them into an address would send them to a geocoding service. */
export async function locate(): Promise<{ position?: Position; problem?: string }> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: reportText.locationDenied };
    const position = await withTimeout(
      LOCATION_WAIT_MS,
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    );
    if (position) return { position: position.coords };
  } catch {
    // Location services are off, or the phone has no fix.
  }
  return { problem: reportText.locationFailed };
}
