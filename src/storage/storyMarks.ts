import type { City } from "@/src/data/city/city";
import { NO_MARKS, type StoryMarks, storyMarksSchema } from "@/src/data/news/storyMarks";

import { personalSlot, type Slot } from "./database";
import { cityKey } from "./sourceKeys";

/** Personal, so that a full disk never makes the news play again. */
export const storyMarksSlot = (city: City): Slot<StoryMarks> =>
  personalSlot(`story-marks/${cityKey(city)}`, storyMarksSchema, NO_MARKS);
