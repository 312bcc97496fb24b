import Constants from "expo-constants";
import type { ReactElement } from "react";

import { commonText } from "@/constants/strings/common";
import { moreText } from "@/constants/strings/more";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import { city } from "@/src/services/app/environment";

import ClearAllData from "./ClearAllData";
import Contact from "./Contact";
import PrivacyPolicyLink from "./PrivacyPolicyLink";

const CREDITS = [
  moreText.stories(city.newsroom.name),
  ...(city.calendars.length > 0
    ? [moreText.calendars(city.calendars.map(({ name }) => name))]
    : []),
  ...moreText.credits,
];

const AppInfoScreen = (): ReactElement => (
  <Screen withBackHeader title={moreText.about}>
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
    <ClearAllData />
  </Screen>
);

export default AppInfoScreen;
