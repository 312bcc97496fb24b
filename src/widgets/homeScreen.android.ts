import { Directory, Paths } from "expo-file-system";
import { PixelRatio } from "react-native";
import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
  type WidgetInfo,
} from "react-native-android-widget";

import { androidBox, usualAndroidBoxes } from "./boxes";
import { faceOf } from "./faces";
import type { WidgetHost } from "./host";
import { NATIVE_NAMES } from "./kinds";
import { androidLayout } from "./renderers/androidLayout";

/** Our patch adds the ratio by which Samsung's launcher shrinks a widget after it is drawn. */
type PlacedWidget = WidgetInfo & { resizeRatio?: number };

export const homeScreen: WidgetHost = {
  // Not the cache folder, which Android may empty while a widget still needs its pictures.
  folder: new Directory(Paths.document, "widgets").uri.replace(/\/?$/, "/"),

  hasTimeline: false,
  boxes: usualAndroidBoxes,

  async publish(kinds, cache, now, context) {
    for (const kind of kinds) {
      const widgetName = NATIVE_NAMES[kind];
      const placed: PlacedWidget[] = await getWidgetInfo(widgetName);
      for (const { widgetId, width, height, resizeRatio = 1 } of placed) {
        // Some launchers report no size at first, and send a resize once they know it.
        if (width <= 0 || height <= 0) continue;
        const box = androidBox(width, height, PixelRatio.getFontScale() / resizeRatio);
        const layout = androidLayout(
          faceOf(kind, cache[kind], { ...context, now, box }),
          this.folder,
        );
        await requestWidgetUpdateById({ widgetName, widgetId, renderWidget: () => layout });
      }
    }
  },

  add: (kind) => requestPinWidget({ widgetName: NATIVE_NAMES[kind] }),
};
