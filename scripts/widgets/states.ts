import { DAY_MS, HOUR_MS } from "@/src/data/time/days";
import { dayAt } from "@/src/data/time/zone";
import type { Box } from "@/src/widgets/boxes";
import type { WidgetData } from "@/src/widgets/data";
import { faceOf } from "@/src/widgets/faces";
import type { Face } from "@/src/widgets/faces/face";
import type { WidgetContext } from "@/src/widgets/context";
import { WIDGET_KINDS, type WidgetKind } from "@/src/widgets/kinds";

export type State = { kind: WidgetKind; name: string; face(box: Box): Face };

/** Every state of every widget, made from one refresh by ageing it or taking parts away. */
export function statesOf(all: Partial<WidgetData>, now: number, context: WidgetContext): State[] {
  return WIDGET_KINDS.flatMap((kind) => {
    const data = all[kind];
    const state = (name: string, current: typeof data, age = 0): State => ({
      kind,
      name,
      face: (box) =>
        faceOf(kind, current && { current, since: now }, { ...context, now: now + age, box }),
    });
    const none = state("No cache", undefined);
    if (!data) return [none];
    const own: State[] = [];
    if ("events" in data) {
      const weekEnd = dayAt(now, context.clock.zone) + 6;
      const events = data.events.filter(({ firstDay }) => firstDay > weekEnd);
      own.push(
        state("Evening", data, 8 * HOUR_MS),
        state("Empty", { ...data, events }),
        state("Nothing listed", { ...data, events: [] }),
        state("No calendar", { ...data, hasCalendars: false }),
      );
    } else if ("snapshot" in data) {
      const sunsets = data.snapshot.daily.map(({ sunset }) => Date.parse(sunset ?? ""));
      const dusk = (sunsets.find((sunset) => sunset > now) ?? now) - now;
      own.push(
        state("Forecast", data, 2 * HOUR_MS),
        state("Night", data, dusk + 2 * HOUR_MS),
        state("Daily figures", data, 3 * DAY_MS),
      );
    } else if ("ranked" in data && kind === "latest") {
      const stories = data.stories.map((story) => ({
        ...story,
        image: undefined,
        wideImage: undefined,
      }));
      own.push(state("No images", { ...data, stories }), state("Next day", data, 20 * HOUR_MS));
    } else if ("ranked" in data) {
      const unranked = { ...data, ranked: false };
      own.push(state("No ranking", unranked), state("Empty", { ...unranked, stories: [] }));
    }
    const old = state(kind === "latest" ? "Weeks old" : "Expired", data, 20 * DAY_MS);
    return [state("Fresh", data), ...own, state("Stale", data, 25 * HOUR_MS), old, none];
  });
}
