import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const source = ["constants/strings", "scripts", "src/data/city"]
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: "utf8" }).map((name) => join(folder, name)),
  )
  .filter((file) => /(?<!\.test)\.(?:ts|mjs)$/.test(file))
  .map((file) => readFileSync(file, "utf8"))
  .join("\n")
  // As the page writes the part that varies.
  .replace(/\$\{[^}]*\}/g, "…");

const firstCells = readFileSync("docs/troubleshooting.md", "utf8").match(/^\| `[^|]*/gm) ?? [];
const messages = firstCells.flatMap((cell) =>
  cell.split("`").filter((_, place) => place % 2 === 1),
);

test("every message that docs/troubleshooting.md quotes is still in the source", () => {
  expect(messages.length).toBeGreaterThan(30);
  expect(messages.filter((message) => !source.includes(message))).toEqual([]);
});
