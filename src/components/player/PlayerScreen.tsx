import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { brand, COLUMN_WIDTH, GAP } from "@/constants/theme";
import Picker from "@/src/components/common/Picker";
import Toast from "@/src/components/navigation/Toast";
import { useFontScale } from "@/src/hooks/useFontScale";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { useListeningChoices } from "@/src/hooks/useListeningChoices";
import { usePlayer } from "@/src/hooks/usePlayer";
import { useScript } from "@/src/hooks/useScript";

import Controls from "./Controls";
import PlayerHeader from "./PlayerHeader";
import ProblemBanner from "./ProblemBanner";
import SentenceSlider from "./SentenceSlider";
import StoryHeading from "./StoryHeading";
import StoryWords, { type StoryWordsRef } from "./StoryWords";
import UpNext from "./UpNext";

const TALL_SCREEN_HEIGHT = 700;
/** With margins, at the default text size. */
const PICKERS_WIDTH = 350;
/** About five lines. A longer title would leave the words no room if it stayed above them. */
const LONGEST_FIXED_TITLE = 140;

const Pickers = (): ReactElement => {
  const { accent, speed, inBrief } = useListeningChoices();
  return (
    <View style={styles.pickers}>
      <View style={styles.fill}>
        <Picker onBrand {...accent} />
      </View>
      <View>
        <Picker onBrand {...speed} />
      </View>
      <View>
        <Picker onBrand {...inBrief} />
      </View>
    </View>
  );
};

/** Only the story scrolls, so the buttons stay put whatever its length. */
const PlayerScreen = (): ReactElement => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const { story, title, showsPause, commands } = usePlayer();
  const { script, sentence } = useScript();
  const isTall = height >= TALL_SCREEN_HEIGHT;
  const isSideways = width > height && !isTall;
  const panelWidth = (width - left - right) / (isSideways ? 2 : 1);
  const hasPickers = panelWidth >= PICKERS_WIDTH * fontScale;
  const isTitleFixed = isTall && !hasLargeText && title.length <= LONGEST_FIXED_TITLE;
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  const words = useRef<StoryWordsRef>(null);
  const seek = (target: number): void => {
    if (script) commands.seek(script, target);
    words.current?.followAgain();
  };
  return (
    <View style={[styles.page, insets]}>
      <StatusBar style="light" />
      <PlayerHeader withChoices={!hasPickers} />
      <View style={isSideways ? styles.sideways : styles.upright}>
        <View style={isSideways ? styles.half : styles.fill}>
          <Toast />
          <ProblemBanner style={styles.problem} />
          {isTitleFixed && (
            <View style={styles.margins}>
              <StoryHeading />
            </View>
          )}
          <StoryWords
            key={story?.id}
            ref={words}
            script={script}
            current={sentence}
            onSelect={seek}
            header={isTitleFixed ? undefined : <StoryHeading />}
          />
        </View>
        <View style={[styles.margins, styles.panel, isSideways && styles.half]}>
          <SentenceSlider
            storyId={story?.id}
            sentence={sentence}
            count={script?.sentences.length ?? 0}
            isPlaying={showsPause}
            onSelect={seek}
          />
          <UpNext />
          <View style={[styles.controls, isTall && styles.tallControls]}>
            <Controls skipSize={isTall ? 60 : 52} playSize={isTall ? 104 : 76} />
          </View>
          {hasPickers && <Pickers />}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: brand.fill },
  fill: { flex: 1 },
  half: { width: "50%" },
  upright: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  sideways: { flex: 1, flexDirection: "row" },
  problem: { marginHorizontal: 8, marginBottom: 8 },
  margins: { paddingHorizontal: 24 },
  panel: { justifyContent: "center", paddingBottom: GAP },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  tallControls: { marginVertical: 8 },
  pickers: { flexDirection: "row", gap: 8 },
});

export default PlayerScreen;
