import { problemText } from "@/constants/strings/problems";

import { type Reply, SourceError, xmlOf } from "../network/http";
import { fieldText, readXmlItems } from "../text/xmlItems";
import { parseFeedDate } from "../time/feedDates";
import { yieldToUI } from "../time/yieldToUI";
import type { Entry } from "./entry";
import { withDistinctIds } from "./feedIds";
import { entryOfItem, feedContextOf } from "./feedItem";
import { withSummariesFlagged } from "./feedSummaries";

/** Enough for a screenful of whole stories. */
const FIRST_ENTRIES_BYTES = 64 * 1024;

export type Feed = {
  /** In the feed's own order and with its own dates. An item that is listed twice shares its id. */
  entries: Entry[];
  /** When the feed says that it was last built. */
  builtAt?: number;
  /** False when it was cut off before its root element closed. */
  isWhole: boolean;
};

/** Reads an RSS or Atom feed, or the whole items of one that was cut off. */
export async function parseFeed(xml: string, url: string, zone: string): Promise<Feed> {
  const { items, feed: fields, complete } = await readXmlItems(xml);
  if (items.length === 0) {
    throw new SourceError(complete ? problemText.noStories : problemText.cutOff);
  }
  const feed = feedContextOf(fields, url, zone);
  const entries: Entry[] = [];
  for (const item of items) {
    entries.push(entryOfItem(item, feed));
    await yieldToUI();
  }
  return {
    entries: withSummariesFlagged(withDistinctIds(entries), url),
    builtAt: parseFeedDate(fieldText(fields, "lastbuilddate", "updated"), zone),
    isWhole: complete,
  };
}

export const readFeed = async (xml: string, url: string, zone: string): Promise<Entry[]> =>
  (await parseFeed(xml, url, zone)).entries;

/**
 * The entries at the start of a long feed, to show while the rest is decoded and parsed. A short
 * feed gives none, since it is soon read whole. So does one that cannot be read from its start.
 */
export async function readFirstEntries(reply: Reply, url: string, zone: string): Promise<Entry[]> {
  if (reply.bytes.length <= FIRST_ENTRIES_BYTES) return [];
  const start = await xmlOf({ ...reply, bytes: reply.bytes.subarray(0, FIRST_ENTRIES_BYTES) });
  return readFeed(start, url, zone).catch(() => []);
}

/** WordPress lists a password-protected post in its feeds, with a form in place of its text. */
export const isLocked = ({ title, html }: Entry): boolean =>
  html.includes("post-password-form") ||
  (title.startsWith("Protected: ") && html.includes("protected post"));
