import type { StoryMarks } from "@/src/data/news/storyMarks";
import { city } from "@/src/services/app/environment";
import { storyMarksSlot } from "@/src/storage/storyMarks";

import { useStored } from "./useStored";

const MARKS = storyMarksSlot(city);

/** `undefined` until storage has been read. */
export const useStoryMarks = (): StoryMarks | undefined => useStored(MARKS);
