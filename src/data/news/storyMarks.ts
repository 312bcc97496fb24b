import * as z from "zod/mini";

import { DAY_MS } from "../time/days";
import type { Story } from "./story";

const NEW_FOR_MS = 7 * DAY_MS;
/** A story that is opened from Search or a link may be saved only by the next refresh. */
const UNSAVED_MARKS_KEPT = 20;

const ids = z.array(z.string());

/** The ids of the stories that the resident has heard, and of those opened in the reader. */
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

/** Adds a mark, and forgets those of stories that are not saved, but for the last few. */
export function withMark(
  marks: StoryMarks,
  mark: StoryMark,
  id: string,
  saved: Story[],
): StoryMarks {
  if (marks[mark].includes(id)) return marks;
  const savedIds = new Set(saved.map((story) => story.id));
  function prune(marked: string[]): string[] {
    const lastUnsaved = marked.filter((one) => !savedIds.has(one)).slice(-UNSAVED_MARKS_KEPT);
    return marked.filter((one) => savedIds.has(one) || lastUnsaved.includes(one));
  }
  const added = { ...marks, [mark]: [...marks[mark], id] };
  return { heard: prune(added.heard), opened: prune(added.opened) };
}
