import { newsText } from "@/constants/strings/news";
import { problemText } from "@/constants/strings/problems";

import type { Newsroom } from "../city";
import { messageOf, SourceError } from "../http";
import { pace } from "../pace";
import { shorten } from "../text";
import { toIso } from "../time/days";
import { cleanHtml } from "./clean";
import { imageGate, isTracker } from "./images";
import type { Article, Story } from "./story";

const EXCERPT_LENGTH = 200;
const MADE_TITLE_LENGTH = 70;
const TITLE_LENGTH = 500;

/** A story as either kind of newsroom gives it, before cleaning. */
export type Entry = {
  id: string;
  /** Plain text, and empty when the story has none. */
  title: string;
  url: string;
  author?: string;
  published?: number;
  html: string;
  summaryHtml?: string;
  /** Candidates for the lead picture, best first. */
  images: string[];
  revision?: string;
};

export type Reading = {
  newsroom: Newsroom;
  now: number;
  /** Saved stories, so that one without a usable date keeps the date it was first seen. */
  known?: Map<string, Story>;
  onProblem?: (message: string) => void;
  onImageRefused?: (host: string) => void;
};

export function publishedTime({ id, published }: Entry, { now, known }: Reading): number {
  if (published !== undefined && published <= now) return published;
  const saved = known?.get(id);
  return saved ? Date.parse(saved.publishedAt) : now;
}

export function toArticle(entry: Entry, reading: Reading): Article {
  const { newsroom } = reading;
  const { id, url, author, revision } = entry;
  const gate = imageGate(newsroom, url, reading.onImageRefused);
  const options = { url, title: entry.title, gate, removeClasses: newsroom.removeClasses };
  const { firstImage, ...body } = cleanHtml(entry.html, options);
  if (!entry.title && !body.html) throw new SourceError(problemText.emptyStory);

  const opening = (prose: string, length: number): string =>
    shorten(prose.slice(0, length + 1).replace(/\n/g, " "), length);
  const summary = entry.summaryHtml ? cleanHtml(entry.summaryHtml, options).prose : "";
  // An excerpt that the site cut from the body may hold what the cleaning took out.
  const ownWords = summary !== "" && !/(?:…|\.\.\.)\]?$/.test(summary);

  let imageUrl: string | undefined;
  for (const image of entry.images) imageUrl ??= isTracker(image) ? undefined : gate(image);

  const title = shorten(entry.title, TITLE_LENGTH) || opening(body.prose, MADE_TITLE_LENGTH);
  const story = {
    id,
    title: title || newsText.untitled,
    url,
    author,
    publishedAt: toIso(publishedTime(entry, reading)),
    excerpt: opening(ownWords || !body.prose ? summary : body.prose, EXCERPT_LENGTH),
    imageUrl: imageUrl ?? firstImage,
    fetchedAt: toIso(reading.now),
    revision,
  };
  return { story, body };
}

/** Cleans each entry in turn. One that cannot be read is reported and left out, alone. */
export async function toArticles(entries: Entry[], reading: Reading): Promise<Article[]> {
  const articles: Article[] = [];
  for (const entry of entries) {
    try {
      articles.push(toArticle(entry, reading));
    } catch (error) {
      reading.onProblem?.(problemText.skipped(entry.title || entry.url, messageOf(error)));
    }
    await pace();
  }
  return articles;
}
