// Tells a feed's summaries from its whole stories.
import { plainLine, plainParagraphs } from "../text/plainText";
import type { Entry } from "./entry";

/** A description that is longer than this, and does not trail off, is the story itself. */
const SUMMARY_LENGTH = 600;
/** Markup can be most of a summary, but not of one ten times too long. */
const SUMMARY_HTML_LENGTH = 10 * SUMMARY_LENGTH;
const TRAILS_OFF = /(?:…|\.\.\.)\]?$|\b(?:read more|continue reading)\b/i;

export function isSummary(description: string): boolean {
  const text = plainLine(description.slice(-SUMMARY_HTML_LENGTH));
  return text.length <= SUMMARY_LENGTH || TRAILS_OFF.test(text.slice(-30));
}

function isSentenceOrTwo({ html }: Entry): boolean {
  if (html.length > SUMMARY_HTML_LENGTH) return false;
  const text = plainParagraphs(html);
  return text.length <= SUMMARY_LENGTH && text.split("\n").length <= 2;
}

/** Gannett puts its summaries where whole stories belong. One brief among whole stories is whole. */
export const withSummariesFlagged = (entries: Entry[], feedUrl: string): Entry[] =>
  entries.every(isSentenceOrTwo)
    ? entries.map((entry) => (entry.url === feedUrl ? entry : { ...entry, summaryOnly: true }))
    : entries;
