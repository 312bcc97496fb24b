import { listenText } from "@/constants/strings/listening";
import { belongsToCard, chooseQueue } from "@/src/data/listening/chooseQueue";
import { minutesLeft } from "@/src/data/listening/minutesLeft";
import type { ListName, PlaybackPosition } from "@/src/data/listening/playbackPosition";
import type { Story } from "@/src/data/news/story";
import { joinParts } from "@/src/data/text/text";
import { commands, listen } from "@/src/services/listening/listening";
import { isPausable } from "@/src/services/listening/playback";

import { usePlayer } from "./usePlayer";
import { useSettings } from "./useSettings";
import { useStoryMarks } from "./useStoryMarks";
import { useTime } from "./useTime";

type ListenCardState = { details: string; showsPause: boolean; onPress: () => void };

/** What a tap on the Listen card will do, and the line that says so. */
export function useListenCard(list: ListName, stories: Story[]): ListenCardState {
  const { playback } = usePlayer();
  const marks = useStoryMarks();
  const settings = useSettings();
  const { now } = useTime();

  const describe = (position: PlaybackPosition, count: (stories: number) => string): string =>
    joinParts([
      count(position.queue.length - position.index),
      listenText.minutes(minutesLeft(position, settings)),
    ]);

  if (isPausable(playback) && belongsToCard(playback, list)) {
    const details =
      playback.state === "waiting"
        ? listenText.checking
        : joinParts([listenText.pause, describe(playback, listenText.storiesLeft)]);
    return { details, showsPause: true, onPress: commands.pause };
  }

  const onPress = (): void => void listen(list);
  // Blank until it is known what has been heard, rather than a count that is not true.
  if (!marks) return { details: "\u00a0", showsPause: false, onPress };

  const segment = { list, stories, marks, playlistLength: settings.playlistLength, now };
  const { kind, position } = chooseQueue(
    segment,
    playback.state === "paused" ? playback : undefined,
  );
  const details = {
    all: describe(position, settings.inBrief ? listenText.storiesInBrief : listenText.stories),
    unheard: describe(position, settings.inBrief ? listenText.storiesInBrief : listenText.unheard),
    replay: listenText.allHeard,
    resume: joinParts([listenText.resume, describe(position, listenText.storiesLeft)]),
  }[kind];
  return { details, showsPause: false, onPress };
}
