import { observable } from "@/src/services/app/observable";

import { onNewsRefreshed } from "./useNewsRefreshed";
import { useObservable } from "./useObservable";

/** Shared by all cards, since a list recycles them and would ask again at every scroll. */
const failedAddresses = observable<string[]>([]);

onNewsRefreshed(() => {
  if (failedAddresses.get().length > 0) failedAddresses.set([]);
});

type Picture = { uri: string; onError: () => void };

/** The first of a picture's addresses that has not failed since the news was last refreshed. */
export function usePicture(addresses: (string | undefined)[]): Picture | undefined {
  const failed = useObservable(failedAddresses);
  const uri = addresses.find((address) => address && !failed.includes(address));
  if (!uri) return undefined;
  return { uri, onError: () => failedAddresses.set([...failedAddresses.get(), uri]) };
}
