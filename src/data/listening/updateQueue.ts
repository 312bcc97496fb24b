import { latestOf, type Story, STORY_LIMIT } from "../news/story";
import {
  type PlaybackPosition,
  type QueuedStory,
  STORY_START,
  toQueuedStory,
} from "./playbackPosition";

export type SavedInputs = {
  /** Every saved story, newest first. */
  saved: Story[];
  heard: string[];
  playlistLength: number;
};

/** The story as it now stands, or nothing once the newsroom has withdrawn it. */
function currentVersion(queued: QueuedStory, saved: Story[]): QueuedStory[] {
  const story = saved.find(({ id }) => id === queued.id);
  if (story) return [toQueuedStory(story)];
  const { unsaved, publishedAt } = queued;
  if (unsaved || publishedAt === undefined) return [queued];
  const oldestKept = saved[STORY_LIMIT - 1];
  const wasTrimmed = oldestKept && publishedAt <= oldestKept.publishedAt;
  return wasTrimmed ? [{ ...queued, unsaved: true }] : [];
}

/** Unheard stories join what is still to come in Latest's order, which puts arrivals next. */
function withArrivals(position: PlaybackPosition, inputs: SavedInputs): PlaybackPosition {
  const { queue, index } = position;
  const { saved, heard, playlistLength } = inputs;
  const latest = latestOf(saved);
  const places = new Map(latest.map(({ id }, place) => [id, place]));
  const placeOf = ({ id }: QueuedStory): number => places.get(id) ?? STORY_LIMIT;
  const isUnheard = ({ id }: { id: string }): boolean => !heard.includes(id);
  const arrivals = latest
    .slice(0, playlistLength)
    .filter((story) => isUnheard(story) && !queue.some(({ id }) => id === story.id))
    .map(toQueuedStory);
  const toCome = [...arrivals, ...queue.slice(index + 1)];
  if (arrivals.length > 0) {
    toCome.sort((a, b) => Number(isUnheard(b)) - Number(isUnheard(a)) || placeOf(a) - placeOf(b));
  }

  // The end gives way, but never news that Listen would offer: for that, played stories make room.
  const offered = toCome.filter((story) => isUnheard(story) && placeOf(story) < playlistLength);
  const dropped = Math.min(index, Math.max(0, index + 1 + offered.length - playlistLength));
  return {
    ...position,
    queue: [...queue.slice(dropped, index + 1), ...toCome].slice(0, playlistLength),
    index: index - dropped,
  };
}

/**
 * The position after a refresh: corrections are taken in, withdrawn stories go, and Latest takes
 * in arrivals. A story that is being spoken stays. The index is past the end if nothing is left.
 */
export function updateQueue(
  position: PlaybackPosition,
  inputs: SavedInputs,
  isSpeaking: boolean,
): PlaybackPosition {
  const { queue, index, list } = position;
  // An empty index is a cache that made way on a full disk, and says nothing of the newsroom.
  if (inputs.saved.length === 0) return position;
  const update = (stories: QueuedStory[]): QueuedStory[] =>
    stories.flatMap((story) => currentVersion(story, inputs.saved));
  const played = update(queue.slice(0, index));
  const [current] = update([queue[index]]);
  const kept = {
    ...position,
    queue: [...played, current ?? queue[index], ...update(queue.slice(index + 1))],
    index: played.length,
  };
  const filled = list === "latest" ? withArrivals(kept, inputs) : kept;
  if (current || isSpeaking) return filled;
  const left = filled.queue.filter((_, place) => place !== filled.index);
  const movedOn = { ...filled, ...STORY_START, queue: left };
  // The withdrawn story has freed a place.
  return left[filled.index] ? updateQueue(movedOn, inputs, false) : movedOn;
}
