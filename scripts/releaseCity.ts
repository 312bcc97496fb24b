// A native release holds the city that its project was generated for.
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import type { City } from "../src/data/city/city";
import { cityFolder, loadCity } from "./city/loadCity";

export type NativePlatform = "ios" | "android";

const HOW_TO_FIX = "Run `CITY=<city> npx expo prebuild --clean`, then build again.";

const recordFile = (root: string, platform: NativePlatform): string =>
  path.join(root, platform, "CITY");

export function recordCity(root: string, platform: NativePlatform, folder: string): void {
  fs.writeFileSync(recordFile(root, platform), `${path.relative(root, folder)}\n`);
}

/** The platform whose release these arguments to Expo's command build, if they build one. */
export function releasePlatform(
  args: string[],
  env: Partial<NodeJS.ProcessEnv> = process.env,
): NativePlatform | undefined {
  // expo-widgets bundles its runtime with the same command, for debug builds too. That holds no city.
  if (env.EXPO_OVERRIDE_METRO_CONFIG) return undefined;
  const text = { type: "string" } as const;
  const options = { platform: text, dev: text, configuration: text, variant: text };
  const { values, positionals } = parseArgs({ args, options, strict: false });
  switch (positionals[0]) {
    // What Xcode and Gradle run.
    case "export:embed":
      if (values.dev !== "false") return undefined;
      return values.platform === "android" ? "android" : "ios";
    // These bundle a release before Xcode or Gradle starts.
    case "run:ios":
      return values.configuration === "Release" ? "ios" : undefined;
    case "run:android":
      return /release$/i.test(String(values.variant)) ? "android" : undefined;
  }
}

/** A city's file allows nothing but HTTPS, except on the development machine. */
const needsDevelopmentServer = ({
  newsroom,
  calendars,
  weatherUrl,
  serviceRequests,
}: City): boolean =>
  [
    newsroom.url,
    newsroom.newsletterUrl,
    weatherUrl,
    serviceRequests.url,
    ...calendars.map(({ url }) => url),
  ].some((address) => address && !address.startsWith("https://"));

/** Xcode shows a line in its list of issues only if it starts with "error:". */
const refusal = (cause: string): Error => new Error(`error: ${cause}. ${HOW_TO_FIX}`);

export function loadReleaseCity(
  root: string,
  platform: NativePlatform,
  named = process.env.CITY,
): City {
  const file = recordFile(root, platform);
  // There is none while `expo run` has yet to generate the project.
  const recorded = fs.existsSync(file) ? fs.readFileSync(file, "utf8").trim() : undefined;
  const folder = recorded ? path.resolve(root, recorded) : cityFolder(named);
  if (named && cityFolder(named) !== folder) {
    throw refusal(`${platform}/ was generated for ${recorded}, but CITY is ${named}`);
  }
  const city = loadCity(folder);
  if (needsDevelopmentServer(city)) {
    throw refusal(`${city.name} needs the development server, so it cannot be released`);
  }
  return city;
}
