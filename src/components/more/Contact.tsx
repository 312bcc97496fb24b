import type { ReactElement } from "react";

import { moreText } from "@/constants/strings/more";
import ActionRow from "@/src/components/common/ActionRow";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import Heading from "@/src/components/common/Heading";
import { domainOf } from "@/src/data/network/address";
import { city } from "@/src/services/app/environment";
import { openLink } from "@/src/services/links/externalLinks";

/** Google Play wants a news app to name its publisher and say how to reach someone. */
const Contact = (): ReactElement | null => {
  const { contact, newsroom } = city;
  if (!contact) return null;
  const isPage = contact.startsWith("https://");
  return (
    <>
      <Heading>{moreText.contactTitle}</Heading>
      <Card>
        <AppText>{moreText.publisher(newsroom.name, domainOf(newsroom.url))}</AppText>
        <AppText selectable>{moreText.contactAddress(contact)}</AppText>
      </Card>
      <ActionRow
        label={isPage ? moreText.contactPage : moreText.writeToUs}
        icon="external"
        onPress={() => openLink(isPage ? contact : `mailto:${contact}`)}
      />
    </>
  );
};

export default Contact;
