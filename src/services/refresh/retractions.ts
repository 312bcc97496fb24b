// A feed drops stories for many reasons, so one goes only when its own page is gone too.
import { SourceError, StatusError } from "@/src/data/network/http";
import type { UnlistedStory } from "@/src/data/news/feedListing";
import { hasStatus } from "@/src/data/news/wordpressErrors";

import type { NewsCache } from "./newsCache";
import type { RefreshJob } from "./refreshJob";

const PAGES_CHECKED_PER_REFRESH = 10;

/** Removes unlisted stories whose pages are gone. A page that has answered is not asked again. */
export async function dropRetracted(
  { get, city }: RefreshJob,
  cache: NewsCache,
  unlisted: UnlistedStory[],
): Promise<void> {
  const [scheme] = city.newsroom.url.split(":");
  async function checkPage(story: UnlistedStory): Promise<void> {
    try {
      // Old feeds give `http:` links, which phones refuse to fetch.
      await get(story.url.replace(/^http(?=:)/, scheme), { method: "HEAD" });
      story.answered = true;
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      if (hasStatus(error, 404, 410)) cache.remove(story.id);
      // A page that is busy (429) or out of order (500 and up) has not said whether it is gone.
      story.answered = error instanceof StatusError && error.status < 429;
    }
  }
  const unanswered = unlisted.filter(({ answered }) => !answered);
  await Promise.all(unanswered.slice(0, PAGES_CHECKED_PER_REFRESH).map(checkPage));
}
