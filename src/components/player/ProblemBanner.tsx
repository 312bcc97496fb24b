import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { commonText } from "@/constants/strings/common";
import { listenText } from "@/constants/strings/listening";
import { brand, GAP, GUTTER } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Notice from "@/src/components/common/Notice";
import Touch from "@/src/components/common/Touch";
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
      <Notice kind="caption" color={brand.fill} maxScale={1.3} style={styles.message}>
        {listenText.problems[problem]}
      </Notice>
      <Touch onPress={() => commands.play()}>
        <AppText kind="strong" color={brand.fill} maxScale={1.3}>
          {problem === "tap" ? listenText.start : commonText.retry}
        </AppText>
      </Touch>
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
