// Small stories with their right answers, from the `cases` folder beside CORPUS.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { seenAndHeard } from "./fixtures/stories";

type Case = { name: string; html: string } & Partial<
  Record<"shown" | "spoken" | "unspoken" | "gone" | "chunks", string[]>
>;

const folder = process.env.CORPUS;

if (!folder) {
  test.skip("the story cases, when CORPUS names the folder beside theirs", () => undefined);
} else {
  const cases: Case[] = JSON.parse(readFileSync(join(folder, "../cases/stories.json"), "utf8"));

  test.each(cases)("$name", async (answer) => {
    const { shown, heard, excerpt } = await seenAndHeard(answer.html);
    const speech = heard.join(" ");
    for (const phrase of answer.shown ?? []) expect(shown).toContain(phrase);
    for (const phrase of answer.spoken ?? []) expect(speech).toContain(phrase);
    for (const phrase of answer.unspoken ?? []) expect(speech).not.toContain(phrase);
    for (const phrase of answer.gone ?? []) expect(shown + speech + excerpt).not.toContain(phrase);
    if (answer.chunks) expect(heard).toEqual(answer.chunks);
  });
}
