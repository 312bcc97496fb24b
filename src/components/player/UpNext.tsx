import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { brand, GAP } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import { minutesLeft } from "@/src/data/listening/minutesLeft";
import { usePlayer } from "@/src/hooks/usePlayer";
import { useSettings } from "@/src/hooks/useSettings";

/** The next title, and the time left in the list. Its height never changes. */
const UpNext = (): ReactElement => {
  const { playback, story, isUnderWay } = usePlayer();
  const settings = useSettings();
  const next = playback.queue.at(playback.index + 1);
  const upcoming = next ? listenText.nextStory(next.title) : listenText.lastStory;
  const isShown = story && isUnderWay;
  return (
    <View style={styles.row}>
      <AppText kind="detail" color={brand.ink} maxScale={1.3} numberOfLines={1} style={styles.next}>
        {isShown ? upcoming : "\u00a0"}
      </AppText>
      {isShown && (
        <AppText kind="detail" color={brand.ink} maxScale={1.3}>
          {listenText.minutesLeft(minutesLeft(playback, settings))}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP, marginTop: -6 },
  next: { flex: 1 },
});

export default UpNext;
