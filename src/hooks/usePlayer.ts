import { currentStory, type QueuedStory } from "@/src/data/listening/playbackPosition";
import { commands, playlist } from "@/src/services/listening/listening";
import {
  isPausable,
  isUnderWay,
  type Playback,
  positionLabels,
  titleOf,
} from "@/src/services/listening/playback";

import { useObservable } from "./useObservable";

const playerCommands = { ...commands, seek: playlist.seek, close: playlist.close };

type Player = {
  playback: Playback;
  /** Absent while the `listen` link waits for news, since what it will play is not yet known. */
  story?: QueuedStory;
  title: string;
  labels: ReturnType<typeof positionLabels>;
  /** The middle button is Pause. */
  showsPause: boolean;
  isUnderWay: boolean;
  commands: typeof playerCommands;
};

/** What the player and the mini-bar show, and what their buttons do. */
export function usePlayer(): Player {
  const playback = useObservable(playlist.playback);
  return {
    playback,
    story: playback.state === "waiting" ? undefined : currentStory(playback),
    title: titleOf(playback),
    labels: positionLabels(playback),
    showsPause: isPausable(playback),
    isUnderWay: isUnderWay(playback),
    commands: playerCommands,
  };
}
