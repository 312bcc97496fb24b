import * as z from "zod/mini";

import { escapeHtml } from "../text/text";
import { timestampSchema } from "../validation/schemas";
import { DAY_MS } from "../time/days";

export const STORY_LIMIT = 200;
export const RANKING_LIMIT = 20;
export const TRENDING_SPAN_MS = 7 * DAY_MS;

/** The spec's Article without its body: all that a list needs. */
export const storySchema = z.object({
  id: z.string(),
  title: z.string(),
  url: z.string(),
  author: z.optional(z.string()),
  publishedAt: timestampSchema,
  /** The story's own date, while the phone's clock has not reached it. */
  pendingDate: z.optional(timestampSchema),
  /** The first category that tells a resident something. */
  section: z.optional(z.string()),
  excerpt: z.string(),
  imageUrl: z.optional(z.string()),
  /** A small copy of the picture, when the newsroom has one. */
  thumbnailUrl: z.optional(z.string()),
  trendingRank: z.optional(z.number()),
  /** A paid story. */
  sponsored: z.optional(z.boolean()),
  /** The newsroom gave only a summary, or no text. */
  summaryOnly: z.optional(z.boolean()),
  /** How many words are spoken, title included. Absent until the story is next cleaned. */
  wordCount: z.optional(z.number()),
  /** The same, when the story is played in brief. */
  briefWordCount: z.optional(z.number()),
  /** When it reached this phone. Absent for the stories of the first load. */
  arrivedAt: z.optional(timestampSchema),
  fetchedAt: timestampSchema,
  /** Differs whenever the newsroom has changed the story. */
  revision: z.optional(z.string()),
  /** A hash of the cleaning rules that made its body. When they change, it is cleaned again. */
  cleanedWith: z.optional(z.string()),
  /** WordPress's id for the post. Earlier releases left it out where `id` is the same. */
  postId: z.optional(z.string()),
  /** The id that a feed last gave it, which is `id` until its guid or link changes. */
  feedId: z.optional(z.string()),
  /** Its WordPress categories, tags and sponsors, to tell when a change in their lists affects it. */
  termIds: z.optional(z.array(z.number())),
});

export const bodySchema = z.object({
  html: z.string(),
  /** What is spoken, a paragraph to a line. */
  prose: z.string(),
  /** Which lines of `prose` are headings, counted from 0. */
  headings: z.optional(z.array(z.number())),
  /** Visible text that is searched but not spoken: captions, credits, table cells. */
  aside: z.string(),
  /** The lead picture's caption and credit, and its description. Both are plain text. */
  imageCaption: z.optional(z.string()),
  imageAlt: z.optional(z.string()),
});

export type Story = z.infer<typeof storySchema>;
export type Body = z.infer<typeof bodySchema>;
export type Article = { story: Story; body: Body };

/** Stands in for a story whose body is lost. */
export const excerptAsArticle = (story: Story): Article => ({
  story: { ...story, summaryOnly: true },
  body: { html: `<p>${escapeHtml(story.excerpt)}</p>`, prose: story.excerpt, aside: "" },
});

/** Stable, so stories of the same moment keep the newsroom's order. ISO times sort as text. */
export const newestFirst = (stories: Story[]): Story[] =>
  stories
    .map((story, place) => ({ story, place, at: story.publishedAt + (story.pendingDate ?? "") }))
    .sort((a, b) => (a.at === b.at ? a.place - b.place : a.at < b.at ? 1 : -1))
    .map(({ story }) => story);

/** The newest 200, then any older ones that the ranking holds. */
export const trimStories = (stories: Story[]): Story[] =>
  newestFirst(stories).filter((story, index) => index < STORY_LIMIT || story.trendingRank);

export const latestOf = (stories: Story[]): Story[] => stories.slice(0, STORY_LIMIT);

/** The newsroom's ranking if there is one, else the newest stories of the past seven days. */
export function trendingOf(stories: Story[], now: number): { ranked: boolean; stories: Story[] } {
  const ranked = stories
    .filter((story) => story.trendingRank)
    .sort((a, b) => (a.trendingRank ?? 0) - (b.trendingRank ?? 0));
  if (ranked.length > 0) return { ranked: true, stories: ranked };
  const recent = stories.filter((story) => Date.parse(story.publishedAt) > now - TRENDING_SPAN_MS);
  return { ranked: false, stories: recent.slice(0, RANKING_LIMIT) };
}
