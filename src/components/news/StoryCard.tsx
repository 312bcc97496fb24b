import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { newsText } from "@/constants/strings/news";
import { GAP, GUTTER, RADIUS } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Touch from "@/src/components/common/Touch";
import type { Story } from "@/src/data/news/story";
import { joinParts } from "@/src/data/text/text";
import { formatAge } from "@/src/data/time/format";
import { useColors } from "@/src/hooks/useColors";
import { useFontScale } from "@/src/hooks/useFontScale";
import { useTime } from "@/src/hooks/useTime";
import { openedFrom } from "@/src/hooks/useOpenedList";

// On iOS the image loader would send stored cookies unless the header is given.
const HEADERS = Platform.select({ ios: { Cookie: "" } });

type Props = { story: Story; list: Story[]; lead?: boolean; rank?: number };

const StoryCard = ({ story, list, lead, rank }: Props): ReactElement => {
  const navigation = useNavigation();
  const colors = useColors();
  const { now, clock } = useTime();
  const largeText = useFontScale() > 1.4;
  const [broken, setBroken] = useState<string>();
  const { id, title, excerpt, imageUrl } = story;
  const date = joinParts([
    !!rank && newsText.rank(rank),
    formatAge(Date.parse(story.publishedAt), now, clock),
  ]);
  const onTop = lead || largeText;
  const picture = imageUrl && imageUrl !== broken && (
    <Image
      source={{ uri: imageUrl, headers: HEADERS }}
      recyclingKey={id}
      accessibilityLabel=""
      onError={() => setBroken(imageUrl)}
      style={[onTop ? styles.wide : styles.thumbnail, { backgroundColor: colors.line }]}
    />
  );
  const open = (): void => {
    openedFrom.set({ id, list });
    navigation.navigate("Reader", { id });
  };
  return (
    <Touch
      aria-label={joinParts([title, excerpt, date], ". ")}
      onPress={open}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      {onTop && picture}
      <View style={styles.body}>
        <View style={styles.words}>
          <AppText kind={lead ? "lead" : "headline"}>{title}</AppText>
          {excerpt !== "" && (
            <AppText kind="detail" tone="soft" numberOfLines={2}>
              {excerpt}
            </AppText>
          )}
          <AppText kind="caption" tone={rank ? "trending" : "soft"}>
            {date}
          </AppText>
        </View>
        {!onTop && picture}
      </View>
    </Touch>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: "hidden" },
  body: { flexDirection: "row", gap: GAP, padding: GUTTER, paddingVertical: 14 },
  words: { flex: 1, gap: 4 },
  wide: { width: "100%", aspectRatio: 2.25 },
  thumbnail: { width: 84, height: 84, borderRadius: 8 },
});

export default StoryCard;
