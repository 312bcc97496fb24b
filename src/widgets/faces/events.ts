import { widgetText } from "@/constants/strings/widgets";
import type { Tone } from "@/constants/theme";
import { overlapsDays } from "@/src/data/events/agenda";
import { appLink, paths } from "@/src/data/links/appLinks";
import { joinParts } from "@/src/data/text/text";
import type { Day } from "@/src/data/time/days";
import {
  dayOfMonth,
  shortDate,
  shortWeekday,
  spokenDate,
  weekdayAndDate,
} from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";

import type { EventsData, WidgetEvent } from "../data";
import { cardLayout, listLayout, rowLimit, spread } from "./card";
import { inWidgetOrder, plainWhen, type When, whenOf } from "./eventWords";
import { BAR_WIDTH, column, heightOf, row, SPACER, type StackNode } from "./face";
import {
  expiredDesign,
  EXPIRES_AFTER_MS,
  HEADINGS,
  HOME_LINKS,
  LONG_HEADINGS,
  messageDesign,
  type Scene,
  sentence,
  STALE_AFTER_MS,
  staleNote,
  type Widget,
} from "./states";
import {
  cuttable,
  DETAIL,
  figure,
  fits,
  type Font,
  type Layout,
  oneLine,
  type Room,
  ROW_TITLE,
  whole,
  widthOfNode,
} from "./typography";

const DATE_WIDTH = 72;
const MOST_ROWS = 5;
const LEAST_GAP = 3;

type Kind = "events" | "meetings";
type Line = { event: WidgetEvent; when: When; label: string };

const linkTo = ({ id }: WidgetEvent): string => appLink(paths.event(id));

function lineOf(event: WidgetEvent, today: Day, scene: Scene): Line {
  const when = whenOf(event, today, scene);
  return { event, when, label: sentence([event.title, plainWhen(when)[0], event.place]) };
}

/** The time is the point of a row, so it is the place that gives way. */
function detailOf({ event, when }: Line, tone: Tone, room: Room, width: number): StackNode {
  const lead = when.lead
    ? whole([when.lead], { ...DETAIL, weight: "semibold", tone }, room)
    : undefined;
  const left = width - (lead ? widthOfNode(lead) + 3 : 0);
  const prefix = lead ? "· " : "";
  const times = when.wordings.map((wording) => prefix + wording);
  const time = lead ? oneLine(times, DETAIL, room, left) : whole(times, DETAIL, room, left);
  const spare = left - (time ? widthOfNode(time) : 0);
  const placed =
    event.place && spare > 40 + 4 * room.step
      ? cuttable(
          time ? joinParts([time.text, event.place]) : prefix + event.place,
          DETAIL,
          room,
          left,
          1,
        )
      : time;
  return row([lead, column([placed], { grow: true })], { gap: 3 });
}

function eventRows(lines: Line[], tone: Tone, room: Room): StackNode | undefined {
  const width = room.width - BAR_WIDTH - 6;
  const texts: StackNode[] = [];
  let spare = room.height + LEAST_GAP;
  for (const line of lines.slice(0, rowLimit(3, room))) {
    const title = cuttable(line.event.title, ROW_TITLE, room, width, 1);
    const text = column([title, detailOf(line, tone, room, width)], { grow: true, gap: 1 });
    if (heightOf(text) + LEAST_GAP > spare && (texts.length > 0 || !room.last)) break;
    spare -= heightOf(text) + LEAST_GAP;
    texts.push(text);
  }
  if (texts.length === 0) return undefined;
  const rows = texts.map((text, index) => {
    const { event, label } = lines[index];
    const longer = cuttable(event.title, ROW_TITLE, room, width, 2);
    const cost = heightOf(longer) - heightOf(text.children[0]);
    if (cost <= spare) {
      spare -= cost;
      text.children[0] = longer;
    }
    const bar = { is: "bar", height: heightOf(text), tone } as const;
    return row([bar, text], { gap: 6, link: linkTo(event), label });
  });
  return spread(rows, room, { grow: true });
}

/** The date at the left, while it leaves the rows enough width, and the rows. */
const agendaBody =
  (day: Day, count: string | undefined, lines: Line[], tone: Tone): Layout =>
  (room) => {
    const width = DATE_WIDTH + 5 * room.step;
    const weekday: Font = { ...ROW_TITLE, style: "caption" };
    const date = column(
      [
        whole([shortWeekday(day)], weekday, room),
        figure(`${dayOfMonth(day)}`, room.height > 85 ? 40 : 26, "light", "ink"),
        SPACER,
        count ? whole([count], DETAIL, room, width) : undefined,
      ],
      { width, height: room.height, label: sentence([spokenDate(day), count]) },
    );
    const dated = room.width - width >= 170 + 12 * room.step && fits(date, room);
    const rows = eventRows(lines, tone, dated ? { ...room, width: room.width - width - 2 } : room);
    return rows && row([dated && date, rows], { gap: 2 });
  };

/** Counts are given only when every calendar concerned covers the days counted. */
function countsOf(
  kind: Kind,
  { coveredDay }: EventsData,
  coming: WidgetEvent[],
  day: Day,
  today: Day,
  redrawsOnTime: boolean,
): { small?: string; medium?: string } {
  const during = (first: Day, last: Day): number =>
    coming.reduce((count, event) => count + (overlapsDays(event, first, last) ? 1 : 0), 0);
  if (kind === "meetings") {
    if (coveredDay < today + 6) return {};
    const count = during(today, today + 6);
    const text = redrawsOnTime
      ? widgetText.thisWeek(count)
      : widgetText.by(count, shortDate(today + 6));
    return { small: text, medium: text };
  }
  if (coveredDay < day) return {};
  const count = during(day, day);
  const more = redrawsOnTime ? widgetText.moreToday : widgetText.moreThatDay;
  return {
    small: count > 1 && overlapsDays(coming[0], day, day) ? more(count - 1) : undefined,
    medium: (redrawsOnTime ? widgetText.today : widgetText.thatDay)(count),
  };
}

export const eventsWidget = (kind: Kind): Widget<EventsData> => ({
  expiresAt: ({ fetchedAt, hasCalendars }) =>
    hasCalendars ? fetchedAt + EXPIRES_AFTER_MS : Infinity,

  moments: ({ events, fetchedAt, oldestAt }, from) => [
    oldestAt + STALE_AFTER_MS,
    ...events
      .filter(({ start, over }) => over >= from && start < fetchedAt + EXPIRES_AFTER_MS)
      .flatMap(({ start, over }) => [start, over]),
  ],

  design(data, scene) {
    if (!data.hasCalendars) return messageDesign(kind, widgetText.noCalendar);
    const { now, clock, box } = scene;
    const today = dayAt(now, clock.zone);
    const stale = staleNote(data.oldestAt, scene);
    const unfinished = data.events.filter(({ over }) => over > now);
    const [next] = unfinished;

    if (data.coveredDay >= today + 6 && !(next?.firstDay <= today + 6)) {
      const notes = next
        ? [[widgetText.next(weekdayAndDate(next.firstDay))], { cut: next.title }]
        : [];
      return messageDesign(kind, widgetText.noneThisWeek[kind], { notes, stale });
    }
    if (!next) return expiredDesign(kind, data.oldestAt, scene);

    const coming = inWidgetOrder(unfinished, today);
    const lines = coming
      .slice(0, box.size === "small" ? 1 : box.height > 170 ? MOST_ROWS : 3)
      .map((event) => lineOf(event, today, scene));
    const [first] = lines;
    // "Today" cannot be trusted where redrawing can be late, so there the date is the first row's.
    const day = box.redrawsOnTime ? today : Math.max(today, first.event.firstDay);
    const counts = countsOf(kind, data, coming, day, today, box.redrawsOnTime);
    const name = widgetText.names[kind];

    if (box.size === "small") {
      const { title, place } = first.event;
      const notes = counts.small ? [[counts.small]] : [];
      const when = plainWhen(first.when);
      return {
        link: linkTo(first.event),
        label: sentence([name, first.label, counts.small, stale?.[0]]),
        layout: cardLayout({ heading: HEADINGS[kind], when, title, place, notes, stale }),
      };
    }
    const about = { link: HOME_LINKS[kind], label: sentence([name, counts.medium, stale?.[0]]) };
    const heading = (stale ? HEADINGS : LONG_HEADINGS)[kind];
    const body = agendaBody(day, counts.medium, lines, kind);
    return { ...about, layout: listLayout({ ...about, heading, stale }, body) };
  },
});
