import { editLocation, withPosition } from "./position";

const HERE = { latitude: 42.512341, longitude: -71.25, accuracy: 10 };

test.each([
  [100, "42.51234, -71.25000", 42.512341],
  [101, "Within about 0.2 km of 42.512, -71.250", undefined],
  [5000, "Within about 5 km of 42.51, -71.25", undefined],
])("a position good to %i m is written as %s", (accuracy, location, lat) => {
  const found = withPosition({ location: "", lat: 1 }, { ...HERE, accuracy }, "metric");
  expect(found).toMatchObject({ location, lat });
});

test("a new position replaces the app's own, and never what was typed", () => {
  const first = withPosition({ location: "" }, { ...HERE, latitude: 1 }, "us");
  const edited = { ...first, ...editLocation(first, `By the school ${first.location}`) };
  expect(edited.lat).toBe(1);
  expect(withPosition(edited, HERE, "us").location).toBe("By the school (42.51234, -71.25000)");
  expect(withPosition({ location: "42.4, -71.1" }, HERE, "us").location).toBe(
    "42.4, -71.1 (42.51234, -71.25000)",
  );
});

test("deleting the position's text drops its coordinates", () => {
  const found = withPosition({ location: "Elm St" }, HERE, "us");
  expect({ ...found, ...editLocation(found, "Elm St") }).toEqual({ location: "Elm St" });
});
