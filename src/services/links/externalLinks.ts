// Opens links and directions in other apps, and copies text.
import { setStringAsync } from "expo-clipboard";

import { commonText } from "@/constants/strings/common";
import { diningText } from "@/constants/strings/dining";
import { safeAddress } from "@/src/data/network/address";
import { destinationOf, type Restaurant } from "@/src/data/dining/restaurant";

import { city } from "../app/environment";
import { directionsLink } from "../platform/maps";
import { openURL } from "../platform/openUrl";
import { showToast } from "../app/toast";

const succeeds = (attempt: Promise<unknown>): Promise<boolean> =>
  attempt.then(
    (result) => result !== false,
    () => false,
  );

export const copyText = (text: string): Promise<boolean> => succeeds(setStringAsync(text));

export const tryOpening = (address: string): Promise<boolean> => succeeds(openURL(address));

/** Opens `http(s)`, `mailto` and `tel` links, and nothing else. */
export async function openLink(raw: string): Promise<void> {
  const address = safeAddress(raw);
  if (address && !(await tryOpening(address))) showToast(commonText.cannotOpen);
}

export async function openDirections(restaurant: Restaurant): Promise<void> {
  const destination = destinationOf(restaurant, city.name);
  if (await tryOpening(directionsLink(encodeURIComponent(destination)))) return;
  const copied = await copyText(restaurant.address || destination);
  showToast(copied ? diningText.noMaps : commonText.cannotOpen);
}
