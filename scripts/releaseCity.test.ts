import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { cityFolder, loadCity } from "./city/loadCity";
import { loadReleaseCity, recordCity, releasePlatform } from "./releaseCity";

let root: string;

beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), "release-"));
  fs.mkdirSync(path.join(root, "ios"));
});
afterEach(() => fs.rmSync(root, { recursive: true }));

test.each([
  ["export:embed --entry-file index.ts --platform ios --dev false --reset-cache", "ios"],
  ["export:embed --platform android --dev false --reset-cache --minify false", "android"],
  ["run:ios --device --configuration Release", "ios"],
  ["run:android --variant=release", "android"],
  ["export:embed --platform ios --dev true", undefined],
  ["export --platform ios", undefined],
  ["run:ios", undefined],
  ["run:android --variant debugOptimized", undefined],
  ["start --no-dev", undefined],
  ["prebuild --clean", undefined],
])("expo %s is a release for %s", (command, platform) => {
  expect(releasePlatform(command.split(" "))).toBe(platform);
});

test("a library's bundle, made with its own Metro configuration, is no release", () => {
  const args = "export:embed --platform ios --entry-file bundle/index.ts --dev false".split(" ");
  expect(releasePlatform(args, { EXPO_OVERRIDE_METRO_CONFIG: "metro.config.js" })).toBeUndefined();
});

test.each(["", "newton"])("with CITY=%s, a release holds the recorded city", (named) => {
  recordCity(root, "ios", cityFolder("newton"));
  expect(loadReleaseCity(root, "ios", named)).toEqual(loadCity("newton"));
});

test("a CITY that differs from the recorded one is refused", () => {
  recordCity(root, "ios", cityFolder("newton"));
  expect(() => loadReleaseCity(root, "ios", "sample")).toThrow(
    /generated for .*newton, but CITY is sample/,
  );
});

test("before a project is generated, CITY decides", () => {
  expect(loadReleaseCity(root, "ios", "newton")).toEqual(loadCity("newton"));
  expect(() => loadReleaseCity(root, "ios", "sample")).toThrow("development server");
});

test.each([
  { weatherUrl: "http://localhost:8080/forecast" },
  { serviceRequests: { url: "/sample/311" } },
  { calendars: [{ name: "Parks", kind: "ical", source: "community", url: "/parks.ics" }] },
  { newsroom: { name: "Courier", kind: "feed", url: "http://127.0.0.1/feed" } },
  { newsroom: { name: "Courier", kind: "feed", url: "https://a.test/feed", newsletterUrl: "/n" } },
])("one local address is enough to refuse a city: %j", (change) => {
  const real = JSON.parse(fs.readFileSync(path.join(cityFolder("newton"), "city.json"), "utf8"));
  const folder = path.join(root, "our town");
  fs.mkdirSync(folder);
  fs.writeFileSync(path.join(folder, "city.json"), JSON.stringify({ ...real, ...change }));
  recordCity(root, "ios", folder);
  expect(() => loadReleaseCity(root, "ios", "")).toThrow("development server");
});
