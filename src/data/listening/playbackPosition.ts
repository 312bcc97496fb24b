import * as z from "zod/mini";

import type { Story } from "../news/story";

const queuedStorySchema = z.object({
  id: z.string(),
  title: z.string(),
  url: z.optional(z.string()),
  imageUrl: z.optional(z.string()),
  publishedAt: z.optional(z.string()),
  section: z.optional(z.string()),
  sponsored: z.optional(z.boolean()),
  summaryOnly: z.optional(z.boolean()),
  wordCount: z.optional(z.number()),
  briefWordCount: z.optional(z.number()),
  revision: z.optional(z.string()),
  /** It came from Search or was trimmed, so its absence from the saved stories is no withdrawal. */
  unsaved: z.optional(z.boolean()),
});

const listSchema = z.enum(["latest", "trending"]);

export const playbackPositionSchema = z.object({
  queue: z.array(queuedStorySchema),
  /** The segment whose Listen card chose the queue. Absent for Listen from here. */
  list: z.optional(listSchema),
  /** Every story had been heard when the queue was chosen. */
  isReplay: z.optional(z.boolean()),
  /** Unheard stories that did not fit in the playlist length. They wait for the next list. */
  leftOutIds: z.optional(z.array(z.string())),
  index: z.number(),
  /** 0 is the title. */
  sentence: z.number(),
  /** As written. It finds the sentence again after a correction has moved it. */
  sentenceText: z.optional(z.string()),
  /** Time spoken in this story, which decides what Skip back does. */
  positionSec: z.number(),
  /** The share of the story's sentences that come before this one; 1 once the story is over. */
  progress: z.number(),
  /** The listener moved past the opening, so this story plays to its end even when In brief is on. */
  playsInFull: z.optional(z.boolean()),
  /** When the voice last spoke. */
  playedAt: z.optional(z.number()),
});

export type QueuedStory = z.infer<typeof queuedStorySchema>;
export type ListName = z.infer<typeof listSchema>;

/** Where the listener is, saved at each sentence since the process can end without warning. */
export type PlaybackPosition = z.infer<typeof playbackPositionSchema>;

export const STORY_START = {
  sentence: 0,
  sentenceText: undefined,
  positionSec: 0,
  progress: 0,
  playsInFull: undefined,
};

export const toQueuedStory = (story: Story): QueuedStory => ({
  id: story.id,
  title: story.title,
  url: story.url,
  imageUrl: story.imageUrl,
  publishedAt: story.publishedAt,
  section: story.section,
  sponsored: story.sponsored,
  summaryOnly: story.summaryOnly,
  wordCount: story.wordCount,
  briefWordCount: story.briefWordCount,
  revision: story.revision,
});

export const currentStory = ({ queue, index }: PlaybackPosition): QueuedStory | undefined =>
  queue.at(index);

/** Infinite for a queue that has not been played yet. */
export const pauseLengthMs = ({ playedAt }: PlaybackPosition, now: number): number =>
  playedAt === undefined ? Infinity : Math.abs(now - playedAt);

/** The story has been spoken to its end, and only the cues that follow it are left. */
export const isStoryOver = ({ progress }: PlaybackPosition): boolean => progress === 1;
