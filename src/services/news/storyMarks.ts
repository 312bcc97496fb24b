import { type StoryMark, withMark } from "@/src/data/news/storyMarks";
import { newsSlot } from "@/src/storage/news";
import { storyMarksSlot } from "@/src/storage/storyMarks";

import { city, database } from "../app/environment";

/** Never rejects: losing a mark to a full disk is no reason to stop reading or speaking. */
export async function markStory(id: string, mark: StoryMark): Promise<void> {
  const store = database.open();
  try {
    const { stories } = await store.read(newsSlot(city));
    await store.update(storyMarksSlot(city), (marks) => withMark(marks, mark, id, stories));
  } catch {}
}
