// Usage: subsetFont.mjs <font> <output>, with the characters to keep on standard input.
import fs from "node:fs";
import { text } from "node:stream/consumers";

import subsetFont from "subset-font";

const [font, output] = process.argv.slice(2);
const subset = await subsetFont(fs.readFileSync(font), await text(process.stdin), {
  // Small capitals and other alternates, which the app never asks for, are most of a text face.
  keepFeatures: ["ccmp", "kern", "liga", "mark", "mkmk"],
  // The licence and its address.
  preserveNameIds: [13, 14],
});
fs.writeFileSync(output, subset);
