import { AppState, Settings } from "react-native";

/** Written by the App Intent in plugins/withListenShortcut.ts, so that a cold start cannot lose it. */
const KEY = "listenRequestedAt";
const FRESH_FOR_MS = 30_000;

export function onShortcut(listener: () => void): () => void {
  function check(): void {
    const requestedAt = Number(Settings.get(KEY));
    if (!requestedAt || AppState.currentState !== "active") return;
    Settings.set({ [KEY]: 0 });
    if (Date.now() - requestedAt < FRESH_FOR_MS) listener();
  }
  const watch = Settings.watchKeys(KEY, check);
  const subscription = AppState.addEventListener("change", check);
  check();
  return () => {
    Settings.clearWatch(watch);
    subscription.remove();
  };
}
