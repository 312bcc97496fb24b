import { cueText } from "@/constants/strings/listening";

import { DAY_MS } from "../time/days";
import { longDate, longWeekday } from "../time/format";
import { dayAt } from "../time/zone";
import type { QueuedStory } from "./playbackPosition";

/** Past this, a weekday's name could mean either of two days. */
const WEEKDAY_FOR_DAYS = 6;

const yearOf = (time: number): number => new Date(time).getUTCFullYear();

/** What is said before a story that follows another by itself. Days are the city's. */
export function nextCue({ publishedAt }: QueuedStory, now: number, zone: string): string {
  if (publishedAt === undefined) return cueText.next;
  const day = dayAt(Date.parse(publishedAt), zone);
  const today = dayAt(now, zone);
  if (day >= today) return cueText.next;
  if (today - day <= WEEKDAY_FOR_DAYS) return cueText.nextFrom(longWeekday(day));
  return cueText.nextFrom(longDate(day).replace(`, ${yearOf(today * DAY_MS)}`, ""));
}
