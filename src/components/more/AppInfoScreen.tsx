import Constants from "expo-constants";
import { type ReactElement, useState } from "react";

import { commonText } from "@/constants/strings/common";
import { moreText } from "@/constants/strings/more";
import ActionRow from "@/src/components/common/ActionRow";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import Confirm from "@/src/components/common/Confirm";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import { clearAllData } from "@/src/services/app/clearAllData";
import { city } from "@/src/services/app/environment";
import { showToast } from "@/src/services/app/toast";

const CREDITS = [
  moreText.stories(city.newsroom.name),
  ...(city.calendars.length > 0
    ? [moreText.calendars(city.calendars.map(({ name }) => name))]
    : []),
  ...moreText.credits,
];

const clear = (): Promise<void> =>
  clearAllData().then(
    () => showToast(moreText.cleared),
    () => showToast(moreText.notCleared),
  );

const AppInfoScreen = (): ReactElement => {
  const [asking, setAsking] = useState(false);
  return (
    <Screen back title={moreText.about}>
      <Card>
        <AppText>{moreText.summary(city.name)}</AppText>
        {city.fictional && <AppText>{commonText.fictional}</AppText>}
        <AppText tone="soft">{moreText.version(Constants.expoConfig?.version ?? "")}</AppText>
      </Card>
      <Heading>{moreText.creditsTitle}</Heading>
      <Card>
        {CREDITS.map((credit) => (
          <AppText key={credit}>{credit}</AppText>
        ))}
      </Card>
      <ActionRow label={moreText.clear} icon="trash" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          action={moreText.clear}
          question={moreText.confirmClear}
          onConfirm={clear}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};

export default AppInfoScreen;
