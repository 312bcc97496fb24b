import type { ReactElement } from "react";

import { onTimeText } from "@/constants/strings/more";
import Banner from "@/src/components/common/Banner";
import { useMayBeLate } from "@/src/hooks/useNotifications";
import { scheduler } from "@/src/services/notifications/scheduler";

const OnTimeBanner = (): ReactElement | null =>
  useMayBeLate() ? (
    <Banner
      message={onTimeText.message}
      action={onTimeText.action}
      onPress={scheduler.openAlarmSettings}
    />
  ) : null;

export default OnTimeBanner;
