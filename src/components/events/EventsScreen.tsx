import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { commonText } from "@/constants/strings/common";
import { eventText } from "@/constants/strings/events";
import Banner from "@/src/components/common/Banner";
import CardList from "@/src/components/common/CardList";
import EmptyState from "@/src/components/common/EmptyState";
import Heading from "@/src/components/common/Heading";
import ListCard from "@/src/components/common/ListCard";
import RefreshButton from "@/src/components/common/RefreshButton";
import Screen from "@/src/components/common/Screen";
import SegmentedControl from "@/src/components/common/SegmentedControl";
import {
  type EventGroup,
  hasEnded,
  type ListedEvent,
  type EventRange,
  RANGES,
} from "@/src/data/events/agenda";
import { placeOf } from "@/src/data/events/event";
import { withHostsOnly } from "@/src/data/events/linkedText";
import { hoursAsOf } from "@/src/data/events/when";
import { joinParts } from "@/src/data/text/text";
import type { Day } from "@/src/data/time/days";
import { weekdayAndLongDate } from "@/src/data/time/format";
import { useEvents } from "@/src/hooks/useEvents";
import { useTime } from "@/src/hooks/useTime";

const RANGE_OPTIONS = (Object.keys(RANGES) as EventRange[]).map((value) => ({
  value,
  label: eventText.ranges[value],
}));
const GROUP_OPTIONS: { value: EventGroup | undefined; label: string }[] = [
  { value: undefined, label: commonText.all },
  { value: "government", label: eventText.sources.government },
  { value: "community", label: eventText.sources.community },
];

/** The filters live in the route's params, so that a link can set them. */
type Filters = { source?: string; range?: string };

const EventCard = ({ event, day }: { event: ListedEvent; day: Day }): ReactElement => {
  const navigation = useNavigation();
  const { now, clock } = useTime();
  const ended = hasEnded(event, now, clock.zone);
  const accent = event.source === "government" ? "meetings" : "events";
  const sources = event.sources.map((source) => eventText.sources[source]).join(", ");
  return (
    <ListCard
      title={event.title}
      subtitle={hoursAsOf(event, day, now, clock)}
      tone={ended ? "soft" : accent}
      detail={joinParts([sources, withHostsOnly(placeOf(event))])}
      onPress={() => navigation.navigate("Event", { id: event.id })}
    />
  );
};

const EventsScreen = ({ route }: StaticScreenProps<Filters | undefined>): ReactElement => {
  const navigation = useNavigation();
  const range = RANGE_OPTIONS.find(({ value }) => value === route.params?.range)?.value ?? "week";
  const group = GROUP_OPTIONS.find(({ value }) => value === route.params?.source)?.value;
  const filter = (change: Filters): void =>
    navigation.navigate("Tabs", { screen: "Events", params: { ...route.params, ...change } });

  const { days, isComplete, isLoading, notUpdated, neverLoaded, refresh } = useEvents(range, group);
  const rows = days.flatMap(({ day, events }) =>
    [undefined, ...events].map((event) => ({ day, event })),
  );
  const failure = joinParts(
    [
      neverLoaded.length > 0 && eventText.neverLoaded(neverLoaded),
      notUpdated.length > 0 && eventText.notUpdated(notUpdated),
    ],
    "\n",
  );
  const showsEvents = rows.length > 0 || isComplete;

  const header = (
    <>
      <SegmentedControl
        label={eventText.when}
        // Only a widget that shows events beyond this week leads to Upcoming.
        options={RANGE_OPTIONS.filter(({ value }) => value !== "upcoming" || value === range)}
        value={range}
        onChange={(value) => filter({ range: value })}
      />
      <SegmentedControl
        label={eventText.source}
        options={GROUP_OPTIONS}
        value={group}
        onChange={(source) => filter({ source })}
      />
      {rows.length === 0 && (
        <EmptyState
          waiting={isLoading}
          message={isComplete ? eventText.none : eventText.notLoaded}
          onPress={isComplete ? undefined : refresh.refresh}
        />
      )}
    </>
  );
  return (
    <Screen
      noScrollView
      title={commonText.tabs.Events}
      actions={<RefreshButton refresh={refresh} />}
      banner={failure !== "" && showsEvents && <Banner message={failure} />}
    >
      <CardList
        header={header}
        refresh={refresh}
        scrollResetKey={`${range} ${group}`}
        data={rows}
        keyExtractor={({ day, event }) => `${day} ${event?.id}`}
        getItemType={({ event }) => (event ? "event" : "day")}
        renderItem={({ item: { day, event } }) =>
          event ? (
            <EventCard event={event} day={day} />
          ) : (
            <Heading>{weekdayAndLongDate(day)}</Heading>
          )
        }
      />
    </Screen>
  );
};

export default EventsScreen;
