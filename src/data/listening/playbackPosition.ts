import * as z from "zod/mini";

import type { Story } from "../news/story";

const queuedStorySchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: z.optional(z.string()),
  publishedAt: z.optional(z.string()),
  wordCount: z.optional(z.number()),
  summaryOnly: z.optional(z.boolean()),
  /** Known to be outside the saved stories, so that its absence from them is no withdrawal. */
  unsaved: z.optional(z.boolean()),
});

const listSchema = z.enum(["latest", "trending"]);

export const playbackPositionSchema = z.object({
  queue: z.array(queuedStorySchema),
  /** The segment whose Listen card chose the queue. Absent for Listen from here. */
  list: z.optional(listSchema),
  index: z.number(),
  /** 0 is the title. */
  sentence: z.number(),
  /** Finds the sentence again after a correction has moved it. */
  sentenceText: z.optional(z.string()),
  positionSec: z.number(),
  /** How much of the story has been heard, from 0 to 1. */
  progress: z.number(),
  /** When the voice last spoke. */
  playedAt: z.optional(z.number()),
});

export type QueuedStory = z.infer<typeof queuedStorySchema>;
export type ListName = z.infer<typeof listSchema>;

/** Where the listener is, saved at each sentence since the process can end without warning. */
export type PlaybackPosition = z.infer<typeof playbackPositionSchema>;

export const STORY_START = { sentence: 0, sentenceText: undefined, positionSec: 0, progress: 0 };

export function toQueuedStory(story: Story): QueuedStory {
  const { id, title, imageUrl, publishedAt, wordCount, summaryOnly } = story;
  return { id, title, imageUrl, publishedAt, wordCount, summaryOnly };
}

/** Infinite when it is not known. */
export const pauseLengthMs = ({ playedAt }: PlaybackPosition, now: number): number =>
  playedAt === undefined ? Infinity : Math.abs(now - playedAt);

/** The story has been spoken to its end, and only the cues that follow it are left. */
export const isStoryOver = ({ progress }: PlaybackPosition): boolean => progress === 1;

const wordsOf = (text: string): Set<string> => new Set(text.toLowerCase().split(" "));

/** The share of their words that two sentences have in common, from 0 to 1. */
function likeness(one: Set<string>, other: Set<string>): number {
  const shared = [...one].filter((word) => other.has(word)).length;
  return shared / Math.max(one.size, other.size);
}

/** Where the listener's sentence is in the body as it now stands: it may be moved or reworded. */
export function findSentence(chunks: string[], position: PlaybackPosition): number {
  const { sentence, sentenceText } = position;
  if (sentenceText === undefined || chunks[sentence] === sentenceText) return sentence;
  const words = wordsOf(sentenceText);
  const [best] = chunks
    .map((chunk, index) => ({ index, score: likeness(words, wordsOf(chunk)) }))
    .filter(({ index, score }) => index > 0 && score >= 0.5)
    .sort(
      (a, b) => b.score - a.score || Math.abs(a.index - sentence) - Math.abs(b.index - sentence),
    );
  return best?.index ?? Math.max(1, Math.min(sentence, chunks.length - 1));
}
