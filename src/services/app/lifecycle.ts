import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { MINUTE_MS } from "@/src/data/time/days";

import { scheduleFetchTask } from "../background/fetchTask";
import { listenToLatest, restorePosition } from "../listening/listening";
import { installedAccents, loadVoices } from "../listening/voice";
import { checkPermission } from "../notifications/notificationSettings";
import { onShortcut } from "../platform/shortcut";
import type { Topic } from "../refresh/refreshJob";
import { refreshAll, republishWidgets, reschedule } from "../refresh/publishing";

/** While the app stays open, this is how often it looks for data that has grown old. */
const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** Resolves once the app is on screen. iOS mounts it for a background launch too. */
export function whenActive(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

/** Starts all that keeps the app current while it has a screen. Returns how to stop it. */
export function startForeground(): () => void {
  const isOnScreen = (): boolean => AppState.currentState === "active";
  let launched = false;
  let away = !isOnScreen();

  function onForeground(): void {
    // The text size, the clock's style or the phone's zone may have changed.
    if (launched) void republishWidgets();
    void checkPermission().catch(console.warn).then(reschedule);
    void refreshAll(launched ? [] : ["news", "events"]);
    if (installedAccents.get()) void loadVoices();
    launched = true;
  }

  void republishWidgets();
  restorePosition().catch(console.warn);
  // Refused when the resident has turned background refresh off.
  scheduleFetchTask().catch(() => undefined);
  if (!away) onForeground();

  const states = AppState.addEventListener("change", (state) => {
    if (state === "active" && away) onForeground();
    // iOS is "inactive" under its own prompts, which is not leaving.
    if (state !== "inactive") away = state !== "active";
  });
  let wasDisconnected = false;
  const network = addNetworkStateListener(({ isConnected }) => {
    // Phones also send this at launch and on a change of network, which need no new fetch.
    const forced: Topic[] = wasDisconnected ? ["news"] : [];
    wasDisconnected = !isConnected;
    if (isConnected && isOnScreen()) void refreshAll(forced, "reconnect");
  });
  const timer = setInterval(() => void (isOnScreen() && refreshAll()), REFRESH_INTERVAL_MS);
  // Starts playback directly, since a navigator that is still starting would drop a link.
  const stopShortcut = onShortcut(() => void listenToLatest().catch(console.warn));
  return () => {
    stopShortcut();
    states.remove();
    network.remove();
    clearInterval(timer);
  };
}
