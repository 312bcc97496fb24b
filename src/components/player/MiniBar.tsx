import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { commonText } from "@/constants/strings/common";
import { listenText } from "@/constants/strings/listening";
import { brand, GUTTER } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Banner from "@/src/components/common/Banner";
import Touch from "@/src/components/common/Touch";
import { useObserved } from "@/src/hooks/useStored";
import { playlist } from "@/src/services/listening/listening";
import { isActive } from "@/src/services/listening/playlist";

import Controls from "./Controls";

const MiniBar = ({ inset = 0 }: { inset?: number }): ReactElement => {
  const navigation = useNavigation();
  const playback = useObserved(playlist.playback);
  const { state, queue, index, engineDead } = playback;
  if (state === "idle") return <View style={{ height: inset }} />;
  const { title } = queue[index];
  return (
    <View style={[styles.bar, { paddingBottom: inset }]}>
      {engineDead && (
        <Banner message={listenText.deadEngine} action={commonText.retry} onPress={playlist.play} />
      )}
      <View style={styles.row}>
        <View style={styles.words}>
          <Touch
            aria-label={listenText.openPlayer(
              title,
              listenText.spokenPosition(index + 1, queue.length),
            )}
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
            {state === "ended" ? listenText.finished : listenText.position(index + 1, queue.length)}
          </AppText>
        </View>
        <Controls active={isActive(playback)} skipSize={28} playSize={34} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: brand.fill },
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  words: { flex: 1 },
  story: { paddingLeft: GUTTER, paddingTop: 8, paddingBottom: 28 },
  position: { position: "absolute", left: GUTTER, bottom: 7, pointerEvents: "none" },
});

export default MiniBar;
