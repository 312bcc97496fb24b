import type { City } from "@/src/data/city/city";
import { isSourceAddress, RELAY_PATH } from "@/src/data/city/sourceAddresses";
import { withQuery } from "@/src/data/network/address";

/** Real feeds and calendars send no CORS headers, so under `npm start` its server fetches them. */
export function requestAddress(city: City, url: string): string {
  const address = new URL(url);
  const isRelayed =
    __DEV__ && address.origin !== window.location.origin && isSourceAddress(city, address);
  return isRelayed ? withQuery(RELAY_PATH, { url }) : url;
}
