import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { brand, RADIUS } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Icon from "@/src/components/common/Icon";
import Touchable from "@/src/components/common/Touchable";
import type { ListName } from "@/src/data/listening/playbackPosition";
import type { Story } from "@/src/data/news/story";
import { useListenCard } from "@/src/hooks/useListenCard";

type Props = { stories: Story[]; list: ListName };

const ListenCard = ({ stories, list }: Props): ReactElement | null => {
  const { details, showsPause, onPress } = useListenCard(list, stories);
  const detailsId = useId();
  if (stories.length === 0) return null;
  return (
    // A screen reader calls it Listen. The details are its value, or in a browser its description.
    <Touchable
      shortName={listenText.listen}
      accessibilityValue={{ text: details }}
      aria-describedby={detailsId}
      onPress={() => onPress()}
      style={styles.card}
    >
      <View style={styles.words}>
        <AppText kind="action" color={brand.ink}>
          {listenText.listen}
        </AppText>
        <AppText aria-hidden id={detailsId} kind="detail" color={brand.ink} maxScale={1.5}>
          {details}
        </AppText>
      </View>
      <Icon name={showsPause ? "pause" : "play"} size={44} color={brand.ink} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADIUS,
    backgroundColor: brand.fill,
  },
  words: { flex: 1 },
});

export default ListenCard;
