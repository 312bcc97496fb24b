import { formatTemperature, MISSING, skyOf } from "./conditions";
import { readForecast } from "./openMeteo";
import { conditionsAt, hoursFrom, outlookOf } from "./outlook";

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

test("gives the forecast once the reading is an hour old, and then nothing", () => {
  expect(["10:30", "11:30", "15:00"].map((time) => conditionsAt(outlook, at(time))?.tempC)).toEqual(
    [9, 2, undefined],
  );
});

test("never shows -0°, nor 0 for a missing value", () => {
  expect([-0.2, null].map((value) => formatTemperature(value, "metric"))).toEqual(["0°", MISSING]);
  expect(formatTemperature(100, "us")).toBe("212°");
});

test("names the sky for a code", () => {
  expect([0, 66, 85, null].map(skyOf)).toEqual(["clear", "freezing", "snow", "unknown"]);
});
