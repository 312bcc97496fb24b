import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { brand } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Touch from "@/src/components/common/Touch";
import type { QueuedStory } from "@/src/data/listening/playbackPosition";
import { formatAge } from "@/src/data/time/format";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useTime } from "@/src/hooks/useTime";
import { positionLabel, spokenPositionLabel } from "@/src/services/listening/playback";

const Dateline = ({ story: { id, publishedAt } }: { story: QueuedStory }): ReactElement => {
  const navigation = useNavigation();
  const { now, clock } = useTime();
  const isStacked = useHasLargeText();

  /** The reader takes the player's place, unless the player was opened from that very story. */
  function openReader(): void {
    const below = navigation.getState()?.routes.at(-2);
    const isOpen = below?.name === "Reader" && (below.params as { id: string }).id === id;
    navigation.dispatch(isOpen ? StackActions.pop() : StackActions.replace("Reader", { id }));
  }

  return (
    <View style={isStacked ? styles.stacked : styles.dateline}>
      {publishedAt && (
        <AppText kind="detail" color={brand.ink} maxScale={1.5}>
          {formatAge(Date.parse(publishedAt), now, clock) + (isStacked ? "" : " ·")}
        </AppText>
      )}
      <Touch role="link" onPress={openReader}>
        <AppText kind="detail" color={brand.ink} maxScale={1.5} style={styles.link}>
          {listenText.readStory}
        </AppText>
      </Touch>
    </View>
  );
};

const CurrentStory = (): ReactElement => {
  const playback = usePlayback();
  const story = playback.queue.at(playback.index);
  return (
    <View style={styles.story}>
      {story && (
        <View accessible role="img" aria-label={spokenPositionLabel(playback)}>
          <AppText kind="row" color={brand.ink} maxScale={1.5}>
            {positionLabel(playback)}
          </AppText>
        </View>
      )}
      <AppText kind="title" role="heading" color={brand.ink} style={styles.title}>
        {story?.title ?? listenText.nothingPlaying}
      </AppText>
      {story && <Dateline story={story} />}
    </View>
  );
};

const styles = StyleSheet.create({
  story: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  title: { textAlign: "center", marginTop: 8 },
  dateline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 4,
  },
  stacked: { alignItems: "center", marginTop: 8 },
  link: { textDecorationLine: "underline" },
});

export default CurrentStory;
