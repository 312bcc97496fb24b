import { existsSync } from "node:fs";
import path from "node:path";

import { chromium, type LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MAC_CHROME = "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

/** `CHROMIUM` if it is set, else a browser on the path, else one that Playwright installed. */
export function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const places = [process.env.CHROMIUM, ...onPath, MAC_CHROME, chromium.executablePath()];
  return places.find((place) => place && existsSync(place));
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--disable-background-networking",
    "--disable-component-update",
  ],
});
