import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

const GENERATED = path.join(__dirname, "..", ".generated");

/**
 * The path of a file that `write` makes from `inputs`, unless an earlier build has. Metro caches by
 * path, so the folder changes with the inputs and another CITY is never served stale.
 */
export function generateFile(name: string, inputs: string, write: (file: string) => void): string {
  const hash = createHash("sha256").update(inputs).digest("hex").slice(0, 16);
  const file = path.join(GENERATED, hash, name);
  if (!fs.existsSync(file)) {
    // Written aside first, since another build may be reading the same name.
    const draft = `${file}.${process.pid}`;
    fs.mkdirSync(path.dirname(file), { recursive: true });
    write(draft);
    fs.renameSync(draft, file);
  }
  return file;
}

export function generateJson(name: string, value: unknown): string {
  const json = JSON.stringify(value);
  return generateFile(`${name}.json`, json, (file) => fs.writeFileSync(file, json));
}
