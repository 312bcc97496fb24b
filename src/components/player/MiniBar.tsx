import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { listenText } from "@/constants/strings/listening";
import { brand, GUTTER } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Touch from "@/src/components/common/Touch";
import { usePlayback } from "@/src/hooks/usePlayback";
import { positionLabel, spokenPositionLabel } from "@/src/services/listening/playback";

import Controls from "./Controls";
import ProblemBanner from "./ProblemBanner";

const MiniBar = ({ inset = 0 }: { inset?: number }): ReactElement => {
  const navigation = useNavigation();
  const { left, right } = useSafeAreaInsets();
  const playback = usePlayback();
  const { state, queue, index, problem } = playback;
  if (state === "idle") return <View style={{ height: inset }} />;
  const { title } = queue[index];
  return (
    <View style={[styles.bar, { paddingBottom: inset, paddingLeft: left, paddingRight: right }]}>
      {problem && (
        <View style={styles.problem}>
          <ProblemBanner problem={problem} />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.words}>
          <Touch
            aria-label={listenText.openPlayer(title, spokenPositionLabel(playback))}
            onPress={() => navigation.navigate("Player")}
            style={styles.story}
          >
            <AppText kind="strong" color={brand.ink} maxScale={1.3} numberOfLines={1}>
              {title}
            </AppText>
          </Touch>
          {/* The button says this in words. */}
          <AppText
            aria-hidden
            style={styles.position}
            kind="caption"
            color={brand.ink}
            maxScale={1.3}
          >
            {positionLabel(playback)}
          </AppText>
        </View>
        <Controls skipSize={28} playSize={34} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: brand.fill },
  problem: { paddingTop: 8, paddingHorizontal: 8 },
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  words: { flex: 1 },
  story: { paddingLeft: GUTTER, paddingTop: 8, paddingBottom: 28 },
  position: { position: "absolute", left: GUTTER, bottom: 7, pointerEvents: "none" },
});

export default MiniBar;
