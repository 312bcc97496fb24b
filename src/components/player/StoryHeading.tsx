import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { brand } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Touchable from "@/src/components/common/Touchable";
import type { QueuedStory } from "@/src/data/listening/playbackPosition";
import { formatAge } from "@/src/data/time/format";
import { usePlayer } from "@/src/hooks/usePlayer";
import { useTime } from "@/src/hooks/useTime";

const DateAndLink = ({ story: { id, publishedAt } }: { story: QueuedStory }): ReactElement => {
  const navigation = useNavigation();
  const { now, clock } = useTime();

  /** The reader takes the player's place, unless the player was opened from that very story. */
  function openReader(): void {
    const below = navigation.getState()?.routes.at(-2);
    const isOpen = below?.name === "Reader" && (below.params as { id: string }).id === id;
    navigation.dispatch(isOpen ? StackActions.pop() : StackActions.replace("Reader", { id }));
  }

  return (
    <View style={styles.dateAndLink}>
      {publishedAt && (
        <AppText kind="detail" color={brand.ink} maxScale={1.3}>
          {`${formatAge(Date.parse(publishedAt), now, clock)} ·`}
        </AppText>
      )}
      <Touchable role="link" onPress={openReader}>
        <AppText kind="detail" color={brand.ink} maxScale={1.3} style={styles.link}>
          {listenText.readStory}
        </AppText>
      </Touchable>
    </View>
  );
};

const StoryHeading = (): ReactElement => {
  const { story, title } = usePlayer();
  return (
    <View>
      <AppText kind="lead" role="heading" color={brand.ink} maxScale={1.5}>
        {title}
      </AppText>
      {story && <DateAndLink story={story} />}
    </View>
  );
};

const styles = StyleSheet.create({
  dateAndLink: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 4 },
  link: { textDecorationLine: "underline" },
});

export default StoryHeading;
