import { Platform } from "react-native";

import { appLink } from "@/src/data/links/appLinks";
import { onLink, openingLink } from "@/src/services/links/incomingLinks";

/** Each screen's path is beside it in navigators.tsx. From a cold start, Back leads to a tab. */
export const linking = {
  enabled: true,
  prefixes: [appLink("")],
  config: { initialRouteName: "Tabs" as const },
  ...(Platform.OS === "web" ? {} : { getInitialURL: openingLink, subscribe: onLink }),
};
