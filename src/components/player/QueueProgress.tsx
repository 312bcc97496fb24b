import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { brand, GAP } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import { minutesLeft } from "@/src/data/listening/minutesLeft";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useSettings } from "@/src/hooks/useSettings";
import { hasPosition } from "@/src/services/listening/playback";

/** The story's progress, what is next, and the time left in the list. Its height never changes. */
const QueueProgress = (): ReactElement => {
  const playback = usePlayback();
  const { speed } = useSettings();
  const { queue, index, progress } = playback;
  const next = queue.at(index + 1);
  const minutes = hasPosition(playback) ? minutesLeft(playback, speed) : undefined;
  const upcoming = next ? listenText.nextStory(next.title) : listenText.lastStory;
  return (
    <View>
      <View style={styles.track}>
        <View style={[styles.heard, { width: `${progress * 100}%` }]} />
      </View>
      <View style={styles.captions}>
        <AppText
          kind="detail"
          color={brand.ink}
          maxScale={1.3}
          numberOfLines={1}
          style={styles.next}
        >
          {hasPosition(playback) ? upcoming : "\u00a0"}
        </AppText>
        {minutes !== undefined && (
          <AppText kind="detail" color={brand.ink} maxScale={1.3}>
            {listenText.minutesLeft(minutes)}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, backgroundColor: brand.faint },
  heard: { height: 4, borderRadius: 2, backgroundColor: brand.ink },
  captions: { flexDirection: "row", gap: GAP, marginTop: 10 },
  next: { flex: 1 },
});

export default QueueProgress;
