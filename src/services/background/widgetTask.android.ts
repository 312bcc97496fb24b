import { registerWidgetTaskHandler } from "react-native-android-widget";

import { WIDGET_KINDS, NATIVE_NAMES } from "@/src/widgets/kinds";

import { republishWidgets } from "../refresh/publishing";
import { refreshInBackground } from "./backgroundRefresh";

/** Must be called at the entry file's module scope. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo }) => {
    if (widgetAction === "WIDGET_DELETED" || widgetAction === "WIDGET_CLICK") return;
    // From the cache first, so that a slow source never leaves the widget blank.
    await republishWidgets(
      WIDGET_KINDS.filter((kind) => NATIVE_NAMES[kind] === widgetInfo.widgetName),
    );
    await refreshInBackground();
  });
}
