// Expo compiles only this file; tsx compiles what it imports.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { brand } from "./constants/theme";
import { version } from "./package.json";
import { PRIVACY_MANIFEST, PURPOSE_STRINGS } from "./plugins/iosPrivacy";
import { widgetPlugins } from "./plugins/widgetPlugins";
import { UNUSED_PERMISSIONS } from "./plugins/unusedPermissions";
import { cityOrExit } from "./scripts/cityOrExit";

/** Both stores want a higher one with each upload. */
const BUILD_NUMBER = 2;

const city = cityOrExit();
const appId = city.appId ?? "org.example.localnews";

const config: ExpoConfig = {
  name: city.name,
  slug: "local-news-city",
  version,
  scheme: "localnews",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: brand.fill,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: {
      ...PURPOSE_STRINGS,
      // Only the system's HTTPS, so no upload asks about export rules.
      ITSAppUsesNonExemptEncryption: false,
      UIBackgroundModes: ["audio", "fetch"],
      // The sample city is served over plain HTTP from the development machine.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
    // Reports and favourites stay on the device, as the privacy statement says.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: brand.fill,
    },
    // Without it, a reminder can come an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // Plugins change a file in reverse order, so this one must be first to have the last word.
    "./plugins/withoutUnusedCapabilities.ts",
    "./plugins/withBackgroundLaunch.ts",
    "./plugins/withCityRecord.ts",
    "./plugins/withListenShortcut.ts",
    "./plugins/withNewestIntent.ts",
    "./plugins/withStorageSize.ts",
    ...widgetPlugins(appId),
    "expo-background-fetch",
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: brand.fill }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 180, backgroundColor: brand.fill },
    ],
  ],
};

export default config;
