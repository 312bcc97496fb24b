// Turns what a newsroom gave into the story that is saved. See docs/cleaning.md.
import { cleaningText } from "@/constants/strings/cleaning";
import { newsText } from "@/constants/strings/news";
import { problemText } from "@/constants/strings/problems";

import { messageOf, SourceError } from "../network/http";
import { countSpokenWords } from "../speech/script";
import { plainLine } from "../text/plainText";
import { sentencesOf } from "../text/sentences";
import { countWords, escapeHtml, hasWords, joinParts, shorten, tidy } from "../text/text";
import { yieldToUI } from "../time/yieldToUI";
import { endsInEllipsis } from "./cleaning/boilerplate";
import { type Cleaned, cleanHtml, type CleanOptions } from "./cleaning/clean";
import type { Entry, ParseContext } from "./entry";
import { imageGate } from "./images";
import { leadPicture } from "./leadPicture";
import type { Article, Body } from "./story";
import { datesOf } from "./storyDates";

/** Raised when the cleaning rules change, so that saved stories are cleaned again. */
export const CLEANING_VERSION = 5;

const EXCERPT_LENGTH = 200;
const MADE_TITLE_LENGTH = 120;
const TITLE_LENGTH = 500;
/** A longer text that trails off in a bare ellipsis was written that way. */
const LONGEST_SUMMARY = 800;
/** Such an excerpt is only the body's opening words. */
const CUT_BY_WORDPRESS = /\[&(?:hellip|#8230);\]/;
const LABELLED_CORRECTION = /^\W*(?:correction|clarification|update|editor)/i;

type Text = Pick<Cleaned, "html" | "prose" | "aside" | "headings">;

function optionsFor(
  { url, title, baseUrl = url }: Pick<Entry, "url" | "title" | "baseUrl">,
  { newsroom, onImageRefused }: ParseContext,
): CleanOptions {
  const { name: newsroomName, removeClasses } = newsroom;
  const gate = imageGate(newsroom, url, onImageRefused);
  return { url, title, baseUrl, newsroomName, removeClasses, gate };
}

const opening = (prose: string, length: number): string =>
  shorten(prose.slice(0, length + 1).replaceAll("\n", " "), length);

function madeTitle(prose: string): string {
  const firstLine = prose.slice(0, 2 * MADE_TITLE_LENGTH).split("\n", 1)[0];
  return shorten(sentencesOf(firstLine)[0], MADE_TITLE_LENGTH) || newsText.untitled;
}

const isCutShort = ({ prose, endsInReadMore }: Cleaned): boolean =>
  endsInReadMore ||
  (endsInEllipsis(prose) && (prose.endsWith("]") || prose.length <= LONGEST_SUMMARY));

/** An excerpt that the site made from the body may hold what is not the story, or is not spoken. */
function excerptOf(body: Cleaned, summary: Cleaned | undefined): string {
  if (!summary?.prose) return opening(body.prose, EXCERPT_LENGTH);
  const excerpt = opening(summary.prose, EXCERPT_LENGTH);
  if (!body.prose) return excerpt;
  const holdsExtras = [...body.removed, ...body.aside.split("\n")].some((piece) => {
    const words = tidy(piece.trim().slice(0, 30));
    return words.length > 3 && excerpt.includes(words);
  });
  return holdsExtras || isCutShort(summary) ? opening(body.prose, EXCERPT_LENGTH) : excerpt;
}

function withSummaryAsText(body: Text, summary: Text): Text {
  if (body.html === "") return summary;
  // The summary's own HTML could repeat a picture that the body shows.
  const lines = summary.prose.split("\n").filter(Boolean);
  const html = body.html + lines.map((line) => `<p>${escapeHtml(line)}</p>`).join("");
  return { html, prose: summary.prose, aside: "", headings: [] };
}

/** The lead picture's caption is visible, and so is searched. */
const withCaption = (aside: string, caption = ""): string =>
  aside.includes(caption) ? aside : joinParts([caption, aside], "\n");

const note = (kind: string, text: string): Text => ({
  html: `<p class="${kind}">${escapeHtml(text)}</p>`,
  prose: text,
  aside: "",
  headings: kind === "subtitle" ? [0] : [],
});

/** The body, with what the newsroom keeps outside it: sponsors and subtitle, then corrections. */
async function wholeText(entry: Entry, body: Text, options: CleanOptions): Promise<Text> {
  const texts: Text[] = [];
  if (entry.sponsors) texts.push(note("sponsored", cleaningText.sponsored(entry.sponsors)));
  if (entry.subtitle) texts.push(note("subtitle", tidy(entry.subtitle)));
  texts.push(body);
  for (const written of entry.correctionsHtml ?? []) {
    const { html, prose, aside } = await cleanHtml(written, options);
    if (html === "") continue;
    const label = LABELLED_CORRECTION.test(plainLine(written)) ? "" : `${cleaningText.correction} `;
    const labelled = html.replace(/^(?:<p>)?/, (tag) => tag + (label && `<b>${label}</b>`));
    const boxed = `<div class="correction">${labelled}</div>`;
    texts.push({ html: boxed, prose: label + prose, aside, headings: [] });
  }
  return texts.reduce(joinTexts);
}

function joinTexts(first: Text, second: Text): Text {
  const linesBefore = first.prose === "" ? 0 : first.prose.split("\n").length;
  return {
    html: first.html + second.html,
    prose: joinParts([first.prose, second.prose], "\n"),
    aside: joinParts([first.aside, second.aside], "\n"),
    headings: [...first.headings, ...second.headings.map((line) => line + linesBefore)],
  };
}

function reportLostWords(title: string, body: Cleaned, { onProblem }: ParseContext): void {
  if (!onProblem || body.removed.length === 0) return;
  const lost = body.removed.join(" ").split(/\s+/).filter(hasWords).length;
  const kept = countWords(body.prose) + countWords(body.aside);
  if (lost > kept) onProblem(cleaningText.lostWords(title, lost, lost + kept));
}

export async function toArticle(entry: Entry, context: ParseContext): Promise<Article> {
  const options = optionsFor(entry, context);
  const body = await cleanHtml(entry.html, options);
  const { summaryHtml } = entry;
  const isNeeded = summaryHtml && !(body.prose && CUT_BY_WORDPRESS.test(summaryHtml.slice(-20)));
  const summary = isNeeded ? await cleanHtml(summaryHtml, options) : undefined;
  const hasText = body.prose !== "" || body.aside !== "";
  const main = hasText || !summary ? body : withSummaryAsText(body, summary);
  reportLostWords(entry.title || entry.url, body, context);
  if (!entry.title && !main.html) throw new SourceError(problemText.emptyStory);

  const { html, prose, aside, ...text } = await wholeText(entry, main, options);
  const { imageCaption, imageAlt, ...pictureUrls } = leadPicture(entry, body.pictures, options);
  const title = shorten(entry.title, TITLE_LENGTH) || madeTitle(prose);
  const story = {
    id: entry.id,
    title,
    url: entry.url,
    author: entry.author,
    ...datesOf(entry, context),
    excerpt: excerptOf(body, summary),
    ...pictureUrls,
    sponsored: entry.sponsors && true,
    summaryOnly: entry.summaryOnly || !hasText || isCutShort(body) || undefined,
    revision: entry.revision,
  };
  const searched = withCaption(aside, imageCaption);
  const headings = text.headings.length > 0 ? text.headings : undefined;
  const counts = countSpokenWords(story, { prose, headings });
  return {
    story: { ...story, ...counts },
    body: { html, prose, headings, aside: searched, imageCaption, imageAlt },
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

/** The links that stand in for pictures and embeds, in HTML that was saved without their class. */
const STAND_IN = new RegExp(
  `(<a href="[^"]*")(?=>(?:${newsText.pictureLink("")}|${newsText.embedLink("")}))`,
  "g",
);

/** Cleans a saved story again from its own HTML, for when its source no longer lists it. */
export async function recleanArticle(saved: Article, context: ParseContext): Promise<Article> {
  const { story, body } = saved;
  const marked = body.html.replace(STAND_IN, '$1 class="unspoken"');
  const cleaned = await cleanHtml(marked, optionsFor(story, context));
  // The classes that kept a line from being spoken may not have been saved with it.
  const unspoken = new Set(body.aside.split("\n"));
  for (const line of body.prose.split("\n")) unspoken.delete(line);
  const lines = cleaned.prose.split("\n");
  const prose = lines.filter((line) => !unspoken.has(line)).join("\n");
  const aside = joinParts([cleaned.aside, ...lines.filter((line) => unspoken.has(line))], "\n");
  return {
    story: {
      ...story,
      summaryOnly: story.summaryOnly || isCutShort({ ...cleaned, prose }) || undefined,
      ...countSpokenWords(story, { prose }),
    },
    body: { ...body, html: cleaned.html, prose, aside: withCaption(aside, body.imageCaption) },
  };
}
