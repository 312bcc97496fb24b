// What each notification says. It is written ahead of time, so it must be true for the moment it fires.
import { notificationText as text } from "@/constants/strings/notifications";

import type { City } from "../city/city";
import {
  type CalendarState,
  calendarsOf,
  coversDays,
  type EventGroup,
  inGroup,
  type ListedEvent,
  overlapsDays,
} from "../events/agenda";
import { isCancelled } from "../events/cancelled";
import type { Reminder } from "../events/reminders";
import { paths } from "../links/appLinks";
import { type Story, trendingOf } from "../news/story";
import { joinParts } from "../text/text";
import { DAY_MS, type Day, HOUR_MS } from "../time/days";
import { type Clock, formatTime } from "../time/format";
import { fromWall } from "../time/zone";
import { formatChance, formatTemperature, precipitationOfDay } from "../weather/conditions";
import type { DayForecast } from "../weather/snapshot";
import type { PlannedNotification, TimedType } from "./plannedNotification";

const ALERT_CHANCE = 50;
const WEEKEND_STARTS_MS = 17 * HOUR_MS;
const MAX_TITLES = 3;

export type NotificationInputs = {
  city: City;
  clock: Clock;
  stories: Story[];
  newsCheckedAt?: number;
  calendars: CalendarState[];
  events: ListedEvent[];
  forecasts: Map<Day, DayForecast>;
};

export type NotificationContent = Pick<PlannedNotification, "body" | "link">;
type ContentWriter = (
  inputs: NotificationInputs,
  day: Day,
  at: number,
) => NotificationContent | undefined;

/** Whether the saved calendars span these days, so that a count of their events is true. */
function calendarsCover(
  inputs: NotificationInputs,
  first: Day,
  last: Day,
  group?: EventGroup,
): boolean {
  const calendars = calendarsOf(inputs.calendars, group);
  return calendars.length > 0 && coversDays(calendars, first, last, inputs.clock.zone);
}

/** No notification names or counts a paid story or a cancelled event. */
export const withoutSponsoredOrCancelled = (inputs: NotificationInputs): NotificationInputs => ({
  ...inputs,
  stories: inputs.stories.filter(({ sponsored }) => !sponsored),
  events: inputs.events.filter((event) => !isCancelled(event)),
});

const newsIsFresh = ({ newsCheckedAt }: NotificationInputs, at: number): boolean =>
  newsCheckedAt !== undefined && newsCheckedAt <= at && at - newsCheckedAt <= DAY_MS;

const titlesOf = (items: { title: string }[]): string[] =>
  [...new Set(items.map(({ title }) => title))].slice(0, MAX_TITLES);

function chanceOf(forecast: DayForecast): string | undefined {
  if (forecast.precipProb === null) return undefined;
  return text.chance(formatChance(forecast.precipProb), precipitationOfDay(forecast));
}

function summaryOf(forecast: DayForecast | undefined, { units }: City): string {
  if (!forecast) return "";
  const { maxC, minC } = forecast;
  const range = [maxC, minC].map((value) => formatTemperature(value, units)).join("/");
  return joinParts([maxC !== null && minC !== null && range, chanceOf(forecast)], ", ");
}

/** Whether a day deserves a weather alert; `undefined` when the forecast does not say. */
export function isWetDay(forecast: DayForecast | undefined): boolean | undefined {
  if (!forecast) return undefined;
  if ((forecast.snowCm ?? 0) > 0) return true;
  return forecast.precipProb === null ? undefined : forecast.precipProb >= ALERT_CHANCE;
}

export const CONTENT_BY_TYPE: Record<TimedType, ContentWriter> = {
  briefing(inputs, day, at) {
    const weather = summaryOf(inputs.forecasts.get(day), inputs.city);
    const count = inputs.events.filter((event) => overlapsDays(event, day, day)).length;
    const body = joinParts([
      weather && text.today(weather),
      newsIsFresh(inputs, at) && inputs.stories[0]?.title,
      calendarsCover(inputs, day, day) && text.eventsToday(count),
    ]);
    return { body: body || text.goodMorning, link: paths.news };
  },

  weatherAlert({ forecasts, city }, day) {
    const forecast = forecasts.get(day + 1);
    if (!forecast || !isWetDay(forecast)) return undefined;
    const body = text.tomorrow(precipitationOfDay(forecast), summaryOf(forecast, city));
    return { body, link: paths.weather };
  },

  meetings(inputs, day, at) {
    const meetings = inputs.events.filter(
      (event) =>
        inGroup(event, "government") && overlapsDays(event, day, day + 6) && event.over > at,
    );
    const body = calendarsCover(inputs, day, day + 6, "government")
      ? text.meetings(meetings.length, titlesOf(meetings))
      : text.meetingsInGeneral;
    return { body, link: paths.events("government") };
  },

  newsletter: ({ city: { newsroom } }) => ({
    body: text.newsletter(newsroom.name),
    link: newsroom.newsletterUrl ?? paths.news,
  }),

  events(inputs, day) {
    const from = fromWall((day + 1) * DAY_MS + WEEKEND_STARTS_MS, inputs.clock.zone);
    const events = inputs.events.filter(
      (event) => inGroup(event, "community") && event.over > from && event.firstDay <= day + 3,
    );
    const body = calendarsCover(inputs, day + 1, day + 3, "community")
      ? text.weekend(events.length, titlesOf(events))
      : text.weekendInGeneral;
    return { body, link: paths.events("community") };
  },

  trending(inputs, _day, at) {
    const { ranked, stories } = trendingOf(inputs.stories, at);
    const [top] = newsIsFresh(inputs, at) ? stories : [];
    const body = top ? (ranked ? text.mostRead : text.recent)(top.title) : text.trendingInGeneral;
    return { body, link: paths.trending };
  },
};

/** A clock time, never "in an hour": Android may deliver late. */
export const reminderBody = ({ allDay, startAt, location }: Reminder, clock: Clock): string =>
  joinParts([
    allDay ? text.allDay : text.startsAt(formatTime(Date.parse(startAt), clock)),
    location,
  ]);
