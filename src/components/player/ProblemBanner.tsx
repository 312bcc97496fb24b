import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { commonText } from "@/constants/strings/common";
import { listenText } from "@/constants/strings/listening";
import { brand, GAP, GUTTER } from "@/constants/theme";
import AnnouncedText from "@/src/components/common/AnnouncedText";
import AppText from "@/src/components/common/AppText";
import Touchable from "@/src/components/common/Touchable";
import { usePlayer } from "@/src/hooks/usePlayer";

/** Why the playlist stopped by itself. One slim row, since it sits over every screen. */
const ProblemBanner = ({ style }: { style: ViewStyle }): ReactElement | null => {
  const {
    playback: { problem },
    commands,
  } = usePlayer();
  if (!problem) return null;
  return (
    <View style={[styles.banner, style]}>
      <AnnouncedText kind="caption" color={brand.fill} maxScale={1.3} style={styles.message}>
        {listenText.problems[problem]}
      </AnnouncedText>
      <Touchable onPress={() => commands.play()}>
        <AppText kind="strong" color={brand.fill} maxScale={1.3}>
          {problem === "tap" ? listenText.start : commonText.retry}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: GAP,
    paddingHorizontal: GUTTER,
    borderRadius: 8,
    backgroundColor: brand.ink,
  },
  message: { paddingVertical: 6 },
});

export default ProblemBanner;
