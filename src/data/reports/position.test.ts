import { describePosition } from "./position";

test.each([
  [100, "42.51234, -71.25000", 42.512341],
  [101, "Within about 0.2 km of 42.512, -71.250", undefined],
  [5000, "Within about 5 km of 42.51, -71.25", undefined],
])("a position good to %i m is written as %s", (accuracy, location, lat) => {
  const position = { latitude: 42.512341, longitude: -71.25, accuracy };
  expect(describePosition(position, "metric").found).toMatchObject({ location, lat });
});
