import { MINUTE_MS } from "@/src/data/time/days";

import type { WidgetCache, WidgetData, WidgetRecord } from "./data";
import { WIDGETS } from "./faces";
import type { WidgetContext } from "./faces/states";
import { byKind, WIDGET_KINDS, type WidgetKind } from "./kinds";

export const LEAST_INTERVAL_MS = 30 * MINUTE_MS;

function admitOne<Kind extends WidgetKind>(
  kind: Kind,
  record: WidgetRecord<WidgetData[Kind]> | undefined,
  fresh: WidgetData[Kind] | undefined,
  now: number,
  setting: WidgetContext,
): WidgetRecord<WidgetData[Kind]> | undefined {
  if (!fresh) return record;
  if (!record) return { current: fresh, since: now };
  const { pending } = record;
  if (JSON.stringify(fresh) === JSON.stringify(pending?.data ?? record.current)) return record;
  const { current, since }: WidgetRecord<WidgetData[Kind]> =
    pending && now >= pending.at ? { current: pending.data, since: pending.at } : record;
  const waiting = now >= since && now < since + LEAST_INTERVAL_MS;
  return waiting && now < WIDGETS[kind].expiresAt(current, setting)
    ? { current, since, pending: { data: fresh, at: since + LEAST_INTERVAL_MS } }
    : { current: fresh, since: now };
}

/** New data reaches a widget at most once in 30 minutes. What comes sooner waits for its turn. */
export function throttleUpdate(
  cache: WidgetCache,
  fresh: Partial<WidgetData>,
  now: number,
  setting: WidgetContext,
): WidgetCache {
  const next = byKind((kind) => admitOne(kind, cache[kind], fresh[kind], now, setting));
  return WIDGET_KINDS.every((kind) => next[kind] === cache[kind]) ? cache : (next as WidgetCache);
}
