import { listenText } from "@/constants/strings/listening";
import {
  currentStory,
  isStoryOver,
  type PlaybackPosition,
  STORY_START,
} from "@/src/data/listening/playbackPosition";
import { joinParts } from "@/src/data/text/text";

import type { NowPlaying, VoiceProblem } from "./types";

/** `text`: the story's body is neither on the phone nor to be had from the newsroom. */
export type PlaybackProblem = VoiceProblem | "text";

/**
 * The spec's PlaybackState, and `waiting`: the `listen` link holds the media session in silence
 * while it looks for news. Its queue is the replay that it falls back on, or empty on a first load.
 */
export type Playback = PlaybackPosition & {
  state: "idle" | "waiting" | "loading" | "playing" | "paused" | "ended";
  /** Why it paused by itself. */
  problem?: PlaybackProblem;
  /** Unheard stories that have arrived during a replay. They take over at the sentence's end. */
  news?: PlaybackPosition;
};

export const IDLE: Playback = { ...STORY_START, state: "idle", queue: [], index: 0 };

export const isSpeaking = ({ state }: Playback): boolean =>
  state === "loading" || state === "playing";

/** Speaking, or waiting to: the buttons offer Pause. */
export const isPausable = (playback: Playback): boolean =>
  isSpeaking(playback) || playback.state === "waiting";

/** A list has been started, and has neither ended nor been closed. */
export const isUnderWay = ({ state }: Playback): boolean => state !== "idle" && state !== "ended";

/** Where a restart should carry on. */
export function positionToSave(playback: Playback): PlaybackPosition | null {
  if (!isUnderWay(playback) || playback.state === "waiting") return null;
  const { state: _state, problem: _problem, news: _news, ...position } = playback;
  const next = { ...position, ...STORY_START, index: position.index + 1 };
  const toSave = isStoryOver(position) ? next : position;
  return currentStory(toSave) ? toSave : null;
}

export const titleOf = (playback: Playback): string =>
  playback.state === "waiting"
    ? listenText.checking
    : (currentStory(playback)?.title ?? listenText.nothingPlaying);

/** "3/20" to show, and "story 3 of 20" for a screen reader. Empty when there is no story. */
export function positionLabels(playback: Playback): { shown: string; spoken: string } {
  const { state, queue, index } = playback;
  if (state === "ended") return { shown: listenText.finished, spoken: listenText.finished };
  if (state === "waiting" || !currentStory(playback)) return { shown: "", spoken: "" };
  return {
    shown: listenText.position(index + 1, queue.length),
    spoken: listenText.spokenPosition(index + 1, queue.length),
  };
}

export const nowPlayingOf = (playback: Playback, newsroom: string): NowPlaying => ({
  title: titleOf(playback),
  subtitle: joinParts([positionLabels(playback).shown, newsroom]),
  artwork: currentStory(playback)?.imageUrl,
});
