// What each notice says. It is written ahead of time, so it must be true for the moment it fires.
import { notificationText as text } from "@/constants/strings/notifications";

import type { City } from "../city/city";
import {
  type CalendarState,
  calendarsOf,
  type EventGroup,
  inGroup,
  lastCoveredDay,
  type ListedEvent,
  overlapsDays,
} from "../events/agenda";
import type { Reminder } from "../events/reminders";
import { paths } from "../links/appLinks";
import { type Story, trendingOf } from "../news/story";
import { joinParts } from "../text/text";
import { DAY_MS, type Day, HOUR_MS } from "../time/days";
import { type Clock, formatTime } from "../time/format";
import { fromWall } from "../time/zone";
import { formatChance, formatTemperature, isSnowy } from "../weather/conditions";
import type { DayForecast } from "../weather/snapshot";
import type { PlannedNotification, TimedType } from "./plannedNotification";

const ALERT_CHANCE = 50;
const WEEKEND_STARTS_MS = 17 * HOUR_MS;
const TITLES_NAMED = 3;

export type NotificationInputs = {
  city: City;
  clock: Clock;
  stories: Story[];
  newsCheckedAt?: number;
  calendars: CalendarState[];
  events: ListedEvent[];
  forecasts: Map<Day, DayForecast>;
};

export type Content = Pick<PlannedNotification, "body" | "link">;
type Writer = (known: NotificationInputs, day: Day, at: number) => Content | undefined;

function covers({ calendars, clock }: NotificationInputs, day: Day, group?: EventGroup): boolean {
  const concerned = calendarsOf(calendars, group);
  return concerned.length > 0 && lastCoveredDay(concerned, clock.zone) >= day;
}

const newsIsFresh = ({ newsCheckedAt }: NotificationInputs, at: number): boolean =>
  newsCheckedAt !== undefined && at - newsCheckedAt <= DAY_MS;

const titlesOf = (items: { title: string }[]): string[] =>
  [...new Set(items.map(({ title }) => title))].slice(0, TITLES_NAMED);

function chanceOf(forecast: DayForecast): string | undefined {
  if (forecast.precipProb === null) return undefined;
  return (isSnowy(forecast) ? text.snow : text.rain)(formatChance(forecast.precipProb));
}

function summaryOf(forecast: DayForecast | undefined, { units }: City): string {
  if (!forecast) return "";
  const { maxC, minC } = forecast;
  const range = [maxC, minC].map((value) => formatTemperature(value, units)).join("/");
  return joinParts([maxC !== null && minC !== null && range, chanceOf(forecast)], ", ");
}

export const WRITERS: Record<TimedType, Writer> = {
  briefing(known, day, at) {
    const weather = summaryOf(known.forecasts.get(day), known.city);
    const count = known.events.filter((event) => overlapsDays(event, day, day)).length;
    const body = joinParts([
      weather && text.today(weather),
      newsIsFresh(known, at) && known.stories[0]?.title,
      covers(known, day) && text.eventsToday(count),
    ]);
    return { body: body || text.goodMorning, link: paths.news };
  },

  weatherAlert({ forecasts, city }, day) {
    const forecast = forecasts.get(day + 1);
    if (!forecast) return undefined;
    const snowfall = (forecast.snowCm ?? 0) > 0;
    if (!snowfall && (forecast.precipProb ?? 0) < ALERT_CHANCE) return undefined;
    const body = text.tomorrow(isSnowy(forecast), summaryOf(forecast, city));
    return { body, link: paths.weather };
  },

  meetings(known, day, at) {
    const meetings = known.events.filter(
      (event) =>
        inGroup(event, "government") && overlapsDays(event, day, day + 6) && event.over > at,
    );
    const body = covers(known, day + 6, "government")
      ? text.meetings(meetings.length, titlesOf(meetings))
      : text.meetingsInGeneral;
    return { body, link: paths.events("government") };
  },

  newsletter: ({ city: { newsroom } }) => ({
    body: text.newsletter(newsroom.name),
    link: newsroom.newsletterUrl ?? paths.news,
  }),

  events(known, day) {
    const from = fromWall((day + 1) * DAY_MS + WEEKEND_STARTS_MS, known.clock.zone);
    const events = known.events.filter(
      (event) => inGroup(event, "community") && event.over > from && event.firstDay <= day + 3,
    );
    const body = covers(known, day + 3, "community")
      ? text.weekend(events.length, titlesOf(events))
      : text.weekendInGeneral;
    return { body, link: paths.events("community") };
  },

  trending(known, _day, at) {
    const { ranked, stories } = trendingOf(known.stories, at);
    const [top] = newsIsFresh(known, at) ? stories : [];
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
