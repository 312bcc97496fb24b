import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { commonText } from "@/constants/strings/common";
import { listenText } from "@/constants/strings/listening";
import { moreText } from "@/constants/strings/more";
import { notificationText } from "@/constants/strings/notifications";
import { reportText } from "@/constants/strings/reports";
import { widgetText } from "@/constants/strings/widgets";
import ActionRow from "@/src/components/common/ActionRow";
import Screen from "@/src/components/common/Screen";

const ROWS = [
  { screen: "Report", label: reportText.title, icon: "alert" },
  { screen: "Notifications", label: notificationText.title, icon: "bell" },
  { screen: "Listening", label: listenText.settings, icon: "headphones" },
  { screen: "Widgets", label: widgetText.help.title, icon: "widgets" },
  { screen: "About", label: moreText.about, icon: "info" },
  { screen: "Privacy", label: moreText.privacy, icon: "privacy" },
] as const;

const MoreScreen = (): ReactElement => {
  const navigation = useNavigation();
  return (
    <Screen title={commonText.tabs.More}>
      {ROWS.map(({ screen, label, icon }) => (
        <ActionRow
          key={screen}
          label={label}
          icon={icon}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Screen>
  );
};

export default MoreScreen;
