import { type Box, USUAL_BOXES } from "./boxes";
import type { WidgetHost } from "./host";

/** A browser has no home screen. It keeps the shared cache for the previews alone. */
export const homeScreen: WidgetHost = {
  hasTimeline: true,
  // With no real size to keep to, a preview grows with its text.
  boxes(fontScale) {
    const grown = (box: Box): Box => ({
      ...box,
      platform: "web",
      width: Math.round(box.width * Math.max(1, fontScale)),
      height: Math.round(box.height * Math.max(1, fontScale)),
      fontScale,
    });
    return { small: grown(USUAL_BOXES.small), medium: grown(USUAL_BOXES.medium) };
  },
  folder: "",
  publish: () => Promise.resolve(),
};
