import { eventText, eventWidgetText } from "@/constants/strings/events";
import { widgetText } from "@/constants/strings/widgets";
import { overlapsDays } from "@/src/data/events/agenda";
import { appLink, paths } from "@/src/data/links/appLinks";
import type { Day } from "@/src/data/time/days";
import { shortDate, zoneLabel } from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";

import type { EventsData } from "../../data";
import type { Layout } from "../design";
import { joinSentences } from "../face";
import { type Header, listLayout, TARGET_HEIGHT } from "../list";
import {
  expiredDesign,
  EXPIRES_AFTER_MS,
  type FaceInputs,
  headingOf,
  HOME_LINKS,
  messageDesign,
  STALE_AFTER_MS,
  staleNote,
  type Widget,
} from "../states";
import { agendaBody, type AgendaLine } from "./agendaRows";
import { chooseEvents, rowEndings, WEEK_DAYS } from "./chooseEvents";
import { spokenWhen, whenOf } from "./eventWords";

type Kind = "events" | "meetings";

const GROUPS = { events: "community", meetings: "government" } as const;
/** An iPhone's widget has three rows at most, and `design` chooses one event more. */
const MOST_CHOSEN_ON_IOS = 4;

/** Nothing unless every calendar concerned is known up to `last`. */
function countUpTo(
  last: Day,
  today: Day,
  data: EventsData,
  inputs: FaceInputs,
): number | undefined {
  const { now, clock } = inputs;
  // A calendar that was fetched while the phone's clock was ahead says nothing about today.
  if (data.coveredDay < last || dayAt(data.fetchedAt, clock.zone) > today) return undefined;
  let count = 0;
  for (const event of data.events) {
    if (event.firstDay > last) break;
    if (event.over > now && overlapsDays(event, today, last)) count++;
  }
  return count;
}

/** Today's count for Events, the week's for Meetings. Android redraws late, so it names a date. */
function countOf(
  kind: Kind,
  data: EventsData,
  today: Day,
  inputs: FaceInputs,
): string[] | undefined {
  const { box } = inputs;
  const last = kind === "events" && box.redrawsOnTime ? today : today + WEEK_DAYS - 1;
  const count = countUpTo(last, today, data, inputs);
  if (!count) return undefined;
  if (!box.redrawsOnTime) return [eventWidgetText.by(count, shortDate(last))];
  return [kind === "events" ? eventWidgetText.today(count) : eventWidgetText.thisWeek(count)];
}

/** A list that holds all these rows. A small face with one row opens that event. */
function linkFor(kind: Kind, shown: AgendaLine[], today: Day, { box }: FaceInputs): string {
  if (box.size === "small" && shown.length === 1) return shown[0].link;
  const isThisWeek = shown.every(({ when }) => when.day < today + WEEK_DAYS);
  return isThisWeek ? HOME_LINKS[kind] : appLink(paths.upcomingEvents(GROUPS[kind]));
}

function agendaLayout(
  kind: Kind,
  header: Header,
  lines: AgendaLine[],
  today: Day,
  inputs: FaceInputs,
): Layout {
  return (area) => {
    let link = HOME_LINKS[kind];
    const root = listLayout(header, (rest) => {
      const body = agendaBody(lines, { today, tone: header.heading.tone }, rest);
      if (body) link = linkFor(kind, body.shown, today, inputs);
      return body?.node;
    })(area);
    if (!root) return undefined;
    const [top, body] = root.children;
    return { ...root, link, children: [header.link ? { ...top, link } : top, body] };
  };
}

export const eventsWidget = (kind: Kind): Widget<EventsData> => ({
  hasTintedFaces: false,

  expiresAt: ({ fetchedAt, hasCalendars }) =>
    hasCalendars ? fetchedAt + EXPIRES_AFTER_MS : Infinity,

  changeTimes({ events, fetchedAt, oldestAt }, from) {
    const staleAt = oldestAt + STALE_AFTER_MS;
    // Once it is stale the face has no "Now" and no count, so it changes only when a row ends.
    const endings = rowEndings(events, from, fetchedAt + EXPIRES_AFTER_MS, MOST_CHOSEN_ON_IOS);
    const startsAndEnds = events.flatMap(({ start, over }) => [start, over]);
    return [staleAt, ...startsAndEnds.filter((time) => time < staleAt), ...endings];
  },

  requiredChangeTimes: ({ oldestAt }) => [oldestAt + STALE_AFTER_MS],

  design(data, inputs) {
    if (!data.hasCalendars) return messageDesign(kind, eventWidgetText.noCalendar, inputs);
    const { now, until, clock, box } = inputs;
    const today = dayAt(now, clock.zone);
    const stale = staleNote(data.oldestAt, inputs);
    // "Now" and the count change so often that a timeline has room for only a day of them.
    const isLive = !stale && until === undefined;
    const options = { saysNow: isLive && box.redrawsOnTime, givesTimes: true };
    const isEmptyWeek = countUpTo(today + WEEK_DAYS - 1, today, data, inputs) === 0;
    const none = eventWidgetText.noneThisWeek[kind];

    // A face that is shown for hours leaves out the events that end during that time.
    const lastShownAt = until === undefined ? now : until - 1;
    // One more than can fit, which tells the layout that there is more to show.
    const chosen = chooseEvents(data.events, lastShownAt, Math.floor(box.height / TARGET_HEIGHT));
    if (chosen.length === 0) {
      if (isEmptyWeek) return messageDesign(kind, none, inputs, stale);
      return expiredDesign(kind, data.oldestAt, inputs);
    }
    const lines = chosen.map((event): AgendaLine => {
      const when = whenOf(event, today, inputs, options);
      // Away from the city, the row's own time is the one that names the zone.
      const isTimeInTitle = event.titleHoldsTime && !zoneLabel(event.start, clock);
      const whenUnderTitle = isTimeInTitle
        ? whenOf(event, today, inputs, { ...options, givesTimes: false })
        : when;
      const school = event.isSchool && eventText.sources.school;
      const label = joinSentences([event.title, spokenWhen(whenUnderTitle), school, event.place]);
      return { event, when, whenUnderTitle, label, link: appLink(paths.event(event.id)) };
    });
    const label = widgetText.names[kind];
    const link = HOME_LINKS[kind];
    const count = isLive ? countOf(kind, data, today, inputs) : undefined;
    // Small Meetings gives the count a line of its own if it does not fit beside the heading.
    const keepsCount = kind === "meetings" && box.size === "small";
    const header: Header = {
      heading: headingOf(kind, inputs),
      ...(box.size === "medium" && { link, name: label }),
      notices: [isEmptyWeek ? [none] : undefined, stale, keepsCount ? count : undefined],
      caption: keepsCount ? undefined : count,
    };
    return { link, label, layout: agendaLayout(kind, header, lines, today, inputs) };
  },
});
