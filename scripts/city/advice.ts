// What to change in city.json, or to ask of a source's owner.
import type { City } from "@/src/data/city/city";
import { type CalendarState, mergeCalendars } from "@/src/data/events/agenda";
import type { Story } from "@/src/data/news/story";
import type { Get } from "@/src/data/network/http";
import { joinParts } from "@/src/data/text/text";

import {
  findPlatform,
  findSources,
  findWordPress,
  type FoundSource,
  wordPressSite,
} from "./findSources";

const addressesToWrite = (found: FoundSource[]): string[] =>
  found.map(
    ({ kind, url }, index) =>
      `${index === 0 ? "Write instead" : "Or"}: "kind": "${kind}", "url": ${JSON.stringify(url)}`,
  );

/** For a page that is not a feed: its platform's usual feed, then those that it links to. */
async function feedAdvice(url: string, linked: FoundSource[], get: Get): Promise<string[]> {
  const { platform, feedUrl } = (await findPlatform(url, get)) ?? {};
  const links = linked.filter(({ kind }) => kind === "feed").map((feed) => feed.url);
  const feeds = [...new Set(feedUrl ? [feedUrl, ...links] : links)];
  const fixes = addressesToWrite(feeds.map((feed) => ({ kind: "feed", url: feed })));
  if (!platform) return fixes;
  const usual = platform.feedPath && `Its feed is usually at /${platform.feedPath}.`;
  const none = ["No feed answered.", platform.hint ?? usual, "Ask the newsroom for its address."];
  return [
    `The site runs on ${platform.name}.`,
    ...(fixes.length > 0 ? fixes : [joinParts(none, " ")]),
  ];
}

/** WordPress gives more than its feed, so it comes first. */
async function newsroomAddressAdvice(
  { newsroom }: City,
  failed: boolean,
  get: Get,
): Promise<string[]> {
  const { kind, url } = newsroom;
  const site = await findWordPress(url, get);
  const isRight = kind === "wordpress" && site === url.replace(/\/$/, "");
  if (site) return isRight ? [] : addressesToWrite([{ kind: "wordpress", url: site }]);
  if (!failed && (kind === "feed" || wordPressSite(url) === url.replace(/\/$/, ""))) return [];
  const found = await findSources(url, get);
  const own = found.find((one) => one.url === url);
  if (!own) return feedAdvice(url, found, get);
  if (own.kind !== "feed") return ['This is a calendar. It belongs under "calendars".'];
  return kind === "feed" ? [] : addressesToWrite([own]);
}

export async function newsroomAdvice(
  city: City,
  stories: Story[],
  failed: boolean,
  get: Get,
): Promise<string[]> {
  const advice = await newsroomAddressAdvice(city, failed, get);
  const short = stories.filter(({ summaryOnly }) => summaryOnly).length;
  if (short > stories.length / 2) {
    advice.push(
      `${short} of ${stories.length} stories have no text beyond a summary, so Listen has little ` +
        "to read. Ask the newsroom for a full-text feed.",
    );
  }
  if (stories.length > 0 && !stories.some(({ trendingRank }) => trendingRank)) {
    advice.push(
      "There is no ranking, so Trending shows the past week's newest stories. A newsroom of " +
        'kind "wordpress" gets one from the free plugin WP Popular Posts.',
    );
  }
  return advice;
}

export async function calendarAdvice(
  state: CalendarState,
  { timeZone }: City,
  now: number,
  get: Get,
): Promise<string[]> {
  const { kind, url } = state.calendar;
  if (mergeCalendars([state], timeZone).some(({ over }) => over > now)) return [];
  const found = await findSources(url, get);
  const others = found.filter(
    (one) => one.kind !== "feed" && (one.url !== url || one.kind !== kind),
  );
  if (others.length > 0) return addressesToWrite(others);
  if (state.saved) return ["It has nothing ahead. Check that it is the calendar still in use."];
  return found.some((one) => one.url === url && one.kind === "feed")
    ? ["This RSS feed gives no event times. Look on the calendar's page for an iCalendar link."]
    : [];
}

/** The stores ask for these. The sample city is never released. */
export function releaseAdvice(city: City): string[] {
  const missing = (["appId", "contact", "privacyUrl"] as const).filter((field) => !city[field]);
  return city.fictional || missing.length === 0
    ? []
    : [`Before a release, add ${missing.map((field) => `"${field}"`).join(", ")} to city.json.`];
}
