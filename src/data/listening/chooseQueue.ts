// Decides which stories Listen plays: a new list, a replay, or the paused list.
import { cueText } from "@/constants/strings/listening";

import { latestOf, type Story } from "../news/story";
import { type StoryMarks, storyStatus } from "../news/storyMarks";
import { HOUR_MS } from "../time/days";
import {
  currentStory,
  type ListName,
  pauseLengthMs,
  type PlaybackPosition,
  STORY_START,
  toQueuedStory,
} from "./playbackPosition";

const RESUME_WITHIN_MS = 12 * HOUR_MS;

/** A segment of the News tab, as Listen sees it. */
export type Segment = {
  list: ListName;
  /** In the list's order. */
  stories: Story[];
  marks: StoryMarks;
  playlistLength: number;
  now: number;
};

export type QueueChoice = {
  /** `all` and `unheard` differ only in whether any of the top stories has been heard. */
  kind: "all" | "unheard" | "replay" | "resume";
  position: PlaybackPosition;
  /** Said before the first title. */
  cue?: string;
};

/** All that Listen has to offer: unheard stories at the top of the list, and any labelled New. */
export const unheardStories = ({ stories, marks, playlistLength, now }: Segment): Story[] =>
  stories.filter((story, index) => {
    const status = storyStatus(story, marks, now);
    return status === "new" || (index < playlistLength && status !== "heard");
  });

/** A fresh list of what is unheard; failing that, a replay of the top stories, which may be none. */
export function newQueue(segment: Segment): PlaybackPosition {
  const { list, stories, playlistLength } = segment;
  const unheard = unheardStories(segment);
  const isReplay = unheard.length === 0;
  const queue = (isReplay ? stories : unheard).slice(0, playlistLength).map(toQueuedStory);
  const leftOutIds = unheard.slice(playlistLength).map(({ id }) => id);
  return { ...STORY_START, queue, list, isReplay, leftOutIds, index: 0 };
}

/** A segment's card pauses and resumes its own list, and any Listen from here. */
export const belongsToCard = (position: PlaybackPosition, list: ListName): boolean =>
  (position.list ?? list) === list;

/** What Listen plays. The card, the link, the widget and the assistant all ask here. */
export function chooseQueue(segment: Segment, paused?: PlaybackPosition): QueueChoice {
  const { list, stories, marks, playlistLength, now } = segment;
  const position = newQueue(segment);
  const isRecent = paused && currentStory(paused) && pauseLengthMs(paused, now) < RESUME_WITHIN_MS;
  if (isRecent && belongsToCard(paused, list)) {
    const hasNewsSince = paused.isReplay && !position.isReplay;
    if (hasNewsSince) return { kind: "unheard", position, cue: cueText.somethingNew };
    return { kind: "resume", position: paused };
  }
  if (position.isReplay) return { kind: "replay", position };
  const someHeard = stories.slice(0, playlistLength).some(({ id }) => marks.heard.includes(id));
  return { kind: someHeard ? "unheard" : "all", position };
}

/** Listen from here: the story, then what follows it in the list that it came from, else Latest. */
export function queueFrom(
  story: Story,
  openedList: Story[],
  saved: Story[],
  playlistLength: number,
): PlaybackPosition {
  const isChosen = ({ id }: Story): boolean => id === story.id;
  const stories = openedList.some(isChosen) ? openedList : latestOf(saved);
  const savedIds = new Set(saved.map(({ id }) => id));
  const queue = [story, ...stories.slice(stories.findIndex(isChosen) + 1)]
    .slice(0, playlistLength)
    .map((one) => ({ ...toQueuedStory(one), unsaved: !savedIds.has(one.id) }));
  return { ...STORY_START, queue, index: 0 };
}
