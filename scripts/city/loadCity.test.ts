import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import settings from "@/cities/sample/city.json";

import { loadCity } from "./loadCity";

let folder: string;
beforeEach(() => void (folder = mkdtempSync(path.join(tmpdir(), "city-"))));
afterEach(() => rmSync(folder, { recursive: true }));

const write = (name: string, data: string | Buffer): void =>
  writeFileSync(path.join(folder, name), data);

function loadWith(change: object): ReturnType<typeof loadCity> {
  write("city.json", `\ufeff${JSON.stringify({ ...settings, ...change })}`);
  return loadCity(folder);
}

test("loads the cities that ship", () => {
  expect(loadCity("sample").restaurants).toHaveLength(169);
  expect(loadCity("newton")).toMatchObject({
    fictional: false,
    restaurants: [],
    weatherUrl: "https://api.open-meteo.com/v1/forecast",
  });
});

test.each([
  ["webcal://example.org/a.ics", "https://example.org/a.ics"],
  ["http://127.0.0.1:8089", "http://127.0.0.1:8089"],
  ["HTTPS://Example.org/?next=a/", "https://example.org/?next=a/"],
  ["/sample/forecast", "/sample/forecast"],
])("takes the address %s", (weatherUrl, expected) => {
  expect(loadWith({ weatherUrl }).weatherUrl).toBe(expected);
});

test.each([
  [{ weatherUrl: "http://example.org" }, /city\.json: weatherUrl: .*https/],
  [{ weatherUrl: "//example.org" }, /weatherUrl: .*https/],
  [{ weatherUrl: "https://example.org/a\nb" }, /weatherUrl: must be on one line/],
  [{ timeZone: "Eastern Time" }, /timeZone: must be an IANA zone/],
  [{ name: undefined }, /name: is missing/],
  [{ calendars: [{ ...settings.calendars[0], kind: "rss" }] }, /calendars\[0\]\.kind: .*granicus/],
  [{ wetherUrl: "https://example.org" }, /wetherUrl/],
])("names the field and cause for %j", (change, message) => {
  expect(() => loadWith(change)).toThrow(message);
});

test("names a missing folder and broken JSON", () => {
  expect(() => loadCity("atlantis")).toThrow('CITY="atlantis"');
  write("city.json", "{,}");
  expect(() => loadCity(folder)).toThrow("city.json: not valid JSON");
});

test("names the row that is not UTF-8", () => {
  write("restaurants.csv", Buffer.from("name,village\nDiner,Millbrook\nCafé,Millbrook", "latin1"));
  expect(() => loadWith({})).toThrow("restaurants.csv: row 3: the text is not UTF-8");
});
