// Sentences with what a newsreader would say, from the `cases` folder beside CORPUS.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { storyScript } from "@/src/data/speech/script";

/** A list within `says` gives alternatives. */
type Case = { kind: string; written: string; says: (string | string[])[]; never?: string[] };

const folder = process.env.CORPUS;
const city = { name: "Testville", pronunciations: {} };

/** Case and punctuation make no difference. */
const wordsOf = (text: string) => ` ${text.toLowerCase().replace(/\W+/g, " ").trim()} `;

if (!folder) {
  test.skip("the speech cases, when CORPUS names the folder beside theirs", () => undefined);
} else {
  const cases: Case[] = JSON.parse(readFileSync(join(folder, "../cases/speech.json"), "utf8"));

  test.each(cases)("$kind: $written", ({ written, says, never = [] }) => {
    const { sentences } = storyScript({ title: "Title" }, { prose: written }, city);
    const speech = wordsOf(sentences.map(({ said }) => said).join(" "));
    for (const phrases of says)
      expect(speech).toMatch(new RegExp([phrases].flat().map(wordsOf).join("|")));
    for (const phrase of never) expect(speech).not.toContain(wordsOf(phrase));
  });
}
