// The Weather timeline, held against the rules that the Weather tab and the chip draw by.
import fc from "fast-check";

import { EXAMPLE_CONTEXT, EXAMPLE_NOW, exampleData } from "@/scripts/widgets/example";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/src/data/time/days";
import { formatHour } from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";
import { describeSky, formatTemperature, skyIcon } from "@/src/data/weather/conditions";
import { conditionsAt, hoursFrom, isStale, outlookOf } from "@/src/data/weather/outlook";

import { USUAL_BOXES } from "../../boxes";
import { timelineOf } from "../../timeline";
import { contentOf, nodesOf } from "../face";

const { clock, units } = EXAMPLE_CONTEXT;
const shown = (celsius: number | null) => formatTemperature(celsius, units);

/** What the line may state as fact beside each icon. */
const FALLING = {
  drizzle: "Rain",
  rain: "Rain",
  showers: "Rain",
  freezing: "Freezing rain",
  snow: "Snow",
  thunder: "Storms",
};

const weather = fc.record({
  code: fc.constantFrom(0, 0, 1, 2, 3, 3, 45, 51, 61, 66, 73, 80, 95, null),
  precipProb: fc.constantFrom(0, 0, 20, 45, 50, 90, null),
  tempC: fc.noBias(fc.integer({ min: -12, max: 12 })),
});
/** Each lasts three hours, and the first is also the reading now. */
const spells = fc.array(weather, { minLength: 20, maxLength: 20 });

test("the widget has the tab's sky and temperature, and no line that its sky denies", () => {
  const property = fc.property(spells, fc.noBias(fc.nat(600)), (all, minutes) => {
    const now = EXAMPLE_NOW + minutes * MINUTE_MS;
    const data = exampleData(now).weather;
    const { current, hourly } = data.snapshot;
    Object.assign(current, { code: all[0].code, tempC: all[0].tempC });
    hourly.forEach((hour, row) => Object.assign(hour, all[Math.floor(row / 3) % all.length]));
    const outlook = outlookOf(data.snapshot, clock.zone);
    const entries = timelineOf(
      "weather",
      { current: data, since: now },
      now,
      USUAL_BOXES,
      EXAMPLE_CONTEXT,
    );

    for (
      let time = now + 1;
      time < now + 6 * DAY_MS;
      time += time < now + 2 * DAY_MS ? 0.9 * HOUR_MS : 9 * HOUR_MS
    ) {
      const { small, medium } = entries.findLast(({ at }) => at <= time)!;
      const conditions = conditionsAt(outlook, time);
      const day = outlook.days.get(dayAt(time, clock.zone))!;
      const icon = skyIcon((conditions ?? day).code, conditions?.night);
      const figure = conditions ? shown(conditions.tempC) : `${shown(day.maxC)}/${shown(day.minC)}`;
      for (const face of [small, medium]) {
        const { text } = contentOf(face);
        const [sky] = nodesOf(face.root).filter(({ is }) => is === "icon");
        const isMarked = text.some((one) => one.startsWith("Updated"));
        expect([sky.name, text.find((one) => one.includes("°")), isMarked]).toEqual([
          icon,
          figure,
          isStale(outlook, time),
        ]);
        if (!conditions) continue;

        const hours = hoursFrom(outlook, time, 12);
        const line = text.find((one) => /^(Rain|Snow|Freezing|Storms)/.test(one));
        const likely = hours.find(({ chance }) => chance >= 50);
        if (FALLING[skyIcon(hours[0].code)]) {
          expect(line).toMatch(
            RegExp(`^${FALLING[skyIcon(hours[0].code)]}( likely)?( until|, then| for hours)`),
          );
        } else if (likely) {
          const from =
            likely === hours[0] ? "(until|for)" : `from ${formatHour(likely.start, clock)}`;
          expect(line).toMatch(RegExp(` likely ${from}`));
        } else expect(text).toContain(describeSky(conditions.code, conditions.night));
        if (/freezing/i.test(line)) expect(hours.map(({ code }) => code)).toContain(66);
      }
    }
  });
  fc.assert(property, { seed: 17, numRuns: 15 });
});
