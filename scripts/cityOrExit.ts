import path from "node:path";

import type { City } from "../src/data/city/city";
import { loadCity } from "./city/loadCity";
import { loadReleaseCity, releasePlatform } from "./releaseCity";

/** Expo and Metro would bury the one line that says what to fix under a stack trace. */
export function cityOrExit(): City {
  try {
    const platform = releasePlatform(process.argv.slice(2));
    return platform ? loadReleaseCity(path.join(__dirname, ".."), platform) : loadCity();
  } catch (error) {
    console.error(error instanceof Error ? error.message : String(error));
    process.exit(1);
  }
}
