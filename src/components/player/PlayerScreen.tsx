import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { commonText } from "@/constants/strings/common";
import { listenText } from "@/constants/strings/listening";
import { brand, COLUMN_WIDTH, GAP } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Banner from "@/src/components/common/Banner";
import IconButton from "@/src/components/common/IconButton";
import Picker from "@/src/components/common/Picker";
import Toast from "@/src/components/navigation/Toast";
import { useObserved } from "@/src/hooks/useStored";
import { playlist } from "@/src/services/listening/listening";
import { isActive } from "@/src/services/listening/playlist";

import Controls from "./Controls";
import { useVoiceChoices } from "./useVoiceChoices";

const PlayerScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const playback = useObserved(playlist.playback);
  const { accent, speed } = useVoiceChoices();
  const { state, queue, index, progress, engineDead } = playback;
  const close = (): void => {
    navigation.goBack();
    playlist.close();
  };
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          name="down"
          label={listenText.minimise}
          onPress={navigation.goBack}
          size={32}
          color={brand.ink}
        />
        <IconButton name="close" label={commonText.close} onPress={close} color={brand.ink} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.story}>
          {state !== "idle" && (
            <View
              accessible
              role="img"
              aria-label={listenText.spokenPosition(index + 1, queue.length)}
            >
              <AppText kind="row" color={brand.ink}>
                {state === "ended"
                  ? listenText.finished
                  : listenText.position(index + 1, queue.length)}
              </AppText>
            </View>
          )}
          <AppText kind="title" role="heading" color={brand.ink} style={styles.title}>
            {queue[index]?.title ?? listenText.nothingPlaying}
          </AppText>
        </View>
        {engineDead && (
          <Banner
            message={listenText.deadEngine}
            action={commonText.retry}
            onPress={playlist.play}
          />
        )}
        <View style={styles.controls}>
          <Controls active={isActive(playback)} skipSize={60} playSize={116} />
        </View>
        <View style={styles.track}>
          <View style={[styles.heard, { width: `${progress * 100}%` }]} />
        </View>
        <View style={styles.pickers}>
          <Picker onBrand {...accent} />
          <Picker onBrand {...speed} />
        </View>
      </ScrollView>
      <Toast />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: brand.fill },
  header: { flexDirection: "row", justifyContent: "space-between", padding: 10 },
  content: {
    flexGrow: 1,
    padding: 24,
    gap: 28,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
  },
  story: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8 },
  title: { textAlign: "center" },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: 40,
  },
  track: { height: 4, borderRadius: 2, backgroundColor: brand.faint },
  heard: { height: 4, borderRadius: 2, backgroundColor: brand.ink },
  pickers: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});

export default PlayerScreen;
