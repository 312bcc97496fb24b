import type { ReactElement } from "react";

import { moreText } from "@/constants/strings/more";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import { domainOf } from "@/src/data/network/address";
import { city } from "@/src/services/app/environment";

import PrivacyPolicyLink from "./PrivacyPolicyLink";

const PrivacyScreen = (): ReactElement => {
  const sections = moreText.statement({
    news: domainOf(city.newsroom.url),
    calendars: city.calendars.map(({ url }) => domainOf(url)),
    weather: domainOf(city.weatherUrl),
    requests: domainOf(city.serviceRequests.url),
  });
  return (
    <Screen withBackHeader title={moreText.privacy}>
      {sections.map(({ heading, text }) => (
        <Card key={heading}>
          <Heading>{heading}</Heading>
          <AppText>{text}</AppText>
        </Card>
      ))}
      <PrivacyPolicyLink />
    </Screen>
  );
};

export default PrivacyScreen;
