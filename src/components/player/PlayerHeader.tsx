import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { commonText } from "@/constants/strings/common";
import { listenText } from "@/constants/strings/listening";
import { brand } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import IconButton from "@/src/components/common/IconButton";
import Sheet from "@/src/components/common/Sheet";
import { usePlayer } from "@/src/hooks/usePlayer";

import ListeningChoices from "./ListeningChoices";

const ChoicesButton = (): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        name="choices"
        label={listenText.choices}
        onPress={() => setIsOpen(true)}
        color={brand.ink}
      />
      {isOpen && (
        <Sheet title={listenText.settings} onClose={() => setIsOpen(false)}>
          <ListeningChoices />
        </Sheet>
      )}
    </>
  );
};

/** `withChoices` is for a player with no room for its pickers. */
const PlayerHeader = ({ withChoices }: { withChoices: boolean }): ReactElement => {
  const navigation = useNavigation();
  const { labels, commands } = usePlayer();
  const close = (): void => {
    navigation.goBack();
    commands.close();
  };
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          name="down"
          label={listenText.minimise}
          onPress={navigation.goBack}
          size={32}
          color={brand.ink}
        />
      </View>
      {labels.shown !== "" && (
        <View accessible role="img" aria-label={labels.spoken}>
          <AppText kind="row" color={brand.ink} maxScale={1.3}>
            {labels.shown}
          </AppText>
        </View>
      )}
      <View style={[styles.side, styles.right]}>
        {withChoices && <ChoicesButton />}
        <IconButton name="close" label={commonText.close} onPress={close} color={brand.ink} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: 10, paddingTop: 6 },
  side: { flex: 1, flexDirection: "row" },
  right: { justifyContent: "flex-end" },
});

export default PlayerHeader;
