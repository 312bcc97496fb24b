import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { HEADLINE_MAX_SCALE } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import type { SnippetPart } from "@/src/data/search/snippet";
import { useColors } from "@/src/hooks/useColors";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";

type Props = { excerpt: string; snippet?: SnippetPart[] };

/** A card's opening words, or in Search the words around the match. */
const StoryExcerpt = ({ excerpt, snippet }: Props): ReactElement | null => {
  const { ink } = useColors();
  const isLargeText = useHasLargeText();
  if (!snippet && excerpt === "") return null;
  return (
    <AppText
      aria-hidden
      kind="detail"
      tone="soft"
      maxScale={HEADLINE_MAX_SCALE}
      // Large text can push the match past the second line.
      numberOfLines={snippet && isLargeText ? 4 : 2}
    >
      {snippet?.map(({ text, isMatch }, index) => (
        <Text key={index} style={isMatch && [styles.match, { color: ink }]}>
          {text}
        </Text>
      )) ?? excerpt}
    </AppText>
  );
};

const styles = StyleSheet.create({
  match: { fontWeight: "700" },
});

export default StoryExcerpt;
