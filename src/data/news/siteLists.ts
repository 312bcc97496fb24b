// WordPress keeps the names of categories, and Newspack its sponsors and corrections, in lists of
// their own. They change a story without changing its `modified_gmt`.
import * as z from "zod/mini";

import { plainLine } from "../text/plainText";
import { fingerprint } from "../text/text";
import { listOfValid, optionalIfInvalid } from "../validation/schemas";
import type { Entry } from "./entry";
import { assignCorrections, correctionSchema, sponsorSchema } from "./newspack";
import type { Story } from "./story";
import { ownTimeOf } from "./storyDates";
import { type IdentifiedEntry, identifyEntries } from "./storyIdentity";

const categoriesSchema = listOfValid(z.object({ id: z.number(), name: z.string() }));

/** A list is absent until the site has given it. */
export const siteListsSchema = z.object({
  sponsors: optionalIfInvalid(listOfValid(sponsorSchema)),
  corrections: optionalIfInvalid(listOfValid(correctionSchema)),
  categories: optionalIfInvalid(categoriesSchema),
});
export type SiteLists = z.infer<typeof siteListsSchema>;

export const readCategories = (rows: unknown[]): NonNullable<SiteLists["categories"]> =>
  categoriesSchema
    .parse(rows)
    .map(({ id, name }) => ({ id, name: name.includes("&") ? plainLine(name) : name }));

export const categoryNames = (ids: number[], { categories = [] }: SiteLists): string[] =>
  ids.flatMap((id) => categories.find((category) => category.id === id)?.name ?? []);

/** The end of a post's revision. It changes with its sponsors, categories or corrections. */
export function listsDigest(
  lists: SiteLists,
  termIds: number[] = [],
  correctionsHtml: string[] = [],
): string {
  const sponsors = (lists.sponsors ?? []).filter(({ ownTerm, categories, tags }) =>
    termIds.some((id) => id === ownTerm || categories.includes(id) || tags.includes(id)),
  );
  return fingerprint(JSON.stringify([sponsors, categoryNames(termIds, lists), correctionsHtml]));
}

/** The corrections of saved stories and of `entries`, by story id. */
export function correctionsOf(
  { corrections = [] }: SiteLists,
  stories: Story[],
  entries: Entry[] = [],
): Map<string, string[]> {
  if (corrections.length === 0) return new Map();
  const others = stories
    .filter((story) => !entries.some(({ id }) => id === story.id))
    .map((story) => ({ ...story, published: ownTimeOf(story) }));
  return assignCorrections(corrections, [...entries, ...others]);
}

/** Gives posts the ids that they are saved under, their corrections and their whole revisions. */
export function identifyPosts(posts: Entry[], saved: Story[], lists: SiteLists): IdentifiedEntry[] {
  const entries = identifyEntries(posts, saved);
  const corrections = correctionsOf(lists, saved, entries);
  return entries.map((entry) => {
    const correctionsHtml = corrections.get(entry.id);
    const digest = listsDigest(lists, entry.termIds, correctionsHtml);
    // An empty text can be the site's stumble, or a post that is only a video. Saved with no
    // revision, the post is asked for once more.
    const isInDoubt = !entry.html && (!entry.saved || !!entry.saved.revision);
    const revision = isInDoubt ? undefined : `${entry.revision ?? ""} ${digest}`;
    return { ...entry, correctionsHtml, revision };
  });
}
