import type { Script } from "../speech/script";

/** A list draws only the rows in view, so a very long paragraph is shown as several. */
const MAX_SENTENCES = 10;

/** A row of the player's words: the script's sentences from `start`, all of one paragraph. */
export type Passage = { start: number; sentences: string[]; isHeading: boolean };

/** The story after its title, which the player shows apart. */
export function passagesOf({ sentences }: Script): Passage[] {
  const passages: Passage[] = [];
  sentences.forEach(({ written, paragraph, isHeading }, index) => {
    if (index === 0) return;
    const last = passages.at(-1);
    const isSameParagraph = last && sentences[last.start].paragraph === paragraph;
    if (isSameParagraph && last.sentences.length < MAX_SENTENCES) last.sentences.push(written);
    else passages.push({ start: index, sentences: [written], isHeading });
  });
  return passages;
}

/** A sentence's row, and the shares of that row's text at which it starts and ends. */
export function locateSentence(
  passages: Passage[],
  sentence: number,
): { row: number; from: number; to: number } | undefined {
  const row = passages.findLastIndex(({ start }) => start <= sentence);
  if (row < 0) return undefined;
  const { start, sentences } = passages[row];
  const shareOf = (count: number): number =>
    sentences.slice(0, count).join("").length / sentences.join("").length;
  return { row, from: shareOf(sentence - start), to: shareOf(sentence - start + 1) };
}
