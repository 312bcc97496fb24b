import { MINUTE_MS } from "@/src/data/time/days";

import type { WidgetContext } from "./context";
import type { WidgetCache, WidgetData, WidgetRecord } from "./data";
import { WIDGETS } from "./faces";
import { byKind, WIDGET_KINDS, type WidgetKind } from "./kinds";

const LEAST_INTERVAL_MS = 30 * MINUTE_MS;
/** Android's half-hourly update comes a little early or late, and its fetch takes a varying time. */
const REDRAW_SLACK_MS = 2 * MINUTE_MS;

/**
 * New data reaches a widget at most once in 30 minutes. Data that comes sooner is stored as
 * `pending`. `isSystemRedraw` is Android's periodic update, its only chance to draw pending data.
 */
export function throttleUpdate(
  cache: WidgetCache,
  fresh: Partial<WidgetData>,
  now: number,
  context: WidgetContext,
  isSystemRedraw = false,
): WidgetCache {
  function nextRecord<Kind extends WidgetKind>(
    kind: Kind,
    record: WidgetRecord<WidgetData[Kind]> | undefined,
    data: WidgetData[Kind] | undefined,
  ): WidgetRecord<WidgetData[Kind]> | undefined {
    if (!data) return record;
    const immediate = { current: data, since: now };
    if (!record) return immediate;
    const { pending } = record;
    const isSame = JSON.stringify(data) === JSON.stringify(pending?.data ?? record.current);
    // Android draws nothing when pending data's time comes, so its 30 minutes run from `since`.
    const isDue = isSystemRedraw && now >= record.since + LEAST_INTERVAL_MS - REDRAW_SLACK_MS;
    if (isDue && (pending || !isSame)) return immediate;
    if (isSame) return record;
    const { current, since }: WidgetRecord<WidgetData[Kind]> =
      pending && now >= pending.at ? { current: pending.data, since: pending.at } : record;
    const isEarly = now >= since && now < since + LEAST_INTERVAL_MS;
    return isEarly && now < WIDGETS[kind].expiresAt(current, context)
      ? { current, since, pending: { data, at: since + LEAST_INTERVAL_MS } }
      : immediate;
  }

  const next = byKind((kind) => nextRecord(kind, cache[kind], fresh[kind]));
  return WIDGET_KINDS.every((kind) => next[kind] === cache[kind]) ? cache : (next as WidgetCache);
}
