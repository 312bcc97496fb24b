import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { eventText } from "@/constants/strings/events";
import { GAP } from "@/constants/theme";
import ActionRow from "@/src/components/common/ActionRow";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import EmptyState from "@/src/components/common/EmptyState";
import Screen from "@/src/components/common/Screen";
import PermissionBanner from "@/src/components/notifications/PermissionBanner";
import type { ListedEvent } from "@/src/data/events/agenda";
import { descriptionOf, placeOf } from "@/src/data/events/event";
import { fullWhen } from "@/src/data/events/when";
import { joinParts } from "@/src/data/text/text";
import { useEvent } from "@/src/hooks/useEvents";
import { useTime } from "@/src/hooks/useTime";
import { openLink } from "@/src/services/links/externalLinks";
import { addToCalendar } from "@/src/services/platform/calendar";

import LinkedFact from "./LinkedFact";
import RemindMe from "./RemindMe";

const EventDetail = ({ event }: { event: ListedEvent }): ReactElement => {
  const { now, clock } = useTime();
  const { url } = event;
  const sources = event.calendars.map(({ source, name }) => {
    const kind = eventText.sources[source];
    return joinParts([kind, name !== kind && name]);
  });
  return (
    <Screen withBackHeader banner={<PermissionBanner />}>
      <AppText kind="title" role="heading">
        {event.title}
      </AppText>
      <Card style={styles.facts}>
        <LinkedFact name={eventText.when} value={{ text: fullWhen(event, now, clock) }} />
        <LinkedFact name={eventText.where} value={placeOf(event)} />
        <LinkedFact name={eventText.source} value={{ text: sources.join("\n") }} />
      </Card>
      <RemindMe event={event} />
      <ActionRow
        label={eventText.addToCalendar}
        icon="calendarAdd"
        onPress={() => addToCalendar(event)}
      />
      {url && <ActionRow label={eventText.website} icon="external" onPress={() => openLink(url)} />}
      {event.description !== "" && (
        <Card>
          <LinkedFact name={eventText.details} value={descriptionOf(event)} />
        </Card>
      )}
    </Screen>
  );
};

const EventScreen = ({ route }: StaticScreenProps<{ id: string }>): ReactElement => {
  const navigation = useNavigation();
  const lookup = useEvent(route.params.id);
  if (lookup.status === "found") return <EventDetail event={lookup.event} />;
  return (
    <Screen withBackHeader>
      {lookup.status === "failed" ? (
        <EmptyState message={eventText.notLoaded} onPress={lookup.refresh.refresh} />
      ) : (
        <EmptyState
          waiting={lookup.status === "loading"}
          message={eventText.unavailable}
          action={eventText.seeEvents}
          onPress={() => navigation.navigate("Tabs", { screen: "Events" }, { pop: true })}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ facts: { gap: GAP } });

export default EventScreen;
