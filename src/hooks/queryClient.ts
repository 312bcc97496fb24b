import { QueryClient } from "@tanstack/react-query";

import { database } from "@/src/services/app/environment";

/** Queries read this phone's storage, so they run offline and go stale only when it changes. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: "always", staleTime: Infinity, retry: false } },
});

database.subscribe((key) => {
  // No key means that Clear all data has wiped every record.
  if (key === undefined) return void queryClient.resetQueries();
  const filter = { queryKey: [key] };
  if (!queryClient.getQueryState(filter.queryKey)) return;
  // A first read that is still under way would otherwise be kept, though it is out of date.
  void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
});
