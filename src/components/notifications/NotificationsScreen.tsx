import type { ReactElement } from "react";

import { noticeText } from "@/constants/strings/notifications";
import { timeText } from "@/constants/strings/time";
import AppText from "@/src/components/common/AppText";
import Facts from "@/src/components/common/Facts";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import ToggleRow from "@/src/components/common/ToggleRow";
import { SCHEDULE } from "@/src/data/notifications/notice";
import { NOTICE_TYPES, type NoticeType } from "@/src/data/settings";
import { joinParts } from "@/src/data/text";
import { HOUR } from "@/src/data/time/days";
import { formatMoment, formatTime } from "@/src/data/time/format";
import { useObserved, useSettings } from "@/src/hooks/useStored";
import { useTime } from "@/src/hooks/useTime";
import { setNotice } from "@/src/services/notifications/choices";
import { scheduler } from "@/src/services/notifications/scheduler";
import { plannedNotices } from "@/src/services/sync";

import PermissionBanner from "./PermissionBanner";

const NotificationsScreen = (): ReactElement => {
  const { notif } = useSettings();
  const { now, clock } = useTime();
  const planned = useObserved(plannedNotices).filter(({ at }) => at > now);
  const onPhone = (time: number): string =>
    formatMoment(time, now, { ...clock, zone: clock.phoneZone });

  function detailsOf(type: NoticeType): string[] {
    if (type === "breaking") return [noticeText.about[type]];
    const { hour, weekday } = SCHEDULE[type];
    const time = formatTime(hour * HOUR, { ...clock, zone: "UTC", phoneZone: "UTC" });
    const when =
      weekday === undefined
        ? noticeText.daily(time)
        : noticeText.weekly(timeText.weekdays[weekday], time);
    const next = planned.find(({ channel }) => channel === type);
    const due = next ? noticeText.next(onPhone(next.at)) : noticeText.noneDue;
    return [when, noticeText.about[type], ...(notif[type] ? [due] : [])];
  }

  return (
    <Screen back title={noticeText.title}>
      <PermissionBanner />
      {!scheduler.delivers && <AppText tone="soft">{noticeText.phonesOnly}</AppText>}
      {NOTICE_TYPES.map((type) => (
        <ToggleRow
          key={type}
          label={noticeText.names[type]}
          details={detailsOf(type)}
          value={notif[type]}
          onChange={(on) => setNotice(type, on)}
        />
      ))}
      {!scheduler.delivers && planned.length > 0 && (
        <>
          <Heading>{noticeText.planned}</Heading>
          <Facts
            facts={planned.map(({ at, title, body }) => [joinParts([onPhone(at), title]), body])}
          />
        </>
      )}
    </Screen>
  );
};

export default NotificationsScreen;
