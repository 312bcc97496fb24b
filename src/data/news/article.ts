// Turns what a newsroom gave into the story that is saved. See docs/cleaning.md.
import { cleaningText } from "@/constants/strings/cleaning";
import { newsText } from "@/constants/strings/news";
import { problemText } from "@/constants/strings/problems";

import { messageOf, SourceError } from "../network/http";
import { countSpokenWords } from "../speech/script";
import { plainLine } from "../text/plainText";
import { sentencesOf } from "../text/sentences";
import { countWords, escapeHtml, hasWords, joinParts, shorten, tidySpaces } from "../text/text";
import { yieldToUI } from "../time/yieldToUI";
import { joinAuthors } from "./bylines";
import { isInPaidCategory, sectionOf } from "./categories";
import { endsInEllipsis } from "./cleaning/boilerplate";
import { type Cleaned, cleanHtml } from "./cleaning/clean";
import type { CleanOptions } from "./cleaning/cleaner";
import { excerptOf } from "./excerpt";
import type { Entry, ParseContext } from "./entry";
import { createImageFilter } from "./images";
import { featuredPicture, leadPicture } from "./leadPicture";
import type { Article, Story } from "./story";
import { datesOf } from "./storyDates";

/** Raised when the cleaning rules change, so that saved stories are fetched and cleaned again. */
export const CLEANING_VERSION = 5;

const MAX_TITLE_FROM_PROSE_LENGTH = 120;
const MAX_TITLE_LENGTH = 500;
/** A longer text that trails off in a bare ellipsis was written that way. */
const LONGEST_SUMMARY = 800;
const LABELLED_CORRECTION = /^\W*(?:correction|clarification|update|editor)/i;

type BodyText = Pick<Cleaned, "html" | "prose" | "aside" | "headings">;

function optionsFor(entry: Entry, context: ParseContext): CleanOptions {
  const { url, title, baseUrl = url } = entry;
  const { name: newsroomName, removeClasses } = context.newsroom;
  const filterImage = createImageFilter(context.newsroom, url, context.onImageRefused);
  const featured = featuredPicture(entry, filterImage);
  return { url, title, baseUrl, newsroomName, removeClasses, filterImage, featured };
}

function titleFromProse(prose: string): string {
  const firstLine = prose.slice(0, 2 * MAX_TITLE_FROM_PROSE_LENGTH).split("\n", 1)[0];
  return shorten(sentencesOf(firstLine)[0], MAX_TITLE_FROM_PROSE_LENGTH) || newsText.untitled;
}

const isCutShort = ({ prose, endsInReadMore, isPaywalled }: Cleaned): boolean =>
  endsInReadMore ||
  isPaywalled ||
  (endsInEllipsis(prose) && (prose.endsWith("]") || prose.length <= LONGEST_SUMMARY));

/** A "By …" line in the text wins over the posting account, unless that names the writer too. */
function authorOf({ author }: Entry, byline: string | undefined): string | undefined {
  const written = byline && joinAuthors([byline]);
  return written && !author?.includes(written) ? written : author;
}

/** The summary to use when the body has no prose. Not one that only repeats removed boilerplate. */
async function cleanSummary(
  entry: Entry,
  body: Cleaned,
  options: CleanOptions,
): Promise<Cleaned | undefined> {
  if (!entry.summaryHtml) return undefined;
  const summary = await cleanHtml(entry.summaryHtml, options);
  const opening = summary.prose.slice(0, 30);
  return opening && tidySpaces(body.removed.join(" ")).includes(opening) ? undefined : summary;
}

function withSummaryAsText(body: BodyText, summary: BodyText): BodyText {
  if (body.html === "") return summary;
  // The summary's own HTML could repeat a picture that the body shows.
  const lines = summary.prose.split("\n").filter(Boolean);
  const html = body.html + lines.map((line) => `<p>${escapeHtml(line)}</p>`).join("");
  return { html, prose: summary.prose, aside: "", headings: [] };
}

/** The lead picture's caption is visible, and so is searched. */
const withCaption = (aside: string, caption = ""): string =>
  aside.includes(caption) ? aside : joinParts([caption, aside], "\n");

const noteParagraph = (kind: string, text: string): BodyText => ({
  html: `<p class="${kind}">${escapeHtml(text)}</p>`,
  prose: text,
  aside: "",
  headings: kind === "subtitle" ? [0] : [],
});

/** The body, after its sponsors and subtitle and before its corrections and underwriters. */
async function withNotes(
  entry: Entry,
  sponsors: string[] | undefined,
  body: BodyText,
  options: CleanOptions,
): Promise<BodyText> {
  const texts: BodyText[] = [];
  if (sponsors) texts.push(noteParagraph("sponsored", cleaningText.sponsored(sponsors)));
  if (entry.subtitle) texts.push(noteParagraph("subtitle", tidySpaces(entry.subtitle)));
  texts.push(body);
  for (const written of entry.correctionsHtml ?? []) {
    const { html, prose, aside } = await cleanHtml(written, options);
    if (html === "") continue;
    const label = LABELLED_CORRECTION.test(plainLine(written)) ? "" : `${cleaningText.correction} `;
    const labelled = html.replace(/^(?:<p>)?/, (tag) => tag + (label && `<b>${label}</b>`));
    const boxed = `<div class="correction">${labelled}</div>`;
    texts.push({ html: boxed, prose: label + prose, aside, headings: [] });
  }
  if (entry.underwriters?.length) {
    texts.push(noteParagraph("underwriter", cleaningText.underwritten(entry.underwriters)));
  }
  return texts.reduce(joinTexts);
}

function joinTexts(first: BodyText, second: BodyText): BodyText {
  const linesBefore = first.prose === "" ? 0 : first.prose.split("\n").length;
  return {
    html: first.html + second.html,
    prose: joinParts([first.prose, second.prose], "\n"),
    aside: joinParts([first.aside, second.aside], "\n"),
    headings: [...first.headings, ...second.headings.map((line) => line + linesBefore)],
  };
}

function reportLostWords(title: string, body: Cleaned, { onProblem }: ParseContext): void {
  if (!onProblem || body.isPaywalled || body.removed.length === 0) return;
  const lost = body.removed.join(" ").split(/\s+/).filter(hasWords).length;
  const kept = countWords(body.prose) + countWords(body.aside);
  if (lost > kept) onProblem(cleaningText.lostWords(title, lost, lost + kept));
}

export async function toArticle(entry: Entry, context: ParseContext): Promise<Article> {
  const { newsroom } = context;
  const options = optionsFor(entry, context);
  const body = await cleanHtml(entry.html, options);
  const hasText = body.prose !== "" || body.aside !== "";
  const summary = body.prose ? undefined : await cleanSummary(entry, body, options);
  const main = summary && !hasText ? withSummaryAsText(body, summary) : body;
  reportLostWords(entry.title || entry.url, body, context);
  if (!entry.title && !main.html) throw new SourceError(problemText.emptyStory);

  const sponsors = entry.sponsors ?? (isInPaidCategory(entry, newsroom) ? [] : undefined);
  const { html, prose, aside, headings } = await withNotes(entry, sponsors, main, options);
  const { imageUrl, thumbnailUrl, imageCaption, imageAlt } = leadPicture(body.leadPicture, options);
  const story: Story = {
    id: entry.id,
    title: shorten(entry.title, MAX_TITLE_LENGTH) || titleFromProse(prose),
    url: entry.url,
    author: authorOf(entry, body.byline ?? summary?.byline),
    ...datesOf(entry, context),
    section: sectionOf(entry, newsroom),
    excerpt: excerptOf(entry.title, summary ?? body),
    imageUrl,
    thumbnailUrl,
    sponsored: sponsors && true,
    summaryOnly: entry.summaryOnly || !hasText || isCutShort(body) || undefined,
    revision: entry.revision,
  };
  return {
    story: Object.assign(story, countSpokenWords(story, { prose, headings })),
    body: {
      html,
      prose,
      headings: headings.length > 0 ? headings : undefined,
      aside: withCaption(aside, imageCaption),
      imageCaption,
      imageAlt,
    },
  };
}

/** Cleans each entry in turn. One that cannot be read is reported and left out, alone. */
export async function toArticles(entries: Entry[], context: ParseContext): Promise<Article[]> {
  const articles: Article[] = [];
  for (const entry of entries) {
    try {
      articles.push(await toArticle(entry, context));
    } catch (error) {
      context.onProblem?.(problemText.skipped(entry.title || entry.url, messageOf(error)));
    }
    await yieldToUI();
  }
  return articles;
}
