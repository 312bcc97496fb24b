import Constants from "expo-constants";
import type { ReactElement } from "react";

import { commonText } from "@/constants/strings/common";
import { moreText } from "@/constants/strings/more";
import ActionRow from "@/src/components/common/ActionRow";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import { clearAllData } from "@/src/services/app/clearAllData";
import { city } from "@/src/services/app/environment";
import { showToast } from "@/src/services/app/toast";
import { confirm } from "@/src/services/platform/confirm";

import Contact from "./Contact";
import PrivacyPolicyLink from "./PrivacyPolicyLink";

const CREDITS = [
  moreText.stories(city.newsroom.name),
  ...(city.calendars.length > 0
    ? [moreText.calendars(city.calendars.map(({ name }) => name))]
    : []),
  ...moreText.credits,
];

async function clearIfConfirmed(): Promise<void> {
  const question = {
    title: moreText.confirmClearTitle,
    message: moreText.confirmClear,
    action: moreText.clear,
  };
  if (!(await confirm(question))) return;
  await clearAllData().then(
    () => showToast(moreText.cleared),
    () => showToast(moreText.notCleared),
  );
}

const AppInfoScreen = (): ReactElement => (
  <Screen back title={moreText.about}>
    <Card>
      <AppText>{moreText.summary(city.name)}</AppText>
      {city.fictional && <AppText>{commonText.fictional}</AppText>}
      <AppText tone="soft">{moreText.version(Constants.expoConfig?.version ?? "")}</AppText>
    </Card>
    <Contact />
    <PrivacyPolicyLink />
    <Heading>{moreText.creditsTitle}</Heading>
    <Card>
      {CREDITS.map((credit) => (
        <AppText key={credit}>{credit}</AppText>
      ))}
    </Card>
    <ActionRow label={moreText.clear} icon="trash" onPress={clearIfConfirmed} />
  </Screen>
);

export default AppInfoScreen;
