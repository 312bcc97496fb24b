// `npm run city`: reads the city's sources with the app's own code.
import { parseArgs } from "node:util";

import { messageOf } from "@/src/data/network/http";

import { readCity } from "./city/readCity";
import { resultOf } from "./city/result";
import { summaryOf } from "./city/summary";

const USAGE = "Usage: [CITY=<name or path>] npm run city -- [--now <ISO time>] [--json]";

function timeOf(written: string): number {
  const time = /^\d{4}-\d\d-\d\d/.test(written) ? Date.parse(written) : NaN;
  if (!Number.isNaN(time)) return time;
  throw new Error(`--now "${written}" must be an ISO time, such as 2027-01-06T09:00:00-05:00`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { now: { type: "string" }, json: { type: "boolean" }, help: { type: "boolean" } },
  });
  if (values.help) return console.log(USAGE);
  const now = values.now === undefined ? Date.now() : timeOf(values.now);
  const report = await readCity(now);
  console.log(values.json ? JSON.stringify(await resultOf(report, now)) : summaryOf(report, now));
  // Not `process.exit`, which would cut off output that is being piped.
  if (report.problems.some(({ failed }) => failed)) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
