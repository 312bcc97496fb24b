import { useQueries, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { DEFAULT_SETTINGS, type Settings } from "@/src/data/settings/settings";
import { database } from "@/src/services/app/environment";
import type { Observable } from "@/src/services/app/observable";
import type { Slot } from "@/src/storage/database";
import { settingsSlot } from "@/src/storage/personal";

const queryFor = <T>(slot: Slot<T>): UseQueryOptions<T> => ({
  queryKey: [slot.key],
  queryFn: () =>
    database
      .open()
      .read(slot)
      .catch(() => slot.empty),
});

/** A stored record, kept up to date; `undefined` until it has been read. */
export const useStored = <T>(slot: Slot<T>): T | undefined => useQuery(queryFor(slot)).data;

const allRead = <T>(results: { data?: T }[]): T[] | undefined =>
  results.every(({ data }) => data !== undefined)
    ? results.map(({ data }) => data as T)
    : undefined;

export const useAllStored = <T>(slots: Slot<T>[]): T[] | undefined =>
  useQueries({ queries: slots.map(queryFor), combine: allRead<T> });

export const useSettings = (): Settings => useStored(settingsSlot) ?? DEFAULT_SETTINGS;

export const useObserved = <T>({ subscribe, get }: Observable<T>): T =>
  useSyncExternalStore(subscribe, get, get);
