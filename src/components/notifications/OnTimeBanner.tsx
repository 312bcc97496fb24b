import { type ReactElement, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { onTimeText } from "@/constants/strings/more";
import Banner from "@/src/components/common/Banner";
import { useObservable } from "@/src/hooks/useObservable";
import { permissionRefused } from "@/src/services/notifications/notificationSettings";
import { scheduler } from "@/src/services/notifications/scheduler";
import { plannedNotifications } from "@/src/services/refresh/publishing";

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Shows only while something is due and Android may deliver it late. */
const OnTimeBanner = (): ReactElement | null => {
  const isOnTime = useSyncExternalStore(onAppStateChange, scheduler.isOnTime);
  const planned = useObservable(plannedNotifications);
  const isRefused = useObservable(permissionRefused);
  if (isOnTime || isRefused || planned.length === 0) return null;
  return (
    <Banner
      message={onTimeText.message}
      action={onTimeText.action}
      onPress={scheduler.openAlarmSettings}
    />
  );
};

export default OnTimeBanner;
