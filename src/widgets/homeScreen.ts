import { USUAL_BOXES } from "./boxes";
import type { WidgetHost } from "./host";

/** A browser has no home screen. It keeps the shared cache for the previews alone. */
export const homeScreen: WidgetHost = {
  boxes: () => USUAL_BOXES,
  folder: "",
  publish: () => Promise.resolve(),
};
