// Picks each widget's data from what is saved. Nothing here depends on the time of the call, so
// the same saved data always gives the same result, and republishing is not a refresh.
import { latestOf, type Story, trendingOf } from "@/src/data/news/story";
import type { SavedNews } from "@/src/storage/news";
import type { SavedSources } from "@/src/storage/saved";

import type { Headline, WidgetData } from "./data";
import { selectEventsData } from "./selectEvents";
import type { ThumbnailShape } from "./thumbnailSizes";

/** One more than the tallest face has rows for. */
const HEADLINES_KEPT = 7;
/** The most rows that Latest shows with their pictures. */
const THUMBNAIL_ROWS = 5;

export type ThumbnailRequest = { address: string; shape: ThumbnailShape };
/** File names of the thumbnails that are ready, by `thumbnailKey`. */
export type Thumbnails = Map<string, string>;

export const thumbnailKey = ({ address, shape }: ThumbnailRequest): string => `${shape} ${address}`;

/** The newsroom's small copy covers a row's square, but not the width of a widget. */
function requestFor(story: Story, shape: ThumbnailShape): ThumbnailRequest | undefined {
  const address = (shape === "square" && story.thumbnailUrl) || story.imageUrl;
  return address ? { address, shape } : undefined;
}

function storyLists({
  stories,
  checkedAt,
}: SavedNews): Record<"latest" | "trending", Story[]> & { ranked: boolean } {
  const unpaid = stories.filter(({ sponsored }) => !sponsored);
  const trending = trendingOf(unpaid, checkedAt ? Date.parse(checkedAt) : 0);
  return {
    latest: latestOf(unpaid).slice(0, HEADLINES_KEPT),
    trending: trending.stories.slice(0, HEADLINES_KEPT),
    ranked: trending.ranked,
  };
}

/** A square for each row of Latest, and a wide picture for the story that leads each widget. */
export function thumbnailsNeeded(news: SavedNews): ThumbnailRequest[] {
  const { latest, trending } = storyLists(news);
  const leads = [...latest.slice(0, 1), ...trending.slice(0, 1)];
  const requests = [
    ...leads.flatMap((story) => requestFor(story, "wide") ?? []),
    ...latest.slice(0, THUMBNAIL_ROWS).flatMap((story) => requestFor(story, "square") ?? []),
  ];
  return [...new Map(requests.map((request) => [thumbnailKey(request), request])).values()];
}

function headlines(stories: Story[], thumbnails: Thumbnails, hasSquares: boolean): Headline[] {
  const fileOf = (story: Story, shape: ThumbnailShape): string | undefined => {
    const request = requestFor(story, shape);
    return request && thumbnails.get(thumbnailKey(request));
  };
  return stories.map((story, index) => ({
    id: story.id,
    title: story.title,
    at: Date.parse(story.publishedAt),
    image: hasSquares ? fileOf(story, "square") : undefined,
    wideImage: index === 0 ? fileOf(story, "wide") : undefined,
  }));
}

export function selectWidgetData(
  saved: SavedSources,
  zone: string,
  thumbnails: Thumbnails,
): Partial<WidgetData> {
  const { news, weather } = saved;
  const data: Partial<WidgetData> = {
    events: selectEventsData(saved.calendars, "community", zone),
    meetings: selectEventsData(saved.calendars, "government", zone),
    weather: weather ? { fetchedAt: Date.parse(weather.fetchedAt), snapshot: weather } : undefined,
  };
  const { latest, trending, ranked } = storyLists(news);
  if (!news.checkedAt || latest.length === 0) return data;
  const fetchedAt = Date.parse(news.checkedAt);
  return {
    ...data,
    latest: { fetchedAt, ranked: false, stories: headlines(latest, thumbnails, true) },
    trending: {
      fetchedAt: ranked && news.rankedAt ? Date.parse(news.rankedAt) : fetchedAt,
      ranked,
      stories: headlines(trending, thumbnails, false),
    },
  };
}
