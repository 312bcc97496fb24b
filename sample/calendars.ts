import { escapeHtml } from "@/src/data/text/text";
import { DAY_MS, type Day, dayToIso, HOUR_MS, toIso, weekdayOf } from "@/src/data/time/days";
import { dayAt } from "@/src/data/time/zone";

import { reply, type Reply, ZONE } from "./reply";
import { type WeeklyEvent, MEETINGS } from "./schedule";

type Occurrence = WeeklyEvent & { id: number; day: Day };

const NOTICE = "This event is fictional.";

function occurrences(weekly: WeeklyEvent[], now: number, daysAhead: number): Occurrence[] {
  const today = dayAt(now, ZONE);
  return Array.from({ length: daysAhead + 1 }, (_, ahead) => today + ahead).flatMap((day) =>
    weekly.flatMap((one, place) =>
      one.weekday === weekdayOf(day) ? { ...one, day, id: day * 100 + place } : [],
    ),
  );
}

const compact = (wall: number): string => toIso(wall).replace(/[-:]/g, "").slice(0, 15);
const icalText = (text: string): string => text.replace(/[\\,;]/g, "\\$&");
const folded = (line: string): string => line.replace(/.{70}(?=.)/g, "$&\r\n ");

function icalTimes({ day, hours }: Occurrence): string[] {
  return ["DTSTART", "DTEND"].map((name, end) =>
    hours
      ? `${name};TZID=${ZONE}:${compact(day * DAY_MS + hours[end] * HOUR_MS)}`
      : `${name};VALUE=DATE:${compact((day + end) * DAY_MS).slice(0, 8)}`,
  );
}

export function icalFeed(name: string, weekly: WeeklyEvent[], base: string, now: number): Reply {
  const events = occurrences(weekly, now, 45).flatMap((event) => [
    "BEGIN:VEVENT",
    `UID:${name}-${event.id}@example.org`,
    `DTSTAMP:${compact(dayAt(now, ZONE) * DAY_MS)}Z`,
    ...icalTimes(event),
    `SUMMARY:${icalText(event.title)}`,
    `LOCATION:${icalText(event.place ?? "")}`,
    `DESCRIPTION:${icalText(event.about)}\\n\\n${NOTICE}`,
    `URL:${base}/events/${name}-${event.id}`,
    "END:VEVENT",
  ]);
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Sample City//Calendar//EN",
    `X-WR-TIMEZONE:${ZONE}`,
    ...events,
    "END:VCALENDAR",
    "",
  ];
  return reply("text/calendar", lines.map(folded).join("\r\n"));
}

function clock(hours: number): string {
  const minutes = String((hours % 1) * 60).padStart(2, "0");
  return `${Math.floor(hours) % 12 || 12}:${minutes} ${hours < 12 ? "AM" : "PM"}`;
}

/** As Granicus writes it: the time ends the title, and the description is escaped twice. */
export function granicusFeed(base: string, now: number): Reply {
  const items = occurrences(MEETINGS, now, 14).map(({ id, day, title, hours = [], about }) => {
    const [year, month, date] = dayToIso(day).split("-");
    const when = `${month}/${date}/${year} ${hours.map(clock).join(" - ")}`.trim();
    return `<item><title>${escapeHtml(title)} (${when})</title>
<link>${base}/Home/Components/Calendar/Event/${id}/</link>
<description>${escapeHtml(escapeHtml(`<p>${about}</p><p>${NOTICE}</p>`))}</description>
<guid isPermaLink="false">meeting-${id}</guid>
<pubDate>${new Date((day - 20) * DAY_MS).toUTCString()}</pubDate></item>`;
  });
  return reply(
    "application/rss+xml",
    `<?xml version="1.0" encoding="utf-8"?>
<rss version="2.0"><channel><title>Sample City meetings</title><link>${base}/events/all</link>
<description>Fictional public meetings</description>
${items.join("\n")}
</channel></rss>`,
  );
}
