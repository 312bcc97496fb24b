// Picks each widget's data from what is saved. Nothing here depends on the time of the call, so
// the same saved data always gives the same result, and republishing is not a refresh.
import { eventText } from "@/constants/strings/events";
import {
  calendarsOf,
  type EventGroup,
  lastCoveredDay,
  mergeCalendars,
} from "@/src/data/events/agenda";
import { latestOf, type Story, trendingOf } from "@/src/data/news/story";
import { joinParts, shorten } from "@/src/data/text/text";
import { dayAt } from "@/src/data/time/zone";
import type { Saved } from "@/src/storage/saved";

import type { EventsData, Headline, WidgetData } from "./data";

export const HEADLINES_KEPT = 5;
/** A week until the widget expires, and the week that its last face looks ahead to. */
const DAYS_KEPT = 14;
const LATER_EVENTS_KEPT = 5;
const PLACE_LENGTH = 60;

/** File names of the thumbnails that are ready, by their picture's address. */
export type Thumbnails = Map<string, string>;

const headlines = (stories: Story[], thumbnails?: Thumbnails): Headline[] =>
  stories.slice(0, HEADLINES_KEPT).map(({ id, title, publishedAt, imageUrl }) => ({
    id,
    title,
    at: Date.parse(publishedAt),
    image: imageUrl && thumbnails?.get(imageUrl),
  }));

function eventsData(saved: Saved, group: EventGroup, zone: string): EventsData | undefined {
  const calendars = calendarsOf(saved.calendars, group);
  const times = calendars.flatMap((one) => (one.saved ? Date.parse(one.saved.fetchedAt) : []));
  if (calendars.length > 0 && times.length === 0) return undefined;
  const fetchedAt = Math.max(0, ...times);
  const lastDay = dayAt(fetchedAt, zone) + DAYS_KEPT;
  const all = mergeCalendars(calendars, zone).filter(({ over }) => over > fetchedAt);
  const soon = all.filter(({ firstDay }) => firstDay <= lastDay).length;
  return {
    hasCalendars: calendars.length > 0,
    fetchedAt,
    oldestAt: Math.min(fetchedAt, ...times),
    coveredDay: lastCoveredDay(calendars, zone),
    events: all.slice(0, soon + LATER_EVENTS_KEPT).map((event) => {
      const { id, title, allDay, start, over, firstDay, location = "" } = event;
      const school = event.source === "school" && eventText.sources.school;
      const place = joinParts([school, shorten(location, PLACE_LENGTH)]) || undefined;
      const hasEnd = event.endAt !== undefined;
      return { id, title, place, allDay, hasEnd, start, over, firstDay, lastDay: event.lastDay };
    }),
  };
}

export function selectWidgetData(
  saved: Saved,
  zone: string,
  thumbnails: Thumbnails,
): Partial<WidgetData> {
  const { news, weather } = saved;
  const data: Partial<WidgetData> = {
    events: eventsData(saved, "community", zone),
    meetings: eventsData(saved, "government", zone),
    weather: weather ? { fetchedAt: Date.parse(weather.fetchedAt), snapshot: weather } : undefined,
  };
  if (!news.checkedAt || news.stories.length === 0) return data;
  const fetchedAt = Date.parse(news.checkedAt);
  const { ranked, stories } = trendingOf(news.stories, fetchedAt);
  return {
    ...data,
    latest: { fetchedAt, ranked: false, stories: headlines(latestOf(news.stories), thumbnails) },
    trending: {
      fetchedAt: ranked && news.rankedAt ? Date.parse(news.rankedAt) : fetchedAt,
      ranked,
      stories: headlines(stories),
    },
  };
}
