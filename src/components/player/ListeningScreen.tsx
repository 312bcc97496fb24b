import type { ReactElement } from "react";
import { Platform } from "react-native";

import { listenText } from "@/constants/strings/listening";
import ActionRow from "@/src/components/common/ActionRow";
import AppText from "@/src/components/common/AppText";
import Choices from "@/src/components/common/Choices";
import Heading from "@/src/components/common/Heading";
import { OptionList } from "@/src/components/common/Picker";
import Screen from "@/src/components/common/Screen";
import { PLAYLIST_LENGTHS } from "@/src/data/settings/settings";
import { useSettings } from "@/src/hooks/useSettings";
import { useVoiceChoices } from "@/src/hooks/useVoiceChoices";
import { previewVoice } from "@/src/services/listening/listening";
import { changeSettings } from "@/src/services/settings/settings";

const ListeningScreen = (): ReactElement => {
  const { accent, speed, someMissing } = useVoiceChoices();
  const { playlistLength } = useSettings();
  return (
    <Screen back title={listenText.settings}>
      <Heading>{listenText.accent}</Heading>
      <OptionList {...accent} />
      {someMissing && (
        <AppText kind="caption" tone="soft">
          {Platform.select(listenText.installVoice)}
        </AppText>
      )}
      <Heading>{listenText.speed}</Heading>
      <Choices {...speed} />
      <ActionRow main label={listenText.preview} icon="speaker" onPress={previewVoice} />
      <Heading>{listenText.playlistLength}</Heading>
      <Choices
        label={listenText.playlistLength}
        options={PLAYLIST_LENGTHS.map((value) => ({ value, label: listenText.stories(value) }))}
        value={playlistLength}
        onChange={(length) => changeSettings({ playlistLength: length })}
      />
    </Screen>
  );
};

export default ListeningScreen;
