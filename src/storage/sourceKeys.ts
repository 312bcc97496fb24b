// Keys hold the source's address, so that a change of city or of address never shows another
// source's data.
import type { City } from "@/src/data/city/city";
import { withoutScheme } from "@/src/data/network/address";
import { fingerprint } from "@/src/data/text/text";

const keysByAddress = new Map<string, string>();

export function sourceKey(address: string): string {
  const key = keysByAddress.get(address) ?? fingerprint(withoutScheme(address));
  keysByAddress.set(address, key);
  return key;
}

/** Tells this city's records from those of a city that the app was built for before. */
export const cityKey = ({ newsroom }: City): string => sourceKey(newsroom.url);
