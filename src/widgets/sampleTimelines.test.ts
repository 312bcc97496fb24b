import { sampleFetch } from "@/sample/server";
import { firstTimelines, homeContextOf, widgetDataOf } from "@/scripts/widgets/timelines";
import { childrenOf, type IosNode, renderIos } from "@/scripts/widgets/iosRuntime";
import { DAY_MS } from "@/src/data/time/days";
import { createRefresher } from "@/src/services/refresh/refresher";
import { createDatabase } from "@/src/storage/database";
import { memoryStore } from "@/src/storage/memoryStore";
import { readSaved } from "@/src/storage/saved";
import city from "@/test/city";

import { USUAL_BOXES } from "./boxes";
import { faceOf } from "./faces";
import { WIDGET_KINDS } from "./kinds";
import { iosTimeline } from "./renderers/iosProps";

const FOLDER =
  "file:///private/var/mobile/Containers/Shared/AppGroup/00000000-0000-0000-0000-000000000000/ExpoWidgets/";

/** The extension draws every entry ahead of time, under one memory limit. */
const MOST_VIEWS = 1755;
const viewsIn = (node: IosNode): number =>
  childrenOf(node).reduce((count, child) => count + viewsIn(child), 1);

test.each([
  "2027-01-04T00:05:00-05:00",
  "2027-01-06T13:10:00-05:00",
  "2027-03-13T23:40:00-05:00",
  "2027-11-05T06:30:00-04:00",
])(
  "the sample city's timelines from %s last seven days, within 60 entries and 200 KB",
  async (time) => {
    const now = Date.parse(time);
    const database = createDatabase(memoryStore());
    await createRefresher({
      city,
      database,
      fetch: sampleFetch(() => now),
      now: () => now,
    }).refresh();
    const data = widgetDataOf(await readSaved(database.open(), city), city);
    for (const phoneZone of [city.timeZone, "Asia/Tokyo"]) {
      const home = homeContextOf(city);
      const context = { ...home, clock: { ...home.clock, phoneZone } };
      const timelines = firstTimelines(data, now, context);
      for (const kind of WIDGET_KINDS) {
        const published = iosTimeline(timelines[kind], FOLDER);
        expect(data[kind]).toBeDefined();
        expect(published.length).toBeLessThanOrEqual(60);
        const stored = published.flatMap(({ props }) => [props.json, props.folder]);
        expect(Buffer.byteLength(stored.join(""))).toBeLessThan(200_000);
        const views = published.map(({ props }) => viewsIn(renderIos(props, "medium")));
        expect(views.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(MOST_VIEWS);

        // A timeline that met the cap would have ended early, on a face that the data does not give.
        const last = timelines[kind].filter(({ at }) => at < now + 7 * DAY_MS).at(-1)!;
        const inputs = { ...context, now: last.at, box: USUAL_BOXES.medium };
        expect(last.medium).toEqual(faceOf(kind, { current: data[kind]!, since: now }, inputs));
      }
    }
  },
);
