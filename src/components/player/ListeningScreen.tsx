import type { ReactElement } from "react";

import { listenText } from "@/constants/strings/listening";
import ActionRow from "@/src/components/common/ActionRow";
import Choices from "@/src/components/common/Choices";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import { useListeningChoices } from "@/src/hooks/useListeningChoices";
import { previewVoice } from "@/src/services/listening/listening";

import ListeningChoices from "./ListeningChoices";

const ListeningScreen = (): ReactElement => {
  const { playlistLength } = useListeningChoices();
  return (
    <Screen back title={listenText.settings}>
      <ListeningChoices />
      <Heading>{playlistLength.label}</Heading>
      <Choices {...playlistLength} />
      <ActionRow main label={listenText.preview} icon="speaker" onPress={previewVoice} />
    </Screen>
  );
};

export default ListeningScreen;
