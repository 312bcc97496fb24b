// Tells a feed's summaries from its whole stories.
import { plainLine, plainParagraphs } from "../text/plainText";
import type { Entry } from "./entry";

/** A description that is longer than this, and does not trail off, is the story itself. */
const SUMMARY_LENGTH = 600;
/** HTML longer than this is never a summary, however much of it is markup. */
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

/**
 * Gannett puts summaries in the field for whole stories. A feed is flagged only if every entry is
 * short, since one short story among long ones is complete.
 */
export const withSummariesFlagged = (entries: Entry[], feedUrl: string): Entry[] =>
  entries.every(isSentenceOrTwo)
    ? entries.map((entry) => (entry.url === feedUrl ? entry : { ...entry, summaryOnly: true }))
    : entries;
