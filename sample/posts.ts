import { HOUR_MS, MINUTE_MS } from "@/src/data/time/days";

import { BRIEFS } from "./briefs";
import { type Draft, FEATURES } from "./features";

export type Post = Omit<Draft, "body"> & {
  id: number;
  slug: string;
  lead: string;
  html: string;
  picture?: number;
  published: number;
};

const BLOCK = 6 * HOUR_MS;
const NOTICE = "<p><em>This story is fictional, as is Sample City.</em></p>";

/** Places in the list of posts, most read first. */
export const MOST_READ = [3, 1, 6, 0, 8, 4, 10, 2, 7, 11];

const toPost = ({ title, body, ...draft }: Draft, place: number): Omit<Post, "published"> => ({
  id: 1000 - place,
  slug: title
    .toLowerCase()
    .replace(/&#?\w+;/g, "")
    .replace(/[^a-z0-9]+/g, "-")
    .replace(/-$/, ""),
  title,
  ...draft,
  lead: body[0],
  html: [...body.map((part) => (part.startsWith("<") ? part : `<p>${part}</p>`)), NOTICE].join(
    "\n",
  ),
  // Small newsrooms run some briefs with no picture.
  picture: place >= FEATURES.length && place % 4 === 0 ? undefined : place % 24,
});

const POSTS = [...FEATURES, ...BRIEFS].map(toPost);

/** Newest first. Dates move only every six hours, so most refreshes find nothing changed. */
export function postsAt(now: number): Post[] {
  const anchor = Math.floor(now / BLOCK) * BLOCK;
  return POSTS.map((post, place) => ({
    ...post,
    published: anchor - place * BLOCK - (5 + ((place * 47) % 170)) * MINUTE_MS,
  }));
}
