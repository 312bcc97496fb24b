import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { listenText } from "@/constants/strings/listening";
import { brand, GUTTER } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Touchable from "@/src/components/common/Touchable";
import { usePlayer } from "@/src/hooks/usePlayer";

import Controls from "./Controls";
import ProblemBanner from "./ProblemBanner";

const MiniBar = ({ inset = 0 }: { inset?: number }): ReactElement => {
  const navigation = useNavigation();
  const { left, right } = useSafeAreaInsets();
  const { story, showsPause, title, labels } = usePlayer();
  if (!story && !showsPause) return <View style={{ height: inset }} />;
  return (
    <View style={[styles.bar, { paddingBottom: inset, paddingLeft: left, paddingRight: right }]}>
      <ProblemBanner style={styles.problem} />
      <View style={styles.row}>
        <View style={styles.words}>
          <Touchable
            aria-label={listenText.openPlayer(title, labels.spoken)}
            onPress={() => navigation.navigate("Player")}
            style={styles.story}
          >
            <AppText kind="strong" color={brand.ink} maxScale={1.3} numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
          {/* The button says this in words. */}
          <AppText
            aria-hidden
            style={styles.position}
            kind="caption"
            color={brand.ink}
            maxScale={1.3}
          >
            {labels.shown}
          </AppText>
        </View>
        <Controls skipSize={28} playSize={34} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: brand.fill },
  problem: { marginTop: 8, marginHorizontal: 8 },
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  words: { flex: 1 },
  story: { paddingLeft: GUTTER, paddingTop: 8, paddingBottom: 28 },
  position: { position: "absolute", left: GUTTER, bottom: 7, pointerEvents: "none" },
});

export default MiniBar;
