import { latestOf, type Story } from "../news/story";
import { HOUR_MS } from "../time/days";
import {
  type ListName,
  pauseLengthMs,
  type PlaybackPosition,
  STORY_START,
  toQueuedStory,
} from "./playbackPosition";

const RESUME_WITHIN_MS = 12 * HOUR_MS;

export type QueueInputs = {
  list: ListName;
  /** That list's stories, in its order. */
  stories: Story[];
  heard: string[];
  playlistLength: number;
  paused?: PlaybackPosition;
  now: number;
};

export type QueueChoice = {
  /** `all` and `unheard` differ only in whether any of the first stories has been heard. */
  kind: "all" | "unheard" | "again" | "resume";
  position: PlaybackPosition;
  /** Everything that it would play has been heard, or there is nothing to play. */
  nothingNew: boolean;
};

/** What Listen plays. The card, the link, the widget and the assistant all ask here. */
export function chooseQueue(inputs: QueueInputs): QueueChoice {
  const { list, stories, playlistLength, paused, now } = inputs;
  const heard = new Set(inputs.heard);
  const isUnheard = ({ id }: { id: string }): boolean => !heard.has(id);
  const first = stories.slice(0, playlistLength);
  const unheard = first.filter(isUnheard);

  if (paused?.list === list && pauseLengthMs(paused, now) < RESUME_WITHIN_MS) {
    const { queue, index } = paused;
    if (isUnheard(queue[index])) {
      const left = queue.filter((story, place) => place <= index || isUnheard(story));
      return { kind: "resume", position: { ...paused, queue: left }, nothingNew: false };
    }
    // A second hearing is resumed only while there is no news to come before it.
    if (unheard.length === 0) return { kind: "resume", position: paused, nothingNew: true };
  }

  const nothingNew = unheard.length === 0;
  const queue = (nothingNew ? first : unheard).map(toQueuedStory);
  const kind = nothingNew ? "again" : unheard.length === first.length ? "all" : "unheard";
  return { kind, position: { ...STORY_START, queue, list, index: 0, playedAt: now }, nothingNew };
}

/** Listen from here: the story, then what follows it in the list that it came from, else Latest. */
export function queueFrom(
  story: Story,
  openedList: Story[],
  saved: Story[],
  playlistLength: number,
): PlaybackPosition {
  const isIt = ({ id }: Story): boolean => id === story.id;
  const stories = openedList.some(isIt) ? openedList : latestOf(saved);
  const savedIds = new Set(saved.map(({ id }) => id));
  const queue = [story, ...stories.slice(stories.findIndex(isIt) + 1)]
    .slice(0, playlistLength)
    .map((one) => ({ ...toQueuedStory(one), unsaved: !savedIds.has(one.id) }));
  return { ...STORY_START, queue, index: 0 };
}
