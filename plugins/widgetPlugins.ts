import path from "node:path";

import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { widgetText } from "../constants/strings/widgets";
import { headlineFontFile } from "../scripts/fonts";
import { ANDROID_LIMITS } from "../src/widgets/boxes";
import { NATIVE_NAMES, WIDGET_KINDS } from "../src/widgets/kinds";

const ROOT = path.join(__dirname, "..");

/** Declares the five widgets to each platform's library. */
export function widgetPlugins(appId: string): NonNullable<ExpoConfig["plugins"]> {
  const ios = {
    bundleIdentifier: `${appId}.widgets`,
    groupIdentifier: `group.${appId}`,
    widgets: WIDGET_KINDS.map((kind) => ({
      name: NATIVE_NAMES[kind],
      displayName: widgetText.names[kind],
      description: widgetText.descriptions[kind],
      supportedFamilies: ["systemSmall", "systemMedium"],
      // The faces measure their text against the whole box and draw their own margins.
      contentMarginsDisabled: true,
    })),
  };
  const android: WithAndroidWidgetsParams = {
    fonts: [`./${path.relative(ROOT, headlineFontFile())}`],
    widgets: WIDGET_KINDS.map((kind) => ({
      name: NATIVE_NAMES[kind],
      label: widgetText.names[kind],
      description: widgetText.descriptions[kind],
      previewImage: `./assets/widgets/${kind}.png`,
      minWidth: `${ANDROID_LIMITS.small}dp`,
      minHeight: `${ANDROID_LIMITS.lowest}dp`,
      maxResizeWidth: `${ANDROID_LIMITS.widest}dp`,
      maxResizeHeight: `${ANDROID_LIMITS.tallest}dp`,
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis: 30 * 60_000,
    })),
  };
  // Plugins run in reverse order, and ours build on what the libraries write.
  return [
    "./plugins/withWidgetPrivacyManifest.ts",
    "./plugins/withWidgetPrompts.ts",
    ["expo-widgets", ios],
    ["react-native-android-widget", android],
  ];
}
