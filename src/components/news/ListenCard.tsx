import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { brand, RADIUS } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Icon from "@/src/components/common/Icon";
import Touch from "@/src/components/common/Touch";
import type { Story } from "@/src/data/news/story";
import { joinParts } from "@/src/data/text/text";
import { useSettings } from "@/src/hooks/useStored";
import { listenTo } from "@/src/services/listening/listening";

type Props = { stories: Story[]; list?: "latest" | "trending" };

const ListenCard = ({ stories }: Props): ReactElement => {
  const { accent, speed, playlistLength } = useSettings();
  const count = listenText.stories(Math.min(playlistLength, stories.length));
  const details = joinParts([count, listenText.accents[accent], listenText.times(speed)]);
  const listen = (): void => void listenTo(stories);
  return (
    // The whole card can be tapped, but the control is named by its one word.
    <Touch role={undefined} accessible={false} tabIndex={-1} onPress={listen} style={styles.card}>
      <View style={styles.words}>
        <Touch onPress={listen} style={styles.name}>
          <AppText kind="action" color={brand.ink}>
            {listenText.listen}
          </AppText>
        </Touch>
        <AppText kind="detail" color={brand.ink}>
          {details}
        </AppText>
      </View>
      <Icon name="play" size={44} color={brand.ink} />
    </Touch>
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
  name: { marginVertical: -9 },
});

export default ListenCard;
