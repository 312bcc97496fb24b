// Expo compiles only this file; tsx compiles what it imports.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { permissionText } from "./constants/strings/more";
import { widgetPlugins } from "./plugins/widgetPlugins";
import { UNUSED_PERMISSIONS } from "./plugins/unusedPermissions";
import { cityOrExit } from "./scripts/cityOrExit";

const BRAND = "#3F51A3";

const city = cityOrExit();
const appId = city.appId ?? "org.example.localnews";

const config: ExpoConfig = {
  name: city.name,
  slug: "local-news-city",
  version: "1.0.0",
  scheme: "localnews",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: BRAND,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: appId,
    infoPlist: {
      UIBackgroundModes: ["audio", "fetch"],
      // The sample city is served over plain HTTP from the development machine.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    // Reports and favourites stay on the device, as the privacy statement says.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // Plugins change a file in reverse order, so this one must be first to have the last word.
    "./plugins/withoutUnusedCapabilities.ts",
    "./plugins/withListenShortcut.ts",
    "./plugins/withStorageSize.ts",
    ...widgetPlugins(appId),
    "expo-background-fetch",
    ["expo-calendar", { calendarPermission: permissionText.calendar, remindersPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionText.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 180, backgroundColor: BRAND },
    ],
  ],
};

export default config;
