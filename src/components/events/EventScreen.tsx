import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { eventText } from "@/constants/strings/events";
import ActionRow from "@/src/components/common/ActionRow";
import AppText from "@/src/components/common/AppText";
import Empty from "@/src/components/common/Empty";
import Facts from "@/src/components/common/Facts";
import Screen from "@/src/components/common/Screen";
import ToggleRow from "@/src/components/common/ToggleRow";
import PermissionBanner from "@/src/components/notifications/PermissionBanner";
import type { ListedEvent } from "@/src/data/events/agenda";
import { reminderTime } from "@/src/data/events/reminders";
import { fullWhen } from "@/src/data/events/when";
import { joinParts } from "@/src/data/text/text";
import { formatMoment } from "@/src/data/time/format";
import { useEvents } from "@/src/hooks/useEvents";
import { useRefresh } from "@/src/hooks/useRefresh";
import { useStored } from "@/src/hooks/useStored";
import { useTime } from "@/src/hooks/useTime";
import { setReminder } from "@/src/services/notifications/notificationSettings";
import { openLink } from "@/src/services/links/externalLinks";
import { addToCalendar } from "@/src/services/platform/calendar";
import { remindersSlot } from "@/src/storage/personal";

const RemindMe = ({ event }: { event: ListedEvent }): ReactElement => {
  const { now, clock } = useTime();
  const reminder = useStored(remindersSlot)?.find(({ eventId }) => event.ids.includes(eventId));
  const possible = reminderTime(event, now, clock.phoneZone);
  const time = reminder ? Date.parse(reminder.notifyAt) : possible;
  let detail =
    event.over <= now ? eventText.over : event.allDay ? eventText.allDayTooLate : eventText.started;
  if (possible && time) {
    const when = formatMoment(time, now, { ...clock, zone: clock.phoneZone });
    detail = time === event.start ? eventText.remindsAtStart : eventText.remindsAt(when);
  }
  return (
    <ToggleRow
      label={eventText.remindMe}
      details={[detail]}
      value={!!reminder}
      disabled={!possible}
      onChange={(on) => setReminder(event, on)}
    />
  );
};

const EventScreen = ({ route }: StaticScreenProps<{ id: string }>): ReactElement => {
  const navigation = useNavigation();
  const saved = useEvents();
  const { waiting, failed } = useRefresh("events");
  const { clock } = useTime();
  const event = saved?.events.find(({ ids }) => ids.includes(route.params.id));
  if (!event) {
    return (
      <Screen back>
        <Empty
          waiting={!saved || waiting}
          message={failed.length > 0 ? eventText.notLoaded : eventText.unavailable}
          action={eventText.seeEvents}
          onPress={() => navigation.navigate("Tabs", { screen: "Events" }, { pop: true })}
        />
      </Screen>
    );
  }
  const { url } = event;
  return (
    <Screen back>
      <AppText kind="title" role="heading">
        {event.title}
      </AppText>
      <Facts
        facts={[
          [eventText.when, fullWhen(event, clock)],
          [eventText.where, event.location],
          [
            eventText.source,
            joinParts([
              ...event.sources.map((source) => eventText.sources[source]),
              event.calendarName,
            ]),
          ],
          [eventText.details, event.description],
        ]}
      />
      <PermissionBanner />
      <RemindMe event={event} />
      <ActionRow
        label={eventText.addToCalendar}
        icon="calendarAdd"
        onPress={() => addToCalendar(event)}
      />
      {url && <ActionRow label={eventText.website} icon="external" onPress={() => openLink(url)} />}
    </Screen>
  );
};

export default EventScreen;
