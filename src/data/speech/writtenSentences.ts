// Which of a story's words are spoken, and in what order. Nothing here changes them for the ear.
import { sentencesOf } from "../text/sentences";
import { countWords, hasWords } from "../text/text";
import type { Body, Story } from "../news/story";
import { withoutUnspoken } from "./unspoken";

export type ScriptStory = Pick<Story, "title" | "section" | "sponsored" | "summaryOnly">;
export type ScriptBody = Pick<Body, "prose" | "headings">;

export type WrittenSentence = { written: string; paragraph: number; isHeading: boolean };

const BRIEF_WORDS = 40;
const BRIEF_SENTENCES = 3;

/** Sections whose stories are someone's view, which a listener could otherwise take for news. */
const OPINION_SECTION =
  /\b(?:opinions?|op-?eds?|editorials?|commentary|commentaries|columns?|columnists?|viewpoints?|letters? to the editor)\b|^letters?$/i;

/** The prose without its opening words, when they are the title too and so are spoken already. */
export function proseAfterTitle(title: string, prose: string): string {
  const isCut = title.endsWith("…");
  const words = isCut ? title.slice(0, -1) : title;
  if (words === "" || prose.slice(0, words.length).replaceAll("\n", " ") !== words) return prose;
  const rest = prose.slice(words.length);
  const endsThere =
    isCut || /^\.?(?:\n|$)/.test(rest) || (/[.!?]\W?$/.test(words) && rest[0] === " ");
  return endsThere ? rest.replace(/^[.…]?\s?/, "") : prose;
}

export function storySentences(
  story: ScriptStory,
  { prose, headings = [] }: ScriptBody,
): { sentences: WrittenSentence[]; briefLength: number } {
  const sentences = [
    { written: withoutUnspoken(story.title) || story.title, paragraph: 0, isHeading: false },
  ];
  if (story.section && OPINION_SECTION.test(story.section)) {
    sentences.push({ written: `${story.section}.`, paragraph: 1, isHeading: false });
  }
  const lines = proseAfterTitle(story.title, prose).split("\n");
  const skipped = prose.split("\n").length - lines.length;
  let briefLength = sentences.length;
  let words = 0;
  let count = 0;
  lines.forEach((text, index) => {
    const line = withoutUnspoken(text);
    if (!hasWords(line)) return;
    const paragraph = sentences[sentences.length - 1].paragraph + 1;
    const isHeading = headings.includes(index + skipped);
    for (const written of sentencesOf(line)) {
      sentences.push({ written, paragraph, isHeading });
      if (isHeading || words >= BRIEF_WORDS || count >= BRIEF_SENTENCES) continue;
      briefLength = sentences.length;
      if (story.sponsored && index === 0) continue;
      words += countWords(written);
      count++;
    }
  });
  return { sentences, briefLength };
}
