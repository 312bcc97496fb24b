import type { ReactElement } from "react";

import { listenText } from "@/constants/strings/listening";
import ActionRow from "@/src/components/common/ActionRow";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import SegmentedControl from "@/src/components/common/SegmentedControl";
import { useListeningChoices } from "@/src/hooks/useListeningChoices";
import { previewVoice } from "@/src/services/listening/listening";

import ListeningChoices from "./ListeningChoices";

const ListeningScreen = (): ReactElement => {
  const { playlistLength } = useListeningChoices();
  return (
    <Screen withBackHeader title={listenText.settings}>
      <ListeningChoices />
      <Heading>{playlistLength.label}</Heading>
      <SegmentedControl {...playlistLength} />
      <ActionRow main label={listenText.preview} icon="speaker" onPress={previewVoice} />
    </Screen>
  );
};

export default ListeningScreen;
