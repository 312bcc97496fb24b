// Newspack keeps sponsors and corrections outside the posts that they belong to.
import * as z from "zod/mini";

import { foldCharacters } from "../text/foldCharacters";
import { plainLine } from "../text/plainText";
import { parseFeedDate } from "../time/feedDates";
import { listOfValid, optionalIfInvalid } from "../validation/schemas";
import type { Entry } from "./entry";
import { slugOf } from "./wordpressAddress";

const CORRECTION_TITLE = "Correction for ";
const CORRECTION_SLUG = "correction-for-";

const termIds = z.catch(z.array(z.number()), []);
const text = optionalIfInvalid(z.string());
const rendered = z.object({ rendered: z.string() });

/** A sponsor pays for the posts that have its own term, or one of its categories or tags. */
export const sponsorSchema = z.object({
  name: z.string(),
  ownTerm: z.optional(z.number()),
  categories: termIds,
  tags: termIds,
  /** It funds the staff's reporting, and does not advertise. */
  underwrites: z.boolean(),
});
export const correctionSchema = z.object({
  /** The corrected story's headline and its possible slugs, surest first, as `nameKey` spells them. */
  headline: z.string(),
  slugs: z.array(z.string()),
  html: z.string(),
  published: z.optional(z.number()),
});

export type Sponsor = z.infer<typeof sponsorSchema>;
export type Correction = z.infer<typeof correctionSchema>;

/** The fields of a post that say who paid for it. */
export const fundingSchema = z.object({
  categories: termIds,
  tags: termIds,
  /** Its own sponsors' terms. Absent on a site without Newspack Sponsors. */
  newspack_spnsrs_tax: optionalIfInvalid(z.array(z.number())),
  /** An advertisement's byline, on recent versions of Newspack. */
  newspack_byline_sponsors: optionalIfInvalid(
    z.object({
      show_authors: optionalIfInvalid(z.boolean()),
      sponsors: optionalIfInvalid(listOfValid(z.object({ name: z.string() }))),
    }),
  ),
  meta: optionalIfInvalid(z.object({ newspack_sponsor_sponsorship_scope: text })),
});
type Funding = z.infer<typeof fundingSchema>;

const sponsorRows = listOfValid(
  z.object({
    title: rendered,
    categories: termIds,
    tags: termIds,
    meta: optionalIfInvalid(
      z.object({
        newspack_sponsor_only_direct: optionalIfInvalid(z.boolean()),
        newspack_sponsor_sponsorship_scope: text,
      }),
    ),
  }),
);
const termRows = listOfValid(z.object({ id: z.number(), name: z.string() }));
const correctionRows = listOfValid(
  z.object({ title: rendered, slug: text, content: rendered, date_gmt: text }),
);

/** Without case or punctuation, which WordPress restyles differently in different places. */
const nameKey = (name: string): string => foldCharacters(name).replace(/[\0-/:-@[-`{-\xbf]+/g, "");

/** Each sponsor has a term of the same name, by which it is assigned to single posts. */
export function readSponsors(rows: unknown[], terms: unknown[]): Sponsor[] {
  const ownTerms = new Map(
    termRows.parse(terms).map(({ id, name }) => [nameKey(plainLine(name)), id]),
  );
  return sponsorRows.parse(rows).map(({ title, categories, tags, meta }) => ({
    name: plainLine(title.rendered),
    ownTerm: ownTerms.get(nameKey(plainLine(title.rendered))),
    categories: meta?.newspack_sponsor_only_direct ? [] : categories,
    tags: meta?.newspack_sponsor_only_direct ? [] : tags,
    underwrites: meta?.newspack_sponsor_sponsorship_scope === "underwritten",
  }));
}

/** Who advertises in a post, or else underwrites it. The post's own scope overrides its sponsors'. */
export function fundersOf(
  post: Funding,
  sponsors: Sponsor[] = [],
): Pick<Entry, "sponsors" | "underwriters"> {
  const ownTerms = post.newspack_spnsrs_tax ?? [];
  const funders = sponsors.filter(
    ({ ownTerm, categories, tags }) =>
      ownTerms.some((id) => id === ownTerm) ||
      post.categories.some((id) => categories.includes(id)) ||
      post.tags.some((id) => tags.includes(id)),
  );
  const namesOf = (named: { name: string }[]): string[] => [
    ...new Set(named.map(({ name }) => plainLine(name)).filter(Boolean)),
  ];
  const scope = post.meta?.newspack_sponsor_sponsorship_scope;
  const inByline = post.newspack_byline_sponsors?.sponsors ?? [];
  const advertisers = funders.filter(({ underwrites }) => scope === "native" || !underwrites);
  // A sponsor that is not in the list is taken for an advertiser, which is the safer mistake.
  const hasUnlisted = ownTerms.some((id) => !funders.some(({ ownTerm }) => ownTerm === id));
  if (scope !== "underwritten" && (hasUnlisted || inByline.length + advertisers.length > 0)) {
    return { sponsors: namesOf(inByline.length > 0 ? inByline : advertisers) };
  }
  return funders.length > 0 ? { underwriters: namesOf(funders) } : {};
}

/** Whether only the list of sponsors could show that a post is an advertisement. */
export const needsSponsorList = (post: Funding): boolean =>
  !!post.newspack_spnsrs_tax &&
  post.categories.length + post.tags.length > 0 &&
  !fundersOf(post).sponsors;

/** Oldest first, as they are printed. */
export const readCorrections = (rows: unknown[]): Correction[] =>
  correctionRows
    .parse(rows)
    .filter(({ title }) => title.rendered.startsWith(CORRECTION_TITLE))
    .map(({ title, slug = "", content, date_gmt }) => {
      const headline = nameKey(plainLine(title.rendered.slice(CORRECTION_TITLE.length)));
      const storySlug = slug.slice(CORRECTION_SLUG.length);
      // WordPress adds "-2" to a second correction's slug. A headline such as "Ward 2" keeps its
      // number.
      const isNumbered = nameKey(storySlug) !== headline;
      const slugs = [storySlug, isNumbered ? storySlug.replace(/-\d+$/, "") : ""].map(nameKey);
      return {
        headline,
        slugs: [...new Set(slugs)].filter(Boolean),
        html: content.rendered,
        published: parseFeedDate(date_gmt ?? "", "UTC"),
      };
    })
    .reverse();

type StoryNames = { headline: string; slug: string };

/** Cached, since every batch of a refresh needs the names of all 200, which is slow on Hermes. */
const storyNamesCache = new Map<string, StoryNames>();

function namesOfStory(title: string, url: string): StoryNames {
  const names = storyNamesCache.get(title + url) ?? {
    headline: nameKey(title),
    slug: nameKey(slugOf(url) ?? ""),
  };
  storyNamesCache.set(title + url, names);
  return names;
}

/**
 * Each story's corrections, by its id. A correction names only a slug and a headline. Stories can
 * share a headline ("Police log"), so the slug decides, else the last story published before it.
 */
export function assignCorrections(
  corrections: Correction[],
  stories: Pick<Entry, "id" | "title" | "url" | "published">[],
): Map<string, string[]> {
  const newestFirst = stories
    .map(({ id, title, url, published = 0 }) => ({ id, published, ...namesOfStory(title, url) }))
    .sort((a, b) => b.published - a.published);
  const assigned = new Map<string, string[]>();
  for (const { headline, slugs, html, published = Infinity } of corrections) {
    const lastWith = (field: keyof StoryNames, name: string): string | undefined =>
      newestFirst.find((story) => story.published <= published && story[field] === name)?.id;
    const id =
      slugs.map((slug) => lastWith("slug", slug)).find(Boolean) ?? lastWith("headline", headline);
    if (id) assigned.set(id, [...(assigned.get(id) ?? []), html]);
  }
  return assigned;
}
