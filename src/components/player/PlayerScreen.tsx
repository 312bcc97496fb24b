import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { commonText } from "@/constants/strings/common";
import { listenText } from "@/constants/strings/listening";
import { brand, COLUMN_WIDTH, GAP } from "@/constants/theme";
import IconButton from "@/src/components/common/IconButton";
import Picker from "@/src/components/common/Picker";
import Toast from "@/src/components/navigation/Toast";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useVoiceChoices } from "@/src/hooks/useVoiceChoices";
import { playlist } from "@/src/services/listening/listening";

import Controls from "./Controls";
import CurrentStory from "./CurrentStory";
import ProblemBanner from "./ProblemBanner";
import QueueProgress from "./QueueProgress";

const TALL_SCREEN_HEIGHT = 700;

const VoicePickers = (): ReactElement => {
  const { accent, speed } = useVoiceChoices();
  const cell = useHasLargeText() ? styles.wholeRow : styles.halfRow;
  return (
    <View style={styles.pickers}>
      <View style={cell}>
        <Picker onBrand {...accent} />
      </View>
      <View style={cell}>
        <Picker onBrand {...speed} />
      </View>
    </View>
  );
};

/**
 * Only the story scrolls, so the buttons stay put whatever its title's length. At large
 * text the pickers scroll with it, to leave it room.
 */
const PlayerScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { problem, queue, index } = usePlayback();
  const storyView = useRef<ScrollView>(null);
  const storyId = queue.at(index)?.id;
  // Each story, and each problem, is shown from the top.
  useEffect(() => void storyView.current?.scrollTo({ y: 0, animated: false }), [storyId, problem]);
  const isTall = height >= TALL_SCREEN_HEIGHT;
  const isSideways = width > height && !isTall;
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  const close = (): void => {
    navigation.goBack();
    playlist.close();
  };
  return (
    <View style={[styles.page, insets]}>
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
      <View style={isSideways ? styles.sideways : styles.upright}>
        <View style={isSideways ? styles.half : styles.fill}>
          <Toast />
          <ScrollView ref={storyView} contentContainerStyle={styles.story}>
            {problem && <ProblemBanner problem={problem} />}
            <CurrentStory />
            {hasLargeText && <VoicePickers />}
          </ScrollView>
        </View>
        <View style={[styles.panel, isSideways && styles.half, isTall && styles.tallPanel]}>
          <View style={[styles.controls, isTall && styles.tallControls]}>
            <Controls skipSize={isTall ? 60 : 52} playSize={isTall ? 116 : 88} />
          </View>
          <QueueProgress />
          {!hasLargeText && <VoicePickers />}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: brand.fill },
  fill: { flex: 1 },
  half: { width: "50%" },
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: 10,
    paddingTop: 10,
  },
  upright: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  sideways: { flex: 1, flexDirection: "row" },
  story: { flexGrow: 1, paddingHorizontal: 24, paddingBottom: 8, gap: GAP },
  panel: { justifyContent: "center", paddingHorizontal: 24, paddingBottom: 16, gap: GAP },
  tallPanel: { paddingBottom: 24, gap: 20 },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  tallControls: { marginBottom: 16 },
  wholeRow: { width: "100%" },
  halfRow: { flexGrow: 1, flexBasis: 130 },
  pickers: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});

export default PlayerScreen;
