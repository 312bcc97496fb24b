import type { ReactElement } from "react";

import { moreText } from "@/constants/strings/more";
import ActionRow from "@/src/components/common/ActionRow";
import { city } from "@/src/services/app/environment";
import { openLink } from "@/src/services/links/externalLinks";

const PrivacyPolicyLink = (): ReactElement | null => {
  const { privacyUrl } = city;
  if (!privacyUrl) return null;
  return (
    <ActionRow
      label={moreText.privacyPolicy}
      icon="external"
      onPress={() => openLink(privacyUrl)}
    />
  );
};

export default PrivacyPolicyLink;
