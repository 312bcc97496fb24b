// Converts between a saved position and a sentence of the story's script.
import type { Script } from "../speech/script";
import type { PlaybackPosition } from "./playbackPosition";

type SentencePosition = Pick<PlaybackPosition, "sentence" | "sentenceText" | "progress">;

/** The least share of words in common for a sentence to count as a rewording of another. */
const MIN_SIMILARITY = 0.5;

export const positionAt = ({ sentences }: Script, sentence: number): SentencePosition => ({
  sentence,
  sentenceText: sentences[sentence].written,
  progress: sentence / sentences.length,
});

const wordsOf = (text: string): Set<string> => new Set(text.toLowerCase().split(" "));

/** The share of their words that two sentences have in common, from 0 to 1. */
function similarity(one: Set<string>, other: Set<string>): number {
  const shared = [...one].filter((word) => other.has(word)).length;
  return shared / Math.max(one.size, other.size);
}

/** Where the listener's sentence is in the script as it now stands: it may be moved or reworded. */
export function findSentence({ sentences }: Script, position: SentencePosition): number {
  const { sentence, sentenceText } = position;
  if (sentence === 0 || !sentenceText || sentences[sentence]?.written === sentenceText) {
    return sentence;
  }
  const words = wordsOf(sentenceText);
  // If a correction has split the sentence in two, resume at its first part.
  const scoreOf = (text: string): number =>
    sentenceText.startsWith(text) ? 1 : similarity(words, wordsOf(text));
  const [best] = sentences
    .map(({ written }, index) => ({ index, score: scoreOf(written) }))
    .filter(({ index, score }) => index > 0 && score >= MIN_SIMILARITY)
    .sort(
      (a, b) => b.score - a.score || Math.abs(a.index - sentence) - Math.abs(b.index - sentence),
    );
  return best?.index ?? Math.max(1, Math.min(sentence, sentences.length - 1));
}

/** In a corrected script, the sentence after the last one that was spoken and is still there. */
export function firstUnspoken(corrected: Script, original: Script, lastSpoken: number): number {
  const texts = corrected.sentences.map(({ written }) => written);
  for (let sentence = lastSpoken; sentence > 0; sentence--) {
    const index = texts.indexOf(original.sentences[sentence].written, 1);
    if (index > 0) return index + 1;
  }
  return 1;
}
