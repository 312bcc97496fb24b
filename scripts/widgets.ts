// Draws every widget, state, size and theme on one PNG, and an overview on another, or prints
// the timelines with --json.
import path from "node:path";
import { parseArgs } from "node:util";

import { contentOf } from "@/src/widgets/faces/face";
import { byKind } from "@/src/widgets/kinds";

import { readCity } from "./city/readCity";
import type { Picture } from "./widgets/photograph";
import { ROOT } from "./widgets/root";
import { statesOf } from "./widgets/states";
import { firstTimelines, homeContextOf, widgetDataOf } from "./widgets/timelines";

// The drawing tools are loaded only when used, so --json needs no browser.
async function save(pictures: Picture[]): Promise<void> {
  const { photograph } = await import("./widgets/photograph");
  await photograph(pictures);
  for (const { file } of pictures) console.log(`Wrote ${path.relative(ROOT, file)}`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { now: { type: "string" }, json: { type: "boolean" }, previews: { type: "boolean" } },
  });
  if (values.previews) return save((await import("./widgets/previews")).previews());

  const now = values.now === undefined ? Date.now() : Date.parse(values.now);
  if (Number.isNaN(now))
    throw new Error("--now takes an ISO time, such as 2027-01-06T13:10:00-05:00");
  const { city, saved } = await readCity(now);
  const context = homeContextOf(city);
  const data = widgetDataOf(saved, city);

  if (values.json) {
    const timelines = firstTimelines(data, now, context);
    const report = byKind((kind) =>
      timelines[kind].map(({ at, small, medium }) => ({
        at: new Date(at).toISOString(),
        small: contentOf(small),
        medium: contentOf(medium),
      })),
    );
    return console.log(JSON.stringify(report));
  }
  const { COLUMNS, sheetOf } = await import("./widgets/sheet");
  const { overviewOf } = await import("./widgets/overview");
  const states = statesOf(data, now, context);
  const sheet = sheetOf(states, Object.values(COLUMNS));
  await save([
    { file: path.join(ROOT, "dist/widgets.png"), html: sheet, scale: 1 },
    { file: path.join(ROOT, "dist/widgets-overview.png"), html: overviewOf(states), scale: 1 },
  ]);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : String(error));
  process.exitCode = 1;
});
