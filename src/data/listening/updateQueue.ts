import { type Story, STORY_LIMIT } from "../news/story";
import { type Segment, unheardStories } from "./chooseQueue";
import {
  type PlaybackPosition,
  type QueuedStory,
  STORY_START,
  toQueuedStory,
} from "./playbackPosition";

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

/**
 * Unheard stories join what is still to come in Latest's order, which puts arrivals next. Played
 * stories stay in the queue, so the position never runs backwards and a skipped one cannot return.
 */
function withArrivals(position: PlaybackPosition, latest: Segment): PlaybackPosition {
  const { queue, index, leftOutIds = [] } = position;
  const unheard = unheardStories(latest);
  const knownIds = new Set([...queue.map(({ id }) => id), ...leftOutIds]);
  const arrivals = unheard.filter(({ id }) => !knownIds.has(id)).map(toQueuedStory);
  const indexById = new Map(latest.stories.map(({ id }, at) => [id, at]));
  const indexInLatest = ({ id }: QueuedStory): number => indexById.get(id) ?? STORY_LIMIT;
  const toCome = [...arrivals, ...queue.slice(index + 1)].sort(
    (a, b) => indexInLatest(a) - indexInLatest(b),
  );
  const kept = [...queue.slice(0, index + 1), ...toCome.slice(0, latest.playlistLength)];
  const leftOut = unheard.filter(({ id }) => !kept.some((story) => story.id === id));
  return { ...position, queue: kept, leftOutIds: leftOut.map(({ id }) => id) };
}

/**
 * The position after a refresh: corrections are taken in, withdrawn stories go, and Latest takes
 * in arrivals. A story that is being spoken stays. The index is past the end if nothing is left.
 */
export function updateQueue(
  position: PlaybackPosition,
  saved: Story[],
  segment: Segment,
  isSpeaking: boolean,
): PlaybackPosition {
  const { queue, index, list, isReplay } = position;
  // If no stories are saved at all, a full disk has removed them. They were not withdrawn.
  if (saved.length === 0) return position;
  const update = (stories: QueuedStory[]): QueuedStory[] =>
    stories.flatMap((story) => currentVersion(story, saved));
  const played = update(queue.slice(0, index));
  const asQueued = queue.slice(index, index + 1);
  const corrected = update(asQueued);
  const current = corrected.length === 0 && isSpeaking ? asQueued : corrected;
  const updated = {
    ...position,
    ...(current.length === 0 && STORY_START),
    queue: [...played, ...current, ...update(queue.slice(index + 1))],
    index: played.length,
  };
  // New stories are not added to a replay. They replace it, in `playlist.update`.
  return list === "latest" && !isReplay ? withArrivals(updated, segment) : updated;
}
