// Picks each widget's data from what is saved. Nothing here depends on the time of the call, so
// the same saved data always gives the same result, and republishing is not a refresh.
import { latestOf, type Story, trendingOf } from "@/src/data/news/story";
import type { SavedNews } from "@/src/storage/news";
import type { SavedSources } from "@/src/storage/saved";

import type { Headline, WidgetData } from "./data";
import type { WidgetKind } from "./kinds";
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

type ListedStory = Story & { rank?: number };
type StoryLists = { latest: ListedStory[]; trending: ListedStory[]; ranked: boolean };

const withoutPaid = (stories: ListedStory[]): ListedStory[] =>
  stories.filter(({ sponsored }) => !sponsored).slice(0, HEADLINES_KEPT);

/** The News tab's two lists. Paid stories go after the numbering, so ranks stay the tab's own. */
function storyLists({ stories, checkedAt }: SavedNews): StoryLists {
  const { ranked, stories: trending } = trendingOf(stories, checkedAt ? Date.parse(checkedAt) : 0);
  const numbered = ranked ? trending.map((one, index) => ({ ...one, rank: index + 1 })) : trending;
  return { latest: withoutPaid(latestOf(stories)), trending: withoutPaid(numbered), ranked };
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

function headlines(
  stories: ListedStory[],
  thumbnails: Thumbnails,
  hasSquares: boolean,
): Headline[] {
  const fileOf = (story: Story, shape: ThumbnailShape): string | undefined => {
    const request = requestFor(story, shape);
    return request && thumbnails.get(thumbnailKey(request));
  };
  return stories.map((story, index) => ({
    id: story.id,
    title: story.title,
    at: Date.parse(story.publishedAt),
    rank: story.rank,
    image: hasSquares ? fileOf(story, "square") : undefined,
    wideImage: index === 0 ? fileOf(story, "wide") : undefined,
  }));
}

/** A widget whose source has never been read gets `undefined`. */
export function selectWidgetData(
  { news, calendars, weather }: SavedSources,
  zone: string,
  thumbnails: Thumbnails,
): { [Kind in WidgetKind]: WidgetData[Kind] | undefined } {
  const { latest, trending, ranked } = storyLists(news);
  const fetchedAt = news.checkedAt && latest.length > 0 ? Date.parse(news.checkedAt) : undefined;
  return {
    latest: fetchedAt
      ? { fetchedAt, ranked: false, stories: headlines(latest, thumbnails, true) }
      : undefined,
    trending: fetchedAt
      ? {
          fetchedAt: ranked && news.rankedAt ? Date.parse(news.rankedAt) : fetchedAt,
          ranked,
          stories: headlines(trending, thumbnails, false),
        }
      : undefined,
    events: selectEventsData(calendars, "community", zone),
    meetings: selectEventsData(calendars, "government", zone),
    weather: weather ? { fetchedAt: Date.parse(weather.fetchedAt), snapshot: weather } : undefined,
  };
}
