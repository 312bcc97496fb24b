import type { ReactElement } from "react";
import { Platform } from "react-native";

import { listenText } from "@/constants/strings/listening";
import AppText from "@/src/components/common/AppText";
import Heading from "@/src/components/common/Heading";
import { OptionList } from "@/src/components/common/Picker";
import SegmentedControl from "@/src/components/common/SegmentedControl";
import { useListeningChoices } from "@/src/hooks/useListeningChoices";

/** Accent, speed and In brief, laid out in full. */
const ListeningChoices = (): ReactElement => {
  const { accent, speed, inBrief, someMissing } = useListeningChoices();
  return (
    <>
      <Heading>{accent.label}</Heading>
      <OptionList {...accent} />
      {someMissing && (
        <AppText kind="caption" tone="soft">
          {Platform.select(listenText.installVoice)}
        </AppText>
      )}
      <Heading>{speed.label}</Heading>
      <SegmentedControl {...speed} />
      <Heading>{inBrief.label}</Heading>
      <SegmentedControl {...inBrief} />
    </>
  );
};

export default ListeningChoices;
