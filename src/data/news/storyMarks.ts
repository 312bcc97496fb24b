import * as z from "zod/mini";

import { DAY_MS } from "../time/days";
import type { Story } from "./story";

const NEW_FOR_MS = 7 * DAY_MS;

const ids = z.array(z.string());

/** The ids of the saved stories that the resident has heard, and of those opened in the reader. */
export const storyMarksSchema = z.object({ heard: ids, opened: ids });

export type StoryMarks = z.infer<typeof storyMarksSchema>;
export type StoryMark = keyof StoryMarks;
export type StoryStatus = StoryMark | "new" | "unmarked";

export const NO_MARKS: StoryMarks = { heard: [], opened: [] };

export function storyStatus(story: Story, marks: StoryMarks, now: number): StoryStatus {
  if (marks.heard.includes(story.id)) return "heard";
  if (marks.opened.includes(story.id)) return "opened";
  return story.arrivedAt && now - Date.parse(story.publishedAt) < NEW_FOR_MS ? "new" : "unmarked";
}

/** Only saved stories keep a mark, which bounds the record. */
export function withMark(
  marks: StoryMarks,
  mark: StoryMark,
  id: string,
  saved: Story[],
): StoryMarks {
  const savedIds = new Set(saved.map((story) => story.id));
  if (!savedIds.has(id) || marks[mark].includes(id)) return marks;
  const isSaved = (one: string): boolean => savedIds.has(one);
  const kept = { heard: marks.heard.filter(isSaved), opened: marks.opened.filter(isSaved) };
  return { ...kept, [mark]: [...kept[mark], id] };
}
