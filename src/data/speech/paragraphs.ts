// Which of a story's words are spoken, in full and in brief. Nothing here changes them for the ear.
import { isOpinion } from "../news/categories";
import type { Body, Story } from "../news/story";
import { sentencesOf, wholeSentencesOf } from "../text/sentences";
import { countWords, hasWords } from "../text/text";

export type ScriptStory = Pick<Story, "title" | "section" | "sponsored" | "summaryOnly">;
export type ScriptBody = Pick<Body, "prose" | "headings">;

/** A label is "Opinion", or a paid story's disclosure. */
export type Paragraph = { text: string; kind: "label" | "heading" | "prose" };

const BRIEF_WORDS = 40;
const BRIEF_SENTENCES = 3;

const TRAILING_ELLIPSIS = / ?[[(]?(?:…|\.\.\.)[\])]?$/;

/** The prose without its opening words, when they are the title too and so are spoken already. */
function proseAfterTitle(title: string, prose: string): string {
  const isCut = title.endsWith("…");
  const words = isCut ? title.slice(0, -1) : title;
  if (words === "" || prose.slice(0, words.length).replaceAll("\n", " ") !== words) return prose;
  const rest = prose.slice(words.length);
  const endsThere =
    isCut || /^\.?(?:\n|$)/.test(rest) || (/[.!?]\W?$/.test(words) && rest[0] === " ");
  return endsThere ? rest.replace(/^[.…]?\s?/, "") : prose;
}

/** Ends a summary at its last whole sentence. One that has none is kept, as all there is to say. */
function withoutCutSentence(paragraphs: Paragraph[]): Paragraph[] {
  // A correction, or a line that names an underwriter, may follow the cut.
  const cut = paragraphs.findLastIndex(({ text }) => TRAILING_ELLIPSIS.test(text.slice(-6)));
  if (cut < 0 || cut < paragraphs.length - 3) return paragraphs;
  const { text, kind } = paragraphs[cut];
  const whole = wholeSentencesOf(text.replace(TRAILING_ELLIPSIS, "")).join(" ");
  const hasSentence =
    whole !== "" || paragraphs.slice(0, cut).some((earlier) => earlier.kind === "prose");
  return hasSentence
    ? paragraphs.map((other, index) => (index === cut ? { text: whole, kind } : other))
    : paragraphs;
}

/** What is spoken after the title. */
export function spokenParagraphs(
  story: ScriptStory,
  { prose, headings = [] }: ScriptBody,
): Paragraph[] {
  const rest = proseAfterTitle(story.title, prose);
  const firstLine = prose.slice(0, prose.length - rest.length).split("\n").length - 1;
  const headingLines = new Set(headings);
  const paragraphs = rest.split("\n").map((text, index): Paragraph => {
    const line = firstLine + index;
    if (story.sponsored && line === 0) return { text, kind: "label" };
    return { text, kind: headingLines.has(line) ? "heading" : "prose" };
  });
  if (story.section && isOpinion(story.section)) {
    paragraphs.unshift({ text: `${story.section}.`, kind: "label" });
  }
  return story.summaryOnly ? withoutCutSentence(paragraphs) : paragraphs;
}

/** The sentences of In brief, after the title. Labels and headings do not count towards its limits. */
export function briefSentences(paragraphs: Paragraph[]): string[] {
  const brief: string[] = [];
  let headings: string[] = [];
  let words = 0;
  let count = 0;
  for (const { text, kind } of paragraphs) {
    if (!hasWords(text)) continue;
    if (kind !== "prose") {
      (kind === "label" ? brief : headings).push(...sentencesOf(text));
      continue;
    }
    // A heading is said only with a sentence under it.
    brief.push(...headings);
    headings = [];
    for (const sentence of sentencesOf(text, BRIEF_SENTENCES)) {
      brief.push(sentence);
      words += countWords(sentence);
      if (++count === BRIEF_SENTENCES || words >= BRIEF_WORDS) return brief;
    }
  }
  return brief;
}
