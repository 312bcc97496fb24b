import { type ComponentProps, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { newsText } from "@/constants/strings/news";
import { HEADLINE_MAX_SCALE, type Tone } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Icon from "@/src/components/common/Icon";
import type { Story } from "@/src/data/news/story";
import type { StoryStatus } from "@/src/data/news/storyMarks";
import { useColors } from "@/src/hooks/useColors";
import { useFontScale } from "@/src/hooks/useFontScale";

type Label = { text: string; tone: Tone; icon?: IconName };

const STATUS_LABELS: Partial<Record<StoryStatus, Label>> = {
  new: { text: newsText.new, tone: "news", icon: "dot" },
  heard: { text: newsText.heard, tone: "soft", icon: "headphones" },
};

/** What a card says of its story before the date, on screen and in its spoken name. */
export function labelsOf(story: Story, status: StoryStatus, rank?: number): Label[] {
  const labels: (Label | undefined)[] = [
    STATUS_LABELS[status],
    story.sponsored ? { text: newsText.cardSponsored, tone: "trending" } : undefined,
    rank ? { text: newsText.rank(rank), tone: "trending" } : undefined,
    story.section ? { text: story.section, tone: "soft" } : undefined,
  ];
  return labels.filter((label) => label !== undefined);
}

const Caption = (props: ComponentProps<typeof AppText>): ReactElement => (
  <AppText kind="caption" tone="soft" maxScale={HEADLINE_MAX_SCALE} {...props} />
);

const StoryLabels = ({ labels, date }: { labels: Label[]; date: string }): ReactElement => {
  const colors = useColors();
  const iconSize = 14 * Math.min(useFontScale(), HEADLINE_MAX_SCALE);
  return (
    <View style={[styles.row, styles.wrapping]}>
      {labels.map(({ text, tone, icon }, index) => (
        <View key={index} style={[styles.row, styles.shrinking]}>
          {icon && (
            <Icon
              name={icon}
              size={icon === "dot" ? iconSize * 0.7 : iconSize}
              color={colors[tone]}
            />
          )}
          <Caption style={styles.shrinking}>
            <Caption tone={tone} style={tone !== "soft" && styles.strong}>
              {text}
            </Caption>
            <Caption aria-hidden>{"\u00a0·"}</Caption>
          </Caption>
        </View>
      ))}
      <Caption>{date}</Caption>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: 5 },
  wrapping: { flexWrap: "wrap" },
  /** A section with a long name wraps inside the card. */
  shrinking: { flexShrink: 1 },
  strong: { fontWeight: "700" },
});

export default StoryLabels;
