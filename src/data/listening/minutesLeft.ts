import type { Speed } from "../settings/settings";
import type { PlaybackPosition } from "./playbackPosition";

const WORDS_PER_MINUTE = 165;
/** The cue and the silences around a story. */
const BETWEEN_STORIES_SECONDS = 3.5;
const SUMMARY_CUE_SECONDS = 2.5;

/**
 * From word counts alone, so that no body is read. A story without a count is taken to be as long
 * as the others; when none has one there is no estimate.
 */
export function minutesLeft(position: PlaybackPosition, speed: Speed): number | undefined {
  const { queue, index, progress } = position;
  const counts = queue.flatMap(({ wordCount }) => wordCount ?? []);
  if (counts.length === 0) return undefined;
  const usualCount = counts.reduce((sum, count) => sum + count) / counts.length;
  const seconds = queue.slice(index).reduce((sum, story, place) => {
    const words = (story.wordCount ?? usualCount) * (place === 0 ? 1 - progress : 1);
    const cues = BETWEEN_STORIES_SECONDS + (story.summaryOnly ? SUMMARY_CUE_SECONDS : 0);
    return sum + (words * 60) / WORDS_PER_MINUTE + cues;
  }, 0);
  return Math.max(1, Math.round(seconds / 60 / speed));
}
