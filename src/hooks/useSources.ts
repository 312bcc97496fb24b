import { useState } from "react";

import { type CalendarState, type ListedEvent, mergeCalendars } from "@/src/data/events/agenda";
import { type Outlook, outlookOf } from "@/src/data/weather/outlook";
import { city, refresher } from "@/src/services/environment";
import type { SourceStatus } from "@/src/services/refresh/refresher";
import type { Topic } from "@/src/services/refresh/sources";
import { refreshAll } from "@/src/services/sync";
import { calendarSlot, newsSlot, type SavedNews, weatherSlot } from "@/src/storage/sources";

import { useAllStored, useObserved, useStored } from "./useStored";

const NEWS = newsSlot(city);
const WEATHER = weatherSlot(city);
const CALENDARS = city.calendars.map(calendarSlot);

export type Refresh = {
  /** A source has yet to answer, or is being asked again. */
  waiting: boolean;
  /** The resident asked for this refresh, so a spinner is due. */
  pulled: boolean;
  failed: SourceStatus[];
  refresh: () => void;
};

export function useRefresh(topic: Topic): Refresh {
  const statuses = useObserved(refresher.status).filter(({ source }) => source.topic === topic);
  const [asked, setAsked] = useState(0);
  const running = statuses.some((status) => status.running);
  return {
    waiting: running || statuses.some(({ tried }) => !tried),
    pulled: asked > 0 && running,
    failed: statuses.filter(({ failure }) => failure),
    refresh() {
      setAsked((count) => count + 1);
      void refreshAll([topic]).then(() => setAsked((count) => count - 1));
    },
  };
}

export const useNews = (): SavedNews | undefined => useStored(NEWS);

/** `undefined` until storage has been read, and `null` when no forecast is saved. */
export function useOutlook(): Outlook | null | undefined {
  const snapshot = useStored(WEATHER);
  return snapshot && outlookOf(snapshot, city.timeZone);
}

export function useEvents(): { calendars: CalendarState[]; events: ListedEvent[] } | undefined {
  const saved = useAllStored(CALENDARS);
  if (!saved) return undefined;
  const calendars = city.calendars.map((calendar, index) => ({ calendar, saved: saved[index] }));
  return { calendars, events: mergeCalendars(calendars, city.timeZone) };
}
