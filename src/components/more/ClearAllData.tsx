import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";

import { moreText } from "@/constants/strings/more";
import ActionRow from "@/src/components/common/ActionRow";
import { clearAllData } from "@/src/services/app/clearAllData";
import { showToast } from "@/src/services/app/toast";
import { confirm } from "@/src/services/platform/confirm";

const QUESTION = {
  title: moreText.confirmClearTitle,
  message: moreText.confirmClear,
  action: moreText.clear,
};

const ClearAllData = (): ReactElement => {
  const navigation = useNavigation();
  const route = useRoute();

  /** Resets the other screens' filters and typed text. More stays, since it loads no data. */
  function closeOtherScreens(): void {
    const tabs = { name: "Tabs", state: { routes: [{ name: "More" }] } };
    navigation.dispatch(CommonActions.reset({ index: 1, routes: [tabs, route] }));
  }

  async function clearIfConfirmed(): Promise<void> {
    if (!(await confirm(QUESTION))) return;
    closeOtherScreens();
    await clearAllData().then(
      () => showToast(moreText.cleared),
      () => showToast(moreText.notCleared),
    );
  }

  return <ActionRow label={moreText.clear} icon="trash" onPress={clearIfConfirmed} />;
};

export default ClearAllData;
