import { isUtf8 } from "node:buffer";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import * as z from "zod";

import type { City } from "@/src/data/city/city";
import { citySchema } from "@/src/data/city/citySchema";

import { readRestaurants } from "./restaurants";

const CITIES = path.resolve(__dirname, "../../cities");

/** A folder under `cities/`, or else a path from where the command was typed. */
export function cityFolder(nameOrPath = process.env.CITY || "sample"): string {
  const candidates = [CITIES, process.env.INIT_CWD ?? ".", "."].map((base) =>
    path.resolve(base, nameOrPath),
  );
  const folder = candidates.find((one) => existsSync(path.join(one, "city.json")));
  if (folder) return folder;
  throw new Error(
    `No city.json found for CITY="${nameOrPath}". Name a folder under cities/, or give the path to one.`,
  );
}

function decode(bytes: Buffer): string {
  if (isUtf8(bytes)) return new TextDecoder().decode(bytes);
  const rows = bytes.toString("latin1").split(/\r\n?|\n/);
  const row = rows.findIndex((one) => !isUtf8(Buffer.from(one, "latin1"))) + 1;
  throw new Error(
    `row ${row}: the text is not UTF-8. Save the file as UTF-8 ("CSV UTF-8" in a spreadsheet).`,
  );
}

/** Puts the file's name before each line of a complaint. */
function readWith<T>(file: string, read: (text: string) => T): T {
  try {
    return read(decode(readFileSync(file)));
  } catch (error) {
    const lines = (error as Error).message.split("\n");
    throw new Error(lines.map((line) => `${file}: ${line}`).join("\n"));
  }
}

function readSettings(text: string): Omit<City, "restaurants"> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new Error(`not valid JSON: ${(error as Error).message.replace(/\s+/g, " ")}`);
  }
  const result = citySchema.safeParse(json, {
    error: ({ input }) => (input === undefined ? "is missing" : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    (issue) => `${z.core.toDotPath(issue.path) || "top level"}: ${issue.message}`,
  );
  throw new Error(faults.join("\n"));
}

/** Reads and checks a city's folder. An error names the file, the field or row, and the cause. */
export function loadCity(nameOrPath = process.env.CITY || "sample"): City {
  const folder = cityFolder(nameOrPath);
  const settings = readWith(path.join(folder, "city.json"), readSettings);
  const directory = path.join(folder, "restaurants.csv");
  const restaurants = existsSync(directory)
    ? readWith(directory, (text) => readRestaurants(text, settings.villages))
    : [];
  return { ...settings, restaurants };
}
