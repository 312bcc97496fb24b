import { useSyncExternalStore } from "react";

import type { Observable } from "@/src/services/app/observable";

export const useObservable = <T>({ subscribe, get }: Observable<T>): T =>
  useSyncExternalStore(subscribe, get, get);
