import { decodeHTML } from "entities";

import { postsAt } from "@/sample/posts";

export type SampleStory = { id: string; title: string; opening: string };

/** The sample city's stories, newest first. Their order does not depend on the time. */
export const STORIES: SampleStory[] = postsAt(0).map(({ id, title, lead }) => ({
  id: String(id),
  title: decodeHTML(title),
  opening: decodeHTML(lead).slice(0, 30),
}));
