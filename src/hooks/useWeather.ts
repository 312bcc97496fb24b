import { type Outlook, outlookOf } from "@/src/data/weather/outlook";
import { city } from "@/src/services/app/environment";
import { weatherSlot } from "@/src/storage/weather";

import { useStored } from "./useStored";

const WEATHER = weatherSlot(city);

/** `undefined` until storage has been read, and `null` when no forecast is saved. */
export function useOutlook(): Outlook | null | undefined {
  const snapshot = useStored(WEATHER);
  return snapshot && outlookOf(snapshot, city.timeZone);
}
