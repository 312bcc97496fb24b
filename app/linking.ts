import { Platform } from "react-native";

import { appLink, paths } from "@/src/data/links";
import { onLink, openingLink } from "@/src/services/incomingLinks";
import { onShortcut } from "@/src/services/platform/shortcut";

function subscribe(listener: (url: string) => void): () => void {
  const stops = [onLink(listener), onShortcut(() => listener(appLink(paths.listen)))];
  return () => stops.forEach((stop) => stop());
}

/** Each screen's path is beside it in navigators.tsx. From a cold start, Back leads to a tab. */
export const linking = {
  enabled: true,
  prefixes: [appLink("")],
  config: { initialRouteName: "Tabs" as const },
  ...(Platform.OS === "web" ? {} : { getInitialURL: openingLink, subscribe }),
};
