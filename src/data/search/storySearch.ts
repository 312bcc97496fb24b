// Which stories match a query, and in what order. See docs/search.md.
import { isOlderRevision } from "../news/revisions";
import { type Body, newestFirst, type Story } from "../news/story";
import { joinParts } from "../text/text";
import { fold } from "./search";
import { hasTerm, type Term, termsOf } from "./terms";
import type { WordIndex } from "./wordIndex";

export type SearchText = {
  /** All that a resident can see of the story but its headline, a paragraph to a line. */
  visible: string;
  foldedHeadline: string;
  /** The headline and the rest together. */
  folded: string;
};

export type SearchableStory = { story: Story; text: SearchText };

export type SearchHit = SearchableStory & { terms: Term[]; isInHeadline: boolean };

export function searchTextOf(story: Story, body: Body | null): SearchText {
  const { title, excerpt, author } = story;
  const visible = joinParts([body?.prose, excerpt, body?.imageCaption, body?.aside, author], "\n");
  return { visible, foldedHeadline: fold(title), folded: fold(`${title}\n${visible}`) };
}

const headlinesFirst = (hits: SearchHit[]): SearchHit[] => [
  ...hits.filter(({ isInHeadline }) => isInHeadline),
  ...hits.filter(({ isInHeadline }) => !isInHeadline),
];

/**
 * The stories that have every word of the query: headline matches first, else in the order given.
 * An `index` of those stories gives the same result sooner.
 */
export function searchStories(
  stories: SearchableStory[],
  query: string,
  index?: WordIndex<SearchableStory>,
): SearchHit[] {
  const terms = termsOf(query);
  let matches = terms.length > 0 ? stories : [];
  for (const term of terms) {
    const found = index?.itemsWith(term);
    matches = matches.filter((one) => found?.has(one) ?? hasTerm(one.text.folded, term));
  }
  return headlinesFirst(
    matches.map(({ story, text }) => {
      const isInHeadline = terms.every((term) => hasTerm(text.foldedHeadline, term));
      return { story, text, terms, isInHeadline };
    }),
  );
}

/** Each story once, in its newest revision: headline matches first, and each part newest first. */
export function mergeHits(saved: SearchHit[], fetched: SearchHit[]): SearchHit[] {
  const hits = new Map(saved.map((hit) => [hit.story.id, hit]));
  for (const hit of fetched) {
    if (!isOlderRevision(hit.story, hits.get(hit.story.id)?.story)) hits.set(hit.story.id, hit);
  }
  const stories = newestFirst([...hits.values()].map(({ story }) => story));
  return headlinesFirst(stories.flatMap(({ id }) => hits.get(id) ?? []));
}
