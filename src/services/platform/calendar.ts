import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import { eventText } from "@/constants/strings/events";
import type { ListedEvent } from "@/src/data/events/agenda";
import { plainDetails } from "@/src/data/events/event";
import { joinParts } from "@/src/data/text/text";
import { startOfDay } from "@/src/data/time/zone";

import { readClock } from "../app/environment";
import { showToast } from "../app/toast";

/** Opens the system's own form, which needs no permission except on iOS 16. */
export async function addToCalendar(event: ListedEvent): Promise<void> {
  const { title, allDay, url } = event;
  const { location, description } = plainDetails(event);
  const { zone, phoneZone } = readClock();
  const isIos = Platform.OS === "ios";
  // The form takes an all-day event's dates on the phone's clock. iOS includes the end's day.
  const start = allDay ? startOfDay(event.firstDay, phoneZone) : event.start;
  const end = allDay ? startOfDay(event.lastDay + 1, phoneZone) - (isIos ? 1000 : 0) : event.over;
  try {
    const mustAsk = isIos && parseInt(String(Platform.Version), 10) < 17;
    if (mustAsk && !(await requestCalendarPermissionsAsync()).granted) {
      return showToast(eventText.calendarDenied);
    }
    await createEventInCalendarAsync({
      title,
      allDay,
      location,
      notes: joinParts([description, url], "\n\n"),
      startDate: new Date(start),
      endDate: new Date(end),
      ...(allDay ? {} : { timeZone: zone }),
    });
  } catch {
    showToast(eventText.noCalendar);
  }
}
