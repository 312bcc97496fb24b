import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER, RADIUS } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Touchable from "@/src/components/common/Touchable";
import type { Story } from "@/src/data/news/story";
import { storyStatus } from "@/src/data/news/storyMarks";
import type { SnippetPart } from "@/src/data/search/snippet";
import { joinParts } from "@/src/data/text/text";
import { formatAge } from "@/src/data/time/format";
import { useColors } from "@/src/hooks/useColors";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { openedFrom } from "@/src/hooks/useOpenedList";
import { usePicture } from "@/src/hooks/usePicture";
import { useStoryMarks } from "@/src/hooks/useStoryMarks";
import { useTime } from "@/src/hooks/useTime";
import { PICTURE_HEADERS } from "@/src/services/platform/network";

import StoryExcerpt from "./StoryExcerpt";
import StoryLabels, { labelsOf } from "./StoryLabels";

type Props = {
  story: Story;
  /** The list that the card is in. Listen from here continues down it. */
  list: Story[];
  isLead?: boolean;
  rank?: number;
  /** Shown in place of the excerpt. */
  snippet?: SnippetPart[];
};

const StoryCard = ({ story, list, isLead, rank, snippet }: Props): ReactElement => {
  const navigation = useNavigation();
  const colors = useColors();
  const marks = useStoryMarks();
  const { now, clock } = useTime();
  const isLargeText = useHasLargeText();
  const { id, title, excerpt, imageUrl, thumbnailUrl } = story;
  const picture = usePicture(isLead ? [imageUrl] : [thumbnailUrl, imageUrl]);

  const status = marks ? storyStatus(story, marks, now) : "unmarked";
  const labels = labelsOf(story, status, rank);
  const date = formatAge(Date.parse(story.publishedAt), now, clock);
  const words = (
    <>
      <AppText
        kind={isLead ? "lead" : "headline"}
        tone={status === "heard" || status === "opened" ? "soft" : "ink"}
      >
        {title}
      </AppText>
      <StoryExcerpt excerpt={excerpt} snippet={snippet} />
    </>
  );
  const image = picture && (
    <Image
      source={{ uri: picture.uri, headers: PICTURE_HEADERS }}
      recyclingKey={id}
      accessibilityLabel=""
      onError={picture.onError}
      style={[isLead ? styles.wide : styles.thumbnail, { backgroundColor: colors.line }]}
    />
  );
  const open = (): void => {
    openedFrom.set({ id, list });
    navigation.navigate("Reader", { id });
  };
  return (
    <Touchable
      testID="story-card"
      shortName={joinParts([title, ...labels.map(({ text }) => text), date], ". ")}
      // Said last and after a pause, so that a listener can move on before it.
      accessibilityHint={snippet?.map(({ text }) => text).join("") ?? excerpt}
      onPress={open}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      {isLead && image}
      <View style={styles.body}>
        {isLargeText && words}
        <View style={[styles.row, isLargeText && styles.centred]}>
          <View style={styles.words}>
            {!isLargeText && words}
            <StoryLabels labels={labels} date={date} />
          </View>
          {!isLead && image}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: "hidden" },
  body: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 12 },
  row: { flexDirection: "row", gap: GAP },
  centred: { alignItems: "center" },
  words: { flex: 1, gap: 4 },
  wide: { width: "100%", aspectRatio: 2.25 },
  thumbnail: { width: 84, height: 84, marginTop: 2, borderRadius: 8 },
});

export default StoryCard;
