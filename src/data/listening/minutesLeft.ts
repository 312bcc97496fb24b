import type { Settings } from "../settings/settings";
import type { PlaybackPosition } from "./playbackPosition";

const WORDS_PER_MINUTE = 165;
/** The cue and the silences around a story. */
const BETWEEN_STORIES_SECONDS = 3.5;

/** From the word counts in the index, so that no body is read. */
export function minutesLeft(
  { queue, index, progress, playsInFull }: PlaybackPosition,
  { speed, inBrief }: Pick<Settings, "speed" | "inBrief">,
): number {
  const seconds = queue
    .slice(index)
    .reduce((sum, { wordCount = 0, briefWordCount = 0 }, offset) => {
      const isCurrent = offset === 0;
      const words = inBrief && !(isCurrent && playsInFull) ? briefWordCount : wordCount;
      const wordsLeft = Math.max(0, words - (isCurrent ? progress * wordCount : 0));
      return sum + (wordsLeft * 60) / WORDS_PER_MINUTE + BETWEEN_STORIES_SECONDS;
    }, 0);
  return Math.max(1, Math.round(seconds / 60 / speed));
}
