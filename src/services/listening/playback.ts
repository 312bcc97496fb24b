import { listenText } from "@/constants/strings/listening";
import {
  isStoryOver,
  type PlaybackPosition,
  STORY_START,
} from "@/src/data/listening/playbackPosition";
import { joinParts } from "@/src/data/text/text";

import type { NowPlaying, VoiceProblem } from "./ports";

/** `text`: the story's body is neither on the phone nor to be had from the newsroom. */
export type PlaybackProblem = VoiceProblem | "text";

/** The spec's PlaybackState. */
export type Playback = PlaybackPosition & {
  state: "idle" | "loading" | "playing" | "paused" | "ended";
  /** Why it paused by itself. */
  problem?: PlaybackProblem;
  /** The session is held for something other than the queue: a voice's sample, or a refresh. */
  heldFor?: "preview" | "refresh";
};

export const IDLE: Playback = {
  ...STORY_START,
  state: "idle",
  queue: [],
  list: undefined,
  index: 0,
  playedAt: undefined,
};

export const isActive = ({ state }: Playback): boolean =>
  state === "loading" || state === "playing";

/** Speaking, or waiting to: the buttons offer Pause. */
export const isPausable = (playback: Playback): boolean =>
  isActive(playback) || playback.heldFor === "refresh";

export const hasPosition = ({ state }: Playback): boolean => state !== "idle" && state !== "ended";

/** Where a restart should carry on. */
export function positionToSave(playback: Playback): PlaybackPosition | null {
  if (!hasPosition(playback)) return null;
  const { state: _state, problem: _problem, heldFor: _heldFor, ...position } = playback;
  if (!isStoryOver(position)) return position;
  const index = position.index + 1;
  return position.queue[index] ? { ...position, ...STORY_START, index } : null;
}

export const positionLabel = ({ state, queue, index }: Playback): string =>
  state === "ended" ? listenText.finished : listenText.position(index + 1, queue.length);

export const spokenPositionLabel = ({ state, queue, index }: Playback): string =>
  state === "ended" ? listenText.finished : listenText.spokenPosition(index + 1, queue.length);

export function nowPlayingOf(playback: Playback, newsroom: string): NowPlaying | undefined {
  const { heldFor, queue, index } = playback;
  if (heldFor === "preview") return { title: listenText.preview, subtitle: newsroom };
  if (heldFor === "refresh") return { title: listenText.checking, subtitle: newsroom };
  const story = queue[index];
  const subtitle = joinParts([positionLabel(playback), newsroom]);
  return story && { title: story.title, subtitle, artwork: story.imageUrl };
}
