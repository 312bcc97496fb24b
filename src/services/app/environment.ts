// The real city, disk, network and clock, which everything below the services takes as arguments.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getCalendars } from "expo-localization";
import builtCity from "generated:city";

import { servedFrom } from "@/src/data/city/city";
import type { Fetch } from "@/src/data/network/http";
import type { Clock } from "@/src/data/time/format";
import { isIanaZone } from "@/src/data/time/zone";
import { createDatabase } from "@/src/storage/database";

import { createArticleRepository } from "../news/articleRepository";
import { fetchUncached, serverOrigin } from "../platform/network";
import { requestAddress } from "../platform/relay";
import { createRefresher } from "../refresh/refresher";

export const city = servedFrom(serverOrigin, builtCity);
export const database = createDatabase(AsyncStorage);
export const now = (): number => Date.now();
export const fetchSource: Fetch = (url, init) => fetchUncached(requestAddress(city, url), init);

export const articleRepository = createArticleRepository(city, database, fetchSource, now);
export const refresher = createRefresher({ city, database, fetch: fetchSource, now });

/** Asked afresh each time, since the phone can travel or change its settings. */
export function readClock(): Clock {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const phoneZone = timeZone && isIanaZone(timeZone) ? timeZone : city.timeZone;
  return { zone: city.timeZone, phoneZone, hour12: !uses24hourClock };
}
