import {
  describeSky,
  formatTemperature,
  formatWind,
  MISSING_VALUE,
  precipitationOf,
  precipitationOfDay,
  skyOf,
} from "./conditions";
import { readForecast } from "./openMeteo";
import { conditionsAt, hoursFrom, isStale, outlookOf } from "./outlook";

const at = (time: string): number => Date.parse(`2027-03-14T${time}:00Z`);
const snapshot = readForecast(
  {
    utc_offset_seconds: -18_000,
    current: { temperature_2m: 9 },
    hourly: {
      time: ["2027-03-14T05:00", "2027-03-14T06:00"],
      temperature_2m: [1, 2],
      precipitation_probability: [10, 70],
    },
    daily: { time: ["2027-03-14"], sunrise: ["2027-03-14T06:00"], temperature_2m_max: [null] },
  },
  at("10:00"),
);
const outlook = outlookOf(snapshot, "America/New_York");

test("uses the reply's one offset across a clock change, and leaves missing values missing", () => {
  expect(snapshot.daily).toMatchObject([
    { sunrise: "2027-03-14T11:00:00.000Z", maxC: null, sunset: null },
  ]);
});

test("starts at the current hour, with the chance given for its end", () => {
  expect(hoursFrom(outlook, at("10:30"), 9).map(({ chance }) => chance)).toEqual([70, null]);
  expect(hoursFrom(outlook, at("11:00"), 9)).toHaveLength(1);
});

test("gives the forecast once the reading is old, and then nothing", () => {
  expect(["10:30", "11:30", "15:00"].map((time) => conditionsAt(outlook, at(time))?.tempC)).toEqual(
    [9, 2, undefined],
  );
});

test("never shows -0°, nor 0 for a missing value", () => {
  expect([-0.2, null].map((value) => formatTemperature(value, "metric"))).toEqual([
    "0°",
    MISSING_VALUE,
  ]);
  expect(formatTemperature(100, "us")).toBe("212°");
});

test("gives the wind in the city's units", () => {
  expect([formatWind(40, "us"), formatWind(40, "metric"), formatWind(null, "us")]).toEqual([
    "25 mph",
    "40 km/h",
    MISSING_VALUE,
  ]);
});

test("names the sky for a code", () => {
  expect([0, 66, 85, null].map(skyOf)).toEqual(["clear", "freezing", "snow", "unknown"]);
});

/** One day in UTC, with the sun up from 07:10 to 16:28. `codes[h]` is the weather from h to h + 1. */
function dayOutlook(codes: number[], day: object = {}, tempC = 5) {
  const hourly = Array.from({ length: 72 }, (_, hour) => ({
    time: new Date(at("00:00") + hour * 3_600_000).toISOString(),
    tempC,
    precipProb: 0,
    code: codes[hour - 1] ?? 0,
  }));
  const daily = {
    date: "2027-03-14",
    code: Math.max(0, ...codes),
    maxC: tempC,
    minC: tempC,
    precipProb: 0,
    precipSumMm: 0,
    snowCm: 0,
    sunrise: "2027-03-14T07:10:00Z",
    sunset: "2027-03-14T16:28:00Z",
    ...day,
  };
  const current = { tempC: 9, code: 2, windKph: 4, feelsC: 7 };
  return outlookOf({ fetchedAt: "2027-03-14T10:00:00Z", current, hourly, daily: [daily] }, "UTC");
}
const run = (code: number, hours: number): number[] => Array(hours).fill(code);
const dayOf = (...args: Parameters<typeof dayOutlook>) => [...dayOutlook(...args).days.values()][0];

test.each([
  ["two cloudy hours", [...run(0, 10), 3, 3], {}, "Sunny"],
  ["a cloudy night and a foggy dawn", [...run(3, 7), 45, ...run(0, 9), ...run(3, 7)], {}, "Sunny"],
  ["a clear night and a grey day", [...run(0, 7), ...run(3, 9)], {}, "Overcast"],
  ["an hour of rain", [...run(0, 10), 61], {}, "Rain"],
  ["snow that turns to showers", [73, 73, 80], { snowCm: 4 }, "Snow"],
  ["freezing drizzle that turns to rain", [56, 61, 63], {}, "Freezing rain"],
])("names a day of %s", (_, codes, day, name) => {
  expect(describeSky(dayOf(codes, day).code)).toBe(name);
});

test("never calls snow or freezing rain rain", () => {
  expect(precipitationOfDay(dayOf([3], {}, -25))).toBe("snow");
  expect(precipitationOfDay(dayOf([3], {}, 5))).toBe("rain");
  expect(precipitationOfDay(dayOf([66, 80]))).toBe("freezing");
  expect(precipitationOfDay(dayOf([95], { snowCm: 2 }))).toBe("snow");
  expect(precipitationOf([{ code: 3, tempC: -25 }])).toBe("snow");
  expect(precipitationOf([{ code: 3, tempC: null }])).toBe("rain");
});

test("only the sky's code says that rain is freezing", () => {
  const [rain, dry] = [61, 3].map((code) => ({ code, tempC: -3 }));
  expect([precipitationOf([rain]), precipitationOf([rain, dry])]).toEqual(["rain", "rain"]);
  expect(precipitationOf([rain, { code: 66, tempC: 1 }])).toBe("freezing");
  expect(precipitationOfDay(dayOf([61], {}, -3))).toBe("rain");
});

test("a chance with dry codes is of snow when half its hours are at freezing or below", () => {
  const fallsAt = (...temps: number[]) =>
    precipitationOf(temps.map((tempC) => ({ code: 3, tempC })));
  expect([fallsAt(2, 0), fallsAt(4, 2, 0)]).toEqual(["snow", "rain"]);
});

test("gives an hour the icon of the hour that its percentage is for", () => {
  const [, noon, one] = hoursFrom(dayOutlook([...run(0, 12), 61]), at("11:30"), 3);
  expect([noon.code, one.code]).toEqual([61, 0]);
});

test("begins the night at sunset, to the minute", () => {
  const nightAt = (time: string) => conditionsAt(dayOutlook([]), at(time))?.night;
  expect(["07:09", "07:10", "16:27", "16:28"].map(nightAt)).toEqual([true, false, false, true]);
  expect([describeSky(0), describeSky(0, true)]).toEqual(["Sunny", "Clear"]);
});

test("has one figure for the current hour", () => {
  expect(hoursFrom(dayOutlook([]), at("10:30"), 2)).toMatchObject([
    { tempC: 9, code: 2 },
    { tempC: 5, code: 0 },
  ]);
});

test("keeps the reading while its hourly refresh is still to come", () => {
  const feelsAt = (time: string) => conditionsAt(dayOutlook([]), at(time))?.feelsC;
  expect(["11:11", "11:15"].map(feelsAt)).toEqual([7, null]);
});

test("is stale after 6 hours, and has no temperature after 36", () => {
  const after = (hours: number) => at("10:00") + hours * 3_600_000;
  const saved = dayOutlook([]);
  expect([6, 6.01, -7].map((hours) => isStale(saved, after(hours)))).toEqual([false, true, true]);
  expect([35.9, 36].map((hours) => conditionsAt(saved, after(hours))?.tempC)).toEqual([
    5,
    undefined,
  ]);
  expect(hoursFrom(saved, after(36), 6)).toEqual([]);
});
