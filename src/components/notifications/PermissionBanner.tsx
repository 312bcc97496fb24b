import type { ReactElement } from "react";

import { notificationText } from "@/constants/strings/notifications";
import Banner from "@/src/components/common/Banner";
import { useObserved } from "@/src/hooks/useObserved";
import { permissionRefused } from "@/src/services/notifications/notificationSettings";
import { scheduler } from "@/src/services/notifications/scheduler";

const PermissionBanner = (): ReactElement | null =>
  useObserved(permissionRefused) ? (
    <Banner
      message={notificationText.denied}
      action={notificationText.openSettings}
      onPress={scheduler.openSettings}
    />
  ) : null;

export default PermissionBanner;
