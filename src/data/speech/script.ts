// Turns a story into the sentences that are spoken, each as written and as said. See docs/speech.md.
import type { City } from "../city/city";
import { countWords, cutPoint } from "../text/text";
import { withoutUnspoken } from "./unspoken";
import {
  proseAfterTitle,
  type ScriptBody,
  type ScriptStory,
  storySentences,
} from "./writtenSentences";

export type Sentence = {
  written: string;
  said: string;
  paragraph: number;
  isHeading: boolean;
  pauseAfterMs: number;
};
export type Script = { sentences: Sentence[]; briefLength: number };
type ScriptCity = Pick<City, "name" | "pronunciations">;

const MAX_SAID_LENGTH = 3000;

export function sayText(text: string, _city: ScriptCity): string {
  return withoutUnspoken(text) || text;
}

export function storyScript(story: ScriptStory, body: ScriptBody, _city: ScriptCity): Script {
  const all = storySentences(story, body);
  const sentences: Sentence[] = [];
  let briefLength = 0;
  all.sentences.forEach((sentence, index) => {
    for (let rest = sentence.written; rest !== "";) {
      const written = rest.slice(0, cutPoint(rest, MAX_SAID_LENGTH));
      sentences.push({ ...sentence, written, said: written, pauseAfterMs: 0 });
      rest = rest.slice(written.length).trimStart();
    }
    if (index < all.briefLength) briefLength = sentences.length;
  });
  sentences.forEach((sentence, index) => {
    const next = sentences[index + 1];
    if (index === 0) sentence.pauseAfterMs = 500;
    else if (next && next.paragraph !== sentence.paragraph) {
      sentence.pauseAfterMs = sentence.isHeading || next.isHeading ? 600 : 250;
    }
  });
  return { sentences, briefLength };
}

export function countSpokenWords(
  story: ScriptStory,
  body: ScriptBody,
): { wordCount: number; briefWordCount: number } {
  const { sentences, briefLength } = storySentences(story, {
    ...body,
    prose: body.prose.slice(0, 800),
  });
  const brief = sentences.slice(0, briefLength).map(({ written }) => written);
  return {
    wordCount: countWords(story.title) + countWords(proseAfterTitle(story.title, body.prose)),
    briefWordCount: countWords(brief.join(" ")),
  };
}
