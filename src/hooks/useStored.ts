import { useQueries, useQuery, type UseQueryOptions } from "@tanstack/react-query";

import { database } from "@/src/services/app/environment";
import type { Slot } from "@/src/storage/database";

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
