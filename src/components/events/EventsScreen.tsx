import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { commonText } from "@/constants/strings/common";
import { eventText } from "@/constants/strings/events";
import Banner from "@/src/components/common/Banner";
import CardList from "@/src/components/common/CardList";
import Choices from "@/src/components/common/Choices";
import Empty from "@/src/components/common/Empty";
import Heading from "@/src/components/common/Heading";
import IconButton from "@/src/components/common/IconButton";
import ListCard from "@/src/components/common/ListCard";
import Screen from "@/src/components/common/Screen";
import {
  calendarsOf,
  type EventGroup,
  groupByDay,
  inGroup,
  lastCoveredDay,
  type Range,
  RANGES,
} from "@/src/data/events/agenda";
import { hoursOn } from "@/src/data/events/when";
import { joinParts } from "@/src/data/text/text";
import { spokenDate } from "@/src/data/time/format";
import { useEvents } from "@/src/hooks/useEvents";
import { useRefresh } from "@/src/hooks/useRefresh";
import { useTime } from "@/src/hooks/useTime";

const RANGE_OPTIONS = (Object.keys(RANGES) as Range[]).map((value) => ({
  value,
  label: eventText.ranges[value],
}));
const GROUP_OPTIONS: { value: EventGroup | undefined; label: string }[] = [
  { value: undefined, label: commonText.all },
  { value: "government", label: eventText.sources.government },
  { value: "community", label: eventText.sources.community },
];

const EventsScreen = ({
  route,
}: StaticScreenProps<{ source?: string } | undefined>): ReactElement => {
  const navigation = useNavigation();
  const [range, setRange] = useState<Range>("week");
  const group = GROUP_OPTIONS.find(({ value }) => value === route.params?.source)?.value;
  const saved = useEvents();
  const refresh = useRefresh("events");
  const { today, clock } = useTime();

  const calendars = calendarsOf(saved?.calendars ?? [], group);
  const failed = refresh.failed
    .map(({ source }) => source.name)
    .filter((name) => calendars.some(({ calendar }) => calendar.name === name));
  const covered = lastCoveredDay(calendars, clock.zone) >= today + RANGES[range][1];
  const matching = saved?.events.filter((event) => inGroup(event, group)) ?? [];
  const rows = groupByDay(matching, today, range).flatMap(({ day, events }) =>
    [undefined, ...events].map((event) => ({ day, event })),
  );

  const header = (
    <>
      <Choices label={eventText.when} options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <Choices
        label={eventText.source}
        options={GROUP_OPTIONS}
        value={group}
        onChange={(source) => navigation.navigate("Tabs", { screen: "Events", params: { source } })}
      />
      {failed.length > 0 && (rows.length > 0 || covered) && (
        <Banner message={eventText.failed(failed)} />
      )}
      {rows.length === 0 && (
        <Empty
          waiting={!saved || (!covered && refresh.waiting)}
          message={covered ? eventText.none : eventText.notLoaded}
          onPress={covered ? undefined : refresh.refresh}
        />
      )}
    </>
  );
  const actions = (
    <IconButton name="refresh" label={commonText.refresh} onPress={refresh.refresh} />
  );
  return (
    <Screen bare title={commonText.tabs.Events} actions={actions}>
      <CardList
        header={header}
        refresh={refresh}
        data={rows}
        keyExtractor={({ day, event }) => `${day} ${event?.id}`}
        getItemType={({ event }) => (event ? "event" : "day")}
        renderItem={({ item: { day, event } }) =>
          event ? (
            <ListCard
              title={event.title}
              lead={hoursOn(event, day, clock)}
              tone={event.source === "government" ? "meetings" : "events"}
              detail={joinParts([eventText.sources[event.source], event.location])}
              onPress={() => navigation.navigate("Event", { id: event.id })}
            />
          ) : (
            <Heading>{spokenDate(day)}</Heading>
          )
        }
      />
    </Screen>
  );
};

export default EventsScreen;
