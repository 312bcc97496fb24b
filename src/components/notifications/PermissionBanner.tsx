import type { ReactElement } from "react";

import { notificationText } from "@/constants/strings/notifications";
import Banner from "@/src/components/common/Banner";
import { usePermissionRefused } from "@/src/hooks/useNotifications";
import { scheduler } from "@/src/services/notifications/scheduler";

const PermissionBanner = (): ReactElement | null =>
  usePermissionRefused() ? (
    <Banner
      message={notificationText.denied}
      action={notificationText.openSettings}
      onPress={scheduler.openSettings}
    />
  ) : null;

export default PermissionBanner;
