import type { ReactElement } from "react";

import { noticeText } from "@/constants/strings/notifications";
import Banner from "@/src/components/common/Banner";
import { useObserved } from "@/src/hooks/useStored";
import { permissionRefused } from "@/src/services/notifications/choices";
import { scheduler } from "@/src/services/notifications/scheduler";

const PermissionBanner = (): ReactElement | null =>
  useObserved(permissionRefused) ? (
    <Banner
      message={noticeText.denied}
      action={noticeText.openSettings}
      onPress={scheduler.openSettings}
    />
  ) : null;

export default PermissionBanner;
