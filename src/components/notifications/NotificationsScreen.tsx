import type { ReactElement } from "react";

import { notificationText } from "@/constants/strings/notifications";
import { timeText } from "@/constants/strings/time";
import AppText from "@/src/components/common/AppText";
import FactsCard from "@/src/components/common/FactsCard";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import ToggleRow from "@/src/components/common/ToggleRow";
import { SCHEDULE } from "@/src/data/notifications/plannedNotification";
import { NOTIFICATION_TYPES, type NotificationType } from "@/src/data/settings/settings";
import { joinParts } from "@/src/data/text/text";
import { HOUR_MS } from "@/src/data/time/days";
import { formatMoment, formatTime } from "@/src/data/time/format";
import {
  setNotification,
  useAlertForecast,
  usePlannedNotifications,
} from "@/src/hooks/useNotifications";
import { useSettings } from "@/src/hooks/useSettings";
import { useTime } from "@/src/hooks/useTime";
import { scheduler } from "@/src/services/notifications/scheduler";

import OnTimeBanner from "./OnTimeBanner";
import PermissionBanner from "./PermissionBanner";

const WHY_NO_ALERT = {
  dry: notificationText.noneDue,
  loading: notificationText.checkingForecast,
  missing: notificationText.noForecast,
  // A wet forecast needs no explanation: its alert is about to be scheduled.
  wet: undefined,
};

const NotificationsScreen = (): ReactElement => {
  const { notif } = useSettings();
  const { now, clock } = useTime();
  const alertForecast = useAlertForecast();
  const planned = usePlannedNotifications();
  const onPhone = (time: number): string =>
    formatMoment(time, now, { ...clock, zone: clock.phoneZone });

  function detailsOf(type: NotificationType): string[] {
    if (type === "breaking") return [notificationText.about[type]];
    const { hour, weekday } = SCHEDULE[type];
    const time = formatTime(hour * HOUR_MS, { ...clock, zone: "UTC", phoneZone: "UTC" });
    const when =
      weekday === undefined
        ? notificationText.daily(time)
        : notificationText.weekly(timeText.weekdays[weekday], time);
    const next = planned.find(({ channel }) => channel === type);
    const due = next
      ? notificationText.next(onPhone(next.at))
      : type === "weatherAlert" && WHY_NO_ALERT[alertForecast];
    return [when, notificationText.about[type], ...(notif[type] && due ? [due] : [])];
  }

  return (
    <Screen
      withBackHeader
      title={notificationText.title}
      banner={
        <>
          <PermissionBanner />
          <OnTimeBanner />
        </>
      }
    >
      {!scheduler.delivers && <AppText tone="soft">{notificationText.phonesOnly}</AppText>}
      {NOTIFICATION_TYPES.map((type) => (
        <ToggleRow
          key={type}
          label={notificationText.names[type]}
          details={detailsOf(type)}
          value={notif[type]}
          onChange={(on) => setNotification(type, on)}
        />
      ))}
      {!scheduler.delivers && planned.length > 0 && (
        <>
          <Heading>{notificationText.planned}</Heading>
          <FactsCard
            facts={planned.map(({ at, title, body }) => [joinParts([onPhone(at), title]), body])}
          />
        </>
      )}
    </Screen>
  );
};

export default NotificationsScreen;
