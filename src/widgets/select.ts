// Picks each widget's data from what is saved. Nothing here depends on the time of the call, so
// the same saved data always gives the same result, and republishing is not a refresh.
import {
  calendarsOf,
  type EventGroup,
  lastCoveredDay,
  type ListedEvent,
  mergeCalendars,
} from "@/src/data/events/agenda";
import { isCancelled } from "@/src/data/events/cancelled";
import { titleKey } from "@/src/data/events/event";
import { latestOf, type Story, trendingOf } from "@/src/data/news/story";
import { shorten } from "@/src/data/text/text";
import type { Day } from "@/src/data/time/days";
import { dayAt } from "@/src/data/time/zone";
import type { SavedNews } from "@/src/storage/news";
import type { SavedSources } from "@/src/storage/saved";

import type { EventsData, Headline, WidgetData, WidgetEvent } from "./data";
import type { ThumbnailShape } from "./thumbnailSizes";

/** One more than the tallest face has rows for. */
const HEADLINES_KEPT = 7;
/** The most rows that Latest shows with their pictures. */
const THUMBNAIL_ROWS = 5;
/** A week until the widget expires, and the week that its last face looks ahead to. */
const DAYS_KEPT = 14;
const LATER_TITLES_KEPT = 7;
const PLACE_LENGTH = 60;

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

/** Everything up to `lastDay`, and then the first of each title, to fill the rows of a quiet week. */
function eventsKept(events: ListedEvent[], lastDay: Day): ListedEvent[] {
  const later = new Map<string, ListedEvent>();
  for (const event of events) {
    if (later.size === LATER_TITLES_KEPT) break;
    const title = event.firstDay > lastDay && titleKey(event.title);
    if (title && !later.has(title)) later.set(title, event);
  }
  return [...events.filter(({ firstDay }) => firstDay <= lastDay), ...later.values()];
}

function widgetEvent(event: ListedEvent): WidgetEvent {
  const { id, title, allDay, start, over, firstDay, lastDay, location = "" } = event;
  const place = shorten(location, PLACE_LENGTH) || undefined;
  const isSchool = event.source === "school" || undefined;
  const hasEnd = event.endAt !== undefined;
  return { id, title, place, isSchool, allDay, hasEnd, start, over, firstDay, lastDay };
}

function eventsData(saved: SavedSources, group: EventGroup, zone: string): EventsData | undefined {
  const calendars = calendarsOf(saved.calendars, group);
  const times = calendars.flatMap((one) => (one.saved ? Date.parse(one.saved.fetchedAt) : []));
  if (calendars.length > 0 && times.length === 0) return undefined;
  const fetchedAt = Math.max(0, ...times);
  const coming = mergeCalendars(calendars, zone).filter(
    (event) => event.over > fetchedAt && !isCancelled(event),
  );
  return {
    hasCalendars: calendars.length > 0,
    fetchedAt,
    oldestAt: Math.min(fetchedAt, ...times),
    coveredDay: lastCoveredDay(calendars, zone),
    events: eventsKept(coming, dayAt(fetchedAt, zone) + DAYS_KEPT).map(widgetEvent),
  };
}

export function selectWidgetData(
  saved: SavedSources,
  zone: string,
  thumbnails: Thumbnails,
): Partial<WidgetData> {
  const { news, weather } = saved;
  const data: Partial<WidgetData> = {
    events: eventsData(saved, "community", zone),
    meetings: eventsData(saved, "government", zone),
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
