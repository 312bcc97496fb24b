import { newsText } from "@/constants/strings/news";
import { problemText } from "@/constants/strings/problems";

import { messageOf, SourceError } from "../network/http";
import { yieldToUI } from "../time/yieldToUI";
import { countWords, shorten } from "../text/text";
import { cleanHtml } from "./clean";
import type { Entry, ParseContext } from "./entry";
import { imageGate, isTracker } from "./images";
import type { Article } from "./story";
import { datesOf } from "./storyDates";

/** Raised when the cleaning rules change, so that saved stories are cleaned again. */
export const CLEANING_VERSION = 3;

const EXCERPT_LENGTH = 200;
const MADE_TITLE_LENGTH = 70;
const TITLE_LENGTH = 500;

export function toArticle(entry: Entry, context: ParseContext): Article {
  const { newsroom } = context;
  const { id, url, author, revision } = entry;
  const gate = imageGate(newsroom, url, context.onImageRefused);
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
    ...datesOf(entry, context),
    excerpt: opening(ownWords || !body.prose ? summary : body.prose, EXCERPT_LENGTH),
    imageUrl: imageUrl ?? firstImage,
    wordCount: countWords(title) + countWords(body.prose),
    revision,
  };
  return { story, body };
}

/** Cleans each entry in turn. One that cannot be read is reported and left out, alone. */
export async function toArticles(entries: Entry[], context: ParseContext): Promise<Article[]> {
  const articles: Article[] = [];
  for (const entry of entries) {
    try {
      articles.push(toArticle(entry, context));
    } catch (error) {
      context.onProblem?.(problemText.skipped(entry.title || entry.url, messageOf(error)));
    }
    await yieldToUI();
  }
  return articles;
}
