import { EXAMPLE_CONTEXT, EXAMPLE_NOW, exampleData } from "@/scripts/widgets/example";
import type { WeatherSnapshot } from "@/src/data/weather/snapshot";

import { faceOf } from "..";
import { androidBox, type Box, iosBoxes, USUAL_BOXES } from "../../boxes";
import { contentOf, nodesOf } from "../face";

const { small, medium } = USUAL_BOXES;

function shown(box: Box, clock = "13:10", change?: (snapshot: WeatherSnapshot) => void) {
  const current = exampleData().weather;
  change?.(current.snapshot);
  const now = Date.parse(`2027-01-06T${clock}:00-05:00`);
  const face = faceOf("weather", { current, since: EXAMPLE_NOW }, { ...EXAMPLE_CONTEXT, now, box });
  const text = contentOf(face).text.map((one) => one.replaceAll("\u00a0", " "));
  return { ...face, text, times: text.filter((one) => /^\d+( [AP]M|:\d\d)$/.test(one)) };
}

test("the sky is day, then wet, and night from the minute of sunset", () => {
  const skies = ["13:10", "15:00", "16:27", "16:28"].map((clock) => shown(small, clock).backdrop);
  expect(skies).toEqual(["day", "overcast", "overcast", "night"]);
  expect(shown(small, "13:10", ({ current }) => (current.code = 3)).backdrop).toBe("overcast");
});

test("sunset has one of the six cells, in its place, until it has passed", () => {
  expect(shown(medium).times).toEqual(["1 PM", "2 PM", "3 PM", "4 PM", "4:28", "5 PM"]);
  expect(shown(medium, "16:27").times.slice(0, 3)).toEqual(["4 PM", "4:28", "5 PM"]);
  expect(shown(medium, "16:28").times).toEqual(["4 PM", "5 PM", "6 PM", "7 PM", "8 PM", "9 PM"]);
});

test.each([
  ["a dry code at -13°F", -25, 3, "Snow likely from 3 PM"],
  ["rain below freezing", -2, 61, "Rain likely from 3 PM"],
  ["freezing rain", -2, 66, "Freezing rain likely from 3 PM"],
  ["thunder", 20, 95, "Storms likely from 3 PM"],
  ["rain", 8, 61, "Rain likely from 3 PM"],
])("what falls is named rightly for %s", (_, tempC, code, words) => {
  const { text } = shown(androidBox(624, 115, 1), "13:10", ({ hourly }) => {
    for (const hour of hourly) Object.assign(hour, { tempC, code });
  });
  expect(text).toContain(`Wed 1 PM · ${words}`);
});

/** The code and chance of each hour from 1 PM, the first being the sky now. The rest are clear. */
const withHours =
  (...hours: [code: number, chance: number][]) =>
  ({ current, hourly }: WeatherSnapshot) => {
    current.code = hours[0][0];
    hourly.forEach((hour, row) => ([hour.code, hour.precipProb] = hours[row - 14] ?? [0, 0]));
  };

// prettier-ignore
test.each([
  ["Rain likely until 5 PM", [[0, 50], [0, 50], [0, 50], [0, 50]]],
  ["Rain likely until 3 PM", [[3, 60], [61, 40]]],
  ["Rain likely for hours", Array(12).fill([3, 70])],
  ["Rain until 4 PM", [[61, 45], [61, 45], [63, 80]]],
  ["Rain likely until 3 PM", [[61, 10], [3, 60], [3, 20]]],
  ["Rain for hours", Array(12).fill([80, 30])],
  ["Snow until 2 PM", [[71, 90]]],
  ["Rain, then snow at 3 PM", [[61, 90], [3, 90], [73, 90]]],
  ["Storms, then rain at 2 PM", [[95, 90], [61, 90]]],
])("the useful line is %s", (words, hours) => {
  expect(shown(androidBox(624, 115, 1), "13:10", withHours(...hours)).text).toContain(
    `Wed 1 PM · ${words}`,
  );
});

test("a chance is still only likely on the smallest face", () => {
  const { text } = shown(iosBoxes(320, 568, 1).small, "13:10", withHours([0, 0], [66, 90]));
  expect(text).toContain("Freezing rain likely from 2 PM");
});

test("an even chance is likely, and anything less is not", () => {
  const lineAt = (precipProb: number) =>
    shown(small, "13:10", ({ hourly }) => {
      hourly.forEach((hour, index) => (hour.precipProb = index === 16 ? precipProb : 0));
    }).text[2];
  expect([lineAt(50), lineAt(49)]).toEqual(["Rain likely from 3 PM", "Partly cloudy"]);
});

test("a tall box has the coming days, and a wide one their range bars on one scale", () => {
  expect(shown(small).text).not.toContain("Thu");
  expect(shown(androidBox(150, 220, 1)).text).toEqual(
    expect.arrayContaining(["Thu", "Fri", "Sat"]),
  );
  const { root, text } = shown(androidBox(320, 220, 1));
  expect(text).toEqual(expect.arrayContaining(["Thu 7", "Fri 8", "Open-Meteo.com"]));
  const [thursday, friday] = nodesOf(root).flatMap((node) => {
    if (node.is !== "row" || !node.fill || node.children[0].is !== "bar") return [];
    const left = node.padding![3];
    return { from: left / node.width!, to: (left + node.children[0].width) / node.width! };
  });
  // From -5° to 5°: Thursday is -2° to 5°, and Friday -5° to 1°.
  expect([thursday.from, thursday.to, friday.from, friday.to]).toEqual(
    [0.3, 1, 0, 0.6].map((share) => expect.closeTo(share, 1)),
  );
});

test("an hour shows its chance from 20%", () => {
  const { text } = shown(medium, "13:10", ({ hourly }) => (hourly[14].precipProb = 19));
  expect(text.filter((one) => one.endsWith("%"))).toEqual(["20%", "60%", "80%", "70%"]);
});
