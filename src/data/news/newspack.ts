// Newspack keeps sponsors and corrections outside the posts that they belong to.
import * as z from "zod/mini";

import { foldCharacters } from "../text/foldCharacters";
import { plainLine } from "../text/plainText";
import { parseFeedDate } from "../time/feedDates";
import { listOf, maybe } from "../validation/schemas";

const termIds = z.catch(z.array(z.number()), []);
const rendered = z.object({ rendered: z.string() });

/** A sponsor pays for the posts that have its own term, or one of its categories or tags. */
const sponsorSchema = z.object({
  name: z.string(),
  ownTerm: z.optional(z.number()),
  categories: termIds,
  tags: termIds,
});
const correctionSchema = z.object({
  /** The headline that it corrects, as `headlineKey` spells it. */
  headline: z.string(),
  html: z.string(),
  published: z.optional(z.number()),
});
export const newspackSchema = z.object({
  sponsors: listOf(sponsorSchema),
  corrections: listOf(correctionSchema),
});

export type Sponsor = z.infer<typeof sponsorSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type Newspack = z.infer<typeof newspackSchema>;
export const NO_NEWSPACK: Newspack = { sponsors: [], corrections: [] };

export const postTermsShape = { categories: termIds, tags: termIds, newspack_spnsrs_tax: termIds };
export type PostTerms = Record<keyof typeof postTermsShape, number[]>;

const sponsorRows = listOf(
  z.object({
    title: rendered,
    categories: termIds,
    tags: termIds,
    meta: maybe(z.object({ newspack_sponsor_only_direct: maybe(z.boolean()) })),
  }),
);
const termRows = listOf(z.object({ id: z.number(), name: z.string() }));
const correctionRows = listOf(
  z.object({ title: rendered, content: rendered, date_gmt: maybe(z.string()) }),
);

/** Each sponsor has a term of the same name, by which it is assigned to single posts. */
export function readSponsors(rows: unknown[], terms: unknown[]): Sponsor[] {
  const ownTerms = new Map(termRows.parse(terms).map(({ id, name }) => [headlineKey(name), id]));
  return sponsorRows.parse(rows).map(({ title, categories, tags, meta }) => ({
    name: plainLine(title.rendered),
    ownTerm: ownTerms.get(headlineKey(title.rendered)),
    categories: meta?.newspack_sponsor_only_direct ? [] : categories,
    tags: meta?.newspack_sponsor_only_direct ? [] : tags,
  }));
}

/** The names of a paid story's sponsors, or nothing for a story that is not paid for. */
export function sponsorsOf(post: PostTerms, sponsors: Sponsor[]): string[] | undefined {
  const paying = sponsors.filter(
    ({ ownTerm, categories, tags }) =>
      post.newspack_spnsrs_tax.some((id) => id === ownTerm) ||
      post.categories.some((id) => categories.includes(id)) ||
      post.tags.some((id) => tags.includes(id)),
  );
  if (paying.length === 0 && post.newspack_spnsrs_tax.length === 0) return undefined;
  return paying.map(({ name }) => name).filter(Boolean);
}

/** Without punctuation, which WordPress restyles differently in different places. */
const headlineKey = (markup: string): string =>
  foldCharacters(plainLine(markup)).replace(/[\0-/:-@[-`{-\xbf]+/g, "");

/** Oldest first, as they are printed. */
export const readCorrections = (rows: unknown[]): Correction[] =>
  correctionRows
    .parse(rows)
    .filter(({ title }) => title.rendered.startsWith("Correction for "))
    .map(({ title, content, date_gmt }) => ({
      headline: headlineKey(title.rendered.slice("Correction for ".length)),
      html: content.rendered,
      published: parseFeedDate(date_gmt ?? "", "UTC"),
    }))
    .reverse();

export type Headline = { id: string; title: string; published?: number };

/**
 * Each story's corrections, by its id. A correction names only a headline, so when several stories
 * share one ("Police log") it goes to the last that was published before it.
 */
export function assignCorrections(
  corrections: Correction[],
  stories: Headline[],
): Map<string, string[]> {
  const assigned = new Map<string, string[]>();
  if (corrections.length === 0) return assigned;
  const newestFirst = stories
    .map(({ id, title, published = 0 }) => ({ id, published, headline: headlineKey(title) }))
    .sort((a, b) => b.published - a.published);
  for (const { headline, html, published = Infinity } of corrections) {
    const namesakes = newestFirst.filter((story) => story.headline === headline);
    const story =
      namesakes.length === 1 ? namesakes[0] : namesakes.find((one) => one.published <= published);
    if (story) assigned.set(story.id, [...(assigned.get(story.id) ?? []), html]);
  }
  return assigned;
}
