// Some calendars give an event a new id when it is edited. Its old id is carried over here, when
// both lists are in hand, so that reminders and links find it again.
import * as z from "zod/mini";

import { groupBy } from "../lists/groupBy";
import { DAY_MS, type Day } from "../time/days";
import { dayAt } from "../time/zone";
import { type CityEvent, duplicateKey, idsOf, spanOf, titleKey } from "./event";
import { MAX_EVENTS } from "./occurrence";

const FORMER_IDS_KEPT = 10;
/** As long as a widget can go on showing an event. */
const UNLISTED_KEPT_MS = 8 * DAY_MS;

/** What is remembered of an event that has passed or left its calendar. */
export const unlistedSchema = z.object({
  ids: z.array(z.string()),
  title: z.string(),
  url: z.optional(z.string()),
  startAt: z.string(),
  day: z.number(),
  over: z.number(),
});
export type UnlistedEvent = z.infer<typeof unlistedSchema>;

export type CalendarEvents = { events: CityEvent[]; unlisted?: UnlistedEvent[] };

function toUnlisted(event: CityEvent, zone: string): UnlistedEvent {
  const { firstDay, over } = spanOf(event, zone);
  const { title, url, startAt } = event;
  return { ids: idsOf(event), title, url, startAt, day: firstDay, over };
}

type KeyOf = (event: UnlistedEvent) => string;

const linkKey = ({ title, url }: { title: string; url?: string }): string =>
  `${url} ${titleKey(title)}`;
const dayKey: KeyOf = ({ title, day }) => `${day} ${titleKey(title)}`;

/** Pairs each newcomer with the missing event that it replaces: by its start, link and then day. */
function matchAddedToMissing(
  added: CityEvent[],
  missing: UnlistedEvent[],
  listed: CityEvent[],
  zone: string,
): Map<CityEvent, UnlistedEvent> {
  const matches = new Map<CityEvent, UnlistedEvent>();
  if (added.length === 0 || missing.length === 0) return matches;

  function matchBy(
    keyOf: KeyOf,
    isSure?: (event: CityEvent, otherCandidates: number) => boolean,
  ): void {
    const taken = new Set(matches.values());
    const groups = groupBy(
      missing.filter((old) => !taken.has(old)),
      keyOf,
    );
    for (const event of added.filter((one) => !matches.has(one))) {
      const group = groups.get(keyOf(toUnlisted(event, zone))) ?? [];
      const old = isSure?.(event, group.length - 1) === false ? undefined : group.shift();
      if (old) matches.set(event, old);
    }
  }

  // The same title and start is the same event, even with a new id.
  matchBy(duplicateKey);
  // The dates of a series share their link, so it cannot tell one from another.
  const listedByLink = groupBy(listed, linkKey);
  const isAlone = (event: CityEvent): boolean => listedByLink.get(linkKey(event))?.length === 1;
  matchBy(
    linkKey,
    (event, otherCandidates) =>
      !!event.url && !event.recurring && otherCandidates === 0 && isAlone(event),
  );
  matchBy(dayKey);
  return matches;
}

/**
 * Adds their former ids to a calendar's new events, and returns those that it no longer lists. Only
 * days that both fetches cover (`isKnownDay`) are compared: on others, an event that appears or
 * disappears has not moved.
 */
export function carryOverIds(
  before: CalendarEvents,
  fetched: CityEvent[],
  { isKnownDay, now, zone }: { isKnownDay: (day: Day) => boolean; now: number; zone: string },
): Required<CalendarEvents> {
  // In order, so that a calendar which shuffles its events is not taken to have changed.
  const listed = [...fetched].sort((a, b) => (a.startAt + a.id < b.startAt + b.id ? -1 : 1));
  const listedIds = new Set(listed.map(({ id }) => id));
  const left = before.events.filter(({ id }) => !listedIds.has(id));
  const gone = [
    ...left.map((event) => toUnlisted(event, zone)),
    ...(before.unlisted ?? []).filter(({ ids }) => !listedIds.has(ids[0])),
  ];
  const knownIds = new Map(
    [...before.events.map(idsOf), ...(before.unlisted ?? []).map(({ ids }) => ids)].map((ids) => [
      ids[0],
      ids,
    ]),
  );

  const isComparable = ({ day, over }: UnlistedEvent): boolean =>
    over > now && isKnownDay(Math.max(day, dayAt(now, zone)));
  const added = listed.filter(
    (event) => !knownIds.has(event.id) && isComparable(toUnlisted(event, zone)),
  );
  const missing = gone.filter(isComparable);
  const matches = matchAddedToMissing(added, missing, listed, zone);
  const matched = new Set(matches.values());
  return {
    events: listed.map((event) => {
      const formerIds = (matches.get(event)?.ids ?? knownIds.get(event.id) ?? [])
        .filter((id) => !listedIds.has(id))
        .slice(0, FORMER_IDS_KEPT);
      return formerIds.length > 0 ? { ...event, formerIds } : event;
    }),
    unlisted: gone
      .filter((old) => !matched.has(old) && old.over > now - UNLISTED_KEPT_MS)
      .slice(0, MAX_EVENTS),
  };
}
