import type { City } from "../src/data/city/city";
import { loadCity } from "./city/loadCity";

/** Expo and Metro would bury the one line that says what to fix under a stack trace. */
export function cityOrExit(): City {
  try {
    return loadCity();
  } catch (error) {
    console.error(error instanceof Error ? error.message : String(error));
    process.exit(1);
  }
}
