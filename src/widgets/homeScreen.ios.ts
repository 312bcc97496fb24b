import { createWidget, widgetsDirectory } from "expo-widgets";
import { Dimensions, PixelRatio, Platform } from "react-native";

import { yieldToUI } from "@/src/data/time/yieldToUI";

import { iosBoxes } from "./boxes";
import type { WidgetHost } from "./host";
import { byKind, NATIVE_NAMES } from "./kinds";
import { iosLayout } from "./renderers/iosLayout";
import { iosTimeline } from "./renderers/iosProps";
import { timelineOf } from "./timeline";

// The extension has no layout until this has run.
const widgets = byKind((kind) => createWidget(NATIVE_NAMES[kind], iosLayout));

export const homeScreen: WidgetHost = {
  folder: widgetsDirectory ? widgetsDirectory.replace(/\/?$/, "/") : "",

  hasTimeline: true,

  boxes(fontScale) {
    const { width, height } = Dimensions.get("screen");
    // An iPad's widgets are small for its screen, so it counts as unknown.
    const known = Platform.OS === "ios" && !Platform.isPad;
    const shortSide = known ? Math.min(width, height) : 0;
    return iosBoxes(shortSide, Math.max(width, height), fontScale);
  },

  async publish(kinds, cache, now, context) {
    for (const kind of kinds) {
      await yieldToUI();
      const boxes = this.boxes(PixelRatio.getFontScale());
      const entries = timelineOf(kind, cache[kind], now, boxes, context);
      widgets[kind].updateTimeline(iosTimeline(entries, this.folder));
    }
  },
};
