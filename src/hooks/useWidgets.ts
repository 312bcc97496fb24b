import { city } from "@/src/services/app/environment";
import { type WidgetCache, widgetSlot } from "@/src/widgets/data";

import { useStored } from "./useStored";

const WIDGETS = widgetSlot(city);

/** What was last published to the widgets; `undefined` until storage has been read. */
export const useWidgets = (): WidgetCache | undefined => useStored(WIDGETS);
