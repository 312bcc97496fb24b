import { listenText } from "@/constants/strings/listening";
import { chooseQueue } from "@/src/data/listening/chooseQueue";
import { minutesLeft } from "@/src/data/listening/minutesLeft";
import type { ListName, PlaybackPosition } from "@/src/data/listening/playbackPosition";
import type { Story } from "@/src/data/news/story";
import { joinParts } from "@/src/data/text/text";
import { commands, listen } from "@/src/services/listening/listening";
import { isPausable } from "@/src/services/listening/playback";

import { usePlayback } from "./usePlayback";
import { useSettings } from "./useSettings";
import { useStoryMarks } from "./useStoryMarks";
import { useTime } from "./useTime";

type ListenCardState = { details: string; pauses: boolean; onPress: () => void };

/** What a tap on the Listen card will do, and the line that says so. */
export function useListenCard(list: ListName, stories: Story[]): ListenCardState {
  const playback = usePlayback();
  const marks = useStoryMarks();
  const { speed, playlistLength } = useSettings();
  const { now } = useTime();

  function describe(position: PlaybackPosition, count: (stories: number) => string): string {
    const minutes = minutesLeft(position, speed);
    const left = position.queue.length - position.index;
    return joinParts([count(left), minutes !== undefined && listenText.minutes(minutes)]);
  }

  if (isPausable(playback)) {
    const details = playback.heldFor
      ? listenText.checking
      : joinParts([listenText.pause, describe(playback, listenText.storiesLeft)]);
    return { details, pauses: true, onPress: commands.pause };
  }

  const paused = playback.state === "paused" ? playback : undefined;
  const heard = marks?.heard ?? [];
  const { kind, position } = chooseQueue({ list, stories, heard, playlistLength, paused, now });
  const details = {
    all: describe(position, listenText.stories),
    unheard: describe(position, listenText.unheard),
    again: listenText.allHeard,
    resume: joinParts([listenText.resume, describe(position, listenText.storiesLeft)]),
  }[kind];
  // Blank for the moment that the marks take to read, rather than a count that is not true.
  return { details: marks ? details : "\u00a0", pauses: false, onPress: () => void listen(list) };
}
