// Turns a story's HTML into the reader's body, the spoken text and the rest of the visible text.
import { problemText } from "@/constants/strings/problems";

import { SourceError } from "../../network/http";
import { Cleaner, type CleanOptions } from "./cleaner";
import type { Picture } from "./draft";
import { textOf } from "./line";
import { takeOpeningByline } from "./openingByline";
import { showPicturesOnce } from "./pictures";
import { readHtml } from "./readHtml";
import { withoutShortcodes } from "./shortcodes";
import { writeHtml } from "./writeHtml";

export const MAX_HTML_LENGTH = 500_000;

export type Cleaned = {
  html: string;
  prose: string;
  aside: string;
  headings: number[];
  /** The body's copy of the lead picture. */
  leadPicture?: Picture;
  /** The words after "By" in a line that opened the text. */
  byline?: string;
  /** The pieces of text that were taken out, apart from a feed's footer. */
  removed: string[];
  /** It ended with a "read more" link to the story itself. */
  endsInReadMore: boolean;
  /** A request to sign in or pay stood in for the rest of it. */
  isPaywalled: boolean;
};

export async function cleanHtml(html: string, options: CleanOptions): Promise<Cleaned> {
  if (html.length > MAX_HTML_LENGTH) throw new SourceError(problemText.longStory(MAX_HTML_LENGTH));
  const cleaner = new Cleaner(options);
  await readHtml(withoutShortcodes(html), cleaner);
  const { draft, hasJumps, isPaywalled } = cleaner;
  draft.endLine();
  const { parts, lines, removed, endsInReadMore } = draft;
  const byline = takeOpeningByline(draft);
  const leadPicture = showPicturesOnce(draft, options.featured);
  return {
    html: await writeHtml(parts, hasJumps),
    ...textOf(lines),
    leadPicture,
    byline,
    removed,
    endsInReadMore,
    isPaywalled,
  };
}
