import type { ReactElement } from "react";

import { eventText } from "@/constants/strings/events";
import ToggleRow from "@/src/components/common/ToggleRow";
import OnTimeBanner from "@/src/components/notifications/OnTimeBanner";
import { hasEnded, type ListedEvent } from "@/src/data/events/agenda";
import { formatTime, relativeDayName, weekdayAndDate } from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";
import { type EventReminder, useReminder } from "@/src/hooks/useEvents";
import { type Time, useTime } from "@/src/hooks/useTime";

const TEXT_BY_STATUS = {
  on: eventText.reminderOn,
  off: eventText.reminderOff,
  elapsed: eventText.reminderElapsed,
};

/** "tomorrow at 4:00 PM", on the city's clock like the event's own time. */
function reminderTimeText(at: number, event: ListedEvent, { now, clock }: Time): string {
  // An all-day event's reminder fires in the morning of the phone's zone, not the city's.
  const zone = event.allDay ? clock.phoneZone : clock.zone;
  const time = formatTime(at, { ...clock, zone });
  if (at === event.start) return eventText.atStart(time);
  const day = dayAt(at, zone);
  const near = relativeDayName(day, dayAt(now, zone))?.toLowerCase();
  return eventText.onDayAt(near ?? eventText.onDate(weekdayAndDate(day)), time);
}

function statusText({ state, isRefused }: EventReminder, event: ListedEvent, time: Time): string {
  switch (state.status) {
    case "cancelled":
      return eventText.cancelled;
    case "tooLate":
      if (hasEnded(event, time.now, time.clock.zone)) return eventText.over;
      return event.allDay ? eventText.allDayTooLate : eventText.started;
    default:
      if (isRefused) return eventText.reminderRefused;
      return TEXT_BY_STATUS[state.status](reminderTimeText(state.at, event, time));
  }
}

const RemindMe = ({ event }: { event: ListedEvent }): ReactElement => {
  const reminder = useReminder(event);
  const time = useTime();
  const { status } = reminder.state;
  return (
    <>
      <ToggleRow
        label={eventText.remindMe}
        details={[statusText(reminder, event, time)]}
        value={status === "on"}
        disabled={status === "cancelled" || status === "tooLate"}
        onChange={reminder.set}
      />
      {status === "on" && <OnTimeBanner />}
    </>
  );
};

export default RemindMe;
