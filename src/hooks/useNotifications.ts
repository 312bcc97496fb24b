import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { isWetDay } from "@/src/data/notifications/content";
import { weatherAlertDay } from "@/src/data/notifications/plan";
import type { PlannedNotification } from "@/src/data/notifications/plannedNotification";
import { permissionRefused } from "@/src/services/notifications/notificationSettings";
import { scheduler } from "@/src/services/notifications/scheduler";
import { plannedNotifications } from "@/src/services/refresh/publishing";

import { useObservable } from "./useObservable";
import { useRefresh } from "./useRefresh";
import { useTime } from "./useTime";
import { useOutlook } from "./useWeather";

export { setNotification } from "@/src/services/notifications/notificationSettings";

export const usePermissionRefused = (): boolean => useObservable(permissionRefused);

/** Those still to come, soonest first. */
export function usePlannedNotifications(): PlannedNotification[] {
  const { now } = useTime();
  return useObservable(plannedNotifications).filter(({ at }) => at > now);
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Whether something is due that Android may deliver late, for want of exact alarms. */
export function useMayBeLate(): boolean {
  const isOnTime = useSyncExternalStore(onAppStateChange, scheduler.isOnTime);
  const planned = useObservable(plannedNotifications);
  const isRefused = usePermissionRefused();
  return !isOnTime && !isRefused && planned.length > 0;
}

/** What the forecast says of the day that the next weather alert would warn of. */
export function useAlertForecast(): "wet" | "dry" | "loading" | "missing" {
  const { now, clock } = useTime();
  const isWet = isWetDay(useOutlook()?.days.get(weatherAlertDay(clock, now)));
  // After Clear all data, this also loads the sources that notifications are written from.
  const { waiting } = useRefresh("weather");
  if (isWet !== undefined) return isWet ? "wet" : "dry";
  return waiting ? "loading" : "missing";
}
