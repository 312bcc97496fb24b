// What `expo export --no-bytecode --no-minify` wrote: the text that a release build compiles.
import { readFileSync } from "node:fs";
import { join, resolve } from "node:path";

import type { Platform } from "./phone/device";

type Metadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
};

const FOLDER = resolve(process.env.PHONE_BUILD ?? join(__dirname, "../.generated/test-build"));

export function exportedFiles(platform: Platform): { bundle: string; assets: string[] } {
  const metadata: Metadata = JSON.parse(readFileSync(join(FOLDER, "metadata.json"), "utf8"));
  const { bundle, assets } = metadata.fileMetadata[platform];
  return {
    bundle: join(FOLDER, bundle),
    assets: [...new Set(assets.map(({ path }) => join(FOLDER, path)))],
  };
}
