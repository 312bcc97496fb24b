// Picks the data of the Events and Meetings widgets from the saved calendars.
import {
  type CalendarState,
  calendarsOf,
  type EventGroup,
  lastCoveredDay,
  type ListedEvent,
  mergeCalendars,
} from "@/src/data/events/agenda";
import { isCancelled } from "@/src/data/events/cancelled";
import { placeOf, titleKey } from "@/src/data/events/event";
import { withHostsOnly } from "@/src/data/events/linkedText";
import { titleHoldsTime } from "@/src/data/events/titleTimes";
import { shorten } from "@/src/data/text/text";
import type { Day } from "@/src/data/time/days";
import { dayAt } from "@/src/data/time/zone";

import type { EventsData, WidgetEvent } from "./data";
import { shorterPlaces } from "./faces/events/places";

/** A week until the widget expires, and the week that its last face looks ahead to. */
const DAYS_KEPT = 14;
const LATER_TITLES_KEPT = 7;
const PLACE_LENGTH = 60;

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

/** The place as the Events tab shows it, or its venue alone if that is too long to keep. */
function shortPlace(event: ListedEvent): string | undefined {
  const place = withHostsOnly(placeOf(event));
  if (place.length <= PLACE_LENGTH) return place || undefined;
  const [venue, bareVenue] = shorterPlaces(place);
  return venue.length <= PLACE_LENGTH ? venue : shorten(bareVenue, PLACE_LENGTH);
}

function widgetEvent(event: ListedEvent, zone: string): WidgetEvent {
  const { id, title, allDay, start, over, firstDay, lastDay } = event;
  return {
    id,
    title,
    place: shortPlace(event),
    isSchool: event.source === "school" || undefined,
    titleHoldsTime: titleHoldsTime(event, zone) || undefined,
    allDay,
    hasEnd: event.endAt !== undefined,
    start,
    over,
    firstDay,
    lastDay,
  };
}

/** Nothing until one of the group's calendars has been fetched. */
export function selectEventsData(
  allCalendars: CalendarState[],
  group: EventGroup,
  zone: string,
): EventsData | undefined {
  const calendars = calendarsOf(allCalendars, group);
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
    events: eventsKept(coming, dayAt(fetchedAt, zone) + DAYS_KEPT).map((event) =>
      widgetEvent(event, zone),
    ),
  };
}
