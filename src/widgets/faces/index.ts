import { widgetText } from "@/constants/strings/widgets";

import type { WidgetData, WidgetRecord } from "../data";
import type { WidgetKind } from "../kinds";
import { fitDesign } from "./design";
import { eventsWidget } from "./events";
import type { Face } from "./face";
import { latestWidget, trendingWidget } from "./news";
import { expiredDesign, type FaceInputs, messageDesign, type Widget } from "./states";
import { weatherWidget } from "./weather";

export const WIDGETS: { [Kind in WidgetKind]: Widget<WidgetData[Kind]> } = {
  latest: latestWidget,
  trending: trendingWidget,
  events: eventsWidget("events"),
  meetings: eventsWidget("meetings"),
  weather: weatherWidget,
};

/** The data that a widget shows at this moment. */
export const dataAt = <Data>(
  record: WidgetRecord<Data> | undefined,
  now: number,
): Data | undefined =>
  record?.pending && now >= record.pending.at ? record.pending.data : record?.current;

/** What a widget shows: a pure function of its shared cache, the time and its box. */
export function faceOf<Kind extends WidgetKind>(
  kind: Kind,
  record: WidgetRecord<WidgetData[Kind]> | undefined,
  inputs: FaceInputs,
): Face {
  const data = dataAt(record, inputs.now);
  const widget = WIDGETS[kind];
  if (!data) return fitDesign(messageDesign(kind, widgetText.load, inputs), inputs.box);
  const expired = inputs.now >= widget.expiresAt(data, inputs);
  const design = expired
    ? expiredDesign(kind, data.fetchedAt, inputs)
    : widget.design(data, inputs);
  return fitDesign(design, inputs.box);
}
