import type { Boxes } from "./boxes";
import type { WidgetContext } from "./context";
import type { WidgetCache } from "./data";
import type { WidgetKind } from "./kinds";

/** A platform's home screen. */
export type WidgetHost = {
  /** The boxes of this phone's widgets, as far as they are known. */
  boxes(fontScale: number): Boxes;
  /** Whether it plays a timeline. If not, a widget changes only when the app draws it. */
  hasTimeline: boolean;
  /** Where the widgets can read thumbnails, ending in "/". A browser has no such place. */
  folder: string;
  publish(
    kinds: readonly WidgetKind[],
    cache: WidgetCache,
    now: number,
    context: WidgetContext,
  ): Promise<void>;
  /** Asks the home screen to add a widget, where an app may. False if it cannot. */
  add?: (kind: WidgetKind) => Promise<boolean>;
};
