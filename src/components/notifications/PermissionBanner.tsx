import type { ReactElement } from "react";

import { notificationText } from "@/constants/strings/notifications";
import Banner from "@/src/components/common/Banner";
import { useObservable } from "@/src/hooks/useObservable";
import { permissionRefused } from "@/src/services/notifications/notificationSettings";
import { scheduler } from "@/src/services/notifications/scheduler";

const PermissionBanner = (): ReactElement | null =>
  useObservable(permissionRefused) ? (
    <Banner
      message={notificationText.denied}
      action={notificationText.openSettings}
      onPress={scheduler.openSettings}
    />
  ) : null;

export default PermissionBanner;
